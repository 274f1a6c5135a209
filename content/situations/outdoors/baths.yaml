title: Sulphur baths
advice: In Tbilisi's Abanotubani, private rooms are hired by the hour, and the scrub and towels usually cost extra. Take off silver jewellery, which the water blackens, and get out to cool down every few minutes.
search: [bath, sulfur, spa, bathhouse, hammam, scrub, massage, sauna, hot spring, abanotubani, kisa]
patterns:
  - id: baths-bring-me
    en: Could you bring me ___, please?
    ka: "___ მომიტანეთ, თუ შეიძლება."
phrases:
  - id: baths-01
    en: We'd like a private room.
    ka: ცალკე ოთახი გვინდა.
    note: Staff may call a private room ნომერი.
  - id: baths-02
    en: How much is a room for an hour?
    ka: ოთახი ერთი საათით რა ღირს?
  - id: baths-03
    en: I'd like a scrub.
    ka: ქისა მინდა.
    note: ქისა is both the coarse mitt and the scrub given with it.
  - id: baths-04
    en: Where is the public bath?
    ka: საერთო აბანო სად არის?
    note: Men and women have separate halls and usually bathe naked.
  - id: baths-05
    en: Is there a women's section?
    ka: ქალების განყოფილება არის?
  - id: baths-06
    en: How many hours would you like it for?
    ka: რამდენი საათით გნებავთ?
    speaker: them
  - id: baths-07
    en: We'd like it for two hours.
    ka: ორი საათით გვინდა.
  - id: baths-08
    en: A room will be free in half an hour.
    ka: ოთახი ნახევარ საათში გათავისუფლდება.
    speaker: them
  - id: baths-09
    en: Is there a cold pool too?
    ka: ცივი აუზიც არის?
  - id: baths-10
    en: Do you have a room with a sauna?
    ka: საუნიანი ოთახი გაქვთ?
  - id: baths-11
    en: Is the scrub included?
    ka: ქისა ფასში შედის?
  - id: baths-12
    en: You pay the scrub attendant separately.
    ka: მექისეს ცალკე გადაუხდით.
    speaker: them
    note: Keep some cash for the მექისე, the attendant who scrubs you.
  - id: baths-13
    en: I'd prefer a female scrub attendant.
    ka: ქალი მექისე მირჩევნია.
  - id: baths-14
    en: I'd prefer a male scrub attendant.
    ka: კაცი მექისე მირჩევნია.
  - id: baths-15
    en: The scrub attendant will come in fifteen minutes.
    ka: მექისე თხუთმეტ წუთში შემოვა.
    speaker: them
  - id: baths-16
    en: Take a shower first.
    ka: ჯერ შხაპი მიიღეთ.
    speaker: them
  - id: baths-17
    en: The water is too hot.
    ka: წყალი ძალიან ცხელია.
  - id: baths-18
    en: How do I add cold water?
    ka: ცივი წყალი როგორ დავამატო?
  - id: baths-19
    en: Lie on your front.
    ka: მუცელზე დაწექით.
    speaker: them
  - id: baths-20
    en: Turn over.
    ka: გადაბრუნდით.
    speaker: them
  - id: baths-21
    en: More gently, please.
    ka: უფრო ნაზად, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: baths-22
    en: I don't want a massage.
    ka: მასაჟი არ მინდა.
  - id: baths-23
    en: I feel dizzy, I need to go outside.
    ka: თავბრუ მეხვევა, გარეთ უნდა გავიდე.
  - id: baths-24
    en: Your time is up.
    ka: თქვენი დრო ამოიწურა.
    speaker: them
  - id: baths-25
    en: Can we add another hour?
    ka: შეიძლება ერთი საათი დავამატოთ?
  - id: baths-26
    en: Could you bring me a towel, please?
    ka: პირსახოცი მომიტანეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    pattern: baths-bring-me
  - id: baths-27
    en: Could you bring me some soap, please?
    ka: საპონი მომიტანეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    pattern: baths-bring-me
  - id: baths-28
    en: Could you bring me some slippers, please?
    ka: ჩუსტები მომიტანეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    pattern: baths-bring-me
  - id: baths-29
    en: Could you bring me some shampoo, please?
    ka: შამპუნი მომიტანეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    pattern: baths-bring-me
  - id: baths-30
    en: Could you bring me a bathrobe, please?
    ka: ხალათი მომიტანეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    pattern: baths-bring-me
