title: Checking out
advice: Guesthouses often add up meals, wine and lifts at the end, and many take only cash. Ask for the total the evening before, as the nearest cash machine may be in another town.
search: [check out, leave, bill, invoice, overcharged, late checkout, extend, extra night, luggage, baggage, left behind]
phrases:
  - id: checkout-01
    en: I'm leaving and I'd like to settle up.
    ka: მივდივარ და გადახდა მინდა.
    senses: { და: da-and }
  - id: checkout-02
    en: What time is check-out?
    ka: ოთახი როდის უნდა გავათავისუფლო?
    note: Literally "when must I free the room?"
  - id: checkout-03
    en: Can I stay one more night?
    ka: შეიძლება კიდევ ერთი ღამე დავრჩე?
  - id: checkout-04
    en: I'm leaving tomorrow morning.
    ka: ხვალ დილით მივდივარ.
  - id: checkout-05
    en: I have to leave a day early.
    ka: ერთი დღით ადრე უნდა წავიდე.
  - id: checkout-06
    en: You need to be out of the room by twelve.
    ka: ოთახი თორმეტ საათამდე უნდა გაათავისუფლოთ.
    speaker: them
  - id: checkout-07
    en: Can I stay in the room until three?
    ka: შეიძლება ოთახში სამ საათამდე დავრჩე?
  - id: checkout-08
    en: There's a charge for late checkout.
    ka: გვიან გასვლა ფასიანია.
    speaker: them
    note: ფასიანი means that you pay; უფასო means free.
  - id: checkout-09
    en: How much do I owe you altogether?
    ka: სულ რამდენი უნდა გადაგიხადოთ?
  - id: checkout-10
    en: Did you take anything from the fridge?
    ka: მაცივრიდან რამე ხომ არ აგიღიათ?
    speaker: them
  - id: checkout-11
    en: Just one bottle of water.
    ka: მხოლოდ ერთი ბოთლი წყალი.
  - id: checkout-12
    en: I didn't take anything.
    ka: არაფერი ამიღია.
  - id: checkout-13
    en: What is this charge for?
    ka: ეს რისი თანხაა?
  - id: checkout-14
    en: I stayed two nights, not three.
    ka: ორი ღამე დავრჩი და არა სამი.
    senses: { და: da-and }
  - id: checkout-15
    en: I've already paid for the room.
    ka: ოთახის ფული უკვე გადავიხადე.
  - id: checkout-16
    en: You're right, I'll correct it now.
    ka: მართალი ხართ, ახლავე გავასწორებ.
    speaker: them
  - id: checkout-17
    en: Please email me the receipt.
    ka: ქვითარი მეილზე გამომიგზავნეთ.
    note: People say მეილი for email; forms say ელფოსტა.
  - id: checkout-18
    en: Where shall I leave the key?
    ka: გასაღები სად დავტოვო?
  - id: checkout-19
    en: Leave the key in the door.
    ka: გასაღები კარში დატოვეთ.
    speaker: them
  - id: checkout-26
    en: Can I leave my bags here?
    ka: შეიძლება ჩანთები აქ დავტოვო?
  - id: checkout-20
    en: Can I leave my luggage until the evening?
    ka: შეიძლება ბარგი საღამომდე დავტოვო?
  - id: checkout-21
    en: I've left something in the room.
    ka: ოთახში რაღაც დამრჩა.
    note: დამრჩა is for what you leave by accident, დავტოვე for what you leave on purpose.
  - id: checkout-22
    en: Have you found a charger, by any chance?
    ka: დამტენი ხომ არ გიპოვიათ?
  - id: checkout-23
    en: Were you happy with your stay?
    ka: კმაყოფილი დარჩით?
    speaker: them
  - id: checkout-24
    en: We had a lovely stay with you.
    ka: თქვენთან ძალიან კარგად დავისვენეთ.
  - id: checkout-25
    en: Come and stay with us again!
    ka: კიდევ გვესტუმრეთ!
    speaker: them
