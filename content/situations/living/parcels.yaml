title: Post and parcels
advice: Online orders from abroad usually come through a forwarding firm, which asks you to declare each parcel on its website. Take your passport and the tracking number when you collect.
search: [post office, mail, package, shipping, tracking, forwarding, customs, stamp, postcard, pick up]
phrases:
  - id: parcels-01
    en: I've come to collect a parcel.
    ka: ამანათის წასაღებად მოვედი.
  - id: parcels-02
    en: I'd like to send this abroad.
    ka: ამის საზღვარგარეთ გაგზავნა მინდა.
  - id: parcels-03
    en: Has my parcel arrived?
    ka: ჩემი ამანათი ჩამოვიდა?
  - id: parcels-04
    en: Georgian Post
    ka: საქართველოს ფოსტა
    speaker: them
  - id: parcels-05
    en: Where is the nearest post office?
    ka: უახლოესი ფოსტა სად არის?
  - id: parcels-06
    en: Here is the tracking number.
    ka: აი, გზავნილის ნომერი.
    note: Forwarding firms also call it თრექინგი.
  - id: parcels-07
    en: Tell me your room number.
    ka: ოთახის ნომერი მითხარით.
    speaker: them
    note: At a forwarding firm this means your customer number, which is part of your address at its warehouse.
  - id: parcels-08
    en: It's still on its way.
    ka: ჯერ გზაშია.
    speaker: them
  - id: parcels-09
    en: Do you ship parcels from America?
    ka: ამერიკიდან ამანათები ჩამოგაქვთ?
  - id: parcels-10
    en: How much is shipping per kilo?
    ka: ერთი კილოს ჩამოტანა რა ღირს?
  - id: parcels-11
    en: The parcel hasn't been declared.
    ka: ამანათი დეკლარირებული არ არის.
    speaker: them
  - id: parcels-12
    en: Please help me fill in the declaration.
    ka: დეკლარაციის შევსებაში დამეხმარეთ.
  - id: parcels-13
    en: It needs customs clearance.
    ka: განბაჟება სჭირდება.
    speaker: them
  - id: parcels-14
    en: How much will customs clearance cost?
    ka: განბაჟება რა დაჯდება?
  - id: parcels-15
    en: Can someone else collect it?
    ka: შეიძლება სხვამ წაიღოს?
  - id: parcels-16
    en: Can you deliver it to my home?
    ka: სახლში მოტანა შეგიძლიათ?
  - id: parcels-17
    en: The box is damaged.
    ka: ყუთი დაზიანებულია.
  - id: parcels-26
    en: I'd like to send a parcel.
    ka: ამანათის გაგზავნა მინდა.
  - id: parcels-18
    en: Which country are you sending it to?
    ka: რომელ ქვეყანაში აგზავნით?
    speaker: them
  - id: parcels-19
    en: What's in the parcel?
    ka: ამანათში რა დევს?
    speaker: them
  - id: parcels-20
    en: Books and clothes.
    ka: წიგნები და ტანსაცმელი.
    senses: { და: da-and }
  - id: parcels-21
    en: Can I send wine?
    ka: ღვინის გაგზავნა შეიძლება?
  - id: parcels-22
    en: It's fragile. Please pack it well.
    ka: მსხვრევადია. კარგად შეფუთეთ.
  - id: parcels-23
    en: Write the recipient's address.
    ka: მიმღების მისამართი დაწერეთ.
    speaker: them
    note: On the form, მიმღები is the recipient and გამგზავნი the sender.
  - id: parcels-24
    en: How many days will it take to get there?
    ka: რამდენ დღეში ჩავა?
  - id: parcels-25
    en: I need a stamp for a postcard.
    ka: ღია ბარათისთვის მარკა მჭირდება.
    note: A postcard is literally an "open card".
