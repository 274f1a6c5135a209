- id: adit
  ka: ადით
  en: go up (polite)
  usage: "Here ა- means upwards, away from the speaker. What you climb usually takes -ზე: კიბეზე ადით."
  forms:
    ავა: it will get up there
    ადის: it goes up
    ავიდე: (that) I go up
    ასვლა: going up; to go up
    ახვალთ: you'll go up (polite)
- id: avdget
  ka: ავდგეთ
  en: let's stand up, get up
  usage: Covers rising from a chair and from bed. At a feast, ფეხზე (on foot) is added when a toast is to be drunk standing.
  forms:
    ადგებით: you'll get up; (don't) get up
    ავდგე: (that) I stand up
- id: amobrdzandit
  ka: ამობრძანდით
  en: please come up
  usage: The courteous version of ამოდით, said by someone who is already upstairs or on board.
- id: amodit
  ka: ამოდით
  en: come up; come out (polite)
  usage: Here ამო- means up towards the speaker. The same verb is used of a stain coming out, or bread coming out of a clay oven.
  forms:
    ამოვა: it will come out, come up
    ამოვიდე: (that) I come up
    ამოვალ: I'll come up
- id: gaagrdzelet
  ka: გააგრძელეთ
  en: carry on, continue (polite)
  usage: Literally "lengthen", from გრძელი (long). With გზა it means to go on your way, and with a contract or a stay, to extend it.
  forms:
    გავაგრძელებ: I'll carry on
    გავაგრძელო: (that) I carry on
    გაგრძელება: extension, continuing
- id: gadabrundit
  ka: გადაბრუნდით
  en: turn over (polite)
  usage: Heard on a massage slab or a doctor's couch, asking you to roll over. To have a thing turned over, say გადააბრუნეთ.
- id: gadadit
  ka: გადადით
  en: cross; go across (polite)
  usage: Here გადა- means "over", and what you cross takes -ზე. The same verb covers moving house and changing rooms or metro lines.
  forms:
    გადავიდე: (that) I cross, move over
    გადავიდეთ: (that) we cross
    გადავიდნენ: (that) they cross
    გადავედი: I moved; I crossed
    გადავდივარ: I'm crossing, moving, passing over
    გადასვლას: crossing (as what takes time)
    გადასვლაში: with crossing
    გადავალ: I'll cross
    გადახვალთ: you'll cross; (after ნუ) don't go off (polite)
- id: gadis
  ka: გადის
  en: leaves; goes out; is on
  usage: The verb for departing buses and trains. It also says where a window faces and what is on at a theatre.
  forms:
    გავიდე: (that) I go out, get out to
    გავდივართ: we're leaving, going out
    გადით: go out; set off (polite or plural)
    გავიდნენ: (that) they get out
    გასვლა: going out; checking out
    გავალ: I'll go out
    გავალთ: we'll leave, set off
- id: gadmovide
  ka: გადმოვიდე
  en: (that) I get out
  usage: Literally to come across towards someone. It is used for stepping out of a car and for moving in to a new home.
  forms:
    გადმოდის: gets out (of a car)
    გადმოსვლა: moving in; coming over
- id: gavbrundebit
  ka: გავბრუნდებით
  en: we'll turn back
  usage: For turning and heading away the way you came. It usually has უკან (back) in front.
  forms:
    გაბრუნდეთ: (that) you turn back
- id: gaiara
  ka: გაიარა
  en: it went past
  usage: "The verb for passing by or through, including formalities such as check-in. The town you pass through takes -ზე: გორზე."
  forms:
    გავიარე: I went through
    გავივლი: I'll walk around; I'll pass
    გაივლით: you'll pass through (polite)
    გავლა: going through, to go through
- id: gaiktsa
  ka: გაიქცა
  en: he or she ran away
  usage: For running off or fleeing. With წა- in place of გა- it becomes წაიქცა, "fell over".
  forms:
    გაიქცეთ: run away (polite, after არ)
- id: gamataret
  ka: გამატარეთ
  en: let me through (polite)
  usage: What you say to get past people on a crowded bus or pavement, where English would use "excuse me".
  forms:
    გაგვატარეთ: let us through, lead us past (polite)
- id: gamishvi
  ka: გამიშვი
  en: let me go (familiar)
  usage: With ხელი (hand) it means "let go of me". The same verb covers letting someone through and launching a drone or a kite.
  forms:
    გამიშვებთ: you'll let me go, let me through (polite)
    გაშვება: letting go; flying (a drone)
    გვიშვებენ: they let us through
    უშვებენ: they let through
- id: gamogivlit
  ka: გამოგივლით
  en: I'll, we'll call for you
  usage: For stopping at someone's place on the way, to visit or to collect them. Calling for a third person usually takes გა- in place of გამო-.
  forms:
    გამოგივლი: I'll pick you up (familiar)
    გამოგვიარეთ: pick us up (polite)
    გამოგიაროთ: shall I pick you up (polite)
    გავუაროთ: (that) we call for them
- id: gamodit
  ka: გამოდით
  en: come out (polite)
  usage: Between friends the verb also means coming round to someone's home. As in English, a photo or a dish can "come out" well.
  forms:
    გამოდი: come out; come round (familiar)
    გამოვიდა: it came out
    გამოვალ: I'll come out
    გამოსულა: has come out; (after არ) hasn't come out
    გამოხვალ: you'll come out, set off (familiar)
- id: gamomqevit
  ka: გამომყევით
  en: follow me (polite)
  usage: The მ before ყ means "me". It is what you hear when someone would rather walk you there than explain the way.
- id: gacherdit
  ka: გაჩერდით
  en: stop, stay still (polite)
  usage: Tells people to stop moving or to stop what they are doing. To have a driver stop the car, say გააჩერეთ.
  forms:
    გავჩერდებით: we'll stop
    გავჩერდეთ: (can) we stop; let's stop
    გავჩერდით: we stopped
    გაჩერდა: it stopped
    გაჩერდეთ: stop (polite or plural, after არ)
    გაჩერდი: stop (familiar)
    ვჩერდებით: we're stopping
    ჩერდება: it stops
- id: gelodebit
  ka: გელოდებით
  en: I'm waiting for you (polite)
  usage: There is no word for "for". The person or thing awaited ends in -ს, as in ავტობუსს ველოდებით (we're waiting for the bus).
  forms:
    გელოდებოდით: we were expecting you
    გველოდებიან: they're waiting for us
    დაგელოდებით: I'll wait for you (polite)
    დაგელოდოთ: shall I wait for you, expect you (polite)
    დაგველოდება: it will wait for us
    დაგველოდებით: you'll wait for us (polite)
    დაელოდეთ: wait for it (polite)
    დაველოდები: I'll wait for it
    დაველოდოთ: let's wait for
    დამელოდეთ: wait for me (polite)
    ელოდებით: you're waiting for (polite)
    ველოდებით: we're waiting for, expecting
    მელოდებიან: they're waiting for me
    ლოდინი: waiting
    ლოდინის: of waiting
- id: dadekit
  ka: დადექით
  en: stand (polite or plural)
  usage: Tells people to take up a position somewhere. Rising from a seat is ადექით.
  forms:
    დავდგე: (that) I stand
- id: dadis
  ka: დადის
  en: runs; goes regularly
  usage: For repeated journeys, such as a bus service or a child going to school. A single trip under way is მიდის.
- id: davbrundebi
  ka: დავბრუნდები
  en: I'll come back
  usage: For coming back, not giving back. "I'll return it" is დავაბრუნებ.
  forms:
    დაბრუნდეთ: (that) you go back
    დაბრუნებულიყვნენ: may they come back
    დავბრუნდებით: we'll come back
    დავბრუნდეთ: let's go back
    დავბრუნდი: I came back
    დავბრუნდით: we came back; (if) we come back
- id: daveshvat
  ka: დავეშვათ
  en: let's land, descend
  usage: For coming down from a height, whether by paraglider, on skis or on foot.
- id: davjde
  ka: დავჯდე
  en: (may) I sit down
  usage: Sitting has one root for one person (დავჯდე) and another for several (დავსხდეთ). Both also serve for getting into a car.
  forms:
    დავჯდები: I'll sit
    დაჯექით: sit down, get in (polite)
    დავსხდეთ: (may we) sit down
    დასხედით: sit down (to several)
- id: damkhvdeba
  ka: დამხვდება
  en: someone will meet me
  usage: For a person who is waiting when you arrive, as at an airport or a guesthouse.
  forms:
    მხვდებიან: they're meeting me
- id: darchit
  ka: დარჩით
  en: stay; you stayed (polite)
  usage: 'The present has no და-: ვრჩები. "For two weeks" takes -ით, ორი კვირით, but a length of stay can also stand plain: ორი ღამე დავრჩი.'
  forms:
    დარჩა: is left, remains
    დავრჩე: (may I) stay
    დარჩეთ: (that) you stay
    დარჩენა: staying, to stay
    ვრჩები: I'm staying
    რჩებით: you're staying (polite)
    დავრჩი: I stayed
- id: datsekit
  ka: დაწექით
  en: lie down (polite)
  usage: The part you lie on takes -ზე, as in ზურგზე (on your back). One letter separates it from დაჯექით (sit down).
- id: vdgavar
  ka: ვდგავარ
  en: I'm standing
  usage: 'Vehicles "stand" too, when parked or stuck, and with გვერდში the verb means standing by someone. The past has a different stem: ვიდექი.'
  forms:
    დგას: stands; is parked
    დგახართ: you're standing (polite)
    ვიდექი: I was standing
    ვიდექით: we were standing, stuck
    დგომა: standing; parking
    გვიდგახართ: you stand (by us)
- id: vmogzaurob
  ka: ვმოგზაურობ
  en: I'm travelling
  usage: For touring and seeing places. Simply riding as a passenger is ვმგზავრობ.
  forms:
    ვმოგზაურობთ: we're travelling
- id: zis
  ka: ზის
  en: is sitting
  usage: Describes someone already seated, and changes its root in the past, იჯდა. Driving is sitting at the wheel, and riding is sitting on a horse.
  forms:
    იჯდა: he or she was sitting
    მჯდარხართ: you have sat, ridden (polite)
    ვმჯდარვარ: I have sat, ridden
- id: iaret
  ka: იარეთ
  en: go; keep going (polite)
  usage: About how you move rather than where you end up, so it pairs with პირდაპირ (straight on) and ნელა (slowly). Add ფეხით if you mean on foot.
  forms:
    სიარული: walking; driving; getting about
- id: irbinet
  ka: ირბინეთ
  en: run (polite)
  usage: This is the act of running itself. To tell someone to run away, say გაიქეცით.
- id: mibrdzandit
  ka: მიბრძანდით
  en: please go; go ahead
  usage: Sends someone on or lets them go first. One vowel separates it from მობრძანდით, which invites them towards you.
- id: migatsilebt
  ka: მიგაცილებთ
  en: I'll walk you there (polite)
  usage: The place takes -მდე, as in სახლამდე (all the way home). Hosts commonly see a guest out as far as the gate or the car.
  forms:
    მიგაცილო: shall I walk you there (familiar)
    მიმაცილებთ: you'll walk me there (polite)
- id: mivaghtsev
  ka: მივაღწევ
  en: I'll reach, make it
  usage: Implies effort or doubt, unlike plain მივალ (I'll get there). The place reached usually swaps its -ი for -ამდე, as in ქალაქამდე.
- id: mivdivar
  ka: მივდივარ
  en: I'm going
  usage: On foot or by any transport; with no place named, it often means "I'm leaving". One vowel separates it from მოვდივარ, "I'm coming".
  forms:
    მივდივართ: we're going
    მიდის: goes; is going
    მიდიხართ: you're going, leaving (polite)
    მიდი: go on (familiar)
    მიდით: go (polite)
- id: mivide
  ka: მივიდე
  en: (that) I get to
  usage: The verb for reaching a place. Ask the way with the place in -ამდე or -მდე (სადგურამდე, მეტრომდე), followed by როგორ მივიდე.
  forms:
    მისვლა: getting there; to get there
    მისვლას: to getting there
    მივალთ: we'll get there
    მიხვალთ: you'll get there; (after ნუ) don't go near (polite)
    მიხვალ: you'll get there (familiar)
- id: miitsiet
  ka: მიიწიეთ
  en: move up (polite)
  usage: Asks someone to shift along a seat or a bus aisle. Sound the ი twice after the მ.
- id: mobruneba
  ka: მობრუნება
  en: turning round
  usage: What a driver does to face the other way. Turning left or right is მოხვევა.
- id: modi
  ka: მოდი
  en: come; come on (familiar)
  usage: Here მო- means towards the speaker or listener. Before a "we" verb, მოდი and მოდით mean "let's".
  forms:
    მოდით: come; come on (polite or plural)
    მოდის: is coming; comes
    მოვდივარ: I'm coming
    მოდიხართ: you're coming (polite)
    მოვედი: I came; I've come
    მოვედით: we've arrived
    მოვიდა: it came; it's back on
    მოვიდე: (that) I come
    მოვიდეთ: (that) we come
    მოვიდეს: (that) he, she comes
    მოსვლა: coming; to come
    მოსვლამდე: before coming
    მოვა: he, she, it will come
    მოვალ: I'll come
    მოვალთ: we'll come
    მოვლენ: they'll come
    მოსულა: has come
    მოხვალთ: you'll come (polite)
- id: moiqvanet
  ka: მოიყვანეთ
  en: bring someone (polite)
  usage: For people and animals; things take მოიტანეთ. Farmers also "bring" their crops, and a man who marries "brings a wife".
  forms:
    მოგვყავს: we grow (crops); we're bringing
    მოგყავთ: you grow (crops); you're bringing (polite)
    მოჰყავს: he's bringing; he's marrying (with ცოლი)
    მომიყვანეთ: you brought me (polite)
- id: modzraoba
  ka: მოძრაობა
  en: movement; traffic
  usage: Traffic in the sense of vehicles on the move. Once they stop it is საცობი, a jam.
  forms:
    მოძრაობას: movement (as the object); to the traffic
- id: mokhvdit
  ka: მოხვდით
  en: you've ended up (polite)
  usage: For landing somewhere by chance, or managing to get in, as with a busy doctor. Do not confuse it with მოხვედით (you came).
  forms:
    მოხვედრა: getting in (to see someone)
- id: namqopi
  ka: ნამყოფი
  en: been (to a place)
  usage: Add ვარ or ხარ to talk about places visited, as in ბათუმში ვარ ნამყოფი (I've been to Batumi).
- id: shebrdzandit
  ka: შებრძანდით
  en: please go in
  usage: Said by someone who is outside with you. From inside, they would say შემობრძანდით.
- id: shedis
  ka: შედის
  en: goes in; is included
  usage: Here შე- means "into", and the place takes -ში. The verb also covers logging in, what a price includes (ფასში) and what goes into a dish.
  forms:
    შესვლა: entry; going in
    შევიდე: (that) I go in
    შევდივარ: I go in; I log in
    შედით: go in (polite)
    შევა: he or she will go in
    შეხვალთ: you'll go in (polite)
    შეხვიდეთ: that you go in; (after არ) don't go in
- id: shemishvebt
  ka: შემიშვებთ
  en: you'll let me in (polite)
  usage: Asked from outside; if you are already inside, it becomes შემომიშვებთ. The present tense drops the შე-.
  forms:
    მიშვებთ: you're letting me in (polite)
    შეგიშვებთ: I'll let you in
    შემიშვებენ: they'll let me in
    შემომიშვებთ: you'll let me in here (polite)
- id: shemogviaret
  ka: შემოგვიარეთ
  en: drop in on us (polite)
  usage: "A casual invitation. What is on offer takes -ზე: ყავაზე, for a coffee."
- id: shemodit
  ka: შემოდით
  en: come in (polite)
  usage: Said by someone who is already inside. A person outside would tell you შედით, "go in".
  forms:
    შემოდი: come in (familiar)
    შემოსვლამდე: before coming in
    შემოვა: he or she will come in
    შემოვიდე: (that) I come in
- id: shemovuarot
  ka: შემოვუაროთ
  en: let's go round it
  usage: "For skirting an obstacle, which ends in -ს: ტბას შემოვუაროთ (let's go round the lake)."
- id: chadit
  ka: ჩადით
  en: go down; get off (polite)
  usage: One verb covers going downhill, getting off a bus and reaching another town. In a crowded bus, ჩადიხართ? is a hint to let someone past.
  forms:
    ჩავიდე: (that) I go down, get off, get to
    ჩავიდეთ: (that) we go down
    ჩავდივარ: I'm getting off
    ჩადის: gets off; arrives; goes into
    ჩადიხართ: you're getting off (polite)
    ჩასვლა: getting off; to get off
    ჩასვლისას: on getting off
    ჩავა: it will get there
    ჩავალთ: we'll arrive, go down
    ჩახვიდეთ: that you get off (polite)
- id: chavdge
  ka: ჩავდგე
  en: (that) I get in line
  usage: "For joining a queue or a traffic lane, which takes -ში: რიგში, ზოლში."
- id: chamobrdzandit
  ka: ჩამობრძანდით
  en: please come down
  usage: The courteous version of ჩამოდით. It also invites someone to visit from another town or country.
- id: chamovedi
  ka: ჩამოვედი
  en: I arrived; I came down
  usage: The verb for arriving from another town or country, as well as for coming downstairs. Arriving from nearby is მოვედი.
  forms:
    ჩამოვიდა: it arrived
    ჩამოვდივარ: I'm coming down
    ჩამოდის: it comes down
    ჩამოსვლაში: with getting down
    ჩამოხვედით: you arrived (polite)
    ჩამოხვედი: you arrived (familiar)
    ჩამოხვალთ: you'll arrive; you'll come down (polite)
    ჩამოვალ: I'll come down, get out, arrive
    ჩამოვალთ: we'll come down, arrive
    ჩამოვა: it will arrive here
- id: tsavidet
  ka: წავიდეთ
  en: let's go
  usage: Here წა- stresses leaving or setting off; the present tense is მივდივართ. The past წავედი is also said at the moment of leaving, like "I'm off".
  forms:
    წავიდე: (that) I go
    წავიდა: it went; it's gone off
    წავედი: I'm off; I went
    წავედით: let's be off; we went
    წადი: go; go away (familiar)
    წადით: go (polite or plural)
    წასვლა: going, leaving; to go
    წასვლას: going (as the object)
    წასვლის: of leaving
    წასვლისას: on leaving
    წავალ: I'll go, leave
    წავალთ: we'll go, leave
    წახვიდეთ: that you go; (after არ) don't go, don't leave (polite)
    წახვალთ: you'll go; (after ნუ) don't go
    წასული: gone, away
- id: tsaiktse
  ka: წაიქცე
  en: (don't) fall over (familiar)
  usage: Follows არ in the warning called to children. It is for toppling from your feet, not for falling from a height.
- id: tsamobrdzandit
  ka: წამობრძანდით
  en: please come with me
  usage: The courteous version of წამოდით, said by someone about to lead the way.
- id: tsamogqvet
  ka: წამოგყვეთ
  en: (may) I come with you
  usage: '"With you" is the გ inside the verb, so no separate word is needed. To a friend, drop the final -თ.'
  forms:
    წამოგვყევით: come with us (polite)
- id: tsamodi
  ka: წამოდი
  en: come along (familiar)
  usage: Asks someone to set off with you, while მოდი calls them over. It is often clipped to წამო.
  forms:
    წამოვიდეთ: (that) we come along
    წამო: come on (familiar)
    წამოხვალ: you'll come along (familiar)
    წამოხვედით: you set out, came away (polite)
- id: tsamoviqvano
  ka: წამოვიყვანო
  en: (may) I bring someone along
  usage: For a friend, a child or a dog who comes with you. With უკან (back) the verb asks a driver for the return trip.
  forms:
    წამოგვიყვანთ: you'll bring us (polite)
