- id: adit
  ka: ადით
  en: go up (polite)
  usage: "The opening ა- means upwards, away from the speaker. What you climb usually takes -ზე: კიბეზე ადით."
  forms:
    ავა: it will get up there
    ადის: it goes up
    ავიდე: (that) I go up
    ასვლა: going up; to go up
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
  usage: The opening ამო- means up towards the speaker. The same verb is used of a stain coming out, or bread coming out of a clay oven.
  forms:
    ამოვა: it will come out, come up
    ამოვიდე: (that) I come up
- id: amoval
  ka: ამოვალ
  en: I'll come up
  usage: ამო- means upwards, towards the speaker or the listener. Going up anywhere else is ავალ.
- id: akhvalt
  ka: ახვალთ
  en: you'll go up (polite)
  usage: The ა- means upwards, on foot or by car. ვერ ახვალთ warns that you won't make it up.
- id: gaagrdzelet
  ka: გააგრძელეთ
  en: carry on, continue (polite)
  usage: Literally "lengthen", from გრძელი (long). With გზა it means to go on your way.
  forms:
    გავაგრძელებ: I'll carry on
    გავაგრძელო: (that) I carry on
- id: gadabrundit
  ka: გადაბრუნდით
  en: turn over (polite)
  usage: Heard on a massage slab or a doctor's couch. It asks you to roll over yourself, unlike გადააბრუნეთ.
- id: gadadit
  ka: გადადით
  en: cross; go across (polite)
  usage: The opening გადა- means "over", and what you cross takes -ზე. The same verb covers moving house and changing rooms or metro lines.
  forms:
    გადავიდე: (that) I cross, move over
    გადავიდეთ: (that) we cross
    გადავიდნენ: (that) they cross
    გადავედი: I moved; I crossed
    გადავდივარ: I'm crossing, moving, passing over
    გადასვლას: crossing (as the object)
    გადასვლაში: with crossing
- id: gadaval
  ka: გადავალ
  en: I'll cross
  usage: გადა- means across, and what you cross takes -ზე. It is also the verb for moving house.
- id: gadakhvalt
  ka: გადახვალთ
  en: you'll cross, go off (polite)
  usage: With -ზე it means crossing a street or a bridge, and with -დან leaving a road or a track.
- id: gadis
  ka: გადის
  en: leaves; goes out
  usage: The verb for departing buses and trains. It also says where a window faces and what is on at a theatre.
  forms:
    გავიდე: (that) I go out, get out to
    გავდივართ: we're leaving, going out
    გადით: go out; set off (polite or plural)
    გავიდნენ: (that) they get out
    გასვლა: going out; checking out
- id: gadmovide
  ka: გადმოვიდე
  en: (that) I get out
  usage: Literally to come across towards someone. It is used for stepping out of a car and for moving in to a new home.
  forms:
    გადმოდის: gets out (of a car)
    გადმოსვლა: moving in; coming over
- id: gaval
  ka: გავალ
  en: I'll go out
  usage: გა- means out and away, so drivers use this verb for setting off.
  forms:
    გავალთ: we'll leave, set off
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
  usage: For stopping at someone's place on the way, to visit or to collect them. Calling for a third person takes გა- in place of გამო-.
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
- id: gamoval
  ka: გამოვალ
  en: I'll come out
  usage: Say it to someone waiting outside, since the მო shows that you are heading their way.
- id: gamomqevit
  ka: გამომყევით
  en: follow me (polite)
  usage: The მ before ყ means "me". It is what you hear when someone would rather walk you there than explain the way.
- id: gamosula
  ka: გამოსულა
  en: has come out
  usage: The form used after ჯერ არ, not yet. For a plain "came out", say გამოვიდა.
- id: gamokhval
  ka: გამოხვალ
  en: you'll come out (familiar)
  usage: Also used for leaving home or work on your way to the speaker. "I'll come out" is გამოვალ.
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
- id: davbrundebi
  ka: დავბრუნდები
  en: I'll come back
  usage: Only for returning yourself. "I'll return it" is დავაბრუნებ.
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
- id: davskhdet
  ka: დავსხდეთ
  en: (may we) sit down
  usage: Sitting has one root for one person and another for several. On your own, ask შეიძლება დავჯდე?
- id: davjde
  ka: დავჯდე
  en: that I sit down
  usage: Also used for getting into a car. The most courteous way to offer a seat is დაბრძანდით.
  forms:
    დავჯდები: I'll sit
    დაჯექით: sit down, get in (polite)
- id: damkhvdeba
  ka: დამხვდება
  en: someone will meet me
  usage: For a person who is waiting when you arrive, as at an airport or a guesthouse.
  forms:
    მხვდებიან: they're meeting me
- id: darchit
  ka: დარჩით
  en: stay; you stayed (polite)
  usage: "The present has no და-: ვრჩები. The planned length of a stay takes -ით, as in ორი კვირით, for two weeks."
  forms:
    დარჩა: is left, remains
    დავრჩე: (may I) stay
    დარჩეთ: (that) you stay
    დარჩენა: staying, to stay
    ვრჩები: I'm staying
    რჩებით: you're staying (polite)
    დავრჩი: I stayed
- id: daskhedit
  ka: დასხედით
  en: sit down (to several)
  usage: Sitting has a separate root for more than one person. A driver uses it to tell passengers to get in.
- id: datsekit
  ka: დაწექით
  en: lie down (polite)
  usage: The part you lie on takes -ზე, as in ზურგზე (on your back). One letter separates it from დაჯექით (sit down).
- id: vdgavar
  ka: ვდგავარ
  en: I'm standing
  usage: 'Vehicles "stand" too, when parked or stuck in traffic. The past has a different stem: ვიდექი.'
  forms:
    დგას: stands; is parked
    დგახართ: you're standing (polite)
    ვიდექი: I was standing
    ვიდექით: we were standing, stuck
    დგომა: standing; parking
- id: vmogzaurob
  ka: ვმოგზაურობ
  en: I'm travelling
  usage: For touring and seeing places. Simply riding as a passenger is ვმგზავრობ.
  forms:
    ვმოგზაურობთ: we're travelling
- id: vmjdarvar
  ka: ვმჯდარვარ
  en: I have sat, ridden
  usage: The form of ვზივარ (I'm sitting) used after არასდროს (never). To sit on a horse is the everyday way to speak of riding one.
- id: zis
  ka: ზის
  en: is sitting
  usage: Describes someone already seated, and "I am sitting" is ვზივარ. To ask someone to sit down, say დაჯექით or დაბრძანდით.
- id: iaret
  ka: იარეთ
  en: go; keep going (polite)
  usage: About how you move rather than where you end up, on foot or by car. It pairs with პირდაპირ (straight on) and ნელა (slowly).
- id: irbinet
  ka: ირბინეთ
  en: run (polite)
  usage: This is the act of running itself. To tell someone to run away, say გაიქეცით.
- id: ijda
  ka: იჯდა
  en: he or she was sitting
  usage: Driving is sitting at the wheel, and riding is sitting on a horse. The present has a different root, ზის.
  forms:
    მჯდარხართ: you have sat, ridden (polite)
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
- id: mivalt
  ka: მივალთ
  en: we'll get there
  usage: მი- points to a place away from both speakers. If you are heading to the listener, say მოვალთ.
- id: mivaghtsev
  ka: მივაღწევ
  en: I'll reach, make it
  usage: Implies effort or doubt, unlike plain მივალ (I'll get there). The place reached takes -მდე.
- id: mivdivar
  ka: მივდივარ
  en: I'm going
  usage: On foot or by any transport. One vowel separates it from მოვდივარ, "I'm coming".
  forms:
    მივდივართ: we're going
    მიდის: goes; is going
    მიდიხართ: you're going, leaving (polite)
    მიდი: go on (familiar)
    მიდით: go (polite)
- id: miitsiet
  ka: მიიწიეთ
  en: move up (polite)
  usage: Asks someone to shift along a seat or a bus aisle. Sound the ი twice after the მ.
- id: mikhvalt
  ka: მიხვალთ
  en: you'll get there (polite)
  usage: The მი- points to a place away from the speaker. ახლოს ნუ მიხვალთ means "don't go near".
  forms:
    მიხვალ: you'll get there (familiar)
- id: mobruneba
  ka: მობრუნება
  en: turning round
  usage: What a driver does to face the other way. Turning left or right is მოხვევა.
- id: modi
  ka: მოდი
  en: come; come on (familiar)
  usage: The opening მო- means towards the speaker or listener. Before a "we" verb, მოდი and მოდით mean "let's".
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
- id: mova
  ka: მოვა
  en: he, she, it will come
  usage: The future of მოდის. Electricity and water also "come" when they are back after a cut.
- id: moval
  ka: მოვალ
  en: I'll come
  usage: ვერ მოვალ means that you can't come, while არ მოვალ is a refusal. The present is მოვდივარ.
  forms:
    მოვალთ: we'll come
    მოვლენ: they'll come
    მოსულა: has come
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
- id: mokhvalt
  ka: მოხვალთ
  en: you'll come (polite)
  usage: The მო- means towards the speaker. The answer is მოვალ (I'll come), without the ხ that marks "you".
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
- id: siaruli
  ka: სიარული
  en: walking; getting about
  usage: Covers driving around as well as walking. Add ფეხით to make it clear you mean on foot.
- id: shebrdzandit
  ka: შებრძანდით
  en: please go in
  usage: Said by someone who is outside with you. From inside, they would say შემობრძანდით.
- id: sheva
  ka: შევა
  en: he or she will go in
  usage: The შე- means "into", and the place takes -ში. It is also the verb for a child starting school.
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
- id: shemova
  ka: შემოვა
  en: he or she will come in
  usage: The მო shows movement towards you or the speaker. Without it, შევა means going into some other place.
- id: shemovuarot
  ka: შემოვუაროთ
  en: let's go round it
  usage: "For skirting an obstacle, which takes the dative: ტბას შემოვუაროთ (let's go round the lake)."
- id: shesvla
  ka: შესვლა
  en: entry; going in
  usage: The place entered takes -ში. It is also the word for logging in to an app.
  forms:
    შევიდე: (that) I go in
    შევდივარ: I go in; I log in
    შედით: go in (polite)
- id: shekhvalt
  ka: შეხვალთ
  en: you'll go in (polite)
  usage: The შე- means inwards, and the place takes -ში. ვერ შეხვალთ tells you that you can't go in.
  forms:
    შეხვიდეთ: that you go in; (after არ) don't go in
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
- id: chava
  ka: ჩავა
  en: it will get there
  usage: Literally "it will go down", but used for reaching any other town or country. Of a passenger it also means getting off.
- id: chavalt
  ka: ჩავალთ
  en: we'll arrive, go down
  usage: ჩა- means down, but it is also the usual prefix for reaching another town or village.
- id: chavdge
  ka: ჩავდგე
  en: (that) I get in line
  usage: "For joining a queue or a traffic lane, which takes -ში: რიგში, ზოლში."
- id: chamobrdzandit
  ka: ჩამობრძანდით
  en: please come down
  usage: The courteous version of ჩამოდით. It also invites someone to visit from another town or country.
- id: chamova
  ka: ჩამოვა
  en: it will arrive here
  usage: For a person or a thing coming from another town or country. Someone coming from across town is just მოვა.
- id: chamoval
  ka: ჩამოვალ
  en: I'll come down, arrive
  usage: One verb for coming downstairs, getting out of a vehicle and arriving from another town.
  forms:
    ჩამოვალთ: we'll come down, arrive
- id: chamovedi
  ka: ჩამოვედი
  en: I arrived; I came down
  usage: The verb for arriving from another town or country, as well as for coming downstairs. Arriving from nearby is მოვედი.
  forms:
    ჩამოვიდა: it arrived
    ჩამოვდივარ: I'm coming down
    ჩამოდის: it comes down
    ჩამოსვლაში: with getting down
- id: chamokhvedit
  ka: ჩამოხვედით
  en: you arrived (polite)
  usage: For arriving from another town or country. The same verb means coming downstairs.
  forms:
    ჩამოხვედი: you arrived (familiar)
    ჩამოხვალთ: you'll arrive; you'll come down (polite)
- id: tsaval
  ka: წავალ
  en: I'll go, leave
  usage: წა- stresses setting off. The present, "I'm going", looks quite different, მივდივარ.
  forms:
    წავალთ: we'll go, leave
- id: tsavidet
  ka: წავიდეთ
  en: let's go
  usage: The opening წა- stresses leaving or setting off; the present tense is მივდივართ. The past წავედი is also said at the moment of leaving, like "I'm off".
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
- id: tsaiktse
  ka: წაიქცე
  en: fall over (familiar)
  usage: Follows არ in the warning called to children. It is for toppling from your feet, not for falling from a height.
- id: tsamo
  ka: წამო
  en: come on (familiar)
  usage: A clipped form of წამოდი (come along), for friends and children only.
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
- id: tsamoviqvano
  ka: წამოვიყვანო
  en: (may) I bring someone along
  usage: For a friend, a child or a dog who comes with you. With უკან (back) the verb asks a driver for the return trip.
  forms:
    წამოგვიყვანთ: you'll bring us (polite)
- id: tsamokhval
  ka: წამოხვალ
  en: you'll come along (familiar)
  usage: The წამო- means setting off with or towards the speaker. As a question it is the usual way to invite a friend along.
  forms:
    წამოხვედით: you set out, came away (polite)
- id: tsasuli
  ka: წასული
  en: gone, away
  usage: Used with "to be". If someone is out or has left town, you will hear წასულია.
- id: tsakhvidet
  ka: წახვიდეთ
  en: that you go, leave (polite)
  usage: Follows უნდა for "you must go" and არ for "don't go". The plain command is წადით.
  forms:
    წახვალთ: you'll go; (after ნუ) don't go
