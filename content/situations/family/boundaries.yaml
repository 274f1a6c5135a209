title: Setting limits kindly
advice: Advice and surprise visits are usually meant as love. Thank the person first, speak as "we", and raise the matter in private rather than at the table.
search: [boundaries, privacy, advice, interfering, parenting, sweets, candy, grandparents, say no, space]
patterns:
  - id: boundaries-dont-give
    en: Please don't give the child ___.
    ka: ბავშვს ___ ნუ მისცემთ.
phrases:
  - id: boundaries-01
    en: Thank you, but we'll decide ourselves.
    ka: მადლობა, მაგრამ ჩვენ თვითონ გადავწყვეტთ.
  - id: boundaries-02
    en: I know you want the best for us.
    ka: ვიცი, რომ ჩვენთვის კარგი გინდათ.
    note: Say this first to soften any refusal.
  - id: boundaries-03
    en: Please call us before you come.
    ka: მოსვლამდე დაგვირეკეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: boundaries-04
    en: I'm telling you for your own good.
    ka: შენთვისვე გეუბნები.
    speaker: them
    register: familiar
  - id: boundaries-05
    en: Thanks for the advice, we'll think about it.
    ka: მადლობა რჩევისთვის, დავფიქრდებით.
    note: It closes the subject politely and promises nothing.
  - id: boundaries-06
    en: We prefer it this way.
    ka: ჩვენ ასე გვირჩევნია.
  - id: boundaries-07
    en: Put a hat on that child, or they'll catch cold!
    ka: ბავშვს ქუდი დაახურე, გაცივდება!
    speaker: them
    register: familiar
    note: Expect the same worry about bare feet and a draught, ორპირი.
  - id: boundaries-08
    en: The child is dressed warmly enough.
    ka: ბავშვს საკმარისად თბილად აცვია.
  - id: boundaries-09
    en: What harm can one sweet do?
    ka: ერთი კანფეტი რას დაუშავებს?
    speaker: them
  - id: boundaries-10
    en: No more sweets today, please.
    ka: დღეს ტკბილეული აღარ მისცეთ, კარგი?
    senses: { დღეს: dghes }
    note: A closing კარგი, "all right?", turns an order into a request.
  - id: boundaries-11
    en: The child hasn't eaten a thing!
    ka: ბავშვს არაფერი უჭამია!
    speaker: them
  - id: boundaries-12
    en: Please don't force them to eat.
    ka: ძალით ნუ აჭმევთ.
  - id: boundaries-13
    en: That's how I raised my children.
    ka: მე შვილები ასე გავზარდე.
    speaker: them
  - id: boundaries-14
    en: This is what the doctor advised.
    ka: ექიმმა ასე გვირჩია.
  - id: boundaries-15
    en: Please ask me first.
    ka: ჯერ მე მკითხეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: boundaries-16
    en: When are you going to have a baby?
    ka: ბავშვის გაჩენას როდის აპირებთ?
    speaker: them
  - id: boundaries-17
    en: All in good time.
    ka: ყველაფერს თავისი დრო აქვს.
  - id: boundaries-18
    en: We need a rest today.
    ka: დღეს დასვენება გვჭირდება.
    senses: { დღეს: dghes }
  - id: boundaries-19
    en: We'd like a little time on our own.
    ka: ცოტა ხანს მარტო ყოფნა გვინდა.
  - id: boundaries-20
    en: Please knock before you come in.
    ka: შემოსვლამდე დააკაკუნეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: boundaries-21
    en: I'll tidy our room myself.
    ka: ჩვენს ოთახს თვითონ დავალაგებ.
  - id: boundaries-22
    en: I only wanted to help.
    ka: მხოლოდ დახმარება მინდოდა.
    speaker: them
  - id: boundaries-23
    en: Please don't be offended.
    ka: ძალიან გთხოვთ, არ გეწყინოთ.
  - id: boundaries-24
    en: We really appreciate how much you care.
    ka: თქვენს ზრუნვას ძალიან ვაფასებთ.
  - id: boundaries-25
    en: We'll drop in on you on Sunday.
    ka: კვირას ჩვენ გამოგივლით.
    senses: { კვირას: kvira-sunday }
  - id: boundaries-26
    en: Please don't give the child chocolate.
    ka: ბავშვს შოკოლადს ნუ მისცემთ.
    pattern: boundaries-dont-give
  - id: boundaries-27
    en: Please don't give the child lemonade.
    ka: ბავშვს ლიმონათს ნუ მისცემთ.
    pattern: boundaries-dont-give
  - id: boundaries-28
    en: Please don't give the child honey.
    ka: ბავშვს თაფლს ნუ მისცემთ.
    pattern: boundaries-dont-give
  - id: boundaries-29
    en: Please don't give the child the phone.
    ka: ბავშვს ტელეფონს ნუ მისცემთ.
    pattern: boundaries-dont-give
  - id: boundaries-30
    en: Please don't give the child money.
    ka: ბავშვს ფულს ნუ მისცემთ.
    pattern: boundaries-dont-give
