- id: aguri
  ka: აგური
  en: brick
  usage: A brick house is აგურის სახლი. In a pack of cards it is the suit of diamonds.
- id: amushavdeba
  ka: ამუშავდება
  en: it will start working
  usage: Related to მუშაობს (it works), with ა- marking the start. Said of machines and services, such as a lift after a power cut.
- id: asdzvra
  ka: ასძვრა
  en: it came off
  usage: For a layer that peels away, such as a sole or paint. The thing it came off takes -ს.
- id: aghdgeba
  ka: აღდგება
  en: it will be restored
  usage: The formal word in notices about water, gas or power. At home people just say მოვა, "it will come".
- id: baloni
  ka: ბალონი
  en: canister; cylinder
  usage: A pressurised container, as in გაზის ბალონი. A party balloon is ბუშტი.
- id: gadakhurda
  ka: გადახურდა
  en: it overheated
  usage: Said of engines and devices. Here გადა- means too much, like English "over-".
- id: gavkhvrito
  ka: გავხვრიტო
  en: that I drill through
  usage: Means making a hole right through something, with any tool. The same root gives ხვრელი (hole).
- id: gaicheda
  ka: გაიჭედა
  en: it's stuck; it got blocked
  usage: Serves for drains, locks and zips, and for people caught in a lift, mud or traffic.
  forms:
    გავიჭედე: I'm stuck
    გავიჭედეთ: we're stuck
    გაჭედილია: it's blocked
- id: gamipuchda
  ka: გამიფუჭდა
  en: it broke down on me
  usage: The -მი- shows that the thing is yours, so ჩემი is not needed. The same verb covers machines failing, food spoiling and weather turning.
  forms:
    ფუჭდება: it's going bad
- id: gamosatsvleli
  ka: გამოსაცვლელი
  en: needing replacement; spare
  usage: Literally "for changing". It describes both a worn-out part and the clothes that you bring to change into.
  forms:
    გამოსაცვლელია: it needs replacing
- id: gatekhili
  ka: გატეხილი
  en: broken
  usage: Physically cracked or smashed. A machine that has stopped working is გაფუჭებული.
  forms:
    გატეხილია: it's broken
- id: gatqda
  ka: გატყდა
  en: it broke, cracked
  usage: "Blames nobody: the thing itself is the subject. Add მი, as in გამიტყდა, when it was yours."
  forms:
    გამიტყდა: broke (something of mine)
    გატყდება: it will break
- id: gapuchebuli
  ka: გაფუჭებული
  en: broken, faulty; spoiled
  usage: For a device that no longer works or food that has gone off. Something snapped or smashed is გატეხილი.
  forms:
    გაფუჭებულია: it's broken; it's gone off
- id: gaqvaniloba
  ka: გაყვანილობა
  en: wiring; pipework
  usage: Whatever is laid through the walls. To be exact, say ელექტროგაყვანილობა for wires and წყალგაყვანილობა for plumbing.
- id: gegmuri
  ka: გეგმური
  en: planned, scheduled
  usage: Notices of water and power cuts speak of გეგმური სამუშაოები, planned works.
- id: davbero
  ka: დავბერო
  en: (that) I pump up
  usage: For tyres, balls and balloons. It shares its root with უბერავს (it's blowing).
- id: dazianeba
  ka: დაზიანება
  en: damage, fault
  usage: From ზიანი, harm. Utility companies use it for a breakdown and doctors for an injury.
  forms:
    დაზიანებაა: there's a fault
- id: dazianebuli
  ka: დაზიანებული
  en: damaged
  usage: For something torn, dented or scratched. A machine that has stopped working is გაფუჭებული.
  forms:
    დაზიანებულია: it's damaged
- id: damagrdzelebeli
  ka: დამაგრძელებელი
  en: extension lead
  usage: Literally "lengthener", from გრძელი (long).
  forms:
    დამაგრძელებელს: extension lead (as the object)
- id: datsebeba
  ka: დაწებება
  en: gluing
  usage: From წებო (glue). Put შეიძლება after it to ask whether a thing can be stuck back together.
- id: deni
  ka: დენი
  en: electricity
  usage: Literally "current". In a power cut people more often talk of შუქი, the light.
  forms:
    დენის: of electricity
- id: domkrati
  ka: დომკრატი
  en: jack (for a car)
  usage: Borrowed from Russian, like many garage words. It means only the lifting tool.
- id: elektrikosi
  ka: ელექტრიკოსი
  en: electrician
  usage: Ends in -იკოსი like სანტექნიკოსი, plumber. Electricity itself is usually just დენი, current, or შუქი, light.
- id: toki
  ka: თოკი
  en: rope, line
  usage: Anything from a climbing rope to სარეცხის თოკი, the washing line.
  forms:
    თოკზე: on the line, rope
    თოკით: with a rope
- id: kauchi
  ka: კაუჭი
  en: hook
  usage: A bent piece of metal for catching or lifting. A hook for coats is usually a საკიდი.
- id: kvandzi
  ka: კვანძი
  en: knot
  usage: Also a node or a junction, such as a place where roads or railways meet.
- id: magniti
  ka: მაგნიტი
  en: magnet
  usage: The souvenir kind is მაცივრის მაგნიტი, a fridge magnet.
- id: makrateli
  ka: მაკრატელი
  en: scissors
  usage: One pair is singular, and in a vineyard it means secateurs. It drops its ე before -ით.
  forms:
    მაკრატელს: scissors, secateurs (as the object)
    მაკრატლით: with scissors
- id: masala
  ka: მასალა
  en: material
  usage: The singular covers all the supplies for a job. Cloth in particular is ქსოვილი.
  forms:
    მასალაა: the material is
- id: mili
  ka: მილი
  en: pipe
  usage: For water or gas. A tobacco pipe is ჩიბუხი.
  forms:
    მილიდან: from a pipe
- id: momtqda
  ka: მომტყდა
  en: broke off (something of mine)
  usage: For a whole part snapping off, such as a heel or a handle. With ფეხი or ხელი it means a broken bone.
- id: montazhi
  ka: მონტაჟი
  en: installation, assembly
  usage: For fitting equipment such as a boiler, an air conditioner or an internet line. It also means film editing.
- id: moshvebuli
  ka: მოშვებული
  en: loose, slack
  usage: For a strap, a rope or a screw that needs tightening. Of a tap it means left running.
  forms:
    მოშვებულია: it's loose
- id: natura
  ka: ნათურა
  en: light bulb
  usage: Also the small indicator light on a device. When a bulb blows, Georgians say it burnt out, ნათურა გადაიწვა.
- id: nakatsri
  ka: ნაკაწრი
  en: scratch
  usage: The mark left on paintwork, a screen or skin. A deeper wound is ჭრილობა.
- id: natsili
  ka: ნაწილი
  en: part
  usage: A part of anything, from a town to an engine. Spare parts are სათადარიგო ნაწილები.
- id: najakhi
  ka: ნაჯახი
  en: axe
  usage: The household axe for splitting firewood. Another word for an axe is ცული.
- id: nichabi
  ka: ნიჩაბი
  en: spade, shovel
  usage: Also an oar or a paddle, so you will hear it when rafting.
- id: zhonavs
  ka: ჟონავს
  en: it's leaking, seeping
  usage: Name the liquid or gas that is escaping, and add -იდან to its source, as in მილიდან წყალი ჟონავს.
- id: remonti
  ka: რემონტი
  en: renovation, repairs
  usage: Covers anything from repainting a room to refitting a whole flat. Mending one object is usually შეკეთება.
  forms:
    რემონტის: of repairs
    რემონტს: renovation (as the object)
- id: rozeti
  ka: როზეტი
  en: socket
  usage: The everyday word for a wall socket. Georgian ones take European plugs with two round pins.
- id: satadarigo
  ka: სათადარიგო
  en: spare, reserve
  usage: For something kept in case the first one fails, such as a tyre or a key. Spare parts are სათადარიგო ნაწილები.
- id: santeknikosi
  ka: სანტექნიკოსი
  en: plumber
  usage: Shortened from "sanitary technician". Like any tradesman, a plumber may simply be called ხელოსანი.
  forms:
    სანტექნიკოსს: plumber (as the object)
- id: sakhrakhnisi
  ka: სახრახნისი
  en: screwdriver
  usage: Built around ხრახნი, screw, with the სა- that marks what a thing is for.
- id: teknikosi
  ka: ტექნიკოსი
  en: technician
  usage: The engineer whom a company sends out. A tradesman you hire yourself is ხელოსანი.
- id: tumbo
  ka: ტუმბო
  en: pump
  usage: For tyres or water. The same word is commonly used for a bedside cabinet.
- id: parani
  ka: ფარანი
  en: torch, lantern
  usage: Loses its second ა in ფარნით, with a torch. A car's headlight is the shorter ფარი.
- id: karkhnuli
  ka: ქარხნული
  en: factory-made
  usage: From ქარხანა (factory). ქარხნული წუნი is a manufacturing fault, and ქარხნული ღვინო is commercial wine as opposed to home-made.
- id: ghebavt
  ka: ღებავთ
  en: you dye, paint (polite)
  usage: For colouring hair, walls or Easter eggs. Painting a picture is ხატვა.
  forms:
    შევღებავთ: we'll dye
    შეღებვა: dyeing, colouring
- id: sheketeba
  ka: შეკეთება
  en: repair, to fix
  usage: The broken thing takes its "of" form, as in მაცივრის შეკეთება. Doing up a flat is რემონტი.
  forms:
    შეაკეთებთ: you'll fix (polite)
    შეაკეთოთ: (that) you fix (polite)
- id: charcho
  ka: ჩარჩო
  en: frame
  usage: The frame of a pair of glasses, a picture or a window. Its ო never drops, so "of the frame" is just ჩარჩოს.
  forms:
    ჩარჩოს: of the frame
- id: chakuchi
  ka: ჩაქუჩი
  en: hammer
  usage: The nail it drives is a ლურსმანი. A sledgehammer is ურო.
- id: tserakvi
  ka: წერაქვი
  en: pickaxe
  usage: For digging hard ground. A mountaineer's ice axe is წერაყინი.
- id: tsvetavs
  ka: წვეთავს
  en: it's dripping
  usage: From წვეთი (a drop). A dripping tap is reported with ონკანი წვეთავს.
- id: chanchiki
  ka: ჭანჭიკი
  en: bolt (for a nut)
  usage: The nut that goes on it is a ქანჩი.
- id: khelosani
  ka: ხელოსანი
  en: repairman; craftsman
  usage: Anyone who fixes or builds by hand, from a cobbler to a mechanic. It drops its ა in ხელოსნის.
  forms:
    ხელოსანს: a repairman (as the object)
- id: khelsatsqo
  ka: ხელსაწყო
  en: tool
  usage: A hand tool or a measuring device. ინსტრუმენტი is also heard, and covers musical instruments too.
  forms:
    ხელსაწყოები: tools
- id: kherkhi
  ka: ხერხი
  en: saw
  usage: The same word means a method or a clever way of doing something.
