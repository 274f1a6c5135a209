საუნიანი: საუნ-იან-ი, adjective of possession from საუნა
მექისეს: dative of მექისე, which is in the ka_GE.spell forms
გადაუხდით: გადა-უ-ხდ-ი-თ, polite future of გადახდა with a third-person recipient
გადაბრუნდით: გადა-ბრუნ-დ-ი-თ, polite imperative of intransitive გადაბრუნება
შეზლონგი: in Wiktionary
ტალღებია: ტალღ-ებ-ი-ა, plural of ტალღა with the copula
შეხვიდეთ: შე-ხ-ვიდ-ე-თ, polite optative of შესვლა
დინებაა: დინება with the copula -ა
გაცურავთ: გა-ცურ-ავ-თ, polite future of გაცურვა, used after ნუ
კატერით: instrumental of კატერი, which is in the ka_GE.spell forms
საბანაკე: სა-ბანაკ-ე, adjective of purpose from ბანაკი
სათიბია: სათიბი, hay meadow, with the copula -ა
ავავსოთ: ა-ვ-ა-ვს-ო-თ, first-person plural optative of ავსება
დაგვისველდა: და-გვ-ი-სველ-დ-ა, aorist of intransitive დასველება with a first-person plural object
შემიშვებენ: შე-მ-ი-შვ-ებ-ენ, third-person plural future of შეშვება with a first-person object
შორტით: instrumental of შორტი, which is in the Crúbadán counts
ქვედაბოლო: compound of ქვედა and ბოლო, the everyday word for a skirt
შემოიხვიეთ: შემო-ი-ხვი-ე-თ, polite imperative of შემოხვევა in the subjective version
დავანთო: და-ვ-ა-ნთ-ო, first-person optative of დანთება
ფრესკებია: ფრესკ-ებ-ი-ა, plural of ფრესკა with the copula
გაგვატარეთ: გა-გვ-ა-ტარ-ე-თ, polite imperative of გატარება with a first-person plural object
დაბმულია: და-ბმ-ულ-ი-ა, past participle of დაბმა with the copula
მოვეფერო: მო-ვ-ე-ფერ-ო, first-person optative of მოფერება
მარშრუტია: მარშრუტი with the copula -ა
უშგულში: the place name უშგული with -ში
აღმართია: აღმართი with the copula -ა
მარკირებულია: მარკირ-ებ-ულ-ი-ა, past participle of მარკირება with the copula
გაგვატანთ: გა-გვ-ა-ტან-თ, polite future of გატანება with a first-person plural object
აუდიოგიდი: compound of აუდიო and გიდი, written as one word
მიარტყათ: მი-ა-რტყ-ა-თ, polite optative of მირტყმა
გადაგიღოთ: გადა-გ-ი-ღ-ო-თ, first-person optative of გადაღება with a polite second-person object
გადაგვიღებთ: გადა-გვ-ი-ღ-ებ-თ, polite future of გადაღება with a first-person plural object
გადამიღეთ: გადა-მ-ი-ღ-ე-თ, polite imperative of გადაღება with a first-person object
დააჭირეთ: და-ა-ჭირ-ე-თ, polite imperative of დაჭერა, to press
გაიღიმეთ: გა-ი-ღიმ-ე-თ, polite imperative of გაღიმება
გადაგვიღეთ: გადა-გვ-ი-ღ-ე-თ, polite imperative of გადაღება with a first-person plural object
წავშლი: წა-ვ-შლ-ი, first-person future of წაშლა
გადავიღო: გადა-ვ-ი-ღ-ო, first-person optative of გადაღება
დრონის: genitive of დრონი, the loanword for a drone
მჯდარხართ: მჯდარ-ხარ-თ, polite perfect of ჯდომა
მოშვებულია: მო-შვ-ებ-ულ-ი-ა, past participle of მოშვება, to slacken, with the copula
მოქაჩეთ: მო-ქაჩ-ე-თ, polite imperative of მოქაჩვა
რაფტინგი: the loanword for rafting, with the nominative -ი
დამწყებებისთვის: დამწყებ-ებ-ის-თვის, genitive plural of დამწყები with -თვის
მაგრად: in Wiktionary
მოეჭიდეთ: მო-ე-ჭიდ-ე-თ, polite imperative of მოჭიდება
პარაპლანით: instrumental of პარაპლანი, the loanword for a paraglider
ვიფრენთ: ვ-ი-ფრენ-თ, first-person plural future of ფრენა
შემიმოწმეთ: შე-მ-ი-მოწმ-ე-თ, polite imperative of შემოწმება with a first-person object
ირბინეთ: ი-რბინ-ე-თ, polite imperative of სირბილი
გამორთოთ: გამო-რთ-ო-თ, polite optative of გამორთვა
გულშემატკივრობთ: გულშემატკივრ-ობ-თ, polite present of გულშემატკივრობა
ვგულშემატკივრობ: ვ-გულშემატკივრ-ობ, first-person present of გულშემატკივრობა
თხილამურების: თხილამურ-ებ-ის, genitive plural of თხილამური
ტრასებია: ტრას-ებ-ი-ა, plural of ტრასა with the copula
სნოუბორდი: the loanword for a snowboard, with the nominative -ი
ბათინკები: plural of ბათინკი, which is in CLDR
სამაგრები: plural of სამაგრი, which is in the ka_GE.spell forms
გამისწორეთ: გა-მ-ი-სწორ-ე-თ, polite imperative of გასწორება with a first-person object
ინსტრუქტორი: in Wiktionary
საბაგიროთი: instrumental of საბაგირო, with -თი after a stem in ო
ადიდებულია: ა-დიდ-ებ-ულ-ი-ა, past participle of ადიდება with the copula
გადაგვიყვანთ: გადა-გვ-ი-ყვან-თ, polite future of გადაყვანა with a first-person plural object
წამოვიდეთ: წამო-ვიდ-ე-თ, first-person plural optative of წამოსვლა
იწვიმებს: ი-წვიმ-ებ-ს, future of წვიმს
გაწვიმდება: გა-წვიმ-დ-ებ-ა, future of გაწვიმება, to start raining
მოღრუბლულია: მო-ღრუბლ-ულ-ი-ა, past participle of მოღრუბლვა with the copula
მოყინავს: მო-ყინ-ავ-ს, third-person future of მოყინვა
