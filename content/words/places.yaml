- id: adgilobrivi
  ka: ადგილობრივი
  en: local
  usage: From ადგილი (place). As in English, it can stand alone for a local person.
  forms:
    ადგილობრივია: it's local
    ადგილობრივს: a local (as the object)
- id: avlabari
  ka: ავლაბარი
  en: Avlabari
  usage: An old Tbilisi district with the metro stop for Sameba Cathedral. It loses its last ა before -ის and -ამდე.
  forms:
    ავლაბრამდე: as far as Avlabari
- id: avstralia
  ka: ავსტრალია
  en: Australia
  usage: English "au" becomes ავ here, as it does in ავსტრია, Austria.
  forms:
    ავსტრალიიდან: from Australia
- id: azerbaijani
  ka: აზერბაიჯანი
  en: Azerbaijan
  usage: Georgia's neighbour to the south-east. Its capital is ბაქო (Baku).
- id: ambrolauri
  ka: ამბროლაური
  en: Ambrolauri
  usage: The main town of Racha, on the Rioni river, close to the Khvanchkara vineyards.
- id: amerika
  ka: ამერიკა
  en: America
  usage: The everyday name for the United States, which is shortened in writing to აშშ.
  forms:
    ამერიკიდან: from America
- id: ananuri
  ka: ანანური
  en: Ananuri
  usage: A fortress with churches above the Zhinvali reservoir, a usual stop between Tbilisi and Kazbegi.
  forms:
    ანანურთან: at, by Ananuri
- id: argo
  ka: არგო
  en: Argo
  usage: Batumi's cable car is named after the ship in which Jason sailed to Colchis for the Golden Fleece.
  forms:
    არგოს: of the Argo
- id: apkhazeti
  ka: აფხაზეთი
  en: Abkhazia
  usage: The region on the Black Sea in the north-west. Many Georgians were driven from it in the war of 1992 to 1993, so speak of it with care.
  forms:
    აფხაზეთიდან: from Abkhazia
- id: akauri
  ka: აქაური
  en: local, from here
  usage: Built on აქ (here), and said of people and things alike. The matching question is სადაური (from where).
  forms:
    აქაურ: local (before a noun in -ს, -ში, -ზე or -თან)
- id: achara
  ka: აჭარა
  en: Adjara
  usage: The region on the Black Sea next to Turkey, with Batumi as its capital.
  forms:
    აჭარას: to Adjara (in a toast)
    აჭარიდან: from Adjara
- id: akhaltsikhe
  ka: ახალციხე
  en: Akhaltsikhe
  usage: The name means "new fortress". This southern town has Rabati castle and is the usual base for Vardzia.
- id: batumi
  ka: ბათუმი
  en: Batumi
  usage: The Black Sea port and resort that is the capital of Adjara. Its name has the breathy თ, not the sharp ტ.
  forms:
    ბათუმამდე: as far as Batumi
    ბათუმიდან: from Batumi
    ბათუმის: of Batumi
    ბათუმში: to, in Batumi
- id: bakuriani
  ka: ბაკურიანი
  en: Bakuriani
  usage: A ski resort in the mountains above Borjomi, popular with families.
  forms:
    ბაკურიანში: in, to Bakuriani
- id: borjomi
  ka: ბორჯომი
  en: Borjomi
  usage: A spa town in a wooded gorge of the Mtkvari river, and the source of the mineral water of the same name.
  forms:
    ბორჯომში: to, in Borjomi
- id: gergeti
  ka: გერგეტი
  en: Gergeti
  usage: The village across the river from Stepantsminda. The hilltop church above it is გერგეტის სამება.
  forms:
    გერგეტის: of Gergeti
- id: germania
  ka: გერმანია
  en: Germany
  usage: Begins with a hard g, as in "get". A German person is გერმანელი.
  forms:
    გერმანიიდან: from Germany
- id: germanuli
  ka: გერმანული
  en: German
  usage: You know გერმანული but speak გერმანულად. A German person is გერმანელი.
  forms:
    გერმანულად: in German
- id: gori
  ka: გორი
  en: Gori
  usage: The main city of Shida Kartli, west of Tbilisi and close to the cave town of Uplistsikhe.
  forms:
    გორამდე: as far as Gori
    გორზე: through, via Gori
- id: gudauri
  ka: გუდაური
  en: Gudauri
  usage: A ski resort above the tree line on the Georgian Military Highway, between Tbilisi and Kazbegi.
  forms:
    გუდაურში: in, to Gudauri
- id: guruli
  ka: გურული
  en: Gurian
  usage: Describes both people and things from Guria, a western region famous for intricate part-singing and quick wit.
- id: didube
  ka: დიდუბე
  en: Didube
  usage: A Tbilisi district and metro station, beside the terminal for minibuses to Mtskheta, Kazbegi and the west.
  forms:
    დიდუბეში: to, in Didube
    დიდუბიდან: from Didube
- id: drosha
  ka: დროშა
  en: flag
  usage: Georgia's has five red crosses on white, and has been the national flag since 2004.
- id: espaneti
  ka: ესპანეთი
  en: Spain
  usage: A Spaniard is ესპანელი, and the language is ესპანური.
- id: espanuri
  ka: ესპანური
  en: Spanish
  usage: Spain is ესპანეთი and a Spaniard ესპანელი. All of them begin with ე, as in Spanish itself.
  forms:
    ესპანურად: in Spanish
- id: vake
  ka: ვაკე
  en: Vake
  usage: A well-off district of Tbilisi with a large park. The name means level ground.
  forms:
    ვაკეში: in, to Vake
- id: vardzia
  ka: ვარძია
  en: Vardzia
  usage: A cave monastery cut into a cliff above the Mtkvari in southern Georgia, largely in Queen Tamar's time.
  forms:
    ვარძიის: of Vardzia
- id: zona
  ka: ზონა
  en: zone, area
  usage: Heard of parking, phone coverage and the border. Its last ა drops before -ის and -იდან.
  forms:
    ზონაა: it's a zone
    ზონიდან: out of the zone
    ზონის: of the zone
- id: zugdidi
  ka: ზუგდიდი
  en: Zugdidi
  usage: The main town of Samegrelo, where travellers leave the train for the road to Svaneti.
  forms:
    ზუგდიდის: of, for Zugdidi
    ზუგდიდში: in, at Zugdidi
- id: tbiliseli
  ka: თბილისელი
  en: person from Tbilisi
  usage: The ending -ელი names an inhabitant, as in ბათუმელი. Things from the city are თბილისური.
- id: tbilisi
  ka: თბილისი
  en: Tbilisi
  usage: The capital takes its name from თბილი, warm, after its hot sulphur springs. There is no vowel between თ and ბ.
  forms:
    თბილისიდან: from Tbilisi
    თბილისის: of, for Tbilisi
    თბილისს: to Tbilisi (in a toast)
    თბილისში: in, to Tbilisi
- id: telavi
  ka: თელავი
  en: Telavi
  usage: The main town of Kakheti and a usual base for visiting wineries.
  forms:
    თელავში: in, to Telavi
- id: turketi
  ka: თურქეთი
  en: Turkey
  usage: თურქი, a Turk, with the country ending -ეთი. The main crossing is at Sarpi, south of Batumi.
  forms:
    თურქეთიდან: from Turkey
    თურქეთიდანაა: it's from Turkey
- id: turkuli
  ka: თურქული
  en: Turkish
  usage: For the language and for things such as coffee. A Turkish person is თურქი.
  forms:
    თურქულად: in Turkish
- id: tusheti
  ka: თუშეთი
  en: Tusheti
  usage: A high region in the north-east. Its road, over the Abano Pass, is open only in the warm months.
  forms:
    თუშეთიდან: from Tusheti
    თუშეთში: in, to Tusheti
- id: tushuri
  ka: თუშური
  en: Tushetian
  usage: Describes the region's cheese, rugs and horses. A person from Tusheti is თუში.
- id: imereti
  ka: იმერეთი
  en: Imereti
  usage: The western region whose main city is Kutaisi. A person from there is an იმერელი.
  forms:
    იმერეთს: to Imereti (in a toast)
- id: inglisi
  ka: ინგლისი
  en: England
  usage: Often used loosely for all of Britain, which is properly დიდი ბრიტანეთი.
  forms:
    ინგლისიდან: from England
    ინგლისში: in, to England
- id: inglisurenovani
  ka: ინგლისურენოვანი
  en: English-speaking, English-language
  usage: The ending -ენოვანი comes from ენა (language). It suits a guide as well as a book or a school.
- id: inglisuri
  ka: ინგლისური
  en: English
  usage: For the language and for things; an English person is ინგლისელი. You know ინგლისური but speak ინგლისურად.
  forms:
    ინგლისურად: in English
    ინგლისურზე: to English (when switching)
- id: indoeti
  ka: ინდოეთი
  en: India
  usage: An Indian person is ინდოელი. "From India" is ინდოეთიდან.
- id: irlandia
  ka: ირლანდია
  en: Ireland
  usage: One letter away from ისლანდია, Iceland, so roll the რ clearly. An Irish person is ირლანდიელი.
  forms:
    ირლანდიიდან: from Ireland
- id: israeli
  ka: ისრაელი
  en: Israel
  usage: This is the country, although it sounds like the English word "Israeli". "From Israel" is ისრაელიდან.
- id: italia
  ka: იტალია
  en: Italy
  usage: An Italian person is იტალიელი, and the language is იტალიური.
- id: kanada
  ka: კანადა
  en: Canada
  usage: Its last ა drops before -იდან. A Canadian is კანადელი.
  forms:
    კანადიდან: from Canada
- id: kakheti
  ka: კახეთი
  en: Kakheti
  usage: The eastern region that makes most of Georgia's wine. Its wine and food are კახური and its people კახელი.
  forms:
    კახეთიდან: from Kakheti
    კახეთის: of, for Kakheti
    კახეთს: to Kakheti (in a toast)
    კახეთში: in, to Kakheti
- id: lagodekhi
  ka: ლაგოდეხი
  en: Lagodekhi
  usage: A town in Kakheti near the Azerbaijani border, known for its forest reserve and waterfall trails.
- id: latinuri
  ka: ლათინური
  en: Latin
  usage: Usually means the alphabet, in which many Georgians type their messages.
- id: londoni
  ka: ლონდონი
  en: London
  usage: Both ო are said as a clear o, unlike the vowels of the English name. In or to London is ლონდონში.
  forms:
    ლონდონიდან: from London
- id: marjanishvili
  ka: მარჯანიშვილი
  en: Marjanishvili
  usage: A square, theatre and metro station on Tbilisi's left bank, named after the director Kote Marjanishvili.
  forms:
    მარჯანიშვილია: it's Marjanishvili
- id: megruli
  ka: მეგრული
  en: Megrelian
  usage: Describes things from Samegrelo; a person is მეგრელი. By itself on a menu it means the khachapuri with extra cheese on top.
- id: mestia
  ka: მესტია
  en: Mestia
  usage: The main town of Upper Svaneti, known for its stone towers and as a base for hikes.
  forms:
    მესტიაში: to, in Mestia
    მესტიიდან: from Mestia
- id: mtatsminda
  ka: მთაწმინდა
  en: Mtatsminda
  usage: Literally "holy mountain". It rises above central Tbilisi, with a funicular, a park and the television tower.
  forms:
    მთაწმინდაზე: on, up Mtatsminda
- id: mtskheta
  ka: მცხეთა
  en: Mtskheta
  usage: The ancient capital just north of Tbilisi, home to Svetitskhoveli Cathedral. The name has only two syllables.
  forms:
    მცხეთაში: in, to Mtskheta
- id: navtlughi
  ka: ნავთლუღი
  en: Navtlughi
  usage: An area of eastern Tbilisi with a market and a minibus station, by Samgori metro.
  forms:
    ნავთლუღიდან: from Navtlughi
- id: nariqala
  ka: ნარიყალა
  en: Narikala
  usage: The fortress above old Tbilisi. As it stands on a hill, you go "onto" it, with -ზე.
  forms:
    ნარიყალაზე: up to, at Narikala
- id: natakhtari
  ka: ნატახტარი
  en: Natakhtari
  usage: A village near Mtskheta with an airfield for domestic flights. A brand of beer and lemonade is named after it.
  forms:
    ნატახტრის: of, for Natakhtari
- id: okupirebuli
  ka: ოკუპირებული
  en: occupied (territory)
  usage: Said of Abkhazia and the Tskhinvali region (South Ossetia). An occupied seat or room is დაკავებული.
- id: ortachala
  ka: ორთაჭალა
  en: Ortachala
  usage: A Tbilisi district downriver from the old town. Its name also stands for the long-distance bus station there.
  forms:
    ორთაჭალიდან: from Ortachala
- id: politika
  ka: პოლიტიკა
  en: politics
  usage: Singular in Georgian, and also the policy of a government or firm. A politician is a პოლიტიკოსი.
  forms:
    პოლიტიკაზე: about politics
- id: poloneti
  ka: პოლონეთი
  en: Poland
  usage: A Pole is პოლონელი, and the language is პოლონური.
- id: racha
  ka: რაჭა
  en: Racha
  usage: A mountain region in the north-west, known for smoked ham and the semi-sweet red wine ხვანჭკარა.
  forms:
    რაჭაში: to, in Racha
- id: rustaveli
  ka: რუსთაველი
  en: Rustaveli
  usage: Shota Rustaveli wrote The Knight in the Panther's Skin. His surname alone stands for Tbilisi's main avenue and its metro station.
  forms:
    რუსთაველზე: to, on Rustaveli Avenue
    რუსთაველის: of Rustaveli
    რუსთაველისკენ: towards Rustaveli
- id: rustavi
  ka: რუსთავი
  en: Rustavi
  usage: "An industrial city south-east of Tbilisi. Take care with taxi drivers: რუსთაველი is the avenue in the capital."
  forms:
    რუსთავში: to, in Rustavi
- id: rusuli
  ka: რუსული
  en: Russian
  usage: For the language and for things. The country is რუსეთი and a person რუსი.
  forms:
    რუსულად: in Russian
- id: saburtalo
  ka: საბურთალო
  en: Saburtalo
  usage: A large residential district of Tbilisi that gives its name to a metro line. It takes -ზე, not -ში, for "in" and "to".
  forms:
    საბურთალოზე: to, in Saburtalo
    საბურთალოს: of Saburtalo
- id: sabchota
  ka: საბჭოთა
  en: Soviet
  usage: Literally "of councils", from საბჭო. The Soviet Union is საბჭოთა კავშირი.
- id: sadakhlo
  ka: სადახლო
  en: Sadakhlo
  usage: The village at the main road crossing into Armenia, south of Tbilisi.
  forms:
    სადახლოში: at, in Sadakhlo
- id: saertashoriso
  ka: საერთაშორისო
  en: international
  usage: Literally "for between nations", from ერი (nation) and შორის (between).
- id: sazghvargaret
  ka: საზღვარგარეთ
  en: abroad
  usage: Literally "outside the border". It serves for both being and going abroad.
- id: sazghvari
  ka: საზღვარი
  en: border
  usage: Loses its second ა in საზღვრის, of the border. A border guard is მესაზღვრე.
  forms:
    საზღვარზე: at, across the border
    საზღვარია: it's the border
- id: samegrelo
  ka: სამეგრელო
  en: Samegrelo
  usage: The western region around Zugdidi, known for spicy food and its own Megrelian language. Anything from there is მეგრული.
  forms:
    სამეგრელოს: to Samegrelo (in a toast)
    სამეგრელოში: in, to Samegrelo
- id: samshoblo
  ka: სამშობლო
  en: homeland
  usage: Built on მშობელი (parent). It gets a toast of its own at most feasts.
  forms:
    სამშობლოს: to the homeland (in a toast)
    სამშობლოსაც: to the homeland too (in a toast)
- id: saokupatsio
  ka: საოკუპაციო
  en: occupation (before a noun)
  usage: საოკუპაციო ხაზი is the line around the Russian-occupied regions. It is not marked everywhere, and people who stray near it can be detained.
- id: sarpi
  ka: სარფი
  en: Sarpi
  usage: The seaside village south of Batumi where the road crosses into Turkey.
  forms:
    სარფის: of Sarpi
- id: saprangeti
  ka: საფრანგეთი
  en: France
  usage: Built on ფრანგი (a French person), between სა- and -ეთი.
- id: sakartvelo
  ka: საქართველო
  en: Georgia
  usage: ქართველი (a Georgian) inside the frame სა-…-ო, "the land of". As it ends in -ო, "of Georgia" adds only -ს.
  forms:
    საქართველოს: of Georgia; to Georgia; Georgia (as the object)
    საქართველოში: in, to Georgia
- id: sakhelmtsipo
  ka: სახელმწიფო
  en: state
  usage: The country as a political body. Before another noun it means state-run or national, as in სახელმწიფო უნივერსიტეტი.
- id: svaneti
  ka: სვანეთი
  en: Svaneti
  usage: The high mountain region in the north-west, known for its stone towers. Mestia is the usual base.
  forms:
    სვანეთის: of Svaneti
    სვანეთს: to Svaneti (in a toast)
    სვანეთში: in, to Svaneti
- id: svanuri
  ka: სვანური
  en: Svan, from Svaneti
  usage: For things and the language; a person is სვანი. სვანური მარილი is salt pounded with garlic and spices.
- id: sighnaghi
  ka: სიღნაღი
  en: Sighnaghi
  usage: A walled hill town in Kakheti above the Alazani valley, promoted as the city of love. Signs also spell it Signagi.
  forms:
    სიღნაღში: to, in Sighnaghi
- id: somkheti
  ka: სომხეთი
  en: Armenia
  usage: Nothing like the English name. An Armenian is სომეხი and the language is სომხური.
  forms:
    სომხეთში: to, in Armenia
- id: sopeli
  ka: სოფელი
  en: village
  usage: Also the countryside at large. It drops its ე in სოფლის, which on eggs or chicken means home-reared.
  forms:
    სოფლებში: in the villages
    სოფლიდან: from the village
    სოფლის: of the village; home-reared
    სოფლისკენ: towards the village
- id: stamboli
  ka: სტამბოლი
  en: Istanbul
  usage: The Georgian name has no opening vowel and begins straight away with სტ.
  forms:
    სტამბოლში: in, to Istanbul
- id: stepantsminda
  ka: სტეფანწმინდა
  en: Stepantsminda
  usage: The name means Saint Stephen. Drivers and minibus signs often use the town's former name, ყაზბეგი.
- id: teritoria
  ka: ტერიტორია
  en: territory
  usage: Also the grounds of a hotel or park. ოკუპირებული ტერიტორია refers to Abkhazia or South Ossetia.
  forms:
    ტერიტორიაა: it's territory
- id: ukraina
  ka: უკრაინა
  en: Ukraine
  usage: A Ukrainian person is უკრაინელი, and the language is უკრაინული.
- id: ureki
  ka: ურეკი
  en: Ureki
  usage: A Black Sea resort in Guria, known for its dark magnetic sand.
- id: uplistsikhe
  ka: უფლისციხე
  en: Uplistsikhe
  usage: An ancient town cut into the rock near Gori. The name means "the lord's fortress".
  forms:
    უფლისციხეში: at, to Uplistsikhe
- id: ushguli
  ka: უშგული
  en: Ushguli
  usage: A group of tower villages in Upper Svaneti, more than 2,000 metres up, below Mount Shkhara.
  forms:
    უშგულამდე: as far as Ushguli
    უშგულში: to, in Ushguli
- id: utskhoeti
  ka: უცხოეთი
  en: abroad; foreign countries
  usage: უცხო (foreign) with the -ეთი that ends many names of countries. საზღვარგარეთ is another way to say "abroad".
  forms:
    უცხოეთიდან: from abroad
    უცხოეთში: abroad
- id: utskhouri
  ka: უცხოური
  en: foreign
  usage: For things such as cards, firms and currency. A foreign person is უცხოელი.
  forms:
    უცხოურ: foreign (before a noun in -ს, -ში, -ზე or -თან)
- id: pranguli
  ka: ფრანგული
  en: French
  usage: From ფრანგი, a French person. France itself is საფრანგეთი.
  forms:
    ფრანგულად: in French
- id: kartveli
  ka: ქართველი
  en: Georgian (person)
  usage: For people only. The language, the food and other things are ქართული.
  forms:
    ქართველ: Georgian (before a noun in -ს, -ში, -ზე or -თან)
    ქართველს: a Georgian (as the object); to a Georgian
- id: kartuli
  ka: ქართული
  en: Georgian (language or thing)
  usage: Never said of a person, who is ქართველი. You know ქართული, but you speak or write ქართულად.
  forms:
    ქართულ: Georgian (before a noun in -ს, -ში, -ზე or -თან)
    ქართულად: in, into Georgian
    ქართულის: of Georgian
    ქართულს: Georgian (as the object)
- id: kveqana
  ka: ქვეყანა
  en: country
  usage: Shortens to ქვეყნ- before -ის, -იდან and -ები. It can also mean "the world", but never the countryside, which is სოფელი.
  forms:
    ქვეყანაში: in, to a country
    ქვეყნების: of countries
    ქვეყნიდან: from the country
    ქვეყნის: of the country
- id: kobuleti
  ka: ქობულეთი
  en: Kobuleti
  usage: A seaside resort in Adjara, north of Batumi, with a long pebble beach.
  forms:
    ქობულეთში: in, at Kobuleti
- id: kutaisi
  ka: ქუთაისი
  en: Kutaisi
  usage: The chief city of Imereti in western Georgia. The -ის is part of the name, so "of Kutaisi" has it twice.
  forms:
    ქუთაისიდან: from Kutaisi
    ქუთაისის: of Kutaisi
    ქუთაისისკენ: towards Kutaisi
    ქუთაისში: to, in Kutaisi
- id: qazbegi
  ka: ყაზბეგი
  en: Kazbegi
  usage: The town is officially სტეფანწმინდა, but drivers use both names. The mountain above it is მყინვარწვერი in Georgian.
  forms:
    ყაზბეგში: to, in Kazbegi
- id: chineti
  ka: ჩინეთი
  en: China
  usage: A Chinese person is ჩინელი, and the language is ჩინური.
- id: khashuri
  ka: ხაშური
  en: Khashuri
  usage: A junction town in central Georgia, where the road and railway to Borjomi branch off.
  forms:
    ხაშურამდე: as far as Khashuri
