title: Births and christenings
advice: Ask before visiting a newborn, since some families keep the first forty days quiet. A child may have several godparents, who count as family for life.
search: [baby, newborn, birth, christening, baptism, godmother, godfather, godparent, natlia, boy, girl]
phrases:
  - id: births-01
    en: Congratulations on your new baby!
    ka: პატარას შეძენას გილოცავთ!
  - id: births-02
    en: May your baby grow up healthy!
    ka: ჯანმრთელი გაგეზარდოთ!
    note: The usual wish for parents and grandparents, said straight after the congratulations.
  - id: births-03
    en: Is it a boy or a girl?
    ka: ბიჭია თუ გოგო?
    senses: { თუ: tu-or }
  - id: births-04
    en: We're expecting a baby.
    ka: ბავშვს ველოდებით.
    speaker: them
  - id: births-05
    en: We've had a girl!
    ka: გოგო შეგვეძინა!
    speaker: them
  - id: births-06
    en: We've had a boy!
    ka: ბიჭი შეგვეძინა!
    speaker: them
  - id: births-07
    en: Congratulations on your grandchild!
    ka: შვილიშვილს გილოცავთ!
  - id: births-08
    en: How are mother and baby?
    ka: დედა და ბავშვი როგორ არიან?
    senses: { და: da-and }
  - id: births-09
    en: They're both well.
    ka: ორივე კარგადაა.
    speaker: them
  - id: births-10
    en: What have you named the baby?
    ka: რა დაარქვით?
  - id: births-11
    en: We named her Ana, after her grandmother.
    ka: ანა დავარქვით, ბებიის პატივსაცემად.
    speaker: them
  - id: births-12
    en: How much did the baby weigh?
    ka: რამდენი კილო დაიბადა?
  - id: births-13
    en: When can we see the baby?
    ka: პატარას ნახვა როდის შეიძლება?
  - id: births-14
    en: May I hold the baby?
    ka: შეიძლება ხელში ავიყვანო?
  - id: births-15
    en: The baby looks just like Dad.
    ka: ძალიან ჰგავს მამას.
  - id: births-16
    en: May no evil eye fall on the baby!
    ka: თვალი არ ეცეს!
    note: Add this after praising a baby, much as you would say "touch wood".
  - id: births-17
    en: When is the christening?
    ka: ნათლობა როდის არის?
  - id: births-18
    en: We're christening the baby on Saturday.
    ka: ბავშვს შაბათს ვნათლავთ.
    speaker: them
  - id: births-19
    en: Who are the godparents?
    ka: ნათლიები ვინ არიან?
    note: ნათლია means both godmother and godfather.
  - id: births-20
    en: We'd like you to be a godparent.
    ka: გვინდა, ნათლია შენ იყო.
    speaker: them
    register: familiar
  - id: births-21
    en: I'd be delighted to be a godparent.
    ka: სიამოვნებით მოვნათლავ.
    note: Literally "I'll gladly christen". The godparent is said to christen the child.
  - id: births-22
    en: I'm not Orthodox.
    ka: მართლმადიდებელი არ ვარ.
    note: Say so early, as the priest will expect a godparent to be Orthodox.
  - id: births-23
    en: What should a godparent bring?
    ka: ნათლიამ რა უნდა მოიტანოს?
  - id: births-24
    en: A cross and candles.
    ka: ჯვარი და სანთლები.
    senses: { და: da-and }
    speaker: them
  - id: births-25
    en: This is for my godchild.
    ka: ეს ჩემი ნათლულისთვისაა.
  - id: births-26
    en: Congratulations on the christening!
    ka: ნათლობას გილოცავთ!
