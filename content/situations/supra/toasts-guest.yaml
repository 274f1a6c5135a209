title: Your own toast as a guest
advice: "Ask the tamada first, then stand and join three or four of these lines: an opening, a thank-you, a wish and a closing გაუმარჯოს. Save the toast to the tamada for last, as it signals that the feast is ending."
search: [speech, toast, thanks, host, hostess, household, wish, cheers, guest]
patterns:
  - id: toasts-guest-i-wish-you
    en: I wish you all ___.
    ka: ყველას ___ გისურვებთ.
phrases:
  - id: toasts-guest-01
    en: I'd like to say thank you.
    ka: მინდა მადლობა გადაგიხადოთ.
  - id: toasts-guest-02
    en: It's a great honour to be here.
    ka: აქ ყოფნა დიდი პატივია.
  - id: toasts-guest-03
    en: To this household!
    ka: ამ ოჯახს გაუმარჯოს!
  - id: toasts-guest-04
    en: Now let's hear from our guest.
    ka: ახლა სტუმარს მოვუსმინოთ.
    speaker: them
  - id: toasts-guest-05
    en: Dear hosts!
    ka: ძვირფასო მასპინძლებო!
  - id: toasts-guest-06
    en: I'll try to say it in Georgian.
    ka: ვეცდები, ქართულად ვთქვა.
  - id: toasts-guest-07
    en: Forgive my mistakes.
    ka: შეცდომები მაპატიეთ.
  - id: toasts-guest-08
    en: Go ahead, we're listening.
    ka: ბრძანეთ, გისმენთ.
    speaker: them
  - id: toasts-guest-09
    en: I'll carry on in English.
    ka: ინგლისურად გავაგრძელებ.
  - id: toasts-guest-10
    en: You speak and I'll translate.
    ka: თქვენ თქვით, მე გადავთარგმნი.
    speaker: them
  - id: toasts-guest-11
    en: You've welcomed me so warmly.
    ka: ძალიან თბილად მიმიღეთ.
  - id: toasts-guest-12
    en: I feel at home with you.
    ka: თქვენთან თავს შინაურად ვგრძნობ.
  - id: toasts-guest-13
    en: I came as a guest and leave as a friend.
    ka: სტუმრად მოვედი და მეგობრად მივდივარ.
    senses: { და: da-and }
  - id: toasts-guest-14
    en: You have made me love Georgia.
    ka: თქვენ საქართველო შემაყვარეთ.
  - id: toasts-guest-15
    en: I'll never forget this day.
    ka: ეს დღე არასდროს დამავიწყდება.
  - id: toasts-guest-16
    en: With this glass I'd like to bless you.
    ka: ამ ჭიქით მინდა დაგლოცოთ.
    note: At the table, to bless someone simply means to toast them. It need not be religious.
  - id: toasts-guest-17
    en: I wish you all happiness.
    ka: ყველას ბედნიერებას გისურვებთ.
    pattern: toasts-guest-i-wish-you
  - id: toasts-guest-18
    en: I wish you all good health.
    ka: ყველას ჯანმრთელობას გისურვებთ.
    pattern: toasts-guest-i-wish-you
  - id: toasts-guest-19
    en: I wish you all joy.
    ka: ყველას სიხარულს გისურვებთ.
    pattern: toasts-guest-i-wish-you
  - id: toasts-guest-20
    en: I wish you all peace.
    ka: ყველას მშვიდობას გისურვებთ.
    pattern: toasts-guest-i-wish-you
  - id: toasts-guest-21
    en: I wish you all long life.
    ka: ყველას დღეგრძელობას გისურვებთ.
    pattern: toasts-guest-i-wish-you
  - id: toasts-guest-22
    en: May your home never lack plenty!
    ka: ბარაქა არ მოკლებოდეს თქვენს ოჯახს!
    note: "ბარაქა is abundance seen as a blessing: a full table, cellar and harvest."
  - id: toasts-guest-23
    en: To our host!
    ka: ჩვენს მასპინძელს გაუმარჯოს!
  - id: toasts-guest-24
    en: To the lady of the house!
    ka: დიასახლისს გაუმარჯოს!
    note: If she is in the kitchen, wait until she has been called in to hear it.
  - id: toasts-guest-25
    en: You've led the table wonderfully.
    ka: სუფრას შესანიშნავად გაუძეხით.
  - id: toasts-guest-26
    en: To the toastmaster!
    ka: თამადას გაუმარჯოს!
    note: Said too early, this suggests that you want the feast to end.
  - id: toasts-guest-27
    en: What a fine toast that was!
    ka: რა კარგი სადღეგრძელო იყო!
    speaker: them
  - id: toasts-guest-28
    en: You're a real Georgian now!
    ka: უკვე ნამდვილი ქართველი ხართ!
    speaker: them
