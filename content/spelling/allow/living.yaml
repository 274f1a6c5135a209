დამებლოკა: და-მ-ე-ბლოკ-ა, passive aorist of დაბლოკვა with a first-person indirect object
გადარიცხვა: გადა-რიცხ-ვ-ა, verbal noun for a bank transfer
ევროში: ევრო with the postposition -ში
გაგიხსნით: გა-გ-ი-ხსნ-ი-თ, future of გახსნა with a polite second-person indirect object
ფილიალშია: ფილიალ-ში-ა, ფილიალი with -ში and the copula
დაბლოკოთ: და-ბლოკ-ო-თ, second-person plural optative of დაბლოკვა
გადამიხდია: გადა-მ-ი-ხდ-ი-ა, first-person perfect of გადახდა
აპლიკაციაში: აპლიკაცია with the postposition -ში
ჩამრიცხვია: ჩა-მ-რიცხ-ვ-ი-ა, passive perfect of ჩარიცხვა with a first-person indirect object
ამომიბეჭდეთ: ამო-მ-ი-ბეჭდ-ე-თ, polite imperative of ამობეჭდვა with a first-person indirect object
საფენები: plural of საფენი, which is in the ka_GE.spell forms
გამოვუცვალო: გამო-ვ-უ-ცვალ-ო, first-person optative of გამოცვლა with a third-person indirect object
თვისაა: თვ-ისა-ა, extended genitive of თვე with the copula
ვაწოვო: ვ-ა-წოვ-ო, first-person optative of აწოვებს
მომკიდე: მო-მ-კიდ-ე, familiar imperative of მოკიდება with a first-person indirect object
დააძინეთ: და-ა-ძინ-ე-თ, polite imperative of დააძინებს
დამირეკეთ: და-მ-ი-რეკ-ე-თ, polite imperative of დარეკვა with a first-person object
გლოვოდან: the brand name Glovo with the postposition -დან
გირეკავთ: გ-ი-რეკ-ავ-თ, present of რეკვა with a polite second-person indirect object
სადარბაზოა: სადარბაზო with the copula -ა
კორპუსია: კორპუსი with the copula -ა
კოდია: კოდი with the copula -ა
ლიფტიდან: ლიფტი with the postposition -დან
ქირაობა: ქირა-ობ-ა, verbal noun of ქირაობს
გაქირავდა: გა-ქირავ-დ-ა, passive aorist of გაქირავება
სართულზეა: სართულ-ზე-ა, სართული with -ზე and the copula
გარემონტებულია: გა-რემონტ-ებ-ულ-ი-ა, past participle of გარემონტება with the copula
გამათბობლით: syncopated instrumental of გამათბობელი, which is in Wiktionary
დამიმოკლეთ: და-მ-ი-მოკლ-ე-თ, polite imperative of დამოკლება with a first-person indirect object
შეგჭრათ: შე-გ-ჭრ-ა-თ, first-person optative of შეჭრა with a polite second-person indirect object
ფოტოზეა: ფოტო-ზე-ა, ფოტო with -ზე and the copula
შემისწორეთ: შე-მ-ი-სწორ-ე-თ, polite imperative of შესწორება with a first-person indirect object
მანიკიურზე: the loanword მანიკიური with the postposition -ზე
ერთჯერადად: adverbial case of ერთჯერადი
გაგვეთიშა: გა-გვ-ე-თიშ-ა, passive aorist of გათიშვა with a first-person plural indirect object
დაგიკავშირდებათ: და-გ-ი-კავშირ-დ-ებ-ა-თ, future of დაკავშირება with a polite second-person indirect object
როუტერი: loanword from English router, in the nominative
როუტერს: dative of the loanword როუტერი
გავხვრიტო: გა-ვ-ხვრიტ-ო, first-person optative of გახვრეტა, with the stem vowel ე changed to ი
გადავტვირთე: გადა-ვ-ტვირთ-ე, first-person aorist of გადატვირთვა
დაზიანებაა: დაზიანება with the copula -ა
სანტექნიკოსს: dative of სანტექნიკოსი, the clipped compound of სანიტარიული and ტექნიკოსი
ელექტრიკოსი: in Wiktionary
გაყვანილობა: გაყვანილ-ობა, noun for wiring, from the participle გაყვანილი
ჩამეკეტა: ჩა-მ-ე-კეტ-ა, passive aorist of ჩაკეტვა with a first-person indirect object
გამოსაცვლელი: გამო-სა-ცვლ-ელ-ი, future participle of გამოცვლა
გამოსაცვლელია: the future participle გამოსაცვლელი with the copula -ა
გაზქურის: genitive of გაზქურა, which is in Wiktionary
შხაპის: genitive of შხაპი, which is in Wiktionary
მოვაკითხო: მო-ვ-ა-კითხ-ო, first-person optative of მოაკითხავს
მოაკითხეთ: მო-ა-კითხ-ე-თ, polite imperative of მოაკითხავს
ჩანთაშია: ჩანთა-ში-ა, ჩანთა with -ში and the copula
დამამატეთ: და-მ-ა-მატ-ე-თ, polite imperative of დამატება with a first-person object
დამრიგებელთან: დამრიგებელი with the postposition -თან
კომუნალურები: plural of კომუნალური, used in speech as a noun for utility bills
ამონაწერს: dative of ამონაწერი, which is in the ka_GE.spell forms
ჩაგირიცხეთ: ჩა-გ-ი-რიცხ-ე-თ, first-person aorist of ჩარიცხვა with a polite second-person indirect object
მოსვლამდე: in the ka_GE.spell forms
გავფინო: გა-ვ-ფინ-ო, first-person optative of გაფენა, with the stem vowel ე changed to ი
ლიფტში: ლიფტი with the postposition -ში
გავიჭედე: გა-ვ-ი-ჭედ-ე, first-person passive aorist of გაჭედვა
დამლაგებლისთვის: syncopated genitive of დამლაგებელი with the postposition -თვის
ჩაუწევთ: ჩა-უ-წევ-თ, second-person plural future of ჩაწევა with a third-person indirect object
დაამთავრებთ: და-ა-მთავრ-ებ-თ, second-person plural future of დამთავრება
შემოგვიარეთ: შემო-გვ-ი-არ-ე-თ, polite imperative of შემოვლა with a first-person plural indirect object
ჩამოგაქვთ: ჩამო-გ-აქვ-თ, second-person plural present of ჩამოტანა
შევსებაში: the verbal noun შევსება with the postposition -ში
განბაჟება: გან-ბაჟ-ებ-ა, verbal noun for customs clearance, from ბაჟი
ამანათში: ამანათი with the postposition -ში
მსხვრევადია: მსხვრევ-ად-ი-ა, adjective in -ად from მსხვრევა with the copula
შეფუთეთ: შე-ფუთ-ე-თ, polite imperative of შეფუთვა
გამოვტოვე: გამო-ვ-ტოვ-ე, first-person aorist of გამოტოვება
მესაკუთრეც: მესაკუთრე with the additive particle -ც
ნოტარიულად: adverbial case of ნოტარიული
აპოსტილი: loanword from French apostille, in the nominative
ავტვირთო: ა-ვ-ტვირთ-ო, first-person optative of ატვირთვა
გავასაჩივრო: გა-ვ-ა-საჩივრ-ო, first-person optative of გასაჩივრება
დამერიცხა: და-მ-ე-რიცხ-ა, passive aorist of დარიცხვა with a first-person indirect object
დაგერიცხათ: და-გ-ე-რიცხ-ა-თ, passive aorist of დარიცხვა with a polite second-person indirect object
გაგვითიშეს: გა-გვ-ი-თიშ-ეს, third-person plural aorist of გათიშვა with a first-person plural indirect object
გათიშულია: გა-თიშ-ულ-ი-ა, past participle of გათიშვა with the copula
აღებინებს: ა-ღებინ-ებ-ს, third-person present of ღებინება
კოჭლობს: კოჭლ-ობ-ს, third-person present of კოჭლობა
ვუპოვე: ვ-უ-პოვ-ე, first-person aorist of პოვნა with a third-person indirect object
შეურიეთ: შე-უ-რი-ე-თ, polite imperative of შერევა with a third-person indirect object
რწყილისა: extended genitive of რწყილი, which is in Wiktionary, before და
ტკიპის: genitive of ტკიპა, which is in Wiktionary
ცოფზე: ცოფი with the postposition -ზე
აცრილია: ა-ცრ-ილ-ი-ა, past participle of აცრა with the copula
ჩაუდგათ: ჩა-უ-დგ-ა-თ, second-person plural optative of ჩადგმა with a third-person indirect object
ოპერაციამდე: ოპერაცია with the postposition -მდე
შეავსოთ: შე-ა-ვს-ო-თ, second-person plural optative of შევსება
რეზიდენტობის: რეზიდენტ-ობ-ის, genitive of the abstract noun from რეზიდენტი
ინვოისს: dative of ინვოისი, a loanword from English invoice
