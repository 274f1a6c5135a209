title: Halal, kosher and dislikes
advice: The mince in khinkali and kebabs is often beef and pork mixed, and mtsvadi is usually pork unless the menu says otherwise. Coriander goes into most stews and salads, so ask before you order.
search: [halal, kosher, pork, muslim, jewish, coriander, cilantro, spicy, mild, salt, mince, ground meat]
patterns:
  - id: preferences-without
    en: Without ___, please.
    ka: "___ გარეშე, თუ შეიძლება."
phrases:
  - id: preferences-01
    en: I don't eat pork.
    ka: ღორის ხორცს არ ვჭამ.
  - id: preferences-02
    en: Is the meat halal?
    ka: ხორცი ჰალალია?
    note: Keep the first sound a light h. ალალი is a different word, meaning honest.
  - id: preferences-03
    en: Do you have kosher food?
    ka: ქოშერი საჭმელი გაქვთ?
    note: The word also appears as კოშერი and ქაშერი.
  - id: preferences-04
    en: Where is there a halal restaurant?
    ka: ჰალალ რესტორანი სად არის?
  - id: preferences-05
    en: Do you have a certificate?
    ka: სერტიფიკატი გაქვთ?
  - id: preferences-06
    en: My religion doesn't allow it.
    ka: რელიგია მიკრძალავს.
  - id: preferences-07
    en: What meat is this?
    ka: ეს რისი ხორცია?
  - id: preferences-08
    en: Is the mince mixed?
    ka: ფარში შერეულია?
  - id: preferences-09
    en: It's pork and beef together.
    ka: ღორის და საქონლის ხორცია ერთად.
    senses: { და: da-and }
    speaker: them
  - id: preferences-10
    en: Can you make it with beef only?
    ka: შეგიძლიათ მხოლოდ საქონლის ხორცით მოამზადოთ?
  - id: preferences-11
    en: We can make it with chicken for you.
    ka: შეგვიძლია ქათმით მოგიმზადოთ.
    speaker: them
  - id: preferences-12
    en: Do you use lard?
    ka: ღორის ქონს იყენებთ?
  - id: preferences-13
    en: Do you grill the pork separately?
    ka: ღორის ხორცს ცალკე წვავთ?
  - id: preferences-14
    en: Is there alcohol in this dish?
    ka: ამ კერძში ალკოჰოლი არის?
    note: Chakapuli is usually cooked with wine, and mtsvadi may be sprinkled with it.
  - id: preferences-15
    en: It's cooked with white wine.
    ka: თეთრი ღვინით მზადდება.
    senses: { თეთრი: tetri-white }
    speaker: them
  - id: preferences-16
    en: I don't eat meat and dairy together.
    ka: ხორცს რძის პროდუქტებთან ერთად არ ვჭამ.
  - id: preferences-17
    en: Do you like spicy food?
    ka: ცხარე გიყვართ?
    speaker: them
  - id: preferences-30
    en: Is it spicy?
    ka: ცხარეა?
  - id: preferences-18
    en: Don't make it spicy, please.
    ka: ცხარე არ იყოს, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: You will also hear მწარე, literally bitter, for spicy.
  - id: preferences-19
    en: It's a little spicy.
    ka: ოდნავ ცხარეა.
    speaker: them
  - id: preferences-20
    en: I don't like coriander.
    ka: ქინძი არ მიყვარს.
  - id: preferences-21
    en: The coriander is already in it.
    ka: ქინძი უკვე დამატებულია.
    speaker: them
  - id: preferences-22
    en: Is parsley all right?
    ka: ოხრახუში შეიძლება?
    speaker: them
  - id: preferences-23
    en: Without coriander, please.
    ka: ქინძის გარეშე, თუ შეიძლება.
    senses: { თუ: tu-if }
    pattern: preferences-without
  - id: preferences-24
    en: Without onion, please.
    ka: ხახვის გარეშე, თუ შეიძლება.
    senses: { თუ: tu-if }
    pattern: preferences-without
  - id: preferences-25
    en: Without garlic, please.
    ka: ნივრის გარეშე, თუ შეიძლება.
    senses: { თუ: tu-if }
    pattern: preferences-without
    note: Garlic on its own is ნიორი. Do not confuse ნივრის with ნიგვზის, which is walnut.
  - id: preferences-26
    en: Without chilli, please.
    ka: წიწაკის გარეშე, თუ შეიძლება.
    senses: { თუ: tu-if }
    pattern: preferences-without
  - id: preferences-27
    en: Without herbs, please.
    ka: მწვანილის გარეშე, თუ შეიძლება.
    senses: { თუ: tu-if }
    pattern: preferences-without
  - id: preferences-28
    en: With less salt, please.
    ka: ნაკლები მარილით, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: preferences-29
    en: I'd like the sauce on the side.
    ka: სოუსი ცალკე მინდა.
