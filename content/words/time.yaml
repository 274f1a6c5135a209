- id: agvisto
  ka: აგვისტო
  en: August
  usage: "Ends in ო, which stays before every ending: აგვისტოში, in August."
  forms:
    აგვისტოს: of August
- id: adre
  ka: ადრე
  en: early; formerly
  usage: 'With a past verb it often means "before" or "used to". How much earlier takes -ით: ერთი დღით ადრე.'
  forms:
    ადრეა: it's early
    ადრეც: before too
- id: amagham
  ka: ამაღამ
  en: tonight
  usage: Means the night itself; for evening plans ამ საღამოს is more usual. Last night has a word of its own, წუხელ.
- id: amoitsura
  ka: ამოიწურა
  en: it has run out
  usage: A formal word for time, a limit or credit being used up. The everyday word is გათავდა.
- id: aprili
  ka: აპრილი
  en: April
  usage: ცხრა აპრილი (9 April) is a day of remembrance for the demonstrators killed in Tbilisi in 1989.
- id: arasdros
  ka: არასდროს
  en: never
  usage: Literally "at no time", with არასოდეს as an equal alternative. For what you can never do, use ვერასდროს.
- id: akamde
  ka: აქამდე
  en: until now, before now
  usage: აქ (here) with -ამდე (as far as). It works for distance too, meaning "up to this point".
- id: akhla
  ka: ახლა
  en: now; just now
  usage: With a past verb it often means "only just". You will hear ეხლა in speech, but ახლა is the standard spelling.
- id: akhlave
  ka: ახლავე
  en: right now; right away
  usage: ახლა (now) with -ვე for emphasis. By itself it answers a request, like "coming!"
- id: akhlakhan
  ka: ახლახან
  en: just now; recently
  usage: Looks back, so it goes with a past verb. For something about to happen, use ახლავე.
- id: gadavdot
  ka: გადავდოთ
  en: let's postpone
  usage: 'The new date adds -თვის to its "of" form, as in სხვა დღისთვის, and the length of a delay takes -ით: ორი საათით.'
  forms:
    გადაიდო: it was postponed, delayed
- id: gazapkhuli
  ka: გაზაფხული
  en: spring
  usage: It is ზაფხული, summer, with გა- in front. A spring of water is წყარო.
- id: gaisad
  ka: გაისად
  en: next year
  usage: A single word, like წელს, this year, and შარშან, last year.
  forms:
    გაისადაც: next year too
- id: gasuli
  ka: გასული
  en: gone out, expired; last
  usage: With ვადა, time limit, it means out of date. Before a period it means "last", as in გასულ წელს, last year.
  forms:
    გასულია: has gone out
- id: gauvida
  ka: გაუვიდა
  en: it ran out
  usage: "Goes with ვადა to say something has expired. The thing itself takes -ს: პაკეტს ვადა გაუვიდა."
- id: gatsqobs
  ka: გაწყობს
  en: it suits you (familiar)
  usage: For times, prices and plans that are convenient, with მაწყობს as the answer. Clothes that suit you take გიხდება.
  forms:
    გვაწყობს: it suits us
- id: gegma
  ka: გეგმა
  en: plan
  usage: "The final ა gives way to the plural ending: გეგმები. \"I'm planning\" is ვგეგმავ."
  forms:
    გეგმები: plans
- id: gvian
  ka: გვიან
  en: late
  usage: Describes the hour, not a person. "I'm running late" is the verb მაგვიანდება.
  forms:
    გვიანია: it's late
- id: grdzeldeba
  ka: გრძელდება
  en: lasts, continues
  usage: "The length of time takes -ს: ორ საათს გრძელდება, it lasts two hours."
- id: gushin
  ka: გუშინ
  en: yesterday
  usage: Add the time of day after it, as in გუშინ დილით (yesterday morning). Last night is წუხელ.
- id: gushindeli
  ka: გუშინდელი
  en: yesterday's
  usage: Here -დელი turns გუშინ (yesterday) into an adjective. At a bakery you would rather hear დღევანდელი (today's).
- id: gushintsin
  ka: გუშინწინ
  en: day before yesterday
  usage: გუშინ (yesterday) with წინ (before). Two days ahead is ზეგ.
- id: daasrulet
  ka: დაასრულეთ
  en: finish, end (polite)
  usage: Built on სრული, complete. It is a little more formal than დაამთავრეთ.
  forms:
    დასრულებული: finished, completed
    დასრულებულია: it has finished
- id: dabneleba
  ka: დაბნელება
  en: getting dark
  usage: From ბნელი (dark). With მზის or მთვარის before it, it means an eclipse.
  forms:
    დაბნელებამდე: before dark
- id: dagvianeba
  ka: დაგვიანება
  en: delay; lateness
  usage: 'The size of the delay goes in front, ending in -ის: ათი წუთის დაგვიანებით is "ten minutes late".'
  forms:
    დაგვიანებით: late, belatedly
    დაგვიანებისთვის: for the delay
- id: davamtavreb
  ka: დავამთავრებ
  en: I'll finish
  usage: Also the verb for finishing school or university. When something ends by itself, use მთავრდება.
  forms:
    დაამთავრებთ: you'll finish (polite)
    დაგვიმთავრებია: we have finished
    ვამთავრებ: I'm finishing, graduating
    მთავრდება: it ends
- id: daitsadet
  ka: დაიცადეთ
  en: wait (polite)
  usage: For waiting with nobody named; "wait for me" is დამელოდეთ. Friends shorten it to დაიცა.
  forms:
    დავიცადო: (may) I wait
    დაიცადოთ: (can) you wait (polite)
- id: damdegi
  ka: დამდეგი
  en: coming (of a holiday)
  usage: Added to greetings in the days just before a feast, above all New Year and Christmas.
  forms:
    დამდეგ: coming (before a noun in -ს, -ში, -ზე or -თან)
- id: daghameba
  ka: დაღამება
  en: nightfall
  usage: Built on ღამე (night). Daybreak is გათენება.
  forms:
    დაღამებამდე: before dark
- id: dekemberi
  ka: დეკემბერი
  en: December
  usage: Loses its last ე in დეკემბრის but keeps it in დეკემბერში.
- id: didkhans
  ka: დიდხანს
  en: for a long time
  usage: Joins დიდი (big) and ხანი (a while). For something that is still going on, use დიდი ხანია.
- id: dila
  ka: დილა
  en: morning
  usage: The greeting დილა მშვიდობისა is literally "morning of peace". Before a clock time, დილის does the job of "a.m.".
  forms:
    დილამდე: until, by morning
    დილიდან: since the morning
    დილით: in the morning
    დილითაა: it's in the morning
    დილის: of the morning; in the morning (with a time)
- id: dro
  ka: დრო
  en: time
  usage: The usual way to ask the time uses საათი instead. After a noun in -ის, დროს means "during".
  forms:
    დროა: it's time
    დროს: at the time; during
- id: drodadro
  ka: დროდადრო
  en: from time to time
  usage: Literally "time and time", written as one word. The plain word for "sometimes" is ზოგჯერ.
- id: droindeli
  ka: დროინდელი
  en: dating from
  usage: 'Follows the name of a period or a ruler: ომის დროინდელი is "from the time of the war".'
  forms:
    დროინდელია: it dates from the time of
- id: dghe
  ka: დღე
  en: day
  usage: 'Stays singular after numbers: ორი დღე. Its object form დღეს is also the word for "today".'
  forms:
    დღეა: it's a day; it's been (so many) days
    დღეებში: on the days
    დღეზე: to, at the day (of a celebration)
    დღეს: day (as the object); on the day
    დღეში: per day; in (so many) days
    დღით: for, by (so many) days
    დღის: of a day, of days; in the afternoon
    დღისთვის: for the day
    დღისით: in the daytime
- id: dghevandeli
  ka: დღევანდელი
  en: today's
  usage: Ask დღევანდელია? to find out whether bread or meat is fresh. Yesterday's is გუშინდელი.
  forms:
    დღევანდელ: today's (before a noun in -ს, -ში, -ზე or -თან)
    დღევანდელია: it's today's
- id: dghes
  ka: დღეს
  en: today
  usage: 'Combines with parts of the day: დღეს დილით is "this morning". In greetings with გილოცავ it is just the object form of დღე (day).'
  forms:
    დღესვე: this very day
    დღეიდან: from today
- id: dghiurad
  ka: დღიურად
  en: by the day
  usage: In adverts it marks a short-stay let, as opposed to თვიურად (by the month).
- id: ertdghiani
  ka: ერთდღიანი
  en: one-day
  usage: "Made of ერთი and დღე. Change the number for longer passes or tours: ორდღიანი, სამდღიანი."
- id: vada
  ka: ვადა
  en: time limit; expiry date
  usage: The period for which something is valid, from food to a contract. A deadline is ბოლო ვადა.
  forms:
    ვადით: for a term of
- id: viziti
  ka: ვიზიტი
  en: visit, appointment
  usage: A visit to a doctor or an office. Visiting friends is სტუმრობა.
  forms:
    ვიზიტზე: for an appointment
- id: vichkarebt
  ka: ვიჩქარებთ
  en: we'll hurry, rush
  usage: After ნუ it means "let's not rush". To urge others on, say იჩქარეთ.
- id: zamtari
  ka: ზამთარი
  en: winter
  usage: Loses its second ა in ზამთრის, of winter, but keeps it in ზამთარში, in winter.
  forms:
    ზამთარშიც: in winter too
- id: zapkhuli
  ka: ზაფხული
  en: summer
  usage: For "in summer" say ზაფხულში. The letters ფხ are a p followed by kh, never an f.
- id: zeg
  ka: ზეგ
  en: day after tomorrow
  usage: The days ahead run ხვალ, ზეგ, მაზეგ, and none of them needs an ending for "on".
- id: zogjer
  ka: ზოგჯერ
  en: sometimes
  usage: Joins ზოგი, some, and -ჯერ, times, the same ending as in ორჯერ, twice.
- id: tavidan
  ka: თავიდან
  en: again, from the start
  usage: Literally "from the head". It can also mean "at first".
- id: tarighi
  ka: თარიღი
  en: date
  usage: The word on forms and tickets, where the day is written before the month. To ask today's date, people use რიცხვი.
  forms:
    თარიღების: of the dates
- id: tebervali
  ka: თებერვალი
  en: February
  usage: Begins with თ where English has an f. It loses its ა in თებერვლის but keeps it in თებერვალში.
- id: tve
  ka: თვე
  en: month
  usage: Its ე drops before -ის and -ით. Written separately, თვის is "of a month", not the ending -თვის, "for".
  forms:
    თვეა: it's been (so many) months
    თვეს: for (so many) months
    თვეში: in a month; per month
    თვით: for, by a month
    თვის: of a month
    თვისაა: is (so many) months old
- id: ianvari
  ka: იანვარი
  en: January
  usage: '"In January" is იანვარში. The Georgian Church keeps Christmas on the seventh, შვიდ იანვარს.'
- id: igvianebs
  ka: იგვიანებს
  en: is running late
  usage: 'The usual verb for a delayed train or flight, with the delay in -ით: ათი წუთით. Of yourself say მაგვიანდება, literally "it is getting late for me".'
  forms:
    დაიგვიანა: it was late
    ვიგვიანებთ: we're running late
    მაგვიანდება: I'm running late
    დამაგვიანდა: I was late; I missed it
    დამიგვიანდა: mine is late
- id: ivlisi
  ka: ივლისი
  en: July
  usage: '"In July" is ივლისში. Make the ლ clear, or it may be heard as ივნისში (in June).'
- id: ivnisi
  ka: ივნისი
  en: June
  usage: Only one letter separates it from ივლისი, July, so confirm bookings in writing.
  forms:
    ივნისამდე: until June
    ივნისიდან: from June
- id: isev
  ka: ისევ
  en: again; still
  usage: Says that things are as they were before. To ask for more of something, use კიდევ.
- id: ishviatad
  ka: იშვიათად
  en: rarely
  usage: From იშვიათი (rare). Its opposite is ხშირად (often).
- id: itsqeba
  ka: იწყება
  en: it starts
  usage: An event begins with იწყება, and a person is told to start with დაიწყეთ. When a symptom starts, the verb shows whose it is, as in დამეწყო.
  forms:
    გეწყებათ: it starts for you (polite)
    დაგეწყოთ: it started for you (polite)
    დაეწყო: it started for him or her
    დამეწყო: it started for me, I've started having
    დაიწყეთ: start (polite)
    დაწყება: starting, to start
    დავიწყო: shall I start
    დავიწყოთ: let's start
- id: kalendari
  ka: კალენდარი
  en: calendar
  usage: The Georgian Church keeps the Julian one, which is why Christmas falls on 7 January.
- id: kvira-sunday
  ka: კვირა
  en: Sunday
  usage: The same word means week. On its own, კვირას is "on Sunday", and კვირა დღეს removes all doubt.
  forms:
    კვირას: on Sunday
- id: kvira-week
  ka: კვირა
  en: week
  usage: Also the name of Sunday, but after a number or with -ში it means a week.
  forms:
    კვირას: during the week
    კვირაში: in a week; per week
    კვირით: for a week, for (so many) weeks
    კვირის: of a week, of (so many) weeks
- id: mazeg
  ka: მაზეგ
  en: three days from today
  usage: The day after ზეგ, for which English has no single word.
- id: maisi
  ka: მაისი
  en: May
  usage: For "on" a date it takes -ს, while "in May" is მაისში. The twenty-sixth is Independence Day.
  forms:
    მაისს: on (a date in) May
- id: male
  ka: მალე
  en: soon, quickly
  usage: About how little time passes, while სწრაფად is about speed. Doubled, მალ-მალე means often.
- id: manamde
  ka: მანამდე
  en: until then, before that
  usage: Ends in -მდე (until). It also serves for "in the meantime".
- id: maradiuli
  ka: მარადიული
  en: eternal
  usage: A solemn word for memorials and toasts. The everyday word for permanent is მუდმივი.
- id: marti
  ka: მარტი
  en: March
  usage: Its changeable weather has earned it the nickname გიჟი მარტი, mad March.
  forms:
    მარტია: it's March
- id: mere
  ka: მერე
  en: then, later
  usage: The conversational partner of შემდეგ. Asked alone, მერე? means "and then?" or "so what?"
- id: mechkareba
  ka: მეჩქარება
  en: I'm in a hurry
  usage: Built on ჩქარა (quickly). Hosts ask სად გეჩქარებათ, literally "where are you hurrying to", when a guest tries to leave.
  forms:
    გეჩქარებათ: you're in a hurry (polite)
- id: mogvianebit
  ka: მოგვიანებით
  en: later
  usage: Built on გვიან (late). Do not confuse it with დაგვიანებით, which means behind time.
- id: movastsreb
  ka: მოვასწრებ
  en: I'll have time to
  usage: One verb for managing something before it is too late. ვერ მოვასწრებ is "I won't make it".
  forms:
    მოვასწრებთ: we'll manage in time
- id: moitsadet
  ka: მოიცადეთ
  en: wait, hold on (polite)
  usage: Much the same as დაიცადეთ, and good for stopping someone who is about to leave. Among friends it shrinks to მოიცა.
- id: momavali
  ka: მომავალი
  en: next; future
  usage: Literally "coming". Before a week, month or year it means "next", and alone it is the future.
  forms:
    მომავალ: next (before a noun in -ს, -ში, -ზე or -მდე)
    მომავალია: is the future
- id: morchebit
  ka: მორჩებით
  en: you'll finish (polite)
  usage: A conversational verb for being done with a task, which takes -ს. მოვრჩი is "I'm done".
- id: mtsalia
  ka: მცალია
  en: I'm free, I have time
  usage: არ მცალია is the usual way to say "I'm busy". It is for people only; a free seat is თავისუფალი.
  forms:
    გცალია: you're free (familiar)
    გცალიათ: you're free (polite)
- id: noemberi
  ka: ნოემბერი
  en: November
  usage: There is no v in it, and the ო and ე are said separately. In November is ნოემბერში.
- id: otkhshabati
  ka: ოთხშაბათი
  en: Wednesday
  usage: Named as the fourth day after შაბათი (Saturday). Like Friday, it is a fast day for observant Orthodox Christians.
  forms:
    ოთხშაბათს: on Wednesday
- id: orshabati
  ka: ორშაბათი
  en: Monday
  usage: It begins with ორი (two) because the days are counted on from Saturday. Many museums close on this day.
  forms:
    ორშაბათს: on Monday
- id: oktomberi
  ka: ოქტომბერი
  en: October
  usage: Has a მ that the English name lacks, so it ends just like სექტემბერი and ნოემბერი.
- id: paraskevi
  ka: პარასკევი
  en: Friday
  usage: The only working day whose name does not end in შაბათი. Good Friday is წითელი პარასკევი, "Red Friday".
  forms:
    პარასკევია: it's Friday
    პარასკევს: on Friday
- id: pirvelad
  ka: პირველად
  en: for the first time
  usage: Goes with the plain present, as in აქ პირველად ვარ (it's my first time here). For the second time is მეორედ.
- id: rigrigobit
  ka: რიგრიგობით
  en: in turns
  usage: Doubles the stem of რიგი, turn, to give the sense of one after another.
- id: ritskhvi
  ka: რიცხვი
  en: date; number
  usage: A day of the month or a number in arithmetic. A phone, room or bus number is ნომერი.
  forms:
    რიცხვია: the date is
    რიცხვისთვის: for the date
    რიცხვში: on the date
- id: saat-nakhevari
  ka: საათ-ნახევარი
  en: hour and a half
  usage: Literally "hour-half", with no word for "one". It is a length of time, not half past one.
- id: saati
  ka: საათი
  en: hour; o'clock; clock
  usage: Also the word for a watch. To ask the time, say რომელი საათია, literally "which hour is it".
  forms:
    საათამდე: until, by (a time)
    საათამდეა: it's until (a time)
    საათები: hours
    საათებში: during the hours
    საათზე: at (a time)
    საათზეა: it's at (a time)
    საათია: it's … o'clock; the time is
    საათიდან: from (a time)
    საათით: for, by (so many) hours
    საათის: of an hour; of hours
    საათისთვის: for, by (a time)
    საათს: for (so many) hours
    საათში: in (so many) hours; per hour
- id: sadgheghamiso
  ka: სადღეღამისო
  en: round-the-clock
  usage: Built on დღე-ღამე, "day-night", the word for twenty-four hours. Used of pharmacies and shops that never close.
- id: samshabati
  ka: სამშაბათი
  en: Tuesday
  usage: Three (სამი) days on from Saturday (შაბათი).
  forms:
    სამშაბათს: on Tuesday
- id: saukune
  ka: საუკუნე
  en: century
  usage: Plaques give centuries in Roman numerals, followed by the letter ს for short.
  forms:
    საუკუნისაა: it's from the century
- id: saghamo
  ka: საღამო
  en: evening
  usage: '"In the evening" is საღამოს, with -ს, although morning and night take -ით (დილით, ღამით).'
  forms:
    საღამომდე: until the evening
    საღამოობით: in the evenings
    საღამოს: in the evening; of the evening
- id: sezoni
  ka: სეზონი
  en: season
  usage: What it is the season for comes first in its "of" form, as in ხილის სეზონი, the fruit season.
  forms:
    სეზონია: it's the season
- id: sektemberi
  ka: სექტემბერი
  en: September
  usage: Drops its last ე in სექტემბრის (of September). The grape harvest, რთველი, gets going in Kakheti this month.
  forms:
    სექტემბერში: in September
- id: sikhshire
  ka: სიხშირე
  en: frequency
  usage: რა სიხშირით, "with what frequency", is how a doctor asks how often something happens.
  forms:
    სიხშირით: with (what) frequency
- id: ukve
  ka: უკვე
  en: already
  usage: In a question it often means "yet". The reply "not yet" is ჯერ არა.
- id: ghame
  ka: ღამე
  en: night
  usage: ღამით alone is "at night", but after a number it gives the length of a stay, as in ორი ღამით (for two nights).
  forms:
    ღამით: at night; for (so many) nights
    ღამის: of the night; at night (with a time)
- id: qoveldghe
  ka: ყოველდღე
  en: every day
  usage: Written as one word. "Every other day" is დღეგამოშვებით, and "all day" is მთელი დღე.
- id: qoveldghiuri
  ka: ყოველდღიური
  en: daily, everyday
  usage: The adjective, used before a noun. To say that you do something daily, use ყოველდღე.
- id: qoveltvis
  ka: ყოველთვის
  en: always
  usage: Not to be confused with ყოველთვე (every month). In conversation სულ often takes its place.
- id: qoveli
  ka: ყოველი
  en: every, each
  usage: Mostly used with words for time; for people and things ყველა is more usual. It drops its -ი before a noun in -ს or -ში (ყოველ საათში), but not in -ის (ყოველი თვის).
  forms:
    ყოველ: every (before a noun in -ს, -ში, -ზე or -თან)
- id: shabat-kvira
  ka: შაბათ-კვირა
  en: weekend
  usage: Literally "Saturday-Sunday". Endings go on the second half only.
  forms:
    შაბათ-კვირას: at the weekend
- id: shabati
  ka: შაბათი
  en: Saturday
  usage: The same word as Sabbath. Monday to Thursday are counted from it, so listen for a number in front, as in ორშაბათი (Monday).
  forms:
    შაბათს: on Saturday
- id: sharshan
  ka: შარშან
  en: last year
  usage: Complete in itself, with no word for "year". Its companions are წელს (this year) and გაისად (next year).
- id: shemdegi
  ka: შემდეგი
  en: next
  usage: Called out alone to summon the next in a queue. Before a noun in -ს or -ზე it drops its -ი and looks like the word for "after".
  forms:
    შემდეგ: next (before a noun in -ს, -ში, -ზე or -თან)
    შემდეგში: next time; in future
- id: shemodgoma
  ka: შემოდგომა
  en: autumn
  usage: '"In autumn" is შემოდგომაზე. It is the season of the grape harvest, რთველი.'
- id: shuadghe
  ka: შუადღე
  en: midday, noon
  usage: From შუა (middle) and დღე (day). It stretches into the early afternoon, so agree on an hour as well.
  forms:
    შუადღისას: around midday
- id: shuaghame
  ka: შუაღამე
  en: midnight
  usage: Can also mean the dead of night in general. For twelve exactly, say ღამის თორმეტი საათი.
  forms:
    შუაღამის: of midnight (before შემდეგ, "after")
- id: chamtseret
  ka: ჩამწერეთ
  en: book me in, write me in (polite)
  usage: The person you will see takes -თან and the service takes -ზე. The same verb serves for recording sound and for typing something into a phone.
  forms:
    ჩაწერა: booking an appointment
    ჩაწერილი: booked in
    ჩავწერო: that I record, enter
    ჩაგიწერ: I'll record for you (familiar)
    ჩავწეროთ: let's write it in
    ჩამიწერეთ: type it in for me (polite)
    ჩაწეროთ: that you type in (polite)
- id: chveulebriv
  ka: ჩვეულებრივ
  en: usually, generally
  usage: Often opens the sentence. One more letter turns it into the adjective ჩვეულებრივი (ordinary).
- id: tseli-year
  ka: წელი
  en: year
  usage: Drops its ე in წლის and წლით. წელს on its own means "this year", and age is given as "of so many years", ოცი წლის ვარ.
  forms:
    წელია: it's been (so many) years
    წელს: this year; in the year; year (as the object)
    წლით: for a year
    წლის: of a year; years (old, ago)
    წლისაა: is (so many) years old
- id: tsina
  ka: წინა
  en: previous; last
  usage: An adjective that goes before its noun. It also means "front", as in წინა კარი (the front door of a bus).
- id: tsinastsar
  ka: წინასწარ
  en: in advance
  usage: For paying, booking or warning ahead of time. Written requests often close with წინასწარ გმადლობთ.
- id: tsliuri
  ka: წლიური
  en: annual
  usage: Built on წელი (year), which loses its ე. Monthly is თვიური.
- id: tsuti
  ka: წუთი
  en: minute
  usage: Stays singular after a number. ერთი წუთით is the everyday "just a moment".
  forms:
    წუთებიც: minutes too
    წუთია: it's (so many) minutes past
    წუთით: for a minute; for, by (so many) minutes
    წუთის: of (so many) minutes; minutes (before "ago")
    წუთში: in (so many) minutes
- id: tsukhel
  ka: წუხელ
  en: last night
  usage: A single word that needs no ღამე (night). Tonight is ამაღამ.
- id: khani
  ka: ხანი
  en: time; a while
  usage: A stretch of time, so "how long" is რამდენ ხანს. It drops its ა in ხნით and ხნის.
  forms:
    ხანია: it's been (a length of) time
    ხანს: for a time, a while
    ხანში: in (a length of) time
    ხნით: for a (planned) time
    ხნისაა: is of (what) age
- id: khval
  ka: ხვალ
  en: tomorrow
  usage: The day after tomorrow has its own word, ზეგ. ხვალამდე serves as a goodbye.
  forms:
    ხვალაა: it's tomorrow
    ხვალამდე: until tomorrow
    ხვალისთვის: for tomorrow
- id: khvalindeli
  ka: ხვალინდელი
  en: tomorrow's
  usage: The adjective of ხვალ, made like გუშინდელი (yesterday's). Today's is დღევანდელი.
  forms:
    ხვალინდელ: tomorrow's (before a noun in -ს, -ში, -ზე or -თან)
- id: kholme
  ka: ხოლმე
  en: usually; from time to time
  usage: Follows the verb to mark a habitual action. With a past verb it means "used to".
- id: khutshabati
  ka: ხუთშაბათი
  en: Thursday
  usage: ხუთი (five) joined to შაბათი (Saturday), as it is the fifth day after Saturday.
  forms:
    ხუთშაბათს: on Thursday
- id: khshirad
  ka: ხშირად
  en: often
  usage: The adverb of ხშირი (frequent). Its opposite is იშვიათად (rarely).
- id: jer
  ka: ჯერ
  en: first; yet; still
  usage: ჯერ არ is "not yet" and ჯერ კიდევ is "still". In a sequence it means "first", followed by მერე (then).
- id: jeri
  ka: ჯერი
  en: turn
  usage: Your go in a queue or a game. The same root makes "times" in ორჯერ (twice).
  forms:
    ჯერია: it's (someone's) turn
- id: jerjerobit
  ka: ჯერჯერობით
  en: for now; so far
  usage: Built by doubling ჯერ (yet). It tells a waiter that you may order more later.
