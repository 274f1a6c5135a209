title: Books, maps and printing
advice: Copy shops cluster around universities and public offices, under the sign ქსეროქსი. Have your file ready as a PDF on your phone, as you will usually be asked to send it.
search: [bookshop, bookstore, map, stationery, pen, print, photocopy, xerox, scan, passport photo, postcard]
patterns:
  - id: books-one-item
    en: One ___, please.
    ka: ერთი ___ მომეცით.
phrases:
  - id: books-01
    en: Do you have books in English?
    ka: ინგლისურენოვანი წიგნები გაქვთ?
  - id: books-02
    en: Print this for me, please.
    ka: ეს ამომიბეჭდეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: books-03
    en: I need a photocopy of my passport.
    ka: პასპორტის ქსეროასლი მჭირდება.
  - id: books-04
    en: Which Georgian writer would you recommend?
    ka: რომელ ქართველ მწერალს მირჩევთ?
  - id: books-05
    en: I'm looking for The Knight in the Panther's Skin.
    ka: ვეფხისტყაოსანს ვეძებ.
    note: Shota Rustaveli's medieval poem is the national epic.
  - id: books-06
    en: We only have it in Georgian.
    ka: მხოლოდ ქართულად გვაქვს.
    speaker: them
  - id: books-07
    en: The translations are on this shelf.
    ka: თარგმანები ამ თაროზეა.
    speaker: them
  - id: books-08
    en: I need a small dictionary.
    ka: პატარა ლექსიკონი მჭირდება.
  - id: books-09
    en: Do you have a hiking map of Svaneti?
    ka: სვანეთის სალაშქრო რუკა გაქვთ?
  - id: books-10
    en: Are the trails marked on it?
    ka: ბილიკები დატანილია?
  - id: books-11
    en: I'd like a map of the city.
    ka: ქალაქის რუკა მინდა.
  - id: books-12
    en: Do you sell postcards?
    ka: ღია ბარათებს ყიდით?
    note: Literally "open cards". ბარათი alone is usually taken to mean a bank card.
  - id: books-13
    en: One pen, please.
    ka: ერთი კალამი მომეცით.
    pattern: books-one-item
    note: A ballpoint is also called პასტა in everyday speech.
  - id: books-14
    en: One pencil, please.
    ka: ერთი ფანქარი მომეცით.
    pattern: books-one-item
  - id: books-15
    en: One exercise book, please.
    ka: ერთი რვეული მომეცით.
    pattern: books-one-item
  - id: books-16
    en: One envelope, please.
    ka: ერთი კონვერტი მომეცით.
    pattern: books-one-item
  - id: books-17
    en: One folder, please.
    ka: ერთი საქაღალდე მომეცით.
    pattern: books-one-item
  - id: books-18
    en: Where is there a copy shop round here?
    ka: აქ ქსეროქსი სად არის?
  - id: books-19
    en: Where shall I send you the file?
    ka: ფაილი სად გამოგიგზავნოთ?
  - id: books-20
    en: Send it to me by email.
    ka: მეილზე გამომიგზავნეთ.
    speaker: them
  - id: books-21
    en: Colour or black and white?
    ka: ფერადი თუ შავ-თეთრი?
    senses: { თუ: tu-or }
    speaker: them
  - id: books-22
    en: How many copies shall I print?
    ka: რამდენი ცალი დავბეჭდო?
    speaker: them
  - id: books-23
    en: Print it on both sides.
    ka: ორივე მხარეს დაბეჭდეთ.
  - id: books-24
    en: I only need the first page.
    ka: მხოლოდ პირველი გვერდი მჭირდება.
  - id: books-25
    en: Could you scan this?
    ka: შეგიძლიათ ეს დაასკანეროთ?
  - id: books-26
    en: I'd like a passport photo taken.
    ka: საპასპორტო სურათის გადაღება მინდა.
  - id: books-27
    en: What size photo do you need?
    ka: რა ზომის სურათი გჭირდებათ?
    speaker: them
  - id: books-28
    en: Three by four, on a white background.
    ka: სამი ოთხზე, თეთრ ფონზე.
    note: Sizes are in centimetres. Check which one your application asks for.
  - id: books-29
    en: I need a digital version too.
    ka: ელექტრონული ვერსიაც მჭირდება.
