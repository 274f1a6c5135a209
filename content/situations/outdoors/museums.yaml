title: Museums, fortresses and caves
advice: "Many museums close on Mondays, so check before you travel. Vardzia and Uplistsikhe have steep rock steps and little shade: take water and shoes with a good grip."
search: [museum, castle, fortress, cave, gallery, sightseeing, tour, admission, concession, ruins, vardzia, uplistsikhe]
patterns:
  - id: museums-like-to-see
    en: I'd like to see the ___.
    ka: "___ ნახვა მინდა."
phrases:
  - id: museums-01
    en: How much is the entrance fee?
    ka: შესვლა რა ღირს?
  - id: museums-02
    en: Do you have an English-speaking guide?
    ka: ინგლისურენოვანი გიდი გყავთ?
    note: A human guide takes გყავთ; an audio guide takes გაქვთ.
  - id: museums-03
    en: What time does the museum close?
    ka: მუზეუმი რომელ საათზე იკეტება?
  - id: museums-31
    en: One ticket, please.
    ka: ერთი ბილეთი, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: museums-04
    en: Two adults and one child.
    ka: ორი დიდი და ერთი ბავშვი.
    senses: { და: da-and }
    note: დიდი, literally "big", is the everyday word for a grown-up.
  - id: museums-05
    en: Is there a student discount?
    ka: სტუდენტებისთვის ფასდაკლება არის?
  - id: museums-06
    en: Show me your student card.
    ka: სტუდენტის ბარათი მაჩვენეთ.
    speaker: them
  - id: museums-07
    en: We're closed on Mondays.
    ka: ორშაბათს არ ვმუშაობთ.
    speaker: them
  - id: museums-08
    en: Would you like a guide?
    ka: გიდი გნებავთ?
    speaker: them
  - id: museums-09
    en: Do you have an audio guide?
    ka: აუდიოგიდი გაქვთ?
  - id: museums-10
    en: The tour starts in ten minutes.
    ka: ექსკურსია ათ წუთში იწყება.
    speaker: them
  - id: museums-11
    en: Leave your bag in the cloakroom.
    ka: ჩანთა გარდერობში დატოვეთ.
    speaker: them
  - id: museums-12
    en: What should we see first?
    ka: ჯერ რა ვნახოთ?
  - id: museums-13
    en: The exhibition is upstairs.
    ka: გამოფენა ზედა სართულზეა.
    speaker: them
  - id: museums-14
    en: Do not touch the exhibits.
    ka: ექსპონატებს ნუ შეეხებით.
    speaker: them
  - id: museums-15
    en: Which century is it from?
    ka: რომელი საუკუნისაა?
    note: The usual way to ask how old a building or an object is.
  - id: museums-16
    en: It's from the twelfth century.
    ka: მეთორმეტე საუკუნისაა.
    speaker: them
  - id: museums-17
    en: Who built this fortress?
    ka: ეს ციხე ვინ ააშენა?
    note: ციხე means both a fortress and a prison.
  - id: museums-18
    en: It was built in Queen Tamar's time.
    ka: თამარ მეფის დროს აშენდა.
    speaker: them
    note: Tamar is called მეფე, "king", because she ruled in her own right.
  - id: museums-19
    en: Can we go up the tower?
    ka: კოშკზე ასვლა შეიძლება?
  - id: museums-20
    en: How long does it take to see Vardzia?
    ka: ვარძიის ნახვას რამდენი ხანი სჭირდება?
  - id: museums-21
    en: Are there many steps at Uplistsikhe?
    ka: უფლისციხეში ბევრი კიბეა?
  - id: museums-22
    en: Is it cold in the cave?
    ka: მღვიმეში ცივა?
    note: მღვიმე is a natural cave, such as Prometheus Cave. A room cut in the rock is გამოქვაბული.
  - id: museums-23
    en: Where does this tunnel come out?
    ka: ეს გვირაბი სად გადის?
  - id: museums-24
    en: Mind your head!
    ka: თავი არ მიარტყათ!
    speaker: them
  - id: museums-25
    en: I'd like to see the fortress.
    ka: ციხის ნახვა მინდა.
    pattern: museums-like-to-see
  - id: museums-26
    en: I'd like to see the exhibition.
    ka: გამოფენის ნახვა მინდა.
    pattern: museums-like-to-see
  - id: museums-27
    en: I'd like to see the treasury.
    ka: საგანძურის ნახვა მინდა.
    pattern: museums-like-to-see
  - id: museums-28
    en: I'd like to see the paintings.
    ka: ნახატების ნახვა მინდა.
    pattern: museums-like-to-see
  - id: museums-29
    en: I'd like to see the palace.
    ka: სასახლის ნახვა მინდა.
    pattern: museums-like-to-see
  - id: museums-30
    en: I'd like to see the caves.
    ka: გამოქვაბულების ნახვა მინდა.
    pattern: museums-like-to-see
