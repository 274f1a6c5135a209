- id: agenti
  ka: აგენტი
  en: agent
  usage: In flat-hunting it means an estate agent, informally also მაკლერი. The გ is hard.
  forms:
    აგენტს: to the agent
- id: biznesi
  ka: ბიზნესი
  en: business
  usage: A firm or commerce. Business in the sense of something to attend to is საქმე.
  forms:
    ბიზნესის: of a business
- id: bughalteri
  ka: ბუღალტერი
  en: accountant
  usage: Covers bookkeepers too. The accounts office is ბუღალტერია.
  forms:
    ბუღალტერს: accountant (as the object)
- id: gakvetili
  ka: გაკვეთილი
  en: lesson
  usage: At school or with a private teacher. You are "on" a lesson, გაკვეთილზე, rather than in it.
- id: gamotsda
  ka: გამოცდა
  en: exam
  usage: Georgians "hand in" an exam, so გამოცდას ვაბარებ means that you are sitting it and გამოცდა ჩავაბარე that you have passed.
- id: grapiki
  ka: გრაფიკი
  en: schedule
  usage: Working hours or a shift pattern, and also a graph. A timetable of trains is usually განრიგი.
- id: davaleba
  ka: დავალება
  en: homework, task
  usage: In full, homework is საშინაო დავალება. Keep it apart from დავალიანება, money owed.
- id: damlagebeli
  ka: დამლაგებელი
  en: cleaner
  usage: The person, from დალაგება, tidying. It drops its last ე before -ის.
  forms:
    დამლაგებლისთვის: for the cleaner
- id: damrigebeli
  ka: დამრიგებელი
  en: form teacher
  usage: The teacher in charge of one class and the parents' first contact. The word comes from დარიგება, giving guidance.
  forms:
    დამრიგებელთან: with the form teacher
- id: damkhmare
  ka: დამხმარე
  en: helper; assisting
  usage: Before a noun it means giving support, as in დამხმარე ძაღლი. Alone it often means a home help.
- id: dizaineri
  ka: დიზაინერი
  en: designer
  usage: The same word for a man or a woman. The work itself is დიზაინი.
- id: distantsiurad
  ka: დისტანციურად
  en: remotely
  usage: Literally "at a distance", and used of both work and study. "From home" is სახლიდან.
- id: etsevit
  ka: ეწევით
  en: you smoke; you engage in (polite)
  usage: Asked on its own, ეწევით? means "do you smoke?" With საქმიანობას (activity) it is the formal "engage in".
- id: vstsavlob
  ka: ვსწავლობ
  en: I study, I'm learning
  usage: "One verb serves for studying and learning. The past and future add an ი: ვისწავლე, I learnt, and ვისწავლი, I will learn."
  forms:
    ისწავლე: you learnt (familiar)
    სწავლობ: you study (familiar)
- id: tavmjdomare
  ka: თავმჯდომარე
  en: chairperson
  usage: Literally "the one sitting at the head". In a block of flats it is the neighbour who heads the residents' association.
- id: tarjimani
  ka: თარჯიმანი
  en: interpreter
  usage: The person to ask for at a hospital, a notary's or a police station. A translator of books is მთარგმნელი.
- id: individualuri
  ka: ინდივიდუალური
  en: individual
  usage: ინდივიდუალური მეწარმე is the official name for a sole trader. The word also describes one-to-one lessons.
  forms:
    ინდივიდუალურ: individual (before a noun in -ს, -ში, -ზე, -ად or -დ)
- id: invoisi
  ka: ინვოისი
  en: invoice
  usage: An English loan used in business. A restaurant bill is ანგარიში.
  forms:
    ინვოისს: invoice (as the object)
- id: inzhineri
  ka: ინჟინერი
  en: engineer
  usage: The ჟ sounds like the s in "measure". The ე drops out in ინჟინრად and ინჟინრები.
  forms:
    ინჟინრად: as an engineer
- id: istoria
  ka: ისტორია
  en: history
  usage: Also a story that someone tells, and a patient's medical record.
  forms:
    ისტორიას: history (as the object)
- id: iuristi
  ka: იურისტი
  en: lawyer
  usage: Anyone trained in law. One who represents you in court or with the police is ადვოკატი.
- id: kabineti
  ka: კაბინეტი
  en: office, consulting room
  usage: The room where a doctor or an official works. It is never a cupboard, which is კარადა.
  forms:
    კაბინეტში: in, into the consulting room
- id: kalami
  ka: კალამი
  en: pen
  usage: Loses its second ა in კალმით, with a pen. A pencil is ფანქარი.
- id: klasi
  ka: კლასი
  en: class; school year
  usage: Counted with პირველი, მეორე and so on, both at school and on trains. A university year is კურსი.
  forms:
    კლასში: in, into a school year
- id: kompania
  ka: კომპანია
  en: company, firm
  usage: You work "in" one, with -ში, rather than for it. The letters შპს before a name mean Ltd.
  forms:
    კომპანიაში: in, for a company
- id: magistratura
  ka: მაგისტრატურა
  en: master's course
  usage: The course rather than the person, who is a მაგისტრი. A bachelor's course is ბაკალავრიატი.
  forms:
    მაგისტრატურაში: on a master's course
- id: mastsavlebeli
  ka: მასწავლებელი
  en: teacher
  usage: Pupils put it after the teacher's first name, and shorten it in speech to მას.
  forms:
    მასწავლებელს: teacher (as the object)
- id: mastsavlet
  ka: მასწავლეთ
  en: teach me (polite)
  usage: 'Also used to ask directions: გზა მასწავლეთ is literally "teach me the way". Do not confuse ასწავლით (you teach) with სწავლობთ (you study).'
  forms:
    მასწავლე: teach me (familiar)
    მასწავლით: you'll teach me (polite)
    ასწავლით: you teach (polite)
- id: menejeri
  ka: მენეჯერი
  en: manager
  usage: The person to ask for in a hotel, shop or restaurant. Your own boss is your უფროსი.
  forms:
    მენეჯერს: manager (as the object)
- id: metsadineoba
  ka: მეცადინეობა
  en: studying; lessons
  usage: Covers homework as well as sessions with a tutor. A single lesson is გაკვეთილი.
- id: metsnieri
  ka: მეცნიერი
  en: scientist
  usage: A scholar in any field, history as much as physics. Science is მეცნიერება.
- id: metsarme
  ka: მეწარმე
  en: entrepreneur
  usage: ინდივიდუალური მეწარმე is the official name for a sole trader, often shortened to ინდმეწარმე.
  forms:
    მეწარმედ: as an entrepreneur
- id: mivlineba
  ka: მივლინება
  en: business trip
  usage: You are "in" one, with -ში. It implies that your employer sent you.
  forms:
    მივლინებაში: on a business trip
- id: mosamartle
  ka: მოსამართლე
  en: judge
  usage: From სამართალი, justice. The court is the similar-looking სასამართლო.
- id: mushaobs
  ka: მუშაობს
  en: works; is open
  usage: "Said of people, machines and opening hours alike, so არ მუშაობს reports anything out of order. The job you work as ends in -ად: ექიმად ვმუშაობ."
  forms:
    მუშაობ: you work (familiar)
    მუშაობთ: you work; you're open (polite)
    ვმუშაობ: I work
    ვიმუშაო: that I work
    ვმუშაობთ: we work; we're open
- id: mshenebeli
  ka: მშენებელი
  en: builder
  usage: Shares its root with შენობა, a building. Building work is მშენებლობა.
- id: opisi
  ka: ოფისი
  en: office
  usage: Also a company's customer branch, such as a phone shop. One person's office or a doctor's room is კაბინეტი.
- id: pensia
  ka: პენსია
  en: pension
  usage: To be retired is to be "on pension", პენსიაზე. A retired person is a პენსიონერი.
  forms:
    პენსიაზე: retired, on a pension
- id: personali
  ka: პერსონალი
  en: staff
  usage: It means personnel, not personal, which is პირადი. One member of staff is a თანამშრომელი.
  forms:
    პერსონალისთვის: for staff
- id: programisti
  ka: პროგრამისტი
  en: programmer
  usage: Written with a single მ. People in the trade often call themselves დეველოპერი.
- id: propesia
  ka: პროფესია
  en: profession
  usage: What you trained as, which may differ from your present job (სამსახური).
  forms:
    პროფესიით: by profession
    პროფესიის: of profession
- id: zhurnalisti
  ka: ჟურნალისტი
  en: journalist
  usage: Begins with the soft sound in "pleasure", not the English j. A ჟურნალი is a magazine.
- id: rveuli
  ka: რვეული
  en: exercise book
  usage: The kind that pupils write in. A pocket notepad is ბლოკნოტი.
- id: samsakhuri
  ka: სამსახური
  en: job, work; service
  usage: Both your job and the place where you do it. In the name of an official body it means Service.
  forms:
    სამსახურს: job (as the object)
    სამსახურში: at, to work
- id: samushao
  ka: სამუშაო
  en: work, job; working
  usage: Alone it is the work to be done. Before a noun it means working, as in სამუშაო დღე (working day).
  forms:
    სამუშაოებია: there are works going on
    სამუშაოდ: to work, for work
- id: sakme
  ka: საქმე
  en: work, business; matter, case
  usage: Anything that needs doing, paid or not, so საქმე მაქვს means "I'm busy". To the police or a court it is a case.
  forms:
    საქმეები: things, affairs
    საქმის: of the case
- id: sakmianob
  ka: საქმიანობ
  en: you do for work (familiar)
  usage: Heard mostly in the question რას საქმიანობ. Add -თ for someone you have just met.
  forms:
    საქმიანობენ: they do for work
- id: sakmianoba
  ka: საქმიანობა
  en: activity, line of business
  usage: The formal word used by banks and the tax office. Its verb is ეწევით, which here means "you engage in", not "you smoke".
  forms:
    საქმიანობას: line of business (as the object)
- id: sakhazavi
  ka: სახაზავი
  en: ruler (for measuring)
  usage: Literally "for drawing lines", from ხაზი, line.
- id: skola
  ka: სკოლა
  en: school
  usage: სკოლაში is both "at school" and "to school". A state school is საჯარო სკოლა.
- id: studenti
  ka: სტუდენტი
  en: student
  usage: Only someone at university or college. A school pupil is მოსწავლე.
  forms:
    სტუდენტებისთვის: for students
    სტუდენტის: student's
- id: universiteti
  ka: უნივერსიტეტი
  en: university
  usage: Begins with a plain "oo", without the y sound of the English word.
  forms:
    უნივერსიტეტში: at university
- id: pankari
  ka: ფანქარი
  en: pencil
  usage: Loses its second ა in ფანქრით, in pencil, and ფანქრები. A pen is კალამი.
- id: permeri
  ka: ფერმერი
  en: farmer
  usage: Someone who runs a farm, ფერმა. The older word for a villager who works the land is გლეხი.
- id: shesveneba
  ka: შესვენება
  en: break
  usage: A short pause in work or a performance. On an office door it means closed for lunch.
- id: shetsdoma
  ka: შეცდომა
  en: mistake, error
  usage: Georgians "allow" a mistake rather than make one, as in შეცდომა დავუშვი. It is also the word on an error screen.
  forms:
    შეცდომაა: there's a mistake
    შეცდომები: mistakes
    შეცდომით: by mistake; wrongly
- id: shvebuleba
  ka: შვებულება
  en: leave, holiday from work
  usage: "\"I'm on leave\" is შვებულებაში ვარ. School holidays are არდადეგები."
  forms:
    შვებულების: of leave
- id: shromiti
  ka: შრომითი
  en: employment, labour (adjective)
  usage: From შრომა (labour), and met in official terms such as შრომითი ხელშეკრულება (employment contract).
- id: tsera-kitkhva
  ka: წერა-კითხვა
  en: reading and writing
  usage: Georgian names writing first. Like other skills it is something you "know", as in წერა-კითხვა ვიცი.
- id: khelpasi
  ka: ხელფასი
  en: salary; wages
  usage: ხელი (hand) joined to ფასი (price). It is normally quoted by the month.
  forms:
    ხელფასს: salary (as the object)
