title: The bill
advice: "Restaurants usually add a service charge, which may not reach the waiter, so a cash tip is welcome. Among Georgian friends one person often pays for everyone: offer, give way gracefully and pay next time."
search: [check, bill, pay, tip, gratuity, service charge, split, treat, leftovers, doggy bag, box]
phrases:
  - id: bill-01
    en: The bill, please.
    ka: ანგარიში, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: ჩეკი is the receipt that you get after paying.
  - id: bill-02
    en: Is service included?
    ka: მომსახურება ფასში შედის?
  - id: bill-03
    en: Can we pay separately?
    ka: შეიძლება ცალ-ცალკე გადავიხადოთ?
  - id: bill-04
    en: Did you enjoy the food?
    ka: კერძები მოგეწონათ?
    speaker: them
  - id: bill-05
    en: Everything was delicious.
    ka: ყველაფერი ძალიან გემრიელი იყო.
  - id: bill-06
    en: May I clear the table?
    ka: შეიძლება ავალაგო?
    speaker: them
  - id: bill-07
    en: We haven't finished yet.
    ka: ჯერ არ დაგვიმთავრებია.
  - id: bill-08
    en: Pack up the leftovers for us, please.
    ka: რაც დარჩა, გაგვატანეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: გაგვატანეთ means send it along with us.
  - id: bill-09
    en: Do you have a takeaway box?
    ka: ერთჯერადი კონტეინერი გაქვთ?
  - id: bill-10
    en: I'll bring the bill right away.
    ka: ანგარიშს ახლავე მოგიტანთ.
    speaker: them
  - id: bill-11
    en: What percentage is the service charge?
    ka: მომსახურება რამდენი პროცენტია?
  - id: bill-12
    en: Ten per cent is added for service.
    ka: მომსახურების ათი პროცენტი ემატება.
    speaker: them
  - id: bill-13
    en: What is this charge for?
    ka: ეს რისი თანხაა?
    note: დღგ on a bill stands for VAT.
  - id: bill-14
    en: I think there's a mistake in the bill.
    ka: მგონი, ანგარიშში შეცდომაა.
  - id: bill-15
    en: This has been counted twice.
    ka: ეს ორჯერ არის ჩათვლილი.
  - id: bill-16
    en: Sorry, I'll correct it right away.
    ka: ბოდიში, ახლავე გავასწორებ.
    speaker: them
  - id: bill-17
    en: Are you paying together or separately?
    ka: ერთად გადაიხდით თუ ცალ-ცალკე?
    senses: { თუ: tu-or }
    speaker: them
  - id: bill-18
    en: We'll pay together.
    ka: ერთად გადავიხდით.
  - id: bill-19
    en: Let's split the bill equally.
    ka: თანაბრად გავიყოთ.
  - id: bill-20
    en: I'll pay my share.
    ka: ჩემს წილს გადავიხდი.
  - id: bill-21
    en: It's my treat.
    ka: მე გპატიჟებთ.
    note: Literally, I'm inviting you. Whoever invites is expected to pay.
  - id: bill-22
    en: Put your money away!
    ka: ფული შეინახე!
    register: familiar
  - id: bill-23
    en: No way, you're our guest!
    ka: არავითარ შემთხვევაში, ჩვენი სტუმარი ხართ!
    speaker: them
  - id: bill-24
    en: Next time I'm paying.
    ka: შემდეგში მე გადავიხდი.
  - id: bill-25
    en: Can I leave a tip by card?
    ka: შეიძლება ჩაის ფული ბარათით დავტოვო?
    note: Literally tea money. In Tbilisi you will also hear თიფი.
  - id: bill-26
    en: This is for you, thank you.
    ka: ეს თქვენ, დიდი მადლობა.
