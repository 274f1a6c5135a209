- id: adamiani
  ka: ადამიანი
  en: person
  usage: A human being of either sex, literally one "of Adam". People as a crowd are ხალხი.
  forms:
    ადამიანია: people are; is a person
- id: ana
  ka: ანა
  en: Ana (a woman's name)
  usage: The Georgian Anna, written with a single ნ. Being a name, it keeps its last ა in ანას (Ana's).
  forms:
    ანას: Ana's
- id: akhalgazrda
  ka: ახალგაზრდა
  en: young; young person
  usage: Literally "newly grown". Older people call out ახალგაზრდავ to a young stranger.
  forms:
    ახალგაზრდავ: young man, young person (calling)
- id: babu
  ka: ბაბუ
  en: grandpa
  usage: The affectionate short form of ბაბუა, also said kindly to a very old man. A grandfather calls his grandchildren ბაბუ in return.
- id: babua
  ka: ბაბუა
  en: grandfather
  usage: Serves for both sides of the family. თოვლის ბაბუა, "snow grandfather", brings the presents at New Year.
  forms:
    ბაბუამ: grandfather (as the doer of a past action)
    ბაბუაჩემმა: my grandfather (as the doer of a past action)
    ბაბუებს: to grandfathers
- id: bavshvi
  ka: ბავშვი
  en: child; baby
  usage: Any young child. Someone's son or daughter, at any age, is შვილი.
  forms:
    ბავშვებთან: with children
    ბავშვები: children
    ბავშვებო: children (addressing them)
    ბავშვებს: children; to, for the children
    ბავშვებსაც: children too
    ბავშვია: is a child
    ბავშვის: child's; of the child
    ბავშვისთვის: for a child
    ბავშვს: child; to the child
- id: bavshvoba
  ka: ბავშვობა
  en: childhood
  usage: The ending -ობა works like English "-hood". "When I was a child" is simply ბავშვობაში.
  forms:
    ბავშვობას: to childhood
- id: bebia
  ka: ბებია
  en: grandmother
  usage: '"My grandmother" is one word, ბებიაჩემი. To her face, most people say ბებო.'
  forms:
    ბებიაჩემის: my grandmother's
    ბებიებსა: to grandmothers (before "and")
    ბებიის: grandmother's
- id: bebo
  ka: ბებო
  en: granny, grandma
  usage: Used to your own grandmother and, kindly, to a very old woman. A grandmother calls her grandchild ბებო in return.
- id: bitsola
  ka: ბიცოლა
  en: aunt (uncle's wife)
  usage: An aunt by marriage only. Your mother's sister is დეიდა and your father's is მამიდა.
- id: bidza
  ka: ბიძა
  en: uncle
  usage: The brother of either parent. Children call any grown man ბიძია.
- id: bidzashvili
  ka: ბიძაშვილი
  en: cousin (uncle's child)
  usage: "Georgian names a cousin after the relative who links you: ბიძა (uncle) plus შვილი (child)."
  forms:
    ბიძაშვილია: is a cousin (uncle's child)
- id: bichi
  ka: ბიჭი
  en: boy; son
  usage: Parents say ჩემი ბიჭი of a son of any age. Male friends call each other ბიჭო.
  forms:
    ბიჭია: it's a boy; is a son
- id: gagvatsno
  ka: გაგვაცნო
  en: he or she introduced us
  usage: The person who made the introduction ends in -მა or -მ, as in მეგობარმა გაგვაცნო.
- id: gaizarde
  ka: გაიზარდე
  en: grow up; you grew (familiar)
  usage: Said to a child as a blessing, at a birthday or in thanks for a small favour.
  forms:
    გავიზარდეთ: we grew up
    გაგეზარდოთ: may your child grow up (polite)
    გაზრდილიყვნენ: may they grow up
- id: gankortsinebuli
  ka: განქორწინებული
  en: divorced
  usage: Here გან- undoes ქორწინება (marriage). In conversation people also say გაშორებული (separated).
- id: gachena
  ka: გაჩენა
  en: having a baby, giving birth
  usage: Literally "making appear". ბავშვის გაჩენა is the everyday phrase, while მშობიარობა is the labour itself.
  forms:
    გაჩენას: having (a baby, as the object)
- id: gvari
  ka: გვარი
  en: surname
  usage: Many end in -შვილი or -ძე, and the ending often hints at a family's region. People ask რა გვარი ხართ, "what surname are you?"
  forms:
    გვარით: by surname
- id: giorgi
  ka: გიორგი
  en: Giorgi (a man's name)
  usage: The Georgian George, with two hard g sounds, often shortened to გიო. Its last ი stays before every ending.
  forms:
    გიორგის: Giorgi, to Giorgi; Giorgi's
    გიორგისგან: from Giorgi
    გიორგისთან: to, with Giorgi
- id: gmiri
  ka: გმირი
  en: hero
  usage: Also a character in a book or film. გმირთა მოედანი, Heroes' Square, is a major junction in Tbilisi.
  forms:
    გმირებს: to the heroes
- id: gogo
  ka: გოგო
  en: girl
  usage: Parents say ჩემი გოგო for "my daughter". Calling it out to a stranger is rude; გოგონა is gentler.
  forms:
    გოგოა: is a girl, daughter
- id: da-sister
  ka: და
  en: sister
  usage: Spelt and said just like the word for "and". "My sister" is ჩემი და, and the plural is დები.
- id: da-dzma
  ka: და-ძმა
  en: brothers and sisters
  usage: Literally "sister-brother". Only the second half takes endings.
- id: daarkvit
  ka: დაარქვით
  en: you named (polite)
  usage: "For giving a name. The child takes -ს and the name stays as it is: ბავშვს ანა დავარქვით."
  forms:
    დავარქვით: we named
- id: dabadeba
  ka: დაბადება
  en: birth
  usage: Most often met in დაბადების დღე (birthday) and, on forms, დაბადების თარიღი (date of birth).
  forms:
    დაბადების: of birth
- id: daviti
  ka: დავითი
  en: Davit, David
  usage: Drops its last ი when you address the man or add his surname. Friends call him დათო.
  forms:
    დავით: Davit (addressing him)
- id: daibada
  ka: დაიბადა
  en: was born
  usage: "\"I was born\" is დავიბადე. A baby's weight goes straight before the verb: სამი კილო დაიბადა."
- id: daojakhebuli
  ka: დაოჯახებული
  en: married
  usage: Built on ოჯახი (family), and right for either sex. ცოლიანი is only for a man and გათხოვილი only for a woman.
- id: dakali
  ka: დაქალი
  en: close female friend
  usage: From და (sister) and ქალი (woman), and used mainly by women of each other. Men call a close friend ძმაკაცი.
  forms:
    დაქალია: she's a close friend
- id: ded-mama
  ka: დედ-მამა
  en: mother and father
  usage: დედა and მამა run together, mother first. The more formal word for parents is მშობლები.
  forms:
    დედ-მამას: to mother and father
- id: deda
  ka: დედა
  en: mother
  usage: Beware that დედა is the mother and მამა the father. "My mother" is დედაჩემი, and a nun is addressed as დედაო.
  forms:
    დედაო: Mother (addressing a nun)
    დედასავით: like a mother
    დედებს: to mothers
    დედის: mother's
- id: dedamtili
  ka: დედამთილი
  en: mother-in-law (husband's mother)
  usage: Only a wife has one. A man's mother-in-law is his სიდედრი.
- id: dediko
  ka: დედიკო
  en: mummy; darling
  usage: The pet form of დედა. Mothers say it back to their children, son or daughter, as an endearment.
- id: dediserta
  ka: დედისერთა
  en: only child
  usage: Literally "mother's one", and said of a boy or a girl.
- id: dedmamishvili
  ka: დედმამიშვილი
  en: sibling
  usage: Literally "mother-father's child". Siblings get a toast of their own at a feast.
  forms:
    დედმამიშვილებს: to brothers and sisters
- id: devnili
  ka: დევნილი
  en: displaced person
  usage: Literally "persecuted". In Georgia it usually refers to those who lost their homes in Abkhazia or the Tskhinvali region.
  forms:
    დევნილები: displaced people
- id: deida
  ka: დეიდა
  en: aunt (mother's sister)
  usage: Children also use it for any grown woman, often after her first name. A father's sister is მამიდა.
- id: deidashvili
  ka: დეიდაშვილი
  en: cousin (mother's sister's child)
  usage: დეიდა plus შვილი (child), for a male or female cousin. A father's sister's child is მამიდაშვილი.
  forms:
    დეიდაშვილია: is a cousin (mother's sister's child)
- id: diasakhlisi
  ka: დიასახლისი
  en: hostess, lady of the house
  usage: Contains სახლი (house). It also means a housewife or a landlady.
  forms:
    დიასახლისს: to the lady of the house
- id: disshvili
  ka: დისშვილი
  en: nephew, niece (sister's child)
  usage: Shows whose child it is, not whether it is a boy or a girl. A brother's child is ძმისშვილი.
  forms:
    დისშვილია: is a sister's child
- id: vazhi
  ka: ვაჟი
  en: son, young man
  usage: More dignified than ბიჭი (boy). When the sex does not matter, parents just say შვილი.
- id: vatsovo
  ka: ვაწოვო
  en: that I breastfeed
  usage: Literally "let suck". It goes with ძუძუ (breast), and the baby takes -ს.
- id: vzrdi
  ka: ვზრდი
  en: I raise, bring up
  usage: As in English, the same verb raises both children and prices. The future and the simple past add გა-.
  forms:
    გავზარდე: I raised
    გავზარდო: (that) I raise, increase
- id: vimegobrot
  ka: ვიმეგობროთ
  en: let's be friends
  usage: Georgian makes a verb out of მეგობარი (friend). We are friends is ვმეგობრობთ.
- id: tamari
  ka: თამარი
  en: Tamar
  usage: A common woman's name. The medieval queen is called თამარ მეფე, "King Tamar", because she ruled in her own right.
  forms:
    თამარ: Tamar (before a title or surname)
- id: tkhovdeba
  ka: თხოვდება
  en: she's getting married
  usage: Said only of a woman. Of a man, say ცოლი მოჰყავს, "he is bringing a wife".
- id: itsnobt
  ka: იცნობთ
  en: you know someone (polite)
  usage: For being acquainted with a person or a place, which takes -ს. Knowing a fact or a language is იცით.
  forms:
    ვიცნობ: I know (a person)
- id: katsi
  ka: კაცი
  en: man; person
  usage: After a number it counts people of either sex, so ორი კაცი may be two women.
  forms:
    კაცების: men's
    კაცებო: men (addressing them)
    კაცზე: per person, for (so many) people
    კაცის: of, for a person
    კაცისაა: it's for men
    კაცს: man, person (as the object); for (so many) people
- id: mazli
  ka: მაზლი
  en: brother-in-law (husband's brother)
  usage: Only a wife has one. A man calls his wife's brother ცოლისძმა.
- id: mama
  ka: მამა
  en: father, dad
  usage: It sounds like the English mama but means father; mother is დედა. A priest is addressed as მამაო.
  forms:
    მამაო: Father (addressing a priest)
    მამას: father (as the object)
    მამებს: to fathers
    მამის: father's
- id: mamamtili
  ka: მამამთილი
  en: father-in-law (husband's father)
  usage: His wife is your დედამთილი. A wife's father has a different name, სიმამრი.
- id: mamachemi
  ka: მამაჩემი
  en: my father
  usage: Here ჩემი (my) joins on at the end, as it does in დედაჩემი (my mother). Your father is მამაშენი.
- id: mamida
  ka: მამიდა
  en: aunt (father's sister)
  usage: You can hear მამა (father) and და (sister) in it. A mother's sister is დეიდა and an uncle's wife is ბიცოლა.
- id: mamidashvili
  ka: მამიდაშვილი
  en: cousin (father's sister's child)
  usage: Cousins are named by whose child (შვილი) they are. The other kinds are დეიდაშვილი and ბიძაშვილი.
  forms:
    მამიდაშვილია: is a cousin (father's sister's child)
- id: mamiko
  ka: მამიკო
  en: daddy
  usage: A father also says it to his own child, as Georgian adults fondly call children by the name the child has for them.
- id: mandilosani
  ka: მანდილოსანი
  en: lady
  usage: A courtly word heard in toasts, literally the wearer of a მანდილი (headscarf).
  forms:
    მანდილოსნებს: to the ladies
- id: megobari
  ka: მეგობარი
  en: friend
  usage: Loses its ა in მეგობრის and the plural მეგობრები. A boyfriend or girlfriend is შეყვარებული.
  forms:
    მეგობართან: with a friend
    მეგობარმა: friend (as the doer of a past action)
    მეგობარო: my friend (addressing one)
    მეგობარს: friend (as the object)
    მეგობრად: as a friend
    მეგობრებთან: with friends; at friends'
    მეგობრები: friends
    მეგობრების: of friends
    მეგობრებიც: friends too
    მეგობრებო: friends (addressing them)
    მეგობრებს: to friends
- id: megobroba
  ka: მეგობრობა
  en: friendship
  usage: A regular subject of toasts, between people or between countries. Before გაუმარჯოს it takes -ს.
  forms:
    მეგობრობას: to friendship
- id: mezobeli
  ka: მეზობელი
  en: neighbour
  usage: Loses its second ე in მეზობლის, the neighbour's, and მეზობლები, neighbours.
  forms:
    მეზობელს: to, with the neighbour
- id: meughle
  ka: მეუღლე
  en: spouse, husband, wife
  usage: Literally a yoke-mate, from უღელი. It is more courteous than ქმარი or ცოლი, especially for someone else's.
  forms:
    მეუღლეა: is the spouse
    მეუღლეს: to the spouse
- id: mepe
  ka: მეფე
  en: king, reigning queen
  usage: Tamar is called მეფე because she ruled in her own right. A king's wife is დედოფალი.
  forms:
    მეფის: of the king, of the queen
- id: muli
  ka: მული
  en: sister-in-law (husband's sister)
  usage: Only a wife has one, and is her რძალი in return. A wife's sister is ცოლისდა.
- id: mshobeli
  ka: მშობელი
  en: parent
  usage: Drops its ე in the plural, მშობლები. A homelier word for the pair is დედ-მამა.
  forms:
    მშობლებთან: with, towards the parents
    მშობლები: parents
    მშობლების: parents'; of parents
    მშობლებმა: parents (as the doers of a past action)
    მშობლებს: to the parents; parents (as the object)
- id: mtsqemsi
  ka: მწყემსი
  en: shepherd
  usage: Anyone who herds sheep or cattle. Call out მწყემსო from a distance if the flock's dogs block your way.
  forms:
    მწყემსო: shepherd (calling to him)
- id: natesavi
  ka: ნათესავი
  en: relative
  usage: A close one is ახლო ნათესავი and a distant one შორეული ნათესავი.
  forms:
    ნათესავებთან: to, with relatives
    ნათესავია: is a relative
- id: natesaoba
  ka: ნათესაობა
  en: relatives, kin
  usage: One singular word for all your relatives together. It also means the tie of kinship itself.
  forms:
    ნათესაობას: to the relatives
- id: nino
  ka: ნინო
  en: Nino (a woman's name)
  usage: One of the commonest women's names, after the saint who brought Christianity to Georgia in the fourth century.
  forms:
    ნინომ: Nino (as the one who did it)
- id: ojakhdebi
  ka: ოჯახდები
  en: you're getting married (familiar)
  usage: The idea is of setting up a family, so it suits both men and women. I'm getting married is ვოჯახდები.
- id: ojakhi
  ka: ოჯახი
  en: family
  usage: Also the household that is hosting you. A GP is ოჯახის ექიმი, a family doctor.
  forms:
    ოჯახებს: to families
    ოჯახზე: about the family
    ოჯახთან: with the family
    ოჯახია: is the family
    ოჯახის: of the family
    ოჯახისთვის: for the family
    ოჯახს: to the family
- id: partniori
  ka: პარტნიორი
  en: partner
  usage: Used in business, in games and, rather formally, of a couple. A boyfriend or girlfriend is usually შეყვარებული.
- id: rdzali
  ka: რძალი
  en: daughter-in-law; brother's wife
  usage: A woman who has married into the family. The man who marries a daughter or sister is სიძე.
  forms:
    რძალია: is the daughter-in-law
- id: sabavshvo
  ka: საბავშვო
  en: children's
  usage: "Describes things meant for children: საბავშვო ბაღი is a kindergarten and საბავშვო მოედანი a playground."
- id: satsovara
  ka: საწოვარა
  en: dummy (for a baby)
  usage: Built on the root for sucking. It also names the teat of a feeding bottle.
- id: sakheli
  ka: სახელი
  en: name
  usage: On a form it is the first name, beside გვარი (surname). Bookings and property are "on" a name, სახელზე.
  forms:
    სახელზეა: it's in the name of
- id: sidedri
  ka: სიდედრი
  en: mother-in-law (wife's mother)
  usage: Only a husband has one, and her husband is his სიმამრი. A woman's mother-in-law is დედამთილი.
- id: simamri
  ka: სიმამრი
  en: father-in-law (wife's father)
  usage: His wife is your სიდედრი, and to both of them you are the სიძე (son-in-law).
- id: sidze
  ka: სიძე
  en: son-in-law; groom
  usage: A man is სიძე to his wife's whole family, so it also means a sister's husband. A woman who marries in is რძალი.
  forms:
    სიძის: of the groom, the groom's
- id: turisti
  ka: ტურისტი
  en: tourist
  usage: Only the person. For a tourist office, route or visa, the adjective is ტურისტული.
- id: umtsrosi
  ka: უმცროსი
  en: younger, junior
  usage: Used of brothers, sisters and children, and of rank at work. The opposite is უფროსი.
- id: uprosi
  ka: უფროსი
  en: elder; head, boss
  usage: Compares age or rank without calling anyone old. Its opposite is უმცროსი.
- id: utskhoeli
  ka: უცხოელი
  en: foreigner
  usage: Only for people, with the same -ელი as in თბილისელი (someone from Tbilisi).
  forms:
    უცხოელების: of, for foreigners
- id: kalbatoni
  ka: ქალბატონი
  en: madam, lady, Ms
  usage: Ends in -ო when you speak to her, and goes with the first name, as in ქალბატონო ნინო. It says nothing about whether she is married.
  forms:
    ქალბატონო: madam; Ms (addressing her)
- id: kali
  ka: ქალი
  en: woman
  usage: Names of jobs have no gender, so put ქალი in front when it matters, as in ქალი ექიმი. To address a woman, say ქალბატონო.
  forms:
    ქალ: woman, female (before a noun in -ს, -ში, -ზე or -თან)
    ქალების: women's
    ქალის: woman's; for women
- id: kalishvili
  ka: ქალიშვილი
  en: daughter
  usage: Literally "woman child"; it can also mean a young unmarried woman or a virgin. Parents often just say ჩემი გოგო (my girl).
  forms:
    ქალიშვილის: daughter's
- id: kvisli
  ka: ქვისლი
  en: brother-in-law (wife's sister's husband)
  usage: Two men who have married sisters are each other's ქვისლი. Your own sister's husband is სიძე.
- id: kvrivi
  ka: ქვრივი
  en: widow, widower
  usage: Men and women use the same word. It has only two syllables, so put no vowel between ქ, ვ and რ.
- id: kmari
  ka: ქმარი
  en: husband
  usage: Drops its ა in ქმრის (husband's). When speaking of someone else's, მეუღლე (spouse) is more courteous.
  forms:
    ქმარია: is (my) husband
- id: shegvedzina
  ka: შეგვეძინა
  en: we've had (a baby)
  usage: Literally "was gained by us". On shop notices the related შეძენა is a formal word for buying.
  forms:
    შეძენას: the arrival (of a baby, as the object)
- id: shevkhvdet
  ka: შევხვდეთ
  en: let's meet
  usage: The person met takes -ს. In the present the verb also means dating someone, and with ახალ წელს it means seeing in the New Year.
  forms:
    ვხვდები: I'm meeting, seeing
    ხვდები: you're seeing; you see in (familiar)
    შევხვედროდეთ: may we meet
- id: shemogviertdebian
  ka: შემოგვიერთდებიან
  en: they'll join us
  usage: The -გვ- in the middle is "us". To invite someone to your table, say შემოგვიერთდით.
- id: shenebi
  ka: შენები
  en: your family, your people (familiar)
  usage: Simply შენი (your) made plural. Speak of your own as ჩემები.
- id: sheqvarebuli
  ka: შეყვარებული
  en: boyfriend, girlfriend
  usage: With მყავს it means that you have a partner, but შეყვარებული ვარ means "I'm in love".
  forms:
    შეყვარებულები: a couple; sweethearts
- id: shekhvedra
  ka: შეხვედრა
  en: meeting
  usage: Either a get-together or a business meeting. Meeting someone for the first time is გაცნობა.
  forms:
    შეხვედრამდე: until the meeting, until we meet
    შეხვედრას: to the meeting
- id: shvili
  ka: შვილი
  en: child (son or daughter)
  usage: Someone's child at any age, where ბავშვი is any young child. Older people say შვილო to anyone younger, and many surnames end in -შვილი.
  forms:
    შვილები: children
    შვილებო: children (addressing them)
    შვილებს: to the children
    შვილია: is (someone's) child
    შვილო: my child, dear (addressing someone)
    შვილს: child (as the object, or the one who has)
- id: shvilishvili
  ka: შვილიშვილი
  en: grandchild
  usage: Literally "child's child", for a grandson or a granddaughter alike.
  forms:
    შვილიშვილებს: to the grandchildren
    შვილიშვილია: is (my) grandchild
    შვილიშვილს: grandchild (as the object)
- id: chvili
  ka: ჩვილი
  en: baby, infant
  usage: Also an adjective meaning tender. In conversation a baby is usually just ბავშვი.
- id: tsoli
  ka: ცოლი
  en: wife
  usage: A man who marries "brings a wife", ცოლი მოჰყავს. The more formal მეუღლე serves for either spouse.
  forms:
    ცოლია: is (someone's) wife
- id: tsolisda
  ka: ცოლისდა
  en: sister-in-law (wife's sister)
  usage: ცოლის (wife's) and და (sister) written as one word. A husband's sister is მული.
- id: tsolisdzma
  ka: ცოლისძმა
  en: brother-in-law (wife's brother)
  usage: Only a married man has one. A woman calls her husband's brother მაზლი.
- id: dzidza
  ka: ძიძა
  en: nanny
  usage: Used for a babysitter too. Both consonants are the dz heard at the end of "kids".
  forms:
    ძიძას: a nanny (as the object)
- id: dzma
  ka: ძმა
  en: brother
  usage: Men call friends and even strangers ძმაო. Brothers and sisters together are და-ძმა.
  forms:
    ძმაა: is (someone's) brother
    ძმაო: brother, mate (addressing him)
    ძმები: brothers
- id: dzmakatsi
  ka: ძმაკაცი
  en: close male friend; mate
  usage: ძმა (brother) joined to კაცი (man), used mostly between men. A woman's close woman friend is დაქალი.
  forms:
    ძმაკაცია: he's (someone's) close friend
- id: dzmisshvili
  ka: ძმისშვილი
  en: nephew, niece (brother's child)
  usage: The word shows which sibling is the parent, not the child's sex. A sister's child is დისშვილი.
  forms:
    ძმისშვილია: is (someone's) brother's child
- id: tsevri
  ka: წევრი
  en: member
  usage: The group comes first with -ის, as in ოჯახის წევრი. Swap two letters and you have წვერი (beard).
- id: tsinapari
  ka: წინაპარი
  en: ancestor
  usage: Starts with წინა (previous) and drops its last ა in the plural. Ancestors often have their own toast at a feast.
  forms:
    წინაპრებს: to the ancestors
- id: tsqvili
  ka: წყვილი
  en: couple; pair
  usage: Two people together, or a pair of things, as in ერთი წყვილი წინდა (one pair of socks).
  forms:
    წყვილს: to the couple
- id: khalkhi
  ka: ხალხი
  en: people
  usage: Singular in form and takes a singular verb. People are counted with ადამიანი or კაცი instead.
  forms:
    ხალხია: there are people; the people are
    ხალხო: folks, everyone (calling)
    ხალხს: to the people
- id: jgupi
  ka: ჯგუფი
  en: group
  usage: Also a kindergarten class, a chat group or a band. Blood groups go by number, with the first to the fourth standing for O, A, B and AB.
  forms:
    ჯგუფის: of a group
    ჯგუფში: in, to the group
- id: hgavs
  ka: ჰგავს
  en: looks like
  usage: 'The person resembled takes -ს: მამას ჰგავს. For "looks like me", say მგავს.'
  forms:
    გგავს: looks like you (familiar)
