title: New Year and Christmas
advice: New Year is the big family feast, followed by Bedoba on 2 January, Orthodox Christmas on the 7th and Old New Year on the 14th. Take sweets to every home that you visit.
search: [new year, christmas, xmas, holidays, mekvle, gozinaki, chichilaki, bedoba, alilo, santa, fireworks]
phrases:
  - id: new-year-01
    en: Happy New Year!
    ka: გილოცავთ ახალ წელს!
    senses: { წელს: tseli-year }
  - id: new-year-02
    en: The same to you, and many more!
    ka: თქვენც გილოცავთ, მრავალს დაესწარით!
    note: The set reply to a holiday greeting, literally "may you attend many".
  - id: new-year-03
    en: Merry Christmas!
    ka: შობას გილოცავთ!
  - id: new-year-04
    en: Happy New Year, when it comes!
    ka: დამდეგ ახალ წელს გილოცავთ!
    senses: { წელს: tseli-year }
  - id: new-year-05
    en: I wish you a peaceful year.
    ka: მშვიდობიან წელს გისურვებთ.
    senses: { წელს: tseli-year }
  - id: new-year-06
    en: Where are you seeing in the New Year?
    ka: ახალ წელს სად ხვდები?
    senses: { წელს: tseli-year }
    speaker: them
    register: familiar
  - id: new-year-07
    en: At home, with the family.
    ka: სახლში, ოჯახთან ერთად.
  - id: new-year-08
    en: Let's decorate the tree.
    ka: ნაძვის ხე მოვრთოთ.
  - id: new-year-09
    en: Where can I buy a chichilaki?
    ka: ჩიჩილაკი სად ვიყიდო?
    note: A little tree of curled hazel shavings, burnt after the holidays to carry off the old year's troubles.
  - id: new-year-10
    en: What did Father Christmas bring you?
    ka: თოვლის ბაბუამ რა მოგიტანა?
    register: familiar
  - id: new-year-11
    en: Try the gozinaki.
    ka: გოზინაყი გასინჯე.
    speaker: them
    register: familiar
    note: Walnuts set in honey, made especially for New Year.
  - id: new-year-12
    en: Have you made the satsivi yet?
    ka: საცივი უკვე გააკეთეთ?
  - id: new-year-13
    en: It's nearly twelve!
    ka: მალე თორმეტი გახდება!
    speaker: them
  - id: new-year-14
    en: Let's open the champagne!
    ka: შამპანური გავხსნათ!
  - id: new-year-15
    en: Let's watch the fireworks.
    ka: ფეიერვერკს ვუყუროთ.
  - id: new-year-16
    en: Who is your first-footer this year?
    ka: წელს თქვენი მეკვლე ვინ არის?
    senses: { წელს: tseli-year }
    note: The მეკვლე is the first person through the door and brings the year's luck, so ask before you call round.
  - id: new-year-17
    en: You'll be our first-footer.
    ka: ჩვენი მეკვლე შენ იქნები.
    speaker: them
    register: familiar
  - id: new-year-18
    en: I set foot in your home; may God be good to you!
    ka: შემოვდგი ფეხი, გწყალობდეთ ღმერთი!
    note: The first-footer says this rhyme at the door and scatters sweets.
  - id: new-year-19
    en: May you grow old as sweetly as this!
    ka: ასე ტკბილად დამიბერდი!
    speaker: them
    register: familiar
    note: Said while handing you a sweet.
  - id: new-year-20
    en: Today is Bedoba, the day of luck.
    ka: დღეს ბედობაა.
    senses: { დღეს: dghes }
    speaker: them
    note: The way you spend 2 January is said to set the pattern for the year.
  - id: new-year-21
    en: Are you going to the Christmas service?
    ka: შობის წირვაზე მიდიხართ?
  - id: new-year-22
    en: What time does the Alilo procession start?
    ka: ალილო რომელ საათზე იწყება?
  - id: new-year-23
    en: Let's light a candle in the window.
    ka: ფანჯარასთან სანთელი დავანთოთ.
    speaker: them
  - id: new-year-24
    en: Happy Old New Year!
    ka: ძველით ახალ წელს გილოცავთ!
    senses: { წელს: tseli-year }
