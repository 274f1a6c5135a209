title: Goodbyes
advice: ნახვამდის is right everywhere, though in shops and on the phone you will hear კარგად just as often. Among friends, say goodbye to each person rather than waving to the room.
search: [goodbye, bye, see you, good night, farewell, leave, take care, safe trip]
phrases:
  - id: goodbyes-01
    en: Goodbye.
    ka: ნახვამდის.
  - id: goodbyes-02
    en: Bye!
    ka: კარგად!
    note: Literally "well", short for "be well".
  - id: goodbyes-03
    en: Good night.
    ka: ღამე მშვიდობისა.
  - id: goodbyes-04
    en: It's time for me to go.
    ka: ჩემი წასვლის დროა.
  - id: goodbyes-05
    en: Are you leaving already?
    ka: უკვე მიდიხართ?
    speaker: them
  - id: goodbyes-06
    en: I have to go.
    ka: უნდა წავიდე.
  - id: goodbyes-07
    en: I'm off.
    ka: წავედი.
    register: familiar
    note: Literally "I went", said while you are still standing there.
  - id: goodbyes-08
    en: It was good to see you.
    ka: გამიხარდა თქვენი ნახვა.
  - id: goodbyes-09
    en: Come again.
    ka: კიდევ მობრძანდით.
    speaker: them
  - id: goodbyes-10
    en: Keep well.
    ka: კარგად იყავით.
    register: polite
  - id: goodbyes-11
    en: Take care.
    ka: კარგად იყავი.
    register: familiar
  - id: goodbyes-12
    en: I wish you well.
    ka: კარგად ბრძანდებოდეთ.
    speaker: them
    register: polite
    note: A formal goodbye from staff and older people. Answer with ნახვამდის.
  - id: goodbyes-13
    en: See you later.
    ka: დროებით.
    note: Literally "temporarily", for someone you expect to see again soon.
  - id: goodbyes-14
    en: See you tomorrow.
    ka: ხვალამდე.
  - id: goodbyes-15
    en: See you this evening.
    ka: საღამომდე.
  - id: goodbyes-16
    en: Until next time.
    ka: მომავალ შეხვედრამდე.
  - id: goodbyes-17
    en: See you soon.
    ka: მალე გნახავთ.
  - id: goodbyes-18
    en: Let's keep in touch.
    ka: არ დაიკარგო.
    speaker: them
    register: familiar
    note: Literally "don't get lost".
  - id: goodbyes-19
    en: Look after yourself.
    ka: თავს გაუფრთხილდი.
    register: familiar
  - id: goodbyes-20
    en: Give my regards to everyone.
    ka: ყველა მომიკითხეთ.
  - id: goodbyes-21
    en: Have a nice day.
    ka: კარგ დღეს გისურვებთ.
    senses: { დღეს: dghe }
    speaker: them
  - id: goodbyes-22
    en: You too.
    ka: თქვენც ასევე.
  - id: goodbyes-23
    en: Have a safe journey.
    ka: გზა მშვიდობისა.
    note: Said to the person who is setting off, not by them.
  - id: goodbyes-24
    en: Travel safely.
    ka: მშვიდობით იმგზავრეთ.
    speaker: them
  - id: goodbyes-25
    en: Good luck!
    ka: წარმატებები!
  - id: goodbyes-26
    en: Sleep well.
    ka: ძილი ნებისა.
