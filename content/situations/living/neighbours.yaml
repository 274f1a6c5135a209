title: Neighbours and the building
advice: "Greet people on the stairs and in the courtyard: neighbours know who collects the building fee and whom to call when something breaks. Some older lifts take coins or a fob, so keep small change by the door."
search: [neighbor, courtyard, yard, lift, elevator, rubbish, trash, garbage, noise, building fee, flood]
phrases:
  - id: neighbours-01
    en: I'm your new neighbour.
    ka: თქვენი ახალი მეზობელი ვარ.
  - id: neighbours-02
    en: Where do I put the rubbish?
    ka: ნაგავი სად გადავყარო?
  - id: neighbours-03
    en: Water is coming down from your flat.
    ka: თქვენი ბინიდან წყალი ჩამოდის.
  - id: neighbours-04
    en: Which flat do you live in?
    ka: რომელ ბინაში ცხოვრობთ?
    speaker: them
  - id: neighbours-05
    en: I live on the floor below.
    ka: ქვედა სართულზე ვცხოვრობ.
  - id: neighbours-06
    en: Did you buy it or are you renting?
    ka: იყიდეთ თუ ქირით ხართ?
    senses: { თუ: tu-or }
    speaker: them
  - id: neighbours-07
    en: We're renting.
    ka: ქირით ვცხოვრობთ.
  - id: neighbours-08
    en: Is the courtyard shared?
    ka: ეზო საერთოა?
    note: Old courtyards with shared wooden galleries are known as იტალიური ეზო, "Italian courtyard".
  - id: neighbours-09
    en: May I use this washing line?
    ka: შეიძლება ამ თოკზე სარეცხი გავფინო?
  - id: neighbours-10
    en: Whose car is this?
    ka: ეს ვისი მანქანაა?
  - id: neighbours-11
    en: Does the lift take coins?
    ka: ლიფტი ხურდით მუშაობს?
  - id: neighbours-12
    en: You have to put a coin in.
    ka: ხურდა უნდა ჩააგდოთ.
    speaker: them
  - id: neighbours-13
    en: Where can I get a fob for the lift?
    ka: ლიფტის ჩიპი სად ავიღო?
  - id: neighbours-14
    en: I'm stuck in the lift!
    ka: ლიფტში გავიჭედე!
  - id: neighbours-15
    en: Who chairs the residents' association?
    ka: ამხანაგობის თავმჯდომარე ვინ არის?
    note: The ამხანაგობა is the owners' association, which looks after the roof, stairs and lift.
  - id: neighbours-16
    en: We're collecting money for the cleaner.
    ka: დამლაგებლისთვის ფულს ვაგროვებთ.
    speaker: them
  - id: neighbours-17
    en: How much is the building fee?
    ka: კორპუსის გადასახადი რამდენია?
    note: კორპუსი is the everyday word for a block of flats.
  - id: neighbours-18
    en: Close the entrance door.
    ka: სადარბაზოს კარი დაკეტეთ.
    speaker: them
  - id: neighbours-19
    en: Could you turn the music down?
    ka: მუსიკას ხომ ვერ ჩაუწევთ?
    note: ხომ ვერ softens a request, like "you couldn't possibly".
  - id: neighbours-20
    en: When will you finish the renovation?
    ka: რემონტს როდის დაამთავრებთ?
  - id: neighbours-21
    en: Sorry about the noise.
    ka: ხმაურისთვის ბოდიშს გიხდით.
  - id: neighbours-22
    en: Everything is dry in our flat.
    ka: ჩვენთან ყველაფერი მშრალია.
    speaker: them
  - id: neighbours-23
    en: Come down and have a look.
    ka: ჩამობრძანდით და ნახეთ.
    senses: { და: da-and }
  - id: neighbours-24
    en: Come round for a coffee.
    ka: ყავაზე შემოგვიარეთ.
    speaker: them
  - id: neighbours-25
    en: If you need anything, tell me.
    ka: თუ რამე დაგჭირდებათ, მითხარით.
    senses: { თუ: tu-if }
    speaker: them
