title: During the taxi ride
advice: Driving can be fast, and it is fine to ask the driver to slow down. Rear seat belts are sometimes tucked behind the seat, so look for yours before you set off.
search: [cab, slow, speed, seatbelt, smoking, window, stop, wait, drop off, air conditioning, carsick]
phrases:
  - id: taxi-ride-01
    en: Stop here, please.
    ka: აქ გამიჩერეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: Literally "stop for me here". For a group, say გაგვიჩერეთ.
  - id: taxi-ride-02
    en: Slow down, please.
    ka: ნელა იარეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: taxi-ride-03
    en: Wait for me here for five minutes.
    ka: ხუთი წუთი აქ დამელოდეთ.
  - id: taxi-ride-04
    en: Fasten your seat belt.
    ka: ღვედი შეიკარით.
    speaker: them
  - id: taxi-ride-05
    en: The seat belt won't fasten.
    ka: ღვედი არ იკვრება.
  - id: taxi-ride-06
    en: I'm not in a hurry.
    ka: არ მეჩქარება.
    note: A gentle hint to drive more calmly. Without არ it means the opposite.
  - id: taxi-ride-07
    en: Please don't look at your phone.
    ka: ტელეფონს ნუ უყურებთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: taxi-ride-08
    en: Is it all right if I smoke?
    ka: შეიძლება მოვწიო?
    speaker: them
  - id: taxi-ride-09
    en: Please don't smoke.
    ka: ნუ მოსწევთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: taxi-ride-10
    en: May I open the window?
    ka: შეიძლება ფანჯარა გავაღო?
  - id: taxi-ride-11
    en: Put the window up, please.
    ka: მინა ასწიეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: A car window is often called მინა or შუშა, both meaning glass.
  - id: taxi-ride-12
    en: Could you turn on the air conditioning?
    ka: კონდიციონერს ვერ ჩართავთ?
    note: A question with ვერ, literally "can't you", is a soft request in Georgian, not a reproach.
  - id: taxi-ride-13
    en: Could you turn the music down a little?
    ka: მუსიკას ცოტა ვერ ჩაუწევთ?
  - id: taxi-ride-14
    en: Pull over, I feel sick.
    ka: გააჩერეთ, გული მერევა.
    note: Despite the word გული (heart), this means nausea.
  - id: taxi-ride-15
    en: The street's closed, let's go another way.
    ka: ქუჩა გადაკეტილია, სხვა გზით წავიდეთ.
    speaker: them
  - id: taxi-ride-16
    en: How long until we get there?
    ka: რამდენ ხანში მივალთ?
  - id: taxi-ride-17
    en: Stop at a cash machine on the way.
    ka: გზად ბანკომატთან გამიჩერეთ.
  - id: taxi-ride-18
    en: We need to pick up a friend.
    ka: მეგობარს უნდა გავუაროთ.
  - id: taxi-ride-19
    en: I can't wait for you long.
    ka: დიდხანს ვერ დაგელოდებით.
    speaker: them
  - id: taxi-ride-26
    en: Are we nearly there yet?
    ka: მალე მივალთ?
  - id: taxi-ride-20
    en: Where shall I drop you?
    ka: სად გაგიჩეროთ?
    speaker: them
  - id: taxi-ride-21
    en: A little further on.
    ka: კიდევ ცოტა წინ.
  - id: taxi-ride-22
    en: I can't stop here.
    ka: აქ ვერ გავაჩერებ.
    speaker: them
  - id: taxi-ride-23
    en: I'll get out at the corner.
    ka: კუთხეში ჩამოვალ.
  - id: taxi-ride-24
    en: Here we are.
    ka: მოვედით.
    speaker: them
  - id: taxi-ride-25
    en: My bag's in the boot.
    ka: ჩანთა საბარგულში მაქვს.
