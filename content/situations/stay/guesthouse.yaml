title: At a family guesthouse
advice: You are staying in someone's home, so offer to take off your shoes and expect to be sat down for coffee. Tell your hosts if you will be back late, or they may wait up for you.
search: [homestay, host, bed and breakfast, village, shoes, shared bathroom, kitchen, stove, firewood, curfew, house rules]
phrases:
  - id: guesthouse-01
    en: Are you the host?
    ka: თქვენ ხართ მასპინძელი?
  - id: guesthouse-02
    en: Shall I take my shoes off?
    ka: ფეხზე გავიხადო?
    note: Literally "shall I undress on the foot?" Keep ფეხზე, or you are offering to take off your clothes.
  - id: guesthouse-03
    en: May I use the kitchen?
    ka: შეიძლება სამზარეულოთი ვისარგებლო?
  - id: guesthouse-04
    en: Family guesthouse
    ka: საოჯახო სასტუმრო
    speaker: them
  - id: guesthouse-05
    en: Come in, we've been expecting you.
    ka: მობრძანდით, გელოდებოდით.
    speaker: them
  - id: guesthouse-06
    en: Put these slippers on.
    ka: ეს ჩუსტები ჩაიცვით.
    speaker: them
  - id: guesthouse-07
    en: Come along, I'll show you the room.
    ka: წამობრძანდით, ოთახს გაჩვენებთ.
    speaker: them
  - id: guesthouse-08
    en: What a lovely garden you have!
    ka: რა ლამაზი ეზო გაქვთ!
    note: ეზო is all the ground around a house, whether paved or planted.
  - id: guesthouse-09
    en: Do you live here too?
    ka: თქვენც აქ ცხოვრობთ?
  - id: guesthouse-10
    en: Do you have other guests as well?
    ka: სხვა სტუმრებიც გყავთ?
  - id: guesthouse-11
    en: Is the bathroom shared?
    ka: სააბაზანო საერთოა?
  - id: guesthouse-12
    en: The bathroom is at the end of the corridor.
    ka: სააბაზანო დერეფნის ბოლოშია.
    speaker: them
  - id: guesthouse-13
    en: May I have a shower now?
    ka: შეიძლება ახლა შხაპი მივიღო?
  - id: guesthouse-14
    en: May I put this in the fridge?
    ka: შეიძლება ეს მაცივარში შევდო?
  - id: guesthouse-15
    en: Where can I boil some water?
    ka: წყალი სად ავადუღო?
  - id: guesthouse-16
    en: Could you light the wood stove?
    ka: შეგიძლიათ ღუმელი დაანთოთ?
    note: In villages you will also hear the stove called ფეჩი.
  - id: guesthouse-17
    en: Is there any more firewood?
    ka: შეშა კიდევ არის?
  - id: guesthouse-18
    en: Careful, the stove is hot!
    ka: ფრთხილად, ღუმელი ცხელია!
    speaker: them
  - id: guesthouse-19
    en: What time do you lock the gate?
    ka: ჭიშკარს რომელ საათზე კეტავთ?
  - id: guesthouse-20
    en: We lock the gate at eleven.
    ka: ჭიშკარს თერთმეტზე ვკეტავთ.
    speaker: them
  - id: guesthouse-21
    en: I'll be back late tonight.
    ka: ამაღამ გვიან დავბრუნდები.
  - id: guesthouse-22
    en: Could you give me a key to the gate?
    ka: ჭიშკრის გასაღებს მომცემთ?
  - id: guesthouse-23
    en: Your dog doesn't bite, does it?
    ka: თქვენი ძაღლი ხომ არ იკბინება?
  - id: guesthouse-24
    en: How did you sleep?
    ka: როგორ გეძინათ?
    speaker: them
  - id: guesthouse-25
    en: I slept very well.
    ka: ძალიან კარგად მეძინა.
