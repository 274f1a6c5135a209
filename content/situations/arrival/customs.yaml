title: Customs
advice: Check the current rules for your medicines before you travel, and carry them in their own boxes with the prescription. If you buy a painting or an antique, ask the seller about export papers.
search: [declare, declaration, duty, medication, prescription, cash, drone, export, wine, antiques]
patterns:
  - id: customs-take-out
    en: Can I take ___ out of the country?
    ka: ___ გატანა შეიძლება?
phrases:
  - id: customs-01
    en: I have nothing to declare.
    ka: დასადეკლარირებელი არაფერი მაქვს.
  - id: customs-02
    en: These are my own medicines.
    ka: ეს ჩემი წამლებია.
  - id: customs-03
    en: Do I need to declare this?
    ka: ამის დეკლარირება საჭიროა?
  - id: customs-04
    en: Customs control
    ka: საბაჟო კონტროლი
    speaker: them
  - id: customs-05
    en: Where is the red channel?
    ka: წითელი დერეფანი სად არის?
    note: Literally "the red corridor"; the green one is მწვანე დერეფანი.
  - id: customs-06
    en: Is this your bag?
    ka: ეს ჩანთა თქვენია?
    speaker: them
  - id: customs-07
    en: Open the suitcase, please.
    ka: ჩემოდანი გახსენით, თუ შეიძლება.
    senses: { თუ: tu-if }
    speaker: them
  - id: customs-08
    en: It's only personal belongings.
    ka: მხოლოდ პირადი ნივთებია.
  - id: customs-09
    en: These are presents.
    ka: ეს საჩუქრებია.
  - id: customs-10
    en: Do you have any medication?
    ka: მედიკამენტები ხომ არ გაქვთ?
    speaker: them
    note: ხომ არ only softens the question. Answer კი if you have some.
  - id: customs-11
    en: Show me the prescription.
    ka: რეცეპტი მაჩვენეთ.
    speaker: them
  - id: customs-12
    en: Here are the prescription and a doctor's letter.
    ka: აი, რეცეპტი და ექიმის ცნობა.
    senses: { და: da-and }
  - id: customs-13
    en: I have a translation too.
    ka: თარგმანიც მაქვს.
  - id: customs-14
    en: It's a month's supply.
    ka: ერთი თვის მარაგია.
  - id: customs-15
    en: How much cash do you have?
    ka: ნაღდი ფული რამდენი გაქვთ?
    speaker: them
  - id: customs-16
    en: I have a thousand euros.
    ka: ათასი ევრო მაქვს.
  - id: customs-17
    en: I have a drone with me.
    ka: თან დრონი მაქვს.
  - id: customs-18
    en: It isn't for sale.
    ka: გასაყიდი არ არის.
  - id: customs-19
    en: Fill in a declaration.
    ka: დეკლარაცია შეავსეთ.
    speaker: them
  - id: customs-20
    en: Do I have to pay duty?
    ka: განბაჟება მომიწევს?
  - id: customs-21
    en: How many bottles can I take out?
    ka: რამდენი ბოთლის გატანა შემიძლია?
    note: გატანა is taking something out of the country; bringing it in is შემოტანა.
  - id: customs-22
    en: This needs a permit.
    ka: ამას ნებართვა სჭირდება.
    speaker: them
  - id: customs-23
    en: It's new, not an antique.
    ka: ახალია, ანტიკვარული არ არის.
  - id: customs-24
    en: I bought it from the artist.
    ka: მხატვრისგან ვიყიდე.
  - id: customs-25
    en: When will you give it back to me?
    ka: როდის დამიბრუნებთ?
  - id: customs-26
    en: Can I take wine out of the country?
    ka: ღვინის გატანა შეიძლება?
    pattern: customs-take-out
  - id: customs-27
    en: Can I take chacha out of the country?
    ka: ჭაჭის გატანა შეიძლება?
    pattern: customs-take-out
  - id: customs-28
    en: Can I take a painting out of the country?
    ka: ნახატის გატანა შეიძლება?
    pattern: customs-take-out
  - id: customs-29
    en: Can I take a carpet out of the country?
    ka: ხალიჩის გატანა შეიძლება?
    pattern: customs-take-out
  - id: customs-30
    en: Can I take cheese out of the country?
    ka: ყველის გატანა შეიძლება?
    pattern: customs-take-out
