გადასახვევი: გადა-სა-ხვევ-ი, future participle used as a noun, nominative of გადასახვევთან
აჯაფსანდალი: აჯაფსანდალ-ი, nominative of the dish name in აჯაფსანდალს
