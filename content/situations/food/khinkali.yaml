title: Khinkali
advice: Khinkali are ordered by the piece, usually at least five of each filling. Hold one by its knot, bite a small hole and drink the broth before eating the rest; it is scalding at first.
search: [dumpling, dumplings, hinkali, soup dumplings, filling, kalakuri, mtiuluri, broth, minimum order]
phrases:
  - id: khinkali-01
    en: Ten khinkali, please.
    ka: ათი ხინკალი, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: The word stays singular however many you order.
  - id: khinkali-02
    en: What kinds of khinkali do you have?
    ka: რისი ხინკალი გაქვთ?
  - id: khinkali-03
    en: What's the minimum order?
    ka: მინიმუმ რამდენი უნდა შევუკვეთო?
  - id: khinkali-04
    en: At least five.
    ka: მინიმუმ ხუთი ცალი.
    speaker: them
  - id: khinkali-05
    en: Meat, cheese, mushroom and potato.
    ka: ხორცის, ყველის, სოკოსი და კარტოფილის.
    senses: { და: da-and }
    speaker: them
  - id: khinkali-06
    en: Kalakuri or mtiuluri?
    ka: ქალაქური თუ მთიულური?
    senses: { თუ: tu-or }
    speaker: them
    note: City style or mountain style. Both are filled with meat.
  - id: khinkali-07
    en: What's the difference?
    ka: რა განსხვავებაა?
  - id: khinkali-08
    en: Kalakuri has herbs, mtiuluri doesn't.
    ka: ქალაქური მწვანილითაა, მთიულური მწვანილის გარეშე.
    speaker: them
  - id: khinkali-09
    en: Five kalakuri and five mtiuluri.
    ka: ხუთი ქალაქური და ხუთი მთიულური.
    senses: { და: da-and }
  - id: khinkali-10
    en: Do you have lamb khinkali?
    ka: ცხვრის ხორცის ხინკალი გაქვთ?
  - id: khinkali-11
    en: I'd like mushroom khinkali.
    ka: სოკოს ხინკალი მინდა.
  - id: khinkali-12
    en: How many shall I bring you?
    ka: რამდენი ცალი მოგიტანოთ?
    speaker: them
  - id: khinkali-13
    en: How much is one khinkali?
    ka: ერთი ხინკალი რა ღირს?
  - id: khinkali-14
    en: Are they folded by hand?
    ka: ხელით არის მოხვეული?
  - id: khinkali-15
    en: They aren't frozen, are they?
    ka: გაყინული ხომ არ არის?
  - id: khinkali-16
    en: Bring us the khinkali last, please.
    ka: ხინკალი ბოლოს მოგვიტანეთ.
  - id: khinkali-17
    en: Black pepper, please.
    ka: შავი პილპილი, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: Pepper is the usual seasoning; meat khinkali are not eaten with sauce.
  - id: khinkali-18
    en: How do you eat khinkali?
    ka: ხინკალი როგორ იჭმება?
  - id: khinkali-19
    en: Eat them with your hands.
    ka: ხელით მიირთვით.
    speaker: them
  - id: khinkali-20
    en: Take a bite and drink the broth.
    ka: მოკბიჩეთ და წვენი მოსვით.
    senses: { და: da-and }
    speaker: them
  - id: khinkali-21
    en: Do you eat the knot too?
    ka: კუდიც იჭმება?
    note: The knot is called კუდი, tail, or კუჭი, stomach. Most people leave it on the plate.
  - id: khinkali-22
    en: I've spilt the broth!
    ka: წვენი დამეღვარა!
  - id: khinkali-23
    en: The khinkali have gone cold.
    ka: ხინკალი გაცივდა.
  - id: khinkali-24
    en: Could you fry the ones that are left?
    ka: შეგიძლიათ დარჩენილი შეგვიწვათ?
    note: An ordinary request. Fried khinkali may be eaten with a fork.
  - id: khinkali-25
    en: Add another five for us, please.
    ka: კიდევ ხუთი ცალი დაგვიმატეთ.
