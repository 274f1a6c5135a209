აგიხდეს: ა-გ-ი-ხდ-ე-ს, optative of ახდენა (come true) with a second-person object
ავალაგებ: ა-ვ-ა-ლაგ-ებ, first-person future of ალაგება
ავანთო: ა-ვ-ა-ნთ-ო, first-person singular optative of ანთება
ბედობაა: ბედობა (in Wiktionary) with the copula -ა
ბზობაა: ბზობა (in Wiktionary) with the copula -ა
ბიძაშვილია: ბიძაშვილი with the copula -ა
ბოლოსაა: ბოლო-ს-ა-ა, dative of ბოლო with the extension vowel and the copula
გაგახსენდი: გა-გ-ა-ხსენ-დ-ი, intransitive aorist of გახსენება, first person with a second-person experiencer
გაგეზარდოთ: გა-გ-ე-ზარდ-ო-თ, intransitive optative of გაზრდა with a second-person plural object
გავთლი: გა-ვ-თლ-ი, first-person future of გათლა
გავრეცხავ: გა-ვ-რეცხ-ავ, first-person future of გარეცხვა
გამოაცხვეთ: გამო-ა-ცხვ-ე-თ, second-person plural aorist of გამოცხობა
გამოგივლით: გამო-გ-ი-ვლ-ი-თ, future of გამოვლა with a second-person object
გამოსვენება: გამო-სვენ-ებ-ა, verbal noun for carrying out the deceased
გამრავლდით: გა-მრავლ-დ-ი-თ, plural intransitive imperative of გამრავლება
გაცივდება: გა-ცივ-დ-ებ-ა, third-person intransitive future of გაცივება
გაცოცხლოთ: გ-ა-ცოცხლ-ო-თ, optative of აცოცხლებს with a second-person plural object
გეპატიჟებით: გ-ე-პატიჟ-ებ-ი-თ, first-person present of ეპატიჟება with a second-person plural object
გვიდგახართ: გვ-ი-დგა-ხარ-თ, second-person plural present of დგომა with a first-person plural object
გიორგობაა: გიორგობა with the copula -ა
გფარავდეს: გ-ფარ-ავ-დ-ე-ს, present subjunctive of ფარავს with a second-person object
გწყალობდეთ: გ-წყალ-ობ-დ-ე-თ, present subjunctive of სწყალობს with a second-person plural object
დაახურე: და-ა-ხურ-ე, familiar imperative of დახურვა (put a hat on someone)
დაგვირეკეთ: და-გვ-ი-რეკ-ე-თ, polite imperative of დარეკვა with a first-person plural object
დაგვლოცოთ: და-გვ-ლოც-ო-თ, polite optative of დალოცვა with a first-person plural object
დაესწარი: და-ე-სწარ-ი, familiar imperative of დასწრება
დაესწარით: და-ე-სწარ-ი-თ, polite imperative of დასწრება
დავალაგებ: და-ვ-ა-ლაგ-ებ, first-person future of დალაგება
დავანთოთ: და-ვ-ა-ნთ-ო-თ, first-person plural optative of დანთება
დავგვი: და-ვ-გვ-ი, first-person future of დაგვა
დავინიშნეთ: და-ვ-ი-ნიშნ-ე-თ, first-person plural intransitive aorist of დანიშვნა
დავჭრა: და-ვ-ჭრ-ა, first-person optative of დაჭრა
დამიბერდი: და-მ-ი-ბერ-დ-ი, familiar imperative of დაბერება with a first-person object
დაუშავებს: და-უ-შავ-ებ-ს, third-person future of დაშავება with a third-person indirect object
ენდროთი: instrumental of ენდრო (in Wiktionary)
ზამთარშიც: ზამთარ-ში-ც, ზამთარი with the postposition -ში and the particle -ც
თბილისობაზე: the festival name თბილისობა with the postposition -ზე
თბილისობას: dative of the festival name თბილისობა
თუთაა: თუთა with the copula -ა
იუბილარს: dative of იუბილარი, the person whose birthday or anniversary it is
მამიდაშვილია: მამიდაშვილი with the copula -ა
მანებივრებთ: მ-ა-ნებივრ-ებ-თ, polite present of განებივრება with a first-person object
მკვახეა: მკვახე (in Wiktionary) with the copula -ა
მოგყავთ: მო-გ-ყავ-თ, second-person plural present of მოყვანა
მოვკრიფო: მო-ვ-კრიფ-ო, first-person optative of მოკრეფა, with the stem vowel ე changed to ი
მოვნათლავ: მო-ვ-ნათლ-ავ, first-person future of მონათვლა
მოვრწყა: მო-ვ-რწყ-ა, first-person optative of მორწყვა
მოლოცვისთვის: genitive of მოლოცვა (in the Crúbadán counts) with the postposition -თვის
მომენატრე: in Wiktionary
მოურიე: მო-უ-რი-ე, familiar imperative of მორევა (stir)
მოწველა: მო-წველ-ა, verbal noun of მოწველის (milk)
ნათლიამ: ergative of ნათლია
ნათლულისთვისაა: genitive of ნათლული (in Wiktionary) with -თვის, the extension vowel and the copula
ნინოობას: dative of the feast name ნინოობა, from ნინო and -ობა
პატარძალია: პატარძალი with the copula -ა
უხდებით: უ-ხდ-ებ-ი-თ, second-person plural present of უხდება (suit)
უჯრაშია: უჯრა with the postposition -ში and the copula -ა
ფეიერვერკს: dative of ფეიერვერკი (in Wiktionary)
ღებავთ: ღებ-ავ-თ, second-person plural present of ღებვა
შეაბერდით: შე-ა-ბერ-დ-ი-თ, plural imperative of შებერება (grow old with someone)
შევღებავთ: შე-ვ-ღებ-ავ-თ, first-person plural future of შეღებვა
შემოვდგი: შემო-ვ-დგ-ი, first-person aorist of შემოდგმა
შემოსვლამდე: in the Crúbadán counts
შეწუხდი: შე-წუხ-დ-ი, second-person intransitive aorist of შეწუხება
ჩაგეხუტო: ჩა-გ-ე-ხუტ-ო, first-person optative of ჩახუტება with a second-person object
ჩაგილაგეთ: ჩა-გ-ი-ლაგ-ე-თ, first-person aorist of ჩალაგება with a second-person plural object
ჩაიფიქრე: ჩა-ი-ფიქრ-ე, familiar imperative of ჩაფიქრება
ჩვენგანაა: ჩვენ-გან-ა-ა, ჩვენგან with the extension vowel and the copula
ჩიჩილაკი: the name of the Gurian New Year tree of hazel shavings
ძმისშვილია: ძმისშვილი with the copula -ა
წუხდები: წუხ-დ-ებ-ი, second-person intransitive present of შეწუხება
ხვალაა: ხვალ-ა-ა, ხვალ with the extension vowel and the copula
