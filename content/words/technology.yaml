- id: abonenti
  ka: აბონენტი
  en: subscriber
  usage: A customer of a phone or utility company. You need the აბონენტის ნომერი to pay a bill.
  forms:
    აბონენტის: subscriber's
- id: adapteri
  ka: ადაპტერი
  en: adapter
  usage: Georgian sockets take European plugs with two round pins. A charger is დამტენი.
  forms:
    ადაპტერს: adapter (as the object)
- id: avkripo
  ka: ავკრიფო
  en: (that) I dial, type
  usage: The verb for picking fruit, with the prefix ა-. Recorded messages say აკრიფეთ, dial.
- id: avtvirto
  ka: ავტვირთო
  en: (may I) upload
  usage: Built like the English word, from ა-, up, and ტვირთი, load. The button is labelled ატვირთვა.
- id: aiponi
  ka: აიფონი
  en: iPhone
  usage: Spelt as it sounds, with ფ standing in for the f that Georgian lacks.
  forms:
    აიფონის: of, for an iPhone
- id: amomibechdet
  ka: ამომიბეჭდეთ
  en: print it for me (polite)
  usage: Here ამო- matches the "out" of "print out", and -მი- means "for me". With და- the verb is plain "print".
  forms:
    დაბეჭდეთ: print it (polite)
    დავბეჭდო: shall I print
- id: aparati
  ka: აპარატი
  en: machine, device
  usage: In the street it usually means a pay box, where you top up phones and cards and pay bills. A cash machine is ბანკომატი.
  forms:
    აპარატით: using the machine
- id: aparatura
  ka: აპარატურა
  en: equipment
  usage: A singular word for a set of electronic devices. One device is an აპარატი.
- id: aplikatsia
  ka: აპლიკაცია
  en: app
  usage: Usually said in full. An application that you hand in at an office is a განცხადება.
  forms:
    აპლიკაციაში: in the app
    აპლიკაციით: through the app
- id: balansi
  ka: ბალანსი
  en: balance; phone credit
  usage: 'Topping up is "filling" the balance: ბალანსის შევსება.'
  forms:
    ბალანსის: of the balance
- id: blitsi
  ka: ბლიცი
  en: flash (on a camera)
  usage: Only the photographic kind; a flash of lightning is ელვა. "Without flash" is ბლიცის გარეშე.
- id: bloki
  ka: ბლოკი
  en: block; lock
  usage: 'A block on a card or phone is "taken off": ბლოკის მოხსნა.'
  forms:
    ბლოკის: of the block
- id: gadavrto
  ka: გადავრთო
  en: (how do I) switch over
  usage: "For changing a language, mode or channel. What you switch to takes -ზე: ინგლისურზე."
- id: gadatvirtet
  ka: გადატვირთეთ
  en: restart (polite)
  usage: Literally "load over again", for phones, computers and routers. In menus look for გადატვირთვა.
  forms:
    გადავტვირთე: I restarted
- id: gadmogirekavt
  ka: გადმოგირეკავთ
  en: I'll call you back
  usage: Here გადმო- suggests a returned call, where დაგირეკავთ is simply "I'll call you". Drop the final თ for a friend.
- id: gaitisha
  ka: გაითიშა
  en: it got cut off
  usage: For calls, power, gas and the internet. გაგვეთიშა blames nobody, while გაგვითიშეს says that someone did it.
  forms:
    გაგვეთიშა: ours has been cut off
    გაგვითიშეს: they cut ours off
    გათიშოთ: (that) you hang up (polite)
    გათიშულია: it's off, disconnected
- id: gamiaktiuret
  ka: გამიაქტიურეთ
  en: activate it for me (polite)
  usage: Built on აქტიური (active), with -მი- meaning "for me". Use it for a SIM card or a data package.
- id: gamortet
  ka: გამორთეთ
  en: switch off (polite)
  usage: For engines, phones and anything electric. A tap is closed instead, with დაკეტეთ.
  forms:
    გამორთოთ: (that) you switch off
- id: gamortuli
  ka: გამორთული
  en: switched off
  usage: You hear it in the recorded message when a phone cannot be reached. The opposite is ჩართული.
  forms:
    გამორთულია: it's switched off
- id: ganbloket
  ka: განბლოკეთ
  en: unlock, unblock (polite)
  usage: For phones and bank cards, not doors. With და- in place of გან- it means the reverse, დაბლოკეთ (block).
- id: ganvaakhlo
  ka: განვაახლო
  en: should I renew, update
  usage: Built on ახალი (new). The button in an app reads განახლება.
- id: gigabaiti
  ka: გიგაბაიტი
  en: gigabyte
  usage: "Stays singular after a number: ათი გიგაბაიტი. Mobile data itself is simply called ინტერნეტი."
- id: glovo
  ka: გლოვო
  en: Glovo
  usage: A delivery app for meals and groceries. Its couriers often ring to ask for your entrance and floor.
  forms:
    გლოვოდან: from Glovo
- id: daaskaneret
  ka: დაასკანერეთ
  en: scan (polite)
  usage: Made from სკანერი, scanner, and used for both documents and QR codes.
  forms:
    დაასკანეროთ: (that) you scan
- id: daachiret
  ka: დააჭირეთ
  en: press (polite)
  usage: The button takes -ს, as in ღილაკს დააჭირეთ. It is used for tapping a screen too.
  forms:
    დავაჭირო: shall I press
- id: davteno
  ka: დავტენო
  en: (where can I) charge
  usage: For charging a battery, never for charging money. The same verb means to stuff something full or to load a gun.
  forms:
    იტენება: it's charging
- id: damireket
  ka: დამირეკეთ
  en: call me (polite)
  usage: For phoning or ringing a bell, never for calling out. A person takes -ს and a form with უ (მაშველებს დაურეკეთ), while an office takes -ში and a form without it (ბანკში დარეკეთ).
  forms:
    გირეკავთ: I'm calling you (polite)
    დაგვირეკეთ: call us (polite)
    დაგირეკავ: I'll call you (familiar)
    დაგირეკავთ: we'll, I'll call you
    დავრეკო: (may I) make a call
    დავურეკო: (should I) phone someone
    დამირეკე: call me (familiar)
    დამირეკეს: they called me
    დამირეკოს: let him or her call me
    დარეკეთ: call, ring (polite)
    დარეკვას: calling (as the object)
    დარეკოთ: (that) you call, ring
    დაურეკეთ: phone them (polite)
    ვრეკავ: I'm calling
- id: damijda
  ka: დამიჯდა
  en: my battery has died
  usage: Literally "it sat down on me". Name the phone or the battery before it, as in ტელეფონი დამიჯდა.
  forms:
    დამიჯდება: it will go flat on me
    მიჯდება: it's going flat on me
    ჯდება: it runs down
- id: damteni
  ka: დამტენი
  en: charger
  usage: "Name the device first with -ის: ტელეფონის დამტენი. It comes from დატენვა, charging."
  forms:
    დამტენს: charger (as the object)
- id: daukavshirdit
  ka: დაუკავშირდით
  en: contact (polite)
  usage: From კავშირი, connection. Whoever you contact, or the network you join, ends in -ს.
  forms:
    დაგიკავშირდებათ: will contact you (polite)
    ვუკავშირდები: I connect to
- id: droni
  ka: დრონი
  en: drone
  usage: 'Flying one is "letting it go": დრონის გაშვება.'
  forms:
    დრონის: of a drone
- id: ekrani
  ka: ეკრანი
  en: screen
  usage: For phones, cinemas and queue displays. A screen protector is ეკრანის დამცავი.
  forms:
    ეკრანზე: on the screen
- id: elementi
  ka: ელემენტი
  en: battery; element
  usage: The everyday word for the battery in a torch or a phone. A car's is აკუმულატორი.
  forms:
    ელემენტები: batteries
- id: elektronuli
  ka: ელექტრონული
  en: electronic, digital
  usage: Does the job of English e-, as in ელექტრონული ბილეთი, an e-ticket.
- id: vaipai
  ka: ვაიფაი
  en: Wi-Fi
  usage: Georgian has no letters for w or f, so ვ and ფ stand in. Signs usually keep the Latin spelling.
  forms:
    ვაიფაის: of the Wi-Fi
- id: video
  ka: ვიდეო
  en: video
  usage: 'A video is "taken" with the same verb as a photo: ვიდეო გადავიღო.'
- id: votsapi
  ka: ვოთსაპი
  en: WhatsApp
  usage: Georgian has no letter for w, so the name begins with ვ. Spellings vary, and many people type it in Latin letters.
  forms:
    ვოთსაპზე: on WhatsApp
- id: volti
  ka: ვოლტი
  en: Wolt
  usage: A food delivery app, spelt like the electrical volt. Do not mix it up with ბოლტი (Bolt).
  forms:
    ვოლტის: Wolt's
- id: zari
  ka: ზარი
  en: call; bell
  usage: A doorbell, a church bell or a phone call. Ringing any of them is დარეკვა.
  forms:
    ზარებიც: calls too
- id: instagrami
  ka: ინსტაგრამი
  en: Instagram
  usage: As in English, you are "on" it, with -ზე. Many small shops take their orders there.
  forms:
    ინსტაგრამზე: on Instagram
- id: interneti
  ka: ინტერნეტი
  en: internet, mobile data
  usage: The everyday word for data on a phone as well as a home connection. Doing something online is ინტერნეტით.
  forms:
    ინტერნეტით: online, by internet
    ინტერნეტის: of, for the internet
    ინტერნეტს: internet (as the object)
- id: ichers
  ka: იჭერს
  en: it gets a signal
  usage: Literally "it catches". No word for signal is needed, so არ იჭერს is a whole complaint.
- id: kabeli
  ka: კაბელი
  en: cable
  usage: The lead alone. The charger that it plugs into is დამტენი.
  forms:
    კაბელს: cable (as the object)
- id: kavshiri
  ka: კავშირი
  en: connection
  usage: On payment machines, მობილური კავშირი is the section for phone top-ups. It also means a union.
- id: kamera
  ka: კამერა
  en: camera
  usage: Covers security, speed and phone cameras. One made only for photographs is also a ფოტოაპარატი.
  forms:
    კამერას: camera (as the object)
    კამერები: cameras
- id: klaviatura
  ka: კლავიატურა
  en: keyboard
  usage: On the usual Georgian layout, Shift gives the extra letters, such as შ on S and ჩ on C.
- id: kodi
  ka: კოდი
  en: code
  usage: For doors, bank cards and text messages, often read out in pairs of digits. A password is პაროლი.
  forms:
    კოდია: the code is
- id: kompiuteri
  ka: კომპიუტერი
  en: computer
  usage: The "yu" sound is spelt with two vowels, იუ. Sitting at one is კომპიუტერთან.
- id: leptopi
  ka: ლეპტოპი
  en: laptop
  usage: The first vowel is e, not a. Shops also call it a ნოუთბუქი.
  forms:
    ლეპტოპით: with a laptop
- id: linki
  ka: ლინკი
  en: link
  usage: The spoken word for a web link. Websites themselves write ბმული.
- id: lokatsia
  ka: ლოკაცია
  en: location, map pin
  usage: The pin you share from a phone. A place in general is ადგილი.
- id: magti
  ka: მაგთი
  en: Magti (mobile network)
  usage: The everyday name of MagtiCom, which provides home internet as well as mobile service.
  forms:
    მაგთის: of Magti
- id: meili
  ka: მეილი
  en: email
  usage: The spoken word, while forms say ელექტრონული ფოსტა. Things are sent "onto" it, with -ზე.
  forms:
    მეილზე: by email
- id: mesiji
  ka: მესიჯი
  en: message, text
  usage: The casual word, taken from English. Banks and offices say შეტყობინება.
- id: mobiluri
  ka: მობილური
  en: mobile
  usage: As in British English, it can stand alone to mean a mobile phone.
- id: mogivida
  ka: მოგივიდა
  en: you received (familiar)
  usage: 'Literally "it came to you", so the message or code is the subject. Mishaps come too: შემთხვევით მომივიდა says you did not mean it.'
  forms:
    მოგივათ: you'll receive (polite)
    მომივიდა: it happened to me
- id: momtseret
  ka: მომწერეთ
  en: text, write to me (polite)
  usage: Covers texts, chat and email alike. To have something jotted down in front of you, say დამიწერეთ.
  forms:
    მომწერე: text me, write to me (familiar)
    მოგწერ: I'll text you (familiar)
    მოგწერთ: I'll text you (polite)
- id: onlain
  ka: ონლაინ
  en: online
  usage: Said much as in English, with no ending added. ინტერნეტით means the same.
- id: operatori
  ka: ოპერატორი
  en: operator; mobile network
  usage: Both the phone company and the person who answers a helpline or serves you at a bank desk.
- id: optikuri
  ka: ოპტიკური
  en: fibre-optic, optical
  usage: ოპტიკური ინტერნეტი is fibre broadband. A shop marked ოპტიკა is an optician's.
- id: paketi
  ka: პაკეტი
  en: package, bundle
  usage: With a phone company it is a bundle of data or minutes. A package in the post is ამანათი.
  forms:
    პაკეტები: packages
    პაკეტს: package (with "has" or "has expired")
- id: paroli
  ka: პაროლი
  en: password
  usage: For Wi-Fi and online accounts. The digits for a door or a card are a კოდი.
- id: printeri
  ka: პრინტერი
  en: printer
  usage: The machine has a borrowed name, but printing is the native ბეჭდვა.
- id: radio
  ka: რადიო
  en: radio
  usage: The first vowel is the a of "father". To hear something on the radio is to hear it "by" it, რადიოთი.
- id: routeri
  ka: როუტერი
  en: router
  usage: Borrowed from English, but with ო and უ sounded separately, making four syllables.
  forms:
    როუტერს: router (as the object)
- id: saabonento
  ka: სააბონენტო
  en: subscription (of a fee)
  usage: From აბონენტი (subscriber). სააბონენტო გადასახადი is the regular charge for a phone, internet or television service.
- id: saiti
  ka: საიტი
  en: website
  usage: From English "site". Its sharp ტ keeps it apart from საით, which way.
  forms:
    საიტზე: on the website
- id: selpi
  ka: სელფი
  en: Cellfie (mobile network)
  usage: In Georgian letters the network's name is spelt just like the word for a selfie.
- id: silkneti
  ka: სილქნეტი
  en: Silknet
  usage: A Georgian company that sells mobile service, home internet and television.
- id: sim
  ka: სიმ
  en: SIM
  usage: Used in სიმ ბარათი (SIM card), where only ბარათი takes endings.
- id: televizia
  ka: ტელევიზია
  en: television (service)
  usage: Broadcasting or a TV company. The set in your room is ტელევიზორი.
  forms:
    ტელევიზიის: of television
- id: televizori
  ka: ტელევიზორი
  en: television set
  usage: 'What is "on TV" in English is "in" it in Georgian: ტელევიზორში.'
- id: teleponi
  ka: ტელეფონი
  en: phone
  usage: What is stored on it is "in" it, ტელეფონში. A mobile is also called simply მობილური.
  forms:
    ტელეფონები: phones
    ტელეფონებს: phones (as the object)
    ტელეფონზე: on, to the phone
    ტელეფონით: by, with the phone
    ტელეფონის: of the phone
    ტელეფონს: phone (as the object)
    ტელეფონში: in, on the phone
- id: ulimito
  ka: ულიმიტო
  en: unlimited
  usage: ლიმიტი, limit, wrapped in უ- and -ო, "without". Phone companies use it for data and call bundles.
- id: paili
  ka: ფაილი
  en: file
  usage: A computer file, and at a copy shop also a clear plastic sleeve for papers.
- id: peisbuki
  ka: ფეისბუქი
  en: Facebook
  usage: Georgian has no f, so the name starts with a breathy p. Many small businesses have a page there instead of a website.
- id: kseli
  ka: ქსელი
  en: network
  usage: Covers Wi-Fi, mobile and social networks, and a chain of shops. It is also a spider's web.
  forms:
    ქსელს: network (as the object); to the network
- id: ghilaki
  ka: ღილაკი
  en: button (to press)
  usage: On a machine, a lift or a screen. A button on clothes is ღილი.
  forms:
    ღილაკს: button (as the object)
- id: qursasmeni
  ka: ყურსასმენი
  en: headphones
  usage: Joins ყური (ear) and სასმენი (for listening). It covers earbuds too, often as the plural ყურსასმენები.
- id: sheiqvanet
  ka: შეიყვანეთ
  en: enter, key in (polite)
  usage: Literally "lead in". It is the prompt for a code or a number on cash machines and payment terminals.
- id: shemoqvana
  ka: შემოყვანა
  en: bringing in; connecting
  usage: Used for running internet, gas or water into a home, and for bringing a person, an animal or a car into the country.
- id: shetqobineba
  ka: შეტყობინება
  en: message, notification
  usage: The standard word on phones and from offices. An SMS is in full მოკლე ტექსტური შეტყობინება.
  forms:
    შეტყობინებით: by message
- id: chartet
  ka: ჩართეთ
  en: switch on (polite)
  usage: For appliances, heating and services. Here ჩა- carries the sense of "on"; გამორთეთ is the opposite.
  forms:
    ჩართავთ: you'll switch on, connect
    ირთვება: it switches on
    ჩავრთო: (how do I) switch on
    ჩართულა: it has come on
- id: chati
  ka: ჩატი
  en: chat (online)
  usage: Only the written kind, in an app or a video call. Links are casually "thrown" into it with ჩააგდე.
  forms:
    ჩატში: in the chat
- id: chipi
  ka: ჩიპი
  en: chip; key fob
  usage: Both a pet's microchip and the fob that works a lift or an entrance door. Keep the ჩ breathy, as ჭიპი is the navel.
- id: tsimtsimebs
  ka: ციმციმებს
  en: it's flashing, twinkling
  usage: Said of an indicator light or a star. For a light that stays on, say ანთია.
- id: tsavshli
  ka: წავშლი
  en: I'll delete, erase
  usage: Used for files and photos as well as pencil marks. A rubber is საშლელი.
  forms:
    წაშალოთ: (that) you delete (polite)
- id: khazi
  ka: ხაზი
  en: line
  usage: A phone line, a metro line or a line on paper. A line of people waiting is რიგი.
  forms:
    ხაზზე: on, onto the line
    ხაზზეა: it's on the line
- id: khmovani
  ka: ხმოვანი
  en: voice note
  usage: Short for ხმოვანი შეტყობინება (voice message). In a language lesson it means a vowel.
  forms:
    ხმოვანს: a voice note (as the object)
