title: Is the road open?
advice: Snow can close the Jvari Pass at short notice, and the Abano Pass to Tusheti is open only in the warmer months. Map apps show rough tracks as roads, so ask a driver coming the other way.
search: [mountain pass, road closed, conditions, snow chains, landslide, avalanche, detour, diversion, military highway, dirt road, ice]
phrases:
  - id: roads-01
    en: Is the road open?
    ka: გზა გახსნილია?
  - id: roads-02
    en: Can an ordinary car make it up there?
    ka: ჩვეულებრივი მანქანა ავა?
  - id: roads-03
    en: Is there another way?
    ka: სხვა გზა არის?
  - id: roads-04
    en: What's the road like further on?
    ka: წინ როგორი გზაა?
  - id: roads-05
    en: Is the Jvari Pass open?
    ka: ჯვრის უღელტეხილი გახსნილია?
    note: This is the pass between Gudauri and Kazbegi, far from Jvari Monastery at Mtskheta.
  - id: roads-06
    en: Has the Abano Pass opened yet?
    ka: აბანოს უღელტეხილი უკვე გაიხსნა?
    note: The road is narrow, with sheer drops. Most visitors go with a local driver.
  - id: roads-07
    en: The road is closed because of snow.
    ka: გზა თოვლის გამო დაკეტილია.
    speaker: them
  - id: roads-08
    en: There's been a landslide.
    ka: მეწყერი ჩამოწვა.
    speaker: them
  - id: roads-09
    en: There's a risk of avalanches.
    ka: ზვავის საშიშროებაა.
    speaker: them
  - id: roads-10
    en: When will they open the road?
    ka: გზას როდის გახსნიან?
  - id: roads-11
    en: Have they cleared the road?
    ka: გზა გაწმინდეს?
  - id: roads-12
    en: Are they letting cars through?
    ka: მანქანებს უშვებენ?
  - id: roads-13
    en: Is the road icy?
    ka: გზა მოყინულია?
  - id: roads-14
    en: Will I need snow chains?
    ka: ჯაჭვები დამჭირდება?
  - id: roads-15
    en: You won't get up without chains.
    ka: ჯაჭვების გარეშე ვერ ახვალთ.
    speaker: them
  - id: roads-16
    en: Where can I buy snow chains?
    ka: ჯაჭვები სად ვიყიდო?
  - id: roads-17
    en: Is it tarmac all the way?
    ka: ბოლომდე ასფალტია?
  - id: roads-18
    en: Only a four-wheel drive will get up there.
    ka: იქ მხოლოდ ჯიპი ავა.
    speaker: them
  - id: roads-19
    en: Can I drive across the river?
    ka: მდინარეზე მანქანით გადავალ?
  - id: roads-20
    en: Is it dangerous after rain?
    ka: წვიმის შემდეგ საშიშია?
    senses: { შემდეგ: shemdeg }
  - id: roads-21
    en: Careful, there are falling rocks.
    ka: ფრთხილად, ქვები ცვივა.
    speaker: them
  - id: roads-22
    en: Will we get there before dark?
    ka: დაბნელებამდე ჩავალთ?
  - id: roads-23
    en: Diversion
    ka: შემოვლითი გზა
    speaker: them
    note: The same words mark a bypass round a town.
  - id: roads-24
    en: You'll have to turn back.
    ka: უკან უნდა გაბრუნდეთ.
    speaker: them
  - id: roads-25
    en: Where can I turn round?
    ka: სად შეიძლება მობრუნება?
