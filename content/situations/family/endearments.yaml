title: Terms of affection
advice: Georgians use endearments freely with family, friends and even customers, and most are not romantic. An elder may call a child by the elder's own title, so a grandmother calls her grandson "granny".
search: [darling, dear, sweetheart, honey, love, pet names, genatsvale, sheni chirime, blessing, affection]
phrases:
  - id: endearments-01
    en: My dear
    ka: გენაცვალე
    register: familiar
    note: Roughly "let me take your place" in any trouble. It suits anyone you are fond of.
  - id: endearments-02
    en: You dear thing
    ka: შენი ჭირიმე
    register: familiar
    note: Literally "your troubles on me". It also softens a request.
  - id: endearments-03
    en: My dear one
    ka: ჩემო კარგო
    register: familiar
    note: Literally "my good one". Say it to someone your own age or younger.
  - id: endearments-04
    en: My darling
    ka: ჩემო საყვარელო
    register: familiar
  - id: endearments-05
    en: My precious
    ka: ჩემო ძვირფასო
    register: familiar
  - id: endearments-06
    en: Light of my life
    ka: ჩემო სიცოცხლე
    register: familiar
  - id: endearments-07
    en: My joy
    ka: ჩემო სიხარულო
    register: familiar
  - id: endearments-08
    en: My treasure
    ka: ჩემო ოქრო
    register: familiar
  - id: endearments-09
    en: My sweet
    ka: ჩემო ტკბილო
    register: familiar
  - id: endearments-10
    en: My little one
    ka: ჩემო პატარავ
    register: familiar
  - id: endearments-11
    en: Come here, let me hug you.
    ka: მოდი, ჩაგეხუტო.
    register: familiar
  - id: endearments-12
    en: Come here, let me kiss you.
    ka: მოდი, გაკოცო.
    register: familiar
  - id: endearments-13
    en: You're so sweet!
    ka: რა საყვარელი ხარ!
    register: familiar
  - id: endearments-14
    en: Granny, I've missed you so much!
    ka: ბებო, როგორ მომენატრე!
    register: familiar
  - id: endearments-15
    en: You're like a mother to me.
    ka: დედასავით მყავხართ.
  - id: endearments-16
    en: You're spoiling me.
    ka: ძალიან მანებივრებთ.
  - id: endearments-17
    en: Are you hungry, love? (mother to child)
    ka: გშია, დედიკო?
    speaker: them
    register: familiar
    note: Literally "Are you hungry, Mummy?" The mother calls the child by her own title.
  - id: endearments-18
    en: Come to me, love. (father to child)
    ka: მოდი ჩემთან, მამიკო.
    speaker: them
    register: familiar
  - id: endearments-19
    en: Eat up, love. (grandmother to grandchild)
    ka: ჭამე, ბებო.
    speaker: them
    register: familiar
  - id: endearments-20
    en: Granny adores you!
    ka: ბებია გენაცვალოს!
    speaker: them
    register: familiar
  - id: endearments-21
    en: I love you to bits!
    ka: შენ შემოგევლე!
    speaker: them
    register: familiar
    note: Literally "let me circle you", to draw any harm away.
  - id: endearments-22
    en: Bless you, child!
    ka: გაიხარე, შვილო!
    speaker: them
    register: familiar
    note: Literally "rejoice". It is a common way for an elder to thank you.
  - id: endearments-23
    en: May you grow up big and strong, my boy!
    ka: დიდი ბიჭი გაიზარდე!
    speaker: them
    register: familiar
  - id: endearments-24
    en: May God protect you.
    ka: ღმერთი გფარავდეს.
    speaker: them
    register: familiar
  - id: endearments-25
    en: May God give you a long life.
    ka: ღმერთმა დიდხანს გაცოცხლოთ.
