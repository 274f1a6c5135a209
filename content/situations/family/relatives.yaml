title: Who is who in the family
advice: Georgian names each relative by their side of the family, so a husband and a wife use different words for their in-laws. Remember that მამა is father and დედა is mother.
search: [relatives, mother-in-law, father-in-law, mum, mom, dad, aunt, uncle, cousin, grandma, grandpa, kinship]
patterns:
  - id: relatives-this-is-my
    en: This is my ___.
    ka: ეს ჩემი ___.
phrases:
  - id: relatives-01
    en: How are you related to each other?
    ka: ერთმანეთის რა ხართ?
    note: Literally "What are you of each other?"
  - id: relatives-02
    en: Mother
    ka: დედა
  - id: relatives-03
    en: Father
    ka: მამა
    note: It sounds like the English "mama" but always means father.
  - id: relatives-04
    en: Grandmother and grandfather
    ka: ბებია და ბაბუა
    senses: { და: da-and }
    note: In eastern Georgia a grandfather is often პაპა.
  - id: relatives-05
    en: Mother-in-law (husband's mother)
    ka: დედამთილი
  - id: relatives-06
    en: Father-in-law (husband's father)
    ka: მამამთილი
  - id: relatives-07
    en: Mother-in-law (wife's mother)
    ka: სიდედრი
  - id: relatives-08
    en: Father-in-law (wife's father)
    ka: სიმამრი
  - id: relatives-09
    en: Daughter-in-law or brother's wife
    ka: რძალი
  - id: relatives-10
    en: Son-in-law or sister's husband
    ka: სიძე
    note: Also the groom at a wedding. A man who marries a Georgian may be called საქართველოს სიძე, Georgia's son-in-law.
  - id: relatives-11
    en: Sister-in-law (husband's sister)
    ka: მული
  - id: relatives-12
    en: Brother-in-law (husband's brother)
    ka: მაზლი
  - id: relatives-13
    en: Sister-in-law (wife's sister)
    ka: ცოლისდა
  - id: relatives-14
    en: Brother-in-law (wife's brother)
    ka: ცოლისძმა
  - id: relatives-15
    en: Wife's sister's husband
    ka: ქვისლი
  - id: relatives-16
    en: Aunt (mother's sister)
    ka: დეიდა
    note: Children also say it to any grown woman, often after her name, as in ნინო დეიდა.
  - id: relatives-17
    en: Aunt (father's sister)
    ka: მამიდა
  - id: relatives-18
    en: Uncle and his wife
    ka: ბიძა და ბიცოლა
    senses: { და: da-and }
  - id: relatives-19
    en: Who is that in this photo?
    ka: ამ სურათზე ვინ არის?
  - id: relatives-20
    en: That's a close relative of ours.
    ka: ჩვენი ახლო ნათესავია.
    senses: { ახლო: akhlo-close }
    speaker: them
  - id: relatives-21
    en: On your mother's side or your father's?
    ka: დედის მხრიდან თუ მამის?
    senses: { თუ: tu-or }
  - id: relatives-22
    en: On my father's side.
    ka: მამის მხრიდან.
    speaker: them
  - id: relatives-23
    en: Whose child is this?
    ka: ეს ვისი შვილია?
  - id: relatives-24
    en: That's my eldest grandchild.
    ka: ჩემი უფროსი შვილიშვილია.
    speaker: them
  - id: relatives-25
    en: This is our daughter-in-law.
    ka: ეს ჩვენი რძალია.
    speaker: them
  - id: relatives-26
    en: So you're our son-in-law?
    ka: შენ ხარ ჩვენი სიძე?
    speaker: them
    register: familiar
  - id: relatives-27
    en: This is my spouse.
    ka: ეს ჩემი მეუღლეა.
    pattern: relatives-this-is-my
    note: მეუღლე is the courteous word for either a husband or a wife.
  - id: relatives-28
    en: This is my cousin (uncle's child).
    ka: ეს ჩემი ბიძაშვილია.
    pattern: relatives-this-is-my
  - id: relatives-29
    en: This is my cousin (mother's sister's child).
    ka: ეს ჩემი დეიდაშვილია.
    pattern: relatives-this-is-my
  - id: relatives-30
    en: This is my cousin (father's sister's child).
    ka: ეს ჩემი მამიდაშვილია.
    pattern: relatives-this-is-my
  - id: relatives-31
    en: This is my nephew or niece (brother's child).
    ka: ეს ჩემი ძმისშვილია.
    pattern: relatives-this-is-my
  - id: relatives-32
    en: This is my nephew or niece (sister's child).
    ka: ეს ჩემი დისშვილია.
    pattern: relatives-this-is-my
