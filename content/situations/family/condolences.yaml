title: Condolences
advice: Wear dark clothes, walk quietly past the coffin and say ვიზიარებ to the closest relatives; nothing more is expected. Visitors often leave money towards the costs with someone who keeps a list.
search: [funeral, death, died, sympathy, sorry, wake, mourning, bereavement, viziareb, panashvidi, kelekhi, cemetery]
phrases:
  - id: condolences-01
    en: My condolences.
    ka: ვიზიარებ.
    note: Literally "I share". Say it quietly in place of a greeting; ბოდიში is only an apology.
  - id: condolences-02
    en: I share your grief.
    ka: ვიზიარებ თქვენს მწუხარებას.
    register: polite
  - id: condolences-03
    en: May they rest in peace.
    ka: ნათელში იყოს.
    note: Literally "may they be in the light". It is the same for a man or a woman.
  - id: condolences-04
    en: My grandfather has died.
    ka: ბაბუა გარდამეცვალა.
    speaker: them
  - id: condolences-05
    en: I'm so sorry to hear this news.
    ka: ძალიან დამწყდა გული ამ ამბავზე.
  - id: condolences-06
    en: When did they pass away?
    ka: როდის გარდაიცვალა?
    note: Use this verb of a person; მოკვდა sounds blunt.
  - id: condolences-07
    en: When is the wake?
    ka: პანაშვიდი როდის არის?
    note: The პანაშვიდი is held at home or in a church hall on the days before the burial.
  - id: condolences-08
    en: The wake is tomorrow, from five o'clock.
    ka: პანაშვიდი ხვალაა, ხუთი საათიდან.
    speaker: them
  - id: condolences-09
    en: What day is the funeral?
    ka: დაკრძალვა რა დღეს არის?
    senses: { დღეს: dghe }
  - id: condolences-10
    en: The funeral procession leaves at three.
    ka: გამოსვენება სამ საათზეა.
    speaker: them
  - id: condolences-11
    en: Where shall I lay the flowers?
    ka: ყვავილები სად დავაწყო?
  - id: condolences-12
    en: Who is collecting money for the family?
    ka: ოჯახისთვის ფულს ვინ აგროვებს?
  - id: condolences-13
    en: Thank you for standing by us.
    ka: მადლობა, რომ გვერდში გვიდგახართ.
    speaker: them
  - id: condolences-14
    en: They were a wonderful person.
    ka: არაჩვეულებრივი ადამიანი იყო.
  - id: condolences-15
    en: I'll always remember them.
    ka: ყოველთვის მემახსოვრება.
  - id: condolences-16
    en: May God rest their soul.
    ka: ღმერთმა აცხონოს.
  - id: condolences-17
    en: Stay strong.
    ka: გამაგრდით.
  - id: condolences-18
    en: If you need anything, you can count on me.
    ka: თუ რამე დაგჭირდებათ, ჩემი იმედი გქონდეთ.
    senses: { თუ: tu-if }
  - id: condolences-19
    en: I'll look after the children.
    ka: ბავშვებს მე მივხედავ.
  - id: condolences-20
    en: Which cemetery is the burial at?
    ka: რომელ სასაფლაოზე კრძალავენ?
  - id: condolences-21
    en: Please stay for the funeral meal.
    ka: ქელეხში დარჩით.
    speaker: them
    note: At the ქელეხი the toasts are solemn, and those to the dead usually go without გაუმარჯოს. Follow the others.
  - id: condolences-22
    en: When is the fortieth day?
    ka: ორმოცი როდის არის?
    note: The family gathers at the grave and shares a meal forty days after the death.
  - id: condolences-23
    en: We're marking the fortieth day on Saturday.
    ka: ორმოცს შაბათს ვიხდით.
    speaker: them
  - id: condolences-24
    en: May we repay you in happier times.
    ka: ლხინში გადაგიხადოთ.
    speaker: them
  - id: condolences-25
    en: I'm afraid I can't come to the funeral.
    ka: სამწუხაროდ, დაკრძალვაზე ვერ მოვალ.
  - id: condolences-26
    en: Please give the family my condolences.
    ka: ოჯახს ჩემი სამძიმარი გადაეცით.
