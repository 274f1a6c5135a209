გადაიტანეთ: გადა-ი-ტან-ე-თ, second-person plural aorist of გადატანა, to endure
გავერთეთ: გა-ვ-ერთ-ე-თ, first-person plural aorist of გართობა, to have fun
გამისწორე: გა-მ-ი-სწორ-ე, familiar imperative of გასწორება with a first-person object
გამოგიგზავნე: გამო-გ-ი-გზავნ-ე, first-person aorist of გამოგზავნა with a second-person object
განქორწინებული: გან-ქორწინ-ებ-ულ-ი, past participle of განქორწინება
გაწყობს: გ-ა-წყ-ობ-ს, present of აწყობს, to suit, with a second-person object
გიორგისგან: გიორგი-ს-გან, genitive of the name გიორგი with the postposition -გან
გულშემატკივრობ: second-person present of გულშემატკივრობს, the verb from გულშემატკივარი, a fan
დაგპატიჟო: და-გ-პატიჟ-ო, first-person optative of დაპატიჟება with a second-person object
დამამატე: და-მ-ა-მატ-ე, familiar imperative of დამატება with a first-person direct object
დაოჯახებული: და-ოჯახ-ებ-ულ-ი, past participle of დაოჯახება
ვიმეგობროთ: ვ-ი-მეგობრ-ო-თ, first-person plural optative of მეგობრობს
ვიჩქარებთ: ვ-ი-ჩქარ-ებ-თ, first-person plural future of ჩქარობს, used after ნუ
ვოთსაპზე: the brand name WhatsApp in Georgian script with the postposition -ზე
ინჟინრად: adverbial case of ინჟინერი, with the syncope of ინჟინრის in the Crúbadán counts
ინსტაგრამზე: the brand name Instagram in Georgian script with the postposition -ზე
ლოკაცია: nominative of the loanword for a location shared on a map
მაგვიანდება: მ-ა-გვიან-დ-ებ-ა, present of აგვიანდება with a first-person experiencer
მეღადავები: მ-ე-ღადავ-ებ-ი, second-person present of the slang verb ეღადავება with a first-person object
მიგაცილო: მი-გ-ა-ცილ-ო, first-person optative of მიცილება with a second-person object
მოგიკითხა: მო-გ-ი-კითხ-ა, third-person aorist of მოკითხვა with a second-person object
ოჯახდები: ოჯახ-დ-ებ-ი, second-person present of ოჯახდება, to get married
პაემანია: პაემანი, a date, with the copula -ა
პრეზერვატივით: instrumental case of პრეზერვატივი
საქმიანობ: საქმიან-ობ, second-person present of საქმიანობს
ტეხავს: in Wiktionary, as slang
ყიყინებს: in Wiktionary
შეგეხმიანები: შე-გ-ე-ხმიან-ებ-ი, first-person future of შეხმიანება with a second-person object
შემომეჭამა: შემო-მ-ე-ჭამ-ა, involuntary aorist of ჭამა with a first-person experiencer
შეცვლილხარ: შე-ცვლ-ილ-ხარ, second-person perfect of the intransitive შეიცვლება
ჩაგეხუტო: ჩა-გ-ე-ხუტ-ო, first-person optative of ჩახუტება with a second-person object
ჩაგიწერ: ჩა-გ-ი-წერ, first-person future of ჩაწერა with a second-person object
ჩამიგდე: ჩა-მ-ი-გდ-ე, familiar imperative of ჩაგდება with a first-person object
ჩატში: the loanword ჩატი, an online chat, with the postposition -ში
წამოვიყვანო: წამო-ვ-ი-ყვან-ო, first-person optative of წამოყვანა
ხინკალია: ხინკალი with the copula -ა
