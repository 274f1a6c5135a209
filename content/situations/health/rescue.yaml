title: Mountain rescue
advice: Mountain rescue is reached through 112. Many valleys have no signal, so leave your route and return time with your guesthouse and know how to find your coordinates offline.
search: [lost, hiking, missing, altitude sickness, hypothermia, helicopter, avalanche, stranded, trekking, emergency]
phrases:
  - id: rescue-01
    en: We need a rescue team.
    ka: მაშველები გვჭირდება.
  - id: rescue-02
    en: I'm lost in the mountains.
    ka: მთაში დავიკარგე.
  - id: rescue-03
    en: I can't walk.
    ka: სიარული არ შემიძლია.
  - id: rescue-04
    en: My friend is missing.
    ka: ჩემი მეგობარი დაიკარგა.
  - id: rescue-05
    en: My friend has fallen off a cliff.
    ka: ჩემი მეგობარი კლდიდან გადავარდა.
  - id: rescue-06
    en: Someone is caught in an avalanche!
    ka: ადამიანი ზვავში მოყვა!
  - id: rescue-07
    en: We're stuck on the pass.
    ka: უღელტეხილზე ჩავრჩით.
  - id: rescue-08
    en: I think it's altitude sickness.
    ka: მგონი, სიმაღლის დაავადებაა.
    note: Also called მთის დაავადება, "mountain sickness".
  - id: rescue-09
    en: We must go down right now.
    ka: ახლავე დაბლა უნდა ჩავიდეთ.
  - id: rescue-10
    en: He or she has hypothermia.
    ka: ჰიპოთერმია აქვს.
    note: If the medical word isn't understood, say იყინება, "he or she is freezing".
  - id: rescue-11
    en: I can't feel my fingers.
    ka: ხელის თითებს ვერ ვგრძნობ.
    note: For toes, say ფეხის in place of ხელის.
  - id: rescue-12
    en: Cover them with something warm.
    ka: რამე თბილი დააფარეთ.
  - id: rescue-13
    en: Go and phone the rescue service.
    ka: წადით და მაშველებს დაურეკეთ.
    senses: { და: da-and }
  - id: rescue-14
    en: Give them these coordinates.
    ka: ეს კოორდინატები გადაეცით.
  - id: rescue-15
    en: How many people are in the group?
    ka: ჯგუფში რამდენი ადამიანია?
    speaker: them
  - id: rescue-16
    en: Which village did you set out from?
    ka: რომელი სოფლიდან წამოხვედით?
    speaker: them
  - id: rescue-17
    en: What can you see around you?
    ka: გარშემო რას ხედავთ?
    speaker: them
  - id: rescue-18
    en: We're near the glacier.
    ka: მყინვართან ახლოს ვართ.
  - id: rescue-19
    en: Where did you last see them?
    ka: ბოლოს სად ნახეთ?
    speaker: them
  - id: rescue-20
    en: Do you have warm clothes?
    ka: თბილი ტანსაცმელი გაქვთ?
    speaker: them
  - id: rescue-21
    en: We have no water left.
    ka: წყალი აღარ გვაქვს.
  - id: rescue-22
    en: My phone is about to die.
    ka: ტელეფონი მალე დამიჯდება.
    senses: { დამიჯდება: damijda }
    note: Literally, the phone will soon "sit down".
  - id: rescue-23
    en: Stay where you are.
    ka: ადგილზე დარჩით.
    speaker: them
  - id: rescue-24
    en: We're sending a helicopter.
    ka: ვერტმფრენს ვაგზავნით.
    speaker: them
  - id: rescue-25
    en: How soon will the rescuers get here?
    ka: მაშველები რამდენ ხანში მოვლენ?
