title: Unwanted attention
advice: Be loud and blunt, head for a shop, pharmacy or hotel, and ask one particular person for help. Call 112 if you feel in danger, in the street or at home.
search: [harassment, followed, stalker, assault, rape, domestic violence, abuse, unsafe, go away, shelter, spiked]
phrases:
  - id: harassment-01
    en: Leave me alone!
    ka: თავი დამანებეთ!
    register: polite
  - id: harassment-02
    en: Don't touch me!
    ka: ნუ მეხებით!
  - id: harassment-03
    en: Someone is following me.
    ka: ვიღაც მომყვება.
  - id: harassment-04
    en: I'm not interested.
    ka: არ მაინტერესებს.
  - id: harassment-05
    en: I said no.
    ka: გითხარით, არა.
  - id: harassment-06
    en: Stop following me!
    ka: ნუ მომყვებით!
  - id: harassment-07
    en: Stop filming me!
    ka: ნუ მიღებთ!
  - id: harassment-08
    en: Just leave me alone!
    ka: თავი დამანებე!
    register: familiar
    note: Dropping the final თ makes it blunt, and tells bystanders that you mean it.
  - id: harassment-09
    en: Let go of me!
    ka: ხელი გამიშვი!
    register: familiar
  - id: harassment-10
    en: Go away! Get away from me!
    ka: მომშორდი!
    register: familiar
  - id: harassment-11
    en: I'm calling the police.
    ka: პოლიციაში ვრეკავ.
  - id: harassment-12
    en: Is this man bothering you?
    ka: ეს კაცი გაწუხებთ?
    speaker: them
  - id: harassment-13
    en: This man is harassing me.
    ka: ეს კაცი მავიწროებს.
  - id: harassment-14
    en: I don't know this man.
    ka: ამ კაცს არ ვიცნობ.
    note: Say it loudly, so that nobody takes it for a couple's quarrel.
  - id: harassment-15
    en: I'm scared.
    ka: მეშინია.
  - id: harassment-16
    en: Please stay with me.
    ka: გთხოვთ, ჩემთან დარჩით.
  - id: harassment-17
    en: Could you walk me to a taxi?
    ka: ტაქსიმდე ხომ ვერ მიმაცილებთ?
  - id: harassment-18
    en: Don't be afraid, I'm here.
    ka: ნუ გეშინიათ, აქ ვარ.
    speaker: them
  - id: harassment-19
    en: Wait inside.
    ka: შიგნით დაიცადეთ.
    speaker: them
  - id: harassment-20
    en: Shall I call the police?
    ka: პოლიციას გამოვუძახო?
    speaker: them
  - id: harassment-21
    en: Who should I phone?
    ka: ვის დავურეკო?
    speaker: them
  - id: harassment-22
    en: I think my drink was spiked.
    ka: მგონი, სასმელში რაღაც ჩამიყარეს.
  - id: harassment-23
    en: I've been raped.
    ka: გამაუპატიურეს.
    note: You can show this line instead of saying it. 112 can send both an ambulance and the police.
  - id: harassment-24
    en: I'm not safe at home.
    ka: სახლში უსაფრთხოდ არ ვარ.
  - id: harassment-25
    en: My partner hits me.
    ka: პარტნიორი მცემს.
    note: For a husband say ქმარი, and for a wife ცოლი.
  - id: harassment-26
    en: I'm being threatened.
    ka: მემუქრებიან.
  - id: harassment-27
    en: I need a refuge.
    ka: თავშესაფარი მჭირდება.
  - id: harassment-28
    en: I want to speak to a woman officer.
    ka: ქალ პოლიციელთან საუბარი მინდა.
