title: Getting a table
advice: Book ahead for weekend evenings, when large parties fill the room. Live music can be very loud, so ask for a far table or a private room if you want to talk.
search: [restaurant, reservation, book, booking, seat, terrace, patio, outside, booth, non-smoking, dinner]
phrases:
  - id: table-01
    en: Do you have a free table?
    ka: თავისუფალი მაგიდა გაქვთ?
  - id: table-02
    en: There are two of us.
    ka: ორნი ვართ.
    note: A number takes -ნი when it counts your party. Three of us is სამნი ვართ, four is ოთხნი ვართ.
  - id: table-03
    en: I'd like to book a table.
    ka: მაგიდის დაჯავშნა მინდა.
  - id: table-26
    en: Where is there a good restaurant?
    ka: კარგი რესტორანი სად არის?
  - id: table-04
    en: For what time?
    ka: რომელი საათისთვის?
    speaker: them
  - id: table-05
    en: For eight this evening.
    ka: ამ საღამოს, რვა საათისთვის.
  - id: table-06
    en: How many of you will there be?
    ka: რამდენი იქნებით?
    speaker: them
  - id: table-27
    en: A table for two, please.
    ka: ორკაციანი მაგიდა, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: table-07
    en: A table for four, please.
    ka: ოთხკაციანი მაგიდა, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: Literally a four-man table, but it counts anyone.
  - id: table-08
    en: Do you have a reservation?
    ka: დაჯავშნილი გაქვთ?
    speaker: them
  - id: table-09
    en: We've booked a table.
    ka: მაგიდა დაჯავშნილი გვაქვს.
  - id: table-10
    en: What name is the booking under?
    ka: ვის სახელზეა ჯავშანი?
    speaker: them
  - id: table-11
    en: It's under the name Ana.
    ka: ანას სახელზეა.
  - id: table-12
    en: Would you prefer inside or outside?
    ka: შიგნით გირჩევნიათ თუ გარეთ?
    senses: { თუ: tu-or }
    speaker: them
  - id: table-13
    en: Can we sit outside?
    ka: შეიძლება გარეთ დავსხდეთ?
    note: Sitting has a different stem for more than one person. On your own, say დავჯდე.
  - id: table-14
    en: We'd rather be inside.
    ka: შიგნით გვირჩევნია.
  - id: table-15
    en: Is there a table by the window?
    ka: ფანჯარასთან არის მაგიდა?
  - id: table-16
    en: Do you have a private room?
    ka: კუპე გაქვთ?
    note: A private dining room has the same name as a train compartment.
  - id: table-17
    en: Do people smoke here?
    ka: აქ ეწევიან?
  - id: table-28
    en: Can I smoke here?
    ka: აქ მოწევა შეიძლება?
  - id: table-29
    en: I don't smoke.
    ka: არ ვეწევი.
  - id: table-18
    en: Seat us away from the smoke, please.
    ka: კვამლისგან მოშორებით დაგვსვით, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: table-19
    en: Will there be live music?
    ka: ცოცხალი მუსიკა იქნება?
  - id: table-20
    en: We'd like to be away from the music.
    ka: მუსიკისგან მოშორებით გვინდა.
  - id: table-21
    en: Can we push the tables together?
    ka: შეიძლება მაგიდები შევაერთოთ?
  - id: table-22
    en: Some friends will be joining us.
    ka: მეგობრებიც შემოგვიერთდებიან.
  - id: table-23
    en: All the tables are taken.
    ka: ყველა მაგიდა დაკავებულია.
    speaker: them
  - id: table-24
    en: When will a table be free?
    ka: მაგიდა როდის გათავისუფლდება?
  - id: table-30
    en: Can I sit here?
    ka: შეიძლება აქ დავჯდე?
  - id: table-25
    en: Sit wherever you like.
    ka: სადაც გნებავთ, იქ დაბრძანდით.
    speaker: them
