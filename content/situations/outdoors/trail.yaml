title: On the trail
advice: Paint marks fade and cattle tracks look like paths, so carry an offline map and check with anyone you meet. Cross glacier-fed rivers early in the morning, when they are lowest.
search: [path, trail, hiking, track, lost, marker, pass, spring, river, bridge, waterfall, glacier]
patterns:
  - id: trail-path-to
    en: Does this path lead to the ___?
    ka: ეს ბილიკი ___ მიდის?
phrases:
  - id: trail-01
    en: Are we on the right path?
    ka: სწორ ბილიკზე ვართ?
  - id: trail-02
    en: Is the next village far?
    ka: შემდეგი სოფელი შორს არის?
  - id: trail-03
    en: Is there a spring nearby?
    ka: ახლოს წყარო არის?
  - id: trail-04
    en: Have a safe journey!
    ka: გზა მშვიდობისა!
    note: Literally "road of peace", said to someone who is walking on.
  - id: trail-05
    en: Where have you come from?
    ka: საიდან მოდიხართ?
    speaker: them
  - id: trail-06
    en: Where does the trail start?
    ka: ბილიკი სად იწყება?
  - id: trail-07
    en: We've lost the path.
    ka: ბილიკი დავკარგეთ.
  - id: trail-08
    en: I can't see the markers any more.
    ka: ნიშნებს ვეღარ ვხედავ.
  - id: trail-09
    en: Follow the yellow markers.
    ka: ყვითელ ნიშნებს გაჰყევით.
    speaker: them
  - id: trail-10
    en: You're going the wrong way.
    ka: არასწორად მიდიხართ.
    speaker: them
  - id: trail-11
    en: Do we go up or down?
    ka: ზემოთ წავიდეთ თუ ქვემოთ?
    senses: { თუ: tu-or }
  - id: trail-12
    en: How much further is it to the pass?
    ka: უღელტეხილამდე რამდენი დარჩა?
  - id: trail-13
    en: You'll get there in about two hours.
    ka: დაახლოებით ორ საათში მიხვალთ.
    speaker: them
  - id: trail-14
    en: Will we get there before dark?
    ka: დაღამებამდე მივალთ?
  - id: trail-15
    en: Is this spring water drinkable?
    ka: ამ წყაროს წყალი ისმება?
    note: A spring that stains the rocks orange is mineral water, known as მჟავე წყალი, "sour water".
  - id: trail-16
    en: Where should we cross the river?
    ka: მდინარეზე სად გადავიდეთ?
  - id: trail-17
    en: Is there a bridge ahead?
    ka: წინ ხიდი არის?
  - id: trail-18
    en: The bridge has been washed away.
    ka: ხიდი წყალმა წაიღო.
    speaker: them
  - id: trail-19
    en: The river is in flood.
    ka: მდინარე ადიდებულია.
    speaker: them
  - id: trail-20
    en: Will you take us across on horseback?
    ka: ცხენით გადაგვიყვანთ?
    note: In summer, horsemen often wait at the river crossing beyond Adishi.
  - id: trail-21
    en: Careful, rocks are falling!
    ka: ფრთხილად, ქვები ცვივა!
    speaker: them
  - id: trail-22
    en: That way is the border. Don't go there.
    ka: იქით საზღვარია, არ წახვიდეთ.
    speaker: them
  - id: trail-23
    en: May we come along with you?
    ka: შეიძლება თქვენთან ერთად წამოვიდეთ?
  - id: trail-24
    en: Let's rest for a bit.
    ka: ცოტა დავისვენოთ.
  - id: trail-25
    en: We'd better turn back.
    ka: ჯობია, უკან დავბრუნდეთ.
  - id: trail-26
    en: Does this path lead to the village?
    ka: ეს ბილიკი სოფლისკენ მიდის?
    pattern: trail-path-to
    note: The ending -კენ means "towards".
  - id: trail-27
    en: Does this path lead to the lake?
    ka: ეს ბილიკი ტბისკენ მიდის?
    pattern: trail-path-to
  - id: trail-28
    en: Does this path lead to the waterfall?
    ka: ეს ბილიკი ჩანჩქერისკენ მიდის?
    pattern: trail-path-to
  - id: trail-29
    en: Does this path lead to the glacier?
    ka: ეს ბილიკი მყინვარისკენ მიდის?
    pattern: trail-path-to
  - id: trail-30
    en: Does this path lead to the summit?
    ka: ეს ბილიკი მწვერვალისკენ მიდის?
    pattern: trail-path-to
  - id: trail-31
    en: Does this path lead to the pass?
    ka: ეს ბილიკი უღელტეხილისკენ მიდის?
    pattern: trail-path-to
