title: Finding your marshrutka
advice: Tbilisi's minibuses leave from several stations, chiefly Didube, Ortachala and Navtlughi, so check which serves your town. Name the town to any driver and he will point you to the right van.
search: [minibus, van, bus station, coach, didube, ortachala, navtlughi, timetable, schedule, intercity]
patterns:
  - id: marshrutka-find-which-goes-to
    en: Which one goes to ___?
    ka: "___ რომელი მიდის?"
phrases:
  - id: marshrutka-find-01
    en: Where do the marshrutkas leave from?
    ka: მარშრუტკები საიდან გადის?
    note: Everyone says მარშრუტკა, but signs and timetables use მიკროავტობუსი.
  - id: marshrutka-find-02
    en: What time does it leave?
    ka: რომელ საათზე გადის?
  - id: marshrutka-find-03
    en: Are there any seats left?
    ka: ადგილები არის?
  - id: marshrutka-find-04
    en: Where is the bus station?
    ka: ავტოსადგური სად არის?
  - id: marshrutka-find-05
    en: Does it leave from Didube or Ortachala?
    ka: დიდუბიდან გადის თუ ორთაჭალიდან?
    senses: { თუ: tu-or }
  - id: marshrutka-find-06
    en: The Kakheti ones leave from Navtlughi.
    ka: კახეთის მარშრუტკები ნავთლუღიდან გადის.
    speaker: them
    note: Navtlughi bus station is beside Samgori metro, and people call it by either name.
  - id: marshrutka-find-07
    en: Which one goes to Kazbegi?
    ka: ყაზბეგში რომელი მიდის?
    pattern: marshrutka-find-which-goes-to
  - id: marshrutka-find-08
    en: Which one goes to Mtskheta?
    ka: მცხეთაში რომელი მიდის?
    pattern: marshrutka-find-which-goes-to
  - id: marshrutka-find-09
    en: Which one goes to Kutaisi?
    ka: ქუთაისში რომელი მიდის?
    pattern: marshrutka-find-which-goes-to
  - id: marshrutka-find-10
    en: Which one goes to Borjomi?
    ka: ბორჯომში რომელი მიდის?
    pattern: marshrutka-find-which-goes-to
  - id: marshrutka-find-11
    en: Which one goes to Sighnaghi?
    ka: სიღნაღში რომელი მიდის?
    pattern: marshrutka-find-which-goes-to
  - id: marshrutka-find-12
    en: Which one goes to Telavi?
    ka: თელავში რომელი მიდის?
    pattern: marshrutka-find-which-goes-to
  - id: marshrutka-find-13
    en: It's that white one over there.
    ka: აი, ის თეთრი.
    senses: { თეთრი: tetri-white }
    speaker: them
  - id: marshrutka-find-14
    en: I want the marshrutka, not a taxi.
    ka: მარშრუტკა მინდა, ტაქსი არა.
    note: The men who approach you at the entrance are usually taxi drivers.
  - id: marshrutka-find-15
    en: Do you go through Gori?
    ka: გორზე გაივლით?
  - id: marshrutka-find-16
    en: We'll leave when it's full.
    ka: როცა შეივსება, გავალთ.
    speaker: them
  - id: marshrutka-find-17
    en: How many more people are you waiting for?
    ka: კიდევ რამდენ კაცს ელოდებით?
    note: When counting, კაცი means a person of either sex.
  - id: marshrutka-find-18
    en: There are no seats left.
    ka: ადგილები აღარ არის.
    speaker: them
  - id: marshrutka-find-19
    en: When does the next one leave?
    ka: შემდეგი როდის გადის?
  - id: marshrutka-find-20
    en: They leave every hour.
    ka: ყოველ საათში გადის.
    speaker: them
  - id: marshrutka-find-21
    en: Keep a seat for me, please.
    ka: ადგილი შემინახეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: A jacket or bag left on a seat shows that it is taken.
  - id: marshrutka-find-22
    en: May I sit in the front?
    ka: შეიძლება წინ დავჯდე?
  - id: marshrutka-find-23
    en: Do I pay now or later?
    ka: ახლა გადავიხადო თუ მერე?
    senses: { თუ: tu-or }
  - id: marshrutka-find-24
    en: Buy a ticket at the ticket office.
    ka: ბილეთი სალაროში აიღეთ.
    speaker: them
  - id: marshrutka-find-25
    en: You pay when you get off.
    ka: ჩასვლისას გადაიხდით.
    speaker: them
  - id: marshrutka-find-26
    en: Where shall I put my bag?
    ka: ჩანთა სად დავდო?
  - id: marshrutka-find-27
    en: Don't leave without me.
    ka: უჩემოდ არ წახვიდეთ.
  - id: marshrutka-find-28
    en: When is the last one back?
    ka: უკან ბოლო რეისი როდის არის?
    note: რეისი is any scheduled run, by road as well as by air.
  - id: marshrutka-find-29
    en: The last one is at six.
    ka: ბოლო ექვს საათზეა.
    speaker: them
  - id: marshrutka-find-30
    en: Get in, we're leaving!
    ka: დასხედით, გავდივართ!
    speaker: them
