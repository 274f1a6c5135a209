ბროკოლი: nominative of the loanword for broccoli, as in Wiktionary and Unicode CLDR
ჯანჯაფილი: nominative of the noun for ginger, as in Wiktionary
ლაიმი: nominative of the loanword for lime, as in Wiktionary and Unicode CLDR
ქაბაბი: nominative of the noun for kebab, as in Wiktionary
სენდვიჩი: nominative of the loanword for sandwich, as in Wiktionary and Unicode CLDR
კრუასანი: nominative of the loanword for croissant, as in Unicode CLDR
ბოტასი: nominative of the everyday noun for a running shoe, as in Unicode CLDR
ფარშევანგი: nominative of the noun for peacock, as in Wiktionary and Unicode CLDR
მუხლუხი: nominative of the noun for caterpillar, as in Wiktionary
ცეცხლმაქრი: ცეცხლ-მაქრ-ი, compound of ცეცხლი and an agent participle of the root ქრ (extinguish)
ციგური: ციგურ-ი, nominative singular of ციგურები (skates), which is in Unicode CLDR
ფრანი: nominative of the noun for a toy kite, as in Wiktionary and Unicode CLDR
ძალოსნობა: ძალოსნ-ობა, abstract noun from ძალოსანი (weightlifter), which is in Unicode CLDR
ყურსასმენი: ყურ-სასმენ-ი, compound noun for headphones, as in Wiktionary and Unicode CLDR
ბატი-ბუტი: hyphenated noun for popcorn, as in Wiktionary and Unicode CLDR
