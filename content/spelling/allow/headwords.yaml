# Correct forms that Hunspell rejects and that only word cards use, each with its analysis. Sorted by form.
ადაპტერი: ადაპტერ-ი, nominative of the loanword for adapter
ავტოსტოპი: ავტოსტოპ-ი, nominative of the loanword for hitchhiking
აიფონი: აიფონ-ი, nominative of the brand name iPhone in Georgian script
ანაფილაქსია: Medical loanword, anaphylaxis; ანაფილაქსიაა without the copula.
აჯაფსანდალი: აჯაფსანდალ-ი, nominative of the dish name in აჯაფსანდალს
ბატი-ბუტი: hyphenated noun for popcorn, as in Wiktionary and Unicode CLDR
ბოლტი: ბოლტ-ი, nominative of the brand name Bolt in Georgian script
ბოტასი: nominative of the everyday noun for a running shoe, as in Unicode CLDR
ბროკოლი: nominative of the loanword for broccoli, as in Wiktionary and Unicode CLDR
გადასახვევი: გადა-სა-ხვევ-ი, future participle used as a noun, nominative of გადასახვევთან
გამავლობა: გა-მავლ-ობა, abstract noun from the participle გამავალი, nominative of გამავლობის
გამათხელებელი: გა-მა-თხელ-ებ-ელ-ი, the active participle of გათხელება, formed like გამათბობელი
გარემონტებული: გა-რემონტ-ებ-ულ-ი, past participle of გარემონტება
გლოვო: Brand name Glovo; nominative of გლოვოდან.
გლუტენი: Loanword, gluten; nominative of გლუტენის.
დაღამება: და-ღამ-ებ-ა, verbal noun of დაღამდება, from ღამე
ენდრო: Madder; vowel-stem nominative of ენდროთი.
ვანილი: Loanword, vanilla; nominative of ვანილის.
თექა: nominative of the noun for felt, whose genitive is თექის
თხილეული: თხილ-ეულ-ი, თხილი with the collective suffix -ეულ, as in ბოსტნეული
ინვოისი: Loanword, invoice; nominative of ინვოისს.
ინსტაგრამი: Brand name Instagram; nominative of ინსტაგრამზე.
ინსულტი: Medical loanword, stroke; ინსულტია without the copula.
ინჰალატორი: Medical loanword, inhaler; nominative of ინჰალატორს.
ისპანახი: ისპანახ-ი, nominative of ისპანახის (spinach)
კეშიუ: the loanword for cashew, a vowel stem with no nominative ending
კრუასანი: nominative of the loanword for croissant, as in Unicode CLDR
ლაიმი: nominative of the loanword for lime, as in Wiktionary and Unicode CLDR
ლატექსი: the loanword for latex with nominative -ი
მანიკიური: Loanword, manicure; nominative of მანიკიურზე.
მეილი: the colloquial loanword for email with nominative -ი
მივლინება: მი-ვლინ-ებ-ა, the verbal noun of მიავლენს, used for a business trip
მოპატიჟება: Verbal noun მო-პატიჟ-ებ-ა, invitation; nominative of მოპატიჟებისთვის.
მოყინული: მო-ყინ-ულ-ი, past participle of მოყინვა
მსხვრევადი: მსხვრევ-ად-ი, adjective of possibility from მსხვრევა
მუხლუხი: nominative of the noun for caterpillar, as in Wiktionary
ნავთლუღი: Tbilisi district name; nominative of ნავთლუღიდან.
პარაპლანი: Loanword, paraglider; nominative of პარაპლანით.
პენიცილინი: Medical loanword, penicillin; nominative of პენიცილინზე.
რადიატორი: Loanword, radiator; singular of რადიატორები.
რეზიდენტობა: რეზიდენტ-ობა, abstract noun from რეზიდენტი, nominative of რეზიდენტობის
სადახლო: nominative of the place name Sadakhlo, a vowel stem
სანტექნიკოსი: Plumber, სან- plus ტექნიკოსი; nominative of სანტექნიკოსს.
სარფი: სარფ-ი, nominative of the place name Sarpi
სეზამი: the loanword for sesame with nominative -ი
სენდვიჩი: nominative of the loanword for sandwich, as in Wiktionary and Unicode CLDR
ტამპონი: ტამპონ-ი, nominative of the loanword for tampon
ტეტანუსი: ტეტანუს-ი, nominative of the medical loanword for tetanus
ტონიკი: ტონიკ-ი, nominative of the loanword for tonic
უამინდობა: უ-ამინდ-ობა, privative abstract noun from ამინდი, nominative of უამინდობის
უშგული: უშგულ-ი, nominative of the place name Ushguli
ფარშევანგი: nominative of the noun for peacock, as in Wiktionary and Unicode CLDR
ფისტა: nominative of ფისტაზე, the everyday variant of ფსტა (pistachio)
ფრანი: nominative of the noun for a toy kite, as in Wiktionary and Unicode CLDR
ქაბაბი: nominative of the noun for kebab, as in Wiktionary
ყურსასმენი: ყურ-სასმენ-ი, compound noun for headphones, as in Wiktionary and Unicode CLDR
ჩამოფრენა: ჩამო-ფრენ-ა, verbal noun of ჩამოფრინდა
ჩატი: ჩატ-ი, nominative of the loanword for an online chat
ჩაქაფული: ჩაქაფულ-ი, nominative of the dish name that the phrases use as ჩაქაფულში
ჩუსტი: ჩუსტ-ი, nominative singular of ჩუსტები
ცეცხლმაქრი: ცეცხლ-მაქრ-ი, compound of ცეცხლი and an agent participle of the root ქრ (extinguish)
ციგური: ციგურ-ი, nominative singular of ციგურები (skates), which is in Unicode CLDR
ძალოსნობა: ძალოსნ-ობა, abstract noun from ძალოსანი (weightlifter), which is in Unicode CLDR
ჯანჯაფილი: nominative of the noun for ginger, as in Wiktionary
ჰალალი: the loanword for halal with nominative -ი
