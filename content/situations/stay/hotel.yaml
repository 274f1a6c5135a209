title: Hotel check-in
advice: Keep your passport handy and save the booking confirmation on your phone. Floors are counted from street level, so the Georgian first floor is the British ground floor.
search: [reception, front desk, reservation, booking, check in, key, lift, elevator, floor, breakfast]
patterns:
  - id: hotel-which-floor
    en: Which floor is the ___ on?
    ka: ___ რომელ სართულზეა?
phrases:
  - id: hotel-01
    en: I have a room booked.
    ka: ნომერი მაქვს დაჯავშნილი.
  - id: hotel-02
    en: What time is breakfast?
    ka: საუზმე რომელ საათზეა?
  - id: hotel-03
    en: My room key, please.
    ka: ოთახის გასაღები, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: hotel-04
    en: Reception
    ka: მიმღები
    speaker: them
    note: Signs also say მისაღები, which in a home means the living room.
  - id: hotel-05
    en: What name is the booking under?
    ka: ვის სახელზეა ჯავშანი?
    speaker: them
  - id: hotel-06
    en: The booking is in my name.
    ka: ჯავშანი ჩემს სახელზეა.
  - id: hotel-07
    en: May I have your passport, please?
    ka: პასპორტი მომეცით, თუ შეიძლება.
    senses: { თუ: tu-if }
    speaker: them
  - id: hotel-08
    en: When will I get my passport back?
    ka: პასპორტს როდის დამიბრუნებთ?
  - id: hotel-09
    en: I can't find your booking.
    ka: თქვენს ჯავშანს ვერ ვპოულობ.
    speaker: them
  - id: hotel-10
    en: I booked online.
    ka: ინტერნეტით დავჯავშნე.
  - id: hotel-11
    en: Here is the booking confirmation.
    ka: აი, ჯავშნის დასტური.
  - id: hotel-12
    en: Try searching by surname.
    ka: გვარით მოძებნეთ.
    note: Show it in writing. A name taken over the phone may have been spelt by ear.
  - id: hotel-13
    en: I've paid in advance.
    ka: წინასწარ მაქვს გადახდილი.
  - id: hotel-14
    en: Shall I pay now or when I leave?
    ka: ახლა გადავიხადო თუ წასვლისას?
    senses: { თუ: tu-or }
  - id: hotel-15
    en: Please fill in this form.
    ka: ეს ფორმა შეავსეთ.
    speaker: them
  - id: hotel-16
    en: Here is your key.
    ka: ინებეთ თქვენი გასაღები.
    speaker: them
  - id: hotel-17
    en: Your room is on the third floor.
    ka: თქვენი ნომერი მესამე სართულზეა.
    speaker: them
    note: Street level counts as the first floor, so this is two floors up.
  - id: hotel-18
    en: Breakfast is from eight to ten.
    ka: საუზმე რვიდან ათ საათამდეა.
    speaker: them
  - id: hotel-19
    en: Which floor is the room on?
    ka: ოთახი რომელ სართულზეა?
    pattern: hotel-which-floor
  - id: hotel-20
    en: Which floor is the restaurant on?
    ka: რესტორანი რომელ სართულზეა?
    pattern: hotel-which-floor
  - id: hotel-21
    en: Which floor is the pool on?
    ka: აუზი რომელ სართულზეა?
    pattern: hotel-which-floor
  - id: hotel-22
    en: Which floor is the bar on?
    ka: ბარი რომელ სართულზეა?
    pattern: hotel-which-floor
  - id: hotel-23
    en: Which floor is the terrace on?
    ka: ტერასა რომელ სართულზეა?
    pattern: hotel-which-floor
  - id: hotel-24
    en: Is there a lift?
    ka: ლიფტი გაქვთ?
  - id: hotel-25
    en: Could you help me take my suitcase up?
    ka: ჩემოდნის ატანაში დამეხმარებით?
  - id: hotel-26
    en: I booked a room with a balcony.
    ka: აივნიანი ნომერი დავჯავშნე.
  - id: hotel-27
    en: I'd prefer a room on the courtyard side.
    ka: ოთახი ეზოს მხარეს მირჩევნია.
    note: In the city this is usually the quieter side.
  - id: hotel-28
    en: Does the hotel have parking?
    ka: სასტუმროს პარკინგი აქვს?
  - id: hotel-29
    en: Is there a safe in the room?
    ka: ნომერში სეიფი არის?
