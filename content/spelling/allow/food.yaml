აგვირჩევია: ა-გვ-ი-რჩევ-ი-ა, perfect of არჩევა with a first-person plural subject
ავალაგო: ა-ვ-ა-ლაგ-ო, first-person optative of ალაგება
ამერიკანო: nominative of the vowel-stem loanword for an americano
ანაფილაქსიაა: the medical loanword ანაფილაქსია with the copula -ა
აუტანლობა: abstract noun from აუტანელი, the medical term for intolerance
აჯაფსანდალს: dative of აჯაფსანდალი, which is in Wiktionary
ბოსტნეულია: ბოსტნეული with the copula -ა
ბულიონზეა: ბულიონი, which is in Wiktionary, with -ზე and the copula -ა
გააუქმეთ: გა-ა-უქმ-ე-თ, polite imperative of გაუქმება
გაგვატანეთ: გა-გვ-ა-ტან-ე-თ, polite imperative of გატანება with a first-person plural object
გაგვითავდა: გა-გვ-ი-თავ-დ-ა, aorist გათავდა with a first-person plural object
გაგვიმეორეთ: გა-გვ-ი-მეორ-ე-თ, polite imperative of გამეორება with a first-person plural object
გაგიცხელოთ: გა-გ-ი-ცხელ-ო-თ, optative of გაცხელება with a polite second-person object
გადავიხდი: გადა-ვ-ი-ხდ-ი, first-person future of გადახდა
გადაიხდით: გადა-ი-ხდ-ი-თ, polite second-person future of გადახდა
გადაწმინდეთ: გადა-წმინდ-ე-თ, polite imperative of გადაწმენდა with the aorist stem vowel ი
გავიყოფთ: გა-ვ-ი-ყოფ-თ, first-person plural future of გაყოფა in the subjective version
გამიცხელეთ: გა-მ-ი-ცხელ-ე-თ, polite imperative of გაცხელება with a first-person object
გამიხვიეთ: გა-მ-ი-ხვი-ე-თ, polite imperative of გახვევა with a first-person object
გამოგიცვლით: გამო-გ-ი-ცვლ-ი-თ, future of გამოცვლა with a polite second-person object
გამომიცვალოთ: გამო-მ-ი-ცვალ-ო-თ, polite optative of გამოცვლა with a first-person object
გამომცხვარია: გამომცხვარი, past participle of გამოცხობა, with the copula -ა
გამოწურულია: გამოწურული, past participle of გამოწურვა, with the copula -ა
გლუტენის: genitive of the loanword გლუტენი
გპატიჟებთ: გ-პატიჟ-ებ-თ, present of დაპატიჟება with a polite second-person object
დაბრაწული: და-ბრაწ-ულ-ი, past participle of დაბრაწვა, to brown
დაგავიწყდით: და-გ-ა-ვიწყ-დ-ი-თ, aorist of დავიწყება with a second-person experiencer and a first-person plural theme
დაგვიმატეთ: და-გვ-ი-მატ-ე-თ, polite imperative of დამატება with a first-person plural object
დაგვსვით: და-გვ-სვ-ი-თ, polite imperative of დასმა with a first-person plural object
დამეღვარა: და-მ-ე-ღვარ-ა, intransitive aorist of დაღვრა with a first-person object
დამიჭერით: და-მ-ი-ჭერ-ი-თ, polite imperative of დაჭრა with a first-person object
დესერტი: in Wiktionary
დღევანდელია: დღევანდელი with the copula -ა
ექვსნაჭრიანი: ექვს-ნაჭრ-იან-ი, compound adjective from ექვსი and ნაჭერი
ვანილის: genitive of ვანილი, which is in Wiktionary
ვეგანი: the loanword for a vegan, in the nominative
ვეგეტარიანელი: the loanword for a vegetarian, with the personal suffix -ელი
ზეთშია: ზეთი with -ში and the copula -ა
თმაა: თმა with the copula -ა
თხილზე: თხილი with -ზე, the postposition that ალერგია takes
ისპანახის: ისპანახ-ის, genitive of ისპანახი, which is in Wiktionary
კარაქში: კარაქი with -ში
კერძებია: plural of კერძი with the copula -ა
კეშიუზე: the loanword კეშიუ, cashew, with -ზე
კრევეტი: კრევეტ-ი, nominative of the loanword for a prawn
კუბდარი: in Wiktionary
ლეპტოპით: instrumental of ლეპტოპი, which is in Wiktionary
ლობიანი: in Wiktionary
ლორით: instrumental of ლორი, ham
მაიონეზი: in Wiktionary
მარილიანია: მარილიანი with the copula -ა
მისივდება: მ-ი-სივ-დ-ებ-ა, present სივდება with a first-person possessor
მოგიტანოთ: მო-გ-ი-ტან-ო-თ, optative of მოტანა with a polite second-person object
მოკბიჩეთ: მო-კბიჩ-ე-თ, polite imperative of მოკბეჩა with the aorist stem vowel ი
მომიმზადეთ: მო-მ-ი-მზად-ე-თ, polite imperative of მომზადება with a first-person object
მწვანილითაა: instrumental of მწვანილი with the extension vowel and the copula -ა
ნიგვზიანი: in Wiktionary
ნიგვზიანია: ნიგვზიანი, the adjective from ნიგოზი, with the copula -ა
ნიგოზზე: ნიგოზი with -ზე, before which the stem keeps its vowel
ოჯახურს: dative of ოჯახური, here the name of the dish
პორციაა: პორცია with the copula -ა
რვანაჭრიანი: რვა-ნაჭრ-იან-ი, compound adjective from რვა and ნაჭერი
სალაროსთან: dative of სალარო with -თან
სამარხვოა: სამარხვო with the copula -ა
საცივი: in Wiktionary
საწრუპი: სა-წრუპ-ი, the everyday variant of Wiktionary's საწრუპავი, a drinking straw
სეზამზე: სეზამი with -ზე; the genitive სეზამის is in the Crúbadán counts
სიროფით: instrumental of სიროფი, which is in Wiktionary
სოიაზე: სოია, which is in the ka_GE.spell forms, with -ზე
სოუსში: სოუსი with -ში
სულგუნიც: სულგუნი with the particle -ც
სუპი: the everyday loanword for soup, in the nominative
ტონიკით: instrumental of the loanword ტონიკი
უგაზო: უ-გაზ-ო, privative of გაზი, the word for still water
უკოფეინო: უ-კოფეინ-ო, privative of კოფეინი
ფისტაზე: ფისტა, which is in Wiktionary, with -ზე
ფქვილისაა: genitive of ფქვილი with the extension vowel and the copula -ა
ფხალი: ფხალ-ი, nominative of the name of the dish, a variant of მხალი
ქათამია: ქათამი with the copula -ა
ქათამსაც: dative of ქათამი with the extension vowel and the particle -ც
ქოშერი: the loanword for kosher, in the nominative
ყველითაა: instrumental of ყველი with the extension vowel and the copula -ა
შეგვიწვათ: შე-გვ-ი-წვ-ა-თ, polite optative of შეწვა with a first-person plural object
შეგიშვებთ: შე-გ-ი-შვ-ებ-თ, future of შეშვება with a polite second-person object
შევუკვეთეთ: შე-ვ-უ-კვეთ-ე-თ, first-person plural aorist of შეკვეთა
შევუკვეთო: შე-ვ-უ-კვეთ-ო, first-person optative of შეკვეთა
შევუკვეთოთ: შე-ვ-უ-კვეთ-ო-თ, first-person plural optative of შეკვეთა
შემიკვეთავს: შე-მ-ი-კვეთ-ავ-ს, perfect of შეკვეთა with a first-person subject
შემიშვებთ: შე-მ-ი-შვ-ებ-თ, polite future of შეშვება with a first-person object
შემომიშვებთ: შემო-მ-ი-შვ-ებ-თ, polite future of შემოშვება with a first-person object
შეუკვეთეთ: შე-უ-კვეთ-ე-თ, polite aorist and imperative of შეკვეთა
შქმერული: in Wiktionary
ჩამისხით: ჩა-მ-ი-სხ-ი-თ, polite imperative of ჩასხმა with a first-person object
ჩაქაფულში: ჩაქაფული, which is in Wiktionary, with -ში
ჩაცმულს: dative of ჩაცმული, past participle of ჩაცმა
ცელიაკია: nominative of the vowel-stem medical loanword for coeliac disease
ცოტამაც: ergative of ცოტა with the extension vowel and the particle -ც
ცხარეა: ცხარე with the copula -ა
წვნიანია: წვნიანი with the copula -ა
ჭვავს: dative of ჭვავი, which is in Wiktionary
ჭუჭყიანია: ჭუჭყიანი with the copula -ა
ხელსახოცები: plural of ხელსახოცი
ჰალალ: the loanword for halal, uninflected before a noun as on restaurant signs
