title: Please, thanks and sorry
advice: Use უკაცრავად before you trouble someone and ბოდიში once you have. The polite verb ending already carries the courtesy, so Georgians say "please" less often than English speakers do.
search: [thank you, thanks, please, sorry, excuse me, pardon, apologise, apologize, you're welcome, manners]
phrases:
  - id: courtesy-01
    en: Thank you.
    ka: მადლობა.
  - id: courtesy-02
    en: Excuse me.
    ka: უკაცრავად.
  - id: courtesy-03
    en: Please.
    ka: თუ შეიძლება.
    senses: { თუ: tu-if }
    note: Literally "if it is possible". Add it to any order or request.
  - id: courtesy-04
    en: Sorry.
    ka: ბოდიში.
  - id: courtesy-05
    en: Thank you very much.
    ka: დიდი მადლობა.
  - id: courtesy-06
    en: Thank you kindly.
    ka: გმადლობთ.
    register: polite
  - id: courtesy-07
    en: You're welcome.
    ka: არაფრის.
  - id: courtesy-08
    en: Thanks for your help.
    ka: მადლობა დახმარებისთვის.
  - id: courtesy-09
    en: Don't mention it.
    ka: რას ბრძანებთ.
    speaker: them
    register: polite
    note: Literally "what are you saying", used to wave away thanks or an apology.
  - id: courtesy-10
    en: You're very kind.
    ka: ძალიან კეთილი ხართ.
  - id: courtesy-11
    en: Thank you too.
    ka: მადლობა თქვენც.
    speaker: them
  - id: courtesy-12
    en: Please, I really need this.
    ka: ძალიან გთხოვთ.
    note: Literally "I ask you very much". Keep it for a real favour; it is too strong for ordering a coffee.
  - id: courtesy-13
    en: May I?
    ka: შეიძლება?
    note: Point to a chair, a door or anything on a shelf and this one word asks permission.
  - id: courtesy-26
    en: Just a moment.
    ka: ერთი წუთით.
  - id: courtesy-14
    en: Here you are.
    ka: ინებეთ.
    speaker: them
  - id: courtesy-27
    en: Can I come in?
    ka: შეიძლება შემოვიდე?
  - id: courtesy-15
    en: After you.
    ka: ჯერ თქვენ მიბრძანდით.
    register: polite
  - id: courtesy-16
    en: Please have a seat.
    ka: დაბრძანდით.
    speaker: them
    register: polite
  - id: courtesy-17
    en: Let me through, please.
    ka: გამატარეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: courtesy-18
    en: Sorry to bother you.
    ka: ბოდიში, რომ გაწუხებთ.
  - id: courtesy-19
    en: I apologise.
    ka: ბოდიშს გიხდით.
    register: polite
  - id: courtesy-20
    en: Forgive me.
    ka: მაპატიეთ.
  - id: courtesy-21
    en: I didn't mean to.
    ka: შემთხვევით მომივიდა.
  - id: courtesy-28
    en: Sorry, I forgot.
    ka: ბოდიში, დამავიწყდა.
  - id: courtesy-22
    en: Never mind.
    ka: არა უშავს.
    speaker: them
    note: Not to be confused with არა მიშავს, which means "I'm not bad".
  - id: courtesy-23
    en: No problem.
    ka: პრობლემა არ არის.
    speaker: them
  - id: courtesy-24
    en: Please don't go to any trouble.
    ka: ნუ შეწუხდებით.
  - id: courtesy-25
    en: With pleasure.
    ka: სიამოვნებით.
  - id: courtesy-29
    en: Bless you!
    ka: იცოცხლეთ!
    note: Said after a sneeze; literally "live". To a friend or a child, say იცოცხლე.
