title: Viewing a flat
advice: Listings count the living room, so a two-room flat usually has one bedroom. Ask how the flat is heated, run the taps and look for damp behind the furniture.
search: [apartment, flat, rent, viewing, estate agent, realtor, furnished, heating, damp, bedroom]
patterns:
  - id: flat-view-does-it-have
    en: Does the flat have ___?
    ka: ბინას ___ აქვს?
phrases:
  - id: flat-view-01
    en: I'd like to rent a flat.
    ka: ბინის ქირაობა მინდა.
    note: ქირაობა is what the tenant does; გაქირავება means letting a flat out.
  - id: flat-view-02
    en: When can I see the flat?
    ka: ბინის ნახვა როდის შეიძლება?
  - id: flat-view-03
    en: Is the flat still available?
    ka: ბინა ისევ თავისუფალია?
  - id: flat-view-30
    en: I'm looking for a flat.
    ka: ბინას ვეძებ.
  - id: flat-view-04
    en: To let
    ka: ქირავდება
    speaker: them
    note: A sign that says იყიდება means that it is for sale.
  - id: flat-view-05
    en: It's already been let.
    ka: უკვე გაქირავდა.
    speaker: them
  - id: flat-view-06
    en: Are you the owner or an agent?
    ka: მეპატრონე ხართ თუ აგენტი?
    senses: { თუ: tu-or }
    note: An agent is also called მაკლერი.
  - id: flat-view-07
    en: Who pays the agent?
    ka: აგენტს ვინ უხდის?
  - id: flat-view-08
    en: How many of you will be living here?
    ka: რამდენი ადამიანი იცხოვრებთ?
    speaker: them
  - id: flat-view-09
    en: How long do you want it for?
    ka: რამდენი ხნით გინდათ?
    speaker: them
  - id: flat-view-10
    en: How many rooms does it have?
    ka: რამდენი ოთახია?
    note: The answer includes the living room.
  - id: flat-view-11
    en: We need two bedrooms.
    ka: ორი საძინებელი გვჭირდება.
  - id: flat-view-12
    en: How many square metres is it?
    ka: რამდენი კვადრატია?
  - id: flat-view-13
    en: Which floor is the flat on?
    ka: ბინა რომელ სართულზეა?
  - id: flat-view-14
    en: It's on the fifth floor, with no lift.
    ka: მეხუთე სართულზეა, ლიფტი არ არის.
    speaker: them
    note: The ground floor counts as the first.
  - id: flat-view-15
    en: It's newly renovated.
    ka: ახალი გარემონტებულია.
    speaker: them
  - id: flat-view-16
    en: Is it let furnished?
    ka: ავეჯით ქირავდება?
  - id: flat-view-17
    en: Is there central heating?
    ka: ცენტრალური გათბობა არის?
    note: This usually means radiators run from the flat's own gas boiler.
  - id: flat-view-18
    en: It's heated by a gas heater.
    ka: გაზის გამათბობლით თბება.
    speaker: them
    note: A wall-mounted gas heater is often called კარმა, after a brand. Ask about the flue and fit a carbon monoxide alarm.
  - id: flat-view-19
    en: Is there any damp in the flat?
    ka: ბინაში ნესტი ხომ არ არის?
  - id: flat-view-20
    en: There's mould on the wall.
    ka: კედელზე ობია.
  - id: flat-view-21
    en: Which way do the windows face?
    ka: ფანჯრები საით გადის?
  - id: flat-view-22
    en: Are pets allowed?
    ka: შინაური ცხოველის ყოლა შეიძლება?
  - id: flat-view-23
    en: I don't let to people with pets.
    ka: ცხოველებით არ ვაქირავებ.
    speaker: them
  - id: flat-view-24
    en: When can I move in?
    ka: როდის შემიძლია გადმოსვლა?
  - id: flat-view-25
    en: Does the flat have a balcony?
    ka: ბინას აივანი აქვს?
    pattern: flat-view-does-it-have
  - id: flat-view-26
    en: Does the flat have air conditioning?
    ka: ბინას კონდიციონერი აქვს?
    pattern: flat-view-does-it-have
  - id: flat-view-27
    en: Does the flat have a cellar?
    ka: ბინას სარდაფი აქვს?
    pattern: flat-view-does-it-have
  - id: flat-view-28
    en: Does the flat have a storeroom?
    ka: ბინას სათავსო აქვს?
    pattern: flat-view-does-it-have
  - id: flat-view-29
    en: Does the flat have a garage?
    ka: ბინას ავტოფარეხი აქვს?
    pattern: flat-view-does-it-have
