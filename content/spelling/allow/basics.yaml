ბაბუ: the form of address shortened from ბაბუა, as ბებო is from ბებია
ბოლოშია: ბოლო-ში-ა, ბოლო with the postposition -ში and the copula
გადავთარგმნი: გადა-ვ-თარგმნ-ი, first-person singular future of გადათარგმნა
გამატარეთ: in Wiktionary
გამოსწიეთ: გამო-ს-წი-ე-თ, polite imperative of გამოწევა
გარეთაა: გარეთ-ა-ა, the adverb გარეთ with a linking vowel and the copula
დაგივარდათ: და-გ-ი-ვარდ-ა-თ, aorist of დავარდნა with a polite second-person indirect object
დავიბანო: და-ვ-ი-ბან-ო, first-person singular optative of დაბანა
დამიწერეთ: და-მ-ი-წერ-ე-თ, polite imperative of დაწერა with a first-person indirect object
დამტენი: და-მ-ტენ-ი, active participle of დატენა, the usual word for a charger
ვიდეოკონტროლი: compound of ვიდეო and კონტროლი
ვიკეტებით: ვ-ი-კეტ-ებ-ი-თ, first-person plural present of იკეტება
კანადიდან: კანად-იდან, კანადა with its final vowel dropped before -იდან
კლიენტებისთვისაა: კლიენტ-ებ-ის-თვის-ა-ა, genitive plural with -თვის, a linking vowel and the copula
მითარგმნოთ: მ-ი-თარგმნ-ო-თ, polite optative of თარგმნა with a first-person indirect object
მცხელა: მ-ცხელ-ა, ცხელა with a first-person experiencer, like მცივა
ნახვამდის: in Wiktionary
უნიტაზი: in Wiktionary
ურნაში: ურნა-ში, ურნა (in Wiktionary) with the postposition -ში
ფასიანია: ფასიანი-ა, ფასიანი (in the ka_GE.spell forms) with the copula
ქირავდება: in Wiktionary
შემახსენეთ: შე-მ-ა-ხსენ-ე-თ, polite imperative of შეხსენება with a first-person indirect object
შემინახავთ: შე-მ-ი-ნახ-ავ-თ, polite future of შენახვა with a first-person indirect object
შეხვედრამდე: in the ka_GE.spell forms
ჩამიწერეთ: ჩა-მ-ი-წერ-ე-თ, polite imperative of ჩაწერა with a first-person indirect object
