title: Telling the time
advice: Once the hour has struck, Georgians name the coming one, so "half of three" is half past two. Confirm an important time by typing it in figures.
search: [clock, hour, minute, o'clock, half past, quarter, noon, when, duration, watch]
patterns:
  - id: clock-meet-at
    en: Let's meet at ___ o'clock.
    ka: ___ საათზე შევხვდეთ.
phrases:
  - id: clock-01
    en: What time is it?
    ka: რომელი საათია?
  - id: clock-02
    en: At what time?
    ka: რომელ საათზე?
  - id: clock-03
    en: At half past two.
    ka: სამის ნახევარზე.
    note: Literally "at half of three". It means 2:30, never 3:30.
  - id: clock-04
    en: It's one o'clock.
    ka: პირველი საათია.
    speaker: them
    note: Literally "it is the first hour". ერთი საათი is one hour of time.
  - id: clock-05
    en: It's two o'clock.
    ka: ორი საათია.
    speaker: them
  - id: clock-06
    en: It's ten past three.
    ka: ოთხის ათი წუთია.
    speaker: them
    note: Literally "it is ten minutes of four".
  - id: clock-07
    en: It's quarter past four.
    ka: ხუთის თხუთმეტი წუთია.
    speaker: them
  - id: clock-08
    en: It's half past six.
    ka: შვიდის ნახევარია.
    speaker: them
  - id: clock-09
    en: It's quarter to eight.
    ka: რვას აკლია თხუთმეტი წუთი.
    speaker: them
    note: Literally "eight lacks fifteen minutes".
  - id: clock-10
    en: At half past twelve.
    ka: პირველის ნახევარზე.
  - id: clock-11
    en: In the morning or in the evening?
    ka: დილით თუ საღამოს?
    senses: { თუ: tu-or }
  - id: clock-12
    en: At nine in the morning.
    ka: დილის ცხრა საათზე.
  - id: clock-13
    en: At three in the afternoon.
    ka: დღის სამ საათზე.
  - id: clock-14
    en: At seven in the evening.
    ka: საღამოს შვიდ საათზე.
  - id: clock-15
    en: At eleven at night.
    ka: ღამის თერთმეტ საათზე.
  - id: clock-16
    en: Around midday.
    ka: შუადღისას.
    note: Loosely the early afternoon. For noon exactly, say თორმეტ საათზე.
  - id: clock-17
    en: At midnight.
    ka: ღამის თორმეტზე.
  - id: clock-18
    en: At six sharp.
    ka: ზუსტად ექვსზე.
  - id: clock-19
    en: How long does it last?
    ka: რამდენ ხანს გრძელდება?
  - id: clock-20
    en: Half an hour
    ka: ნახევარი საათი
  - id: clock-21
    en: An hour and a half
    ka: საათ-ნახევარი
  - id: clock-22
    en: In five minutes.
    ka: ხუთ წუთში.
    speaker: them
  - id: clock-23
    en: An hour ago.
    ka: ერთი საათის წინ.
  - id: clock-24
    en: It's still early.
    ka: ჯერ ადრეა.
  - id: clock-25
    en: It's already late.
    ka: უკვე გვიანია.
  - id: clock-26
    en: Let's meet at one o'clock.
    ka: პირველ საათზე შევხვდეთ.
    pattern: clock-meet-at
  - id: clock-27
    en: Let's meet at two o'clock.
    ka: ორ საათზე შევხვდეთ.
    pattern: clock-meet-at
  - id: clock-28
    en: Let's meet at five o'clock.
    ka: ხუთ საათზე შევხვდეთ.
    pattern: clock-meet-at
  - id: clock-29
    en: Let's meet at eight o'clock.
    ka: რვა საათზე შევხვდეთ.
    pattern: clock-meet-at
  - id: clock-30
    en: Let's meet at ten o'clock.
    ka: ათ საათზე შევხვდეთ.
    pattern: clock-meet-at
