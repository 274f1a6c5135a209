title: Walnut and nut allergy
free: yes
advice: Ground walnut is hidden in pkhali, aubergine rolls, satsivi, bazhe, kharcho and many salads and sauces, and the general word for nuts, თხილეული, may not bring it to mind, so name each nut. Show these lines to the cook as well as the waiter and carry your medication; in a severe reaction, use your adrenaline pen at once and call 112.
search: [nuts, allergic, allergy, walnut, hazelnut, peanut, almond, tree nuts, anaphylaxis, epipen, epinephrine, cross-contamination]
phrases:
  - id: nut-allergy-01
    en: I have a severe walnut allergy.
    ka: ნიგოზზე ძლიერი ალერგია მაქვს.
    note: ნიგოზი is the shelled walnut used in cooking. It does not cover other nuts.
  - id: nut-allergy-02
    en: Are there walnuts in this?
    ka: ამაში ნიგოზი არის?
  - id: nut-allergy-03
    en: Even a tiny amount could kill me.
    ka: სულ ცოტამაც კი შეიძლება მომკლას.
    senses: { კი: ki-even }
  - id: nut-allergy-04
    en: I can't have walnuts in any form.
    ka: ჩემთვის კაკალი არანაირი სახით არ შეიძლება.
    note: კაკალი is the whole walnut or the tree. Listen for both კაკალი and ნიგოზი.
  - id: nut-allergy-28
    en: "I'm allergic to nuts: walnuts, hazelnuts, almonds and others."
    ka: ნიგოზზე, თხილზე, ნუშზე და სხვა თხილეულზე ალერგია მაქვს.
    senses: { და: da-and }
    note: A cook may think only of the three named. Name peanuts, pistachios and cashews separately.
  - id: nut-allergy-05
    en: I'm allergic to hazelnuts.
    ka: თხილზე ალერგია მაქვს.
    note: თხილი means only hazelnut. Say this alone and you may still be served walnuts.
  - id: nut-allergy-06
    en: I'm allergic to peanuts.
    ka: მიწის თხილზე ალერგია მაქვს.
    note: Say both words, or it means hazelnuts. Labels may also say არაქისი.
  - id: nut-allergy-07
    en: I'm allergic to almonds.
    ka: ნუშზე ალერგია მაქვს.
  - id: nut-allergy-08
    en: I'm allergic to pistachios and cashews.
    ka: ფისტაზე და კეშიუზე ალერგია მაქვს.
    senses: { და: da-and }
    note: Labels may also spell them ფსტა and ქეშიუ.
  - id: nut-allergy-09
    en: My child is allergic to walnuts.
    ka: ჩემს შვილს ნიგოზზე ალერგია აქვს.
  - id: nut-allergy-10
    en: Are there walnuts in the sauce?
    ka: სოუსში ნიგოზი არის?
  - id: nut-allergy-11
    en: Do you use walnut or peanut oil?
    ka: ნიგვზის ან მიწის თხილის ზეთს იყენებთ?
  - id: nut-allergy-12
    en: Are there hazelnuts or almonds in the cake?
    ka: ნამცხვარში თხილი ან ნუში არის?
  - id: nut-allergy-13
    en: Please ask the cook.
    ka: გთხოვთ, მზარეულს ჰკითხოთ.
  - id: nut-allergy-14
    en: I'll check with the kitchen.
    ka: სამზარეულოში გადავამოწმებ.
    speaker: them
  - id: nut-allergy-15
    en: This has walnuts in it.
    ka: ეს ნიგვზიანია.
    speaker: them
    note: On a menu, ნიგვზით and ნიგვზიანი both mean with walnuts.
  - id: nut-allergy-16
    en: There are no walnuts in this dish.
    ka: ამ კერძში ნიგოზი არ არის.
    speaker: them
    note: Listen for არ, "not". Without it, ნიგოზი არის means that there are walnuts. Ask again if you are unsure.
  - id: nut-allergy-17
    en: Can you make it without walnuts?
    ka: შეგიძლიათ ნიგვზის გარეშე მოამზადოთ?
  - id: nut-allergy-18
    en: The walnuts are already mixed in.
    ka: ნიგოზი უკვე შერეულია.
    speaker: them
  - id: nut-allergy-19
    en: Picking the walnuts out isn't enough.
    ka: ნიგვზის ამოღება საკმარისი არ არის.
  - id: nut-allergy-20
    en: Please use a clean knife, board and dishes.
    ka: სუფთა დანა, დაფა და ჭურჭელი გამოიყენეთ.
    senses: { და: da-and }
  - id: nut-allergy-21
    en: We use the same utensils for everything.
    ka: ყველაფრისთვის ერთსა და იმავე ჭურჭელს ვიყენებთ.
    senses: { და: da-and }
    speaker: them
  - id: nut-allergy-22
    en: I can't guarantee it.
    ka: გარანტიას ვერ მოგცემთ.
    speaker: them
  - id: nut-allergy-23
    en: Which dishes have no walnuts?
    ka: რომელი კერძებია ნიგვზის გარეშე?
  - id: nut-allergy-24
    en: I think I've eaten walnuts.
    ka: მგონი, ნიგოზი შევჭამე.
  - id: nut-allergy-25
    en: My throat is swelling, I can't breathe!
    ka: ყელი მისივდება, ვერ ვსუნთქავ!
    note: This is about yourself. For your child or anyone else, say ყელი უსივდება, ვერ სუნთქავს.
  - id: nut-allergy-26
    en: It's anaphylaxis, call an ambulance!
    ka: ანაფილაქსიაა, სასწრაფოს გამოუძახეთ!
  - id: nut-allergy-27
    en: My adrenaline pen is in my bag.
    ka: ადრენალინის შპრიცი ჩანთაში მაქვს.
    note: To have someone inject you, say ადრენალინი ბარძაყში გამიკეთეთ and point to your outer thigh.
