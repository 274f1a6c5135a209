title: Passport control
advice: Keep your address, return ticket and insurance policy where you can show them without an internet connection. Check that your passport has been stamped before you leave the desk.
search: [immigration, border, visa, entry, stamp, insurance, officer, airport, arrivals]
patterns:
  - id: passport-here-is-my
    en: Here is my ___.
    ka: აი, ჩემი ___.
phrases:
  - id: passport-01
    en: I'm here on holiday.
    ka: დასასვენებლად ჩამოვედი.
    note: Literally "I came to rest".
  - id: passport-02
    en: I'm staying for two weeks.
    ka: ორი კვირით ვრჩები.
  - id: passport-03
    en: I'll be staying at this address.
    ka: ამ მისამართზე ვიცხოვრებ.
  - id: passport-04
    en: Passport control
    ka: საპასპორტო კონტროლი
    speaker: them
  - id: passport-05
    en: Which is the queue for foreigners?
    ka: უცხოელების რიგი რომელია?
  - id: passport-06
    en: We're travelling together.
    ka: ერთად ვმოგზაურობთ.
  - id: passport-07
    en: Your passport, please.
    ka: თქვენი პასპორტი, თუ შეიძლება.
    senses: { თუ: tu-if }
    speaker: them
  - id: passport-08
    en: Look at the camera.
    ka: კამერას შეხედეთ.
    speaker: them
  - id: passport-09
    en: Where have you flown from?
    ka: საიდან ჩამოფრინდით?
    speaker: them
  - id: passport-10
    en: I flew in from London.
    ka: ლონდონიდან ჩამოვფრინდი.
  - id: passport-11
    en: What is the purpose of your visit?
    ka: რა მიზნით ჩამოხვედით?
    speaker: them
  - id: passport-12
    en: I'm on a business trip.
    ka: მივლინებაში ვარ.
  - id: passport-13
    en: I'm visiting relatives.
    ka: ნათესავებთან ჩამოვედი.
    note: For friends, say მეგობრებთან.
  - id: passport-14
    en: I've been here before.
    ka: აქ ადრეც ვყოფილვარ.
  - id: passport-15
    en: How long are you staying?
    ka: რამდენი ხნით რჩებით?
    speaker: them
    note: The answer takes the same ending, as in ათი დღით, "for ten days".
  - id: passport-16
    en: I'm staying for a month.
    ka: ერთი თვით ვრჩები.
  - id: passport-17
    en: Where will you be staying?
    ka: სად იცხოვრებთ?
    speaker: them
  - id: passport-18
    en: I have a hotel booked.
    ka: სასტუმრო დაჯავშნილი მაქვს.
  - id: passport-19
    en: Do you have travel insurance?
    ka: სამოგზაურო დაზღვევა გაქვთ?
    speaker: them
  - id: passport-20
    en: The policy is on my phone.
    ka: პოლისი ტელეფონში მაქვს.
    note: პოლისი is an insurance policy; the police are პოლიცია.
  - id: passport-21
    en: Do you have a return ticket?
    ka: უკან დასაბრუნებელი ბილეთი გაქვთ?
    speaker: them
  - id: passport-22
    en: I haven't bought a ticket yet.
    ka: ბილეთი ჯერ არ მიყიდია.
  - id: passport-23
    en: I have dual citizenship.
    ka: ორმაგი მოქალაქეობა მაქვს.
  - id: passport-24
    en: Why aren't you letting me in?
    ka: რატომ არ მიშვებთ?
  - id: passport-25
    en: Welcome to Georgia!
    ka: კეთილი იყოს თქვენი მობრძანება საქართველოში!
    speaker: them
    register: polite
  - id: passport-26
    en: Here is my passport.
    ka: აი, ჩემი პასპორტი.
    pattern: passport-here-is-my
  - id: passport-27
    en: Here is my insurance.
    ka: აი, ჩემი დაზღვევა.
    pattern: passport-here-is-my
  - id: passport-28
    en: Here is my ticket.
    ka: აი, ჩემი ბილეთი.
    pattern: passport-here-is-my
  - id: passport-29
    en: Here is my visa.
    ka: აი, ჩემი ვიზა.
    pattern: passport-here-is-my
  - id: passport-30
    en: Here is my booking.
    ka: აი, ჩემი ჯავშანი.
    pattern: passport-here-is-my
