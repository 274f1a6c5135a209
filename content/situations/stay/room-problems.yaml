title: Room problems
advice: Hot water often comes from a heater that has to be switched on, and water or power cuts can affect a whole street. Ask what has happened before you ask to move.
search: [complaint, broken, hot water, shower, cold, noise, dirty, insects, bugs, lock, change room, power cut]
patterns:
  - id: room-problems-not-working
    en: The ___ isn't working.
    ka: ___ არ მუშაობს.
phrases:
  - id: room-problems-01
    en: There's no hot water.
    ka: ცხელი წყალი არ მოდის.
    note: Literally "hot water isn't coming".
  - id: room-problems-02
    en: It's very cold in the room.
    ka: ოთახში ძალიან ცივა.
    note: ცივა describes the place. To say that you feel cold, use მცივა.
  - id: room-problems-03
    en: Can I move to another room?
    ka: შეიძლება სხვა ოთახში გადავიდე?
  - id: room-problems-04
    en: What's the problem?
    ka: რა პრობლემაა?
    speaker: them
  - id: room-problems-05
    en: The shower isn't working.
    ka: შხაპი არ მუშაობს.
    pattern: room-problems-not-working
  - id: room-problems-06
    en: The heating isn't working.
    ka: გათბობა არ მუშაობს.
    pattern: room-problems-not-working
  - id: room-problems-07
    en: The air conditioning isn't working.
    ka: კონდიციონერი არ მუშაობს.
    pattern: room-problems-not-working
  - id: room-problems-08
    en: The television isn't working.
    ka: ტელევიზორი არ მუშაობს.
    pattern: room-problems-not-working
  - id: room-problems-09
    en: The fridge isn't working.
    ka: მაცივარი არ მუშაობს.
    pattern: room-problems-not-working
  - id: room-problems-10
    en: The light won't come on.
    ka: შუქი არ ინთება.
  - id: room-problems-11
    en: The power is off in the whole neighbourhood.
    ka: მთელ უბანში შუქი არ არის.
    speaker: them
    note: შუქი, "light", is also the everyday word for mains electricity.
  - id: room-problems-12
    en: The water will be hot in ten minutes.
    ka: წყალი ათ წუთში გაცხელდება.
    speaker: them
  - id: room-problems-13
    en: The toilet is blocked.
    ka: უნიტაზი გაჭედილია.
    note: უნიტაზი is the toilet itself; ტუალეტი is the room.
  - id: room-problems-14
    en: The door lock is broken.
    ka: კარის საკეტი გაფუჭებულია.
  - id: room-problems-15
    en: I've left my key inside.
    ka: გასაღები შიგნით დამრჩა.
  - id: room-problems-30
    en: I've lost my key.
    ka: გასაღები დავკარგე.
  - id: room-problems-16
    en: The window won't close.
    ka: ფანჯარა არ იხურება.
  - id: room-problems-31
    en: The room is very noisy.
    ka: ოთახში დიდი ხმაურია.
  - id: room-problems-17
    en: I can't sleep because of the noise.
    ka: ხმაურის გამო ვერ ვიძინებ.
  - id: room-problems-18
    en: They're being noisy in the next room.
    ka: გვერდით ოთახში ხმაურობენ.
  - id: room-problems-19
    en: The room hasn't been cleaned.
    ka: ოთახი არ არის დალაგებული.
  - id: room-problems-20
    en: The bed linen is dirty.
    ka: თეთრეული ჭუჭყიანია.
  - id: room-problems-21
    en: The room smells of cigarettes.
    ka: ოთახში სიგარეტის სუნია.
  - id: room-problems-22
    en: There are a lot of mosquitoes in the room.
    ka: ოთახში ბევრი კოღოა.
  - id: room-problems-23
    en: I saw a cockroach in the bathroom.
    ka: სააბაზანოში ტარაკანი დავინახე.
  - id: room-problems-24
    en: I found a bedbug in the bed.
    ka: საწოლში ბაღლინჯო ვიპოვე.
  - id: room-problems-25
    en: Can you fix it today?
    ka: შეგიძლიათ დღესვე შეაკეთოთ?
  - id: room-problems-26
    en: I'll come up and have a look now.
    ka: ახლავე ამოვალ და ვნახავ.
    senses: { და: da-and }
    speaker: them
  - id: room-problems-27
    en: We'll send someone to repair it.
    ka: ხელოსანს გამოვგზავნით.
    speaker: them
  - id: room-problems-28
    en: Nobody has come yet.
    ka: ჯერ არავინ მოსულა.
  - id: room-problems-29
    en: We'll give you another room.
    ka: სხვა ოთახს მოგცემთ.
    speaker: them
