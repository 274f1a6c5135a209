უამინდობა: უ-ამინდ-ობა, privative abstract noun from ამინდი, nominative of უამინდობის
ბოლტი: ბოლტ-ი, nominative of the brand name Bolt in Georgian script
ადაპტერი: ადაპტერ-ი, nominative of the loanword for adapter
სადახლო: nominative of the place name Sadakhlo, a vowel stem
გამავლობა: გა-მავლ-ობა, abstract noun from the participle გამავალი, nominative of გამავლობის
