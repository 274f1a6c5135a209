title: Asking prices
free: yes
advice: A lari is a hundred tetri, and sellers often leave out both words. If the number goes by too fast, hold out your phone's calculator.
search: [cost, price, how much, money, lari, tetri, gel, total, free, charge]
patterns:
  - id: prices-how-much-is
    en: How much is the ___?
    ka: ___ რა ღირს?
phrases:
  - id: prices-01
    en: How much is it?
    ka: რა ღირს?
    note: Put the name of anything in front to ask its price.
  - id: prices-02
    en: Could you type the price here for me?
    ka: შეგიძლიათ ფასი აქ დამიწეროთ?
    note: The verb means "write", so hold out your phone as you ask.
  - id: prices-03
    en: How much is it altogether?
    ka: სულ რამდენია?
  - id: prices-04
    en: And this one?
    ka: და ეს?
    senses: { და: da-and }
  - id: prices-05
    en: It costs five lari.
    ka: ხუთი ლარი ღირს.
    speaker: them
  - id: prices-06
    en: Eighty tetri.
    ka: ოთხმოცი თეთრი.
    senses: { თეთრი: tetri-coin }
    speaker: them
    note: თეთრი is also the word for white.
  - id: prices-07
    en: Two lari fifty.
    ka: ორი ლარი და ორმოცდაათი თეთრი.
    senses: { და: da-and, თეთრი: tetri-coin }
    speaker: them
  - id: prices-08
    en: Three twenty.
    ka: სამი და ოცი.
    senses: { და: da-and }
    speaker: them
    note: Three lari and twenty tetri, not twenty-three, which is ოცდასამი.
  - id: prices-09
    en: How many lari did you say?
    ka: რამდენი ლარი მითხარით?
  - id: prices-10
    en: Lari or tetri?
    ka: ლარი თუ თეთრი?
    senses: { თუ: tu-or, თეთრი: tetri-coin }
  - id: prices-11
    en: Is the price in lari?
    ka: ფასი ლარშია?
  - id: prices-12
    en: Each or in total?
    ka: თითო თუ სულ?
    senses: { თუ: tu-or }
  - id: prices-13
    en: They're four lari each.
    ka: ცალი ოთხი ლარია.
    speaker: them
  - id: prices-14
    en: That's twelve lari in total.
    ka: სულ თორმეტი ლარია.
    speaker: them
  - id: prices-15
    en: How much is one?
    ka: ერთი ცალი რა ღირს?
  - id: prices-16
    en: How much is a kilo?
    ka: კილო რა ღირს?
  - id: prices-17
    en: How much is it per person?
    ka: ერთ კაცზე რამდენია?
    note: კაცი means "man", but counts people of either sex.
  - id: prices-31
    en: How much is it to the airport?
    ka: აეროპორტამდე რა ღირს?
  - id: prices-18
    en: Are they both the same price?
    ka: ორივე ერთი ფასია?
  - id: prices-19
    en: There's no price on it.
    ka: ფასი არ აწერია.
  - id: prices-20
    en: What's included in the price?
    ka: ფასში რა შედის?
  - id: prices-21
    en: That's charged separately.
    ka: ეს ცალკე გადასახდელია.
    speaker: them
  - id: prices-22
    en: Is it free?
    ka: უფასოა?
    note: Free of charge. A free seat is თავისუფალი.
  - id: prices-23
    en: No, there's a charge.
    ka: არა, ფასიანია.
    speaker: them
  - id: prices-24
    en: Which is the cheapest?
    ka: ყველაზე იაფი რომელია?
  - id: prices-25
    en: How much is the ticket?
    ka: ბილეთი რა ღირს?
    pattern: prices-how-much-is
  - id: prices-26
    en: How much is the water?
    ka: წყალი რა ღირს?
    pattern: prices-how-much-is
  - id: prices-27
    en: How much is the bread?
    ka: პური რა ღირს?
    pattern: prices-how-much-is
  - id: prices-28
    en: How much is the coffee?
    ka: ყავა რა ღირს?
    pattern: prices-how-much-is
  - id: prices-29
    en: How much is the wine?
    ka: ღვინო რა ღირს?
    pattern: prices-how-much-is
  - id: prices-30
    en: How much is the map?
    ka: რუკა რა ღირს?
    pattern: prices-how-much-is
