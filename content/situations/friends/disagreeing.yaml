title: Opinions and delicate subjects
advice: Many families lost homes or relatives in the wars over Abkhazia and the Tskhinvali region, so listen before you offer a view. Politics and the Church divide Georgians too, and a loud argument is not always a quarrel.
search: [opinion, argue, disagree, politics, religion, war, offence, offense, apologise, apologize, make up]
phrases:
  - id: disagreeing-01
    en: I think differently.
    ka: მე სხვანაირად ვფიქრობ.
  - id: disagreeing-02
    en: Let's not talk about politics.
    ka: პოლიტიკაზე ნუ ვილაპარაკებთ.
  - id: disagreeing-03
    en: I didn't mean to offend you.
    ka: შენი წყენინება არ მინდოდა.
    register: familiar
  - id: disagreeing-04
    en: What do you think?
    ka: შენ რას ფიქრობ?
    speaker: them
    register: familiar
  - id: disagreeing-05
    en: I think you're right.
    ka: ჩემი აზრით, მართალი ხარ.
    register: familiar
    note: A person is მართალი; an answer is სწორი.
  - id: disagreeing-06
    en: I partly agree with you.
    ka: ნაწილობრივ გეთანხმები.
    register: familiar
  - id: disagreeing-07
    en: I can't agree with you.
    ka: ვერ დაგეთანხმები.
    register: familiar
    note: Softer than არ გეთანხმები.
  - id: disagreeing-08
    en: You're mistaken.
    ka: ცდები.
    speaker: them
    register: familiar
  - id: disagreeing-09
    en: I respect your opinion.
    ka: შენს აზრს პატივს ვცემ.
    register: familiar
  - id: disagreeing-10
    en: Whose side are you on?
    ka: ვის მხარეს ხარ?
    speaker: them
    register: familiar
  - id: disagreeing-11
    en: It's a complicated issue.
    ka: რთული საკითხია.
  - id: disagreeing-12
    en: I don't know much about it.
    ka: ამაზე ბევრი არაფერი ვიცი.
  - id: disagreeing-13
    en: Do you believe in God?
    ka: ღმერთის გწამს?
    speaker: them
    register: familiar
  - id: disagreeing-14
    en: Faith is a private matter for me.
    ka: რწმენა ჩემთვის პირადი საკითხია.
  - id: disagreeing-15
    en: We were displaced from Abkhazia.
    ka: აფხაზეთიდან დევნილები ვართ.
    speaker: them
    note: Answer with sympathy, and let the speaker choose how much to tell.
  - id: disagreeing-16
    en: I'm so sorry that happened.
    ka: ძალიან ვწუხვარ, რომ ასე მოხდა.
  - id: disagreeing-17
    en: It's a painful subject for us.
    ka: ეს ჩვენთვის მტკივნეული თემაა.
    speaker: them
  - id: disagreeing-18
    en: I find it hard to talk about the war.
    ka: ომზე ლაპარაკი მიჭირს.
  - id: disagreeing-19
    en: Let's change the subject.
    ka: მოდი, თემა შევცვალოთ.
    register: familiar
  - id: disagreeing-20
    en: I don't want to argue.
    ka: კამათი არ მინდა.
  - id: disagreeing-21
    en: Did that upset you?
    ka: გეწყინა?
    register: familiar
  - id: disagreeing-22
    en: That came out wrong.
    ka: ცუდად გამომივიდა.
  - id: disagreeing-23
    en: Forgive me, I was wrong.
    ka: მაპატიე, შევცდი.
    register: familiar
  - id: disagreeing-24
    en: No offence taken.
    ka: არ მწყენია.
    speaker: them
  - id: disagreeing-25
    en: Let's make up.
    ka: მოდი, შევრიგდეთ.
    register: familiar
