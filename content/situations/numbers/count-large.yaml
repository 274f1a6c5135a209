title: Counting in twenties
advice: Georgian counts in twenties, so fifty-five is two twenties and fifteen. Wait for the end of the word before you decide which number you heard.
search: [numbers, tens, hundred, thousand, million, big numbers, count, base twenty]
phrases:
  - id: count-large-01
    en: Thirty
    ka: ოცდაათი
    note: Literally "twenty and ten".
  - id: count-large-02
    en: Fifty
    ka: ორმოცდაათი
    note: Literally "two twenties and ten".
  - id: count-large-03
    en: A hundred
    ka: ასი
  - id: count-large-04
    en: Twenty-one
    ka: ოცდაერთი
  - id: count-large-05
    en: Twenty-five
    ka: ოცდახუთი
  - id: count-large-06
    en: Thirty-one
    ka: ოცდათერთმეტი
    note: Literally "twenty and eleven". The thirties, fifties, seventies and nineties all use ten to nineteen.
  - id: count-large-07
    en: Thirty-five
    ka: ოცდათხუთმეტი
  - id: count-large-08
    en: Forty
    ka: ორმოცი
  - id: count-large-09
    en: Forty-five
    ka: ორმოცდახუთი
  - id: count-large-10
    en: Fifty-five
    ka: ორმოცდათხუთმეტი
  - id: count-large-11
    en: Sixty
    ka: სამოცი
  - id: count-large-12
    en: Seventy
    ka: სამოცდაათი
  - id: count-large-13
    en: Eighty
    ka: ოთხმოცი
  - id: count-large-14
    en: Ninety
    ka: ოთხმოცდაათი
  - id: count-large-15
    en: Ninety-nine
    ka: ოთხმოცდაცხრამეტი
  - id: count-large-16
    en: A hundred and twenty
    ka: ას ოცი
    note: Hundreds drop their final ი when a smaller number follows.
  - id: count-large-17
    en: A hundred and fifty
    ka: ას ორმოცდაათი
  - id: count-large-18
    en: Two hundred
    ka: ორასი
  - id: count-large-19
    en: Three hundred
    ka: სამასი
    note: Easily misheard as სამოცი, sixty.
  - id: count-large-20
    en: Four hundred
    ka: ოთხასი
  - id: count-large-21
    en: Five hundred
    ka: ხუთასი
  - id: count-large-22
    en: Six hundred
    ka: ექვსასი
  - id: count-large-23
    en: Seven hundred
    ka: შვიდასი
  - id: count-large-24
    en: Eight hundred
    ka: რვაასი
  - id: count-large-25
    en: Nine hundred
    ka: ცხრაასი
  - id: count-large-26
    en: A thousand
    ka: ათასი
  - id: count-large-27
    en: One thousand five hundred
    ka: ათას ხუთასი
  - id: count-large-28
    en: Two thousand
    ka: ორი ათასი
  - id: count-large-29
    en: Ten thousand
    ka: ათი ათასი
  - id: count-large-30
    en: A million
    ka: მილიონი
