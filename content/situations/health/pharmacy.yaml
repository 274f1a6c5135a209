title: At the pharmacy
advice: Brand names differ, so ask by the active ingredient or show the old packet. Have the dose written down, since the doses here are only examples of what you may hear.
search: [chemist, drugstore, medicine, medication, prescription, painkiller, tablets, pills, dose, acetaminophen, plaster, band-aid]
patterns:
  - id: pharmacy-do-you-have
    en: Do you have ___?
    ka: "___ გაქვთ?"
phrases:
  - id: pharmacy-31
    en: Where is the nearest pharmacy?
    ka: უახლოესი აფთიაქი სად არის?
  - id: pharmacy-02
    en: I'd like a painkiller.
    ka: ტკივილგამაყუჩებელი მინდა.
    note: Often shortened to გამაყუჩებელი.
  - id: pharmacy-03
    en: How should I take this medicine?
    ka: ეს წამალი როგორ მივიღო?
  - id: pharmacy-01
    en: Where is there an all-night pharmacy?
    ka: სადღეღამისო აფთიაქი სად არის?
  - id: pharmacy-04
    en: Do you have paracetamol?
    ka: პარაცეტამოლი გაქვთ?
    pattern: pharmacy-do-you-have
  - id: pharmacy-05
    en: Do you have ibuprofen?
    ka: იბუპროფენი გაქვთ?
    pattern: pharmacy-do-you-have
  - id: pharmacy-06
    en: Do you have aspirin?
    ka: ასპირინი გაქვთ?
    pattern: pharmacy-do-you-have
  - id: pharmacy-07
    en: Do you have plasters?
    ka: ლეიკოპლასტირი გაქვთ?
    pattern: pharmacy-do-you-have
  - id: pharmacy-08
    en: Do you have a bandage?
    ka: ბინტი გაქვთ?
    pattern: pharmacy-do-you-have
  - id: pharmacy-09
    en: Do you have a thermometer?
    ka: თერმომეტრი გაქვთ?
    pattern: pharmacy-do-you-have
  - id: pharmacy-10
    en: What do you recommend for a cold?
    ka: გაციებისთვის რას მირჩევთ?
  - id: pharmacy-11
    en: I need allergy medicine.
    ka: ალერგიის წამალი მჭირდება.
  - id: pharmacy-12
    en: Do you have anything for diarrhoea?
    ka: ფაღარათის საწინააღმდეგო რამე გაქვთ?
  - id: pharmacy-13
    en: Does it need a prescription?
    ka: რეცეპტი სჭირდება?
  - id: pharmacy-14
    en: I can't give it to you without a prescription.
    ka: ურეცეპტოდ ვერ მოგცემთ.
    speaker: them
  - id: pharmacy-15
    en: Here is the prescription.
    ka: აი, რეცეპტი.
  - id: pharmacy-16
    en: We have an equivalent.
    ka: ანალოგი გვაქვს.
    speaker: them
    note: ანალოგი is another maker's version. Check its ingredient and strength on the box.
  - id: pharmacy-17
    en: Is the active ingredient the same?
    ka: აქტიური ნივთიერება იგივეა?
  - id: pharmacy-18
    en: How many milligrams?
    ka: რამდენი მილიგრამი?
    speaker: them
  - id: pharmacy-19
    en: Would you like the whole box?
    ka: მთელი კოლოფი გნებავთ?
    speaker: them
  - id: pharmacy-20
    en: Give me one strip, please.
    ka: ერთი ფირფიტა მომეცით.
    note: Tablets are often sold by the strip.
  - id: pharmacy-21
    en: How many times a day?
    ka: დღეში რამდენჯერ?
  - id: pharmacy-22
    en: One tablet twice a day.
    ka: თითო ტაბლეტი დღეში ორჯერ.
    speaker: them
    note: Only an example, so have your own dose written down. ერთხელ is once, ორჯერ twice and სამჯერ three times; თითო is one each time and ნახევარი a half.
  - id: pharmacy-23
    en: Take it after food.
    ka: ჭამის შემდეგ დალიეთ.
    senses: { შემდეგ: shemdeg }
    speaker: them
    note: Georgians "drink" any medicine that is swallowed, tablets included.
  - id: pharmacy-24
    en: Take it before food.
    ka: ჭამამდე დალიეთ.
    speaker: them
  - id: pharmacy-25
    en: How many days should I take it for?
    ka: რამდენი დღე უნდა დავლიო?
  - id: pharmacy-26
    en: Does it have side effects?
    ka: გვერდითი მოვლენები აქვს?
  - id: pharmacy-27
    en: It may make you drowsy.
    ka: შეიძლება ძილიანობა გამოიწვიოს.
    speaker: them
  - id: pharmacy-28
    en: Don't drink alcohol.
    ka: ალკოჰოლი არ დალიოთ.
    speaker: them
  - id: pharmacy-29
    en: Can it be taken with this medicine?
    ka: ამ წამალთან ერთად შეიძლება?
    note: Show the packet of the medicine you already take.
  - id: pharmacy-30
    en: Is it safe for a child?
    ka: ბავშვისთვის შეიძლება?
    note: Be ready to give the child's age, and weight in kilograms.
