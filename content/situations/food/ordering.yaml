title: Ordering a meal
advice: Dishes go in the middle of the table to be shared, and each arrives when it is ready, not in courses. Portions are generous, so start with a few and add more later.
search: [restaurant, menu, waiter, server, order, lunch, dinner, takeaway, takeout, to go, portion, eat]
patterns:
  - id: ordering-bring-us
    en: Please bring us ___.
    ka: "___ მოგვიტანეთ, თუ შეიძლება."
phrases:
  - id: ordering-01
    en: The menu, please.
    ka: მენიუ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: ordering-02
    en: What do you recommend?
    ka: რას მირჩევთ?
  - id: ordering-03
    en: One portion of this, please.
    ka: ეს ერთი პორცია, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: Say it while pointing at the menu.
  - id: ordering-04
    en: Do you have a menu in English?
    ka: ინგლისური მენიუ გაქვთ?
  - id: ordering-05
    en: Have you chosen?
    ka: აირჩიეთ?
    speaker: them
  - id: ordering-06
    en: We haven't chosen yet.
    ka: ჯერ არ აგვირჩევია.
  - id: ordering-07
    en: We're ready. Can we order?
    ka: მზად ვართ. შეიძლება შევუკვეთოთ?
  - id: ordering-08
    en: What will you have?
    ka: რას მიირთმევთ?
    speaker: them
    note: A courteous verb for other people's eating and drinking. Answer with მინდა.
  - id: ordering-09
    en: Is it a big portion?
    ka: დიდი პორციაა?
  - id: ordering-10
    en: Is it enough for two?
    ka: ორ კაცს ეყოფა?
  - id: ordering-11
    en: Can I have a half portion?
    ka: ნახევარი პორცია შეიძლება?
  - id: ordering-12
    en: We'll share everything.
    ka: ყველაფერს გავიყოფთ.
  - id: ordering-13
    en: What's quickest to make?
    ka: ყველაზე სწრაფად რა მზადდება?
  - id: ordering-14
    en: We don't have that today.
    ka: ეს დღეს არ გვაქვს.
    senses: { დღეს: dghes }
    speaker: them
  - id: ordering-15
    en: Please bring us some bread.
    ka: პური მოგვიტანეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    pattern: ordering-bring-us
    note: Bread and sauces are usually ordered and charged separately.
  - id: ordering-16
    en: Please bring us some cheese.
    ka: ყველი მოგვიტანეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    pattern: ordering-bring-us
  - id: ordering-17
    en: Please bring us a salad.
    ka: სალათა მოგვიტანეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    pattern: ordering-bring-us
  - id: ordering-18
    en: Please bring us some pickles.
    ka: მწნილი მოგვიტანეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    pattern: ordering-bring-us
  - id: ordering-19
    en: Please bring us some potatoes.
    ka: კარტოფილი მოგვიტანეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    pattern: ordering-bring-us
  - id: ordering-20
    en: What would you like to drink?
    ka: სასმელს რას ინებებთ?
    speaker: them
  - id: ordering-30
    en: A glass of red wine, please.
    ka: ერთი ჭიქა წითელი ღვინო, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: ordering-21
    en: A litre of house wine.
    ka: ერთი ლიტრი ჩამოსასხმელი ღვინო.
  - id: ordering-22
    en: Would you like anything else?
    ka: სხვა რამე ხომ არ გნებავთ?
    speaker: them
  - id: ordering-23
    en: That's all for now.
    ka: ჯერჯერობით სულ ეს არის.
  - id: ordering-24
    en: Please bring everything together.
    ka: ყველაფერი ერთად მოგვიტანეთ.
  - id: ordering-25
    en: Eating in or taking away?
    ka: აქ მიირთმევთ თუ წაიღებთ?
    senses: { თუ: tu-or }
    speaker: them
  - id: ordering-26
    en: I'll eat here.
    ka: აქ შევჭამ.
  - id: ordering-27
    en: To go (take-away), please.
    ka: წასაღებად, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: ordering-28
    en: We'd like to add one more dish.
    ka: კიდევ ერთ კერძს დავამატებთ.
  - id: ordering-29
    en: Enjoy your meal!
    ka: გემრიელად მიირთვით!
    speaker: them
