title: First, second, how often
advice: From second to twentieth, put მე before the number and change its last vowel to ე. Only first has a word of its own.
search: [ordinal, order, sequence, frequency, times, 1st, 2nd, 3rd]
phrases:
  - id: ordinals-01
    en: First
    ka: პირველი
  - id: ordinals-02
    en: Second
    ka: მეორე
    note: Also means "the other one" of two.
  - id: ordinals-03
    en: Third
    ka: მესამე
  - id: ordinals-04
    en: Fourth
    ka: მეოთხე
  - id: ordinals-05
    en: Fifth
    ka: მეხუთე
  - id: ordinals-06
    en: Sixth
    ka: მეექვსე
  - id: ordinals-07
    en: Seventh
    ka: მეშვიდე
  - id: ordinals-08
    en: Eighth
    ka: მერვე
  - id: ordinals-09
    en: Ninth
    ka: მეცხრე
  - id: ordinals-10
    en: Tenth
    ka: მეათე
  - id: ordinals-11
    en: Last
    ka: ბოლო
    note: The final one in a series. For "last" as in last week, use წინა.
  - id: ordinals-12
    en: Next
    ka: შემდეგი
  - id: ordinals-13
    en: Previous
    ka: წინა
  - id: ordinals-14
    en: For the first time
    ka: პირველად
  - id: ordinals-15
    en: Once
    ka: ერთხელ
  - id: ordinals-16
    en: Twice
    ka: ორჯერ
    note: From two upwards, add ჯერ and drop a final ი (სამჯერ, but რვაჯერ).
  - id: ordinals-17
    en: Three times
    ka: სამჯერ
  - id: ordinals-18
    en: How many times?
    ka: რამდენჯერ?
  - id: ordinals-19
    en: Once a week
    ka: კვირაში ერთხელ
  - id: ordinals-20
    en: Every day
    ka: ყოველდღე
  - id: ordinals-21
    en: Always
    ka: ყოველთვის
  - id: ordinals-22
    en: Often
    ka: ხშირად
  - id: ordinals-23
    en: Sometimes
    ka: ზოგჯერ
  - id: ordinals-24
    en: Rarely
    ka: იშვიათად
  - id: ordinals-25
    en: Never
    ka: არასდროს
    note: You will also hear არასოდეს, which means the same.
