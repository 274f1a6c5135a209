- id: aravitari
  ka: არავითარი
  en: no, none whatever
  usage: An emphatic "no" before a noun. არავითარ შემთხვევაში, "in no case", is a very firm refusal.
  forms:
    არავითარ: no (before a noun in -ს, -ში, -ზე or -თან)
- id: aravin
  ka: არავინ
  en: nobody, no one
  usage: არა plus ვინ (who). When nobody is able to do something, it becomes ვერავინ.
  forms:
    არავის: nobody, anybody (as the object or the one who has)
- id: aranairi
  ka: არანაირი
  en: no kind of
  usage: The ending -ნაირი means "kind of", as in ყველანაირი (every kind of). The verb often takes არ as well.
- id: araperi
  ka: არაფერი
  en: nothing; (not) anything
  usage: It makes the verb negative by itself. It loses its ე in არაფრის, "of nothing", the usual reply to thanks.
  forms:
    არაფერია: there's nothing
    არაფერს: nothing (as the object)
    არაფრის: you're welcome (literally "of nothing")
- id: aseti
  ka: ასეთი
  en: such, like this
  usage: Handy when showing a shopkeeper a sample. It describes things, while ასე describes a way of doing something.
- id: asetive
  ka: ასეთივე
  en: just the same kind
  usage: ასეთი with -ვე, "the very same". It asks for a matching item, whereas იგივე can be the selfsame one.
- id: eg
  ka: ეგ
  en: that (near you)
  usage: For something by the listener, or something they have just said. It becomes მაგ before a noun outside the nominative, and takes endings when alone, as in მაგას.
  forms:
    მაგ: that (before a noun in -ს, -ის, -ით, -ად, -ში and the like)
    მაგას: that (as the object)
    ეგეც: that too
- id: ertmaneti
  ka: ერთმანეთი
  en: each other
  usage: Takes endings like an ordinary noun and stays the same for us, you and them.
  forms:
    ერთმანეთის: each other's
    ერთმანეთს: each other (as the object)
    ერთმანეთში: between ourselves, among one another
- id: es
  ka: ეს
  en: this; these
  usage: "Becomes ამ before a noun in any case but the nominative: ეს ქალაქი, but ამ ქალაქში."
  forms:
    ამ: this (before a noun in -ს, -ის, -ით, -ად, -ში and the like)
    ამაზე: on this; about this; to this
    ამას: this (as the object); to this
    ამაში: in this
    ამის: of this
- id: vin
  ka: ვინ
  en: who
  usage: Stands right before the verb. Whom is ვის and whose is ვისი.
  forms:
    ვის: whom, to whom; whose
    ვისთვის: for whom
- id: vinme
  ka: ვინმე
  en: anyone, someone
  usage: For questions and requests where any person will do. A particular but unknown someone is ვიღაც.
  forms:
    ვინმემ: anyone (as the one who knows or did it)
    ვინმეს: anyone, someone (as the object)
- id: vints
  ka: ვინც
  en: who, whoever
  usage: Adding -ც turns the question ვინ into a link, as in "those who". It never asks a question itself.
- id: visi
  ka: ვისი
  en: whose
  usage: Goes before the thing owned. When the noun comes first or is left out, ask ვისია.
  forms:
    ვისია: whose is it
- id: vighats
  ka: ვიღაც
  en: someone
  usage: A real person whom you can't name. For "anyone" in a question, use ვინმე.
- id: tavisi
  ka: თავისი
  en: his, her, its own
  usage: Points back to the one the sentence is about. For something belonging to another person, use მისი.
- id: tviton
  ka: თვითონ
  en: myself, yourself, itself
  usage: One form for every person, stressing who does the thing. For "myself" as an object, Georgian uses თავი.
- id: tkven
  ka: თქვენ
  en: you (polite or plural)
  usage: For a stranger, an elder or more than one person. When it is the subject, the verb ends in -თ.
  forms:
    თქვენზე: about you
    თქვენთან: with you; at your place; where you live
    თქვენთვის: for you
    თქვენთვისაა: it's for you; they're for you
    თქვენც: you too
- id: tkveni
  ka: თქვენი
  en: your (polite or plural)
  usage: 'Becomes თქვენს before a noun in the dative: თქვენს ოჯახს. The plural თქვენები means "your family".'
  forms:
    თქვენია: it's yours
    თქვენს: your (before a noun in -ს, -ში, -ზე or -თან)
    თქვენებსაც: to your family too
- id: igive
  ka: იგივე
  en: same
  usage: "Becomes იმავე before a noun outside the nominative: იმავე დღეს (the same day)."
  forms:
    იმავე: the same (before a noun in -ს, -ის, -ით, -ად, -ში and the like)
    იგივეა: it's the same
- id: is
  ka: ის
  en: that; he, she, it
  usage: Points to something away from both speakers, and shows no gender. Before a noun outside the nominative it becomes იმ.
  forms:
    იმ: that (before a noun in -ს, -ის, -ით, -ად, -ში and the like)
- id: isini
  ka: ისინი
  en: they; them
  usage: Only the nominative looks like this. The other cases are built on მათ, or on იმათ, which points more firmly.
  forms:
    მათ: them; their
    იმათ: those, to those
- id: mati
  ka: მათი
  en: their
  usage: The plural partner of მისი, his or her. Without its last ი it is also the word for "them".
- id: me
  ka: მე
  en: I; me
  usage: The verb already shows who is speaking, so მე is mostly added for emphasis. Words such as "with" and "for" attach to the stem ჩემ.
  forms:
    მეც: I too; me too
    ჩემ: me (before a word such as "after")
    ჩემგან: from me
    ჩემთან: with me; at, to my place
    ჩემთვის: for me
    ჩემთვისაც: for me too
- id: misi
  ka: მისი
  en: his, her, its
  usage: Shows no gender. When the owner is the subject of the sentence, use თავისი instead.
- id: ra
  ka: რა
  en: what; how; come on (casual)
  usage: Becomes რას as the object of most present and future verbs, and asks "how much" in რა ღირს. It also opens exclamations, as in რა კარგია (how nice), and is tagged on for casual emphasis, as in კაი, რა (oh, come on).
  forms:
    რაზეა: what is it about
    რაზე: on what; to what
    რას: what (as the object)
    რით: with what; how
    რისგან: from what
    რისთვის: what for
    რისი: of what; what kind of
    რითი: with what, by what
- id: rava
  ka: რავა
  en: how (casual)
  usage: A western Georgian word for როგორ, used playfully among friends elsewhere too.
- id: ramdeni
  ka: რამდენი
  en: how many, how much
  usage: The noun after it stays singular, as in რამდენი დღე? (how many days?). How long is რამდენ ხანს.
  forms:
    რამდენ: how many, how much (before a noun in -ს, -ში, -ზე or -თან)
    რამდენად: for how much; to what degree
    რამდენია: how much is it
    რამდენის: of how much; how much worth
    რამდენს: how much (as the object)
    რამდენსაც: however much (as the object)
- id: ramdenjer
  ka: რამდენჯერ
  en: how many times
  usage: The answer ends in -ჯერ too, as in ორჯერ (twice), except for once, which is ერთხელ.
- id: rame
  ka: რამე
  en: anything, something
  usage: For questions and requests with nothing particular in mind. After a word of quantity it means things, as in ბევრი რამე.
  forms:
    რამეზე: on anything
    რამეს: something (as the object)
    რამეში: with, in anything
- id: ratom
  ka: რატომ
  en: why
  usage: The answer begins იმიტომ, რომ (because). To accept a suggestion, say რატომაც არა (why not).
- id: raghats
  ka: რაღაც
  en: something
  usage: A particular thing that you cannot or do not name. When anything will do, use რამე.
- id: rats
  ka: რაც
  en: what, that which; since
  usage: Joins two parts of a sentence and never asks a question by itself. After a length of time it means "since".
  forms:
    რასაც: that, which (as the object)
- id: rogor
  ka: როგორ
  en: how; what kind of
  usage: Before a verb it asks "how", and before a noun, as in როგორ მუსიკას, it is a form of როგორი (what kind of). როგორ არა, literally "how not", means "of course".
- id: rogori
  ka: როგორი
  en: what kind of
  usage: Asks for a description of a thing or person, while როგორ asks how something is done.
  forms:
    როგორია: what is it like
- id: rodis
  ka: როდის
  en: when
  usage: For questions, placed right before the verb. The "when" that joins two clauses is როცა.
  forms:
    როდისთვის: for when
    როდიდან: from when, since when
    როდემდე: until when, by when
- id: romeli
  ka: რომელი
  en: which
  usage: "Drops its ი before a noun in -ს, -ში, -ზე or -თან, but not in -ის or -ით. Clock time is asked with it too: რომელ საათზე, at what time."
  forms:
    რომელ: which (before a noun in -ს, -ში, -ზე or -მდე)
    რომელია: which one is
- id: romelime
  ka: რომელიმე
  en: any, one or other
  usage: რომელი plus -მე, the same ending that makes ვინმე, anyone, and რამე, anything.
- id: sad
  ka: სად
  en: where
  usage: Asks both "where" and "where to", and stands right before the verb. "Where from" is საიდან.
  forms:
    სადამდე: how far; up to where
- id: sadme
  ka: სადმე
  en: somewhere; anywhere
  usage: For questions and wishes, when any place will do. A particular place you cannot name is სადღაც.
- id: saidan
  ka: საიდან
  en: from where
  usage: The answer ends in -დან too, as in თბილისიდან. It stands directly before the verb.
- id: sait
  ka: საით
  en: which way
  usage: Asks for a direction, whereas სად asks for a place. The answer may be აქეთ, this way, or იქით, that way.
- id: skhva
  ka: სხვა
  en: other; another; different
  usage: Another in the sense of a different one, and often a tactful "wrong". For one more of the same, say კიდევ ერთი.
  forms:
    სხვამ: someone else (as the subject)
    სხვას: to, with anyone else
    სხვაში: for, into another
- id: skhvisi
  ka: სხვისი
  en: someone else's
  usage: Made from სხვა (other), and used like ჩემი or შენი before a noun.
- id: uchemod
  ka: უჩემოდ
  en: without me
  usage: ჩემი (my) inside the frame უ-…-ოდ. "Without you" is made the same way, უშენოდ or politely უთქვენოდ.
- id: uchvenod
  ka: უჩვენოდ
  en: without us
  usage: Says in one word what ჩვენ გარეშე says in two. Despite its look, it has nothing to do with მაჩვენეთ (show me).
- id: qvela
  ka: ყველა
  en: all, every; everyone
  usage: The noun after it stays singular, as in ყველა ოთახი (all the rooms). Mind the last vowel, since ყველი is cheese.
  forms:
    ყველანი: all of us, you or them
    ყველას: to everyone
- id: qvelaperi
  ka: ყველაფერი
  en: everything
  usage: Drops its last ე before -ის, as in მადლობა ყველაფრისთვის (thank you for everything). Its opposite is არაფერი.
  forms:
    ყველაფერს: everything (as the object)
    ყველაფრისთვის: for everything
- id: qovelive
  ka: ყოველივე
  en: all, everything
  usage: More formal than ყველაფერი, and met mostly in good wishes and toasts.
- id: shen
  ka: შენ
  en: you (familiar)
  usage: For one friend, relative or child. With an adult you have just met, use თქვენ.
  forms:
    შენთვისვე: for your own sake (familiar)
    შენით: of you (familiar, with "proud")
    შენთან: with you; at your place
    შენც: you too
    შენკენ: your way, towards you (familiar)
- id: sheni
  ka: შენი
  en: your (familiar)
  usage: Becomes შენს before a noun in -ს, -ში, -ზე or -თან, but not in -ის or -ით. In მესმის შენი (I understand you) it simply means "you".
  forms:
    შენს: your (before a noun in -ს, -ში, -ზე or -თან)
- id: chemi
  ka: ჩემი
  en: my; mine
  usage: 'With the words for parents and grandparents it joins on at the end: დედაჩემი, ბაბუაჩემი. In გესმით ჩემი? (can you hear me?) it simply means "me".'
  forms:
    ჩემია: it's mine
    ჩემმა: my (before a noun in -მა or -მ)
    ჩემო: my (addressing someone)
    ჩემს: my (before a noun in -ს, -ში, -ზე or -თან)
- id: chemit
  ka: ჩემით
  en: by myself
  usage: Means without anyone's help. For being without company, use მარტო.
- id: chven
  ka: ჩვენ
  en: we; us
  usage: The same word serves as subject and object. ჩვენთან can mean "at our house" or "in our country".
  forms:
    ჩვენთან: with us; where we live
    ჩვენთვის: for us
    ჩვენგან: from us
    ჩვენგანაა: it's from us
- id: chveni
  ka: ჩვენი
  en: our; ours
  usage: When hosts say ჩვენია of wine or cheese, they mean they made it themselves.
  forms:
    ჩვენია: it's ours; it's our own
    ჩვენს: our (before a noun in -ს, -ში, -ზე or -თან)
