ანაფილაქსიაა: ანაფილაქსია (in Wiktionary) with the copula -ა
მისივდება: მ-ი-სივ-დ-ებ-ა, present of სივდება with a first-person indirect object
ადრენალინი: in Wiktionary
გამიკეთეთ: გა-მ-ი-კეთ-ე-თ, polite imperative of გაკეთება with a first-person object
ინფარქტია: ინფარქტი with the copula -ა
ინსულტია: ინსულტი with the copula -ა
ჩაუდოთ: ჩა-უ-დ-ო-თ, second-person plural optative of ჩადება with a third-person indirect object
იხრჩობა: ი-ხრჩ-ობ-ა, third-person intransitive present of დახრჩობა
გონზეა: გონ-ზე-ა, გონი with -ზე and the copula
გადააბრუნეთ: გადა-ა-ბრუნ-ე-თ, polite imperative of გადაბრუნება
დეფიბრილატორი: nominative of the medical loanword for defibrillator
გაანძრიოთ: გა-ა-ნძრი-ო-თ, second-person plural optative of განძრევა
დაშავებულა: და-შავ-ებ-ულ-ა, third-person perfect of დაშავდება
გადავუღებ: გადა-ვ-უ-ღ-ებ, first-person future of გადაღება with a third-person indirect object
დამეჯახნენ: და-მ-ე-ჯახ-ნენ, third-person plural aorist of დაჯახება with a first-person object
ჩაბერეთ: ჩა-ბერ-ე-თ, polite imperative of ჩაბერვა
გადააყენეთ: გადა-ა-ყენ-ე-თ, polite imperative of გადაყენება
ბჟენი: nominative of the dental term for a filling
ამომივარდა: ამო-მ-ი-ვარდ-ა, aorist of ამოვარდნა with a first-person indirect object
ჩამომიტყდა: ჩამო-მ-ი-ტყდ-ა, the aorist ჩამოტყდა with a first-person indirect object
მომძვრა: მო-მ-ძვრ-ა, the aorist მოძვრა with a first-person indirect object
ღრძილი: in Wiktionary
გამისივდა: გა-მ-ი-სივ-დ-ა, the aorist გასივდა with a first-person indirect object
გტკივათ: გ-ტკივ-ა-თ, second-person plural of მტკივა
დაბჟენა: და-ბჟენ-ა, verbal noun for filling a tooth
გამოივლეთ: გამო-ი-ვლ-ე-თ, polite imperative of გამოვლება in the subjective version
პედიატრი: in Wiktionary
მიმიღებთ: მი-მ-ი-ღ-ებ-თ, second-person plural future of მიღება with a first-person object
ღრმად: in Wiktionary
ჩაისუნთქეთ: ჩა-ი-სუნთქ-ე-თ, polite imperative of ჩასუნთქვა
გაგიზომავთ: გა-გ-ი-ზომ-ავ-თ, future of გაზომვა with a second-person plural object
გამომიწერთ: გამო-მ-ი-წერ-თ, second-person plural future of გამოწერა with a first-person object
მეხებით: მ-ე-ხ-ებ-ი-თ, second-person plural present of შეხება with a first-person object
მომყვებით: მო-მ-ყვ-ებ-ი-თ, second-person plural present of მოყოლა with a first-person object
მიღებთ: მ-ი-ღ-ებ-თ, second-person plural present of გადაღება with a first-person object
მავიწროებს: მ-ა-ვიწრო-ებ-ს, present of შევიწროება with a first-person object
ტაქსიმდე: the vowel stem ტაქსი with -მდე
მიმაცილებთ: მი-მ-ა-ცილ-ებ-თ, second-person plural future of მიცილება with a first-person object
გამოვუძახო: გამო-ვ-უ-ძახ-ო, first-person optative of გამოძახება
დავურეკო: და-ვ-უ-რეკ-ო, first-person optative of დარეკვა with a third-person indirect object
ჩამიყარეს: ჩა-მ-ი-ყარ-ეს, third-person plural aorist of ჩაყრა with a first-person indirect object
გამაუპატიურეს: გა-მ-ა-უპატიურ-ეს, third-person plural aorist of გაუპატიურება with a first-person object
მემუქრებიან: მ-ე-მუქრ-ებ-ი-ან, plural of ემუქრება with a first-person object
სახანძროს: dative of სახანძრო used as a noun
დაგალაპარაკებთ: და-გ-ა-ლაპარაკ-ებ-თ, causative future of ლაპარაკი with a second-person plural object
წამალზე: წამალი with -ზე, which causes no syncope
ინჰალატორს: dative of the medical loanword ინჰალატორი
კარდიოსტიმულატორი: კარდიო- with სტიმულატორი, the medical term for a pacemaker
ვმკურნალობ: ვ-მკურნალ-ობ, first-person present of მკურნალობა
გამათხელებელს: გა-მა-თხელ-ებელ-ს, dative of the active participle of გათხელება
გამითავდა: გა-მ-ი-თავ-დ-ა, the aorist გათავდა with a first-person indirect object
პენიცილინზე: პენიცილინი with -ზე
ასპირინზე: ასპირინი (in Wiktionary) with -ზე
იბუპროფენზე: the drug name იბუპროფენი with -ზე
ანტიბიოტიკებზე: plural of ანტიბიოტიკი with -ზე
ლატექსზე: ლატექსი (in Wiktionary) with -ზე
გაგიკეთებიათ: გა-გ-ი-კეთ-ებ-ი-ა-თ, second-person plural perfect of გაკეთება
დაგაწვინოთ: და-გ-ა-წვინ-ო-თ, optative of დაწვენა with a second-person object
სადაზღვევოში: სადაზღვევო used as a noun, with -ში
სადაზღვევომ: ergative of სადაზღვევო used as a noun
რისკებია: plural of რისკი with the copula -ა
რეანიმაციაშია: რეანიმაცია with -ში and the copula -ა
გამწერთ: გა-მ-წერ-თ, second-person plural future of გაწერა with a first-person object
სისხლდენას: dative of სისხლდენა
მოვიტეხე: მო-ვ-ი-ტეხ-ე, first-person aorist of მოტეხა in the subjective version
გავიჭერი: გა-ვ-ი-ჭერ-ი, first-person aorist of გაჭრა in the subjective version
ტკიპამ: ergative of ტკიპა
ობობამ: ergative of ობობა
დამკაწრა: და-მ-კაწრ-ა, aorist of დაკაწვრა with a first-person object
მომაშოროთ: მო-მ-ა-შორ-ო-თ, second-person plural optative of მოშორება with a first-person object
ტეტანუსზე: ტეტანუსი (in Wiktionary) with -ზე
აცრილი: ა-ცრ-ილ-ი, past participle of აცრა
ავიცერი: ა-ვ-ი-ცერ-ი, first-person aorist of აცრა, with the same stem vowel as გავიჭერი
გაკერვა: გა-კერ-ვ-ა, verbal noun of გაკერავს
მოტეხილია: the participle მოტეხილი with the copula -ა
აფთიაქი: in Wiktionary
პარაცეტამოლი: nominative of the international drug name paracetamol
იბუპროფენი: nominative of the international drug name ibuprofen
ასპირინი: in Wiktionary
ლეიკოპლასტირი: nominative of the pharmacy loanword for adhesive plaster
გაციებისთვის: genitive of გაციება with -თვის
ფაღარათის: genitive of ფაღარათი
ურეცეპტოდ: უ-რეცეპტ-ო-დ, privative of რეცეპტი in the adverbial case
ტაბლეტი: in Wiktionary
ჭამამდე: ჭამა with -მდე
გამქურდეს: გა-მ-ქურდ-ეს, third-person plural aorist of გაქურდვა with a first-person object
დამესხნენ: და-მ-ე-სხ-ნენ, third-person plural aorist of თავს დასხმა with a first-person object
კამერები: plural of კამერა
წამოგვყევით: წამო-გვ-ყევ-ი-თ, polite imperative of წამოყოლა with a first-person plural object
დაუკავშირდით: და-უ-კავშირ-დ-ი-თ, polite imperative of დაუკავშირდება
მოვაწერ: მო-ვ-ა-წერ, first-person future of ხელის მოწერა
გინეკოლოგი: in Wiktionary
ვკვებავ: ვ-კვებ-ავ, first-person present of კვება
დამიგვიანდა: და-მ-ი-გვიან-დ-ა, the aorist დაგვიანდა with a first-person indirect object
საფენები: plural of საფენი
ტამპონები: plural of ტამპონი (in Wiktionary)
პრეზერვატივები: plural of პრეზერვატივი
კონტრაცეფციას: dative of კონტრაცეფცია
ინფექციებზე: plural of ინფექცია with -ზე
ექოსკოპიას: dative of ექოსკოპია (in the Crúbadán counts)
გაგიკეთებთ: გა-გ-ი-კეთ-ებ-თ, future of გაკეთება with a second-person plural object
ჩავრჩით: ჩა-ვ-რჩ-ი-თ, first-person plural aorist of ჩარჩენა
ჰიპოთერმია: ჰიპო- with -თერმია, the medical loanword for hypothermia
დააფარეთ: და-ა-ფარ-ე-თ, polite imperative of დაფარება
დაგეწყოთ: და-გ-ე-წყ-ო-თ, second-person plural of დამეწყო
გაიზომეთ: გა-ი-ზომ-ე-თ, second-person plural aorist of გაზომვა in the subjective version
ოცდაცხრამეტი: in CLDR
მამცივნებს: მ-ა-მცივნ-ებ-ს, present of შემცივნება with a first-person experiencer
გახველებთ: გ-ა-ხველ-ებ-თ, present of ხველება with a second-person plural experiencer
მახველებს: მ-ა-ხველ-ებ-ს, present of ხველება with a first-person experiencer
მოვიწამლე: მო-ვ-ი-წამლ-ე, first-person intransitive aorist of მოწამვლა
მექავება: მ-ე-ქავ-ებ-ა, ექავება with a first-person experiencer
