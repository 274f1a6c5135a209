რეზიდენტობა: რეზიდენტ-ობა, abstract noun from რეზიდენტი, nominative of რეზიდენტობის
გარემონტებული: გა-რემონტ-ებ-ულ-ი, past participle of გარემონტება
სარფი: სარფ-ი, nominative of the place name Sarpi
ისპანახი: ისპანახ-ი, nominative of ისპანახის (spinach)
მსხვრევადი: მსხვრევ-ად-ი, adjective of possibility from მსხვრევა
ტამპონი: ტამპონ-ი, nominative singular, listed in dictionary.tsv
ტეტანუსი: ტეტანუს-ი, nominative of the medical loanword for tetanus
ტონიკი: ტონიკ-ი, nominative of the loanword for tonic
ავტოსტოპი: ავტოსტოპ-ი, nominative of the loanword for hitchhiking
ჩატი: ჩატ-ი, nominative of the loanword for an online chat
ფისტა: nominative of ფისტაზე, the everyday variant of ფსტა (pistachio)
აიფონი: აიფონ-ი, nominative of the brand name iPhone in Georgian script
ჩამოფრენა: ჩამო-ფრენ-ა, verbal noun of ჩამოფრინდა
