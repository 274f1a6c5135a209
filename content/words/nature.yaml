- id: adidebuli
  ka: ადიდებული
  en: in flood, swollen
  usage: Built on დიდი (big). It describes a river after rain or a thaw, not a swollen limb.
  forms:
    ადიდებულია: it's in flood
- id: amindi
  ka: ამინდი
  en: weather
  usage: Ask about it with როგორი (what kind), as in როგორი ამინდია? A spell of bad weather is უამინდობა, "weatherlessness".
  forms:
    ამინდია: the weather is
    ამინდის: of the weather
- id: biliki
  ka: ბილიკი
  en: path; trail
  usage: A track for walkers or horses. Anything a car can use is გზა.
  forms:
    ბილიკები: trails
    ბილიკების: of the trails
    ბილიკზე: on the path
- id: buneba
  ka: ბუნება
  en: nature; scenery
  usage: The word to use when praising a landscape. ბუნებაში means out in the countryside.
  forms:
    ბუნებაა: the scenery is
- id: gamoidarebs
  ka: გამოიდარებს
  en: it will clear up
  usage: Built on დარი (fine weather). It needs no subject and is a whole sentence by itself.
- id: gamokvabuli
  ka: გამოქვაბული
  en: cave
  usage: The usual word for caves that people have lived in, such as those at Vardzia. A deep natural cavern is მღვიმე.
  forms:
    გამოქვაბულების: of the caves
- id: dagvisvelda
  ka: დაგვისველდა
  en: got wet (something of ours)
  usage: From სველი, wet. The გვ shows that it happened to us; for your own things say დამისველდა.
- id: dedamitsa
  ka: დედამიწა
  en: Earth
  usage: Literally "mother earth". It is the planet, while the soil is just მიწა.
- id: dineba
  ka: დინება
  en: current (in water)
  usage: The flow of a river or the sea. Electric current is დენი.
  forms:
    დინებაა: there's a current
- id: elavs
  ka: ელავს
  en: lightning is flashing
  usage: Needs no subject, like its partner ქუხს, it's thundering.
- id: elcheki
  ka: ელჭექი
  en: thunderstorm
  usage: The forecaster's word. In conversation you will also hear ჭექა-ქუხილი.
- id: vardi
  ka: ვარდი
  en: rose
  usage: It gives Georgian its word for pink, ვარდისფერი, literally rose-coloured.
- id: varskvlavi
  ka: ვარსკვლავი
  en: star
  usage: Five consonants meet in the middle. It is used for famous people and hotel ratings too.
- id: vulkani
  ka: ვულკანი
  en: volcano
  usage: Mount Kazbek is a dormant one. The roadside sign ვულკანიზაცია only means tyre repairs.
- id: zvavi
  ka: ზვავი
  en: avalanche
  usage: To be caught in one is ზვავში მოყოლა. A landslide is მეწყერი.
  forms:
    ზვავის: of an avalanche
    ზვავში: in an avalanche
- id: zghva
  ka: ზღვა
  en: sea
  usage: Georgia's is შავი ზღვა, the Black Sea. ზღვაზე means at the seaside and ზღვაში in the water.
  forms:
    ზღვის: of the sea
- id: tovli
  ka: თოვლი
  en: snow
  usage: თოვლის ბაბუა, "Grandfather Snow", brings children their presents at New Year.
  forms:
    თოვლია: there's snow
    თოვლის: of snow
- id: tovs
  ka: თოვს
  en: it's snowing
  usage: The ლ of თოვლი (snow) is missing from the verb. "It was snowing" is თოვდა.
- id: ia
  ka: ია
  en: violet
  usage: Sold in little bunches on the street in early spring. It is also a woman's name.
  forms:
    იები: violets
- id: kaktusi
  ka: კაქტუსი
  en: cactus
  usage: "Has both Georgian k sounds: first the sharp კ, then the breathy ქ."
- id: klde
  ka: კლდე
  en: cliff, rock
  usage: A rock face, whereas a loose stone is ქვა. It is a single syllable.
  forms:
    კლდიდან: from, off a cliff
- id: kokispirulad
  ka: კოკისპირულად
  en: in torrents
  usage: Said of rain, as if poured from the mouth of a კოკა, a large water jug.
- id: kotsoni
  ka: კოცონი
  en: campfire, bonfire
  usage: A fire built outdoors on purpose. One that is out of control is ხანძარი.
- id: kundzuli
  ka: კუნძული
  en: island
  usage: A peninsula is a "half-island", ნახევარკუნძული.
- id: markirebuli
  ka: მარკირებული
  en: marked, waymarked
  usage: Said of a hiking trail with painted marks. The marking itself is მარკირება.
  forms:
    მარკირებულია: it's marked
- id: mdinare
  ka: მდინარე
  en: river
  usage: 'Literally "flowing". The final ე drops in მდინარის, and the word goes before a name: მდინარე მტკვარი.'
  forms:
    მდინარეზე: across, on the river
    მდინარის: of the river
- id: metsqeri
  ka: მეწყერი
  en: landslide
  usage: A common reason for mountain roads closing after rain. An avalanche is ზვავი.
- id: mze
  ka: მზე
  en: sun
  usage: Its ე drops in მზის, as in მზის სათვალე, sunglasses. "In the sun" is მზეზე.
  forms:
    მზისგან: from the sun
- id: mzis-amosvla
  ka: მზის ამოსვლა
  en: sunrise
  usage: Literally "the sun's coming up". The first light before it is გარიჟრაჟი.
- id: mzis-chasvla
  ka: მზის ჩასვლა
  en: sunset
  usage: Literally "the sun's going down". The same ჩასვლა is used for getting off a bus.
- id: mta
  ka: მთა
  en: mountain
  usage: The singular მთაში means in the highlands generally, while მთაზე is on one particular mountain.
  forms:
    მთაში: in the mountains
    მთების: of the mountains
    მთებიც: the mountains too
    მთის: of a mountain
- id: mtvare
  ka: მთვარე
  en: moon
  usage: A full moon is სავსე მთვარე. A month is the shorter word თვე.
- id: mitsa
  ka: მიწა
  en: land; earth
  usage: Covers soil, the ground and a plot of land. A peanut is მიწის თხილი, an "earth hazelnut".
  forms:
    მიწაა: land is
    მიწის: of the earth (in the name for peanut)
- id: movrtsqa
  ka: მოვრწყა
  en: (shall I) water
  usage: For plants, gardens and fields, not for giving an animal a drink. The chore is called მორწყვა.
- id: mosalodneli
  ka: მოსალოდნელი
  en: expected, likely
  usage: Related to ლოდინი (waiting). Weather forecasts use it for what is on the way, as in მოსალოდნელია წვიმა (rain is expected).
  forms:
    მოსალოდნელია: is expected
- id: moghrubluli
  ka: მოღრუბლული
  en: cloudy, overcast
  usage: From ღრუბელი (cloud). Forecasts also use ღრუბლიანი, and sunny is მზიანი.
  forms:
    მოღრუბლულია: it's cloudy
- id: moqinavs
  ka: მოყინავს
  en: it will freeze
  usage: A weather verb that needs no subject. Without მო-, ყინავს means that it is freezing now.
- id: moqinuli
  ka: მოყინული
  en: icy, iced over
  usage: For a surface with ice on it, such as a road or steps. Something frozen right through is გაყინული.
  forms:
    მოყინულია: it's icy
- id: mghvime
  ka: მღვიმე
  en: cave, cavern
  usage: A natural underground cave, such as პრომეთეს მღვიმე, the Prometheus Cave near Kutaisi.
  forms:
    მღვიმეში: in the cave
- id: mqinvari
  ka: მყინვარი
  en: glacier
  usage: Shares its root with ყინული (ice). Mount Kazbek is მყინვარწვერი, "glacier peak".
  forms:
    მყინვართან: by, near the glacier
    მყინვარისკენ: towards the glacier
- id: mtsenare
  ka: მცენარე
  en: plant
  usage: Anything that grows, never a factory. A house plant is ოთახის მცენარე, "room plant".
- id: mtsvervali
  ka: მწვერვალი
  en: summit; peak
  usage: The top itself, or a named peak. The mountain is მთა and a pass is უღელტეხილი.
  forms:
    მწვერვალისკენ: towards the summit
- id: napiri
  ka: ნაპირი
  en: bank, shore
  usage: The edge of a river, a lake or the sea. "On the shore" is ნაპირზე.
  forms:
    ნაპირზეა: it's on the bank
- id: nadzvi
  ka: ნაძვი
  en: spruce, fir tree
  usage: ნაძვის ხე is the decorated New Year tree, whether real or plastic.
  forms:
    ნაძვის: of spruce
- id: nisli
  ka: ნისლი
  en: fog, mist
  usage: "\"It's foggy\" is simply ნისლია, \"there is fog\". A misty day or mountain is ნისლიანი."
  forms:
    ნისლში: in the fog
- id: palma
  ka: პალმა
  en: palm tree
  usage: Only the tree, which lines the seafront in Batumi. The palm of the hand is ხელისგული.
- id: planeta
  ka: პლანეტა
  en: planet
  usage: Ends in ა, which stays in პლანეტაზე but goes in the plural, პლანეტები.
- id: plazhi
  ka: პლაჟი
  en: beach
  usage: Sounds like the French plage. You will also hear and see პლიაჟი.
  forms:
    პლაჟზე: on, to the beach
- id: prognozi
  ka: პროგნოზი
  en: forecast
  usage: Any prediction, including a doctor's prognosis, so put ამინდის before it for the weather.
- id: satibi
  ka: სათიბი
  en: hay meadow
  usage: Literally "for mowing". The grass is a family's winter fodder, so do not camp or drive on it.
  forms:
    სათიბია: it's a hay meadow
- id: sanapiro
  ka: სანაპირო
  en: beach, coast, embankment
  usage: The stretch along a ნაპირი (shore). In Tbilisi it means the roads on either side of the river.
  forms:
    სანაპიროზე: on the beach
- id: setqva
  ka: სეტყვა
  en: hail
  usage: 'It "comes" in Georgian: სეტყვა მოდის. One vowel separates it from სიტყვა, word.'
- id: talakhi
  ka: ტალახი
  en: mud
  usage: A muddy road or boot is ტალახიანი. The final ხ sounds like the end of Scottish "loch".
  forms:
    ტალახში: in the mud
- id: talgha
  ka: ტალღა
  en: wave
  usage: A wave of the sea or on the radio, never of the hand. Its ღ is close to a French r.
  forms:
    ტალღებია: there are waves
- id: tba
  ka: ტბა
  en: lake
  usage: A trip to a lake takes -ზე, while ტბაში means in the water.
  forms:
    ტბაზე: to, at the lake
    ტბასთან: by the lake
    ტბისკენ: towards the lake
- id: temperatura
  ka: ტემპერატურა
  en: temperature
  usage: For air, water and drinks. A fever is normally called სიცხე, heat.
  forms:
    ტემპერატურის: of temperature
- id: tita
  ka: ტიტა
  en: tulip
  usage: "The final ა gives way to -ები in the plural. After a number it stays singular: ხუთი ტიტა."
  forms:
    ტიტები: tulips
- id: tqe
  ka: ტყე
  en: forest, wood
  usage: '"In the forest" is ტყეში. The form ტყის marks things that grow wild, as in ტყის სოკო.'
- id: uamindoba
  ka: უამინდობა
  en: bad weather
  usage: Literally "weatherlessness", from ამინდი. Cancellations are announced with უამინდობის გამო.
  forms:
    უამინდობის: of bad weather
- id: uberavs
  ka: უბერავს
  en: it's blowing; there's a draught
  usage: With ქარი it describes the wind. Said alone indoors, it is a complaint about an open window or door.
- id: udabno
  ka: უდაბნო
  en: desert
  usage: Also a remote monastery, and the name of a village on the road to David Gareja.
- id: ugheltekhili
  ka: უღელტეხილი
  en: mountain pass
  usage: The best known is ჯვრის უღელტეხილი, the Cross Pass, on the road to Kazbegi. Snow can close it in winter.
  forms:
    უღელტეხილამდე: as far as the pass
    უღელტეხილზე: on the pass
    უღელტეხილისკენ: towards the pass
- id: pipki
  ka: ფიფქი
  en: snowflake
  usage: "Snow White is named after it: in Georgian she is ფიფქია."
- id: potoli
  ka: ფოთოლი
  en: leaf
  usage: The second ო drops out in ფოთლები. A leaf of paper is ფურცელი.
- id: kari-wind
  ka: ქარი
  en: wind
  usage: Begins with the breathy ქ. With the sharp კ it becomes კარი (door).
  forms:
    ქარია: it's windy; there's a wind
    ქარის: of the wind
- id: kva
  ka: ქვა
  en: stone, rock
  usage: A loose stone of any size, from a pebble to a boulder. A rock face or cliff is კლდე.
  forms:
    ქვები: stones, rocks
- id: kvisha
  ka: ქვიშა
  en: sand
  usage: You may also hear სილა. The beach at Batumi is pebbles, while Ureki is known for its dark sand.
  forms:
    ქვიშაა: it's sand; there is sand
- id: kukhs
  ka: ქუხს
  en: it's thundering
  usage: A whole sentence with no word for "it". A thunderstorm is ჭექა-ქუხილი.
- id: ghelavs
  ka: ღელავს
  en: is rough; is worried
  usage: Of the sea it means that the waves are up. Of a person it means anxious, hence ნუ ღელავთ (don't worry).
- id: ghrubeli
  ka: ღრუბელი
  en: cloud
  usage: Also a sponge. The ე drops out in the plural, ღრუბლები.
- id: qvavili
  ka: ყვავილი
  en: flower
  usage: Give an odd number, as even numbers are for funerals. At a spice stall ყვითელი ყვავილი, "yellow flower", is dried marigold.
  forms:
    ყვავილები: flowers
    ყვავილია: it's a flower
- id: qinva
  ka: ყინვა
  en: frost
  usage: Weather below zero. Forecasts say ხუთი გრადუსი ყინვა, "five degrees of frost", for minus five.
- id: chamotsva
  ka: ჩამოწვა
  en: it came down
  usage: Literally "it lay down from above". Said of a landslide, an avalanche or fog.
- id: chanchkeri
  ka: ჩანჩქერი
  en: waterfall
  usage: Say it in three beats, chan-chke-ri. It keeps its ე before every ending.
  forms:
    ჩანჩქერთან: at, by the waterfall
    ჩანჩქერისკენ: towards the waterfall
- id: chrdili
  ka: ჩრდილი
  en: shade, shadow
  usage: The word for north, ჩრდილოეთი, is built on it, as the shady side.
  forms:
    ჩრდილში: in the shade
- id: tsa
  ka: ცა
  en: sky
  usage: '"In the sky" is ცაში or ცაზე. ცისფერი (light blue) is literally "sky colour".'
- id: tsetskhli
  ka: ცეცხლი
  en: fire
  usage: The flame of a campfire, a hearth or a cooker. A fire that is out of control is ხანძარი.
  forms:
    ცეცხლის: of a fire
- id: tsviva
  ka: ცვივა
  en: they're falling
  usage: For many things dropping at once, such as stones, leaves or hair. A single falling thing takes ვარდება.
- id: tsiva
  ka: ცივა
  en: it's cold
  usage: For the weather or the air in a room, with no subject. A cold thing, such as soup, is ცივია.
- id: tsisartqela
  ka: ცისარტყელა
  en: rainbow
  usage: Literally "the sky's belt", from ცა and სარტყელი.
- id: tskhela
  ka: ცხელა
  en: it's hot (weather)
  usage: A whole sentence about the weather or a room. A thing that is hot to the touch is ცხელია.
- id: tsveti
  ka: წვეთი
  en: drop (of liquid)
  usage: "Medicines use the plural: eye drops are თვალის წვეთები."
- id: tsvima
  ka: წვიმა
  en: rain
  usage: Rain "comes" in Georgian, so წვიმა მოდის is another way to say that it is raining.
  forms:
    წვიმაში: in the rain
    წვიმის: of rain; rain (before "after")
- id: tsvims
  ka: წვიმს
  en: it's raining
  usage: A whole sentence, with no word for "it". Pouring is კოკისპირულად წვიმს, as if from the mouth of a jug.
  forms:
    იწვიმებს: it will rain
    გაწვიმდება: it will start raining
- id: tsqaro
  ka: წყარო
  en: spring; source
  usage: Water coming out of the ground or a roadside spout, and also a source of income or news. The season is გაზაფხული.
  forms:
    წყაროდან: from the spring
    წყაროს: of the spring
- id: khe
  ka: ხე
  en: tree; wood
  usage: Its "of" form, ხის, means wooden. The New Year tree is ნაძვის ხე.
  forms:
    ხეა: it's a tree
- id: khedi
  ka: ხედი
  en: view
  usage: Only scenery, never an opinion. A room with a sea view is ოთახი ზღვის ხედით.
  forms:
    ხედია: there's a view
- id: khekhili
  ka: ხეხილი
  en: fruit trees
  usage: ხე (tree) joined to ხილი (fruit). An orchard is ხეხილის ბაღი.
  forms:
    ხეხილის: of fruit trees
- id: haeri
  ka: ჰაერი
  en: air
  usage: Fresh air is "clean" air, სუფთა ჰაერი. ჰაერზე means out of doors.
  forms:
    ჰაერია: the air is
