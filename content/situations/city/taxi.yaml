title: Hailing a taxi
free: yes
advice: Street taxis rarely have meters, so agree on the fare in lari before you get in. A ride app shows what the trip should roughly cost, and small notes save trouble with change.
search: [cab, fare, ride, driver, price, rank, stand, boot, trunk, luggage]
patterns:
  - id: taxi-take-me-to
    en: Take me to the ___.
    ka: ___ წამიყვანეთ.
phrases:
  - id: taxi-01
    en: Take me to this address.
    ka: ამ მისამართზე წამიყვანეთ.
    note: People are led, so the verb is წამიყვანეთ; the verb for carrying things, წაღება, would be wrong here.
  - id: taxi-02
    en: How much will you take me for?
    ka: რამდენად წამიყვანთ?
    note: Ask through the window, before you or your bags are in the car.
  - id: taxi-03
    en: Are you free?
    ka: თავისუფალი ხართ?
  - id: taxi-04
    en: Where do the taxis wait?
    ka: ტაქსები სად დგას?
  - id: taxi-05
    en: Call me a taxi, please.
    ka: ტაქსი გამომიძახეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: taxi-06
    en: Do you want a taxi?
    ka: ტაქსი ხომ არ გინდათ?
    speaker: them
  - id: taxi-07
    en: Where are you going?
    ka: სად მიდიხართ?
    speaker: them
  - id: taxi-08
    en: To Freedom Square, please.
    ka: თავისუფლების მოედანზე, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: taxi-09
    en: Do you know this place?
    ka: ეს ადგილი იცით?
  - id: taxi-10
    en: It'll be twenty lari.
    ka: ოცი ლარი იქნება.
    speaker: them
  - id: taxi-11
    en: Will you take me for ten lari?
    ka: ათ ლარად წამიყვანთ?
  - id: taxi-12
    en: The traffic's bad right now.
    ka: ახლა დიდი საცობია.
    speaker: them
  - id: taxi-13
    en: Let's make it fifteen.
    ka: თხუთმეტი იყოს.
  - id: taxi-14
    en: Whatever you give me.
    ka: რამდენსაც მომცემთ.
    speaker: them
    note: This leaves the fare open to an argument later. Name a figure and wait for a yes.
  - id: taxi-15
    en: Let's agree on the price first.
    ka: ჯერ ფასზე შევთანხმდეთ.
  - id: taxi-16
    en: How many of you are there?
    ka: რამდენი ხართ?
    speaker: them
  - id: taxi-17
    en: There are three of us.
    ka: სამნი ვართ.
  - id: taxi-18
    en: Is that in total or each?
    ka: სულ თუ თითო კაცზე?
    senses: { თუ: tu-or }
    note: In counting heads, კაცი means a person of either sex.
  - id: taxi-19
    en: We have two suitcases.
    ka: ორი ჩემოდანი გვაქვს.
  - id: taxi-20
    en: Will we all fit?
    ka: ყველანი ჩავეტევით?
  - id: taxi-21
    en: Open the boot, please.
    ka: საბარგული გააღეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: taxi-22
    en: All right, get in.
    ka: კარგი, დაბრძანდით.
    speaker: them
  - id: taxi-23
    en: May I sit in the front?
    ka: შეიძლება წინ დავჯდე?
  - id: taxi-24
    en: Thanks, I'll take another taxi.
    ka: მადლობა, სხვა ტაქსით წავალ.
  - id: taxi-25
    en: Take me to the airport.
    ka: აეროპორტში წამიყვანეთ.
    pattern: taxi-take-me-to
  - id: taxi-26
    en: Take me to the hotel.
    ka: სასტუმროში წამიყვანეთ.
    pattern: taxi-take-me-to
  - id: taxi-27
    en: Take me to the centre.
    ka: ცენტრში წამიყვანეთ.
    pattern: taxi-take-me-to
  - id: taxi-28
    en: Take me to the station.
    ka: სადგურზე წამიყვანეთ.
    pattern: taxi-take-me-to
    note: Drivers also call the main railway station ვაგზალი.
  - id: taxi-29
    en: Take me to the bus station.
    ka: ავტოსადგურზე წამიყვანეთ.
    pattern: taxi-take-me-to
  - id: taxi-30
    en: Take me to the hospital.
    ka: საავადმყოფოში წამიყვანეთ.
    pattern: taxi-take-me-to
