title: Churches and monasteries
advice: Cover your shoulders and knees; men take off their hats, and women cover their hair and often tie a wrap over trousers. Scarves and wraps can usually be borrowed at the door.
search: [church, monastery, cathedral, convent, orthodox, priest, nun, mass, candle, headscarf, dress code, pray]
phrases:
  - id: churches-01
    en: May I go into the church?
    ka: ტაძარში შესვლა შეიძლება?
    note: People often call the building ტაძარი, "temple". ეკლესია is just as correct.
  - id: churches-02
    en: Do you have a headscarf?
    ka: თავსაფარი ხომ არ გაქვთ?
  - id: churches-03
    en: Where can I buy candles?
    ka: სანთლები სად ვიყიდო?
  - id: churches-04
    en: Can I go in dressed like this?
    ka: ასე ჩაცმულს შემიშვებენ?
  - id: churches-05
    en: You can't go in wearing shorts.
    ka: შორტით ვერ შეხვალთ.
    speaker: them
  - id: churches-06
    en: May I borrow a skirt?
    ka: შეიძლება ქვედაბოლო ავიღო?
  - id: churches-07
    en: Wrap this round your waist.
    ka: ეს წელზე შემოიხვიეთ.
    speaker: them
  - id: churches-08
    en: Put on a headscarf.
    ka: თავსაფარი დაიხურეთ.
    speaker: them
  - id: churches-09
    en: Take off your hat.
    ka: ქუდი მოიხადეთ.
    speaker: them
  - id: churches-10
    en: Three candles, please.
    ka: სამი სანთელი, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: churches-11
    en: Where should I light the candle?
    ka: სანთელი სად დავანთო?
    note: Candles for the dead usually go on a separate stand, by the crucifix.
  - id: churches-12
    en: Light it in front of the icon.
    ka: ხატის წინ დაანთეთ.
    speaker: them
  - id: churches-13
    en: Which saint is this?
    ka: ეს რომელი წმინდანია?
  - id: churches-14
    en: What beautiful frescoes!
    ka: რა ლამაზი ფრესკებია!
  - id: churches-15
    en: When does the liturgy start?
    ka: წირვა როდის იწყება?
    note: წირვა is the morning liturgy. The evening service is called ლოცვა, "prayer".
  - id: churches-16
    en: The liturgy is on Sunday at nine.
    ka: წირვა კვირას ცხრა საათზეა.
    senses: { კვირას: kvira-sunday }
    speaker: them
  - id: churches-17
    en: May I attend the evening service?
    ka: შეიძლება საღამოს ლოცვას დავესწრო?
  - id: churches-18
    en: Are you Orthodox?
    ka: მართლმადიდებელი ხართ?
    speaker: them
  - id: churches-19
    en: I'm not Orthodox.
    ka: მართლმადიდებელი არ ვარ.
  - id: churches-20
    en: Bless me, Father.
    ka: მამაო, დამლოცეთ.
    register: polite
    note: Address a priest as მამაო, never ბატონო.
  - id: churches-21
    en: God bless you.
    ka: ღმერთმა დაგლოცოთ.
    speaker: them
  - id: churches-22
    en: Mother, may we look round the convent?
    ka: დედაო, შეიძლება მონასტერი დავათვალიეროთ?
    register: polite
    note: A nun is addressed as დედაო, "Mother", whatever her age.
  - id: churches-23
    en: You may not enter the sanctuary.
    ka: საკურთხეველში შესვლა არ შეიძლება.
    speaker: them
    note: The sanctuary is the space behind the screen of icons.
  - id: churches-24
    en: Where can I leave a donation?
    ka: შესაწირავი სად დავტოვო?
