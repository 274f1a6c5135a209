მოვსვამ: მო-ვ-სვ-ამ, first-person future of მოსვამს, to sip
გავსინჯავ: გა-ვ-სინჯ-ავ, first-person future of გასინჯვა
დამისხამთ: და-მ-ი-სხ-ამ-თ, polite future of დასხმა with a first-person object
დაგლოცავთ: და-გ-ლოც-ავ-თ, future of დალოცვა with a polite second-person object
შევთვერი: შე-ვ-თვერ-ი, first-person aorist of შეთვრება, formed like დავთვერი
დამაძალებთ: და-მ-ა-ძალ-ებ-თ, polite future of დაძალება with a first-person object
დაგაძალებთ: და-გ-ა-ძალ-ებ-თ, future of დაძალება with a polite second-person object
დაგელოცოთ: და-გ-ე-ლოც-ო-თ, passive optative of დალოცვა with a polite second-person object
მოგეხმაროთ: მო-გ-ე-ხმარ-ო-თ, optative of მოხმარება with a polite second-person object
გადმოგიღოთ: გადმო-გ-ი-ღ-ო-თ, optative of გადმოღება with a polite second-person object
გადმომიღეთ: გადმო-მ-ი-ღ-ე-თ, polite imperative of გადმოღება with a first-person object
გადმოვიღებ: გადმო-ვ-ი-ღ-ებ, first-person future of გადმოღება
მოგაწოდოთ: მო-გ-ა-წოდ-ო-თ, optative of მოწოდება with a polite second-person object
დაგისხათ: და-გ-ი-სხ-ა-თ, optative of დასხმა with a polite second-person object
გამოგიცვლით: გამო-გ-ი-ცვლ-ი-თ, future of გამოცვლა with a polite second-person object
ბებიაჩემის: genitive of the compound ბებიაჩემი, formed like დედაჩემის
დამიწერთ: და-მ-ი-წერ-თ, polite future of დაწერა with a first-person object
მოპატიჟებისთვის: genitive of მოპატიჟება with -თვის
გესტუმრებით: გ-ე-სტუმრ-ებ-ი-თ, future of ესტუმრება with a polite second-person object
გვესტუმრეთ: გვ-ე-სტუმრ-ე-თ, polite imperative of ესტუმრება with a first-person plural object
მოგვაგენით: მო-გვ-ა-გენ-ი-თ, polite aorist of მიგნება with a first-person plural object
გაიხდით: გა-ი-ხდ-ი-თ, polite future of გახდა, to take off
დავკიდო: და-ვ-კიდ-ო, first-person optative of დაკიდება
თქვენთვისაა: თქვენთვის with the extension -ა and the copula -ა
ჩამოგიტანეთ: ჩამო-გ-ი-ტან-ე-თ, aorist of ჩამოტანა with a polite second-person object
შეწუხდით: შე-წუხ-დ-ი-თ, polite aorist of შეწუხდება
გვესტუმროთ: გვ-ე-სტუმრ-ო-თ, polite optative of ესტუმრება with a first-person plural object
გვფარავდეს: გვ-ფარ-ავ-დ-ე-ს, present subjunctive of ფარავს with a first-person plural object
ალაგებაში: the verbal noun ალაგება with -ში
გაგვახარეთ: გა-გვ-ა-ხარ-ე-თ, polite aorist of გახარება with a first-person plural object
მიგაცილებთ: მი-გ-ა-ცილ-ებ-თ, future of მიცილება with a polite second-person object
ტაქსით: instrumental of ტაქსი
რთველში: რთველი with -ში, which keeps the stem vowel
გეწყებათ: გ-ე-წყ-ებ-ა-თ, იწყება with a polite second-person indirect object
დავკრიფო: და-ვ-კრიფ-ო, first-person optative of დაკრეფა, with the stem vowel changed to ი
მწიფეა: მწიფე with the copula -ა
ჩადებთ: ჩა-დ-ებ-თ, polite future of ჩადება
გამევსო: გა-მ-ე-ვს-ო, passive aorist of გავსება with a first-person indirect object
გოდორში: გოდორი with -ში
მოსავალია: მოსავალი with the copula -ა
რთველს: dative of რთველი
წურავთ: წურ-ავ-თ, polite present of წურვა
ვწურავთ: ვ-წურ-ავ-თ, first-person plural present of წურვა
დავწურო: და-ვ-წურ-ო, first-person optative of დაწურვა
თათარას: dative of თათარა, thickened grape juice
ურიეთ: უ-რი-ე-თ, polite imperative of ურევს, without a preverb for continued action
მიიწვას: მი-ი-წვ-ა-ს, third-person optative of მიიწვება, to burn on to the pan
ავასხა: ა-ვ-ა-სხ-ა, first-person optative of ასხმა, to thread
ამოვლება: ამო-ვლ-ებ-ა, verbal noun of ამოავლებს, to dip
გაისადაც: გაისად, next year, with the particle -აც
დამპატიჟეთ: და-მ-პატიჟ-ე-თ, polite imperative of დაპატიჟება with a first-person object
გვიმღერეთ: გვ-ი-მღერ-ე-თ, polite imperative of უმღერებს with a first-person plural object
აგვყევით: ა-გვ-ყევ-ი-თ, polite imperative of აყოლა with a first-person plural object
ფანდურია: ფანდური with the copula -ა
გაწყვეტინებთ: გ-ა-წყვეტ-ინ-ებ-თ, present of აწყვეტინებს with a polite second-person object
აჭახუნებენ: ა-ჭახუნ-ებ-ენ, third-person plural present of აჭახუნებს, to clink
ასხამთ: ა-სხ-ამ-თ, polite present of ასხამს, to pour
დანატოვარს: dative of და-ნა-ტოვ-არ-ი, the past participle of დატოვება
თქვენებსაც: dative of თქვენები, your people, with the particle -აც
დედმამიშვილებს: dative plural of დედმამიშვილი
ბებიებსა: dative plural of ბებია with the extension -ა before და
ბაბუებს: dative plural of ბაბუა
გვილამაზებთ: გვ-ი-ლამაზ-ებ-თ, plural present of ალამაზებს with a first-person plural object
გამრავლოთ: გ-ა-მრავლ-ო-თ, optative of ამრავლებს with a second-person plural object
შევხვედროდეთ: შე-ვ-ხვედრ-ოდ-ე-თ, first-person plural perfect subjunctive of შეხვედრა, used in wishes
მივაჭახუნოთ: მი-ვ-ა-ჭახუნ-ო-თ, first-person plural optative of მიჭახუნება
ვახტანგურს: dative of ვახტანგური
გამომდე: გამო-მ-დ-ე, familiar imperative of გამოდება with a first-person object
შემაყვარეთ: შე-მ-ა-ყვარ-ე-თ, polite aorist of შეაყვარებს with a first-person object
მოკლებოდეს: მო-კლებ-ოდ-ე-ს, perfect subjunctive of მოაკლდება, used in wishes
გაუძეხით: გა-უ-ძეხ-ი-თ, polite aorist of გაძღოლა, whose stem is ძეხ in the first and second persons
გასინჯავთ: გა-სინჯ-ავ-თ, polite future of გასინჯვა
გამასინჯეთ: გა-მ-ა-სინჯ-ე-თ, polite imperative of გაასინჯებს with a first-person object
ქისი: ქის-ი, nominative of the name of a Kakhetian white grape
ხვანჭკარა: nominative of the vowel-stem name of a village in Racha and its wine
ყურძენია: ყურძენი with the copula -ა
მწკლარტეა: მწკლარტე, astringent, with the copula -ა
გადავღვარო: გადა-ვ-ღვარ-ო, first-person optative of გადაღვრა
შემიფუთეთ: შე-მ-ი-ფუთ-ე-თ, polite imperative of შეფუთვა with a first-person object
