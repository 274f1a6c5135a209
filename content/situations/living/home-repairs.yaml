title: Calling a repairman
advice: Ask the landlord or a neighbour to recommend a repairman, and agree on the price of labour and parts before work starts. If you smell gas, touch no switches, go outside and call 112 from there.
search: [handyman, khelosani, plumber, electrician, locksmith, leak, blocked, clogged, boiler, gas, locked out, estimate]
patterns:
  - id: home-repairs-can-you-fix
    en: Can you fix the ___?
    ka: ___ შეკეთება შეგიძლიათ?
phrases:
  - id: home-repairs-01
    en: I need a repairman.
    ka: ხელოსანი მჭირდება.
    note: ხელოსანი covers every trade, from plumbing to locks.
  - id: home-repairs-02
    en: A pipe is leaking.
    ka: მილიდან წყალი ჟონავს.
  - id: home-repairs-03
    en: There's a smell of gas!
    ka: გაზის სუნია!
    note: Go outside first, then call 112.
  - id: home-repairs-04
    en: Do you know a good plumber?
    ka: კარგ სანტექნიკოსს ხომ არ იცნობთ?
  - id: home-repairs-05
    en: Can you come today?
    ka: დღეს შეგიძლიათ მოსვლა?
    senses: { დღეს: dghes }
  - id: home-repairs-06
    en: Send me a photo.
    ka: ფოტო გამომიგზავნეთ.
    speaker: them
  - id: home-repairs-07
    en: The sink is blocked.
    ka: ნიჟარა გაიჭედა.
  - id: home-repairs-08
    en: The toilet is blocked.
    ka: უნიტაზი გაიჭედა.
    note: უნიტაზი is the bowl; ტუალეტი is the room.
  - id: home-repairs-09
    en: Where do you turn the water off?
    ka: წყალი სად იკეტება?
    speaker: them
  - id: home-repairs-10
    en: The boiler won't come on.
    ka: გათბობის ქვაბი არ ირთვება.
    note: On its own, ქვაბი also means a cooking pot.
  - id: home-repairs-11
    en: The radiators aren't heating up.
    ka: რადიატორები არ თბება.
  - id: home-repairs-12
    en: I need an electrician.
    ka: ელექტრიკოსი მჭირდება.
  - id: home-repairs-13
    en: The socket has burnt out.
    ka: როზეტი დაიწვა.
  - id: home-repairs-14
    en: Please check the wiring.
    ka: გაყვანილობა შეამოწმეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: home-repairs-15
    en: I'm locked out. The key is inside.
    ka: კარი ჩამეკეტა. გასაღები შიგნით დამრჩა.
  - id: home-repairs-16
    en: The lock needs replacing.
    ka: საკეტი გამოსაცვლელია.
    speaker: them
  - id: home-repairs-17
    en: How much will the repair cost?
    ka: შეკეთება რა დაჯდება?
  - id: home-repairs-18
    en: I'll have a look and tell you.
    ka: ვნახავ და გეტყვით.
    senses: { და: da-and }
    speaker: them
  - id: home-repairs-19
    en: Are materials included in the price?
    ka: მასალა ფასში შედის?
  - id: home-repairs-20
    en: You'll have to buy the part yourself.
    ka: ნაწილი თქვენ უნდა იყიდოთ.
    speaker: them
  - id: home-repairs-21
    en: I have to ask the landlord first.
    ka: ჯერ ბინის პატრონს უნდა ვკითხო.
  - id: home-repairs-22
    en: I'll finish it tomorrow.
    ka: ხვალ დავამთავრებ.
    speaker: them
  - id: home-repairs-23
    en: Try it now.
    ka: აბა, ახლა სცადეთ.
    speaker: them
  - id: home-repairs-24
    en: It's still dripping.
    ka: ისევ წვეთავს.
  - id: home-repairs-25
    en: Can you fix the tap?
    ka: ონკანის შეკეთება შეგიძლიათ?
    pattern: home-repairs-can-you-fix
  - id: home-repairs-26
    en: Can you fix the fridge?
    ka: მაცივრის შეკეთება შეგიძლიათ?
    pattern: home-repairs-can-you-fix
  - id: home-repairs-27
    en: Can you fix the gas cooker?
    ka: გაზქურის შეკეთება შეგიძლიათ?
    pattern: home-repairs-can-you-fix
  - id: home-repairs-28
    en: Can you fix the shower?
    ka: შხაპის შეკეთება შეგიძლიათ?
    pattern: home-repairs-can-you-fix
  - id: home-repairs-29
    en: Can you fix the window?
    ka: ფანჯრის შეკეთება შეგიძლიათ?
    pattern: home-repairs-can-you-fix
  - id: home-repairs-30
    en: Can you fix the air conditioner?
    ka: კონდიციონერის შეკეთება შეგიძლიათ?
    pattern: home-repairs-can-you-fix
