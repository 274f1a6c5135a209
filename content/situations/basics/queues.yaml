title: Queues and opening hours
advice: A queue often looks like a crowd, so ask who is last and remember that person. Banks and public offices usually have a ticket machine by the door.
search: [queue, line, wait, turn, opening hours, open, close, break, ticket number, next]
phrases:
  - id: queues-01
    en: Who is last in the queue?
    ka: ბოლო ვინ არის?
    note: Ask the whole room as you arrive, and be ready to answer the next person.
  - id: queues-02
    en: What time do you open?
    ka: რომელი საათიდან მუშაობთ?
  - id: queues-03
    en: How long will I have to wait?
    ka: რამდენ ხანს მომიწევს ლოდინი?
  - id: queues-04
    en: Are you in the queue?
    ka: რიგში დგახართ?
  - id: queues-05
    en: I'm last.
    ka: ბოლო მე ვარ.
    speaker: them
  - id: queues-06
    en: I'll be after you.
    ka: თქვენ შემდეგ ვიქნები.
    senses: { შემდეგ: shemdeg }
  - id: queues-07
    en: What is this queue for?
    ka: ეს რისი რიგია?
  - id: queues-08
    en: Take a number.
    ka: ნომერი აიღეთ.
    speaker: them
  - id: queues-09
    en: Will you hold my place?
    ka: რიგს შემინახავთ?
  - id: queues-10
    en: I'll be right back.
    ka: ახლავე დავბრუნდები.
  - id: queues-11
    en: I was standing here.
    ka: აქ ვიდექი.
  - id: queues-12
    en: Excuse me, I was here first.
    ka: უკაცრავად, პირველი მე მოვედი.
  - id: queues-13
    en: I've only got a question.
    ka: მხოლოდ რაღაც უნდა ვიკითხო.
    speaker: them
    note: The usual reason for walking straight to the counter.
  - id: queues-14
    en: It's my turn now.
    ka: ახლა ჩემი რიგია.
    note: რიგი is both the queue and your turn in it.
  - id: queues-15
    en: Could you let me go first?
    ka: წინ ხომ ვერ გამიშვებთ?
  - id: queues-16
    en: Please wait a little.
    ka: ცოტა ხანს დაიცადეთ.
    speaker: them
  - id: queues-17
    en: Next!
    ka: შემდეგი!
    speaker: them
  - id: queues-18
    en: Are you open?
    ka: მუშაობთ?
    note: Literally "are you working?", which is how shops and offices are said to be open.
  - id: queues-19
    en: How late are you open?
    ka: რომელ საათამდე მუშაობთ?
  - id: queues-25
    en: What time do you close?
    ka: რომელ საათზე იკეტებით?
  - id: queues-20
    en: We're open from ten to six.
    ka: ათიდან ექვსამდე ვმუშაობთ.
    speaker: them
  - id: queues-21
    en: Are you open at the weekend?
    ka: შაბათ-კვირას მუშაობთ?
  - id: queues-26
    en: I'd like to make an appointment.
    ka: ვიზიტზე ჩაწერა მინდა.
  - id: queues-22
    en: We're on a break.
    ka: შესვენება გვაქვს.
    speaker: them
  - id: queues-23
    en: When does the break end?
    ka: შესვენება როდის მთავრდება?
  - id: queues-24
    en: We're closing, come back tomorrow.
    ka: ვიკეტებით, ხვალ მობრძანდით.
    speaker: them
