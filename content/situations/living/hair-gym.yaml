title: Hairdresser and gym
advice: Show the hairdresser a photo, and show the length with your fingers. Pools often ask for a doctor's certificate and a swimming cap, so check before you buy a membership.
search: [haircut, barber, salon, beard, dye, manicure, nails, fitness, membership, swimming pool, trainer]
phrases:
  - id: hair-gym-01
    en: I'd like a haircut.
    ka: თმის შეჭრა მინდა.
  - id: hair-gym-02
    en: Just take a little off.
    ka: სულ ცოტა დამიმოკლეთ.
  - id: hair-gym-03
    en: How much is a monthly membership?
    ka: ერთი თვის აბონემენტი რა ღირს?
    note: აბონემენტი is a pass or membership; აბონენტი is a subscriber.
  - id: hair-gym-04
    en: Do you have an appointment?
    ka: ჩაწერილი ხართ?
    speaker: them
    note: Literally "are you written down?"
  - id: hair-gym-05
    en: How shall I cut it?
    ka: როგორ შეგჭრათ?
    speaker: them
  - id: hair-gym-06
    en: Like in this photo.
    ka: როგორც ამ ფოტოზეა.
  - id: hair-gym-07
    en: Just the ends.
    ka: მხოლოდ ბოლოები.
  - id: hair-gym-08
    en: Short at the sides.
    ka: გვერდებზე მოკლედ.
  - id: hair-gym-09
    en: Clippers or scissors?
    ka: მანქანით თუ მაკრატლით?
    senses: { თუ: tu-or }
    speaker: them
    note: At the barber's, მანქანა means the clippers, not a car.
  - id: hair-gym-10
    en: Is this length all right?
    ka: ეს სიგრძე კარგია?
    speaker: them
  - id: hair-gym-11
    en: Please tidy up my beard.
    ka: წვერი შემისწორეთ.
  - id: hair-gym-12
    en: I'd like my hair coloured.
    ka: თმის შეღებვა მინდა.
  - id: hair-gym-13
    en: Just the roots, in the same colour.
    ka: მხოლოდ ძირები, იმავე ფერით.
  - id: hair-gym-14
    en: Would you like a blow-dry?
    ka: დავარცხნა გნებავთ?
    speaker: them
    note: დავარცხნა is literally "combing"; in a salon it means drying and styling.
  - id: hair-gym-15
    en: Please book me in for a manicure.
    ka: მანიკიურზე ჩამწერეთ.
  - id: hair-gym-16
    en: What colour polish would you like?
    ka: რა ფერის ლაქი გინდათ?
    speaker: them
  - id: hair-gym-17
    en: I'd like my nails short.
    ka: ფრჩხილები მოკლე მინდა.
  - id: hair-gym-18
    en: Can I come for a single session?
    ka: ერთჯერადად მოსვლა შეიძლება?
  - id: hair-gym-19
    en: Is the pool included too?
    ka: აუზიც შედის?
  - id: hair-gym-20
    en: You need a doctor's certificate for the pool.
    ka: აუზისთვის ექიმის ცნობაა საჭირო.
    speaker: them
    note: You may hear it called ფორმა ასი, "Form 100".
  - id: hair-gym-21
    en: Where can I get the certificate?
    ka: ცნობა სად ავიღო?
  - id: hair-gym-22
    en: A swimming cap is compulsory.
    ka: საცურაო ქუდი აუცილებელია.
    speaker: them
  - id: hair-gym-23
    en: I'd like a personal trainer.
    ka: პირადი მწვრთნელი მინდა.
  - id: hair-gym-24
    en: Could I have a locker key?
    ka: კარადის გასაღებს მომცემთ?
  - id: hair-gym-25
    en: Is this exercise machine free?
    ka: ეს ტრენაჟორი თავისუფალია?
