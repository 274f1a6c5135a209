title: On the marshrutka
advice: The driver stops almost anywhere along the route, so call out loudly and in good time. On mountain roads, sit near the front if you get carsick.
search: [minibus, van, stop, get off, gaacheret, carsick, motion sickness, rest stop, break, boot, trunk]
phrases:
  - id: marshrutka-ride-01
    en: Stop, please!
    ka: გააჩერეთ!
    note: This one word, called out from your seat, is perfectly polite.
  - id: marshrutka-ride-02
    en: Tell me when we get there.
    ka: რომ მივალთ, მითხარით.
  - id: marshrutka-ride-03
    en: My bag is in the back.
    ka: ჩანთა უკან მაქვს.
    note: Say it before you step out, so that the driver doesn't pull away.
  - id: marshrutka-ride-04
    en: Is this seat taken?
    ka: აქ ვინმე ზის?
    note: Literally "is anyone sitting here?"
  - id: marshrutka-ride-05
    en: Move up a little.
    ka: ცოტა მიიწიეთ.
    speaker: them
  - id: marshrutka-ride-06
    en: Pass this to the driver, please.
    ka: მძღოლს გადააწოდეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: Fares and change are passed from hand to hand.
  - id: marshrutka-ride-07
    en: Where are you getting off?
    ka: სად ჩადიხართ?
    speaker: them
  - id: marshrutka-ride-08
    en: I'm going all the way.
    ka: ბოლომდე მივდივარ.
  - id: marshrutka-ride-09
    en: May I open the window?
    ka: შეიძლება ფანჯარა გავაღო?
  - id: marshrutka-ride-10
    en: Close it, there's a draught.
    ka: დახურეთ, უბერავს.
    speaker: them
  - id: marshrutka-ride-11
    en: Will we stop on the way?
    ka: გზაში გავჩერდებით?
  - id: marshrutka-ride-12
    en: Could you stop at a toilet?
    ka: ტუალეტთან ხომ ვერ გააჩერებთ?
    note: A question with ხომ ვერ looks negative but is the usual way to ask a favour.
  - id: marshrutka-ride-13
    en: We're stopping for fifteen minutes.
    ka: თხუთმეტი წუთით ვჩერდებით.
    speaker: them
  - id: marshrutka-ride-14
    en: Have I got time to eat?
    ka: ჭამას მოვასწრებ?
  - id: marshrutka-ride-15
    en: Is everyone here?
    ka: ყველა აქ არის?
    speaker: them
  - id: marshrutka-ride-16
    en: Wait, my friend is coming!
    ka: მოიცადეთ, ჩემი მეგობარი მოდის!
  - id: marshrutka-ride-17
    en: I get carsick.
    ka: მანქანაში ცუდად ვხდები.
  - id: marshrutka-ride-18
    en: Stop, I feel sick!
    ka: გააჩერეთ, გული მერევა!
    note: გული is the heart, but this phrase always means nausea.
  - id: marshrutka-ride-19
    en: Has anyone got a plastic bag?
    ka: პარკი ხომ არავის გაქვთ?
    senses: { პარკი: parki-bag }
  - id: marshrutka-ride-20
    en: Take the bends slowly, please.
    ka: მოსახვევებში ნელა იარეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: marshrutka-ride-21
    en: Is there far to go?
    ka: კიდევ ბევრი დარჩა?
  - id: marshrutka-ride-22
    en: Is anyone getting off?
    ka: ჩადის ვინმე?
    speaker: them
  - id: marshrutka-ride-23
    en: Let me off in the centre.
    ka: ცენტრში გამიჩერეთ.
  - id: marshrutka-ride-24
    en: This is where you get off.
    ka: აქ უნდა ჩახვიდეთ.
    speaker: them
  - id: marshrutka-ride-25
    en: Open the boot for me, please.
    ka: საბარგული გამიღეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
