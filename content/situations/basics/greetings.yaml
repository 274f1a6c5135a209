title: Greetings
advice: გამარჯობა works with anyone at any hour, so say it whenever you enter a small shop or get into a taxi. Strangers shake hands; friends, men included, kiss once on the cheek.
search: [hello, hi, hey, good morning, good evening, how are you, welcome, greet]
phrases:
  - id: greetings-01
    en: Hello.
    ka: გამარჯობა.
    note: It comes from the word for victory.
  - id: greetings-02
    en: How are you?
    ka: როგორ ხართ?
    register: polite
    note: For a stranger, an older person or more than one person.
  - id: greetings-03
    en: Fine, thank you. And you?
    ka: კარგად, გმადლობთ. თქვენ?
    register: polite
  - id: greetings-04
    en: Hello to you too.
    ka: გაგიმარჯოს.
    register: familiar
    note: The reply to გამარჯობა, literally "victory to you"; at the table it means "here's to you". To a stranger or an elder, say გაგიმარჯოთ or just გამარჯობა.
  - id: greetings-05
    en: Hello, everyone.
    ka: ყველას მოგესალმებით.
    register: polite
  - id: greetings-06
    en: Hi!
    ka: სალამი!
    register: familiar
  - id: greetings-07
    en: Good morning.
    ka: დილა მშვიდობისა.
    note: Literally "morning of peace". In the afternoon people simply say გამარჯობა.
  - id: greetings-08
    en: Good evening.
    ka: საღამო მშვიდობისა.
  - id: greetings-09
    en: Come in, please.
    ka: მობრძანდით.
    speaker: them
  - id: greetings-10
    en: Welcome!
    ka: კეთილი იყოს თქვენი მობრძანება!
    speaker: them
    register: polite
  - id: greetings-11
    en: How are you keeping?
    ka: როგორ ბრძანდებით?
    speaker: them
    register: polite
    note: Forms with ბრძან- honour the other person. Never use them about yourself.
  - id: greetings-12
    en: I'm fine.
    ka: კარგად ვარ.
  - id: greetings-13
    en: Very well.
    ka: ძალიან კარგად.
  - id: greetings-14
    en: And how are you?
    ka: თქვენ როგორ ხართ?
    register: polite
  - id: greetings-15
    en: I'm fine too.
    ka: მეც კარგად ვარ.
    speaker: them
  - id: greetings-16
    en: How are you doing?
    ka: როგორ ხარ?
    register: familiar
  - id: greetings-17
    en: Fine, and you?
    ka: კარგად, შენ?
    register: familiar
  - id: greetings-18
    en: Not bad.
    ka: არა მიშავს.
  - id: greetings-19
    en: So-so.
    ka: ისე რა.
  - id: greetings-20
    en: How are things?
    ka: როგორ მიდის საქმეები?
    speaker: them
  - id: greetings-21
    en: Everything's fine.
    ka: ყველაფერი კარგადაა.
  - id: greetings-22
    en: How is everyone at home?
    ka: სახლში როგორ არიან?
    speaker: them
  - id: greetings-23
    en: Everyone is well.
    ka: ყველა კარგადაა.
  - id: greetings-24
    en: I'm glad to see you.
    ka: მიხარია თქვენი ნახვა.
    register: polite
  - id: greetings-25
    en: Good to see you!
    ka: მიხარია შენი ნახვა!
    register: familiar
