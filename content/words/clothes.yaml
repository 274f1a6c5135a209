- id: antikvaruli
  ka: ანტიკვარული
  en: antique
  usage: An adjective for things old enough to be valuable. Antiques as goods are ანტიკვარიატი, and merely old is ძველი.
- id: atsvia
  ka: აცვია
  en: he or she is wearing
  usage: The wearer ends in -ს, and "I'm wearing" is მაცვია. It is for clothes and shoes; a hat takes ახურავს.
  forms:
    ეცვა: he or she was wearing
- id: batinki
  ka: ბათინკი
  en: boot
  usage: An everyday word for ankle boots and ski boots. A tall boot is ჩექმა.
  forms:
    ბათინკები: boots
- id: bamba
  ka: ბამბა
  en: cotton
  usage: At a pharmacy it means cotton wool. For cotton clothes, put ბამბის before the noun.
  forms:
    ბამბაა: it's cotton
- id: bapta
  ka: ბაფთა
  en: bow (of ribbon)
  usage: Tied in the hair or on a present. The ribbon itself is ლენტი.
- id: bechedi-ring
  ka: ბეჭედი
  en: ring
  usage: Loses its second ე in ბეჭდის and ბეჭდები. The same word means an official stamp.
- id: botasi
  ka: ბოტასი
  en: trainer (shoe)
  usage: The everyday word, often in the plural ბოტასები. Shops also write სპორტული ფეხსაცმელი.
- id: gavikhado
  ka: გავიხადო
  en: shall I take off
  usage: For clothes and shoes. ფეხზე გავიხადო, literally "on the foot", is the question a guest asks at the door.
  forms:
    გაიხადეთ: undress, take it off (polite)
    გაიხდით: you'll take off; (after ნუ) don't take off (polite)
- id: gasakhdeli
  ka: გასახდელი
  en: fitting room; changing room
  usage: Literally a place for undressing, whether in a shop, a gym or a bathhouse.
- id: gakheuli
  ka: გახეული
  en: torn
  usage: Usually for a rip or a hole in clothing. Something hard that has broken is გატეხილი.
  forms:
    გახეულია: it's torn
- id: daikhuret
  ka: დაიხურეთ
  en: put on your head (polite)
  usage: Hats and headscarves have their own verb, meaning to cover. Other clothes take ჩაიცვით.
  forms:
    დაახურე: put it on someone's head (familiar)
- id: damimoklet
  ka: დამიმოკლეთ
  en: shorten for me (polite)
  usage: Built on მოკლე (short). It works for a tailor and a hairdresser alike.
- id: elva
  ka: ელვა
  en: zip; lightning
  usage: The fastener is named after the flash, and in full is ელვაშესაკრავი.
- id: vertskhli
  ka: ვერცხლი
  en: silver
  usage: 'A noun, so a silver object is "of silver": ვერცხლის ბეჭედი, a silver ring.'
  forms:
    ვერცხლია: it's silver
    ვერცხლისაა: it's made of silver
- id: zoma
  ka: ზომა
  en: size, measure
  usage: The difference takes -ით, so ერთი ზომით დიდი is one size bigger. Shoes go by European sizes.
  forms:
    ზომას: size (as the object)
    ზომით: by a size, by measure
    ზომის: of size
- id: zurgchanta
  ka: ზურგჩანთა
  en: rucksack
  usage: Built just like "backpack", from ზურგი, back, and ჩანთა, bag.
  forms:
    ზურგჩანთები: rucksacks
- id: tavsapari
  ka: თავსაფარი
  en: headscarf
  usage: Literally "head cover". Women wear one in Orthodox churches, and many churches lend them at the door.
- id: teka
  ka: თექა
  en: felt
  usage: Pressed wool, made into hats, slippers and scarves. The craft is especially linked with Tusheti.
  forms:
    თექის: of felt
- id: tikha
  ka: თიხა
  en: clay
  usage: The material of the ქვევრი wine jar and the კეცი baking dish. Pottery is თიხის ჭურჭელი.
  forms:
    თიხისაა: it's made of clay
- id: kaba
  ka: კაბა
  en: dress
  usage: In everyday speech it can be a skirt too, though the exact word for that is ქვედაბოლო.
  forms:
    კაბის: of a dress
- id: kepi
  ka: კეპი
  en: peaked cap
  usage: Only a cap with a peak. The general word for anything worn as a hat is ქუდი.
- id: maisuri
  ka: მაისური
  en: T-shirt
  usage: Also a vest or a sports jersey. A shirt with buttons is პერანგი.
  forms:
    მაისურის: of a T-shirt
- id: majis-saati
  ka: მაჯის საათი
  en: wristwatch
  usage: მაჯა is the wrist. Plain საათი will do when it is clear that you do not mean a clock.
- id: mzis-satvale
  ka: მზის სათვალე
  en: sunglasses
  usage: Literally "the sun's glasses". One pair is singular in Georgian.
- id: minankari
  ka: მინანქარი
  en: enamel
  usage: Cloisonné enamel is an old Georgian craft, now mostly seen in silver jewellery. The last ა drops out in მინანქრის.
  forms:
    მინანქრის: of enamel
- id: michers
  ka: მიჭერს
  en: it's tight on me
  usage: Said of shoes or clothes that pinch. One vowel separates it from მიჭირს (I find it hard).
- id: movizomo
  ka: მოვიზომო
  en: (that) I try on
  usage: Shares its root with ზომა, size. The assistant will answer მოიზომეთ, try it on.
- id: moikhadet
  ka: მოიხადეთ
  en: take off a hat (polite)
  usage: Headwear has its own verb, while coats and shoes take გაიხადეთ. Men bare their heads in church.
- id: momergo
  ka: მომერგო
  en: it fitted me
  usage: "The garment or size is the subject, and the wearer is marked inside the verb: მ for me, გ for you."
  forms:
    მოგერგოთ: it fitted you (polite)
- id: moksovili
  ka: მოქსოვილი
  en: woven, knitted
  usage: Georgian has one verb for weaving and knitting, so this fits carpets and socks alike. ხელით მოქსოვილი means made by hand.
- id: nabadi
  ka: ნაბადი
  en: nabadi (felt cloak)
  usage: A heavy, square-shouldered cloak that shepherds also sleep in. The word names the felt itself too.
- id: namushevari
  ka: ნამუშევარი
  en: piece of work
  usage: The finished thing that an artist or craftsperson has made. Work still to be done is სამუშაო.
  forms:
    ნამუშევარია: it's a piece of work
- id: narti
  ka: ნართი
  en: yarn
  usage: Literally "what has been spun". Knitters also ask for საქსოვი ძაფი, "knitting thread".
- id: okro
  ka: ოქრო
  en: gold
  usage: Also a pet name for a child or loved one. A skilful person has ოქროს ხელები, "golden hands".
  forms:
    ოქროს: golden, of gold
- id: palto
  ka: პალტო
  en: coat, overcoat
  usage: A long coat of heavy cloth. A short or padded one is a ქურთუკი.
- id: perangi
  ka: პერანგი
  en: shirt
  usage: The kind with a collar and buttons. A T-shirt is მაისური.
  forms:
    პერანგის: of the shirt
- id: pijaki
  ka: პიჯაკი
  en: jacket, blazer
  usage: The tailored kind that goes with a suit. An outdoor jacket is ქურთუკი.
  forms:
    პიჯაკის: of the jacket
- id: zhileti
  ka: ჟილეტი
  en: waistcoat, sleeveless jacket
  usage: The same word as gilet. With სამაშველო (rescue) before it, it is a life jacket.
- id: satvale
  ka: სათვალე
  en: glasses
  usage: One pair is singular, literally "thing for the eye". It covers goggles as well.
  forms:
    სათვალეც: goggles, glasses too
- id: samkauli
  ka: სამკაული
  en: jewellery, piece of jewellery
  usage: Unlike the English word it can be counted, so shops advertise the plural სამკაულები.
  forms:
    სამკაულები: jewellery (several pieces)
- id: sandali
  ka: სანდალი
  en: sandal
  usage: The second ა drops out in the plural, სანდლები.
- id: satsurao-kostiumi
  ka: საცურაო კოსტიუმი
  en: swimsuit
  usage: Literally "suit for swimming". By itself კოსტიუმი is a formal suit or a costume.
- id: satsvimari
  ka: საწვიმარი
  en: raincoat
  usage: Literally "for rain", from წვიმა. An umbrella is ქოლგა.
- id: svanuri-kudi
  ka: სვანური ქუდი
  en: Svan cap
  usage: A round felt cap from Svaneti, usually grey, with cords crossing over the crown.
- id: sviteri
  ka: სვიტერი
  en: jumper, sweater
  usage: The kind pulled over the head. A cardigan is a ჟაკეტი.
- id: sinji
  ka: სინჯი
  en: hallmark; sample
  usage: On silver or gold it is the stamped number that gives the purity. In a laboratory it is a sample or test.
- id: tansatsmeli
  ka: ტანსაცმელი
  en: clothes
  usage: Literally "body wear", and singular in Georgian. The ე drops before -ის.
  forms:
    ტანსაცმლის: of clothes
- id: tqavi
  ka: ტყავი
  en: leather
  usage: Also an animal's hide, while human skin is კანი. A leather bag is ტყავის ჩანთა.
  forms:
    ტყავია: it's leather
- id: pardagi
  ka: ფარდაგი
  en: flat-woven rug
  usage: A woollen kilim with no pile, a craft of Tusheti among other regions. A pile carpet is ხალიჩა.
  forms:
    ფარდაგია: it's a rug
- id: papakhi
  ka: ფაფახი
  en: papakha (sheepskin hat)
  usage: Worn by men across the Caucasus. Both p sounds are the breathy ფ.
- id: pekhsatsmeli
  ka: ფეხსაცმელი
  en: shoes, shoe
  usage: Literally "foot wear". The singular serves for a pair, and the last ე drops before -ის.
  forms:
    ფეხსაცმელს: from the shoe; shoe (as the object)
    ფეხსაცმლის: of shoes
- id: kamari
  ka: ქამარი
  en: belt
  usage: The second ა drops out in ქამრის. A seat belt is usually ღვედი.
- id: kvedabolo
  ka: ქვედაბოლო
  en: skirt
  usage: Literally "lower end". Many churches keep wrap-around ones at the door for women in trousers.
- id: kindzistavi
  ka: ქინძისთავი
  en: pin
  usage: Literally "coriander's head", from ქინძი and თავი.
- id: kolga
  ka: ქოლგა
  en: umbrella
  usage: Covers a beach parasol too, which can be specified as მზის ქოლგა, "sun umbrella".
- id: kudi-hat
  ka: ქუდი
  en: hat, cap
  usage: Keep the ქ breathy, since კუდი is a tail. Men take theirs off in church.
- id: kurtuki
  ka: ქურთუკი
  en: jacket
  usage: An outdoor jacket. The jacket of a suit is პიჯაკი, and a long coat is პალტო.
  forms:
    ქურთუკის: of a jacket
    ქურთუკს: jacket (as the object)
- id: shali
  ka: შალი
  en: wool
  usage: Woollen yarn or cloth; raw fleece is მატყლი. It can also mean a shawl.
  forms:
    შალის: of wool, woollen
    შალისაა: it's made of wool
- id: sharvali
  ka: შარვალი
  en: trousers
  usage: One pair is singular in Georgian. Drops its second ა in შარვლის and შარვლით.
  forms:
    შარვლის: of trousers
- id: sharpi
  ka: შარფი
  en: scarf
  usage: Worn round the neck. The headscarf that women put on in church is თავსაფარი.
- id: shemoikhviet
  ka: შემოიხვიეთ
  en: wrap round yourself (polite)
  usage: Here შემო- means "around", and the part of the body takes -ზე, as in წელზე (round the waist). You may hear it when handed a wrap skirt at a church door.
- id: shorti
  ka: შორტი
  en: shorts
  usage: One pair is singular, though შორტები is heard too. Churches expect men as well as women to cover their legs.
  forms:
    შორტით: in shorts
- id: chaitsvit
  ka: ჩაიცვით
  en: put on (polite)
  usage: For clothes and shoes; glasses and jewellery take გაიკეთეთ. Without ჩა-, the present tense tells what you usually wear.
  forms:
    ვიცვამ: I wear
    იცვამთ: you wear (polite)
    ჩავიცვა: should I wear, put on
- id: chanta
  ka: ჩანთა
  en: bag
  usage: A handbag, school bag or holdall. A plastic carrier is a პარკი and a rucksack a ზურგჩანთა.
  forms:
    ჩანთას: bag (as the object)
    ჩანთაში: in the bag
    ჩანთაშია: it's in the bag
    ჩანთები: bags
- id: chatsmuli
  ka: ჩაცმული
  en: dressed
  usage: Takes an adverb for the manner of dress, as in თბილად ჩაცმული (warmly dressed).
  forms:
    ჩაცმულს: dressed (said of the object)
- id: chekma
  ka: ჩექმა
  en: boot (tall)
  usage: A boot that rises up the leg. Wellingtons are რეზინის ჩექმები.
- id: chokha
  ka: ჩოხა
  en: chokha (traditional coat)
  usage: A man's wool coat with a row of cartridge holders on each side of the chest, worn today at weddings and by dancers.
- id: chusti
  ka: ჩუსტი
  en: slipper
  usage: Usually met in the plural. If you take your shoes off in someone's home, you are likely to be handed a pair.
  forms:
    ჩუსტები: slippers
- id: dzapi
  ka: ძაფი
  en: thread
  usage: Sewing thread, knitting yarn, and the string on which nuts are threaded for churchkhela.
  forms:
    ძაფზე: on, onto a thread
- id: tsinda
  ka: წინდა
  en: sock
  usage: A pair is წინდები. Thick hand-knitted ones are a common souvenir from the mountains.
- id: khalati
  ka: ხალათი
  en: bathrobe; dressing gown
  usage: Also a doctor's white coat or a work overall.
- id: khalicha
  ka: ხალიჩა
  en: carpet; rug
  usage: A carpet with a pile. The flat-woven kind is ფარდაგი.
  forms:
    ხალიჩის: of a carpet
- id: khanjali
  ka: ხანჯალი
  en: dagger
  usage: The straight, double-edged dagger worn at the front of the belt with a chokha.
- id: kheltatmani
  ka: ხელთათმანი
  en: glove
  usage: Begins with ხელი (hand). It serves for winter, work and medical gloves alike.
  forms:
    ხელთათმანებს: gloves (as the object)
- id: khelnaketi
  ka: ხელნაკეთი
  en: handmade
  usage: ხელი (hand) joined to the root of კეთება (making). Craft stalls advertise ხელნაკეთი ნივთები.
  forms:
    ხელნაკეთია: it's handmade
- id: jinsi
  ka: ჯინსი
  en: jeans
  usage: Singular in Georgian, and also the name of denim, as in ჯინსის ქურთუკი.
- id: halstukhi
  ka: ჰალსტუხი
  en: tie
  usage: From the German Halstuch, "neck cloth".
