title: Declining food and drink
advice: A first no is taken for politeness, so expect to repeat it with a smile and a reason. If you are not drinking, say so before the first toast, and leave a little on your plate when you have finished.
search: [full, enough, refuse, no alcohol, teetotal, sober, driving, pregnant, sip, drunk]
phrases:
  - id: declining-01
    en: Thank you, I can't eat any more.
    ka: გმადლობთ, მეტს ვეღარ შევჭამ.
  - id: declining-02
    en: I don't drink at all.
    ka: საერთოდ არ ვსვამ.
    note: With no drink named, this is understood to mean alcohol.
  - id: declining-03
    en: I'll just take a sip.
    ka: მხოლოდ ცოტას მოვსვამ.
  - id: declining-04
    en: Why aren't you eating anything?
    ka: რატომ არაფერს მიირთმევთ?
    speaker: them
    note: You will hear this however much you have eaten.
  - id: declining-05
    en: I really am full.
    ka: მართლა დავნაყრდი.
  - id: declining-06
    en: Didn't you like it?
    ka: არ მოგეწონათ?
    speaker: them
  - id: declining-07
    en: It's delicious, but I've eaten a lot.
    ka: გემრიელია, მაგრამ ბევრი ვჭამე.
  - id: declining-08
    en: At least take one piece.
    ka: ერთი ნაჭერი მაინც აიღეთ.
    speaker: them
  - id: declining-09
    en: I'll try it a little later.
    ka: ცოტა მოგვიანებით გავსინჯავ.
  - id: declining-10
    en: Let's have one more glass each!
    ka: თითო ჭიქაც დავლიოთ!
    speaker: them
  - id: declining-11
    en: Pour me just half a glass.
    ka: მხოლოდ ნახევარი ჭიქა დამისხით.
  - id: declining-12
    en: Please don't pour me any more.
    ka: მეტს ნუღარ დამისხამთ.
  - id: declining-13
    en: I'll sit this toast out.
    ka: ამ სადღეგრძელოს გამოვტოვებ.
  - id: declining-14
    en: One glass won't do you any harm.
    ka: ერთი ჭიქა არ გაწყენთ.
    speaker: them
  - id: declining-15
    en: I can't drink, I'm driving.
    ka: ვერ დავლევ, საჭესთან ვარ.
    note: Literally "I am at the wheel". Few hosts will argue with it.
  - id: declining-16
    en: I'm pregnant, I mustn't drink.
    ka: ორსულად ვარ, ჩემთვის დალევა არ შეიძლება.
  - id: declining-17
    en: I'm on medication.
    ka: წამლებს ვსვამ.
  - id: declining-18
    en: My doctor has forbidden it.
    ka: ექიმმა ამიკრძალა.
  - id: declining-19
    en: My religion doesn't allow it.
    ka: რელიგია მიკრძალავს.
  - id: declining-20
    en: Drink it for my sake!
    ka: ჩემი ხათრით დალიეთ!
    speaker: them
    note: ხათრი is the regard that makes it hard to refuse someone. You may still say no.
  - id: declining-21
    en: Please don't be offended, but I really can't.
    ka: არ გეწყინოთ, მაგრამ მართლა არ შემიძლია.
  - id: declining-22
    en: I'll toast you with water, if I may.
    ka: წყლით დაგლოცავთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: Some hosts dislike toasts made with water, so wait for the answer.
  - id: declining-23
    en: I'm already tipsy.
    ka: უკვე შევთვერი.
  - id: declining-24
    en: Please don't press me.
    ka: გთხოვთ, ნუ დამაძალებთ.
    note: Firm but still polite. Keep it for when gentler refusals have failed.
  - id: declining-25
    en: All right, I won't insist any more.
    ka: კარგი, აღარ დაგაძალებთ.
    speaker: them
