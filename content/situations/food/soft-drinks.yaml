title: Water and soft drinks
advice: Ask for mineral water and you will get something fizzy and salty, so say უგაზო if you want it still. Lemonade means any sweet fizzy drink, and the bright green one is tarragon.
search: [water, sparkling, still, mineral, soda, pop, lemonade, juice, borjomi, ice, thirsty, non-alcoholic]
patterns:
  - id: soft-drinks-lemonade
    en: Do you have ___ lemonade?
    ka: "___ ლიმონათი გაქვთ?"
phrases:
  - id: soft-drinks-01
    en: Still water, please.
    ka: უგაზო წყალი, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: soft-drinks-02
    en: One bottle of Borjomi.
    ka: ერთი ბოთლი ბორჯომი.
    senses: { ბორჯომი: borjomi-water }
    note: A salty, sparkling mineral water. ნაბეღლავი is a milder one.
  - id: soft-drinks-03
    en: Is the tap water drinkable?
    ka: ონკანის წყალი ისმება?
  - id: soft-drinks-04
    en: Yes, it's fine to drink.
    ka: კი, თავისუფლად შეგიძლიათ დალიოთ.
    senses: { კი: ki-yes }
    speaker: them
  - id: soft-drinks-05
    en: Bring me a glass of tap water, please.
    ka: ერთი ჭიქა ონკანის წყალი მომიტანეთ.
  - id: soft-drinks-06
    en: Sparkling or still?
    ka: გაზიანი თუ უგაზო?
    senses: { თუ: tu-or }
    speaker: them
  - id: soft-drinks-30
    en: Sparkling water, please.
    ka: გაზიანი წყალი, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: soft-drinks-07
    en: What mineral water do you have?
    ka: რა მინერალური წყალი გაქვთ?
  - id: soft-drinks-08
    en: We only have Nabeghlavi.
    ka: მხოლოდ ნაბეღლავი გვაქვს.
    speaker: them
  - id: soft-drinks-09
    en: Two lemonades, please.
    ka: ორი ლიმონათი, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: soft-drinks-10
    en: Which lemonade would you like?
    ka: რომელი ლიმონათი გნებავთ?
    speaker: them
  - id: soft-drinks-11
    en: Do you have tarragon lemonade?
    ka: ტარხუნის ლიმონათი გაქვთ?
    pattern: soft-drinks-lemonade
  - id: soft-drinks-12
    en: Do you have pear lemonade?
    ka: მსხლის ლიმონათი გაქვთ?
    pattern: soft-drinks-lemonade
  - id: soft-drinks-13
    en: Do you have grape lemonade?
    ka: ყურძნის ლიმონათი გაქვთ?
    pattern: soft-drinks-lemonade
    note: Often labelled საფერავი after the grape, though it has no alcohol.
  - id: soft-drinks-14
    en: Do you have cream-flavoured lemonade?
    ka: ნაღების ლიმონათი გაქვთ?
    pattern: soft-drinks-lemonade
  - id: soft-drinks-15
    en: Do you have homemade lemonade?
    ka: სახლის ლიმონათი გაქვთ?
    pattern: soft-drinks-lemonade
  - id: soft-drinks-16
    en: I'd like to try Lagidze water.
    ka: ლაღიძის წყალი მინდა გავსინჯო.
    note: Soda water mixed with syrup in the glass.
  - id: soft-drinks-17
    en: With which syrup?
    ka: რომელი სიროფით?
    speaker: them
  - id: soft-drinks-18
    en: Chocolate and cream, please.
    ka: შოკოლადის და ნაღების, თუ შეიძლება.
    senses: { და: da-and, თუ: tu-if }
  - id: soft-drinks-19
    en: Is it very sweet?
    ka: ძალიან ტკბილია?
  - id: soft-drinks-20
    en: A jug of compote, please.
    ka: ერთი დოქი კომპოტი, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: A drink made by boiling fruit with sugar, not a dessert.
  - id: soft-drinks-21
    en: We have sour cherry and quince.
    ka: ალუბლის და კომშის გვაქვს.
    senses: { და: da-and }
    speaker: them
  - id: soft-drinks-22
    en: I'd like an orange juice.
    ka: ფორთოხლის წვენი მინდა.
  - id: soft-drinks-23
    en: Is it freshly squeezed?
    ka: ახალი გამოწურულია?
  - id: soft-drinks-24
    en: Chilled or at room temperature?
    ka: ცივი თუ ოთახის ტემპერატურის?
    senses: { თუ: tu-or }
    speaker: them
  - id: soft-drinks-25
    en: One from the fridge, please.
    ka: მაცივრიდან მომეცით.
  - id: soft-drinks-26
    en: With ice, please.
    ka: ყინულით, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: soft-drinks-27
    en: I don't want ice.
    ka: ყინული არ მინდა.
  - id: soft-drinks-28
    en: Could I have a straw?
    ka: საწრუპი შეიძლება?
  - id: soft-drinks-29
    en: Open the bottle for me, please.
    ka: ბოთლი გამიხსენით, თუ შეიძლება.
    senses: { თუ: tu-if }
