title: Invited to a home
advice: An invitation for coffee often turns into a full meal, so arrive hungry. Bring a cake, chocolates or something from your own country; the host usually takes pride in supplying the wine.
search: [invitation, guest, host, visit, gift, present, dinner, house, flowers]
phrases:
  - id: invited-01
    en: Thank you for the invitation.
    ka: მადლობა მოპატიჟებისთვის.
  - id: invited-02
    en: I'd be glad to visit you.
    ka: სიამოვნებით გესტუმრებით.
  - id: invited-03
    en: This is a small present from me.
    ka: ეს პატარა საჩუქარია ჩემგან.
    note: Your host may put it aside to open later. That is no slight.
  - id: invited-04
    en: Come and be our guest tomorrow evening.
    ka: ხვალ საღამოს გვესტუმრეთ.
    speaker: them
  - id: invited-05
    en: I'm afraid I can't make it tomorrow.
    ka: სამწუხაროდ, ხვალ ვერ მოვახერხებ.
  - id: invited-06
    en: I'll definitely come another time.
    ka: სხვა დროს აუცილებლად მოვალ.
  - id: invited-07
    en: What time shall we come?
    ka: რომელ საათზე მოვიდეთ?
  - id: invited-08
    en: May I come with a friend?
    ka: შეიძლება მეგობართან ერთად მოვიდე?
  - id: invited-09
    en: What shall I bring?
    ka: რა წამოვიღო?
  - id: invited-10
    en: Nothing, just come.
    ka: არაფერი, უბრალოდ მობრძანდით.
    speaker: them
    note: Hosts always say this. Bring something small anyway.
  - id: invited-11
    en: Please don't go to much trouble.
    ka: ძალიან ნუ შეწუხდებით.
  - id: invited-12
    en: We're at your door.
    ka: თქვენს კართან ვართ.
  - id: invited-13
    en: Come in, come in!
    ka: მობრძანდით, მობრძანდით!
    speaker: them
  - id: invited-14
    en: Did you find us easily?
    ka: ადვილად მოგვაგენით?
    speaker: them
  - id: invited-15
    en: Shall I take my shoes off?
    ka: ფეხსაცმელი გავიხადო?
  - id: invited-16
    en: No, don't take them off.
    ka: არა, ნუ გაიხდით.
    speaker: them
  - id: invited-17
    en: Where shall I hang my jacket?
    ka: ქურთუკი სად დავკიდო?
  - id: invited-18
    en: These flowers are for you.
    ka: ეს ყვავილები თქვენთვისაა.
    note: An odd number of flowers is safest, as many people keep even numbers for funerals.
  - id: invited-19
    en: I've brought sweets for the children.
    ka: ბავშვებს ტკბილეული მოვუტანე.
  - id: invited-20
    en: I brought you this from my country.
    ka: ეს ჩემი ქვეყნიდან ჩამოგიტანეთ.
  - id: invited-21
    en: Oh, you shouldn't have!
    ka: რატომ შეწუხდით!
    speaker: them
    note: Literally "why did you trouble yourself". It is a thank-you and needs no answer.
  - id: invited-22
    en: Make yourself at home.
    ka: თავი ისე იგრძენით, როგორც საკუთარ სახლში.
    speaker: them
  - id: invited-23
    en: What a cosy home you have!
    ka: რა მყუდრო სახლი გაქვთ!
  - id: invited-24
    en: A guest is sent by God.
    ka: სტუმარი ღვთისაა.
    speaker: them
    note: A proverb, often the reply when you apologise for causing trouble.
