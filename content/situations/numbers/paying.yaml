title: Paying and change
advice: Cards work almost everywhere in the cities, but carry coins and small notes for markets, minibuses and villages. A seller without a card machine may offer a bank transfer instead.
search: [pay, cash, credit card, debit card, contactless, receipt, till, checkout, bills, notes, transfer, coins]
phrases:
  - id: paying-01
    en: Can I pay by card?
    ka: ბარათით შეიძლება?
  - id: paying-02
    en: I'll pay in cash.
    ka: ნაღდით გადავიხდი.
  - id: paying-03
    en: A receipt, please.
    ka: ჩეკი, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: ჩეკი is the till receipt. A restaurant bill is ანგარიში.
  - id: paying-04
    en: Where do I pay?
    ka: სად გადავიხადო?
  - id: paying-05
    en: How much do I have to pay?
    ka: რამდენი უნდა გადავიხადო?
  - id: paying-06
    en: Cash or card?
    ka: ნაღდით თუ ბარათით?
    senses: { თუ: tu-or }
    speaker: them
    note: You may also hear ქეშით, from the English "cash".
  - id: paying-26
    en: Do you take credit cards?
    ka: საკრედიტო ბარათებს იღებთ?
  - id: paying-07
    en: Can I pay with my phone?
    ka: შეიძლება ტელეფონით გადავიხადო?
  - id: paying-08
    en: Tap your card.
    ka: ბარათი დაადეთ.
    speaker: them
  - id: paying-09
    en: It didn't go through.
    ka: არ გატარდა.
    speaker: them
  - id: paying-10
    en: Let's try again.
    ka: კიდევ ვცადოთ.
  - id: paying-11
    en: The card machine isn't working.
    ka: ტერმინალი არ მუშაობს.
    speaker: them
  - id: paying-27
    en: Cash only.
    ka: მხოლოდ ნაღდი ფულით.
    speaker: them
  - id: paying-12
    en: I don't have any cash.
    ka: ნაღდი ფული არ მაქვს.
  - id: paying-13
    en: Can I pay you by transfer?
    ka: შეიძლება გადმოგირიცხოთ?
  - id: paying-14
    en: Write down the account number for me.
    ka: ანგარიშის ნომერი დამიწერეთ.
  - id: paying-15
    en: I've already paid.
    ka: უკვე გადავიხადე.
  - id: paying-16
    en: I've been charged twice.
    ka: თანხა ორჯერ ჩამომეჭრა.
  - id: paying-28
    en: Do you have change?
    ka: ხურდა გაქვთ?
  - id: paying-17
    en: Do you have anything smaller?
    ka: ხურდა ხომ არ გაქვთ?
    speaker: them
    note: ხურდა is both small money and the change that you get back.
  - id: paying-18
    en: I don't have anything smaller.
    ka: ხურდა არ მაქვს.
  - id: paying-19
    en: Could you break a hundred lari for me?
    ka: ას ლარს ხომ ვერ დამიხურდავებთ?
  - id: paying-20
    en: Here's your change.
    ka: ხურდა ინებეთ.
    speaker: them
  - id: paying-21
    en: I think the change is short.
    ka: მგონი, ხურდა აკლია.
    note: მგონი, "I think", keeps it from sounding like an accusation.
  - id: paying-22
    en: I gave you fifty lari.
    ka: ორმოცდაათი ლარი მოგეცით.
  - id: paying-23
    en: I think you've given me too much.
    ka: მგონი, ზედმეტი მომეცით.
  - id: paying-24
    en: Keep the change.
    ka: ხურდა დაიტოვეთ.
  - id: paying-25
    en: Would you like the receipt?
    ka: ჩეკი გნებავთ?
    speaker: them
