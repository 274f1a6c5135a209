title: At the bank
advice: Take your passport, a phone with a Georgian number and something that shows where your income comes from. Foreign customers are often asked to fill in a questionnaire and wait for approval.
search: [account, debit card, blocked card, transfer, wire, statement, iban, swift, income, tbc, bank of georgia]
phrases:
  - id: bank-01
    en: I'd like to open an account.
    ka: ანგარიშის გახსნა მინდა.
    note: ანგარიში is also the bill in a restaurant.
  - id: bank-02
    en: My card has been blocked.
    ka: ბარათი დამებლოკა.
  - id: bank-03
    en: I'd like to transfer some money.
    ka: თანხის გადარიცხვა მინდა.
    note: Bank staff say თანხა, "sum", more often than ფული, "money".
  - id: bank-04
    en: In which currency?
    ka: რომელ ვალუტაში?
    speaker: them
  - id: bank-05
    en: In lari and euros.
    ka: ლარში და ევროში.
    senses: { და: da-and }
  - id: bank-06
    en: Do you have a Georgian phone number?
    ka: ქართული ნომერი გაქვთ?
    speaker: them
  - id: bank-07
    en: Fill in this questionnaire.
    ka: ეს კითხვარი შეავსეთ.
    speaker: them
  - id: bank-08
    en: What is your source of income?
    ka: რა არის თქვენი შემოსავლის წყარო?
    speaker: them
  - id: bank-09
    en: I get my salary from abroad.
    ka: ხელფასს უცხოეთიდან ვიღებ.
  - id: bank-10
    en: What do you need the account for?
    ka: ანგარიში რისთვის გჭირდებათ?
    speaker: them
  - id: bank-11
    en: For everyday expenses.
    ka: ყოველდღიური ხარჯებისთვის.
  - id: bank-12
    en: What is the account fee?
    ka: ანგარიშის მომსახურება რა ღირს?
  - id: bank-13
    en: Unfortunately, we can't open an account for you.
    ka: სამწუხაროდ, ანგარიშს ვერ გაგიხსნით.
    speaker: them
  - id: bank-14
    en: When will the card be ready?
    ka: ბარათი როდის იქნება მზად?
  - id: bank-15
    en: I've come to collect my card.
    ka: ბარათის ასაღებად მოვედი.
  - id: bank-16
    en: Your card is at another branch.
    ka: თქვენი ბარათი სხვა ფილიალშია.
    speaker: them
  - id: bank-17
    en: You'll get a code on your phone.
    ka: ტელეფონზე კოდი მოგივათ.
    speaker: them
    note: Never give a code to someone who rings you and claims to be from the bank.
  - id: bank-18
    en: Can you unblock it?
    ka: ბლოკის მოხსნა შეგიძლიათ?
  - id: bank-19
    en: I've lost my card. Please block it.
    ka: ბარათი დავკარგე. გთხოვთ, დაბლოკოთ.
  - id: bank-20
    en: I didn't make this payment.
    ka: ეს თანხა მე არ გადამიხდია.
  - id: bank-21
    en: I can't log in to the app.
    ka: აპლიკაციაში ვერ შევდივარ.
  - id: bank-22
    en: How much is an international transfer?
    ka: საერთაშორისო გადარიცხვა რა ღირს?
  - id: bank-23
    en: The money hasn't reached my account yet.
    ka: თანხა ჯერ არ ჩამრიცხვია.
  - id: bank-24
    en: I need a stamped statement.
    ka: ბეჭდიანი ამონაწერი მჭირდება.
  - id: bank-25
    en: Please print my bank details.
    ka: რეკვიზიტები ამომიბეჭდეთ.
    note: რეკვიზიტები are the details that a sender needs, such as your IBAN and the bank's SWIFT code.
