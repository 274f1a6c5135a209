- id: advili
  ka: ადვილი
  en: easy
  usage: იოლი means the same. The opposite is ძნელი or რთული.
  forms:
    ადვილად: easily
- id: avi
  ka: ავი
  en: fierce; wicked
  usage: On a gate, ავი ძაღლი warns of a dog that bites. The everyday word for "bad" is ცუდი.
- id: arastsori
  ka: არასწორი
  en: wrong, incorrect
  usage: The negative of სწორი (right). For the wrong bus, number or address, Georgians often say სხვა (another) instead.
  forms:
    არასწორად: wrongly, the wrong way
    არასწორია: it's wrong
- id: arachveulebrivi
  ka: არაჩვეულებრივი
  en: wonderful, excellent
  usage: Literally "not ordinary", and nearly always praise. Unusual in the sense of odd is უცნაური.
- id: ase
  ka: ასე
  en: like this; so
  usage: 'Points to something here and now, while ისე is "like that". Before an adverb it means "so": ასე გვიან (so late).'
  forms:
    ასეა: is like this
- id: autsilebeli
  ka: აუცილებელი
  en: necessary, compulsory
  usage: Stronger than საჭირო (needed). აუცილებელი არ არის means "you don't have to".
  forms:
    აუცილებელია: it's compulsory, essential
- id: aktiuri
  ka: აქტიური
  en: active
  usage: Said of a working phone number or card as well as a lively person. A medicine's active ingredient is აქტიური ნივთიერება.
  forms:
    აქტიურია: it's active
- id: akhali
  ka: ახალი
  en: new; fresh
  usage: Also means "freshly" before words like baked or squeezed. News is ახალი ამბები.
  forms:
    ახალ: new (before a noun in -ს, -ში, -ზე or -თან)
    ახალია: it's new
- id: ganskhvaveba
  ka: განსხვავება
  en: difference
  usage: You can hear სხვა (other) inside it. A difference in price that you pay is სხვაობა.
  forms:
    განსხვავებაა: is the difference
- id: grili
  ka: გრილი
  en: cool
  usage: Pleasantly cool, milder than ცივი. Of the weather, say გრილა.
  forms:
    გრილ: cool (before a noun in -ს, -ში, -ზე or -თან)
- id: grdzeli
  ka: გრძელი
  en: long
  usage: 'The opposite of მოკლე. "For a long time" uses the word for big instead: დიდხანს.'
- id: dadebiti
  ka: დადებითი
  en: positive
  usage: For test results, replies and rhesus blood groups, where it follows the group's number. The opposite is უარყოფითი.
- id: dakavebuli
  ka: დაკავებული
  en: busy, occupied; detained
  usage: Of a seat or room it means taken. დაკავებული ვარ is normally "I'm busy", but with the police it means being under arrest.
  forms:
    დაკავებულია: it's taken, occupied
- id: damghleli
  ka: დამღლელი
  en: tiring
  usage: Describes the job or the journey. The person who is tired is დაღლილი.
- id: dakheuli
  ka: დახეული
  en: torn; tattered
  usage: Said of paper, banknotes and clothes. It can suggest more damage than the single rip of გახეული.
  forms:
    დახეულია: it's torn
- id: detaluri
  ka: დეტალური
  en: detailed; itemised
  usage: From დეტალი (detail). "In detail" is დეტალურად.
- id: didi
  ka: დიდი
  en: big; great
  usage: Of a person it means grown up, so at a ticket desk it is an adult. Thanks are "big" too, დიდი მადლობა, and so is a long time, დიდი ხანი.
  forms:
    დიდ: big, great (before a noun in -ს, -ში, -ზე or -თან)
    დიდები: grown-ups; big ones
- id: ertjeradi
  ka: ერთჯერადი
  en: disposable, one-off
  usage: Literally "one-time". It fits a paper cup as well as a single visit or payment.
  forms:
    ერთჯერად: disposable (before a noun in -ს, -ში, -ზე or -თან)
    ერთჯერადად: as a one-off
- id: vardisperi
  ka: ვარდისფერი
  en: pink
  usage: Literally "rose's colour". It is also the word for rosé wine.
- id: zustad
  ka: ზუსტად
  en: exactly
  usage: On its own it shows strong agreement, and before a time it means "sharp".
- id: zusti
  ka: ზუსტი
  en: exact
  usage: Goes before a noun, as in ზუსტი დრო, the exact time. With a verb or a number use ზუსტად.
- id: tavisupali
  ka: თავისუფალი
  en: free, vacant
  usage: For seats, rooms, people and time. Free of charge is უფასო.
  forms:
    თავისუფალ: free (before a noun in -ს, -ში, -ზე or -თან)
    თავისუფალია: it's free, available
- id: tavisuplad
  ka: თავისუფლად
  en: freely, easily
  usage: As a reply it means "go right ahead", and with speaking a language it means fluently.
- id: tbili
  ka: თბილი
  en: warm
  usage: Describes water, clothes, words and people's natures. Of the weather or a room, say თბილა (it's warm).
  forms:
    თბილ: warm (before a noun in -ს, -ში, -ზე or -თან)
    თბილია: it's warm
    თბილად: warmly
- id: tetri-white
  ka: თეთრი
  en: white
  usage: Can stand alone for white wine, and in the plural for white laundry. The small coin has the same name.
  forms:
    თეთრ: white (before a noun in -ს, -ში, -ზე or -თან)
    თეთრები: whites, white things
    თეთრით: with the white
- id: iisperi
  ka: იისფერი
  en: purple, violet
  usage: Named after ია, the violet. Sound both of the opening vowels.
- id: kargad
  ka: კარგად
  en: well, fine
  usage: The answer to როგორ ხართ. Said on parting it means "bye", short for კარგად იყავი, be well.
  forms:
    კარგადაა: is well, is fine
- id: kargi
  ka: კარგი
  en: good; all right
  usage: On its own it accepts a suggestion. "Better" is a different word, უკეთესი.
  forms:
    კარგ: good (before a noun in -ს, -ში, -ზე or -თან)
    კარგია: it's good
    კარგო: dear (addressing someone)
- id: kerdzo
  ka: კერძო
  en: private
  usage: Means privately owned or run, and კერძო სახლი is a house rather than a flat. Personal matters are პირადი.
- id: lamazi
  ka: ლამაზი
  en: beautiful
  usage: For people, places and things. To admire something, say რა ლამაზია, how beautiful it is.
  forms:
    ლამაზ: beautiful (before a noun in -ს, -ში, -ზე or -თან)
    ლამაზად: beautifully
    ლამაზია: it's beautiful
- id: lurji
  ka: ლურჯი
  en: blue, dark blue
  usage: Light blue counts as a separate colour, ცისფერი, literally "sky-coloured".
  forms:
    ლურჯ: blue (before a noun in -ს, -ში, -ზე or -თან)
- id: magari
  ka: მაგარი
  en: strong; hard; great
  usage: Describes a strong drink or a hard surface. In casual speech it is the all-purpose word for "cool".
  forms:
    მაგარია: it's great
- id: magrad
  ka: მაგრად
  en: firmly, tightly; really
  usage: The adverb of მაგარი. In casual speech it means "a lot" or "brilliantly".
- id: maghali
  ka: მაღალი
  en: high, tall
  usage: One word for tall people, high mountains and high prices or blood pressure. Its opposite is დაბალი.
- id: mgrdznobiare
  ka: მგრძნობიარე
  en: sensitive
  usage: Shares its root with ვგრძნობ (I feel). It suits skin, teeth and people alike.
- id: mza
  ka: მზა
  en: ready-made
  usage: Stands before a noun. To say that someone or something is ready, use მზად.
- id: mzad
  ka: მზად
  en: ready
  usage: Goes with a form of "to be", as in მზად ვარ, I'm ready. It stays the same for every person.
- id: mtavari
  ka: მთავარი
  en: main
  usage: Built on თავი, head. მთავარია opens a sentence with "the main thing is".
  forms:
    მთავარ: main (before a noun in -ს, -ში, -ზე or -თან)
- id: mokle
  ka: მოკლე
  en: short
  usage: For length and time; a short person is დაბალი, "low". მოკლედ tells a barber how to cut, and opens a sentence as "in short".
  forms:
    მოკლედ: short, briefly
- id: msgavsi
  ka: მსგავსი
  en: similar, alike
  usage: "What a thing resembles comes first with -ის: ამის მსგავსი, one like this."
- id: muki
  ka: მუქი
  en: dark (in colour)
  usage: Goes before a colour, as in მუქი ლურჯი (dark blue), and describes beer too. A dark room or street is ბნელი.
- id: mshvenivrad
  ka: მშვენივრად
  en: wonderfully, just fine
  usage: From მშვენიერი (lovely), with a ვ in place of the last ე. It also makes a cheerful answer to "how are you".
- id: mshvidi
  ka: მშვიდი
  en: calm, quiet
  usage: Fits a person, an animal, a place or the sea. Without its first letter it is შვიდი (seven).
- id: mshvidobiani
  ka: მშვიდობიანი
  en: peaceful
  usage: Means free from war or trouble, and is used in wishes for a year or a journey. A calm person is მშვიდი.
  forms:
    მშვიდობიან: peaceful (before a noun in -ს, -ში, -ზე or -თან)
- id: mshrali
  ka: მშრალი
  en: dry
  usage: Describes wine too, but dried herbs and stale bread are ხმელი. მშრალი ხიდი, the Dry Bridge, is Tbilisi's flea market.
  forms:
    მშრალ: dry (before a noun in -ს, -ში, -ზე or -თან)
    მშრალია: it's dry
- id: mtsire
  ka: მცირე
  en: small, minor
  usage: More formal than პატარა, and used for amounts and in official terms such as მცირე ბიზნესი (small business).
- id: mdzime
  ka: მძიმე
  en: heavy; severe
  usage: Describes a bag, an illness or a hard day. As a noun it is the comma.
- id: mtsvane
  ka: მწვანე
  en: green
  usage: Like other adjectives that end in ე, it never changes before a noun. Green tkemali is made from unripe plums.
- id: nazad
  ka: ნაზად
  en: gently, tenderly
  usage: From ნაზი (delicate). During a massage or scrub, უფრო ნაზად asks for a lighter touch.
- id: nateli
  ka: ნათელი
  en: bright; light
  usage: Describes a sunny room or a clear idea. ნათელში იყოს, "may they be in the light", is said of someone who has died.
  forms:
    ნათელში: in the light
- id: namdvili
  ka: ნამდვილი
  en: real, genuine
  usage: The opposite is ყალბი (fake). Its adverb ნამდვილად means "definitely".
- id: narinjisperi
  ka: ნარინჯისფერი
  en: orange (colour)
  usage: From ნარინჯი, the bitter orange. The fruit that you eat is ფორთოხალი.
- id: naturaluri
  ka: ნატურალური
  en: natural, real
  usage: A seller's word for wine or juice without additives, and for leather or cloth that is not ხელოვნური (artificial).
  forms:
    ნატურალურია: it's natural
- id: natsrisperi
  ka: ნაცრისფერი
  en: grey
  usage: Literally "ash-coloured", from ნაცარი and ფერი. Grey hair has its own word, ჭაღარა.
- id: nel-nela
  ka: ნელ-ნელა
  en: little by little
  usage: A doubling of ნელა (slowly). As an answer to "how are you?" it means "getting by".
- id: nela
  ka: ნელა
  en: slowly
  usage: უფრო ნელა (more slowly) works on both a fast talker and a fast driver. The opposite is ჩქარა.
- id: originali
  ka: ორიგინალი
  en: original
  usage: A genuine artwork, branded product or document, as against an ასლი (copy). Offices also call an original document დედანი.
  forms:
    ორიგინალია: it's an original
- id: patara
  ka: პატარა
  en: small, little
  usage: Never changes before a noun. On its own it can mean a baby or small child, and then it takes endings.
  forms:
    პატარავ: little one (addressing someone)
    პატარას: little one; of the baby
- id: rbili
  ka: რბილი
  en: soft; boneless
  usage: At the butcher's it means meat off the bone, as opposed to ძვლიანი.
  forms:
    რბილია: it's soft
- id: rtuli
  ka: რთული
  en: difficult, complicated
  usage: Stresses that something is complex, with მარტივი, simple, as its opposite. ძნელი is another common word for hard.
  forms:
    რთულია: it's difficult
- id: sada
  ka: სადა
  en: plain, simple
  usage: Means without pattern or decoration. Do not confuse it with სადაა, "where is it".
- id: saerto
  ka: საერთო
  en: shared; common
  usage: Built on ერთი (one). At the baths it is the communal section, as opposed to a private room.
  forms:
    საერთოა: it's shared
- id: savse
  ka: სავსე
  en: full
  usage: What fills it takes -ით, as in წყლით სავსე, full of water. After a meal say დავნაყრდი instead.
- id: saintereso
  ka: საინტერესო
  en: interesting
  usage: ინტერესი, interest, wrapped in სა- and -ო. Swap სა- for უ- to get უინტერესო, dull.
  forms:
    საინტერესოა: it's interesting
- id: samkutkhedi
  ka: სამკუთხედი
  en: triangle
  usage: Built from სამი, three, and კუთხე, corner.
- id: saotsari
  ka: საოცარი
  en: amazing
  usage: On its own, exclaim საოცარია! (it's amazing). A wonder or marvel is საოცრება.
- id: sasiamovno
  ka: სასიამოვნო
  en: pleasant, nice
  usage: From სიამოვნება, pleasure. სასიამოვნოა alone is enough when you are introduced to someone.
  forms:
    სასიამოვნოა: it's nice, a pleasure
- id: sauketeso
  ka: საუკეთესო
  en: best
  usage: Built on უკეთესი, better. It needs no ყველაზე in front.
  forms:
    საუკეთესოს: the best (as the object)
- id: sashualo
  ka: საშუალო
  en: medium, average
  usage: Built on შუა (middle), and used for sizes and strengths. საშუალო სკოლა is a secondary school.
- id: sakheoba
  ka: სახეობა
  en: kind; type
  usage: The "of" goes on this word, the reverse of English, so ოთხი სახეობის ღვინო is "wine of four kinds".
  forms:
    სახეობის: of a kind, of kinds
- id: seriozuli
  ka: სერიოზული
  en: serious
  usage: Fits an illness, a problem or a person. სერიოზული არაფერია is the reassuring "it's nothing serious".
  forms:
    სერიოზულია: it's serious
- id: sveli
  ka: სველი
  en: wet
  usage: The opposite of მშრალი (dry). For "I got wet", use the verb დავსველდი.
  forms:
    სველია: it's wet
- id: simpatiuri
  ka: სიმპათიური
  en: handsome, good-looking
  usage: It does not mean sympathetic. It is the usual compliment on a man's looks, where a woman is called ლამაზი.
- id: sruli
  ka: სრული
  en: full, complete
  usage: Full in the sense of nothing left out. A full glass or bus is სავსე.
- id: suni
  ka: სუნი
  en: smell
  usage: The source comes first and ends in -ის, as in გაზის სუნი. A pleasant scent can be called სურნელი.
  forms:
    სუნია: there's a smell
- id: supta
  ka: სუფთა
  en: clean; pure
  usage: "Before a material it means unmixed: სუფთა ბამბა, pure cotton. Fresh air is სუფთა ჰაერი."
- id: stsori
  ka: სწორი
  en: right; correct
  usage: Also means straight or level. Right as a direction is მარჯვენა, and "you're right" is usually მართალი ხართ.
  forms:
    სწორ: right (before a noun in -ს, -ში, -ზე or -თან)
    სწორია: that's right
    სწორად: correctly
- id: stsrapad
  ka: სწრაფად
  en: quickly; fast
  usage: ჩქარა means the same and is the usual cry for "hurry up". For "soon", say მალე.
- id: skhvanairad
  ka: სხვანაირად
  en: differently
  usage: სხვა (other) with -ნაირად (in such a way). It can also mean "otherwise".
- id: uarqopiti
  ka: უარყოფითი
  en: negative
  usage: Used of test results and of rhesus blood groups. The opposite is დადებითი.
- id: uket
  ka: უკეთ
  en: better
  usage: Goes with verbs, as in უკეთ ვარ, I'm better. Before a noun use უკეთესი.
- id: upro
  ka: უფრო
  en: more
  usage: "Put it before an adjective or adverb to compare: უფრო იაფი, cheaper. For a larger amount use მეტი."
- id: utskho
  ka: უცხო
  en: foreign; strange
  usage: By itself it can mean a stranger. უცხო სუნელი, literally "foreign spice", is blue fenugreek.
- id: ukhdeba
  ka: უხდება
  en: it suits; it goes with
  usage: For food, clothes and couples. Whoever or whatever is suited takes -ს, as in ხორცს უხდება.
  forms:
    გიხდებათ: it suits you (polite)
    უხდებით: you suit (each other)
- id: peradi
  ka: ფერადი
  en: coloured, in colour
  usage: Used of printing, photos and laundry. Black and white is შავ-თეთრი.
- id: peri
  ka: ფერი
  en: colour
  usage: Things are "of" a colour, so you ask რა ფერის. It ends many colour names, such as ყავისფერი, coffee-coloured or brown.
  forms:
    ფერით: with, in the colour
    ფერის: of colour
    ფერში: in a colour
- id: ghia
  ka: ღია
  en: open; light (in colour)
  usage: Before a colour it means pale, as in ღია მწვანე (light green). A postcard is ღია ბარათი, an "open card".
  forms:
    ღიაა: it's open
- id: ghrma
  ka: ღრმა
  en: deep
  usage: A single syllable. Depth, as marked at a swimming pool, is სიღრმე.
  forms:
    ღრმაა: it's deep
    ღრმად: deeply
- id: qavisperi
  ka: ყავისფერი
  en: brown
  usage: Literally "coffee's colour". Many colours are built this way, such as ვარდისფერი (pink, from the rose).
- id: qvelaze
  ka: ყველაზე
  en: most (of all)
  usage: Literally "than all". Put it before any adjective for the English "-est", as in ყველაზე დიდი (biggest).
- id: qviteli
  ka: ყვითელი
  en: yellow
  usage: Rhymes with წითელი (red), so listen to the first sound. In the kitchen, ყვითელი ყვავილი, "yellow flower", is dried marigold.
  forms:
    ყვითელ: yellow (before a noun in -ს, -ში, -ზე or -თან)
- id: shav-tetri
  ka: შავ-თეთრი
  en: black and white
  usage: შავი and თეთრი joined with no "and". At a copy shop the other choice is ფერადი (colour).
- id: shavi
  ka: შავი
  en: black
  usage: The Black Sea is შავი ზღვა. Georgians also call dark bread and red wine black.
- id: shezghuduli
  ka: შეზღუდული
  en: limited
  usage: შეზღუდული შესაძლებლობა, "limited ability", is the official term for disability. Signs for disabled people use the initials შშმ.
- id: shemtkhvevit
  ka: შემთხვევით
  en: by accident, by chance
  usage: In a question it means "by any chance". Its opposite is განზრახ, on purpose.
- id: shesanishnavi
  ka: შესანიშნავი
  en: wonderful, excellent
  usage: Literally "worth noticing", much like the English remarkable.
  forms:
    შესანიშნავად: wonderfully
- id: shinaurulad
  ka: შინაურულად
  en: at home, informally
  usage: Means without ceremony, as among family. With თავს ვგრძნობ (I feel) it is a warm compliment to a host.
- id: shindisperi
  ka: შინდისფერი
  en: dark red, burgundy
  usage: The colour of შინდი, the cornel. It was the ground of Georgia's flag before 2004.
- id: chveulebrivi
  ka: ჩვეულებრივი
  en: ordinary, plain
  usage: Asks for the standard kind of anything. With არა- in front it becomes high praise, არაჩვეულებრივი (extraordinary).
- id: tsal-tsalke
  ka: ცალ-ცალკე
  en: separately; separate (one each)
  usage: Doubling ცალკე spreads it over everyone or everything, as when each person pays their own bill. Its opposite is ერთად (together).
- id: tsalke
  ka: ცალკე
  en: separately; separate
  usage: With food it means "on the side". With a price it warns that something is not included.
  forms:
    ცალკეა: it's separate; it's extra
- id: tsivi
  ka: ცივი
  en: cold
  usage: To say that you feel cold, use მცივა, since a ცივი person is an unfriendly one. Menus list cold starters as ცივი კერძები.
  forms:
    ცივია: it's cold
- id: tsisperi
  ka: ცისფერი
  en: light blue
  usage: Literally "sky's colour". Georgian treats it as a separate colour from the darker ლურჯი.
- id: tsotskhali
  ka: ცოცხალი
  en: alive; live
  usage: Used for music as well as creatures. On a menu, ცოცხალი by itself means small river fish, usually boiled.
- id: tskheli
  ka: ცხელი
  en: hot
  usage: Of food it describes the temperature, while spicy is ცხარე. A helpline is ცხელი ხაზი, a hot line.
  forms:
    ცხელ: hot (before a noun in -ს, -ში, -ზე or -თან)
    ცხელია: it's hot
- id: dzalian
  ka: ძალიან
  en: very; very much
  usage: Goes before adjectives and verbs alike, and can also mean "too". It does not go with მადლობა, which takes დიდი.
- id: dzalit
  ka: ძალით
  en: by force
  usage: ძალა (strength) with -ით. In casual speech it can also mean "on purpose".
- id: dzveli
  ka: ძველი
  en: old
  usage: For things and long-standing friends, while an elderly person is მოხუცი. ძველით ახალი წელი is New Year by the old calendar, on 14 January.
  forms:
    ძველ: old (before a noun in -ს, -ში, -ზე or -თან)
    ძველით: by the old (calendar)
- id: dzlieri
  ka: ძლიერი
  en: strong; severe
  usage: Used for pain and allergies as well as people and wind. Strong coffee or drink is usually მაგარი.
- id: tsvrili
  ka: წვრილი
  en: thin; small
  usage: Thin like a thread, or small like print and banknotes. A thin slice or fabric is თხელი.
  forms:
    წვრილად: finely; thinly
- id: tsiteli
  ka: წითელი
  en: red
  usage: Good Friday is წითელი პარასკევი, Red Friday, when eggs are dyed. Red wine is also traditionally called შავი (black).
  forms:
    წითელ: red (before a noun in -ს, -ში, -ზე or -თან)
- id: tsre
  ka: წრე
  en: circle
  usage: Also a roundabout, a lap of a track and an after-school club.
- id: khelovnuri
  ka: ხელოვნური
  en: artificial
  usage: The opposite of ბუნებრივი or ნატურალური (natural). Baby formula is ხელოვნური საკვები, "artificial food".
- id: jobia
  ka: ჯობია
  en: it's better
  usage: Compares choices, and before a verb gives advice like "you'd better". You will also meet სჯობს.
