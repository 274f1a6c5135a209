title: Laundry
advice: Most guesthouses will run a load for you if you ask. Tumble dryers are rare, so allow a day for things to dry on the line, and longer on the humid coast.
search: [washing, washing machine, clothes, launderette, laundromat, dry cleaning, iron, dryer, detergent, stain]
patterns:
  - id: laundry-ironed
    en: Could you iron my ___?
    ka: შეგიძლიათ ___ დაუთოება?
phrases:
  - id: laundry-01
    en: May I use the washing machine?
    ka: შეიძლება სარეცხი მანქანა გამოვიყენო?
    note: Keep სარეცხი. On its own, მანქანა is a car.
  - id: laundry-02
    en: Could you wash these clothes?
    ka: შეგიძლიათ ეს ტანსაცმელი გარეცხოთ?
  - id: laundry-03
    en: Where can I hang my washing?
    ka: სარეცხი სად გავფინო?
  - id: laundry-04
    en: Do you have anything that needs washing?
    ka: გასარეცხი ხომ არაფერი გაქვთ?
    speaker: them
  - id: laundry-05
    en: How much is one wash?
    ka: ერთი გარეცხვა რა ღირს?
  - id: laundry-06
    en: Put it in this basket.
    ka: ამ კალათაში ჩადეთ.
    speaker: them
  - id: laundry-07
    en: Do you have any washing powder?
    ka: სარეცხი ფხვნილი გაქვთ?
  - id: laundry-08
    en: Which button do I press?
    ka: რომელ ღილაკს დავაჭირო?
  - id: laundry-09
    en: This is wool, wash it in cold water.
    ka: ეს შალისაა, ცივი წყლით გარეცხეთ.
  - id: laundry-10
    en: Wash the whites separately.
    ka: თეთრები ცალკე გარეცხეთ.
  - id: laundry-11
    en: Do you have a tumble dryer?
    ka: საშრობი მანქანა გაქვთ?
    note: საშრობი alone can also mean a drying rack.
  - id: laundry-12
    en: The washing line is on the balcony.
    ka: სარეცხის თოკი აივანზეა.
    speaker: them
  - id: laundry-13
    en: Will it be dry by morning?
    ka: დილამდე გაშრება?
  - id: laundry-14
    en: It's still wet.
    ka: ჯერ ისევ სველია.
    speaker: them
  - id: laundry-15
    en: Could you lend me an iron?
    ka: უთოს ხომ ვერ მათხოვებთ?
  - id: laundry-16
    en: Could you iron my shirt?
    ka: შეგიძლიათ პერანგის დაუთოება?
    pattern: laundry-ironed
  - id: laundry-17
    en: Could you iron my trousers?
    ka: შეგიძლიათ შარვლის დაუთოება?
    pattern: laundry-ironed
    note: One pair of trousers is singular, შარვალი.
  - id: laundry-18
    en: Could you iron my dress?
    ka: შეგიძლიათ კაბის დაუთოება?
    pattern: laundry-ironed
  - id: laundry-19
    en: Could you iron my jacket?
    ka: შეგიძლიათ პიჯაკის დაუთოება?
    pattern: laundry-ironed
  - id: laundry-20
    en: Could you iron my T-shirt?
    ka: შეგიძლიათ მაისურის დაუთოება?
    pattern: laundry-ironed
  - id: laundry-21
    en: Is there a laundry nearby?
    ka: ახლოს სამრეცხაო არის?
    note: A sign that says ავტოსამრეცხაო is a car wash.
  - id: laundry-22
    en: This needs dry cleaning.
    ka: ამას ქიმწმენდა სჭირდება.
  - id: laundry-23
    en: Will this stain come out?
    ka: ეს ლაქა ამოვა?
  - id: laundry-24
    en: We'll try, but we can't promise.
    ka: ვეცდებით, მაგრამ ვერ დაგპირდებით.
    speaker: them
  - id: laundry-25
    en: When will my clothes be ready?
    ka: ტანსაცმელი როდის იქნება მზად?
  - id: laundry-26
    en: Come for them tomorrow evening.
    ka: ხვალ საღამოს მოაკითხეთ.
    speaker: them
  - id: laundry-27
    en: I've come to collect my clothes.
    ka: ტანსაცმლის წასაღებად მოვედი.
  - id: laundry-28
    en: One sock is missing.
    ka: ერთი წინდა აკლია.
  - id: laundry-29
    en: This shirt isn't mine.
    ka: ეს პერანგი ჩემი არ არის.
