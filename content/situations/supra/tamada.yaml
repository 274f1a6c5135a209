title: The tamada and table rules
advice: The tamada, or toastmaster, sets the subject of each toast, and wine is drunk only after one has been made. Stop talking while the tamada speaks, and ask before offering a toast of your own.
search: [toastmaster, alaverdi, etiquette, custom, horn, toast, supra, bottoms up]
phrases:
  - id: tamada-01
    en: Who is the toastmaster?
    ka: თამადა ვინ არის?
  - id: tamada-02
    en: May I say a toast?
    ka: შეიძლება სადღეგრძელო ვთქვა?
  - id: tamada-03
    en: May I drink now?
    ka: ახლა შეიძლება დავლიო?
    note: Wine waits for a toast. Water and lemonade may be drunk at any time.
  - id: tamada-04
    en: It's my first time at a Georgian feast.
    ka: ქართულ სუფრაზე პირველად ვარ.
  - id: tamada-05
    en: Please explain the table rules to me.
    ka: სუფრის წესები ამიხსენით.
  - id: tamada-06
    en: Let's choose a toastmaster.
    ka: თამადა ავირჩიოთ.
    speaker: them
  - id: tamada-07
    en: Fill your glasses!
    ka: ჭიქები შეავსეთ!
    speaker: them
  - id: tamada-08
    en: Let's listen to the toastmaster!
    ka: თამადას მოვუსმინოთ!
    speaker: them
  - id: tamada-09
    en: What is this toast to?
    ka: ეს რისი სადღეგრძელოა?
  - id: tamada-10
    en: What did the toastmaster say?
    ka: თამადამ რა თქვა?
  - id: tamada-11
    en: The toastmaster drinks first.
    ka: ჯერ თამადა სვამს.
    speaker: them
  - id: tamada-12
    en: I pass the toast to you!
    ka: ალავერდი თქვენთან ვარ!
    speaker: them
    note: You are being asked to speak next. Add a few words on the same subject, then drink.
  - id: tamada-13
    en: What does alaverdi mean?
    ka: ალავერდი რას ნიშნავს?
  - id: tamada-14
    en: Is it my turn now?
    ka: ახლა ჩემი ჯერია?
  - id: tamada-15
    en: Say a few words for us.
    ka: ორი სიტყვა გვითხარით.
    speaker: them
  - id: tamada-16
    en: With the toastmaster's permission, I'll add one thing.
    ka: თამადის ნებართვით, ერთს დავამატებ.
    register: polite
  - id: tamada-17
    en: I pass the toast to Giorgi.
    ka: ალავერდს გიორგისთან გადავდივარ.
  - id: tamada-18
    en: Sorry for interrupting you.
    ka: ბოდიში, რომ გაწყვეტინებთ.
  - id: tamada-19
    en: Bottoms up!
    ka: ბოლომდე!
    speaker: them
    note: Literally "to the end". A guest who only sips is usually excused.
  - id: tamada-20
    en: Do I have to drink it all?
    ka: ბოლომდე უნდა დავლიო?
  - id: tamada-21
    en: We must drink this one from the horn.
    ka: ეს ყანწით უნდა დავლიოთ.
    speaker: them
    note: A horn cannot be put down until it is empty, so decline before it is filled.
  - id: tamada-22
    en: How much does this horn hold?
    ka: ამ ყანწში რამდენი ჩადის?
  - id: tamada-23
    en: I'd rather drink from a glass.
    ka: მირჩევნია, ჭიქით დავლიო.
  - id: tamada-24
    en: May I step out for a moment?
    ka: შეიძლება ცოტა ხნით გავიდე?
    note: Leave the table between toasts, never during one.
