title: Jobs and studies
advice: People often distinguish the profession they trained in from the job they do now, so you may be asked about both. If someone asks what you earn, a vague answer is fine.
search: [job, work, occupation, profession, career, student, university, college, retired, remote, salary]
patterns:
  - id: jobs-by-profession
    en: I'm a ___ by profession.
    ka: პროფესიით ___ ვარ.
phrases:
  - id: jobs-01
    en: What do you do?
    ka: რას საქმიანობ?
    register: familiar
    note: რას აკეთებ usually asks what someone is doing at this moment.
  - id: jobs-02
    en: I work remotely.
    ka: დისტანციურად ვმუშაობ.
  - id: jobs-03
    en: I'm a student.
    ka: სტუდენტი ვარ.
    note: Only for university or college. A school pupil is მოსწავლე.
  - id: jobs-04
    en: What's your profession?
    ka: რა პროფესიის ხარ?
    speaker: them
    register: familiar
  - id: jobs-05
    en: I'm a teacher by profession.
    ka: პროფესიით მასწავლებელი ვარ.
    pattern: jobs-by-profession
  - id: jobs-06
    en: I'm a doctor by profession.
    ka: პროფესიით ექიმი ვარ.
    pattern: jobs-by-profession
  - id: jobs-07
    en: I'm a programmer by profession.
    ka: პროფესიით პროგრამისტი ვარ.
    pattern: jobs-by-profession
  - id: jobs-08
    en: I'm a lawyer by profession.
    ka: პროფესიით იურისტი ვარ.
    pattern: jobs-by-profession
  - id: jobs-09
    en: I'm a journalist by profession.
    ka: პროფესიით ჟურნალისტი ვარ.
    pattern: jobs-by-profession
  - id: jobs-10
    en: I'm a designer by profession.
    ka: პროფესიით დიზაინერი ვარ.
    pattern: jobs-by-profession
  - id: jobs-11
    en: Where do you work?
    ka: სად მუშაობ?
    speaker: them
    register: familiar
  - id: jobs-12
    en: I work for a foreign company.
    ka: უცხოურ კომპანიაში ვმუშაობ.
  - id: jobs-13
    en: I work as an engineer.
    ka: ინჟინრად ვმუშაობ.
    note: The ending -ად means "as", and ინჟინერი loses a vowel before it.
  - id: jobs-14
    en: I'm a nurse in a hospital.
    ka: საავადმყოფოში ექთანი ვარ.
  - id: jobs-15
    en: I have my own business.
    ka: საკუთარი ბიზნესი მაქვს.
  - id: jobs-16
    en: I work in a bank.
    ka: ბანკში ვმუშაობ.
    speaker: them
  - id: jobs-17
    en: I'm looking for a job at the moment.
    ka: ახლა სამსახურს ვეძებ.
  - id: jobs-18
    en: I'm at home bringing up the children.
    ka: სახლში ვარ, ბავშვებს ვზრდი.
  - id: jobs-19
    en: I'm retired.
    ka: პენსიაზე ვარ.
  - id: jobs-20
    en: Do you like your job?
    ka: შენი სამსახური მოგწონს?
    speaker: them
    register: familiar
  - id: jobs-21
    en: I love what I do.
    ka: ჩემი საქმე მიყვარს.
  - id: jobs-22
    en: It's interesting, but tiring.
    ka: საინტერესოა, მაგრამ დამღლელი.
  - id: jobs-23
    en: Do they pay you well?
    ka: კარგად გიხდიან?
    speaker: them
    register: familiar
  - id: jobs-24
    en: It's enough for me.
    ka: მყოფნის.
  - id: jobs-25
    en: What are you studying?
    ka: რას სწავლობ?
    speaker: them
    register: familiar
  - id: jobs-26
    en: I study history at university.
    ka: უნივერსიტეტში ისტორიას ვსწავლობ.
  - id: jobs-27
    en: What year are you in?
    ka: რომელ კურსზე ხარ?
    speaker: them
    register: familiar
    note: კურსი here is the year of study, not the subject.
  - id: jobs-28
    en: I'm doing a master's.
    ka: მაგისტრატურაში ვსწავლობ.
  - id: jobs-29
    en: I graduate this year.
    ka: წელს ვამთავრებ.
    senses: { წელს: tseli-year }
