title: Topping up your phone
advice: Pay boxes stand on most city streets and usually have an English menu. They give no change, so use coins or small notes, and keep the receipt until the credit arrives.
search: [credit, balance, recharge, refill, pay box, paybox, kiosk, data, bundle, airtime, mobile]
phrases:
  - id: top-up-01
    en: I'd like to top up my phone.
    ka: ბალანსის შევსება მინდა.
    note: Literally "I want to fill the balance".
  - id: top-up-02
    en: Where is there a pay box?
    ka: ჩასარიცხი აპარატი სად არის?
    note: Many people also call it ფეიბოქსი.
  - id: top-up-03
    en: How do I check my balance?
    ka: ბალანსი როგორ შევამოწმო?
  - id: top-up-04
    en: I've run out of credit.
    ka: ანგარიშზე ფული აღარ მაქვს.
  - id: top-up-05
    en: I've run out of data.
    ka: ინტერნეტი გამითავდა.
  - id: top-up-06
    en: There's a machine outside the shop.
    ka: აპარატი მაღაზიის წინ დგას.
    speaker: them
  - id: top-up-07
    en: Could you help me top up?
    ka: ჩარიცხვაში დამეხმარებით?
  - id: top-up-08
    en: How do I switch it to English?
    ka: ინგლისურზე როგორ გადავრთო?
  - id: top-up-09
    en: Mobile services
    ka: მობილური კავშირი
    speaker: them
    note: The menu button to press first; then choose your network.
  - id: top-up-10
    en: Which network are you on?
    ka: რომელი ოპერატორი გაქვთ?
    speaker: them
  - id: top-up-11
    en: I have a Magti number.
    ka: მაგთის ნომერი მაქვს.
  - id: top-up-12
    en: Enter the phone number.
    ka: შეიყვანეთ ტელეფონის ნომერი.
    speaker: them
    note: Type the nine digits without the country code.
  - id: top-up-13
    en: I want to put on ten lari.
    ka: ათი ლარის ჩარიცხვა მინდა.
  - id: top-up-14
    en: Does it take coins?
    ka: მონეტებს იღებს?
  - id: top-up-15
    en: The machine gives no change.
    ka: აპარატი ხურდას არ აბრუნებს.
    speaker: them
  - id: top-up-16
    en: It won't take this note.
    ka: ამ კუპიურას არ იღებს.
  - id: top-up-17
    en: Your balance has been topped up.
    ka: თქვენი ბალანსი შეივსო.
    speaker: them
  - id: top-up-18
    en: Your package has expired.
    ka: პაკეტს ვადა გაუვიდა.
    speaker: them
  - id: top-up-19
    en: How do I renew my package?
    ka: პაკეტი როგორ განვაახლო?
    note: Credit alone may not renew it; activate the package before you use any data.
  - id: top-up-20
    en: I'd like the same package.
    ka: იგივე პაკეტი მინდა.
  - id: top-up-21
    en: Which code do I dial?
    ka: რა კოდი ავკრიფო?
  - id: top-up-22
    en: The money hasn't gone through.
    ka: თანხა არ ჩაირიცხა.
  - id: top-up-23
    en: I topped up the wrong number.
    ka: შეცდომით სხვა ნომერზე ჩავრიცხე.
  - id: top-up-24
    en: Call the helpline.
    ka: ცხელ ხაზზე დარეკეთ.
    speaker: them
  - id: top-up-25
    en: Can you transfer it to my number?
    ka: შეგიძლიათ ჩემს ნომერზე გადმოიტანოთ?
