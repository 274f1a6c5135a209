- id: ambavi
  ka: ამბავი
  en: news; story
  usage: Loses its second ა in ამბის and ამბები, and the ვ goes with it. The news on television is ახალი ამბები.
  forms:
    ამბავზე: about the news
- id: ambobt
  ka: ამბობთ
  en: you say (polite)
  usage: "რას ამბობთ is often an exclamation of surprise or protest rather than a question. The past uses another root: თქვით."
  forms:
    ვამბობთ: we say
    ამბობ: you say (familiar)
- id: amikhsenit
  ka: ამიხსენით
  en: explain to me (polite)
  usage: The root means to untie. With გა- in place of ა- it becomes გამიხსენით (open it for me).
  forms:
    ამიხსენი: explain to me (familiar)
- id: anbani
  ka: ანბანი
  en: alphabet
  usage: Named after its first two letters, ან and ბან. The modern Georgian one has 33 letters.
- id: aso
  ka: ასო
  en: letter (of the alphabet)
  usage: In a password, დიდი ასო is a capital and პატარა ასო lower case. A letter you post is წერილი.
  forms:
    ასოები: letters
    ასოებით: in letters
- id: atseria
  ka: აწერია
  en: it's written on it
  usage: For a price, name or label on the outside of something. The thing that bears the writing takes -ს.
- id: bgera
  ka: ბგერა
  en: sound (of speech)
  usage: A single sound of a language or of music. A voice or noise is ხმა, and a written letter is ასო.
  forms:
    ბგერებს: sounds (as the object)
- id: brdzanet
  ka: ბრძანეთ
  en: please speak; you said (polite)
  usage: Literally "command", a respectful way to refer to what another person says. რას ბრძანებთ waves away thanks or an apology.
  forms:
    ბრძანებთ: you say (very polite)
- id: gadavtargmni
  ka: გადავთარგმნი
  en: I'll translate
  usage: The language you translate into ends in -ად, as in ქართულად, and the one you start from in -იდან.
  forms:
    ითარგმნოს: (that) it be translated
    მითარგმნოთ: (that) you translate for me (polite)
- id: gavige
  ka: გავიგე
  en: I understood
  usage: Often used where English says "I understand", and also means "I heard". If you didn't catch something, say ვერ გავიგე.
  forms:
    გაიგეთ: you understood (polite)
- id: gaimeoret
  ka: გაიმეორეთ
  en: repeat (polite)
  usage: Built on მეორე (second). Said to a waiter, გაგვიმეორეთ orders the same again.
  forms:
    გაგვიმეორეთ: the same again for us (polite)
    გაიმეორე: repeat (familiar)
- id: gamagebine
  ka: გამაგებინე
  en: let me know (familiar)
  usage: Literally "make me understand". Add -თ for the polite form.
- id: gamaprtkhilet
  ka: გამაფრთხილეთ
  en: warn me, give me notice
  usage: Related to ფრთხილად, carefully. It often means no more than telling someone in advance.
  forms:
    გავაფრთხილებ: I'll warn
- id: gamoatskhades
  ka: გამოაცხადეს
  en: they announced
  usage: Used for loudspeakers at stations and for official news. The announcement itself is განცხადება.
- id: gamoitkmis
  ka: გამოითქმის
  en: is pronounced
  usage: Literally "is said out". Pronunciation is გამოთქმა.
- id: gamoiqurebi
  ka: გამოიყურები
  en: you look, appear (familiar)
  usage: Takes a word in -ად, so it is კარგად გამოიყურები, never კარგი. Add -თ to be polite.
  forms:
    გამოიყურებოდა: he or she looked
- id: gamochndeba
  ka: გამოჩნდება
  en: it will appear
  usage: For coming into view; what is already visible is ჩანს. Said alone, it means "we'll see".
  forms:
    გამოჩნდეს: let it be seen
- id: gasagebi
  ka: გასაგები
  en: clear, understandable
  usage: გასაგებია is the everyday "I see" or "got it". The opposite is გაუგებარი.
  forms:
    გასაგებია: I see; it's clear
- id: gatsqvetinebt
  ka: გაწყვეტინებთ
  en: I'm interrupting you (polite)
  usage: Literally "I am making you break off". Drop the final თ for a friend.
- id: getankhmebi
  ka: გეთანხმები
  en: I agree with you (familiar)
  usage: The გ at the start already means "with you". Add -თ for the polite გეთანხმებით.
  forms:
    დაგეთანხმები: I'll agree with you (familiar)
- id: getqvit
  ka: გეტყვით
  en: I'll tell you (polite)
  usage: The future of telling has its own root, unlike the request მითხარით. Singers also "tell" a voice part such as the bass.
  forms:
    მეტყვით: you'll tell me (polite)
- id: geubnebi
  ka: გეუბნები
  en: I'm telling you (familiar)
  usage: This root serves for the present. The future is გეტყვი and "I told you" is გითხარი.
  forms:
    მეუბნებით: you're telling me (polite)
- id: gisment
  ka: გისმენთ
  en: I'm listening (polite)
  usage: Literally "I listen to you", the usual way to answer the phone or greet a customer. What you listen to takes -ს.
  forms:
    ვუსმენ: I listen to
    მოვუსმენ: I'll listen to it
    უსმენ: you listen to (familiar)
    მოვუსმინოთ: let's listen to
    მომისმინე: listen to me (familiar)
    მოსმენა: listening, to listen
- id: giknevt
  ka: გიქნევთ
  en: I'm waving at you (polite)
  usage: Needs ხელს (hand) before it. With თავს (head) the same verb means nodding.
- id: daatseret
  ka: დააწერეთ
  en: write on it (polite)
  usage: The second ა means "on something", such as a cake or a parcel. Without it, დაწერეთ is just "write".
  forms:
    დავაწეროთ: shall we write on it
- id: dagalaparakebt
  ka: დაგალაპარაკებთ
  en: I'll put you on to
  usage: Literally "I'll have you speak to", said when handing over the phone. The person who takes it ends in -ს.
- id: dagpirdebit
  ka: დაგპირდებით
  en: I'll, we'll promise you
  usage: Heard mostly in ვერ დაგპირდებით (I can't promise). To make a promise, drop the და- and say გპირდებით.
- id: davelaparako
  ka: დაველაპარაკო
  en: (that) I speak to
  usage: It is how you ask for somebody on the phone. The person takes -ს (გიორგის დაველაპარაკო), but -თან before the noun დალაპარაკება.
  forms:
    დალაპარაკება: having a word, to speak
    მელაპარაკე: speak to me (familiar)
- id: davinakhe
  ka: დავინახე
  en: I saw, noticed
  usage: For catching sight of something. Seeing a film or a friend is ვნახე, without და-.
- id: davqnoso
  ka: დავყნოსო
  en: (may) I smell, sniff
  usage: For sniffing something on purpose. To say that a thing smells, use სუნი აქვს, "it has a smell".
- id: damitseret
  ka: დამიწერეთ
  en: write down for me (polite)
  usage: The მი in the middle means "for me". Useful when a price or an address is said too fast.
  forms:
    დავწერ: I'll write
    დამიწერთ: will you write down for me
    დამიწეროთ: that you write down for me
    დაწერა: writing, to write
    დაწერეთ: write (polite)
- id: daudzakhet
  ka: დაუძახეთ
  en: call them over (polite)
  usage: Calling with your voice, not by phone, and the one called takes -ს. With a name, დამიძახეთ tells people what to call you.
  forms:
    დავუძახებ: I'll call someone over
    დამიძახე: call me (familiar)
    დამიძახეთ: call me (polite)
- id: vatvaliereb
  ka: ვათვალიერებ
  en: I'm looking round
  usage: Built on თვალი, eye. It covers both browsing in a shop and seeing the sights.
  forms:
    დაათვალიერეთ: have a look round (polite)
    დავათვალიეროთ: (that) we look round
- id: varchev
  ka: ვარჩევ
  en: I tell apart
  usage: With ვერ it says that you cannot make out sounds, letters or colours. In a shop it can mean "I'm choosing".
- id: vtkva
  ka: ვთქვა
  en: (that) I say
  usage: Follows უნდა or შეიძლება, while the present has another root, ვამბობ. A toast is "said", and რა თქმა უნდა means of course.
  forms:
    ვთქვი: I said
    თქვა: he, she said
    თქვი: say (familiar)
    თქვით: say, speak (polite)
    თქმა: saying
- id: vkhedav
  ka: ვხედავ
  en: I see
  usage: What you see takes -ს, and "I can't see" is ვერ ვხედავ. For "I see" meaning "understood", say გასაგებია.
  forms:
    გხედავთ: I see you (polite)
    ხედავთ: you see (polite)
- id: zmna
  ka: ზმნა
  en: verb
  usage: A single Georgian verb can hold both subject and object, as in გხედავ, I see you.
  forms:
    ზმნები: verbs
- id: tanakhma
  ka: თანახმა
  en: in agreement, consenting
  usage: Used with "to be" for accepting a proposal, which takes -ზე. To share someone's opinion, say გეთანხმებით.
- id: tema
  ka: თემა
  en: subject, theme
  usage: A topic of conversation, and ამ თემაზე is "on this subject". A school subject is საგანი.
  forms:
    თემაა: it's a subject
- id: tkvenobit
  ka: თქვენობით
  en: on formal terms
  usage: Describes calling someone თქვენ. The opposite, using შენ, is შენობით.
- id: ikitkhet
  ka: იკითხეთ
  en: ask (polite)
  usage: For asking questions, while asking a favour is გთხოვთ. This form names nobody, and "ask him" or "ask her" is ჰკითხეთ.
  forms:
    გკითხოთ: (that) I ask you (polite)
    ვიკითხო: (that) I ask
    ვკითხო: (that) I ask him or her
    მკითხეთ: ask me (polite)
    ჰკითხოთ: (that) you ask him or her (polite)
- id: inpormatsia
  ka: ინფორმაცია
  en: information
  usage: The sign over a help desk. An enquiry office or phone line may also be called ცნობარი.
- id: kamati
  ka: კამათი
  en: argument, arguing
  usage: A dispute over opinions, milder than ჩხუბი, a quarrel or fight.
- id: kitkhulob
  ka: კითხულობ
  en: you read (familiar)
  usage: In the present it looks the same as "you ask", and კითხვა also means a question. In commands, the future and the simple past, the prefix წა- marks reading.
  forms:
    კითხვა: reading
    კითხულობს: reads
    წაიკითხეთ: read (polite)
    წამიკითხოთ: (that) you read to me (polite)
- id: laparakobt
  ka: ლაპარაკობთ
  en: you speak (polite)
  usage: The language ends in -ად, as in ინგლისურად, and the subject talked about in -ზე.
  forms:
    ვლაპარაკობ: I speak, talk
    ლაპარაკობ: you speak (familiar)
    ლაპარაკობს: he, she speaks
    ლაპარაკი: speaking, talking
    ვილაპარაკებთ: we'll talk; (after ნუ) let's not talk
    ვილაპარაკოთ: let's talk; (that) we talk
- id: leksikoni
  ka: ლექსიკონი
  en: dictionary
  usage: The languages go in front, as in ქართულ-ინგლისური ლექსიკონი. A phrasebook is სასაუბრო.
- id: magaliti
  ka: მაგალითი
  en: example
  usage: '"For example" is მაგალითად.'
- id: martali
  ka: მართალი
  en: right, true
  usage: A person who is right is მართალი, while a correct answer or route is სწორი.
- id: machvenet
  ka: მაჩვენეთ
  en: show me (polite)
  usage: The first letters say who is shown, with მ- for me, გ- for you and გვ- for us. Officials use it to ask for documents.
  forms:
    აჩვენებს: it shows
    გაჩვენებ: I'll show you (familiar)
    გაჩვენებთ: I'll show you (polite)
    გვაჩვენებთ: you'll show us (polite)
    მაჩვენებთ: you'll show me (polite)
    მაჩვენოთ: (could) you show me
    მიჩვენებს: it shows me
- id: mesmis
  ka: მესმის
  en: I understand; I hear
  usage: 'The person heard or understood is named with a possessive: მესმის შენი, literally "I hear yours". ისმის names no listener, so it suits a bad phone line.'
  forms:
    გესმით: you hear, understand (polite)
    ისმის: is heard, can be heard
    მსმენია: I have heard
- id: meghadavebi
  ka: მეღადავები
  en: you're kidding me (slang)
  usage: From the slang ღადაობა (fooling about), and for friends only. With anyone else ask ხუმრობთ (are you joking).
- id: mitkharit
  ka: მითხარით
  en: tell me; you told me
  usage: The polite request and the past tense look alike. The opening letters show who is told, with მი- for me, გვი- for us and გი- for you.
  forms:
    მითხარი: tell me (familiar)
    გვითხარით: tell us (polite)
    გითხარით: I told you (polite)
    უთხარით: tell him, her, them (polite)
- id: mikrdzalavs
  ka: მიკრძალავს
  en: forbids me
  usage: Naming your doctor or your religion with this verb is an accepted way to refuse food or drink.
  forms:
    ამიკრძალა: forbade me
- id: mirchevt
  ka: მირჩევთ
  en: you recommend to me (polite)
  usage: რას მირჩევთ? works with a waiter, a pharmacist or a shopkeeper. Keep it apart from მირჩევნია, I prefer.
  forms:
    გირჩევთ: I recommend to you
    გვირჩია: he or she advised us
    მირჩია: he or she recommended to me
    მირჩიე: recommend to me (familiar)
- id: mogmartot
  ka: მოგმართოთ
  en: should I address you (polite)
  usage: Covers both what you call someone and turning to them for help. ვის მივმართო? asks whom to see about a problem.
  forms:
    მივმართო: should I turn to
    მომმართე: address me (familiar)
- id: movrigdet
  ka: მოვრიგდეთ
  en: let's settle, let's agree
  usage: For coming to terms over money or a dispute. Making up after a quarrel is შევრიგდეთ.
- id: momiqevi
  ka: მომიყევი
  en: tell me about it (familiar)
  usage: Asks for a whole story, where მითხარი asks for one fact. The topic takes -ზე, as in ოჯახზე (about the family).
  forms:
    მოსაყოლი: to tell, to be told
- id: mpasukhob
  ka: მპასუხობ
  en: you answer me (familiar)
  usage: From პასუხი (answer), with მ- for "me". Of someone who is not picking up the phone, say არ პასუხობს.
- id: nakhet
  ka: ნახეთ
  en: look; you saw (polite)
  usage: This verb covers seeing a sight, having a look and visiting a person. For what you can see right now, use ვხედავ.
  forms:
    გნახავ: I'll see you (familiar)
    გნახავთ: I'll see you (polite)
    ვნახავ: I'll see, have a look
    ვნახე: I saw
    ვნახო: that I see, have a look
    ვნახოთ: let's see; that we see
    მინახიხარ: I have seen you (familiar)
    ნახე: you saw; look (familiar)
    ნახო: that you see (familiar)
    ნახვა: seeing, to see
    ნახვას: seeing (as what takes time)
    სანახავად: in order to see
    ნანახი: seen
- id: nishnavs
  ka: ნიშნავს
  en: it means
  usage: Put any word you do not know before რას ნიშნავს? to ask its meaning. The question needs რას, not რა.
- id: pasukhi
  ka: პასუხი
  en: answer
  usage: Also the result of a medical test or the decision on an application.
  forms:
    პასუხები: results, answers
    პასუხს: answer (as the object)
- id: rcheva
  ka: რჩევა
  en: advice
  usage: "Countable, unlike the English word: ერთი რჩევა is one piece of advice."
  forms:
    რჩევისთვის: for the advice
- id: sainpormatsio
  ka: საინფორმაციო
  en: information (before a noun)
  usage: ინფორმაცია wrapped in სა- and -ო, "meant for". On television it is also the news programme.
- id: sakitkhi
  ka: საკითხი
  en: matter, issue
  usage: Something to be discussed or settled. A question that you put to someone is კითხვა.
  forms:
    საკითხზე: about a matter
    საკითხია: it's a matter, issue
- id: saubari
  ka: საუბარი
  en: conversation, talking
  usage: A little more formal than ლაპარაკი. The person you talk to takes -თან.
- id: sitqva
  ka: სიტყვა
  en: word
  usage: Also a speech or a promise. Asking someone for ორი სიტყვა, two words, invites a short speech.
  forms:
    სიტყვები: words
    სიტყვებისთვის: for the words
- id: uqureb
  ka: უყურებ
  en: you watch, look at (familiar)
  usage: "What you watch ends in -ს, even in the simple past: ფილმს ვუყურე (I watched a film). Although it contains ყური (ear), it is about the eyes."
  forms:
    ვუყუროთ: let's watch
    უყურებთ: you watch, look at (polite)
- id: quradgheba
  ka: ყურადღება
  en: attention
  usage: Built on ყური (ear), and used to open announcements. It also means thoughtfulness, so მადლობა ყურადღებისთვის can thank someone for a kindness.
- id: sheatqobinet
  ka: შეატყობინეთ
  en: inform, let know (polite)
  usage: The person to be told takes -ს. "Let me know" is შემატყობინეთ.
- id: shegekhmianebi
  ka: შეგეხმიანები
  en: I'll be in touch (familiar)
  usage: Built on ხმა (voice), but it covers a message as well as a call. Add -თ to be polite.
- id: shevtankhmdit
  ka: შევთანხმდით
  en: we agreed; it's a deal
  usage: Said alone, it closes a bargain or a plan. The thing agreed on takes -ზე, as in ფასზე.
  forms:
    შევთანხმდეთ: let's agree
    შევთანხმებულვართ: we have agreed
- id: shemakhsenet
  ka: შემახსენეთ
  en: remind me (polite)
  usage: A tactful way to ask again for a name that you have forgotten. To a friend, say შემახსენე.
- id: shenobit
  ka: შენობით
  en: informally, on familiar terms
  usage: Means calling each other შენ, and has nothing to do with the word for a building, შენობა. Speaking politely is თქვენობით.
- id: shekhedet
  ka: შეხედეთ
  en: look at (polite)
  usage: For turning your eyes to something, which takes -ს. To have someone examine a thing, say ნახეთ.
- id: chans
  ka: ჩანს
  en: it's visible, it shows
  usage: Used where English says "you can see". It also means "seems", as in როგორც ჩანს (apparently).
- id: tseria
  ka: წერია
  en: it's written; it says
  usage: Used for whatever a sign, paper or screen shows. რა წერია? asks "what does it say?"
  forms:
    ეწერა: it was written, it said
- id: khma
  ka: ხმა
  en: voice; sound
  usage: Also the volume on a device, a vote, and a part in a song. Georgian folk songs usually have three.
  forms:
    ხმაში: in (so many) voices, parts
- id: khmamaghla
  ka: ხმამაღლა
  en: loudly; aloud
  usage: ხმა (voice) joined to მაღლა (high). Quietly is ხმადაბლა.
