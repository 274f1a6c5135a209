title: Calling for help and 112
free: yes
advice: Dial 112 for an ambulance, the police or the fire brigade. Say where you are first, and hand the phone to someone local if you can't give the address.
search: [emergency, sos, ambulance, fire, police, urgent, dispatcher, paramedic, gas leak, danger]
phrases:
  - id: help-01
    en: Help!
    ka: მიშველეთ!
    note: The cry for real danger. For everyday help, say დამეხმარეთ.
  - id: help-02
    en: Call an ambulance!
    ka: სასწრაფოს გამოუძახეთ!
    note: სასწრაფო means "urgent", and is what everyone calls the ambulance.
  - id: help-03
    en: Call the police!
    ka: პოლიციას გამოუძახეთ!
  - id: help-04
    en: Call 112!
    ka: ას თორმეტში დარეკეთ!
    note: The number is said as "a hundred and twelve", not digit by digit.
  - id: help-27
    en: It's an emergency!
    ka: გადაუდებელი შემთხვევაა!
  - id: help-05
    en: There's a fire!
    ka: ხანძარია!
  - id: help-06
    en: Call the fire brigade!
    ka: სახანძროს გამოუძახეთ!
  - id: help-07
    en: There's a smell of gas.
    ka: გაზის სუნია.
  - id: help-28
    en: Watch out! Be careful!
    ka: ფრთხილად!
  - id: help-08
    en: Everyone get outside!
    ka: ყველანი გარეთ გადით!
  - id: help-09
    en: What has happened?
    ka: რა მოხდა?
    speaker: them
  - id: help-10
    en: I need an English-speaking operator.
    ka: ინგლისურენოვანი ოპერატორი მჭირდება.
  - id: help-11
    en: We need an ambulance.
    ka: სასწრაფო გვჭირდება.
  - id: help-12
    en: Someone has been taken ill.
    ka: ადამიანი ცუდად გახდა.
  - id: help-13
    en: Someone is drowning!
    ka: წყალში ადამიანი იხრჩობა!
  - id: help-14
    en: There are people inside!
    ka: შიგნით ხალხია!
  - id: help-15
    en: Tell me the address.
    ka: მისამართი მითხარით.
    speaker: them
  - id: help-16
    en: I don't know the address.
    ka: მისამართი არ ვიცი.
  - id: help-29
    en: I'm lost.
    ka: დავიკარგე.
    note: For when you have no idea where you are. To ask a passer-by for directions, გზა ამებნა is calmer.
  - id: help-17
    en: I'm in Tbilisi, on Rustaveli Avenue.
    ka: თბილისში ვარ, რუსთაველის გამზირზე.
    note: Name the town first, since many towns share the same street names.
  - id: help-18
    en: I'll put someone local on.
    ka: ადგილობრივს დაგალაპარაკებთ.
  - id: help-19
    en: Tell them where we are.
    ka: უთხარით, სად ვართ.
    note: Say this to a passer-by as you hand over the phone.
  - id: help-20
    en: Which floor are you on?
    ka: რომელ სართულზე ხართ?
    speaker: them
  - id: help-21
    en: How old is the patient?
    ka: რამდენი წლისაა პაციენტი?
    speaker: them
  - id: help-22
    en: Are you somewhere safe?
    ka: უსაფრთხო ადგილას ხართ?
    speaker: them
  - id: help-23
    en: Come quickly!
    ka: სწრაფად მოდით!
  - id: help-24
    en: Don't hang up.
    ka: არ გათიშოთ.
    speaker: them
  - id: help-25
    en: The crew is on its way.
    ka: ბრიგადა გზაშია.
    speaker: them
  - id: help-26
    en: What should I do until then?
    ka: მანამდე რა გავაკეთო?
