- id: abazana
  ka: აბაზანა
  en: bath, bathtub
  usage: People often use it for the whole bathroom too. A public bathhouse is აბანო.
- id: abano
  ka: აბანო
  en: bathhouse
  usage: Tbilisi's sulphur baths give their name to the district აბანოთუბანი. The pass on the road to Tusheti is also called Abano.
  forms:
    აბანოს: of the bathhouse; Abano (the pass)
- id: gadatsmindet
  ka: გადაწმინდეთ
  en: wipe (polite)
  usage: Here გადა- means across, so it is a wipe over a surface such as a table.
- id: gavpino
  ka: გავფინო
  en: (may I) hang out
  usage: Literally to spread out, used for washing put out to dry. Hanging a coat on a hook is დავკიდო.
- id: gamoivlet
  ka: გამოივლეთ
  en: rinse (polite)
  usage: The dentist's instruction, with პირი (mouth). With ყელში it means to gargle.
- id: garetskhet
  ka: გარეცხეთ
  en: wash (polite)
  usage: For clothes, dishes, fruit and cars. Washing your hands or body takes a different verb, დაიბანეთ.
  forms:
    გავრეცხავ: I'll wash
    გარეცხვა: washing, a wash
    გარეცხოთ: (that) you wash (polite)
    ირეცხება: it gets washed; it flushes
    გასარეცხი: needing a wash
- id: gashreba
  ka: გაშრება
  en: it will dry
  usage: For something that dries by itself. Drying it yourself is გაშრობა.
  forms:
    შრება: it dries
- id: gatsmendt
  ka: გაწმენდთ
  en: you'll clean (polite)
  usage: For wiping something clean or clearing it, while washing with water is გარეცხავთ. The ე turns to ი in the past.
  forms:
    გაწმინდეს: they cleared, cleaned
- id: daalaget
  ka: დაალაგეთ
  en: tidy, clean (polite)
  usage: Covers doing a whole room or flat. Wiping one surface is გაწმინდეთ.
  forms:
    დავალაგებ: I'll tidy
    დავალაგოთ: (that) we clean
    დალაგება: cleaning, tidying
    დალაგებული: cleaned, tidy
- id: davartskhna
  ka: დავარცხნა
  en: combing, hair styling
  usage: At home it is combing your hair; at a salon it means a blow-dry or styling. A comb is სავარცხელი.
- id: davgvi
  ka: დავგვი
  en: I'll sweep
  usage: "What you sweep takes -ს: იატაკს დავგვი. The broom is ცოცხი."
- id: davibano
  ka: დავიბანო
  en: (that) I wash
  usage: For hands, face and body. Clothes and dishes take a different verb, გავრეცხო.
- id: dautoeba
  ka: დაუთოება
  en: ironing, to iron
  usage: Made from უთო, an iron. The garment comes first in its "of" form, as in პერანგის დაუთოება.
- id: deodoranti
  ka: დეოდორანტი
  en: deodorant
  usage: Sound the ე and ო separately. You may also hear დეზოდორანტი.
- id: kbilis-jagrisi
  ka: კბილის ჯაგრისი
  en: toothbrush
  usage: Literally "tooth's brush", with the tooth in the singular, as in კბილის პასტა.
- id: kremi
  ka: კრემი
  en: cream
  usage: For the skin, or the filling in a cake. Dairy cream is ნაღები.
- id: laka
  ka: ლაქა
  en: stain
  usage: In Georgian a stain "comes up", ამოვა, rather than out. Keep it apart from ლაქი, polish.
- id: laki
  ka: ლაქი
  en: polish, varnish
  usage: ფრჩხილის ლაქი is nail polish, and თმის ლაქი is hairspray.
- id: manikiuri
  ka: მანიკიური
  en: manicure
  usage: When you book, the treatment takes -ზე, as in მანიკიურზე ჩამწერეთ.
  forms:
    მანიკიურზე: for a manicure
- id: masazhi
  ka: მასაჟი
  en: massage
  usage: Offered at the sulphur baths along with a scrub. გულის მასაჟი, heart massage, means chest compressions.
- id: mekise
  ka: მექისე
  en: scrub attendant
  usage: The person who scrubs you at the sulphur baths, named after the rough mitt, ქისა.
  forms:
    მექისეს: to the scrub attendant
- id: mzisgan-damtsavi-kremi
  ka: მზისგან დამცავი კრემი
  en: sun cream
  usage: Literally "cream that protects from the sun". In a pharmacy the first two words are enough.
- id: pasta
  ka: პასტა
  en: paste, toothpaste
  usage: In full, toothpaste is კბილის პასტა. The same word is pasta on a menu and, informally, a ballpoint pen.
- id: pirsakhotsi
  ka: პირსახოცი
  en: towel
  usage: Literally "face-wiper", though it can be any size. A napkin is a "hand-wiper", ხელსახოცი.
- id: pomada
  ka: პომადა
  en: lipstick
  usage: For the lips, not the hair. The native word is ტუჩსაცხი.
- id: savartskheli
  ka: სავარცხელი
  en: comb; hairbrush
  usage: Loses its ე in სავარცხლით and სავარცხლები. A hairstyle, from the same root, is ვარცხნილობა.
- id: samretskhao
  ka: სამრეცხაო
  en: laundry (the place)
  usage: From რეცხვა (washing). On a roadside sign it often means a car wash; the clothes to be washed are სარეცხი.
- id: saparsi
  ka: საპარსი
  en: razor
  usage: Literally "for shaving", so it also goes before other nouns, as in საპარსი ქაფი (shaving foam).
- id: saponi
  ka: საპონი
  en: soap
  usage: Loses its ო in საპნით (with soap). Liquid soap is თხევადი საპონი.
- id: saretskhi
  ka: სარეცხი
  en: washing, laundry
  usage: Alone it is the laundry itself. Before a noun it means "for washing", as in სარეცხი მანქანა, washing machine.
  forms:
    სარეცხ: washing (before a noun in -ს, -ში, -ზე or -თან)
    სარეცხის: of, for the washing
- id: saretskhi-mankana
  ka: სარეცხი მანქანა
  en: washing machine
  usage: Keep the first word, because მანქანა by itself is taken to mean a car.
- id: sauniani
  ka: საუნიანი
  en: with a sauna
  usage: საუნა plus -იანი, having. It describes one kind of private room at a bathhouse.
- id: sapeni
  ka: საფენი
  en: pad; nappy
  usage: "Say which you mean: ჰიგიენური for sanitary pads, ბავშვის for nappies."
  forms:
    საფენები: pads; nappies
- id: sashrobi
  ka: საშრობი
  en: dryer
  usage: Literally "for drying", so it covers a clothes rack as well as a machine. A hair dryer is often just called ფენი.
- id: sitkhe
  ka: სითხე
  en: liquid
  usage: Related to თხელი, thin or runny. It is used for cleaning liquids, car fluids and the fluids a doctor tells you to drink.
- id: tamponi
  ka: ტამპონი
  en: tampon
  usage: Ask for them in the plural. Doctors and dentists use the same word for a swab.
  forms:
    ტამპონები: tampons
    ტამპონებიც: tampons too
- id: tilo
  ka: ტილო
  en: cloth
  usage: Around the house it is a rag for wiping tables or floors. It is also linen fabric and a painter's canvas.
- id: tualetis-kaghaldi
  ka: ტუალეტის ქაღალდი
  en: toilet paper
  usage: Word for word the same as in English. One roll is a რულონი.
- id: uto
  ka: უთო
  en: iron (for clothes)
  usage: Only the appliance, as the metal is რკინა.
  forms:
    უთოს: iron (as the object)
- id: usuno
  ka: უსუნო
  en: unscented, odourless
  usage: სუნი, smell, wrapped in უ- and -ო, meaning "without". Useful when buying soap, wipes or deodorant.
- id: peni
  ka: ფენი
  en: hair dryer
  usage: The first letter is a breathy p, never an f, although the word goes back to the German Föhn.
- id: pkhvnili
  ka: ფხვნილი
  en: powder
  usage: Washing powder is სარეცხი ფხვნილი. The word also serves for medicine that comes in sachets.
  forms:
    ფხვნილს: powder (as the object)
- id: kimtsmenda
  ka: ქიმწმენდა
  en: dry cleaning
  usage: Short for ქიმიური წმენდა, "chemical cleaning". It names the shop as well as the service.
- id: kisa
  ka: ქისა
  en: scrub; scrubbing mitt
  usage: At the baths it means both the coarse mitt and the rub-down given with it. In older use it is a money pouch.
- id: shampuni
  ka: შამპუნი
  en: shampoo
  usage: Has an ნ that English lacks. Do not mix it up with შამფური (skewer).
  forms:
    შამპუნია: it's shampoo
- id: shemistsoret
  ka: შემისწორეთ
  en: tidy up for me (polite)
  usage: Built on სწორი (straight, even). At the barber's it asks for a neater shape with little taken off.
- id: shechra
  ka: შეჭრა
  en: cutting (hair)
  usage: A haircut is თმის შეჭრა. To ask for only a tidy-up, say შემისწორეთ.
  forms:
    შეგჭრათ: shall I cut (your hair; polite)
- id: shkhapi
  ka: შხაპი
  en: shower
  usage: Georgians "receive" a shower, as in შხაპი მივიღე (I had a shower). In conversation you will also hear დუში.
  forms:
    შხაპის: of the shower
- id: chuchqiani
  ka: ჭუჭყიანი
  en: dirty
  usage: ჭუჭყი (dirt) with -იანი (having). Its opposite is სუფთა.
  forms:
    ჭუჭყიანია: it's dirty
- id: jagrisi
  ka: ჯაგრისი
  en: brush
  usage: A brush for teeth, shoes or scrubbing, as in კბილის ჯაგრისი. A paintbrush is ფუნჯი.
- id: higienuri
  ka: ჰიგიენური
  en: sanitary; hygienic
  usage: Put it before საფენები to ask for sanitary pads, since that word alone can also mean nappies.
