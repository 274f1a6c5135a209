title: Problems with the meal
advice: Khinkali and khachapuri are made to order and often come well after the salads. If something is wrong, catch the waiter with უკაცრავად and say so straight away.
search: [complaint, complain, wrong order, waiting, slow, cold, raw, undercooked, cutlery, silverware, napkin, manager]
patterns:
  - id: meal-problems-one-short
    en: We're one ___ short.
    ka: ერთი ___ გვაკლია.
phrases:
  - id: meal-problems-01
    en: We're still waiting for our order.
    ka: შეკვეთას ჯერ კიდევ ველოდებით.
  - id: meal-problems-02
    en: I didn't order this.
    ka: ეს არ შემიკვეთავს.
  - id: meal-problems-03
    en: The food is cold.
    ka: საჭმელი ცივია.
    note: Pkhali, aubergine rolls and satsivi are meant to be served cold.
  - id: meal-problems-04
    en: You haven't forgotten us, have you?
    ka: ხომ არ დაგავიწყდით?
  - id: meal-problems-05
    en: We ordered half an hour ago.
    ka: ნახევარი საათის წინ შევუკვეთეთ.
  - id: meal-problems-06
    en: It'll be ready in five minutes.
    ka: ხუთ წუთში მზად იქნება.
    speaker: them
  - id: meal-problems-07
    en: Sorry for the delay.
    ka: ბოდიშს გიხდით დაგვიანებისთვის.
    speaker: them
  - id: meal-problems-08
    en: Cancel that dish, please.
    ka: ის კერძი გააუქმეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: meal-problems-09
    en: What did you order?
    ka: რა შეუკვეთეთ?
    speaker: them
  - id: meal-problems-10
    en: I ordered the chicken.
    ka: ქათამი შევუკვეთე.
  - id: meal-problems-11
    en: We're one fork short.
    ka: ერთი ჩანგალი გვაკლია.
    pattern: meal-problems-one-short
  - id: meal-problems-12
    en: We're one plate short.
    ka: ერთი თეფში გვაკლია.
    pattern: meal-problems-one-short
  - id: meal-problems-13
    en: We're one knife short.
    ka: ერთი დანა გვაკლია.
    pattern: meal-problems-one-short
  - id: meal-problems-14
    en: We're one spoon short.
    ka: ერთი კოვზი გვაკლია.
    pattern: meal-problems-one-short
  - id: meal-problems-15
    en: We're one glass short.
    ka: ერთი ჭიქა გვაკლია.
    pattern: meal-problems-one-short
    note: ჭიქა is used for both a glass and a cup.
  - id: meal-problems-30
    en: Could I have a fork, please?
    ka: ჩანგალი მომიტანეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: meal-problems-16
    en: We've run out of napkins.
    ka: ხელსახოცები გაგვითავდა.
  - id: meal-problems-17
    en: Is everything all right?
    ka: ყველაფერი რიგზეა?
    speaker: them
  - id: meal-problems-18
    en: The meat is raw inside.
    ka: ხორცი შიგნით უმია.
  - id: meal-problems-19
    en: Cook it a little more, please.
    ka: ცოტა კიდევ შეწვით, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: For fried or grilled food. For boiled food the verb is მოხარშეთ.
  - id: meal-problems-20
    en: This is burnt.
    ka: ეს დამწვარია.
  - id: meal-problems-21
    en: It's too salty.
    ka: ზედმეტად მარილიანია.
  - id: meal-problems-22
    en: I think it's gone off.
    ka: მგონი, გაფუჭებულია.
  - id: meal-problems-23
    en: There's a hair in the food.
    ka: საჭმელში თმაა.
  - id: meal-problems-24
    en: This glass is dirty.
    ka: ეს ჭიქა ჭუჭყიანია.
  - id: meal-problems-25
    en: Could you replace this dish?
    ka: შეგიძლიათ ეს კერძი გამომიცვალოთ?
  - id: meal-problems-26
    en: I'll replace it right away.
    ka: ახლავე გამოგიცვლით.
    speaker: them
  - id: meal-problems-27
    en: Wipe the table, please.
    ka: მაგიდა გადაწმინდეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: meal-problems-28
    en: Call the manager, please.
    ka: მენეჯერს დაუძახეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: დაუძახეთ is to call someone over; დაურეკეთ is to phone them.
  - id: meal-problems-29
    en: We won't charge you for this.
    ka: ამას ანგარიშში არ ჩაგითვლით.
    speaker: them
