title: Introducing yourself
advice: Give your first name and shake hands. Questions about your age and family come early and are meant as friendly interest.
search: [name, meet, introduce, nationality, country, from, age, tourist, wife, husband]
patterns:
  - id: introductions-from
    en: I'm from ___.
    ka: ___ ვარ.
phrases:
  - id: introductions-01
    en: My name is Ana.
    ka: მე ანა მქვია.
    note: Put your own name in place of ანა.
  - id: introductions-02
    en: What's your name?
    ka: რა გქვიათ?
  - id: introductions-03
    en: Nice to meet you.
    ka: სასიამოვნოა თქვენი გაცნობა.
    note: Often shortened to სასიამოვნოა.
  - id: introductions-04
    en: Nice to meet you too.
    ka: ჩემთვისაც სასიამოვნოა.
    speaker: them
  - id: introductions-05
    en: I'm Giorgi.
    ka: მე გიორგი ვარ.
    speaker: them
  - id: introductions-06
    en: What's your surname?
    ka: რა გვარი ხართ?
    speaker: them
    note: A friendly question, because a Georgian surname often shows the family's home region.
  - id: introductions-07
    en: Where are you from?
    ka: საიდან ხართ?
    speaker: them
  - id: introductions-08
    en: I'm from England.
    ka: ინგლისიდან ვარ.
    pattern: introductions-from
  - id: introductions-09
    en: I'm from America.
    ka: ამერიკიდან ვარ.
    pattern: introductions-from
  - id: introductions-10
    en: I'm from Canada.
    ka: კანადიდან ვარ.
    pattern: introductions-from
  - id: introductions-11
    en: I'm from Australia.
    ka: ავსტრალიიდან ვარ.
    pattern: introductions-from
  - id: introductions-12
    en: I'm from Ireland.
    ka: ირლანდიიდან ვარ.
    pattern: introductions-from
  - id: introductions-13
    en: I'm from Germany.
    ka: გერმანიიდან ვარ.
    pattern: introductions-from
  - id: introductions-14
    en: Are you from Tbilisi?
    ka: თბილისელი ხართ?
  - id: introductions-15
    en: How old are you?
    ka: რამდენი წლის ხართ?
    speaker: them
  - id: introductions-16
    en: I'm thirty.
    ka: ოცდაათი წლის ვარ.
  - id: introductions-17
    en: Do you live here?
    ka: აქ ცხოვრობთ?
    speaker: them
  - id: introductions-18
    en: I'm a tourist.
    ka: ტურისტი ვარ.
  - id: introductions-19
    en: I'm visiting friends.
    ka: მეგობრებთან ვარ სტუმრად.
  - id: introductions-20
    en: I'm on a business trip.
    ka: მივლინებაში ვარ.
  - id: introductions-31
    en: I'm here for work.
    ka: სამუშაოდ ჩამოვედი.
    note: Says that you have come to work here. For a business trip, say მივლინებაში ვარ.
  - id: introductions-32
    en: I live here.
    ka: აქ ვცხოვრობ.
  - id: introductions-21
    en: I live in Tbilisi.
    ka: თბილისში ვცხოვრობ.
  - id: introductions-22
    en: I've only just arrived.
    ka: ახლახან ჩამოვედი.
  - id: introductions-23
    en: Do you know each other?
    ka: ერთმანეთს იცნობთ?
    speaker: them
  - id: introductions-24
    en: This is my friend.
    ka: გაიცანით, ჩემი მეგობარი.
    note: Literally "meet my friend", so it is only for introducing someone.
  - id: introductions-25
    en: This is my wife.
    ka: ეს ჩემი ცოლია.
    note: In polite company მეუღლე, spouse, is often used for either a wife or a husband.
  - id: introductions-26
    en: This is my husband.
    ka: ეს ჩემი ქმარია.
  - id: introductions-27
    en: We're travelling together.
    ka: ერთად ვმოგზაურობთ.
  - id: introductions-28
    en: We work together.
    ka: ერთად ვმუშაობთ.
  - id: introductions-29
    en: I've heard a lot about you.
    ka: თქვენზე ბევრი მსმენია.
  - id: introductions-30
    en: Remind me of your name.
    ka: თქვენი სახელი შემახსენეთ.
