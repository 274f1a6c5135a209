title: Lease and landlord
advice: Rent is often quoted in dollars and paid in lari, so agree on the exchange rate. Ask for a contract in both languages and photograph the flat on the day you move in.
search: [rent, landlord, landlady, tenant, contract, tenancy, deposit, notice, moving out, apartment]
phrases:
  - id: lease-01
    en: How much is the rent per month?
    ka: ქირა თვეში რამდენია?
  - id: lease-02
    en: I'd like a written contract.
    ka: წერილობითი ხელშეკრულება მინდა.
  - id: lease-03
    en: When will you return my deposit?
    ka: დეპოზიტს როდის დამიბრუნებთ?
  - id: lease-04
    en: Shall I pay in lari or dollars?
    ka: ლარში გადავიხადო თუ დოლარში?
    senses: { თუ: tu-or }
  - id: lease-05
    en: In lari, at that day's rate.
    ka: ლარში, იმ დღის კურსით.
    speaker: them
  - id: lease-06
    en: The first and last month in advance.
    ka: პირველი და ბოლო თვე წინასწარ.
    senses: { და: da-and }
    speaker: them
    note: The last month's rent often takes the place of a deposit. Ask which one you are paying.
  - id: lease-07
    en: How much is the deposit?
    ka: დეპოზიტი რამდენია?
    note: Money paid only to reserve the flat is ბე.
  - id: lease-08
    en: Are bills included in the rent?
    ka: კომუნალურები ქირაში შედის?
  - id: lease-09
    en: Bills are separate.
    ka: კომუნალურები ცალკეა.
    speaker: them
  - id: lease-10
    en: Let's make the contract for a year.
    ka: ხელშეკრულება ერთი წლით გავაფორმოთ.
  - id: lease-11
    en: I need an English version too.
    ka: ინგლისური ვერსიაც მჭირდება.
  - id: lease-12
    en: Could you show me the registry extract?
    ka: რეესტრის ამონაწერს მაჩვენებთ?
    note: The Public Registry extract names the owner of the flat.
  - id: lease-13
    en: Let's put that in the contract.
    ka: ეს ხელშეკრულებაში ჩავწეროთ.
  - id: lease-14
    en: On what date should I pay?
    ka: რა რიცხვში უნდა გადავიხადო?
  - id: lease-15
    en: On the first of every month.
    ka: ყოველი თვის პირველ რიცხვში.
    speaker: them
  - id: lease-16
    en: I've transferred the rent to you.
    ka: ქირა ჩაგირიცხეთ.
  - id: lease-17
    en: Please ring me before you come.
    ka: მოსვლამდე დამირეკეთ.
  - id: lease-18
    en: I have to put the rent up.
    ka: ქირა უნდა გავზარდო.
    speaker: them
  - id: lease-19
    en: That isn't what we agreed.
    ka: ასე არ შევთანხმებულვართ.
  - id: lease-20
    en: I'd like to extend the contract.
    ka: ხელშეკრულების გაგრძელება მინდა.
  - id: lease-21
    en: Give me a month's notice.
    ka: ერთი თვით ადრე გამაფრთხილეთ.
  - id: lease-22
    en: I'm selling the flat.
    ka: ბინას ვყიდი.
    speaker: them
  - id: lease-23
    en: I'm moving out at the end of the month.
    ka: თვის ბოლოს გადავდივარ.
  - id: lease-24
    en: This was already damaged.
    ka: ეს უკვე დაზიანებული იყო.
  - id: lease-25
    en: Leave the key with the neighbour.
    ka: გასაღები მეზობელს დაუტოვეთ.
    speaker: them
