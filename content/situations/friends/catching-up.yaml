title: Catching up
advice: Friends usually greet each other with one kiss on the cheek, men included. Ask after the family before you get to your own news.
search: [news, friend, reunion, regards, chat, gossip, what's up, long time]
phrases:
  - id: catching-up-01
    en: What's new?
    ka: რა არის ახალი?
  - id: catching-up-02
    en: Long time no see!
    ka: რამდენი ხანია, არ მინახიხარ!
    register: familiar
  - id: catching-up-03
    en: How's it going?
    ka: რავა ხარ?
    register: familiar
    note: A western Georgian form of როგორ ხარ, used playfully all over the country.
  - id: catching-up-04
    en: How are your people?
    ka: შენები როგორ არიან?
    register: familiar
    note: Literally "yours", meaning the whole family.
  - id: catching-up-05
    en: Look who it is!
    ka: ამას ვის ვხედავ!
    speaker: them
  - id: catching-up-06
    en: Where did you disappear to?
    ka: სად დაიკარგე?
    speaker: them
    register: familiar
    note: A fond reproach, heard after as little as a week apart.
  - id: catching-up-07
    en: I've been very busy.
    ka: ბევრი საქმე მქონდა.
  - id: catching-up-08
    en: I've been away.
    ka: წასული ვიყავი.
  - id: catching-up-09
    en: When did you arrive?
    ka: როდის ჩამოხვედი?
    speaker: them
    register: familiar
  - id: catching-up-10
    en: I got back last week.
    ka: წინა კვირას დავბრუნდი.
    senses: { კვირას: kvira-week }
  - id: catching-up-11
    en: What's happening with you?
    ka: შენკენ რა ხდება?
    speaker: them
    register: familiar
  - id: catching-up-12
    en: Nothing, same as ever.
    ka: არაფერი, ძველებურად.
  - id: catching-up-13
    en: Oh, getting by.
    ka: ვარ რა, ნელ-ნელა.
    register: familiar
    note: Literally "I am, slowly-slowly". An ordinary answer, not a complaint.
  - id: catching-up-14
    en: You haven't changed at all.
    ka: საერთოდ არ შეცვლილხარ.
    register: familiar
  - id: catching-up-15
    en: You're looking well.
    ka: კარგად გამოიყურები.
    register: familiar
  - id: catching-up-16
    en: I was thinking of you yesterday.
    ka: გუშინ გამახსენდი.
    register: familiar
  - id: catching-up-17
    en: I've got so much to tell you!
    ka: იმდენი რამე მაქვს მოსაყოლი!
  - id: catching-up-18
    en: Come on, tell me!
    ka: აბა, მომიყევი!
    speaker: them
    register: familiar
  - id: catching-up-19
    en: I've got good news.
    ka: კარგი ამბავი მაქვს.
  - id: catching-up-20
    en: I've moved to a new flat.
    ka: ახალ ბინაში გადავედი.
  - id: catching-up-21
    en: What's the news of Giorgi?
    ka: გიორგისგან რა ისმის?
  - id: catching-up-22
    en: Nino sends her regards.
    ka: ნინომ მოგიკითხა.
    speaker: them
    register: familiar
  - id: catching-up-23
    en: Give my regards to your family.
    ka: შენები მომიკითხე.
    register: familiar
  - id: catching-up-24
    en: I'll be sure to pass it on.
    ka: აუცილებლად გადავცემ.
  - id: catching-up-25
    en: We should see each other more often.
    ka: უფრო ხშირად უნდა ვნახოთ ერთმანეთი.
