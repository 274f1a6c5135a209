title: Toasts to family
advice: Expect to be asked about your own family so that they can be included by name. Men often stand for the toast to women, who stay seated.
search: [parents, children, mother, father, siblings, grandparents, women, ladies, toast, cheers]
phrases:
  - id: toasts-family-01
    en: To our parents!
    ka: ჩვენს მშობლებს გაუმარჯოს!
  - id: toasts-family-02
    en: To the children!
    ka: ბავშვებს გაუმარჯოს!
  - id: toasts-family-03
    en: To our families!
    ka: ჩვენს ოჯახებს გაუმარჯოს!
  - id: toasts-family-04
    en: Let this be the toast to parents.
    ka: ეს მშობლების სადღეგრძელო იყოს.
    speaker: them
  - id: toasts-family-05
    en: What are your parents' names?
    ka: თქვენს მშობლებს რა ჰქვიათ?
    speaker: them
  - id: toasts-family-06
    en: To your mother and father!
    ka: თქვენს დედ-მამას გაუმარჯოს!
    speaker: them
  - id: toasts-family-07
    en: To yours too!
    ka: თქვენებსაც გაუმარჯოს!
    note: თქვენები means "your people" and covers any relatives.
  - id: toasts-family-08
    en: May they live long!
    ka: დიდხანს იცოცხლონ!
  - id: toasts-family-09
    en: To mothers!
    ka: დედებს გაუმარჯოს!
  - id: toasts-family-10
    en: To fathers!
    ka: მამებს გაუმარჯოს!
    note: მამა is father. Mother is დედა.
  - id: toasts-family-11
    en: I owe my parents a great deal.
    ka: მშობლებთან დიდ ვალში ვარ.
  - id: toasts-family-12
    en: To our sons and daughters!
    ka: ჩვენს შვილებს გაუმარჯოს!
    note: შვილი is someone's own child, of any age; ბავშვი is any young child.
  - id: toasts-family-13
    en: Children are our future.
    ka: ბავშვები ჩვენი მომავალია.
    speaker: them
  - id: toasts-family-14
    en: May they grow up happy!
    ka: ბედნიერები გაზრდილიყვნენ!
  - id: toasts-family-15
    en: To your grandchildren!
    ka: თქვენს შვილიშვილებს გაუმარჯოს!
  - id: toasts-family-16
    en: To brothers and sisters!
    ka: დედმამიშვილებს გაუმარჯოს!
    note: Literally "to mother-and-father's children".
  - id: toasts-family-17
    en: To grandmothers and grandfathers!
    ka: ბებიებსა და ბაბუებს გაუმარჯოს!
    senses: { და: da-and }
  - id: toasts-family-18
    en: Let's drink to the head of the family.
    ka: ოჯახის უფროსი ვადღეგრძელოთ.
    speaker: them
  - id: toasts-family-19
    en: To your husband or wife!
    ka: თქვენს მეუღლეს გაუმარჯოს!
  - id: toasts-family-20
    en: To all our relatives!
    ka: მთელ ჩვენს ნათესაობას გაუმარჯოს!
  - id: toasts-family-21
    en: Gentlemen, let's stand!
    ka: კაცებო, ფეხზე ავდგეთ!
    speaker: them
  - id: toasts-family-22
    en: To the ladies!
    ka: მანდილოსნებს გაუმარჯოს!
    note: მანდილოსანი, "wearer of a headscarf", is the courtly word for a woman at the table.
  - id: toasts-family-23
    en: You make our lives beautiful.
    ka: თქვენ გვილამაზებთ ცხოვრებას.
    speaker: them
  - id: toasts-family-24
    en: May God make your family grow!
    ka: ღმერთმა გამრავლოთ!
