title: On the train
advice: An attendant checks tickets and passports at the carriage door, so arrive early with both to hand. Stops along the way can be very short, so be at the door with your bags.
search: [railway, railroad, platform, track, carriage, coach, seat, conductor, station, delay, late]
phrases:
  - id: train-ride-01
    en: Which platform does it leave from?
    ka: რომელი ბაქნიდან გადის?
    note: A platform is ბაქანი or პლატფორმა. Announcements may give the track, ლიანდაგი, instead.
  - id: train-ride-02
    en: Is this the Batumi train?
    ka: ეს ბათუმის მატარებელია?
  - id: train-ride-03
    en: Which station is this?
    ka: ეს რომელი სადგურია?
  - id: train-ride-04
    en: The train leaves from track two.
    ka: მატარებელი მეორე ლიანდაგიდან გადის.
    speaker: them
  - id: train-ride-05
    en: Where is carriage three?
    ka: მესამე ვაგონი სად არის?
    note: Carriages and seats take ordinal numbers, so this is "the third carriage".
  - id: train-ride-06
    en: Ticket and passport, please.
    ka: ბილეთი და პასპორტი, თუ შეიძლება.
    senses: { და: da-and, თუ: tu-if }
    speaker: them
  - id: train-ride-07
    en: My ticket is on my phone.
    ka: ბილეთი ტელეფონში მაქვს.
  - id: train-ride-08
    en: Your seat is on the upper deck.
    ka: თქვენი ადგილი მეორე სართულზეა.
    speaker: them
  - id: train-ride-09
    en: Sorry, this is my seat.
    ka: უკაცრავად, ეს ჩემი ადგილია.
  - id: train-ride-10
    en: Which seat have you got?
    ka: რომელი ადგილი გაქვთ?
    speaker: them
  - id: train-ride-11
    en: You're in the wrong carriage.
    ka: ეს თქვენი ვაგონი არ არის.
    speaker: them
  - id: train-ride-12
    en: Could you swap seats with me?
    ka: ადგილს ხომ ვერ გამიცვლით?
  - id: train-ride-13
    en: Could you help me lift my suitcase?
    ka: ჩემოდნის აწევაში დამეხმარებით?
  - id: train-ride-14
    en: Where is the attendant?
    ka: გამცილებელი სად არის?
  - id: train-ride-15
    en: Which carriage is the toilet in?
    ka: ტუალეტი რომელ ვაგონშია?
  - id: train-ride-16
    en: Is water sold on the train?
    ka: მატარებელში წყალი იყიდება?
  - id: train-ride-17
    en: Why have we stopped?
    ka: რატომ გავჩერდით?
  - id: train-ride-18
    en: The train is running late.
    ka: მატარებელი იგვიანებს.
    speaker: them
  - id: train-ride-19
    en: How late are we running?
    ka: რამდენი წუთით ვიგვიანებთ?
  - id: train-ride-20
    en: Does it stop at Kobuleti?
    ka: ქობულეთში ჩერდება?
  - id: train-ride-21
    en: How long do we stop here?
    ka: აქ რამდენ ხანს ვჩერდებით?
  - id: train-ride-22
    en: Wake me at Zugdidi, please.
    ka: ზუგდიდში გამაღვიძეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: train-ride-23
    en: The next station is Ureki.
    ka: შემდეგი სადგურია ურეკი.
    speaker: them
  - id: train-ride-24
    en: I've missed my station.
    ka: ჩემს სადგურს გავცდი.
  - id: train-ride-25
    en: I've missed the train.
    ka: მატარებელზე დამაგვიანდა.
    note: Literally "I was late for the train".
