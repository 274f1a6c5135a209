title: Returns and exchanges
advice: Shops differ on returns, so ask before you pay and keep the receipt, tags and box. Bring your passport and the card you paid with, as you may be asked for both.
search: [refund, money back, swap, exchange, faulty, defective, warranty, guarantee, receipt, wrong item, complaint]
phrases:
  - id: returns-01
    en: I'd like to return this.
    ka: ამის დაბრუნება მინდა.
  - id: returns-02
    en: Can I exchange it for another?
    ka: შეიძლება სხვაში გადავცვალო?
  - id: returns-03
    en: I'd like a refund, please.
    ka: თანხა დამიბრუნეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: თანხა, "the sum", sounds more courteous in a shop than ფული, "money".
  - id: returns-04
    en: I bought it here yesterday.
    ka: გუშინ თქვენთან ვიყიდე.
  - id: returns-05
    en: Why are you returning it?
    ka: რატომ აბრუნებთ?
    speaker: them
  - id: returns-06
    en: It's faulty. It won't switch on.
    ka: გაფუჭებულია, არ ირთვება.
  - id: returns-07
    en: It has a manufacturing fault.
    ka: ქარხნული წუნი აქვს.
    note: ქარხნული წუნი is the term to look for on a warranty form.
  - id: returns-08
    en: It was already damaged.
    ka: უკვე დაზიანებული იყო.
  - id: returns-09
    en: It's torn here.
    ka: აქ გახეულია.
  - id: returns-10
    en: One part is missing.
    ka: ერთი ნაწილი აკლია.
  - id: returns-11
    en: There was a different item in the box.
    ka: ყუთში სხვა ნივთი იდო.
  - id: returns-12
    en: The size didn't fit me.
    ka: ზომა არ მომერგო.
  - id: returns-13
    en: Have you got the receipt with you?
    ka: ჩეკი თან გაქვთ?
    speaker: them
    note: A till receipt is ჩეკი. You may also hear ქვითარი.
  - id: returns-14
    en: Here is the receipt.
    ka: აი, ჩეკი.
  - id: returns-15
    en: I've lost the receipt, but I paid by card.
    ka: ჩეკი დავკარგე, მაგრამ ბარათით გადავიხადე.
  - id: returns-16
    en: I haven't used it.
    ka: არ გამომიყენებია.
  - id: returns-17
    en: We can only exchange it.
    ka: მხოლოდ გადაცვლა შეგვიძლია.
    speaker: them
  - id: returns-18
    en: I'd like exactly the same one.
    ka: ზუსტად ასეთივე მინდა.
  - id: returns-19
    en: I'll pay the difference.
    ka: სხვაობას დავამატებ.
  - id: returns-20
    en: It's still under warranty.
    ka: ჯერ კიდევ აქვს გარანტია.
  - id: returns-21
    en: The warranty doesn't cover this.
    ka: ამაზე გარანტია არ ვრცელდება.
    speaker: them
  - id: returns-22
    en: We have to send it off to be checked.
    ka: შესამოწმებლად უნდა გავგზავნოთ.
    speaker: them
    note: Ask for a paper showing what you left with them.
  - id: returns-23
    en: Please call the manager over.
    ka: მენეჯერს დაუძახეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: returns-24
    en: The money will go back on your card.
    ka: თანხა ბარათზე დაგიბრუნდებათ.
    speaker: them
  - id: returns-25
    en: When will it reach my account?
    ka: როდის ჩამერიცხება?
  - id: returns-26
    en: How many days do I have to return it?
    ka: რამდენ დღეში შემიძლია დაბრუნება?
