title: Easter and feast days
advice: Orthodox Easter often falls later than Western Easter, and families visit their graves then, especially on the Monday. From Easter night, "Christ is risen" takes the place of hello.
search: [easter, red eggs, paska, lent, holiday, saint, giorgoba, mariamoba, tbilisoba, festival, orthodox]
patterns:
  - id: easter-happy-feast
    en: Happy ___!
    ka: ___ გილოცავთ!
phrases:
  - id: easter-01
    en: Christ is risen!
    ka: ქრისტე აღსდგა!
    note: The greeting keeps this old church form; the modern spelling is აღდგა.
  - id: easter-02
    en: He is risen indeed!
    ka: ჭეშმარიტად აღსდგა!
    note: The set answer, often shortened to its first word.
  - id: easter-03
    en: When is Easter this year?
    ka: წელს აღდგომა როდის არის?
    senses: { წელს: tseli-year }
  - id: easter-04
    en: Are you keeping the fast?
    ka: მარხვას ინახავ?
    speaker: them
    register: familiar
  - id: easter-05
    en: Tomorrow is Palm Sunday.
    ka: ხვალ ბზობაა.
    speaker: them
    note: Named after ბზა, the box sprigs that are blessed instead of palms.
  - id: easter-06
    en: When do we dye the eggs?
    ka: კვერცხებს როდის შევღებავთ?
  - id: easter-07
    en: On Good Friday.
    ka: წითელ პარასკევს.
    speaker: them
    note: Literally "on Red Friday".
  - id: easter-08
    en: What do you dye the eggs with?
    ka: კვერცხებს რით ღებავთ?
  - id: easter-09
    en: With madder root and onion skins.
    ka: ენდროთი და ხახვის ფურცლებით.
    senses: { და: da-and }
    speaker: them
  - id: easter-10
    en: Are you going to the all-night service?
    ka: ღამისთევაზე მიდიხართ?
  - id: easter-11
    en: May I come with you?
    ka: შეიძლება მეც წამოგყვეთ?
  - id: easter-12
    en: Choose a red egg.
    ka: წითელი კვერცხი აირჩიე.
    speaker: them
    register: familiar
  - id: easter-13
    en: Come on, let's crack eggs!
    ka: მოდი, კვერცხები გავტეხოთ!
    register: familiar
    note: Two people knock their eggs together, and the unbroken one wins.
  - id: easter-14
    en: Mine has cracked!
    ka: ჩემი გატყდა!
  - id: easter-15
    en: Did you bake the paska yourself?
    ka: პასკა თქვენ გამოაცხვეთ?
    note: პასკა is a tall, sweet Easter bread with raisins.
  - id: easter-16
    en: We're visiting the graves on Monday.
    ka: ორშაბათს საფლავებზე გავდივართ.
    speaker: them
  - id: easter-17
    en: Shall I put the egg on the grave?
    ka: კვერცხი საფლავზე დავდო?
  - id: easter-18
    en: What feast day is it today?
    ka: დღეს რა დღესასწაულია?
    senses: { დღეს: dghes }
  - id: easter-19
    en: It's St George's Day today.
    ka: დღეს გიორგობაა.
    senses: { დღეს: dghes }
    speaker: them
    note: It is kept twice, on 6 May and 23 November. Congratulate every Giorgi you know.
  - id: easter-20
    en: How do you celebrate this day?
    ka: ამ დღეს როგორ აღნიშნავთ?
    senses: { დღეს: dghe }
  - id: easter-21
    en: St Mary's Day is at the end of August.
    ka: მარიამობა აგვისტოს ბოლოსაა.
    speaker: them
  - id: easter-22
    en: When is your village's feast day?
    ka: თქვენი სოფლის დღეობა როდის არის?
  - id: easter-23
    en: Shall we go to the Tbilisoba festival?
    ka: თბილისობაზე ხომ არ წავიდეთ?
  - id: easter-24
    en: Is tomorrow a day off?
    ka: ხვალ დასვენების დღეა?
  - id: easter-25
    en: Happy Easter!
    ka: აღდგომას გილოცავთ!
    pattern: easter-happy-feast
  - id: easter-26
    en: Happy St George's Day!
    ka: გიორგობას გილოცავთ!
    pattern: easter-happy-feast
  - id: easter-27
    en: Happy St Mary's Day!
    ka: მარიამობას გილოცავთ!
    pattern: easter-happy-feast
  - id: easter-28
    en: Happy St Nino's Day!
    ka: ნინოობას გილოცავთ!
    pattern: easter-happy-feast
  - id: easter-29
    en: Happy Epiphany!
    ka: ნათლისღებას გილოცავთ!
    pattern: easter-happy-feast
  - id: easter-30
    en: Happy Tbilisoba!
    ka: თბილისობას გილოცავთ!
    pattern: easter-happy-feast
