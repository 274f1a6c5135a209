title: Weather
advice: The coast, the capital and the mountains can have quite different weather on the same day. Summer storms in the mountains tend to build after midday, so start early and get off ridges at the first thunder.
search: [forecast, rain, snow, fog, storm, thunder, lightning, sun, wind, temperature, heat, cold]
patterns:
  - id: weather-tomorrow
    en: Will there be ___ tomorrow?
    ka: ხვალ ___ იქნება?
phrases:
  - id: weather-01
    en: What will the weather be like tomorrow?
    ka: ხვალ როგორი ამინდი იქნება?
  - id: weather-02
    en: Will it rain today?
    ka: დღეს იწვიმებს?
    senses: { დღეს: dghes }
  - id: weather-03
    en: Will it clear up?
    ka: გამოიდარებს?
  - id: weather-04
    en: Have you seen the forecast?
    ka: ამინდის პროგნოზი ნახეთ?
  - id: weather-05
    en: The weather will be good.
    ka: კარგი ამინდი იქნება.
    speaker: them
  - id: weather-06
    en: It will rain in the evening.
    ka: საღამოს გაწვიმდება.
    speaker: them
  - id: weather-07
    en: The weather is turning bad.
    ka: ამინდი ფუჭდება.
    speaker: them
  - id: weather-08
    en: It will probably clear up soon.
    ka: ალბათ მალე გამოიდარებს.
    speaker: them
  - id: weather-09
    en: Thunderstorms are expected.
    ka: მოსალოდნელია ელჭექი.
    speaker: them
    note: The forecaster's word. In conversation a thunderstorm is ჭექა-ქუხილი.
  - id: weather-10
    en: The weather changes fast in the mountains.
    ka: მთაში ამინდი სწრაფად იცვლება.
    speaker: them
  - id: weather-11
    en: What lovely weather!
    ka: რა კარგი ამინდია!
  - id: weather-12
    en: It's cloudy today.
    ka: დღეს მოღრუბლულია.
    senses: { დღეს: dghes }
  - id: weather-13
    en: It's pouring.
    ka: კოკისპირულად წვიმს.
    note: Literally "raining as from the mouth of a jug". წვიმს alone is "it's raining".
  - id: weather-14
    en: Where can we shelter from the rain?
    ka: წვიმაში თავი სად შევაფაროთ?
  - id: weather-15
    en: There's thunder and lightning.
    ka: ქუხს და ელავს.
    senses: { და: da-and }
  - id: weather-16
    en: It's hailing.
    ka: სეტყვა მოდის.
  - id: weather-17
    en: You can't see a thing in the fog.
    ka: ნისლში არაფერი ჩანს.
  - id: weather-18
    en: There's a strong wind.
    ka: ძლიერი ქარია.
  - id: weather-19
    en: It's snowing outside.
    ka: გარეთ თოვს.
  - id: weather-20
    en: It will freeze tonight.
    ka: ამაღამ მოყინავს.
    speaker: them
  - id: weather-21
    en: It's very cold today.
    ka: დღეს ძალიან ცივა.
    senses: { დღეს: dghes }
    note: ცივა describes the weather. "I'm cold" is მცივა.
  - id: weather-22
    en: It's so hot!
    ka: როგორ ცხელა!
    note: ცხელა describes the weather; ცხელია is said of a thing, such as tea.
  - id: weather-23
    en: What's the temperature?
    ka: რამდენი გრადუსია?
  - id: weather-24
    en: It's thirty-five degrees.
    ka: ოცდათხუთმეტი გრადუსია.
    speaker: them
  - id: weather-25
    en: Will there be sun tomorrow?
    ka: ხვალ მზე იქნება?
    pattern: weather-tomorrow
  - id: weather-26
    en: Will there be rain tomorrow?
    ka: ხვალ წვიმა იქნება?
    pattern: weather-tomorrow
  - id: weather-27
    en: Will there be fog tomorrow?
    ka: ხვალ ნისლი იქნება?
    pattern: weather-tomorrow
  - id: weather-28
    en: Will there be wind tomorrow?
    ka: ხვალ ქარი იქნება?
    pattern: weather-tomorrow
  - id: weather-29
    en: Will there be snow tomorrow?
    ka: ხვალ თოვლი იქნება?
    pattern: weather-tomorrow
  - id: weather-30
    en: Will there be frost tomorrow?
    ka: ხვალ ყინვა იქნება?
    pattern: weather-tomorrow
