title: Talking about your family
advice: Questions about marriage and children come early and are meant kindly. A photo on your phone answers most of them, and a smile with a vague reply closes the rest.
search: [married, single, children, kids, brother, sister, parents, photos, personal, divorced]
patterns:
  - id: my-family-this-is-my
    en: This is my ___.
    ka: ეს ჩემი ___.
phrases:
  - id: my-family-01
    en: I'm married. I have a wife.
    ka: ცოლი მყავს.
    note: People are "had" with მყავს, never მაქვს.
  - id: my-family-02
    en: I'm married. I have a husband.
    ka: ქმარი მყავს.
  - id: my-family-03
    en: I'm not married.
    ka: დაოჯახებული არ ვარ.
    note: Suits both men and women.
  - id: my-family-04
    en: Are you married?
    ka: დაოჯახებული ხარ?
    speaker: them
    register: familiar
  - id: my-family-05
    en: I have a partner.
    ka: შეყვარებული მყავს.
    note: The one word means both boyfriend and girlfriend.
  - id: my-family-06
    en: I'm divorced.
    ka: განქორწინებული ვარ.
  - id: my-family-07
    en: I'm widowed.
    ka: ქვრივი ვარ.
  - id: my-family-08
    en: Do you have children?
    ka: შვილები გყავს?
    speaker: them
    register: familiar
    note: შვილი is someone's son or daughter at any age; ბავშვი is any young child.
  - id: my-family-09
    en: I have two children.
    ka: ორი შვილი მყავს.
  - id: my-family-10
    en: A girl and a boy.
    ka: გოგო და ბიჭი.
    senses: { და: da-and }
  - id: my-family-11
    en: How old are they?
    ka: რამდენი წლის არიან?
    speaker: them
  - id: my-family-12
    en: They're grown up now.
    ka: უკვე დიდები არიან.
  - id: my-family-13
    en: I don't have children.
    ka: შვილები არ მყავს.
  - id: my-family-14
    en: Do you have brothers or sisters?
    ka: და-ძმა გყავს?
    speaker: them
    register: familiar
  - id: my-family-15
    en: I have an older brother.
    ka: უფროსი ძმა მყავს.
  - id: my-family-16
    en: I have a younger sister.
    ka: უმცროსი და მყავს.
    senses: { და: da-sister }
  - id: my-family-17
    en: I'm an only child.
    ka: დედისერთა ვარ.
    note: Literally "mother's one".
  - id: my-family-18
    en: Where do your parents live?
    ka: შენი მშობლები სად ცხოვრობენ?
    speaker: them
    register: familiar
  - id: my-family-19
    en: My parents live in England.
    ka: ჩემი მშობლები ინგლისში ცხოვრობენ.
  - id: my-family-20
    en: Let me show you some photos.
    ka: მოდი, სურათებს გაჩვენებ.
    register: familiar
  - id: my-family-21
    en: This is my family.
    ka: ეს ჩემი ოჯახია.
    pattern: my-family-this-is-my
  - id: my-family-22
    en: This is my daughter.
    ka: ეს ჩემი გოგოა.
    pattern: my-family-this-is-my
  - id: my-family-23
    en: This is my son.
    ka: ეს ჩემი ბიჭია.
    pattern: my-family-this-is-my
  - id: my-family-24
    en: This is my brother.
    ka: ეს ჩემი ძმაა.
    pattern: my-family-this-is-my
  - id: my-family-25
    en: This is my grandchild.
    ka: ეს ჩემი შვილიშვილია.
    pattern: my-family-this-is-my
  - id: my-family-26
    en: She looks just like you!
    ka: როგორ გგავს!
    speaker: them
    register: familiar
  - id: my-family-27
    en: Why don't you get married?
    ka: რატომ არ ოჯახდები?
    speaker: them
    register: familiar
  - id: my-family-28
    en: All in good time.
    ka: ყველაფერს თავისი დრო აქვს.
  - id: my-family-29
    en: That's a bit personal.
    ka: ეს ცოტა პირადი თემაა.
  - id: my-family-30
    en: Now tell me about your family.
    ka: ახლა შენს ოჯახზე მომიყევი.
    register: familiar
