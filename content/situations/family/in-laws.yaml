title: Meeting the in-laws
advice: Bring flowers or a cake, greet the eldest first and expect a full meal. Keep to the polite თქვენ with your partner's parents, even when they call you შენ.
search: [parents, partner, girlfriend, boyfriend, fiance, fiancee, blessing, marry, first visit, propose]
phrases:
  - id: in-laws-01
    en: I'm glad to meet you in person.
    ka: მიხარია, რომ პირადად გაგიცანით.
  - id: in-laws-02
    en: I've heard a lot about you.
    ka: თქვენზე ბევრი მსმენია.
  - id: in-laws-03
    en: Thank you for welcoming me so warmly.
    ka: მადლობა, რომ ასე თბილად მიმიღეთ.
  - id: in-laws-04
    en: Come in, dear, don't be shy.
    ka: შემოდი, შვილო, ნუ გერიდება.
    speaker: them
    register: familiar
    note: შვილო means "child". Older people say it kindly to anyone younger.
  - id: in-laws-05
    en: Meet my parents.
    ka: გაიცანი, ჩემი მშობლები.
    speaker: them
    register: familiar
  - id: in-laws-06
    en: Nino, these flowers are for you.
    ka: ქალბატონო ნინო, ეს ყვავილები თქვენთვისაა.
    register: polite
    note: The respectful ქალბატონო for a woman and ბატონო for a man usually go with the first name.
  - id: in-laws-07
    en: Davit, it's an honour to meet you.
    ka: ბატონო დავით, თქვენი გაცნობა ჩემთვის პატივია.
    register: polite
  - id: in-laws-08
    en: What should I call you?
    ka: როგორ მოგმართოთ?
  - id: in-laws-09
    en: Just call me Nino.
    ka: უბრალოდ ნინო დამიძახე.
    speaker: them
    register: familiar
  - id: in-laws-10
    en: My parents send their regards.
    ka: ჩემმა მშობლებმა მოგიკითხეს.
  - id: in-laws-11
    en: What do your parents do?
    ka: შენი მშობლები რას საქმიანობენ?
    speaker: them
    register: familiar
  - id: in-laws-12
    en: How did you two meet?
    ka: ერთმანეთი როგორ გაიცანით?
    speaker: them
  - id: in-laws-13
    en: A friend introduced us.
    ka: ერთმანეთი მეგობარმა გაგვაცნო.
  - id: in-laws-14
    en: We met at work.
    ka: ერთმანეთი სამსახურში გავიცანით.
  - id: in-laws-15
    en: We've been together for two years.
    ka: ორი წელია, ერთად ვართ.
  - id: in-laws-16
    en: I love your daughter very much.
    ka: თქვენი ქალიშვილი ძალიან მიყვარს.
  - id: in-laws-17
    en: I love your son very much.
    ka: თქვენი ვაჟი ძალიან მიყვარს.
  - id: in-laws-18
    en: We're planning to get married.
    ka: დაქორწინებას ვაპირებთ.
  - id: in-laws-19
    en: Where are you planning to live?
    ka: სად აპირებთ ცხოვრებას?
    speaker: them
  - id: in-laws-20
    en: We'll live in Georgia for now.
    ka: ჯერჯერობით საქართველოში ვიცხოვრებთ.
  - id: in-laws-21
    en: I'm asking for your daughter's hand.
    ka: თქვენი ქალიშვილის ხელს გთხოვთ.
    register: polite
  - id: in-laws-22
    en: We'd like your blessing.
    ka: გვინდა, რომ დაგვლოცოთ.
    note: The blessing often comes as a toast, so have your glass ready.
  - id: in-laws-23
    en: God bless you, children.
    ka: ღმერთმა დაგლოცოთ, შვილებო.
    speaker: them
  - id: in-laws-24
    en: You're one of the family now.
    ka: შენ უკვე ოჯახის წევრი ხარ.
    speaker: them
    register: familiar
  - id: in-laws-25
    en: You must come and visit us too.
    ka: თქვენც აუცილებლად გვესტუმრეთ.
