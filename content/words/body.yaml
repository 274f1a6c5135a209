- id: bardzaqi
  ka: ბარძაყი
  en: thigh
  usage: More exact than ფეხი, which covers the whole leg and foot. The site of an injection takes -ში.
  forms:
    ბარძაყში: in, into the thigh
- id: gamoqavit
  ka: გამოყავით
  en: stick out (polite)
  usage: A doctor says it with ენა (tongue). In other settings it means to set something aside, such as time or money.
- id: guli
  ka: გული
  en: heart
  usage: Found in many idioms that are not about the organ. გული მერევა means "I feel sick", and გული დამწყდა "I was saddened".
  forms:
    გულზე: on the heart
    გულთან: near, to the heart
    გულის: of the heart
- id: gulmkerdi
  ka: გულმკერდი
  en: chest
  usage: Joins გული (heart) and მკერდი (breast). It is the word a doctor uses for the whole chest.
- id: daadzinet
  ka: დააძინეთ
  en: put to bed (polite)
  usage: For getting a child off to sleep. Change one vowel and დაიძინეთ tells the listener to go to sleep.
- id: ena
  ka: ენა
  en: tongue; language
  usage: The Georgian language is ქართული ენა. A tongue-twister is ენის გასატეხი, a "tongue-breaker".
  forms:
    ენის: of the tongue
- id: vamodzraveb
  ka: ვამოძრავებ
  en: I move (something)
  usage: The part you move ends in -ს. With ვერ it tells a doctor what you cannot move, as in ფეხს ვერ ვამოძრავებ (I can't move my leg).
- id: vidzineb
  ka: ვიძინებ
  en: I fall asleep
  usage: For going to sleep rather than being asleep. With ვერ it is the usual complaint about sleepless nights.
  forms:
    დაიძინა: he or she went to sleep
- id: zurgi
  ka: ზურგი
  en: back
  usage: The lower back has its own word, წელი, which is the one for most backache.
  forms:
    ზურგზე: on the back
- id: tavi
  ka: თავი
  en: head; oneself
  usage: Also does the work of "myself" and "yourself", as in თავს კარგად ვგრძნობ, I feel well. თავი დამანებეთ means leave me alone.
  forms:
    თავს: oneself, head (as the object); upon (with the verb for attacking)
- id: tavis-kala
  ka: თავის ქალა
  en: skull
  usage: თავის means "of the head" here and never changes. Endings go on ქალა.
- id: tvali
  ka: თვალი
  en: eye; wheel
  usage: Georgians often use the singular for both eyes. The word also names a wheel and the stone in a ring.
  forms:
    თვალის: of the eye
- id: titi
  ka: თითი
  en: finger
  usage: Covers toes too. To be clear, say ხელის თითი for a finger and ფეხის თითი for a toe.
  forms:
    თითებით: with fingers
    თითებს: fingers (as the object)
- id: tma
  ka: თმა
  en: hair
  usage: The singular serves for one hair or a whole head of it. A haircut is თმის შეჭრა.
  forms:
    თმაა: there's a hair
    თმის: of hair
- id: idaqvi
  ka: იდაყვი
  en: elbow
  usage: The ყ is made far back in the throat, and the ვ after it sounds close to w.
- id: kani
  ka: კანი
  en: skin
  usage: Also the peel of fruit and vegetables. Leather is ტყავი.
- id: kbili
  ka: კბილი
  en: tooth
  usage: A dentist is commonly კბილის ექიმი, "tooth doctor". A clove of garlic is a "tooth" too.
  forms:
    კბილის: of a tooth
    კბილს: tooth (as the object)
- id: kiseri
  ka: კისერი
  en: neck
  usage: The ე drops out in კისრის. For a sore throat, use ყელი instead.
- id: kochi
  ka: კოჭი
  en: ankle
  usage: Also a reel for thread. Keep it apart from კუჭი, the stomach.
- id: kunti
  ka: კუნთი
  en: muscle
  usage: After a hard walk you might say კუნთები მტკივა, "my muscles ache".
- id: medzineba
  ka: მეძინება
  en: I'm sleepy
  usage: The მე- and -ება express an urge that comes over you. Ask a friend or a child გეძინება?
- id: mushti
  ka: მუშტი
  en: fist
  usage: One letter away from ბუშტი, a balloon.
- id: mutseli
  ka: მუცელი
  en: stomach, belly
  usage: The whole abdomen; the organ itself is კუჭი. Drops its ე in მუცლის ტკივილი (stomach ache).
  forms:
    მუცელზე: on the stomach
- id: mukhli
  ka: მუხლი
  en: knee
  usage: The same word means an article of a law or a contract.
- id: mkhari
  ka: მხარი
  en: shoulder
  usage: Loses its ა in the plural, მხრები. One letter away is მხარე, side.
- id: mkhedveloba
  ka: მხედველობა
  en: eyesight; vision
  usage: Shares its root with ვხედავ (I see). Hearing is სმენა.
  forms:
    მხედველობის: of eyesight
- id: nekni
  ka: ნეკნი
  en: rib
  usage: The same word at the doctor's and the butcher's. Pork ribs on a menu are ღორის ნეკნები.
  forms:
    ნეკნები: ribs
- id: piri
  ka: პირი
  en: mouth
  usage: When you wash your პირი it is the whole face, and in official language it means a person.
  forms:
    პირში: in the mouth
- id: sakhe
  ka: სახე
  en: face; form
  usage: Also the form or kind that a thing comes in, as in არანაირი სახით (in no form). Keep it apart from სახლი (house) and სახელი (name).
  forms:
    სახით: in the form
- id: siskhli
  ka: სისხლი
  en: blood
  usage: A blood test is სისხლის ანალიზი, but blood pressure is normally just წნევა.
  forms:
    სისხლის: of blood
- id: smena
  ka: სმენა
  en: hearing
  usage: Also an ear for music, so სმენა არ მაქვს is a common excuse for not singing.
- id: suntkavs
  ka: სუნთქავს
  en: he, she is breathing
  usage: An emergency operator may ask this as a one-word question; "no" is არ სუნთქავს. To say that you cannot breathe, use ვერ ვსუნთქავ.
  forms:
    სუნთქვა: breathing
    ვსუნთქავ: I breathe
- id: sdzinavs
  ka: სძინავს
  en: he or she is asleep
  usage: The sleeper takes -ს, as in ბავშვს სძინავს. "I'm asleep" is მძინავს.
  forms:
    სძინავთ: they sleep
    გეძინათ: you slept (polite)
    მეძინა: I slept
- id: terpi
  ka: ტერფი
  en: foot
  usage: The exact word for the part below the ankle. In everyday speech ფეხი serves for both leg and foot.
- id: tvini
  ka: ტვინი
  en: brain
  usage: Concussion is ტვინის შერყევა, "shaking of the brain", and bone marrow is ძვლის ტვინი.
- id: tuchi
  ka: ტუჩი
  en: lip
  usage: The pair are ტუჩები. The mouth as a whole is პირი.
- id: pekhi
  ka: ფეხი
  en: foot, leg
  usage: One word covers everything from hip to toe. ფეხზე goes with verbs for standing up and for putting on or taking off shoes.
  forms:
    ფეხზე: on, to one's feet; (shoes) off the feet
    ფეხით: on foot; with the feet
- id: piltvi
  ka: ფილტვი
  en: lung
  usage: Pneumonia is commonly called ფილტვების ანთება, "inflammation of the lungs".
- id: prchkhili
  ka: ფრჩხილი
  en: nail (finger or toe)
  usage: The plural also means brackets in writing. A nail that you hammer is ლურსმანი.
  forms:
    ფრჩხილები: nails
- id: kusli
  ka: ქუსლი
  en: heel
  usage: Of a foot or of a shoe, as in English. High-heeled is მაღალქუსლიანი.
- id: ghrdzili
  ka: ღრძილი
  en: gum (in the mouth)
  usage: The plural is ღრძილები. Chewing gum is an unrelated word, საღეჭი რეზინი.
- id: qeli
  ka: ყელი
  en: throat
  usage: Also the front of the neck, and the neck of a bottle. For a stiff neck the word is კისერი.
- id: quri
  ka: ყური
  en: ear
  usage: ყური მიგდე, literally "throw me an ear", means "listen to me". Earphones are ყურსასმენები.
  forms:
    ყურზე: on the ear
- id: tskhviri
  ka: ცხვირი
  en: nose
  usage: One vowel away from ცხვარი, sheep. A handkerchief is a ცხვირსახოცი, "nose-wiper".
- id: dzvali
  ka: ძვალი
  en: bone
  usage: Drops its ა in ძვლის and ძვლები. A fish bone has its own word, ფხა.
- id: dzili
  ka: ძილი
  en: sleep
  usage: ძილი ნებისა is the set wish to someone who is going to bed.
- id: dzudzu
  ka: ძუძუ
  en: breast
  usage: The normal word when talking about feeding a baby. Elsewhere მკერდი (chest) is more polite.
  forms:
    ძუძუთი: with the breast
- id: tseli-waist
  ka: წელი
  en: waist; lower back
  usage: Spelt like the word for year. Pain low in the back is წელი მტკივა, while the back as a whole is ზურგი.
  forms:
    წელზე: round the waist
    წელს: the waist (before "above")
- id: tsveri
  ka: წვერი
  en: beard
  usage: Also the tip of something pointed. A moustache is ულვაში.
- id: kheli
  ka: ხელი
  en: hand; arm
  usage: Covers the whole limb, so point to where it hurts. ხელის მოწერა is signing, and also a civil wedding.
  forms:
    ხელები: hands; arms
    ხელზე: on the hand; in hand (of pay after tax)
    ხელით: by hand, with the hand
    ხელის: of the hand
    ხელს: hand, arm (as the object)
    ხელში: in the hand, in one's arms
