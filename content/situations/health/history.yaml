title: Conditions and medicines you take
advice: Carry a list of your conditions, allergies and medicines, with their active ingredients and doses. Keep medicines in their own packets with the prescription, and check before you travel that you can bring them.
search: [diabetes, asthma, heart, epilepsy, depression, mental health, allergy, penicillin, blood type, medication, chronic, medical history]
patterns:
  - id: history-allergic-to
    en: I'm allergic to ___.
    ka: "___ ალერგია მაქვს."
phrases:
  - id: history-01
    en: I have diabetes.
    ka: დიაბეტი მაქვს.
    note: People also say შაქარი მაქვს, literally "I have sugar".
  - id: history-02
    en: I'm allergic to this medicine.
    ka: ამ წამალზე ალერგია მაქვს.
  - id: history-03
    en: I take this medicine every day.
    ka: ამ წამალს ყოველდღე ვსვამ.
  - id: history-04
    en: Do you have any long-term conditions?
    ka: ქრონიკული დაავადება გაქვთ?
    speaker: them
  - id: history-05
    en: I need insulin.
    ka: ინსულინი მჭირდება.
  - id: history-06
    en: My blood sugar has dropped, give me something sweet.
    ka: შაქარი დამივარდა, რამე ტკბილი მომეცით.
    senses: { ტკბილი: tkbili }
  - id: history-07
    en: I have asthma.
    ka: ასთმა მაქვს.
  - id: history-08
    en: I use an inhaler.
    ka: ინჰალატორს ვიყენებ.
  - id: history-09
    en: I have a heart condition.
    ka: გულის დაავადება მაქვს.
  - id: history-10
    en: I have a pacemaker.
    ka: კარდიოსტიმულატორი მაქვს.
  - id: history-11
    en: I have high blood pressure.
    ka: მაღალი წნევა მაქვს.
  - id: history-12
    en: I have epilepsy.
    ka: ეპილეფსია მაქვს.
  - id: history-13
    en: I have depression and am being treated for it.
    ka: დეპრესია მაქვს და ვმკურნალობ.
    senses: { და: da-and }
  - id: history-14
    en: I get panic attacks.
    ka: პანიკური შეტევები მაქვს ხოლმე.
  - id: history-15
    en: I'm thinking about suicide.
    ka: თვითმკვლელობაზე ვფიქრობ.
    note: Show this to a doctor or anyone near you, and call 112 if you might act on it.
  - id: history-16
    en: What medicines do you take?
    ka: რა წამლებს იღებთ?
    speaker: them
  - id: history-17
    en: I take blood thinners.
    ka: სისხლის გამათხელებელს ვსვამ.
  - id: history-18
    en: At what dose?
    ka: რა დოზით?
    speaker: them
  - id: history-19
    en: I've run out of my medicine.
    ka: წამალი გამითავდა.
  - id: history-20
    en: Are you allergic to any medicine?
    ka: რომელიმე წამალზე ალერგია გაქვთ?
    speaker: them
  - id: history-21
    en: I'm allergic to penicillin.
    ka: პენიცილინზე ალერგია მაქვს.
    pattern: history-allergic-to
  - id: history-22
    en: I'm allergic to aspirin.
    ka: ასპირინზე ალერგია მაქვს.
    pattern: history-allergic-to
  - id: history-23
    en: I'm allergic to ibuprofen.
    ka: იბუპროფენზე ალერგია მაქვს.
    pattern: history-allergic-to
  - id: history-24
    en: I'm allergic to antibiotics.
    ka: ანტიბიოტიკებზე ალერგია მაქვს.
    pattern: history-allergic-to
  - id: history-25
    en: I'm allergic to iodine.
    ka: იოდზე ალერგია მაქვს.
    pattern: history-allergic-to
  - id: history-26
    en: I'm allergic to latex.
    ka: ლატექსზე ალერგია მაქვს.
    pattern: history-allergic-to
  - id: history-27
    en: I have no allergies.
    ka: ალერგია არ მაქვს.
  - id: history-28
    en: Have you ever had an operation?
    ka: ოპერაცია გაგიკეთებიათ?
    speaker: them
  - id: history-29
    en: I had an operation last year.
    ka: შარშან ოპერაცია გავიკეთე.
  - id: history-30
    en: What is your blood group?
    ka: რომელი ჯგუფის სისხლი გაქვთ?
    speaker: them
  - id: history-31
    en: Group O, positive.
    ka: პირველი ჯგუფი, დადებითი.
    note: Blood groups go by number. O is პირველი (first), A is მეორე, B is მესამე and AB is მეოთხე.
  - id: history-32
    en: Group A, negative.
    ka: მეორე ჯგუფი, უარყოფითი.
    note: Literally "second group". Write the letter down as well.
