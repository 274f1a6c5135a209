- id: avadugho
  ka: ავადუღო
  en: (that) I boil
  usage: For bringing water or milk to the boil. Cooking food in water is მოვხარშო.
- id: avalageb
  ka: ავალაგებ
  en: I'll clear away
  usage: Here ა- gives the sense of taking things off a table. With და- the verb means tidying.
  forms:
    ავალაგო: (that) I clear away
    ალაგებაში: in, with clearing away
- id: avaskha
  ka: ავასხა
  en: (shall I) thread
  usage: "For stringing beads, or the nuts for churchkhela. The thread takes -ზე: ძაფზე."
- id: amovleba
  ka: ამოვლება
  en: dipping, to dip
  usage: Passing something through a liquid and lifting it out, as with a string of nuts in thickened grape juice.
- id: achamet
  ka: აჭამეთ
  en: feed them (polite)
  usage: Literally "make eat". The child or animal being fed takes -ს.
  forms:
    აჭამოთ: that you feed them (polite)
    ვაჭამო: shall I feed
    აჭმევთ: you feed them, make them eat (polite)
    ვაჭმევთ: we feed, give to eat
- id: gaatarot
  ka: გაატაროთ
  en: (that) you mince, put through
  usage: Literally to pass something through, here the mincer. Minced meat is გატარებული ხორცი or ფარში.
- id: gadmomighet
  ka: გადმომიღეთ
  en: serve me some (polite)
  usage: Literally "take it across to me", from the shared dish to your plate. The similar გადამიღეთ usually asks for a photo.
  forms:
    გადმოვიღებ: I'll help myself
    გადმოგიღოთ: shall I serve you
- id: gavtli
  ka: გავთლი
  en: I'll peel
  usage: For peeling with a knife, as with potatoes or apples. The same verb sharpens a pencil.
- id: gavsinjo
  ka: გავსინჯო
  en: (may I) taste, try
  usage: Follows შეიძლება or მინდა, while a seller holding out a sample says გასინჯეთ. A doctor uses the same verb for examining a patient.
  forms:
    გავსინჯავ: I'll taste, try
    გასინჯეთ: try, taste (polite)
    გასინჯავთ: you'll taste (polite)
    გასინჯე: try; you tried (familiar)
- id: gazkura
  ka: გაზქურა
  en: gas cooker
  usage: Joins გაზი, gas, and ქურა, stove. An electric one is ელექტროქურა.
  forms:
    გაზქურის: of the gas cooker
- id: gamisuptavet
  ka: გამისუფთავეთ
  en: clean for me (polite)
  usage: From სუფთა, clean. At a fish counter it asks for the fish to be scaled and gutted.
- id: gamitskhelet
  ka: გამიცხელეთ
  en: heat it for me (polite)
  usage: Built on ცხელი (hot). At a bakery counter you will often be asked the one-word question გაგიცხელოთ?
  forms:
    გაგიცხელოთ: shall I heat it for you
- id: gamoatskhvet
  ka: გამოაცხვეთ
  en: you baked (polite)
  usage: For bread, cakes and khachapuri. Roasting meat uses another verb, შეწვით.
- id: gamomtskhvari
  ka: გამომცხვარი
  en: baked
  usage: In speech, "freshly baked" is ახალი გამომცხვარი, with the ordinary word for new. In writing it is usually ახლად გამომცხვარი.
  forms:
    გამომცხვარია: it's baked
- id: gaqinuli
  ka: გაყინული
  en: frozen
  usage: Said of food from the freezer, საყინულე, and loosely of anything very cold, such as hands or a drink.
- id: gatsivda
  ka: გაცივდა
  en: it went cold; caught cold
  usage: Of food it means cooling down, and of a person catching a cold. When the weather turns cold, say აცივდა.
  forms:
    გაცივდება: will catch cold; will go cold
    ცივდება: it's getting cold
- id: gemrieli
  ka: გემრიელი
  en: delicious, tasty
  usage: From გემო (taste). გემრიელად მიირთვით, "eat tastily", is how to wish someone a good meal.
  forms:
    გემრიელად: tastily, with enjoyment
    გემრიელია: it's delicious
- id: gluteni
  ka: გლუტენი
  en: gluten
  usage: Not every cook knows the term, so also mention პურის ფქვილი (wheat flour).
  forms:
    გლუტენის: of gluten; gluten (before "without")
- id: dabratsuli
  ka: დაბრაწული
  en: browned
  usage: Said of bread, khachapuri or chicken cooked until the outside is golden and crisp.
- id: dagvsvit
  ka: დაგვსვით
  en: seat us (polite)
  usage: Said to whoever shows you to a table. If you are alone, it is დამსვით.
- id: davnaqrdi
  ka: დავნაყრდი
  en: I'm full
  usage: A past tense, "I have eaten my fill". It sounds more gracious at someone's table than the blunt გავძეხი.
- id: dameghvara
  ka: დამეღვარა
  en: I spilt it
  usage: The form presents the spill as an accident that happened to you. წყლები დავღვარე is the set phrase for waters breaking in labour.
  forms:
    დავღვარე: I spilt; (my waters) broke
    იღვრება: it's spilling, leaking
- id: damicherit
  ka: დამიჭერით
  en: cut up for me (polite)
  usage: Here და- means into several pieces. The number of pieces takes -ად, as in ოთხად (into four).
  forms:
    დაჭერი: chop, cut up (familiar)
    დავჭრა: shall I slice
    დამიჭრით: will you slice for me
- id: damtsvari
  ka: დამწვარი
  en: burnt
  usage: Keep it apart from შემწვარი (fried), which differs only in its first syllable.
  forms:
    დამწვარია: it's burnt
- id: dana
  ka: დანა
  en: knife
  usage: '"With a knife" is დანით. Cutlery is დანა-ჩანგალი, "knife-fork".'
  forms:
    დანას: knife (as the object)
- id: dana-changali
  ka: დანა-ჩანგალი
  en: cutlery, knife and fork
  usage: Literally "knife-fork". Only the second half takes endings.
- id: dapa
  ka: დაფა
  en: board
  usage: In a kitchen it is the chopping board, and in a classroom the blackboard.
- id: dapkuli
  ka: დაფქული
  en: ground, milled
  usage: Said of spices, coffee and nuts, and related to ფქვილი (flour). The opposite at a spice stall is მთელი (whole).
- id: vakhshami
  ka: ვახშამი
  en: dinner; supper
  usage: The evening meal, while სადილი is eaten in the afternoon. It drops its second ა in ვახშმად and ვახშმით.
  forms:
    ვახშმად: for dinner
    ვახშმით: with dinner
- id: vegani
  ka: ვეგანი
  en: vegan
  usage: Not everyone knows the word. Asking for სამარხვო (fasting) food helps, but check that it has no fish or honey.
- id: vegetarianeli
  ka: ვეგეტარიანელი
  en: vegetarian (person)
  usage: Only for people. A vegetarian dish is ვეგეტარიანული.
- id: vivakhshmeb
  ka: ვივახშმებ
  en: I'll have dinner
  usage: "Made from ვახშამი, the evening meal. Lunch and breakfast have verbs of their own: ვისადილებ, ვისაუზმებ."
- id: visauzmot
  ka: ვისაუზმოთ
  en: (may we) have breakfast
  usage: The noun საუზმე turned into a verb, so no word for "have" is needed. Alone it means "let's have breakfast".
  forms:
    ისაუზმებთ: you'll have breakfast (polite)
- id: vkvebav
  ka: ვკვებავ
  en: I feed
  usage: The food takes -ით or -თი, so with ძუძუთი, "by breast", it means breastfeeding.
- id: vcham
  ka: ვჭამ
  en: I eat
  usage: The food takes -ს in the present and future (ხორცს არ ვჭამ), but not in the simple past, the perfect or forms like ჭამე and ვჭამოთ (ხორცი ვჭამე). Invite a guest to eat with the more courteous მიირთვით.
  forms:
    ვჭამე: I ate
    ვჭამოთ: that we eat; let's eat
    მიჭამია: I have eaten
    უჭამია: he or she has eaten
    შევჭამ: I'll eat
    შევჭამე: I ate, I've eaten
    ჭამა: eating, to eat; he or she ate
    ჭამამდე: before eating
    ჭამას: eating (as the object)
    ჭამე: eat (familiar)
    ჭამეთ: you ate; eat (polite)
    ჭამის: of eating; eating (before "after")
    ჭამოთ: that you eat (polite)
    ჭამს: he, she or it eats
    იჭმება: it is eaten
- id: tepshi
  ka: თეფში
  en: plate
  usage: The last two letters are not the ending "in", and "on the plate" is თეფშზე. Newlyweds break one underfoot for luck.
  forms:
    თეფშები: plates
    თეფშს: plate (as the object)
- id: tone
  ka: თონე
  en: clay oven; bakery
  usage: A round oven, shaped like a well, in which loaves bake stuck to the wall. Bakeries that use one put the word on their sign.
- id: isadilet
  ka: ისადილეთ
  en: have lunch (polite)
  usage: Made from სადილი, the main meal of the day, which is often eaten well into the afternoon.
- id: kerdzi
  ka: კერძი
  en: dish
  usage: The food, never the plate that it comes on. Menus divide them into ცივი, cold, and ცხელი, hot.
  forms:
    კერძები: dishes
    კერძებია: dishes are
    კერძებში: in dishes
    კერძია: it's a dish
    კერძს: dish (as the object)
    კერძში: in the dish
- id: ketsi
  ka: კეცი
  en: ketsi (clay pan)
  usage: Food is baked in it and brought to the table sizzling. On a menu, სოკო კეცზე is mushrooms cooked this way.
- id: kveba
  ka: კვება
  en: meals, board; nutrition
  usage: Guesthouses quote prices with or without it. Full board is სამჯერადი კვება, "three-times feeding".
  forms:
    კვებით: with meals
    კვების: of meals; meals (before "without")
- id: kovzi
  ka: კოვზი
  en: spoon
  usage: In recipes and doses, ჩაის კოვზი is a teaspoon and სუფრის კოვზი a tablespoon.
- id: konteineri
  ka: კონტეინერი
  en: container, food box
  usage: Anything from a lunch box to a street bin. With ერთჯერადი, single-use, it is a takeaway box.
- id: kudi-tail
  ka: კუდი
  en: tail; khinkali knot
  usage: You hold a khinkali by it, and many people leave it on the plate. With a breathy ქ the word becomes ქუდი, hat.
  forms:
    კუდიც: the knot too
- id: kupe
  ka: კუპე
  en: private dining room; compartment
  usage: In a restaurant it is a closed booth for one party, named after the compartment on a train.
- id: lukma
  ka: ლუკმა
  en: mouthful, bite
  usage: Only of food, as in ერთი ლუკმა (just one bite). A mouthful of drink is ყლუპი.
- id: mariliani
  ka: მარილიანი
  en: salty, salted
  usage: მარილი plus -იანი, containing. Unsalted is უმარილო, and over-salty food is often called მლაშე.
  forms:
    მარილიანია: it's salty
- id: meniu
  ka: მენიუ
  en: menu
  usage: Dishes are "in" the menu rather than on it, მენიუში.
- id: mzareuli
  ka: მზარეული
  en: cook
  usage: The kitchen, სამზარეულო, is "the cook's place". A head chef is შეფ-მზარეული.
  forms:
    მზარეულს: the cook (as the object)
- id: miirtvit
  ka: მიირთვით
  en: eat, help yourself (polite)
  usage: A courteous verb for both eating and drinking, said to guests and customers. About yourself, use plain ვჭამ or ვსვამ.
  forms:
    მიირთმევთ: you eat, you'll have (polite)
- id: miitsvas
  ka: მიიწვას
  en: that it burns, catches
  usage: For food sticking to the bottom of the pan. Cooks say არ მიიწვას when they hand you the spoon.
- id: moamzadot
  ka: მოამზადოთ
  en: that you prepare, cook (polite)
  usage: Follows შეგიძლიათ (can you). The verb comes from მზად (ready) and covers both cooking and getting things ready.
  forms:
    მოამზადეთ: get ready; you prepared (polite)
    მოგიმზადოთ: that I, we prepare for you (polite)
    მომიმზადეთ: prepare for me (polite)
    ამზადებთ: you cook, prepare (polite)
    მზადდება: is made, is cooked
    მომზადებული: prepared, cooked
- id: mogartvat
  ka: მოგართვათ
  en: (shall I) serve you
  usage: A waiter's or host's more courteous way of saying მოგიტანოთ, shall I bring you.
- id: mokbichet
  ka: მოკბიჩეთ
  en: take a bite (polite)
  usage: Means biting a piece off. With khinkali, keep the first bite small so that the broth stays in.
- id: momicherit
  ka: მომიჭერით
  en: cut off for me (polite)
  usage: Here მო- means cutting one piece away from the whole, as with cheese at a market.
  forms:
    მოჭერით: cut it off (polite)
    მოგიჭრათ: shall I cut off for you
    მოვაჭრა: shall I cut off from it
- id: mourie
  ka: მოურიე
  en: stir (familiar)
  usage: With მო- it asks for a stir; without it, as in ურიეთ, the stirring goes on and on.
  forms:
    ურიეთ: keep stirring (polite)
- id: mokharshuli
  ka: მოხარშული
  en: boiled
  usage: For food cooked in water, such as eggs or potatoes. Boiled water is ადუღებული.
- id: mokhveuli
  ka: მოხვეული
  en: folded; wrapped
  usage: Said of khinkali, whose dough is gathered into pleats round the filling.
- id: mzhave
  ka: მჟავე
  en: sour
  usage: Also means pickled, so მჟავე კიტრი is a pickled cucumber.
  forms:
    მჟავეა: it's sour
- id: mshia
  ka: მშია
  en: I'm hungry
  usage: A whole sentence, with no ვარ. The opening მ- means "me" and changes with the person, so "we're hungry" is გვშია.
  forms:
    გშია: you're hungry (familiar)
    გშიათ: you're hungry (polite or plural)
- id: mtsenareuli
  ka: მცენარეული
  en: plant-based, vegetable
  usage: From მცენარე (plant). It goes with ზეთი (oil) and რძე (milk), and at a pharmacy it means herbal.
- id: mtsare
  ka: მწარე
  en: bitter
  usage: Also used for the burn of chilli, as in მწარე წიწაკა (hot pepper).
  forms:
    მწარეა: it's bitter
- id: nigvziani
  ka: ნიგვზიანი
  en: with walnuts
  usage: ნიგოზი plus -იანი (containing). Many dishes, such as ფხალი and საცივი, contain walnuts without saying so in their name.
  forms:
    ნიგვზიანია: it has walnuts in it
- id: portsia
  ka: პორცია
  en: portion
  usage: Restaurant portions are usually meant for sharing. Khinkali are ordered by the piece (ცალი) instead.
  forms:
    პორციაა: it's a portion
- id: restorani
  ka: რესტორანი
  en: restaurant
  usage: Loses its ა in რესტორნის and რესტორნები but keeps it before -ში.
  forms:
    რესტორანში: to, in the restaurant
- id: sagzali
  ka: საგზალი
  en: food for the journey
  usage: Built on გზა (road). It is what hosts pack for a departing guest, and the word for a packed lunch.
  forms:
    საგზალს: food for the journey (as the object)
    საგზლად: to eat on the way
- id: sadili
  ka: სადილი
  en: lunch; dinner
  usage: The main meal of the day, often eaten well into the afternoon. The evening meal is ვახშამი.
  forms:
    სადილად: for lunch
- id: samarkhvo
  ka: სამარხვო
  en: fasting, Lenten (food)
  usage: Food fit for an Orthodox fast (მარხვა), made without meat, dairy or eggs. It may still contain fish.
  forms:
    სამარხვოა: it's suitable for a fast
- id: samzareulo
  ka: სამზარეულო
  en: kitchen
  usage: Also a country's cooking, as in ქართული სამზარეულო (Georgian cuisine).
  forms:
    სამზარეულოთი: the kitchen (after "make use of")
    სამზარეულოში: in the kitchen
- id: samtsvade
  ka: სამწვადე
  en: for the barbecue
  usage: Tells a butcher that you want a cut fit for მწვადი, chunks of meat grilled on a skewer.
- id: sauzme
  ka: საუზმე
  en: breakfast
  usage: Related to უზმოზე, on an empty stomach. Its ე drops before -ის and -ით.
  forms:
    საუზმეს: breakfast (as the object)
    საუზმეც: breakfast too
    საუზმით: with breakfast
- id: sapirmo
  ka: საფირმო
  en: signature, house (dish)
  usage: From ფირმა, firm. On a menu it marks the restaurant's own version, as in საფირმო ხაჭაპური.
- id: tapa
  ka: ტაფა
  en: frying pan
  usage: Food is cooked "on" it, ტაფაზე, rather than in it. The clay pan that comes to the table is კეცი.
  forms:
    ტაფაზე: in a frying pan
- id: tkbili
  ka: ტკბილი
  en: sweet
  usage: Also used warmly of people, memories and a life lived in harmony. Semi-sweet wine is ნახევრად ტკბილი.
  forms:
    ტკბილ: sweet (before a noun in -ს, -ში, -ზე or -თან)
    ტკბილად: sweetly, happily
    ტკბილია: it's sweet
    ტკბილო: sweet one (addressing someone)
- id: ugemrielesi
  ka: უგემრიელესი
  en: absolutely delicious
  usage: გემრიელი (tasty) inside უ-…-ესი, meaning "most". High praise for a host's cooking.
  forms:
    უგემრიელესია: it's absolutely delicious
- id: umi
  ka: უმი
  en: raw
  usage: Means uncooked; unripe fruit is მკვახე. Keep the უ clear, since ომი is war.
  forms:
    უმია: it's raw
- id: utskhimo
  ka: უცხიმო
  en: lean; fat-free
  usage: ცხიმი (fat) inside უ- and -ო, which together mean "without". You will see it on dairy labels too.
- id: ukhortso
  ka: უხორცო
  en: meatless
  usage: ხორცი (meat) inside უ- and -ო, meaning "without". Such a dish may still contain cheese, egg or stock.
- id: kvabi
  ka: ქვაბი
  en: saucepan, pot; boiler
  usage: On its own it is a cooking pot. გათბობის ქვაბი, "heating pot", is the boiler in a flat.
- id: kila
  ka: ქილა
  en: jar
  usage: Also a tin or can. What it holds follows with no word for "of", as in ერთი ქილა თაფლი (a jar of honey).
  forms:
    ქილებს: jars (as the object)
- id: kotani
  ka: ქოთანი
  en: clay pot
  usage: Stewed beans come to the table in one, so menus list ლობიო ქოთანში. It is also the word for a flowerpot.
  forms:
    ქოთანში: in a clay pot
- id: kosheri
  ka: ქოშერი
  en: kosher
  usage: Not every waiter will know the word, so also say what you avoid, such as ღორის ხორცი (pork).
- id: shampuri
  ka: შამფური
  en: skewer
  usage: The long metal spit on which მწვადი is grilled, and the unit in which you order it.
- id: shebolili
  ka: შებოლილი
  en: smoked
  usage: From ბოლი (smoke). Used of cheese, fish and meat; smoked sulguni has a brown rind.
- id: shevukvete
  ka: შევუკვეთე
  en: I ordered
  usage: For food and goods, not commands. To deny ordering something, switch to the perfect, არ შემიკვეთავს.
  forms:
    შევუკვეთეთ: we ordered
    შევუკვეთო: (that) I order
    შევუკვეთოთ: (that) we order
    შემიკვეთავს: I have ordered
    შეუკვეთეთ: order; you ordered (polite)
- id: shemomechama
  ka: შემომეჭამა
  en: I accidentally ate it all
  usage: The form presents the eating as something that just happened to you. It is a joking excuse and a compliment to the cook.
- id: shemtsvari
  ka: შემწვარი
  en: fried; roasted
  usage: On a menu it may mean done in a pan, in the oven or on a grill. Boiled is მოხარშული.
  forms:
    შემწვარ: fried (before a noun in -ს, -ში, -ზე or -თან)
- id: shereuli
  ka: შერეული
  en: mixed, mixed in
  usage: Said of mince, it normally means beef and pork together, so ask if you avoid either.
  forms:
    შერეულია: it's mixed, mixed in
- id: sheuriet
  ka: შეურიეთ
  en: mix in (polite)
  usage: Here შე- gives the sense of "into", for blending one thing with another. Plain stirring is მოურიეთ.
- id: shetsvit
  ka: შეწვით
  en: fry, grill it (polite)
  usage: One verb covers frying, grilling and roasting. Khinkali that have gone cold are often sent back to be fried.
  forms:
    შეგვიწვათ: that you fry for us
    წვავთ: you fry, grill (polite)
- id: chaidani
  ka: ჩაიდანი
  en: kettle; teapot
  usage: Begins with ჩაი (tea), and serves both for boiling the water and for brewing. It loses its second ა in ჩაიდნის.
- id: changali
  ka: ჩანგალი
  en: fork
  usage: Loses its second ა in ჩანგლით (with a fork) and in the plural, ჩანგლები.
  forms:
    ჩანგლებს: forks (as the object)
- id: tskhare
  ka: ცხარე
  en: spicy
  usage: Hot with chilli, whereas ცხელი is hot in temperature. You will also hear მწარე (bitter) for spicy food.
  forms:
    ცხარეა: it's spicy
- id: tsasmuli
  ka: წასმული
  en: spread on, brushed on
  usage: Said of butter on bread, egg on pastry and cream on skin. The action is წასმა.
- id: churcheli
  ka: ჭურჭელი
  en: dishes; utensils
  usage: A singular word for all the plates, pots and pans. It drops its ე in ჭურჭლის.
  forms:
    ჭურჭელს: the dishes (as the object)
    ჭურჭლის: of, for dishes
- id: khelsakhotsi
  ka: ხელსახოცი
  en: napkin; tissue
  usage: Literally a hand wiper, just as პირსახოცი (towel) is a face wiper. A wet wipe is სველი ხელსახოცი.
  forms:
    ხელსახოცები: napkins; wipes
- id: khmeli
  ka: ხმელი
  en: dried; dry
  usage: For herbs, bread and wood that have dried out. ხმელი სუნელი is a blend of dried herbs and spices, while dry wine is მშრალი.
- id: jami
  ka: ჯამი
  en: bowl
  usage: At the foot of a bill, the same word means "total".
- id: halali
  ka: ჰალალი
  en: halal
  usage: Keep the ჰ, because the everyday word ალალი means honest or sincere. To ask about the meat, say ხორცი ჰალალია?
  forms:
    ჰალალ: halal (before a noun)
    ჰალალია: it's halal
