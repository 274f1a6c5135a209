title: Fruit and vegetables at the market
advice: Go in the morning with small notes and your own bag. Fruit and vegetables are priced by the kilo and herbs by the bunch, and most sellers will gladly let you taste.
search: [bazaar, bazari, greengrocer, produce, veg, herbs, tomatoes, eggplant, cilantro, stall, dezerter]
patterns:
  - id: market-two-kilos
    en: I'd like two kilos of ___.
    ka: ორი კილო ___ მინდა.
phrases:
  - id: market-01
    en: May I taste it?
    ka: შეიძლება გავსინჯო?
  - id: market-02
    en: A kilo of tomatoes, please.
    ka: ერთი კილო პომიდორი ამიწონეთ.
    note: Literally "weigh me a kilo of tomato". Produce stays in the singular however much you buy.
  - id: market-03
    en: I'll choose them myself.
    ka: მე თვითონ ავარჩევ.
  - id: market-04
    en: Where is the market?
    ka: ბაზარი სად არის?
  - id: market-05
    en: What can I get you?
    ka: რა მოგართვათ?
    speaker: them
  - id: market-06
    en: Is it local?
    ka: ადგილობრივია?
  - id: market-07
    en: It's from my own garden.
    ka: ჩემი ბაღისაა.
    speaker: them
  - id: market-08
    en: It's imported from Turkey.
    ka: თურქეთიდანაა შემოტანილი.
    speaker: them
  - id: market-09
    en: Are the cucumbers from a greenhouse?
    ka: კიტრი სათბურისაა?
  - id: market-10
    en: What fruit is in season now?
    ka: ახლა რა ხილის სეზონია?
  - id: market-11
    en: Is the watermelon ripe?
    ka: საზამთრო მწიფეა?
  - id: market-12
    en: Are the grapes sweet?
    ka: ყურძენი ტკბილია?
  - id: market-13
    en: Try some, it's as sweet as honey.
    ka: გასინჯეთ, თაფლივით ტკბილია.
    speaker: them
  - id: market-14
    en: It was picked this morning.
    ka: დღეს დილითაა დაკრეფილი.
    senses: { დღეს: dghes }
    speaker: them
  - id: market-15
    en: Have you got any cherries?
    ka: ბალი ხომ არ გაქვთ?
    note: ბალი is the sweet cherry. The sour one is ალუბალი.
  - id: market-16
    en: Pick me out some good peaches.
    ka: კარგი ატამი ამირჩიეთ.
  - id: market-17
    en: This one is too soft.
    ka: ეს ძალიან რბილია.
  - id: market-18
    en: This one has gone bad.
    ka: ეს დამპალია.
  - id: market-19
    en: A bunch of coriander, please.
    ka: ერთი კონა ქინძი მომეცით.
  - id: market-20
    en: I'd like parsley and dill too.
    ka: ოხრახუში და კამაც მინდა.
    senses: { და: da-and }
  - id: market-21
    en: Is this basil or tarragon?
    ka: ეს რეჰანია თუ ტარხუნა?
    senses: { თუ: tu-or }
    note: Georgian basil is usually purple.
  - id: market-22
    en: Would you like any herbs?
    ka: მწვანილი ხომ არ გინდათ?
    speaker: them
  - id: market-23
    en: It's a little over. Shall I leave it?
    ka: ცოტა მეტია, დავტოვო?
    speaker: them
  - id: market-24
    en: Put it all in one bag.
    ka: ყველაფერი ერთ პარკში ჩამიწყვეთ.
    senses: { პარკში: parki-bag }
    note: პარკი means both a carrier bag and a park.
  - id: market-25
    en: I'd like two kilos of potatoes.
    ka: ორი კილო კარტოფილი მინდა.
    pattern: market-two-kilos
  - id: market-26
    en: I'd like two kilos of onions.
    ka: ორი კილო ხახვი მინდა.
    pattern: market-two-kilos
  - id: market-27
    en: I'd like two kilos of aubergines.
    ka: ორი კილო ბადრიჯანი მინდა.
    pattern: market-two-kilos
  - id: market-28
    en: I'd like two kilos of apples.
    ka: ორი კილო ვაშლი მინდა.
    pattern: market-two-kilos
  - id: market-29
    en: I'd like two kilos of mandarins.
    ka: ორი კილო მანდარინი მინდა.
    pattern: market-two-kilos
  - id: market-30
    en: I'd like two kilos of persimmons.
    ka: ორი კილო ხურმა მინდა.
    pattern: market-two-kilos
