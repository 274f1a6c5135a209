title: Kindergarten and school
advice: Ask about places well before the autumn, as popular kindergartens fill quickly. Most news goes through the parents' group chat, so ask to join it on the first day.
search: [nursery, preschool, daycare, childcare, school, teacher, enrol, enroll, pick up, homework, absent]
phrases:
  - id: kindergarten-01
    en: I'd like to enrol my child in kindergarten.
    ka: ბავშვის ბაღში ჩარიცხვა მინდა.
    note: ბაღი, literally "garden", is short for საბავშვო ბაღი.
  - id: kindergarten-02
    en: My child can't come today.
    ka: ბავშვი დღეს ვერ მოვა.
    senses: { დღეს: dghes }
  - id: kindergarten-03
    en: What time shall I collect my child?
    ka: ბავშვს რომელ საათზე მოვაკითხო?
  - id: kindergarten-04
    en: Is there a place in the group?
    ka: ჯგუფში ადგილი არის?
  - id: kindergarten-05
    en: How old is your child?
    ka: ბავშვი რამდენი წლისაა?
    speaker: them
  - id: kindergarten-06
    en: She's four.
    ka: ოთხი წლისაა.
    note: Georgian has no separate he and she, so all these lines suit a boy or a girl.
  - id: kindergarten-07
    en: Bring the birth certificate.
    ka: დაბადების მოწმობა მოიტანეთ.
    speaker: them
  - id: kindergarten-08
    en: What are the kindergarten's hours?
    ka: ბაღი რა საათებში მუშაობს?
  - id: kindergarten-09
    en: Bring your child at nine.
    ka: ბავშვი ცხრა საათზე მოიყვანეთ.
    speaker: them
  - id: kindergarten-10
    en: How many meals are there a day?
    ka: დღეში რამდენჯერ არის კვება?
  - id: kindergarten-11
    en: Do the children have a nap?
    ka: ბავშვებს დღისით სძინავთ?
  - id: kindergarten-12
    en: He doesn't speak Georgian yet.
    ka: ქართული ჯერ არ იცის.
  - id: kindergarten-13
    en: Her spare clothes are in the bag.
    ka: გამოსაცვლელი ტანსაცმელი ჩანთაშია.
  - id: kindergarten-14
    en: His grandmother will collect him today.
    ka: დღეს ბებია წაიყვანს.
    senses: { დღეს: dghes }
  - id: kindergarten-15
    en: Don't let her leave with anyone else.
    ka: სხვას არავის გაატანოთ.
  - id: kindergarten-16
    en: How was he today?
    ka: დღეს როგორ იყო?
    senses: { დღეს: dghes }
  - id: kindergarten-17
    en: She ate well and had a sleep.
    ka: კარგად ჭამა და დაიძინა.
    senses: { და: da-and }
    speaker: them
  - id: kindergarten-18
    en: He cried a little, then calmed down.
    ka: ცოტა იტირა, მერე დამშვიდდა.
    speaker: them
  - id: kindergarten-19
    en: Your child has a temperature. Come and collect her.
    ka: ბავშვს სიცხე აქვს. მოაკითხეთ.
    speaker: them
  - id: kindergarten-20
    en: Does she play with the other children?
    ka: სხვა ბავშვებთან თამაშობს?
  - id: kindergarten-21
    en: We have a show on Friday.
    ka: პარასკევს ზეიმი გვაქვს.
    speaker: them
    note: ზეიმი means a celebration. At a kindergarten it is a children's performance for parents, with poems and often costumes.
  - id: kindergarten-22
    en: Please add me to the parents' group.
    ka: მშობლების ჯგუფში დამამატეთ.
  - id: kindergarten-23
    en: Which school year will he go into?
    ka: რომელ კლასში შევა?
  - id: kindergarten-24
    en: I'd like to speak to the form teacher.
    ka: დამრიგებელთან დალაპარაკება მინდა.
    note: Children address a teacher as მასწავლებელო, or მას for short.
  - id: kindergarten-25
    en: What homework does she have?
    ka: რა დავალება აქვს?
