- id: arazhani
  ka: არაჟანი
  en: sour cream
  usage: Sold in tubs that look like yoghurt. On a menu, with sour cream is არაჟნით, without the last ა.
  forms:
    არაჟანია: it's sour cream
- id: acharuli
  ka: აჭარული
  en: Adjarian; Acharuli khachapuri
  usage: In a café it means the boat-shaped khachapuri topped with an egg and butter. A person from Adjara is აჭარელი.
- id: ajapsandali
  ka: აჯაფსანდალი
  en: ajapsandali (aubergine stew)
  usage: Aubergine cooked with tomatoes, peppers and herbs, served warm or cold. It normally has no meat.
  forms:
    აჯაფსანდალს: ajapsandali (as the object)
- id: ajika
  ka: აჯიკა
  en: ajika (chilli paste)
  usage: A hot, salty paste of chilli, garlic and spices from Samegrelo and Abkhazia. It comes red or green, and also as a dry mix.
- id: barkali
  ka: ბარკალი
  en: leg (of poultry or meat)
  usage: "A butcher's word: a chicken leg is ქათმის ბარკალი. Your own leg is ფეხი."
- id: bati-buti
  ka: ბატი-ბუტი
  en: popcorn
  usage: The home-grown name. At the cinema you will also see პოპკორნი.
- id: brinji
  ka: ბრინჯი
  en: rice
  usage: The same word for raw and cooked rice. Keep it apart from ბრინჯაო, which is bronze.
- id: bulioni
  ka: ბულიონი
  en: stock, broth
  usage: 'A soup is said to be made "on" its stock: ხორცის ბულიონზე.'
  forms:
    ბულიონზეა: it's made with stock
- id: burtula
  ka: ბურთულა
  en: scoop (of ice cream)
  usage: 'Literally "little ball", from ბურთი. No word for "of" follows: ორი ბურთულა ნაყინი.'
- id: gozinaqi
  ka: გოზინაყი
  en: gozinaki, honey and walnut brittle
  usage: Chopped walnuts set in boiled honey and cut into diamonds, made above all for the New Year.
- id: guda
  ka: გუდა
  en: guda (sheepskin bag)
  usage: The bag in which Tusheti's salty, pungent sheep's cheese, გუდის ყველი, is traditionally ripened.
  forms:
    გუდის: guda (of cheese)
- id: deserti
  ka: დესერტი
  en: dessert
  usage: The menu word. At home, cakes and sweets are more often called ტკბილეული.
- id: erbokvertskhi
  ka: ერბოკვერცხი
  en: fried eggs
  usage: Joins ერბო, clarified butter, and კვერცხი, egg. The eggs may be left whole or beaten.
- id: ekvsnachriani
  ka: ექვსნაჭრიანი
  en: six-slice
  usage: From ექვსი (six) and ნაჭერი (slice). Menus give the size of a khachapuri or a pizza by its number of slices.
- id: vanili
  ka: ვანილი
  en: vanilla
  usage: As a flavour it takes -ის, as in ვანილის ნაყინი (vanilla ice cream).
  forms:
    ვანილის: of vanilla, vanilla-flavoured
- id: zeti
  ka: ზეთი
  en: oil
  usage: Both cooking oil and engine oil. In a Georgian kitchen it is usually sunflower, and olive oil is ზეითუნის ზეთი.
  forms:
    ზეთს: oil (as the object)
    ზეთში: in oil
    ზეთშია: it's in oil
- id: tatara
  ka: თათარა
  en: tatara (thickened grape juice)
  usage: Grape juice boiled with wheat flour. Strings of nuts are dipped in it to make churchkhela.
  forms:
    თათარას: tatara (as the object)
- id: tapli
  ka: თაფლი
  en: honey
  usage: The kind comes first in its "of" form, as in წაბლის თაფლი, chestnut honey.
  forms:
    თაფლზე: to, on honey
    თაფლია: it's honey
    თაფლივით: like honey
    თაფლს: honey (as the object)
- id: tevzi
  ka: თევზი
  en: fish
  usage: The same for the animal and the food. It is allowed on some fast days, so fasting dishes may contain it.
  forms:
    თევზზე: to, on fish
    თევზს: fish (as the object)
- id: imeruli
  ka: იმერული
  en: Imeretian
  usage: In a bakery it means the round khachapuri with cheese inside. At a cheese stall it is a fresh white brined cheese.
- id: iogurti
  ka: იოგურტი
  en: yoghurt
  usage: Usually the factory kind, often sweetened. The traditional plain, sour one is მაწონი.
- id: kalmakhi
  ka: კალმახი
  en: trout
  usage: Often sold live from a tank and served fried whole. Keep it apart from კალმარი, squid.
- id: kanpeti
  ka: კანფეტი
  en: sweet, candy
  usage: A single wrapped sweet or chocolate. Sweet things in general are ტკბილეული.
- id: karaki
  ka: კარაქი
  en: butter
  usage: Starts with the sharp კ and has the breathy ქ near the end. Clarified butter is ერბო.
  forms:
    კარაქში: in butter
- id: kvertskhi
  ka: კვერცხი
  en: egg
  usage: As a food it usually stays singular. At Easter, eggs are dyed red and knocked together to see whose cracks.
  forms:
    კვერცხები: eggs
    კვერცხებს: eggs (as the object)
    კვერცხზე: to, on eggs
    კვერცხს: egg (as the object)
- id: kitri-pomidori
  ka: კიტრი-პომიდორი
  en: cucumber and tomato
  usage: The standard salad, served with or without a walnut dressing. Only the second word takes endings, and its last ო turns into ვ before -ის.
  forms:
    კიტრი-პომიდვრის: of cucumber and tomato
- id: konservi
  ka: კონსერვი
  en: tinned food
  usage: Not jam, despite the sound. Put the contents first, as in თევზის კონსერვი, tinned fish.
- id: kreveti
  ka: კრევეტი
  en: prawn
  usage: Covers shrimps of any size. Menus list them under ზღვის პროდუქტები, seafood.
- id: kruasani
  ka: კრუასანი
  en: croissant
  usage: Spelt by its French sound, with no t. A chocolate one is შოკოლადის კრუასანი.
- id: kubdari
  ka: კუბდარი
  en: kubdari (Svan meat bread)
  usage: A round bread from Svaneti, filled with chopped meat, onion and spices.
- id: lobiani
  ka: ლობიანი
  en: lobiani, bean-filled bread
  usage: Named after its filling of mashed ლობიო (beans). The version from Racha also has ham in it.
- id: lobio
  ka: ლობიო
  en: beans, bean stew
  usage: Both the crop and the dish, which often comes in a clay pot with cornbread. It stays singular where English says beans.
  forms:
    ლობიოს: beans (as the object)
    ლობიოში: in the beans
- id: lori
  ka: ლორი
  en: ham
  usage: Salted, smoked pork, a speciality of Racha. It can turn up in bean dishes that look meat-free.
  forms:
    ლორით: with ham
- id: maionezi
  ka: მაიონეზი
  en: mayonnaise
  usage: Common in salads and sometimes put on pizza. To avoid it, say მაიონეზის გარეშე.
- id: marili
  ka: მარილი
  en: salt
  usage: სვანური მარილი is salt pounded with garlic and spices. პურმარილი, bread and salt, means a hospitable meal.
  forms:
    მარილით: with salt
- id: matsoni
  ka: მაწონი
  en: matsoni (Georgian yoghurt)
  usage: Mildly sour set milk, often sold in glass jars. Its ო turns to ვ in მაწვნის.
- id: mtiuluri
  ka: მთიულური
  en: mtiuluri, Mtiuleti-style
  usage: Named after the highland region of Mtiuleti. On a menu it means meat khinkali without fresh herbs.
- id: midia
  ka: მიდია
  en: mussel
  usage: Found on menus along the Black Sea coast, usually in the plural მიდიები.
- id: muraba
  ka: მურაბა
  en: fruit preserve, jam
  usage: Whole fruit or large pieces in syrup, eaten with a spoon beside tea. Jam for spreading is ჯემი.
- id: mtsvadi
  ka: მწვადი
  en: mtsvadi (shashlik, skewered meat)
  usage: Chunks of meat, most often pork, grilled over embers, ideally of vine cuttings. The skewer is შამფური.
- id: mtsnili
  ka: მწნილი
  en: pickles
  usage: A singular word for vegetables soured in brine, such as cucumbers, green tomatoes and jonjoli. Menus also call them მჟავე.
- id: mchadi
  ka: მჭადი
  en: mchadi (maize bread)
  usage: A small unleavened cake of maize flour, fried or baked, eaten with beans or cheese.
- id: namtskhvari
  ka: ნამცხვარი
  en: cake, pastry
  usage: Literally "something baked"; a large celebration cake is ტორტი. The plural drops an ა, ნამცხვრები.
  forms:
    ნამცხვარში: in the cake
    ნამცხვრები: cakes
- id: naghebi
  ka: ნაღები
  en: cream
  usage: Fresh dairy cream, and also a flavour of lemonade. Sour cream is არაჟანი and skin cream is კრემი.
  forms:
    ნაღების: of cream, cream-flavoured
- id: naqini
  ka: ნაყინი
  en: ice cream
  usage: Shares its root with ყინული (ice). The flavour comes first, as in შოკოლადის ნაყინი.
- id: nigvziani-badrijani
  ka: ნიგვზიანი ბადრიჯანი
  en: aubergine with walnuts
  usage: Fried slices spread with walnut paste and served cold. Menus also list it as ბადრიჯანი ნიგვზით.
- id: ortskhobila
  ka: ორცხობილა
  en: biscuit
  usage: Literally "twice baked", just like the word biscuit. It covers rusks too.
- id: ojakhuri
  ka: ოჯახური
  en: ojakhuri, fried meat and potatoes
  usage: The name means "family-style". It is usually pork with onions, and many places make a mushroom version.
  forms:
    ოჯახურს: ojakhuri (as the object)
- id: paska
  ka: პასკა
  en: paska, Easter cake
  usage: A tall sweet bread, often with raisins, served with red eggs. Easter itself is აღდგომა.
- id: pilpili
  ka: პილპილი
  en: pepper (the spice)
  usage: Black pepper is შავი პილპილი. Chillies and sweet peppers are usually called წიწაკა.
- id: pitsa
  ka: პიცა
  en: pizza
  usage: The single letter ც spells the "ts" in the middle. One slice is ერთი ნაჭერი.
- id: produkti
  ka: პროდუქტი
  en: product, foodstuff
  usage: The plural on its own means groceries. Dairy is რძის პროდუქტები and seafood ზღვის პროდუქტები.
  forms:
    პროდუქტებზე: to products, foods (of an allergy)
    პროდუქტებთან: with products, foods
    პროდუქტებს: products, foods (as the object)
- id: puri
  ka: პური
  en: bread
  usage: Also means wheat, and can stand for a whole meal. პური ვჭამოთ, "let's eat bread", is a call to the table.
  forms:
    პურზე: on the bread
    პურის: of bread, of wheat
    პურს: bread (as the object)
- id: rvanachriani
  ka: რვანაჭრიანი
  en: eight-slice
  usage: From რვა (eight) and ნაჭერი (slice). For a khachapuri or a pizza it is the size above ექვსნაჭრიანი, and meant for sharing.
- id: rdze
  ka: რძე
  en: milk
  usage: Its ე drops before -ის and -ით. Dairy foods are რძის პროდუქტები.
  forms:
    რძეზე: to milk (of an allergy)
    რძით: with milk
    რძის: of milk, dairy
- id: sakvebi
  ka: საკვები
  en: food, feed
  usage: The word on labels, and for baby or pet food. What you sit down to eat is საჭმელი.
- id: salata
  ka: სალათა
  en: salad
  usage: You will also see სალათი. Lettuce is სალათის ფურცლები, "salad leaves".
- id: sakonlis-khortsi
  ka: საქონლის ხორცი
  en: beef
  usage: Literally "cattle's meat". In a list of fillings, საქონლის alone is enough.
- id: satsivi
  ka: საცივი
  en: satsivi (poultry in walnut sauce)
  usage: Turkey or chicken in a thick walnut sauce, the main dish at New Year. It is served cold, as the ცივი in its name says.
- id: satsebeli
  ka: საწებელი
  en: satsebeli (dipping sauce)
  usage: Literally something for dipping into. It most often means a tomato sauce with garlic, coriander and chilli.
- id: sachmeli
  ka: საჭმელი
  en: food
  usage: Literally "for eating", and it drops its ე in საჭმლის and საჭმლით. A particular dish is კერძი.
  forms:
    საჭმელში: in, into the food
    საჭმლით: with, from food
- id: sendvichi
  ka: სენდვიჩი
  en: sandwich
  usage: The closed kind. A single slice of bread with a topping is a ბუტერბროდი.
- id: soia
  ka: სოია
  en: soya
  usage: Labels also spell it სოიო, as in სოიოს სოუსი (soy sauce). It often stands in for meat or milk in fasting food.
  forms:
    სოიაზე: to soya (of an allergy)
- id: sousi
  ka: სოუსი
  en: sauce
  usage: The general word. Georgian sauces are ordered by their own names, such as ტყემალი (sour plum) and ბაჟე (walnut).
  forms:
    სოუსში: in the sauce
- id: spageti
  ka: სპაგეტი
  en: spaghetti
  usage: Only the long, thin kind. The everyday word for pasta of any shape is მაკარონი.
- id: suki
  ka: სუკი
  en: fillet, tenderloin
  usage: The tender cut along the backbone. Name the animal first, as in ღორის სუკი, pork fillet.
- id: sulguni
  ka: სულგუნი
  en: sulguni (cheese)
  usage: A springy, layered cheese associated with Samegrelo, sold fresh or smoked.
  forms:
    სულგუნიც: sulguni too
- id: suneli
  ka: სუნელი
  en: spice
  usage: From სუნი (smell). ხმელი სუნელი, "dry spice", is a blend, while უცხო სუნელი, "foreign spice", is blue fenugreek.
- id: supi
  ka: სუპი
  en: soup
  usage: Menus often list soups under the native word წვნიანი, or by their own names, such as ხარჩო and ჩიხირთმა.
- id: tkbileuli
  ka: ტკბილეული
  en: sweets
  usage: A collective word for cakes, chocolate and all sweet things, so it stays singular. One wrapped sweet is კანფეტი.
  forms:
    ტკბილეულს: sweets (as the object)
- id: tolma
  ka: ტოლმა
  en: tolma (stuffed leaves)
  usage: Mince and rice rolled in vine or cabbage leaves, often served with matsoni and garlic.
- id: torti
  ka: ტორტი
  en: cake
  usage: A whole layered or cream cake for an occasion. Small cakes and pastries are ნამცხვარი.
  forms:
    ტორტები: cakes
    ტორტის: of cake
    ტორტს: on the cake; cake (as the object)
- id: tqemali
  ka: ტყემალი
  en: sour plum; tkemali sauce
  usage: Both the cherry plum and the green or red sauce made from it, served with meat and potatoes. The ა drops in ტყემლის.
- id: tqlapi
  ka: ტყლაპი
  en: fruit leather, tklapi
  usage: Fruit purée dried in thin sheets. The sour plum kind goes into soups, and the sweet kinds are eaten as a snack.
- id: parshi
  ka: ფარში
  en: mince
  usage: "The everyday word for minced meat. It only looks as if it had the ending -ში (in): the შ is part of the word."
- id: pelamushi
  ka: ფელამუში
  en: pelamushi (grape pudding)
  usage: Grape juice boiled with maize flour and left to set. It is served cold, often with walnuts.
- id: penovani
  ka: ფენოვანი
  en: puff-pastry, layered
  usage: From ფენა, layer. At a bakery the word alone gets you a flaky khachapuri.
- id: pkvili
  ka: ფქვილი
  en: flour
  usage: Wheat flour is often called პურის ფქვილი, "bread flour", to tell it from სიმინდის ფქვილი, maize flour.
  forms:
    ფქვილისაა: it's made of flour
    ფქვილსაც: flour too (as the object)
- id: pkhali
  ka: ფხალი
  en: pkhali (vegetable and walnut paste)
  usage: A cold starter named by its vegetable, as in ისპანახის ფხალი (spinach) or ჭარხლის ფხალი (beetroot). It nearly always contains walnuts.
- id: kababi
  ka: ქაბაბი
  en: kebab (minced meat)
  usage: Spiced mince grilled on a skewer and wrapped in thin bread. Chunks of meat on a skewer are მწვადი.
- id: katami
  ka: ქათამი
  en: chicken
  usage: Both the bird and the meat. Drops its second ა before -ის, -ით and -ები (ქათმის, ქათმით, ქათმები).
  forms:
    ქათამია: it's chicken
    ქათამს: chicken (as the object)
    ქათამსაც: chicken too; chicken either
    ქათმები: chickens
    ქათმებს: chickens (as the object)
    ქათმით: with chicken
    ქათმის: of chicken
- id: kalakuri
  ka: ქალაქური
  en: kalakuri (city-style khinkali)
  usage: Literally "of the city". On a khinkali menu it means meat with fresh herbs, as against მთიულური, which has none.
- id: keri
  ka: ქერი
  en: barley
  usage: If you must avoid gluten, name it along with ხორბალი (wheat) and ჭვავი (rye). Do not confuse it with ქერა (blond).
  forms:
    ქერს: barley (as the object)
- id: koni
  ka: ქონი
  en: fat, lard
  usage: Animal fat, with the animal named first, so ღორის ქონი is lard. Vegetable oil is ზეთი.
  forms:
    ქონს: fat (as the object)
- id: ghvezeli
  ka: ღვეზელი
  en: pasty, pie
  usage: A filled pastry, often long and fried, sold at bakery windows. The filling comes first, as in კარტოფილის (potato) or ხორცის (meat).
- id: ghomi
  ka: ღომი
  en: ghomi (maize porridge)
  usage: A staple of Samegrelo, eaten in place of bread. Slices of sulguni are pushed into it to melt.
- id: ghoris-khortsi
  ka: ღორის ხორცი
  en: pork
  usage: Literally "pig's meat". Mince is often a mix of pork and beef, so ask if you avoid it.
- id: qveli
  ka: ყველი
  en: cheese
  usage: Most local kinds are white and salty, such as იმერული and სულგუნი. It keeps its ე in every form.
  forms:
    ყველია: it's cheese
    ყველითაა: it's with cheese
    ყველის: of cheese
    ყველს: cheese (as the object)
- id: shakari
  ka: შაქარი
  en: sugar
  usage: Drops its second ა in შაქრის and შაქრით. In conversation შაქარი მაქვს can mean "I have diabetes".
  forms:
    შაქრით: with sugar
- id: shoti
  ka: შოთი
  en: shoti (long pointed bread)
  usage: A canoe-shaped loaf baked on the wall of a round clay oven, the თონე. It is also called შოთის პური.
- id: shokoladi
  ka: შოკოლადი
  en: chocolate
  usage: As a flavour it takes -ის, as in შოკოლადის ნაყინი (chocolate ice cream). A single wrapped sweet is კანფეტი.
  forms:
    შოკოლადის: of chocolate; chocolate-flavoured
    შოკოლადს: chocolate (as the object)
- id: shkmeruli
  ka: შქმერული
  en: shkmeruli (garlic chicken dish)
  usage: Named after the village of Shkmeri in Racha. Restaurants usually make the garlic sauce with milk or cream.
- id: chakapuli
  ka: ჩაქაფული
  en: chakapuli (tarragon stew)
  usage: Lamb or veal stewed with tarragon, sour green plums and white wine. It is a spring dish, cooked especially at Easter.
  forms:
    ჩაქაფულში: in chakapuli
- id: churchkhela
  ka: ჩურჩხელა
  en: churchkhela (nut and grape sweet)
  usage: Walnuts or hazelnuts on a thread, dipped in grape juice thickened with flour and then dried. Pull the thread out before you eat it.
  forms:
    ჩურჩხელის: of churchkhela
- id: tsomi
  ka: ცომი
  en: dough
  usage: Also covers pastry and cake batter. Puff pastry is ფენოვანი ცომი.
  forms:
    ცომში: in the dough
- id: dzekhvi
  ka: ძეხვი
  en: sausage
  usage: The large kind that is sliced, such as salami. A frankfurter is სოსისი.
  forms:
    ძეხვს: sausage (as the object)
- id: dzvliani
  ka: ძვლიანი
  en: on the bone; bony
  usage: From ძვალი (bone). A butcher calls boneless meat რბილი, "soft".
- id: dzmari
  ka: ძმარი
  en: vinegar
  usage: Drops its ა before -ის and -ით, as in ძმრით (with vinegar).
- id: tsvniani
  ka: წვნიანი
  en: soup
  usage: Literally "having broth", from წვენი. Menus head the section წვნიანები, and სუპი is common in speech.
  forms:
    წვნიანია: it's a soup
- id: chvavi
  ka: ჭვავი
  en: rye
  usage: Rye bread is ჭვავის პური. The dark loaves sold as შავი პური often contain it too.
  forms:
    ჭვავს: rye (as the object)
- id: kharcho
  ka: ხარჩო
  en: kharcho (spicy soup or stew)
  usage: Either a spicy soup of beef and rice or, in its Megrelian form, a thick stew in walnut sauce. The soup may contain walnuts too.
- id: khachapuri
  ka: ხაჭაპური
  en: khachapuri (cheese bread)
  usage: ხაჭო (curds) joined to პური (bread). The იმერული is round, the მეგრული has more cheese on top, and the აჭარული is boat-shaped.
  forms:
    ხაჭაპურისთვის: for khachapuri
- id: khinkali
  ka: ხინკალი
  en: khinkali (dumpling)
  usage: Ordered by the piece and eaten by hand, sipping the broth first. The word stays singular after a number and drops its ა in ხინკლის.
  forms:
    ხინკალია: it's khinkali
- id: khorbali
  ka: ხორბალი
  en: wheat
  usage: Drops its ა in ხორბლის. On labels, look for ხორბლის ფქვილი (wheat flour).
  forms:
    ხორბალს: wheat (as the object)
    ხორბლის: of wheat
- id: khortsi
  ka: ხორცი
  en: meat
  usage: Meats are named after the animal, as in ღორის ხორცი (pork). If you eat none, mention chicken and fish separately.
  forms:
    ხორცია: it's meat
    ხორცით: with meat
    ხორცის: of meat
    ხორცს: meat (as the object)
- id: hamburgeri
  ka: ჰამბურგერი
  en: hamburger
  usage: Menus often shorten it to ბურგერი.
