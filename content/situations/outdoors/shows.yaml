title: Theatre, concerts and matches
advice: Book the Gabriadze puppet theatre, the big folk dance companies and national team matches well ahead. Some theatres show English subtitles, so ask for seats from which you can read them.
search: [theater, concert, opera, ballet, cinema, movie, puppet, folk dance, rugby, football, soccer, stadium]
patterns:
  - id: shows-ticket-for
    en: I'd like a ticket for the ___.
    ka: "___ ბილეთი მინდა."
phrases:
  - id: shows-01
    en: What's on tonight?
    ka: ამ საღამოს რა გადის?
    note: გადის, "goes out", is said of plays and films as well as departing trains.
  - id: shows-02
    en: Do you have tickets for today?
    ka: დღევანდელი ბილეთები გაქვთ?
  - id: shows-03
    en: Will there be English subtitles?
    ka: ინგლისური სუბტიტრები იქნება?
  - id: shows-04
    en: Where can we see Georgian dancing?
    ka: ქართული ცეკვები სად ვნახოთ?
  - id: shows-05
    en: Where is the puppet theatre?
    ka: მარიონეტების თეატრი სად არის?
    note: In Tbilisi this means the Gabriadze. A children's puppet theatre is თოჯინების თეატრი.
  - id: shows-06
    en: When is the folk music concert?
    ka: ხალხური მუსიკის კონცერტი როდის არის?
  - id: shows-07
    en: Is the film in English?
    ka: ფილმი ინგლისურად არის?
  - id: shows-08
    en: All the tickets are sold.
    ka: ყველა ბილეთი გაყიდულია.
    speaker: them
  - id: shows-09
    en: Would you like the stalls or the circle?
    ka: პარტერში გნებავთ თუ იარუსზე?
    senses: { თუ: tu-or }
    speaker: them
  - id: shows-10
    en: Two seats together, please.
    ka: ორი ადგილი გვერდიგვერდ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: shows-11
    en: Can you see the stage well from here?
    ka: აქედან სცენა კარგად ჩანს?
  - id: shows-12
    en: Only the back row is left.
    ka: მხოლოდ ბოლო რიგი დარჩა.
    speaker: them
    note: რიგი is both a row and a queue.
  - id: shows-13
    en: What time does the play start?
    ka: სპექტაკლი რომელ საათზე იწყება?
  - id: shows-14
    en: It starts at seven.
    ka: შვიდ საათზე იწყება.
    speaker: them
  - id: shows-15
    en: How long does the performance last?
    ka: წარმოდგენა რამდენ ხანს გრძელდება?
  - id: shows-16
    en: Will there be an interval?
    ka: შესვენება იქნება?
  - id: shows-17
    en: Row five, seat ten.
    ka: მეხუთე რიგი, მეათე ადგილი.
    speaker: them
  - id: shows-18
    en: Please switch off your mobile phones.
    ka: გთხოვთ, გამორთოთ მობილური ტელეფონები.
    speaker: them
  - id: shows-19
    en: It was a wonderful performance!
    ka: შესანიშნავი წარმოდგენა იყო!
  - id: shows-20
    en: Who's playing today?
    ka: დღეს ვინ თამაშობს?
    senses: { დღეს: dghes }
  - id: shows-21
    en: Which way is this section?
    ka: ეს სექტორი საით არის?
  - id: shows-22
    en: Who do you support?
    ka: ვის გულშემატკივრობთ?
    speaker: them
  - id: shows-23
    en: I support Georgia.
    ka: საქართველოს ვგულშემატკივრობ.
  - id: shows-24
    en: What's the score?
    ka: რა ანგარიშია?
    note: ანგარიში is also the bill in a restaurant.
  - id: shows-25
    en: We won!
    ka: მოვიგეთ!
  - id: shows-26
    en: I'd like a ticket for the rugby.
    ka: რაგბის ბილეთი მინდა.
    pattern: shows-ticket-for
  - id: shows-27
    en: I'd like a ticket for the football.
    ka: ფეხბურთის ბილეთი მინდა.
    pattern: shows-ticket-for
  - id: shows-28
    en: I'd like a ticket for the concert.
    ka: კონცერტის ბილეთი მინდა.
    pattern: shows-ticket-for
  - id: shows-29
    en: I'd like a ticket for the opera.
    ka: ოპერის ბილეთი მინდა.
    pattern: shows-ticket-for
  - id: shows-30
    en: I'd like a ticket for the ballet.
    ka: ბალეტის ბილეთი მინდა.
    pattern: shows-ticket-for
