title: Arriving out of hours
advice: Many flights reach Georgia before dawn, and small hotels may have nobody at the desk. Send your arrival time ahead, save the host's number, and book the night before if you want a bed straight away.
search: [late, night, early check-in, gate, door code, locked out, lockbox, doorbell, delayed, self check-in]
phrases:
  - id: late-arrival-01
    en: I'm at the gate.
    ka: ჭიშკართან ვარ.
  - id: late-arrival-02
    en: I'll arrive at five in the morning.
    ka: დილის ხუთ საათზე ჩამოვალ.
    note: ჩამოვალ is for arriving from another town or country. From nearby, say მოვალ.
  - id: late-arrival-03
    en: What's the door code?
    ka: კარის კოდი რა არის?
  - id: late-arrival-04
    en: What time will you arrive?
    ka: რომელ საათზე ჩამოხვალთ?
    speaker: them
  - id: late-arrival-05
    en: We'll get there after midnight.
    ka: შუაღამის შემდეგ მოვალთ.
    senses: { შემდეგ: shemdeg }
  - id: late-arrival-06
    en: Will anyone be there to meet me at night?
    ka: ღამით ვინმე დამხვდება?
  - id: late-arrival-07
    en: Ring me when you get here.
    ka: რომ მოხვალთ, დამირეკეთ.
    speaker: them
    note: Here რომ means "when".
  - id: late-arrival-08
    en: My flight is delayed.
    ka: ჩემი რეისი იგვიანებს.
  - id: late-arrival-09
    en: Please don't cancel my booking.
    ka: გთხოვთ, ჯავშანი არ გააუქმოთ.
  - id: late-arrival-10
    en: That's fine, I'll wait for you.
    ka: არა უშავს, დაგელოდებით.
    speaker: them
  - id: late-arrival-11
    en: I'll be with you in half an hour.
    ka: ნახევარ საათში თქვენთან ვიქნები.
  - id: late-arrival-12
    en: Sorry to ring so late.
    ka: ბოდიში, ასე გვიან რომ გირეკავთ.
  - id: late-arrival-13
    en: I can't find the entrance.
    ka: შესასვლელს ვერ ვპოულობ.
    note: In a block of flats, each entrance with its staircase is called სადარბაზო.
  - id: late-arrival-14
    en: Come in through the courtyard.
    ka: ეზოდან შემოდით.
    speaker: them
  - id: late-arrival-15
    en: Nobody is answering the door.
    ka: კარს არავინ აღებს.
  - id: late-arrival-16
    en: Please open the door for me.
    ka: კარი გამიღეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: late-arrival-17
    en: I'll let you in right away.
    ka: ახლავე გაგიღებთ.
    speaker: them
  - id: late-arrival-18
    en: Where will you leave the key?
    ka: გასაღებს სად დატოვებთ?
  - id: late-arrival-19
    en: The key is in the box by the door.
    ka: გასაღები კართან, ყუთშია.
    speaker: them
  - id: late-arrival-20
    en: Please text me the code.
    ka: კოდი მომწერეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: late-arrival-21
    en: The code doesn't work.
    ka: კოდი არ მუშაობს.
  - id: late-arrival-26
    en: I'd like to check in.
    ka: რეგისტრაციის გავლა მინდა.
  - id: late-arrival-22
    en: Is the room ready yet?
    ka: ოთახი უკვე მზად არის?
  - id: late-arrival-23
    en: May I check in early?
    ka: შეიძლება ოთახში უფრო ადრე შევიდე?
  - id: late-arrival-24
    en: The room will be ready at two.
    ka: ოთახი ორ საათზე იქნება მზად.
    speaker: them
  - id: late-arrival-25
    en: May I wait here until then?
    ka: შეიძლება მანამდე აქ დავიცადო?
