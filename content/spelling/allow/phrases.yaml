# Correct forms that Hunspell rejects and that phrases use, each with its analysis. Sorted by form.
აბონემენტები: plural of აბონემენტი, which is in Wiktionary
აგვირჩევია: ა-გვ-ი-რჩევ-ი-ა, perfect of არჩევა with a first-person plural subject
აგვყევით: ა-გვ-ყევ-ი-თ, polite imperative of აყოლა with a first-person plural object
აგიწონიან: ა-გ-ი-წონ-ი-ან, future third plural of აწონა with a second-person beneficiary
აგიწონოთ: ა-გ-ი-წონ-ო-თ, first-person optative of აწონა with a polite second-person object
აგიხდეს: ა-გ-ი-ხდ-ე-ს, optative of ახდენა (come true) with a second-person object
ადაპტერს: ადაპტერ-ს, dative of the loanword ადაპტერი
ადიდებულია: ა-დიდ-ებ-ულ-ი-ა, past participle of ადიდება with the copula
ადრენალინი: in Wiktionary
აეროპორტამდე: აეროპორტ-ამდე, აეროპორტი with the postposition for "as far as"
აეროპორტთან: აეროპორტ-თან, აეროპორტი with the postposition -თან
ავავსოთ: ა-ვ-ა-ვს-ო-თ, first-person plural optative of ავსება
ავალაგებ: ა-ვ-ა-ლაგ-ებ, first-person future of ალაგება
ავალაგო: ა-ვ-ა-ლაგ-ო, first-person optative of ალაგება
ავანთო: ა-ვ-ა-ნთ-ო, first-person singular optative of ანთება
ავასხა: ა-ვ-ა-სხ-ა, first-person optative of ასხმა, to thread
ავზით: instrumental of ავზი, a tank
ავიცერი: ა-ვ-ი-ცერ-ი, first-person aorist of აცრა, with the same stem vowel as გავიჭერი
ავლაბრამდე: the district name ავლაბარი with syncope and -ამდე
ავტვირთო: ა-ვ-ტვირთ-ო, first-person optative of ატვირთვა
ავტომატიკაა: ავტომატიკა, an automatic gearbox, with the copula -ა
ავტოსადგურზე: ავტო-სადგურ-ზე, the compound ავტოსადგური with -ზე
ავტოსტოპით: instrumental of the loanword ავტოსტოპი, hitchhiking
ავწონო: ა-ვ-წონ-ო, optative first singular of აწონა
აიფონის: აიფონ-ის, genitive of the brand name iPhone in Georgian script
ალაგებაში: the verbal noun ალაგება with -ში
ამანათში: ამანათი with the postposition -ში
ამბროლაური: ამბროლაურ-ი, nominative of the name of the main town of Racha
ამებნა: ა-მ-ე-ბნ-ა, aorist of აბნევა with a first-person indirect object, as in the idiom გზა აებნა
ამერიკანო: nominative of the vowel-stem loanword for an americano
ამიწონეთ: ა-მ-ი-წონ-ე-თ, polite imperative of აწონა with a first-person beneficiary
ამიწონით: ა-მ-ი-წონ-ი-თ, polite future of აწონა with a first-person object
ამოგიტანთ: ამო-გ-ი-ტან-თ, first-person future of ამოტანა with a polite second-person object
ამოგიყვანთ: ამო-გ-ი-ყვან-თ, future of ამოყვანა with a polite second-person object
ამოვლება: ამო-ვლ-ებ-ა, verbal noun of ამოავლებს, to dip
ამომიბეჭდეთ: ამო-მ-ი-ბეჭდ-ე-თ, polite imperative of ამობეჭდვა with a first-person indirect object
ამომივარდა: ამო-მ-ი-ვარდ-ა, aorist of ამოვარდნა with a first-person indirect object
ამონაწერს: dative of ამონაწერი, which is in the ka_GE.spell forms
ანანურთან: the place name ანანური, which is in the ka_GE.spell forms, with -თან
ანაფილაქსიაა: the medical loanword ანაფილაქსია with the copula -ა
ანტიბიოტიკებზე: plural of ანტიბიოტიკი with -ზე
ანტიფრიზი: ანტიფრიზ-ი, nominative of the loanword for antifreeze and coolant
აპლიკაციაში: აპლიკაცია with the postposition -ში
აპლიკაციით: instrumental of აპლიკაცია, which is in Wiktionary
აპოსტილი: loanword from French apostille, in the nominative
არაჟანია: არაჟანი (sour cream) with the copula -ა
ასპირინზე: ასპირინი (in Wiktionary) with -ზე
ასპირინი: in Wiktionary
ასხამთ: ა-სხ-ამ-თ, polite present of ასხამს, to pour
ატანაში: the verbal noun ატანა with the postposition -ში
აუდიოგიდი: compound of აუდიო and გიდი, written as one word
აუტანლობა: abstract noun from აუტანელი, the medical term for intolerance
აფთიაქი: in Wiktionary
აქციაა: აქცია (promotion) with the copula -ა
აღებინებს: ა-ღებინ-ებ-ს, third-person present of ღებინება
აღმართია: აღმართი with the copula -ა
აცრილი: ა-ცრ-ილ-ი, past participle of აცრა
აცრილია: ა-ცრ-ილ-ი-ა, past participle of აცრა with the copula
აჭახუნებენ: ა-ჭახუნ-ებ-ენ, third-person plural present of აჭახუნებს, to clink
აჯაფსანდალს: dative of აჯაფსანდალი, which is in Wiktionary
ბაბუ: the form of address shortened from ბაბუა, as ბებო is from ბებია
ბაბუებს: dative plural of ბაბუა
ბათინკები: plural of ბათინკი, which is in CLDR
ბამბაა: ბამბა (cotton) with the copula -ა
ბანკომატთან: ბანკომატ-თან, the loanword ბანკომატი with -თან
ბანკომატი: ბანკომატ-ი, nominative of the loanword whose genitive is in CLDR
ბანკომატით: ბანკომატ-ით, instrumental of ბანკომატი
ბანკომატმა: ბანკომატ-მა, ergative of ბანკომატი
ბაქნიდან: ბაქანი with -იდან, losing its vowel as in ბაქნის, which is in the Crúbadán counts
ბაღისაა: ბაღ-ისა-ა, extended genitive of ბაღი with the copula
ბაღლინჯო: in Wiktionary
ბებიაჩემის: genitive of the compound ბებიაჩემი, formed like დედაჩემის
ბებიებსა: dative plural of ბებია with the extension -ა before და
ბედობაა: ბედობა (in Wiktionary) with the copula -ა
ბზობაა: ბზობა (in Wiktionary) with the copula -ა
ბიძაშვილია: ბიძაშვილი with the copula -ა
ბოლოსაა: ბოლო-ს-ა-ა, dative of ბოლო with the extension vowel and the copula
ბოლოშია: ბოლო-ში-ა, ბოლო with the postposition -ში and the copula
ბოლტის: genitive of ბოლტი, the brand name Bolt
ბოსტნეულია: ბოსტნეული with the copula -ა
ბჟენი: nominative of the dental term for a filling
ბულიონზეა: ბულიონი, which is in Wiktionary, with -ზე and the copula -ა
ბუქსირი: in Wiktionary
გაავსეთ: გა-ა-ვს-ე-თ, polite imperative of გავსება
გაანძრიოთ: გა-ა-ნძრი-ო-თ, second-person plural optative of განძრევა
გააუქმეთ: გა-ა-უქმ-ე-თ, polite imperative of გაუქმება
გააუქმოთ: გა-ა-უქმ-ო-თ, second-person plural optative of გაუქმება
გაგაღვიძოთ: გა-გ-ა-ღვიძ-ო-თ, first-person optative of გაღვიძება with a polite second-person object
გაგახსენდი: გა-გ-ა-ხსენ-დ-ი, intransitive aorist of გახსენება, first person with a second-person experiencer
გაგეზარდოთ: გა-გ-ე-ზარდ-ო-თ, intransitive optative of გაზრდა with a second-person plural object
გაგვატანეთ: გა-გვ-ა-ტან-ე-თ, polite imperative of გატანება with a first-person plural object
გაგვატანთ: გა-გვ-ა-ტან-თ, polite future of გატანება with a first-person plural object
გაგვატარეთ: გა-გვ-ა-ტარ-ე-თ, polite imperative of გატარება with a first-person plural object
გაგვახარეთ: გა-გვ-ა-ხარ-ე-თ, polite aorist of გახარება with a first-person plural object
გაგვეთიშა: გა-გვ-ე-თიშ-ა, passive aorist of გათიშვა with a first-person plural indirect object
გაგვითავდა: გა-გვ-ი-თავ-დ-ა, aorist გათავდა with a first-person plural object
გაგვითიშეს: გა-გვ-ი-თიშ-ეს, third-person plural aorist of გათიშვა with a first-person plural indirect object
გაგვიმეორეთ: გა-გვ-ი-მეორ-ე-თ, polite imperative of გამეორება with a first-person plural object
გაგვიყოლებთ: გა-გვ-ი-ყოლ-ებ-თ, polite future of გაყოლება with a first-person plural object
გაგიზომავთ: გა-გ-ი-ზომ-ავ-თ, future of გაზომვა with a second-person plural object
გაგიკეთებთ: გა-გ-ი-კეთ-ებ-თ, future of გაკეთება with a second-person plural object
გაგიკეთებიათ: გა-გ-ი-კეთ-ებ-ი-ა-თ, second-person plural perfect of გაკეთება
გაგიჩეროთ: გა-გ-ი-ჩერ-ო-თ, optative of გაჩერება with a polite second-person object
გაგიცხელოთ: გა-გ-ი-ცხელ-ო-თ, optative of გაცხელება with a polite second-person object
გაგიხსნით: გა-გ-ი-ხსნ-ი-თ, future of გახსნა with a polite second-person indirect object
გადააბრუნეთ: გადა-ა-ბრუნ-ე-თ, polite imperative of გადაბრუნება
გადააყენეთ: გადა-ა-ყენ-ე-თ, polite imperative of გადაყენება
გადააწოდეთ: გადა-ა-წოდ-ე-თ, polite imperative of გადაწოდება
გადაბრუნდით: გადა-ბრუნ-დ-ი-თ, polite imperative of intransitive გადაბრუნება
გადაგვიღებთ: გადა-გვ-ი-ღ-ებ-თ, polite future of გადაღება with a first-person plural object
გადაგვიღეთ: გადა-გვ-ი-ღ-ე-თ, polite imperative of გადაღება with a first-person plural object
გადაგვიყვანთ: გადა-გვ-ი-ყვან-თ, polite future of გადაყვანა with a first-person plural object
გადაგიღოთ: გადა-გ-ი-ღ-ო-თ, first-person optative of გადაღება with a polite second-person object
გადავთარგმნი: გადა-ვ-თარგმნ-ი, first-person singular future of გადათარგმნა
გადავიღო: გადა-ვ-ი-ღ-ო, first-person optative of გადაღება
გადავიხდი: გადა-ვ-ი-ხდ-ი, first-person future of გადახდა
გადავრთო: გადა-ვ-რთ-ო, first-person optative of გადართვა
გადავტვირთე: გადა-ვ-ტვირთ-ე, first-person aorist of გადატვირთვა
გადავუღებ: გადა-ვ-უ-ღ-ებ, first-person future of გადაღება with a third-person indirect object
გადავღვარო: გადა-ვ-ღვარ-ო, first-person optative of გადაღვრა
გადავცვალო: გადა-ვ-ცვალ-ო, optative first singular of გადაცვლა
გადავჯდე: გადა-ვ-ჯდ-ე, first-person optative of გადაჯდომა
გადავჯექი: გადა-ვ-ჯექ-ი, first-person aorist of გადაჯდომა
გადათვალეთ: გადა-თვალ-ე-თ, polite imperative of გადათვლა
გადაიხდით: გადა-ი-ხდ-ი-თ, polite second-person future of გადახდა
გადაკეტილია: გადა-კეტ-ილ-ი-ა, past participle of გადაკეტვა with the copula
გადამიღეთ: გადა-მ-ი-ღ-ე-თ, polite imperative of გადაღება with a first-person object
გადამიხდია: გადა-მ-ი-ხდ-ი-ა, first-person perfect of გადახდა
გადარიცხვა: გადა-რიცხ-ვ-ა, verbal noun for a bank transfer
გადასახვევთან: გადასახვევი, a turning, with -თან
გადატვირთეთ: გადა-ტვირთ-ე-თ, polite imperative of გადატვირთვა
გადაუხდით: გადა-უ-ხდ-ი-თ, polite future of გადახდა with a third-person recipient
გადაწმინდეთ: გადა-წმინდ-ე-თ, polite imperative of გადაწმენდა with the aorist stem vowel ი
გადახურდა: გადა-ხურ-დ-ა, intransitive aorist of გადახურება, to overheat
გადაჯექით: გადა-ჯექ-ი-თ, imperative of გადაჯდომა addressed politely to one person
გადმოგირეკავთ: გადმო-გ-ი-რეკ-ავ-თ, future of გადმორეკვა with a polite second-person object
გადმოგირიცხოთ: გადმო-გ-ი-რიცხ-ო-თ, first-person optative of გადმორიცხვა with a polite second-person object
გადმოგიღოთ: გადმო-გ-ი-ღ-ო-თ, optative of გადმოღება with a polite second-person object
გადმოვიდე: გადმო-ვიდ-ე, first-person optative of გადმოსვლა
გადმოვიღებ: გადმო-ვ-ი-ღ-ებ, first-person future of გადმოღება
გადმოიტანოთ: გადმო-ი-ტან-ო-თ, second-person plural optative of გადმოტანა
გადმომიღეთ: გადმო-მ-ი-ღ-ე-თ, polite imperative of გადმოღება with a first-person object
გავასაჩივრო: გა-ვ-ა-საჩივრ-ო, first-person optative of გასაჩივრება
გავბრუნდებით: გა-ვ-ბრუნ-დ-ებ-ი-თ, first-person plural future of გაბრუნება
გავერთეთ: გა-ვ-ერთ-ე-თ, first-person plural aorist of გართობა, to have fun
გავთლი: გა-ვ-თლ-ი, first-person future of გათლა
გავიყოფთ: გა-ვ-ი-ყოფ-თ, first-person plural future of გაყოფა in the subjective version
გავიჭედე: გა-ვ-ი-ჭედ-ე, first-person passive aorist of გაჭედვა
გავიჭედეთ: first-person plural of გაიჭედა, which is in the ka_GE.spell forms
გავიჭერი: გა-ვ-ი-ჭერ-ი, first-person aorist of გაჭრა in the subjective version
გავრეცხავ: გა-ვ-რეცხ-ავ, first-person future of გარეცხვა
გავსინჯავ: გა-ვ-სინჯ-ავ, first-person future of გასინჯვა
გავუაროთ: გა-ვ-უ-არ-ო-თ, first-person plural optative of გავლა with an indirect object
გავფინო: გა-ვ-ფინ-ო, first-person optative of გაფენა, with the stem vowel ე changed to ი
გავხვრიტო: გა-ვ-ხვრიტ-ო, first-person optative of გახვრეტა, with the stem vowel ე changed to ი
გაზქურის: genitive of გაზქურა, which is in Wiktionary
გათიშულია: გა-თიშ-ულ-ი-ა, past participle of გათიშვა with the copula
გაიზომეთ: გა-ი-ზომ-ე-თ, second-person plural aorist of გაზომვა in the subjective version
გაისადაც: გაისად, next year, with the particle -აც
გაიღიმეთ: გა-ი-ღიმ-ე-თ, polite imperative of გაღიმება
გაიხდით: გა-ი-ხდ-ი-თ, polite future of გახდა, to take off
გაკაწრულია: participle გაკაწრული, from გაკაწვრა, with the copula -ა
გაკერვა: გა-კერ-ვ-ა, verbal noun of გაკერავს
გამავლობის: genitive of გამავლობა, in the set term მაღალი გამავლობის for off-road vehicles
გამათბობლით: syncopated instrumental of გამათბობელი, which is in Wiktionary
გამათხელებელს: გა-მა-თხელ-ებელ-ს, dative of the active participle of გათხელება
გამასინჯეთ: გა-მ-ა-სინჯ-ე-თ, polite imperative of გაასინჯებს with a first-person object
გამატანოთ: გა-მ-ა-ტან-ო-თ, polite optative of გაატანს (gives someone to take along) with a first-person object
გამატარეთ: in Wiktionary
გამაუპატიურეს: გა-მ-ა-უპატიურ-ეს, third-person plural aorist of გაუპატიურება with a first-person object
გამაღვიძოთ: გა-მ-ა-ღვიძ-ო-თ, polite optative of გაღვიძება with a first-person object
გამევსო: გა-მ-ე-ვს-ო, passive aorist of გავსება with a first-person indirect object
გამზირს: dative of გამზირი, which is in Wiktionary
გამიაქტიურეთ: გა-მ-ი-აქტიურ-ე-თ, polite imperative of გააქტიურება with a first-person object
გამიზიარებთ: გა-მ-ი-ზიარ-ებ-თ, polite future of გაზიარება with a first-person object
გამითავდა: გა-მ-ი-თავ-დ-ა, the aorist გათავდა with a first-person indirect object
გამიკეთეთ: გა-მ-ი-კეთ-ე-თ, polite imperative of გაკეთება with a first-person object
გამისივდა: გა-მ-ი-სივ-დ-ა, the aorist გასივდა with a first-person indirect object
გამისუფთავეთ: გა-მ-ი-სუფთავ-ე-თ, polite imperative of გასუფთავება with a first-person beneficiary
გამისწორე: გა-მ-ი-სწორ-ე, familiar imperative of გასწორება with a first-person object
გამისწორეთ: გა-მ-ი-სწორ-ე-თ, polite imperative of გასწორება with a first-person object
გამიტარებთ: გა-მ-ი-ტარ-ებ-თ, polite future of გატარება with a first-person object
გამიფუჭდა: გა-მ-ი-ფუჭ-დ-ა, aorist of გაფუჭება with a first-person indirect object
გამიყოლებთ: გა-მ-ი-ყოლ-ებ-თ, polite future of გაყოლება with a first-person object
გამიცვლით: გა-მ-ი-ცვლ-ი-თ, polite future of გაცვლა with a first-person indirect object
გამიცხელეთ: გა-მ-ი-ცხელ-ე-თ, polite imperative of გაცხელება with a first-person object
გამიხვიეთ: გა-მ-ი-ხვი-ე-თ, polite imperative of გახვევა with a first-person object
გამოაცხვეთ: გამო-ა-ცხვ-ე-თ, second-person plural aorist of გამოცხობა
გამოგგზავნათ: გამო-გ-გზავნ-ა-თ, third-person aorist of გამოგზავნა with a polite second-person direct object
გამოგვიარეთ: გამო-გვ-ი-არ-ე-თ, polite imperative of გამოვლა with a first-person plural indirect object
გამოგიაროთ: გამო-გ-ი-არ-ო-თ, optative of გამოვლა with a polite second-person indirect object
გამოგიგზავნე: გამო-გ-ი-გზავნ-ე, first-person aorist of გამოგზავნა with a second-person object
გამოგივლით: გამო-გ-ი-ვლ-ი-თ, future of გამოვლა with a second-person object
გამოგიცვლით: გამო-გ-ი-ცვლ-ი-თ, future of გამოცვლა with a polite second-person object
გამოგიწეროთ: გამო-გ-ი-წერ-ო-თ, optative of გამოწერა with a polite second-person object
გამოვიძახე: გამო-ვ-ი-ძახ-ე, first-person aorist of გამოძახება
გამოვიწერო: გამო-ვ-ი-წერ-ო, optative first singular of გამოწერა
გამოვტოვე: გამო-ვ-ტოვ-ე, first-person aorist of გამოტოვება
გამოვუცვალო: გამო-ვ-უ-ცვალ-ო, first-person optative of გამოცვლა with a third-person indirect object
გამოვუძახო: გამო-ვ-უ-ძახ-ო, first-person optative of გამოძახება
გამოივლეთ: გამო-ი-ვლ-ე-თ, polite imperative of გამოვლება in the subjective version
გამომდე: გამო-მ-დ-ე, familiar imperative of გამოდება with a first-person object
გამომიყენებია: გამო-მ-ი-ყენ-ებ-ი-ა, perfect first singular of გამოყენება
გამომიცვალეთ: გამო-მ-ი-ცვალ-ე-თ, polite imperative of გამოცვლა with a first-person beneficiary
გამომიცვალოთ: გამო-მ-ი-ცვალ-ო-თ, polite optative of გამოცვლა with a first-person object
გამომიცვლით: გამო-მ-ი-ცვლ-ი-თ, polite future of გამოცვლა with a first-person object
გამომიძახეთ: გამო-მ-ი-ძახ-ე-თ, polite imperative of გამოძახება with a first-person object
გამომიწერთ: გამო-მ-ი-წერ-თ, second-person plural future of გამოწერა with a first-person object
გამომცხვარია: გამომცხვარი, past participle of გამოცხობა, with the copula -ა
გამორთოთ: გამო-რთ-ო-თ, polite optative of გამორთვა
გამოსაცვლელი: გამო-სა-ცვლ-ელ-ი, future participle of გამოცვლა
გამოსაცვლელია: the future participle გამოსაცვლელი with the copula -ა
გამოსვენება: გამო-სვენ-ებ-ა, verbal noun for carrying out the deceased
გამოსწიეთ: გამო-ს-წი-ე-თ, polite imperative of გამოწევა
გამოცვალეთ: გამო-ცვალ-ე-თ, polite imperative of გამოცვლა
გამოწურულია: გამოწურული, past participle of გამოწურვა, with the copula -ა
გამრავლდით: გა-მრავლ-დ-ი-თ, plural intransitive imperative of გამრავლება
გამრავლოთ: გ-ა-მრავლ-ო-თ, optative of ამრავლებს with a second-person plural object
გამქურდეს: გა-მ-ქურდ-ეს, third-person plural aorist of გაქურდვა with a first-person object
გამწერთ: გა-მ-წერ-თ, second-person plural future of გაწერა with a first-person object
განბაჟება: გან-ბაჟ-ებ-ა, verbal noun for customs clearance, from ბაჟი
განბლოკეთ: გან-ბლოკ-ე-თ, polite imperative of განბლოკვა
განვაახლო: გან-ვ-ა-ახლ-ო, first-person optative of განახლება
განქორწინებული: გან-ქორწინ-ებ-ულ-ი, past participle of განქორწინება
გარეთაა: გარეთ-ა-ა, the adverb გარეთ with a linking vowel and the copula
გარემონტებულია: გა-რემონტ-ებ-ულ-ი-ა, past participle of გარემონტება with the copula
გარეცხეთ: გა-რეცხ-ე-თ, polite imperative of გარეცხვა
გარეცხოთ: გა-რეცხ-ო-თ, polite optative of გარეცხვა
გასარეცხი: გა-სა-რეცხ-ი, future participle of გარეცხვა
გასინჯავთ: გა-სინჯ-ავ-თ, polite future of გასინჯვა
გაუყევით: გა-უ-ყევ-ი-თ, polite imperative of გაუყვება, to go along
გაუძეხით: გა-უ-ძეხ-ი-თ, polite aorist of გაძღოლა, whose stem is ძეხ in the first and second persons
გაქირავდა: გა-ქირავ-დ-ა, passive aorist of გაქირავება
გაყვანილობა: გაყვანილ-ობა, noun for wiring, from the participle გაყვანილი
გაჩერებაა: the noun გაჩერება with the copula -ა
გაჩერებასთან: the noun გაჩერება with dative -ს and -თან
გაციებისთვის: genitive of გაციება with -თვის
გაცივდება: გა-ცივ-დ-ებ-ა, third-person intransitive future of გაცივება
გაცოცხლოთ: გ-ა-ცოცხლ-ო-თ, optative of აცოცხლებს with a second-person plural object
გაცურავთ: გა-ცურ-ავ-თ, polite future of გაცურვა, used after ნუ
გაცხელდება: გა-ცხელ-დ-ებ-ა, third-person future of the inchoative verb from ცხელი
გაძლებს: გა-ძლ-ებ-ს, future third singular of გაძლება
გაწვიმდება: გა-წვიმ-დ-ებ-ა, future of გაწვიმება, to start raining
გაწმენდთ: გა-წმენდ-თ, second-person plural future of გაწმენდა
გაწყვეტინებთ: გ-ა-წყვეტ-ინ-ებ-თ, present of აწყვეტინებს with a polite second-person object
გაწყობს: გ-ა-წყ-ობ-ს, present of აწყობს, to suit, with a second-person object
გაჭედილია: the past participle გაჭედილი with the copula -ა
გახეულია: the participle გახეული (torn) with the copula -ა
გახველებთ: გ-ა-ხველ-ებ-თ, present of ხველება with a second-person plural experiencer
გელოდებოდით: გ-ე-ლოდ-ებ-ოდ-ი-თ, first-person imperfect of ელოდება with a second-person object
გეპატიჟებით: გ-ე-პატიჟ-ებ-ი-თ, first-person present of ეპატიჟება with a second-person plural object
გესტუმრებით: გ-ე-სტუმრ-ებ-ი-თ, future of ესტუმრება with a polite second-person object
გეწყებათ: გ-ე-წყ-ებ-ა-თ, იწყება with a polite second-person indirect object
გვესტუმრეთ: გვ-ე-სტუმრ-ე-თ, polite imperative of ესტუმრება with a first-person plural object
გვესტუმროთ: გვ-ე-სტუმრ-ო-თ, polite optative of ესტუმრება with a first-person plural object
გვიდგახართ: გვ-ი-დგა-ხარ-თ, second-person plural present of დგომა with a first-person plural object
გვილამაზებთ: გვ-ი-ლამაზ-ებ-თ, plural present of ალამაზებს with a first-person plural object
გვიმღერეთ: გვ-ი-მღერ-ე-თ, polite imperative of უმღერებს with a first-person plural object
გვფარავდეს: გვ-ფარ-ავ-დ-ე-ს, present subjunctive of ფარავს with a first-person plural object
გზად: in Wiktionary
გიგაბაიტი: in CLDR
გინეკოლოგი: in Wiktionary
გიორგისგან: გიორგი-ს-გან, genitive of the name გიორგი with the postposition -გან
გიორგობაა: გიორგობა with the copula -ა
გიპოვიათ: გ-ი-პოვ-ი-ა-თ, polite perfect of პოვნა
გირეკავთ: გ-ი-რეკ-ავ-თ, present of რეკვა with a polite second-person indirect object
გიქნევთ: გ-ი-ქნევ-თ, present of ქნევა with a polite second-person object
გლოვოდან: the brand name Glovo with the postposition -დან
გლუტენის: genitive of the loanword გლუტენი
გოდორში: გოდორი with -ში
გონზეა: გონ-ზე-ა, გონი with -ზე and the copula
გპატიჟებთ: გ-პატიჟ-ებ-თ, present of დაპატიჟება with a polite second-person object
გტკივათ: გ-ტკივ-ა-თ, second-person plural of მტკივა
გუდაური: გუდაურ-ი, nominative of the name of the ski resort
გულშემატკივრობ: second-person present of გულშემატკივრობს, the verb from გულშემატკივარი, a fan
გულშემატკივრობთ: გულშემატკივრ-ობ-თ, polite present of გულშემატკივრობა
გფარავდეს: გ-ფარ-ავ-დ-ე-ს, present subjunctive of ფარავს with a second-person object
გწყალობდეთ: გ-წყალ-ობ-დ-ე-თ, present subjunctive of სწყალობს with a second-person plural object
დაათვალიერეთ: და-ა-თვალიერ-ე-თ, polite imperative of დათვალიერება
დაამთავრებთ: და-ა-მთავრ-ებ-თ, second-person plural future of დამთავრება
დაანთოთ: და-ა-ნთ-ო-თ, polite optative of დანთება
დაასკანერეთ: და-ა-სკანერ-ე-თ, polite imperative of დასკანერება
დაასკანეროთ: და-ა-სკანერ-ო-თ, optative second plural of დასკანერება
დააფარეთ: და-ა-ფარ-ე-თ, polite imperative of დაფარება
დააძინეთ: და-ა-ძინ-ე-თ, polite imperative of დააძინებს
დააწერეთ: და-ა-წერ-ე-თ, polite imperative of დაწერა in the superessive version (write on)
დააჭირეთ: და-ა-ჭირ-ე-თ, polite imperative of დაჭერა, to press
დაახურე: და-ა-ხურ-ე, familiar imperative of დახურვა (put a hat on someone)
დაბეჭდეთ: და-ბეჭდ-ე-თ, polite imperative of დაბეჭდვა
დაბლოკოთ: და-ბლოკ-ო-თ, second-person plural optative of დაბლოკვა
დაბმულია: და-ბმ-ულ-ი-ა, past participle of დაბმა with the copula
დაბნელებამდე: verbal noun დაბნელება with -მდე
დაბჟენა: და-ბჟენ-ა, verbal noun for filling a tooth
დაბრაწული: და-ბრაწ-ულ-ი, past participle of დაბრაწვა, to brown
დაგავიწყდით: და-გ-ა-ვიწყ-დ-ი-თ, aorist of დავიწყება with a second-person experiencer and a first-person plural theme
დაგალაპარაკებთ: და-გ-ა-ლაპარაკ-ებ-თ, causative future of ლაპარაკი with a second-person plural object
დაგაძალებთ: და-გ-ა-ძალ-ებ-თ, future of დაძალება with a polite second-person object
დაგაწვინოთ: და-გ-ა-წვინ-ო-თ, optative of დაწვენა with a second-person object
დაგელოდოთ: და-გ-ე-ლოდ-ო-თ, optative first singular of დალოდება with a polite second-person object
დაგელოცოთ: და-გ-ე-ლოც-ო-თ, passive optative of დალოცვა with a polite second-person object
დაგერიცხათ: და-გ-ე-რიცხ-ა-თ, passive aorist of დარიცხვა with a polite second-person indirect object
დაგეწყოთ: და-გ-ე-წყ-ო-თ, second-person plural of დამეწყო
დაგველოდება: და-გვ-ე-ლოდ-ებ-ა, future of დალოდება with a first-person plural object
დაგველოდებით: და-გვ-ე-ლოდ-ებ-ი-თ, polite future of დალოდება with a first-person plural object
დაგვიმატეთ: და-გვ-ი-მატ-ე-თ, polite imperative of დამატება with a first-person plural object
დაგვირეკეთ: და-გვ-ი-რეკ-ე-თ, polite imperative of დარეკვა with a first-person plural object
დაგვისველდა: და-გვ-ი-სველ-დ-ა, aorist of intransitive დასველება with a first-person plural object
დაგვიტოვეთ: და-გვ-ი-ტოვ-ე-თ, polite imperative of დატოვება with a first-person plural object
დაგვლოცოთ: და-გვ-ლოც-ო-თ, polite optative of დალოცვა with a first-person plural object
დაგვსვით: და-გვ-სვ-ი-თ, polite imperative of დასმა with a first-person plural object
დაგივარდათ: და-გ-ი-ვარდ-ა-თ, aorist of დავარდნა with a polite second-person indirect object
დაგიკავშირდებათ: და-გ-ი-კავშირ-დ-ებ-ა-თ, future of დაკავშირება with a polite second-person indirect object
დაგიკლებთ: და-გ-ი-კლ-ებ-თ, first-person future of დაკლება with a polite second-person object
დაგისხათ: და-გ-ი-სხ-ა-თ, optative of დასხმა with a polite second-person object
დაგლოცავთ: და-გ-ლოც-ავ-თ, future of დალოცვა with a polite second-person object
დაგპატიჟო: და-გ-პატიჟ-ო, first-person optative of დაპატიჟება with a second-person object
დაესწარი: და-ე-სწარ-ი, familiar imperative of დასწრება
დაესწარით: და-ე-სწარ-ი-თ, polite imperative of დასწრება
დავალაგებ: და-ვ-ა-ლაგ-ებ, first-person future of დალაგება
დავანთო: და-ვ-ა-ნთ-ო, first-person optative of დანთება
დავანთოთ: და-ვ-ა-ნთ-ო-თ, first-person plural optative of დანთება
დავბერო: და-ვ-ბერ-ო, first-person optative of დაბერვა
დავბეჭდო: და-ვ-ბეჭდ-ო, optative first singular of დაბეჭდვა
დავგვი: და-ვ-გვ-ი, first-person future of დაგვა
დავიბანო: და-ვ-ი-ბან-ო, first-person singular optative of დაბანა
დავინიშნეთ: და-ვ-ი-ნიშნ-ე-თ, first-person plural intransitive aorist of დანიშვნა
დავიცადო: და-ვ-ი-ცად-ო, first-person optative of დაცდა
დავკიდო: და-ვ-კიდ-ო, first-person optative of დაკიდება
დავკრიფო: და-ვ-კრიფ-ო, first-person optative of დაკრეფა, with the stem vowel changed to ი
დავტენო: და-ვ-ტენ-ო, first-person optative of დატენვა
დავურეკო: და-ვ-უ-რეკ-ო, first-person optative of დარეკვა with a third-person indirect object
დავყნოსო: და-ვ-ყნოს-ო, optative first singular of დაყნოსვა
დავწურო: და-ვ-წურ-ო, first-person optative of დაწურვა
დავჭრა: და-ვ-ჭრ-ა, first-person optative of დაჭრა
დავჯავშნე: და-ვ-ჯავშნ-ე, first-person aorist of დაჯავშნა
დაზიანებაა: დაზიანება with the copula -ა
დაიცადოთ: და-ი-ცად-ო-თ, second-person plural optative of დაცდა
დამაგვიანდა: და-მ-ა-გვიან-დ-ა, aorist of დაგვიანება with a first-person dative subject
დამაგრძელებელს: და-მ-ა-გრძელ-ებ-ელ-ს, dative of the agent participle of დაგრძელება, an extension lead
დამამატე: და-მ-ა-მატ-ე, familiar imperative of დამატება with a first-person direct object
დამამატეთ: და-მ-ა-მატ-ე-თ, polite imperative of დამატება with a first-person object
დამაძალებთ: და-მ-ა-ძალ-ებ-თ, polite future of დაძალება with a first-person object
დამებლოკა: და-მ-ე-ბლოკ-ა, passive aorist of დაბლოკვა with a first-person indirect object
დამერიცხა: და-მ-ე-რიცხ-ა, passive aorist of დარიცხვა with a first-person indirect object
დამესხნენ: და-მ-ე-სხ-ნენ, third-person plural aorist of თავს დასხმა with a first-person object
დამეღვარა: და-მ-ე-ღვარ-ა, intransitive aorist of დაღვრა with a first-person object
დამეშვა: და-მ-ე-შვ-ა, aorist დაეშვა with a first-person indirect object, said of a tyre going down
დამეჯახნენ: და-მ-ე-ჯახ-ნენ, third-person plural aorist of დაჯახება with a first-person object
დამიბერდი: და-მ-ი-ბერ-დ-ი, familiar imperative of დაბერება with a first-person object
დამიგვიანდა: და-მ-ი-გვიან-დ-ა, the aorist დაგვიანდა with a first-person indirect object
დამიკლებთ: და-მ-ი-კლ-ებ-თ, polite future of დაკლება with a first-person object
დამიმოკლეთ: და-მ-ი-მოკლ-ე-თ, polite imperative of დამოკლება with a first-person indirect object
დამირეკეთ: და-მ-ი-რეკ-ე-თ, polite imperative of დარეკვა with a first-person object
დამირეკოს: და-მ-ი-რეკ-ო-ს, third-person optative of დარეკვა with a first-person object
დამისხამთ: და-მ-ი-სხ-ამ-თ, polite future of დასხმა with a first-person object
დამიწერეთ: და-მ-ი-წერ-ე-თ, polite imperative of დაწერა with a first-person indirect object
დამიწერთ: და-მ-ი-წერ-თ, polite future of დაწერა with a first-person object
დამიწეროთ: და-მ-ი-წერ-ო-თ, polite optative of დაწერა with a first-person object
დამიჭერით: და-მ-ი-ჭერ-ი-თ, polite imperative of დაჭრა with a first-person object
დამიჭრით: და-მ-ი-ჭრ-ი-თ, future second plural of დაჭრა with a first-person beneficiary
დამიხურდავებთ: და-მ-ი-ხურდავ-ებ-თ, polite future of დახურდავება with a first-person object
დამკაწრა: და-მ-კაწრ-ა, aorist of დაკაწვრა with a first-person object
დამლაგებლისთვის: syncopated genitive of დამლაგებელი with the postposition -თვის
დამპალია: the participle დამპალი (rotten) with the copula -ა
დამპატიჟეთ: და-მ-პატიჟ-ე-თ, polite imperative of დაპატიჟება with a first-person object
დამრიგებელთან: დამრიგებელი with the postposition -თან
დამტენი: და-მ-ტენ-ი, active participle of დატენა, the usual word for a charger
დამტენს: დამტენ-ს, dative of დამტენი
დამწყებებისთვის: დამწყებ-ებ-ის-თვის, genitive plural of დამწყები with -თვის
დანატოვარს: dative of და-ნა-ტოვ-არ-ი, the past participle of დატოვება
დაოჯახებული: და-ოჯახ-ებ-ულ-ი, past participle of დაოჯახება
დასადეკლარირებელი: და-სა-დეკლარირ-ებ-ელ-ი, future participle of დეკლარირება
დაუთოება: და-უთო-ებ-ა, perfective verbal noun from უთო
დაუკავშირდით: და-უ-კავშირ-დ-ი-თ, polite imperative of დაკავშირება with a third-person object
დაუშავებს: და-უ-შავ-ებ-ს, third-person future of დაშავება with a third-person indirect object
დაქოქეთ: და-ქოქ-ე-თ, polite imperative of დაქოქვა
დაქოქვაში: verbal noun დაქოქვა, starting an engine, with -ში
დაშავებულა: და-შავ-ებ-ულ-ა, third-person perfect of დაშავდება
დახეულია: და-ხე-ულ-ი-ა, past participle of დახევა with the short copula
დედმამიშვილებს: dative plural of დედმამიშვილი
დელიკა: the brand name Delica, a vowel stem with no nominative ending
დეოდორანტი: დეოდორანტ-ი, nominative of the loanword for deodorant
დესერტი: in Wiktionary
დეფიბრილატორი: nominative of the medical loanword for defibrillator
დიდუბიდან: the district დიდუბე with -იდან, losing its final vowel as in დიდუბის
დიზელი: in Wiktionary
დილამდე: in the ka_GE.spell forms
დილითაა: დილით (in the morning) with the extension -ა and the copula
დინებაა: დინება with the copula -ა
დომკრატი: დომკრატ-ი, nominative of the loanword for a car jack
დროინდელია: დროინდელი (of the time of) with the copula -ა
დრონის: genitive of დრონი, the loanword for a drone
დღევანდელია: დღევანდელი with the copula -ა
ევაკუატორი: ევაკუატორ-ი, nominative of the loanword for a tow truck
ევაკუატორმა: ergative of ევაკუატორი
ევროში: ევრო with the postposition -ში
ელექტრიკოსი: in Wiktionary
ელექტრომობილი: ელექტრო-მობილ-ი, an electric car, built like ავტომობილი
ენდროთი: instrumental of ენდრო (in Wiktionary)
ერთჯერადად: adverbial case of ერთჯერადი
ექვსნაჭრიანი: ექვს-ნაჭრ-იან-ი, compound adjective from ექვსი and ნაჭერი
ექოსკოპიას: dative of ექოსკოპია (in the Crúbadán counts)
ვაგონშია: ვაგონი with -ში and the copula -ა
ვაიფაი: nominative of the loanword Wi-Fi in Georgian script
ვაიფაის: genitive of the loanword ვაიფაი
ვანილის: genitive of ვანილი, which is in Wiktionary
ვაწოვო: ვ-ა-წოვ-ო, first-person optative of აწოვებს
ვახტანგურს: dative of ვახტანგური
ვგულშემატკივრობ: ვ-გულშემატკივრ-ობ, first-person present of გულშემატკივრობა
ვეგანი: the loanword for a vegan, in the nominative
ვეგეტარიანელი: the loanword for a vegetarian, with the personal suffix -ელი
ვიდეოკონტროლი: compound of ვიდეო and კონტროლი
ვიკეტებით: ვ-ი-კეტ-ებ-ი-თ, first-person plural present of იკეტება
ვიმეგობროთ: ვ-ი-მეგობრ-ო-თ, first-person plural optative of მეგობრობს
ვიფრენთ: ვ-ი-ფრენ-თ, first-person plural future of ფრენა
ვიჩქარებთ: ვ-ი-ჩქარ-ებ-თ, first-person plural future of ჩქარობს, used after ნუ
ვკვებავ: ვ-კვებ-ავ, first-person present of კვება
ვმკურნალობ: ვ-მკურნალ-ობ, first-person present of მკურნალობა
ვოთსაპზე: the brand name WhatsApp in Georgian script with the postposition -ზე
ვოთსაპი: ვოთსაპ-ი, nominative of the brand name WhatsApp in Georgian script
ვუკავშირდები: ვ-უ-კავშირ-დ-ებ-ი, first-person present of უკავშირდება
ვუპოვე: ვ-უ-პოვ-ე, first-person aorist of პოვნა with a third-person indirect object
ვუხვევ: ვ-უ-ხვ-ევ, first person of the present უხვევს, turns
ვწურავთ: ვ-წურ-ავ-თ, first-person plural present of წურვა
ზამთარშიც: ზამთარ-ში-ც, ზამთარი with the postposition -ში and the particle -ც
ზაფრანაა: ზაფრანა, in Wiktionary, with the copula -ა
ზეთშია: ზეთი with -ში and the copula -ა
თათარას: dative of თათარა, thickened grape juice
თაროზეა: თარო-ზე-ა, თარო (shelf) with the postposition -ზე and the copula
თაფლია: თაფლი (honey) with the copula -ა
თბილისობაზე: the festival name თბილისობა with the postposition -ზე
თბილისობას: dative of the festival name თბილისობა
თექის: genitive of თექა (felt), which drops its final vowel
თვისაა: თვ-ისა-ა, extended genitive of თვე with the copula
თიხისაა: თიხ-ისა-ა, extended genitive of თიხა with the copula
თმაა: თმა with the copula -ა
თუთაა: თუთა with the copula -ა
თურქეთიდანაა: თურქეთ-იდან-ა-ა, თურქეთი with the extended postposition -დან and the copula
თუშეთიდან: თუშეთ-იდან, the region თუშეთი with -იდან
თქვენებსაც: dative of თქვენები, your people, with the particle -აც
თქვენთვისაა: თქვენთვის with the extension -ა and the copula -ა
თხილამურების: თხილამურ-ებ-ის, genitive plural of თხილამური
თხილეულზე: თხილ-ეულ-ზე, the collective noun თხილეული with -ზე, the postposition that ალერგია takes
თხილზე: თხილი with -ზე, the postposition that ალერგია takes
იბუპროფენზე: the drug name იბუპროფენი with -ზე
იბუპროფენი: nominative of the international drug name ibuprofen
იკეტებით: ი-კეტ-ებ-ი-თ, second-person plural of იკეტება
ინვოისს: dative of ინვოისი, a loanword from English invoice
ინთება: ი-ნთ-ებ-ა, third-person present passive of ანთება
ინჟინრად: adverbial case of ინჟინერი, with the syncope of ინჟინრის in the Crúbadán counts
ინსტაგრამზე: the brand name Instagram in Georgian script with the postposition -ზე
ინსტრუქტორი: in Wiktionary
ინსულტია: ინსულტი with the copula -ა
ინფარქტია: ინფარქტი with the copula -ა
ინფექციებზე: plural of ინფექცია with -ზე
ინჰალატორს: dative of the medical loanword ინჰალატორი
ირბინეთ: ი-რბინ-ე-თ, polite imperative of სირბილი
ისპანახის: ისპანახ-ის, genitive of ისპანახი, which is in Wiktionary
იტენება: ი-ტენ-ებ-ა, present passive third singular of დატენვა
იუბილარს: dative of იუბილარი, the person whose birthday or anniversary it is
იწვიმებს: ი-წვიმ-ებ-ს, future of წვიმს
იხრჩობა: ი-ხრჩ-ობ-ა, third-person intransitive present of დახრჩობა
კაბელს: კაბელ-ს, dative of კაბელი
კალკულატორზე: კალკულატორ-ზე, კალკულატორი with the postposition -ზე
კამერები: plural of კამერა
კანადიდან: კანად-იდან, კანადა with its final vowel dropped before -იდან
კარადაშია: კარადა with the postposition -ში and the copula -ა
კარაქში: კარაქი with -ში
კარდიოსტიმულატორი: კარდიო- with სტიმულატორი, the medical term for a pacemaker
კატერით: instrumental of კატერი, which is in the ka_GE.spell forms
კერძებია: plural of კერძი with the copula -ა
კეშიუზე: the loanword კეშიუ, cashew, with -ზე
კლიენტებისთვისაა: კლიენტ-ებ-ის-თვის-ა-ა, genitive plural with -თვის, a linking vowel and the copula
კოდია: კოდი with the copula -ა
კომუნალურები: plural of კომუნალური, used in speech as a noun for utility bills
კონდიციონერს: dative of კონდიციონერი, which is in Wiktionary
კონტრაცეფციას: dative of კონტრაცეფცია
კორპუსია: კორპუსი with the copula -ა
კოღოა: კოღო with the copula -ა
კოჭლობს: კოჭლ-ობ-ს, third-person present of კოჭლობა
კრევეტი: კრევეტ-ი, nominative of the loanword for a prawn
კუბდარი: in Wiktionary
კუპიურას: კუპიურა-ს, dative of კუპიურა, whose genitive and plural are in the Crúbadán counts
ლაგოდეხი: ლაგოდეხ-ი, nominative of the name of a town in Kakheti
ლარშია: ლარ-ში-ა, ლარი with the postposition -ში and the short copula
ლატექსზე: ლატექსი (in Wiktionary) with -ზე
ლეიკოპლასტირი: nominative of the pharmacy loanword for adhesive plaster
ლეპტოპით: instrumental of ლეპტოპი, which is in Wiktionary
ლიფტიდან: ლიფტი with the postposition -დან
ლიფტში: ლიფტი with the postposition -ში
ლობიანი: in Wiktionary
ლოკაცია: nominative of the loanword for a location shared on a map
ლორით: instrumental of ლორი, ham
მაგვიანდება: მ-ა-გვიან-დ-ებ-ა, present of აგვიანდება with a first-person experiencer
მაგრად: in Wiktionary
მავიწროებს: მ-ა-ვიწრო-ებ-ს, present of შევიწროება with a first-person object
მათხოვებთ: მ-ა-თხოვ-ებ-თ, polite future of ათხოვებს (lends) with a first-person object
მაიონეზი: in Wiktionary
მამიდაშვილია: მამიდაშვილი with the copula -ა
მამცივნებს: მ-ა-მცივნ-ებ-ს, present of შემცივნება with a first-person experiencer
მანებივრებთ: მ-ა-ნებივრ-ებ-თ, polite present of განებივრება with a first-person object
მანიკიურზე: the loanword მანიკიური with the postposition -ზე
მანქანაშია: მანქანა with -ში and the copula -ა
მარილიანია: მარილიანი with the copula -ა
მარკირებულია: მარკირ-ებ-ულ-ი-ა, past participle of მარკირება with the copula
მარშრუტია: მარშრუტი with the copula -ა
მარშრუტკა: მარშრუტ-კა, colloquial loanword for a minibus, with the stem of მარშრუტი, which is in Wiktionary
მარშრუტკები: plural of მარშრუტკა
მარჯანიშვილია: the station name მარჯანიშვილი with the copula -ა
მახველებს: მ-ა-ხველ-ებ-ს, present of ხველება with a first-person experiencer
მემუქრებიან: მ-ე-მუქრ-ებ-ი-ან, plural of ემუქრება with a first-person object
მესაკუთრეც: მესაკუთრე with the additive particle -ც
მეტრომდე: the vowel stem მეტრო with -მდე
მექავება: მ-ე-ქავ-ებ-ა, ექავება with a first-person experiencer
მექისეს: dative of მექისე, which is in the ka_GE.spell forms
მეღადავები: მ-ე-ღადავ-ებ-ი, second-person present of the slang verb ეღადავება with a first-person object
მეხებით: მ-ე-ხ-ებ-ი-თ, second-person plural present of შეხება with a first-person object
მიადეთ: მი-ა-დ-ე-თ, polite imperative of მიდება
მიარტყათ: მი-ა-რტყ-ა-თ, polite optative of მირტყმა
მიგაცილებთ: მი-გ-ა-ცილ-ებ-თ, future of მიცილება with a polite second-person object
მიგაცილო: მი-გ-ა-ცილ-ო, first-person optative of მიცილება with a second-person object
მივადო: მი-ვ-ა-დ-ო, first-person optative of მიდება
მივაჭახუნოთ: მი-ვ-ა-ჭახუნ-ო-თ, first-person plural optative of მიჭახუნება
მითარგმნოთ: მ-ი-თარგმნ-ო-თ, polite optative of თარგმნა with a first-person indirect object
მიიწვას: მი-ი-წვ-ა-ს, third-person optative of მიიწვება, to burn on to the pan
მიიწიეთ: მი-ი-წი-ე-თ, polite imperative of მიიწევს, moves over
მიმაცილებთ: მი-მ-ა-ცილ-ებ-თ, second-person plural future of მიცილება with a first-person object
მიმიღებთ: მი-მ-ი-ღ-ებ-თ, second-person plural future of მიღება with a first-person object
მისივდება: მ-ი-სივ-დ-ებ-ა, present of სივდება with a first-person indirect object
მიღებთ: მ-ი-ღ-ებ-თ, second-person plural present of გადაღება with a first-person object
მიყიდია: მ-ი-ყიდ-ი-ა, first-person perfect of ყიდვა
მიჰყევით: მი-ჰ-ყევ-ი-თ, polite imperative of მიყოლა with the object prefix ჰ-
მკვახეა: მკვახე (in Wiktionary) with the copula -ა
მოაკითხეთ: მო-ა-კითხ-ე-თ, polite imperative of მოაკითხავს
მოგაწოდოთ: მო-გ-ა-წოდ-ო-თ, optative of მოწოდება with a polite second-person object
მოგერგოთ: მო-გ-ე-რგ-ო-თ, intransitive aorist of მორგება with a polite second-person object
მოგეხმაროთ: მო-გ-ე-ხმარ-ო-თ, optative of მოხმარება with a polite second-person object
მოგვაგენით: მო-გვ-ა-გენ-ი-თ, polite aorist of მიგნება with a first-person plural object
მოგიკითხა: მო-გ-ი-კითხ-ა, third-person aorist of მოკითხვა with a second-person object
მოგიტანოთ: მო-გ-ი-ტან-ო-თ, optative of მოტანა with a polite second-person object
მოგიჭრათ: მო-გ-ი-ჭრ-ა-თ, optative first singular of მოჭრა with a polite second-person beneficiary
მოგკიდოთ: მო-გ-კიდ-ო-თ, optative of მოკიდება with a polite second-person object
მოგყავთ: მო-გ-ყავ-თ, second-person plural present of მოყვანა
მოეჭიდეთ: მო-ე-ჭიდ-ე-თ, polite imperative of მოჭიდება
მოვაკითხო: მო-ვ-ა-კითხ-ო, first-person optative of მოაკითხავს
მოვაწერ: მო-ვ-ა-წერ, first-person future of ხელის მოწერა
მოვაჭრა: მო-ვ-ა-ჭრ-ა, optative first singular of მოჭრა in the superessive version (cut off from)
მოვეფერო: მო-ვ-ე-ფერ-ო, first-person optative of მოფერება
მოვიზომო: მო-ვ-ი-ზომ-ო, optative first singular of მოზომვა in the subjective version
მოვიტეხე: მო-ვ-ი-ტეხ-ე, first-person aorist of მოტეხა in the subjective version
მოვიწამლე: მო-ვ-ი-წამლ-ე, first-person intransitive aorist of მოწამვლა
მოვკრიფო: მო-ვ-კრიფ-ო, first-person optative of მოკრეფა, with the stem vowel ე changed to ი
მოვნათლავ: მო-ვ-ნათლ-ავ, first-person future of მონათვლა
მოვრწყა: მო-ვ-რწყ-ა, first-person optative of მორწყვა
მოვსვამ: მო-ვ-სვ-ამ, first-person future of მოსვამს, to sip
მოვწიო: მო-ვ-წი-ო, first-person optative of მოწევა
მოკბიჩეთ: მო-კბიჩ-ე-თ, polite imperative of მოკბეჩა with the aorist stem vowel ი
მოკლებოდეს: მო-კლებ-ოდ-ე-ს, perfect subjunctive of მოაკლდება, used in wishes
მოლოცვისთვის: genitive of მოლოცვა (in the Crúbadán counts) with the postposition -თვის
მომაშოროთ: მო-მ-ა-შორ-ო-თ, second-person plural optative of მოშორება with a first-person object
მომენატრე: in Wiktionary
მომერგო: მო-მ-ე-რგ-ო, intransitive aorist of მორგება with a first-person object
მომიმზადეთ: მო-მ-ი-მზად-ე-თ, polite imperative of მომზადება with a first-person object
მომიტანოთ: მო-მ-ი-ტან-ო-თ, polite optative of მოტანა with a first-person object
მომიჭერით: მო-მ-ი-ჭერ-ი-თ, polite imperative of მოჭრა with a first-person beneficiary
მომკიდე: მო-მ-კიდ-ე, familiar imperative of მოკიდება with a first-person indirect object
მომტყდა: მო-მ-ტყდ-ა, the aorist მოტყდა with a first-person object
მომყვებით: მო-მ-ყვ-ებ-ი-თ, second-person plural present of მოყოლა with a first-person object
მომძვრა: მო-მ-ძვრ-ა, the aorist მოძვრა with a first-person indirect object
მომწერე: მო-მ-წერ-ე, familiar imperative of მოწერა with a first-person object
მოპატიჟებისთვის: genitive of მოპატიჟება with -თვის
მოსავალია: მოსავალი with the copula -ა
მოსვლამდე: in the ka_GE.spell forms
მოსწევთ: მო-ს-წევ-თ, polite future of მოწევა
მოტეხილია: the participle მოტეხილი with the copula -ა
მოურიე: მო-უ-რი-ე, familiar imperative of მორევა (stir)
მოქაჩეთ: მო-ქაჩ-ე-თ, polite imperative of მოქაჩვა
მოღრუბლულია: მო-ღრუბლ-ულ-ი-ა, past participle of მოღრუბლვა with the copula
მოყინავს: მო-ყინ-ავ-ს, third-person future of მოყინვა
მოყინულია: participle მოყინული, iced over, with the copula -ა
მოშვებულია: მო-შვ-ებ-ულ-ი-ა, past participle of მოშვება, to slacken, with the copula
მოწველა: მო-წველ-ა, verbal noun of მოწველის (milk)
მსხვრევადია: მსხვრევ-ად-ი-ა, adjective in -ად from მსხვრევა with the copula
მუხრუჭები: plural of მუხრუჭი, which is in Wiktionary
მცხელა: მ-ცხელ-ა, ცხელა with a first-person experiencer, like მცივა
მწვანილითაა: instrumental of მწვანილი with the extension vowel and the copula -ა
მწიფეა: მწიფე with the copula -ა
მწკლარტეა: მწკლარტე, astringent, with the copula -ა
მხვდებიან: მ-ხვდ-ებ-იან, third-person plural present of ხვდება with a first-person object
მჯდარხართ: მჯდარ-ხარ-თ, polite perfect of ჯდომა
ნავთლუღიდან: ნავთლუღ-იდან, the Tbilisi district ნავთლუღი with -იდან
ნათლიამ: ergative of ნათლია
ნათლულისთვისაა: genitive of ნათლული (in Wiktionary) with -თვის, the extension vowel and the copula
ნაკაწრი: ნა-კაწრ-ი, a scratch, the noun of result from გაკაწვრა
ნარიყალაზე: ნარიყალა, which is in Wiktionary, with -ზე
ნატახტრის: ნატახტრ-ის, syncopated genitive of the place name ნატახტარი
ნაქირავებია: ნა-ქირავ-ებ-ი-ა, past participle of ქირაობს with the enclitic copula
ნაღდით: instrumental of ნაღდი, which is in Wiktionary
ნაჭერზე: ნაჭერი (slice) with the postposition -ზე, before which the stem keeps its vowel
ნახვამდის: in Wiktionary
ნიგვზიანი: in Wiktionary
ნიგვზიანია: ნიგვზიანი, the adjective from ნიგოზი, with the copula -ა
ნიგოზზე: ნიგოზი with -ზე, before which the stem keeps its vowel
ნივთებია: ნივთ-ებ-ი-ა, plural of ნივთი with the enclitic copula
ნინოობას: dative of the feast name ნინოობა, from ნინო and -ობა
ნოტარიულად: adverbial case of ნოტარიული
ობობამ: ergative of ობობა
ოთხმოცდაცხრამეტი: in Wiktionary and CLDR
ოპერაციამდე: ოპერაცია with the postposition -მდე
ოცდაექვს: ოც-და-ექვს, ოცდაექვსი without its final -ი before a dative noun
ოცდაცხრამეტი: in CLDR
ოჯახდები: ოჯახ-დ-ებ-ი, second-person present of ოჯახდება, to get married
ოჯახურს: dative of ოჯახური, here the name of the dish
პაემანია: პაემანი, a date, with the copula -ა
პანდუსი: პანდუს-ი, nominative of the loanword for a ramp
პარაპლანით: instrumental of პარაპლანი, the loanword for a paraglider
პარაცეტამოლი: nominative of the international drug name paracetamol
პარკინგზე: პარკინგ-ზე, the loanword პარკინგი with the postposition -ზე
პარკინგი: პარკინგ-ი, nominative of the everyday loanword for a car park
პარკირება: პარკ-ირ-ებ-ა, borrowed verbal noun for parking
პარკირების: genitive of პარკირება
პატარძალია: პატარძალი with the copula -ა
პედიატრი: in Wiktionary
პენიცილინზე: პენიცილინი with -ზე
პინ-კოდი: the loanword პინ compounded with კოდი, nominative
პორციაა: პორცია with the copula -ა
პრეზერვატივები: plural of პრეზერვატივი
პრეზერვატივით: instrumental case of პრეზერვატივი
პრემიუმი: პრემიუმ-ი, nominative of the loanword for the premium petrol grade
რაფტინგი: the loanword for rafting, with the nominative -ი
რეანიმაციაშია: რეანიმაცია with -ში and the copula -ა
რეგულარი: რეგულარ-ი, nominative of the loanword for the regular petrol grade
რეზიდენტობის: რეზიდენტ-ობ-ის, genitive of the abstract noun from რეზიდენტი
რეისზე: რეის-ზე, რეისი with the postposition -ზე
რეისით: რეის-ით, instrumental of რეისი
რეჰანია: რეჰანი, in Wiktionary, with the copula -ა
რვამდე: in the ka_GE.spell forms
რვანაჭრიანი: რვა-ნაჭრ-იან-ი, compound adjective from რვა and ნაჭერი
რთველს: dative of რთველი
რთველში: რთველი with -ში, which keeps the stem vowel
რისკებია: plural of რისკი with the copula -ა
როუტერი: loanword from English router, in the nominative
როუტერს: dative of the loanword როუტერი
რუსთაველისკენ: genitive of the name რუსთაველი with -კენ
რწყილისა: extended genitive of რწყილი, which is in Wiktionary, before და
საათ-ნახევარი: the stem of საათი compounded with ნახევარი, like კილო-ნახევარი
საბაგიროთი: instrumental of საბაგირო, with -თი after a stem in ო
საბაგიროს: dative and genitive of საბაგირო, which is in Wiktionary
საბანაკე: სა-ბანაკ-ე, adjective of purpose from ბანაკი
საბურთალოზე: საბურთალო, which is in Wiktionary, with -ზე
სადაზღვევომ: ergative of სადაზღვევო used as a noun
სადაზღვევოში: სადაზღვევო used as a noun, with -ში
სადამდე: in the ka_GE.spell forms
სადარბაზოა: სადარბაზო with the copula -ა
სათბურისაა: სათბურ-ისა-ა, extended genitive of სათბური with the copula
სათიბია: სათიბი, hay meadow, with the copula -ა
საკიდი: in Wiktionary
საკომისიოს: საკომისიო-ს, dative of საკომისიო
სალაროსთან: dative of სალარო with -თან
სამაგრები: plural of სამაგრი, which is in the ka_GE.spell forms
სამარხვოა: სამარხვო with the copula -ა
სანტექნიკოსს: dative of სანტექნიკოსი, the clipped compound of სანიტარიული and ტექნიკოსი
საპარსი: სა-პარს-ი, future participle of პარსვა used as the noun for a razor
სარეცხ: სარეცხი as a modifier, dropping -ი before a dative noun
სართულზეა: სართულ-ზე-ა, სართული with -ზე and the copula
სარფის: სარფ-ის, genitive of the place name სარფი
სასაჩუქრედ: სა-საჩუქრ-ე-დ, adverbial case of სასაჩუქრე (meant as a gift)
სასტუმრომ: სასტუმრო-მ, ergative of სასტუმრო
საუნიანი: საუნ-იან-ი, adjective of possession from საუნა
საფენები: plural of საფენი, which is in the ka_GE.spell forms
საქმიანობ: საქმიან-ობ, second-person present of საქმიანობს
საშვის: genitive of საშვი, a pass
საჩუქრებია: საჩუქრ-ებ-ი-ა, syncopated plural of საჩუქარი with the enclitic copula
საცივი: in Wiktionary
საცობია: საცობი, which is in Wiktionary, with the copula -ა
საცობში: საცობი, which is in Wiktionary, with -ში
საწრუპი: სა-წრუპ-ი, the everyday variant of Wiktionary's საწრუპავი, a drinking straw
სახანძროს: dative of სახანძრო used as a noun
სეზამზე: სეზამი with -ზე; the genitive სეზამის is in the Crúbadán counts
სელფი: in CLDR as "selfie", and also the Georgian name of the mobile network Cellfie
სილქნეტი: სილქნეტ-ი, nominative of the Georgian name of the mobile network Silknet
სიროფით: instrumental of სიროფი, which is in Wiktionary
სისხლდენას: dative of სისხლდენა
სნოუბორდი: the loanword for a snowboard, with the nominative -ი
სოიაზე: სოია, which is in the ka_GE.spell forms, with -ზე
სოუსში: სოუსი with -ში
სულგუნიც: სულგუნი with the particle -ც
სუპი: the everyday loanword for soup, in the nominative
ტაბლეტი: in Wiktionary
ტალღებია: ტალღ-ებ-ი-ა, plural of ტალღა with the copula
ტამპონები: plural of ტამპონი (in Wiktionary)
ტამპონებიც: plural of ტამპონი, in Wiktionary, with the particle -ც
ტარაკანი: in Wiktionary
ტაქსით: instrumental of ტაქსი
ტაქსიმდე: the vowel stem ტაქსი with -მდე
ტეტანუსზე: ტეტანუსი (in Wiktionary) with -ზე
ტექპასპორტი: ტექ-პასპორტ-ი, clipped compound of ტექნიკური პასპორტი, a vehicle registration card
ტეხავს: in Wiktionary, as slang
ტკიპამ: ergative of ტკიპა
ტკიპის: genitive of ტკიპა, which is in Wiktionary
ტონიკით: instrumental of the loanword ტონიკი
ტორტები: nominative plural of ტორტი (cake)
ტრასებია: ტრას-ებ-ი-ა, plural of ტრასა with the copula
ტყლაპი: the name of Georgian fruit leather, nominative
უგაზო: უ-გაზ-ო, privative of გაზი, the word for still water
უკოფეინო: უ-კოფეინ-ო, privative of კოფეინი
ულიმიტო: უ-ლიმიტ-ო, privative adjective from ლიმიტი
უნიტაზი: in Wiktionary
ურეცეპტოდ: უ-რეცეპტ-ო-დ, privative of რეცეპტი in the adverbial case
ურიეთ: უ-რი-ე-თ, polite imperative of ურევს, without a preverb for continued action
ურიკები: ურიკ-ებ-ი, plural of ურიკა, which is in Wiktionary
ურნაში: ურნა-ში, ურნა (in Wiktionary) with the postposition -ში
უშგულამდე: the place name უშგული with -ამდე
უშგულში: the place name უშგული with -ში
უცხიმო: უ-ცხიმ-ო, privative adjective from ცხიმი (fat)
უხდებით: უ-ხდ-ებ-ი-თ, second-person plural present of უხდება (suit)
უჯრაშია: უჯრა with the postposition -ში and the copula -ა
ფანდურია: ფანდური with the copula -ა
ფარდაგია: ფარდაგი, in the ka_GE.spell forms, with the copula -ა
ფასიანია: ფასიანი-ა, ფასიანი (in the ka_GE.spell forms) with the copula
ფაღარათის: genitive of ფაღარათი
ფეიერვერკს: dative of ფეიერვერკი (in Wiktionary)
ფილიალშია: ფილიალ-ში-ა, ფილიალი with -ში and the copula
ფისტაზე: ფისტა, which is in Wiktionary, with -ზე
ფოტოზეა: ფოტო-ზე-ა, ფოტო with -ზე and the copula
ფრესკებია: ფრესკ-ებ-ი-ა, plural of ფრესკა with the copula
ფუნტს: ფუნტ-ს, dative of ფუნტი
ფქვილისაა: genitive of ფქვილი with the extension vowel and the copula -ა
ფხალი: ფხალ-ი, nominative of the name of the dish, a variant of მხალი
ქათამია: ქათამი with the copula -ა
ქათამსაც: dative of ქათამი with the extension vowel and the particle -ც
ქვედაბოლო: compound of ქვედა and ბოლო, the everyday word for a skirt
ქიმწმენდა: in Wiktionary
ქირავდება: in Wiktionary
ქირაობა: ქირა-ობ-ა, verbal noun of ქირაობს
ქისი: ქის-ი, nominative of the name of a Kakhetian white grape
ქოშერი: the loanword for kosher, in the nominative
ქსეროასლი: compound of ქსერო- and ასლი (copy), the usual word for a photocopy
ქუთაისისკენ: genitive of ქუთაისი with -კენ
ღებავთ: ღებ-ავ-თ, second-person plural present of ღებვა
ღრმად: in Wiktionary
ღრძილი: in Wiktionary
ყველია: ყველი (cheese) with the copula -ა
ყველითაა: instrumental of ყველი with the extension vowel and the copula -ა
ყიყინებს: in Wiktionary
ყუთშია: ყუთი with the postposition -ში and the copula -ა
ყურძენია: ყურძენი with the copula -ა
შალისაა: შალ-ისა-ა, long genitive of შალი with the copula -ა
შამპუნია: შამპუნი, in Wiktionary, with the copula -ა
შეაბერდით: შე-ა-ბერ-დ-ი-თ, plural imperative of შებერება (grow old with someone)
შეავსოთ: შე-ა-ვს-ო-თ, second-person plural optative of შევსება
შეაკეთებთ: შე-ა-კეთ-ებ-თ, second-person plural future of შეკეთება
შეაკეთოთ: შე-ა-კეთ-ო-თ, polite optative of შეკეთება
შებრძანდით: შე-ბრძან-დ-ი-თ, imperative of the honorific შებრძანება
შეგეხმიანები: შე-გ-ე-ხმიან-ებ-ი, first-person future of შეხმიანება with a second-person object
შეგვიწვათ: შე-გვ-ი-წვ-ა-თ, polite optative of შეწვა with a first-person plural object
შეგიკრათ: შე-გ-ი-კრ-ა-თ, optative first singular of შეკვრა with a polite second-person beneficiary
შეგიფუთოთ: შე-გ-ი-ფუთ-ო-თ, optative first singular of შეფუთვა with a polite second-person beneficiary
შეგიშვებთ: შე-გ-ი-შვ-ებ-თ, future of შეშვება with a polite second-person object
შეგჭრათ: შე-გ-ჭრ-ა-თ, first-person optative of შეჭრა with a polite second-person indirect object
შევდო: შე-ვ-დ-ო, first-person optative of შედება
შევთვერი: შე-ვ-თვერ-ი, first-person aorist of შეთვრება, formed like დავთვერი
შევსებაში: the verbal noun შევსება with the postposition -ში
შევუკვეთეთ: შე-ვ-უ-კვეთ-ე-თ, first-person plural aorist of შეკვეთა
შევუკვეთო: შე-ვ-უ-კვეთ-ო, first-person optative of შეკვეთა
შევუკვეთოთ: შე-ვ-უ-კვეთ-ო-თ, first-person plural optative of შეკვეთა
შევღებავთ: შე-ვ-ღებ-ავ-თ, first-person plural future of შეღებვა
შევხვედროდეთ: შე-ვ-ხვედრ-ოდ-ე-თ, first-person plural perfect subjunctive of შეხვედრა, used in wishes
შეზლონგი: in Wiktionary
შეიკარით: შე-ი-კარ-ი-თ, polite imperative of შეკვრა in the subjective version
შემაყვარეთ: შე-მ-ა-ყვარ-ე-თ, polite aorist of შეაყვარებს with a first-person object
შემახსენეთ: შე-მ-ა-ხსენ-ე-თ, polite imperative of შეხსენება with a first-person indirect object
შემიკარით: შე-მ-ი-კარ-ი-თ, polite imperative of შეკვრა with a first-person beneficiary
შემიკვეთავს: შე-მ-ი-კვეთ-ავ-ს, perfect of შეკვეთა with a first-person subject
შემიმოწმეთ: შე-მ-ი-მოწმ-ე-თ, polite imperative of შემოწმება with a first-person object
შემინახავთ: შე-მ-ი-ნახ-ავ-თ, polite future of შენახვა with a first-person indirect object
შემისწორეთ: შე-მ-ი-სწორ-ე-თ, polite imperative of შესწორება with a first-person indirect object
შემიფუთეთ: შე-მ-ი-ფუთ-ე-თ, polite imperative of შეფუთვა with a first-person object
შემიშვებენ: შე-მ-ი-შვ-ებ-ენ, third-person plural future of შეშვება with a first-person object
შემიშვებთ: შე-მ-ი-შვ-ებ-თ, polite future of შეშვება with a first-person object
შემოგვიარეთ: შემო-გვ-ი-არ-ე-თ, polite imperative of შემოვლა with a first-person plural indirect object
შემოვდგი: შემო-ვ-დგ-ი, first-person aorist of შემოდგმა
შემოიხვიეთ: შემო-ი-ხვი-ე-თ, polite imperative of შემოხვევა in the subjective version
შემომეჭამა: შემო-მ-ე-ჭამ-ა, involuntary aorist of ჭამა with a first-person experiencer
შემომიშვებთ: შემო-მ-ი-შვ-ებ-თ, polite future of შემოშვება with a first-person object
შემოსვლამდე: in the Crúbadán counts
შეუკვეთეთ: შე-უ-კვეთ-ე-თ, polite aorist and imperative of შეკვეთა
შეურიეთ: შე-უ-რი-ე-თ, polite imperative of შერევა with a third-person indirect object
შეუხვიეთ: შე-უ-ხვი-ე-თ, polite imperative of შეუხვევს, to turn
შეფუთეთ: შე-ფუთ-ე-თ, polite imperative of შეფუთვა
შეცვლილხარ: შე-ცვლ-ილ-ხარ, second-person perfect of the intransitive შეიცვლება
შეწუხდი: შე-წუხ-დ-ი, second-person intransitive aorist of შეწუხება
შეწუხდით: შე-წუხ-დ-ი-თ, polite aorist of შეწუხდება
შეხვედრამდე: in the ka_GE.spell forms
შეხვიდეთ: შე-ხ-ვიდ-ე-თ, polite optative of შესვლა
შორტით: instrumental of შორტი, which is in the Crúbadán counts
შქმერული: in Wiktionary
შხაპის: genitive of შხაპი, which is in Wiktionary
ჩაბერეთ: ჩა-ბერ-ე-თ, polite imperative of ჩაბერვა
ჩაგეხუტო: ჩა-გ-ე-ხუტ-ო, first-person optative of ჩახუტება with a second-person object
ჩაგილაგეთ: ჩა-გ-ი-ლაგ-ე-თ, first-person aorist of ჩალაგება with a second-person plural object
ჩაგირიცხეთ: ჩა-გ-ი-რიცხ-ე-თ, first-person aorist of ჩარიცხვა with a polite second-person indirect object
ჩაგირიცხოთ: ჩა-გ-ი-რიცხ-ო-თ, optative of ჩარიცხვა with a polite second-person object
ჩაგისხათ: ჩა-გ-ი-სხ-ა-თ, optative of ჩასხმა with a polite second-person indirect object
ჩაგიყაროთ: ჩა-გ-ი-ყარ-ო-თ, optative first singular of ჩაყრა with a polite second-person beneficiary
ჩაგიწერ: ჩა-გ-ი-წერ, first-person future of ჩაწერა with a second-person object
ჩადებთ: ჩა-დ-ებ-თ, polite future of ჩადება
ჩავასხა: ჩა-ვ-ა-სხ-ა, first-person optative of ჩასხმა
ჩავეტევით: ჩა-ვ-ე-ტევ-ი-თ, first-person plural intransitive future of ჩატევა
ჩავრიცხე: ჩა-ვ-რიცხ-ე, first-person aorist of ჩარიცხვა
ჩავრჩით: ჩა-ვ-რჩ-ი-თ, first-person plural aorist of ჩარჩენა
ჩაისუნთქეთ: ჩა-ი-სუნთქ-ე-თ, polite imperative of ჩასუნთქვა
ჩაიფიქრე: ჩა-ი-ფიქრ-ე, familiar imperative of ჩაფიქრება
ჩამეკეტა: ჩა-მ-ე-კეტ-ა, passive aorist of ჩაკეტვა with a first-person indirect object
ჩამერიცხება: ჩა-მ-ე-რიცხ-ებ-ა, future passive of ჩარიცხვა with a first-person object
ჩამიგდე: ჩა-მ-ი-გდ-ე, familiar imperative of ჩაგდება with a first-person object
ჩამიდეთ: ჩა-მ-ი-დ-ე-თ, polite imperative of ჩადება with a first-person beneficiary
ჩამირიცხეთ: ჩა-მ-ი-რიცხ-ე-თ, polite imperative of ჩარიცხვა with a first-person object
ჩამისხით: ჩა-მ-ი-სხ-ი-თ, polite imperative of ჩასხმა with a first-person object
ჩამიყარეთ: ჩა-მ-ი-ყარ-ე-თ, polite imperative of ჩაყრა with a first-person beneficiary
ჩამიყარეს: ჩა-მ-ი-ყარ-ეს, third-person plural aorist of ჩაყრა with a first-person indirect object
ჩამიყლაპა: ჩა-მ-ი-ყლაპ-ა, third-person aorist of ჩაყლაპვა with a first-person indirect object
ჩამიწერეთ: ჩა-მ-ი-წერ-ე-თ, polite imperative of ჩაწერა with a first-person indirect object
ჩამიწყვეთ: ჩა-მ-ი-წყვ-ე-თ, polite imperative of ჩაწყობა with a first-person beneficiary
ჩამოგაქვთ: ჩამო-გ-აქვ-თ, second-person plural present of ჩამოტანა
ჩამოგიტანეთ: ჩამო-გ-ი-ტან-ე-თ, aorist of ჩამოტანა with a polite second-person object
ჩამოვიტანოთ: ჩამო-ვ-ი-ტან-ო-თ, first-person plural optative of ჩამოტანა
ჩამოვფრინდი: ჩამო-ვ-ფრინ-დ-ი, first-person aorist of ჩამოფრენა
ჩამომეჭრა: ჩამო-მ-ე-ჭრ-ა, passive aorist of ჩამოჭრა with a first-person indirect object
ჩამომიტყდა: ჩამო-მ-ი-ტყდ-ა, the aorist ჩამოტყდა with a first-person indirect object
ჩამომსვით: ჩამო-მ-სვ-ი-თ, polite imperative of ჩამოსმა with a first-person object
ჩამოფრენის: ჩამოფრენ-ის, genitive of the verbal noun ჩამოფრენა
ჩამოფრინდით: ჩამო-ფრინ-დ-ი-თ, second-person plural aorist of ჩამოფრენა
ჩამრიცხვია: ჩა-მ-რიცხ-ვ-ი-ა, passive perfect of ჩარიცხვა with a first-person indirect object
ჩანთაშია: ჩანთა-ში-ა, ჩანთა with -ში and the copula
ჩარიცხეთ: ჩა-რიცხ-ე-თ, polite imperative of ჩარიცხვა
ჩარიცხვაში: ჩარიცხვა-ში, the verbal noun ჩარიცხვა with the postposition -ში
ჩასხდომის: ჩასხდომ-ის, genitive of the verbal noun ჩასხდომა
ჩატში: the loanword ჩატი, an online chat, with the postposition -ში
ჩაუდგათ: ჩა-უ-დგ-ა-თ, second-person plural optative of ჩადგმა with a third-person indirect object
ჩაუდოთ: ჩა-უ-დ-ო-თ, second-person plural optative of ჩადება with a third-person indirect object
ჩაუწევთ: ჩა-უ-წევ-თ, second-person plural future of ჩაწევა with a third-person indirect object
ჩაქაფულში: ჩაქაფული, which is in Wiktionary, with -ში
ჩაცმულს: dative of ჩაცმული, past participle of ჩაცმა
ჩემოდანია: ჩემოდან-ი-ა, ჩემოდანი with the enclitic copula
ჩვენგანაა: ჩვენ-გან-ა-ა, ჩვენგან with the extension vowel and the copula
ჩიჩილაკი: the name of the Gurian New Year tree of hazel shavings
ცელიაკია: nominative of the vowel-stem medical loanword for coeliac disease
ცოტამაც: ergative of ცოტა with the extension vowel and the particle -ც
ცოფზე: ცოფი with the postposition -ზე
ცხარეა: ცხარე with the copula -ა
ძმისშვილია: ძმისშვილი with the copula -ა
წაგვიყვანთ: წა-გვ-ი-ყვან-თ, polite future of წაყვანა with a first-person plural object
წავშლი: წა-ვ-შლ-ი, first-person future of წაშლა
წამალზე: წამალი with -ზე, which causes no syncope
წამიკითხოთ: წა-მ-ი-კითხ-ო-თ, polite optative of წაკითხვა with a first-person object
წამლებია: წამლ-ებ-ი-ა, syncopated plural of წამალი with the enclitic copula
წამოგვიყვანთ: წამო-გვ-ი-ყვან-თ, polite future of წამოყვანა with a first-person plural object
წამოგვყევით: წამო-გვ-ყევ-ი-თ, polite imperative of წამოყოლა with a first-person plural object
წამოვიდეთ: წამო-ვიდ-ე-თ, first-person plural optative of წამოსვლა
წამოვიყვანო: წამო-ვ-ი-ყვან-ო, first-person optative of წამოყვანა
წაშალოთ: წა-შალ-ო-თ, optative second plural of წაშლა
წვენითაა: წვენ-ითა-ა, extended instrumental of წვენი with the copula
წვნიანია: წვნიანი with the copula -ა
წურავთ: წურ-ავ-თ, polite present of წურვა
წუხდები: წუხ-დ-ებ-ი, second-person intransitive present of შეწუხება
ჭამამდე: ჭამა with -მდე
ჭვავს: dative of ჭვავი, which is in Wiktionary
ჭუჭყიანია: ჭუჭყიანი with the copula -ა
ხელნაკეთია: ხელ-ნაკეთ-ი (handmade) with the copula -ა
ხელსახოცები: plural of ხელსახოცი
ხვალაა: ხვალ-ა-ა, ხვალ with the extension vowel and the copula
ხვანჭკარა: nominative of the vowel-stem name of a village in Racha and its wine
ხინკალია: ხინკალი with the copula -ა
ჰალალ: the loanword for halal, uninflected before a noun as on restaurant signs
ჰიპოთერმია: ჰიპო- with -თერმია, the medical loanword for hypothermia
