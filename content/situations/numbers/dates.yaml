title: Months and dates
advice: The day comes before the month, in speech and in figures. Use the plain number for every day except the first.
search: [calendar, month, year, season, date, fall, autumn, from, until]
phrases:
  - id: dates-01
    en: What's the date today?
    ka: დღეს რა რიცხვია?
    senses: { დღეს: dghes }
    note: Literally "what number is it today?"
  - id: dates-02
    en: On what date?
    ka: რა რიცხვში?
  - id: dates-03
    en: From when until when?
    ka: როდიდან როდემდე?
  - id: dates-04
    en: January
    ka: იანვარი
  - id: dates-05
    en: February
    ka: თებერვალი
  - id: dates-06
    en: March
    ka: მარტი
  - id: dates-07
    en: April
    ka: აპრილი
  - id: dates-08
    en: May
    ka: მაისი
  - id: dates-09
    en: June
    ka: ივნისი
  - id: dates-10
    en: July
    ka: ივლისი
    note: Only one letter separates it from ივნისი, June. Confirm a booking in figures.
  - id: dates-11
    en: August
    ka: აგვისტო
  - id: dates-12
    en: September
    ka: სექტემბერი
  - id: dates-13
    en: October
    ka: ოქტომბერი
  - id: dates-14
    en: November
    ka: ნოემბერი
  - id: dates-15
    en: December
    ka: დეკემბერი
  - id: dates-16
    en: Spring
    ka: გაზაფხული
  - id: dates-17
    en: Summer
    ka: ზაფხული
  - id: dates-18
    en: Autumn
    ka: შემოდგომა
  - id: dates-19
    en: Winter
    ka: ზამთარი
  - id: dates-20
    en: It's the first of March.
    ka: პირველი მარტია.
    speaker: them
  - id: dates-21
    en: On the twenty-sixth of May.
    ka: ოცდაექვს მაისს.
    note: For "on" a date, the number drops its final ი and the month ends in ს.
  - id: dates-22
    en: In September.
    ka: სექტემბერში.
  - id: dates-23
    en: From the fifth until the tenth of June.
    ka: ხუთი ივნისიდან ათ ივნისამდე.
  - id: dates-24
    en: Next month
    ka: მომავალ თვეში
  - id: dates-25
    en: This year
    ka: წელს
    senses: { წელს: tseli-year }
  - id: dates-26
    en: Last year
    ka: შარშან
  - id: dates-27
    en: Next year
    ka: მომავალ წელს
    senses: { წელს: tseli-year }
    note: You will also hear გაისად.
  - id: dates-28
    en: In which year?
    ka: რომელ წელს?
    senses: { წელს: tseli-year }
  - id: dates-29
    en: In 2020.
    ka: ორი ათას ოც წელს.
    senses: { წელს: tseli-year }
    note: Say a year as one whole number, never in two halves as in English.
