title: Bills and outages
advice: Power, gas and water each have their own subscriber number; save them in your banking app or use them at a pay box. Supplies can be cut soon after a missed deadline, so ask the landlord to forward the text reminders.
search: [electricity, power cut, blackout, outage, gas, water, bill, meter, utilities, disconnected]
patterns:
  - id: utilities-pay-the-bill
    en: I want to pay the ___ bill.
    ka: ___ გადასახადის გადახდა მინდა.
phrases:
  - id: utilities-01
    en: The power's gone off.
    ka: შუქი წავიდა.
    note: Literally "the light has left". Electricity is also called დენი.
  - id: utilities-02
    en: We have no water.
    ka: წყალი არ გვაქვს.
  - id: utilities-03
    en: Where do I pay the utility bills?
    ka: კომუნალურები სად გადავიხადო?
  - id: utilities-04
    en: Tell me your subscriber number.
    ka: აბონენტის ნომერი მითხარით.
    speaker: them
  - id: utilities-05
    en: Where is the subscriber number written?
    ka: აბონენტის ნომერი სად წერია?
  - id: utilities-06
    en: It's in the landlord's name.
    ka: ბინის პატრონის სახელზეა.
  - id: utilities-07
    en: I haven't received the bill.
    ka: ქვითარი არ მიმიღია.
  - id: utilities-08
    en: When is the payment deadline?
    ka: გადახდის ბოლო ვადა როდის არის?
  - id: utilities-09
    en: Why is the bill so high?
    ka: ამდენი რატომ დამერიცხა?
    note: Literally "why was so much charged to me?"
  - id: utilities-10
    en: Where is the meter?
    ka: მრიცხველი სად არის?
  - id: utilities-11
    en: I need to read the meter.
    ka: მრიცხველის ჩვენება უნდა ავიღო.
    speaker: them
  - id: utilities-12
    en: This reading is wrong.
    ka: ეს ჩვენება არასწორია.
  - id: utilities-13
    en: Our gas has been cut off.
    ka: გაზი გაგვითიშეს.
  - id: utilities-14
    en: You have an unpaid balance.
    ka: დავალიანება გაქვთ.
    speaker: them
  - id: utilities-15
    en: That's the previous tenant's debt.
    ka: ეს წინა მდგმურის ვალია.
  - id: utilities-16
    en: I've paid. When will you reconnect it?
    ka: გადავიხადე. როდის ჩართავთ?
  - id: utilities-17
    en: Someone has to be at home.
    ka: სახლში ვინმე უნდა იყოს.
    speaker: them
  - id: utilities-18
    en: Is your power off too?
    ka: თქვენც არ გაქვთ შუქი?
  - id: utilities-19
    en: It's off in the whole neighbourhood.
    ka: მთელ უბანში გათიშულია.
    speaker: them
  - id: utilities-20
    en: When will the power be back?
    ka: შუქი როდის მოვა?
  - id: utilities-21
    en: When will the water be back?
    ka: წყალი როდის მოვა?
  - id: utilities-22
    en: There's planned maintenance work.
    ka: გეგმური სამუშაოებია.
    speaker: them
  - id: utilities-23
    en: The supply will be restored in the evening.
    ka: მომარაგება საღამოს აღდგება.
    speaker: them
  - id: utilities-24
    en: The power's back!
    ka: შუქი მოვიდა!
  - id: utilities-25
    en: I want to pay the electricity bill.
    ka: დენის გადასახადის გადახდა მინდა.
    pattern: utilities-pay-the-bill
  - id: utilities-26
    en: I want to pay the gas bill.
    ka: გაზის გადასახადის გადახდა მინდა.
    pattern: utilities-pay-the-bill
  - id: utilities-27
    en: I want to pay the water bill.
    ka: წყლის გადასახადის გადახდა მინდა.
    pattern: utilities-pay-the-bill
  - id: utilities-28
    en: I want to pay the rubbish collection bill.
    ka: დასუფთავების გადასახადის გადახდა მინდა.
    pattern: utilities-pay-the-bill
    note: დასუფთავება, literally "cleaning", is the city's waste charge.
  - id: utilities-29
    en: I want to pay the internet bill.
    ka: ინტერნეტის გადასახადის გადახდა მინდა.
    pattern: utilities-pay-the-bill
