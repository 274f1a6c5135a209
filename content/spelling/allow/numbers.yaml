აგიწონოთ: ა-გ-ი-წონ-ო-თ, first-person optative of აწონა with a polite second-person object
ამიწონით: ა-მ-ი-წონ-ი-თ, polite future of აწონა with a first-person object
ბანკომატი: ბანკომატ-ი, nominative of the loanword whose genitive is in CLDR
ბანკომატით: ბანკომატ-ით, instrumental of ბანკომატი
ბანკომატმა: ბანკომატ-მა, ergative of ბანკომატი
გადავიხდი: გადა-ვ-ი-ხდ-ი, first-person future of გადახდა
გადავრთო: გადა-ვ-რთ-ო, first-person optative of გადართვა
გადავცვალო: გადა-ვ-ცვალ-ო, first-person optative of გადაცვლა
გადათვალეთ: გადა-თვალ-ე-თ, polite imperative of გადათვლა
გადმოგირიცხოთ: გადმო-გ-ი-რიცხ-ო-თ, first-person optative of გადმორიცხვა with a polite second-person object
გამომიცვლით: გამო-მ-ი-ცვლ-ი-თ, polite future of გამოცვლა with a first-person object
დაგიკლებთ: და-გ-ი-კლ-ებ-თ, first-person future of დაკლება with a polite second-person object
დამებლოკა: და-მ-ე-ბლოკ-ა, passive aorist of დაბლოკვა with a first-person object
დამიკლებთ: და-მ-ი-კლ-ებ-თ, polite future of დაკლება with a first-person object
დამიწეროთ: და-მ-ი-წერ-ო-თ, polite optative of დაწერა with a first-person object
დამიხურდავებთ: და-მ-ი-ხურდავ-ებ-თ, polite future of დახურდავება with a first-person object
დაუკავშირდით: და-უ-კავშირ-დ-ი-თ, polite imperative of დაკავშირება with a third-person object
დახეულია: და-ხე-ულ-ი-ა, past participle of დახევა with the short copula
კალკულატორზე: კალკულატორ-ზე, კალკულატორი with the postposition -ზე
ლარშია: ლარ-ში-ა, ლარი with the postposition -ში and the short copula
ნაღდით: ნაღდ-ით, instrumental of ნაღდი
ოთხმოცდაცხრამეტი: in Wiktionary and CLDR
ოცდაექვს: ოც-და-ექვს, ოცდაექვსი without its final -ი before a dative noun
პინ-კოდი: the loanword პინ compounded with კოდი, nominative
საათ-ნახევარი: the stem of საათი compounded with ნახევარი, like კილო-ნახევარი
საკომისიოს: საკომისიო-ს, dative of საკომისიო
ფუნტს: ფუნტ-ს, dative of ფუნტი
ჩამიყლაპა: ჩა-მ-ი-ყლაპ-ა, third-person aorist of ჩაყლაპვა with a first-person indirect object
ჩამომეჭრა: ჩამო-მ-ე-ჭრ-ა, passive aorist of ჩამოჭრა with a first-person object
