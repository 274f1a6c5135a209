- id: abi
  ka: აბი
  en: pill
  usage: 'In Georgian you "drink" pills: აბებს ვსვამ. Pharmacists also say ტაბლეტი.'
  forms:
    აბებს: pills (as the object)
- id: aborti
  ka: აბორტი
  en: abortion
  usage: Doctors also say ორსულობის შეწყვეტა, "termination of pregnancy".
  forms:
    აბორტის: of an abortion
- id: adrenalini
  ka: ადრენალინი
  en: adrenaline
  usage: The same drug as epinephrine. Describe an auto-injector as ადრენალინის შპრიცი, since the brand name may not be known.
  forms:
    ადრენალინის: of adrenaline
- id: avad
  ka: ავად
  en: ill
  usage: 'Used with "to be" or "to become": ავად ვარ, ავად გავხდი. For suddenly feeling unwell, say ცუდად ვარ.'
- id: aiv
  ka: აივ
  en: HIV
  usage: The Georgian initials, read as one word. AIDS is შიდსი.
- id: alergia
  ka: ალერგია
  en: allergy
  usage: You "have" one "on" something, as in რძეზე ალერგია მაქვს. The გ is hard, as in "get".
  forms:
    ალერგიის: of, for an allergy
- id: alergiuli
  ka: ალერგიული
  en: allergic
  usage: Mostly describes a reaction or a rash. To say what you are allergic to, use ალერგია მაქვს.
- id: amomivarda
  ka: ამომივარდა
  en: mine fell out
  usage: For a filling or a tooth. The -მი- already says it is yours, so leave out ჩემი.
- id: analizi
  ka: ანალიზი
  en: lab test, analysis
  usage: What is tested comes first, as in სისხლის ანალიზი (blood test). The result is its პასუხი, "answer".
- id: analogi
  ka: ანალოგი
  en: equivalent, analogue
  usage: A pharmacist's word for a comparable medicine under another name. Ask whether the active ingredient is the same.
- id: anapilaksia
  ka: ანაფილაქსია
  en: anaphylaxis
  usage: Medics know the term, but a passer-by may not. Add ძლიერი ალერგია (severe allergy) and ring 112.
  forms:
    ანაფილაქსიაა: it's anaphylaxis
- id: anestezia
  ka: ანესთეზია
  en: anaesthetic, anaesthesia
  usage: A local one is ადგილობრივი ანესთეზია. A general anaesthetic is commonly called ნარკოზი.
- id: antibiotiki
  ka: ანტიბიოტიკი
  en: antibiotic
  usage: Often singular where English has the plural, as in ანტიბიოტიკს ვსვამ (I'm on antibiotics).
  forms:
    ანტიბიოტიკებზე: to antibiotics (of an allergy)
- id: arkhi
  ka: არხი
  en: canal, channel
  usage: At the dentist's it is a root canal. The same word is a television channel or a waterway.
  forms:
    არხის: of the root canal
- id: astma
  ka: ასთმა
  en: asthma
  usage: The თ is sounded as a breathy t, unlike the silent th in English. An inhaler is ინჰალატორი.
- id: aspirini
  ka: ასპირინი
  en: aspirin
  usage: A packet may give only the chemical name, აცეტილსალიცილის მჟავა, which matters if you are allergic.
  forms:
    ასპირინზე: to aspirin (of an allergy)
- id: autanloba
  ka: აუტანლობა
  en: intolerance
  usage: Literally "not bearing". The food comes first with -ის, whereas with ალერგია it takes -ზე.
- id: aptiaki
  ka: აფთიაქი
  en: pharmacy
  usage: A relative of the English "apothecary". One that is open all night is marked სადღეღამისო.
  forms:
    აფთიაქთან: by the pharmacy
    აფთიაქში: at, to the pharmacy
- id: aghebinebs
  ka: აღებინებს
  en: he or she is vomiting
  usage: The verb that goes with ღებინება (vomiting). In everyday speech you will also hear გული ერევა, which covers feeling sick too.
- id: atsra
  ka: აცრა
  en: vaccination
  usage: The disease goes before it with -ის, as in გრიპის აცრა (flu jab). An injection of any other kind is ნემსი.
- id: atsrili
  ka: აცრილი
  en: vaccinated
  usage: The disease takes -ზე (on) where English says "against", as in ტეტანუსზე აცრილი.
  forms:
    აცრილია: he, she or it is vaccinated
    ავიცერი: I was vaccinated
- id: binti
  ka: ბინტი
  en: bandage
  usage: A roll of gauze. For a sprain, ask for ელასტიკური ბინტი.
- id: bzheni
  ka: ბჟენი
  en: filling (in a tooth)
  usage: The dentist's term. In conversation you will also hear პლომბი.
- id: gadamdebi
  ka: გადამდები
  en: contagious
  usage: Said of the illness, not of the patient. სქესობრივად გადამდები means "sexually transmitted".
  forms:
    გადამდებ: transmitted (before a noun in -ს, -ში, -ზე or -თან)
    გადამდებია: it's contagious
- id: gadastsda
  ka: გადასცდა
  en: it went down the wrong way
  usage: Follows ლუკმა (mouthful) or წყალი (water) when someone is choking. About yourself, say გადამცდა.
- id: gavicheri
  ka: გავიჭერი
  en: I cut myself
  usage: Name the part of the body with no word for "my", as in თითი გავიჭერი.
- id: gaizomet
  ka: გაიზომეთ
  en: you measured; measure (polite)
  usage: The ი after გა- shows that you measure something of your own, such as your temperature or blood pressure.
  forms:
    გაგიზომავთ: I'll measure your (polite)
- id: gakerva
  ka: გაკერვა
  en: stitching, to sew
  usage: The same word for sewing a garment and closing a wound. The stitches themselves are ნაკერები.
- id: gamatkhelebeli
  ka: გამათხელებელი
  en: thinner
  usage: From თხელი, thin. სისხლის გამათხელებელი is the everyday name for an anticoagulant.
  forms:
    გამათხელებელს: thinner (as the object)
- id: gamoitsvios
  ka: გამოიწვიოს
  en: that it causes
  usage: Medicine leaflets list side effects after შეიძლება გამოიწვიოს (it may cause).
- id: gamonaqari
  ka: გამონაყარი
  en: rash
  usage: The matching verb is გამომაყარა, "I've come out in a rash".
- id: gamtsert
  ka: გამწერთ
  en: you'll discharge me (polite)
  usage: Literally "you will write me out" of the hospital. With ჩა- instead, ჩამწერთ, you are being booked in.
- id: gatsieba
  ka: გაციება
  en: cold (illness)
  usage: To say that you have one, use გაციებული ვარ or გავცივდი. A runny nose on its own is სურდო.
  forms:
    გაციებისთვის: for a cold
- id: gatsiebuli
  ka: გაციებული
  en: ill with a cold
  usage: With ვარ it is the illness, whereas feeling cold is მცივა. "I've caught a cold" is გავცივდი.
- id: gatsqent
  ka: გაწყენთ
  en: it will harm you (polite)
  usage: Said of food or drink that disagrees with someone. Hosts urging a little more on you say არ გაწყენთ.
- id: gverditi
  ka: გვერდითი
  en: side, secondary
  usage: On medicine leaflets, look for the heading გვერდითი მოვლენები, side effects.
- id: gvirgvini
  ka: გვირგვინი
  en: crown
  usage: Used for a crown on a tooth, a king's crown and a wreath of flowers.
- id: ginekologi
  ka: გინეკოლოგი
  en: gynaecologist
  usage: Both გ are hard, as in "get". Going to see one takes -თან, გინეკოლოგთან.
- id: goneba
  ka: გონება
  en: mind, consciousness
  usage: გონება დაკარგა, word for word "lost the mind", is the usual way to say that someone passed out.
- id: goni
  ka: გონი
  en: consciousness, senses
  usage: Mostly met with -ზე, as in გონზეა (is conscious) and გონზე მოვიდა (came round). Unconscious is უგონოდ.
  forms:
    გონზეა: he, she is conscious
- id: daavadeba
  ka: დაავადება
  en: disease; condition
  usage: "The medical term, built on ავად (ill). The organ goes first: გულის დაავადება is heart disease."
  forms:
    დაავადებაა: it's a sickness
- id: daatsvinet
  ka: დააწვინეთ
  en: lay them down (polite)
  usage: For people, not things. With საავადმყოფოში it means admitting someone to hospital.
  forms:
    დაგაწვინოთ: that we admit you, lay you down
- id: dabzhena
  ka: დაბჟენა
  en: filling (a tooth)
  usage: The treatment, whereas ბჟენი is the filling itself.
- id: davartqi
  ka: დავარტყი
  en: I hit
  usage: "Name the part you knocked with no extra ending: თავი დავარტყი. The form with მი- is for bumping against something."
  forms:
    მიარტყათ: (don't) hit, bump (polite)
- id: davetsi
  ka: დავეცი
  en: I fell
  usage: The same verb is used for a drop in speed, prices or blood pressure. Of someone else who has fallen, say დაეცა.
  forms:
    ეცემა: it falls, drops
- id: damkatsra
  ka: დამკაწრა
  en: it scratched me
  usage: The animal that did it takes -მ or -მა. The mark, on skin or on a car, is a ნაკაწრი.
  forms:
    გაკაწრულია: it's scratched
- id: daushavebs
  ka: დაუშავებს
  en: it will harm
  usage: Common in რას დაუშავებს (what harm will it do them), which expects no answer. The one harmed ends in -ს.
- id: dakveitebuli
  ka: დაქვეითებული
  en: reduced, impaired
  usage: The doctor's word for a weakened sense, used with სმენა (hearing) or მხედველობა (sight).
- id: depresia
  ka: დეპრესია
  en: depression
  usage: Goes with მაქვს (I have), like other conditions. For an ordinary low mood, say ცუდ ხასიათზე ვარ.
- id: diabeti
  ka: დიაბეტი
  en: diabetes
  usage: The full name is შაქრიანი დიაბეტი. Many people just say შაქარი მაქვს, "I have sugar".
- id: diagnozi
  ka: დიაგნოზი
  en: diagnosis
  usage: 'A doctor "sets" one, with the same verb as for asking a question: დიაგნოზის დასმა.'
- id: doza
  ka: დოზა
  en: dose
  usage: The final ა drops before -ით and -ის. Leaflets give the dosage under დოზირება.
  forms:
    დოზით: at a dose
- id: epilepsia
  ka: ეპილეფსია
  en: epilepsy
  usage: Names the condition. A seizure is კრუნჩხვა (convulsion) or შეტევა (attack).
- id: ektani
  ka: ექთანი
  en: nurse
  usage: A shortening of ექიმის თანაშემწე, "doctor's assistant". The ა drops out in the plural, ექთნები.
  forms:
    ექთანს: nurse (as the object); to the nurse
- id: ekimi
  ka: ექიმი
  en: doctor
  usage: Going to a doctor takes -თან (ექიმთან), never -ში. Patients address one as ექიმო.
  forms:
    ექიმთან: to, with the doctor
    ექიმის: doctor's; of a doctor
    ექიმმა: doctor (as the doer of a past action)
    ექიმო: doctor (addressing one)
- id: ekoskopia
  ka: ექოსკოპია
  en: ultrasound scan
  usage: Often shortened to ექო in conversation. A clinic's price list may call it ულტრაბგერითი გამოკვლევა.
  forms:
    ექოსკოპიას: ultrasound scan (as the object)
- id: vighrdze
  ka: ვიღრძე
  en: I sprained
  usage: People usually name the whole limb, so ფეხი ვიღრძე is a sprained ankle and ხელი ვიღრძე a sprained wrist.
- id: vmkurnalob
  ka: ვმკურნალობ
  en: I'm having treatment
  usage: From a patient it means "I'm being treated", and from a doctor "I treat". The treatment is მკურნალობა.
- id: tabashiri
  ka: თაბაშირი
  en: plaster cast; gypsum
  usage: Names both the material and the cast on a broken limb. A sticking plaster is ლეიკოპლასტირი.
- id: tavbru
  ka: თავბრუ
  en: dizziness
  usage: Learn it in the fixed phrase თავბრუ მეხვევა, I feel dizzy. Medicine leaflets call the symptom თავბრუსხვევა.
- id: termometri
  ka: თერმომეტრი
  en: thermometer
  usage: Readings are in Celsius. Taking someone's temperature is სიცხის გაზომვა, "measuring the fever".
- id: ibupropeni
  ka: იბუპროფენი
  en: ibuprofen
  usage: Georgian has no f sound, so the ფ is said as a breathy p.
  forms:
    იბუპროფენზე: to ibuprofen (of an allergy)
- id: insulini
  ka: ინსულინი
  en: insulin
  usage: Injected medicines are "done" in Georgian, so "I take insulin" is ინსულინს ვიკეთებ.
- id: insulti
  ka: ინსულტი
  en: stroke
  usage: It never means an insult. Keep it apart from ინფარქტი, a heart attack.
  forms:
    ინსულტია: it's a stroke
- id: inparkti
  ka: ინფარქტი
  en: heart attack
  usage: An everyday word in Georgian, unlike the English infarction. People also say გულის შეტევა.
  forms:
    ინფარქტია: it's a heart attack
- id: inpektsia
  ka: ინფექცია
  en: infection
  usage: The part affected comes first, as in ყურის ინფექცია (ear infection). Catching or contagious is გადამდები.
  forms:
    ინფექციებზე: for infections (of a test)
- id: inhalatori
  ka: ინჰალატორი
  en: inhaler
  usage: Pharmacies use it for a nebuliser too, so say ასთმის ინჰალატორი (asthma inhaler) and name the medicine.
  forms:
    ინჰალატორს: inhaler (as the object)
- id: iodi
  ka: იოდი
  en: iodine
  usage: A common household antiseptic in Georgia, so mention an allergy before anyone cleans a cut.
  forms:
    იოდზე: to iodine (of an allergy)
- id: kardiostimulatori
  ka: კარდიოსტიმულატორი
  en: pacemaker
  usage: Literally "heart stimulator". Mention it before a scan or a security check.
- id: kvebiti
  ka: კვებითი
  en: food-related, dietary
  usage: Found in medical terms such as კვებითი მოწამვლა, food poisoning. Without the last ი it means "with meals".
- id: konsultatsia
  ka: კონსულტაცია
  en: consultation
  usage: What clinics call a visit to the doctor on their price lists. Tests, ანალიზები, are usually listed separately.
- id: kontakturi
  ka: კონტაქტური
  en: contact (of lenses)
  usage: Mostly met with ლინზები. A contact number takes a different form, საკონტაქტო.
- id: kontratseptsia
  ka: კონტრაცეფცია
  en: contraception
  usage: Ask for the morning-after pill as გადაუდებელი კონტრაცეფცია. Leaflets also use ჩასახვის საწინააღმდეგო, "against conception".
  forms:
    კონტრაცეფციას: contraception (as the object)
- id: kochlobs
  ka: კოჭლობს
  en: limps, is limping
  usage: From კოჭლი, lame, and said of people and animals alike. "I'm limping" is ვკოჭლობ.
- id: krunchkhva
  ka: კრუნჩხვა
  en: seizure, convulsion
  usage: Someone "has" one, with აქვს. It can also be a muscle cramp, so tell 112 if the person is unconscious.
- id: lateksi
  ka: ლატექსი
  en: latex
  usage: The x is written ქს. Ordinary rubber is რეზინი, worth adding when you explain an allergy to gloves.
  forms:
    ლატექსზე: to, on latex
- id: laktoza
  ka: ლაქტოზა
  en: lactose
  usage: Lactose-free is ულაქტოზო. In a restaurant it is clearer to name milk, cheese and butter.
  forms:
    ლაქტოზის: of lactose
- id: leikoplastiri
  ka: ლეიკოპლასტირი
  en: sticking plaster
  usage: Covers both small plasters and medical tape on a roll. A bandage is ბინტი.
- id: linza
  ka: ლინზა
  en: lens
  usage: The plural alone is understood as contact lenses. Their solution is ხსნარი.
  forms:
    ლინზები: lenses
    ლინზების: of, for lenses
- id: malamo
  ka: მალამო
  en: ointment
  usage: A medicine for rubbing on. A cosmetic cream is კრემი.
- id: mamtsivnebs
  ka: მამცივნებს
  en: I have the shivers
  usage: For the chills that come with a fever. If you are simply cold, say მცივა.
- id: makhvelebs
  ka: მახველებს
  en: I have a cough
  usage: Literally "it makes me cough". The cough itself is ხველა.
  forms:
    გახველებთ: you have a cough (polite)
- id: medikamenti
  ka: მედიკამენტი
  en: medication
  usage: The official word, heard at customs and in hospitals. The everyday one is წამალი.
  forms:
    მედიკამენტები: medicines
- id: menstruatsia
  ka: მენსტრუაცია
  en: period, menstruation
  usage: The neutral word to use with a doctor. You will also hear ციკლი (cycle) and თვიური (monthly).
- id: mereva
  ka: მერევა
  en: I feel sick (with გული)
  usage: გული მერევა is literally "my heart is being stirred". It means nausea and has nothing to do with heart trouble.
- id: mekaveba
  ka: მექავება
  en: it itches
  usage: The მე- means "to me". Name the part of the body before it with no extra ending, as in თვალი მექავება (my eye itches).
- id: mekhveva
  ka: მეხვევა
  en: it spins (of my head)
  usage: The set phrase თავბრუ მეხვევა means "I feel dizzy". A doctor asks თავბრუ გეხვევათ?
- id: mikrobi
  ka: მიკრობი
  en: germ
  usage: Mostly met in the plural, მიკრობები. A virus is ვირუსი.
- id: miligrami
  ka: მილიგრამი
  en: milligram
  usage: Written მგ on prescriptions and packets. Do not mistake it for მლ, millilitres.
- id: misivdeba
  ka: მისივდება
  en: mine is swelling
  usage: Name the body part first, with no word for "my". Once it has swollen, say გამისივდა.
  forms:
    გამისივდა: has swollen (part of me)
- id: mkurnaloba
  ka: მკურნალობა
  en: treatment
  usage: Medical treatment only. What is treated comes first in its "of" form, as in კბილის მკურნალობა.
- id: moeghritsa
  ka: მოეღრიცა
  en: it drooped, went crooked
  usage: With სახე (face) or პირი (mouth) it describes a sign of stroke, ინსულტი. Say it first when you ring 112.
- id: movitekhe
  ka: მოვიტეხე
  en: I broke (part of me)
  usage: The ი after ვ shows that the limb is your own, so no word for "my" is needed. ენა მოვიტეხე, "I broke my tongue", is said of a word that is hard to pronounce.
  forms:
    მოტეხილი: broken, fractured
    მოტეხილია: it's broken
- id: movitsamle
  ka: მოვიწამლე
  en: I've been poisoned
  usage: The everyday way to report food poisoning, with no hint of foul play. The cause takes -ით.
  forms:
    მოიწამლა: he, she or it has been poisoned
- id: movlena
  ka: მოვლენა
  en: effect, phenomenon, event
  usage: On medicine leaflets, გვერდითი მოვლენები heads the list of side effects.
  forms:
    მოვლენები: effects, events
- id: momdis
  ka: მომდის
  en: it's flowing from me
  usage: With სისხლი it means "I'm bleeding". Elsewhere it is "it comes to me", of a message or a bill.
- id: momdzvra
  ka: მომძვრა
  en: mine has come off
  usage: For something of yours that has worked loose, such as a dental crown or a heel. The second მ shows that it happened to you.
- id: motekhiloba
  ka: მოტეხილობა
  en: fracture
  usage: The doctor's word, heard after an X-ray. A mere crack in the bone is ბზარი.
- id: mtkiva
  ka: მტკივა
  en: it hurts (me)
  usage: "Put the body part first, with no word for \"my\": თავი მტკივა. For someone else's pain, say სტკივა."
  forms:
    გტკივათ: it hurts you (polite)
- id: mtkivneuli
  ka: მტკივნეული
  en: painful
  usage: Describes a procedure, a condition or a sore subject. Painless is უმტკივნეულო.
- id: mshobiaroba
  ka: მშობიარობა
  en: labour, childbirth
  usage: Related to მშობელი (parent). The maternity hospital to ask for is სამშობიარო.
- id: nabakhusevi
  ka: ნაბახუსევი
  en: hangover
  usage: Built on ბახუსი, Bacchus. Georgians are "on" a hangover, ნაბახუსევზე. The slang word is პახმელია.
  forms:
    ნაბახუსევზე: hungover, with a hangover
- id: nemsi
  ka: ნემსი
  en: injection; needle
  usage: Also a sewing needle. To give an injection is to "do a needle", ნემსის გაკეთება.
  forms:
    ნემსს: injection (as the object)
- id: nivtiereba
  ka: ნივთიერება
  en: substance
  usage: A medicine's active ingredient is its აქტიური ნივთიერება, worth knowing because brand names differ between countries.
- id: operatsia
  ka: ოპერაცია
  en: operation; transaction
  usage: Surgery is "done", so "I had an operation" is ოპერაცია გავიკეთე. At a bank or exchange booth it means a transaction.
  forms:
    ოპერაციაზე: to the operation (when agreeing)
    ოპერაციამდე: before the operation
    ოპერაციის: of the transaction, of the operation
- id: orsuli
  ka: ორსული
  en: pregnant
  usage: Literally "two-souled". "I'm pregnant" is normally ორსულად ვარ, but after a number of weeks use ორსული.
  forms:
    ორსულად: pregnant (with "to be")
- id: orsuloba
  ka: ორსულობა
  en: pregnancy
  usage: The word to look for among the warnings on a medicine leaflet. "During pregnancy" is ორსულობის დროს.
  forms:
    ორსულობის: of pregnancy
- id: palata
  ka: პალატა
  en: ward, hospital room
  usage: The room where a patient lies. A whole hospital department is a განყოფილება.
  forms:
    პალატაში: in the ward
- id: panikuri
  ka: პანიკური
  en: panic (before a noun)
  usage: The adjective of პანიკა. A panic attack is პანიკური შეტევა.
- id: paratsetamoli
  ka: პარაცეტამოლი
  en: paracetamol
  usage: The English c becomes ც, said "ts". It is the medicine that Americans call acetaminophen.
- id: patsienti
  ka: პაციენტი
  en: patient
  usage: The word that clinic staff use. Relatives more often say ავადმყოფი (sick person).
  forms:
    პაციენტის: of the patient
- id: pediatri
  ka: პედიატრი
  en: paediatrician
  usage: The doctor to whom Georgian parents usually take a child first. "To the paediatrician" is პედიატრთან.
- id: penitsilini
  ka: პენიცილინი
  en: penicillin
  usage: 'Said with "ts" in the middle. The last ი drops when you report an allergy: პენიცილინზე ალერგია მაქვს.'
  forms:
    პენიცილინზე: to penicillin (of an allergy)
- id: pirbade
  ka: პირბადე
  en: face mask
  usage: Built from პირი, mouth or face, and ბადე, net. A carnival mask is ნიღაბი.
- id: prezervativi
  ka: პრეზერვატივი
  en: condom
  usage: Never use it for a preservative in food, which is კონსერვანტი.
  forms:
    პრეზერვატივები: condoms
    პრეზერვატივით: with a condom
- id: reanimatsia
  ka: რეანიმაცია
  en: intensive care
  usage: Literally resuscitation, but in a hospital it is the everyday name of the intensive care unit.
  forms:
    რეანიმაციაშია: is in intensive care
- id: reaktsia
  ka: რეაქცია
  en: reaction
  usage: "Say ე and ა as separate syllables. What you react to takes -ზე: რეაქცია წამალზე."
- id: rentgeni
  ka: რენტგენი
  en: X-ray
  usage: Named after the physicist Röntgen. It is taken with the same verb as a photograph, გადაღება.
- id: retsepti
  ka: რეცეპტი
  en: prescription; recipe
  usage: The doctor and the cook use the same word. A prescription is written out with გამოწერა.
  forms:
    რეცეპტია: it's a recipe
    რეცეპტს: prescription, recipe (as the object)
- id: riski
  ka: რისკი
  en: risk
  usage: Something risky is სარისკო. Pronounce the კ sharply, with no puff of air.
  forms:
    რისკებია: the risks are
- id: saavadmqopo
  ka: საავადმყოფო
  en: hospital
  usage: Literally a place for the ავადმყოფი (sick person). Sound both of the opening ა vowels.
  forms:
    საავადმყოფოში: to, in hospital
- id: samshobiaro
  ka: სამშობიარო
  en: maternity hospital
  usage: Short for სამშობიარო სახლი, "house for childbirth". Labour itself is მშობიარობა.
  forms:
    სამშობიაროში: to, in the maternity hospital
- id: satsinaaghmdego
  ka: საწინააღმდეგო
  en: against; anti-
  usage: At a pharmacy, name the trouble in its "of" form and add this word, as in ალერგიის საწინააღმდეგო.
- id: sakhvevi
  ka: სახვევი
  en: dressing; bandage
  usage: Literally something for wrapping. A roll of bandage at the pharmacy is ბინტი.
- id: simptomi
  ka: სიმპტომი
  en: symptom
  usage: A doctor may ask about symptoms without the word, with რა გაწუხებთ? (what's troubling you?).
  forms:
    სიმპტომები: symptoms
- id: siskhldena
  ka: სისხლდენა
  en: bleeding
  usage: Literally "blood flow", used with მაქვს. For a simple cut people say სისხლი მომდის.
  forms:
    სისხლდენას: bleeding (as the object)
- id: sitskhe
  ka: სიცხე
  en: fever; heat
  usage: With მაქვს it is a fever, while სიცხეა describes a hot day. Temperatures are given in Celsius.
- id: smenis-aparati
  ka: სმენის აპარატი
  en: hearing aid
  usage: Literally "device of hearing", from სმენა. Its battery is an ელემენტი.
- id: stomatologi
  ka: სტომატოლოგი
  en: dentist
  usage: Clinic signs read სტომატოლოგია. In conversation people also say კბილის ექიმი, tooth doctor.
- id: surdo
  ka: სურდო
  en: runny nose
  usage: You have it, with მაქვს. It names only the nose trouble; the cold as a whole is გაციება.
- id: sustad
  ka: სუსტად
  en: weak, weakly
  usage: From სუსტი. With ვარ it tells how you feel now, as კარგად and ცუდად do.
- id: skesobrivad
  ka: სქესობრივად
  en: sexually
  usage: A clinical word from სქესი (sex, as on a form). სქესობრივად გადამდები means "sexually transmitted".
- id: schirs
  ka: სჭირს
  en: is wrong with
  usage: Mostly heard in the question რა სჭირს, about a person or a machine, which takes -ს.
  forms:
    გჭირს: is wrong with you (familiar)
    მჭირს: is wrong with me
- id: tableti
  ka: ტაბლეტი
  en: tablet, pill
  usage: Georgians "drink" a tablet, so the pharmacist will say დალიეთ. Another word for it is აბი.
- id: testi
  ka: ტესტი
  en: test
  usage: A quick test kit or a written exam. A laboratory test of blood or urine is ანალიზი.
- id: tetanusi
  ka: ტეტანუსი
  en: tetanus
  usage: In speech you are vaccinated "on" a disease, hence ტეტანუსზე.
  forms:
    ტეტანუსზე: against tetanus
- id: tkivilgamaquchebeli
  ka: ტკივილგამაყუჩებელი
  en: painkiller
  usage: Literally "pain quietener". The second half, გამაყუჩებელი, is enough at any pharmacy.
- id: tkivili
  ka: ტკივილი
  en: pain
  usage: "The place comes first with -ის: თავის ტკივილი, headache. To say that you are in pain, the verb მტკივა is more natural."
  forms:
    ტკივილია: the pain is
- id: uretseptod
  ka: ურეცეპტოდ
  en: without a prescription
  usage: რეცეპტი wrapped in უ- and -ოდ, which together mean "without". Use it to ask what is sold over the counter.
- id: usinatlo
  ka: უსინათლო
  en: blind
  usage: Literally "without light", from სინათლე. It is more courteous than ბრმა.
- id: pagharati
  ka: ფაღარათი
  en: diarrhoea
  usage: Said with მაქვს. Leaflets use დიარეა, and a more delicate phrase is კუჭის აშლილობა, stomach upset.
  forms:
    ფაღარათის: of, for diarrhoea
- id: pirpita
  ka: ფირფიტა
  en: strip (of tablets)
  usage: Any thin plate, including a vinyl record. Pharmacies often sell a single blister strip out of the box.
- id: kronikuli
  ka: ქრონიკული
  en: chronic
  usage: Doctors ask about a ქრონიკული დაავადება, meaning any long-term condition such as asthma or diabetes.
- id: ghebineba
  ka: ღებინება
  en: vomiting
  usage: The word to use with a doctor. Feeling sick is გული მერევა.
- id: qabzoba
  ka: ყაბზობა
  en: constipation
  usage: You "have" it, with მაქვს. Pharmacists and medicine leaflets also call it შეკრულობა.
- id: qavarjeni
  ka: ყავარჯენი
  en: crutch
  usage: Ask for a pair in the plural, ყავარჯნები, where the ე of the stem drops out.
- id: qru
  ka: ყრუ
  en: deaf
  usage: For partial hearing loss say სმენა დაქვეითებული მაქვს. Of a pain, ყრუ means dull.
- id: shekumshva
  ka: შეკუმშვა
  en: contraction
  usage: Literally a squeezing together. Labour pains are also called სამშობიარო ტკივილები.
  forms:
    შეკუმშვები: contractions
- id: sheteva
  ka: შეტევა
  en: attack
  usage: A sudden bout of illness, as in გულის შეტევა, heart attack. An assault on a person is თავდასხმა.
  forms:
    შეტევები: attacks
- id: shpritsi
  ka: შპრიცი
  en: syringe
  usage: Its needle is ნემსი, which is also the everyday word for an injection. ადრენალინის შპრიცი describes an adrenaline pen without relying on a brand name.
- id: chaisuntket
  ka: ჩაისუნთქეთ
  en: breathe in (polite)
  usage: "A doctor pairs it with ამოისუნთქეთ, breathe out: ჩა- is down and in, ამო- up and out."
- id: chamomitqda
  ka: ჩამომიტყდა
  en: chipped (something of mine)
  usage: Here ჩამო- shows that a piece came away from the edge. The tooth is the subject of the sentence.
- id: chasakhva
  ka: ჩასახვა
  en: conception
  usage: Mostly met in ჩასახვის საწინააღმდეგო, "against conception", the term for contraceptives.
  forms:
    ჩასახვის: of conception
- id: chaudgat
  ka: ჩაუდგათ
  en: (that) you fit, implant
  usage: For setting something inside a body or a device, such as a pet's microchip. The -უ- means "for him, her or it".
- id: tseliakia
  ka: ცელიაკია
  en: coeliac disease
  usage: A doctor will know the word, but a cook may not. In a restaurant, also name ხორბალი (wheat) and ფქვილი (flour).
- id: tsopi
  ka: ცოფი
  en: rabies
  usage: The jab is ცოფის აცრა, but being vaccinated against it takes -ზე, as in ცოფზე აცრილი.
  forms:
    ცოფზე: against rabies
    ცოფის: of, for rabies
- id: tsudad
  ka: ცუდად
  en: badly; unwell
  usage: ცუდად ვარ means "I feel ill". With the adjective instead, ცუდი ვარ, you would be calling yourself a bad person.
- id: dzilianoba
  ka: ძილიანობა
  en: drowsiness
  usage: Built on ძილი (sleep). Look for it among the side effects on a medicine leaflet.
- id: tsamali
  ka: წამალი
  en: medicine
  usage: Loses its second ა in წამლის and წამლები. Georgians "drink" medicine, even tablets.
  forms:
    წამალს: medicine (as the object)
    წამლებია: they are medicines
    წამლებს: medicines (as the object)
    წამალზე: to, on a medicine
    წამალთან: with a medicine
- id: tsevs
  ka: წევს
  en: he or she is lying
  usage: A patient "lies" in hospital, so საავადმყოფოში წევს means that someone is an inpatient. A thing lying somewhere is დევს.
- id: tsneva
  ka: წნევა
  en: pressure; blood pressure
  usage: By itself it usually means blood pressure, and წნევა მაქვს implies that it is high. Tyres have წნევა too.
  forms:
    წნევას: blood pressure (as the object)
- id: chriloba
  ka: ჭრილობა
  en: wound; cut
  usage: Related to ჭრა (cutting), and used wherever the skin is broken. A burn is დამწვრობა.
  forms:
    ჭრილობას: the wound (as what needs something)
- id: khsnari
  ka: ხსნარი
  en: solution (liquid)
  usage: A pharmacy word, as in ფიზიოლოგიური ხსნარი (saline). It never means the answer to a problem.
- id: janmrteli
  ka: ჯანმრთელი
  en: healthy
  usage: Chiefly for a person in good health, and it turns up in many blessings. Healthy food is usually ჯანსაღი.
- id: janmrteloba
  ka: ჯანმრთელობა
  en: health
  usage: Among the commonest wishes, taking -ს before გაუმარჯოს or გისურვებთ. After a sneeze the traditional word is იცოცხლე.
  forms:
    ჯანმრთელობას: health (as the object); to health
    ჯანმრთელობის: of health
- id: hipotermia
  ka: ჰიპოთერმია
  en: hypothermia
  usage: A term for rescuers and doctors. To anyone else, იყინება (he or she is freezing) is clearer.
