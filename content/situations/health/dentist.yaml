title: Dentist and optician
advice: Look for სტომატოლოგია on a dental clinic and ოპტიკა on an optician's. Agree the price before treatment starts, and bring your old glasses or lens box if you have no prescription.
search: [toothache, teeth, filling, crown, anaesthetic, anesthetic, glasses, spectacles, contact lenses, eye test, optometrist]
phrases:
  - id: dentist-01
    en: I have toothache.
    ka: კბილი მტკივა.
  - id: dentist-02
    en: I need a dentist.
    ka: სტომატოლოგი მჭირდება.
    note: People also say კბილის ექიმი, "tooth doctor".
  - id: dentist-03
    en: My glasses have broken.
    ka: სათვალე გამიტყდა.
    note: სათვალე is singular for one pair.
  - id: dentist-04
    en: My filling has fallen out.
    ka: ბჟენი ამომივარდა.
    note: In conversation a filling is often called პლომბი.
  - id: dentist-05
    en: I've chipped a tooth.
    ka: კბილი ჩამომიტყდა.
  - id: dentist-06
    en: My crown has come off.
    ka: გვირგვინი მომძვრა.
  - id: dentist-07
    en: My gum is swollen.
    ka: ღრძილი გამისივდა.
  - id: dentist-08
    en: Open your mouth.
    ka: პირი გააღეთ.
    speaker: them
  - id: dentist-09
    en: Which tooth hurts?
    ka: რომელი კბილი გტკივათ?
    speaker: them
  - id: dentist-10
    en: The tooth needs a filling.
    ka: კბილს დაბჟენა სჭირდება.
    speaker: them
  - id: dentist-11
    en: You need root canal treatment.
    ka: არხის მკურნალობა გჭირდებათ.
    speaker: them
  - id: dentist-12
    en: We need to take the tooth out.
    ka: კბილი უნდა ამოვიღოთ.
    speaker: them
  - id: dentist-13
    en: Can the tooth be saved?
    ka: კბილის გადარჩენა შეიძლება?
  - id: dentist-14
    en: Give me an anaesthetic, please.
    ka: ანესთეზია გამიკეთეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: dentist-15
    en: Stop, it still hurts!
    ka: გაჩერდით, ისევ მტკივა!
  - id: dentist-16
    en: Rinse your mouth.
    ka: პირი გამოივლეთ.
    speaker: them
  - id: dentist-17
    en: When can I eat?
    ka: როდის შეიძლება ჭამა?
  - id: dentist-18
    en: Can you mend the frame?
    ka: ჩარჩოს შეკეთება შეგიძლიათ?
  - id: dentist-19
    en: I'd like an eye test.
    ka: მხედველობის შემოწმება მინდა.
  - id: dentist-20
    en: I can't see well at a distance.
    ka: შორს ცუდად ვხედავ.
  - id: dentist-21
    en: I need reading glasses.
    ka: საკითხავი სათვალე მჭირდება.
  - id: dentist-22
    en: Read the bottom line.
    ka: ქვედა ხაზი წაიკითხეთ.
    speaker: them
  - id: dentist-23
    en: I don't know the Georgian letters.
    ka: ქართული ასოები არ ვიცი.
    note: Ask for a chart of numbers or shapes instead.
  - id: dentist-24
    en: Can you see better like this?
    ka: ასე უკეთ ხედავთ?
    speaker: them
  - id: dentist-25
    en: Do you have contact lenses?
    ka: კონტაქტური ლინზები გაქვთ?
  - id: dentist-26
    en: My prescription is minus two.
    ka: მინუს ორი მაქვს.
  - id: dentist-27
    en: I'd like some contact lens solution.
    ka: ლინზების ხსნარი მინდა.
