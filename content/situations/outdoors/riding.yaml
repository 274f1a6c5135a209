title: Horses, rafting and paragliding
advice: Helmets are not always offered, so ask for one and look over the gear before you pay. Book flights and rafting with an established operator, and check that your insurance covers them.
search: [horse, horseback, riding, rafting, paragliding, helmet, life jacket, saddle, pack horse, adventure, tandem]
phrases:
  - id: riding-01
    en: I've never tried this before.
    ka: აქამდე არასდროს მიცდია.
  - id: riding-02
    en: Do you have a helmet?
    ka: ჩაფხუტი გაქვთ?
  - id: riding-03
    en: I want to stop!
    ka: გაჩერება მინდა!
  - id: riding-04
    en: Is there a weight limit?
    ka: წონის შეზღუდვა არის?
  - id: riding-05
    en: How much do you weigh?
    ka: რამდენი კილო ხართ?
    speaker: them
    note: Literally "how many kilos are you?"
  - id: riding-06
    en: I weigh eighty kilos.
    ka: ოთხმოცი კილო ვარ.
  - id: riding-07
    en: We'd like to go horse riding.
    ka: ცხენებით გასეირნება გვინდა.
  - id: riding-08
    en: Have you ridden a horse before?
    ka: ცხენზე მჯდარხართ?
    speaker: them
  - id: riding-09
    en: I've never ridden a horse.
    ka: ცხენზე არასდროს ვმჯდარვარ.
  - id: riding-10
    en: I'd like a calm horse.
    ka: მშვიდი ცხენი მინდა.
  - id: riding-11
    en: We need a horse to carry our bags.
    ka: ბარგისთვის ცხენი გვჭირდება.
    note: The owner usually comes too, so ask whether the price covers him and his own horse.
  - id: riding-12
    en: The saddle is loose.
    ka: უნაგირი მოშვებულია.
  - id: riding-13
    en: Pull on the reins.
    ka: სადავე მოქაჩეთ.
    speaker: them
  - id: riding-14
    en: Help me get down.
    ka: ჩამოსვლაში დამეხმარეთ.
  - id: riding-15
    en: Do you have rafting for beginners?
    ka: დამწყებებისთვის რაფტინგი გაქვთ?
    note: Signs also use the native word, ჯომარდობა.
  - id: riding-16
    en: Put on the life jacket.
    ka: სამაშველო ჟილეტი ჩაიცვით.
    speaker: them
  - id: riding-17
    en: Paddle!
    ka: მოუსვით!
    speaker: them
    note: Short for ნიჩბები მოუსვით. Away from a boat it is a rude "clear off".
  - id: riding-18
    en: Hold on tight!
    ka: მაგრად მოეჭიდეთ!
    speaker: them
  - id: riding-19
    en: I'd like to go paragliding.
    ka: პარაპლანით ფრენა მინდა.
  - id: riding-20
    en: Does the pilot have a licence?
    ka: პილოტს ლიცენზია აქვს?
  - id: riding-21
    en: Do you have a reserve parachute?
    ka: სათადარიგო პარაშუტი გაქვთ?
  - id: riding-22
    en: It's windy, we can't fly today.
    ka: ქარია, დღეს ვერ ვიფრენთ.
    senses: { დღეს: dghes }
    speaker: them
  - id: riding-23
    en: Check my straps, please.
    ka: ღვედები შემიმოწმეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: riding-24
    en: Run, don't stop!
    ka: ირბინეთ, არ გაჩერდეთ!
    speaker: them
  - id: riding-25
    en: No stunts, please.
    ka: ტრიუკების გარეშე, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: riding-26
    en: I feel sick, let's land.
    ka: გული მერევა, დავეშვათ.
    note: გული მერევა means nausea, although გული is "heart".
