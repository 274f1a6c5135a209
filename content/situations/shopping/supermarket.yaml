title: Supermarket and corner shop
advice: In larger supermarkets, have loose produce weighed before you reach the till. The cashier's quick questions are nearly always about a bag and a loyalty card.
search: [grocery, groceries, convenience store, till, checkout, cashier, bag, milk, trolley, cart, expiry, expiration]
patterns:
  - id: supermarket-where-kept
    en: Where do you keep the ___?
    ka: ___ სად გაქვთ?
phrases:
  - id: supermarket-01
    en: I need a bag, please.
    ka: ერთი პარკი, თუ შეიძლება.
    senses: { პარკი: parki-bag, თუ: tu-if }
    note: A carrier bag is პარკი; ჩანთა is a handbag or rucksack.
  - id: supermarket-02
    en: Where do I weigh this?
    ka: ეს სად ავწონო?
  - id: supermarket-03
    en: I don't have a loyalty card.
    ka: დაგროვების ბარათი არ მაქვს.
  - id: supermarket-04
    en: Is there a supermarket nearby?
    ka: ახლოს სუპერმარკეტი არის?
    note: A corner shop is მაღაზია or მარკეტი. An open market is ბაზარი.
  - id: supermarket-05
    en: Where can I get a basket?
    ka: კალათა სად ავიღო?
  - id: supermarket-06
    en: I can't find the salt.
    ka: მარილი ვერ ვიპოვე.
  - id: supermarket-07
    en: Where do you keep the milk?
    ka: რძე სად გაქვთ?
    pattern: supermarket-where-kept
  - id: supermarket-08
    en: Where do you keep the eggs?
    ka: კვერცხი სად გაქვთ?
    pattern: supermarket-where-kept
  - id: supermarket-09
    en: Where do you keep the butter?
    ka: კარაქი სად გაქვთ?
    pattern: supermarket-where-kept
  - id: supermarket-10
    en: Where do you keep the rice?
    ka: ბრინჯი სად გაქვთ?
    pattern: supermarket-where-kept
  - id: supermarket-11
    en: Where do you keep the oil?
    ka: ზეთი სად გაქვთ?
    pattern: supermarket-where-kept
  - id: supermarket-12
    en: Where do you keep the sugar?
    ka: შაქარი სად გაქვთ?
    pattern: supermarket-where-kept
  - id: supermarket-13
    en: It's at the end, on the bottom shelf.
    ka: ბოლოში, ქვედა თაროზეა.
    speaker: them
  - id: supermarket-14
    en: Have a look in the fridge.
    ka: მაცივარში ნახეთ.
    speaker: them
  - id: supermarket-15
    en: When is the bread delivered?
    ka: პურს როდის მოიტანენ?
  - id: supermarket-16
    en: We've run out. We'll have more tomorrow.
    ka: გაგვითავდა, ხვალ გვექნება.
    speaker: them
  - id: supermarket-17
    en: Is this sour cream or yoghurt?
    ka: ეს არაჟანია თუ იოგურტი?
    senses: { თუ: tu-or }
  - id: supermarket-18
    en: Do you have frozen khinkali?
    ka: გაყინული ხინკალი გაქვთ?
  - id: supermarket-19
    en: Could you slice the sausage for me?
    ka: ძეხვს ხომ ვერ დამიჭრით?
  - id: supermarket-20
    en: Weigh this for me, please.
    ka: ეს ამიწონეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: supermarket-21
    en: They'll weigh it for you at the till.
    ka: სალაროსთან აგიწონიან.
    speaker: them
  - id: supermarket-22
    en: Where is the expiry date?
    ka: ვადა სად აწერია?
    note: On the packet, look for ვარგისია (good until) or ვარგისიანობის ვადა. The other date is when it was made.
  - id: supermarket-23
    en: This is out of date.
    ka: ამას ვადა აქვს გასული.
  - id: supermarket-24
    en: Is this on special offer?
    ka: ამაზე აქციაა?
    note: აქცია on a shelf label marks a promotion.
  - id: supermarket-25
    en: Is this till open?
    ka: ეს სალარო მუშაობს?
  - id: supermarket-26
    en: Please go to the next till.
    ka: გვერდითა სალაროსთან მიბრძანდით.
    speaker: them
  - id: supermarket-33
    en: A pack of cigarettes, please.
    ka: ერთი კოლოფი სიგარეტი, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: supermarket-27
    en: Would you like a bag?
    ka: პარკი გნებავთ?
    senses: { პარკი: parki-bag }
    speaker: them
  - id: supermarket-28
    en: Large or small?
    ka: დიდი თუ პატარა?
    senses: { თუ: tu-or }
    speaker: them
  - id: supermarket-34
    en: I don't need a bag.
    ka: პარკი არ მინდა.
    senses: { პარკი: parki-bag }
  - id: supermarket-29
    en: Do you have our loyalty card?
    ka: ჩვენი ბარათი ხომ არ გაქვთ?
    speaker: them
    note: This is not about how you will pay. The shop's name often replaces ჩვენი.
  - id: supermarket-30
    en: The shelf showed a different price.
    ka: თაროზე სხვა ფასი ეწერა.
  - id: supermarket-31
    en: This has been scanned twice.
    ka: ეს ორჯერ არის გატარებული.
  - id: supermarket-32
    en: I don't want this after all.
    ka: ეს აღარ მინდა.
