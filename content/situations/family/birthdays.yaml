title: Birthdays and congratulations
advice: "One verb covers every happy occasion: გილოცავ to a friend, and გილოცავთ to an elder or a group. The person with the birthday usually hosts and pays."
search: [birthday, congratulations, gilotsav, name day, present, gift, housewarming, new job, exam, wishes, party]
phrases:
  - id: birthdays-01
    en: Happy birthday!
    ka: გილოცავ დაბადების დღეს!
    senses: { დღეს: dghe }
    register: familiar
  - id: birthdays-02
    en: Happy birthday! (to an elder)
    ka: გილოცავთ დაბადების დღეს!
    senses: { დღეს: dghe }
    register: polite
  - id: birthdays-03
    en: Congratulations!
    ka: გილოცავ!
    register: familiar
  - id: birthdays-04
    en: Many happy returns!
    ka: მრავალს დაესწარი!
    register: familiar
    note: Literally "attend many". It suits any day that comes round each year.
  - id: birthdays-05
    en: I wish you all the very best.
    ka: ყოველივე საუკეთესოს გისურვებ.
    register: familiar
  - id: birthdays-06
    en: I wish you health and a long life.
    ka: ჯანმრთელობას და დიდხანს სიცოცხლეს გისურვებთ.
    senses: { და: da-and }
  - id: birthdays-07
    en: May all your dreams come true!
    ka: ყველა ოცნება აგიხდეს!
    register: familiar
  - id: birthdays-08
    en: Thank you for remembering me.
    ka: მადლობა, რომ გაგახსენდი.
    speaker: them
    register: familiar
  - id: birthdays-09
    en: Thank you for your good wishes.
    ka: მადლობა მოლოცვისთვის.
  - id: birthdays-10
    en: How old are you now?
    ka: რამდენი წლის გახდი?
    register: familiar
  - id: birthdays-11
    en: I've turned thirty.
    ka: ოცდაათი წლის გავხდი.
    speaker: them
  - id: birthdays-12
    en: Where are you celebrating?
    ka: სად აღნიშნავ?
    register: familiar
  - id: birthdays-13
    en: I'm inviting you to my birthday party.
    ka: დაბადების დღეზე გეპატიჟები.
    speaker: them
    register: familiar
  - id: birthdays-14
    en: This present is from us. I hope you like it.
    ka: ეს საჩუქარი ჩვენგანაა. იმედია, მოგეწონება.
    register: familiar
    note: A present may be put aside and opened later; no slight is meant.
  - id: birthdays-15
    en: You shouldn't have!
    ka: რატომ შეწუხდი!
    speaker: them
    register: familiar
  - id: birthdays-16
    en: Make a wish and blow out the candles!
    ka: სურვილი ჩაიფიქრე და სანთლები ჩააქრე!
    senses: { და: da-and }
    register: familiar
  - id: birthdays-17
    en: Here's to the birthday boy or girl!
    ka: იუბილარს გაუმარჯოს!
    speaker: them
  - id: birthdays-18
    en: Sorry my good wishes are late.
    ka: ბოდიში, დაგვიანებით გილოცავ.
    register: familiar
  - id: birthdays-19
    en: Today is my name day.
    ka: დღეს ჩემი ანგელოზის დღეა.
    senses: { დღეს: dghes }
    speaker: them
  - id: birthdays-20
    en: Happy name day!
    ka: ანგელოზის დღეს გილოცავ!
    senses: { დღეს: dghe }
    register: familiar
    note: Literally "angel's day", the feast of the saint whose name the person bears.
  - id: birthdays-21
    en: Congratulations on your new flat!
    ka: ახალ ბინას გილოცავთ!
  - id: birthdays-22
    en: Enjoy it in good health!
    ka: მშვიდობაში!
    note: Literally "in peace". Said about a new home, a car or anything just bought.
  - id: birthdays-23
    en: Congratulations on your new job!
    ka: ახალ სამსახურს გილოცავ!
    register: familiar
  - id: birthdays-24
    en: I passed the exam!
    ka: გამოცდა ჩავაბარე!
    speaker: them
  - id: birthdays-25
    en: Well done, I'm proud of you!
    ka: ყოჩაღ, შენით ვამაყობ!
    register: familiar
