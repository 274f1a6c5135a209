title: When the courier calls
advice: Couriers often ring even when the address is in the app, because a block may have several entrances reached from the yard. Learn your entrance, floor and flat number, and put them in the delivery notes in Georgian.
search: [delivery, wolt, glovo, bolt food, takeaway, takeout, order, entrance, door code, rider]
patterns:
  - id: courier-which-entrance
    en: It's the ___ entrance.
    ka: ___ სადარბაზოა.
phrases:
  - id: courier-01
    en: I'm coming down now.
    ka: ახლავე ჩამოვალ.
  - id: courier-02
    en: Leave it at the door.
    ka: კართან დატოვეთ.
  - id: courier-03
    en: Please come up.
    ka: ამობრძანდით, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: courier-04
    en: It's the Wolt courier.
    ka: ვოლტის კურიერი ვარ.
    speaker: them
  - id: courier-05
    en: I'm calling from Glovo.
    ka: გლოვოდან გირეკავთ.
    speaker: them
  - id: courier-06
    en: I've arrived.
    ka: ადგილზე ვარ.
    speaker: them
    note: Literally "I'm at the place"; often the only thing the courier says.
  - id: courier-07
    en: Which entrance is it?
    ka: რომელი სადარბაზოა?
    speaker: them
    note: A სადარბაზო is one of a block's street doors together with its staircase.
  - id: courier-08
    en: The entrance is from the courtyard.
    ka: შესასვლელი ეზოდან არის.
  - id: courier-09
    en: It's the next block.
    ka: გვერდითა კორპუსია.
  - id: courier-10
    en: What's the door code?
    ka: კარის კოდი რა არის?
    speaker: them
  - id: courier-11
    en: The code is twenty-five, forty.
    ka: კოდია ოცდახუთი, ორმოცი.
    note: Codes are usually read out in pairs of digits.
  - id: courier-12
    en: I'll message you in the app.
    ka: აპლიკაციაში მოგწერთ.
  - id: courier-13
    en: Which floor shall I come up to?
    ka: რომელ სართულზე ამოვიდე?
    speaker: them
  - id: courier-14
    en: Fourth floor, flat twelve.
    ka: მეოთხე სართული, ბინა თორმეტი.
    note: Count the ground floor as the first.
  - id: courier-15
    en: It's the door to the right of the lift.
    ka: ლიფტიდან მარჯვენა კარია.
  - id: courier-16
    en: I'll let you in now.
    ka: ახლავე გაგიღებთ.
  - id: courier-17
    en: Don't ring the bell, the baby is asleep.
    ka: ზარი არ დარეკოთ, ბავშვს სძინავს.
  - id: courier-18
    en: Could you come down?
    ka: ქვემოთ ხომ ვერ ჩამოხვალთ?
    speaker: them
  - id: courier-19
    en: I'm not at home right now.
    ka: ახლა სახლში არ ვარ.
  - id: courier-20
    en: When will you bring the order?
    ka: შეკვეთას როდის მომიტანთ?
  - id: courier-21
    en: I'll be with you in five minutes.
    ka: ხუთ წუთში თქვენთან ვიქნები.
    speaker: them
  - id: courier-22
    en: This is someone else's order.
    ka: ეს სხვისი შეკვეთაა.
  - id: courier-23
    en: The drink is missing from the order.
    ka: შეკვეთას სასმელი აკლია.
  - id: courier-24
    en: I haven't received the order.
    ka: შეკვეთა არ მიმიღია.
  - id: courier-25
    en: It's the first entrance.
    ka: პირველი სადარბაზოა.
    pattern: courier-which-entrance
  - id: courier-26
    en: It's the second entrance.
    ka: მეორე სადარბაზოა.
    pattern: courier-which-entrance
  - id: courier-27
    en: It's the third entrance.
    ka: მესამე სადარბაზოა.
    pattern: courier-which-entrance
  - id: courier-28
    en: It's the middle entrance.
    ka: შუა სადარბაზოა.
    pattern: courier-which-entrance
  - id: courier-29
    en: It's the last entrance.
    ka: ბოლო სადარბაზოა.
    pattern: courier-which-entrance
