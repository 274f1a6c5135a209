გამიფუჭდა: გა-მ-ი-ფუჭ-დ-ა, aorist of გაფუჭება with a first-person indirect object
დამეშვა: და-მ-ე-შვ-ა, aorist დაეშვა with a first-person indirect object, said of a tyre going down
ევაკუატორი: the usual loanword for a tow truck
ევაკუატორმა: ergative of ევაკუატორი
დაქოქვაში: verbal noun დაქოქვა, starting an engine, with -ში
დაქოქეთ: და-ქოქ-ე-თ, polite imperative of დაქოქვა
გადახურდა: გადა-ხურ-დ-ა, intransitive aorist of გადახურება, to overheat
მუხრუჭები: plural of მუხრუჭი, which is in Wiktionary
გავიჭედეთ: first-person plural of გაიჭედა, which is in the ka_GE.spell forms
ამოგიყვანთ: ამო-გ-ი-ყვან-თ, future of ამოყვანა with a polite second-person object
დომკრატი: the usual loanword for a car jack
ბუქსირი: in Wiktionary
ანტიფრიზი: the loanword for antifreeze and coolant
შეაკეთებთ: შე-ა-კეთ-ებ-თ, second-person plural future of შეკეთება
ჩამოვიტანოთ: ჩამო-ვ-ი-ტან-ო-თ, first-person plural optative of ჩამოტანა
გამავლობის: genitive of გამავლობა, in the set term მაღალი გამავლობის for off-road vehicles
ავტომატიკაა: ავტომატიკა, an automatic gearbox, with the copula -ა
ჩავასხა: ჩა-ვ-ა-სხ-ა, first-person optative of ჩასხმა
ჩაგისხათ: ჩა-გ-ი-სხ-ა-თ, optative of ჩასხმა with a polite second-person indirect object
გაკაწრულია: participle გაკაწრული, from გაკაწვრა, with the copula -ა
ტექპასპორტი: the everyday contraction of ტექნიკური პასპორტი, a vehicle registration card
მანქანაშია: მანქანა with -ში and the copula -ა
ავზით: instrumental of ავზი, a tank
ნაკაწრი: ნა-კაწრ-ი, a scratch, the noun of result from გაკაწვრა
ნაქირავებია: participle ნაქირავები, hired, with the copula -ა
გადმოვიდე: გადმო-ვიდ-ე, first-person optative of გადმოსვლა
საშვის: genitive of საშვი, a pass
სადამდე: in the ka_GE.spell forms
გავბრუნდებით: გა-ვ-ბრუნ-დ-ებ-ი-თ, first-person plural future of გაბრუნება
გუდაური: place name, the ski resort on the Military Highway
ლაგოდეხი: place name, a town in Kakheti
ამბროლაური: place name, the main town of Racha
თუშეთიდან: the region თუშეთი with -დან
უშგულამდე: the place name უშგული with -ამდე
ანანურთან: the place name ანანური, which is in the ka_GE.spell forms, with -თან
ქუთაისისკენ: genitive of ქუთაისი with -კენ
დიდუბიდან: the district დიდუბე with -იდან, losing its final vowel as in დიდუბის
ნავთლუღიდან: the Tbilisi district ნავთლუღი with -დან
დელიკა: the Mitsubishi Delica in Georgian script
გამოგიაროთ: გამო-გ-ი-არ-ო-თ, optative of გამოვლა with a polite second-person indirect object
გამოგვიარეთ: გამო-გვ-ი-არ-ე-თ, polite imperative of გამოვლა with a first-person plural indirect object
დაგველოდებით: და-გვ-ე-ლოდ-ებ-ი-თ, polite future of დალოდება with a first-person plural object
წამოგვიყვანთ: წამო-გვ-ი-ყვან-თ, polite future of წამოყვანა with a first-person plural object
წაგვიყვანთ: წა-გვ-ი-ყვან-თ, polite future of წაყვანა with a first-person plural object
გაავსეთ: გა-ა-ვს-ე-თ, polite imperative of გავსება
პრემიუმი: the petrol grade, as filling stations name it
რეგულარი: the petrol grade below პრემიუმი, as filling stations name it
დიზელი: in Wiktionary
გაწმენდთ: გა-წმენდ-თ, second-person plural future of გაწმენდა
დავბერო: და-ვ-ბერ-ო, first-person optative of დაბერვა
ელექტრომობილი: the standard word for an electric car, built like ავტომობილი
დავტენო: და-ვ-ტენ-ო, first-person optative of დატენვა
პარკირება: the loanword for parking on city signs
პარკირების: genitive of პარკირება
გაგვიყოლებთ: გა-გვ-ი-ყოლ-ებ-თ, polite future of გაყოლება with a first-person plural object
გამიყოლებთ: გა-მ-ი-ყოლ-ებ-თ, polite future of გაყოლება with a first-person object
ავტოსტოპით: instrumental of the loanword ავტოსტოპი, hitchhiking
ვუხვევ: ვ-უ-ხვ-ევ, first person of the present უხვევს, turns
გადასახვევთან: გადასახვევი, a turning, with -თან
ჩამომსვით: ჩამო-მ-სვ-ი-თ, polite imperative of ჩამოსმა with a first-person object
მარშრუტკა: the everyday loanword for a minibus on a fixed route
მარშრუტკები: plural of მარშრუტკა
მიიწიეთ: მი-ი-წი-ე-თ, polite imperative of მიიწევს, moves over
გადააწოდეთ: გადა-ა-წოდ-ე-თ, polite imperative of გადაწოდება
მოყინულია: participle მოყინული, iced over, with the copula -ა
დაბნელებამდე: verbal noun დაბნელება with -მდე
ბაქნიდან: ბაქანი with -დან, losing its vowel as in ბაქნის, which is in the Crúbadán counts
გამიცვლით: გა-მ-ი-ცვლ-ი-თ, polite future of გაცვლა with a first-person indirect object
ვაგონშია: ვაგონი with -ში and the copula -ა
დამაგვიანდა: და-მ-ა-გვიან-დ-ა, aorist of დაგვიანება with a first-person dative subject
