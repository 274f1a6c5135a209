title: Texting and group chats
advice: Many people type Georgian in Latin letters, following the keyboard rather than the sound. Read w as წ or ჭ, y as ყ, x as ხ, q as ქ and c as ც.
search: [text, message, chat, whatsapp, messenger, facebook, instagram, contact, location, voice note, sms]
phrases:
  - id: texting-01
    en: Give me your number.
    ka: შენი ნომერი მომეცი.
    register: familiar
    note: A plain command is not rude between friends.
  - id: texting-02
    en: Text me.
    ka: მომწერე.
    register: familiar
    note: Typed as momwere.
  - id: texting-03
    en: Send me your location.
    ka: ლოკაცია ჩამიგდე.
    register: familiar
    note: Literally "drop me the location". Typed as lokacia chamigde.
  - id: texting-04
    en: Are you on Facebook?
    ka: ფეისბუქი გაქვს?
    speaker: them
    register: familiar
  - id: texting-05
    en: Add me on Instagram.
    ka: ინსტაგრამზე დამამატე.
    register: familiar
  - id: texting-06
    en: I'll message you on WhatsApp.
    ka: ვოთსაპზე მოგწერ.
    register: familiar
  - id: texting-07
    en: I'll ring you so you can save my number.
    ka: დაგირეკავ და ნომერი შეინახე.
    senses: { და: da-and }
    speaker: them
    register: familiar
  - id: texting-08
    en: Add me to the group.
    ka: ჯგუფში დამამატე.
    register: familiar
  - id: texting-09
    en: What are you up to?
    ka: რას შვრები?
    speaker: them
    register: familiar
    note: Often typed as ras shvebi.
  - id: texting-10
    en: Where are you all?
    ka: სად ხართ, ხალხო?
    speaker: them
    register: familiar
    note: Typed as sad xart xalxo.
  - id: texting-11
    en: OK, got it.
    ka: კაი, გავიგე.
    register: familiar
  - id: texting-12
    en: Dunno, we'll see.
    ka: რავი, ვნახოთ.
    speaker: them
    register: familiar
    note: რავი is a clipped რა ვიცი. Typed as ravi vnaxot.
  - id: texting-13
    en: I can't talk now.
    ka: ახლა ვერ ვლაპარაკობ.
  - id: texting-14
    en: I'll text you later.
    ka: მერე მოგწერ.
    register: familiar
  - id: texting-15
    en: Why aren't you answering me?
    ka: რატომ არ მპასუხობ?
    speaker: them
    register: familiar
  - id: texting-16
    en: Sorry, I've only just seen this.
    ka: ბოდიში, ახლა ვნახე.
  - id: texting-17
    en: Did you get my message?
    ka: ჩემი მესიჯი მოგივიდა?
    register: familiar
  - id: texting-18
    en: Write to me in Georgian letters.
    ka: ქართული ასოებით მომწერე.
    register: familiar
  - id: texting-19
    en: I find it hard to read in Latin letters.
    ka: ლათინური ასოებით კითხვა მიჭირს.
  - id: texting-20
    en: I'll record you a voice note.
    ka: ხმოვანს ჩაგიწერ.
    speaker: them
    register: familiar
  - id: texting-21
    en: I can't listen right now.
    ka: ახლა ვერ მოვუსმენ.
  - id: texting-22
    en: Send me the photos.
    ka: ფოტოები გამომიგზავნე.
    register: familiar
  - id: texting-23
    en: Put the link in the chat.
    ka: ლინკი ჩატში ჩააგდე.
    register: familiar
  - id: texting-24
    en: I sent you that by accident.
    ka: შემთხვევით გამოგიგზავნე.
    register: familiar
  - id: texting-25
    en: Text me when you get home.
    ka: სახლში რომ მიხვალ, მომწერე.
    register: familiar
