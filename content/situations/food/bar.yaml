title: At a bar or club
advice: Tbilisi clubs fill up well after midnight, and some turn people away without a reason or put a sticker over your phone's camera. Carry ID, and check prices before ordering in a bar that a new acquaintance has picked.
search: [pub, beer, draught, draft, cocktail, drinks, alcohol, nightclub, nightlife, bouncer, cloakroom, coat check]
phrases:
  - id: bar-01
    en: One draught beer, please.
    ka: ერთი ჩამოსასხმელი ლუდი, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: bar-02
    en: What cocktails do you have?
    ka: რა კოქტეილები გაქვთ?
  - id: bar-03
    en: Another round, please.
    ka: გაგვიმეორეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: Literally, repeat it for us. Point at the glasses as you say it.
  - id: bar-04
    en: Is there an entry charge?
    ka: შესვლა ფასიანია?
  - id: bar-05
    en: I'm on the guest list.
    ka: სტუმრების სიაში ვარ.
  - id: bar-06
    en: I bought a ticket online.
    ka: ბილეთი ონლაინ ვიყიდე.
  - id: bar-07
    en: Show me your ID, please.
    ka: პირადობა მაჩვენეთ.
    speaker: them
    note: Short for პირადობის მოწმობა, an identity card. Visitors show a passport.
  - id: bar-08
    en: Will you let me in dressed like this?
    ka: ასე ჩაცმულს შემიშვებთ?
  - id: bar-09
    en: I can't let you in tonight.
    ka: ამაღამ ვერ შეგიშვებთ.
    speaker: them
    note: Door selection is known as face control, and arguing seldom helps.
  - id: bar-10
    en: No photos or filming inside.
    ka: შიგნით გადაღება აკრძალულია.
    speaker: them
  - id: bar-11
    en: Where is the cloakroom?
    ka: გარდერობი სად არის?
  - id: bar-12
    en: I'd like to leave my jacket.
    ka: ქურთუკის დატოვება მინდა.
  - id: bar-13
    en: Don't lose your number.
    ka: ნომერი არ დაკარგოთ.
    speaker: them
  - id: bar-14
    en: Who's playing tonight?
    ka: ამაღამ ვინ უკრავს?
  - id: bar-15
    en: What are you drinking?
    ka: რას დალევთ?
    speaker: them
  - id: bar-16
    en: Do you have Georgian beer?
    ka: ქართული ლუდი გაქვთ?
    note: By tradition toasts are made with wine or spirits, not beer.
  - id: bar-17
    en: Light or dark?
    ka: ღია თუ მუქი?
    senses: { თუ: tu-or }
    speaker: them
  - id: bar-26
    en: A glass of white wine, please.
    ka: ერთი ჭიქა თეთრი ღვინო, თუ შეიძლება.
    senses: { თეთრი: tetri-white, თუ: tu-if }
  - id: bar-18
    en: One gin and tonic.
    ka: ერთი ჯინი ტონიკით.
  - id: bar-19
    en: Two shots of chacha.
    ka: ორი ჭიქა ჭაჭა.
  - id: bar-27
    en: I don't drink alcohol.
    ka: ალკოჰოლს არ ვსვამ.
  - id: bar-20
    en: I'd like something non-alcoholic.
    ka: რამე უალკოჰოლო მინდა.
  - id: bar-21
    en: Shall I pay now or at the end?
    ka: ახლა გადავიხადო თუ ბოლოს?
    senses: { თუ: tu-or }
  - id: bar-28
    en: Can I buy you a drink?
    ka: შეიძლება სასმელზე დაგპატიჟოთ?
  - id: bar-22
    en: Will you have another?
    ka: კიდევ ერთს დალევ?
    register: familiar
  - id: bar-23
    en: If I go out, will you let me back in?
    ka: თუ გავალ, ისევ შემომიშვებთ?
    senses: { თუ: tu-if }
  - id: bar-24
    en: What time does the bar close?
    ka: ბარი რომელ საათზე იკეტება?
  - id: bar-25
    en: Last orders, we're closing.
    ka: ბოლო შეკვეთაა, ვიკეტებით.
    speaker: them
