- id: amitsonet
  ka: ამიწონეთ
  en: weigh for me (polite)
  usage: The usual way to ask for loose goods at a market. Say the amount, then the goods, then this word.
  forms:
    აგიწონიან: they'll weigh it for you
    აგიწონოთ: shall I weigh for you
    ავწონო: shall I weigh
    ამიწონით: will you weigh for me
- id: angarishi
  ka: ანგარიში
  en: bill; account; score
  usage: The basic sense is a reckoning. That makes it the bill in a restaurant, an account at a bank or on a phone, and the score at a match.
  forms:
    ანგარიშზე: on, in the account
    ანგარიშია: is the score
    ანგარიშიდან: from the account
    ანგარიშის: of the account
    ანგარიშს: bill, account (as the object)
    ანგარიშში: in, on the bill
- id: aktsia
  ka: აქცია
  en: special offer
  usage: In a shop window it announces a promotion. In the news the same word is a protest rally or a company share.
  forms:
    აქციაა: there's a special offer
- id: bazari
  ka: ბაზარი
  en: market
  usage: Loses its second ა in ბაზრის and ბაზრამდე, but keeps it in ბაზარში and ბაზართან.
  forms:
    ბაზართან: at, by the market
    ბაზრამდე: as far as the market
    ბაზრისკენ: towards the market
- id: banki
  ka: ბანკი
  en: bank
  usage: Use ბანკში for both "at the bank" and "to the bank". The bank of a river is ნაპირი.
  forms:
    ბანკთან: by the bank
    ბანკის: of the bank
    ბანკს: bank (as the object)
    ბანკში: in, to the bank
- id: bankomati
  ka: ბანკომატი
  en: cash machine, ATM
  usage: The machine that gives out cash. The street terminals for paying bills and topping up are called აპარატი.
  forms:
    ბანკომატთან: at, by a cash machine
    ბანკომატით: using a cash machine
    ბანკომატმა: cash machine (as the doer of a past action)
- id: barati
  ka: ბარათი
  en: card
  usage: Covers bank, travel and SIM cards, and a postcard is ღია ბარათი, "open card". Playing cards are კარტი.
  forms:
    ბარათები: cards
    ბარათებს: cards (as the object)
    ბარათზე: on, onto the card
    ბარათიდან: from the card
    ბარათით: by card; with a card
    ბარათის: of the card
    ბარათისთვის: for a card
    ბარათს: card (as the object)
- id: brunva
  ka: ბრუნვა
  en: turnover
  usage: Literally "turning". In a language lesson the same word means a grammatical case.
- id: gadavikhado
  ka: გადავიხადო
  en: shall I pay; (that) I pay
  usage: The means of payment takes -ით, as in ბარათით. Georgians also "pay" thanks, and the same verb is used for holding a wedding or a memorial meal.
  forms:
    გადაგიხადოთ: that I or we pay, repay you; give you (thanks)
    გადავიხადე: I paid
    გადავიხადოთ: that we pay
    გადაიხადოთ: that you pay (polite)
    გადაგიხდით: I'll or we'll pay you
    გადავიხდი: I'll pay
    გადავიხდით: we'll pay
    გადაიხდით: you'll pay (polite)
    გადამიხდია: I have paid
    გადაუხდით: you'll pay him or her (polite)
    გიხდიან: they pay you
    ვიხდი: I'm paying
    ვიხდით: we're holding (an occasion); we pay
    უხდის: pays him or her
    გადახდა: payment; paying
    გადახდის: of payment
    გადახდილი: paid
    გადასახდელი: to be paid
    გადასახდელია: it has to be paid
- id: gadaritskhva
  ka: გადარიცხვა
  en: transfer (of money)
  usage: Moving money from one account to another. Paying into an account or topping up is ჩარიცხვა.
- id: gadasakhadi
  ka: გადასახადი
  en: bill; fee; tax
  usage: Any regular charge, from income tax to the gas bill. The bill in a restaurant is ანგარიში.
  forms:
    გადასახადები: taxes, bills
    გადასახადის: of the bill
- id: gadatsvla
  ka: გადაცვლა
  en: exchange, exchanging
  usage: For trading money or goods, with what you want in return taking -ში, as in ლარში (into lari). Breaking a note is დახურდავება.
  forms:
    გადავცვალო: (can) I change, exchange
    ცვლით: you're changing (polite)
- id: gadmogiritskhot
  ka: გადმოგირიცხოთ
  en: (may I) transfer to you
  usage: Offers payment by bank transfer when you have no cash. "To you" is the გ inside the verb, so no pronoun is needed.
- id: gaviqot
  ka: გავიყოთ
  en: let's split, share
  usage: Here -ი- shows that you divide it among yourselves. It works for a bill, a fare or a dish.
  forms:
    გავიყოფთ: we'll share
- id: gamitarebt
  ka: გამიტარებთ
  en: you'll tap, swipe for me
  usage: A card or a barcode is "passed through" in Georgian, even when it only touches the reader.
  forms:
    გატარდა: it went through
    გატარებული: scanned, put through
- id: gamikhviet
  ka: გამიხვიეთ
  en: wrap it for me (polite)
  usage: The wrapping takes -ში, as in ქაღალდში (in paper). For gift wrapping, say შემიფუთეთ.
- id: gamovitsero
  ka: გამოვიწერო
  en: that I order
  usage: For sending away for goods, and also for subscribing. Ordering in a restaurant is შევუკვეთო.
- id: gamotana
  ka: გამოტანა
  en: withdrawal, taking out
  usage: "Literally bringing out. It is the everyday word for getting cash from a machine, with the money in -ის: ფულის გამოტანა."
- id: ganaghdeba
  ka: განაღდება
  en: cash withdrawal, cashing
  usage: Built on ნაღდი (cash) and seen on cash machine screens. In speech people say ფულის გამოტანა.
- id: garantia
  ka: გარანტია
  en: warranty, guarantee
  usage: A product "has" one rather than being under it, so ask გარანტია აქვს?
  forms:
    გარანტიას: guarantee (as the object)
- id: davalianeba
  ka: დავალიანება
  en: arrears, unpaid balance
  usage: The official word on bills and payment machines, built on ვალი, debt.
- id: damebloka
  ka: დამებლოკა
  en: mine got blocked
  usage: The -მე- shows that it happened to you, so the card or phone needs no "my". To have one blocked, say გთხოვთ, დაბლოკოთ.
  forms:
    დაბლოკოთ: (that) you block (polite)
- id: dameritskha
  ka: დამერიცხა
  en: I was charged
  usage: Said of a bill, fine or interest added to your account. The sum is the subject of the verb.
  forms:
    დაგერიცხათ: you've been charged (polite)
- id: damiklebt
  ka: დამიკლებთ
  en: you'll reduce for me (polite)
  usage: The usual verb for haggling, with no need to mention the price. The amount taken off ends in -ს.
  forms:
    დაგიკლებთ: I'll reduce for you (polite)
- id: damikhurdavebt
  ka: დამიხურდავებთ
  en: will you break (a note)
  usage: From ხურდა (small change). Changing one currency for another is გადაცვლა.
- id: dajdeba
  ka: დაჯდება
  en: it will cost
  usage: Literally "it will sit". Used for what a job or a trip will come to, while a marked price is asked with რა ღირს.
  forms:
    დამიჯდება: it will cost me
- id: depoziti
  ka: დეპოზიტი
  en: deposit
  usage: Money held against damage to a flat or a hire car, or saved in a bank. A down payment to secure a deal is ბე.
  forms:
    დეპოზიტს: deposit (as the object)
- id: dolari
  ka: დოლარი
  en: dollar
  usage: "Keeps its ა before endings: დოლარის. Rents and property prices are often quoted in dollars."
  forms:
    დოლარის: of dollars
    დოლარში: in dollars
- id: evro
  ka: ევრო
  en: euro
  usage: Starts with "ev", not "yoo". To name the currency you are paying in, add -ში.
  forms:
    ევროს: of euros
    ევროში: in euros
- id: etiketi
  ka: ეტიკეტი
  en: label
  usage: The label on a bottle or packet, where ingredients follow the word შემადგენლობა. It also means etiquette.
- id: vali
  ka: ვალი
  en: debt
  usage: Also a moral duty. თქვენთან ვალში ვარ, I'm in your debt, is a warm way of thanking someone.
  forms:
    ვალში: in debt
    ვალია: it's a debt
- id: valuta
  ka: ვალუტა
  en: currency
  usage: On its own it often means foreign money. Exchange booths are marked ვალუტის გადაცვლა.
  forms:
    ვალუტაში: in a currency
    ვალუტის: of currency
- id: viqido
  ka: ვიყიდო
  en: (can) I buy
  usage: "Name the thing and add სად ვიყიდო to ask where it is sold. Buying and selling share a root: ვიყიდი is \"I'll buy\", but ვყიდი is \"I'm selling\"."
  forms:
    ვიყიდე: I bought
    იყიდეთ: you bought; buy (polite)
    იყიდოთ: (must) you buy (polite)
    მიყიდია: I have bought
    ყიდვა: buying; we buy (on a rate board)
- id: vishovot
  ka: ვიშოვოთ
  en: (can) we get hold of
  usage: For obtaining something that takes a search. Finding what was lost is ვიპოვოთ.
  forms:
    იშოვით: you'll find, get hold of (polite)
- id: tankha
  ka: თანხა
  en: sum, money
  usage: The word that banks, tills and cash machines use for a particular amount. Money in general is ფული.
  forms:
    თანხაა: it's a sum, charge
    თანხის: of money
- id: tetri-coin
  ka: თეთრი
  en: tetri
  usage: A hundredth of a lari, spelt just like the word for white. It stays singular after a number.
- id: iapi
  ka: იაფი
  en: cheap
  usage: '"Cheaper" is უფრო იაფი and "cheapest" is ყველაზე იაფი. With verbs of buying and selling, use იაფად.'
  forms:
    იაფად: cheaply
    იაფია: it's cheap
- id: iqideba
  ka: იყიდება
  en: for sale; is sold
  usage: Seen on houses and cars. On an exchange board გაყიდვა is the rate at which the office sells you foreign money.
  forms:
    გაყიდვა: selling; we sell (on a rate board)
    ვყიდი: I'm selling
    ყიდით: you sell (polite)
    გაყიდული: sold
    გაყიდულია: it's sold
    გასაყიდი: for sale, meant for selling
- id: kalata
  ka: კალათა
  en: basket
  usage: The same in a supermarket, a vineyard and an online shop. It gives კალათბურთი, basketball.
  forms:
    კალათას: basket (as the object)
    კალათაში: in the basket
- id: kalkulatori
  ka: კალკულატორი
  en: calculator
  usage: Market sellers often type the price on one for you to read. To ask for that, say კალკულატორზე მაჩვენეთ.
  forms:
    კალკულატორზე: on the calculator
- id: klienti
  ka: კლიენტი
  en: customer, client
  usage: Used by banks, cafés and tradespeople alike. A buyer in a shop is also a მყიდველი.
  forms:
    კლიენტები: clients
    კლიენტებისთვისაა: it's for customers
- id: kolopi
  ka: კოლოფი
  en: box, packet
  usage: A small one, for tablets, matches or cigarettes. A large box or crate is ყუთი.
- id: kupiura
  ka: კუპიურა
  en: banknote
  usage: Small notes are წვრილი, "thin", and large ones მსხვილი, "thick".
  forms:
    კუპიურას: banknote (as the object)
    კუპიურებით: in banknotes
    კუპიურებს: banknotes (as the object)
- id: kursi
  ka: კურსი
  en: exchange rate; course, year
  usage: Rate boards show ყიდვა, buying, and გაყიდვა, selling. Among students the word means a year at university.
  forms:
    კურსია: the rate is
    კურსით: at the rate
    კურსზე: in a year (of university)
- id: lari
  ka: ლარი
  en: lari
  usage: Georgia's currency, made up of a hundred tetri. It stays singular after numbers and never loses its ა.
  forms:
    ლარად: for (so many) lari
    ლარია: it's (so many) lari
    ლარის: of lari, lari's worth
    ლარს: lari (as the object)
    ლარში: in lari
    ლარშია: it's in lari
- id: maghazia
  ka: მაღაზია
  en: shop
  usage: It never means a magazine, which is ჟურნალი. What it sells goes first with -ის, as in წიგნის მაღაზია (bookshop).
  forms:
    მაღაზიასთან: by, at the shop
    მაღაზიაში: in the shop
    მაღაზიის: of the shop
- id: meoradi
  ka: მეორადი
  en: second-hand
  usage: From მეორე (second). The plural მეორადები is the casual name for second-hand clothes shops.
- id: mitana
  ka: მიტანა
  en: delivery
  usage: Literally taking something there. Shops and restaurants advertise it as ადგილზე მიტანა.
- id: momsakhureba
  ka: მომსახურება
  en: service
  usage: On a restaurant bill this line is the service charge. A church service is წირვა.
  forms:
    მომსახურების: of, for service
- id: moneta
  ka: მონეტა
  en: coin
  usage: In everyday speech coins are more often lumped together as ხურდა (change).
  forms:
    მონეტებს: coins (as the object)
- id: naghdi
  ka: ნაღდი
  en: cash
  usage: Short for ნაღდი ფული. In casual speech it also means genuine or dependable.
  forms:
    ნაღდით: in cash
    ნაღდს: cash (as the object)
- id: parki-bag
  ka: პარკი
  en: bag, plastic bag
  usage: What a cashier offers with პარკი გნებავთ? It is spelt just like the word for a park.
  forms:
    პარკები: bags
    პარკში: in a bag
- id: pin-kodi
  ka: პინ-კოდი
  en: PIN
  usage: A cashier may shorten it to პინი or კოდი. The prompt on the screen is შეიყვანეთ (enter).
- id: rekvizitebi
  ka: რეკვიზიტები
  en: bank details
  usage: "Plural in this sense. It covers all that a sender needs: the holder's name, account number and bank code."
- id: sabanko
  ka: საბანკო
  en: bank, banking
  usage: Goes before a noun, as in საბანკო ბარათი (bank card) and საბანკო ანგარიში (bank account).
- id: sagadasakhado
  ka: საგადასახადო
  en: tax (of offices, papers)
  usage: An adjective from გადასახადი (tax). Said alone, it often means the tax office.
- id: sakomisio
  ka: საკომისიო
  en: commission, fee
  usage: What a bank, exchange office or payment machine adds. Look for საკომისიოს გარეშე, without commission.
  forms:
    საკომისიოს: commission (as the object)
- id: sakredito
  ka: საკრედიტო
  en: credit (before a noun)
  usage: Built on კრედიტი, a loan. At a till, ბარათი alone covers both credit and debit cards.
- id: salaro
  ka: სალარო
  en: till, ticket office
  usage: Wherever you pay, in a shop, station, bank or theatre. The cashier is მოლარე.
  forms:
    სალაროსთან: at, to the till
    სალაროში: at the ticket office
- id: sasachukred
  ka: სასაჩუქრედ
  en: as a gift
  usage: From საჩუქარი, present. Tell a shop assistant სასაჩუქრედ მინდა when you are buying for someone else.
- id: sastsori
  ka: სასწორი
  en: scales
  usage: Singular in Georgian, whether for fruit or luggage. It is also the star sign Libra.
  forms:
    სასწორზე: on the scales
- id: sapasuri
  ka: საფასური
  en: fee, charge
  usage: A formal word for what a service costs. Goods have a ფასი, and a tax or utility bill is გადასახადი.
- id: sapule
  ka: საფულე
  en: wallet, purse
  usage: ფული (money) inside the frame სა-…-ე, which names a thing by what it is for.
- id: sigareti
  ka: სიგარეტი
  en: cigarette
  usage: The singular also stands for cigarettes in general. "I don't smoke" is არ ვეწევი.
  forms:
    სიგარეტის: of cigarettes
- id: supermarketi
  ka: სუპერმარკეტი
  en: supermarket
  usage: A smaller grocery is just a მარკეტი. A market with stalls is ბაზარი.
- id: skhvaoba
  ka: სხვაობა
  en: difference
  usage: Chiefly a gap between amounts, such as prices or ages. A difference in kind is usually განსხვავება.
  forms:
    სხვაობას: the difference (as the object)
- id: terminali
  ka: ტერმინალი
  en: card machine; terminal
  usage: At a till it means the card reader, and at an airport the building. A cash machine is ბანკომატი.
- id: urika
  ka: ურიკა
  en: trolley
  usage: Used for luggage trolleys, supermarket trolleys and handcarts. A pushchair is ეტლი.
  forms:
    ურიკები: trolleys
- id: upaso
  ka: უფასო
  en: free of charge
  usage: Literally "without a price". A free seat or free time is თავისუფალი.
  forms:
    უფასოა: it's free
    უფასოდ: for free
- id: pasdakleba
  ka: ფასდაკლება
  en: discount
  usage: ფასი joined to დაკლება, lessening. In a shop window it announces a sale.
- id: pasi
  ka: ფასი
  en: price
  usage: 'What is included "goes into the price", ფასში შედის. To ask a price, people use a verb instead: რა ღირს?'
  forms:
    ფასად: at the price
    ფასზე: on the price
    ფასია: it's the price
    ფასში: in the price
- id: pasiani
  ka: ფასიანი
  en: paid, charged for
  usage: Literally "having a price", the opposite of უფასო. It does not mean expensive, which is ძვირი.
  forms:
    ფასიანია: there's a charge for it
- id: piliali
  ka: ფილიალი
  en: branch
  usage: Of a bank, shop or clinic. The branch of a tree is ტოტი.
  forms:
    ფილიალშია: it's at the branch
- id: pirma
  ka: ფირმა
  en: brand; firm
  usage: 'To ask the make of something, Georgians ask which firm it is "of": რომელი ფირმის.'
  forms:
    ფირმის: of the brand
- id: puli
  ka: ფული
  en: money
  usage: Cash is ნაღდი ფული and small change is ხურდა. Keep it apart from პური (bread), which has the sharp პ and an რ.
  forms:
    ფულის: of money
    ფულს: money (as the object)
    ფულით: with money
- id: punti
  ka: ფუნტი
  en: pound (sterling)
  usage: Banks also use the formal name გირვანქა სტერლინგი.
  forms:
    ფუნტს: pounds (as the object)
- id: kvitari
  ka: ქვითარი
  en: receipt; utility bill
  usage: An official slip from a bank, an office or a utility company. The receipt from a shop till is ჩეკი.
- id: kiraoba
  ka: ქირაობა
  en: hiring, renting
  usage: What the customer does; the owner's side is გაქირავება. Before ქირაობა the thing hired takes -ის (მანქანის ქირაობა), but a hired car is ნაქირავები მანქანა.
  forms:
    ნაქირავები: rented, hired
    ნაქირავებია: it's rented
- id: ghirs
  ka: ღირს
  en: it costs; it's worth
  usage: The usual question is რა ღირს, with "what" where English has "how much". არ ღირს means "it isn't worth it".
  forms:
    ეღირება: it will cost
- id: shekveta
  ka: შეკვეთა
  en: order, ordering
  usage: Used for restaurant orders, deliveries and taxi bookings. Before მინდა it means "to order".
  forms:
    შეკვეთაა: it's an order
    შეკვეთას: order (as the object)
- id: shemiputet
  ka: შემიფუთეთ
  en: wrap it for me (polite)
  usage: The -მი- in the middle means "for me". Put სასაჩუქრედ before it to ask for gift wrapping.
  forms:
    შეგიფუთოთ: shall I wrap it for you
    შეფუთეთ: pack it; wrap it (polite)
- id: shemosavali
  ka: შემოსავალი
  en: income; revenue
  usage: Literally "what comes in". The tax authority is შემოსავლების სამსახური, the Revenue Service.
  forms:
    შემოსავლების: of revenues
    შემოსავლის: of income
- id: shemotanili
  ka: შემოტანილი
  en: imported
  usage: Literally "brought in". At the market its opposite is ადგილობრივი, local.
- id: chagitvlit
  ka: ჩაგითვლით
  en: we'll count, charge you (polite)
  usage: Literally "count in for you". After არ it tells you that an item is being left off the bill.
  forms:
    ჩათვლილი: counted, included
- id: chamiritskhet
  ka: ჩამირიცხეთ
  en: top up for me (polite)
  usage: For putting money on a phone, travel card or account, which takes -ზე; the street machine for it is ჩასარიცხი აპარატი. The same verb enrols a child in a school.
  forms:
    ირიცხება: it gets paid in
    ჩაგირიცხეთ: I've paid it into your account
    ჩაგირიცხოთ: (shall I) put on for you
    ჩავრიცხე: I topped up, paid in
    ჩაირიცხა: it was paid in
    ჩამერიცხება: it will reach my account
    ჩამრიცხვია: it has reached my account
    ჩარიცხეთ: top up, pay in (polite)
    ჩარიცხვა: top-up, paying in; enrolment
    ჩარიცხვაში: with topping up
    ჩასარიცხი: for topping up
- id: chamiqlapa
  ka: ჩამიყლაპა
  en: it swallowed mine
  usage: Georgian cash machines swallow cards just as English ones do. The machine takes -მა (ბანკომატმა), and -მი- shows that the card was yours.
- id: chamomechra
  ka: ჩამომეჭრა
  en: I was charged
  usage: Literally "it was cut off from me". The card or account takes -დან.
- id: cheki
  ka: ჩეკი
  en: receipt
  usage: The slip that you get after paying. The bill that you ask for in a restaurant is ანგარიში.
- id: dzviri
  ka: ძვირი
  en: expensive
  usage: Its opposite is იაფი. With ღირს (it costs) you will hear both ძვირი and ძვირად.
  forms:
    ძვირია: it's expensive
- id: tsili
  ka: წილი
  en: share
  usage: Your part of a bill or a business. The longer ნაწილი is a part of anything, including a spare part.
  forms:
    წილს: share (as the object)
- id: tsuni
  ka: წუნი
  en: defect; fault
  usage: A flaw in goods or workmanship. To return something, say წუნი აქვს, "it has a defect".
- id: kharji
  ka: ხარჯი
  en: cost; expense
  usage: Money that you spend, whereas ფასი is the price asked. ჩემი ხარჯით means "at my own expense".
  forms:
    ხარჯებისთვის: for expenses
- id: khurda
  ka: ხურდა
  en: change; coins
  usage: Both small money and the money you get back. A cashier asking ხურდა ხომ არ გაქვთ wants something smaller.
  forms:
    ხურდას: change (as the object)
    ხურდით: with coins
