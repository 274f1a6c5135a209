- id: aveji
  ka: ავეჯი
  en: furniture
  usage: Stays singular, as in English. A flat is let ავეჯით (furnished) or ავეჯის გარეშე (unfurnished).
  forms:
    ავეჯით: with furniture, furnished
- id: avtoparekhi
  ka: ავტოფარეხი
  en: garage
  usage: ფარეხი is a pen for sheep, here one for cars. It is only for parking; a repair garage is ავტოსერვისი.
- id: aivani
  ka: აივანი
  en: balcony
  usage: Loses its second ა in აივნის and აივნები. Carved wooden ones are the mark of old Tbilisi.
  forms:
    აივანზეა: it's on the balcony
- id: aivniani
  ka: აივნიანი
  en: with a balcony
  usage: From აივანი, balcony, which loses its second ა before the ending -იანი, "having".
- id: amkhanagoba
  ka: ამხანაგობა
  en: residents' association
  usage: Literally a partnership, from ამხანაგი (comrade). In a block of flats it is the owners' body that looks after the shared parts.
  forms:
    ამხანაგობის: of the residents' association
- id: asanti
  ka: ასანთი
  en: matches, match
  usage: Ask in the singular even when you want a whole box, which is a კოლოფი.
- id: balishi
  ka: ბალიში
  en: pillow; cushion
  usage: The closing -ში is part of the word here and does not mean "in". A pillowcase is ბალიშის პირი.
- id: bina
  ka: ბინა
  en: flat, apartment
  usage: 'In addresses it comes before the number: ბინა თორმეტი. "At home" is სახლში even if you live in a flat.'
  forms:
    ბინას: flat (as the object, or having something)
    ბინაში: in, to the flat
    ბინიდან: from the flat
    ბინის: of the flat
- id: boklomi
  ka: ბოქლომი
  en: padlock
  usage: Only the kind that hangs. A lock built into a door is საკეტი.
- id: gaatavisuplot
  ka: გაათავისუფლოთ
  en: (that) you vacate (polite)
  usage: Literally "make free", from თავისუფალი. Hotels use it for checking out of a room.
  forms:
    გავათავისუფლო: (that) I vacate
    გათავისუფლდება: it will become free
- id: gadavqaro
  ka: გადავყარო
  en: (should) I throw away
  usage: For rubbish or several things at once. For a single item the verb changes to გადავაგდო.
  forms:
    გადავყრი: I'll throw out
- id: gazi
  ka: გაზი
  en: gas
  usage: The gas for cooking and heating, and also the fizz in a drink. Petrol is ბენზინი.
  forms:
    გაზის: of gas
- id: gatboba
  ka: გათბობა
  en: heating
  usage: In adverts, ცენტრალური გათბობა usually means radiators run from the flat's own gas boiler.
  forms:
    გათბობის: of the heating
- id: gateva
  ka: გათევა
  en: spending (the night)
  usage: Used with ღამე, night. ღამის გათევა is the usual way to speak of staying overnight.
- id: gamatbobeli
  ka: გამათბობელი
  en: heater
  usage: The appliance, whereas გათბობა is the heating as a whole. It drops its ე before -ის and -ით.
  forms:
    გამათბობლით: with a heater
- id: gamaghvidzet
  ka: გამაღვიძეთ
  en: wake me (polite)
  usage: For being woken by someone else. "I woke up" by yourself is გამეღვიძა, and an alarm clock is მაღვიძარა.
  forms:
    გაგაღვიძოთ: shall I or we wake you (polite)
    გამაღვიძოთ: (could) you wake me (polite)
- id: garemontebuli
  ka: გარემონტებული
  en: renovated
  usage: Built on რემონტი. Adverts for flats often say ახალი გარემონტებული, newly done up.
  forms:
    გარემონტებულია: it's renovated
- id: gasaghebi
  ka: გასაღები
  en: key
  usage: Literally "a thing for opening"; the -ები is not a plural here. With გ in place of ღ it becomes გასაგები (understandable).
  forms:
    გასაღების: of the key
    გასაღებს: key (as the object)
- id: gatskheldeba
  ka: გაცხელდება
  en: it will get hot
  usage: Said of water, an oven or a radiator heating up. Getting merely warm is გათბება.
- id: daakakunet
  ka: დააკაკუნეთ
  en: knock (polite)
  usage: From კაკუნი, the sound of knocking. The door takes -ზე, as in კარზე დააკაკუნეთ.
- id: davanto
  ka: დავანთო
  en: should I light
  usage: With და- it is used of fires and candles. With ა- it also serves for switching on a light, as in შუქი ავანთო?
  forms:
    დაანთეთ: light (polite)
    დანთება: lighting, to light
    ინთება: it lights up, comes on
    ავანთო: shall I light
    დაანთოთ: that you light (polite)
    დავანთოთ: let's light
- id: davjavshne
  ka: დავჯავშნე
  en: I booked
  usage: For rooms, tables and tickets. An appointment with a doctor or hairdresser uses ჩაწერა instead.
  forms:
    დაჯავშნა: booking, to book
- id: dasuptaveba
  ka: დასუფთავება
  en: cleaning; rubbish collection
  usage: From სუფთა, clean. On a household bill it is the city's charge for taking rubbish away.
  forms:
    დასუფთავების: of, for rubbish collection
- id: dajavshnili
  ka: დაჯავშნილი
  en: booked; reserved
  usage: With მაქვს it says that you have a reservation, as in მაგიდა მაქვს დაჯავშნილი.
- id: derepani
  ka: დერეფანი
  en: corridor; channel (at customs)
  usage: Loses its ა in დერეფნის but keeps it in დერეფანში. With nothing to declare at customs, follow მწვანე დერეფანი, the green one.
  forms:
    დერეფნის: of the corridor
- id: divani
  ka: დივანი
  en: sofa
  usage: Any sofa, not just a backless divan. One that opens into a bed is გასაშლელი დივანი.
- id: ezo
  ka: ეზო
  en: courtyard, yard, garden
  usage: Both the shared courtyard of a town house and the garden around a village home.
  forms:
    ეზოდან: from the courtyard
    ეზოს: of the courtyard
    ეზოში: in, into the yard
- id: ertadgiliani
  ka: ერთადგილიანი
  en: single (room)
  usage: Literally "one-placed", from ერთი and ადგილი. A room for two is ორადგილიანი.
- id: vedro
  ka: ვედრო
  en: bucket
  usage: A colloquial loan from Russian. The standard word is სათლი.
  forms:
    ვედროს: bucket (as the object)
- id: ventilatori
  ka: ვენტილატორი
  en: fan (electric)
  usage: Despite the English lookalike, this is an ordinary room fan. An air conditioner is კონდიციონერი.
- id: zetsari
  ka: ზეწარი
  en: sheet
  usage: Only for beds, since a sheet of paper is ფურცელი. It loses its ა in the plural ზეწრები.
- id: taro
  ka: თარო
  en: shelf
  usage: The top one is ზედა თარო and the bottom one ქვედა თარო. Its ო stays before every ending.
  forms:
    თაროზე: on the shelf
    თაროზეა: it's on the shelf
- id: tbeba
  ka: თბება
  en: it warms up, is heated
  usage: The source of heat takes -ით, as in გაზით თბება. To say the weather is warm, use თბილა.
- id: tetreuli
  ka: თეთრეული
  en: bed linen
  usage: From თეთრი, white, whatever its colour. The singular covers the whole set, and it can also mean underwear.
- id: iataki
  ka: იატაკი
  en: floor
  usage: The surface you walk on. A floor of a building is სართული.
  forms:
    იატაკს: floor (as the object)
- id: karada
  ka: კარადა
  en: cupboard, wardrobe, locker
  usage: One word for all of them, narrowed by what goes inside, as in წიგნების კარადა, a bookcase.
  forms:
    კარადაშია: it's in the wardrobe
    კარადის: of the locker, cupboard
- id: kari-door
  ka: კარი
  en: door
  usage: Say it with a sharp კ, because with a breathy ქ it becomes ქარი, wind.
  forms:
    კართან: at, by the door
    კარია: it's the door
    კარის: of the door
    კარს: door (as the object)
    კარში: in the door
- id: kedeli
  ka: კედელი
  en: wall
  usage: Loses its second ე in კედლის and კედლები, but keeps it before -ზე.
  forms:
    კედელზე: on the wall
- id: kibe
  ka: კიბე
  en: stairs, steps
  usage: The singular is a whole flight, and also a ladder. One step is საფეხური.
  forms:
    კიბეა: there are stairs
    კიბეების: of steps
    კიბეზე: on, up the steps
- id: komunalurebi
  ka: კომუნალურები
  en: utility bills
  usage: The spoken short form of კომუნალური გადასახადები, covering electricity, gas and water.
- id: konditsioneri
  ka: კონდიციონერი
  en: air conditioner; hair conditioner
  usage: On its own it is usually the machine. For the hair product, you can add თმის in front.
  forms:
    კონდიციონერის: of the air conditioner
    კონდიციონერს: air conditioner (as the object)
- id: lipti
  ka: ლიფტი
  en: lift, elevator
  usage: In some blocks of flats it runs only with a coin or a fob. It never means a ride in a car.
  forms:
    ლიფტიდან: from the lift
    ლიფტის: of, for the lift
    ლიფტში: in the lift
- id: magida
  ka: მაგიდა
  en: table
  usage: The piece of furniture, and what you book in a restaurant. A table laid for a feast is სუფრა.
  forms:
    მაგიდაზე: on the table
    მაგიდები: tables
    მაგიდის: of a table
- id: maghvidzara
  ka: მაღვიძარა
  en: alarm clock
  usage: Literally "waker", with the same root as გამაღვიძეთ, "wake me". It is the alarm on a phone too.
- id: matsivari
  ka: მაცივარი
  en: fridge
  usage: Built on ცივი (cold). Drops its last ა in მაცივრის and მაცივრიდან, but keeps it in მაცივარში.
  forms:
    მაცივარში: in the fridge
    მაცივრიდან: from the fridge
    მაცივრის: of the fridge
- id: mdgmuri
  ka: მდგმური
  en: tenant; lodger
  usage: The everyday word. A lease calls the tenant დამქირავებელი.
  forms:
    მდგმურის: tenant's
- id: mepatrone
  ka: მეპატრონე
  en: owner
  usage: The proprietor of a flat or business. Contracts use the legal term მესაკუთრე.
- id: mesakutre
  ka: მესაკუთრე
  en: owner
  usage: The legal word for whoever holds the title to a property, related to საკუთარი, one's own. The everyday word is პატრონი.
  forms:
    მესაკუთრეც: the owner too
    მესაკუთრის: the owner's
- id: mimghebi
  ka: მიმღები
  en: reception; recipient
  usage: Literally "the one that receives". It is the front desk in a hotel or hospital, and the addressee on a parcel or a bank transfer.
  forms:
    მიმღების: recipient's
- id: momarageba
  ka: მომარაგება
  en: supply, provision
  usage: The word in notices about cuts, often joined to what is supplied, as in წყალმომარაგება (water supply).
- id: mritskhveli
  ka: მრიცხველი
  en: meter
  usage: The device that counts gas, water or electricity, related to რიცხვი, number. Its reading is ჩვენება.
  forms:
    მრიცხველის: of the meter
- id: mqudro
  ka: მყუდრო
  en: cosy
  usage: Suggests quiet and shelter as well as comfort, so it suits a side street or a corner table too.
- id: nagavi
  ka: ნაგავი
  en: rubbish
  usage: Loses its second ა in ნაგვის, as in ნაგვის ურნა (litter bin).
  forms:
    ნაგავს: rubbish (as the object)
    ნაგვის: of, for rubbish
- id: nateba
  ka: ნათება
  en: light, glow
  usage: The kind of light a bulb gives, თბილი (warm) or ცივი (cool). The light you switch on is შუქი.
- id: nesti
  ka: ნესტი
  en: damp
  usage: A noun, for damp in walls or in the air. A damp room is ნესტიანი.
- id: nivti
  ka: ნივთი
  en: item, thing
  usage: Always a physical object, and in the plural your belongings. A thing you say or do is რამე.
  forms:
    ნივთებია: they're belongings
    ნივთებს: things, belongings (as the object)
- id: nizhara
  ka: ნიჟარა
  en: sink, washbasin
  usage: Serves for both kitchen and bathroom. Its first meaning is a seashell.
- id: obi
  ka: ობი
  en: mould
  usage: Grows on walls and on food alike. Mouldy is დაობებული.
  forms:
    ობია: there's mould
- id: otakhi
  ka: ოთახი
  en: room
  usage: One vowel away from ოთხი (four). Flats are described by their number of rooms, counting the living room.
  forms:
    ოთახები: rooms
    ოთახია: it's a room; there are (so many) rooms
    ოთახის: of the room
    ოთახს: room (as the object, or what has something)
    ოთახში: in, into the room
- id: onkani
  ka: ონკანი
  en: tap
  usage: Ask for ონკანის წყალი if you want tap water, since plain წყალი in a restaurant usually brings a bottle.
  forms:
    ონკანის: of the tap
- id: oradgiliani
  ka: ორადგილიანი
  en: double, for two
  usage: Literally "two-place". It says how many people a room takes, not whether it has one bed or two.
- id: patroni
  ka: პატრონი
  en: owner
  usage: ბინის პატრონი is a landlord or landlady. The word also means whoever looks after a child, a patient or a dog.
  forms:
    პატრონის: owner's
    პატრონს: owner (as the object)
- id: pulti
  ka: პულტი
  en: remote control
  usage: Name the device first, as in ტელევიზორის პულტი. Its batteries are ელემენტები.
- id: radiatori
  ka: რადიატორი
  en: radiator
  usage: In a room or in a car, as in English. The heating as a whole is გათბობა.
  forms:
    რადიატორები: radiators
- id: saabazano
  ka: სააბაზანო
  en: bathroom
  usage: Built on აბაზანა (bathtub), and means the room you wash in. For the toilet, ask for ტუალეტი.
  forms:
    სააბაზანოში: in the bathroom
- id: sabani
  ka: საბანი
  en: blanket; duvet
  usage: A thick, quilted bed cover; a light woollen blanket is პლედი. The plural is საბნები.
- id: sadarbazo
  ka: სადარბაზო
  en: entrance (to flats); stairwell
  usage: The shared doorway and staircase in a block of flats. Large blocks have several, so addresses give its number.
  forms:
    სადარბაზოა: it's the entrance
    სადარბაზოს: of the entrance
- id: satavso
  ka: სათავსო
  en: storeroom
  usage: A small utility room, often named in property adverts. A cellar is სარდაფი and a warehouse საწყობი.
- id: saketi
  ka: საკეტი
  en: lock
  usage: Literally "for locking", just as გასაღები, key, is "for opening". A padlock is ბოქლომი.
- id: sakidi
  ka: საკიდი
  en: hanger
  usage: Literally "for hanging", so it is also a hook or a coat rack.
- id: santebela
  ka: სანთებელა
  en: lighter
  usage: Easily mixed up with two relatives, სანთელი (candle) and ასანთი (matches).
- id: saojakho
  ka: საოჯახო
  en: family-run, home, household
  usage: საოჯახო სასტუმრო is a guesthouse, and საოჯახო ტექნიკა means household appliances.
- id: sardapi
  ka: სარდაფი
  en: cellar, basement
  usage: Any storeroom below ground. A cellar where wine is made and kept is მარანი.
- id: sartuli
  ka: სართული
  en: floor, storey
  usage: Counting starts at street level, so პირველი სართული is the ground floor. The floor you walk on is იატაკი.
  forms:
    სართულზე: on, to the floor
    სართულზეა: it's on the floor, deck
- id: sarke
  ka: სარკე
  en: mirror
  usage: On a wall or on a car. The ე stays in სარკეში, "in the mirror", but goes in სარკის.
- id: sastumro
  ka: სასტუმრო
  en: hotel
  usage: Literally a place for guests. A family guesthouse is საოჯახო სასტუმრო.
  forms:
    სასტუმრომ: the hotel (as the doer)
    სასტუმროს: the hotel (has); of the hotel
    სასტუმროში: to, at the hotel
- id: sapekhuri
  ka: საფეხური
  en: step, stair
  usage: A single step of a staircase, which as a whole is კიბე. A step taken in walking is ნაბიჯი.
  forms:
    საფეხურია: there's a step, there are steps
- id: sadzile
  ka: საძილე
  en: for sleeping
  usage: A sleeping bag is საძილე ტომარა, a "sleeping sack", and sleeping pills are საძილე აბები.
- id: sadzinebeli
  ka: საძინებელი
  en: bedroom
  usage: Literally a place for sleeping. Adverts for flats count bedrooms separately from ოთახი, which includes the living room.
  forms:
    საძინებელში: in the bedroom
- id: satsoli
  ka: საწოლი
  en: bed
  usage: The piece of furniture, literally "for lying on". A bed made up with its bedding is ლოგინი.
  forms:
    საწოლები: beds
    საწოლში: in the bed
- id: sakhli
  ka: სახლი
  en: house; home
  usage: A flat is also სახლი when you mean home. სახლში is both "at home" and "homewards".
  forms:
    სახლამდე: as far as the house, all the way home
    სახლია: it's a house
    სახლის: of the house; homemade
    სახლში: at home; home, to the house
- id: sakhuravi
  ka: სახურავი
  en: roof; lid
  usage: From the same root as დახურვა (closing, covering).
- id: seipi
  ka: სეიფი
  en: safe
  usage: Only the strongbox. Safe as the opposite of dangerous is უსაფრთხო.
- id: skami
  ka: სკამი
  en: chair
  usage: Also a stool or a bench. An armchair is სავარძელი.
- id: terasa
  ka: ტერასა
  en: terrace
  usage: An open platform or rooftop for sitting out. A balcony is აივანი.
- id: unitazi
  ka: უნიტაზი
  en: toilet (the bowl)
  usage: The fixture itself, as you would name it to a plumber. The room is ტუალეტი.
- id: urna
  ka: ურნა
  en: bin
  usage: A litter bin in a street or toilet, in full ნაგვის ურნა. A ballot box has the same name.
  forms:
    ურნაში: in the bin
- id: ujra
  ka: უჯრა
  en: drawer
  usage: Also a box to tick on a form or a square on a chessboard.
  forms:
    უჯრაშია: it's in the drawer
- id: panjara
  ka: ფანჯარა
  en: window
  usage: Shrinks to ფანჯრ- before -ის and -ები. A window seat is a place ფანჯარასთან.
  forms:
    ფანჯარასთან: by the window
    ფანჯრები: windows
    ფანჯრის: of the window
- id: parda
  ka: ფარდა
  en: curtain
  usage: At a window or on a stage. The final ა goes in the plural, ფარდები.
- id: kira
  ka: ქირა
  en: rent
  usage: Tenants say that they live "by rent", so ქირით ვცხოვრობ means "I'm renting".
  forms:
    ქირაში: in the rent
    ქირით: renting; as a tenant
- id: kiravdeba
  ka: ქირავდება
  en: for rent, to let
  usage: Literally "it is being let", and the usual word on signs and adverts. The sign for a sale is იყიდება.
  forms:
    გაქირავდა: it has been let
    ვაქირავებ: I let, rent out
- id: kokhi
  ka: ქოხი
  en: hut, cabin
  usage: Any small rough dwelling, from a hikers' shelter to მწყემსის ქოხი, a shepherd's hut.
  forms:
    ქოხში: in the hut
- id: ghumeli
  ka: ღუმელი
  en: stove, oven
  usage: Both the wood stove that heats a village house and a kitchen oven. The round clay oven for bread is თონე.
- id: shesha
  ka: შეშა
  en: firewood
  usage: Only wood for burning. Wood as a material is ხე, the same word as tree.
  forms:
    შეშას: firewood (as the object)
- id: shinauri
  ka: შინაური
  en: domestic; one of the family
  usage: From შინ (at home). შინაური ცხოველი is a pet or a farm animal, and a person called შინაური no longer counts as a guest.
  forms:
    შინაურად: at home; like one of the family
- id: shuki
  ka: შუქი
  en: light; electricity
  usage: In everyday speech the power "goes" and "comes", so a cut is შუქი წავიდა and its end is შუქი მოვიდა.
- id: cha
  ka: ჭა
  en: well (for water)
  usage: Many village yards have one, and its water is ჭის წყალი. The ჭ is sharp, with no puff of breath.
  forms:
    ჭასთან: by the well
- id: chishkari
  ka: ჭიშკარი
  en: gate
  usage: The gate of a yard, ending in კარი (door). It drops its ა in ჭიშკრის and ჭიშკრამდე.
  forms:
    ჭიშკართან: at the gate
    ჭიშკარს: the gate (as the object)
    ჭიშკრამდე: as far as the gate
    ჭიშკრის: of the gate
- id: khmauri
  ka: ხმაური
  en: noise
  usage: Built on ხმა (sound). A noisy room or street is ხმაურიანი.
  forms:
    ხმაურის: of the noise
    ხმაურისთვის: for the noise
    ხმაურია: there is noise
- id: khmauroben
  ka: ხმაურობენ
  en: they're making noise
  usage: Lets you complain without saying who. To ask people to stop, say ნუ ხმაურობთ.
- id: javshani
  ka: ჯავშანი
  en: booking; reservation
  usage: Its older meaning is armour. It drops its second ა in ჯავშნის.
  forms:
    ჯავშანს: booking (as the object)
    ჯავშნის: of the booking
