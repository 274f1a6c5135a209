title: Checking in for a flight
advice: Pack wine in your hold luggage, well wrapped. The small plane to Mestia leaves from Natakhtari, outside Tbilisi, and is often cancelled by weather, so keep a spare day for the road.
search: [airport, plane, airplane, check-in, boarding, gate, delay, cancelled, canceled, carry-on, mestia, departure]
phrases:
  - id: flights-01
    en: Where is check-in for this flight?
    ka: ამ რეისზე რეგისტრაცია სად არის?
  - id: flights-02
    en: Is the flight delayed?
    ka: რეისი იგვიანებს?
  - id: flights-03
    en: I've missed my flight.
    ka: რეისზე დამაგვიანდა.
    note: Literally "I was late for the flight". If you can still catch it, say რეისზე მაგვიანდება.
  - id: flights-04
    en: I've already checked in.
    ka: რეგისტრაცია უკვე გავიარე.
  - id: flights-05
    en: Are you checking in any luggage?
    ka: ბარგს აბარებთ?
    speaker: them
    note: Bags are "handed over"; რეგისტრაცია is what the passenger does.
  - id: flights-06
    en: I'm checking in one suitcase.
    ka: ერთ ჩემოდანს ვაბარებ.
  - id: flights-07
    en: I only have hand luggage.
    ka: მხოლოდ ხელბარგი მაქვს.
  - id: flights-08
    en: Put it on the scales.
    ka: სასწორზე დადეთ.
    speaker: them
  - id: flights-09
    en: How many kilos are allowed?
    ka: რამდენი კილო შეიძლება?
  - id: flights-10
    en: It's three kilos over.
    ka: სამი კილოთი მეტია.
    speaker: them
  - id: flights-11
    en: I'll take something out.
    ka: რამეს ამოვიღებ.
  - id: flights-12
    en: Where do I pay for excess baggage?
    ka: ზედმეტი ბარგის საფასური სად გადავიხადო?
  - id: flights-13
    en: Careful, there's wine inside.
    ka: ფრთხილად, შიგნით ღვინოა.
  - id: flights-14
    en: I'd like a window seat.
    ka: ადგილი ფანჯარასთან მინდა.
  - id: flights-15
    en: Can we sit together?
    ka: შეიძლება ერთად დავსხდეთ?
  - id: flights-16
    en: Here is your boarding pass.
    ka: ინებეთ ჩასხდომის ბარათი.
    speaker: them
  - id: flights-17
    en: Which gate is it?
    ka: რომელი გასასვლელია?
    note: A gate and an exit are the same word.
  - id: flights-18
    en: When does boarding start?
    ka: ჩასხდომა როდის იწყება?
  - id: flights-19
    en: The flight is delayed by two hours.
    ka: რეისი ორი საათით გადაიდო.
    speaker: them
    note: გადაიდო means it will leave later; გაუქმდა means it is cancelled.
  - id: flights-20
    en: Boarding has closed.
    ka: ჩასხდომა დასრულებულია.
    speaker: them
  - id: flights-21
    en: Will there be a flight to Mestia today?
    ka: დღეს მესტიაში ფრენა იქნება?
    senses: { დღეს: dghes }
  - id: flights-22
    en: The flight is cancelled because of the weather.
    ka: რეისი უამინდობის გამო გაუქმდა.
    speaker: them
    note: უამინდობა, literally "weatherlessness", is bad weather.
  - id: flights-23
    en: When is the next flight?
    ka: შემდეგი რეისი როდის არის?
  - id: flights-24
    en: Are there seats on tomorrow's flight?
    ka: ხვალინდელ რეისზე ადგილები არის?
  - id: flights-25
    en: Will you refund my ticket?
    ka: ბილეთის ფულს დამიბრუნებთ?
  - id: flights-26
    en: Where does the transfer to Natakhtari leave from?
    ka: ნატახტრის ტრანსფერი საიდან გადის?
