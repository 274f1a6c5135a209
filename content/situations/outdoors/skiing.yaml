title: Skiing
advice: Gudauri is high and treeless, and wind can close its upper lifts; Bakuriani is lower, with gentler slopes for beginners. Ask about avalanche risk, and leave the marked runs only with a guide and rescue gear.
search: [ski, snowboard, lift pass, chairlift, piste, slope, rental, instructor, avalanche, gudauri, bakuriani, freeride]
phrases:
  - id: skiing-01
    en: I'd like a one-day lift pass.
    ka: ერთდღიანი აბონემენტი მინდა.
    note: The English "ski pass" is widely understood too.
  - id: skiing-02
    en: I'd like to hire skis.
    ka: თხილამურების ქირაობა მინდა.
  - id: skiing-03
    en: Which runs are open?
    ka: რომელი ტრასებია ღია?
  - id: skiing-04
    en: Is the snow good in Gudauri?
    ka: გუდაურში კარგი თოვლია?
  - id: skiing-05
    en: Has the season started in Bakuriani?
    ka: ბაკურიანში სეზონი გაიხსნა?
  - id: skiing-06
    en: How much is a snowboard per day?
    ka: სნოუბორდი დღეში რა ღირს?
  - id: skiing-07
    en: What's your shoe size?
    ka: რა ზომა ფეხი გაქვთ?
    speaker: them
  - id: skiing-08
    en: How tall are you?
    ka: რა სიმაღლის ხართ?
    speaker: them
  - id: skiing-09
    en: The boots are too tight.
    ka: ბათინკები მიჭერს.
  - id: skiing-10
    en: I need poles and goggles too.
    ka: ჯოხები და სათვალეც მჭირდება.
    senses: { და: da-and }
  - id: skiing-11
    en: Adjust the bindings for me, please.
    ka: სამაგრები გამისწორეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: skiing-12
    en: Bring them back before five.
    ka: ხუთ საათამდე დააბრუნეთ.
    speaker: them
  - id: skiing-13
    en: Do you have a sledge?
    ka: ციგა გაქვთ?
  - id: skiing-14
    en: Can you ski?
    ka: სრიალი იცით?
    speaker: them
    note: სრიალი, "sliding", is the everyday word for both skiing and snowboarding.
  - id: skiing-15
    en: I'm a beginner.
    ka: დამწყები ვარ.
  - id: skiing-16
    en: I need an instructor.
    ka: ინსტრუქტორი მჭირდება.
  - id: skiing-17
    en: Do you teach children too?
    ka: ბავშვებსაც ასწავლით?
  - id: skiing-18
    en: Where is an easy run?
    ka: ადვილი ტრასა სად არის?
    note: ტრასა is also a main road.
  - id: skiing-19
    en: What time does the lift run until?
    ka: საბაგირო რომელ საათამდე მუშაობს?
    note: საბაგირო covers chairlifts, gondolas and cable cars.
  - id: skiing-20
    en: The top lift has stopped because of the wind.
    ka: ზედა საბაგირო ქარის გამო გაჩერებულია.
    speaker: them
  - id: skiing-21
    en: Run closed
    ka: ტრასა დაკეტილია
    speaker: them
  - id: skiing-22
    en: Is there an avalanche risk?
    ka: ზვავის საშიშროება არის?
  - id: skiing-23
    en: The avalanche risk is high.
    ka: ზვავის დიდი საშიშროებაა.
    speaker: them
  - id: skiing-24
    en: Don't go off the piste.
    ka: ტრასიდან ნუ გადახვალთ.
    speaker: them
  - id: skiing-25
    en: Can I go down on the lift?
    ka: შეიძლება საბაგიროთი ჩავიდე?
  - id: skiing-26
    en: Someone has been hurt on the slope.
    ka: ტრასაზე ადამიანი დაშავდა.
