# Forms that Hunspell may accept but that are not standard, each with its correction.
წყალის: წყლის
წყალით: წყლით
ხინკალის: ხინკლის
პამიდორი: პომიდორი
ჭირდება: სჭირდება
ყავს: ჰყავს
ქვია: ჰქვია
ქონდა: ჰქონდა
გავს: ჰგავს
ეხლა: ახლა
მაგრა: მაგრად
რვამეტი: თვრამეტი
