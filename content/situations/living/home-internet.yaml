title: Home internet
advice: Ask which provider already serves the building, and whether the flat has a line in the landlord's name. Before reporting a fault, check that the bill is paid and have the subscriber number to hand.
search: [broadband, wifi, fibre, fiber, router, modem, provider, installer, magti, silknet, offline]
phrases:
  - id: home-internet-01
    en: I'd like to have internet installed.
    ka: ინტერნეტის შემოყვანა მინდა.
    note: შემოყვანა, "leading in", is the word for bringing any cable or pipe into a home.
  - id: home-internet-02
    en: Our internet is down.
    ka: ინტერნეტი გაგვეთიშა.
  - id: home-internet-03
    en: When will the technician come?
    ka: ტექნიკოსი როდის მოვა?
  - id: home-internet-04
    en: At what address?
    ka: რომელ მისამართზე?
    speaker: them
  - id: home-internet-05
    en: Do you have fibre at this address?
    ka: ამ მისამართზე ოპტიკური ინტერნეტი გაქვთ?
  - id: home-internet-06
    en: What speed would you like?
    ka: რა სიჩქარე გნებავთ?
    speaker: them
  - id: home-internet-07
    en: Just internet, without television.
    ka: მხოლოდ ინტერნეტი, ტელევიზიის გარეშე.
  - id: home-internet-08
    en: What is the monthly charge?
    ka: სააბონენტო გადასახადი რამდენია?
    note: Literally "subscription charge"; often shortened to სააბონენტო.
  - id: home-internet-09
    en: Is installation free?
    ka: მონტაჟი უფასოა?
  - id: home-internet-10
    en: How long is the contract?
    ka: კონტრაქტი რა ვადით არის?
  - id: home-internet-11
    en: We need the owner's consent.
    ka: მესაკუთრის თანხმობა გვჭირდება.
    speaker: them
  - id: home-internet-12
    en: The technician will contact you.
    ka: ტექნიკოსი დაგიკავშირდებათ.
    speaker: them
  - id: home-internet-13
    en: Do you supply the router?
    ka: როუტერს თქვენ მომცემთ?
  - id: home-internet-14
    en: I need to drill through the wall.
    ka: კედელი უნდა გავხვრიტო.
    speaker: them
  - id: home-internet-15
    en: Put the router here.
    ka: როუტერი აქ დააყენეთ.
  - id: home-internet-16
    en: How do I change the password?
    ka: პაროლი როგორ შევცვალო?
  - id: home-internet-17
    en: There's no signal in the bedroom.
    ka: საძინებელში არ იჭერს.
    note: Literally "it doesn't catch in the bedroom".
  - id: home-internet-18
    en: The speed drops in the evenings.
    ka: საღამოობით სიჩქარე ეცემა.
  - id: home-internet-19
    en: Turn the router off and on again.
    ka: როუტერი გამორთეთ და ისევ ჩართეთ.
    senses: { და: da-and }
    speaker: them
  - id: home-internet-20
    en: I've already restarted it.
    ka: უკვე გადავტვირთე.
  - id: home-internet-21
    en: The red light is flashing.
    ka: წითელი ნათურა ციმციმებს.
  - id: home-internet-22
    en: There's a fault on the line.
    ka: ხაზზე დაზიანებაა.
    speaker: them
  - id: home-internet-23
    en: I'd like to pause the service for a month.
    ka: მომსახურების ერთი თვით შეჩერება მინდა.
    note: შეჩერება is a pause; გაუქმება ends the contract.
  - id: home-internet-24
    en: I'd like to cancel the contract.
    ka: კონტრაქტის გაუქმება მინდა.
  - id: home-internet-25
    en: You have to return the equipment.
    ka: აპარატურა უნდა დააბრუნოთ.
    speaker: them
