title: Theft, loss and the police
advice: Call 112 if it is urgent, and ask for written confirmation of any theft or loss for your insurer or embassy. Have a statement translated before you sign it.
search: [stolen, robbed, thief, pickpocket, lost, passport, missing child, report, lawyer, attorney, embassy, arrested]
patterns:
  - id: police-stolen
    en: My ___ has been stolen.
    ka: "___ მომპარეს."
phrases:
  - id: police-01
    en: I've been robbed.
    ka: გამქურდეს.
    note: For theft by stealth. If force or threats were used, say გამძარცვეს.
  - id: police-02
    en: I've lost my passport.
    ka: პასპორტი დავკარგე.
  - id: police-03
    en: My child is missing!
    ka: ბავშვი დამეკარგა!
  - id: police-33
    en: I can't find my child.
    ka: ჩემს შვილს ვერ ვპოულობ.
  - id: police-04
    en: Stop, thief!
    ka: ქურდი დაიჭირეთ!
    note: Literally "catch the thief", shouted to the people around you.
  - id: police-05
    en: Where is the police station?
    ka: პოლიციის განყოფილება სად არის?
  - id: police-06
    en: I want to file a report.
    ka: განცხადების დაწერა მინდა.
  - id: police-07
    en: I need an interpreter.
    ka: თარჯიმანი მჭირდება.
  - id: police-08
    en: My phone has been stolen.
    ka: ტელეფონი მომპარეს.
    pattern: police-stolen
  - id: police-09
    en: My wallet has been stolen.
    ka: საფულე მომპარეს.
    pattern: police-stolen
  - id: police-10
    en: My bag has been stolen.
    ka: ჩანთა მომპარეს.
    pattern: police-stolen
  - id: police-11
    en: My passport has been stolen.
    ka: პასპორტი მომპარეს.
    pattern: police-stolen
  - id: police-12
    en: My money has been stolen.
    ka: ფული მომპარეს.
    pattern: police-stolen
  - id: police-13
    en: My bicycle has been stolen.
    ka: ველოსიპედი მომპარეს.
    pattern: police-stolen
  - id: police-34
    en: I've lost my wallet.
    ka: საფულე დავკარგე.
  - id: police-35
    en: I've lost my phone.
    ka: ტელეფონი დავკარგე.
  - id: police-14
    en: I was attacked.
    ka: თავს დამესხნენ.
  - id: police-15
    en: I was scammed in a bar.
    ka: ბარში მომატყუეს.
  - id: police-16
    en: Where and when did it happen?
    ka: სად და როდის მოხდა?
    senses: { და: da-and }
    speaker: them
  - id: police-17
    en: An hour ago, in the street.
    ka: ერთი საათის წინ, ქუჩაში.
  - id: police-18
    en: What did the person look like?
    ka: როგორ გამოიყურებოდა?
    speaker: them
  - id: police-19
    en: What did you have in the bag?
    ka: ჩანთაში რა გქონდათ?
    speaker: them
  - id: police-20
    en: What was the child wearing?
    ka: ბავშვს რა ეცვა?
    speaker: them
  - id: police-21
    en: Here is a photo of them.
    ka: აი, მისი სურათი.
  - id: police-22
    en: Can you check the cameras?
    ka: შეგიძლიათ კამერები შეამოწმოთ?
  - id: police-23
    en: Do you have any ID?
    ka: პირადობის მოწმობა გაქვთ?
    speaker: them
    note: This names the Georgian identity card. Show your passport instead.
  - id: police-24
    en: Come with us to the station.
    ka: განყოფილებაში წამოგვყევით.
    speaker: them
  - id: police-25
    en: Am I under arrest?
    ka: დაკავებული ვარ?
    note: დაკავებული also means "busy", but to the police it means "detained".
  - id: police-26
    en: I need a lawyer.
    ka: ადვოკატი მჭირდება.
  - id: police-27
    en: Contact my embassy.
    ka: ჩემს საელჩოს დაუკავშირდით.
  - id: police-28
    en: Sign the statement.
    ka: ჩვენებას ხელი მოაწერეთ.
    speaker: them
  - id: police-29
    en: I won't sign without a translation.
    ka: თარგმანის გარეშე ხელს არ მოვაწერ.
  - id: police-30
    en: I need written confirmation for my insurance.
    ka: დაზღვევისთვის ცნობა მჭირდება.
  - id: police-31
    en: What is the case number?
    ka: საქმის ნომერი რა არის?
  - id: police-32
    en: We'll call you if we find it.
    ka: თუ ვიპოვით, დაგირეკავთ.
    senses: { თუ: tu-if }
    speaker: them
