აგიწონიან: ა-გ-ი-წონ-ი-ან, future third plural of აწონა with a second-person beneficiary
ავწონო: ა-ვ-წონ-ო, optative first singular of აწონა
ამიწონეთ: ა-მ-ი-წონ-ე-თ, polite imperative of აწონა with a first-person beneficiary
არაჟანია: არაჟანი (sour cream) with the copula -ა
აქციაა: აქცია (promotion) with the copula -ა
ბამბაა: ბამბა (cotton) with the copula -ა
ბაღისაა: ბაღ-ისა-ა, extended genitive of ბაღი with the copula
გადავცვალო: გადა-ვ-ცვალ-ო, optative first singular of გადაცვლა
გამისუფთავეთ: გა-მ-ი-სუფთავ-ე-თ, polite imperative of გასუფთავება with a first-person beneficiary
გამოვიწერო: გამო-ვ-ი-წერ-ო, optative first singular of გამოწერა
გამომიყენებია: გამო-მ-ი-ყენ-ებ-ი-ა, perfect first singular of გამოყენება
გამომიცვალეთ: გამო-მ-ი-ცვალ-ე-თ, polite imperative of გამოცვლა with a first-person beneficiary
განბლოკეთ: გან-ბლოკ-ე-თ, polite imperative of განბლოკვა
გაძლებს: გა-ძლ-ებ-ს, future third singular of გაძლება
გახეულია: the participle გახეული (torn) with the copula -ა
დაათვალიერეთ: და-ა-თვალიერ-ე-თ, polite imperative of დათვალიერება
დაასკანეროთ: და-ა-სკანერ-ო-თ, optative second plural of დასკანერება
დააწერეთ: და-ა-წერ-ე-თ, polite imperative of დაწერა in the superessive version (write on)
დაბეჭდეთ: და-ბეჭდ-ე-თ, polite imperative of დაბეჭდვა
დაგელოდოთ: და-გ-ე-ლოდ-ო-თ, optative first singular of დალოდება with a polite second-person object
დავბეჭდო: და-ვ-ბეჭდ-ო, optative first singular of დაბეჭდვა
დავყნოსო: და-ვ-ყნოს-ო, optative first singular of დაყნოსვა
დამიჭრით: და-მ-ი-ჭრ-ი-თ, future second plural of დაჭრა with a first-person beneficiary
დამპალია: the participle დამპალი (rotten) with the copula -ა
დეოდორანტი: დეოდორანტ-ი, nominative of the loanword for deodorant
დილითაა: დილით (in the morning) with the extension -ა and the copula
დროინდელია: დროინდელი (of the time of) with the copula -ა
ზაფრანაა: ზაფრანა, in Wiktionary, with the copula -ა
თაროზეა: თარო-ზე-ა, თარო (shelf) with the postposition -ზე and the copula
თაფლია: თაფლი (honey) with the copula -ა
თექის: genitive of თექა (felt), which drops its final vowel
თიხისაა: თიხ-ისა-ა, extended genitive of თიხა with the copula
თურქეთიდანაა: თურქეთ-იდან-ა-ა, თურქეთი with the extended postposition -დან and the copula
იტენება: ი-ტენ-ებ-ა, present passive third singular of დატენვა
მოგერგოთ: მო-გ-ე-რგ-ო-თ, intransitive aorist of მორგება with a polite second-person object
მოგიჭრათ: მო-გ-ი-ჭრ-ა-თ, optative first singular of მოჭრა with a polite second-person beneficiary
მოვაჭრა: მო-ვ-ა-ჭრ-ა, optative first singular of მოჭრა in the superessive version (cut off from)
მოვიზომო: მო-ვ-ი-ზომ-ო, optative first singular of მოზომვა in the subjective version
მომერგო: მო-მ-ე-რგ-ო, intransitive aorist of მორგება with a first-person object
მომიჭერით: მო-მ-ი-ჭერ-ი-თ, polite imperative of მოჭრა with a first-person beneficiary
მომტყდა: მო-მ-ტყდ-ა, the aorist მოტყდა with a first-person object
ნაჭერზე: ნაჭერი (slice) with the postposition -ზე, before which the stem keeps its vowel
რეჰანია: რეჰანი, in Wiktionary, with the copula -ა
სათბურისაა: სათბურ-ისა-ა, extended genitive of სათბური with the copula
საპარსი: სა-პარს-ი, future participle of პარსვა used as the noun for a razor
სარეცხ: სარეცხი as a modifier, dropping -ი before a dative noun
სასაჩუქრედ: სა-საჩუქრ-ე-დ, adverbial case of სასაჩუქრე (meant as a gift)
ტამპონებიც: plural of ტამპონი, in Wiktionary, with the particle -ც
ტორტები: nominative plural of ტორტი (cake)
ტყლაპი: the name of Georgian fruit leather, nominative
უცხიმო: უ-ცხიმ-ო, privative adjective from ცხიმი (fat)
ფარდაგია: ფარდაგი, in the ka_GE.spell forms, with the copula -ა
ქსეროასლი: compound of ქსერო- and ასლი (copy), the usual word for a photocopy
ყველია: ყველი (cheese) with the copula -ა
შამპუნია: შამპუნი, in Wiktionary, with the copula -ა
შეგიკრათ: შე-გ-ი-კრ-ა-თ, optative first singular of შეკვრა with a polite second-person beneficiary
შეგიფუთოთ: შე-გ-ი-ფუთ-ო-თ, optative first singular of შეფუთვა with a polite second-person beneficiary
შემიკარით: შე-მ-ი-კარ-ი-თ, polite imperative of შეკვრა with a first-person beneficiary
ჩაგიყაროთ: ჩა-გ-ი-ყარ-ო-თ, optative first singular of ჩაყრა with a polite second-person beneficiary
ჩამერიცხება: ჩა-მ-ე-რიცხ-ებ-ა, future passive of ჩარიცხვა with a first-person object
ჩამიდეთ: ჩა-მ-ი-დ-ე-თ, polite imperative of ჩადება with a first-person beneficiary
ჩამიყარეთ: ჩა-მ-ი-ყარ-ე-თ, polite imperative of ჩაყრა with a first-person beneficiary
ჩამიწყვეთ: ჩა-მ-ი-წყვ-ე-თ, polite imperative of ჩაწყობა with a first-person beneficiary
წაშალოთ: წა-შალ-ო-თ, optative second plural of წაშლა
წვენითაა: წვენ-ითა-ა, extended instrumental of წვენი with the copula
ხელნაკეთია: ხელ-ნაკეთ-ი (handmade) with the copula -ა
