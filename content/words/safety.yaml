- id: advokati
  ka: ადვოკატი
  en: lawyer
  usage: One who represents or defends you. A legal professional in general is იურისტი.
- id: avaria
  ka: ავარია
  en: crash, accident
  usage: Mostly a road crash, but also a failure of the water or power supply. ავარიაში მოვყევი is "I was in a crash".
- id: akrdzaluli
  ka: აკრძალული
  en: forbidden
  usage: On signs the banned action comes first, as in მოწევა აკრძალულია, no smoking. In speech, people say არ შეიძლება.
  forms:
    აკრძალულია: it's forbidden
- id: amogiqvant
  ka: ამოგიყვანთ
  en: I'll pull you out
  usage: Here ამო- means up and out, as from a ditch. The verb works for a stuck car as well as a person.
- id: brigada
  ka: ბრიგადა
  en: crew; squad
  usage: The team sent out on a call, whether ambulance staff or repair workers.
- id: gaandzriot
  ka: გაანძრიოთ
  en: that you move (something; polite)
  usage: For shifting someone or something even slightly, and heard mostly after არ. To tell a person to keep still, say არ გაინძრეთ.
- id: gadavarda
  ka: გადავარდა
  en: fell off, fell over
  usage: Here გადა- shows a fall over an edge, and the place fallen from takes -დან. For someone who simply fell down, say დაეცა.
- id: gadarchena
  ka: გადარჩენა
  en: saving; survival
  usage: Saving from danger or loss, and also coming through alive. Saving money is დაზოგვა.
- id: gadaudebeli
  ka: გადაუდებელი
  en: urgent; emergency
  usage: Literally "not to be put off". In a hospital, look for the sign გადაუდებელი დახმარება.
- id: gamaupatiures
  ka: გამაუპატიურეს
  en: I was raped
  usage: The standard term, which police and doctors will understand at once. The noun is გაუპატიურება.
- id: gamoudzakhet
  ka: გამოუძახეთ
  en: call, send for (polite)
  usage: "With გამოუძახეთ and გამოვუძახო the service takes -ს (სასწრაფოს გამოუძახეთ); with გამოიძახეთ, გამომიძახეთ and გამოვიძახე it does not (ტაქსი გამომიძახეთ). The future needs -ს: პატრულს გამოვიძახებ."
  forms:
    გამოვუძახო: shall I call, send for
    გამომიძახეთ: call, order for me (polite)
    გამოვიძახე: I called, ordered
    გამოვიძახებ: I'll call, send for
    გამოიძახეთ: you ordered; call (polite)
    გამოძახება: calling out, sending for
- id: gamkurdes
  ka: გამქურდეს
  en: I've been robbed
  usage: Literally "they robbed me", from ქურდი (thief). It implies stealth; for a robbery by force say გამძარცვეს.
- id: davikarge
  ka: დავიკარგე
  en: I'm lost
  usage: Literally "I got lost", and only an ი away from დავკარგე, I lost something. Among friends, getting lost means falling out of touch.
  forms:
    დაიკარგა: got lost, is missing
    დაიკარგე: you disappeared (familiar)
    დაიკარგო: (that) you disappear (familiar)
    დამეკარგა: mine has gone missing
- id: daitsva
  ka: დაიწვა
  en: it burnt; it burnt out
  usage: Also said of a bulb or socket that has blown. For an injury, put the part of the body first, as in ხელი დავიწვი.
  forms:
    დავიწვი: I burnt (myself)
- id: damanebet
  ka: დამანებეთ
  en: leave me alone (polite)
  usage: Needs თავი beside it. თავი დამანებეთ is a firm rebuff even with its polite ending.
  forms:
    დაანებე: leave it, give it a rest (familiar)
    დამანებე: leave me alone (familiar)
- id: dameskhnen
  ka: დამესხნენ
  en: they attacked me (with თავს)
  usage: "Usually comes straight after თავს, a form of თავი (head). The noun joins the two parts: თავდასხმა, an attack."
- id: damekhmaret
  ka: დამეხმარეთ
  en: help me (polite)
  usage: The task takes -ში, as in ჩამოსვლაში დამეხმარეთ. The cry for help in danger is მიშველეთ.
  forms:
    დამეხმარებით: will you help me (polite)
    დაგეხმარო: shall I help you (familiar)
    დაგეხმაროთ: shall I help you (polite)
    დამეხმაროთ: (that) you help me (polite)
- id: damejakha
  ka: დამეჯახა
  en: it crashed into me
  usage: For a vehicle or a person running into someone. The one who is hit takes -ს, as in ძაღლს მანქანა დაეჯახა.
  forms:
    დაეჯახა: it hit him, her or it
    დამეჯახნენ: they crashed into me
- id: damtsavi
  ka: დამცავი
  en: protective
  usage: What it guards against goes first with -გან, as in მზისგან დამცავი (protecting from the sun).
- id: dashavda
  ka: დაშავდა
  en: was hurt, injured
  usage: For injury in an accident. It stays singular after a number, as in ორი ადამიანი დაშავდა.
  forms:
    დაშავებულა: has been hurt
- id: dashavebuli
  ka: დაშავებული
  en: injured; injured person
  usage: The word that emergency operators use for a casualty. A damaged thing is დაზიანებული.
- id: datsva-protection
  ka: დაცვა
  en: protection; security
  usage: On sun cream it is the protection factor. In a shop or a club it is what the security guards are called.
  forms:
    დაცვით: with protection
- id: dakhmareba
  ka: დახმარება
  en: help; assistance
  usage: First aid is პირველადი დახმარება, and the ambulance service is სასწრაფო დახმარება. It also means a welfare payment.
  forms:
    დახმარების: of help, of care
    დახმარებისთვის: for the help
- id: depibrilatori
  ka: დეფიბრილატორი
  en: defibrillator
  usage: A technical word that a passer-by may not know, so have someone ring 112 as well.
- id: vertmpreni
  ka: ვერტმფრენი
  en: helicopter
  usage: Its second half shares a root with ფრენა, flying. You may also hear the word შვეულმფრენი.
  forms:
    ვერტმფრენს: helicopter (as the object)
- id: videokontroli
  ka: ვიდეოკონტროლი
  en: CCTV, video surveillance
  usage: A word for warning signs. In conversation people speak of კამერები, the cameras.
- id: tavshesapari
  ka: თავშესაფარი
  en: shelter, refuge
  usage: A place of safety for people or animals. Without the შე it becomes თავსაფარი, a headscarf.
- id: tvitmkvleloba
  ka: თვითმკვლელობა
  en: suicide
  usage: Joins თვით, self, and მკვლელობა, killing. If a life is at risk, call 112.
  forms:
    თვითმკვლელობაზე: about suicide
- id: ikhrchoba
  ka: იხრჩობა
  en: is drowning; is choking
  usage: One verb for anyone who cannot get air. Add წყალში (in the water) to make clear that it is drowning.
- id: kvamli
  ka: კვამლი
  en: smoke
  usage: From a fire or a cigarette, and also called ბოლი. The act of smoking is მოწევა.
  forms:
    კვამლისგან: from the smoke
- id: mavitsroebs
  ka: მავიწროებს
  en: is harassing me
  usage: From ვიწრო (narrow), so literally "is hemming me in". Harassment is შევიწროება.
- id: mashveli
  ka: მაშველი
  en: rescuer, lifeguard
  usage: Has the same root as the cry მიშველეთ (help). The plural is the everyday name for the rescue service, reached on 112.
  forms:
    მაშველები: rescuers
    მაშველებს: to the rescuers
- id: mashveli-rgoli
  ka: მაშველი რგოლი
  en: lifebuoy
  usage: Literally "rescuer ring". By itself მაშველი is the lifeguard.
- id: memukrebian
  ka: მემუქრებიან
  en: they're threatening me
  usage: From მუქარა (threat). If one person is doing it, say მემუქრება.
- id: mekhandzre
  ka: მეხანძრე
  en: firefighter
  usage: Made from ხანძარი, a blaze, with the მე- and -ე that frame the names of many trades.
- id: mishvelet
  ka: მიშველეთ
  en: help, save me
  usage: The cry for real danger. For everyday help, say დამეხმარეთ.
- id: momatques
  ka: მომატყუეს
  en: they cheated me
  usage: Covers both lying and swindling, and is related to ტყუილი, a lie. The unnamed "they" does the job of an English passive.
- id: momklas
  ka: მომკლას
  en: (that) it kill me
  usage: After შეიძლება it means "could kill me", the bluntest way to explain an allergy. The second მ is "me".
- id: mompares
  ka: მომპარეს
  en: they stole from me
  usage: The usual way to report a theft by someone unknown. Name the thing first, with no need for "my".
- id: momqveba
  ka: მომყვება
  en: is following me
  usage: Of a friend it simply means that they are coming along with you. With ვიღაც (someone) it says that a stranger is behind you.
  forms:
    მომყვებით: you're following me (polite)
- id: momshordi
  ka: მომშორდი
  en: get away from me
  usage: Deliberately blunt, for someone who is pestering you. To several people, say მომშორდით.
- id: moqva
  ka: მოყვა
  en: got caught in
  usage: The mishap takes -ში, as in ზვავში (an avalanche) or ავარიაში (a crash).
- id: motsme
  ka: მოწმე
  en: witness
  usage: A witness to an accident, a signature or a marriage. The same root gives მოწმობა (certificate).
- id: mtsems
  ka: მცემს
  en: hits me, beats me
  usage: The present tense tells the police that it keeps happening. For one past attack, say მცემა.
- id: omi
  ka: ომი
  en: war
  usage: აგვისტოს ომი, "the August war", is the 2008 war with Russia. Peace is მშვიდობა.
  forms:
    ომზე: about the war
    ომში: in the war
- id: patruli
  ka: პატრული
  en: patrol police
  usage: The everyday name for the officers who come to road accidents and street incidents. Reach them on 112.
  forms:
    პატრულს: patrol police (as the object)
- id: politsia
  ka: პოლიცია
  en: police
  usage: Takes a singular verb, as in პოლიცია მოვიდა (the police have come). The number to ring is 112.
  forms:
    პოლიციას: police (as the object)
    პოლიციაში: to the police
    პოლიციის: of the police
- id: politsieli
  ka: პოლიციელი
  en: police officer
  usage: The same for either sex, so a woman officer is ქალი პოლიციელი.
  forms:
    პოლიციელთან: with a police officer
- id: posti
  ka: პოსტი
  en: post, checkpoint
  usage: A place where guards are stationed, or a post on social media. The post office is ფოსტა.
- id: saavario
  ka: საავარიო
  en: emergency (exit, service)
  usage: From ავარია (crash, breakdown). It describes exits and repair crews; an ambulance is სასწრაფო.
- id: samashvelo
  ka: სამაშველო
  en: rescue, life-saving
  usage: Goes before a noun, as in სამაშველო ჟილეტი (life jacket). The rescuer is a მაშველი.
- id: sastsrapo
  ka: სასწრაფო
  en: ambulance; urgent
  usage: Short for სასწრაფო დახმარება, urgent help. The number to ring is 112.
  forms:
    სასწრაფოს: ambulance (as the object)
- id: sastsrapod
  ka: სასწრაფოდ
  en: urgently
  usage: Says that something cannot wait. The similar სწრაფად only means quickly.
- id: sashishi
  ka: საშიში
  en: dangerous
  usage: From შიში (fear), so it also means scary. Whoever is at risk takes -თვის, as in ბავშვისთვის (for a child).
  forms:
    საშიშია: it's dangerous
- id: sashishroeba
  ka: საშიშროება
  en: danger, risk
  usage: The hazard goes first with -ის, as in ზვავის საშიშროება (avalanche risk). Warnings also use the shorter საფრთხე.
  forms:
    საშიშროებაა: there's a risk
- id: sakhandzro
  ka: სახანძრო
  en: fire brigade
  usage: From ხანძარი (a fire), and short for სახანძრო სამსახური, the fire service. It is reached on 112.
  forms:
    სახანძროს: the fire brigade (as the object)
- id: sakhandzro-mankana
  ka: სახანძრო მანქანა
  en: fire engine
  usage: The first word comes from ხანძარი, a blaze. The number to call for one is 112.
- id: usaprtkho
  ka: უსაფრთხო
  en: safe
  usage: Literally "without danger", from საფრთხე. A seat belt is უსაფრთხოების ღვედი.
  forms:
    უსაფრთხოა: it's safe
    უსაფრთხოდ: safe, safely
- id: prtkhilad
  ka: ფრთხილად
  en: careful, carefully
  usage: Called out alone it means "watch out!", and it heads warning signs. ფრთხილად იყავით is "be careful".
- id: kurdi
  ka: ქურდი
  en: thief
  usage: A pickpocket is ჯიბის ქურდი. Sound the დ clearly, because ქურთი means a Kurd.
- id: shevaparot
  ka: შევაფაროთ
  en: (where can we) shelter
  usage: "Goes with თავი, oneself. The noun joins the two: თავშესაფარი, a shelter."
- id: chaberet
  ka: ჩაბერეთ
  en: blow into it (polite)
  usage: What you hear at a breath test. Here ჩა- means "into".
- id: chavrchit
  ka: ჩავრჩით
  en: we got stranded
  usage: The verb of staying with ჩა- in front, for being unable to get out of a place. Wheels stuck in mud call for გავიჭედეთ.
- id: chapkhuti
  ka: ჩაფხუტი
  en: helmet
  usage: Like a hat, it is put on with დაიხურეთ, not with ჩაიცვით, which is for clothes and shoes.
- id: tsetskhlmakri
  ka: ცეცხლმაქრი
  en: fire extinguisher
  usage: Joins ცეცხლი, fire, to the root of ჩააქრეთ, "put it out".
- id: khandzari
  ka: ხანძარი
  en: fire; blaze
  usage: A fire that is out of control. The fire in a stove or at a camp is ცეცხლი.
  forms:
    ხანძარია: there's a fire
- id: jarima
  ka: ჯარიმა
  en: fine; penalty
  usage: An officer "writes out" a fine, with the verb გამოწერა. "I was fined" is დამაჯარიმეს.
