title: Leaving the feast
advice: Start saying goodbye half an hour before you need to go, as there will be at least one more toast. Tell the tamada and thank the hosts in person instead of slipping away.
search: [goodbye, leave, farewell, hospitality, thanks, last toast, go home, host]
phrases:
  - id: leaving-feast-01
    en: It's time for us to go.
    ka: ჩვენი წასვლის დროა.
  - id: leaving-feast-02
    en: Thank you for hosting us so well.
    ka: მადლობა ასეთი მასპინძლობისთვის.
  - id: leaving-feast-03
    en: Next it's your turn to be our guests.
    ka: ახლა თქვენ უნდა გვესტუმროთ.
  - id: leaving-feast-04
    en: What's the hurry?
    ka: სად გეჩქარებათ?
    speaker: them
  - id: leaving-feast-05
    en: Stay a little longer.
    ka: ცოტა ხანს კიდევ დარჩით.
    speaker: them
  - id: leaving-feast-06
    en: We have to be up early tomorrow.
    ka: ხვალ ადრე უნდა ავდგეთ.
  - id: leaving-feast-07
    en: Stay with us tonight.
    ka: ამაღამ ჩვენთან დარჩით.
    speaker: them
    note: The offer is usually sincere, and declining gives no offence.
  - id: leaving-feast-08
    en: Thank you, but we're expected at home.
    ka: გმადლობთ, მაგრამ სახლში გველოდებიან.
  - id: leaving-feast-09
    en: Let's drink one last toast.
    ka: ბოლო სადღეგრძელო დავლიოთ.
  - id: leaving-feast-10
    en: May the All-Holy protect us!
    ka: ყოვლადწმინდა გვფარავდეს!
    speaker: them
    note: The traditional closing toast, called ყოვლადწმინდა, which is also a title of the Virgin Mary.
  - id: leaving-feast-11
    en: To getting home safely!
    ka: სახლში მშვიდობით მისვლას გაუმარჯოს!
    speaker: them
  - id: leaving-feast-12
    en: To our next meeting!
    ka: მომავალ შეხვედრას გაუმარჯოს!
  - id: leaving-feast-13
    en: Can I help you clear the table?
    ka: სუფრის ალაგებაში მოგეხმაროთ?
  - id: leaving-feast-14
    en: Please don't get up.
    ka: ნუ ადგებით.
  - id: leaving-feast-15
    en: Do carry on without us.
    ka: თქვენ უჩვენოდ გააგრძელეთ.
  - id: leaving-feast-16
    en: We've put you to a lot of trouble.
    ka: ძალიან შეგაწუხეთ.
    note: A customary thing to say on leaving. The host will protest.
  - id: leaving-feast-17
    en: Not at all, you've made us very happy!
    ka: რას ბრძანებთ, ძალიან გაგვახარეთ!
    speaker: them
  - id: leaving-feast-18
    en: It was an unforgettable evening.
    ka: დაუვიწყარი საღამო იყო.
  - id: leaving-feast-19
    en: We had a wonderful feast.
    ka: მშვენივრად ვიქეიფეთ.
  - id: leaving-feast-20
    en: Give my thanks to the lady of the house.
    ka: დიასახლისს მადლობა გადაეცით.
  - id: leaving-feast-21
    en: Take this for the road.
    ka: ეს საგზლად წაიღეთ.
    speaker: them
    note: Guests are often sent off with fruit, cake or wine. Accept it.
  - id: leaving-feast-22
    en: I'll see you to the gate.
    ka: ჭიშკრამდე მიგაცილებთ.
    speaker: them
  - id: leaving-feast-23
    en: We'll take a taxi, don't trouble yourself.
    ka: ტაქსით წავალთ, ნუ შეწუხდებით.
    note: A tactful way to turn down a lift from someone who has been drinking.
  - id: leaving-feast-24
    en: Our door is always open to you.
    ka: ჩვენი კარი თქვენთვის ყოველთვის ღიაა.
