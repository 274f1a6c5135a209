title: At the cash machine
advice: Take out cash before you head for the mountains, and decline the machine's offer to convert into your home currency. A machine at an open bank branch is the easiest place to get help.
search: [atm, cashpoint, withdraw, withdrawal, bank, debit card, pin, fee, stuck, swallowed, money]
phrases:
  - id: atm-01
    en: Where's the nearest cash machine?
    ka: უახლოესი ბანკომატი სად არის?
  - id: atm-02
    en: I'd like to take out some money.
    ka: ფულის გამოტანა მინდა.
  - id: atm-03
    en: The cash machine has swallowed my card.
    ka: ბანკომატმა ბარათი ჩამიყლაპა.
  - id: atm-04
    en: It's by the bank entrance.
    ka: ბანკის შესასვლელთან არის.
    speaker: them
  - id: atm-05
    en: Does it take foreign cards?
    ka: უცხოურ ბარათებს იღებს?
  - id: atm-06
    en: Can I take out dollars?
    ka: დოლარის გამოტანა შეიძლება?
    note: Some machines hold both. GEL on the screen means lari.
  - id: atm-07
    en: I need lari.
    ka: ლარი მჭირდება.
  - id: atm-08
    en: How much is the fee?
    ka: საკომისიო რამდენია?
  - id: atm-09
    en: What's the most I can take out?
    ka: მაქსიმუმ რამდენის გამოტანა შემიძლია?
  - id: atm-10
    en: How do I switch it to English?
    ka: ინგლისურზე როგორ გადავრთო?
  - id: atm-11
    en: Enter your PIN.
    ka: შეიყვანეთ პინ-კოდი.
    speaker: them
  - id: atm-12
    en: Cash withdrawal
    ka: თანხის განაღდება
    speaker: them
    note: Screens may also say თანხის გატანა.
  - id: atm-13
    en: Choose a currency.
    ka: აირჩიეთ ვალუტა.
    speaker: them
  - id: atm-14
    en: Insufficient funds
    ka: არასაკმარისი თანხა
    speaker: them
  - id: atm-15
    en: The machine is temporarily out of order.
    ka: ბანკომატი დროებით არ მუშაობს.
    speaker: them
  - id: atm-16
    en: Is there another cash machine nearby?
    ka: ახლოს სხვა ბანკომატი არის?
  - id: atm-17
    en: No cash came out.
    ka: ფული არ გამოვიდა.
    note: Photograph the machine's number and note the time; the bank may ask for both.
  - id: atm-18
    en: The money was taken from my account.
    ka: თანხა ანგარიშიდან ჩამომეჭრა.
  - id: atm-19
    en: My card has been blocked.
    ka: ბარათი დამებლოკა.
  - id: atm-20
    en: I've forgotten my PIN.
    ka: პინ-კოდი დამავიწყდა.
  - id: atm-21
    en: Could you ring the bank?
    ka: შეგიძლიათ ბანკში დარეკოთ?
    note: The number to ring is usually printed on the machine.
  - id: atm-22
    en: Which machine did you use?
    ka: რომელი ბანკომატით ისარგებლეთ?
    speaker: them
  - id: atm-23
    en: When will you return my card?
    ka: ბარათს როდის დამიბრუნებთ?
  - id: atm-24
    en: Contact your own bank.
    ka: თქვენს ბანკს დაუკავშირდით.
    speaker: them
