title: Flowers and cakes to give
advice: Many people give an odd number of stems on happy occasions and keep even numbers for funerals, so tell the florist what they are for. Order a cake a day or two ahead and show the inscription in writing.
search: [florist, bouquet, roses, birthday cake, present, gift, patisserie, wreath, candles, inscription]
phrases:
  - id: flowers-01
    en: Make me up a nice bouquet, please.
    ka: ლამაზი თაიგული შემიკარით.
  - id: flowers-02
    en: Seven roses, please.
    ka: შვიდი ვარდი მომეცით.
    note: Keep to an odd number for a present.
  - id: flowers-03
    en: I'd like to order a cake.
    ka: ტორტის შეკვეთა მინდა.
    note: ტორტი is a whole celebration cake; smaller cakes and slices are ნამცხვარი.
  - id: flowers-04
    en: Who are the flowers for?
    ka: ყვავილები ვისთვის გინდათ?
    speaker: them
  - id: flowers-05
    en: They're for a birthday.
    ka: დაბადების დღისთვის მინდა.
  - id: flowers-06
    en: I'm visiting someone's home.
    ka: სტუმრად მივდივარ.
  - id: flowers-07
    en: I need flowers for a wake.
    ka: პანაშვიდისთვის ყვავილები მჭირდება.
    note: Say this first, so the florist chooses a suitable number and leaves off the festive wrapping.
  - id: flowers-08
    en: How many stems shall I put in?
    ka: რამდენი ღერი შეგიკრათ?
    speaker: them
  - id: flowers-09
    en: Should it be an odd or an even number?
    ka: კენტი უნდა იყოს თუ ლუწი?
    senses: { თუ: tu-or }
  - id: flowers-10
    en: For a present it should be odd.
    ka: საჩუქრად კენტი უნდა იყოს.
    speaker: them
  - id: flowers-11
    en: Do you have tulips or violets?
    ka: ტიტები ან იები გაქვთ?
  - id: flowers-12
    en: How many days will they last?
    ka: რამდენ დღეს გაძლებს?
    senses: { დღეს: dghe }
  - id: flowers-13
    en: Add one more, please.
    ka: კიდევ ერთი დაუმატეთ.
  - id: flowers-14
    en: Wrap them in plain paper.
    ka: სადა ქაღალდში გამიხვიეთ.
  - id: flowers-15
    en: Can you deliver to an address?
    ka: მისამართზე მიტანა შეგიძლიათ?
  - id: flowers-16
    en: Do you have ready-made cakes?
    ka: მზა ტორტები გაქვთ?
  - id: flowers-17
    en: How many slices should it make?
    ka: რამდენ ნაჭერზე გნებავთ?
    speaker: them
    note: Cakes are usually sized and priced by the slice.
  - id: flowers-18
    en: It should be enough for twelve people.
    ka: თორმეტ კაცს უნდა ეყოს.
  - id: flowers-19
    en: Chocolate or fruit?
    ka: შოკოლადის თუ ხილის?
    senses: { თუ: tu-or }
    speaker: them
  - id: flowers-20
    en: What shall we write on the cake?
    ka: ტორტს რა დავაწეროთ?
    speaker: them
  - id: flowers-21
    en: Write "Congratulations, Nino" on it.
    ka: დააწერეთ, გილოცავ, ნინო.
    note: The inscription uses the familiar გილოცავ. For an elder or a couple, use გილოცავთ.
  - id: flowers-22
    en: When would you like it for?
    ka: როდისთვის გნებავთ?
    speaker: them
  - id: flowers-23
    en: I need it for Saturday morning.
    ka: შაბათს დილით მჭირდება.
  - id: flowers-24
    en: Put in some candles too, please.
    ka: სანთლებიც ჩამიდეთ.
