- id: aklia
  ka: აკლია
  en: is missing, is short
  usage: The missing thing keeps its basic form and whatever lacks it ends in -ს. On the clock it gives the minutes to the hour.
  forms:
    მაკლია: I'm missing
    გაკლიათ: you're missing (polite)
    გვაკლია: we're short of
    მოკლებოდეს: may it be lacking
- id: apirebt
  ka: აპირებთ
  en: you're planning to (polite)
  usage: The plan is a noun ending in -ს, as in წასვლას აპირებთ? (are you planning to go?). Answer with ვაპირებ.
  forms:
    ვაპირებთ: we're planning to
- id: aris
  ka: არის
  en: is; there is
  usage: Usually shrinks to -ა on the word before it, as in ცხელია (it's hot). It often stays whole in სად არის (where is it) and არ არის (it isn't), though you will also hear სადაა and არაა.
  forms:
    არიან: they are; there are
- id: arsebobs
  ka: არსებობს
  en: exists, there is
  usage: Asks whether a thing exists at all, not whether it is here. არ არსებობს! is also a common "no way!"
- id: brdzandebit
  ka: ბრძანდებით
  en: you are (very polite)
  usage: A respectful stand-in for ხართ. Never use this verb about yourself.
  forms:
    ბრძანდებოდეთ: may you be (very polite)
- id: gamitavda
  ka: გამითავდა
  en: I've run out of
  usage: Literally "it finished on me", so the thing used up is the subject and keeps its basic form.
  forms:
    გაგვითავდა: we've run out of
    გათავდა: it has run out
- id: gamomdis
  ka: გამომდის
  en: I'm managing it
  usage: Literally "it comes out for me". არ გამომდის means "I can't get it right".
  forms:
    გამომივიდა: it came out (for me)
- id: gadzlebs
  ka: გაძლებს
  en: it will last
  usage: For flowers, food or a battery holding out. How long an event lasts is asked with გრძელდება.
- id: gakhda
  ka: გახდა
  en: he, she or it became
  usage: With ცუდად it means being taken ill, and with an age it means turning that age. By itself it can mean "lost weight".
  forms:
    გახდება: it will become, it will be
    ვხდები: I become, I get
    გავხდი: I became, I turned
    გახდი: you became, you turned (familiar)
- id: gnebavt
  ka: გნებავთ
  en: would you like (polite)
  usage: The courteous stand-in for გინდათ, used by waiters and shop staff. Answer with the plain მინდა.
  forms:
    ინებებთ: will you have (very polite)
- id: devs
  ka: დევს
  en: lies; is (somewhere)
  usage: Says where an object has been put. A person lying down takes წევს instead.
  forms:
    იდო: it was lying; it was (there)
- id: var
  ka: ვარ
  en: I am
  usage: "Normally follows the word it goes with, and needs no მე: ტურისტი ვარ is \"I'm a tourist\"."
  forms:
    ვართ: we are
    ხარ: you are (familiar)
    ხართ: you are (polite or plural)
- id: vqopilvar
  ka: ვყოფილვარ
  en: I have been
  usage: For saying whether you have ever been somewhere. "I've never been" is არასდროს ვყოფილვარ, not ვიყავი.
  forms:
    ვყოფილიყავით: may we be
    ყოფილიყოს: may it be; may there be
    ყოფნა: being, to be
- id: vtskhovrob
  ka: ვცხოვრობ
  en: I live
  usage: For where and how you live. A town takes -ში and a street or a floor takes -ზე.
  forms:
    ვიცხოვრებ: I'll live, stay
    ვიცხოვრებთ: we'll live
    ვცხოვრობთ: we live
    იცხოვრებთ: you'll live, stay (polite or plural)
    ცხოვრობენ: they live
    ცხოვრობთ: you live (polite or plural)
- id: tavisupleba
  ka: თავისუფლება
  en: freedom
  usage: Tbilisi's central square, თავისუფლების მოედანი, appears in English as both Freedom Square and Liberty Square.
  forms:
    თავისუფლებას: to freedom
    თავისუფლების: of freedom
- id: ikneba
  ka: იქნება
  en: will be
  usage: The future of არის, built on a different root. Unlike არის, it never shrinks to an ending.
  forms:
    ვიქნები: I'll be
    ვიქნებით: we'll be
    იქნები: you'll be (familiar)
    იქნებით: you'll be (polite or plural)
- id: iqo
  ka: იყო
  en: was; (that) you be
  usage: The past of არის, but after უნდა or a verb of wanting it means "you be", said to a friend. იყავი and იყავით double as commands, so კარგად იყავით (be well) is a way to say goodbye.
  forms:
    ვიყავი: I was
    იყავი: be; you were (familiar)
    იყავით: be; you were (polite)
    იყვნენ: they were; may they be
- id: iqos
  ka: იყოს
  en: let it be
  usage: 'Handy for saying how you want something: ცხარე არ იყოს asks for it not to be spicy. After უნდა it means "should be".'
- id: makvs
  ka: მაქვს
  en: I have
  usage: For things; people, animals and cars take მყავს. The first letters show who has it, and the thing stays in its plain form, as in ბილეთი მაქვს.
  forms:
    გაქვთ: you have (polite or plural)
    გაქვს: you have (familiar)
    გვაქვს: we have
    აქვს: he, she or it has
    გვექნება: we'll have
- id: mimdinareobs
  ka: მიმდინარეობს
  en: is in progress
  usage: A formal verb seen on notices about filming, repairs or roadworks, where it often comes first.
- id: minda
  ka: მინდა
  en: I want, I'd like
  usage: Polite enough for shops and cafés. The thing you want stays in its dictionary form, as in წყალი მინდა.
  forms:
    გვინდა: we want, we'd like
    გინდა: you want (familiar)
    გინდათ: you want (polite)
    მინდოდა: I wanted
- id: mirchevnia
  ka: მირჩევნია
  en: I prefer, I'd rather
  usage: "What you prefer takes no extra ending, and what you like less takes -ს: ყავას ჩაი მირჩევნია, I prefer tea to coffee."
  forms:
    გვირჩევნია: we prefer
    გირჩევნიათ: you prefer (polite)
- id: movakherkheb
  ka: მოვახერხებ
  en: I'll manage
  usage: With ვერ it is the polite way to say that you can't make it, with no reason needed.
  forms:
    ვახერხებ: I manage
- id: momitsevs
  ka: მომიწევს
  en: I'll have to
  usage: For what circumstances force on you. The action is named with a noun, as in ლოდინი მომიწევს (I'll have to wait).
- id: mokhda
  ka: მოხდა
  en: it happened
  usage: რა მოხდა? asks what has happened, while რა ხდება? is also a casual "what's up?"
  forms:
    ხდება: it's happening
- id: mkonda
  ka: მქონდა
  en: I had
  usage: The past of მაქვს, and likewise for things only. For people and animals say მყავდა.
  forms:
    გქონდათ: you had (polite)
    გქონდეთ: have; may you have (polite)
    მქონია: I have had
    ჰქონდა: he, she or it had
- id: mqavs
  ka: მყავს
  en: I have (person or animal)
  usage: For people, animals and also cars; other things take მაქვს. When the one you have is the listener, it ends in -ხარ, or politely -ხართ.
  forms:
    გყავთ: you have (polite or plural)
    გყავს: you have (familiar)
    მყავდეს: (must) I have
    მყავხარ: I have you (familiar)
    მყავხართ: I have you; you are to me (polite)
    გეყოლებათ: you'll have (polite or plural)
    ყოლა: having, keeping
- id: mchirdeba
  ka: მჭირდება
  en: I need
  usage: The thing needed keeps its basic form, as in ექიმი მჭირდება. With სჭირდება, whoever or whatever has the need takes -ს.
  forms:
    გვჭირდება: we need
    გჭირდებათ: you need (polite)
    დაგვჭირდება: we'll need
    დაგჭირდებათ: you'll need (polite)
    დამჭირდება: I'll need
    სჭირდება: he, she or it needs; it takes
- id: neba
  ka: ნება
  en: will, wish
  usage: Met mostly in set phrases, such as ძილი ნებისა (sleep well) and თქვენი ნებაა (it's up to you).
  forms:
    ნებისა: as you would wish (in "sleep well")
- id: sakutari
  ka: საკუთარი
  en: own
  usage: Needs no "my" or "your" when the owner is clear, as in საკუთარი ბიზნესი მაქვს.
  forms:
    საკუთარ: own (before a noun in -ს, -ში, -ზე or -თან)
- id: sachiro
  ka: საჭირო
  en: necessary; needed
  usage: Says that a thing is needed without saying by whom. არ არის საჭირო turns down an offer.
  forms:
    საჭიროა: it's necessary
- id: sitsotskhle
  ka: სიცოცხლე
  en: life
  usage: Life as the opposite of death, and also an endearment. The life you lead from day to day is ცხოვრება.
  forms:
    სიცოცხლეს: life (as the object); to life
    სიცოცხლისთვის: for life, to life
- id: unda
  ka: უნდა
  en: must, have to, should
  usage: As "must" it never changes, and the next verb shows who must act. With a noun it means "wants" or "needs", as in რა თქმა უნდა (of course), literally "what saying does it need".
- id: sheidzleba
  ka: შეიძლება
  en: it's possible; may
  usage: თუ შეიძლება is the everyday "please", and არ შეიძლება means something is not allowed. Alone, as a question, it asks "may I?"
- id: shemtkhveva
  ka: შემთხვევა
  en: case, incident
  usage: Common in set phrases such as ამ შემთხვევაში, in this case, and არავითარ შემთხვევაში, on no account.
  forms:
    შემთხვევაში: in a case
    შემთხვევაა: it's a case, an incident
- id: shemidzlia
  ka: შემიძლია
  en: I can
  usage: "\"I can't\" is არ შემიძლია, never with ვერ, but the future is ვერ შევძლებ. შეგიძლიათ at the start of a question makes a polite request."
  forms:
    შეგვიძლია: we can
    შეგიძლიათ: you can; can you (polite)
    შევძლებ: I'll be able, I'll manage
- id: shesadzlebloba
  ka: შესაძლებლობა
  en: ability; opportunity
  usage: Disability is შეზღუდული შესაძლებლობა, "limited ability". Signs shorten "person with a disability" to შშმ პირი.
- id: tskhovreba
  ka: ცხოვრება
  en: life; living
  usage: Life as you lead it, with its work, costs and friends. Being alive at all is სიცოცხლე.
  forms:
    ცხოვრებაა: life is
    ცხოვრებას: life, living (as the object)
