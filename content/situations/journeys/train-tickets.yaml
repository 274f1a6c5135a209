title: Buying train tickets
advice: Trains to the coast sell out days ahead in summer, so book early. Take each traveller's passport to the ticket office and check the names before you leave the window.
search: [railway, railroad, rail, ticket office, booking, reservation, single, one-way, return, round trip, refund]
phrases:
  - id: train-tickets-01
    en: One ticket to Batumi, please.
    ka: ერთი ბილეთი ბათუმამდე, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: train-tickets-02
    en: When does the Zugdidi train leave?
    ka: ზუგდიდის მატარებელი როდის გადის?
  - id: train-tickets-03
    en: Are there tickets for tomorrow?
    ka: ხვალისთვის ბილეთები არის?
  - id: train-tickets-04
    en: Where is the train station?
    ka: რკინიგზის სადგური სად არის?
    note: In conversation the station is often called ვაგზალი.
  - id: train-tickets-26
    en: Where can I buy a ticket?
    ka: ბილეთი სად ვიყიდო?
  - id: train-tickets-05
    en: Which window sells tickets?
    ka: ბილეთები რომელ სალაროში იყიდება?
  - id: train-tickets-06
    en: For what date?
    ka: რომელი რიცხვისთვის?
    speaker: them
  - id: train-tickets-07
    en: I want the morning train.
    ka: დილის მატარებელი მინდა.
  - id: train-tickets-08
    en: Is there a night train?
    ka: ღამის მატარებელი დადის?
  - id: train-tickets-09
    en: Does it go direct?
    ka: პირდაპირ მიდის?
  - id: train-tickets-27
    en: When does the train leave?
    ka: მატარებელი როდის გადის?
  - id: train-tickets-10
    en: What time does it get to Batumi?
    ka: ბათუმში რომელ საათზე ჩადის?
  - id: train-tickets-11
    en: Which class would you like?
    ka: რომელი კლასი გნებავთ?
    speaker: them
  - id: train-tickets-12
    en: Second class, please.
    ka: მეორე კლასი, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: train-tickets-13
    en: There's only first class left.
    ka: მხოლოდ პირველი კლასი დარჩა.
    speaker: them
  - id: train-tickets-14
    en: It's sold out.
    ka: ბილეთები აღარ არის.
    speaker: them
    note: Listen for აღარ, "no longer".
  - id: train-tickets-15
    en: What day do you have seats for?
    ka: რომელი დღისთვის გაქვთ ადგილები?
  - id: train-tickets-16
    en: One way?
    ka: ერთი მიმართულებით?
    speaker: them
  - id: train-tickets-28
    en: I'd like a one-way ticket.
    ka: ცალმხრივი ბილეთი მინდა.
  - id: train-tickets-29
    en: I'd like a return (round-trip) ticket.
    ka: ორმხრივი ბილეთი მინდა.
  - id: train-tickets-17
    en: I'd like a ticket back as well.
    ka: უკან დასაბრუნებელი ბილეთიც მინდა.
  - id: train-tickets-18
    en: I'd like a window seat.
    ka: ფანჯარასთან მინდა ადგილი.
  - id: train-tickets-19
    en: We'd like seats next to each other.
    ka: გვერდიგვერდ გვინდა ადგილები.
  - id: train-tickets-20
    en: Does my child need a ticket?
    ka: ბავშვს ბილეთი სჭირდება?
  - id: train-tickets-21
    en: I need every passenger's passport.
    ka: ყველა მგზავრის პასპორტი მჭირდება.
    speaker: them
  - id: train-tickets-22
    en: My surname is spelt wrong.
    ka: ჩემი გვარი შეცდომით წერია.
  - id: train-tickets-23
    en: I'd like to change my ticket.
    ka: ბილეთის გადაცვლა მინდა.
  - id: train-tickets-24
    en: Can I get a refund on my ticket?
    ka: ბილეთის დაბრუნება შეიძლება?
    note: Literally "Is returning the ticket possible?" It does not ask for a return ticket.
  - id: train-tickets-25
    en: Check the date.
    ka: თარიღი შეამოწმეთ.
    speaker: them
