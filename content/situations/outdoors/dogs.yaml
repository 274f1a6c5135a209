title: Sheepdogs and strays
advice: "Never run or walk through a flock: stop well short, call the shepherd and back away slowly if the dogs come. Wash any bite or scratch with soap and water for fifteen minutes, and see a doctor about rabies the same day."
search: [dog, sheepdog, stray, shepherd, flock, sheep, bite, rabies, bark, leash, animal]
phrases:
  - id: dogs-01
    en: Hold your dog, please!
    ka: ძაღლი დაიჭირეთ, თუ შეიძლება!
    senses: { თუ: tu-if }
  - id: dogs-02
    en: Does it bite?
    ka: იკბინება?
  - id: dogs-03
    en: Walk us past the flock, please.
    ka: ფარის გვერდით გაგვატარეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: ფარა is a flock of sheep. A herd of cattle is ნახირი.
  - id: dogs-04
    en: Hey, shepherd!
    ka: ჰეი, მწყემსო!
    note: Only for calling from a distance. Close up, greet him with გამარჯობა.
  - id: dogs-05
    en: Is anyone here?
    ka: არის აქ ვინმე?
  - id: dogs-06
    en: Are there sheepdogs on the way?
    ka: გზაზე ნაგაზები არიან?
    note: ნაგაზი is the big Caucasian dog that guards a flock.
  - id: dogs-07
    en: Is this dog yours?
    ka: ეს ძაღლი თქვენია?
  - id: dogs-08
    en: Call your dogs off!
    ka: ძაღლებს დაუძახეთ!
  - id: dogs-09
    en: The dogs won't let us through.
    ka: ძაღლები არ გვიშვებენ.
  - id: dogs-10
    en: I'm afraid of dogs.
    ka: ძაღლების მეშინია.
  - id: dogs-11
    en: Stay where you are, I'm coming!
    ka: მანდ გაჩერდით, მოვდივარ!
    speaker: them
  - id: dogs-12
    en: Don't run!
    ka: არ გაიქცეთ!
    speaker: them
  - id: dogs-13
    en: Don't go near the sheep.
    ka: ცხვართან ახლოს ნუ მიხვალთ.
    speaker: them
  - id: dogs-14
    en: Which side should we go round?
    ka: რომელი მხრიდან შემოვუაროთ?
  - id: dogs-15
    en: Follow me.
    ka: გამომყევით.
    speaker: them
  - id: dogs-16
    en: Don't be afraid, it doesn't bite.
    ka: ნუ გეშინიათ, არ იკბინება.
    speaker: them
  - id: dogs-17
    en: Is the dog tied up?
    ka: ძაღლი დაბმულია?
  - id: dogs-18
    en: Beware of the dog
    ka: ეზოში ავი ძაღლია
    speaker: them
    note: Written on gates; literally "there is a fierce dog in the yard".
  - id: dogs-19
    en: Get away!
    ka: წადი აქედან!
    register: familiar
    note: Say it to the dog in a low, firm voice, without staring or waving your arms.
  - id: dogs-20
    en: Get back!
    ka: უკან!
  - id: dogs-21
    en: Is it a stray?
    ka: ქუჩის ძაღლია?
  - id: dogs-22
    en: Can I stroke it?
    ka: შეიძლება მოვეფერო?
  - id: dogs-23
    en: A dog has bitten me.
    ka: ძაღლმა მიკბინა.
  - id: dogs-24
    en: Is it vaccinated against rabies?
    ka: ცოფზე აცრილია?
    note: See a doctor after a bite whatever the answer, even if the dog has an ear tag.
  - id: dogs-25
    en: I need a rabies vaccination.
    ka: ცოფის აცრა მჭირდება.
