- id: avokado
  ka: ავოკადო
  en: avocado
  usage: Keeps its ო before every ending, so "with avocado" is ავოკადოთი.
- id: alubali
  ka: ალუბალი
  en: sour cherry
  usage: The sweet cherry has its own name, ბალი. The second ა drops out in ალუბლის.
  forms:
    ალუბლის: of sour cherry
- id: ananasi
  ka: ანანასი
  en: pineapple
  usage: The "ananas" of most European languages, with the Georgian ending -ი.
- id: atami
  ka: ატამი
  en: peach
  usage: Loses its second ა in ატმის, as in ატმის წვენი, peach juice.
- id: badrijani
  ka: ბადრიჯანი
  en: aubergine
  usage: On a menu, ნიგვზიანი ბადრიჯანი is fried slices spread with walnut paste and served cold.
- id: bali
  ka: ბალი
  en: sweet cherry
  usage: The sour cherry has a name of its own, ალუბალი. The ა drops out in ბლის, as in ბლის მურაბა (cherry preserve).
- id: banani
  ka: ბანანი
  en: banana
  usage: "Unlike ატამი (peach), it keeps its second ა before every ending: ბანანის, ბანანით."
- id: barda
  ka: ბარდა
  en: peas
  usage: Singular even for a whole plateful. Tins are labelled მწვანე ბარდა, green peas.
- id: boloki
  ka: ბოლოკი
  en: radish
  usage: Served whole on the plate of fresh herbs. The small red kind is თვის ბოლოკი, "month's radish".
- id: bostani
  ka: ბოსტანი
  en: vegetable garden
  usage: Loses its ა in ბოსტნის. A garden of flowers or fruit trees is ბაღი.
  forms:
    ბოსტანში: in the vegetable garden
- id: bostneuli
  ka: ბოსტნეული
  en: vegetables
  usage: A singular word for everything from the ბოსტანი (vegetable garden). It needs no plural ending.
  forms:
    ბოსტნეულია: it's vegetables
- id: brokoli
  ka: ბროკოლი
  en: broccoli
  usage: Written with a single კ, since Georgian does not copy the double letters of borrowed words.
- id: brotseuli
  ka: ბროწეული
  en: pomegranate
  usage: Its seeds are scattered over pkhali and aubergine rolls. For the juice, ask for ბროწეულის წვენი.
- id: bulgaruli-tsitsaka
  ka: ბულგარული წიწაკა
  en: sweet pepper
  usage: Literally "Bulgarian pepper". Ask for plain წიწაკა and you may be given a hot one.
- id: gargari
  ka: გარგარი
  en: apricot
  usage: Dried apricots are გარგარის ჩირი. A smaller kind of the fruit is called ჭერამი.
- id: gogra
  ka: გოგრა
  en: pumpkin
  usage: Often simply boiled or baked in slices. In western Georgia you will also hear კვახი.
- id: davkripo
  ka: დავკრიფო
  en: (that) I pick
  usage: For gathering fruit and flowers, with either და- or მო- in front. Picking in the sense of choosing is ავირჩიო.
  forms:
    მოვკრიფო: (that) I pick
    დაკრეფილი: picked
- id: dampali
  ka: დამპალი
  en: rotten
  usage: For fruit, vegetables and wood; other spoiled food is გაფუჭებული. Said of a person it is an insult.
  forms:
    დამპალია: it's rotten
    დამპალს: a rotten one (as the object)
- id: vashli
  ka: ვაშლი
  en: apple
  usage: Stays singular when you buy by weight. The country round Gori is famous for its apples.
- id: zaprana
  ka: ზაფრანა
  en: saffron
  usage: At markets, იმერული ზაფრანა is dried marigold, a different and far cheaper spice.
  forms:
    ზაფრანაა: it's saffron
- id: zetiskhili
  ka: ზეთისხილი
  en: olive
  usage: Literally "oil's fruit", from ზეთი and ხილი. Olive oil is usually labelled ზეითუნის ზეთი.
- id: tuta
  ka: თუთა
  en: mulberry
  usage: The berries may be white or black and ripen in early summer. The tree has the same name.
  forms:
    თუთაა: it's a mulberry
- id: tkhileuli
  ka: თხილეული
  en: nuts (in general)
  usage: Built on თხილი (hazelnut) and seen mostly in shops. It may not bring walnuts or peanuts to mind, so with an allergy name each nut too.
  forms:
    თხილეულზე: to nuts (of an allergy)
- id: tkhili
  ka: თხილი
  en: hazelnut
  usage: Do not rely on it for nuts in general, and name walnuts separately as ნიგოზი. A peanut is მიწის თხილი, "earth hazelnut".
  forms:
    თხილზე: to hazelnuts (after მიწის, peanuts)
    თხილის: of hazelnut (after მიწის, peanut)
- id: ispanakhi
  ka: ისპანახი
  en: spinach
  usage: Most often met on menus as ფხალი, in which it is mixed with ground walnuts.
  forms:
    ისპანახის: of spinach
- id: kakali
  ka: კაკალი
  en: walnut
  usage: The tree, or the nut in its shell. The kernel used in cooking is ნიგოზი, so name both if you are allergic.
- id: kama
  ka: კამა
  en: dill
  usage: Sold by the კონა, bunch, among the fresh herbs known together as მწვანილი.
  forms:
    კამაც: dill too
- id: kartopili
  ka: კარტოფილი
  en: potato
  usage: Stays singular however many you buy or eat. Chips are კარტოფილი ფრი on menus.
  forms:
    კარტოფილის: of potato
    კარტოფილს: potatoes (as the object)
- id: keshiu
  ka: კეშიუ
  en: cashew
  usage: Keeps its final უ before endings. Name it separately in an allergy warning, as თხილი does not cover it.
  forms:
    კეშიუზე: to, on cashews
- id: kivi
  ka: კივი
  en: kiwi fruit
  usage: Spelt with ვ, as Georgian has no letter w. The vines grow well in the humid west of the country.
- id: kitri
  ka: კიტრი
  en: cucumber
  usage: Both კ and ტ are sharp, with no puff of air. A pickled one is კიტრის მწნილი or მჟავე კიტრი.
- id: kombosto
  ka: კომბოსტო
  en: cabbage
  usage: Pickled, it is კომბოსტოს მწნილი, often dyed pink with beetroot. Cauliflower is ყვავილოვანი კომბოსტო.
- id: komshi
  ka: კომში
  en: quince
  usage: A hard autumn fruit made into preserves and compote. The -ში is part of the word, not the ending "in".
  forms:
    კომშის: of quince
- id: kona
  ka: კონა
  en: bunch
  usage: The unit in which herbs are sold. A bunch of grapes is მტევანი.
- id: laimi
  ka: ლაიმი
  en: lime
  usage: The English name in Georgian letters. Take care not to read it as ლიმონი, lemon.
- id: leghvi
  ka: ლეღვი
  en: fig
  usage: Eaten fresh in late summer, and afterwards as ლეღვის ჩირი, dried, or ლეღვის მურაბა, in syrup.
  forms:
    ლეღვის: of figs
- id: limoni
  ka: ლიმონი
  en: lemon
  usage: Its ო may drop, so "of lemon" is both ლიმნის and ლიმონის. Take care that ლიმონით is not heard as ლიმონათი.
  forms:
    ლიმონით: with lemon
- id: mandarini
  ka: მანდარინი
  en: mandarin, tangerine
  usage: Grown along the Black Sea coast and sold everywhere from late autumn through the New Year.
- id: martsqvi
  ka: მარწყვი
  en: strawberry
  usage: Four consonants meet before the last vowel, with no sound between them. Wild ones are ტყის მარწყვი.
- id: maqvali
  ka: მაყვალი
  en: blackberry
  usage: Names the bramble as well as its fruit. The woman's name მაყვალა comes from it.
- id: mzesumzira
  ka: მზესუმზირა
  en: sunflower; sunflower seeds
  usage: Literally "sun-gazer". The one word covers the plant and the roasted seeds sold as a snack.
- id: mitsis-tkhili
  ka: მიწის თხილი
  en: peanut
  usage: Literally "earth's hazelnut". Labels also write it as one word or say არაქისი, so look for both if you are allergic.
- id: mkvakhe
  ka: მკვახე
  en: unripe
  usage: The opposite of მწიფე. Said of a remark, it means harsh.
  forms:
    მკვახეა: it's unripe
- id: motsvi
  ka: მოცვი
  en: blueberry, bilberry
  usage: Covers several related berries. Blueberries are ლურჯი მოცვი and lingonberries წითელი მოცვი.
- id: mskhali
  ka: მსხალი
  en: pear
  usage: Loses its ა in მსხლის. Pear is one of the classic flavours of Georgian lemonade.
  forms:
    მსხლის: of pear
- id: mtevani
  ka: მტევანი
  en: bunch of grapes
  usage: A cluster as it grows on the vine. A tied bunch of herbs is კონა, and one of flowers თაიგული.
- id: mtsvane-khakhvi
  ka: მწვანე ხახვი
  en: spring onion
  usage: Literally "green onion". It is sold by the bunch, კონა, and eaten raw beside other dishes.
- id: mtsvanili
  ka: მწვანილი
  en: fresh herbs; greens
  usage: A singular word for coriander, parsley, tarragon and the like, from მწვანე (green). They are also served whole, to eat by the sprig.
  forms:
    მწვანილითაა: it's with herbs
    მწვანილის: of herbs; herbs (before "without")
- id: mtsipe
  ka: მწიფე
  en: ripe
  usage: The opposite, for fruit picked too early, is მკვახე.
  forms:
    მწიფეა: it's ripe
- id: nesvi
  ka: ნესვი
  en: melon
  usage: Never a watermelon, which has the unrelated name საზამთრო.
- id: nigozi
  ka: ნიგოზი
  en: walnut (shelled)
  usage: The kernel used in cooking; the whole nut and the tree are კაკალი. Its ო turns into ვ in ნიგვზის and ნიგვზით.
  forms:
    ნიგვზით: with walnuts
    ნიგვზის: of walnut; walnuts (before "without")
    ნიგოზზე: to walnuts (of an allergy)
- id: niori
  ka: ნიორი
  en: garlic
  usage: Its ო turns into ვ in ნივრის and ნივრით (with garlic). Keep these apart from ნიგვზის and ნიგვზით, which are about walnuts.
  forms:
    ნივრის: of garlic; garlic (before "without")
- id: nushi
  ka: ნუში
  en: almond
  usage: The -ში here is part of the word, not the ending "in". With an allergy, name it separately from walnuts and hazelnuts.
  forms:
    ნუშზე: to almonds (of an allergy)
- id: okhrakhushi
  ka: ოხრახუში
  en: parsley
  usage: Usually the flat-leaved kind, which looks much like ქინძი (coriander) on a market stall.
- id: pitna
  ka: პიტნა
  en: mint
  usage: The final ა gives way to -ის in პიტნის ჩაი, mint tea.
- id: pomidori
  ka: პომიდორი
  en: tomato
  usage: At the market you will often hear it begin with "pa", but this is the standard spelling. It stays singular when you buy by the kilo.
- id: zholo
  ka: ჟოლო
  en: raspberry
  usage: Keeps its final ო and adds only -ს in ჟოლოს მურაბა, the raspberry preserve taken with tea for a cold.
- id: rehani
  ka: რეჰანი
  en: basil
  usage: In Georgia this is usually the purple kind, eaten raw with other herbs or in tomato salad.
  forms:
    რეჰანია: it's basil
- id: sazamtro
  ka: საზამთრო
  en: watermelon
  usage: Literally "for winter", although it ripens in summer. Other melons are ნესვი.
- id: satburi
  ka: სათბური
  en: greenhouse
  usage: Shares its root with თბილი, warm. Shoppers ask about it because vegetables grown outdoors are preferred.
  forms:
    სათბურისაა: it's from a greenhouse
- id: sezami
  ka: სეზამი
  en: sesame
  usage: Labels may also call it ქუნჯუტი or შირბახტი, which matters if you are allergic.
  forms:
    სეზამზე: to, on sesame
- id: simindi
  ka: სიმინდი
  en: maize, sweetcorn
  usage: Ground, it makes მჭადი (cornbread) and ღომი (a thick porridge). Boiled cobs are sold on beaches.
  forms:
    სიმინდის: of maize
- id: soko
  ka: სოკო
  en: mushroom
  usage: Stays singular for a whole dish of them. სოკოს goes before a noun, and lengthens to სოკოსი when the noun is left out.
  forms:
    სოკოს: of mushroom; mushrooms (as the object)
    სოკოსი: the mushroom kind
- id: stapilo
  ka: სტაფილო
  en: carrot
  usage: "It gives Georgian an everyday word for the colour orange: სტაფილოსფერი."
- id: tarkhuna
  ka: ტარხუნა
  en: tarragon
  usage: The leading herb in chakapuli, and the flavour of a bright green lemonade.
  forms:
    ტარხუნის: of tarragon
- id: peikhoa
  ka: ფეიხოა
  en: feijoa
  usage: A scented green fruit grown near the Black Sea and sold in late autumn. It is also a flavour of lemonade.
- id: pista
  ka: ფისტა
  en: pistachio
  usage: Name it separately when explaining an allergy, since neither თხილი nor ნიგოზი covers it. Labels also spell it ფსტა.
  forms:
    ფისტაზე: to pistachios (of an allergy)
- id: portokhali
  ka: ფორთოხალი
  en: orange
  usage: Loses its ა before -ის. This is the fruit; the colour is ნარინჯისფერი.
  forms:
    ფორთოხლის: of orange
- id: kindzi
  ka: ქინძი
  en: coriander
  usage: The fresh leaf goes into many salads, soups and stews, often listed only as მწვანილი (herbs). The dried spice is ხმელი ქინძი.
  forms:
    ქინძის: of coriander; coriander (before "without")
- id: kliavi
  ka: ქლიავი
  en: plum
  usage: The sweet plum for eating and drying. The small sour one used for sauce is ტყემალი.
- id: kokosi
  ka: ქოქოსი
  en: coconut
  usage: Both k sounds are the breathy ქ. Coconut milk is ქოქოსის რძე.
- id: qviteli-qvavili
  ka: ყვითელი ყვავილი
  en: marigold (the spice)
  usage: Literally "yellow flower". The dried, ground petals colour satsivi and other walnut dishes.
- id: qurdzeni
  ka: ყურძენი
  en: grapes
  usage: Singular in Georgian however many there are, and drops its ე in ყურძნის. A bunch is მტევანი and the vine is ვაზი.
  forms:
    ყურძენია: it's a grape; they're grapes
    ყურძენს: grapes (as the object)
    ყურძნის: of grapes
- id: shindi
  ka: შინდი
  en: cornel, cornelian cherry
  usage: A tart red fruit with a long stone, made into preserves, juice and a sour sauce.
- id: chiri
  ka: ჩირი
  en: dried fruit
  usage: The fruit goes first with -ის, as in ლეღვის ჩირი (dried figs). Keep the ჩ breathy, since ჭირი means plague or misfortune.
- id: tsabli
  ka: წაბლი
  en: chestnut
  usage: Both the tree and the nut. Chestnut honey, წაბლის თაფლი, is dark and slightly bitter.
  forms:
    წაბლის: of chestnut
- id: tsitsaka
  ka: წიწაკა
  en: pepper; chilli
  usage: The vegetable, either hot (ცხარე or მწარე) or sweet (ბულგარული). Black pepper is პილპილი.
  forms:
    წიწაკის: of chilli; chilli (before "without")
- id: charkhali
  ka: ჭარხალი
  en: beetroot
  usage: Both the root and the leaves go into pkhali. The second ა drops out in ჭარხლის ფხალი.
- id: khakhvi
  ka: ხახვი
  en: onion
  usage: Spring onion is მწვანე ხახვი. Each ხ sounds like the end of Scottish "loch".
  forms:
    ხახვის: of onion; onion (before "without")
- id: khili
  ka: ხილი
  en: fruit
  usage: Stays singular for fruit in general. Do not confuse it with თხილი (hazelnut).
  forms:
    ხილის: of fruit
- id: khurma
  ka: ხურმა
  en: persimmon
  usage: An orange fruit of late autumn, also hung on strings to dry. The kind with brown flesh is called კარალიოკი.
- id: janjapili
  ka: ჯანჯაფილი
  en: ginger
  usage: Shops and recipes also call the root კოჭა.
- id: jishi
  ka: ჯიში
  en: variety; breed
  usage: Used for grapes and other plants as well as for dogs and horses.
  forms:
    ჯიშის: of a variety
