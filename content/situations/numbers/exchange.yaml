title: Changing money
advice: Ask to see the exact sum you will get before you hand anything over, then count it at the window and keep the receipt. Bring clean, untorn notes.
search: [currency, exchange rate, bureau de change, dollars, euros, pounds, commission, banknotes, bills, convert]
phrases:
  - id: exchange-01
    en: I'd like to change some money.
    ka: ფულის გადაცვლა მინდა.
  - id: exchange-02
    en: What's the exchange rate?
    ka: რა კურსია?
  - id: exchange-03
    en: How many lari will I get?
    ka: რამდენ ლარს მივიღებ?
  - id: exchange-04
    en: Where can I change money?
    ka: ფული სად შემიძლია გადავცვალო?
  - id: exchange-05
    en: Currency exchange
    ka: ვალუტის გადაცვლა
    speaker: them
  - id: exchange-06
    en: We buy
    ka: ყიდვა
    speaker: them
    note: On the board, this is the rate you get when you hand over foreign money for lari.
  - id: exchange-07
    en: We sell
    ka: გაყიდვა
    speaker: them
    note: The rate you pay when you turn lari back into foreign money.
  - id: exchange-08
    en: How much are you changing?
    ka: რამდენს ცვლით?
    speaker: them
  - id: exchange-09
    en: I'd like to change two hundred dollars.
    ka: ორასი დოლარის გადაცვლა მინდა.
  - id: exchange-10
    en: I'd like to buy euros.
    ka: ევროს ყიდვა მინდა.
  - id: exchange-11
    en: Do you take pounds?
    ka: ფუნტს იღებთ?
    note: Boards may list the pound as გირვანქა სტერლინგი.
  - id: exchange-12
    en: Do you charge commission?
    ka: საკომისიოს იღებთ?
  - id: exchange-13
    en: There's no commission.
    ka: საკომისიო არ გვაქვს.
    speaker: them
  - id: exchange-14
    en: Show me on the calculator.
    ka: კალკულატორზე მაჩვენეთ.
  - id: exchange-15
    en: It shows a different rate outside.
    ka: გარეთ სხვა კურსი წერია.
  - id: exchange-16
    en: Your passport, please.
    ka: პასპორტი, თუ შეიძლება.
    senses: { თუ: tu-if }
    speaker: them
  - id: exchange-17
    en: This note is damaged.
    ka: ეს კუპიურა დაზიანებულია.
    speaker: them
  - id: exchange-18
    en: Do you take old notes?
    ka: ძველ კუპიურებს იღებთ?
  - id: exchange-19
    en: In small notes, please.
    ka: წვრილი კუპიურებით, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: Small notes are "thin", წვრილი, and large ones "thick", მსხვილი.
  - id: exchange-20
    en: This one's torn. Could you swap it?
    ka: ეს დახეულია. გამომიცვლით?
  - id: exchange-21
    en: Count it here.
    ka: აქვე გადათვალეთ.
    speaker: them
  - id: exchange-22
    en: It's ten lari short.
    ka: ათი ლარი აკლია.
  - id: exchange-23
    en: I don't want it at this rate.
    ka: ამ კურსით არ მინდა.
  - id: exchange-24
    en: I want to cancel the exchange.
    ka: ოპერაციის გაუქმება მინდა.
    note: Say it straight away, with the receipt in your hand.
  - id: exchange-25
    en: Give me my money back.
    ka: ჩემი ფული დამიბრუნეთ.
