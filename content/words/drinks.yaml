- id: alkoholi
  ka: ალკოჰოლი
  en: alcohol
  usage: The word of doctors and the police. At the table people say სასმელი (drink) or name the drink itself.
  forms:
    ალკოჰოლს: alcohol (as the object)
- id: amerikano
  ka: ამერიკანო
  en: americano
  usage: Comes black unless you add რძით, with milk. An American person is ამერიკელი.
- id: aromati
  ka: არომატი
  en: aroma
  usage: Always a pleasant smell, and on packets a flavouring. The neutral word for any smell is სუნი.
- id: bari-bar
  ka: ბარი
  en: bar
  usage: A wine bar is ღვინის ბარი. The words for a spade and for lowlands are spelt the same.
  forms:
    ბარში: in a bar
- id: botli
  ka: ბოთლი
  en: bottle
  usage: 'The drink follows with no word for "of": ერთი ბოთლი წყალი.'
  forms:
    ბოთლის: of a bottle; of bottles
    ბოთლს: bottle (as the object)
- id: borjomi-water
  ka: ბორჯომი
  en: Borjomi (mineral water)
  usage: Fizzy and noticeably salty, and named after the town it comes from. For plain still water, ask for უგაზო წყალი.
- id: gadavghvaro
  ka: გადავღვარო
  en: (may) I pour away
  usage: For getting rid of a liquid, as at a tasting. Pouring someone a drink is a different verb, as in დამისხით (pour me some).
- id: gaziani
  ka: გაზიანი
  en: sparkling, fizzy
  usage: Literally "with gas". Still water is უგაზო, "without gas".
- id: gamasinjet
  ka: გამასინჯეთ
  en: let me taste (polite)
  usage: An ordinary request at a winery or a market stall. The host's answer is გასინჯეთ, try it.
- id: gamotsuruli
  ka: გამოწურული
  en: squeezed
  usage: Put ახალი before it to get fresh juice rather than juice from a carton. It also describes wrung-out washing.
  forms:
    გამოწურულია: it's squeezed
- id: godori
  ka: გოდორი
  en: large harvest basket
  usage: A tall woven basket for carrying grapes or maize. An ordinary hand basket is კალათა.
  forms:
    გოდორში: into the big basket
- id: davliot
  ka: დავლიოთ
  en: let's drink; (that) we drink
  usage: Also the verb for taking tablets. The present comes from a different root, ვსვამ.
  forms:
    დავლიო: (that) I drink, take
    დალიოთ: (that) you drink (polite)
    დალიეთ: drink, take (polite)
    დავლევ: I'll drink
    დალევ: you'll drink (familiar)
    დალევთ: you'll drink (polite)
    დალევა: drinking, to drink
    დამილევია: I have drunk
- id: damiskhit
  ka: დამისხით
  en: pour me (polite)
  usage: The verb for serving a drink at table. Pouring into a tank or container begins with ჩა- instead.
  forms:
    დაგისხათ: (shall I) pour you (polite)
    დამისხამთ: you'll pour me; (don't) pour me (polite)
    ასხამთ: you pour (polite)
- id: degustatsia
  ka: დეგუსტაცია
  en: tasting
  usage: An organised tasting, as at a winery. Simply trying a mouthful of something is გასინჯვა.
- id: doki
  ka: დოქი
  en: jug
  usage: 'Traditionally of clay, and what house wine is brought in. Order with no word for "of": ერთი დოქი ღვინო.'
- id: vazi
  ka: ვაზი
  en: grapevine
  usage: The plant itself. Its fruit is ყურძენი and a field of vines is ვენახი.
- id: venakhi
  ka: ვენახი
  en: vineyard
  usage: A single vine is ვაზი, and the autumn grape harvest is რთველი.
  forms:
    ვენახში: to, in the vineyard
- id: vsvam
  ka: ვსვამ
  en: I drink
  usage: Georgians drink even their tablets, so it also means "I take"; the future is a different word, დავლევ. Ask ისმება? to learn if water is fit to drink.
  forms:
    სვამს: drinks
    სვამენ: they drink
    ისმება: is drinkable
- id: kompoti
  ka: კომპოტი
  en: compote (fruit drink)
  usage: A sweet drink of fruit boiled in water, often bottled at home for winter. It has no alcohol.
- id: kokteili
  ka: კოქტეილი
  en: cocktail
  usage: Not always alcoholic, since რძის კოქტეილი is a milkshake.
  forms:
    კოქტეილები: cocktails
- id: laghidze
  ka: ლაღიძე
  en: Lagidze
  usage: Mitrophane Lagidze of Kutaisi gave his name to soda water mixed with syrups such as tarragon, cream and chocolate.
  forms:
    ლაღიძის: Lagidze's
- id: limonati
  ka: ლიმონათი
  en: lemonade, fizzy drink
  usage: A sweet soda that need not contain lemon. Pear and tarragon are the classic flavours.
  forms:
    ლიმონათს: lemonade (as the object)
- id: ludi
  ka: ლუდი
  en: beer
  usage: Draught beer is ჩამოსასხმელი ლუდი. By tradition, toasts are not made with it.
- id: marani
  ka: მარანი
  en: wine cellar
  usage: The room or building where wine is made and kept, traditionally with ქვევრი jars sunk in the floor. Many wineries have it in their name.
  forms:
    მარანს: wine cellar (as the object)
- id: mineraluri
  ka: მინერალური
  en: mineral
  usage: Asking for მინერალური წყალი usually gets you a fizzy, rather salty water. Still water is უგაზო.
- id: mosavali
  ka: მოსავალი
  en: harvest, crop; vintage
  usage: What the land yields, while the grape picking itself is რთველი. It loses its second ა in მოსავლის.
  forms:
    მოსავალია: the crop is; the vintage is
- id: mosvit
  ka: მოსვით
  en: sip (polite)
  usage: For taking a mouthful, whether of the broth from a khinkali or of wine at a toast. The ordinary "drink" is დალიეთ.
  forms:
    მოვსვამ: I'll take a sip
- id: mtsklarte
  ka: მწკლარტე
  en: tannic; astringent
  usage: The mouth-drying taste of an unripe persimmon, or of wine left long on its skins.
  forms:
    მწკლარტეა: it's tannic
- id: mtsquria
  ka: მწყურია
  en: I'm thirsty
  usage: A whole sentence with no ვარ, like მშია (I'm hungry). Ask a guest გწყურიათ?
- id: nabeghlavi
  ka: ნაბეღლავი
  en: Nabeghlavi (mineral water)
  usage: A sparkling mineral water named after a village in Guria, milder in taste than Borjomi.
- id: rtveli
  ka: რთველი
  en: grape harvest
  usage: Only for grapes, mostly picked in September and October. Its ე drops in რთვლის, and a crop in general is მოსავალი.
  forms:
    რთველს: grape harvest (as the object)
    რთველში: in, with the grape harvest
- id: rkatsiteli
  ka: რქაწითელი
  en: Rkatsiteli
  usage: Georgia's most widely planted white grape, and its wine. The წითელი, red, in the name refers to the vine's canes.
- id: sasmeli
  ka: სასმელი
  en: drink
  usage: 'On its own it often implies alcohol. Before a noun it means "for drinking": სასმელი წყალი.'
  forms:
    სასმელია: it's a drink
    სასმელს: drink (as the object)
    სასმელში: in the drink
    სასმელზე: for a drink
- id: saperavi
  ka: საფერავი
  en: Saperavi
  usage: Georgia's main red grape, and its very dark wine. The name is related to ფერი, colour, and even the flesh is red.
- id: satsnakheli
  ka: საწნახელი
  en: wine press
  usage: A long trough, traditionally a hollowed log or built of stone, in which grapes are trodden.
  forms:
    საწნახელში: in the wine press
- id: satsrupi
  ka: საწრუპი
  en: drinking straw
  usage: Literally a thing for sipping, from წრუპვა. It has nothing to do with straw in a field.
- id: siropi
  ka: სიროფი
  en: syrup
  usage: Both the flavouring mixed with soda in Lagidze water and liquid medicine such as ხველის სიროფი, cough syrup.
  forms:
    სიროფით: with syrup
- id: tkbili-juice
  ka: ტკბილი
  en: fresh grape juice
  usage: "At the harvest the word for sweet is a noun: the newly pressed juice before it ferments."
- id: toniki
  ka: ტონიკი
  en: tonic
  usage: A gin and tonic can be ordered as gin "with tonic", ტონიკით.
  forms:
    ტონიკით: with tonic
- id: ualkoholo
  ka: უალკოჰოლო
  en: non-alcoholic
  usage: The frame უ-…-ო means "without". Alcohol-free beer is უალკოჰოლო ლუდი.
- id: ugazo
  ka: უგაზო
  en: still (of water)
  usage: Literally "without gas". Sparkling is გაზიანი.
- id: ukopeino
  ka: უკოფეინო
  en: decaffeinated
  usage: კოფეინი, caffeine, wrapped in უ- and -ო, "without", just like უშაქრო, without sugar.
- id: ushakrod
  ka: უშაქროდ
  en: without sugar
  usage: შაქარი inside the frame უ-…-ოდ, "without". Say it as you order Turkish coffee, because the sugar goes in before brewing.
- id: piala
  ka: ფიალა
  en: drinking bowl
  usage: A shallow bowl without a handle, often of clay, from which wine is drunk at a feast.
- id: karvisperi
  ka: ქარვისფერი
  en: amber (colour)
  usage: From ქარვა (amber) and ფერი (colour). It names white wine fermented on the skins, often called orange wine abroad.
- id: kvevri
  ka: ქვევრი
  en: qvevri (clay wine vessel)
  usage: A large egg-shaped jar buried up to its neck, in which wine ferments and ages. English labels usually spell it qvevri.
  forms:
    ქვევრის: of a qvevri; made in a qvevri
- id: kindzmarauli
  ka: ქინძმარაული
  en: Kindzmarauli (red wine)
  usage: A semi-sweet red made from Saperavi grapes grown around Kvareli in Kakheti.
- id: kisi
  ka: ქისი
  en: Kisi (white grape and wine)
  usage: A grape from Kakheti, often made into amber wine in a qvevri.
- id: ghvino
  ka: ღვინო
  en: wine
  usage: Unlike most words in -ო, it loses that vowel before -ის and -ით (ღვინის, ღვინით). Red wine is also called შავი, "black".
  forms:
    ღვინით: with wine
    ღვინის: of wine
    ღვინოა: it's wine; there is wine
    ღვინოს: wine (as the object)
- id: qava
  ka: ყავა
  en: coffee
  usage: In a home the choice is usually ნალექიანი (with grounds, Turkish style) or ხსნადი (instant). You invite someone "on" coffee, ყავაზე.
  forms:
    ყავაზე: for a coffee
- id: qinuli
  ka: ყინული
  en: ice
  usage: '"Without ice" is ყინულის გარეშე. Ice cream, ნაყინი, has the same root.'
  forms:
    ყინულით: with ice
- id: shampanuri
  ka: შამპანური
  en: champagne
  usage: In everyday speech, any sparkling wine. Labels call it ცქრიალა ღვინო.
- id: shevtveri
  ka: შევთვერი
  en: I've got tipsy
  usage: The prefix შე- means "a little" here. With და-, დავთვერი, you are properly drunk.
- id: chai
  ka: ჩაი
  en: tea
  usage: Grown in western Georgia. ჩაის ფული, tea money, is a tip.
  forms:
    ჩაის: of tea; tea (as the object)
- id: chamosaskhmeli
  ka: ჩამოსასხმელი
  en: draught, sold loose
  usage: 'Literally "for pouring out": beer on tap, or wine sold by the litre or jug rather than bottled.'
- id: tsolikouri
  ka: ცოლიკოური
  en: Tsolikouri (white wine)
  usage: A white grape of western Georgia, above all Imereti, and the wine made from it.
- id: tsveni
  ka: წვენი
  en: juice; broth
  usage: The fruit goes first in its "of" form, as in ვაშლის წვენი. It is also the broth inside a khinkali.
  forms:
    წვენითაა: it's (made) with juice
- id: tsuravt
  ka: წურავთ
  en: you press (polite or plural)
  usage: For squeezing the liquid out of grapes, lemons or wet clothes.
  forms:
    ვწურავთ: we press
    დავწურო: that I press, may I press
- id: tsqali
  ka: წყალი
  en: water
  usage: Drops its ა before -ის, -ით and -იდან (წყლის, წყლით) but keeps it in წყალში.
  forms:
    წყალმა: water (as the subject of a past action)
    წყალს: water (as the object)
    წყალში: in, into the water
    წყლები: waters
    წყლიდან: out of the water
    წყლით: with water
    წყლის: of, for water
- id: chacha
  ka: ჭაჭა
  en: chacha; grape skins
  usage: Both the skins, pips and stalks left after pressing, and the strong spirit distilled from them.
  forms:
    ჭაჭაზე: on the grape skins
    ჭაჭას: chacha (as the object)
    ჭაჭის: of chacha
- id: chika
  ka: ჭიქა
  en: glass; cup
  usage: As a measure it needs no "of", as in ერთი ჭიქა წყალი. Glass as a material is მინა or შუშა.
  forms:
    ჭიქაში: in a glass, cup
    ჭიქაც: a glass too, a glass more
    ჭიქები: glasses
    ჭიქებს: glasses (as the object)
    ჭიქით: with, from a glass
- id: khdit
  ka: ხდით
  en: you distil (polite)
  usage: It has this sense with ჭაჭას or არაყს. Many village families distil their own after the grape harvest.
- id: khvanchkara
  ka: ხვანჭკარა
  en: Khvanchkara (red wine)
  usage: A naturally semi-sweet red, named after a village in Racha and made from Aleksandrouli and Mujuretuli grapes.
- id: jini
  ka: ჯინი
  en: gin
  usage: Ordered "with tonic", ჯინი ტონიკით. The same word is the genie of fairy tales.
