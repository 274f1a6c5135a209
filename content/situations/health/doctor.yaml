title: Seeing a doctor
advice: Private clinics usually let you book a specialist directly, often for the same day. Bring your passport, and expect to pay at reception before you are seen.
search: [gp, physician, clinic, appointment, examination, check-up, consultation, paediatrician, pediatrician, diagnosis]
phrases:
  - id: doctor-01
    en: I need a doctor.
    ka: ექიმი მჭირდება.
  - id: doctor-02
    en: I'd like to book a doctor's appointment.
    ka: ექიმთან ჩაწერა მინდა.
  - id: doctor-03
    en: Do you have an English-speaking doctor?
    ka: ინგლისურენოვანი ექიმი გყავთ?
  - id: doctor-04
    en: I'd prefer a woman doctor.
    ka: ქალი ექიმი მირჩევნია.
  - id: doctor-05
    en: I'd like to see a GP.
    ka: ოჯახის ექიმთან მინდა მოხვედრა.
    note: Literally "family doctor". A თერაპევტი is also a general doctor, not a therapist.
  - id: doctor-06
    en: Is the paediatrician in today?
    ka: პედიატრი დღეს არის?
    senses: { დღეს: dghes }
  - id: doctor-07
    en: Can you see me today?
    ka: დღეს მიმიღებთ?
    senses: { დღეს: dghes }
  - id: doctor-08
    en: Can a doctor make a home visit?
    ka: სახლში ექიმის გამოძახება შეიძლება?
  - id: doctor-09
    en: How much is a consultation?
    ka: კონსულტაცია რა ღირს?
  - id: doctor-10
    en: Do you have an appointment?
    ka: ჩაწერილი ხართ?
    speaker: them
  - id: doctor-11
    en: Which room should I go to?
    ka: რომელ კაბინეტში შევიდე?
    note: A consulting room is a კაბინეტი.
  - id: doctor-12
    en: What seems to be the problem?
    ka: რა გაწუხებთ?
    speaker: them
  - id: doctor-13
    en: Undress to the waist.
    ka: წელს ზემოთ გაიხადეთ.
    senses: { წელს: tseli-waist }
    speaker: them
  - id: doctor-14
    en: Lie down here.
    ka: აქ დაწექით.
    speaker: them
  - id: doctor-15
    en: Take a deep breath.
    ka: ღრმად ჩაისუნთქეთ.
    speaker: them
    note: Breathe out when you hear ამოისუნთქეთ.
  - id: doctor-16
    en: Stick out your tongue.
    ka: ენა გამოყავით.
    speaker: them
  - id: doctor-17
    en: I'll take your blood pressure.
    ka: წნევას გაგიზომავთ.
    speaker: them
  - id: doctor-18
    en: What's wrong with me, doctor?
    ka: ექიმო, რა მჭირს?
    note: ექიმო is the usual way to address a doctor, with no name needed.
  - id: doctor-19
    en: Is it serious?
    ka: სერიოზულია?
  - id: doctor-20
    en: You have an infection.
    ka: ინფექცია გაქვთ.
    speaker: them
  - id: doctor-21
    en: Is it contagious?
    ka: გადამდებია?
  - id: doctor-22
    en: Do I need antibiotics?
    ka: ანტიბიოტიკი მჭირდება?
  - id: doctor-23
    en: Will you write me a prescription?
    ka: რეცეპტს გამომიწერთ?
  - id: doctor-24
    en: Write down the diagnosis for me, please.
    ka: დიაგნოზი დამიწერეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: doctor-25
    en: Is it safe for me to fly?
    ka: ჩემთვის ფრენა შეიძლება?
  - id: doctor-26
    en: When should I come again?
    ka: კიდევ როდის მოვიდე?
