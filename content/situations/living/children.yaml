title: Babies and the playground
advice: Pharmacies are the surest place for nappies and formula. Strangers often fuss over small children and offer them sweets; speak to any child with the familiar forms and to their parents with the polite ones.
search: [baby, toddler, kids, nappy, diaper, formula, nanny, babysitter, playground, pushchair, stroller, pacifier]
patterns:
  - id: children-take-with-you
    en: Take the ___ with you.
    ka: ___ თან წაიღეთ.
phrases:
  - id: children-01
    en: Do you have nappies?
    ka: ბავშვის საფენები გაქვთ?
    note: Without ბავშვის, the word suggests sanitary pads. Any brand of nappy is also called პამპერსი.
  - id: children-02
    en: Where can I change the baby?
    ka: ბავშვს სად გამოვუცვალო?
  - id: children-03
    en: I need baby formula.
    ka: ბავშვის ხელოვნური საკვები მჭირდება.
    note: Literally "artificial baby food". Show a photo of your usual tin.
  - id: children-04
    en: How many months old is the baby?
    ka: რამდენი თვისაა?
    speaker: them
  - id: children-05
    en: Eight months.
    ka: რვა თვისაა.
  - id: children-06
    en: Where can I breastfeed?
    ka: ბავშვს ძუძუ სად ვაწოვო?
  - id: children-07
    en: Where can I leave the pushchair?
    ka: ეტლი სად დავტოვო?
  - id: children-08
    en: Is there a playground nearby?
    ka: ახლოს საბავშვო მოედანი არის?
  - id: children-09
    en: What a sweet child!
    ka: რა საყვარელი ბავშვია!
    speaker: them
  - id: children-10
    en: What's your little one's name?
    ka: თქვენს პატარას რა ჰქვია?
  - id: children-11
    en: Let them play together.
    ka: ერთად ითამაშონ.
    speaker: them
  - id: children-12
    en: May I give her a sweet?
    ka: შეიძლება კანფეტი მივცე?
    speaker: them
  - id: children-13
    en: We don't give her sweets yet.
    ka: ტკბილეულს ჯერ არ ვაჭმევთ.
  - id: children-14
    en: Is this your ball?
    ka: ეს ბურთი თქვენია?
    speaker: them
  - id: children-15
    en: Do you want to go on the swing?
    ka: საქანელაზე გინდა?
    register: familiar
  - id: children-16
    en: Take turns playing.
    ka: რიგრიგობით ითამაშეთ.
  - id: children-17
    en: Careful, don't fall!
    ka: ფრთხილად, არ წაიქცე!
    register: familiar
  - id: children-18
    en: Don't touch!
    ka: ხელი არ ახლო!
    senses: { ახლო: akhlo-touch }
    register: familiar
  - id: children-19
    en: Hold my hand.
    ka: ხელი მომკიდე.
    register: familiar
  - id: children-20
    en: Well done!
    ka: ყოჩაღ!
  - id: children-21
    en: Come on, we're going home.
    ka: წამოდი, სახლში მივდივართ.
    register: familiar
  - id: children-22
    en: We're looking for a nanny.
    ka: ძიძას ვეძებთ.
  - id: children-23
    en: What shall I feed him?
    ka: რა ვაჭამო?
    speaker: them
  - id: children-24
    en: Give him this for lunch.
    ka: სადილად ეს აჭამეთ.
  - id: children-25
    en: Put her down to sleep at two.
    ka: ორ საათზე დააძინეთ.
    note: დააძინეთ is "put to sleep"; დაიძინეთ would tell the nanny to go to sleep herself.
  - id: children-26
    en: Don't give him the phone.
    ka: ტელეფონს ნუ მისცემთ.
  - id: children-27
    en: If she cries, ring me.
    ka: თუ იტირებს, დამირეკეთ.
    senses: { თუ: tu-if }
  - id: children-28
    en: Take the dummy with you.
    ka: საწოვარა თან წაიღეთ.
    pattern: children-take-with-you
  - id: children-29
    en: Take the bottle with you.
    ka: ბოთლი თან წაიღეთ.
    pattern: children-take-with-you
  - id: children-30
    en: Take the hat with you.
    ka: ქუდი თან წაიღეთ.
    pattern: children-take-with-you
  - id: children-31
    en: Take the toy with you.
    ka: სათამაშო თან წაიღეთ.
    pattern: children-take-with-you
  - id: children-32
    en: Take the jacket with you.
    ka: ქურთუკი თან წაიღეთ.
    pattern: children-take-with-you
