title: Guesthouse meals
advice: Hosts cook from scratch, so say in the morning whether you want dinner. Breakfast tends to be late, and an early one or a packed lunch is best asked for the evening before.
search: [half board, full board, breakfast, dinner, supper, packed lunch, box lunch, picnic, home cooking, food]
phrases:
  - id: guesthouse-meals-01
    en: What time is dinner?
    ka: ვახშამი რომელ საათზე იქნება?
    note: ვახშამი is the evening meal. სადილი is eaten in the afternoon, often quite late.
  - id: guesthouse-meals-02
    en: How much is it with breakfast and dinner?
    ka: საუზმით და ვახშმით რა ღირს?
    senses: { და: da-and }
    note: To ask for half board, name the two meals like this.
  - id: guesthouse-meals-03
    en: I won't be having dinner here tonight.
    ka: დღეს აქ არ ვივახშმებ.
    senses: { დღეს: dghes }
  - id: guesthouse-meals-04
    en: Would you like it with meals or without?
    ka: კვებით გინდათ თუ კვების გარეშე?
    senses: { თუ: tu-or }
    speaker: them
  - id: guesthouse-meals-05
    en: We'd just like breakfast.
    ka: მხოლოდ საუზმე გვინდა.
  - id: guesthouse-meals-06
    en: We'd like full board.
    ka: სამჯერადი კვება გვინდა.
    note: Literally "three-times meals". Two meals a day is ორჯერადი კვება.
  - id: guesthouse-meals-07
    en: Shall I make dinner for you?
    ka: ვახშამი მოგიმზადოთ?
    speaker: them
  - id: guesthouse-meals-08
    en: Yes, dinner for two, please.
    ka: დიახ, ვახშამი ორ კაცზე, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: When counting people, კაცი, "man", covers women too.
  - id: guesthouse-meals-09
    en: Is there anything you don't eat?
    ka: არის რამე, რასაც არ მიირთმევთ?
    speaker: them
  - id: guesthouse-meals-10
    en: Could you make something without meat?
    ka: შეგიძლიათ რამე უხორცო მოამზადოთ?
  - id: guesthouse-meals-11
    en: What's for dinner?
    ka: ვახშმად რა გვაქვს?
  - id: guesthouse-meals-12
    en: I'll lay the table at eight.
    ka: სუფრას რვა საათზე გავშლი.
    speaker: them
  - id: guesthouse-meals-13
    en: Could we eat a little later?
    ka: შეიძლება ცოტა გვიან ვჭამოთ?
  - id: guesthouse-meals-14
    en: May we sit in the garden?
    ka: შეიძლება ეზოში დავსხდეთ?
  - id: guesthouse-meals-15
    en: Come along, the food is getting cold!
    ka: მობრძანდით, საჭმელი ცივდება!
    speaker: them
  - id: guesthouse-meals-16
    en: Do sit down with us.
    ka: თქვენც დაბრძანდით ჩვენთან.
    register: polite
  - id: guesthouse-meals-17
    en: The cheese and the honey are our own.
    ka: ყველი და თაფლი ჩვენია.
    senses: { და: da-and }
    speaker: them
  - id: guesthouse-meals-18
    en: Dinner was delicious.
    ka: ძალიან გემრიელი ვახშამი იყო.
  - id: guesthouse-meals-19
    en: What time will you have breakfast?
    ka: რომელ საათზე ისაუზმებთ?
    speaker: them
  - id: guesthouse-meals-20
    en: We're setting off early tomorrow morning.
    ka: ხვალ დილით ადრე გავდივართ.
  - id: guesthouse-meals-21
    en: Could we have breakfast at seven?
    ka: შეიძლება შვიდ საათზე ვისაუზმოთ?
  - id: guesthouse-meals-22
    en: Just leave it on the table.
    ka: უბრალოდ მაგიდაზე დატოვეთ.
  - id: guesthouse-meals-23
    en: Could you give me a packed lunch?
    ka: შეგიძლიათ საგზალი გამატანოთ?
    note: საგზალი is food for the road, from გზა, "road".
  - id: guesthouse-meals-24
    en: Bread, cheese and eggs will be enough.
    ka: პური, ყველი და კვერცხი საკმარისია.
    senses: { და: da-and }
