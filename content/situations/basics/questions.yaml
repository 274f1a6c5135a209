title: Short questions
advice: The question word goes directly before the verb, and often does the job alone. A yes-or-no question has the same words as a statement, so let your voice rise.
search: [who, what, where, when, why, which, how, how many, question, here, there]
phrases:
  - id: questions-01
    en: What is this?
    ka: ეს რა არის?
  - id: questions-02
    en: Where is it?
    ka: სად არის?
    note: In quick speech it shrinks to სადაა.
  - id: questions-03
    en: When?
    ka: როდის?
  - id: questions-04
    en: Now.
    ka: ახლა.
    speaker: them
    note: You will often hear it pronounced ეხლა.
  - id: questions-05
    en: Soon.
    ka: მალე.
    speaker: them
  - id: questions-06
    en: Later.
    ka: მერე.
    speaker: them
  - id: questions-27
    en: How long does it take?
    ka: რამდენი ხანი სჭირდება?
  - id: questions-07
    en: Where?
    ka: სად?
  - id: questions-08
    en: Here.
    ka: აქ.
    speaker: them
  - id: questions-09
    en: There.
    ka: იქ.
    speaker: them
  - id: questions-10
    en: Which way?
    ka: საით?
  - id: questions-11
    en: Who?
    ka: ვინ?
  - id: questions-12
    en: Me.
    ka: მე.
  - id: questions-13
    en: Whose is it?
    ka: ვისია?
  - id: questions-14
    en: It's mine.
    ka: ჩემია.
  - id: questions-15
    en: What?
    ka: რა?
    note: Blunt if you simply didn't hear; the polite way is ბატონო with a rising tone.
  - id: questions-16
    en: Nothing.
    ka: არაფერი.
    speaker: them
  - id: questions-17
    en: Which one?
    ka: რომელი?
  - id: questions-18
    en: This one.
    ka: ეს.
  - id: questions-19
    en: That one.
    ka: ის.
    note: The same word means "he", "she" and "it".
  - id: questions-20
    en: How?
    ka: როგორ?
  - id: questions-21
    en: Like this.
    ka: ასე.
    speaker: them
  - id: questions-22
    en: Why?
    ka: რატომ?
  - id: questions-23
    en: No particular reason.
    ka: ისე.
    speaker: them
  - id: questions-24
    en: What for?
    ka: რისთვის?
  - id: questions-25
    en: How many?
    ka: რამდენი?
    note: It also means "how much". The noun after it stays singular.
  - id: questions-26
    en: What kind?
    ka: როგორი?
  - id: questions-28
    en: Is it safe?
    ka: უსაფრთხოა?
