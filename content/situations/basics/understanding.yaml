title: When you don't understand
advice: Younger people often speak English and older people Russian; ask first rather than starting in Russian. When an answer is too quick, hand over your phone and ask them to type it.
search: [understand, english, russian, repeat, slowly, translate, language, speak, write, interpreter]
patterns:
  - id: understanding-do-you-speak
    en: Do you speak ___?
    ka: ___ ლაპარაკობთ?
phrases:
  - id: understanding-01
    en: I don't understand.
    ka: ვერ გავიგე.
    note: Literally "I couldn't understand". Georgians use this past form for something just said.
  - id: understanding-02
    en: Do you speak English?
    ka: ინგლისურად ლაპარაკობთ?
  - id: understanding-03
    en: More slowly, please.
    ka: უფრო ნელა, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: understanding-04
    en: Pardon?
    ka: ბატონო?
    note: With a rising tone, it is said to women as well as men.
  - id: understanding-05
    en: Could you repeat that, please?
    ka: გაიმეორეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: understanding-06
    en: Do you know Georgian?
    ka: ქართული იცით?
    speaker: them
  - id: understanding-07
    en: I don't speak Georgian.
    ka: ქართული არ ვიცი.
  - id: understanding-30
    en: I speak a little Georgian.
    ka: ცოტა ქართული ვიცი.
  - id: understanding-08
    en: I understand a little.
    ka: ცოტა მესმის.
  - id: understanding-09
    en: I don't speak English.
    ka: ინგლისური არ ვიცი.
    speaker: them
  - id: understanding-10
    en: Do you speak Russian?
    ka: რუსულად ლაპარაკობთ?
    pattern: understanding-do-you-speak
  - id: understanding-11
    en: Do you speak German?
    ka: გერმანულად ლაპარაკობთ?
    pattern: understanding-do-you-speak
  - id: understanding-12
    en: Do you speak French?
    ka: ფრანგულად ლაპარაკობთ?
    pattern: understanding-do-you-speak
  - id: understanding-13
    en: Do you speak Spanish?
    ka: ესპანურად ლაპარაკობთ?
    pattern: understanding-do-you-speak
  - id: understanding-14
    en: Do you speak Turkish?
    ka: თურქულად ლაპარაკობთ?
    pattern: understanding-do-you-speak
  - id: understanding-15
    en: Does anyone speak English?
    ka: ვინმემ იცის ინგლისური?
  - id: understanding-16
    en: I'll call someone over.
    ka: ახლავე ვინმეს დავუძახებ.
    speaker: them
  - id: understanding-17
    en: Write it down for me, please.
    ka: დამიწერეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: understanding-18
    en: Type it into my phone.
    ka: ტელეფონში ჩამიწერეთ.
  - id: understanding-19
    en: Point to it for me.
    ka: ხელით მაჩვენეთ.
  - id: understanding-20
    en: Just tell me, yes or no?
    ka: უბრალოდ მითხარით, კი თუ არა?
    senses: { კი: ki-yes, თუ: tu-or }
    note: Say it with a smile, or it can sound impatient.
  - id: understanding-21
    en: A bit louder, please.
    ka: ცოტა ხმამაღლა, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: understanding-22
    en: What does this mean?
    ka: ეს რას ნიშნავს?
  - id: understanding-23
    en: Can you translate for me?
    ka: შეგიძლიათ მითარგმნოთ?
  - id: understanding-24
    en: One moment, I'll translate it.
    ka: ერთი წუთით, გადავთარგმნი.
  - id: understanding-25
    en: Did you understand?
    ka: გაიგეთ?
    speaker: them
  - id: understanding-26
    en: Did I understand correctly?
    ka: სწორად გავიგე?
  - id: understanding-27
    en: Follow me, I'll show you.
    ka: გამომყევით, გაჩვენებთ.
    speaker: them
  - id: understanding-28
    en: Now I understand.
    ka: ახლა გავიგე.
  - id: understanding-29
    en: I understand.
    ka: გასაგებია.
