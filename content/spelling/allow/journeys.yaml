გამიფუჭდა: გა-მ-ი-ფუჭ-დ-ა, aorist of გაფუჭება with a first-person indirect object
დამეშვა: და-მ-ე-შვ-ა, aorist დაეშვა with a first-person indirect object, said of a tyre going down
ევაკუატორი: ევაკუატორ-ი, nominative of the loanword for a tow truck
ევაკუატორმა: ergative of ევაკუატორი
დაქოქვაში: verbal noun დაქოქვა, starting an engine, with -ში
დაქოქეთ: და-ქოქ-ე-თ, polite imperative of დაქოქვა
გადახურდა: გადა-ხურ-დ-ა, intransitive aorist of გადახურება, to overheat
მუხრუჭები: plural of მუხრუჭი, which is in Wiktionary
გავიჭედეთ: first-person plural of გაიჭედა, which is in the ka_GE.spell forms
ამოგიყვანთ: ამო-გ-ი-ყვან-თ, future of ამოყვანა with a polite second-person object
დომკრატი: დომკრატ-ი, nominative of the loanword for a car jack
ბუქსირი: in Wiktionary
ანტიფრიზი: ანტიფრიზ-ი, nominative of the loanword for antifreeze and coolant
შეაკეთებთ: შე-ა-კეთ-ებ-თ, second-person plural future of შეკეთება
ჩამოვიტანოთ: ჩამო-ვ-ი-ტან-ო-თ, first-person plural optative of ჩამოტანა
გამავლობის: genitive of გამავლობა, in the set term მაღალი გამავლობის for off-road vehicles
ავტომატიკაა: ავტომატიკა, an automatic gearbox, with the copula -ა
ჩავასხა: ჩა-ვ-ა-სხ-ა, first-person optative of ჩასხმა
ჩაგისხათ: ჩა-გ-ი-სხ-ა-თ, optative of ჩასხმა with a polite second-person indirect object
გაკაწრულია: participle გაკაწრული, from გაკაწვრა, with the copula -ა
ტექპასპორტი: ტექ-პასპორტ-ი, clipped compound of ტექნიკური პასპორტი, a vehicle registration card
მანქანაშია: მანქანა with -ში and the copula -ა
ავზით: instrumental of ავზი, a tank
ნაკაწრი: ნა-კაწრ-ი, a scratch, the noun of result from გაკაწვრა
ნაქირავებია: participle ნაქირავები, hired, with the copula -ა
გადმოვიდე: გადმო-ვიდ-ე, first-person optative of გადმოსვლა
საშვის: genitive of საშვი, a pass
სადამდე: in the ka_GE.spell forms
გავბრუნდებით: გა-ვ-ბრუნ-დ-ებ-ი-თ, first-person plural future of გაბრუნება
გუდაური: გუდაურ-ი, nominative of the name of the ski resort
ლაგოდეხი: ლაგოდეხ-ი, nominative of the name of a town in Kakheti
ამბროლაური: ამბროლაურ-ი, nominative of the name of the main town of Racha
თუშეთიდან: თუშეთ-იდან, the region თუშეთი with -იდან
უშგულამდე: the place name უშგული with -ამდე
ანანურთან: the place name ანანური, which is in the ka_GE.spell forms, with -თან
ქუთაისისკენ: genitive of ქუთაისი with -კენ
დიდუბიდან: the district დიდუბე with -იდან, losing its final vowel as in დიდუბის
ნავთლუღიდან: ნავთლუღ-იდან, the Tbilisi district ნავთლუღი with -იდან
დელიკა: the brand name Delica, a vowel stem with no nominative ending
გამოგიაროთ: გამო-გ-ი-არ-ო-თ, optative of გამოვლა with a polite second-person indirect object
გამოგვიარეთ: გამო-გვ-ი-არ-ე-თ, polite imperative of გამოვლა with a first-person plural indirect object
დაგველოდებით: და-გვ-ე-ლოდ-ებ-ი-თ, polite future of დალოდება with a first-person plural object
წამოგვიყვანთ: წამო-გვ-ი-ყვან-თ, polite future of წამოყვანა with a first-person plural object
წაგვიყვანთ: წა-გვ-ი-ყვან-თ, polite future of წაყვანა with a first-person plural object
გაავსეთ: გა-ა-ვს-ე-თ, polite imperative of გავსება
პრემიუმი: პრემიუმ-ი, nominative of the loanword for the premium petrol grade
რეგულარი: რეგულარ-ი, nominative of the loanword for the regular petrol grade
დიზელი: in Wiktionary
გაწმენდთ: გა-წმენდ-თ, second-person plural future of გაწმენდა
დავბერო: და-ვ-ბერ-ო, first-person optative of დაბერვა
ელექტრომობილი: ელექტრო-მობილ-ი, an electric car, built like ავტომობილი
დავტენო: და-ვ-ტენ-ო, first-person optative of დატენვა
პარკირება: პარკ-ირ-ებ-ა, borrowed verbal noun for parking
პარკირების: genitive of პარკირება
გაგვიყოლებთ: გა-გვ-ი-ყოლ-ებ-თ, polite future of გაყოლება with a first-person plural object
გამიყოლებთ: გა-მ-ი-ყოლ-ებ-თ, polite future of გაყოლება with a first-person object
ავტოსტოპით: instrumental of the loanword ავტოსტოპი, hitchhiking
ვუხვევ: ვ-უ-ხვ-ევ, first person of the present უხვევს, turns
გადასახვევთან: გადასახვევი, a turning, with -თან
ჩამომსვით: ჩამო-მ-სვ-ი-თ, polite imperative of ჩამოსმა with a first-person object
მარშრუტკა: მარშრუტ-კა, colloquial loanword for a minibus, with the stem of მარშრუტი, which is in Wiktionary
მარშრუტკები: plural of მარშრუტკა
მიიწიეთ: მი-ი-წი-ე-თ, polite imperative of მიიწევს, moves over
გადააწოდეთ: გადა-ა-წოდ-ე-თ, polite imperative of გადაწოდება
მოყინულია: participle მოყინული, iced over, with the copula -ა
დაბნელებამდე: verbal noun დაბნელება with -მდე
ბაქნიდან: ბაქანი with -იდან, losing its vowel as in ბაქნის, which is in the Crúbadán counts
გამიცვლით: გა-მ-ი-ცვლ-ი-თ, polite future of გაცვლა with a first-person indirect object
ვაგონშია: ვაგონი with -ში and the copula -ა
დამაგვიანდა: და-მ-ა-გვიან-დ-ა, aorist of დაგვიანება with a first-person dative subject
