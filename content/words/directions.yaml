- id: adgili
  ka: ადგილი
  en: place; seat
  usage: Also means room or space. ადგილზე is "on the spot", and a driver's ადგილზე ვარ means he has arrived.
  forms:
    ადგილას: in a place
    ადგილები: seats; places
    ადგილზე: on the spot; in place
    ადგილია: it's a place, seat
    ადგილს: seat, place (as the object)
- id: amebna
  ka: ამებნა
  en: I lost (my way)
  usage: 'Literally "it got muddled on me". The thing muddled is the subject: გზა ამებნა.'
- id: arsad
  ka: არსად
  en: nowhere
  usage: "Already negative, so the verb after it needs no არ: არსად მივდივარ, I'm not going anywhere."
- id: ak
  ka: აქ
  en: here
  usage: "The nearest of three places: აქ is by me, მანდ is by you, and იქ is away from us both."
- id: akedan
  ka: აქედან
  en: from here
  usage: Has -ედან where most words have -იდან. "From there" is იქიდან.
- id: aket
  ka: აქეთ
  en: this way; on this side
  usage: Shows a direction, where აქ shows a place. Joined to its opposite, აქეთ-იქით means "back and forth".
- id: akve
  ka: აქვე
  en: right here, close by
  usage: აქ (here) with -ვე, which means "that very", as in ახლავე (right now).
  forms:
    აქვეა: it's just here
- id: aghmarti
  ka: აღმართი
  en: uphill slope, ascent
  usage: Several steep streets in Tbilisi have it in their name in place of ქუჩა. It goes with ადით (go up).
  forms:
    აღმართზე: up the hill
    აღმართია: it's a climb
- id: akhlo-close
  ka: ახლო
  en: close; near
  usage: The adjective, as in ახლო მეგობარი (close friend). To say that a place is nearby, use ახლოს.
- id: akhlos
  ka: ახლოს
  en: nearby; near
  usage: What something is near takes -თან and comes first, as in მეტროსთან ახლოს. Its opposite is შორს.
- id: bolo
  ka: ბოლო
  en: last; end
  usage: Before a noun it means "last". As "at the end", ბოლოს is usual for time and ბოლოში for place.
  forms:
    ბოლოები: ends
    ბოლომდე: to the end; all the way
    ბოლოს: at the end; last
    ბოლოსაა: it's at the end (of a period)
    ბოლოში: at the far end
    ბოლოშია: it's at the far end
- id: gadasakhvevi
  ka: გადასახვევი
  en: turning; turn-off
  usage: Where a side road leaves the main one. Name the village first in its "of" form to be dropped at its turning.
  forms:
    გადასახვევთან: at the turning
- id: garet
  ka: გარეთ
  en: outside
  usage: Serves both for being outside and for going out. Its opposite is შიგნით.
  forms:
    გარეთაა: it's outside
- id: garshemo
  ka: გარშემო
  en: around
  usage: "Stands alone or follows a noun in -ის: ტბის გარშემო, around the lake. For rough amounts use დაახლოებით."
- id: gahqevit
  ka: გაჰყევით
  en: follow, go along (polite)
  usage: Whatever you follow ends in -ს, as in გზას (the road) or ნიშნებს (the markers). გაუყევით is used for a street or a path.
  forms:
    გაუყევით: go along (polite)
- id: gverdi
  ka: გვერდი
  en: side; page
  usage: One word covers the side of a body or object and the page of a book. To stand გვერდში, in someone's side, is to support them.
  forms:
    გვერდებზე: at the sides
    გვერდზე: to, onto the side
    გვერდში: by someone's side
- id: gverdigverd
  ka: გვერდიგვერდ
  en: side by side
  usage: გვერდი, side, said twice. Use it when booking seats together.
- id: gverdit
  ka: გვერდით
  en: next to, beside; next-door
  usage: "Follows a noun ending in -ის, as in ბანკის გვერდით. Before a noun in -ში it means next door: გვერდით ოთახში."
- id: gverdita
  ka: გვერდითა
  en: next, neighbouring
  usage: Next in space, of a door or a building. Next in time or order is შემდეგი.
- id: gzajvaredini
  ka: გზაჯვარედინი
  en: crossroads
  usage: Joins გზა, road, and ჯვარედინი, crosswise, from ჯვარი, cross.
  forms:
    გზაჯვარედინზე: at the crossroads
- id: dabla
  ka: დაბლა
  en: down; low
  usage: Serves for both direction and position, including "downstairs". Its opposite is მაღლა.
- id: dasavleti
  ka: დასავლეთი
  en: west
  usage: Western Georgia is დასავლეთ საქართველო, without the final ი.
- id: datanili
  ka: დატანილი
  en: marked (on a map)
  usage: Said of what is drawn on a map or plan. A trail marked on the ground is მარკირებული.
  forms:
    დატანილია: is marked, are marked
- id: daghmarti
  ka: დაღმართი
  en: downhill slope, descent
  usage: Only the opening დ tells it from აღმართი (uphill slope), so listen also for the verb ჩადით (go down).
  forms:
    დაღმართზე: down the hill
- id: versad
  ka: ვერსად
  en: nowhere (cannot)
  usage: "The partner of არსად built on ვერ, for what cannot be done anywhere: ვერსად ვიპოვე, I couldn't find it anywhere."
- id: zeda
  ka: ზედა
  en: upper, top
  usage: Stands unchanged before its noun, as in ზედა თაროზე. Its opposite is ქვედა.
- id: zemodan
  ka: ზემოდან
  en: on top, from above
  usage: The ending -დან means "from", but cooks also use the word for whatever is spread or sprinkled on top.
- id: zemot
  ka: ზემოთ
  en: up, above
  usage: Serves for both position and direction, and for upstairs. You will also hear ზევით.
- id: ik
  ka: იქ
  en: there
  usage: A place away from both speakers. For "there, where you are", as on the phone, say მანდ.
- id: ikit
  ka: იქით
  en: that way; on that side
  usage: Points away from the speaker. After a noun in -ის it means "beyond", as in ხიდის იქით (beyond the bridge).
- id: koordinatebi
  ka: კოორდინატები
  en: coordinates
  usage: Sound each ო separately. In conversation it can also mean someone's contact details.
- id: kutkhe
  ka: კუთხე
  en: corner; region
  usage: Georgia's historic provinces are its "corners", and people often ask which one a family comes from.
  forms:
    კუთხეში: at, on the corner
    კუთხიდან: from a region
    კუთხის: of a region
- id: mand
  ka: მანდ
  en: there (where you are)
  usage: The place of the person you are talking to, so it is common on the phone. A place away from you both is იქ.
- id: martskhniv
  ka: მარცხნივ
  en: left, to the left
  usage: Starts just like მარჯვნივ, right, so listen for the ცხ in the middle. Before a noun use მარცხენა.
- id: marjvena
  ka: მარჯვენა
  en: right, right-hand
  usage: Goes before a noun, as in მარჯვენა ხელი, right hand. For which way to turn, use მარჯვნივ.
- id: marjvniv
  ka: მარჯვნივ
  en: right, to the right
  usage: Means "on the right" as well. In directions people often say ხელმარჯვნივ, on the right hand.
- id: mimartuleba
  ka: მიმართულება
  en: direction
  usage: At a ticket desk, ერთი მიმართულებით is one way and ორივე მიმართულებით is a return.
  forms:
    მიმართულებით: in a direction
- id: mihqevit
  ka: მიჰყევით
  en: follow, keep to (polite)
  usage: For staying with something that guides you, such as a map, instructions or the car in front. The ჰ is barely heard.
- id: mogvagenit
  ka: მოგვაგენით
  en: you found us (polite)
  usage: For finding the way to a place. The usual verb for a lost object is იპოვეთ.
- id: monishnuli
  ka: მონიშნული
  en: marked
  usage: From ნიშანი (mark). It describes a pin on a map, a ticked box or a waymarked trail.
- id: mosakhvevi
  ka: მოსახვევი
  en: bend; corner
  usage: A curve in a road or a corner in town. A turn-off to another place is გადასახვევი.
  forms:
    მოსახვევებში: on the bends
- id: moshorebit
  ka: მოშორებით
  en: away, apart
  usage: Means some way off rather than far. What you want to avoid goes first with -გან, as in კვამლისგან (from the smoke).
- id: mkhare
  ka: მხარე
  en: side; direction
  usage: მხარეს means "on the side" with nothing added, and the other side is მეორე მხარე, the second one. The ა drops out in მხრიდან.
  forms:
    მხარეს: on, to the side
    მხარესაა: it's on the side
    მხრიდან: from, on the side
- id: nishani
  ka: ნიშანი
  en: sign, mark
  usage: A road sign, a trail marker, a tag or a mark at school. The ა drops out in the plural, ნიშნები.
  forms:
    ნიშნებს: signs, markers (as the object)
- id: pirdapir
  ka: პირდაპირ
  en: straight on, directly; opposite
  usage: With a verb of motion it means straight on. After a noun ending in -ის it means opposite, as in ბანკის პირდაპირ.
- id: ruka
  ka: რუკა
  en: map
  usage: Paper or on a screen. Older books and signs may spell it with ქ.
  forms:
    რუკაზე: on the map
    რუკას: map (as the object)
- id: savali
  ka: სავალი
  en: distance to go
  usage: "Follows a length of time ending in -ის: ათი წუთის სავალი. Add ფეხით or მანქანით to say how."
  forms:
    სავალია: it's (so long) away
- id: samkhreti
  ka: სამხრეთი
  en: south
  usage: '"To the south" and "in the south" are both სამხრეთით.'
- id: sapirispiro
  ka: საპირისპირო
  en: opposite, contrary
  usage: From პირისპირ (face to face). It describes a direction or an opinion; for a building across the road, use პირდაპირ.
- id: skhvagan
  ka: სხვაგან
  en: elsewhere
  usage: სხვაგან მოხვდით, "you've ended up elsewhere", is how to tell a caller that they have the wrong number.
- id: uakhloesi
  ka: უახლოესი
  en: nearest
  usage: Made from ახლო (near) with უ-…-ესი, which means "most". In conversation you will also hear ყველაზე ახლო.
- id: ukan
  ka: უკან
  en: back, behind
  usage: For "behind", put it after the "of" form, as in შენობის უკან. Its opposite is წინ.
  forms:
    უკანაც: back as well
    უკნიდან: from behind
- id: ukana
  ka: უკანა
  en: back, rear
  usage: Stands before a noun, as in უკანა კარი, whereas უკან says where. Its opposite is წინა.
- id: kveda
  ka: ქვედა
  en: lower, bottom
  usage: Describes a noun, as in ქვედა სართული (the floor below), while ქვემოთ says where. It also begins ქვედაბოლო (skirt).
- id: kvemot
  ka: ქვემოთ
  en: down, below, downstairs
  usage: Serves both for being below and for going down. Its opposite, ზემოთ, sounds much like it, so listen to the start.
- id: sheukhviet
  ka: შეუხვიეთ
  en: turn (polite)
  usage: For turning into a street, on foot or by car. You will hear მოუხვიეთ and გაუხვიეთ used in the same way.
  forms:
    ვუხვევ: I turn, I'm turning off
- id: shignit
  ka: შიგნით
  en: inside
  usage: Has a shorter twin, შიგ (in it). A waiter offering a table may ask შიგნით თუ გარეთ (inside or outside).
- id: shors
  ka: შორს
  en: far
  usage: The starting point takes -დან, as in ცენტრიდან შორს (far from the centre). Its opposite is ახლოს.
- id: shua
  ka: შუა
  en: middle; between
  usage: Before a noun it picks out the middle one. "In the middle" is შუაში.
- id: chrdiloeti
  ka: ჩრდილოეთი
  en: north
  usage: Built on ჩრდილი (shade, shadow).
- id: dziri
  ka: ძირი
  en: bottom; root; sole
  usage: The lowest part of a thing, whether a shoe, a pot or a hair. ძირს means "down" or "on the floor".
  forms:
    ძირები: roots
- id: tsin
  ka: წინ
  en: in front; ahead; ago
  usage: After a noun in its "of" form it means "in front of", or "ago" if the noun is a length of time, as in ერთი საათის წინ.
