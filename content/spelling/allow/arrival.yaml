მომწერე: მო-მ-წერ-ე, familiar imperative of მოწერა with a first-person object
დამირეკოს: და-მ-ი-რეკ-ო-ს, third-person optative of დარეკვა with a first-person object
ვოთსაპი: ვოთსაპ-ი, nominative of the brand name WhatsApp in Georgian script
გადმოგირეკავთ: გადმო-გ-ი-რეკ-ავ-თ, future of გადმორეკვა with a polite second-person object
დასადეკლარირებელი: და-სა-დეკლარირ-ებ-ელ-ი, future participle of დეკლარირება
წამლებია: წამლ-ებ-ი-ა, syncopated plural of წამალი with the enclitic copula
ნივთებია: ნივთ-ებ-ი-ა, plural of ნივთი with the enclitic copula
საჩუქრებია: საჩუქრ-ებ-ი-ა, syncopated plural of საჩუქარი with the enclitic copula
რეისზე: რეის-ზე, რეისი with the postposition -ზე
დამაგვიანდა: და-მ-ა-გვიან-დ-ა, aorist of აგვიანდება with a first-person experiencer
ჩასხდომის: ჩასხდომ-ის, genitive of the verbal noun ჩასხდომა
ნატახტრის: ნატახტრ-ის, syncopated genitive of the place name ნატახტარი
დაგველოდება: და-გვ-ე-ლოდ-ებ-ა, future of დალოდება with a first-person plural object
სარფის: სარფ-ის, genitive of the place name სარფი
ტექპასპორტი: the usual contraction of ტექნიკური პასპორტი, a vehicle registration document
ნაქირავებია: ნა-ქირავ-ებ-ი-ა, past participle of ქირაობს with the enclitic copula
ურიკები: ურიკ-ებ-ი, plural of ურიკა, which is in Wiktionary
ჩემოდანია: ჩემოდან-ი-ა, ჩემოდანი with the enclitic copula
რეისით: რეის-ით, instrumental of რეისი
ჩამოფრინდით: ჩამო-ფრინ-დ-ი-თ, second-person plural aorist of ჩამოფრენა
გადავჯექი: გადა-ვ-ჯექ-ი, first-person aorist of გადაჯდომა
დაგვიტოვეთ: და-გვ-ი-ტოვ-ე-თ, polite imperative of დატოვება with a first-person plural object
მხვდებიან: მ-ხვდ-ებ-იან, third-person plural present of ხვდება with a first-person object
გამოვიძახე: გამო-ვ-ი-ძახ-ე, first-person aorist of გამოძახება
ჩამოვფრინდი: ჩამო-ვ-ფრინ-დ-ი, first-person aorist of ჩამოფრენა
ჩამოფრენის: ჩამოფრენ-ის, genitive of the verbal noun ჩამოფრენა
სასტუმრომ: სასტუმრო-მ, ergative of სასტუმრო
გამოგგზავნათ: გამო-გ-გზავნ-ა-თ, third-person aorist of გამოგზავნა with a polite second-person direct object
პარკინგზე: პარკინგ-ზე, the loanword პარკინგი with the postposition -ზე
დაიცადოთ: და-ი-ცად-ო-თ, second-person plural optative of დაცდა
აეროპორტთან: აეროპორტ-თან, აეროპორტი with the postposition -თან
მიყიდია: მ-ი-ყიდ-ი-ა, first-person perfect of ყიდვა
სილქნეტი: სილქნეტ-ი, nominative of the Georgian name of the mobile network Silknet
სელფი: in CLDR as "selfie", and also the Georgian name of the mobile network Cellfie
გიგაბაიტი: in CLDR
ულიმიტო: უ-ლიმიტ-ო, privative adjective from ლიმიტი
გამიაქტიურეთ: გა-მ-ი-აქტიურ-ე-თ, polite imperative of გააქტიურება with a first-person object
დაასკანერეთ: და-ა-სკანერ-ე-თ, polite imperative of დასკანერება
გადატვირთეთ: გადა-ტვირთ-ე-თ, polite imperative of გადატვირთვა
ჩარიცხვაში: ჩარიცხვა-ში, the verbal noun ჩარიცხვა with the postposition -ში
კუპიურას: კუპიურა-ს, dative of კუპიურა, whose genitive and plural are in the Crúbadán counts
განვაახლო: გან-ვ-ა-ახლ-ო, first-person optative of განახლება
ჩავრიცხე: ჩა-ვ-რიცხ-ე, first-person aorist of ჩარიცხვა
გადმოიტანოთ: გადმო-ი-ტან-ო-თ, second-person plural optative of გადმოტანა
ვაიფაი: nominative of the loanword Wi-Fi in Georgian script
ვაიფაის: genitive of the loanword ვაიფაი
დავტენო: და-ვ-ტენ-ო, first-person optative of დატენვა
რვამდე: in the ka_GE.spell forms
ვუკავშირდები: ვ-უ-კავშირ-დ-ებ-ი, first-person present of უკავშირდება
გამიზიარებთ: გა-მ-ი-ზიარ-ებ-თ, polite future of გაზიარება with a first-person object
აიფონის: აიფონ-ის, genitive of the brand name iPhone in Georgian script
იტენება: ი-ტენ-ებ-ა, third-person present passive of დატენვა
დამტენს: დამტენ-ს, dative of დამტენი
კაბელს: კაბელ-ს, dative of კაბელი
ადაპტერს: ადაპტერ-ს, dative of the loanword ადაპტერი
დამაგრძელებელს: და-მ-ა-გრძელ-ებ-ელ-ს, dative of the agent participle of დაგრძელება, an extension lead
