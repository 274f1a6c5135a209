title: Work and tax
advice: Registering a business and choosing its tax status are separate errands, so ask an accountant what applies to your work. When pay is quoted, check whether it is before or after tax.
search: [tax, freelancer, self-employed, sole trader, individual entrepreneur, revenue service, accountant, salary, contract, day off, vacation, job]
phrases:
  - id: work-01
    en: I'd like to register as an individual entrepreneur.
    ka: ინდივიდუალურ მეწარმედ რეგისტრაცია მინდა.
    note: In speech the title is shortened to ინდმეწარმე.
  - id: work-02
    en: I'm looking for an accountant.
    ka: ბუღალტერს ვეძებ.
  - id: work-03
    en: What taxes do I have to pay?
    ka: რა გადასახადები უნდა გადავიხადო?
  - id: work-04
    en: Where is the Revenue Service?
    ka: შემოსავლების სამსახური სად არის?
    note: People also call it საგადასახადო, "the tax office".
  - id: work-05
    en: What is your line of business?
    ka: რა საქმიანობას ეწევით?
    speaker: them
  - id: work-06
    en: My clients are abroad.
    ka: კლიენტები უცხოეთში მყავს.
  - id: work-07
    en: What is your annual turnover?
    ka: წლიური ბრუნვა რამდენი გაქვთ?
    speaker: them
  - id: work-08
    en: How do I get small business status?
    ka: მცირე ბიზნესის სტატუსი როგორ მივიღო?
  - id: work-09
    en: Tell me your tax identification number.
    ka: საიდენტიფიკაციო ნომერი მითხარით.
    speaker: them
  - id: work-10
    en: When do I have to file the tax return?
    ka: დეკლარაცია როდის უნდა წარვადგინო?
  - id: work-11
    en: You can fill it in on the website.
    ka: საიტზე შეგიძლიათ შეავსოთ.
    speaker: them
  - id: work-12
    en: I had no income this month.
    ka: ამ თვეში შემოსავალი არ მქონია.
  - id: work-13
    en: You've been charged a fine.
    ka: ჯარიმა დაგერიცხათ.
    speaker: them
  - id: work-14
    en: I need a tax residency certificate.
    ka: საგადასახადო რეზიდენტობის ცნობა მჭირდება.
  - id: work-15
    en: I'll send you the invoice today.
    ka: ინვოისს დღეს გამოგიგზავნით.
    senses: { დღეს: dghes }
  - id: work-16
    en: When can you start?
    ka: როდის შეგიძლიათ დაწყება?
    speaker: them
  - id: work-17
    en: Please send me the employment contract.
    ka: შრომითი ხელშეკრულება გამომიგზავნეთ.
  - id: work-18
    en: What are the working hours?
    ka: სამუშაო გრაფიკი როგორია?
  - id: work-19
    en: How much will I take home?
    ka: ხელზე რამდენს ავიღებ?
    note: ხელზე, "in hand", means after tax.
  - id: work-20
    en: Salaries are paid at the end of the month.
    ka: ხელფასი თვის ბოლოს ირიცხება.
    speaker: them
  - id: work-21
    en: I haven't been paid yet.
    ka: ხელფასი ჯერ არ ამიღია.
  - id: work-22
    en: Can I take tomorrow off?
    ka: შეიძლება ხვალ დავისვენო?
  - id: work-23
    en: I'd like to take some leave.
    ka: შვებულების აღება მინდა.
    note: შვებულება is leave from work; school holidays are არდადეგები.
  - id: work-24
    en: I'm ill and can't come to work.
    ka: ავად ვარ, სამსახურში ვერ მოვალ.
