ჩაქაფული: ჩაქაფულ-ი, nominative of the dish name that the phrases use as ჩაქაფულში
დაღამება: და-ღამ-ებ-ა, verbal noun of დაღამდება, from ღამე
მოყინული: მო-ყინ-ულ-ი, past participle of მოყინვა
უშგული: უშგულ-ი, nominative of the place name Ushguli
ჩუსტი: ჩუსტ-ი, nominative singular of ჩუსტები
