- id: atasi
  ka: ათასი
  en: thousand
  usage: Literally "ten hundred", from ათი and ასი. It drops its ი when a smaller number follows.
  forms:
    ათას: thousand (before a smaller number)
- id: ati
  ka: ათი
  en: ten
  usage: It ends the odd tens, so thirty is ოცდაათი, "twenty and ten". The noun after it stays singular.
  forms:
    ათ: ten (before a noun in -ს, -ში, -ზე, -ად or -მდე)
    ათიდან: from ten
- id: amdeni
  ka: ამდენი
  en: this much; so many
  usage: The answer to რამდენი (how much), often with a gesture. A noun after it stays singular.
- id: arasakmarisi
  ka: არასაკმარისი
  en: insufficient
  usage: არა before საკმარისი (enough). It belongs to screens and notices; in speech say საკმარისი არ არის.
- id: asi
  ka: ასი
  en: hundred
  usage: 'Drops its -ი when a smaller number follows: ას ოცი is 120. No word for "one" goes before it.'
  forms:
    ას: hundred (before a smaller number, or a noun in -ს, -ში, -ზე or -ად)
- id: bevri
  ka: ბევრი
  en: many; much; a lot
  usage: 'The noun after it stays singular: ბევრი კოღო is "many mosquitoes".'
  forms:
    ბევრია: it's a lot; it's too much
- id: gradusi
  ka: გრადუსი
  en: degree
  usage: Measures temperature in Celsius and also the strength of a drink, where one degree is one per cent alcohol.
  forms:
    გრადუსია: it's (so many) degrees
- id: grami
  ka: გრამი
  en: gram
  usage: The goods follow with no word for "of", as in ასი გრამი ყველი. Spirits are also ordered by the gram.
- id: daakhloebit
  ka: დაახლოებით
  en: about; approximately
  usage: Goes before the number. It has ახლო (close) in the middle.
- id: danarcheni
  ka: დანარჩენი
  en: rest, remainder
  usage: Related to დარჩა (it was left). The plural დანარჩენები means "the others".
- id: darchenili
  ka: დარჩენილი
  en: remaining, left over
  usage: From დარჩა, it was left. Without a noun it means "the rest", of food, money or time.
- id: erti
  ka: ერთი
  en: one
  usage: 'Stands in for English "a" when ordering, and can mean "the same". It shortens to ერთ before a noun in -ს, -ში, -ზე or -თან, but not in -ის or -ით: ერთი წუთით.'
  forms:
    ერთ: one; the same (before a noun in -ს, -ში, -ზე or -თან)
    ერთიდან: from one
    ერთს: one (as the object)
    ერთსა: one (in "one and the same")
- id: ertkhel
  ka: ერთხელ
  en: once
  usage: 'The odd one out: other counts take -ჯერ, as in ორჯერ, twice. კიდევ ერთხელ is "once more".'
- id: ekvsasi
  ka: ექვსასი
  en: six hundred
  usage: ექვსი and ასი (hundred) in one word. It drops its -ი when a smaller number follows, as in ექვსას ოცი (620).
- id: ekvsi
  ka: ექვსი
  en: six
  usage: Loses its -ი in ექვს საათზე (at six o'clock). Beware that ექვსის ნახევარი is half past five.
  forms:
    ექვს: six (before a noun in -ს, -ში, -ზე or -თან)
    ექვსამდე: until six
    ექვსზე: at six
- id: eqopa
  ka: ეყოფა
  en: it will be enough
  usage: The people it must do for end in -ს, as in ორ კაცს (for two). მეყოფა is a handy way to stop someone filling your plate.
  forms:
    ეყოს: (should) be enough for
    გვეყოფა: it will be enough for us
    მეყოფა: it will be enough for me
    მყოფნის: it's enough for me
- id: zedmetad
  ka: ზედმეტად
  en: too, excessively
  usage: Goes before an adjective and makes a complaint clear, where ძალიან might only mean "very".
- id: zedmeti
  ka: ზედმეტი
  en: extra, too much
  usage: Built on მეტი, more. It can be a welcome spare blanket or unwelcome excess baggage.
- id: tanabrad
  ka: თანაბრად
  en: equally
  usage: From თანაბარი, equal, which loses its last ა. Use it for splitting a bill or spreading something evenly.
- id: tertmeti
  ka: თერთმეტი
  en: eleven
  usage: Built as "ten, one more", with ერთი in the middle. It is easily misheard as თორმეტი, twelve.
  forms:
    თერთმეტ: eleven (before a noun in -ს, -ში, -ზე or -თან)
    თერთმეტზე: at eleven
- id: tekvsmeti
  ka: თექვსმეტი
  en: sixteen
  usage: Listen for ექვსი, six, between the opening თ and -მეტი.
- id: tvla
  ka: თვლა
  en: counting, to count
  usage: The number you count up to takes -მდე. With გადა- the verb means counting something through to check it.
  forms:
    გადათვალეთ: count it (polite)
- id: tvrameti
  ka: თვრამეტი
  en: eighteen
  usage: Built on რვა, eight, but with the რ and ვ changing places.
- id: tito
  ka: თითო
  en: each, one apiece
  usage: Shares things out one at a time, as in თითო ტაბლეტი, one tablet per dose. "Every" is ყოველი.
- id: totkhmeti
  ka: თოთხმეტი
  en: fourteen
  usage: Has ოთხი, four, inside it. In quick speech it is easily confused with თხუთმეტი, fifteen.
- id: tormeti
  ka: თორმეტი
  en: twelve
  usage: Has ორი, two, inside it. The emergency number 112 is read as ას თორმეტი, a hundred and twelve.
  forms:
    თორმეტ: twelve (before a noun in -ს, -ში, -ზე or -მდე)
    თორმეტზე: at twelve
    თორმეტში: to twelve (in calling 112)
- id: tkhutmeti
  ka: თხუთმეტი
  en: fifteen
  usage: Has ხუთი, five, inside it. In telling the time, a quarter is simply თხუთმეტი წუთი.
  forms:
    თხუთმეტ: fifteen (before a noun in -ს, -ში, -ზე or -ად)
- id: imdeni
  ka: იმდენი
  en: so much, so many
  usage: The noun after it stays singular. Its partner ამდენი means "this much", of something in front of you.
- id: itevs
  ka: იტევს
  en: holds (a quantity)
  usage: "The container is the subject and the amount takes -ს. With ეტევა it is the other way round: the contents are the subject."
- id: itsonis
  ka: იწონის
  en: it weighs
  usage: The weight takes -ს, as in ორ კილოს იწონის (it weighs two kilos).
- id: kenti
  ka: კენტი
  en: odd (number)
  usage: The opposite of ლუწი, even. Flowers are given in odd numbers on happy occasions.
- id: kvadrati
  ka: კვადრატი
  en: square; square metre
  usage: In talk about flats it is short for კვადრატული მეტრი. A town square is მოედანი.
  forms:
    კვადრატია: it's (so many) square metres
- id: kilo
  ka: კილო
  en: kilo
  usage: The goods follow with no word for "of", as in ორი კილო ვაშლი. Market prices are usually per kilo.
  forms:
    კილოა: it's (so many) kilos
    კილოთი: by (so many) kilos
    კილოს: of a kilo
- id: kilo-nakhevari
  ka: კილო-ნახევარი
  en: kilo and a half
  usage: The order matters, because ნახევარი კილო is only half a kilo.
- id: kilometri
  ka: კილომეტრი
  en: kilometre
  usage: Shortened to კმ on signs. For how far away something is, add -ში, as in ორ კილომეტრში.
- id: litri
  ka: ლიტრი
  en: litre
  usage: House wine is ordered by it, as well as fuel. No "of" is needed, as in ერთი ლიტრი ღვინო.
- id: lutsi
  ka: ლუწი
  en: even (of numbers)
  usage: The opposite is კენტი (odd). An even number of flowers is associated with funerals.
- id: maragi
  ka: მარაგი
  en: supply, stock
  usage: An amount kept in hand. Online shops mark available goods მარაგშია (in stock).
  forms:
    მარაგია: it's a supply
- id: maksimum
  ka: მაქსიმუმ
  en: at most
  usage: Goes before the amount, as in მაქსიმუმ ათი წუთი (ten minutes at most). "At least" is მინიმუმ.
- id: meate
  ka: მეათე
  en: tenth
  usage: "Made from ათი (ten), and written მე-10 in figures. The tenth of a month uses the plain number instead: ათი მაისი."
- id: meekvse
  ka: მეექვსე
  en: sixth
  usage: ექვსი (six) inside the frame მე-…-ე. Sound both of the ე vowels at the start.
- id: metormete
  ka: მეთორმეტე
  en: twelfth
  usage: თორმეტი wrapped in მე- and -ე. For centuries, plaques write it in Roman numerals as XII.
- id: meotkhe
  ka: მეოთხე
  en: fourth
  usage: The ground floor counts as the first, so მეოთხე სართული is three floors up.
- id: meotkhedi
  ka: მეოთხედი
  en: quarter
  usage: The fraction, made from მეოთხე (fourth). On the clock, people say თხუთმეტი წუთი (fifteen minutes) instead.
- id: meore
  ka: მეორე
  en: second; other
  usage: Also the other one of a pair, as in მეორე მხარეს (on the other side). მეორე დღეს means "the next day".
  forms:
    მეორეც: the other one too
- id: merve
  ka: მერვე
  en: eighth
  usage: From რვა, whose ა gives way to the final ე. Do not confuse it with მერე, later.
- id: mesame
  ka: მესამე
  en: third
  usage: სამი wrapped in მე- and -ე. The fraction, one third, is მესამედი.
- id: meti
  ka: მეტი
  en: more
  usage: More in amount; before an adjective use უფრო. ყველაზე მეტად means "most of all".
  forms:
    მეტად: more; most (after ყველაზე)
    მეტია: it's more, it's over
    მეტს: more, any more (as the object)
- id: metri
  ka: მეტრი
  en: metre
  usage: "Directions give distance with -ში: ას მეტრში, in a hundred metres. A gas or water meter is მრიცხველი."
  forms:
    მეტრია: it's (so many) metres
- id: meshvide
  ka: მეშვიდე
  en: seventh
  usage: შვიდი inside the frame მე-…-ე. With a figure it is written მე-7.
- id: metskhre
  ka: მეცხრე
  en: ninth
  usage: ცხრა loses its ა between მე- and -ე. In figures it is written მე-9.
- id: mekhute
  ka: მეხუთე
  en: fifth
  usage: Written მე-5 in figures. Floors are counted from the ground as the first, so მეხუთე სართული is four floors up.
- id: mteli
  ka: მთელი
  en: whole, all
  usage: All of one thing, as in მთელი დღე, all day. All of several things is ყველა.
  forms:
    მთელ: whole, all (before a noun in -ს, -ში, -ზე or -თან)
- id: mtliani
  ka: მთლიანი
  en: whole, entire
  usage: Close to მთელი, but stresses that the thing is undivided. მთლიანად means entirely.
- id: milioni
  ka: მილიონი
  en: million
  usage: Written with a single ლ, and followed by a singular noun. A billion is მილიარდი.
- id: minimum
  ka: მინიმუმ
  en: at least
  usage: Goes straight before the number, with no final ი. At most is მაქსიმუმ.
- id: minus
  ka: მინუს
  en: minus
  usage: Stands before the number for frost and for lens strength, as in მინუს ხუთი (minus five).
- id: mravali
  ka: მრავალი
  en: many
  usage: More bookish than ბევრი. On birthdays and holidays people say მრავალს დაესწარი, "may you attend many more".
  forms:
    მრავალს: many more (as the object)
- id: naklebi
  ka: ნაკლები
  en: less, fewer
  usage: The opposite of მეტი (more). Before an adjective use ნაკლებად, as in ნაკლებად ცხარე (less spicy).
  forms:
    ნაკლებად: less (before an adjective)
- id: natsilobriv
  ka: ნაწილობრივ
  en: partly
  usage: Made from ნაწილი (part). Its opposite is მთლიანად (entirely).
- id: nacheri
  ka: ნაჭერი
  en: piece, slice
  usage: A piece cut from something larger; whole items are counted with ცალი. It also means cloth.
  forms:
    ნაჭერზე: for (so many) slices
    ნაჭერს: piece (as the object)
- id: nakhevari
  ka: ნახევარი
  en: half
  usage: On the clock it looks ahead to the coming hour, so შვიდის ნახევარი, "half of seven", is half past six.
  forms:
    ნახევარ: half (before a noun in -ს, -ში, -ზე or -თან)
    ნახევარზე: at half past (the number before it is the coming hour)
    ნახევარია: it's half past (the number before it is the coming hour)
    ნახევრად: half, semi-
- id: nomeri
  ka: ნომერი
  en: number; hotel room
  usage: A number that labels something, such as a phone, bus, car or hotel room. A number you count with is რიცხვი.
  forms:
    ნომერზე: to, on the number
    ნომერს: number, number plate (as the object)
    ნომერში: in the hotel room
    ნომრიდან: from the number
- id: nuli
  ka: ნული
  en: zero
  usage: Used for every English nought, nil or "oh", in phone numbers and scores alike.
- id: odnav
  ka: ოდნავ
  en: slightly, lightly
  usage: Even less than ცოტა (a little). It goes before an adjective or verb, as in ოდნავ ცხარე (slightly spicy).
- id: otkhasi
  ka: ოთხასი
  en: four hundred
  usage: ოთხი and ასი written as one word. Listen to the end to tell it from ოთხმოცი (eighty).
- id: otkhi
  ka: ოთხი
  en: four
  usage: Minutes past the hour belong to the coming hour, so ოთხის ათი წუთი, "ten minutes of four", is ten past three.
  forms:
    ოთხად: into four
    ოთხზე: by four (in measurements); at four
    ოთხის: of four (past three, on the clock)
- id: otkhive
  ka: ოთხივე
  en: all four
  usage: Adding -ვე to a number takes in the whole set, as in ორივე (both) and სამივე (all three).
- id: otkhkatsiani
  ka: ოთხკაციანი
  en: for four people
  usage: Literally "four-man", though კაცი counts people of either sex here. It describes a table, a room or a tent.
- id: otkhmotsdaati
  ka: ოთხმოცდაათი
  en: ninety
  usage: Literally "four twenties and ten". Sound both ა in -დაათი.
- id: otkhmotsdatskhrameti
  ka: ოთხმოცდაცხრამეტი
  en: ninety-nine
  usage: Break it into ოთხმოც (eighty), და (and), ცხრამეტი (nineteen).
- id: otkhmotsi
  ka: ოთხმოცი
  en: eighty
  usage: Four twenties, like the French quatre-vingts. It is easily misheard as ორმოცი (forty).
- id: orasi
  ka: ორასი
  en: two hundred
  usage: Do not confuse it with ორი ათასი (two thousand). 250 is ორას ორმოცდაათი.
- id: ori
  ka: ორი
  en: two
  usage: The noun after it stays singular, as in ორი დღე (two days). To tell a waiter there are two of you, say ორნი ვართ.
  forms:
    ორ: two (before a noun in -ს, -ში, -ზე or -თან)
    ორნი: two (of us, of them)
- id: orive
  ka: ორივე
  en: both
  usage: Takes a singular noun. ორივე გზა, "both ways", is how to ask for a fare there and back.
  forms:
    ორივეს: both (as the object); for both
- id: orkatsiani
  ka: ორკაციანი
  en: for two people
  usage: From ორი (two) and კაცი (man, person). With ოთახი it is a room for two, whatever the beds.
- id: ormagi
  ka: ორმაგი
  en: double, dual
  usage: For twice the amount, as in ორმაგი ესპრესო. A double room is ორადგილიანი instead.
- id: ormotsdaati
  ka: ორმოცდაათი
  en: fifty
  usage: There is no five in it. It is ორმოცი (forty) and ათი (ten).
  forms:
    ორმოცდაათ: fifty (before a noun in -ს, -ში, -ზე or -ად)
- id: ormotsdatkhutmeti
  ka: ორმოცდათხუთმეტი
  en: fifty-five
  usage: Literally "forty and fifteen", since the fifties are counted on from forty with the teens.
- id: ormotsdakhuti
  ka: ორმოცდახუთი
  en: forty-five
  usage: Only the opening ორმ- separates it from ოცდახუთი (twenty-five), so listen for it in prices.
- id: ormotsi
  ka: ორმოცი
  en: forty; fortieth-day memorial
  usage: Literally "two twenties". On its own it also names the gathering held forty days after a death.
  forms:
    ორმოც: forty (before a noun in -ს, -ში, -ზე or -თან)
    ორმოცს: the fortieth-day memorial (as the object)
- id: orjer
  ka: ორჯერ
  en: twice
  usage: ორი plus -ჯერ (times). Twice as much is ორჯერ მეტი.
- id: otsdaati
  ka: ოცდაათი
  en: thirty
  usage: Literally "twenty and ten". The number that begins with three, სამოცი, is sixty.
- id: otsdaerti
  ka: ოცდაერთი
  en: twenty-one
  usage: ოცი drops its ი and is joined to ერთი by და (and), all written as one word.
- id: otsdaekvsi
  ka: ოცდაექვსი
  en: twenty-six
  usage: Dates after the first use the plain number, so ოცდაექვსი მაისი is 26 May, Georgia's Independence Day.
  forms:
    ოცდაექვს: twenty-six (before a noun in -ს, -ში, -ზე or -თან)
- id: otsdatertmeti
  ka: ოცდათერთმეტი
  en: thirty-one
  usage: Literally "twenty and eleven". You cannot make it by adding one to the word for thirty.
- id: otsdatkhutmeti
  ka: ოცდათხუთმეტი
  en: thirty-five
  usage: Twenty and fifteen. The closing -მეტი tells it apart from ოცდახუთი (twenty-five).
- id: otsdatskhrameti
  ka: ოცდაცხრამეტი
  en: thirty-nine
  usage: Twenty and nineteen, the last number before the count starts afresh at ორმოცი.
- id: otsdakhuti
  ka: ოცდახუთი
  en: twenty-five
  usage: Only its last part changes in a sentence, as in ოცდახუთ ლარად (for twenty-five lari).
  forms:
    ოცდახუთ: twenty-five (before a noun in -ს, -ში, -ზე or -თან)
- id: otsi
  ka: ოცი
  en: twenty
  usage: Georgian counts in twenties, so you will hear ოც inside every number from 20 to 99.
  forms:
    ოც: twenty (before a noun in -ს, -ში, -ზე or -ად)
    ოცამდე: up to twenty
- id: pirveli
  ka: პირველი
  en: first
  usage: One o'clock is პირველი საათი, "the first hour", while ერთი საათი is one hour. The other hours use plain numbers.
  forms:
    პირველ: first; one (o'clock), before a noun in -ს, -ში, -ზე or -თან
    პირველის: of one o'clock (past twelve, on the clock)
- id: protsenti
  ka: პროცენტი
  en: per cent
  usage: At a bank it also means interest, and in a restaurant it is shorthand for the service charge.
  forms:
    პროცენტია: it's (so many) per cent
- id: rva
  ka: რვა
  en: eight
  usage: One syllable. Its ა drops before -ის and -იდან, and რვის ნახევარი is half past seven, not eight.
  forms:
    რვაზე: at eight
    რვამდე: up to eight
    რვას: to eight (telling the time)
    რვიდან: from eight
    რვის: of eight (past seven, on the clock)
- id: rvaasi
  ka: რვაასი
  en: eight hundred
  usage: "რვა plus ასი, with both ა sounds kept. The final ი drops when a smaller number follows: რვაას ათი."
- id: sakmarisi
  ka: საკმარისი
  en: enough
  usage: Say საკმარისია to stop someone pouring or serving. The shorter კმარა is more abrupt.
  forms:
    საკმარისია: it's enough
    საკმარისად: enough, sufficiently
- id: samasi
  ka: სამასი
  en: three hundred
  usage: It begins like სამოცი (sixty), so listen to the end in prices. სამი ათასი is three thousand.
- id: sami
  ka: სამი
  en: three
  usage: At three o'clock is სამ საათზე, but სამის ნახევარი, "half of three", is half past two.
  forms:
    სამ: three (before a noun in -ს, -ში, -ზე or -მდე)
    სამის: of three (past two, on the clock)
    სამნი: three (of us, of them)
- id: samotsdaati
  ka: სამოცდაათი
  en: seventy
  usage: Literally "three twenties and ten". Seventy-one carries on with eleven, სამოცდათერთმეტი.
- id: samotsi
  ka: სამოცი
  en: sixty
  usage: Three (სამი) times twenty (ოცი). Do not take it for thirty, which is ოცდაათი.
- id: samjer
  ka: სამჯერ
  en: three times
  usage: In a dose the period comes first, so three times a day is დღეში სამჯერ.
- id: samjeradi
  ka: სამჯერადი
  en: done three times
  usage: The adjective from სამჯერ. At a guesthouse, სამჯერადი კვება is three meals a day.
- id: santimetri
  ka: სანტიმეტრი
  en: centimetre
  usage: Begins with "san", not "sen". On labels it is shortened to სმ.
- id: sigrdze
  ka: სიგრძე
  en: length
  usage: Made from გრძელი (long) with სი-…-ე, like სიმაღლე (height) from მაღალი.
- id: simaghle
  ka: სიმაღლე
  en: height, altitude
  usage: Made from მაღალი (tall, high), and used of people and mountains alike.
  forms:
    სიმაღლის: of height, of altitude
- id: sul
  ka: სულ
  en: in all; completely; always
  usage: With prices it gives the total, and with verbs it often means "all the time". სულ ცოტა is just a little.
- id: tona
  ka: ტონა
  en: tonne
  usage: A thousand kilos. Winemakers also give the size of a large qvevri in tonnes.
  forms:
    ტონას: tonne (as the object)
- id: gheri
  ka: ღერი
  en: stem, single stick
  usage: The counting word for long thin things such as flowers, cigarettes and matches, as in სამი ღერი ვარდი (three roses).
- id: shvidasi
  ka: შვიდასი
  en: seven hundred
  usage: Smaller numbers follow it with no "and", and it loses its -ი, so 705 is შვიდას ხუთი.
- id: shvidi
  ka: შვიდი
  en: seven
  usage: შვიდის ნახევარი, "half of seven", is half past six. Do not confuse the word with შვილი (child).
  forms:
    შვიდ: seven (before a noun in -ს, -ში, -ზე or -თან)
    შვიდის: of seven (past six, on the clock)
- id: chaeteva
  ka: ჩაეტევა
  en: it will fit in
  usage: About having enough room, with the space in -ში. For clothes that fit, use მომერგო.
  forms:
    ეტევა: fits in
    შეეტევა: it will fit inside
    ჩავეტევით: we'll fit in
- id: chvidmeti
  ka: ჩვიდმეტი
  en: seventeen
  usage: Means "ten, seven more". The თ of ათი and the შ of შვიდი have merged into ჩ.
- id: tsali
  ka: ცალი
  en: piece, single item
  usage: Follows a number when you buy by count rather than weight, as in ხუთი ცალი. Alone it means "each" in a price, and before a noun it can be one of a pair.
- id: tsameti
  ka: ცამეტი
  en: thirteen
  usage: The სამი (three) is hard to spot, because its ს has merged with the თ of ათი (ten) into ც. Do not confuse it with ცხრამეტი (nineteen).
- id: tsota
  ka: ცოტა
  en: a little; few
  usage: The noun after it stays singular. Before an adjective it softens a complaint, as in ცოტა ძვირია (it's a bit expensive).
  forms:
    ცოტამაც: even a little (as the subject)
    ცოტას: a little (as the object)
    ცოტაც: even a little
- id: tskhra
  ka: ცხრა
  en: nine
  usage: Rhymes with რვა (eight), so check which one you heard. It keeps its ა before any noun, as in ცხრა საათზე.
  forms:
    ცხრაზე: at nine
- id: tskhraasi
  ka: ცხრაასი
  en: nine hundred
  usage: ცხრა (nine) and ასი (hundred), with the ა sounded twice. Years from 1901 to 1999 begin ათას ცხრაას.
- id: tskhrameti
  ka: ცხრამეტი
  en: nineteen
  usage: Literally "nine more", that is, than ten. It returns in ოცდაცხრამეტი (39), twenty and nineteen.
- id: tsona
  ka: წონა
  en: weight
  usage: Goods sold loose are sold წონით (by weight). Excess weight is ზედმეტი წონა.
  forms:
    წონის: of weight
- id: khutasi
  ka: ხუთასი
  en: five hundred
  usage: 1,500 is ათას ხუთასი, "thousand five hundred". When buying food, ნახევარი კილო (half a kilo) is more usual than ხუთასი გრამი.
- id: khuti
  ka: ხუთი
  en: five
  usage: Drops its ი before a noun in -ს, -ში, -ზე or -თან, but not in -ის or -ით. In telling the time, ხუთის refers to the hour between four and five.
  forms:
    ხუთ: five (before a noun in -ს, -ში, -ზე, -ად or -მდე)
    ხუთის: of five (past four, on the clock)
