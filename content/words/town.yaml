- id: aashena
  ka: ააშენა
  en: he or she built
  usage: Sound both opening vowels. With ააშენა the builder takes -მა or -მ, as in მეფემ ააშენა (the king built it). With აშენდა the building is the subject, in its basic form.
  forms:
    აშენდა: it was built
- id: adaptirebuli
  ka: ადაპტირებული
  en: accessible, adapted
  usage: The usual word for a toilet, room or bus fitted for wheelchair users.
- id: amtse
  ka: ამწე
  en: crane (for lifting)
  usage: Literally "lifter", with the same root as ასწიეთ, "lift it".
- id: baghi
  ka: ბაღი
  en: garden; kindergarten
  usage: Also an orchard or a small park. When parents say it, it is usually short for საბავშვო ბაღი, kindergarten.
  forms:
    ბაღისაა: it's from the garden
    ბაღს: garden, orchard (as the object)
    ბაღში: in kindergarten; in the garden
- id: biblioteka
  ka: ბიბლიოთეკა
  en: library
  usage: Only for borrowing and reading. A bookshop is წიგნის მაღაზია.
- id: gadasasvleli
  ka: გადასასვლელი
  en: crossing
  usage: A place for going across. An underpass is მიწისქვეშა გადასასვლელი, often the only way over a wide avenue.
  forms:
    გადასასვლელით: by the crossing
- id: gamziri
  ka: გამზირი
  en: avenue
  usage: The name comes first in its "of" form, as in რუსთაველის გამზირი. An ordinary street is ქუჩა.
  forms:
    გამზირზე: on the avenue
    გამზირს: avenue (as the object)
- id: ganqopileba
  ka: განყოფილება
  en: department, section; police station
  usage: A division of a hospital, shop or office. From a police officer, the word alone means the station.
  forms:
    განყოფილებაში: to, at the police station
- id: gasasvleli
  ka: გასასვლელი
  en: exit; gate
  usage: "Only the first two letters tell it from შესასვლელი, entrance: გა- means out. At an airport it is the boarding gate."
  forms:
    გასასვლელთან: by the exit
    გასასვლელია: it's the exit, gate
- id: daketili
  ka: დაკეტილი
  en: closed, locked
  usage: Said of doors, shops and mountain roads alike. Its opposite is ღია.
  forms:
    დაკეტილია: it's closed, locked
- id: darbazi
  ka: დარბაზი
  en: hall
  usage: Any large public room. A waiting room is მოსაცდელი დარბაზი and a gym სპორტული დარბაზი.
  forms:
    დარბაზში: in the hall
- id: dakhli
  ka: დახლი
  en: stall, counter
  usage: The surface where goods are laid out in a market or shop. The till is სალარო.
- id: eshmakis-borbali
  ka: ეშმაკის ბორბალი
  en: big wheel, Ferris wheel
  usage: Literally "the devil's wheel". One stands on Mtatsminda, above Tbilisi.
- id: zebra-gadasasvleli
  ka: ზებრა გადასასვლელი
  en: zebra crossing
  usage: Often shortened to ზებრა, which is also the animal. A pedestrian is ქვეითი.
- id: kape
  ka: კაფე
  en: café
  usage: As a loanword it keeps its final ე before every ending, as in კაფეში (in the café).
- id: korpusi
  ka: კორპუსი
  en: block of flats
  usage: Several can share one street address, each with its own number. It is also a wing of a hospital or university.
  forms:
    კორპუსია: it's the block
    კორპუსის: of the block, building
- id: koshki
  ka: კოშკი
  en: tower
  usage: The word for the stone family towers of Svaneti and Tusheti. A whole fortress is ციხე.
  forms:
    კოშკზე: on, up the tower
- id: misamarti
  ka: მისამართი
  en: address
  usage: Takes -ზე for both "at" and "to". Show a driver your screen and say ამ მისამართზე.
  forms:
    მისამართზე: at, to the address
    მისამართია: it's the address
- id: mitsiskvesha
  ka: მიწისქვეშა
  en: underground
  usage: Literally "under the earth". By itself it often means a pedestrian underpass, while the underground railway is მეტრო.
- id: mitsiskvesha-gadasasvleli
  ka: მიწისქვეშა გადასასვლელი
  en: underpass
  usage: Literally "underground crossing". In Tbilisi many are lined with small shops.
- id: moedani
  ka: მოედანი
  en: square; playing ground
  usage: 'You are "on" a square in Georgian: მოედანზე. The word also covers sports pitches and playgrounds.'
  forms:
    მოედანზე: to, at the square
- id: muzeumi
  ka: მუზეუმი
  en: museum
  usage: Say ე and უ separately, making four syllables. A writer's or artist's preserved home is a სახლ-მუზეუმი.
  forms:
    მუზეუმამდე: as far as the museum
- id: pandusi
  ka: პანდუსი
  en: ramp
  usage: For wheelchairs and pushchairs, whether built at an entrance or folded out from a bus.
- id: parki-park
  ka: პარკი
  en: park
  usage: Spelt just like the word for a plastic bag. Many town parks are called ბაღი (garden), and a small green is a სკვერი.
  forms:
    პარკში: to, in the park
- id: rigi
  ka: რიგი
  en: queue; row; turn
  usage: The basic idea is order, so რიგზეა means that all is in order. On joining a queue, ask ბოლო ვინ არის, who is last.
  forms:
    რიგზეა: is all right, in order
    რიგია: it's the queue, there's a queue; it's (someone's) turn
    რიგიდან: from the row
    რიგის: of the queue
    რიგს: place in the queue (as the object)
    რიგში: in the queue
- id: sapirparesho
  ka: საპირფარეშო
  en: toilets, lavatory
  usage: The polite word, common on signs. ტუალეტი is easier to say and understood everywhere.
- id: sasakhle
  ka: სასახლე
  en: palace
  usage: Built on სახლი, house. Its final ე drops before -ის.
  forms:
    სასახლის: of the palace
- id: stadioni
  ka: სტადიონი
  en: stadium
  usage: 'Also a neighbourhood pitch. Georgians are "on" it rather than at it: სტადიონზე.'
- id: tualeti
  ka: ტუალეტი
  en: toilet
  usage: Perfectly polite to say aloud. Signs may use the more formal საპირფარეშო.
  forms:
    ტუალეტთან: at, by a toilet
    ტუალეტით: toilet (with "to use")
    ტუალეტის: of, for the toilet
    ტუალეტში: to, in the toilet
- id: ubani
  ka: უბანი
  en: neighbourhood
  usage: Loses its ა in უბნის and უბნები. It ends place names such as აბანოთუბანი, the bath district.
  forms:
    უბანში: in the neighbourhood
- id: kalaki
  ka: ქალაქი
  en: city, town
  usage: One word covers a town of any size. The Old Town is ძველი ქალაქი, and "in the Old Town" is ძველ ქალაქში.
  forms:
    ქალაქამდე: as far as the town
    ქალაქის: of the city
    ქალაქში: to, in the city
- id: karkhana
  ka: ქარხანა
  en: factory
  usage: A large winery is a ღვინის ქარხანა, as against a family's მარანი.
- id: kucha
  ka: ქუჩა
  en: street
  usage: ქუჩაზე is on a particular street, while ქუჩაში is out of doors. Addresses shorten it to ქ. after the name.
  forms:
    ქუჩაა: it's a street; (which) street is it
    ქუჩაზე: on, across the street
    ქუჩას: street (as the object)
    ქუჩაში: in the street
    ქუჩის: of the street; stray
- id: shadrevani
  ka: შადრევანი
  en: fountain
  usage: The ornamental kind. For water to drink, look for a წყარო.
- id: shenoba
  ka: შენობა
  en: building
  usage: Any building, especially a public one. A block of flats is usually called a კორპუსი.
  forms:
    შენობაა: it's the building
    შენობის: of the building
- id: shesasvleli
  ka: შესასვლელი
  en: entrance
  usage: From შესვლა, going in. The shared entrance and stairwell of a block of flats is სადარბაზო.
  forms:
    შესასვლელთან: by the entrance
    შესასვლელს: entrance (as the object)
- id: shukura
  ka: შუქურა
  en: lighthouse
  usage: Comes from შუქი, light. Traffic lights are the similar შუქნიშანი.
- id: tsentraluri
  ka: ცენტრალური
  en: central
  usage: In adverts for flats, ცენტრალური გათბობა usually means radiators run from the flat's own gas boiler.
- id: tsentri
  ka: ცენტრი
  en: centre
  usage: Alone it means the middle of town. A shopping centre is სავაჭრო ცენტრი.
  forms:
    ცენტრამდე: as far as the centre
    ცენტრში: to, in the centre
- id: tsirki
  ka: ცირკი
  en: circus
  usage: Begins with a "ts" sound. Tbilisi's is a permanent round building above Heroes' Square.
- id: tsikhe
  ka: ციხე
  en: fortress; prison
  usage: Ends many place names, such as ახალციხე and უფლისციხე. Take care with ციხეში ვარ, which usually means "I'm in prison".
  forms:
    ციხის: of the fortress
- id: khidi
  ka: ხიდი
  en: bridge
  usage: You cross "on" a bridge, ხიდზე. მშრალი ხიდი, the Dry Bridge, is the site of Tbilisi's flea market.
  forms:
    ხიდამდე: as far as the bridge
    ხიდზე: on, over the bridge
    ხიდთან: at, to the bridge
