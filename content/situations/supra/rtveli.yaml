title: The grape harvest
advice: The harvest runs from about September in Kakheti to November in parts of the west, and the day is fixed at short notice by the weather. Wear clothes you can stain, and expect a feast when the picking is done.
search: [rtveli, harvest, grapes, vineyard, picking, press, churchkhela, tatara, autumn, fall]
patterns:
  - id: rtveli-give-me
    en: Will you give me ___?
    ka: ___ მომცემთ?
phrases:
  - id: rtveli-01
    en: May I help you with the harvest?
    ka: შეიძლება რთველში მოგეხმაროთ?
    note: რთველი is used only of the grape harvest.
  - id: rtveli-02
    en: When does your grape harvest start?
    ka: რთველი როდის გეწყებათ?
  - id: rtveli-03
    en: Show me how to pick them.
    ka: მაჩვენეთ, როგორ დავკრიფო.
  - id: rtveli-04
    en: We're going to the vineyard early in the morning.
    ka: ვენახში დილით ადრე გავდივართ.
    speaker: them
  - id: rtveli-05
    en: Will you give me a basket?
    ka: კალათას მომცემთ?
    pattern: rtveli-give-me
  - id: rtveli-06
    en: Will you give me a knife?
    ka: დანას მომცემთ?
    pattern: rtveli-give-me
  - id: rtveli-07
    en: Will you give me a bucket?
    ka: ვედროს მომცემთ?
    pattern: rtveli-give-me
  - id: rtveli-08
    en: Will you give me some secateurs?
    ka: მაკრატელს მომცემთ?
    pattern: rtveli-give-me
    note: Away from the vineyard, მაკრატელი means ordinary scissors.
  - id: rtveli-09
    en: Will you give me some gloves?
    ka: ხელთათმანებს მომცემთ?
    pattern: rtveli-give-me
  - id: rtveli-10
    en: Which row shall I start from?
    ka: რომელი რიგიდან დავიწყო?
  - id: rtveli-11
    en: Cut the bunch here.
    ka: მტევანი აქ მოჭერით.
    speaker: them
  - id: rtveli-12
    en: Is this bunch ripe?
    ka: ეს მტევანი მწიფეა?
  - id: rtveli-13
    en: Don't put the rotten ones in.
    ka: დამპალს ნუ ჩადებთ.
    speaker: them
  - id: rtveli-14
    en: May I taste the grapes?
    ka: შეიძლება ყურძენი გავსინჯო?
  - id: rtveli-15
    en: My basket is full.
    ka: კალათა გამევსო.
  - id: rtveli-16
    en: Tip them into the big basket.
    ka: გოდორში ჩაყარეთ.
    speaker: them
    note: A გოდორი is the tall wicker basket in which grapes leave the vineyard.
  - id: rtveli-17
    en: Let's rest in the shade.
    ka: ჩრდილში დავისვენოთ.
  - id: rtveli-18
    en: How is the crop this year?
    ka: წელს როგორი მოსავალია?
    senses: { წელს: tseli-year }
  - id: rtveli-19
    en: I wish you a plentiful harvest!
    ka: ბარაქიან რთველს გისურვებთ!
  - id: rtveli-20
    en: Where do you press the grapes?
    ka: ყურძენს სად წურავთ?
  - id: rtveli-21
    en: We tread them in the wine press.
    ka: საწნახელში ფეხით ვწურავთ.
    speaker: them
    note: The საწნახელი is a long trough of wood or stone.
  - id: rtveli-22
    en: May I have a go at pressing too?
    ka: შეიძლება მეც დავწურო?
  - id: rtveli-23
    en: Try the fresh grape juice.
    ka: ტკბილი გასინჯეთ.
    senses: { ტკბილი: tkbili-juice }
    speaker: them
    note: At harvest time ტკბილი, "sweet", means juice that has not yet fermented.
  - id: rtveli-24
    en: How do you make tatara?
    ka: თათარას როგორ აკეთებთ?
    note: Grape juice boiled with wheat flour until thick. The western version, with maize flour, is ფელამუში.
  - id: rtveli-25
    en: Keep stirring so it doesn't burn.
    ka: სულ ურიეთ, რომ არ მიიწვას.
    speaker: them
  - id: rtveli-26
    en: Shall I thread the walnuts?
    ka: ნიგოზი ძაფზე ავასხა?
  - id: rtveli-27
    en: I'd like to dip a churchkhela.
    ka: ჩურჩხელის ამოვლება მინდა.
  - id: rtveli-28
    en: How many days does it take to dry?
    ka: რამდენ დღეში შრება?
  - id: rtveli-29
    en: Invite me next year too!
    ka: გაისადაც დამპატიჟეთ!
