title: Other food allergies
advice: "Menus do not always mark allergens, so ask about the ingredients by name: flour and bread as well as gluten, cheese and butter as well as milk. Carry your medication; in a severe reaction, use your adrenaline pen at once and call 112."
search: [allergic, gluten, coeliac, celiac, wheat, dairy, lactose, egg, shellfish, sesame, soy, intolerance]
patterns:
  - id: other-allergies-allergic-to
    en: I'm allergic to ___.
    ka: "___ ალერგია მაქვს."
phrases:
  - id: other-allergies-01
    en: I have a severe food allergy.
    ka: ძლიერი კვებითი ალერგია მაქვს.
  - id: other-allergies-02
    en: What exactly is in this dish?
    ka: ამ კერძში ზუსტად რა შედის?
  - id: other-allergies-03
    en: Do you have anything gluten-free?
    ka: გლუტენის გარეშე გაქვთ რამე?
  - id: other-allergies-04
    en: What are you allergic to?
    ka: რაზე გაქვთ ალერგია?
    speaker: them
  - id: other-allergies-05
    en: I'm allergic to milk.
    ka: რძეზე ალერგია მაქვს.
    pattern: other-allergies-allergic-to
    note: This may be taken to mean milk alone, so also ask about cheese, butter, cream, მაწონი (yoghurt), არაჟანი (sour cream) and ერბო (ghee).
  - id: other-allergies-06
    en: I'm allergic to eggs.
    ka: კვერცხზე ალერგია მაქვს.
    pattern: other-allergies-allergic-to
  - id: other-allergies-07
    en: I'm allergic to fish.
    ka: თევზზე ალერგია მაქვს.
    pattern: other-allergies-allergic-to
  - id: other-allergies-08
    en: I'm allergic to sesame.
    ka: სეზამზე ალერგია მაქვს.
    pattern: other-allergies-allergic-to
    note: Many people know sesame as ქუნჯუტი.
  - id: other-allergies-09
    en: I'm allergic to soya.
    ka: სოიაზე ალერგია მაქვს.
    pattern: other-allergies-allergic-to
  - id: other-allergies-10
    en: I'm allergic to honey.
    ka: თაფლზე ალერგია მაქვს.
    pattern: other-allergies-allergic-to
  - id: other-allergies-11
    en: I'm allergic to seafood.
    ka: ზღვის პროდუქტებზე ალერგია მაქვს.
    note: The usual way to say shellfish. Name fish separately.
  - id: other-allergies-12
    en: Are there prawns or mussels in this?
    ka: ამაში კრევეტი ან მიდია არის?
  - id: other-allergies-31
    en: I can't eat gluten.
    ka: ჩემთვის გლუტენი არ შეიძლება.
    note: Literally "gluten is not allowed for me". Not everyone knows the word, so ask about wheat flour too.
  - id: other-allergies-13
    en: I have coeliac disease.
    ka: ცელიაკია მაქვს.
    note: The condition is not widely known, so name the grains too.
  - id: other-allergies-14
    en: I can't eat wheat, barley or rye for health reasons.
    ka: ჯანმრთელობის გამო ხორბალს, ქერს და ჭვავს ვერ ვჭამ.
    senses: { და: da-and }
  - id: other-allergies-15
    en: Is there wheat flour in this?
    ka: ამაში ხორბლის ფქვილი არის?
  - id: other-allergies-16
    en: Is the cornbread made only with maize flour?
    ka: მჭადი მხოლოდ სიმინდის ფქვილისაა?
  - id: other-allergies-17
    en: We add a little wheat flour too.
    ka: ცოტა პურის ფქვილსაც ვუმატებთ.
    speaker: them
    note: Wheat flour is often called პურის ფქვილი, bread flour.
  - id: other-allergies-18
    en: I'm lactose intolerant.
    ka: ლაქტოზის აუტანლობა მაქვს.
  - id: other-allergies-19
    en: Is there cheese, butter or cream in this?
    ka: ამაში ყველი, კარაქი ან ნაღები არის?
  - id: other-allergies-20
    en: The sauce is made with milk.
    ka: სოუსი რძით მზადდება.
    speaker: them
  - id: other-allergies-21
    en: Is there egg in the dough?
    ka: ცომში კვერცხი არის?
  - id: other-allergies-22
    en: It's brushed with egg on top.
    ka: ზემოდან კვერცხი აქვს წასმული.
    speaker: them
  - id: other-allergies-23
    en: Can't you have even a little?
    ka: სულ ცოტაც არ შეიძლება?
    speaker: them
    note: The question is phrased in the negative, so refuse in full with არა, არ შეიძლება.
  - id: other-allergies-24
    en: Even a little is life-threatening.
    ka: ცოტაც კი სიცოცხლისთვის საშიშია.
    senses: { კი: ki-even }
  - id: other-allergies-25
    en: Do you fry everything in the same oil?
    ka: ყველაფერს ერთ ზეთში წვავთ?
  - id: other-allergies-26
    en: Please cook mine separately, in a clean pan.
    ka: ცალკე, სუფთა ტაფაზე მომიმზადეთ.
  - id: other-allergies-27
    en: Show me the label, please.
    ka: ეტიკეტი მაჩვენეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: other-allergies-28
    en: I'll warn the cook.
    ka: მზარეულს გავაფრთხილებ.
    speaker: them
  - id: other-allergies-29
    en: You'd better choose another dish.
    ka: ჯობია, სხვა კერძი აირჩიოთ.
    speaker: them
  - id: other-allergies-30
    en: I'm having an allergic reaction!
    ka: ალერგიული რეაქცია დამეწყო!
    note: Literally, it "has started for me". For someone else, say დაეწყო in place of დამეწყო.
