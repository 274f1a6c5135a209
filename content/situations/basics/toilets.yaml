title: Finding a toilet
advice: Carry coins and tissues, as public toilets often have an attendant and no paper in the cubicle. Squat toilets are still found at bus stations and roadside stops.
search: [toilet, loo, restroom, bathroom, wc, lavatory, washroom, ladies, gents, toilet paper]
phrases:
  - id: toilets-01
    en: Where is the toilet?
    ka: ტუალეტი სად არის?
  - id: toilets-02
    en: May I use the toilet?
    ka: შეიძლება ტუალეტით ვისარგებლო?
  - id: toilets-03
    en: There's no toilet paper.
    ka: ტუალეტის ქაღალდი არ არის.
  - id: toilets-04
    en: Is there a toilet nearby?
    ka: ახლოს სადმე ტუალეტი არის?
  - id: toilets-05
    en: I need the toilet urgently.
    ka: სასწრაფოდ ტუალეტში მინდა.
  - id: toilets-06
    en: Toilets
    ka: საპირფარეშო
    speaker: them
    note: The more refined word, seen on signs and heard in restaurants.
  - id: toilets-07
    en: It's at the end of the corridor.
    ka: დერეფნის ბოლოშია.
    speaker: them
  - id: toilets-08
    en: It's outside, in the yard.
    ka: გარეთაა, ეზოში.
    speaker: them
  - id: toilets-09
    en: Go downstairs.
    ka: ქვემოთ ჩადით.
    speaker: them
  - id: toilets-10
    en: It's for customers only.
    ka: მხოლოდ კლიენტებისთვისაა.
    speaker: them
  - id: toilets-11
    en: Is there a charge for the toilet?
    ka: ტუალეტი ფასიანია?
  - id: toilets-12
    en: Leave the money here.
    ka: ფული აქ დადეთ.
    speaker: them
  - id: toilets-13
    en: Which is the men's?
    ka: კაცების რომელია?
    note: The door may say მამაკაცი or კაცი.
  - id: toilets-14
    en: Which is the women's?
    ka: ქალების რომელია?
    note: Look for a word that starts with ქალ.
  - id: toilets-15
    en: The door is locked.
    ka: კარი დაკეტილია.
  - id: toilets-16
    en: Could I have the key?
    ka: გასაღებს ხომ ვერ მომცემთ?
  - id: toilets-17
    en: Here's the key.
    ka: აი, გასაღები.
    speaker: them
  - id: toilets-18
    en: Is anyone in there?
    ka: არის მანდ ვინმე?
  - id: toilets-19
    en: It's occupied!
    ka: დაკავებულია!
  - id: toilets-20
    en: I'll be right out.
    ka: ახლავე გამოვალ.
  - id: toilets-21
    en: Put the paper in the bin.
    ka: ქაღალდი ურნაში ჩააგდეთ.
    speaker: them
    note: A bin beside the toilet usually means that the pipes block easily.
  - id: toilets-22
    en: The toilet won't flush.
    ka: უნიტაზი არ ირეცხება.
  - id: toilets-23
    en: Where can I wash my hands?
    ka: ხელები სად დავიბანო?
  - id: toilets-24
    en: The soap has run out.
    ka: საპონი გათავდა.
