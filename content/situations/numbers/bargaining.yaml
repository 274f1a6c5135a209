title: Bargaining
advice: Bargain at flea markets, at souvenir stalls and with street taxis, but not in shops or restaurants. Expect a modest reduction, and name a price only if you are ready to pay it.
search: [haggle, haggling, discount, cheaper, expensive, negotiate, deal, offer, market, bazaar]
patterns:
  - id: bargaining-have-it-for
    en: Can I have it for ___ lari?
    ka: ___ ლარად მომცემთ?
phrases:
  - id: bargaining-01
    en: It's too expensive.
    ka: ძალიან ძვირია.
  - id: bargaining-02
    en: Could you give me a discount?
    ka: ცოტას ვერ დამიკლებთ?
    note: Literally "can't you take a little off for me?" Asking with ვერ makes the request softer.
  - id: bargaining-03
    en: What's your last price?
    ka: ბოლო ფასი რა არის?
  - id: bargaining-04
    en: I like it, but it's a bit expensive.
    ka: მომწონს, მაგრამ ცოტა ძვირია.
  - id: bargaining-05
    en: How much will you give me?
    ka: რამდენს მომცემთ?
    speaker: them
  - id: bargaining-06
    en: I'll give you twenty-five lari.
    ka: ოცდახუთ ლარს მოგცემთ.
  - id: bargaining-07
    en: I can't let you have it at that price.
    ka: მაგ ფასად ვერ მოგცემთ.
    speaker: them
  - id: bargaining-08
    en: I've seen it cheaper elsewhere.
    ka: სხვაგან უფრო იაფად ვნახე.
  - id: bargaining-09
    en: You won't find it cheaper anywhere.
    ka: უფრო იაფად ვერსად იშოვით.
    speaker: them
  - id: bargaining-10
    en: Will you give me a discount if I take two?
    ka: ორი რომ ავიღო, დამიკლებთ?
  - id: bargaining-11
    en: How much will you do both for?
    ka: ორივეს რამდენად მომცემთ?
  - id: bargaining-12
    en: I'll knock off five lari for you.
    ka: ხუთ ლარს დაგიკლებთ.
    speaker: them
  - id: bargaining-13
    en: Is it cheaper for cash?
    ka: ნაღდით უფრო იაფია?
  - id: bargaining-14
    en: It's a bit damaged here.
    ka: აქ ცოტა დაზიანებულია.
  - id: bargaining-15
    en: I only have thirty lari.
    ka: მხოლოდ ოცდაათი ლარი მაქვს.
  - id: bargaining-16
    en: I can't pay any more.
    ka: მეტს ვერ გადავიხდი.
  - id: bargaining-17
    en: I can't go any lower.
    ka: მეტს ვერ დაგიკლებთ.
    speaker: them
  - id: bargaining-18
    en: Let's meet halfway.
    ka: არც თქვენი იყოს, არც ჩემი.
    note: Literally "let it be neither yours nor mine". Follow it with your figure.
  - id: bargaining-19
    en: Thank you, I'll think about it.
    ka: მადლობა, მოვიფიქრებ.
    note: A polite way to leave without buying.
  - id: bargaining-20
    en: I'll look around and come back.
    ka: გავივლი და დავბრუნდები.
    senses: { და: da-and }
  - id: bargaining-21
    en: All right, take it.
    ka: კარგი, წაიღეთ.
    speaker: them
  - id: bargaining-22
    en: It's a deal.
    ka: შევთანხმდით.
  - id: bargaining-23
    en: I'll take it at that price.
    ka: ამ ფასად ავიღებ.
  - id: bargaining-24
    en: Enjoy it!
    ka: მშვიდობაში!
    speaker: them
    note: Literally "in peace", said to someone who has bought something new. Answer with მადლობა.
  - id: bargaining-25
    en: Can I have it for five lari?
    ka: ხუთ ლარად მომცემთ?
    pattern: bargaining-have-it-for
    note: The number drops its final ი before ლარად.
  - id: bargaining-26
    en: Can I have it for ten lari?
    ka: ათ ლარად მომცემთ?
    pattern: bargaining-have-it-for
  - id: bargaining-27
    en: Can I have it for fifteen lari?
    ka: თხუთმეტ ლარად მომცემთ?
    pattern: bargaining-have-it-for
  - id: bargaining-28
    en: Can I have it for twenty lari?
    ka: ოც ლარად მომცემთ?
    pattern: bargaining-have-it-for
  - id: bargaining-29
    en: Can I have it for fifty lari?
    ka: ორმოცდაათ ლარად მომცემთ?
    pattern: bargaining-have-it-for
  - id: bargaining-30
    en: Can I have it for a hundred lari?
    ka: ას ლარად მომცემთ?
    pattern: bargaining-have-it-for
