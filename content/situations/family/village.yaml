title: At the family's village
advice: Many city families keep a house in their home village and go back in summer and at harvest. Greet everyone you pass, and leave room in the car for the food you will be given.
search: [countryside, farm, garden, orchard, animals, yard, firewood, spring, well, country house, chickens]
patterns:
  - id: village-do-you-keep
    en: Do you keep ___?
    ka: ___ გყავთ?
phrases:
  - id: village-01
    en: What lovely air you have here!
    ka: რა კარგი ჰაერია თქვენთან!
  - id: village-02
    en: Will you show me the orchard?
    ka: ხეხილის ბაღს მაჩვენებთ?
  - id: village-03
    en: What needs doing in the yard?
    ka: ეზოში რა არის გასაკეთებელი?
  - id: village-04
    en: Whose house is that?
    ka: ის ვისი სახლია?
  - id: village-05
    en: My grandfather built this house.
    ka: ეს სახლი ბაბუაჩემმა ააშენა.
    speaker: them
  - id: village-06
    en: Do you live here in winter too?
    ka: ზამთარშიც აქ ცხოვრობთ?
  - id: village-07
    en: What do you grow in the vegetable garden?
    ka: ბოსტანში რა მოგყავთ?
    note: Vegetables grow in a ბოსტანი; a ბაღი has fruit trees or flowers.
  - id: village-08
    en: We grow maize and beans.
    ka: სიმინდი და ლობიო მოგვყავს.
    senses: { და: da-and }
    speaker: them
  - id: village-09
    en: Shall I water the vegetables?
    ka: ბოსტანი მოვრწყა?
  - id: village-10
    en: What kind of tree is this?
    ka: ეს რა ხეა?
  - id: village-11
    en: It's a mulberry.
    ka: თუთაა.
    speaker: them
  - id: village-12
    en: May I pick some figs?
    ka: შეიძლება ლეღვი მოვკრიფო?
    note: Fruit is named in the singular, however much you pick.
  - id: village-13
    en: They're not ripe yet.
    ka: ჯერ მკვახეა.
    speaker: them
  - id: village-14
    en: Shall I feed the chickens?
    ka: ქათმებს ვაჭამო?
  - id: village-15
    en: Teach me to milk the cow.
    ka: ძროხის მოწველა მასწავლეთ.
  - id: village-16
    en: Shut the gate, or the chickens will get out.
    ka: ჭიშკარი დაკეტე, ქათმები არ გავიდნენ.
    speaker: them
    register: familiar
  - id: village-17
    en: I'll bring in the firewood.
    ka: შეშას მე შემოვიტან.
    note: Firewood is შეშა; ხე is a tree or timber.
  - id: village-18
    en: Shall I light the stove?
    ka: ღუმელი ავანთო?
  - id: village-19
    en: I'll fetch water from the spring.
    ka: წყაროდან წყალს მოვიტან.
  - id: village-20
    en: The bucket is by the well.
    ka: ვედრო ჭასთან დგას.
    speaker: them
  - id: village-21
    en: Let's sit in the shade.
    ka: ჩრდილში დავსხდეთ.
    speaker: them
  - id: village-22
    en: I've packed you some cheese and eggs.
    ka: ყველი და კვერცხი ჩაგილაგეთ.
    senses: { და: da-and }
    speaker: them
  - id: village-23
    en: Take it back to town, it's all our own.
    ka: ქალაქში წაიღეთ, ყველაფერი ჩვენია.
    speaker: them
    note: Refusing all of it can hurt, so accept at least some.
  - id: village-24
    en: All this won't fit in the car!
    ka: ამდენი მანქანაში არ ჩაეტევა!
  - id: village-25
    en: We'll bring your jars back.
    ka: ქილებს დაგიბრუნებთ.
  - id: village-26
    en: Do you keep cows?
    ka: ძროხები გყავთ?
    pattern: village-do-you-keep
    note: Animals, like people, take გყავთ rather than გაქვთ.
  - id: village-27
    en: Do you keep pigs?
    ka: ღორები გყავთ?
    pattern: village-do-you-keep
  - id: village-28
    en: Do you keep goats?
    ka: თხები გყავთ?
    pattern: village-do-you-keep
  - id: village-29
    en: Do you keep turkeys?
    ka: ინდაურები გყავთ?
    pattern: village-do-you-keep
  - id: village-30
    en: Do you keep bees?
    ka: ფუტკარი გყავთ?
    pattern: village-do-you-keep
