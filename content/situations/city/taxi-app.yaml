title: Meeting a Bolt driver
advice: Drivers often ring to ask where you are, even with the pin in front of them. Wait by something easy to name, and check the number plate before you get in.
search: [bolt, yandex, uber, app, cab, pickup, rideshare, plate, license, cancel, pin]
patterns:
  - id: taxi-app-standing-by
    en: I'm standing by the ___.
    ka: ___ ვდგავარ.
phrases:
  - id: taxi-app-01
    en: I'm where the map shows.
    ka: სადაც რუკა აჩვენებს, იქ ვარ.
  - id: taxi-app-02
    en: I'll be out in two minutes.
    ka: ორ წუთში გამოვალ.
  - id: taxi-app-03
    en: Please don't cancel.
    ka: არ გააუქმოთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: taxi-app-04
    en: Did you order a taxi?
    ka: ტაქსი თქვენ გამოიძახეთ?
    speaker: them
  - id: taxi-app-05
    en: Yes, I'm waiting for you.
    ka: დიახ, გელოდებით.
  - id: taxi-app-06
    en: Message me in the app.
    ka: აპლიკაციაში მომწერეთ.
    note: A written message can be translated, which is easier than following a call.
  - id: taxi-app-07
    en: How many minutes until you get here?
    ka: რამდენ წუთში მოხვალთ?
  - id: taxi-app-08
    en: I'm in traffic, I'll be there soon.
    ka: საცობში ვარ, მალე მოვალ.
    speaker: them
  - id: taxi-app-09
    en: I've arrived.
    ka: ადგილზე ვარ.
    speaker: them
    note: Literally "I am at the place". The driver is at the pin and wants you to come out.
  - id: taxi-app-10
    en: I'm on my way down.
    ka: უკვე ჩამოვდივარ.
  - id: taxi-app-11
    en: Where exactly are you standing?
    ka: ზუსტად სად დგახართ?
    speaker: them
  - id: taxi-app-12
    en: I'm on the other side of the street.
    ka: ქუჩის მეორე მხარეს ვარ.
  - id: taxi-app-13
    en: Come into the courtyard.
    ka: ეზოში შემოდით.
  - id: taxi-app-14
    en: Come out to the main road.
    ka: მთავარ გზაზე გამოდით.
    speaker: them
  - id: taxi-app-15
    en: I can't see you.
    ka: ვერ გხედავთ.
  - id: taxi-app-16
    en: What colour is your car?
    ka: რა ფერის მანქანა გყავთ?
  - id: taxi-app-17
    en: It's a white car.
    ka: თეთრი მანქანაა.
    senses: { თეთრი: tetri-white }
    speaker: them
    note: Other likely colours are შავი (black), ნაცრისფერი (grey) and ლურჯი (blue).
  - id: taxi-app-18
    en: Tell me your number plate.
    ka: მანქანის ნომერი მითხარით.
  - id: taxi-app-19
    en: I'm waving at you.
    ka: ხელს გიქნევთ.
  - id: taxi-app-20
    en: I can see you, I'm coming.
    ka: გხედავთ, მოვდივარ.
  - id: taxi-app-21
    en: Are you the Bolt driver?
    ka: ბოლტის მძღოლი ხართ?
  - id: taxi-app-22
    en: The app shows a different number plate.
    ka: აპლიკაციაში სხვა ნომერი წერია.
    note: If the car or the driver does not match the app, order another.
  - id: taxi-app-23
    en: Is it on card or cash?
    ka: ბარათით გაქვთ თუ ნაღდით?
    senses: { თუ: tu-or }
    speaker: them
  - id: taxi-app-24
    en: I'm paying through the app.
    ka: აპლიკაციით ვიხდი.
  - id: taxi-app-25
    en: I can't come, cancel the order.
    ka: ვერ მოვალ, შეკვეთა გააუქმეთ.
    speaker: them
  - id: taxi-app-26
    en: Please cancel it yourself.
    ka: თქვენ გააუქმეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: The app may charge you if you are the one who cancels.
  - id: taxi-app-27
    en: I'm standing by the entrance.
    ka: შესასვლელთან ვდგავარ.
    pattern: taxi-app-standing-by
  - id: taxi-app-28
    en: I'm standing by the pharmacy.
    ka: აფთიაქთან ვდგავარ.
    pattern: taxi-app-standing-by
  - id: taxi-app-29
    en: I'm standing by the bank.
    ka: ბანკთან ვდგავარ.
    pattern: taxi-app-standing-by
  - id: taxi-app-30
    en: I'm standing by the shop.
    ka: მაღაზიასთან ვდგავარ.
    pattern: taxi-app-standing-by
  - id: taxi-app-31
    en: I'm standing by the metro.
    ka: მეტროსთან ვდგავარ.
    pattern: taxi-app-standing-by
  - id: taxi-app-32
    en: I'm standing by the bus stop.
    ka: გაჩერებასთან ვდგავარ.
    pattern: taxi-app-standing-by
