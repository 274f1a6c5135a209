title: Weights and measures
advice: Everything is metric, and market prices are usually for a kilo. Say the amount first and the thing straight after it, with no word for "of".
search: [kilogram, gram, litre, liter, metre, meter, quantity, amount, weight, scales, half]
patterns:
  - id: measures-a-kilo-of
    en: I'd like a kilo of ___.
    ka: ერთი კილო ___ მინდა.
phrases:
  - id: measures-01
    en: One kilo
    ka: ერთი კილო
  - id: measures-02
    en: Half a kilo
    ka: ნახევარი კილო
  - id: measures-03
    en: That's enough.
    ka: საკმარისია.
  - id: measures-04
    en: How much shall I weigh out for you?
    ka: რამდენი აგიწონოთ?
    speaker: them
  - id: measures-05
    en: A kilo and a half
    ka: კილო-ნახევარი
    note: "The order matters: ნახევარი კილო is only half a kilo."
  - id: measures-06
    en: Two hundred grams
    ka: ორასი გრამი
  - id: measures-07
    en: One litre
    ka: ერთი ლიტრი
  - id: measures-08
    en: Half a litre
    ka: ნახევარი ლიტრი
  - id: measures-09
    en: How many would you like?
    ka: რამდენი ცალი გნებავთ?
    speaker: them
  - id: measures-10
    en: Five of them
    ka: ხუთი ცალი
    note: ცალი counts whole things, such as eggs or khinkali.
  - id: measures-11
    en: One piece
    ka: ერთი ნაჭერი
    note: A piece or slice cut from something larger.
  - id: measures-12
    en: A quarter
    ka: მეოთხედი
  - id: measures-13
    en: Just a little.
    ka: სულ ცოტა.
  - id: measures-14
    en: Shall I add some more?
    ka: კიდევ დავამატო?
    speaker: them
  - id: measures-15
    en: A little more.
    ka: ცოტა მეტი.
  - id: measures-16
    en: A little less.
    ka: ცოტა ნაკლები.
  - id: measures-17
    en: That's too much.
    ka: ეს ბევრია.
    note: For an amount. A price that is too much is ძვირია.
  - id: measures-18
    en: Could you weigh this for me?
    ka: ამას ამიწონით?
  - id: measures-19
    en: How much does it weigh?
    ka: რამდენს იწონის?
  - id: measures-20
    en: It's exactly two kilos.
    ka: ზუსტად ორი კილოა.
    speaker: them
  - id: measures-21
    en: It's a bit over. Shall I leave it?
    ka: ცოტა მეტია. დავტოვო?
    speaker: them
  - id: measures-22
    en: How many metres is it?
    ka: რამდენი მეტრია?
  - id: measures-23
    en: It's about three metres.
    ka: დაახლოებით სამი მეტრია.
    speaker: them
  - id: measures-24
    en: Twenty centimetres
    ka: ოცი სანტიმეტრი
  - id: measures-25
    en: Ten kilometres
    ka: ათი კილომეტრი
  - id: measures-26
    en: I'd like a kilo of apples.
    ka: ერთი კილო ვაშლი მინდა.
    pattern: measures-a-kilo-of
    note: What you buy by weight stays singular.
  - id: measures-27
    en: I'd like a kilo of tomatoes.
    ka: ერთი კილო პომიდორი მინდა.
    pattern: measures-a-kilo-of
  - id: measures-28
    en: I'd like a kilo of potatoes.
    ka: ერთი კილო კარტოფილი მინდა.
    pattern: measures-a-kilo-of
  - id: measures-29
    en: I'd like a kilo of grapes.
    ka: ერთი კილო ყურძენი მინდა.
    pattern: measures-a-kilo-of
  - id: measures-30
    en: I'd like a kilo of sugar.
    ka: ერთი კილო შაქარი მინდა.
    pattern: measures-a-kilo-of
