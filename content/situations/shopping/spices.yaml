title: Spices and sweets
advice: Loose spices are often measured out by the small glass; smell them first. Churchkhela is made with walnuts or hazelnuts, and a fresh one gives a little when you press it.
search: [seasoning, svan salt, khmeli suneli, fenugreek, churchkhela, tklapi, honey, adjika, candy, dried fruit]
phrases:
  - id: spices-01
    en: I'd like some Svan salt.
    ka: სვანური მარილი მინდა.
    note: Salt pounded with garlic, coriander, blue fenugreek and other spices.
  - id: spices-02
    en: Two walnut churchkhelas, please.
    ka: ორი ნიგვზის ჩურჩხელა მომეცით.
  - id: spices-03
    en: How long does it keep?
    ka: რამდენ ხანს ინახება?
  - id: spices-04
    en: Which one is khmeli suneli?
    ka: ხმელი სუნელი რომელია?
    note: The name means "dry spice". It is the all-purpose blend for stews and sauces.
  - id: spices-05
    en: Do you have blue fenugreek?
    ka: უცხო სუნელი გაქვთ?
    note: Literally "foreign spice". It is milder than ordinary fenugreek.
  - id: spices-06
    en: May I smell it?
    ka: შეიძლება დავყნოსო?
  - id: spices-07
    en: What dishes is it used in?
    ka: რა კერძებში გამოიყენება?
  - id: spices-08
    en: It goes well with meat and beans.
    ka: ხორცს და ლობიოს უხდება.
    senses: { და: da-and }
    speaker: them
  - id: spices-09
    en: Is this real saffron?
    ka: ეს ნამდვილი ზაფრანაა?
  - id: spices-10
    en: It's marigold.
    ka: ყვითელი ყვავილია.
    speaker: them
    note: Literally "yellow flower". Ground marigold is also sold as Imeretian saffron.
  - id: spices-11
    en: Is this ajika very hot?
    ka: ეს აჯიკა ძალიან ცხარეა?
  - id: spices-12
    en: Do you want it ground or whole?
    ka: დაფქული გინდათ თუ მთელი?
    senses: { თუ: tu-or }
    speaker: them
  - id: spices-13
    en: How much shall I put in for you?
    ka: რამდენი ჩაგიყაროთ?
    speaker: them
  - id: spices-14
    en: One small glassful, please.
    ka: ერთი პატარა ჭიქა ჩამიყარეთ.
  - id: spices-15
    en: Write the name on it, please.
    ka: სახელი დააწერეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: spices-16
    en: Would you like walnut or hazelnut?
    ka: ნიგვზის გნებავთ თუ თხილის?
    senses: { თუ: tu-or }
    speaker: them
  - id: spices-17
    en: Do you have softer churchkhela?
    ka: უფრო რბილი ჩურჩხელა გაქვთ?
  - id: spices-18
    en: Does it have added sugar?
    ka: შაქარი აქვს დამატებული?
  - id: spices-19
    en: It's made with pure grape juice.
    ka: სუფთა ყურძნის წვენითაა გაკეთებული.
    speaker: them
  - id: spices-20
    en: Is this tklapi sour or sweet?
    ka: ეს ტყლაპი მჟავეა თუ ტკბილი?
    senses: { თუ: tu-or, ტკბილი: tkbili }
    note: Tklapi is fruit leather. The sour plum kind goes in soups and the sweet kind is a snack.
  - id: spices-21
    en: Weigh me some dried figs, please.
    ka: ცოტა ლეღვის ჩირი ამიწონეთ.
  - id: spices-22
    en: What kind of honey is this?
    ka: ეს რისი თაფლია?
  - id: spices-23
    en: It's chestnut honey, slightly bitter.
    ka: წაბლის თაფლია, ოდნავ მწარეა.
    speaker: them
  - id: spices-24
    en: How should I store it?
    ka: როგორ შევინახო?
  - id: spices-25
    en: Keep it somewhere cool and dry.
    ka: გრილ და მშრალ ადგილას შეინახეთ.
    senses: { და: da-and }
    speaker: them
