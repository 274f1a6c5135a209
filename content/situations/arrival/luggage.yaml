title: Luggage
advice: Report a missing or damaged bag before you leave the baggage hall, and keep the tag and a copy of the report. A photo of the suitcase saves describing it.
search: [baggage, suitcase, bag, lost, damaged, carousel, belt, storage, trolley, cart, backpack]
patterns:
  - id: luggage-suitcase
    en: It's a ___ suitcase.
    ka: ___ ჩემოდანია.
phrases:
  - id: luggage-01
    en: My luggage hasn't arrived.
    ka: ჩემი ბარგი არ ჩამოვიდა.
    note: ბარგი is all your luggage; one suitcase is ჩემოდანი and one bag is ჩანთა.
  - id: luggage-02
    en: Which belt will the luggage be on?
    ka: ბარგი რომელ ლენტზე იქნება?
  - id: luggage-03
    en: Where can I leave my luggage?
    ka: ბარგი სად შეიძლება დავტოვო?
  - id: luggage-04
    en: Baggage reclaim
    ka: ბარგის მიღება
    speaker: them
  - id: luggage-05
    en: Where are the trolleys?
    ka: ურიკები სად არის?
  - id: luggage-06
    en: Sorry, that's my suitcase.
    ka: უკაცრავად, ეგ ჩემი ჩემოდანია.
  - id: luggage-07
    en: Who do I see about lost luggage?
    ka: დაკარგულ ბარგზე ვის მივმართო?
  - id: luggage-08
    en: I'm missing one bag.
    ka: ერთი ჩანთა მაკლია.
  - id: luggage-09
    en: Which flight did you arrive on?
    ka: რომელი რეისით ჩამოფრინდით?
    speaker: them
  - id: luggage-10
    en: I changed planes in Istanbul.
    ka: სტამბოლში გადავჯექი.
  - id: luggage-11
    en: Do you have the baggage receipt?
    ka: ბარგის ქვითარი გაქვთ?
    speaker: them
    note: The sticker you were given at check-in, often on the back of your boarding pass.
  - id: luggage-12
    en: What does the suitcase look like?
    ka: როგორი ჩემოდანია?
    speaker: them
  - id: luggage-13
    en: It has my name on it.
    ka: ჩემი სახელი აწერია.
  - id: luggage-14
    en: My suitcase is damaged.
    ka: ჩემი ჩემოდანი დაზიანებულია.
  - id: luggage-15
    en: A wheel is broken.
    ka: ბორბალი გატეხილია.
  - id: luggage-16
    en: Your luggage will arrive tomorrow.
    ka: თქვენი ბარგი ხვალ ჩამოვა.
    speaker: them
  - id: luggage-17
    en: Will you deliver it to my hotel?
    ka: სასტუმროში მომიტანთ?
  - id: luggage-18
    en: Leave us your address and number.
    ka: მისამართი და ნომერი დაგვიტოვეთ.
    senses: { და: da-and }
    speaker: them
  - id: luggage-19
    en: We'll call you when we find it.
    ka: როცა ვიპოვით, დაგირეკავთ.
    speaker: them
  - id: luggage-20
    en: Please give me a copy of the report.
    ka: განაცხადის ასლი მომეცით, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: luggage-21
    en: Have you found my luggage?
    ka: ჩემი ბარგი იპოვეთ?
  - id: luggage-22
    en: Left luggage
    ka: ბარგის შესანახი
    speaker: them
  - id: luggage-23
    en: When will you collect it?
    ka: როდის წაიღებთ?
    speaker: them
  - id: luggage-24
    en: I'll collect it this evening.
    ka: საღამოს წავიღებ.
  - id: luggage-25
    en: It's a black suitcase.
    ka: შავი ჩემოდანია.
    pattern: luggage-suitcase
  - id: luggage-26
    en: It's a blue suitcase.
    ka: ლურჯი ჩემოდანია.
    pattern: luggage-suitcase
    note: ლურჯი is dark blue; light blue is ცისფერი.
  - id: luggage-27
    en: It's a red suitcase.
    ka: წითელი ჩემოდანია.
    pattern: luggage-suitcase
  - id: luggage-28
    en: It's a grey suitcase.
    ka: ნაცრისფერი ჩემოდანია.
    pattern: luggage-suitcase
  - id: luggage-29
    en: It's a big suitcase.
    ka: დიდი ჩემოდანია.
    pattern: luggage-suitcase
  - id: luggage-30
    en: It's a small suitcase.
    ka: პატარა ჩემოდანია.
    pattern: luggage-suitcase
