title: Shared taxis and day drivers
advice: Before you set off, settle whether the price is per seat or for the car, and whether it covers stops, waiting and the way back. On a full day out it is a kindness to invite the driver to lunch.
search: [shared taxi, cab, private driver, day trip, excursion, transfer, delica, jeep, photo stop, round trip]
patterns:
  - id: driver-stop-at
    en: Can we stop at ___?
    ka: შეიძლება ___ გავჩერდეთ?
phrases:
  - id: driver-01
    en: Is that per person or for the whole car?
    ka: ერთ კაცზე თუ მთელ მანქანაზე?
    senses: { თუ: tu-or }
  - id: driver-02
    en: We need a driver for the whole day.
    ka: მძღოლი მთელი დღით გვჭირდება.
  - id: driver-03
    en: How much is it there and back?
    ka: ორივე გზა რა ეღირება?
    note: Literally "What will both ways cost?"
  - id: driver-04
    en: How many of you are there?
    ka: რამდენი ხართ?
    speaker: them
  - id: driver-05
    en: We only want two seats.
    ka: მხოლოდ ორი ადგილი გვინდა.
  - id: driver-06
    en: Let's wait for two more passengers.
    ka: კიდევ ორ მგზავრს დაველოდოთ.
    speaker: them
  - id: driver-07
    en: We'll pay for the whole car.
    ka: მთელი მანქანის ფულს გადავიხდით.
  - id: driver-08
    en: Shall we go together and split the cost?
    ka: ერთად წავიდეთ და ხარჯი გავიყოთ?
    senses: { და: da-and }
  - id: driver-09
    en: We need a Delica to Ushguli.
    ka: უშგულამდე დელიკა გვჭირდება.
    note: The Mitsubishi Delica is the four-wheel-drive van that serves as a taxi in the mountains.
  - id: driver-10
    en: How many people fit in?
    ka: რამდენი კაცი ეტევა?
  - id: driver-11
    en: Is petrol included in the price?
    ka: ბენზინი ფასში შედის?
  - id: driver-12
    en: Is waiting included in the price?
    ka: ლოდინი ფასში შედის?
  - id: driver-13
    en: Waiting is charged separately.
    ka: ლოდინის ფასი ცალკეა.
    speaker: them
  - id: driver-14
    en: What time shall I pick you up?
    ka: რომელ საათზე გამოგიაროთ?
    speaker: them
  - id: driver-15
    en: Pick us up at nine in the morning.
    ka: დილის ცხრაზე გამოგვიარეთ.
  - id: driver-16
    en: Can we stop at Ananuri?
    ka: შეიძლება ანანურთან გავჩერდეთ?
    pattern: driver-stop-at
    note: This fortress is on the road to Kazbegi. Shared taxis will often stop there, while marshrutkas drive past.
  - id: driver-17
    en: Can we stop at the monastery?
    ka: შეიძლება მონასტერთან გავჩერდეთ?
    pattern: driver-stop-at
  - id: driver-18
    en: Can we stop at the waterfall?
    ka: შეიძლება ჩანჩქერთან გავჩერდეთ?
    pattern: driver-stop-at
  - id: driver-19
    en: Can we stop at the lake?
    ka: შეიძლება ტბასთან გავჩერდეთ?
    pattern: driver-stop-at
  - id: driver-20
    en: Can we stop at a shop?
    ka: შეიძლება მაღაზიასთან გავჩერდეთ?
    pattern: driver-stop-at
  - id: driver-21
    en: We'd like to take photos on the way.
    ka: გზაში სურათების გადაღება გვინდა.
  - id: driver-22
    en: There's a good view from here.
    ka: აქედან კარგი ხედია.
    speaker: them
  - id: driver-23
    en: How long will you wait for us?
    ka: რამდენ ხანს დაგველოდებით?
  - id: driver-24
    en: We'll be back in two hours.
    ka: ორ საათში დავბრუნდებით.
    note: ორ საათში is "in two hours", while ორ საათზე is "at two o'clock".
  - id: driver-25
    en: I'll wait for you right here.
    ka: აქვე დაგელოდებით.
    speaker: them
  - id: driver-26
    en: Can we leave our bags in the car?
    ka: შეიძლება ჩანთები მანქანაში დავტოვოთ?
  - id: driver-27
    en: Have lunch with us.
    ka: ჩვენთან ერთად ისადილეთ.
  - id: driver-28
    en: Will you bring us back as well?
    ka: უკანაც წამოგვიყვანთ?
  - id: driver-29
    en: Ring me when you've finished.
    ka: რომ მორჩებით, დამირეკეთ.
    speaker: them
  - id: driver-30
    en: We'll pay you when we get back.
    ka: რომ დავბრუნდებით, გადაგიხდით.
