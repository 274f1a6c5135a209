title: Dating and love
advice: Meeting the family is often taken as a sign of serious intent. Couples tend to be reserved in public outside the big cities, and same-sex couples can meet hostility anywhere.
search: [date, romance, flirt, love, boyfriend, girlfriend, kiss, consent, compliment, break up]
phrases:
  - id: dating-01
    en: I like you.
    ka: მომწონხარ.
    register: familiar
    note: Heard as romantic interest, not as simple friendliness.
  - id: dating-02
    en: I love you.
    ka: მიყვარხარ.
    register: familiar
  - id: dating-03
    en: I miss you.
    ka: მენატრები.
    register: familiar
    note: Also said to friends and family.
  - id: dating-04
    en: Are you seeing anyone?
    ka: ვინმეს ხვდები?
    register: familiar
  - id: dating-05
    en: I'm not seeing anyone.
    ka: არავის ვხვდები.
    speaker: them
  - id: dating-06
    en: Can I take you out for a coffee?
    ka: შეიძლება, ყავაზე დაგპატიჟო?
    register: familiar
    note: This verb implies that you will pay.
  - id: dating-07
    en: Is this a date?
    ka: ეს პაემანია?
    speaker: them
  - id: dating-08
    en: You're very beautiful.
    ka: ძალიან ლამაზი ხარ.
    register: familiar
  - id: dating-09
    en: You're very handsome.
    ka: ძალიან სიმპათიური ხარ.
    register: familiar
    note: სიმპათიური means good-looking, not sympathetic.
  - id: dating-10
    en: You have a lovely smile.
    ka: ლამაზი ღიმილი გაქვს.
    register: familiar
  - id: dating-11
    en: I feel good with you.
    ka: შენთან თავს კარგად ვგრძნობ.
    register: familiar
  - id: dating-12
    en: Shall I walk you home?
    ka: სახლამდე მიგაცილო?
    speaker: them
    register: familiar
  - id: dating-13
    en: May I kiss you?
    ka: შეიძლება, გაკოცო?
    register: familiar
  - id: dating-14
    en: Do you want this too?
    ka: შენც გინდა?
    register: familiar
  - id: dating-15
    en: Yes, I want to as well.
    ka: კი, მეც მინდა.
    senses: { კი: ki-yes }
  - id: dating-16
    en: Let's not rush.
    ka: ნუ ვიჩქარებთ.
  - id: dating-17
    en: I'm not ready yet.
    ka: ჯერ მზად არ ვარ.
    speaker: them
  - id: dating-18
    en: Stop, I don't want to.
    ka: გაჩერდი, არ მინდა.
    register: familiar
  - id: dating-19
    en: Only with a condom.
    ka: მხოლოდ პრეზერვატივით.
  - id: dating-20
    en: When will I see you again?
    ka: კიდევ როდის გნახავ?
    speaker: them
    register: familiar
  - id: dating-21
    en: I've fallen in love with you.
    ka: შემიყვარდი.
    register: familiar
  - id: dating-22
    en: I love you too.
    ka: მეც მიყვარხარ.
    speaker: them
    register: familiar
  - id: dating-23
    en: We're a couple.
    ka: შეყვარებულები ვართ.
    note: Introduce a partner as შეყვარებული. As a noun, საყვარელი suggests an affair.
  - id: dating-24
    en: Let's just be friends.
    ka: მოდი, უბრალოდ ვიმეგობროთ.
    register: familiar
  - id: dating-25
    en: I think we should break up.
    ka: მგონი, უნდა დავშორდეთ.
