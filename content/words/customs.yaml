- id: agikhdes
  ka: აგიხდეს
  en: may it come true (familiar)
  usage: A birthday and New Year wish about dreams, in which გი means "for you". The polite form is აგიხდეთ.
- id: alaverdi
  ka: ალავერდი
  en: alaverdi (passing the toast)
  usage: An invitation to a guest to speak next on the same toast, with the guest taking -თან. It is also the name of a cathedral in Kakheti.
  forms:
    ალავერდს: alaverdi (as the object)
- id: alilo
  ka: ალილო
  en: Alilo (Christmas procession)
  usage: Held on 7 January, when costumed carol singers collect gifts for charity. It is also the name of their carol.
- id: amin
  ka: ამინ
  en: amen
  usage: Heard at the table as well as in church, in answer to a blessing or a heartfelt wish.
- id: angelozi
  ka: ანგელოზი
  en: angel
  usage: ანგელოზის დღე, "angel's day", is the feast of the saint whose name you bear.
  forms:
    ანგელოზის: angel's
- id: aghdgoma
  ka: აღდგომა
  en: Easter
  usage: Literally "rising". Georgia keeps the Orthodox date, which often falls later than the Western one.
  forms:
    აღდგომას: Easter (as the object)
- id: aghnishnavt
  ka: აღნიშნავთ
  en: you celebrate (polite)
  usage: Literally "you mark", from ნიშანი (sign). In formal speech it also means pointing something out.
  forms:
    აღნიშნავ: you celebrate (familiar)
- id: aghsdga
  ka: აღსდგა
  en: he is risen
  usage: The traditional spelling in the Easter greeting; the modern standard one is აღდგა. The reply begins with ჭეშმარიტად (truly).
- id: atskhonos
  ka: აცხონოს
  en: may (God) rest their soul
  usage: ღმერთმა აცხონოს is often said when someone who has died is mentioned, and in answer to the toast to the departed.
- id: baraka
  ka: ბარაქა
  en: plenty, abundance
  usage: The blessing of a home where food and goods never run out. It is wished on hosts, tables and harvests.
- id: barakiani
  ka: ბარაქიანი
  en: plentiful
  usage: ბარაქა (plenty) with -იანი, "having". Said of a harvest, a table or a year.
  forms:
    ბარაქიან: plentiful (before a noun in -ს, -ში, -ზე or -თან)
- id: bedoba
  ka: ბედობა
  en: Bedoba, day of luck
  usage: The second of January, named from ბედი (fate). How you spend it is said to set the pattern for the year.
  forms:
    ბედობაა: it's Bedoba
- id: bzoba
  ka: ბზობა
  en: Palm Sunday
  usage: Named after ბზა, the box tree, whose sprigs are blessed in church in place of palms.
  forms:
    ბზობაა: it's Palm Sunday
- id: gavikhsenot
  ka: გავიხსენოთ
  en: let us remember
  usage: For calling someone to mind on purpose. It is the usual verb in toasts to those who have died.
  forms:
    გავიხსენო: that I remember
    გაიხსენეთ: you remembered (polite)
- id: gamagrdit
  ka: გამაგრდით
  en: stay strong (polite)
  usage: Literally "become firm", from მაგარი. Said to the bereaved and to anyone facing hard news.
- id: gamosveneba
  ka: გამოსვენება
  en: funeral procession
  usage: The carrying of the coffin out of the home or church. Funeral notices give this time, so arrive before it.
- id: gamravldit
  ka: გამრავლდით
  en: may your family grow
  usage: Literally "multiply", from მრავალი (many). It is a blessing for newlyweds and young families.
  forms:
    გამრავლოთ: may (God) make your family grow
- id: gardaitsvala
  ka: გარდაიცვალა
  en: passed away
  usage: The respectful word for a person's death; მოკვდა is blunt. For a loss in your own family, say გარდამეცვალა.
  forms:
    გარდამეცვალა: has died (someone of mine)
- id: gardatsvlili
  ka: გარდაცვლილი
  en: deceased, departed
  usage: Serves as a noun too. The toast in memory of the dead names them in the plural.
  forms:
    გარდაცვლილები: those who have died
- id: gaumarjos
  ka: გაუმარჯოს
  en: cheers, here's to
  usage: Literally a wish for victory. Whoever or whatever you drink to ends in -ს, as in საქართველოს გაუმარჯოს.
  forms:
    გაგვიმარჯოს: here's to us
    გაგიმარჯოთ: here's to you (polite or plural)
    გაგიმარჯოს: here's to you (familiar); hello (in reply)
- id: gaudzekhit
  ka: გაუძეხით
  en: you led (polite)
  usage: What is led takes -ს. It is the usual verb for what a toastmaster does with the table, სუფრას.
- id: gatsotskhlot
  ka: გაცოცხლოთ
  en: may (God) keep you alive (polite)
  usage: A blessing with ღმერთმა (God) as its subject. To a friend or a child it is გაცოცხლოს.
- id: gepatizhebit
  ka: გეპატიჟებით
  en: I, we invite you (polite)
  usage: Inviting someone to a café or restaurant implies that you will pay, so the verb also means "it's my treat".
  forms:
    გეპატიჟები: I'm inviting you (familiar)
    გპატიჟებთ: I'm treating, inviting you (polite)
    დაგპატიჟო: that I invite, treat you (familiar)
    დამპატიჟეთ: invite me (polite)
    დაგპატიჟოთ: that I invite, treat you (polite)
- id: gvestumret
  ka: გვესტუმრეთ
  en: visit us (polite)
  usage: Literally "be a guest to us", from სტუმარი. An invitation from one person is მესტუმრეთ.
  forms:
    გესტუმრებით: I'll visit you
    გვესტუმროთ: (that) you visit us
- id: gvilamazebt
  ka: გვილამაზებთ
  en: you make beautiful for us
  usage: Built on ლამაზი, with გვი- meaning "for us". It is a stock compliment in the toast to women.
- id: giorgoba
  ka: გიორგობა
  en: St George's Day
  usage: Celebrated on 23 November and again on 6 May. Here -ობა makes a feast day out of the name გიორგი.
  forms:
    გიორგობაა: it's St George's Day
    გიორგობას: St George's Day (in a greeting)
- id: gparavdes
  ka: გფარავდეს
  en: may (God) protect you (familiar)
  usage: A blessing that literally asks God or a saint to cover you. To several people, or to be polite, say გფარავდეთ.
  forms:
    გვფარავდეს: may he or she protect us
- id: gtsams
  ka: გწამს
  en: you believe in (familiar)
  usage: For faith, with what you believe in often ending in -ის, as in ღმერთის. Believing what someone says is გჯერა.
- id: gtsqalobdet
  ka: გწყალობდეთ
  en: may (God) be good to you
  usage: An old-style blessing on the listeners, related to წყალობა (mercy). The first visitor of the New Year says it in a rhyme at the door.
- id: daglotsot
  ka: დაგლოცოთ
  en: bless you (polite)
  usage: After ღმერთმა it means "may God bless you", and after მინდა "I want to bless you". At a feast, to bless someone is to toast them.
  forms:
    დაგელოცოთ: may yours be blessed (polite)
    დაგვლოცოთ: that you bless us (polite)
    დაგლოცავთ: I'll bless you, toast you (polite)
    დალოცოს: may he bless
    დამლოცეთ: bless me (polite)
- id: daestsari
  ka: დაესწარი
  en: attend, live to see (familiar)
  usage: The event takes -ს. მრავალს დაესწარი, "be present at many", is the set wish on birthdays and feast days.
  forms:
    დაესწარით: attend, live to see (polite)
    დავესწრო: (may I) attend
- id: davinishnet
  ka: დავინიშნეთ
  en: we got engaged
  usage: Speaking for yourself, say დავინიშნე. The celebration is the ნიშნობა.
- id: dakrdzalva
  ka: დაკრძალვა
  en: funeral, burial
  usage: The burial itself. Condolences are paid in the days before it, at the პანაშვიდი.
  forms:
    დაკრძალვაზე: to, at the funeral
- id: damadzalebt
  ka: დამაძალებთ
  en: you'll press me (polite)
  usage: From ძალა (force). ნუ დამაძალებთ asks a host to stop urging food or drink on you.
  forms:
    დაგაძალებთ: I'll press you, insist
- id: damiberdi
  ka: დამიბერდი
  en: grow old for me (familiar)
  usage: "Said at New Year while giving someone a sweet: ასე ტკბილად დამიბერდი. The -მი- (for me) adds affection."
- id: danatovari
  ka: დანატოვარი
  en: those left behind, legacy
  usage: From დატოვება (leaving). The toast to the dead is often followed by one to the family they left.
  forms:
    დანატოვარს: to those left behind
- id: dakortsineba
  ka: დაქორწინება
  en: getting married
  usage: A neutral word for either partner or the couple. In everyday speech a man "brings a wife" (ცოლი მოჰყავს), while for a woman the verb is თხოვდება.
  forms:
    დაქორწინებას: getting married (as the object)
- id: daghupuli
  ka: დაღუპული
  en: fallen, killed
  usage: For someone who perished in a war or an accident. The general respectful word for the dead is გარდაცვლილი.
  forms:
    დაღუპულები: the fallen; those who died
- id: dghegrdzeloba
  ka: დღეგრძელობა
  en: long life
  usage: Literally "day-longness", from დღე and გრძელი. It is wished in toasts and on birthdays.
  forms:
    დღეგრძელობას: long life (as the object)
- id: dgheoba
  ka: დღეობა
  en: feast day; name day
  usage: The yearly festival of a village or its church. It is also used of a person's name day or birthday party.
- id: dghesastsauli
  ka: დღესასწაული
  en: holiday; feast day
  usage: A religious or national celebration. A holiday from work is შვებულება.
  forms:
    დღესასწაულია: it's a feast day
- id: eklesia
  ka: ეკლესია
  en: church
  usage: Both the building and the institution. A large church or cathedral is often called ტაძარი.
  forms:
    ეკლესიაშია: it's in a church
    ეკლესიის: of the church
- id: endro
  ka: ენდრო
  en: madder root
  usage: Sold in bundles before Easter for dyeing eggs red.
  forms:
    ენდროთი: with madder root
- id: etses
  ka: ეცეს
  en: may it fall on
  usage: Heard in თვალი არ ეცეს, "may the eye not fall on them", which is added after praising a child to keep off bad luck.
- id: vadghegrdzelot
  ka: ვადღეგრძელოთ
  en: let's drink to
  usage: Literally "let's make long of days", so it is for toasting the living.
- id: vakhtanguri
  ka: ვახტანგური
  en: vakhtanguri (drinking with linked arms)
  usage: Two people link arms and drain their glasses as a sign of friendship. The word is made from the name Vakhtang.
  forms:
    ვახტანგურს: vakhtanguri (as the object)
- id: vikeipet
  ka: ვიქეიფეთ
  en: we feasted
  usage: From ქეიფი, a long merry meal with wine, toasts and often singing.
- id: vnatlavt
  ka: ვნათლავთ
  en: we're christening
  usage: Parents and godparents are said to christen a child, not only the priest, so მოვნათლავ means "I'll be the godparent".
  forms:
    მოვნათლავ: I'll christen, be godparent to
- id: vuertdebi
  ka: ვუერთდები
  en: I join in
  usage: Built on ერთი (one). Guests say it to add their voice to a toast, which takes -ს.
- id: zeimi
  ka: ზეიმი
  en: celebration
  usage: At a kindergarten or school it is the show that the children put on for their parents.
- id: taiguli
  ka: თაიგული
  en: bouquet
  usage: Florists "tie" one, so you ask with შემიკარით. For a present, choose an odd number of stems.
- id: tamada
  ka: თამადა
  en: toastmaster, tamada
  usage: Leads a feast and proposes each toast. The others speak and drink only after the tamada has.
  forms:
    თამადამ: the toastmaster (as past-tense subject)
    თამადას: to the toastmaster
    თამადის: the toastmaster's
- id: tbilisoba
  ka: თბილისობა
  en: Tbilisoba (Tbilisi's city festival)
  usage: Held in autumn, with music, food and wine in the streets. Many local feasts are named with -ობა.
  forms:
    თბილისობაზე: at, to Tbilisoba
    თბილისობას: Tbilisoba (as the object)
- id: tovlis-babua
  ka: თოვლის ბაბუა
  en: Father Christmas
  usage: Literally "snow grandfather". He brings his presents at New Year rather than at Christmas.
- id: iubilari
  ka: იუბილარი
  en: person being celebrated
  usage: From იუბილე, anniversary, but used in toasts for anyone whose birthday it is.
  forms:
    იუბილარს: to the birthday boy or girl
- id: itsotskhlon
  ka: იცოცხლონ
  en: may they live
  usage: Said in toasts with დიდხანს (for a long time). It is about being alive, while ცხოვრობენ is about where people live.
- id: krdzalaven
  ka: კრძალავენ
  en: they bury
  usage: A respectful verb for laying a person to rest. In other contexts the same form means "they forbid".
- id: lotsva
  ka: ლოცვა
  en: prayer
  usage: Also a service of prayers, such as საღამოს ლოცვა in the evening. The liturgy is წირვა.
  forms:
    ლოცვას: prayer, service (as the object)
- id: lkhini
  ka: ლხინი
  en: celebration, merry feast
  usage: Paired with its opposite in ჭირსა და ლხინში, "in sorrow and in joy".
  forms:
    ლხინში: at a celebration, in happy times
- id: martlmadidebeli
  ka: მართლმადიდებელი
  en: Orthodox Christian
  usage: Literally "rightly glorifying". It describes both a believer and the Church to which most Georgians belong.
- id: mariamoba
  ka: მარიამობა
  en: St Mary's Day
  usage: The feast of the Dormition, kept on 28 August after a two-week fast. Women named Mariam are congratulated on it.
  forms:
    მარიამობას: St Mary's Day (in a greeting)
- id: markhva
  ka: მარხვა
  en: fast, fasting
  usage: An Orthodox fast means going without meat, eggs and dairy. Food fit for it is called სამარხვო.
  forms:
    მარხვაზე: on a fast, fasting
    მარხვას: fast (as the object)
- id: maspindzeli
  ka: მასპინძელი
  en: host
  usage: A man or a woman, and the counterpart of სტუმარი, guest. The ე drops in the plural, მასპინძლები.
  forms:
    მასპინძელს: to the host
    მასპინძლებო: hosts (addressing them)
- id: maspindzloba
  ka: მასპინძლობა
  en: hosting, hospitality
  usage: What a host does for you on one occasion. Hospitality as a trait is სტუმართმოყვარეობა.
  forms:
    მასპინძლობისთვის: for the hospitality
- id: mekvle
  ka: მეკვლე
  en: first-footer
  usage: The first person over the threshold at New Year, who brings sweets and the year's luck. From კვალი, footprint.
- id: mecheti
  ka: მეჩეთი
  en: mosque
  usage: Tbilisi's stands just above the sulphur baths, and Sunni and Shia Muslims both pray in it.
- id: mejvare
  ka: მეჯვარე
  en: best man; maid of honour
  usage: From ჯვარი (cross), and used for either sex. Bride and groom each have one, who often becomes godparent to their child.
- id: mivagot
  ka: მივაგოთ
  en: let's pay (respect)
  usage: A solemn word, mostly heard in პატივი მივაგოთ, "let us honour". Those honoured take -ს.
- id: mivachakhunot
  ka: მივაჭახუნოთ
  en: let's clink glasses
  usage: From ჭახუნი, a word that imitates a clink or bang. The glasses need not be mentioned.
  forms:
    აჭახუნებენ: they clink
- id: mitsvalebuli
  ka: მიცვალებული
  en: departed, deceased person
  usage: The respectful word, used at funerals and in toasts. მკვდარი (dead) sounds harsh about someone's relative.
  forms:
    მიცვალებულების: of the departed
    მიცვალებულებიც: the departed too
- id: movikhseniot
  ka: მოვიხსენიოთ
  en: let us commemorate
  usage: Means to mention by name, in a prayer or a toast. It is more solemn than გავიხსენოთ.
- id: movrtot
  ka: მოვრთოთ
  en: let's decorate
  usage: Used for a tree, a room or a wedding car. It differs only in its opening from ჩავრთოთ, let's switch on.
- id: monasteri
  ka: მონასტერი
  en: monastery, convent
  usage: One for monks is მამათა მონასტერი ("of the fathers") and one for nuns დედათა მონასტერი ("of the mothers").
  forms:
    მონასტერთან: at, by the monastery
- id: mopatizheba
  ka: მოპატიჟება
  en: invitation
  usage: The act of asking someone over. A printed invitation is a მოსაწვევი.
  forms:
    მოპატიჟებისთვის: for the invitation
- id: mosagonrad
  ka: მოსაგონრად
  en: in memory of
  usage: Follows the name of the person remembered, which ends in -ის or -ს. Heard in toasts to the dead.
- id: mravalzhamieri
  ka: მრავალჟამიერი
  en: Mravalzhamieri (a feast song)
  usage: The name wishes "many years" of life. It is sung in parts at celebrations, and regions have their own versions.
  forms:
    მრავალჟამიერს: Mravalzhamieri (as the object)
- id: natlia
  ka: ნათლია
  en: godparent
  usage: The same word for a godfather and a godmother. A child may have several, and they count as family.
  forms:
    ნათლიამ: godparent (as the one who acts)
    ნათლიები: godparents
- id: natlisgheba
  ka: ნათლისღება
  en: Epiphany
  usage: Literally "receiving of light". The feast of Christ's baptism falls on 19 January, when water is blessed.
  forms:
    ნათლისღებას: Epiphany (in a greeting)
- id: natloba
  ka: ნათლობა
  en: christening
  usage: Built on ნათელი (light). It covers both the church rite and the feast afterwards.
  forms:
    ნათლობას: christening (as the object)
- id: natluli
  ka: ნათლული
  en: godchild
  usage: Used of a boy or a girl, and for life. The godchild calls you ნათლია.
  forms:
    ნათლულისთვისაა: it's for the godchild
- id: nepe-patardzali
  ka: ნეფე-პატარძალი
  en: bride and groom
  usage: The groom comes first, and his title ნეფე is a form of მეფე (king). The pair often takes a singular verb.
- id: ninooba
  ka: ნინოობა
  en: St Nino's Day
  usage: Kept twice a year, on 27 January and 1 June. Congratulate any Nino you know.
  forms:
    ნინოობას: St Nino's Day (in a greeting)
- id: nishnoba
  ka: ნიშნობა
  en: engagement
  usage: The betrothal and its party, at which the two families gather and the bride-to-be is given a ring.
  forms:
    ნიშნობას: engagement (as the object)
- id: panashvidi
  ka: პანაშვიდი
  en: wake, memorial service
  usage: The set hours, in the days before a funeral, when people call to pay their respects. In church it is a service of prayers for the dead.
  forms:
    პანაშვიდისთვის: for a wake
- id: patardzali
  ka: პატარძალი
  en: bride
  usage: After the wedding her husband's family call her their რძალი. The last ა drops out in პატარძლის.
  forms:
    პატარძალია: she's a bride
    პატარძლის: bride's
- id: pativsatsemad
  ka: პატივსაცემად
  en: in honour of
  usage: Comes after the person honoured, as in სტუმრის პატივსაცემად (in honour of the guest).
- id: religia
  ka: რელიგია
  en: religion
  usage: The გ is hard, as in "get". Personal faith is რწმენა.
- id: rtsmena
  ka: რწმენა
  en: faith, belief
  usage: Religious faith or confidence in someone. The matching verb is მწამს, I believe in.
- id: sadghegrdzelo
  ka: სადღეგრძელო
  en: toast (when drinking)
  usage: 'Literally "for long life". A toast is both "said" and "drunk", and its subject comes first in its "of" form: მშობლების or საქართველოს სადღეგრძელო.'
  forms:
    სადღეგრძელოა: it's a toast
    სადღეგრძელოს: toast (as the object)
- id: sakurtkheveli
  ka: საკურთხეველი
  en: sanctuary, altar
  usage: The part of an Orthodox church behind the icon screen, closed to visitors.
  forms:
    საკურთხეველში: in, into the sanctuary
- id: sameba
  ka: სამება
  en: Trinity
  usage: From სამი (three). It is the short name of both Tbilisi's main cathedral and the church at Gergeti.
  forms:
    სამებაზე: up to Trinity Church
- id: samdzimari
  ka: სამძიმარი
  en: condolences
  usage: Singular in Georgian, and related to მძიმე (heavy). To the bereaved themselves you say ვიზიარებ (I share it).
- id: santeli
  ka: სანთელი
  en: candle
  usage: Thin ones are lit before the icons in church. The ე drops out in the plural, სანთლები.
  forms:
    სანთლები: candles
    სანთლებიც: candles too
- id: sasaplao
  ka: სასაფლაო
  en: cemetery
  usage: Literally a place for graves, from საფლავი. It takes -ზე, not -ში, for both "at" and "to".
  forms:
    სასაფლაოზე: at the cemetery
- id: saplavi
  ka: საფლავი
  en: grave
  usage: Families visit graves around Easter, bringing red eggs and wine. The cemetery as a whole is სასაფლაო.
  forms:
    საფლავებზე: to, at the graves
    საფლავზე: on the grave
- id: sachukari
  ka: საჩუქარი
  en: present, gift
  usage: Drops its last ა in საჩუქრად and საჩუქრები. In a shop's offer, საჩუქრად means that something comes free.
  forms:
    საჩუქარია: it's a present
    საჩუქრად: as a present
    საჩუქრებია: they're presents
- id: sinagoga
  ka: სინაგოგა
  en: synagogue
  usage: Tbilisi, Kutaisi and Oni each have a historic one. A Jewish person is ებრაელი.
- id: stumartmoqvare
  ka: სტუმართმოყვარე
  en: hospitable
  usage: Literally "guest-loving", and a compliment that Georgian hosts take to heart.
- id: stumari
  ka: სტუმარი
  en: guest
  usage: Drops its ა in the plural and in სტუმრად. Visiting someone's home is going "as a guest", with the host in -თან.
  forms:
    სტუმარს: to the guest
    სტუმრად: as a guest, visiting
    სტუმრების: of guests
    სტუმრებიც: guests too
    სტუმრებს: to the guests
- id: suli
  ka: სული
  en: soul
  usage: Heard in toasts to the dead. It also means breath, as in სული მოვითქვა, let me catch my breath.
  forms:
    სულები: souls
- id: supra
  ka: სუფრა
  en: feast, laid table; tablecloth
  usage: Literally the tablecloth, and from that the meal on it and the feast with its toasts. The piece of furniture is მაგიდა.
  forms:
    სუფრაა: it's a feast, a spread
    სუფრაზე: at the feast
    სუფრას: table, feast, tablecloth (as the object)
    სუფრასთან: to, at the table
    სუფრის: of the table, feast
- id: tadzari
  ka: ტაძარი
  en: church, cathedral, temple
  usage: A loftier word than ეკლესია, used for the building itself. It loses its second ა in ტაძრის.
  forms:
    ტაძარში: into, in the church
- id: peierverki
  ka: ფეიერვერკი
  en: fireworks
  usage: The singular means the whole display. At New Year people let them off from streets and balconies all over Tbilisi.
  forms:
    ფეიერვერკს: fireworks (as the object)
- id: preska
  ka: ფრესკა
  en: fresco
  usage: A wall painting in a church. An icon on a panel is ხატი.
  forms:
    ფრესკებია: they are frescoes
- id: kelekhi
  ka: ქელეხი
  en: funeral meal
  usage: The meal that the family gives after a burial. It has a toastmaster, but the toasts are solemn.
  forms:
    ქელეხში: at the funeral meal
- id: kortsili
  ka: ქორწილი
  en: wedding
  usage: Above all the feast; the church ceremony is ჯვრისწერა. Guests are invited "into" it, ქორწილში.
  forms:
    ქორწილში: to, at the wedding
- id: kriste
  ka: ქრისტე
  en: Christ
  usage: The full name is იესო ქრისტე. A Christian is ქრისტიანი.
- id: ghamisteva
  ka: ღამისთევა
  en: all-night vigil
  usage: Literally "spending the night awake". Churches hold one for Christmas and Easter, and most people stand throughout.
  forms:
    ღამისთევაზე: to, at the all-night service
- id: ghmerti
  ka: ღმერთი
  en: God
  usage: Blessings usually begin with ღმერთმა. Set phrases use an old form for "of God", ღვთის.
  forms:
    ღვთისაა: is God's; is from God
    ღმერთის: of God; in God (with "believe")
    ღმერთმა: God (as the doer, in a blessing)
- id: qantsi
  ka: ყანწი
  en: drinking horn
  usage: Brought out for special toasts. It cannot stand on the table, so it is emptied before being put down.
  forms:
    ყანწით: from, with the horn
    ყანწში: in, into the horn
- id: qovladtsminda
  ka: ყოვლადწმინდა
  en: All-Holy (the Virgin Mary)
  usage: A title of ღვთისმშობელი, the Mother of God. A toast asking her protection often closes a feast.
- id: sheaberdit
  ka: შეაბერდით
  en: grow old together
  usage: A blessing for newlyweds, said with ერთმანეთს (each other) and often ტკბილად (sweetly).
- id: shemovdgi
  ka: შემოვდგი
  en: I set (foot) inside
  usage: With ფეხი, it opens the rhyming blessing spoken by the მეკვლე, the first visitor of the New Year.
- id: shesandobari
  ka: შესანდობარი
  en: toast to the dead
  usage: From შენდობა (forgiveness of sins). A toast to the living is a სადღეგრძელო.
- id: shesatsiravi
  ka: შესაწირავი
  en: donation; offering
  usage: What is given to a church. You will see the word on collection boxes.
- id: shoba
  ka: შობა
  en: Christmas
  usage: Literally "birth". The Georgian Church keeps it on 7 January, after New Year.
  forms:
    შობას: Christmas (as the object)
    შობის: of Christmas
- id: chichilaki
  ka: ჩიჩილაკი
  en: chichilaki (New Year tree)
  usage: A hazel branch shaved into pale curls, a custom from Guria and Samegrelo. It is burnt when the holidays end, to take the old year's troubles with it.
- id: chuknian
  ka: ჩუქნიან
  en: they give as a present
  usage: Giving a gift has its own verb, with the root of საჩუქარი (present). The "they" form here means people in general.
- id: tsesi
  ka: წესი
  en: rule
  usage: Also a custom, the way a thing is properly done. წესით means "by rights" or "normally".
  forms:
    წესები: rules
- id: tsirva
  ka: წირვა
  en: liturgy; church service
  usage: The main Orthodox service, with communion, through which people stand. The evening service is usually called ლოცვა (prayer).
  forms:
    წირვაზე: to, at the liturgy
- id: tsminda
  ka: წმინდა
  en: holy; sacred
  usage: Before a name it means Saint, as in წმინდა გიორგი, shortened in writing to წმ. It can also mean pure.
- id: tsmindani
  ka: წმინდანი
  en: saint
  usage: The noun that stands alone. The title before a saint's name is წმინდა.
  forms:
    წმინდანია: it's a saint
- id: cheshmaritad
  ka: ჭეშმარიტად
  en: truly; indeed
  usage: A solemn word, heard in the reply to the Easter greeting ქრისტე აღსდგა. The everyday "really" is მართლა.
- id: khati
  ka: ხატი
  en: icon
  usage: A holy image, before which people light candles in church and at home. An ordinary painting is ნახატი.
  forms:
    ხატის: of the icon
- id: khsovna
  ka: ხსოვნა
  en: memory; remembrance
  usage: The memory kept of someone who has died. The ability to remember is მეხსიერება.
- id: jvari
  ka: ჯვარი
  en: cross
  usage: Drops its ა in ჯვრის. It also names the monastery above Mtskheta and the pass on the road to Kazbegi.
  forms:
    ჯვრის: of the cross; Jvari (in a place name)
- id: jvristsera
  ka: ჯვრისწერა
  en: church wedding
  usage: Literally "writing of the cross". The celebration that follows is ქორწილი.
  forms:
    ჯვრისწერის: of the church wedding (before შემდეგ, "after")
