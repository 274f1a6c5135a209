title: Planning a hike
advice: Ask locally about snow and rivers the evening before, and allow longer than the times that mountain people quote. Tell your host your route and when to expect you back.
search: [hike, hiking, trek, trekking, walk, route, mountain guide, mestia, ushguli, gergeti, kazbegi, svaneti]
patterns:
  - id: hike-plan-will-we-need
    en: Will we need ___?
    ka: "___ დაგვჭირდება?"
phrases:
  - id: hike-plan-01
    en: How many hours is it on foot?
    ka: ფეხით რამდენი საათის სავალია?
  - id: hike-plan-02
    en: Is it a difficult route?
    ka: რთული მარშრუტია?
  - id: hike-plan-03
    en: We'll be back by six.
    ka: ექვსი საათისთვის დავბრუნდებით.
  - id: hike-plan-04
    en: Where are you planning to go?
    ka: სად აპირებთ წასვლას?
    speaker: them
  - id: hike-plan-05
    en: We're walking from Mestia to Ushguli.
    ka: მესტიიდან უშგულში ფეხით მივდივართ.
  - id: hike-plan-06
    en: How many days will we need?
    ka: რამდენი დღე დაგვჭირდება?
  - id: hike-plan-07
    en: It's a four-day walk.
    ka: ოთხი დღის სავალია.
    speaker: them
  - id: hike-plan-08
    en: I want to walk up to Gergeti Trinity Church.
    ka: გერგეტის სამებაზე ფეხით ასვლა მინდა.
    note: Locals call the church სამება, "Trinity"; გერგეტი is the village below it.
  - id: hike-plan-09
    en: Can we do it in one day?
    ka: ერთ დღეში მოვასწრებთ?
  - id: hike-plan-10
    en: It's a big climb.
    ka: დიდი აღმართია.
    speaker: them
  - id: hike-plan-11
    en: Is there an easier route?
    ka: უფრო ადვილი მარშრუტი არის?
  - id: hike-plan-12
    en: Is the trail marked?
    ka: ბილიკი მარკირებულია?
  - id: hike-plan-13
    en: Do you have a map of the trails?
    ka: ბილიკების რუკა გაქვთ?
  - id: hike-plan-14
    en: There's still snow higher up.
    ka: ზემოთ ჯერ კიდევ თოვლია.
    speaker: them
  - id: hike-plan-15
    en: Don't go without a guide.
    ka: გამყოლის გარეშე ნუ წახვალთ.
    speaker: them
    note: გამყოლი is a local who shows the way. A trained mountain guide is მთის გიდი.
  - id: hike-plan-16
    en: We need a mountain guide.
    ka: მთის გიდი გვჭირდება.
  - id: hike-plan-17
    en: How much does a guide charge per day?
    ka: გიდი დღეში რამდენს იღებს?
  - id: hike-plan-18
    en: Do we need to register?
    ka: რეგისტრაცია საჭიროა?
  - id: hike-plan-19
    en: Set off early in the morning.
    ka: დილით ადრე გადით.
    speaker: them
  - id: hike-plan-20
    en: Could you give us some food for the walk?
    ka: საგზალს ხომ ვერ გაგვატანთ?
    note: საგზალი is food packed for a journey.
  - id: hike-plan-21
    en: When should I expect you?
    ka: როდის დაგელოდოთ?
    speaker: them
  - id: hike-plan-22
    en: We'll be down tomorrow evening.
    ka: ხვალ საღამოს ჩამოვალთ.
  - id: hike-plan-23
    en: There's no phone signal there.
    ka: იქ ტელეფონი არ იჭერს.
    speaker: them
    note: Literally "the phone doesn't catch there".
  - id: hike-plan-24
    en: If we don't come back, call the rescuers.
    ka: თუ არ დავბრუნდით, მაშველებს დაურეკეთ.
    senses: { თუ: tu-if }
  - id: hike-plan-25
    en: Will we need a rope?
    ka: თოკი დაგვჭირდება?
    pattern: hike-plan-will-we-need
  - id: hike-plan-26
    en: Will we need a tent?
    ka: კარავი დაგვჭირდება?
    pattern: hike-plan-will-we-need
  - id: hike-plan-27
    en: Will we need a torch?
    ka: ფარანი დაგვჭირდება?
    pattern: hike-plan-will-we-need
    note: In speech a torch is often ფანარი.
  - id: hike-plan-28
    en: Will we need a permit?
    ka: საშვი დაგვჭირდება?
    pattern: hike-plan-will-we-need
  - id: hike-plan-29
    en: Will we need a passport?
    ka: პასპორტი დაგვჭირდება?
    pattern: hike-plan-will-we-need
  - id: hike-plan-30
    en: Will we need a raincoat?
    ka: საწვიმარი დაგვჭირდება?
    pattern: hike-plan-will-we-need
