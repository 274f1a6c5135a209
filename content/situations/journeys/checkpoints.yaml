title: Road checks and border zones
advice: If police stop you, stay in the car with your documents ready, and never offer cash. The occupation lines around Abkhazia and South Ossetia are unmarked in places and people who stray near are detained, so keep well away.
search: [police, patrol, pulled over, traffic stop, breathalyser, breathalyzer, fine, speeding ticket, permit, border guard, abkhazia, south ossetia]
phrases:
  - id: checkpoints-01
    en: Here are my documents.
    ka: აი, ჩემი საბუთები.
  - id: checkpoints-02
    en: Why have you stopped me?
    ka: რატომ გამაჩერეთ?
  - id: checkpoints-03
    en: Is it safe to go this way?
    ka: ამ გზით წასვლა უსაფრთხოა?
  - id: checkpoints-04
    en: Pull over!
    ka: მანქანა გადააყენეთ!
    speaker: them
    note: Patrol cars often drive with their lights flashing. To stop you they use the siren or a loudspeaker.
  - id: checkpoints-05
    en: Licence and registration, please.
    ka: მართვის მოწმობა და ტექპასპორტი, თუ შეიძლება.
    senses: { და: da-and, თუ: tu-if }
    speaker: them
  - id: checkpoints-06
    en: It's a hire car.
    ka: მანქანა ნაქირავებია.
  - id: checkpoints-07
    en: You were speeding.
    ka: სიჩქარეს გადააჭარბეთ.
    speaker: them
  - id: checkpoints-08
    en: I didn't see the sign.
    ka: ნიშანი ვერ დავინახე.
  - id: checkpoints-09
    en: Shall I get out of the car?
    ka: მანქანიდან გადმოვიდე?
  - id: checkpoints-10
    en: Have you had any alcohol?
    ka: ალკოჰოლი ხომ არ მიგიღიათ?
    speaker: them
  - id: checkpoints-11
    en: I haven't had anything to drink.
    ka: არაფერი დამილევია.
  - id: checkpoints-12
    en: Blow into this.
    ka: აქ ჩაბერეთ.
    speaker: them
  - id: checkpoints-13
    en: I have to give you a fine.
    ka: ჯარიმა უნდა გამოგიწეროთ.
    speaker: them
  - id: checkpoints-14
    en: How much is the fine?
    ka: ჯარიმა რამდენია?
  - id: checkpoints-15
    en: Where do I pay the fine?
    ka: ჯარიმა სად გადავიხადო?
  - id: checkpoints-16
    en: When do I have to pay by?
    ka: როდემდე უნდა გადავიხადო?
  - id: checkpoints-17
    en: How can I appeal?
    ka: როგორ გავასაჩივრო?
  - id: checkpoints-18
    en: May I drive on?
    ka: შეიძლება გზა გავაგრძელო?
  - id: checkpoints-19
    en: This is a border zone.
    ka: ეს სასაზღვრო ზონაა.
    speaker: them
  - id: checkpoints-20
    en: Do we need a permit?
    ka: საშვი გვჭირდება?
    note: საშვი is a pass to enter an area. Keep it to show at later posts.
  - id: checkpoints-21
    en: Where is the border police post?
    ka: სასაზღვრო პოლიციის პოსტი სად არის?
  - id: checkpoints-22
    en: Can we get a permit here?
    ka: საშვის აღება აქ შეიძლება?
  - id: checkpoints-23
    en: Here is our route.
    ka: აი, ჩვენი მარშრუტი.
  - id: checkpoints-24
    en: Is the occupation line close?
    ka: საოკუპაციო ხაზი ახლოს არის?
    note: Don't call it საზღვარი, "border". To Georgians that implies another country lies beyond it.
  - id: checkpoints-25
    en: How far are we allowed to go?
    ka: სადამდე შეიძლება მისვლა?
  - id: checkpoints-26
    en: Don't go that way, it's occupied territory.
    ka: იქით არ წახვიდეთ, ოკუპირებული ტერიტორიაა.
    speaker: them
  - id: checkpoints-27
    en: We'll turn back right away.
    ka: ახლავე უკან გავბრუნდებით.
