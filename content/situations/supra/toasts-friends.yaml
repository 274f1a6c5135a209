title: Toasts to friendship and love
advice: When a toast is to you, listen, let the others drink, then thank them and drink last. Drinking vakhtanguri, with arms linked, seals a friendship and usually ends in a kiss on the cheek.
search: [friends, love, health, memories, vakhtanguri, toast, cheers, absent, happiness]
phrases:
  - id: toasts-friends-01
    en: To friendship!
    ka: მეგობრობას გაუმარჯოს!
  - id: toasts-friends-02
    en: To love!
    ka: სიყვარულს გაუმარჯოს!
  - id: toasts-friends-03
    en: To your health!
    ka: თქვენს ჯანმრთელობას გაუმარჯოს!
  - id: toasts-friends-04
    en: Here's to you, my friend!
    ka: გაგიმარჯოს, მეგობარო!
    register: familiar
  - id: toasts-friends-05
    en: Here's to you!
    ka: გაგიმარჯოთ!
    register: polite
    note: For an elder, someone you have just met, or several people.
  - id: toasts-friends-06
    en: To friends old and new!
    ka: ძველ და ახალ მეგობრებს გაუმარჯოს!
    senses: { და: da-and }
  - id: toasts-friends-07
    en: What is life without friends?
    ka: რა არის ცხოვრება მეგობრების გარეშე?
    speaker: them
  - id: toasts-friends-08
    en: We grew up together.
    ka: ჩვენ ერთად გავიზარდეთ.
    speaker: them
  - id: toasts-friends-09
    en: This toast is to you.
    ka: ეს შენი სადღეგრძელოა.
    speaker: them
    register: familiar
  - id: toasts-friends-10
    en: Thank you for the kind words.
    ka: მადლობა თბილი სიტყვებისთვის.
  - id: toasts-friends-11
    en: I'm happy to have you in my life.
    ka: ბედნიერი ვარ, რომ მყავხარ.
    register: familiar
  - id: toasts-friends-12
    en: May we always be together like this!
    ka: სულ ასე ერთად ვყოფილიყავით!
  - id: toasts-friends-13
    en: To those we love!
    ka: იმათ გაუმარჯოს, ვინც გვიყვარს!
  - id: toasts-friends-14
    en: To this beautiful couple!
    ka: ამ ლამაზ წყვილს გაუმარჯოს!
  - id: toasts-friends-15
    en: I wish you health and a long life.
    ka: ჯანმრთელობას და დიდხანს სიცოცხლეს გისურვებთ.
    senses: { და: da-and }
  - id: toasts-friends-16
    en: To sweet memories!
    ka: ტკბილ მოგონებებს გაუმარჯოს!
    speaker: them
  - id: toasts-friends-17
    en: To our childhood!
    ka: ჩვენს ბავშვობას გაუმარჯოს!
  - id: toasts-friends-18
    en: To those who are far away!
    ka: იმათ გაუმარჯოს, ვინც შორს არის!
    note: Many families have someone working abroad, so this toast can be an emotional one.
  - id: toasts-friends-19
    en: May they come home safely!
    ka: მშვიდობით დაბრუნებულიყვნენ!
  - id: toasts-friends-20
    en: To our dreams!
    ka: ჩვენს ოცნებებს გაუმარჯოს!
  - id: toasts-friends-21
    en: Come on, let's drink with arms linked!
    ka: მოდი, ვახტანგური დავლიოთ!
    speaker: them
    register: familiar
    note: Stand, hook your right arms together at the elbow and each drink from your own glass.
  - id: toasts-friends-22
    en: How do you drink vakhtanguri?
    ka: ვახტანგურს როგორ სვამენ?
  - id: toasts-friends-23
    en: Link your arm through mine.
    ka: ხელი გამომდე.
    speaker: them
    register: familiar
  - id: toasts-friends-24
    en: From today we're brothers!
    ka: დღეიდან ძმები ვართ!
    speaker: them
