title: Phone and small repairs
advice: Phone menders, cobblers and key cutters work from small booths near markets, metro stations and underpasses. Agree on the price first and take the repairer's number before leaving anything.
search: [fix, mend, broken, screen, mobile, cell phone, charger, cobbler, zipper, tailor, key cutting, laptop]
phrases:
  - id: repairs-01
    en: Can you repair this?
    ka: ამის შეკეთება შეგიძლიათ?
  - id: repairs-02
    en: I've cracked my phone screen.
    ka: ტელეფონის ეკრანი გამიტყდა.
  - id: repairs-03
    en: When shall I come for it?
    ka: როდის მოვაკითხო?
  - id: repairs-04
    en: Where do they repair phones?
    ka: ტელეფონებს სად აკეთებენ?
    note: Repair booths carry the sign შეკეთება.
  - id: repairs-05
    en: What's wrong with it?
    ka: რა სჭირს?
    speaker: them
  - id: repairs-06
    en: It won't charge any more.
    ka: აღარ იტენება.
  - id: repairs-07
    en: I dropped it in water.
    ka: წყალში ჩამივარდა.
  - id: repairs-08
    en: The battery runs down quickly.
    ka: ელემენტი მალე ჯდება.
    note: In Georgian a battery "sits down" when it goes flat.
  - id: repairs-09
    en: The screen needs replacing.
    ka: ეკრანი გამოსაცვლელია.
    speaker: them
  - id: repairs-10
    en: What will the repair cost?
    ka: შეკეთება რა დამიჯდება?
    senses: { დამიჯდება: dajdeba }
  - id: repairs-11
    en: I have to order the part.
    ka: ნაწილი უნდა გამოვიწერო.
    speaker: them
  - id: repairs-12
    en: It isn't worth repairing.
    ka: შეკეთება არ ღირს.
    speaker: them
  - id: repairs-13
    en: Please don't delete anything.
    ka: გთხოვთ, არაფერი წაშალოთ.
  - id: repairs-14
    en: Unlock your phone.
    ka: ტელეფონი განბლოკეთ.
    speaker: them
    note: Type the code yourself rather than saying it aloud.
  - id: repairs-15
    en: Do you have a cable like this?
    ka: ასეთი კაბელი გაქვთ?
  - id: repairs-16
    en: I'm looking for a cobbler.
    ka: ფეხსაცმლის ხელოსანს ვეძებ.
  - id: repairs-17
    en: The sole has come off my shoe.
    ka: ფეხსაცმელს ძირი ასძვრა.
  - id: repairs-18
    en: My heel has broken off.
    ka: ქუსლი მომტყდა.
  - id: repairs-19
    en: Can it be glued?
    ka: დაწებება შეიძლება?
  - id: repairs-20
    en: Replace the zip for me, please.
    ka: ელვა გამომიცვალეთ.
    note: ელვა also means lightning.
  - id: repairs-21
    en: Shorten these trousers for me, please.
    ka: ეს შარვალი დამიმოკლეთ.
  - id: repairs-22
    en: Cut me a copy of this key, please.
    ka: ამ გასაღების ასლი გამიკეთეთ.
  - id: repairs-23
    en: Can you do it right now? Shall I wait?
    ka: ახლავე გააკეთებთ? დაგელოდოთ?
  - id: repairs-24
    en: It'll be ready in an hour.
    ka: ერთ საათში მზად იქნება.
    speaker: them
  - id: repairs-25
    en: Leave it and come for it tomorrow.
    ka: დატოვეთ და ხვალ მოაკითხეთ.
    senses: { და: da-and }
    speaker: them
  - id: repairs-26
    en: I've come to collect my phone.
    ka: ტელეფონის წასაღებად მოვედი.
