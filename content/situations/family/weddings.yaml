title: Weddings
advice: Money in an envelope is the usual present; ask a relative how much and whom to hand it to. Guests stand during the church ceremony, where women usually cover their heads, and the feast runs late.
search: [wedding, marriage, engagement, bride, groom, best man, maid of honour, maid of honor, mejvare, gift, reception]
phrases:
  - id: weddings-01
    en: Congratulations, I wish you happiness!
    ka: გილოცავთ, ბედნიერებას გისურვებთ!
  - id: weddings-02
    en: May you grow old happily together!
    ka: ტკბილად შეაბერდით ერთმანეთს!
    note: The classic wish for a couple, literally "grow old sweetly with each other".
  - id: weddings-03
    en: Who should I give the envelope to?
    ka: კონვერტი ვის გადავცე?
  - id: weddings-04
    en: We've got engaged!
    ka: დავინიშნეთ!
    speaker: them
  - id: weddings-05
    en: Congratulations on your engagement!
    ka: ნიშნობას გილოცავთ!
  - id: weddings-06
    en: Nino is getting married.
    ka: ნინო თხოვდება.
    speaker: them
    note: This verb is used only of a woman.
  - id: weddings-07
    en: Giorgi is getting married.
    ka: გიორგის ცოლი მოჰყავს.
    speaker: them
    note: Used only of a man, literally "is bringing a wife".
  - id: weddings-08
    en: When is your wedding?
    ka: ქორწილი როდის გაქვთ?
  - id: weddings-09
    en: We'd like to invite you to our wedding.
    ka: ქორწილში გეპატიჟებით.
    speaker: them
  - id: weddings-10
    en: How many guests will you have?
    ka: რამდენი სტუმარი გეყოლებათ?
  - id: weddings-11
    en: What should I wear to the wedding?
    ka: ქორწილში რა ჩავიცვა?
  - id: weddings-12
    en: How much money do people usually give?
    ka: ჩვეულებრივ, რამდენ ფულს ჩუქნიან?
  - id: weddings-13
    en: Which church is the ceremony in?
    ka: ჯვრისწერა რომელ ეკლესიაშია?
    note: ჯვრისწერა is the church ceremony, ხელის მოწერა the civil one and ქორწილი the feast.
  - id: weddings-14
    en: We're having the civil ceremony first.
    ka: ჯერ ხელს მოვაწერთ.
    speaker: them
    note: Literally "first we'll sign".
  - id: weddings-15
    en: After the church we're going to the restaurant.
    ka: ჯვრისწერის შემდეგ რესტორანში მივდივართ.
    senses: { შემდეგ: shemdeg }
    speaker: them
  - id: weddings-16
    en: Who is the best man?
    ka: სიძის მეჯვარე ვინ არის?
    note: Bride and groom each have a მეჯვარე, so the word also means maid of honour.
  - id: weddings-17
    en: Will you be my best man or maid of honour?
    ka: ჩემი მეჯვარე იქნები?
    register: familiar
  - id: weddings-18
    en: Are you on the bride's side or the groom's?
    ka: პატარძლის მხრიდან ხართ თუ სიძის?
    senses: { თუ: tu-or }
    speaker: them
  - id: weddings-19
    en: I'm a friend of the bride.
    ka: პატარძლის მეგობარი ვარ.
  - id: weddings-20
    en: I'm a relative of the groom.
    ka: სიძის ნათესავი ვარ.
  - id: weddings-21
    en: The bride and groom are coming!
    ka: ნეფე-პატარძალი მოდის!
    speaker: them
  - id: weddings-22
    en: What a beautiful bride!
    ka: რა ლამაზი პატარძალია!
  - id: weddings-23
    en: You make a lovely couple.
    ka: ძალიან უხდებით ერთმანეთს.
  - id: weddings-24
    en: Why do they break a plate?
    ka: თეფშს რატომ ტეხენ?
    note: The couple often stamp on a plate at the threshold for luck.
  - id: weddings-25
    en: May your family grow!
    ka: გამრავლდით!
