title: Taxi problems
advice: Get yourself and your bags out before disputing a fare, stay calm and photograph the number plate. Report app rides through the app, and call 112 if you feel unsafe.
search: [cab, overcharged, scam, rip-off, fare, complaint, dispute, lost property, left behind, forgot, wrong address]
patterns:
  - id: taxi-trouble-left-in-car
    en: I left my ___ in the car.
    ka: მანქანაში ___ დამრჩა.
phrases:
  - id: taxi-trouble-01
    en: We agreed on a different price.
    ka: სხვა ფასზე შევთანხმდით.
  - id: taxi-trouble-02
    en: I've already paid in the app.
    ka: აპლიკაციით უკვე გადავიხადე.
  - id: taxi-trouble-03
    en: This is the wrong address.
    ka: ეს სხვა მისამართია.
    note: Georgian says "another address" where English says "the wrong address".
  - id: taxi-trouble-04
    en: You owe thirty lari.
    ka: ოცდაათი ლარი უნდა გადაიხადოთ.
    speaker: them
  - id: taxi-trouble-05
    en: You told me fifteen.
    ka: თქვენ თხუთმეტი მითხარით.
  - id: taxi-trouble-06
    en: That was the price for one person.
    ka: ეგ ერთი კაცის ფასი იყო.
    speaker: them
  - id: taxi-trouble-07
    en: We were stuck in traffic for ages.
    ka: საცობში დიდხანს ვიდექით.
    speaker: them
  - id: taxi-trouble-08
    en: I won't pay any more.
    ka: მეტს არ გადავიხდი.
    note: This is a firm refusal. With ვერ in place of არ it becomes the softer "I can't pay any more".
  - id: taxi-trouble-09
    en: Look, the price is written here.
    ka: ნახეთ, ფასი აქ წერია.
  - id: taxi-trouble-10
    en: The payment isn't showing for me.
    ka: ჩემთან გადახდა არ ჩანს.
    speaker: them
  - id: taxi-trouble-11
    en: The money's been taken from my card.
    ka: თანხა ბარათიდან ჩამომეჭრა.
    note: Check the receipt in the app first, as a ride can switch to cash when a card fails.
  - id: taxi-trouble-12
    en: Give me my change, please.
    ka: ხურდა დამიბრუნეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: taxi-trouble-13
    en: End the trip in the app.
    ka: აპლიკაციაში მგზავრობა დაასრულეთ.
  - id: taxi-trouble-14
    en: We're going the wrong way.
    ka: არასწორად მივდივართ.
  - id: taxi-trouble-15
    en: Follow the map, please.
    ka: რუკას მიჰყევით, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: taxi-trouble-16
    en: This is the place you marked.
    ka: ეს ადგილი გაქვთ მონიშნული.
    speaker: them
  - id: taxi-trouble-17
    en: I got the address wrong.
    ka: მისამართი შემეშალა.
  - id: taxi-trouble-18
    en: Take me to the right address.
    ka: სწორ მისამართზე მიმიყვანეთ.
  - id: taxi-trouble-19
    en: Stop the car right now!
    ka: ახლავე გააჩერეთ მანქანა!
  - id: taxi-trouble-20
    en: I'll make a complaint.
    ka: საჩივარს დავწერ.
  - id: taxi-trouble-21
    en: I'll call the police.
    ka: პატრულს გამოვიძახებ.
    note: პატრული, the patrol police, is the everyday word for officers who come out to the street.
  - id: taxi-trouble-22
    en: I was your passenger today.
    ka: დღეს თქვენი მგზავრი ვიყავი.
    senses: { დღეს: dghes }
  - id: taxi-trouble-23
    en: Have a look on the back seat.
    ka: უკანა სავარძელზე ნახეთ.
  - id: taxi-trouble-24
    en: There's nothing in the car.
    ka: მანქანაში არაფერია.
    speaker: them
  - id: taxi-trouble-25
    en: I've found it. Where shall I bring it?
    ka: ვიპოვე. სად მოგიტანოთ?
    speaker: them
  - id: taxi-trouble-26
    en: Bring it to the same address.
    ka: იმავე მისამართზე მომიტანეთ.
    note: It is usual to offer to pay for the driver's trip back.
  - id: taxi-trouble-27
    en: I left my phone in the car.
    ka: მანქანაში ტელეფონი დამრჩა.
    pattern: taxi-trouble-left-in-car
  - id: taxi-trouble-28
    en: I left my bag in the car.
    ka: მანქანაში ჩანთა დამრჩა.
    pattern: taxi-trouble-left-in-car
  - id: taxi-trouble-29
    en: I left my wallet in the car.
    ka: მანქანაში საფულე დამრჩა.
    pattern: taxi-trouble-left-in-car
  - id: taxi-trouble-30
    en: I left my key in the car.
    ka: მანქანაში გასაღები დამრჩა.
    pattern: taxi-trouble-left-in-car
  - id: taxi-trouble-31
    en: I left my passport in the car.
    ka: მანქანაში პასპორტი დამრჩა.
    pattern: taxi-trouble-left-in-car
  - id: taxi-trouble-32
    en: I left my glasses in the car.
    ka: მანქანაში სათვალე დამრჩა.
    pattern: taxi-trouble-left-in-car
