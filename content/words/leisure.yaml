- id: abonementi
  ka: აბონემენტი
  en: pass; season ticket
  usage: For a gym, a pool, ski lifts or transport. Do not confuse it with აბონენტი, a subscriber.
  forms:
    აბონემენტები: passes
- id: agvqevit
  ka: აგვყევით
  en: join in with us (polite)
  usage: Literally "follow us up", and said to draw someone into a song or a dance. One singer alone would say ამყევით.
- id: akordeoni
  ka: აკორდეონი
  en: accordion
  usage: The smaller folk instrument that accompanies dances is the გარმონი.
- id: ankesi
  ka: ანკესი
  en: fishing rod
  usage: Means the hook as well as the whole rod. Fishing is თევზაობა.
- id: audiogidi
  ka: აუდიოგიდი
  en: audio guide
  usage: Being a device, it is asked for with გაქვთ. A human გიდი takes გყავთ.
- id: auzi
  ka: აუზი
  en: pool
  usage: Both a swimming pool, in full საცურაო აუზი, and the plunge pool in a bathhouse.
  forms:
    აუზისთვის: for the pool
    აუზიც: the pool too
- id: baleti
  ka: ბალეტი
  en: ballet
  usage: In Tbilisi it is staged at the Opera and Ballet Theatre on Rustaveli Avenue, which people call simply ოპერა.
  forms:
    ბალეტის: of, for the ballet
- id: banaoba
  ka: ბანაობა
  en: bathing; swimming
  usage: Covers both going in the sea and having a bath or shower. Swimming as a skill or sport is ცურვა.
- id: bani
  ka: ბანი
  en: bass (in singing)
  usage: 'The lowest of the three voices in Georgian folk song, usually sung by several people. One "says" the bass: ბანს გეტყვით.'
  forms:
    ბანს: bass part (as the object)
- id: burti
  ka: ბურთი
  en: ball
  usage: "Found inside the names of games: ფეხბურთი (football) and კალათბურთი (basketball)."
- id: bushti
  ka: ბუშტი
  en: balloon
  usage: Also a bubble. At the doctor's, შარდის ბუშტი is the bladder.
- id: gaagore
  ka: გააგორე
  en: roll it (familiar)
  usage: For a ball or for dice, and often heard over a backgammon board.
- id: gadamighet
  ka: გადამიღეთ
  en: take my photo (polite)
  usage: The verb covers photos, videos and X-rays, and სურათი (picture) can be left out when it is obvious. In ნუ მიღებთ it loses its გადა-.
  forms:
    გადაგვიღებთ: you'll take a photo of us (polite)
    გადავუღებ: I'll photograph it
    გადასაღებად: in order to film or photograph
    გადაღება: taking photos; filming
    მიღებთ: you photograph or film me (polite)
    გადაგვიღეთ: take a photo of us (polite)
    გადავიღო: (may) I film or photograph
    გადაგიღოთ: (may, shall) I take your photo
    გადავიღოთ: let's take; (must) we take (a picture)
    გადაიღოთ: (must) you have a photo taken
- id: gavertet
  ka: გავერთეთ
  en: we had fun
  usage: Its noun is გართობა, entertainment. To tell friends to have fun, say გაერთეთ.
- id: gazeti
  ka: გაზეთი
  en: newspaper
  usage: Related to the English "gazette". A magazine is ჟურნალი.
- id: gamopena
  ka: გამოფენა
  en: exhibition
  usage: Literally a spreading out, from the same root as hanging out washing. გამოფენა-გაყიდვა is a fair where the exhibits are for sale.
  forms:
    გამოფენის: of the exhibition
- id: gamqoli
  ka: გამყოლი
  en: guide, escort
  usage: Literally "one who goes along", such as a mountain guide or a guide dog. Someone who explains the sights is გიდი.
  forms:
    გამყოლის: of a guide; a guide (before "without")
- id: garderobi
  ka: გარდერობი
  en: cloakroom; wardrobe
  usage: In a theatre or museum it is where you hand in coats and bags. A wardrobe at home is also called კარადა.
  forms:
    გარდერობში: in the cloakroom
- id: gaseirneba
  ka: გასეირნება
  en: walk, ride, outing
  usage: Any short trip for pleasure. If it is not on foot, the boat or horse takes -ით.
- id: gatsuravt
  ka: გაცურავთ
  en: you'll swim out (polite)
  usage: Here გა- means away from the shore. After ნუ it becomes a warning not to.
- id: gidi
  ka: გიდი
  en: guide
  usage: A person, so "do you have a guide?" takes გყავთ, not გაქვთ. A guidebook is გზამკვლევი.
- id: gitara
  ka: გიტარა
  en: guitar
  usage: 'You play "on" an instrument in Georgian: გიტარაზე ვუკრავ.'
  forms:
    გიტარაზე: on the guitar
- id: goli
  ka: გოლი
  en: goal
  usage: Only the point scored, with the verb გაიტანა (scored). The goal with its posts is კარი, "door".
- id: gundi
  ka: გუნდი
  en: team
  usage: Also a choir or a flock of birds. The national team is the ნაკრები.
  forms:
    გუნდს: team (as the object)
- id: davisvenot
  ka: დავისვენოთ
  en: let's rest
  usage: One verb covers a short break, a lie-down and a whole holiday. A day off is დასვენების დღე.
  forms:
    დავისვენეთ: we rested, had a holiday
    დავისვენო: (may I) rest, take time off
    დაისვენეთ: rest (polite)
    დასასვენებლად: for a holiday, to rest
    დასვენება: rest; time off
    დასვენების: of rest
- id: damtsqebi
  ka: დამწყები
  en: beginner
  usage: It looks plural but is singular, so "beginners" is დამწყებები.
  forms:
    დამწყებებისთვის: for beginners
- id: doli
  ka: დოლი
  en: doli (hand drum)
  usage: Held under the arm and beaten with the hands, it drives the rhythm of Georgian dances.
- id: ekskursia
  ka: ექსკურსია
  en: guided tour, excursion
  usage: Both a tour round a museum and a day trip. You go "on" one, ექსკურსიაზე.
- id: eksponati
  ka: ექსპონატი
  en: exhibit
  usage: A single object on show in a museum. The exhibition as a whole is გამოფენა.
  forms:
    ექსპონატებს: exhibits (as the object)
- id: vgulshematkivrob
  ka: ვგულშემატკივრობ
  en: I support (a team)
  usage: From გულშემატკივარი (fan), someone whose heart aches along with you. The team takes -ს.
  forms:
    გულშემატკივრობ: you support (a team; familiar)
    გულშემატკივრობთ: you support (a team; polite)
- id: vepkhistqaosani
  ka: ვეფხისტყაოსანი
  en: The Knight in the Panther's Skin
  usage: Shota Rustaveli's epic poem from the time of Queen Tamar. Georgians learn passages at school and quote its lines as proverbs.
  forms:
    ვეფხისტყაოსანს: The Knight in the Panther's Skin (as the object)
- id: violino
  ka: ვიოლინო
  en: violin
  usage: Its bow is ხემი, and a violinist is მევიოლინე.
- id: vitsekvot
  ka: ვიცეკვოთ
  en: let's dance
  usage: Said as a question, it invites one person onto the floor. To urge a friend to dance, say იცეკვე.
  forms:
    ცეკვავთ: you dance (polite or plural)
- id: vmgheri
  ka: ვმღერი
  en: I sing
  usage: For folk and popular songs. Church singing has its own word, გალობა.
  forms:
    გვიმღერეთ: sing for us (polite)
    გიმღერებთ: I'll sing for you (polite)
    ვმღერით: we sing
    იმღერებთ: you'll sing (polite)
    იმღერეთ: sing (polite)
- id: tamashi
  ka: თამაში
  en: game, match
  usage: The -ში here is part of the word, not the ending "in". It also means the act of playing.
- id: tamashobs
  ka: თამაშობს
  en: plays, is playing
  usage: For games, sport and acting; playing an instrument is უკრავს. The game takes -ს in the present (ფეხბურთს ვთამაშობ), but not in a suggestion or command (ჭადრაკი ვითამაშოთ).
  forms:
    ვთამაშობ: I play
    ვითამაშოთ: let's play; shall we play
    ითამაშეთ: play (to several people)
    ითამაშონ: let them play
- id: tasi
  ka: თასი
  en: cup, trophy
  usage: Also a ceremonial drinking bowl, but never a teacup. The Rugby World Cup is რაგბის მსოფლიო თასი.
- id: teatri
  ka: თეატრი
  en: theatre
  usage: Begins with a breathy t, never the English th. The play you see there is a სპექტაკლი.
  forms:
    თეატრში: to, at the theatre
- id: tkhilamuri
  ka: თხილამური
  en: ski
  usage: Mostly used in the plural, თხილამურები. Skiing is თხილამურებით სრიალი, "sliding with skis".
  forms:
    თხილამურების: of skis
- id: iarusi
  ka: იარუსი
  en: circle, tier (in a theatre)
  usage: One of the upper levels of seats, numbered from the bottom. The stalls are პარტერი.
  forms:
    იარუსზე: in the circle
- id: ileti
  ka: ილეთი
  en: move, dance step
  usage: A practised move in dancing or wrestling. A step in walking is ნაბიჯი.
  forms:
    ილეთები: moves, steps
- id: instruktori
  ka: ინსტრუქტორი
  en: instructor, trainer
  usage: Teaches a practical skill such as skiing or driving. A school or language teacher is მასწავლებელი.
- id: ioga
  ka: იოგა
  en: yoga
  usage: Starts with ი, since the modern alphabet has no letter for the y sound.
- id: kalatburti
  ka: კალათბურთი
  en: basketball
  usage: Put together as in English, from კალათა, basket, and ბურთი, ball.
- id: kamateli
  ka: კამათელი
  en: dice
  usage: Rolled in ნარდი, backgammon. It loses its ე in the plural კამათლები.
- id: karavi
  ka: კარავი
  en: tent
  usage: Loses its second ა in კარვის and კარვები. Pitching one is გაშლა, "spreading out".
  forms:
    კარავში: in the tent
    კარვის: of, for a tent
- id: kino
  ka: კინო
  en: cinema
  usage: In speech it is both the place and the film. The building is formally a კინოთეატრი.
  forms:
    კინოში: to, at the cinema
- id: komedia
  ka: კომედია
  en: comedy
  usage: For films and plays. Its last ა drops before the plural ending.
  forms:
    კომედიები: comedies
- id: kontserti
  ka: კონცერტი
  en: concert
  usage: It takes -ზე for both "to" and "at", whereas the theatre and the cinema take -ში.
  forms:
    კონცერტზე: to, at the concert
    კონცერტის: of, for the concert
- id: krivi
  ka: კრივი
  en: boxing
  usage: A boxer is a მოკრივე. Keep it apart from ქვრივი, widow.
- id: kultura
  ka: კულტურა
  en: culture
  usage: Also covers good manners, so უკულტურო means ill-mannered.
- id: lashkroba
  ka: ლაშქრობა
  en: hiking, hike
  usage: From ლაშქარი, army, so in history books it means a military campaign.
- id: marioneti
  ka: მარიონეტი
  en: puppet, marionette
  usage: A puppet on strings, as at Rezo Gabriadze's theatre in old Tbilisi. A doll or any other puppet is თოჯინა.
  forms:
    მარიონეტების: of puppets
- id: medali
  ka: მედალი
  en: medal
  usage: A gold one is ოქროს მედალი. The ა drops out in the plural, მედლები.
- id: mikroponi
  ka: მიკროფონი
  en: microphone
  usage: The first syllable sounds like "me", not "my", and the ფ is a p.
- id: moviget
  ka: მოვიგეთ
  en: we won
  usage: 'Its opposite has the same root with a different opening: წავაგეთ is "we lost".'
  forms:
    მოიგო: he, she won
- id: momgherali
  ka: მომღერალი
  en: singer
  usage: A man or a woman. It shares its root with სიმღერა, song.
- id: mousvit
  ka: მოუსვით
  en: paddle, row (as a command)
  usage: Literally "give it a stroke", with the oar understood. Away from a boat it can be a rude "clear off".
- id: motsekvave
  ka: მოცეკვავე
  en: dancer
  usage: You can see ცეკვა, dance, in the middle of it.
- id: motseva
  ka: მოწევა
  en: smoking
  usage: The same root means to pull or draw. "I don't smoke" is არ ვეწევი.
  forms:
    ეწევიან: they smoke
    მოსწევთ: you'll smoke; (after ნუ) don't smoke
    მოვწიო: that I smoke, may I smoke
    ვეწევი: I smoke
- id: musika
  ka: მუსიკა
  en: music
  usage: Said with an s, not a z. Live music is literally alive, ცოცხალი მუსიკა.
  forms:
    მუსიკას: music (as the object)
    მუსიკის: of music
    მუსიკისგან: from the music
- id: mshvildi
  ka: მშვილდი
  en: bow (for arrows)
  usage: With ისარი, arrow, it makes the pair მშვილდ-ისარი.
- id: mtserali
  ka: მწერალი
  en: writer
  usage: From წერა (writing). It drops its ა in the plural, მწერლები.
  forms:
    მწერალს: writer (as the object)
- id: mtsvrtneli
  ka: მწვრთნელი
  en: trainer; coach
  usage: Six consonants come before the first vowel, yet it has only two syllables. In a gym, ტრენერი is understood too.
- id: mkhatvari
  ka: მხატვარი
  en: artist; painter
  usage: Someone who makes pictures, while არტისტი is a performer. It drops its second ა in მხატვრის.
  forms:
    მხატვრისგან: from the artist
- id: nakrebi
  ka: ნაკრები
  en: national team
  usage: Literally "gathered", so it also means a set or kit. A club side is a გუნდი.
- id: nardi
  ka: ნარდი
  en: backgammon
  usage: A favourite game in courtyards and parks. The dice are კამათელი.
- id: nakhati
  ka: ნახატი
  en: painting, drawing
  usage: From ხატვა, which means both to paint and to draw. An icon is ხატი.
  forms:
    ნახატების: of the paintings
    ნახატის: of a painting
- id: opera
  ka: ოპერა
  en: opera
  usage: In Tbilisi it also means the striped opera house on Rustaveli Avenue, a common meeting point.
  forms:
    ოპერის: of, for the opera
- id: paraplani
  ka: პარაპლანი
  en: paraglider
  usage: The wing, not the person. Paragliding is პარაპლანით ფრენა, "flying by paraglider".
  forms:
    პარაპლანით: by paraglider
- id: parashuti
  ka: პარაშუტი
  en: parachute
  usage: In paragliding this means the reserve, სათადარიგო პარაშუტი. The wing you fly under is the პარაპლანი.
- id: parteri
  ka: პარტერი
  en: stalls (in a theatre)
  usage: The seats on the ground level. Each tier above is an იარუსი.
  forms:
    პარტერში: in the stalls
- id: pianino
  ka: პიანინო
  en: piano
  usage: The upright kind found in homes. A grand piano is a როიალი.
- id: ragbi
  ka: რაგბი
  en: rugby
  usage: One of Georgia's best-loved sports. In the standard language its last ი stays, so რაგბის is both the object and "of rugby".
  forms:
    რაგბის: of rugby; rugby (as the object)
- id: raptingi
  ka: რაფტინგი
  en: rafting
  usage: Offered on rivers such as the Aragvi and the Rioni. The ფ is a breathy p, not an f.
- id: sabanake
  ka: საბანაკე
  en: for camping
  usage: From ბანაკი (camp). With ადგილი (place) it makes the term for a campsite.
- id: sagandzuri
  ka: საგანძური
  en: treasury
  usage: From განძი (treasure). In a museum it is the room of gold and precious objects.
  forms:
    საგანძურის: of the treasury
- id: satamasho
  ka: სათამაშო
  en: toy
  usage: Literally "for playing", so სათამაშო მოედანი is a playground.
- id: sakitkhavi
  ka: საკითხავი
  en: for reading
  usage: Before a noun it gives the purpose, as with glasses. On its own it is something to read.
- id: sakravi
  ka: საკრავი
  en: musical instrument
  usage: Shares its root with უკრავს, plays. Folk ones include the ფანდური lute and the დოლი drum.
  forms:
    საკრავს: instrument (as the object)
- id: salashkro
  ka: სალაშქრო
  en: for hiking
  usage: Goes before maps, boots and trails, as in სალაშქრო ბილიკი. The activity itself is ლაშქრობა.
- id: samagri
  ka: სამაგრი
  en: binding, fastener
  usage: Anything that holds a thing firm (მაგარი), from a ski binding to a wall bracket.
  forms:
    სამაგრები: bindings
- id: sakanela
  ka: საქანელა
  en: swing
  usage: Related to ქანაობა (swinging). The slide next to it in the playground is სასრიალო.
  forms:
    საქანელაზე: on the swing
- id: saqviri
  ka: საყვირი
  en: trumpet
  usage: Literally "for shouting", from ყვირილი. It can be a horn or hooter too.
- id: satsurao
  ka: საცურაო
  en: for swimming
  usage: Goes before the thing, as in საცურაო აუზი (swimming pool) and საცურაო კოსტიუმი (swimsuit).
- id: sadzile-tomara
  ka: საძილე ტომარა
  en: sleeping bag
  usage: The first word comes from ძილი, sleep. The second is the ordinary word for a sack.
- id: sektori
  ka: სექტორი
  en: section, sector
  usage: On a stadium ticket it is the block of seats, printed along with რიგი (row) and ადგილი (seat).
- id: svla
  ka: სვლა
  en: move (in a game)
  usage: Literally "going", and used in chess and backgammon. A turn in a queue is რიგი.
  forms:
    სვლაა: it's (someone's) move
- id: simghera
  ka: სიმღერა
  en: song
  usage: Also the act of singing. A folk song is ხალხური სიმღერა, typically sung in three parts.
  forms:
    სიმღერაა: it's a song
    სიმღერას: song (as the object)
- id: sirbili
  ka: სირბილი
  en: running
  usage: 'The sport or the action. With -ით it means "at a run": სირბილით.'
- id: snoubordi
  ka: სნოუბორდი
  en: snowboard
  usage: You "slide with" one, სნოუბორდით სრიალი. Skis are თხილამურები.
- id: spektakli
  ka: სპექტაკლი
  en: play, performance
  usage: The show as staged in a theatre. The written play is a პიესა.
- id: sriali
  ka: სრიალი
  en: skiing, sliding
  usage: Any gliding on snow or ice. Add თხილამურებით for skis or ციგურებით for skates.
- id: subtitrebi
  ka: სუბტიტრები
  en: subtitles
  usage: Used in the plural, as in English. "With English subtitles" is ინგლისური სუბტიტრებით.
- id: surati
  ka: სურათი
  en: photo, picture
  usage: The everyday word for a photo, alongside ფოტო. People are "on" a picture rather than in it, სურათზე.
  forms:
    სურათების: of photos
    სურათებს: photos (as the object)
    სურათზე: in the photo
    სურათის: of a photo
    სურათს: photo (as the object)
- id: stsena
  ka: სცენა
  en: stage; scene
  usage: Both opening consonants are sounded, s and then ts. "On stage" is სცენაზე.
- id: tashi
  ka: ტაში
  en: applause
  usage: 'Called out alone, it gets everyone clapping for a dancer or speaker. Clapping is "played" like an instrument: ტაში დაუკარით.'
- id: tomara
  ka: ტომარა
  en: sack, bag
  usage: A big sack, as for flour or potatoes, and so საძილე ტომარა, sleeping bag. A carrier bag is პარკი.
- id: trasa
  ka: ტრასა
  en: ski run, piste
  usage: At a ski resort it is a prepared run. Drivers use the same word for a main road between towns.
  forms:
    ტრასაზე: on the run, slope
    ტრასებია: runs are
    ტრასიდან: off, from the piste
- id: trenazhori
  ka: ტრენაჟორი
  en: exercise machine
  usage: "The equipment, not the person: a coach or trainer is მწვრთნელი."
- id: triuki
  ka: ტრიუკი
  en: stunt, trick
  usage: An acrobatic move, such as the spins that a paragliding pilot may offer. A conjuring trick is ფოკუსი.
  forms:
    ტრიუკების: of stunts; stunts (before "without")
- id: turistuli
  ka: ტურისტული
  en: tourist (adjective)
  usage: Describes an office, a route or a visa. The person is ტურისტი.
- id: ukravs
  ka: უკრავს
  en: plays (music)
  usage: The instrument usually takes -ზე, as in გიტარაზე. Games are played with თამაშობს.
  forms:
    ვუკრავ: I play
    უკრავ: you play (familiar)
- id: unagiri
  ka: უნაგირი
  en: saddle
  usage: The stirrup that hangs from it is უზანგი, and a rein is სადავე.
- id: panduri
  ka: ფანდური
  en: panduri (folk lute)
  usage: A three-stringed lute from eastern Georgia, strummed to accompany songs.
  forms:
    ფანდურია: it's a panduri
- id: parikaoba
  ka: ფარიკაობა
  en: fencing
  usage: The sport, and also a stage dance fought with swords and small shields.
- id: pekhburti
  ka: ფეხბურთი
  en: football
  usage: Built just like the English word, from ფეხი, foot, and ბურთი, ball.
  forms:
    ფეხბურთის: of, for football
    ფეხბურთს: football (as the object)
- id: pilmi
  ka: ფილმი
  en: film
  usage: In conversation a film is also called კინო. A cartoon is მულტფილმი.
- id: poto
  ka: ფოტო
  en: photo
  usage: Keeps its ო before every ending. People just as often say სურათი, picture.
  forms:
    ფოტოები: photos
    ფოტოზეა: it's in the photo
- id: prani
  ka: ფრანი
  en: kite
  usage: Only the toy. The bird of prey is ძერა.
- id: prenburti
  ka: ფრენბურთი
  en: volleyball
  usage: Literally "flying ball", with the root of ფრენა, flight.
- id: punji
  ka: ფუნჯი
  en: paintbrush
  usage: A soft brush for paint or make-up. A stiff one for scrubbing is ჯაგრისი.
- id: shezlongi
  ka: შეზლონგი
  en: sunbed
  usage: From French chaise longue. On the beach it is hired with a ქოლგა, umbrella.
- id: shtativi
  ka: შტატივი
  en: tripod
  usage: A stand for a camera. In a hospital the same word names the pole that holds a drip.
- id: chogburti
  ka: ჩოგბურთი
  en: tennis
  usage: Literally "racket-ball", from ჩოგანი. Table tennis is მაგიდის ჩოგბურთი.
- id: tsekva
  ka: ცეკვა
  en: dance, dancing
  usage: Many folk dances are named after regions, such as აჭარული from Adjara. The one called ქართული is the couple's dance at a wedding.
  forms:
    ცეკვები: dances
- id: tsiga
  ka: ციგა
  en: sledge
  usage: Sledging is ციგით სრიალი, "sliding by sledge". Skates have a related name, ციგურები.
- id: tsiguri
  ka: ციგური
  en: ice skate
  usage: Nearly always in the plural, ციგურები. The shorter ციგა is a sledge.
- id: tsurva
  ka: ცურვა
  en: swimming
  usage: Being able to swim is "knowing" it, so "I can't swim" is ცურვა არ ვიცი.
- id: dzalosnoba
  ka: ძალოსნობა
  en: weightlifting
  usage: Comes from ძალა, strength. A weightlifter is a ძალოსანი.
- id: dziudo
  ka: ძიუდო
  en: judo
  usage: Begins with ძ, a "dz" sound. Georgians have won several Olympic gold medals in it.
- id: tsavage
  ka: წავაგე
  en: I lost (a game)
  usage: Also for a bet, a court case or an election. Losing a thing is დავკარგე.
- id: tsarmodgena
  ka: წარმოდგენა
  en: performance
  usage: 'It also means a notion: წარმოდგენა არ მაქვს is "I have no idea".'
- id: tsigni
  ka: წიგნი
  en: book
  usage: A bookshop is წიგნის მაღაზია. The diminutive წიგნაკი is a booklet or a pocket notebook.
  forms:
    წიგნები: books
- id: chadraki
  ka: ჭადრაკი
  en: chess
  usage: Georgia is famous for its women champions, Nona Gaprindashvili and Maia Chiburdanidze. "I play chess" is ჭადრაკს ვთამაშობ.
- id: chidaoba
  ka: ჭიდაობა
  en: wrestling
  usage: Georgia's own style is fought in jackets, to music. A wrestler is a მოჭიდავე.
- id: khalkhuri
  ka: ხალხური
  en: folk
  usage: From ხალხი (people). It describes songs, dances, crafts and home remedies.
- id: khatva
  ka: ხატვა
  en: drawing; painting
  usage: One word for making pictures with pencil or brush. Painting a wall is შეღებვა.
  forms:
    დახატა: he or she painted, drew
- id: jazi
  ka: ჯაზი
  en: jazz
  usage: Like anything you listen to, it takes -ს with ვუსმენ. Tbilisi and Batumi are both known for jazz festivals.
  forms:
    ჯაზს: jazz (as the object)
- id: jokhi
  ka: ჯოხი
  en: stick; pole
  usage: Any stick, including a walking stick. The plural serves for ski and trekking poles.
  forms:
    ჯოხები: poles, sticks
