- id: avigheb
  ka: ავიღებ
  en: I'll take, I'll get
  usage: For picking something up, choosing it in a shop or obtaining a document. To carry it away with you is წავიღებ.
  forms:
    ასაღებად: in order to collect
    აღება: taking; getting
    აიღეთ: take; get (polite)
    აგიღიათ: you have taken (polite)
    ამიღია: I have taken; I have received
    ავიღო: (may, must, if) I take; I get
    ავიღოთ: (must) we take
- id: aviqvano
  ka: ავიყვანო
  en: (may) I pick someone up
  usage: With ხელში (in the arms) it means holding a baby or a pet. An object is picked up with ავიღო.
  forms:
    აგიყვანთ: I'll or we'll take you up
- id: airchiet
  ka: აირჩიეთ
  en: choose; you chose (polite)
  usage: The usual prompt on cash machines and pay boxes. With მ added, ამირჩიეთ, you ask the seller to choose for you.
  forms:
    აგვირჩევია: we have chosen
    ავარჩევ: I'll pick out
    ავირჩიოთ: let's choose
    აირჩიე: choose (familiar)
    აირჩიოთ: (that) you choose
    ამირჩიეთ: pick out for me (polite)
- id: amogitant
  ka: ამოგიტანთ
  en: I'll bring up to you
  usage: Here ამო- means up towards the speaker or the listener, so it is what reception says about things for your room.
- id: amovigheb
  ka: ამოვიღებ
  en: I'll take out
  usage: Here ამო- means "up and out", as from a bag or a pocket. Dentists use the same verb for pulling a tooth.
  forms:
    ამოღება: taking out
    ამოვიღოთ: (must) we take out
- id: astsiet
  ka: ასწიეთ
  en: lift, raise (polite)
  usage: Here ა- means upwards. Winding a car window down again is ჩამოსწიეთ.
  forms:
    აწევაში: in, with lifting
- id: atana
  ka: ატანა
  en: carrying up
  usage: Here ა- marks upward movement. The word also means putting up with something.
  forms:
    ატანაში: with carrying up
- id: akhadet
  ka: ახადეთ
  en: lift open (polite)
  usage: For raising a lid or a cover, such as a car's bonnet. A door is opened with გააღეთ.
- id: akhlo-touch
  ka: ახლო
  en: that you touch (familiar)
  usage: Used with ხელი in ხელი არ ახლო (don't touch), or politely ხელი არ ახლოთ. It is spelt like the word for close.
- id: gaavset
  ka: გაავსეთ
  en: fill it up (polite)
  usage: For tanks, bottles and baskets. Filling in a form takes a different prefix, as in შეავსეთ.
  forms:
    ავავსოთ: (that) we fill up
    გამევსო: mine has filled up
- id: gaaukmet
  ka: გააუქმეთ
  en: cancel (polite)
  usage: To cancel a booking or an order, say ჯავშნის or შეკვეთის and add გაუქმება მინდა. გაუქმება is also the cancel button in apps.
  forms:
    გააუქმოთ: (don't) cancel (polite)
    გაუქმება: cancellation, cancelling
    გაუქმდა: it has been cancelled
- id: gaaghet
  ka: გააღეთ
  en: open (polite)
  usage: For doors, windows and your mouth. Bottles, parcels and bank accounts are opened with გახსენით.
  forms:
    აღებს: he or she opens
    გაგიღებთ: I'll open it for you
    გამიღეთ: open it for me (polite)
    გავაღო: (may) I open
    იღება: it opens
- id: gagvatanet
  ka: გაგვატანეთ
  en: give us to take away
  usage: Means sending something or someone off with a person. It is the usual polite way to have leftovers packed.
  forms:
    გაატანოთ: (that) you send off with someone
    გაგვატანთ: you'll give us to take along
    გამატანოთ: (that) you give me to take along
- id: gadaabrunet
  ka: გადააბრუნეთ
  en: turn someone, something over (polite)
  usage: Done to another person or a thing. Add გვერდზე for "onto the side".
- id: gadaatsodet
  ka: გადააწოდეთ
  en: pass it on (polite)
  usage: For handing something along to a third person, who takes -ს. To have it passed to you, say მომაწოდეთ.
- id: gadaetsit
  ka: გადაეცით
  en: pass on, hand over (polite)
  usage: Works for objects, messages and greetings. The person who is to get them ends in -ს, as in ოჯახს (to the family).
  forms:
    გადავცე: shall I pass on, hand over
    გადავცემ: I'll pass it on
- id: gadavamotsmeb
  ka: გადავამოწმებ
  en: I'll double-check
  usage: The გადა- adds the sense of checking again or confirming with someone. A first check is შევამოწმებ.
  forms:
    გადაამოწმეთ: double-check (polite)
- id: gadmoitanot
  ka: გადმოიტანოთ
  en: (that) you move over
  usage: Here გადმო- means across and towards the speaker. Moving something away to another place or date is გადაიტანოთ.
- id: gavaketeb
  ka: გავაკეთებ
  en: I'll do, make
  usage: Without გა- it is the present. The verb also covers cooking a dish, fixing a thing, and giving or having injections and operations.
  forms:
    ვაკეთებ: I'm doing
    აკეთებ: you do (familiar)
    აკეთებთ: you do, make (polite)
    აკეთებენ: they make, repair
    გააკეთებთ: you'll do (polite)
    გააკეთეთ: you made (polite)
    გაგიკეთებთ: we'll do for you (polite)
    გაგიკეთებიათ: you have had (an operation; polite)
    გავაკეთო: (that) I do
    გავიკეთე: I had (an operation, a treatment)
    გავუკეთებ: I'll do, give to him or her
    გავუკეთოთ: (that) we do for him or her
    გაკეთებული: made, done
    გამიკეთეთ: make for me, give me (polite)
    გასაკეთებელი: to be done
- id: gavastsoreb
  ka: გავასწორებ
  en: I'll correct, put right
  usage: From სწორი, straight or correct, so it covers fixing a mistake and adjusting something crooked.
  forms:
    გამისწორე: correct me (familiar)
    გამისწორეთ: adjust, correct for me (polite)
- id: gavtekhot
  ka: გავტეხოთ
  en: let's break, crack
  usage: For hard things such as eggs, nuts and plates; when a thing breaks by itself, the form is გატყდა. ენის გასატეხი, a tongue-breaker, is a tongue-twister.
  forms:
    ტეხენ: they break
    გასატეხი: for breaking
- id: gaitane
  ka: გაიტანე
  en: take out (familiar)
  usage: 'For carrying things out of a room or a country. In football a goal is "taken out" too: გოლი გაიტანა.'
  forms:
    გაიტანა: he or she scored; took out
    გატანა: taking out
    გატანას: taking out (with "needs")
- id: gamitsvlit
  ka: გამიცვლით
  en: you'll swap with me (polite)
  usage: Each side gets what the other had, as with seats. With an extra მო, გამომიცვლით asks for a replacement.
- id: gamovtove
  ka: გამოვტოვე
  en: I missed, skipped
  usage: Literally "I left out", for a turn, a lesson or a dose. Missing a train is said with დამაგვიანდა.
  forms:
    გამოვტოვებ: I'll skip
- id: gamomde
  ka: გამომდე
  en: hook it through mine (familiar)
  usage: With ხელი (hand, arm) it asks someone to link arms with you, as when drinking vakhtanguri.
- id: gamomitsvalet
  ka: გამომიცვალეთ
  en: replace it for me (polite)
  usage: For putting a fresh one in place of the old, whether a plate, a sheet, a nappy or a tyre. Changing money is გადაცვლა.
  forms:
    გამოვიცვალო: should I change (my own)
    გამოვუცვალო: (can) I change (a baby)
    გამომიცვალოთ: (could) you replace it for me
    გამოცვალეთ: change, replace (polite)
    გამოგიცვლით: I'll replace it for you
    გამომიცვლით: you'll replace it for me (polite)
    გამოცვლაში: with changing
- id: gamostsiet
  ka: გამოსწიეთ
  en: pull (polite)
  usage: Seen on doors, with მიაწექით (push) on the other side. The გამო- means out and towards you.
- id: gastsevt
  ka: გასწევთ
  en: you'll move it aside (polite)
  usage: For shifting a car or a chair out of the way. To ask a person to move over, say ხომ ვერ გაიწევთ?
- id: gashalet
  ka: გაშალეთ
  en: spread out, unfold (polite)
  usage: One verb for pitching a tent, opening an umbrella and stretching out your arms. With სუფრა (სუფრას in the future) it means laying the table.
  forms:
    გავშალო: shall I lay (the table)
    გავშალოთ: (may) we pitch, spread out
    გაშლაში: with laying (the table)
    გავშლი: I'll lay (the table)
- id: gakhsenit
  ka: გახსენით
  en: open (polite)
  usage: For bags, bottles, roads and bank accounts. Doors and windows usually take გააღეთ.
  forms:
    გამიხსენით: open it for me (polite)
    გაგიხსნით: I'll or we'll open for you
    გავხსნათ: let's open
    გაიხსნა: it opened, it has opened
    გახსნა: opening, to open
    გახსნიან: they'll open
    გახსნილია: it's open
- id: daadet
  ka: დაადეთ
  en: put it on; tap (polite)
  usage: For laying one thing on top of another, such as a card on a reader. The double ა sets it apart from დადეთ (put it down).
- id: daaparet
  ka: დააფარეთ
  en: cover, lay over (polite)
  usage: The blanket or lid is the direct object, and whoever or whatever lies under it takes -ს.
- id: daaqenet
  ka: დააყენეთ
  en: put, install (polite)
  usage: Literally "make it stand". It serves for fitting equipment, installing an app, setting an alarm and parking a car.
- id: dadet
  ka: დადეთ
  en: put it down (polite)
  usage: "The surface takes -ზე: სასწორზე დადეთ. To ask where something goes, say სად დავდო."
  forms:
    დავდო: shall I put
- id: davamato
  ka: დავამატო
  en: shall I add
  usage: From the same root as მეტი (more). Forms with უ, such as დაუმატეთ, mean adding to something already there.
  forms:
    დაგვიმატეთ: add for us (polite)
    დავამატებ: I'll add
    დავამატებთ: we'll add
    დავამატოთ: that we add; let's add
    დამამატე: add me (familiar)
    დამამატეთ: add me (polite)
    დაუმატეთ: add to it (polite)
    დაუმატოთ: add to it (polite, after "don't")
    ემატება: is added to it
    ვუმატებთ: we add to it
    დამატება: adding, addition
    დამატებული: added
    დამატებულია: it has been added
- id: davatsqo
  ka: დავაწყო
  en: shall I lay them
  usage: For putting down several things, while one thing takes დავდო. One vowel separates it from დავიწყო (shall I start).
- id: davdga
  ka: დავდგა
  en: (that) I set up
  usage: For things that stand upright, such as a tripod or a bottle. Things laid flat take დავდო.
- id: davkarge
  ka: დავკარგე
  en: I lost
  usage: The lost thing keeps its basic form, as in პასპორტი დავკარგე. Losing a game is წავაგე.
  forms:
    დავკარგეთ: we lost
    დაკარგა: he, she lost
    დაკარგოთ: (that) you lose (polite)
    დაკარგულ: lost (before a noun in -ს, -ში, -ზე or -თან)
- id: davkido
  ka: დავკიდო
  en: (that) I hang up
  usage: For coats and pictures, with the hook or wall taking -ზე. Your host may answer აქ დაკიდეთ, hang it here.
- id: davtovo
  ka: დავტოვო
  en: (shall I) leave
  usage: For leaving something on purpose; what you forgot is დამრჩა. დაიტოვეთ, leave it for yourself, means "keep it".
  forms:
    დაგვიტოვეთ: leave us, leave for us (polite)
    დავტოვებ: I'll leave it
    დავტოვოთ: let's leave; (may we) leave
    დაიტოვეთ: keep (polite)
    დატოვება: leaving, to leave
    დატოვებთ: you'll leave (polite)
    დატოვეთ: leave it (polite)
    დატოვოთ: (don't) leave (polite)
    დაუტოვეთ: leave it with someone (polite)
- id: daichiret
  ka: დაიჭირეთ
  en: hold; catch (polite)
  usage: One verb for keeping hold of something and for catching it. Do not confuse it with დააჭირეთ (press).
  forms:
    დაგიჭერთ: I'll hold it for you
- id: damibrunet
  ka: დამიბრუნეთ
  en: give me back (polite)
  usage: The -მი- means "to me", and with ფული the word asks for a refund. It is for returning a thing; "go back" is დაბრუნდით.
  forms:
    დამიბრუნებთ: you'll give me back (polite)
    დაგიბრუნებთ: I'll, we'll give you back
    დაგიბრუნდებათ: it will be returned to you
    დააბრუნეთ: bring it back (polite)
    აბრუნებთ: you're returning it (polite)
    აბრუნებს: it gives back
    დააბრუნოთ: (that) you return it
    ვაბრუნებ: I'm returning it
    დაბრუნება: returning; to return
- id: damivarda
  ka: დამივარდა
  en: I dropped; mine dropped
  usage: The thing that fell is the subject, so it always sounds accidental. It is also said of blood sugar and blood pressure.
  forms:
    დაგივარდათ: you've dropped (polite)
- id: damrcha
  ka: დამრჩა
  en: I left behind; have left
  usage: Literally "it stayed to me", for something forgotten or remaining. Leaving a thing on purpose is დავტოვე.
  forms:
    დაგვრჩა: we have left (remaining)
- id: daqrit
  ka: დაყრით
  en: you'll drop, scatter (polite)
  usage: After ნუ it becomes a ban, as on signs about ნაგავი (litter).
- id: dakhuret
  ka: დახურეთ
  en: close (polite)
  usage: For shutting a door, a window or a lid. Locking it is დაკეტეთ.
  forms:
    იხურება: it closes
- id: vabareb
  ka: ვაბარებ
  en: I'm handing in, checking in
  usage: For putting something into another's care, such as luggage at the airport. An exam is "handed in" too, so ჩავაბარე says that you passed.
  forms:
    აბარებთ: you're checking in (polite)
    ჩავაბარე: I passed (an exam)
- id: vagzavnit
  ka: ვაგზავნით
  en: we're sending
  usage: Works for people and vehicles as well as parcels. In the future and the simple past it gains გა- (away) or გამო- (this way).
  forms:
    გავგზავნოთ: (that) we send off
    გამოგგზავნათ: sent you here (polite)
    გამოვგზავნით: we'll send over
    გაგზავნა: sending, to send
    აგზავნით: you are sending (polite)
- id: vagrovebt
  ka: ვაგროვებთ
  en: we're collecting
  usage: For amassing money, points or stamps, not for collecting a parcel or a person. A loyalty card is დაგროვების ბარათი.
  forms:
    აგროვებს: collects, is collecting
    დაგროვება: collecting, saving up
    დაგროვების: for collecting (points)
- id: vetsdebi
  ka: ვეცდები
  en: I'll try, do my best
  usage: Promises an effort but not a result. A verb after it takes the same form as after უნდა, as in ვეცდები, მოვიდე (I'll try to come).
  forms:
    ვეცდებით: we'll try
- id: vedzeb
  ka: ვეძებ
  en: I'm looking for
  usage: No word for "for" is needed. The thing sought takes -ს in the present (სასტუმროს ვეძებ), but not in the command (სასტუმრო მოძებნეთ).
  forms:
    ეძებთ: you're looking for (polite)
    ვეძებთ: we're looking for
    მოძებნეთ: search, look for it (polite)
- id: vipove
  ka: ვიპოვე
  en: I found
  usage: The present has a different stem. Say ვერ ვპოულობ while you are still looking, and ვერ ვიპოვე when the search has failed.
  forms:
    გიპოვიათ: you have found (polite)
    ვიპოვით: we'll find
    ვუპოვე: I found on him, her
    იპოვეთ: you found (polite)
    ვპოულობ: I find
- id: visargeblo
  ka: ვისარგებლო
  en: (may I) use
  usage: "For making use of a facility or service, which takes -ით, or -თი after ო: ლიფტით, სამზარეულოთი."
  forms:
    ვსარგებლობ: I use
    ისარგებლეთ: you used; use (polite)
- id: iketeba
  ka: იკეტება
  en: it closes, locks
  usage: The verb for closing times, paired with იღება, it opens. The request დაკეტეთ often implies turning the key, unlike დახურეთ.
  forms:
    ვიკეტებით: we're closing
    ჩამეკეტა: it locked shut on me
    დაკეტეთ: close, lock (polite)
    დაკეტე: shut, lock (familiar)
    ვკეტავთ: we lock
    კეტავთ: you lock (polite)
    იკეტებით: you close (polite)
- id: iketseba
  ka: იკეცება
  en: it folds
  usage: The present tense here also means "can be folded". Only one letter separates it from იკეტება, it closes.
- id: ighebt
  ka: იღებთ
  en: you take, accept (polite)
  usage: Used for accepting payment, charging a fee and taking medicine. The thing taken ends in -ს, as in ბარათს იღებთ (do you take cards).
  forms:
    ვიღებ: I get, receive
    იღებს: it takes, accepts; he or she charges
- id: iqenebt
  ka: იყენებთ
  en: you use (polite)
  usage: "The thing used takes -ს in the present (ინჰალატორს ვიყენებ), but not with გამოიყენეთ, გამოვიყენო, გამომიყენებია or გამოიყენება: სუფთა დანა გამოიყენეთ."
  forms:
    გამოვიყენო: (may) I use
    გამოიყენება: it is used
    გამოიყენეთ: use (polite)
    გამომიყენებია: I have used
    ვიყენებ: I use
    ვიყენებთ: we use
- id: matkhovebt
  ka: მათხოვებთ
  en: you'll lend me (polite)
  usage: For things that will be handed back, which end in -ს. For money, ask მასესხებთ.
- id: miadet
  ka: მიადეთ
  en: hold it against; tap (polite)
  usage: The opening მი- means "up to". It is what you do with a card at a turnstile or on a bus.
  forms:
    მივადო: shall I tap, hold against
- id: miatsekit
  ka: მიაწექით
  en: push (polite)
  usage: The word on doors, meaning to put your weight against something. Pushing a button is დააჭირეთ.
  forms:
    მიაწვებით: you'll push (polite)
- id: mivigho
  ka: მივიღო
  en: (may) I get, receive, take
  usage: Follows როგორ or შეიძლება. Besides receiving things, the verb covers taking a shower or a medicine, and receiving a guest or a patient.
  forms:
    მივიღებ: I'll get
    მიიღებთ: you'll get (polite)
    მიმიღებთ: you'll see, receive me (polite)
    მიღება: receiving; collection
    მიიღეთ: take (polite)
    მიმიღეთ: you welcomed me (polite or plural)
    მიგიღიათ: you have had, taken (polite)
    მიმიღია: I have received
- id: miitan
  ka: მიიტან
  en: you'll take there (familiar)
  usage: Here მი- points away from the speaker. გულთან ახლოს ნუ მიიტან is literally "don't carry it close to your heart".
- id: mistsemt
  ka: მისცემთ
  en: you'll give someone (polite)
  usage: Here მი- points to a third person, while "you'll give me" is მომცემთ. ნუ მისცემთ means "don't give".
  forms:
    მივცე: (may, should) I give him or her
    მისცეთ: give him or her (polite, after არ or აღარ)
- id: mikhedavt
  ka: მიხედავთ
  en: you'll look after (polite)
  usage: For minding a child or a bag, or seeing to a problem. What is looked after takes -ს.
  forms:
    მივხედავ: I'll look after
- id: moakitkhet
  ka: მოაკითხეთ
  en: come for, collect (polite)
  usage: The person or thing collected ends in -ს. One vowel separates it from მოიკითხეთ, give regards.
  forms:
    მოვაკითხო: (that) I come for, collect
- id: mogekhmarot
  ka: მოგეხმაროთ
  en: shall I help you (polite)
  usage: Offers a hand with work that someone is already doing, which takes -ში. დაგეხმაროთ offers help of any kind.
- id: moechidet
  ka: მოეჭიდეთ
  en: hold on (polite)
  usage: For gripping a rail, a rope or a saddle, which takes -ს. It never means "wait".
- id: momashorot
  ka: მომაშოროთ
  en: (can) you remove from me
  usage: Follows შეგიძლიათ, for getting something unwanted off you. The direct request is მომაშორეთ.
- id: momatsodet
  ka: მომაწოდეთ
  en: pass me (polite)
  usage: For something within the other person's reach, as at table. If they must go and fetch it, say მომიტანეთ.
  forms:
    მოგაწოდოთ: shall I pass you
- id: mometsit
  ka: მომეცით
  en: give me; you gave me
  usage: The polite form, and the normal way to ask for something at a counter, where it does not sound rude. The question მომცემთ (will you give me) is softer still.
  forms:
    მოგცემთ: I'll or we'll give you
    მომცემთ: you'll give me (polite)
    მოგვცეს: may he give us
    მომეცი: give me (familiar)
    მოგეცით: I gave you (polite)
- id: momitanet
  ka: მომიტანეთ
  en: bring me (polite)
  usage: For things only. People and animals are brought with მოიყვანეთ.
  forms:
    მოგვიტანეთ: bring us (polite)
    მოგიტანა: he or she brought you (familiar)
    მოგიტანთ: I'll bring you
    მოგიტანოთ: (shall I) bring you
    მოვიტან: I'll bring, fetch
    მოვუტანე: I brought for him, her or them
    მოიტანეთ: bring (polite)
    მოიტანენ: they'll bring
    მოიტანეს: they brought
    მოიტანოს: (that) he or she bring
    მომიტანთ: you'll bring me (polite)
    მომიტანოთ: (that) you bring me
    მოტანა: bringing, delivering
- id: momkide
  ka: მომკიდე
  en: take hold of me (familiar)
  usage: Goes with ხელი, hand, and literally asks someone to put a hand on you. Add -თ to be polite.
  forms:
    მოგკიდოთ: (that) I take hold of you (polite)
- id: mokachet
  ka: მოქაჩეთ
  en: pull (polite)
  usage: Here მო- means towards yourself. It suggests a firm tug on a rope, a rein or a handle.
- id: mokhsna
  ka: მოხსნა
  en: removing; lifting
  usage: For taking off something fastened or imposed, such as a bandage or a block on a card.
- id: stsadet
  ka: სცადეთ
  en: try (polite)
  usage: For having a go at doing something. Trying food is გასინჯეთ, and trying on clothes is მოიზომეთ.
  forms:
    ვცადოთ: let's try
    მიცდია: I have tried
- id: sheaertet
  ka: შეაერთეთ
  en: connect; plug in (polite)
  usage: Literally "make one". It serves for plugs and cables, and for pushing tables together.
  forms:
    შევაერთოთ: (that) we join together
- id: sheamotsmet
  ka: შეამოწმეთ
  en: check (polite)
  usage: Shares its root with მოწმე (witness). To have something of your own checked, say შემიმოწმეთ.
  forms:
    შეამოწმოთ: that you check (polite)
    შევამოწმო: should I check; that I check
    შემიმოწმეთ: check for me (polite)
    შესამოწმებლად: to be checked, for checking
    შემოწმება: check; test
- id: shede
  ka: შედე
  en: put it inside (familiar)
  usage: For a fridge, oven or cupboard, where things go in from the side. For a bag or a box, use ჩადე.
  forms:
    შევდო: (that) I put inside
- id: sheekhebit
  ka: შეეხებით
  en: you'll touch (polite)
  usage: Mostly met after ნუ, as "do not touch". The thing touched takes -ს.
  forms:
    მეხებით: you're touching me; (after ნუ) don't touch me
- id: shevtsvalo
  ka: შევცვალო
  en: (can) I change, alter
  usage: For making something different, such as a date, a password or a plan. To say only that a thing has changed, use შეიცვალა.
  forms:
    შევცვალოთ: let's change
    შეიცვალა: it has changed
    იცვლება: it changes
    შეიცვლება: it will change
    შეცვლა: changing
    შეცვლილხარ: you have changed (familiar)
- id: sheikarit
  ka: შეიკარით
  en: fasten, tie (polite)
  usage: For doing up your own belt, buttons or laces. Florists use the same verb for tying a bouquet.
  forms:
    შემიკარით: tie, make up for me (polite)
    შეგიკრათ: shall I tie for you (polite)
    იკვრება: it fastens
- id: sheinakhet
  ka: შეინახეთ
  en: keep, put away (polite)
  usage: One verb for storing food, saving a number, holding a seat and keeping a fast. Do not confuse it with ნახეთ (look).
  forms:
    ინახავ: you keep (familiar)
    ინახავთ: you keep (polite)
    ინახება: it keeps, is stored
    შევინახო: should I keep, store
    შეინახე: put away, save (familiar)
    შეინახება: it will keep
    შემინახავთ: you'll keep for me (polite)
    შემინახეთ: keep for me (polite)
    შესანახი: for storing, storage
- id: shemovitan
  ka: შემოვიტან
  en: I'll bring in
  usage: Here შემო- means inwards, to where the speaker or the listener is. Carrying something into another room is შევიტან.
- id: chaagdet
  ka: ჩააგდეთ
  en: drop it in (polite)
  usage: For coins in a slot or paper in a bin. Friends also use it for sending a link or location in a chat.
  forms:
    ჩააგდე: drop it in (familiar)
    ჩამიგდე: drop me, send me (familiar)
    ჩააგდოთ: (that) you drop it in
- id: chaakret
  ka: ჩააქრეთ
  en: put out, extinguish (polite)
  usage: Used for a fire, a candle or a cigarette, and for electric light too, as in შუქი ჩააქრეთ.
  forms:
    ჩააქრე: put out, blow out (familiar)
- id: chagilaget
  ka: ჩაგილაგეთ
  en: I've packed for you (polite)
  usage: The verb for tidying with ჩა-, "into". Packing luggage is ბარგის ჩალაგება.
- id: chadet
  ka: ჩადეთ
  en: put it in (polite)
  usage: For putting something down into a bag, box or slot. At a stall, ჩამიდეთ asks the seller to add it to your bag.
  forms:
    ჩადებთ: you'll put in; (don't) put in
    ჩამიდეთ: put in for me (polite)
    ჩადოთ: (that) you put in
    ჩაუდოთ: (that) you put into their
- id: chamivarda
  ka: ჩამივარდა
  en: I dropped it into
  usage: 'The opening ჩა- means "down into", and the place takes -ში: წყალში ჩამივარდა.'
- id: chamiqaret
  ka: ჩამიყარეთ
  en: put in for me (polite)
  usage: For loose, dry things tipped into a bag or a glass, such as nuts, spices or sugar. Liquids take ჩამისხით.
  forms:
    ჩაგიყაროთ: shall I put in for you
    ჩამიყარეს: they put (something) in mine
    ჩაყარეთ: tip them in (polite)
- id: chamitsqvet
  ka: ჩამიწყვეთ
  en: pack them for me (polite)
  usage: For putting several things into a bag or box. For a single thing, say ჩამიდეთ.
- id: chamogitanet
  ka: ჩამოგიტანეთ
  en: I brought you (from afar)
  usage: Here ჩამო- shows that the thing came from another town or country. The present, as in ჩამოგაქვთ (you bring), shares its root with გაქვთ (you have).
  forms:
    ჩამოვიტანოთ: (that) we bring from elsewhere
    ჩამოტანა: shipping, bringing from abroad
    ჩამოგაქვთ: you bring in, import (polite)
- id: chautsevt
  ka: ჩაუწევთ
  en: you'll turn it down (polite)
  usage: The music or heating takes -ს. Turning it up is აუწევთ.
- id: tsaighet
  ka: წაიღეთ
  en: take it with you (polite)
  usage: For things only; people are taken with წაიყვანეთ. In a café, წასაღებად is all you need for "to take away".
  forms:
    წავიღებ: I'll take it away; I'll collect it
    წავიღებთ: we'll take it away
    წაიღებთ: you'll take it away; you'll collect it (polite)
    წასაღებად: to take away; in order to collect
    წავიღო: should I take it with me
    წაიღო: it carried away
    წაიღოს: (may) he or she collect it
- id: tsamovigho
  ka: წამოვიღო
  en: shall I bring along
  usage: Here წამო- means setting off towards the listener with something. For bringing a person, say წამოვიყვანო.
