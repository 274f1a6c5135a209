title: How do you like Georgia?
advice: Nearly everyone you meet will ask these questions. Have one place and one dish ready to praise by name, and expect an invitation to the speaker's own region.
search: [impressions, country, visit, favourite, favorite, dish, home, travel, foreigner]
patterns:
  - id: about-georgia-been-to
    en: I've been to ___.
    ka: ___ ვარ ნამყოფი.
phrases:
  - id: about-georgia-01
    en: I really like Georgia.
    ka: საქართველო ძალიან მომწონს.
  - id: about-georgia-02
    en: It's my first time in Georgia.
    ka: საქართველოში პირველად ვარ.
  - id: about-georgia-03
    en: People here are very hospitable.
    ka: აქ ძალიან სტუმართმოყვარე ხალხია.
  - id: about-georgia-04
    en: How do you like Georgia?
    ka: როგორ მოგწონს საქართველო?
    speaker: them
    register: familiar
  - id: about-georgia-30
    en: I love Georgia.
    ka: საქართველო მიყვარს.
  - id: about-georgia-05
    en: How long have you been here?
    ka: რამდენი ხანია, აქ ხარ?
    speaker: them
    register: familiar
  - id: about-georgia-06
    en: I've been here for two months.
    ka: ორი თვეა, აქ ვარ.
    note: Georgian uses the present tense, literally "it is two months, I am here".
  - id: about-georgia-07
    en: Why Georgia, of all places?
    ka: რატომ მაინცდამაინც საქართველო?
    speaker: them
  - id: about-georgia-08
    en: A friend recommended it.
    ka: მეგობარმა მირჩია.
  - id: about-georgia-09
    en: I'm interested in Georgian culture.
    ka: ქართული კულტურა მაინტერესებს.
  - id: about-georgia-10
    en: I came for the mountains.
    ka: მთების სანახავად ჩამოვედი.
  - id: about-georgia-11
    en: Where have you been so far?
    ka: სად ხარ ნამყოფი?
    speaker: them
    register: familiar
  - id: about-georgia-12
    en: I've been to Kakheti.
    ka: კახეთში ვარ ნამყოფი.
    pattern: about-georgia-been-to
  - id: about-georgia-13
    en: I've been to Svaneti.
    ka: სვანეთში ვარ ნამყოფი.
    pattern: about-georgia-been-to
  - id: about-georgia-14
    en: I've been to Batumi.
    ka: ბათუმში ვარ ნამყოფი.
    pattern: about-georgia-been-to
  - id: about-georgia-15
    en: I've been to Kazbegi.
    ka: ყაზბეგში ვარ ნამყოფი.
    pattern: about-georgia-been-to
  - id: about-georgia-16
    en: I've been to Kutaisi.
    ka: ქუთაისში ვარ ნამყოფი.
    pattern: about-georgia-been-to
  - id: about-georgia-17
    en: I haven't been there yet.
    ka: იქ ჯერ არ ვყოფილვარ.
  - id: about-georgia-18
    en: You really must see Racha.
    ka: რაჭა აუცილებლად უნდა ნახო.
    speaker: them
    register: familiar
  - id: about-georgia-19
    en: Which region are you from?
    ka: რომელი კუთხიდან ხარ?
    register: familiar
    note: კუთხე is literally "corner". Even people born in Tbilisi will name their family's region.
  - id: about-georgia-20
    en: Which dish did you like best?
    ka: რომელი კერძი მოგეწონა ყველაზე მეტად?
    speaker: them
    register: familiar
  - id: about-georgia-21
    en: My favourite dish is khinkali.
    ka: ჩემი საყვარელი კერძი ხინკალია.
  - id: about-georgia-22
    en: Have you tried our wine?
    ka: ჩვენი ღვინო გასინჯე?
    speaker: them
    register: familiar
  - id: about-georgia-23
    en: What's life like in your country?
    ka: თქვენთან როგორი ცხოვრებაა?
    speaker: them
    note: თქვენთან is plural here, "among your people", so friends say it too.
  - id: about-georgia-24
    en: Life is more expensive back home.
    ka: ჩვენთან ცხოვრება უფრო ძვირია.
  - id: about-georgia-25
    en: It rains more often back home.
    ka: ჩვენთან უფრო ხშირად წვიმს.
  - id: about-georgia-26
    en: I can't get used to the traffic here.
    ka: აქაურ მოძრაობას ვერ მივეჩვიე.
  - id: about-georgia-27
    en: The scenery is amazing.
    ka: საოცარი ბუნებაა.
  - id: about-georgia-31
    en: It's very beautiful.
    ka: ძალიან ლამაზია.
  - id: about-georgia-28
    en: I feel at home here.
    ka: აქ თავს შინაურულად ვგრძნობ.
  - id: about-georgia-29
    en: I don't want to leave any more.
    ka: აქედან წასვლა აღარ მინდა.
