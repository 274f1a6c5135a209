აბონემენტები: plural of აბონემენტი, which is in Wiktionary
ავლაბრამდე: the district name ავლაბარი with syncope and -ამდე
ავტოსადგურზე: ავტო-სადგურ-ზე, the compound ავტოსადგური with -ზე
ამებნა: ა-მ-ე-ბნ-ა, aorist of აბნევა with a first-person indirect object, as in the idiom გზა აებნა
აპლიკაციით: instrumental of აპლიკაცია, which is in Wiktionary
ბანკომატთან: ბანკომატ-თან, the loanword ბანკომატი with -თან
ბოლტის: genitive of ბოლტი, the brand name Bolt
გააუქმოთ: გა-ა-უქმ-ო-თ, second-person plural optative of გაუქმება
გაგიჩეროთ: გა-გ-ი-ჩერ-ო-თ, optative of გაჩერება with a polite second-person object
გადავჯდე: გადა-ვ-ჯდ-ე, first-person optative of გადაჯდომა
გადაკეტილია: გადა-კეტ-ილ-ი-ა, past participle of გადაკეტვა with the copula
გადაჯექით: გადა-ჯექ-ი-თ, imperative of გადაჯდომა addressed politely to one person
გავუაროთ: გა-ვ-უ-არ-ო-თ, first-person plural optative of გავლა with an indirect object
გამზირს: dative of გამზირი, which is in Wiktionary
გამიტარებთ: გა-მ-ი-ტარ-ებ-თ, polite future of გატარება with a first-person object
გამოგიწეროთ: გამო-გ-ი-წერ-ო-თ, optative of გამოწერა with a polite second-person object
გამომიძახეთ: გამო-მ-ი-ძახ-ე-თ, polite imperative of გამოძახება with a first-person object
გაუყევით: გა-უ-ყევ-ი-თ, polite imperative of გაუყვება, to go along
გაჩერებაა: the noun გაჩერება with the copula -ა
გაჩერებასთან: the noun გაჩერება with dative -ს and -თან
გზად: in Wiktionary
გიქნევთ: გ-ი-ქნევ-თ, present of ქნევა with a polite second-person object
კონდიციონერს: dative of კონდიციონერი, which is in Wiktionary
მარჯანიშვილია: the station name მარჯანიშვილი with the copula -ა
მეტრომდე: the vowel stem მეტრო with -მდე
მიადეთ: მი-ა-დ-ე-თ, polite imperative of მიდება
მივადო: მი-ვ-ა-დ-ო, first-person optative of მიდება
მიჰყევით: მი-ჰ-ყევ-ი-თ, polite imperative of მიყოლა with the object prefix ჰ-
მოგკიდოთ: მო-გ-კიდ-ო-თ, optative of მოკიდება with a polite second-person object
მოვწიო: მო-ვ-წი-ო, first-person optative of მოწევა
მოსწევთ: მო-ს-წევ-თ, polite future of მოწევა
ნარიყალაზე: ნარიყალა, which is in Wiktionary, with -ზე
ნაღდით: instrumental of ნაღდი, which is in Wiktionary
პანდუსი: პანდუს-ი, nominative of the loanword for a ramp
რუსთაველისკენ: genitive of the name რუსთაველი with -კენ
საბაგიროს: dative and genitive of საბაგირო, which is in Wiktionary
საბურთალოზე: საბურთალო, which is in Wiktionary, with -ზე
საცობია: საცობი, which is in Wiktionary, with the copula -ა
საცობში: საცობი, which is in Wiktionary, with -ში
შებრძანდით: შე-ბრძან-დ-ი-თ, imperative of the honorific შებრძანება
შეიკარით: შე-ი-კარ-ი-თ, polite imperative of შეკვრა in the subjective version
შეუხვიეთ: შე-უ-ხვი-ე-თ, polite imperative of შეუხვევს, to turn
ჩაგირიცხოთ: ჩა-გ-ი-რიცხ-ო-თ, optative of ჩარიცხვა with a polite second-person object
ჩავეტევით: ჩა-ვ-ე-ტევ-ი-თ, first-person plural intransitive future of ჩატევა
ჩამირიცხეთ: ჩა-მ-ი-რიცხ-ე-თ, polite imperative of ჩარიცხვა with a first-person object
ჩამომეჭრა: ჩამო-მ-ე-ჭრ-ა, passive aorist of ჩამოჭრა with a first-person indirect object
ჩარიცხეთ: ჩა-რიცხ-ე-თ, polite imperative of ჩარიცხვა
წამიკითხოთ: წა-მ-ი-კითხ-ო-თ, polite optative of წაკითხვა with a first-person object
