title: Numbers 0 to 20
advice: Learn these well, because every number up to 99 is built from them. The noun after a number stays singular.
search: [count, counting, digits, numerals, figures, teens, how many]
phrases:
  - id: count-small-01
    en: One
    ka: ერთი
  - id: count-small-02
    en: Two
    ka: ორი
  - id: count-small-03
    en: Three
    ka: სამი
  - id: count-small-04
    en: Four
    ka: ოთხი
  - id: count-small-05
    en: Five
    ka: ხუთი
  - id: count-small-06
    en: Six
    ka: ექვსი
  - id: count-small-07
    en: Seven
    ka: შვიდი
  - id: count-small-08
    en: Eight
    ka: რვა
    note: Easily confused with ცხრა, nine. Listen for the v in eight and the rasping kh in nine.
  - id: count-small-09
    en: Nine
    ka: ცხრა
  - id: count-small-10
    en: Ten
    ka: ათი
  - id: count-small-11
    en: Eleven
    ka: თერთმეტი
    note: "Eleven to nineteen all end in მეტი, \"more\": this one is \"ten, one more\"."
  - id: count-small-12
    en: Twelve
    ka: თორმეტი
  - id: count-small-13
    en: Thirteen
    ka: ცამეტი
  - id: count-small-14
    en: Fourteen
    ka: თოთხმეტი
  - id: count-small-15
    en: Fifteen
    ka: თხუთმეტი
    note: Close to თოთხმეტი, fourteen. The first vowel is u in fifteen and o in fourteen.
  - id: count-small-16
    en: Sixteen
    ka: თექვსმეტი
  - id: count-small-17
    en: Seventeen
    ka: ჩვიდმეტი
  - id: count-small-18
    en: Eighteen
    ka: თვრამეტი
  - id: count-small-19
    en: Nineteen
    ka: ცხრამეტი
  - id: count-small-20
    en: Twenty
    ka: ოცი
  - id: count-small-21
    en: Zero
    ka: ნული
  - id: count-small-22
    en: Two days
    ka: ორი დღე
    note: Literally "two day". A counted noun never takes the plural ending.
  - id: count-small-23
    en: Three children
    ka: სამი ბავშვი
  - id: count-small-24
    en: Eight or nine?
    ka: რვა თუ ცხრა?
    senses: { თუ: tu-or }
  - id: count-small-25
    en: Show me on your fingers.
    ka: თითებით მაჩვენეთ.
  - id: count-small-26
    en: I can count to twenty.
    ka: ოცამდე თვლა ვიცი.
