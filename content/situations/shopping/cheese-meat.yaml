title: Cheese, meat and fish stalls
advice: Many Georgian cheeses are kept in brine and vary a lot in saltiness, so taste before you buy. At the butcher's, naming the dish you are cooking works better than naming a cut.
search: [butcher, fishmonger, dairy, sulguni, matsoni, yoghurt, yogurt, beef, pork, mince, ground meat, trout]
phrases:
  - id: cheese-meat-01
    en: Let me taste this cheese, please.
    ka: ეს ყველი გამასინჯეთ.
  - id: cheese-meat-02
    en: Do you have a less salty one?
    ka: ნაკლებად მარილიანი გაქვთ?
  - id: cheese-meat-03
    en: I'd like a kilo of beef.
    ka: ერთი კილო საქონლის ხორცი მინდა.
    note: Beef is literally "cattle meat". Veal is ხბოს ხორცი.
  - id: cheese-meat-04
    en: Would you like sulguni or Imeretian?
    ka: სულგუნი გნებავთ თუ იმერული?
    senses: { თუ: tu-or }
    speaker: them
  - id: cheese-meat-05
    en: Which is best for khachapuri?
    ka: ხაჭაპურისთვის რომელი ჯობია?
  - id: cheese-meat-06
    en: Do you have smoked sulguni?
    ka: შებოლილი სულგუნი გაქვთ?
  - id: cheese-meat-07
    en: Is it cow's or sheep's cheese?
    ka: ძროხის ყველია თუ ცხვრის?
    senses: { თუ: tu-or }
  - id: cheese-meat-08
    en: This is Tushetian guda cheese.
    ka: ეს თუშური გუდის ყველია.
    speaker: them
    note: A strong, salty cheese named after the sheepskin sack it traditionally matures in.
  - id: cheese-meat-09
    en: How salty is it?
    ka: რამდენად მარილიანია?
  - id: cheese-meat-10
    en: Cut me half of it, please.
    ka: ნახევარი მომიჭერით.
  - id: cheese-meat-11
    en: Shall I cut you this much?
    ka: ამდენი მოგიჭრათ?
    speaker: them
  - id: cheese-meat-12
    en: A jar of matsoni, please.
    ka: ერთი ქილა მაწონი მომეცით.
    note: Matsoni is a tart set yoghurt. The richer buffalo-milk kind is კამეჩის მაწონი.
  - id: cheese-meat-13
    en: Is the meat fresh today?
    ka: ხორცი დღევანდელია?
  - id: cheese-meat-14
    en: What do you want it for?
    ka: რისთვის გინდათ?
    speaker: them
  - id: cheese-meat-15
    en: I'd like pork for the barbecue.
    ka: სამწვადე ღორის ხორცი მინდა.
  - id: cheese-meat-16
    en: On the bone or boneless?
    ka: ძვლიანი თუ რბილი?
    senses: { თუ: tu-or }
    speaker: them
    note: Boneless meat is called რბილი, literally "soft".
  - id: cheese-meat-17
    en: Do you have any fillet?
    ka: სუკი გაქვთ?
  - id: cheese-meat-18
    en: Chop the ribs up for me, please.
    ka: ნეკნები დამიჭერით.
  - id: cheese-meat-19
    en: Give me a lean piece, please.
    ka: უცხიმო ნაჭერი მომეცით.
  - id: cheese-meat-20
    en: Could you mince the meat?
    ka: შეგიძლიათ ხორცი გაატაროთ?
    note: Literally "pass the meat through". Ready-made mince is commonly called ფარში.
  - id: cheese-meat-21
    en: Is it a free-range chicken?
    ka: სოფლის ქათამია?
  - id: cheese-meat-22
    en: Do you have live trout?
    ka: ცოცხალი კალმახი გყავთ?
  - id: cheese-meat-23
    en: The fish came in this morning.
    ka: თევზი დილით მოიტანეს.
    speaker: them
  - id: cheese-meat-24
    en: Shall I take the head off?
    ka: თავი მოვაჭრა?
    speaker: them
  - id: cheese-meat-25
    en: Clean the trout for me, please.
    ka: კალმახი გამისუფთავეთ.
