title: Leaving the airport at night
advice: Many flights land in the small hours, so book a pickup or order a car in an app, and walk past the drivers who approach you in the hall. At Kutaisi airport, ask at the coach desks for the shuttles to Tbilisi and Batumi.
search: [airport, transfer, pickup, shuttle, coach, bus, driver, tout, kutaisi, late, overnight]
phrases:
  - id: night-arrival-01
    en: No thanks, I'm being met.
    ka: არა, მადლობა, მხვდებიან.
    note: Literally "they are meeting me". Say it and keep walking.
  - id: night-arrival-02
    en: I can't find my driver.
    ka: ჩემს მძღოლს ვერ ვპოულობ.
  - id: night-arrival-03
    en: When does the first bus leave?
    ka: პირველი ავტობუსი როდის გადის?
  - id: night-arrival-04
    en: Do you want a taxi?
    ka: ტაქსი ხომ არ გინდათ?
    speaker: them
  - id: night-arrival-05
    en: I'll take you for a good price.
    ka: იაფად წაგიყვანთ.
    speaker: them
  - id: night-arrival-06
    en: I don't need a taxi.
    ka: ტაქსი არ მჭირდება.
  - id: night-arrival-07
    en: I've already ordered a car.
    ka: მანქანა უკვე გამოვიძახე.
  - id: night-arrival-08
    en: I've just landed.
    ka: ახლა ჩამოვფრინდი.
  - id: night-arrival-09
    en: I'm in the arrivals hall.
    ka: ჩამოფრენის დარბაზში ვარ.
  - id: night-arrival-10
    en: I'm waiting for you by the exit.
    ka: გასასვლელთან გელოდებით.
    speaker: them
  - id: night-arrival-11
    en: Who are you waiting for?
    ka: ვის ელოდებით?
    note: Let the driver say your name first; one who was booked will know it.
  - id: night-arrival-12
    en: Did the hotel send you?
    ka: სასტუმრომ გამოგგზავნათ?
  - id: night-arrival-13
    en: Sorry, the plane was late.
    ka: ბოდიში, თვითმფრინავმა დაიგვიანა.
  - id: night-arrival-14
    en: The car is in the car park.
    ka: მანქანა პარკინგზე დგას.
    speaker: them
  - id: night-arrival-15
    en: How can I get into town at this hour?
    ka: ამ დროს ქალაქში რითი წავიდე?
  - id: night-arrival-16
    en: The bus doesn't run at night.
    ka: ღამით ავტობუსი არ დადის.
    speaker: them
    note: If a taxi driver tells you this, check at the information desk.
  - id: night-arrival-17
    en: Where is the bus to Tbilisi?
    ka: თბილისის ავტობუსი სად დგას?
  - id: night-arrival-18
    en: Do you go to the centre of Kutaisi?
    ka: ქუთაისის ცენტრში მიდიხართ?
  - id: night-arrival-19
    en: I bought my ticket online.
    ka: ბილეთი ინტერნეტით ვიყიდე.
  - id: night-arrival-20
    en: We're waiting for one more flight.
    ka: კიდევ ერთ რეისს ველოდებით.
    speaker: them
  - id: night-arrival-21
    en: Can I wait here until morning?
    ka: შეიძლება დილამდე აქ დავიცადო?
  - id: night-arrival-22
    en: You can wait in the hall.
    ka: შეგიძლიათ დარბაზში დაიცადოთ.
    speaker: them
  - id: night-arrival-23
    en: Is anything open at night?
    ka: ღამით რამე მუშაობს?
    note: Shops and cafés "work" when they are open.
  - id: night-arrival-24
    en: Is there a hotel near the airport?
    ka: აეროპორტთან სასტუმრო არის?
