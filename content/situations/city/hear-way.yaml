title: Understanding directions
advice: Tbilisi is built on slopes, so you will hear up and down as often as left and right. The words for left and right begin alike, so watch the speaker's hand and repeat the direction back.
search: [left, right, straight, turn, uphill, downhill, underpass, corner, bridge, courtyard, crossroads, intersection]
phrases:
  - id: hear-way-01
    en: Go straight on.
    ka: პირდაპირ იარეთ.
    speaker: them
  - id: hear-way-02
    en: Turn left.
    ka: მარცხნივ შეუხვიეთ.
    speaker: them
    note: Listen for the rasping ხ in the middle of მარცხნივ. The word for right, მარჯვნივ, has a j sound there.
  - id: hear-way-03
    en: Turn right.
    ka: მარჯვნივ შეუხვიეთ.
    speaker: them
  - id: hear-way-04
    en: Left or right?
    ka: მარცხნივ თუ მარჯვნივ?
    senses: { თუ: tu-or }
  - id: hear-way-05
    en: Follow this street.
    ka: ამ ქუჩას გაუყევით.
    speaker: them
  - id: hear-way-06
    en: Go up the hill.
    ka: აღმართზე ადით.
    speaker: them
    note: The start of the verb gives the direction. ადით is go up, ჩადით go down, შედით go in and გადადით go across.
  - id: hear-way-07
    en: Go down the hill.
    ka: დაღმართზე ჩადით.
    speaker: them
  - id: hear-way-08
    en: Up or down?
    ka: ზემოთ თუ ქვემოთ?
    senses: { თუ: tu-or }
  - id: hear-way-09
    en: Go up the steps.
    ka: კიბეზე ადით.
    speaker: them
  - id: hear-way-10
    en: Go as far as the traffic lights.
    ka: შუქნიშნამდე მიდით.
    speaker: them
  - id: hear-way-11
    en: Cross by the underpass.
    ka: მიწისქვეშა გადასასვლელით გადადით.
    speaker: them
    note: In speech an underpass is often just მიწისქვეშა, "underground". It does not mean the metro.
  - id: hear-way-12
    en: Cross the bridge.
    ka: ხიდზე გადადით.
    speaker: them
  - id: hear-way-13
    en: It's on the other bank of the river.
    ka: მდინარის მეორე ნაპირზეა.
    speaker: them
    note: Tbilisi's river is the მტკვარი. The roads along it are მარჯვენა სანაპირო and მარცხენა სანაპირო, the right and left embankments.
  - id: hear-way-14
    en: Go into the courtyard.
    ka: ეზოში შედით.
    speaker: them
  - id: hear-way-15
    en: It's just here, on the corner.
    ka: აქვეა, კუთხეში.
    speaker: them
  - id: hear-way-16
    en: It's opposite the church.
    ka: ეკლესიის პირდაპირ არის.
    speaker: them
    note: After the name of a place, პირდაპირ means opposite, not straight on.
  - id: hear-way-17
    en: It's next to the bank.
    ka: ბანკის გვერდით არის.
    speaker: them
  - id: hear-way-18
    en: It's behind that building.
    ka: იმ შენობის უკან არის.
    speaker: them
  - id: hear-way-19
    en: You need to go back.
    ka: უკან უნდა დაბრუნდეთ.
    speaker: them
  - id: hear-way-20
    en: It's a ten-minute walk.
    ka: ფეხით ათი წუთის სავალია.
    speaker: them
  - id: hear-way-21
    en: It's too far to walk.
    ka: ფეხით შორს არის.
    speaker: them
  - id: hear-way-22
    en: Ask again at the crossroads.
    ka: გზაჯვარედინზე კიდევ იკითხეთ.
    speaker: them
  - id: hear-way-23
    en: Point the way for me, please.
    ka: ხელით მაჩვენეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: hear-way-24
    en: This way or that way?
    ka: აქეთ თუ იქით?
    senses: { თუ: tu-or }
  - id: hear-way-25
    en: Which way do I go after that?
    ka: მერე საით წავიდე?
