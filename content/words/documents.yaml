- id: amanati
  ka: ამანათი
  en: parcel
  usage: Anything sent by post or handed to a driver to deliver. Delivery firms also call it a გზავნილი.
  forms:
    ამანათები: parcels
    ამანათის: of the parcel
    ამანათში: in the parcel
- id: amonatseri
  ka: ამონაწერი
  en: statement, extract
  usage: Literally "written out". A bank gives one for your account, and the public registry gives one showing who owns a property.
  forms:
    ამონაწერს: statement, extract (as the object)
- id: apostili
  ka: აპოსტილი
  en: apostille
  usage: The certificate that lets an official document be used abroad. It comes from the country that issued the document.
- id: asli
  ka: ასლი
  en: copy
  usage: For documents, keys and works of art. The original is დედანი or ორიგინალი.
- id: bechdiani
  ka: ბეჭდიანი
  en: stamped
  usage: Literally "having a stamp", from ბეჭედი. It refers to an official ink stamp on a document.
- id: bechedi-stamp
  ka: ბეჭედი
  en: stamp, seal
  usage: The ink stamp in a passport or on a certificate; a postage stamp is მარკა. The same word means a ring.
- id: binadroba
  ka: ბინადრობა
  en: residence
  usage: An official word. ბინადრობის ნებართვა is the permit and ბინადრობის მოწმობა the card that proves it.
  forms:
    ბინადრობის: of residence
- id: gavasachivro
  ka: გავასაჩივრო
  en: (that) I appeal
  usage: Built on საჩივარი, complaint. The fine or refusal is its direct object, with no word for "against".
- id: gavapormot
  ka: გავაფორმოთ
  en: let's draw up
  usage: "From ფორმა: to make a contract or sale official on paper. It can also mean decorating a room."
- id: gamomigzavnet
  ka: გამომიგზავნეთ
  en: send me (polite)
  usage: "The opening გამო- is for sending to me or you, and გა- for sending elsewhere. The channel takes -ზე: მეილზე."
  forms:
    გამომიგზავნე: send me (familiar)
    გამოგიგზავნე: I sent you (familiar)
    გამოგიგზავნით: I'll send you (polite)
    გამოგიგზავნოთ: shall I send you (polite)
- id: gamomitsert
  ka: გამომიწერთ
  en: you'll write out for me (polite)
  usage: For papers that are issued to someone, such as a prescription, an invoice or a fine.
  forms:
    გამოგიწეროთ: (that) I write out for you, issue to you (polite)
- id: ganatskhadi
  ka: განაცხადი
  en: application, filed report
  usage: Submitting one is განაცხადის შეტანა, literally "taking it in". Offices also use the similar განცხადება.
  forms:
    განაცხადის: of the application, of the report
- id: ganbazheba
  ka: განბაჟება
  en: customs clearance
  usage: Built on ბაჟი (duty), as is საბაჟო (customs). You will hear it about parcels and imported cars.
- id: gantskhadeba
  ka: განცხადება
  en: application, statement, report
  usage: The written request or complaint you hand to an office or the police. It is also a notice or small ad.
  forms:
    განცხადების: of a report, of an application
- id: gzavnili
  ka: გზავნილი
  en: shipment, postal item
  usage: Literally "something sent". At a bank, ფულადი გზავნილი is a money transfer.
  forms:
    გზავნილის: of the shipment
- id: daadastura
  ka: დაადასტურა
  en: he, she or it confirmed, approved
  usage: From დასტური (assent). On screens, the Confirm button reads დადასტურება.
- id: dazghveva
  ka: დაზღვევა
  en: insurance
  usage: Travel cover is სამოგზაურო დაზღვევა, and the policy document is პოლისი.
  forms:
    დაზღვევისთვის: for the insurance
- id: damotsmebuli
  ka: დამოწმებული
  en: certified
  usage: Said of a copy or translation with an official stamp. With შე- in place of და-, შემოწმებული means only "checked".
- id: dasturi
  ka: დასტური
  en: confirmation
  usage: Proof or a sign of agreement. Its verb appears on payment screens as დაადასტურეთ, confirm.
- id: dachkarebuli
  ka: დაჩქარებული
  en: express, fast-tracked
  usage: Literally "speeded up". Offices use it for issuing a document sooner for a higher fee.
- id: dedani
  ka: დედანი
  en: original (document)
  usage: The opposite of ასლი (copy). It loses its ა in დედნის and დედნები.
- id: deklaratsia
  ka: დეკლარაცია
  en: declaration; tax return
  usage: The form itself, for customs or for tax. The act of declaring is დეკლარირება.
  forms:
    დეკლარაციის: of the declaration
- id: deklarireba
  ka: დეკლარირება
  en: declaring
  usage: "Before დეკლარირება the thing declared ends in -ის: ამანათის დეკლარირება (declaring a parcel). With დეკლარირებული it keeps its basic form."
  forms:
    დეკლარირებული: declared
    დასადეკლარირებელი: to be declared
- id: etapi
  ka: ეტაპი
  en: stage
  usage: A step in a process; a theatre stage is სცენა. Officials often say ამ ეტაპზე for "at present".
  forms:
    ეტაპზეა: it's at the stage
- id: versia
  ka: ვერსია
  en: version
  usage: Used for a document in another language or format, and for one person's account of events.
  forms:
    ვერსიაც: version too
- id: viza
  ka: ვიზა
  en: visa
  usage: Also the name of the payment card, so at a till it has nothing to do with your passport.
- id: vrtseldeba
  ka: ვრცელდება
  en: applies, extends
  usage: Literally "it spreads". Whatever a warranty, discount or rule applies to takes -ზე.
- id: tankhmoba
  ka: თანხმობა
  en: consent
  usage: The formal word on hospital and notary forms. Written consent is წერილობითი თანხმობა.
  forms:
    თანხმობის: of consent
- id: targmani
  ka: თარგმანი
  en: translation
  usage: The finished text. Keep it apart from თარჯიმანი, the person who interprets.
  forms:
    თარგმანები: translations
    თარგმანის: of a translation
    თარგმანიც: a translation too
- id: iustitsia
  ka: იუსტიცია
  en: justice (in official names)
  usage: იუსტიციის სახლი, House of Justice, is the Public Service Hall and not a court. Justice as fairness is სამართლიანობა.
  forms:
    იუსტიციის: of justice
- id: kitkhvari
  ka: კითხვარი
  en: questionnaire
  usage: From კითხვა, question. You fill it in with the verb შეავსეთ.
- id: konverti
  ka: კონვერტი
  en: envelope
  usage: Used for letters, and for the money that guests give at a wedding.
- id: kontrakti
  ka: კონტრაქტი
  en: contract
  usage: Common in speech, though the document itself is usually headed ხელშეკრულება.
  forms:
    კონტრაქტის: of the contract
- id: kontroli
  ka: კონტროლი
  en: control, check
  usage: Seen on airport and border signs. A remote control is პულტი.
- id: konpidentsialuri
  ka: კონფიდენციალური
  en: confidential
  usage: The formal word for clinics and offices. Friends say ჩვენში დარჩეს, let it stay between us.
  forms:
    კონფიდენციალურია: it's confidential
- id: kurieri
  ka: კურიერი
  en: courier
  usage: Anyone delivering food or parcels. On the phone they introduce themselves with კურიერი ვარ.
- id: litsenzia
  ka: ლიცენზია
  en: licence
  usage: A professional or business permit. A driving licence is მართვის მოწმობა.
- id: marka
  ka: მარკა
  en: stamp
  usage: In full, საფოსტო მარკა. It also means the make of a car, while an official ink stamp is ბეჭედი.
- id: mindobiloba
  ka: მინდობილობა
  en: power of attorney
  usage: Related to ნდობა (trust). It is the paper, usually drawn up by a notary, that lets you act for someone else.
- id: moatseret
  ka: მოაწერეთ
  en: sign (polite)
  usage: "Goes with ხელი (hand), which is ხელს in the future: ხელს მოვაწერ. The document takes -ს. Said of a couple, signing means having a civil wedding."
  forms:
    მოვაწერ: I'll sign
    მოვაწერთ: we'll sign
    მოვაწერო: (shall) I sign
- id: monatsemebi
  ka: მონაცემები
  en: details, data
  usage: Literally "things given". On a form, პირადი მონაცემები are your personal details.
- id: mokalakeoba
  ka: მოქალაქეობა
  en: citizenship
  usage: Built on მოქალაქე (citizen), which comes from ქალაქი (city). On a form it asks for the country of your passport, while ეროვნება means ethnic background.
- id: mokmedebs
  ka: მოქმედებს
  en: it is valid; it acts
  usage: Said of a ticket, a visa or a phone package that is in force. Of a medicine it means that it is working.
- id: motsmoba
  ka: მოწმობა
  en: certificate; licence; ID card
  usage: The word before it says which, as in მართვის (driving), პირადობის (identity) or დაბადების (birth).
  forms:
    მოწმობის: of a certificate, card
- id: mskhvrevadi
  ka: მსხვრევადი
  en: fragile
  usage: The word to write on a parcel holding glass or pottery. It comes from მსხვრევა, shattering.
  forms:
    მსხვრევადია: it's fragile
- id: mplobeli
  ka: მფლობელი
  en: owner, holder
  usage: A formal word for the holder of a car, card or account. Its ე stays in მფლობელის.
  forms:
    მფლობელის: the owner's
- id: nebartva
  ka: ნებართვა
  en: permission, permit
  usage: Both someone's spoken consent and the official paper. A residence permit is ბინადრობის ნებართვა.
  forms:
    ნებართვაზე: for a permit
    ნებართვით: with permission
- id: notariulad
  ka: ნოტარიულად
  en: by a notary
  usage: Nearly always heard in ნოტარიულად დამოწმებული (notarised).
- id: notariusi
  ka: ნოტარიუსი
  en: notary
  usage: Certifies translations, signatures and powers of attorney. The office is a სანოტარო ბიურო.
- id: okmi
  ka: ოქმი
  en: official report, record
  usage: What the police draw up after an accident or offence. The report that you write yourself is a განცხადება.
  forms:
    ოქმის: of the report
- id: pasporti
  ka: პასპორტი
  en: passport
  usage: When staff ask a foreigner for პირადობა (ID), this is what to show. A car's registration card is its ტექპასპორტი.
  forms:
    პასპორტები: passports
    პასპორტის: of the passport
    პასპორტს: passport (as the object)
    პასპორტში: in the passport
- id: piradi
  ka: პირადი
  en: personal, private
  usage: პირადი ნომერი is the eleven-digit identity number that banks, clinics and offices ask for.
- id: piradoba
  ka: პირადობა
  en: ID, identity
  usage: In speech it stands for პირადობის მოწმობა, the identity card.
  forms:
    პირადობის: of identity
- id: polisi
  ka: პოლისი
  en: insurance policy
  usage: In full, სადაზღვევო პოლისი. It has nothing to do with the police, who are პოლიცია.
- id: registratsia
  ka: რეგისტრაცია
  en: registration, check-in
  usage: 'You pass through it rather than do it: რეგისტრაცია გავიარე is "I have checked in".'
  forms:
    რეგისტრაციის: of registration, check-in
- id: reestri
  ka: რეესტრი
  en: registry
  usage: Usually short for საჯარო რეესტრი, the Public Registry, which records property and businesses.
  forms:
    რეესტრის: of the registry
- id: rezidentoba
  ka: რეზიდენტობა
  en: residency
  usage: Used for your status with the tax office. The right to live in the country is ბინადრობა.
  forms:
    რეზიდენტობის: of residency
- id: sabazho
  ka: საბაჟო
  en: customs; border crossing
  usage: From ბაჟი (duty). It stands alone or before a noun, as on the sign საბაჟო კონტროლი (customs control).
- id: sabuti
  ka: საბუთი
  en: document
  usage: The plural is the everyday word for ID or a car's papers. It can also mean proof.
  forms:
    საბუთები: documents, papers
    საბუთებია: documents are
- id: sagarantio
  ka: საგარანტიო
  en: guarantee (letter, period)
  usage: An adjective from გარანტია. A საგარანტიო წერილი is your insurer's written promise to pay the clinic.
- id: sadazghvevo
  ka: სადაზღვევო
  en: insurer; insurance (company)
  usage: An adjective from დაზღვევა (insurance). In speech it stands alone for სადაზღვევო კომპანია.
  forms:
    სადაზღვევომ: insurer (as the doer of a past action)
    სადაზღვევოში: to, at the insurer
- id: saelcho
  ka: საელჩო
  en: embassy
  usage: 'The place of the ელჩი (ambassador). The country goes first in its "of" form: ამერიკის საელჩო, საქართველოს საელჩო.'
  forms:
    საელჩოს: embassy (as the object)
- id: saidentipikatsio
  ka: საიდენტიფიკაციო
  en: identification (number)
  usage: With ნომერი or კოდი it is the tax number of a business, needed on invoices.
- id: sakutreba
  ka: საკუთრება
  en: property, ownership
  usage: Related to საკუთარი, own. The legal owner is the მესაკუთრე.
- id: samogzauro
  ka: სამოგზაურო
  en: travel (before a noun)
  usage: From მოგზაური (traveller), and met mostly in სამოგზაურო დაზღვევა (travel insurance). A card for the bus is სამგზავრო instead.
- id: sapasporto
  ka: საპასპორტო
  en: passport (before a noun)
  usage: The frame სა- and -ო around a noun means "for" that thing. At the border, follow signs to საპასპორტო კონტროლი.
- id: sasazghvro
  ka: სასაზღვრო
  en: border (zone, police)
  usage: The adjective from საზღვარი. It needs a noun after it and never changes its own ending there.
- id: sakaghalde
  ka: საქაღალდე
  en: folder
  usage: Literally "a thing for paper", from ქაღალდი. It names a folder on a computer as well.
- id: sashvi
  ka: საშვი
  en: permit, pass
  usage: A paper that lets you into a place, such as a border zone or an office building. Permission in general is ნებართვა.
  forms:
    საშვის: of a permit
- id: sachivari
  ka: საჩივარი
  en: complaint
  usage: A formal one, which in Georgian you "write" rather than make. Drops its last ა in საჩივრის.
  forms:
    საჩივარს: complaint (as the object)
- id: sertipikati
  ka: სერტიფიკატი
  en: certificate
  usage: For goods, courses and qualifications. A birth or marriage certificate is მოწმობა, and a note from a doctor or office is ცნობა.
- id: sia
  ka: სია
  en: list
  usage: In Georgian you are "in" a list, სიაში, rather than on it.
  forms:
    სიაში: on the list
- id: statusi
  ka: სტატუსი
  en: status
  usage: An official standing, such as small business or refugee. People also call a social media post by this name.
- id: uari
  ka: უარი
  en: refusal
  usage: '"I refuse" is უარს ვამბობ, literally "I say a refusal". What you refuse takes -ზე.'
- id: paravs
  ka: ფარავს
  en: covers
  usage: Used of insurance just as in English. The cost or damage covered takes -ს.
- id: poni
  ka: ფონი
  en: background
  usage: Takes -ზე for "against", so a passport photo is taken თეთრ ფონზე (against a white background).
  forms:
    ფონზე: on a background
- id: porma
  ka: ფორმა
  en: form
  usage: Also a shape or a uniform. ფორმა ასი, Form 100, is the standard medical report that insurers ask for.
  forms:
    ფორმას: form (as the object)
- id: posta
  ka: ფოსტა
  en: post, post office
  usage: Both the service and the building. Email is ელექტრონული ფოსტა.
- id: purtseli
  ka: ფურცელი
  en: sheet (of paper); petal; skin (of an onion)
  usage: Most often a sheet of paper, but also a petal or the papery skin of an onion. Drops its ე in the plural, ფურცლები.
  forms:
    ფურცლებით: with the skins (of onions)
- id: kaghaldi
  ka: ქაღალდი
  en: paper
  usage: The material, as in ტუალეტის ქაღალდი (toilet paper). A single sheet to write on is ფურცელი.
  forms:
    ქაღალდში: in paper
- id: kseroasli
  ka: ქსეროასლი
  en: photocopy
  usage: The start of ქსეროქსი joined to ასლი (copy). An office may also want to see the original, დედანი.
- id: kseroksi
  ka: ქსეროქსი
  en: copy shop; photocopier
  usage: From the brand name Xerox. As a sign it marks a small shop that copies and usually prints too.
- id: quti
  ka: ყუთი
  en: box
  usage: Anything from a parcel carton to a crate of fruit. A small packet, as for matches or cigarettes, is კოლოფი.
  forms:
    ყუთში: in the box
    ყუთშია: it's in the box
- id: sheavset
  ka: შეავსეთ
  en: fill in, top up (polite)
  usage: Covers completing whatever is partly empty, whether a form, a glass or a phone balance.
  forms:
    შეავსოთ: (that) you fill in (polite)
    შევავსო: (that) I top up
    შეივსება: it will fill up
    შეივსო: it has been topped up
    შევსება: filling in, topping up
    შევსებაში: with filling in
- id: shezghudva
  ka: შეზღუდვა
  en: limit, restriction
  usage: What is limited comes first in its "of" form, as in სიჩქარის შეზღუდვა, speed limit.
- id: shetana
  ka: შეტანა
  en: submitting, taking in
  usage: Literally carrying in. It is used for lodging an application and for paying money into an account.
- id: shechereba
  ka: შეჩერება
  en: pausing, suspension
  usage: A halt for a time, as with a contract or a subscription. Ending it for good is გაუქმება.
- id: chveneba
  ka: ჩვენება
  en: meter reading; statement, testimony
  usage: Literally "showing". It is what a meter shows, what a witness tells the police, and also the screening of a film.
  forms:
    ჩვენებას: statement (as the object)
- id: tsnoba
  ka: ცნობა
  en: certificate; official letter
  usage: A paper from a doctor, bank or office that confirms a fact. A lasting document such as a licence is მოწმობა.
  forms:
    ცნობაა: a certificate is
- id: tsarvadgino
  ka: წარვადგინო
  en: (that) I submit
  usage: A formal verb for filing papers with an authority, used after უნდა or როგორ. Forms call the act წარდგენა.
- id: tsarmoadginet
  ka: წარმოადგინეთ
  en: present, submit (polite)
  usage: Official language for producing a ticket or document. In ordinary talk people say მაჩვენეთ, show me.
- id: tserili
  ka: წერილი
  en: letter
  usage: A letter that you send, on paper or by email. A letter of the alphabet is ასო.
- id: tserilobiti
  ka: წერილობითი
  en: written
  usage: For agreements, consent and notices. Without its last ი, წერილობით means "in writing".
- id: khelshekruleba
  ka: ხელშეკრულება
  en: contract
  usage: Literally a binding of hands. Drawing one up is გაფორმება, and კონტრაქტი is understood too.
  forms:
    ხელშეკრულებაში: in the contract
    ხელშეკრულების: of the contract
