title: Days of the week
advice: Monday to Thursday are the numbers two to five joined to შაბათი, Saturday. They sound alike, so listen to the first syllable.
search: [weekday, weekend, week, today, tomorrow, yesterday, calendar, when, schedule]
patterns:
  - id: days-free-on
    en: Are you free on ___?
    ka: ___ გცალიათ?
phrases:
  - id: days-01
    en: Today
    ka: დღეს
    senses: { დღეს: dghes }
  - id: days-02
    en: Tomorrow
    ka: ხვალ
  - id: days-03
    en: Yesterday
    ka: გუშინ
  - id: days-04
    en: Monday
    ka: ორშაბათი
    note: It starts with "two", but it is Monday, not Tuesday.
  - id: days-05
    en: Tuesday
    ka: სამშაბათი
  - id: days-06
    en: Wednesday
    ka: ოთხშაბათი
  - id: days-07
    en: Thursday
    ka: ხუთშაბათი
  - id: days-08
    en: Friday
    ka: პარასკევი
  - id: days-09
    en: Saturday
    ka: შაბათი
  - id: days-10
    en: Sunday
    ka: კვირა
    senses: { კვირა: kvira-sunday }
    note: The same word means "week".
  - id: days-11
    en: The day after tomorrow
    ka: ზეგ
  - id: days-12
    en: Three days from today
    ka: მაზეგ
    note: The day after ზეგ.
  - id: days-13
    en: The day before yesterday
    ka: გუშინწინ
  - id: days-14
    en: Last night
    ka: წუხელ
  - id: days-15
    en: This evening
    ka: ამ საღამოს
  - id: days-16
    en: Tomorrow morning
    ka: ხვალ დილით
  - id: days-17
    en: This week
    ka: ამ კვირაში
    note: ამ კვირას can mean either this week or this Sunday; with the ending ში it is always the week.
  - id: days-18
    en: Next week
    ka: მომავალ კვირაში
  - id: days-19
    en: Last week
    ka: წინა კვირაში
  - id: days-20
    en: At the weekend
    ka: შაბათ-კვირას
  - id: days-21
    en: On weekdays
    ka: სამუშაო დღეებში
  - id: days-22
    en: What day is it today?
    ka: დღეს რა დღეა?
    senses: { დღეს: dghes }
  - id: days-23
    en: It's Friday today.
    ka: დღეს პარასკევია.
    senses: { დღეს: dghes }
    speaker: them
  - id: days-24
    en: Which day is better for you?
    ka: რომელი დღე გირჩევნიათ?
  - id: days-25
    en: Come on Thursday.
    ka: ხუთშაბათს მობრძანდით.
    speaker: them
  - id: days-26
    en: Are you free on Monday?
    ka: ორშაბათს გცალიათ?
    pattern: days-free-on
    note: For "on" a day, drop its final ი and add ს.
  - id: days-27
    en: Are you free on Tuesday?
    ka: სამშაბათს გცალიათ?
    pattern: days-free-on
  - id: days-28
    en: Are you free on Wednesday?
    ka: ოთხშაბათს გცალიათ?
    pattern: days-free-on
  - id: days-29
    en: Are you free on Friday?
    ka: პარასკევს გცალიათ?
    pattern: days-free-on
  - id: days-30
    en: Are you free on Saturday?
    ka: შაბათს გცალიათ?
    pattern: days-free-on
