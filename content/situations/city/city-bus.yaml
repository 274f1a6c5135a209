title: City buses
advice: Boards at many Tbilisi stops show which buses are coming and in how many minutes. Move towards the door before your stop, and give up your seat to older people, pregnant women and anyone with a small child.
search: [bus stop, route, number, get off, seat, public transport, transit, timetable, schedule, minibus]
patterns:
  - id: city-bus-does-it-go-to
    en: Does this bus go to ___?
    ka: ეს ავტობუსი ___ მიდის?
phrases:
  - id: city-bus-01
    en: Where is the bus stop?
    ka: ავტობუსის გაჩერება სად არის?
  - id: city-bus-02
    en: Which number goes to the centre?
    ka: ცენტრში რომელი ნომერი მიდის?
  - id: city-bus-03
    en: Will you tell me where to get off?
    ka: მეტყვით, სად ჩავიდე?
  - id: city-bus-04
    en: They all go there from here.
    ka: აქედან ყველა მიდის.
    speaker: them
  - id: city-bus-05
    en: Write down the bus number for me.
    ka: ავტობუსის ნომერი დამიწერეთ.
  - id: city-bus-06
    en: Does this number stop here?
    ka: ეს ნომერი აქ აჩერებს?
  - id: city-bus-07
    en: Your stop is on the other side.
    ka: თქვენი გაჩერება მეორე მხარესაა.
    speaker: them
  - id: city-bus-08
    en: When is the next bus coming?
    ka: შემდეგი ავტობუსი როდის მოვა?
  - id: city-bus-09
    en: It's just gone.
    ka: ახლახან გაიარა.
    speaker: them
  - id: city-bus-10
    en: What does the board say?
    ka: ტაბლოზე რა წერია?
    note: On the board, წთ is short for წუთი, minute.
  - id: city-bus-11
    en: Are the buses still running?
    ka: ავტობუსები კიდევ დადის?
  - id: city-bus-12
    en: The route has changed.
    ka: მარშრუტი შეიცვალა.
    speaker: them
  - id: city-bus-13
    en: Please, take this seat.
    ka: აქ დაბრძანდით.
    register: polite
    note: Stand up as you say it. People often refuse once out of politeness.
  - id: city-bus-14
    en: Don't trouble yourself, I'm getting off soon.
    ka: ნუ წუხდებით, მალე ჩავდივარ.
    speaker: them
  - id: city-bus-15
    en: Let me hold your bag for you.
    ka: მომეცით, ჩანთას დაგიჭერთ.
    speaker: them
    note: Seated passengers often offer to hold a standing passenger's bag. It is ordinary courtesy.
  - id: city-bus-16
    en: How many stops are left?
    ka: რამდენი გაჩერება დარჩა?
  - id: city-bus-17
    en: Get off at the next stop.
    ka: შემდეგ გაჩერებაზე ჩადით.
    senses: { შემდეგ: shemdegi }
    speaker: them
  - id: city-bus-18
    en: Are you getting off?
    ka: ჩადიხართ?
    speaker: them
    note: The person behind you wants to reach the door. If you are staying on, step aside.
  - id: city-bus-19
    en: Yes, I'm getting off here.
    ka: დიახ, აქ ჩავდივარ.
  - id: city-bus-20
    en: No, go ahead.
    ka: არა, მიბრძანდით.
  - id: city-bus-21
    en: Let me through, please.
    ka: გამატარეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: city-bus-22
    en: Open the back door, please!
    ka: უკანა კარი გააღეთ, თუ შეიძლება!
    senses: { თუ: tu-if }
  - id: city-bus-23
    en: I've missed my stop.
    ka: ჩემს გაჩერებას გავცდი.
  - id: city-bus-24
    en: Is this the last stop?
    ka: ეს ბოლო გაჩერებაა?
  - id: city-bus-25
    en: Does this bus go to the airport?
    ka: ეს ავტობუსი აეროპორტში მიდის?
    pattern: city-bus-does-it-go-to
  - id: city-bus-26
    en: Does this bus go to the station?
    ka: ეს ავტობუსი სადგურზე მიდის?
    pattern: city-bus-does-it-go-to
  - id: city-bus-27
    en: Does this bus go to Vake?
    ka: ეს ავტობუსი ვაკეში მიდის?
    pattern: city-bus-does-it-go-to
  - id: city-bus-28
    en: Does this bus go to Saburtalo?
    ka: ეს ავტობუსი საბურთალოზე მიდის?
    pattern: city-bus-does-it-go-to
    note: Each district has its own customary ending, so it is ვაკეში but საბურთალოზე.
  - id: city-bus-29
    en: Does this bus go to Didube?
    ka: ეს ავტობუსი დიდუბეში მიდის?
    pattern: city-bus-does-it-go-to
  - id: city-bus-30
    en: Does this bus go to Rustaveli Avenue?
    ka: ეს ავტობუსი რუსთაველზე მიდის?
    pattern: city-bus-does-it-go-to
  - id: city-bus-31
    en: Does this bus go to the centre?
    ka: ეს ავტობუსი ცენტრში მიდის?
    pattern: city-bus-does-it-go-to
