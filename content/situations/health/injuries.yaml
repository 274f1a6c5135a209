title: Injuries and bites
advice: Rabies occurs in Georgia, so wash a bite or scratch from any mammal with soap and running water for fifteen minutes and see a doctor the same day. After a snake bite, keep still and call 112.
search: [cut, bleeding, burn, sprain, broken, fracture, dog bite, snake, tick, rabies, tetanus, wound]
patterns:
  - id: injuries-bit-me
    en: A ___ bit me.
    ka: "___ მიკბინა."
phrases:
  - id: injuries-01
    en: I can't stop the bleeding.
    ka: სისხლდენას ვერ ვაჩერებ.
    note: Keep firm pressure on the wound and call 112.
  - id: injuries-02
    en: I think I've broken my leg.
    ka: მგონი, ფეხი მოვიტეხე.
    note: ფეხი covers both leg and foot, as ხელი covers arm and hand, so point.
  - id: injuries-03
    en: I need a rabies vaccination.
    ka: ცოფის აცრა მჭირდება.
  - id: injuries-30
    en: I'm bleeding.
    ka: სისხლი მომდის.
  - id: injuries-04
    en: I've cut my finger.
    ka: თითი გავიჭერი.
  - id: injuries-05
    en: I've burnt my hand.
    ka: ხელი დავიწვი.
  - id: injuries-06
    en: I've sprained my ankle.
    ka: ფეხი ვიღრძე.
  - id: injuries-07
    en: I fell and hit my head.
    ka: დავეცი და თავი დავარტყი.
    senses: { და: da-and }
  - id: injuries-08
    en: I can't move my arm (or hand).
    ka: ხელს ვერ ვამოძრავებ.
  - id: injuries-09
    en: Bring me some ice.
    ka: ყინული მომიტანეთ.
  - id: injuries-10
    en: A dog bit me.
    ka: ძაღლმა მიკბინა.
    pattern: injuries-bit-me
  - id: injuries-11
    en: A cat bit me.
    ka: კატამ მიკბინა.
    pattern: injuries-bit-me
  - id: injuries-12
    en: A snake bit me.
    ka: გველმა მიკბინა.
    pattern: injuries-bit-me
  - id: injuries-13
    en: A tick bit me.
    ka: ტკიპამ მიკბინა.
    pattern: injuries-bit-me
  - id: injuries-14
    en: A spider bit me.
    ka: ობობამ მიკბინა.
    pattern: injuries-bit-me
  - id: injuries-15
    en: A bee stung me.
    ka: ფუტკარმა მიკბინა.
    note: In everyday Georgian, bees "bite" too. Call 112 for a swelling throat, trouble breathing or faintness.
  - id: injuries-16
    en: A cat scratched me.
    ka: კატამ დამკაწრა.
  - id: injuries-17
    en: Can you remove the tick?
    ka: შეგიძლიათ ტკიპა მომაშოროთ?
  - id: injuries-18
    en: Show me the wound.
    ka: ჭრილობა მაჩვენეთ.
    speaker: them
  - id: injuries-19
    en: Was it a stray dog?
    ka: ქუჩის ძაღლი იყო?
    speaker: them
  - id: injuries-20
    en: It had a tag on its ear.
    ka: ყურზე ნიშანი ჰქონდა.
    note: A tag doesn't prove that a dog's vaccination is up to date. See a doctor anyway.
  - id: injuries-21
    en: Have you been vaccinated against tetanus?
    ka: ტეტანუსზე აცრილი ხართ?
    speaker: them
  - id: injuries-22
    en: I was vaccinated five years ago.
    ka: ხუთი წლის წინ ავიცერი.
  - id: injuries-23
    en: When is the next jab?
    ka: შემდეგი აცრა როდის არის?
    note: Rabies vaccination is a course. Get the dates and the vaccine's name in writing.
  - id: injuries-24
    en: The wound needs stitches.
    ka: ჭრილობას გაკერვა სჭირდება.
    speaker: them
  - id: injuries-25
    en: We need to take an X-ray.
    ka: რენტგენი უნდა გადავიღოთ.
    speaker: them
  - id: injuries-26
    en: Is it broken?
    ka: მოტეხილია?
  - id: injuries-27
    en: There is no fracture.
    ka: მოტეხილობა არ არის.
    speaker: them
  - id: injuries-28
    en: You need a plaster cast.
    ka: თაბაშირი გჭირდებათ.
    speaker: them
  - id: injuries-29
    en: When should I change the dressing?
    ka: სახვევი როდის გამოვიცვალო?
