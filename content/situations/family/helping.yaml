title: Helping around the house
advice: A guest's first offer of help is nearly always refused. Offer again and name one job; being handed a task means that you count as family.
search: [help, chores, housework, dishes, washing up, kitchen, recipe, cook, lay the table, set the table, tidy]
patterns:
  - id: helping-where-to-put
    en: Where shall I put the ___?
    ka: ___ სად დავდო?
phrases:
  - id: helping-01
    en: Can I help with anything?
    ka: რამეში ხომ არ მოგეხმაროთ?
  - id: helping-02
    en: I'll do the washing-up.
    ka: ჭურჭელს მე გავრეცხავ.
  - id: helping-03
    en: You sit down and rest.
    ka: თქვენ დაბრძანდით, დაისვენეთ.
    note: დაბრძანდით is the respectful way to ask an elder to sit.
  - id: helping-04
    en: Don't trouble yourself, I'll do it.
    ka: ნუ წუხდები, მე გავაკეთებ.
    speaker: them
    register: familiar
  - id: helping-05
    en: I'm not a guest any more!
    ka: სტუმარი აღარ ვარ!
    note: Said with a smile, this is a good answer when your help is refused.
  - id: helping-06
    en: Give me something to do too.
    ka: მეც მომეცით რამე საქმე.
  - id: helping-07
    en: Shall I lay the table?
    ka: სუფრა გავშალო?
    note: Literally "Shall I spread the tablecloth?" მაგიდა is only the piece of furniture.
  - id: helping-08
    en: How many of us will there be?
    ka: რამდენი ვიქნებით?
  - id: helping-09
    en: Where do you keep the forks?
    ka: ჩანგლებს სად ინახავთ?
  - id: helping-10
    en: They're in the top drawer.
    ka: ზედა უჯრაშია.
    speaker: them
  - id: helping-11
    en: Take the plates through.
    ka: თეფშები გაიტანე.
    speaker: them
    register: familiar
  - id: helping-12
    en: Shall I slice the bread?
    ka: პური დავჭრა?
  - id: helping-13
    en: I'll peel the potatoes.
    ka: კარტოფილს მე გავთლი.
  - id: helping-14
    en: Chop the herbs finely.
    ka: მწვანილი წვრილად დაჭერი.
    speaker: them
    register: familiar
  - id: helping-15
    en: Will you teach me this recipe?
    ka: ამ რეცეპტს მასწავლით?
  - id: helping-16
    en: How much salt shall I add?
    ka: რამდენი მარილი დავამატო?
  - id: helping-17
    en: Just judge it by eye.
    ka: თვალის ზომით.
    speaker: them
    note: Home cooks rarely measure, so watch and make your own notes.
  - id: helping-18
    en: Am I doing it right?
    ka: სწორად ვაკეთებ?
  - id: helping-19
    en: Stir it so that it doesn't burn.
    ka: მოურიე, არ მიიწვას.
    speaker: them
    register: familiar
  - id: helping-20
    en: I'll clear the table.
    ka: სუფრას მე ავალაგებ.
  - id: helping-21
    en: Where does this go?
    ka: ამის ადგილი სად არის?
  - id: helping-22
    en: Put it in the fridge.
    ka: მაცივარში შედე.
    speaker: them
    register: familiar
  - id: helping-23
    en: I'll sweep the floor.
    ka: იატაკს მე დავგვი.
  - id: helping-24
    en: I'll take the rubbish out.
    ka: ნაგავს მე გადავყრი.
  - id: helping-25
    en: You're so good with your hands!
    ka: ოქროს ხელები გაქვს!
    speaker: them
    register: familiar
    note: Literally "You have golden hands".
  - id: helping-26
    en: Where shall I put the bread?
    ka: პური სად დავდო?
    pattern: helping-where-to-put
  - id: helping-27
    en: Where shall I put the knife?
    ka: დანა სად დავდო?
    pattern: helping-where-to-put
  - id: helping-28
    en: Where shall I put the frying pan?
    ka: ტაფა სად დავდო?
    pattern: helping-where-to-put
  - id: helping-29
    en: Where shall I put the fruit?
    ka: ხილი სად დავდო?
    pattern: helping-where-to-put
  - id: helping-30
    en: Where shall I put the cloth?
    ka: ტილო სად დავდო?
    pattern: helping-where-to-put
