title: Making plans
advice: Plans are often made on the day and start times are loose. Send a message before you set out, even if everything was agreed last week.
search: [meet, arrange, free, tonight, weekend, late, cancel, postpone, hang out, reschedule]
patterns:
  - id: plans-shall-we-go
    en: Shall we go to the ___?
    ka: ___ ხომ არ წავიდეთ?
phrases:
  - id: plans-01
    en: Are you free this evening?
    ka: ამ საღამოს გცალია?
    register: familiar
  - id: plans-02
    en: Where shall we meet?
    ka: სად შევხვდეთ?
  - id: plans-03
    en: I'm running a bit late.
    ka: ცოტა მაგვიანდება.
  - id: plans-04
    en: What are your plans for the weekend?
    ka: შაბათ-კვირას რა გეგმები გაქვს?
    speaker: them
    register: familiar
  - id: plans-05
    en: I'm free all day.
    ka: მთელი დღე მცალია.
  - id: plans-06
    en: Shall we go to the cinema?
    ka: კინოში ხომ არ წავიდეთ?
    pattern: plans-shall-we-go
    note: ხომ არ makes a suggestion gentle; it does not make it negative.
  - id: plans-07
    en: Shall we go to the park?
    ka: პარკში ხომ არ წავიდეთ?
    senses: { პარკში: parki-park }
    pattern: plans-shall-we-go
  - id: plans-08
    en: Shall we go to the theatre?
    ka: თეატრში ხომ არ წავიდეთ?
    pattern: plans-shall-we-go
  - id: plans-09
    en: Shall we go to the concert?
    ka: კონცერტზე ხომ არ წავიდეთ?
    pattern: plans-shall-we-go
  - id: plans-10
    en: Shall we go to the lake?
    ka: ტბაზე ხომ არ წავიდეთ?
    pattern: plans-shall-we-go
  - id: plans-11
    en: Come round to mine.
    ka: ჩემთან გამოდი.
    speaker: them
    register: familiar
  - id: plans-12
    en: Will you come with us?
    ka: ჩვენთან ერთად წამოხვალ?
    speaker: them
    register: familiar
  - id: plans-13
    en: That's a good idea.
    ka: კარგი აზრია.
  - id: plans-29
    en: Let's go.
    ka: წავიდეთ.
  - id: plans-14
    en: What time suits you?
    ka: რომელ საათზე გაწყობს?
    register: familiar
  - id: plans-15
    en: At eight, by the metro.
    ka: რვაზე, მეტროსთან.
    speaker: them
  - id: plans-16
    en: Can I bring a friend?
    ka: შეიძლება, მეგობარი წამოვიყვანო?
  - id: plans-17
    en: I'll pick you up.
    ka: მე გამოგივლი.
    speaker: them
    register: familiar
    note: Literally "I'll come by for you", by car or on foot.
  - id: plans-18
    en: That's settled, then.
    ka: კარგი, შევთანხმდით.
  - id: plans-19
    en: Call me when you set off.
    ka: რომ გამოხვალ, დამირეკე.
    register: familiar
  - id: plans-20
    en: I'm on my way.
    ka: გზაში ვარ.
  - id: plans-21
    en: I'll be there in five minutes.
    ka: ხუთ წუთში მანდ ვარ.
    speaker: them
    note: მანდ is "there, where you are". Allow rather more than five minutes.
  - id: plans-22
    en: I'm stuck in traffic.
    ka: საცობში ვდგავარ.
  - id: plans-23
    en: Start without me.
    ka: უჩემოდ დაიწყეთ.
  - id: plans-24
    en: I'm here. Where are you?
    ka: მოვედი. სად ხარ?
    register: familiar
  - id: plans-25
    en: I can't manage today.
    ka: დღეს ვერ ვახერხებ.
    senses: { დღეს: dghes }
  - id: plans-26
    en: Let's put it off to another day.
    ka: სხვა დღისთვის გადავდოთ.
  - id: plans-27
    en: I'll be in touch tomorrow.
    ka: ხვალ შეგეხმიანები.
    speaker: them
    register: familiar
    note: This leaves the plan open; nothing is fixed yet.
  - id: plans-28
    en: Let me know if anything changes.
    ka: თუ რამე შეიცვლება, გამაგებინე.
    senses: { თუ: tu-if }
    register: familiar
