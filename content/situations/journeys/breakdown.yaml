title: Breakdowns
advice: Roadside tyre shops marked ვულკანიზაცია mend punctures while you wait, and passing drivers often stop to help. With a hire car, ring the company before agreeing to any repair.
search: [flat tyre, tire, puncture, battery, jump start, overheating, stuck, tow truck, mechanic, garage, repair]
patterns:
  - id: breakdown-have-you-got
    en: Have you got ___, by any chance?
    ka: "___ ხომ არ გაქვთ?"
phrases:
  - id: breakdown-01
    en: My car has broken down.
    ka: მანქანა გამიფუჭდა.
  - id: breakdown-02
    en: I've got a flat tyre.
    ka: საბურავი დამეშვა.
  - id: breakdown-03
    en: I need a tow truck.
    ka: ევაკუატორი მჭირდება.
  - id: breakdown-04
    en: What's wrong with the car?
    ka: მანქანას რა სჭირს?
    speaker: them
  - id: breakdown-05
    en: The car won't start.
    ka: მანქანა არ იქოქება.
  - id: breakdown-06
    en: My battery is flat.
    ka: აკუმულატორი დამიჯდა.
    note: Literally "The battery sat down on me". A car battery is always აკუმულატორი.
  - id: breakdown-07
    en: Could you help me get it started?
    ka: დაქოქვაში დამეხმარებით?
  - id: breakdown-08
    en: The engine has overheated.
    ka: ძრავა გადახურდა.
  - id: breakdown-09
    en: The brakes aren't working.
    ka: მუხრუჭები არ მუშაობს.
  - id: breakdown-10
    en: It's leaking oil.
    ka: ზეთი ჟონავს.
  - id: breakdown-11
    en: I've run out of petrol.
    ka: ბენზინი გამითავდა.
  - id: breakdown-12
    en: We're stuck in the mud.
    ka: ტალახში გავიჭედეთ.
  - id: breakdown-13
    en: Could you give it a push?
    ka: ხომ ვერ მიაწვებით?
  - id: breakdown-14
    en: I'll pull you out with a rope.
    ka: თოკით ამოგიყვანთ.
    speaker: them
  - id: breakdown-15
    en: Have you got a jack, by any chance?
    ka: დომკრატი ხომ არ გაქვთ?
    pattern: breakdown-have-you-got
  - id: breakdown-16
    en: Have you got a pump, by any chance?
    ka: ტუმბო ხომ არ გაქვთ?
    pattern: breakdown-have-you-got
    note: Many drivers call it ნასოსი, from Russian.
  - id: breakdown-17
    en: Have you got a tow rope, by any chance?
    ka: ბუქსირი ხომ არ გაქვთ?
    pattern: breakdown-have-you-got
  - id: breakdown-18
    en: Have you got some tools, by any chance?
    ka: ხელსაწყოები ხომ არ გაქვთ?
    pattern: breakdown-have-you-got
  - id: breakdown-19
    en: Have you got some coolant, by any chance?
    ka: ანტიფრიზი ხომ არ გაქვთ?
    pattern: breakdown-have-you-got
  - id: breakdown-20
    en: Could you help me change the tyre?
    ka: საბურავის გამოცვლაში დამეხმარებით?
  - id: breakdown-21
    en: Is there a tyre shop nearby?
    ka: ახლოს ვულკანიზაცია არის?
    note: Look for this word painted on a wall or on a stack of old tyres.
  - id: breakdown-22
    en: Do you know a good mechanic?
    ka: კარგ ხელოსანს ხომ არ იცნობთ?
    note: ხელოსანი is any tradesman who repairs things, cars included.
  - id: breakdown-23
    en: Open the bonnet.
    ka: კაპოტი ახადეთ.
    speaker: them
  - id: breakdown-24
    en: Try starting it.
    ka: აბა, დაქოქეთ.
    speaker: them
  - id: breakdown-25
    en: This part needs replacing.
    ka: ეს ნაწილი გამოსაცვლელია.
    speaker: them
  - id: breakdown-26
    en: Can you fix it today?
    ka: დღეს შეაკეთებთ?
    senses: { დღეს: dghes }
  - id: breakdown-27
    en: The part has to come from Tbilisi.
    ka: ნაწილი თბილისიდან უნდა ჩამოვიტანოთ.
    speaker: them
  - id: breakdown-28
    en: Will I make it to town like this?
    ka: ასე ქალაქამდე მივაღწევ?
  - id: breakdown-29
    en: You can't drive it like this.
    ka: ასე სიარული არ შეიძლება.
    speaker: them
