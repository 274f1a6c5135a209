ამოგიტანთ: ამო-გ-ი-ტან-თ, first-person future of ამოტანა with a polite second-person object
ატანაში: the verbal noun ატანა with the postposition -ში
ბაღლინჯო: in Wiktionary
გაგაღვიძოთ: გა-გ-ა-ღვიძ-ო-თ, first-person optative of გაღვიძება with a polite second-person object
გამატანოთ: გა-მ-ა-ტან-ო-თ, polite optative of გაატანს (gives someone to take along) with a first-person object
გამაღვიძოთ: გა-მ-ა-ღვიძ-ო-თ, polite optative of გაღვიძება with a first-person object
გამოცვალეთ: გამო-ცვალ-ე-თ, polite imperative of გამოცვლა
გარეცხეთ: გა-რეცხ-ე-თ, polite imperative of გარეცხვა
გარეცხოთ: გა-რეცხ-ო-თ, polite optative of გარეცხვა
გასარეცხი: გა-სა-რეცხ-ი, future participle of გარეცხვა
გაცხელდება: გა-ცხელ-დ-ებ-ა, third-person future of the inchoative verb from ცხელი
გაჭედილია: the past participle გაჭედილი with the copula -ა
გელოდებოდით: გ-ე-ლოდ-ებ-ოდ-ი-თ, first-person imperfect of ელოდება with a second-person object
გიპოვიათ: გ-ი-პოვ-ი-ა-თ, polite perfect of პოვნა
დაანთოთ: და-ა-ნთ-ო-თ, polite optative of დანთება
დავიცადო: და-ვ-ი-ცად-ო, first-person optative of დაცდა
დავჯავშნე: და-ვ-ჯავშნ-ე, first-person aorist of დაჯავშნა
დაუთოება: და-უთო-ებ-ა, perfective verbal noun from უთო
დილამდე: in the ka_GE.spell forms
კარადაშია: კარადა with the postposition -ში and the copula -ა
კოღოა: კოღო with the copula -ა
მათხოვებთ: მ-ა-თხოვ-ებ-თ, polite future of ათხოვებს (lends) with a first-person object
მომიტანოთ: მო-მ-ი-ტან-ო-თ, polite optative of მოტანა with a first-person object
პარკინგი: პარკინგ-ი, nominative of the everyday loanword for a car park
საკიდი: in Wiktionary
ტარაკანი: in Wiktionary
ქიმწმენდა: in Wiktionary
ინთება: ი-ნთ-ებ-ა, third-person present passive of ანთება
ყუთშია: ყუთი with the postposition -ში and the copula -ა
შალისაა: შალ-ისა-ა, long genitive of შალი with the copula -ა
შეაკეთოთ: შე-ა-კეთ-ო-თ, polite optative of შეკეთება
შევდო: შე-ვ-დ-ო, first-person optative of შედება
