title: Cable cars and the funicular
advice: Some lines take the city transport card and others sell their own ticket, so ask before you queue. Cable cars stop in strong wind, so know another way down.
search: [gondola, ropeway, aerial tram, funicular, narikala, mtatsminda, turtle lake, batumi, argo, return, round trip]
phrases:
  - id: cable-car-01
    en: Where is the cable car?
    ka: საბაგირო სად არის?
    note: A საბაგირო hangs from a cable. The railway up Mtatsminda is the ფუნიკულიორი, and it starts somewhere else.
  - id: cable-car-02
    en: Two return tickets, please.
    ka: ორი ორმხრივი ბილეთი, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: cable-car-03
    en: Is the cable car running today?
    ka: საბაგირო დღეს მუშაობს?
    senses: { დღეს: dghes }
  - id: cable-car-04
    en: Does this go up to Narikala?
    ka: ეს ნარიყალაზე ადის?
    note: The Narikala cable car leaves from Rike Park, across the river from the fortress.
  - id: cable-car-05
    en: I want to go up Mtatsminda.
    ka: მთაწმინდაზე ასვლა მინდა.
  - id: cable-car-06
    en: Where is the funicular's lower station?
    ka: ფუნიკულიორის ქვედა სადგური სად არის?
    note: Be sure to tell a taxi driver ქვედა (lower). On its own, ფუნიკულიორი can also mean the park and restaurant at the top.
  - id: cable-car-07
    en: How do I get up to Turtle Lake?
    ka: კუს ტბაზე როგორ ავიდე?
  - id: cable-car-08
    en: I'm looking for the Argo cable car.
    ka: არგოს საბაგიროს ვეძებ.
    note: Argo is Batumi's cable car, which starts near the port.
  - id: cable-car-09
    en: Is this the queue for the cable car?
    ka: ეს საბაგიროს რიგია?
  - id: cable-car-10
    en: Does the metro card work here?
    ka: მეტროს ბარათი აქ მუშაობს?
  - id: cable-car-11
    en: You need to buy a separate card.
    ka: ცალკე ბარათი უნდა იყიდოთ.
    speaker: them
  - id: cable-car-12
    en: One way or return?
    ka: ერთი გზა თუ ორი?
    senses: { თუ: tu-or }
    speaker: them
    note: Literally "one road or two?"
  - id: cable-car-13
    en: Just up, I'll walk down.
    ka: მხოლოდ ასვლა, ფეხით ჩამოვალ.
  - id: cable-car-14
    en: Does the child need a ticket?
    ka: ბავშვს ბილეთი სჭირდება?
  - id: cable-car-15
    en: How many minutes does it take to go up?
    ka: რამდენ წუთში ადის?
  - id: cable-car-16
    en: When does the last cabin come down?
    ka: ბოლო კაბინა როდის ჩამოდის?
  - id: cable-car-17
    en: It's stopped because of the wind.
    ka: ქარის გამო გაჩერებულია.
    speaker: them
  - id: cable-car-18
    en: It's closed for repairs.
    ka: რემონტის გამო დაკეტილია.
    speaker: them
  - id: cable-car-19
    en: When will it start running?
    ka: როდის ამუშავდება?
  - id: cable-car-20
    en: Does a bus go up there?
    ka: იქ ავტობუსი ადის?
  - id: cable-car-21
    en: Wait for the next cabin.
    ka: შემდეგ კაბინას დაელოდეთ.
    senses: { შემდეგ: shemdegi }
    speaker: them
  - id: cable-car-22
    en: May we ride together?
    ka: შეიძლება ერთად ჩავსხდეთ?
  - id: cable-car-23
    en: Take care getting in.
    ka: ფრთხილად შებრძანდით.
    speaker: them
  - id: cable-car-24
    en: I'm afraid of heights.
    ka: სიმაღლის მეშინია.
