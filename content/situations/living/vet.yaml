title: Pets and the vet
advice: Take your pet's vaccination record to every visit, and start on travel papers months ahead. A dog that goes off its food after a tick bite needs a vet the same day.
search: [veterinarian, dog, cat, puppy, kitten, vaccination, rabies, microchip, pet passport, tick, spay, stray]
phrases:
  - id: vet-01
    en: I need a vet urgently.
    ka: სასწრაფოდ ვეტერინარი მჭირდება.
  - id: vet-02
    en: My dog isn't eating.
    ka: ჩემი ძაღლი არ ჭამს.
  - id: vet-03
    en: I'd like to have my cat vaccinated.
    ka: კატის აცრა მინდა.
  - id: vet-04
    en: How long has he been like this?
    ka: რამდენი ხანია, რაც ასეა?
    speaker: them
  - id: vet-05
    en: She's been vomiting since this morning.
    ka: დილიდან აღებინებს.
  - id: vet-06
    en: I think he's been poisoned.
    ka: მგონი, მოიწამლა.
  - id: vet-07
    en: She's limping.
    ka: კოჭლობს.
  - id: vet-08
    en: I found a tick on him.
    ka: ტკიპა ვუპოვე.
  - id: vet-09
    en: We need to do a blood test on him.
    ka: სისხლის ანალიზი უნდა გავუკეთოთ.
    speaker: them
  - id: vet-10
    en: Does he bite?
    ka: იკბინება?
    speaker: them
  - id: vet-11
    en: Hold him. I'm going to give him an injection.
    ka: დაიჭირეთ, ნემსს გავუკეთებ.
    speaker: them
  - id: vet-12
    en: How do I give her the medicine?
    ka: წამალი როგორ მივცე?
  - id: vet-13
    en: Mix it into her food.
    ka: საჭმელში შეურიეთ.
    speaker: them
  - id: vet-14
    en: I need flea and tick treatment.
    ka: რწყილისა და ტკიპის წამალი მჭირდება.
    senses: { და: da-and }
  - id: vet-15
    en: Do you have worming medicine?
    ka: ჭიის წამალი გაქვთ?
  - id: vet-16
    en: Has she been vaccinated against rabies?
    ka: ცოფზე აცრილია?
    speaker: them
  - id: vet-17
    en: When is the next vaccination?
    ka: შემდეგი აცრა როდის არის?
  - id: vet-18
    en: Can you microchip him?
    ka: შეგიძლიათ ჩიპი ჩაუდგათ?
  - id: vet-19
    en: I need a pet passport.
    ka: ცხოველის პასპორტი მჭირდება.
  - id: vet-20
    en: I'm taking my dog abroad.
    ka: ძაღლი საზღვარგარეთ მიმყავს.
    note: Animals are led, like people, even in a carrier; მიმაქვს is for things.
  - id: vet-21
    en: How much does spaying cost?
    ka: სტერილიზაცია რა ღირს?
    note: For neutering a male, ask about კასტრაცია.
  - id: vet-22
    en: Don't feed her before the operation.
    ka: ოპერაციამდე არ აჭამოთ.
    speaker: them
  - id: vet-23
    en: I found this puppy in the street.
    ka: ეს ლეკვი ქუჩაში ვიპოვე.
    note: A kitten is კნუტი. A street dog with an ear tag has usually been neutered and vaccinated, but the vaccination may be out of date.
  - id: vet-24
    en: It was hit by a car.
    ka: მანქანა დაეჯახა.
  - id: vet-25
    en: Do you know of an animal shelter?
    ka: ცხოველთა თავშესაფარი ხომ არ იცით?
