title: Khachapuri and the bakery
advice: Look for the sign თონე, often above a basement hatch, for bread straight from the clay oven. Bring coins, and carry hot bread in paper, since it goes soggy in a plastic bag.
search: [bread, cheese bread, pastry, pie, baker, loaf, shoti, lobiani, kubdari, adjarian, hachapuri, snack]
phrases:
  - id: bakery-01
    en: One khachapuri, please.
    ka: ერთი ხაჭაპური, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: bakery-02
    en: Two shoti loaves, please.
    ka: ორი შოთი მომეცით.
    note: Shoti is the long, pointed loaf baked on the wall of a clay oven.
  - id: bakery-03
    en: Is it hot?
    ka: ცხელია?
    note: This asks about temperature. Spicy is ცხარე.
  - id: bakery-04
    en: Is there a clay-oven bakery nearby?
    ka: ახლოს თონე არის?
  - id: bakery-05
    en: It's just come out of the oven.
    ka: ახალი გამომცხვარია.
    speaker: them
  - id: bakery-06
    en: The bread will be out in ten minutes.
    ka: პური ათ წუთში ამოვა.
    speaker: them
  - id: bakery-07
    en: Was it baked today?
    ka: დღევანდელია?
  - id: bakery-08
    en: What's this one filled with?
    ka: ამას შიგნით რა აქვს?
  - id: bakery-09
    en: This one's cheese, that one's meat.
    ka: ეს ყველითაა, ის ხორცით.
    speaker: them
  - id: bakery-10
    en: Imeruli or Megruli?
    ka: იმერული თუ მეგრული?
    senses: { თუ: tu-or }
    speaker: them
    note: Both are round with cheese inside; Megruli has more melted on top.
  - id: bakery-11
    en: I'd like an Imeruli khachapuri.
    ka: იმერული ხაჭაპური მინდა.
  - id: bakery-12
    en: One large Megruli.
    ka: ერთი დიდი მეგრული.
  - id: bakery-13
    en: Six slices or eight?
    ka: ექვსნაჭრიანი თუ რვანაჭრიანი?
    senses: { თუ: tu-or }
    speaker: them
  - id: bakery-14
    en: A small Acharuli, please.
    ka: პატარა აჭარული, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: The boat-shaped one. Stir the egg and butter into the cheese, then dip the crust in it.
  - id: bakery-15
    en: Do you have puff-pastry khachapuri?
    ka: ფენოვანი ხაჭაპური გაქვთ?
  - id: bakery-16
    en: One lobiani, please.
    ka: ერთი ლობიანი მომეცით.
    note: Bread filled with mashed beans. The Racha kind, რაჭული, also has ham.
  - id: bakery-17
    en: With ham or plain?
    ka: ლორით თუ ჩვეულებრივი?
    senses: { თუ: tu-or }
    speaker: them
  - id: bakery-18
    en: Do you have kubdari?
    ka: კუბდარი გაქვთ?
    note: Bread from Svaneti filled with spiced, chopped meat.
  - id: bakery-19
    en: We've run out of kubdari.
    ka: კუბდარი გაგვითავდა.
    speaker: them
  - id: bakery-20
    en: One potato pasty.
    ka: ერთი კარტოფილის ღვეზელი.
  - id: bakery-21
    en: I'd like a well-browned one.
    ka: კარგად დაბრაწული მინდა.
  - id: bakery-22
    en: Shall I heat it up for you?
    ka: გაგიცხელოთ?
    speaker: them
  - id: bakery-23
    en: Yes, heat it up, please.
    ka: დიახ, გამიცხელეთ.
  - id: bakery-24
    en: Cut it into four, please.
    ka: ოთხად დამიჭერით, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: bakery-25
    en: Wrap it in paper, please.
    ka: ქაღალდში გამიხვიეთ.
