title: Signs on doors and walls
advice: Signs often use letters stretched to one height, so look at the shapes rather than the tails. The word to spot is აკრძალულია, which ends most notices that forbid something.
search: [sign, notice, open, closed, entrance, exit, push, pull, no smoking, warning, for rent, to let]
phrases:
  - id: signs-01
    en: Open
    ka: ღიაა
    speaker: them
  - id: signs-02
    en: Closed
    ka: დაკეტილია
    speaker: them
    note: You will also see დახურულია.
  - id: signs-03
    en: Entrance
    ka: შესასვლელი
    speaker: them
  - id: signs-04
    en: Exit
    ka: გასასვლელი
    speaker: them
    note: 'Only the start differs from the word for entrance: შე- is in and გა- is out.'
  - id: signs-05
    en: Push
    ka: მიაწექით
    speaker: them
    note: Many doors say თქვენგან instead, "away from you".
  - id: signs-06
    en: Pull
    ka: გამოსწიეთ
    speaker: them
    note: Many doors say თქვენკენ instead, "towards you".
  - id: signs-07
    en: Opening hours
    ka: სამუშაო საათები
    speaker: them
  - id: signs-08
    en: Closed for a break
    ka: შესვენება
    speaker: them
  - id: signs-09
    en: Cash desk
    ka: სალარო
    speaker: them
    note: It also marks a ticket office.
  - id: signs-10
    en: Information
    ka: ინფორმაცია
    speaker: them
  - id: signs-11
    en: Lift
    ka: ლიფტი
    speaker: them
  - id: signs-12
    en: Out of order
    ka: არ მუშაობს
    speaker: them
  - id: signs-13
    en: Emergency exit
    ka: საავარიო გასასვლელი
    speaker: them
  - id: signs-14
    en: Staff only
    ka: მხოლოდ პერსონალისთვის
    speaker: them
  - id: signs-15
    en: No entry
    ka: შესვლა აკრძალულია
    speaker: them
  - id: signs-16
    en: No smoking
    ka: მოწევა აკრძალულია
    speaker: them
  - id: signs-17
    en: Do not touch
    ka: ნუ შეეხებით
    speaker: them
  - id: signs-18
    en: Do not drop litter
    ka: ნუ დაყრით ნაგავს
    speaker: them
  - id: signs-19
    en: Attention
    ka: ყურადღება
    speaker: them
  - id: signs-20
    en: Danger of death
    ka: სიცოცხლისთვის საშიშია
    speaker: them
  - id: signs-21
    en: Caution, wet floor
    ka: ფრთხილად, სველი იატაკი
    speaker: them
  - id: signs-22
    en: Beware of the dog
    ka: ეზოში ავი ძაღლია
    speaker: them
  - id: signs-23
    en: CCTV in operation
    ka: მიმდინარეობს ვიდეოკონტროლი
    speaker: them
  - id: signs-24
    en: For sale
    ka: იყიდება
    speaker: them
  - id: signs-25
    en: For rent
    ka: ქირავდება
    speaker: them
    note: With დღიურად, the place is let by the day.
  - id: signs-26
    en: Discount
    ka: ფასდაკლება
    speaker: them
