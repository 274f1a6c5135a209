title: Finding a room
advice: It is normal to look at a room before you take it. Ask whether the price is for the room or for each person, as village guesthouses often charge by the head.
search: [vacancy, accommodation, book, reserve, hostel, lodging, double, twin, single, en suite, cancel, crib]
patterns:
  - id: booking-for-nights
    en: I'd like a room for ___ nights.
    ka: ოთახი მინდა ___ ღამით.
phrases:
  - id: booking-01
    en: Do you have a room free?
    ka: თავისუფალი ოთახი გაქვთ?
  - id: booking-02
    en: How much is it per night?
    ka: ერთი ღამე რა ღირს?
  - id: booking-03
    en: May I see the room?
    ka: შეიძლება ოთახი ვნახო?
  - id: booking-04
    en: How many nights are you staying?
    ka: რამდენი ღამით რჩებით?
    speaker: them
  - id: booking-05
    en: Just for tonight.
    ka: მხოლოდ ამაღამ.
  - id: booking-06
    en: I'd like a room for two nights.
    ka: ოთახი მინდა ორი ღამით.
    pattern: booking-for-nights
    note: ღამით stays singular whatever the number.
  - id: booking-07
    en: I'd like a room for three nights.
    ka: ოთახი მინდა სამი ღამით.
    pattern: booking-for-nights
  - id: booking-08
    en: I'd like a room for four nights.
    ka: ოთახი მინდა ოთხი ღამით.
    pattern: booking-for-nights
  - id: booking-09
    en: I'd like a room for five nights.
    ka: ოთახი მინდა ხუთი ღამით.
    pattern: booking-for-nights
  - id: booking-10
    en: I'd like a room for seven nights.
    ka: ოთახი მინდა შვიდი ღამით.
    pattern: booking-for-nights
  - id: booking-11
    en: How many of you will there be?
    ka: რამდენი იქნებით?
    speaker: them
  - id: booking-12
    en: I'd like a single room.
    ka: ერთადგილიანი ნომერი მინდა.
    note: A hotel room is ნომერი, literally "number". ოთახი works anywhere.
  - id: booking-13
    en: We'd like a room for two.
    ka: ორადგილიანი ნომერი გვინდა.
    note: This can be a double or a twin, so say which beds you want.
  - id: booking-14
    en: We'd like one double bed.
    ka: ერთი დიდი საწოლი გვინდა.
  - id: booking-15
    en: We'd like separate beds.
    ka: ცალ-ცალკე საწოლები გვინდა.
  - id: booking-16
    en: Do you have a cot?
    ka: ბავშვის საწოლი გაქვთ?
  - id: booking-17
    en: Does the room have its own bathroom?
    ka: ოთახს თავისი სააბაზანო აქვს?
  - id: booking-18
    en: Is breakfast included?
    ka: საუზმე ფასში შედის?
  - id: booking-19
    en: The price includes breakfast.
    ka: ფასში საუზმეც შედის.
    speaker: them
  - id: booking-20
    en: Is that the price for the whole room?
    ka: ეს მთლიანი ოთახის ფასია?
  - id: booking-21
    en: We only have one room left.
    ka: მხოლოდ ერთი ოთახი დაგვრჩა.
    speaker: them
  - id: booking-22
    en: I'm afraid all the rooms are taken.
    ka: სამწუხაროდ, ყველა ოთახი დაკავებულია.
    speaker: them
  - id: booking-23
    en: Is there another hotel nearby?
    ka: ახლოს სხვა სასტუმრო არის?
  - id: booking-24
    en: Do you have a cheaper room?
    ka: უფრო იაფი ოთახი ხომ არ გაქვთ?
    note: ხომ არ softens a question, like "you wouldn't happen to".
  - id: booking-25
    en: I'll take this room.
    ka: ამ ოთახს ავიღებ.
  - id: booking-26
    en: I'd like to book a room.
    ka: ოთახის დაჯავშნა მინდა.
  - id: booking-27
    en: I'd like to change the dates.
    ka: თარიღების შეცვლა მინდა.
  - id: booking-28
    en: I'd like to cancel my booking.
    ka: ჯავშნის გაუქმება მინდა.
  - id: booking-29
    en: Rooms to let by the day
    ka: ქირავდება ოთახები დღიურად
    speaker: them
    note: Look for this sign on gates in seaside and spa towns.
