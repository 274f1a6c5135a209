title: Tbilisi metro
advice: The two lines meet only at Station Square, and stops are announced in Georgian and English. The escalators are long and fast, so hold the handrail.
search: [subway, underground, tube, train, line, station, change, transfer, exit, escalator, announcement]
phrases:
  - id: metro-01
    en: Where is the nearest metro station?
    ka: უახლოესი მეტრო სად არის?
  - id: metro-02
    en: Does this train go towards Rustaveli?
    ka: ეს მატარებელი რუსთაველისკენ მიდის?
  - id: metro-03
    en: Where do I need to change?
    ka: სად უნდა გადავჯდე?
    note: The verb literally means to move to another seat, and serves for changing trains or buses.
  - id: metro-04
    en: Where is the metro map?
    ka: მეტროს რუკა სად არის?
  - id: metro-05
    en: Which line is Didube on?
    ka: დიდუბე რომელ ხაზზეა?
    note: Didube is the stop for minibuses to Mtskheta, Kazbegi and much of western Georgia.
  - id: metro-06
    en: Change at Station Square.
    ka: სადგურის მოედანზე გადაჯექით.
    speaker: them
    note: Many people still use the older name, ვაგზლის მოედანი, or just ვაგზალი.
  - id: metro-07
    en: How do I get to the Saburtalo line?
    ka: საბურთალოს ხაზზე როგორ გადავიდე?
  - id: metro-08
    en: Which side should I wait on?
    ka: რომელ მხარეს დავდგე?
  - id: metro-09
    en: You need to go in the opposite direction.
    ka: საპირისპირო მიმართულებით უნდა წახვიდეთ.
    speaker: them
  - id: metro-10
    en: How many stops is it to Avlabari?
    ka: ავლაბრამდე რამდენი გაჩერებაა?
  - id: metro-11
    en: It's the third stop.
    ka: მესამე გაჩერებაა.
    speaker: them
  - id: metro-12
    en: Take care, the doors are closing.
    ka: ფრთხილად, კარი იკეტება.
    speaker: them
  - id: metro-13
    en: The next station is Liberty Square.
    ka: შემდეგი სადგურია თავისუფლების მოედანი.
    speaker: them
    note: Liberty Square and Freedom Square are two English names for the same place.
  - id: metro-14
    en: Which station is this?
    ka: ეს რომელი სადგურია?
  - id: metro-15
    en: Is Marjanishvili next?
    ka: შემდეგი მარჯანიშვილია?
  - id: metro-16
    en: What did they announce?
    ka: რა გამოაცხადეს?
  - id: metro-17
    en: This is the last station. Please leave the train.
    ka: ბოლო სადგურია. გთხოვთ, გაათავისუფლოთ ვაგონები.
    speaker: them
  - id: metro-18
    en: Why has the train stopped?
    ka: მატარებელი რატომ გაჩერდა?
  - id: metro-19
    en: Exit to the city
    ka: გასასვლელი ქალაქში
    speaker: them
  - id: metro-20
    en: Which exit is it for the market?
    ka: ბაზრისკენ რომელი გასასვლელია?
  - id: metro-21
    en: Is the escalator working?
    ka: ესკალატორი მუშაობს?
  - id: metro-22
    en: What time is the last train?
    ka: ბოლო მატარებელი რომელ საათზეა?
  - id: metro-23
    en: When does the metro open in the morning?
    ka: მეტრო დილით როდის იღება?
  - id: metro-24
    en: The metro's already closed.
    ka: მეტრო უკვე დაკეტილია.
    speaker: them
  - id: metro-25
    en: I've dropped my phone on the tracks.
    ka: ტელეფონი ლიანდაგში ჩამივარდა.
    note: Tell the platform attendant. Never climb down, as there is a live rail.
