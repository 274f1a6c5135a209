title: Learning Georgian
advice: A few words earn a lot of praise, and then people switch to English to spare you. Tell friends that you want to be corrected, or they will be too polite to do it.
search: [language, study, practise, practice, teacher, tutor, lesson, pronunciation, alphabet, tongue-twister]
phrases:
  - id: learning-01
    en: I'm learning Georgian.
    ka: ქართულს ვსწავლობ.
  - id: learning-02
    en: How do you say this in Georgian?
    ka: ეს ქართულად როგორ არის?
  - id: learning-03
    en: Speak Georgian with me.
    ka: ქართულად მელაპარაკე.
    register: familiar
    note: To a stranger, say მელაპარაკეთ.
  - id: learning-04
    en: Correct me if I make a mistake.
    ka: თუ შემეშლება, გამისწორე.
    senses: { თუ: tu-if }
    register: familiar
  - id: learning-05
    en: You speak so well!
    ka: რა კარგად ლაპარაკობ!
    speaker: them
    register: familiar
  - id: learning-06
    en: Where did you learn Georgian?
    ka: ქართული სად ისწავლე?
    speaker: them
    register: familiar
  - id: learning-07
    en: I'm teaching myself.
    ka: ჩემით ვსწავლობ.
  - id: learning-08
    en: I understand, but I find speaking hard.
    ka: მესმის, მაგრამ ლაპარაკი მიჭირს.
  - id: learning-09
    en: Can you read and write?
    ka: წერა-კითხვა იცი?
    speaker: them
    register: familiar
  - id: learning-10
    en: I already know the alphabet.
    ka: ანბანი უკვე ვიცი.
  - id: learning-11
    en: The verbs are very difficult.
    ka: ზმნები ძალიან რთულია.
  - id: learning-12
    en: Did I say it right?
    ka: სწორად ვთქვი?
  - id: learning-13
    en: We don't say it like that.
    ka: ასე არ ვამბობთ.
    speaker: them
  - id: learning-14
    en: How is this word pronounced?
    ka: ეს სიტყვა როგორ გამოითქმის?
  - id: learning-15
    en: Repeat after me.
    ka: ჩემ შემდეგ გაიმეორე.
    senses: { შემდეგ: shemdeg }
    speaker: them
    register: familiar
  - id: learning-16
    en: I can't tell these sounds apart.
    ka: ამ ბგერებს ვერ ვარჩევ.
    note: Hold a hand before your mouth. ქ, თ and ფ come with a puff of air; კ, ტ and პ do not.
  - id: learning-17
    en: Give me an example.
    ka: მაგალითი მითხარი.
    register: familiar
  - id: learning-18
    en: I've forgotten the word.
    ka: სიტყვა დამავიწყდა.
  - id: learning-19
    en: I'm looking for a Georgian teacher.
    ka: ქართულის მასწავლებელს ვეძებ.
    note: ქართული is the language or a thing; a Georgian person is ქართველი.
  - id: learning-20
    en: How much is one lesson?
    ka: ერთი გაკვეთილი რა ღირს?
  - id: learning-21
    en: I'd like lessons twice a week.
    ka: კვირაში ორჯერ მინდა მეცადინეობა.
  - id: learning-22
    en: Teach me a tongue-twister.
    ka: ენის გასატეხი მასწავლე.
    register: familiar
  - id: learning-23
    en: Go on, say this!
    ka: აბა, ეს თქვი!
    speaker: them
    register: familiar
  - id: learning-24
    en: The frog croaks in the water.
    ka: ბაყაყი წყალში ყიყინებს.
    note: The test set for every foreigner. ყ is a tight, popped sound made far back in the throat.
  - id: learning-25
    en: I've tied my tongue in knots!
    ka: ენა მოვიტეხე!
