- id: aeroporti
  ka: აეროპორტი
  en: airport
  usage: The opening ა and ე are two syllables. With -ში it means both going there and being there.
  forms:
    აეროპორტთან: near the airport
    აეროპორტში: to, at the airport
    აეროპორტამდე: as far as the airport
- id: avzi
  ka: ავზი
  en: tank
  usage: A container for fuel or water. Take care not to say აუზი, a pool.
  forms:
    ავზით: with a tank
- id: avtobusi
  ka: ავტობუსი
  en: bus
  usage: A full-size city bus or a coach, as opposed to a მარშრუტკა. By bus is ავტობუსით.
  forms:
    ავტობუსები: buses
    ავტობუსის: of the bus
    ავტობუსს: bus (as the object)
    ავტობუსშიც: on the bus too
- id: avtomatika
  ka: ავტომატიკა
  en: automatic (gearbox)
  usage: The word that drivers and car adverts use. A manual is მექანიკა.
  forms:
    ავტომატიკაა: it's an automatic
- id: avtosadgomi
  ka: ავტოსადგომი
  en: car park
  usage: Literally a place for cars to stand; people also say პარკინგი. Do not mix it up with ავტოსადგური, bus station.
- id: avtosadguri
  ka: ავტოსადგური
  en: bus station
  usage: Where intercity coaches and minibuses leave from. Tbilisi has several, so say where you are heading.
  forms:
    ავტოსადგურზე: to, at the bus station
- id: avtostopi
  ka: ავტოსტოპი
  en: hitchhiking
  usage: Treated as a means of transport, so you travel "by" it, with -ით.
  forms:
    ავტოსტოპით: by hitchhiking
- id: akumulatori
  ka: აკუმულატორი
  en: car battery
  usage: A flat one has "sat down", დაჯდა. A small battery is ელემენტი.
- id: antiprizi
  ka: ანტიფრიზი
  en: coolant, antifreeze
  usage: The name for engine coolant in any season. Georgian has no f, so ფ stands in for it.
- id: aspalti
  ka: ასფალტი
  en: tarmac, asphalt
  usage: Drivers use it to mean a paved road. An unpaved one is გრუნტის გზა.
  forms:
    ასფალტია: it's tarmac
- id: bargi
  ka: ბარგი
  en: luggage, baggage
  usage: Stays singular however many bags you have. Hand luggage is ხელბარგი.
  forms:
    ბარგზე: about luggage
    ბარგის: of luggage
    ბარგისთვის: for the luggage
    ბარგს: luggage (as the object)
- id: bakani
  ka: ბაქანი
  en: platform
  usage: Loses its second ა in ბაქნიდან but keeps it in ბაქანზე. Announcements may name the track, ლიანდაგი, instead.
  forms:
    ბაქნიდან: from the platform
- id: benzingasamarti
  ka: ბენზინგასამართი
  en: petrol (station)
  usage: The full name is ბენზინგასამართი სადგური, but the second word is often left off.
- id: benzini
  ka: ბენზინი
  en: petrol
  usage: Do not ask for გაზი, which is the gas that many cars here run on. Fuel of any kind is საწვავი.
  forms:
    ბენზინის: of, for petrol
- id: bileti
  ka: ბილეთი
  en: ticket
  usage: 'Name the destination with -მდე, "as far as": ბილეთი ბათუმამდე. After a number it stays singular, as in ორი ბილეთი.'
  forms:
    ბილეთები: tickets
    ბილეთის: of the ticket
    ბილეთიც: a ticket too
- id: bolti
  ka: ბოლტი
  en: Bolt (taxi app)
  usage: 'Like other foreign names that end in a consonant, it gains -ი and takes ordinary endings: ბოლტით is "by Bolt".'
  forms:
    ბოლტის: of Bolt
- id: borani
  ka: ბორანი
  en: ferry
  usage: On a menu, the same word is a dish served with matsoni.
- id: borbali
  ka: ბორბალი
  en: wheel
  usage: Loses its ა in the plural ბორბლები. A steering wheel has its own word, საჭე.
- id: buksiri
  ka: ბუქსირი
  en: tow rope; tow
  usage: For one car pulling another. A tow truck is ევაკუატორი.
- id: gaacheret
  ka: გააჩერეთ
  en: stop, pull over (polite)
  usage: For stopping a vehicle or another thing, and for parking. To be let off, passengers call გამიჩერეთ, "stop for me".
  forms:
    აჩერებს: it stops (of a bus)
    გააჩერებთ: you'll stop (the vehicle, polite)
    გაგიჩეროთ: shall I stop for you, drop you off (polite)
    გავაჩერებ: I'll stop (the vehicle)
    გავაჩერო: (may) I stop, park
    გამაჩერეთ: you stopped me (polite)
    გამიჩერეთ: stop for me, drop me off (polite)
    ვაჩერებ: I stop (something)
    ვაჩერებთ: we leave it to stand
- id: gadaaqenet
  ka: გადააყენეთ
  en: move it, pull over (polite)
  usage: Literally "stand it somewhere else". You hear it from the police, or when your parked car is in someone's way.
- id: gadaacharbet
  ka: გადააჭარბეთ
  en: you exceeded (polite)
  usage: The limit takes -ს, so speeding is სიჩქარეს გადააჭარბეთ. By itself it can mean "you went too far".
- id: gadagviqvant
  ka: გადაგვიყვანთ
  en: you'll take us across (polite)
  usage: Here გადა- means over a river or a pass, or from one place to another. The verb is also used for transferring a patient or a car.
  forms:
    გადაიყვანეს: they moved it; it was taken
- id: gadavjde
  ka: გადავჯდე
  en: that I change (vehicles)
  usage: Literally "sit across", from one train, bus or plane to another.
  forms:
    გადავჯექი: I changed (planes, trains)
    გადაჯექით: change (trains, buses; polite)
- id: gadaketili
  ka: გადაკეტილი
  en: blocked, closed off
  usage: For a street that has been barred or a supply shut off at the valve. A closed shop is დაკეტილი.
  forms:
    გადაკეტილია: it's closed off
- id: gavtsdi
  ka: გავცდი
  en: I went past, overshot
  usage: The stop or turning that you missed ends in -ს. It is not for missing a bus, which is ვერ მივუსწარი.
- id: gamavloba
  ka: გამავლობა
  en: off-road ability
  usage: Literally "ability to get through". A car of "high" ability, მაღალი გამავლობის მანქანა, is an off-roader.
  forms:
    გამავლობის: of off-road ability
- id: gamiqolebt
  ka: გამიყოლებთ
  en: you'll give me a lift (polite)
  usage: Literally "you'll take me along", so it suits a driver who is going that way already. To a taxi driver say წამიყვანთ.
  forms:
    გაგვიყოლებთ: you'll give us a lift (polite)
- id: gamtsilebeli
  ka: გამცილებელი
  en: attendant, conductor
  usage: The person in charge of a railway carriage, literally "one who sees you off". On a plane it is ბორტგამცილებელი.
- id: gachereba
  ka: გაჩერება
  en: stop; stopping
  usage: Both a bus stop and the act of stopping. A metro or railway station is სადგური.
  forms:
    გაჩერებაა: it's the stop; it's (so many) stops
    გაჩერებაზე: at the stop
    გაჩერებას: stop (as the object)
    გაჩერებასთან: by the stop
- id: gacherebuli
  ka: გაჩერებული
  en: stopped, not running
  usage: Means at a standstill rather than broken, which is გაფუჭებული. Of a car it means parked.
  forms:
    გაჩერებულია: it's stopped
- id: gemi
  ka: გემი
  en: ship
  usage: '"By ship" is გემით. Keep it apart from გემო, taste.'
- id: gvirabi
  ka: გვირაბი
  en: tunnel
  usage: For roads, railways and passages cut in rock. A pedestrian underpass is მიწისქვეშა გადასასვლელი.
- id: gza
  ka: გზა
  en: road, way
  usage: Also a leg of a journey, so ერთი გზა is one way. Travellers are seen off with გზა მშვიდობისა, "a road of peace".
  forms:
    გზაა: the road is
    გზად: on the way
    გზაზე: on, onto the road
    გზას: road (as the object)
    გზაში: on the way, during the journey
    გზაშია: is on the way
    გზებზე: on the roads
    გზით: by a road, way
- id: dameshva
  ka: დამეშვა
  en: it went flat on me
  usage: Said of საბურავი (a tyre), and the მ in the middle is "on me". The place that mends it is signed ვულკანიზაცია.
- id: dasabrunebeli
  ka: დასაბრუნებელი
  en: return (ticket)
  usage: Literally "for returning". It names the ticket for the way back, usually with უკან in front.
- id: dakoket
  ka: დაქოქეთ
  en: start the engine (polite)
  usage: For engines and for winding a clock. Electrical things are switched on with ჩართეთ.
  forms:
    დაქოქვაში: with starting (an engine)
    იქოქება: it starts (of an engine)
- id: delika
  ka: დელიკა
  en: Delica (four-wheel-drive van)
  usage: The Mitsubishi van that serves as a shared taxi on rough roads in Svaneti, Tusheti and Kazbegi.
- id: dizeli
  ka: დიზელი
  en: diesel
  usage: An attendant usually fills the tank, so say this word before he starts. Petrol is ბენზინი.
- id: evakuatori
  ka: ევაკუატორი
  en: tow truck
  usage: Both the truck that rescues a broken-down car and the one that removes a badly parked one.
  forms:
    ევაკუატორმა: tow truck (as the doer of a past action)
- id: elektromobili
  ka: ელექტრომობილი
  en: electric car
  usage: ავტომობილი with ელექტრო- in place of ავტო-. Its charger is a დამტენი, just like a phone's.
- id: eskalatori
  ka: ესკალატორი
  en: escalator
  usage: Many Tbilisi metro stations lie deep underground, so the ride on one can be long. Ordinary stairs are კიბე.
- id: etli
  ka: ეტლი
  en: wheelchair; pushchair
  usage: Originally a horse-drawn carriage. Say საბავშვო ეტლი to make clear that you mean a child's.
  forms:
    ეტლით: with, in a wheelchair
    ეტლს: wheelchair (as the object)
- id: vagoni
  ka: ვაგონი
  en: carriage (of a train)
  usage: "Used on the metro too. Carriages are named with ordinal numbers: მესამე ვაგონი is carriage three."
  forms:
    ვაგონები: carriages
    ვაგონშია: it's in the carriage
- id: velosipedi
  ka: ველოსიპედი
  en: bicycle
  usage: Think of the old English word velocipede. By bike is ველოსიპედით.
- id: vulkanizatsia
  ka: ვულკანიზაცია
  en: tyre repair shop
  usage: Look for this word on a roadside sign, often beside a stack of tyres, when you have a puncture.
- id: zoli
  ka: ზოლი
  en: lane; stripe
  usage: A lane marked on a road, or a stripe on cloth. Striped is ზოლიანი.
  forms:
    ზოლში: in, into the lane
- id: zonaluri
  ka: ზონალური
  en: zonal
  usage: On Tbilisi parking signs it marks numbered areas where you pay by the hour.
- id: tvitmprinavi
  ka: თვითმფრინავი
  en: plane
  usage: Literally "self-flying". By plane is თვითმფრინავით, and a scheduled flight is რეისი.
  forms:
    თვითმფრინავმა: the plane (as past-tense subject)
- id: ialkniani-navi
  ka: იალქნიანი ნავი
  en: sailing boat
  usage: Literally "boat with a sail", from იალქანი. A yacht is იახტა.
- id: imgzavret
  ka: იმგზავრეთ
  en: travel (polite)
  usage: Related to მგზავრი (passenger) and გზა (road). მშვიდობით იმგზავრეთ, "travel in peace", is said to someone setting off.
- id: kabina
  ka: კაბინა
  en: cabin
  usage: A cable-car gondola, a lift car or a driver's cab. A cabin in the mountains is ქოხი.
  forms:
    კაბინას: cabin (as the object)
- id: kapoti
  ka: კაპოტი
  en: bonnet (of a car)
  usage: Mechanics ask you to lift it with ახადეთ, the verb for taking off a lid. The boot is საბარგული.
- id: kateri
  ka: კატერი
  en: motorboat
  usage: The kind of launch that runs pleasure trips from the shore. A rowing boat is ნავი and a ship გემი.
  forms:
    კატერით: by motorboat
- id: lenti
  ka: ლენტი
  en: conveyor belt; ribbon
  usage: Any long band, from a gift ribbon to the baggage belt. A belt for trousers is ქამარი.
  forms:
    ლენტზე: on the belt
- id: liandagi
  ka: ლიანდაგი
  en: railway track
  usage: Station announcements may give the track rather than the platform, ბაქანი.
  forms:
    ლიანდაგიდან: from the track
    ლიანდაგში: onto the tracks
- id: mankana
  ka: მანქანა
  en: car; machine
  usage: A car is "had" like a living thing, მანქანა მყავს. The word also covers a washing machine (სარეცხი მანქანა) and a barber's clippers.
  forms:
    მანქანაა: it's a car
    მანქანაზე: for, on the car
    მანქანას: car (as the object)
    მანქანაში: in the car
    მანქანაშია: it's in the car
    მანქანები: cars
    მანქანებს: cars (as the object)
    მანქანიდან: out of the car
    მანქანით: by car; with clippers
    მანქანის: of the car; for a machine
- id: martva
  ka: მართვა
  en: driving; managing
  usage: The formal word, met in მართვის მოწმობა, driving licence. It also means running a business or a country.
  forms:
    მართვის: of driving
- id: marshruti
  ka: მარშრუტი
  en: route
  usage: The line that a bus follows or the plan of a hike. The minibus, მარშრუტკა, is named after it.
  forms:
    მარშრუტია: it's a route
- id: marshrutka
  ka: მარშრუტკა
  en: minibus, marshrutka
  usage: A shared minibus on a fixed route that stops on request. Official notices call it მიკროავტობუსი.
  forms:
    მარშრუტკები: minibuses
- id: matarebeli
  ka: მატარებელი
  en: train
  usage: Literally "carrier". Its last ე drops in მატარებლის and მატარებლით, by train.
  forms:
    მატარებელზე: for, on the train
    მატარებელია: it's the train
    მატარებელში: in, on the train
- id: mgzavri
  ka: მგზავრი
  en: passenger
  usage: Built on გზა (road), and also means a traveller. The opening მგზ is said with no vowel in it.
  forms:
    მგზავრები: passengers
    მგზავრის: passenger's
    მგზავრს: passenger (as the object)
- id: mgzavroba
  ka: მგზავრობა
  en: journey; ride
  usage: Getting from one place to another as a passenger. Travelling to see the world is მოგზაურობა.
- id: metro
  ka: მეტრო
  en: metro, underground
  usage: Only Tbilisi has one. The ო stays before endings, and "by metro" is მეტროთი.
  forms:
    მეტრომდე: as far as the metro
    მეტროს: of the metro
    მეტროსთან: by, at the metro
- id: mekanika
  ka: მექანიკა
  en: manual gearbox; mechanics
  usage: Drivers' shorthand for a car with a gear stick, as opposed to ავტომატიკა. The person who repairs it is usually called ხელოსანი.
- id: mivprinav
  ka: მივფრინავ
  en: I'm flying
  usage: Built like მივდივარ, I'm going, with მი- for heading away. Without მი- the verb is about being in the air at all.
  forms:
    ვიფრენთ: we'll fly
- id: mimiqvanet
  ka: მიმიყვანეთ
  en: take me there (polite)
  usage: Stresses getting you all the way to the place, where წამიყვანეთ stresses setting off. The root changes in the present, as in მიმყავს (I'm taking someone).
  forms:
    მიმყავს: I'm taking (a person or animal)
- id: mina
  ka: მინა
  en: glass, car window
  usage: The material or a pane of it, as in საქარე მინა (windscreen). A glass to drink from is ჭიქა.
  forms:
    მინას: glass, pane (as the object)
- id: mogzauroba
  ka: მოგზაურობა
  en: travelling, journey
  usage: A trip to see other places. An ordinary ride on a bus or in a taxi is მგზავრობა.
- id: mopedi
  ka: მოპედი
  en: moped, scooter
  usage: The usual word for the motor scooters that couriers ride. You will also hear სკუტერი.
- id: mototsikli
  ka: მოტოციკლი
  en: motorbike
  usage: Also heard in the longer form მოტოციკლეტი.
- id: mukhruchi
  ka: მუხრუჭი
  en: brake
  usage: The handbrake is ხელის მუხრუჭი. Mechanics often use the colloquial ტორმუზი.
  forms:
    მუხრუჭები: brakes
- id: mdzgholi
  ka: მძღოლი
  en: driver
  usage: The three opening consonants run together with no vowel, so the word has two syllables. A taxi driver is ტაქსის მძღოლი.
  forms:
    მძღოლის: of a driver
    მძღოლს: the driver (as the object); to the driver
- id: navi
  ka: ნავი
  en: boat
  usage: A small boat. A harbour is ნავსადგური, literally "boat station".
- id: ormkhrivi
  ka: ორმხრივი
  en: return, two-way
  usage: From ორი (two) and მხარე (side), so also double-sided or mutual. One-way is ცალმხრივი.
- id: parkingi
  ka: პარკინგი
  en: car park
  usage: The everyday word for the place. Signs often use the more formal ავტოსადგომი.
  forms:
    პარკინგზე: in the car park
- id: parkireba
  ka: პარკირება
  en: parking
  usage: The word on signs and in payment apps. Drivers themselves tend to speak of "stopping" the car, გაჩერება.
  forms:
    პარკირების: of, for parking
- id: piloti
  ka: პილოტი
  en: pilot
  usage: Also the person who flies a tandem paraglider. An aircraft pilot can be called მფრინავი too.
  forms:
    პილოტს: pilot (as the one who has something)
- id: premiumi
  ka: პრემიუმი
  en: premium (petrol)
  usage: Petrol is asked for by grade name. This one, usually 95 octane, lies between რეგულარი and სუპერი.
- id: raketa
  ka: რაკეტა
  en: rocket
  usage: Also a missile. A tennis racket is ჩოგანი.
- id: regulari
  ka: რეგულარი
  en: regular petrol
  usage: The name of the basic grade at the pump, below პრემიუმი and სუპერი.
- id: reisi
  ka: რეისი
  en: flight, scheduled trip
  usage: One timetabled run of a plane, coach or minibus. Flying as an activity is ფრენა.
  forms:
    რეისზე: on, for the flight
    რეისით: by, on the flight
    რეისს: flight (as the object)
- id: rkinigza
  ka: რკინიგზა
  en: railway
  usage: Literally "iron road", from რკინა and გზა. The final ა drops before -ის.
  forms:
    რკინიგზის: of the railway
- id: sabagiro
  ka: საბაგირო
  en: cable car; ski lift
  usage: Short for საბაგირო გზა, "cable road", from ბაგირი (cable). It covers cabins and chairlifts alike.
  forms:
    საბაგიროთი: by cable car
    საბაგიროს: cable car (as the object); of the cable car
- id: sabarguli
  ka: საბარგული
  en: boot (of a car)
  usage: Built on ბარგი (luggage). It also serves for the luggage hold of a coach.
  forms:
    საბარგულში: in the boot
- id: saburavi
  ka: საბურავი
  en: tyre
  usage: A spare is სათადარიგო საბურავი. One letter separates it from სახურავი, a roof or lid.
  forms:
    საბურავები: tyres
    საბურავებს: tyres (as the object)
    საბურავის: of the tyre
- id: sadgomi
  ka: სადგომი
  en: parking place; car pound
  usage: Literally a place for standing. Towed cars go to the საჯარიმო სადგომი, the "penalty" one.
  forms:
    სადგომზე: to, at the pound or car park
- id: sadguri
  ka: სადგური
  en: station
  usage: Both სადგურზე and სადგურში are used for "at" or "to" the station. Alone it suggests the railway or metro; a bus station is ავტოსადგური.
  forms:
    სადგურამდე: as far as the station
    სადგურზე: to, at the station
    სადგურია: the station is; it's a station
    სადგურის: of the station
    სადგურს: station (as the object)
- id: savardzeli
  ka: სავარძელი
  en: seat; armchair
  usage: The padded seat itself, in a car or a living room. The seat you book is ადგილი.
  forms:
    სავარძელზე: on the seat
- id: samgzavro
  ka: სამგზავრო
  en: travel, passenger (before a noun)
  usage: Describes what is meant for a მგზავრი (passenger), such as სამგზავრო ბარათი, the card for buses and the metro.
- id: satvirto
  ka: სატვირთო
  en: lorry
  usage: Short for სატვირთო მანქანა, from ტვირთი, a load.
- id: sakare
  ka: საქარე
  en: for the wind (in "windscreen")
  usage: From ქარი (wind), and met almost only in საქარე მინა, literally "glass for the wind".
- id: satsobi
  ka: საცობი
  en: traffic jam
  usage: Also the cork of a bottle. Georgians stand in a jam rather than sit in it, so you say საცობში ვდგავარ.
  forms:
    საცობია: there's a traffic jam
    საცობში: in a traffic jam
- id: satsvavi
  ka: საწვავი
  en: fuel
  usage: Literally "for burning". Petrol in particular is ბენზინი and diesel is დიზელი.
- id: sache
  ka: საჭე
  en: steering wheel
  usage: საჭესთან ვარ, "I'm at the wheel", is an accepted reason for refusing a drink, even when you are sitting at the table.
  forms:
    საჭესთან: at the wheel
- id: sajarimo
  ka: საჯარიმო
  en: penalty (adjective)
  usage: From ჯარიმა (a fine). Towed cars go to the საჯარიმო სადგომი, the "penalty car park".
- id: sichkare
  ka: სიჩქარე
  en: speed
  usage: Of a car or an internet connection. Drivers also use it for a gear, as in მეორე სიჩქარე (second gear).
  forms:
    სიჩქარეს: speed (as the object)
- id: tablo
  ka: ტაბლო
  en: display board
  usage: The screen of times at a stop, station or airport, and also a scoreboard.
  forms:
    ტაბლოზე: on the board
- id: taksi
  ka: ტაქსი
  en: taxi
  usage: Going by taxi takes -ით, not -ზე. Unless you book by app, agree the fare before you get in.
  forms:
    ტაქსები: taxis
    ტაქსით: by taxi
    ტაქსიმდე: as far as a taxi
- id: tekpasporti
  ka: ტექპასპორტი
  en: vehicle registration card
  usage: Short for ტექნიკური პასპორტი, technical passport. Police ask for it along with your licence.
- id: tramvai
  ka: ტრამვაი
  en: tram
  usage: The last two vowels are said separately. Tbilisi's trams stopped running in 2006.
- id: transperi
  ka: ტრანსფერი
  en: transfer, shuttle
  usage: A ride arranged in advance to an airport or hotel. Changing trains or planes is გადაჯდომა.
- id: traktori
  ka: ტრაქტორი
  en: tractor
  usage: Both t sounds are the sharp ტ. Its driver is a ტრაქტორისტი.
- id: prena
  ka: ფრენა
  en: flying, flight
  usage: The act of flying, by plane or paraglider. A particular numbered flight is რეისი.
- id: punikuliori
  ka: ფუნიკულიორი
  en: funicular
  usage: In Tbilisi, the railway that climbs Mtatsminda. A cable car that hangs in the air is საბაგირო.
  forms:
    ფუნიკულიორის: of the funicular
- id: ghvedi
  ka: ღვედი
  en: seat belt, strap
  usage: In full a seat belt is უსაფრთხოების ღვედი. The belt for your trousers is ქამარი.
  forms:
    ღვედები: straps
- id: ghuza
  ka: ღუზა
  en: anchor
  usage: Opens with ღ, a gargled sound like the French r.
- id: shemovliti
  ka: შემოვლითი
  en: detour, bypass (before a noun)
  usage: From შემოვლა, going round. With გზა it marks a diversion or a bypass.
- id: shlagbaumi
  ka: შლაგბაუმი
  en: barrier (across a road)
  usage: The lifting arm at a car park or level crossing, from the German Schlagbaum.
- id: shuknishani
  ka: შუქნიშანი
  en: traffic lights
  usage: From შუქი (light) and ნიშანი (sign), and singular in Georgian. It drops its ა in შუქნიშნის but keeps it in შუქნიშანთან (at the lights).
  forms:
    შუქნიშნამდე: as far as the traffic lights
- id: chavskhdet
  ka: ჩავსხდეთ
  en: (may we) get in
  usage: Literally "sit down into", for several people boarding a car or cabin. One person says ჩავჯდე.
- id: chamiskhit
  ka: ჩამისხით
  en: pour in for me (polite)
  usage: "For filling a tank, bottle or takeaway cup. At a petrol station give the sum with -ის: ოცი ლარის ჩამისხით."
  forms:
    ჩაგისხათ: (shall I) pour in for you (polite)
    ჩავასხა: (should I) pour in
- id: chamovprindi
  ka: ჩამოვფრინდი
  en: I flew in
  usage: ჩამოვედი, I arrived, with the root for flying swapped in. Where you came from takes -დან.
  forms:
    ჩამოფრინდით: you flew in (polite)
- id: chamomsvit
  ka: ჩამომსვით
  en: drop me off (polite)
  usage: 'Literally "seat me down". Name the landmark first with -თან: ხიდთან, by the bridge.'
- id: chamoprena
  ka: ჩამოფრენა
  en: arrival (by air)
  usage: At an airport, Arrivals is either this word or მოფრენა. Departures is გაფრენა.
  forms:
    ჩამოფრენის: of arrivals
- id: chaskhdoma
  ka: ჩასხდომა
  en: boarding
  usage: Literally many people sitting down inside. A boarding pass is ჩასხდომის ბარათი.
  forms:
    ჩასხდომის: of boarding
- id: chaskhdomis-barati
  ka: ჩასხდომის ბარათი
  en: boarding pass
  usage: Literally "card of boarding". The ticket that you buy beforehand is the ბილეთი.
- id: chemodani
  ka: ჩემოდანი
  en: suitcase
  usage: Loses its ა in ჩემოდნის and the plural ჩემოდნები. Luggage in general is ბარგი.
  forms:
    ჩემოდანია: it's a suitcase
    ჩემოდანს: suitcase (as the object)
    ჩემოდნის: of the suitcase
- id: tsalmkhrivi
  ka: ცალმხრივი
  en: one-way
  usage: From ცალი (one of a pair) and მხარე (side). Used of tickets and of streets; a return is ორმხრივი.
- id: dzrava
  ka: ძრავა
  en: engine
  usage: Also written ძრავი. Drivers and mechanics often say მოტორი.
- id: tsamiqvanet
  ka: წამიყვანეთ
  en: take me (polite)
  usage: Say the destination first, with -ში, -ზე or -თან. The verb is for people, animals and cars; luggage is taken with წაიღეთ.
  forms:
    წაგვიყვანთ: you'll take us (polite)
    წაგიყვანთ: I'll take you (polite)
    წაიყვანა: he, she or it took away
    წაიყვანს: he or she will take, collect
    წამიყვანთ: you'll take me (polite)
- id: tsamqvani
  ka: წამყვანი
  en: driving (wheel); leading
  usage: Of a wheel it means that the engine turns it. Of a person it means the host of a show.
  forms:
    წამყვანია: is a driving wheel
- id: khelbargi
  ka: ხელბარგი
  en: hand luggage
  usage: ხელი (hand) joined to ბარგი (luggage). Like the English, it stays singular.
- id: jachvi
  ka: ჯაჭვი
  en: chain
  usage: On winter roads the plural alone means snow chains. It is also the chain of a bicycle.
  forms:
    ჯაჭვები: chains
    ჯაჭვების: of chains; chains (before "without")
- id: jipi
  ka: ჯიპი
  en: jeep; four-wheel drive
  usage: Any high off-road car, whatever its make.
