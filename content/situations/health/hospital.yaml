title: Hospital and insurance
advice: Ring your insurer as early as you can, since the hospital may want a guarantee letter or payment. Before you leave, ask for Form 100, the medical summary, and keep every receipt.
search: [emergency room, casualty, admission, ward, surgery, operation, insurance, claim, form 100, discharge, nurse, visiting hours]
phrases:
  - id: hospital-01
    en: Take me to hospital.
    ka: საავადმყოფოში წამიყვანეთ.
  - id: hospital-02
    en: Where is the emergency department?
    ka: გადაუდებელი დახმარების განყოფილება სად არის?
    note: In speech it is often just მიმღები, "admissions".
  - id: hospital-03
    en: I have travel insurance.
    ka: სამოგზაურო დაზღვევა მაქვს.
  - id: hospital-27
    en: Where is the nearest hospital?
    ka: უახლოესი საავადმყოფო სად არის?
  - id: hospital-04
    en: We need to admit you.
    ka: საავადმყოფოში უნდა დაგაწვინოთ.
    speaker: them
  - id: hospital-05
    en: How many days will I have to stay?
    ka: რამდენი დღე მომიწევს დარჩენა?
  - id: hospital-06
    en: Please call my insurer.
    ka: ჩემს სადაზღვევოში დარეკეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: hospital-07
    en: We need a guarantee letter.
    ka: საგარანტიო წერილი გვჭირდება.
    speaker: them
    note: This is your insurer's written promise to pay.
  - id: hospital-08
    en: Has the insurer approved it?
    ka: სადაზღვევომ დაადასტურა?
  - id: hospital-09
    en: The insurance doesn't cover this.
    ka: ამას დაზღვევა არ ფარავს.
    speaker: them
  - id: hospital-10
    en: We need to do a blood test.
    ka: სისხლის ანალიზი უნდა ავიღოთ.
    speaker: them
  - id: hospital-11
    en: When will the results be ready?
    ka: პასუხები როდის იქნება?
    note: Test results are called "answers".
  - id: hospital-12
    en: You need an operation.
    ka: ოპერაცია გჭირდებათ.
    speaker: them
  - id: hospital-13
    en: What are the risks?
    ka: რა რისკებია?
  - id: hospital-14
    en: Is there any other treatment?
    ka: სხვა მკურნალობა არსებობს?
  - id: hospital-15
    en: Sign the consent form.
    ka: თანხმობის ფორმას ხელი მოაწერეთ.
    speaker: them
  - id: hospital-16
    en: I agree to the operation.
    ka: ოპერაციაზე თანახმა ვარ.
  - id: hospital-17
    en: I don't consent to this.
    ka: ამაზე თანახმა არ ვარ.
  - id: hospital-18
    en: Don't eat or drink anything.
    ka: არაფერი ჭამოთ და არაფერი დალიოთ.
    senses: { და: da-and }
    speaker: them
  - id: hospital-19
    en: Call the nurse.
    ka: ექთანს დაუძახეთ.
  - id: hospital-20
    en: Let my family know.
    ka: ჩემს ოჯახს შეატყობინეთ.
  - id: hospital-21
    en: When can I visit the patient?
    ka: პაციენტის ნახვა როდის შეიძლება?
  - id: hospital-22
    en: Which ward is he or she in?
    ka: რომელ პალატაში წევს?
  - id: hospital-23
    en: He or she is in intensive care.
    ka: რეანიმაციაშია.
    speaker: them
    note: რეანიმაცია is the name of the unit. It doesn't mean that the patient is being resuscitated.
  - id: hospital-24
    en: When will you discharge me?
    ka: როდის გამწერთ?
  - id: hospital-25
    en: I need a Form 100.
    ka: ფორმა ასი მჭირდება.
    note: It records your diagnosis and treatment. Ask whether it can be issued in English.
  - id: hospital-26
    en: Give me an itemised bill, please.
    ka: დეტალური ანგარიში მომეცით, თუ შეიძლება.
    senses: { თუ: tu-if }
