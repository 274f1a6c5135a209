title: Buying a SIM
advice: Take your passport to a Magti, Silknet or Cellfie shop; branches in town often have more packages than the airport desks. Check that the internet works before you leave the counter.
search: [sim card, esim, mobile, cell phone, data, internet, plan, magti, silknet, cellfie, carrier]
patterns:
  - id: sim-coverage
    en: Is there coverage in ___?
    ka: ___ იჭერს?
phrases:
  - id: sim-01
    en: I'd like a SIM card.
    ka: სიმ ბარათი მინდა.
  - id: sim-02
    en: I only need data.
    ka: მხოლოდ ინტერნეტი მჭირდება.
    note: Mobile data is simply ინტერნეტი.
  - id: sim-03
    en: What is my number?
    ka: ჩემი ნომერი რა არის?
  - id: sim-04
    en: Where is the Magti shop?
    ka: მაგთის ოფისი სად არის?
    note: A network's shop is called its office.
  - id: sim-05
    en: Which is better, Silknet or Cellfie?
    ka: რომელი ჯობია, სილქნეტი თუ სელფი?
    senses: { თუ: tu-or }
  - id: sim-06
    en: Do you have eSIMs?
    ka: ელექტრონული სიმ ბარათი გაქვთ?
    note: Staff also use the English word eSIM.
  - id: sim-07
    en: I'll need your passport.
    ka: პასპორტი დამჭირდება.
    speaker: them
  - id: sim-08
    en: Choose a number.
    ka: ნომერი აირჩიეთ.
    speaker: them
  - id: sim-09
    en: What packages do you have?
    ka: რა პაკეტები გაქვთ?
  - id: sim-10
    en: How many gigabytes would you like?
    ka: რამდენი გიგაბაიტი გნებავთ?
    speaker: them
    note: გნებავთ is the courteous form of გინდათ that you hear at counters.
  - id: sim-11
    en: Ten gigabytes will be enough for me.
    ka: ათი გიგაბაიტი მეყოფა.
  - id: sim-12
    en: I'd like unlimited data for a week.
    ka: ერთი კვირით ულიმიტო ინტერნეტი მინდა.
  - id: sim-13
    en: Would you like call minutes too?
    ka: წუთებიც გნებავთ?
    speaker: them
  - id: sim-14
    en: I need local calls too.
    ka: ადგილობრივი ზარებიც მჭირდება.
  - id: sim-15
    en: Will I be able to call abroad?
    ka: საზღვარგარეთ დარეკვას შევძლებ?
  - id: sim-16
    en: How long does the package last?
    ka: პაკეტს რა ვადა აქვს?
  - id: sim-17
    en: It's valid for thirty days.
    ka: ოცდაათი დღე მოქმედებს.
    speaker: them
  - id: sim-18
    en: Could you put the card in?
    ka: შეგიძლიათ ბარათი ჩადოთ?
  - id: sim-19
    en: Please activate it for me.
    ka: გამიაქტიურეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: sim-20
    en: Scan this code.
    ka: ეს კოდი დაასკანერეთ.
    speaker: them
  - id: sim-21
    en: Restart your phone.
    ka: ტელეფონი გადატვირთეთ.
    speaker: them
  - id: sim-22
    en: The number is active now.
    ka: ნომერი უკვე აქტიურია.
    speaker: them
  - id: sim-23
    en: The data hasn't come on yet.
    ka: ინტერნეტი ჯერ არ ჩართულა.
  - id: sim-24
    en: Please give me my old card back.
    ka: ძველი ბარათი დამიბრუნეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: sim-25
    en: Is there coverage in the mountains?
    ka: მთაში იჭერს?
    pattern: sim-coverage
    note: Literally "does it catch in the mountain?"
  - id: sim-26
    en: Is there coverage in Svaneti?
    ka: სვანეთში იჭერს?
    pattern: sim-coverage
  - id: sim-27
    en: Is there coverage in Tusheti?
    ka: თუშეთში იჭერს?
    pattern: sim-coverage
  - id: sim-28
    en: Is there coverage in Kazbegi?
    ka: ყაზბეგში იჭერს?
    pattern: sim-coverage
  - id: sim-29
    en: Is there coverage in the villages?
    ka: სოფლებში იჭერს?
    pattern: sim-coverage
