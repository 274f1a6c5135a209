გამათხელებელი: გა-მა-თხელ-ებ-ელ-ი, the active participle of გათხელება, formed like გამათბობელი
თექა: nominative of the noun for felt, whose genitive is თექის
კეშიუ: the loanword for cashew, a vowel stem with no nominative ending
ლატექსი: the loanword for latex with nominative -ი
მეილი: the colloquial loanword for email with nominative -ი
მივლინება: მი-ვლინ-ებ-ა, the verbal noun of მიავლენს, used for a business trip
სეზამი: the loanword for sesame with nominative -ი
ჰალალი: the loanword for halal with nominative -ი
