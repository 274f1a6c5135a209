title: Travel cards
advice: In Tbilisi, buy a transport card at a metro ticket desk and top it up there or at a street pay machine. Tap as soon as you board a bus, and keep the card or phone that you used ready for the inspector.
search: [metromoney, transport card, transit, pass, top up, reload, ticket, inspector, contactless, balance, fine]
phrases:
  - id: travel-card-01
    en: I'd like a transport card.
    ka: სამგზავრო ბარათი მინდა.
  - id: travel-card-02
    en: Put ten lari on my card, please.
    ka: ათი ლარი ჩამირიცხეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: Hand over the card and the money together as you say it.
  - id: travel-card-03
    en: Can I travel with a bank card?
    ka: საბანკო ბარათით მგზავრობა შეიძლება?
  - id: travel-card-04
    en: Where are the cards sold?
    ka: ბარათები სად იყიდება?
  - id: travel-card-05
    en: How much is the card itself?
    ka: თვითონ ბარათი რა ღირს?
  - id: travel-card-06
    en: How much shall I put on it?
    ka: რამდენი ჩაგირიცხოთ?
    speaker: them
  - id: travel-card-07
    en: What passes do you have?
    ka: რა აბონემენტები გაქვთ?
    note: An აბონემენტი is a pass for a set period, loaded on to the card. A single ticket is a ბილეთი.
  - id: travel-card-08
    en: For a week or for a month?
    ka: ერთი კვირის თუ ერთი თვის?
    senses: { თუ: tu-or }
    speaker: them
  - id: travel-card-09
    en: I'd like a one-day pass.
    ka: ერთდღიანი აბონემენტი მინდა.
  - id: travel-card-10
    en: When is it valid until?
    ka: როდემდე მოქმედებს?
  - id: travel-card-11
    en: Does it work on the bus too?
    ka: ავტობუსშიც მუშაობს?
  - id: travel-card-12
    en: Will one card do for both of us?
    ka: ერთი ბარათი ორივეს გვეყოფა?
  - id: travel-card-13
    en: How much is left on my card?
    ka: ბარათზე რამდენი დამრჩა?
  - id: travel-card-14
    en: Where can I top up the card?
    ka: ბარათი სად შევავსო?
  - id: travel-card-15
    en: Top it up at the machine.
    ka: აპარატით ჩარიცხეთ.
    speaker: them
  - id: travel-card-16
    en: Where do I tap the card?
    ka: ბარათი სად მივადო?
  - id: travel-card-17
    en: Tap it here.
    ka: აქ მიადეთ.
    speaker: them
  - id: travel-card-18
    en: The machine won't read my card.
    ka: აპარატი ბარათს ვერ კითხულობს.
  - id: travel-card-19
    en: There's no money on your card.
    ka: ბარათზე თანხა არ გაქვთ.
    speaker: them
  - id: travel-card-20
    en: Could you tap for me? I'll give you cash.
    ka: ვერ გამიტარებთ? ნაღდს მოგცემთ.
    note: Paying a fare by card is გატარება, "passing it through". Fellow passengers often help and wave the coins away.
  - id: travel-card-21
    en: Tickets, please.
    ka: ბილეთები წარმოადგინეთ.
    speaker: them
    note: The inspector, კონტროლიორი, holds out a reader. Touch it with the same card or phone that you paid with.
  - id: travel-card-22
    en: I paid with this card.
    ka: ამ ბარათით გადავიხადე.
  - id: travel-card-23
    en: The fare hasn't been paid.
    ka: მგზავრობა გადახდილი არ არის.
    speaker: them
  - id: travel-card-24
    en: Check it again, please.
    ka: თავიდან შეამოწმეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: travel-card-25
    en: I have to give you a fine.
    ka: ჯარიმა უნდა გამოგიწეროთ.
    speaker: them
  - id: travel-card-26
    en: Where do I pay the fine?
    ka: ჯარიმა სად გადავიხადო?
