title: Hiring a car
advice: Ask which mountain roads the insurance leaves out, and whether it covers tyres and glass. Film the car all round before you drive away.
search: [car rental, rent, licence, license, deposit, insurance, four-wheel drive, suv, child seat, scratch, damage]
phrases:
  - id: car-hire-01
    en: I'd like to hire a car.
    ka: მანქანის ქირაობა მინდა.
  - id: car-hire-02
    en: Is insurance included in the price?
    ka: დაზღვევა ფასში შედის?
  - id: car-hire-03
    en: Which roads am I not allowed on?
    ka: რომელ გზებზე არ შეიძლება სიარული?
  - id: car-hire-04
    en: How many days do you want the car for?
    ka: მანქანა რამდენი დღით გნებავთ?
    speaker: them
  - id: car-hire-05
    en: I need it for five days.
    ka: ხუთი დღით მჭირდება.
  - id: car-hire-06
    en: I need an off-road car.
    ka: მაღალი გამავლობის მანქანა მჭირდება.
    note: In conversation any such car is a ჯიპი, whatever its make.
  - id: car-hire-07
    en: Is it four-wheel drive?
    ka: ოთხივე თვალი წამყვანია?
    note: თვალი, "eye", is also a wheel.
  - id: car-hire-08
    en: Is it automatic or manual?
    ka: ავტომატიკაა თუ მექანიკა?
    senses: { თუ: tu-or }
  - id: car-hire-09
    en: Is it left-hand drive?
    ka: საჭე მარცხნივ აქვს?
    note: Traffic keeps to the right, but many cars imported from Japan are right-hand drive.
  - id: car-hire-10
    en: Show me your driving licence, please.
    ka: მართვის მოწმობა მაჩვენეთ.
    speaker: them
  - id: car-hire-11
    en: I have an international licence.
    ka: საერთაშორისო მართვის მოწმობა მაქვს.
  - id: car-hire-12
    en: Can I add a second driver?
    ka: მეორე მძღოლის დამატება შეიძლება?
  - id: car-hire-13
    en: How much is the deposit?
    ka: დეპოზიტი რამდენია?
  - id: car-hire-14
    en: We'll return your deposit at the end.
    ka: დეპოზიტს ბოლოს დაგიბრუნებთ.
    speaker: them
  - id: car-hire-15
    en: I'd like full cover.
    ka: სრული დაზღვევა მინდა.
  - id: car-hire-16
    en: The insurance doesn't cover tyres.
    ka: დაზღვევა საბურავებს არ ფარავს.
    speaker: them
  - id: car-hire-17
    en: You can't take it to Tusheti.
    ka: თუშეთში წასვლა არ შეიძლება.
    speaker: them
  - id: car-hire-18
    en: We need a child seat.
    ka: ბავშვის სავარძელი გვჭირდება.
  - id: car-hire-19
    en: What fuel does it take?
    ka: რა საწვავი უნდა ჩავასხა?
  - id: car-hire-20
    en: Does it have a spare tyre?
    ka: სათადარიგო საბურავი აქვს?
  - id: car-hire-21
    en: It's scratched here.
    ka: აქ გაკაწრულია.
  - id: car-hire-22
    en: I'll take photos of the car.
    ka: მანქანას სურათებს გადავუღებ.
  - id: car-hire-23
    en: The registration card is in the car.
    ka: ტექპასპორტი მანქანაშია.
    speaker: them
  - id: car-hire-24
    en: Can I leave the car in Kutaisi?
    ka: შეიძლება მანქანა ქუთაისში დავტოვო?
  - id: car-hire-25
    en: Bring it back with a full tank.
    ka: სავსე ავზით დააბრუნეთ.
    speaker: them
  - id: car-hire-26
    en: I'm returning the car.
    ka: მანქანას ვაბრუნებ.
  - id: car-hire-27
    en: That scratch was already there.
    ka: ეს ნაკაწრი უკვე ჰქონდა.
