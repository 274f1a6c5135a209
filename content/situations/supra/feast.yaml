title: At the feast table
advice: Dishes keep arriving for hours and are stacked on top of one another, so take small helpings. An empty plate or glass will be refilled.
search: [supra, banquet, dinner, meal, pass, delicious, cook, compliment, homemade]
patterns:
  - id: feast-pass-me
    en: Pass me the ___, please.
    ka: ___ მომაწოდეთ, თუ შეიძლება.
phrases:
  - id: feast-01
    en: Where shall I sit?
    ka: სად დავჯდე?
  - id: feast-02
    en: Everything is delicious!
    ka: ყველაფერი უგემრიელესია!
  - id: feast-03
    en: Bless your hands!
    ka: ხელები დაგელოცოთ!
    note: Traditional praise for whoever did the cooking.
  - id: feast-04
    en: Please come to the table.
    ka: სუფრასთან მობრძანდით.
    speaker: them
    note: სუფრა means the tablecloth, the laid table and the feast itself.
  - id: feast-05
    en: Sit here, next to me.
    ka: აქ დაბრძანდით, ჩემ გვერდით.
    speaker: them
  - id: feast-06
    en: What a spread!
    ka: რა სუფრაა!
  - id: feast-07
    en: Can I help you lay the table?
    ka: სუფრის გაშლაში მოგეხმაროთ?
  - id: feast-08
    en: Help yourself, don't be shy.
    ka: მიირთვით, ნუ მოგერიდებათ.
    speaker: them
    note: მიირთვით is the respectful word for eating or drinking. Use it of others, never of yourself.
  - id: feast-09
    en: What shall I start with?
    ka: რით დავიწყო?
  - id: feast-10
    en: Have some while it's hot.
    ka: სანამ ცხელია, მიირთვით.
    speaker: them
  - id: feast-11
    en: What can I put on your plate?
    ka: რა გადმოგიღოთ?
    speaker: them
  - id: feast-12
    en: Give me a small helping.
    ka: ცოტა გადმომიღეთ.
  - id: feast-13
    en: I'll help myself, thank you.
    ka: თვითონ გადმოვიღებ, გმადლობთ.
  - id: feast-14
    en: Pass me the bread, please.
    ka: პური მომაწოდეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    pattern: feast-pass-me
  - id: feast-15
    en: Pass me the cheese, please.
    ka: ყველი მომაწოდეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    pattern: feast-pass-me
  - id: feast-16
    en: Pass me the salt, please.
    ka: მარილი მომაწოდეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    pattern: feast-pass-me
  - id: feast-17
    en: Pass me the plum sauce, please.
    ka: ტყემალი მომაწოდეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    pattern: feast-pass-me
  - id: feast-18
    en: Pass me the herbs, please.
    ka: მწვანილი მომაწოდეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    pattern: feast-pass-me
  - id: feast-19
    en: Pass me the aubergine, please.
    ka: ბადრიჯანი მომაწოდეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    pattern: feast-pass-me
  - id: feast-20
    en: Can I pass you anything?
    ka: რამე მოგაწოდოთ?
  - id: feast-21
    en: What does this sauce go with?
    ka: ეს საწებელი რას უხდება?
  - id: feast-22
    en: Shall I pour you some wine?
    ka: ღვინო დაგისხათ?
    speaker: them
  - id: feast-23
    en: Let me change your plate.
    ka: თეფშს გამოგიცვლით.
    speaker: them
    note: A clean plate means more food is on its way.
  - id: feast-24
    en: Did you make this?
    ka: ეს თქვენ მოამზადეთ?
  - id: feast-25
    en: It's my grandmother's recipe.
    ka: ბებიაჩემის რეცეპტია.
    speaker: them
  - id: feast-26
    en: You're a wonderful cook.
    ka: შესანიშნავად ამზადებთ.
  - id: feast-27
    en: I've never eaten anything like it.
    ka: მსგავსი არაფერი მიჭამია.
  - id: feast-28
    en: I'll take one more piece.
    ka: კიდევ ერთ ნაჭერს ავიღებ.
  - id: feast-29
    en: Will you write down the recipe for me?
    ka: რეცეპტს დამიწერთ?
