title: Fuel and parking
advice: An attendant fills the tank, so give the grade and a sum in lari through the window, and fill up before the mountains. Street parking in the big cities is usually paid by app or at a pay terminal.
search: [petrol, gas station, gasoline, diesel, fill up, electric, charger, car park, parking lot, towed, impound]
phrases:
  - id: fuel-01
    en: Fill it up, please.
    ka: გაავსეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: fuel-02
    en: Where is the nearest petrol station?
    ka: უახლოესი ბენზინგასამართი სადგური სად არის?
  - id: fuel-03
    en: May I park here?
    ka: შეიძლება მანქანა აქ გავაჩერო?
  - id: fuel-04
    en: What shall I put in?
    ka: რა ჩაგისხათ?
    speaker: them
  - id: fuel-05
    en: Premium, please.
    ka: პრემიუმი, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: Petrol goes by name. რეგულარი is usually 92 octane, პრემიუმი 95 and სუპერი 98.
  - id: fuel-06
    en: Twenty litres of regular.
    ka: ოცი ლიტრი რეგულარი.
  - id: fuel-07
    en: Diesel, not petrol!
    ka: დიზელი, ბენზინი არა!
    note: Never say გაზი for petrol. It means natural gas or LPG, which many cars run on.
  - id: fuel-08
    en: How much shall I put in?
    ka: რამდენის ჩავასხა?
    speaker: them
    note: The attendant is asking for a sum of money, not litres.
  - id: fuel-09
    en: Fifty lari's worth, please.
    ka: ორმოცდაათი ლარის ჩამისხით.
  - id: fuel-10
    en: Switch off the engine.
    ka: ძრავა გამორთეთ.
    speaker: them
  - id: fuel-11
    en: Open the fuel cap.
    ka: ავზი გახსენით.
    speaker: them
    note: In speech the tank is often called ბაკი.
  - id: fuel-12
    en: Could you clean the windscreen?
    ka: საქარე მინას ხომ ვერ გაწმენდთ?
  - id: fuel-13
    en: Where can I pump up the tyres?
    ka: საბურავები სად დავბერო?
  - id: fuel-14
    en: Is there fuel further along the road?
    ka: გზაში საწვავი კიდევ იყიდება?
  - id: fuel-15
    en: Where can I charge an electric car?
    ka: ელექტრომობილი სად დავტენო?
  - id: fuel-16
    en: Does this charging point work?
    ka: ეს დამტენი მუშაობს?
  - id: fuel-17
    en: Is there a car park nearby?
    ka: ახლოს ავტოსადგომი არის?
  - id: fuel-18
    en: Do I have to pay for parking?
    ka: პარკირება ფასიანია?
  - id: fuel-19
    en: Zonal parking
    ka: ზონალური პარკირება
    speaker: them
    note: Parking here is paid by the hour. The app asks for the code on the sign.
  - id: fuel-20
    en: Where is the zone number shown?
    ka: ზონის ნომერი სად წერია?
  - id: fuel-21
    en: How do I pay for parking?
    ka: პარკირების საფასური როგორ გადავიხადო?
  - id: fuel-22
    en: You have to pay in the app.
    ka: აპლიკაციით უნდა გადაიხადოთ.
    speaker: them
  - id: fuel-23
    en: You can't park here.
    ka: აქ დგომა არ შეიძლება.
    speaker: them
  - id: fuel-24
    en: Could you move your car?
    ka: მანქანას ხომ ვერ გასწევთ?
  - id: fuel-25
    en: My car has been towed.
    ka: ჩემი მანქანა ევაკუატორმა წაიყვანა.
  - id: fuel-26
    en: It's been taken to the pound.
    ka: საჯარიმო სადგომზე გადაიყვანეს.
    speaker: them
  - id: fuel-27
    en: Where is the car pound?
    ka: საჯარიმო სადგომი სად არის?
