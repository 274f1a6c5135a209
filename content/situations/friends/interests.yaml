title: Hobbies, sport and music
advice: The national football and rugby teams are an easy subject with almost anyone. Backgammon is played fast in courtyards and parks, and onlookers are free with their advice.
search: [hobby, football, soccer, rugby, film, movie, book, music, backgammon, chess]
patterns:
  - id: interests-i-love
    en: I really love ___.
    ka: ___ ძალიან მიყვარს.
phrases:
  - id: interests-01
    en: What do you do in your free time?
    ka: თავისუფალ დროს რას აკეთებ?
    register: familiar
  - id: interests-02
    en: What sort of music do you listen to?
    ka: როგორ მუსიკას უსმენ?
    register: familiar
  - id: interests-03
    en: Which team do you support?
    ka: რომელ გუნდს გულშემატკივრობ?
    register: familiar
  - id: interests-04
    en: What are you into?
    ka: რა გაინტერესებს?
    speaker: them
    register: familiar
  - id: interests-05
    en: I really love reading.
    ka: კითხვა ძალიან მიყვარს.
    pattern: interests-i-love
  - id: interests-06
    en: I really love travelling.
    ka: მოგზაურობა ძალიან მიყვარს.
    pattern: interests-i-love
  - id: interests-07
    en: I really love hiking.
    ka: ლაშქრობა ძალიან მიყვარს.
    pattern: interests-i-love
  - id: interests-08
    en: I really love drawing.
    ka: ხატვა ძალიან მიყვარს.
    pattern: interests-i-love
  - id: interests-09
    en: I really love swimming.
    ka: ცურვა ძალიან მიყვარს.
    pattern: interests-i-love
  - id: interests-10
    en: I play football.
    ka: ფეხბურთს ვთამაშობ.
  - id: interests-11
    en: Did you see yesterday's match?
    ka: გუშინდელი თამაში ნახე?
    speaker: them
    register: familiar
  - id: interests-12
    en: Who won?
    ka: ვინ მოიგო?
  - id: interests-13
    en: What a goal he scored!
    ka: რა გოლი გაიტანა!
  - id: interests-14
    en: Do you watch rugby?
    ka: რაგბის უყურებ?
    speaker: them
    register: familiar
  - id: interests-15
    en: You have a strong national team.
    ka: ძლიერი ნაკრები გყავთ.
    note: The rugby side is nicknamed ბორჯღალოსნები, after the sun emblem on its shirts.
  - id: interests-16
    en: I mostly listen to jazz.
    ka: ძირითადად ჯაზს ვუსმენ.
  - id: interests-17
    en: Do you play an instrument?
    ka: რამეზე უკრავ?
    speaker: them
    register: familiar
  - id: interests-18
    en: I play the guitar.
    ka: გიტარაზე ვუკრავ.
    note: Instruments take ვუკრავ; ვთამაშობ is for games and sport.
  - id: interests-19
    en: Recommend me a Georgian film.
    ka: ქართული ფილმი მირჩიე.
    register: familiar
  - id: interests-20
    en: Have you seen this film?
    ka: ეს ფილმი ნანახი გაქვს?
    speaker: them
    register: familiar
  - id: interests-21
    en: I prefer comedies.
    ka: კომედიები მირჩევნია.
  - id: interests-22
    en: What are you reading at the moment?
    ka: ახლა რას კითხულობ?
    register: familiar
  - id: interests-23
    en: Who's your favourite writer?
    ka: ვინ არის შენი საყვარელი მწერალი?
    register: familiar
  - id: interests-24
    en: Can you play backgammon?
    ka: ნარდი იცი?
    speaker: them
    register: familiar
    note: Literally "do you know backgammon?" Dice throws are called in numbers borrowed from Persian and Turkish.
  - id: interests-25
    en: Explain the rules to me.
    ka: წესები ამიხსენი.
    register: familiar
  - id: interests-26
    en: Roll the dice.
    ka: კამათელი გააგორე.
    speaker: them
    register: familiar
  - id: interests-27
    en: Shall we play chess?
    ka: ჭადრაკი ვითამაშოთ?
  - id: interests-28
    en: It's your move.
    ka: შენი სვლაა.
    register: familiar
  - id: interests-29
    en: I lost. Let's play again!
    ka: წავაგე. კიდევ ვითამაშოთ!
