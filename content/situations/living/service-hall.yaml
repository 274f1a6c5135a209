title: Public Service Hall
advice: Tell the reception desk what you need, take a ticket and watch the screens for your number. Check the current list of documents before you go, and ask which need a Georgian translation.
search: [residence permit, residency, house of justice, id card, personal number, notary, translation, apostille, documents, paperwork, immigration]
patterns:
  - id: service-hall-here-is
    en: Here is the ___.
    ka: აი, ___.
phrases:
  - id: service-hall-01
    en: I'd like to apply for a residence permit.
    ka: ბინადრობის ნებართვაზე განაცხადის შეტანა მინდა.
  - id: service-hall-02
    en: Where do I get a queue ticket?
    ka: რიგის ნომერი სად ავიღო?
  - id: service-hall-03
    en: What documents are needed?
    ka: რა საბუთებია საჭირო?
  - id: service-hall-04
    en: Where is the Public Service Hall?
    ka: იუსტიციის სახლი სად არის?
    note: Literally "House of Justice". A word-for-word version of the English name may not be recognised.
  - id: service-hall-05
    en: What have you come about?
    ka: რა საკითხზე ხართ?
    speaker: them
  - id: service-hall-06
    en: Your number will appear on the screen.
    ka: თქვენი ნომერი ეკრანზე გამოჩნდება.
    speaker: them
  - id: service-hall-07
    en: I've missed my turn.
    ka: ჩემი რიგი გამოვტოვე.
  - id: service-hall-08
    en: How do I get a personal number?
    ka: პირადი ნომერი როგორ მივიღო?
    note: This is the eleven-digit number on a Georgian identity or residence card, not your passport number.
  - id: service-hall-09
    en: I'd like to register my address.
    ka: მისამართზე რეგისტრაცია მინდა.
  - id: service-hall-10
    en: The owner of the flat has to come too.
    ka: ბინის მესაკუთრეც უნდა მოვიდეს.
    speaker: them
  - id: service-hall-11
    en: Your passport has to be translated into Georgian.
    ka: პასპორტი ქართულად უნდა ითარგმნოს.
    speaker: them
  - id: service-hall-12
    en: I need a notarised translation.
    ka: ნოტარიულად დამოწმებული თარგმანი მჭირდება.
    note: Have your name spelt the same way in Georgian letters in every translation.
  - id: service-hall-13
    en: Is there a notary here?
    ka: აქ ნოტარიუსი არის?
  - id: service-hall-14
    en: Does this need an apostille?
    ka: ამას აპოსტილი სჭირდება?
  - id: service-hall-15
    en: You're missing one document.
    ka: ერთი საბუთი გაკლიათ.
    speaker: them
  - id: service-hall-16
    en: Please write down what I'm missing.
    ka: დამიწერეთ, რა მაკლია.
  - id: service-hall-17
    en: Can I upload it online?
    ka: შეიძლება ონლაინ ავტვირთო?
  - id: service-hall-18
    en: You need to have your photo taken.
    ka: სურათი უნდა გადაიღოთ.
    speaker: them
  - id: service-hall-19
    en: My surname is spelt wrong.
    ka: ჩემი გვარი შეცდომით წერია.
  - id: service-hall-20
    en: Check the details and sign.
    ka: მონაცემები გადაამოწმეთ და ხელი მოაწერეთ.
    senses: { და: da-and }
    speaker: them
  - id: service-hall-31
    en: Where do I sign?
    ka: ხელი სად მოვაწერო?
  - id: service-hall-21
    en: How much is the express service?
    ka: დაჩქარებული მომსახურება რა ღირს?
  - id: service-hall-22
    en: You'll get the answer by text message.
    ka: პასუხს შეტყობინებით მიიღებთ.
    speaker: them
  - id: service-hall-23
    en: What stage is my application at?
    ka: ჩემი განაცხადი რა ეტაპზეა?
  - id: service-hall-24
    en: How do I appeal against the refusal?
    ka: უარი როგორ გავასაჩივრო?
  - id: service-hall-25
    en: I've come to collect my residence card.
    ka: ბინადრობის მოწმობის ასაღებად მოვედი.
    note: ნებართვა is the permit itself; მოწმობა is the card that proves it.
  - id: service-hall-26
    en: Here is the original.
    ka: აი, დედანი.
    pattern: service-hall-here-is
  - id: service-hall-27
    en: Here is the copy.
    ka: აი, ასლი.
    pattern: service-hall-here-is
  - id: service-hall-28
    en: Here is the translation.
    ka: აი, თარგმანი.
    pattern: service-hall-here-is
  - id: service-hall-29
    en: Here is the application.
    ka: აი, განცხადება.
    pattern: service-hall-here-is
  - id: service-hall-30
    en: Here is the power of attorney.
    ka: აი, მინდობილობა.
    pattern: service-hall-here-is
