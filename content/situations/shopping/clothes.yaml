title: Clothes and shoes
advice: Shoes and most clothes come in continental European sizes, but labels vary, so try things on. Second-hand shops are common; look for the word მეორადი on the sign.
search: [clothing, size, fitting room, try on, colour, color, trousers, pants, boots, thrift, vintage, second-hand]
patterns:
  - id: clothes-prefer-colour
    en: I'd prefer the ___ one.
    ka: ___ მირჩევნია.
phrases:
  - id: clothes-01
    en: May I try it on?
    ka: შეიძლება მოვიზომო?
  - id: clothes-02
    en: Do you have one size bigger?
    ka: ერთი ზომით დიდი გაქვთ?
  - id: clothes-03
    en: Do you have one size smaller?
    ka: ერთი ზომით პატარა გაქვთ?
  - id: clothes-04
    en: Where is there a second-hand clothes shop?
    ka: მეორადი ტანსაცმლის მაღაზია სად არის?
    note: People usually shorten these shops to მეორადები.
  - id: clothes-05
    en: I'm looking for a warm jacket.
    ka: თბილ ქურთუკს ვეძებ.
  - id: clothes-06
    en: Is this men's or women's?
    ka: ეს კაცისაა თუ ქალის?
    senses: { თუ: tu-or }
  - id: clothes-07
    en: What size do you wear?
    ka: რა ზომას იცვამთ?
    speaker: them
  - id: clothes-08
    en: I need a medium.
    ka: საშუალო ზომა მჭირდება.
  - id: clothes-09
    en: We don't have your size any more.
    ka: თქვენი ზომა აღარ გვაქვს.
    speaker: them
  - id: clothes-10
    en: Do you have this dress in another colour?
    ka: ეს კაბა სხვა ფერში გაქვთ?
  - id: clothes-11
    en: I'd prefer the black one.
    ka: შავი მირჩევნია.
    pattern: clothes-prefer-colour
  - id: clothes-12
    en: I'd prefer the dark blue one.
    ka: ლურჯი მირჩევნია.
    pattern: clothes-prefer-colour
    note: Light blue is a separate colour, ცისფერი.
  - id: clothes-13
    en: I'd prefer the green one.
    ka: მწვანე მირჩევნია.
    pattern: clothes-prefer-colour
  - id: clothes-14
    en: I'd prefer the red one.
    ka: წითელი მირჩევნია.
    pattern: clothes-prefer-colour
  - id: clothes-15
    en: I'd prefer the grey one.
    ka: ნაცრისფერი მირჩევნია.
    pattern: clothes-prefer-colour
  - id: clothes-16
    en: I'd prefer the brown one.
    ka: ყავისფერი მირჩევნია.
    pattern: clothes-prefer-colour
  - id: clothes-17
    en: Where is the fitting room?
    ka: გასახდელი სად არის?
  - id: clothes-18
    en: The fitting room is free.
    ka: გასახდელი თავისუფალია.
    speaker: them
  - id: clothes-19
    en: Did it fit?
    ka: მოგერგოთ?
    speaker: them
  - id: clothes-20
    en: It's too big for me.
    ka: დიდი მაქვს.
    note: Literally "I have it big". Fit is described with the verb "to have".
  - id: clothes-21
    en: It's too small for me.
    ka: პატარა მაქვს.
  - id: clothes-22
    en: The trousers are too long for me.
    ka: შარვალი გრძელი მაქვს.
  - id: clothes-23
    en: It really suits you.
    ka: ძალიან გიხდებათ.
    speaker: them
  - id: clothes-24
    en: What material is it?
    ka: რა მასალაა?
  - id: clothes-25
    en: It's pure cotton.
    ka: სუფთა ბამბაა.
    speaker: them
  - id: clothes-26
    en: Is it real leather?
    ka: ნატურალური ტყავია?
  - id: clothes-27
    en: I take a size forty.
    ka: ორმოც ზომას ვიცვამ.
  - id: clothes-28
    en: These shoes pinch.
    ka: ეს ფეხსაცმელი მიჭერს.
    note: A pair of shoes is singular in Georgian.
  - id: clothes-29
    en: Shall I bring you the other one too?
    ka: მეორეც მოგიტანოთ?
    speaker: them
    note: Asked after you have tried on one shoe of a pair.
  - id: clothes-30
    en: It fits well. I'll take it.
    ka: კარგად მაქვს, ავიღებ.
