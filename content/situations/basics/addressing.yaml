title: Getting someone's attention
advice: ბატონო and ქალბატონო go with the first name, or stand alone for a stranger. Use თქვენ with any adult you don't know, and let the older person suggest moving to შენ.
search: [sir, madam, ma'am, mr, mrs, excuse me, title, formal, informal, polite, attention]
phrases:
  - id: addressing-01
    en: Excuse me, sir.
    ka: უკაცრავად, ბატონო.
  - id: addressing-02
    en: Excuse me, madam.
    ka: უკაცრავად, ქალბატონო.
  - id: addressing-03
    en: Have you got a minute?
    ka: ერთი წუთით შეიძლება?
  - id: addressing-04
    en: I'm listening.
    ka: გისმენთ.
    speaker: them
    note: The usual way to say "how can I help?", and not curt at all.
  - id: addressing-05
    en: Yes, what is it?
    ka: დიახ, ბრძანეთ.
    speaker: them
    register: polite
  - id: addressing-06
    en: May I ask you something?
    ka: შეიძლება რაღაც გკითხოთ?
  - id: addressing-07
    en: How can I help you?
    ka: რით დაგეხმაროთ?
    speaker: them
  - id: addressing-08
    en: Do you work here?
    ka: აქ მუშაობთ?
  - id: addressing-09
    en: Are you talking to me?
    ka: მე მეუბნებით?
  - id: addressing-10
    en: You've dropped something!
    ka: რაღაც დაგივარდათ!
  - id: addressing-11
    en: How should I address you?
    ka: როგორ მოგმართოთ?
  - id: addressing-12
    en: Mr Giorgi!
    ka: ბატონო გიორგი!
    register: polite
    note: Use the first name even for a doctor, a teacher or your boss.
  - id: addressing-13
    en: Ms Nino!
    ka: ქალბატონო ნინო!
    register: polite
  - id: addressing-14
    en: Just call me Nino.
    ka: უბრალოდ ნინო დამიძახეთ.
    speaker: them
  - id: addressing-15
    en: Young man!
    ka: ახალგაზრდავ!
    speaker: them
  - id: addressing-16
    en: My friend!
    ka: მეგობარო!
    register: familiar
  - id: addressing-17
    en: Come here, my child.
    ka: მოდი, შვილო.
    speaker: them
    register: familiar
    note: Older people call anyone younger შვილო, adults included.
  - id: addressing-18
    en: Shall I help you, Grandma?
    ka: ბებო, დაგეხმაროთ?
    note: A warm word for a very elderly woman. If in doubt, say ქალბატონო.
  - id: addressing-19
    en: Have a seat, Grandpa.
    ka: ბაბუ, დაბრძანდით.
  - id: addressing-20
    en: What's your name, little one?
    ka: პატარავ, რა გქვია?
    register: familiar
  - id: addressing-21
    en: Children, come here!
    ka: ბავშვებო, აქ მოდით!
  - id: addressing-22
    en: Shall we speak informally?
    ka: შენობით ხომ არ ვილაპარაკოთ?
    note: შენობით means using შენ; თქვენობით means using თქვენ.
  - id: addressing-23
    en: You can be informal with me.
    ka: შენობით მომმართე.
    speaker: them
    register: familiar
  - id: addressing-24
    en: I'd rather keep it formal.
    ka: თქვენობით მირჩევნია.
