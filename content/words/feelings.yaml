- id: azri
  ka: აზრი
  en: idea, opinion
  usage: ჩემი აზრით introduces an opinion. It also means sense, so აზრი არ აქვს is "there's no point".
  forms:
    აზრია: it's an idea
    აზრით: in (someone's) opinion
    აზრს: opinion (as the object)
- id: bedniereba
  ka: ბედნიერება
  en: happiness
  usage: "The standard thing to wish newlyweds: ბედნიერებას გისურვებთ."
  forms:
    ბედნიერებას: happiness (as the object)
- id: bednieri
  ka: ბედნიერი
  en: happy
  usage: From ბედი (fate, luck), and stronger than the English word. For "I'm glad", say მიხარია.
  forms:
    ბედნიერები: happy (of several people)
- id: brali
  ka: ბრალი
  en: fault; blame
  usage: ჩემი ბრალია means "it's my fault". It is never a fault in a machine.
- id: gabrazebuli
  ka: გაბრაზებული
  en: angry
  usage: "The person you are angry with takes -ზე: შენზე გაბრაზებული ვარ."
- id: gagvakharet
  ka: გაგვახარეთ
  en: you've made us happy (polite)
  usage: What hosts say to a guest who has come, or to a bringer of good news. For yourself alone, say გამახარეთ.
- id: gadavtsqvett
  ka: გადავწყვეტთ
  en: we'll decide
  usage: The ე of the root turns to ი in the past, გადავწყვიტეთ (we decided).
- id: gaighimet
  ka: გაიღიმეთ
  en: smile (polite command)
  usage: What a photographer says to a group. To a child or one friend, say გაიღიმე.
- id: gakotso
  ka: გაკოცო
  en: (that) I kiss you (familiar)
  usage: The გ at the start is the familiar "you". Friends and relatives end calls with გკოცნი, I kiss you.
- id: gatsukhebt
  ka: გაწუხებთ
  en: I bother you; bothers you (polite)
  usage: The form fits both "I" and "he, she, it". Doctors open with რა გაწუხებთ, "what is bothering you?"
  forms:
    შეგაწუხეთ: I or we have troubled you (polite)
    შემაწუხოთ: that you disturb me (polite)
- id: gerideba
  ka: გერიდება
  en: you feel shy (familiar)
  usage: The feeling of not wanting to impose. Hosts say it after ნუ to put a guest at ease, and the guest may answer მერიდება.
  forms:
    მოგერიდებათ: you'll feel shy; (don't) be shy (polite)
- id: getsqinot
  ka: გეწყინოთ
  en: that you take offence (polite)
  usage: არ გეწყინოთ softens a refusal or a frank remark. To a friend it is არ გეწყინოს.
  forms:
    გეწყინა: you were hurt, offended (familiar)
    მწყენია: I have taken offence
- id: davighale
  ka: დავიღალე
  en: I'm tired
  usage: A past tense, literally "I got tired", used for how you feel now. To ask someone politely, say დაიღალეთ.
- id: davshordet
  ka: დავშორდეთ
  en: let's break up, part
  usage: Built on შორს (far). The past, დავშორდით, is the everyday way to say that you have separated.
- id: damavitsqda
  ka: დამავიწყდა
  en: I've forgotten
  usage: With დამავიწყდა and დამავიწყდება the thing forgotten is the subject, as in "it slipped my mind"; with დავივიწყებთ it takes -ს. For an object left behind, people say დამრჩა.
  forms:
    დაგავიწყდით: you've forgotten us
    დამავიწყდება: I'll forget
    დავივიწყებთ: we'll forget
- id: damshvidda
  ka: დამშვიდდა
  en: he or she calmed down
  usage: From მშვიდი (calm), which is why the დ is doubled. To soothe someone, say დამშვიდდით.
- id: damtsqda
  ka: დამწყდა
  en: it broke (of my heart)
  usage: გული დამწყდა is milder than "heartbroken". It is the usual way to say that you are sorry or disappointed.
- id: dartsmunebuli
  ka: დარწმუნებული
  en: sure, convinced
  usage: Used with ვარ or ხართ and followed by რომ. It describes a person; for "sure!" as a reply say რა თქმა უნდა.
- id: dauvitsqari
  ka: დაუვიწყარი
  en: unforgettable
  usage: Has the root of დამავიწყდა (I forgot), with -უ- as the "un-". A good word for thanking a host.
- id: vamaqob
  ka: ვამაყობ
  en: I'm proud
  usage: What you are proud of ends in -ით, as in შენით ვამაყობ. The adjective is ამაყი.
- id: vapasebt
  ka: ვაფასებთ
  en: we appreciate
  usage: From ფასი, price, much like English "we value". Speaking for yourself, drop the final თ.
- id: vgrdznob
  ka: ვგრძნობ
  en: I feel
  usage: "To say how you feel, add თავს (myself) and an adverb: თავს კარგად ვგრძნობ. The command იგრძენით takes თავი instead. Without either it means sensing something."
  forms:
    იგრძენით: feel (polite)
- id: viziareb
  ka: ვიზიარებ
  en: I share; my condolences
  usage: Said alone to the bereaved, it is short for "I share your grief". It is also said of sharing an opinion, while გამიზიარებთ asks someone to share something with you.
  forms:
    გამიზიარებთ: you will share with me (polite)
- id: vitsi
  ka: ვიცი
  en: I know
  usage: For facts, languages and skills, so ცურვა ვიცი means "I can swim". Knowing a person is ვიცნობ.
  forms:
    იცი: you know; you know how to (familiar)
    იცით: you know; you know how to (polite)
    იცის: he or she knows
- id: vnerviulob
  ka: ვნერვიულობ
  en: I'm worried, nervous
  usage: Built on ნერვი (nerve). What you worry about takes -ზე, as in შენზე ვნერვიულობ (I'm worried about you).
  forms:
    ნერვიულობ: you worry (familiar)
- id: vpikrob
  ka: ვფიქრობ
  en: I think
  usage: What you think about takes -ზე, as in შენზე ვფიქრობ; მოვიფიქრებ can stand alone. For a guess, "I think so", people prefer მგონი.
  forms:
    დავფიქრდებით: we'll think about it
    მოვიფიქრებ: I'll think it over
    ფიქრობ: you think (familiar)
- id: vtsem
  ka: ვცემ
  en: I pay (respect)
  usage: Always keep პატივს before it to say "I respect". On its own the verb means "I beat".
- id: vtsukhvar
  ka: ვწუხვარ
  en: I'm sorry
  usage: Expresses sorrow or sympathy. To apologise for something you did, say ბოდიში.
- id: zrunva
  ka: ზრუნვა
  en: care, caring
  usage: The person cared for takes -ზე, as in ბავშვზე ზრუნვა, caring for a child.
  forms:
    ზრუნვას: care (as the object)
- id: imedi
  ka: იმედი
  en: hope
  usage: To "have someone's hope" is to count on them, as in შენი იმედი მაქვს. Open a sentence with იმედია for "I hope".
  forms:
    იმედია: I hope, hopefully
- id: itira
  ka: იტირა
  en: he or she cried
  usage: Only weeping, never shouting. The present is ტირის, is crying.
  forms:
    იტირებს: he or she will cry
- id: ketili
  ka: კეთილი
  en: kind, good
  usage: Opens the formal welcome კეთილი იყოს თქვენი მობრძანება, "may your coming be good". Alone it can mean "very well".
- id: kmaqopili
  ka: კმაყოფილი
  en: satisfied, content
  usage: Georgians "remain" satisfied, as in კმაყოფილი დავრჩი. What pleased you takes -ით.
- id: mainteresebs
  ka: მაინტერესებს
  en: I'm interested in
  usage: Literally "it interests me", so the thing keeps its basic form. Before a question it means "I wonder".
  forms:
    გაინტერესებს: you're interested in (familiar)
- id: manebivrebt
  ka: მანებივრებთ
  en: you're spoiling me (polite)
  usage: Spoiling in the sense of pampering only. It is a warm way to thank a host who keeps bringing more.
- id: marto
  ka: მარტო
  en: alone
  usage: 'In conversation it also means "only", like მხოლოდ: მარტო ეს, just this.'
  forms:
    მარტოდ: alone, lonely
- id: makhsendeba
  ka: მახსენდება
  en: comes to my mind
  usage: For a memory that returns by itself. Simply having something in your memory is მახსოვს.
  forms:
    გაგახსენდი: you thought of me (familiar)
    გამახსენდი: I thought of you (familiar)
- id: mgoni
  ka: მგონი
  en: I think; probably
  usage: "A clipped form of მგონია that softens a statement into a guess. For \"I don't think so\", use the full form: არა მგონია."
  forms:
    მგონია: I think
- id: mezareba
  ka: მეზარება
  en: I can't be bothered
  usage: Name the chore with a verbal noun, as in ადგომა მეზარება, I can't be bothered to get up.
- id: memakhsovreba
  ka: მემახსოვრება
  en: I'll remember
  usage: The future of მახსოვს (I remember). It is about keeping something in mind rather than calling it back.
- id: menatrebi
  ka: მენატრები
  en: I miss you (familiar)
  usage: The ending shows who is missed and the opening მ- who feels it. On meeting again, people use the past, მომენატრე.
  forms:
    მენატრება: I miss him, her, it
    მომენატრე: I've missed you (familiar)
- id: meshinia
  ka: მეშინია
  en: I'm afraid
  usage: What you fear goes before it with -ის, as in ძაღლის მეშინია (I'm afraid of the dog).
  forms:
    გეშინიათ: you're afraid (polite)
- id: mivechvie
  ka: მივეჩვიე
  en: I got used to
  usage: The thing you are used to ends in -ს, as in სიცხეს მივეჩვიე (I've got used to the heat).
- id: mizani
  ka: მიზანი
  en: purpose, aim
  usage: Drops its ა before -ის and -ით. Border officers ask რა მიზნით, for what purpose.
  forms:
    მიზნით: with the purpose
- id: miqvars
  ka: მიყვარს
  en: I love, like
  usage: Also the normal word for lasting likes, such as a food or a hobby, so არ მიყვარს is just "I don't like". For a first impression use მომწონს.
  forms:
    გვიყვარს: we love
    გიყვართ: you love, like (polite)
    მიყვარხარ: I love you (familiar)
- id: michirs
  ka: მიჭირს
  en: I find it hard
  usage: The activity is named with a noun, as in სუნთქვა მიჭირს. By itself it means that you are struggling, often for money.
  forms:
    უჭირს: he or she finds it hard
- id: mikharia
  ka: მიხარია
  en: I'm glad
  usage: Follow it with a noun or with რომ (that). On hearing good news Georgians use the past, გამიხარდა.
  forms:
    გამიხარდა: I was glad, it made me glad
- id: mkidia
  ka: მკიდია
  en: I don't give a damn
  usage: Coarse slang, literally "it hangs on me", for close friends only. The neutral phrase is ჩემთვის სულერთია.
- id: mogoneba
  ka: მოგონება
  en: memory, recollection
  usage: Something you look back on. The ability to remember is მეხსიერება, and the memory of the dead is ხსოვნა.
  forms:
    მოგონებებს: to memories
- id: momeshva
  ka: მომეშვა
  en: I feel relieved
  usage: Literally "it slackened for me". It usually follows გულზე (on the heart).
- id: momtsons
  ka: მომწონს
  en: I like
  usage: For what pleases you when you see or try it, and the thing liked takes no -ს. A lasting fondness is მიყვარს.
  forms:
    მოგეწონა: you liked (familiar)
    მოგეწონათ: you liked (polite)
    მოგეწონება: you'll like (familiar)
    მოგწონთ: you like (polite)
    მოგწონს: you like (familiar)
    მომწონხარ: I like you (familiar)
- id: motsqenili
  ka: მოწყენილი
  en: sad; bored
  usage: Low in spirits, whether from bad news or from having nothing to do. Someone who has taken offence is ნაწყენი.
- id: mtsiva
  ka: მცივა
  en: I'm cold
  usage: Feeling cold is a verb, so never say ცივი ვარ. To ask someone politely, say გცივათ.
- id: mtskhela
  ka: მცხელა
  en: I'm hot
  usage: The მ- stands for "me", so no ვარ is needed. Its opposite is მცივა (I'm cold).
- id: mtsukhareba
  ka: მწუხარება
  en: grief; sorrow
  usage: ვიზიარებ თქვენს მწუხარებას is the set condolence, often cut to just ვიზიარებ.
  forms:
    მწუხარებას: grief (as the object)
- id: otsneba
  ka: ოცნება
  en: dream, wish
  usage: Something you long for. A dream in your sleep is სიზმარი.
  forms:
    ოცნებებს: to dreams
- id: paemani
  ka: პაემანი
  en: date (romantic)
  usage: An ordinary meeting is შეხვედრა, and a date in the calendar is თარიღი.
  forms:
    პაემანია: it's a date
- id: pativi
  ka: პატივი
  en: honour, respect
  usage: To respect is to "give honour", so I respect you is პატივს გცემთ. The same expression is used of treating a guest well.
  forms:
    პატივია: it's an honour
    პატივს: respect (as the object)
- id: problema
  ka: პრობლემა
  en: problem
  usage: პრობლემა არ არის agrees to a request or waves away an apology, just as "no problem" does.
  forms:
    პრობლემაა: is the problem
- id: samtsukharod
  ka: სამწუხაროდ
  en: unfortunately
  usage: Softens a refusal as "I'm afraid" does in English. The opposite is საბედნიეროდ.
- id: saqvareli
  ka: საყვარელი
  en: favourite; sweet, dear
  usage: Safe before a noun or as an endearment. Used alone about an adult, ჩემი საყვარელი means a lover in an affair; a partner is შეყვარებული.
  forms:
    საყვარელო: darling (addressing someone)
- id: sigizhe
  ka: სიგიჟე
  en: madness
  usage: From გიჟი (mad). In casual speech სიგიჟეა can be delighted praise as well as disbelief.
  forms:
    სიგიჟეა: it's insane
- id: siqvaruli
  ka: სიყვარული
  en: love
  usage: Most feasts include a toast to it. სიყვარულით (with love) signs off a card or a letter.
  forms:
    სიყვარულზეა: it's about love
    სიყვარულს: to love
- id: sikharuli
  ka: სიხარული
  en: joy
  usage: სიხარულო is a common endearment for children, partners and friends.
  forms:
    სიხარულო: joy, darling (addressing someone)
    სიხარულს: joy (as the object)
- id: survili
  ka: სურვილი
  en: wish, desire
  usage: Related to გისურვებთ, I wish you. Cards and letters are signed საუკეთესო სურვილებით, with best wishes.
- id: ghimili
  ka: ღიმილი
  en: smile
  usage: It has the same -ილი ending as სიცილი (laughter) and ტირილი (crying).
- id: shevrigdet
  ka: შევრიგდეთ
  en: let's make up
  usage: Said after a quarrel, often with მოდი in front. With -ით instead, შევრიგდით, it means "we made up".
- id: shevtsdi
  ka: შევცდი
  en: I was wrong
  usage: Admits an error of judgement, where შემეშალა is a mere slip. Telling someone ცდები is blunt, so soften it with მგონი (I think).
  forms:
    ცდები: you're mistaken (familiar)
- id: shemaqvaret
  ka: შემაყვარეთ
  en: you made me love (polite)
  usage: The -ა- after შემ- adds the idea of causing it. What you came to love goes before it in its plain form.
- id: shemeshala
  ka: შემეშალა
  en: I got it wrong
  usage: For a slip or a mix-up. What you got wrong goes before it in its plain form, as in გზა შემეშალა (I took the wrong road).
  forms:
    შემეშლება: I'll get it wrong
- id: shemiqvardi
  ka: შემიყვარდი
  en: I've fallen in love with you
  usage: The final -ი points to the familiar "you". With -ა, შემიყვარდა, you have fallen for someone or something else, such as a city.
- id: shemogevle
  ka: შემოგევლე
  en: my darling
  usage: Roughly "may I circle round you", an offer to take your troubles on oneself. Older people say it to children and to anyone dear.
- id: chagekhuto
  ka: ჩაგეხუტო
  en: let me hug you (familiar)
  usage: Usually follows მოდი (come here). "Hug me" is ჩამეხუტე.
- id: chaipikre
  ka: ჩაიფიქრე
  en: make (a wish), think of
  usage: Literally "think inwards", keeping the wish or number to yourself. This is the familiar form; add თ to be polite.
- id: dzvirpasi
  ka: ძვირფასი
  en: dear; precious
  usage: ძვირი (expensive) joined to ფასი (price). It describes gems as well as people, and opens letters as ძვირფასო.
  forms:
    ძვირფასო: dear (addressing someone)
- id: tsqenineba
  ka: წყენინება
  en: offending; upsetting
  usage: The person offended goes first in the "of" or possessive form, so შენი წყენინება, literally "your offending", means offending you.
- id: khatri
  ka: ხათრი
  en: sake; regard
  usage: The regard that makes it hard to refuse someone. Hosts appeal to it with ჩემი ხათრით (for my sake).
  forms:
    ხათრით: for the sake of
- id: khasiati
  ka: ხასიათი
  en: mood; character
  usage: You are "on" a mood, as in კარგ ხასიათზე ვარ. With აქვს (has) it means someone's character.
  forms:
    ხასიათზე: in a mood
