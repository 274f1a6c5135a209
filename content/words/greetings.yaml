- id: aba
  ka: აბა
  en: well then; come on
  usage: Put before a command, it nudges someone to have a go. აბა რა means "of course", and აბა, ჰე is a casual goodbye.
- id: ai
  ka: აი
  en: here is; look
  usage: "Say it as you hand something over or point it out. No verb is needed: აი, გასაღები."
- id: alo
  ka: ალო
  en: hello (on the phone)
  usage: For answering a call or checking that the line is still open. Face to face, say გამარჯობა.
- id: ara
  ka: არა
  en: no; not
  usage: The answer on its own. Before a verb it shortens to არ, except in set phrases such as არა უშავს (never mind).
- id: astsorebs
  ka: ასწორებს
  en: that's great (slang)
  usage: Literally "it straightens" or "it corrects". As praise it is for friends only.
- id: aup
  ka: აუფ
  en: wow
  usage: A casual exclamation. Tone decides whether it shows delight or weary annoyance.
- id: baro
  ka: ბარო
  en: yo, hello (slang)
  usage: A street greeting between young friends. With anyone else, say გამარჯობა.
- id: batono
  ka: ბატონო
  en: sir; Mr; pardon?
  usage: Usually goes with a man's first name rather than his surname. Said as a question, it asks someone to repeat themselves.
- id: bodishi
  ka: ბოდიში
  en: sorry; apology
  usage: 'An apology is "paid": ბოდიშს გიხდით is the fuller, more formal version. To get attention, say უკაცრავად.'
  forms:
    ბოდიშს: apology (as the object)
- id: gaitsanit
  ka: გაიცანით
  en: meet; you met (polite)
  usage: For getting to know someone or something, and so the word that opens an introduction. Meeting up with a friend is შეხვედრა.
  forms:
    გაგიცანით: I met you (polite)
    გავიცანით: we met
    გაიცანი: meet (familiar)
    გაცნობა: getting to know; meeting
    გაცნობას: to getting acquainted
- id: gaikhare
  ka: გაიხარე
  en: bless you; thank you (familiar)
  usage: Literally "rejoice". A warm thanks or reply to thanks, with გაიხარეთ as the polite form.
- id: gamarjoba
  ka: გამარჯობა
  en: hello
  usage: Good at any hour, and related to გამარჯვება, victory. The traditional reply is გაგიმარჯოს.
- id: gauprtkhildi
  ka: გაუფრთხილდი
  en: take care of (familiar)
  usage: What is to be looked after takes -ს. With თავს, yourself, it is a warm way to say goodbye.
- id: genatsvale
  ka: გენაცვალე
  en: my dear
  usage: Literally an offer to take your place in any trouble. Older people say it freely, even to strangers.
  forms:
    გენაცვალოს: adores you (literally "may he or she take your place")
- id: gtkhovt
  ka: გთხოვთ
  en: please, I ask you
  usage: For earnest requests and announcements. When ordering or buying, say თუ შეიძლება instead.
- id: gilotsavt
  ka: გილოცავთ
  en: congratulations (polite)
  usage: Literally "I congratulate you", and also the way to wish someone a happy holiday. The occasion ends in -ს, as in ახალ წელს გილოცავთ (Happy New Year).
  forms:
    გილოცავ: congratulations (familiar)
    მოლოცვისთვის: for the congratulations
- id: gisurvebt
  ka: გისურვებთ
  en: I wish you (polite)
  usage: "The thing wished comes first and takes -ს: ბედნიერებას გისურვებთ, I wish you happiness."
  forms:
    გისურვებ: I wish you (familiar)
- id: gikhdit
  ka: გიხდით
  en: I offer you (polite)
  usage: Literally "I pay you". It makes the formal ბოდიშს გიხდით (I apologise) and მადლობას გიხდით (I thank you).
- id: gmadlobt
  ka: გმადლობთ
  en: thank you (polite)
  usage: A whole sentence, "I thank you", and a little more formal than მადლობა. To decline an offer, say არა, გმადლობთ.
- id: dabrdzandit
  ka: დაბრძანდით
  en: please sit down
  usage: More courteous than დაჯექით, and the word for offering your seat. A driver says it to mean "get in".
- id: diakh
  ka: დიახ
  en: yes (polite)
  usage: The most respectful of three words for yes. კი is neutral, and ჰო is for friends.
- id: droebit
  ka: დროებით
  en: bye for now; temporarily
  usage: As a goodbye it implies you will meet again soon. On a notice it says that a closure is not permanent.
- id: vaime
  ka: ვაიმე
  en: oh my, oh no
  usage: Literally "woe is me", but heard for surprise and delight as well as dismay.
- id: inebet
  ka: ინებეთ
  en: here you are (polite)
  usage: Said while handing something over. To a friend, აიღე (take it) is enough.
- id: itsotskhlet
  ka: იცოცხლეთ
  en: bless you (polite)
  usage: Literally "live". Said after a sneeze. The familiar form, იცოცხლე, is also an eager "you bet".
- id: kai
  ka: კაი
  en: OK (informal)
  usage: The clipped, spoken form of კარგი. Followed by რა, it turns into a protest, "oh, come on".
- id: ki-yes
  ka: კი
  en: yes
  usage: The everyday yes, between the respectful დიახ and the casual ჰო.
- id: madloba
  ka: მადლობა
  en: thank you; thanks
  usage: 'Strengthen it with დიდი (big), not ძალიან. What you are thankful for adds -თვის to its "of" form: მადლობა დახმარებისთვის.'
- id: mapatiet
  ka: მაპატიეთ
  en: forgive me, excuse me (polite)
  usage: More heartfelt than ბოდიში. The fault can stand before it with no word for "for", as in შეცდომები მაპატიეთ.
  forms:
    მაპატიე: forgive me (familiar)
- id: mobrdzandit
  ka: მობრძანდით
  en: please come; come in
  usage: The courteous version of მოდით, used to guests and customers. The formal welcome კეთილი იყოს თქვენი მობრძანება is literally "may your coming be good".
  forms:
    მობრძანება: coming, arrival (of a guest)
- id: mogesalmebit
  ka: მოგესალმებით
  en: greetings, hello (formal)
  usage: Literally "I greet you", from სალამი. It opens speeches, meetings and business messages.
- id: momikitkhet
  ka: მომიკითხეთ
  en: give my regards (polite)
  usage: Literally "ask after them for me". The people greeted keep their basic form, with no word for "to".
  forms:
    მომიკითხე: give my regards (familiar)
    მოგიკითხა: sends you regards (familiar)
    მოგიკითხეს: they send you regards
- id: mkvia
  ka: მქვია
  en: I am called
  usage: Comes straight after your first name. Georgian asks "what", not "how", so the question is რა გქვიათ.
  forms:
    გქვია: you are called (familiar)
    გქვიათ: you are called (polite)
    ჰქვია: he, she or it is called
    ჰქვიათ: they are called
    ერქვა: was called
- id: mshvidoba
  ka: მშვიდობა
  en: peace
  usage: Greetings are built on it, so დილა მშვიდობისა is "morning of peace". მშვიდობაში is said to someone who has bought or been given something new.
  forms:
    მშვიდობას: to peace; peace (as the object)
    მშვიდობაში: enjoy it (literally "in peace")
    მშვიდობის: of peace
    მშვიდობისა: of peace ("good" or "safe" in greetings)
- id: mshvidobit
  ka: მშვიდობით
  en: safely; goodbye
  usage: Literally "with peace". With a verb of travel it means safely; alone it is a farewell, more final than ნახვამდის.
- id: nakhvamdis
  ka: ნახვამდის
  en: goodbye
  usage: Literally "until seeing", and right for anyone. Friends often just say კარგად.
- id: ravi
  ka: რავი
  en: dunno
  usage: A clipped რა ვიცი, "what do I know". It is often just a spoken shrug at the start of an answer.
- id: salami
  ka: სალამი
  en: hi, hello
  usage: More casual than გამარჯობა, so keep it for friends and messages.
- id: siamovnebit
  ka: სიამოვნებით
  en: with pleasure
  usage: From სიამოვნება (pleasure). On its own it is a warm yes to an invitation or a request.
- id: tekhavs
  ka: ტეხავს
  en: what a drag (slang)
  usage: Literally "it breaks". Friends say it of anything annoying or embarrassing; keep it out of polite company.
- id: ukatsravad
  ka: უკაცრავად
  en: excuse me, sorry
  usage: For getting attention or squeezing past. For a real apology, ბოდიში is more usual.
- id: ushavs
  ka: უშავს
  en: it matters (in "never mind")
  usage: Used in set phrases, with არა in place of the usual არ. არა უშავს answers an apology, and can also mean "not bad".
  forms:
    მიშავს: is wrong with me (in "I'm not bad")
- id: qochagh
  ka: ყოჩაღ
  en: well done
  usage: Warm praise for a child or a friend. The adjective ყოჩაღი describes someone capable and plucky.
- id: shetsukhdebit
  ka: შეწუხდებით
  en: you'll trouble yourself (polite)
  usage: Mostly heard after ნუ, to wave away an offer politely. On getting a present people say რატომ შეწუხდით, "why did you go to the trouble?"
  forms:
    შეწუხდი: you went to trouble (familiar)
    შეწუხდით: you went to trouble (polite)
    წუხდები: you're troubling yourself (familiar)
    წუხდებით: you're troubling yourself (polite)
- id: shvrebi
  ka: შვრები
  en: you're doing (familiar)
  usage: Heard mostly in რას შვრები, a casual greeting between friends. The neutral verb for doing is აკეთებ.
- id: dzveleburad
  ka: ძველებურად
  en: as before; same as ever
  usage: Literally "in the old way". A stock answer when a friend asks how things are.
- id: tsarmatebebi
  ka: წარმატებები
  en: good luck
  usage: Literally "successes", the plural of წარმატება. It is also a friendly way to end a conversation.
- id: chirime
  ka: ჭირიმე
  en: dear (in a term of affection)
  usage: შენი ჭირიმე means roughly "may your troubles be mine". It shows affection, thanks or coaxing.
- id: he
  ka: ჰე
  en: hey; come on
  usage: აბა, ჰე is a breezy goodbye between friends, often answered with აბა, ჰო. It can also urge someone to get going.
- id: hei
  ka: ჰეი
  en: hey
  usage: A shout for someone far off. To a stranger nearby, say უკაცრავად.
- id: ho
  ka: ჰო
  en: yeah, yes
  usage: Often said and typed as ხო. Keep it for friends, and answer a stranger with კი or დიახ.
