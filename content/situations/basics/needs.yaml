title: Wanting and needing
advice: Put the dictionary form of any noun before მინდა (I want) or მჭირდება (I need) and you have a sentence. მინდა is not rude in a shop or café, and თუ შეიძლება softens it further.
search: [want, need, have, can i, hungry, thirsty, tired, cold, hot, sleepy, would like]
patterns:
  - id: needs-i-want
    en: I want ___.
    ka: ___ მინდა.
  - id: needs-i-need
    en: I need ___.
    ka: ___ მჭირდება.
  - id: needs-do-you-have
    en: Do you have ___?
    ka: ___ ხომ არ გაქვთ?
phrases:
  - id: needs-01
    en: I want this.
    ka: ეს მინდა.
  - id: needs-02
    en: I need help.
    ka: დახმარება მჭირდება.
  - id: needs-03
    en: I don't want it.
    ka: არ მინდა.
  - id: needs-39
    en: Can you help me?
    ka: შეგიძლიათ დამეხმაროთ?
    note: For everyday favours. In danger, shout მიშველეთ.
  - id: needs-04
    en: What would you like?
    ka: რა გნებავთ?
    speaker: them
  - id: needs-05
    en: I want some water.
    ka: წყალი მინდა.
    pattern: needs-i-want
  - id: needs-06
    en: I want some tea.
    ka: ჩაი მინდა.
    pattern: needs-i-want
  - id: needs-07
    en: I want to eat.
    ka: ჭამა მინდა.
    pattern: needs-i-want
  - id: needs-08
    en: I want to rest.
    ka: დასვენება მინდა.
    pattern: needs-i-want
  - id: needs-09
    en: I want to go for a walk.
    ka: გასეირნება მინდა.
    pattern: needs-i-want
  - id: needs-10
    en: Do you need anything?
    ka: რამე ხომ არ გჭირდებათ?
    speaker: them
    note: ხომ არ makes a question gentler. It does not expect the answer no.
  - id: needs-11
    en: I need a taxi.
    ka: ტაქსი მჭირდება.
    pattern: needs-i-need
  - id: needs-12
    en: I need a phone.
    ka: ტელეფონი მჭირდება.
    pattern: needs-i-need
  - id: needs-13
    en: I need medicine.
    ka: წამალი მჭირდება.
    pattern: needs-i-need
  - id: needs-14
    en: I need an umbrella.
    ka: ქოლგა მჭირდება.
    pattern: needs-i-need
  - id: needs-15
    en: I need time.
    ka: დრო მჭირდება.
    pattern: needs-i-need
  - id: needs-16
    en: I don't need anything.
    ka: არაფერი მჭირდება.
  - id: needs-17
    en: Do you have a pen?
    ka: კალამი ხომ არ გაქვთ?
    pattern: needs-do-you-have
  - id: needs-18
    en: Do you have a charger?
    ka: დამტენი ხომ არ გაქვთ?
    pattern: needs-do-you-have
  - id: needs-19
    en: Do you have a lighter?
    ka: სანთებელა ხომ არ გაქვთ?
    pattern: needs-do-you-have
  - id: needs-20
    en: Do you have a tissue?
    ka: ხელსახოცი ხომ არ გაქვთ?
    pattern: needs-do-you-have
  - id: needs-21
    en: Do you have a map?
    ka: რუკა ხომ არ გაქვთ?
    pattern: needs-do-you-have
  - id: needs-22
    en: Yes, we have.
    ka: კი, გვაქვს.
    senses: { კი: ki-yes }
    speaker: them
  - id: needs-23
    en: We don't have any.
    ka: არ გვაქვს.
    speaker: them
  - id: needs-40
    en: Where can I buy this?
    ka: ეს სად შეიძლება ვიყიდო?
  - id: needs-24
    en: I already have one.
    ka: უკვე მაქვს.
    note: მაქვს is for things. For people, animals and cars, say მყავს.
  - id: needs-25
    en: I don't have one.
    ka: არ მაქვს.
  - id: needs-26
    en: Can I have a look?
    ka: შეიძლება ვნახო?
  - id: needs-41
    en: I like it.
    ka: მომწონს.
  - id: needs-42
    en: I don't like it.
    ka: არ მომწონს.
  - id: needs-43
    en: It doesn't work.
    ka: არ მუშაობს.
  - id: needs-44
    en: It's broken.
    ka: გაფუჭებულია.
    note: For a machine or a lock. Something snapped or smashed is გატეხილია.
  - id: needs-27
    en: Can I sit down?
    ka: შეიძლება დავჯდე?
  - id: needs-28
    en: Can I take it?
    ka: შეიძლება ავიღო?
  - id: needs-29
    en: Are you hungry?
    ka: ხომ არ გშიათ?
    speaker: them
  - id: needs-30
    en: I'm hungry.
    ka: მშია.
    note: A whole sentence in one verb, so don't add ვარ.
  - id: needs-31
    en: I'm thirsty.
    ka: მწყურია.
  - id: needs-32
    en: I'll bring it right away.
    ka: ახლავე მოგიტანთ.
    speaker: them
  - id: needs-33
    en: I'm tired.
    ka: დავიღალე.
  - id: needs-34
    en: I'm sleepy.
    ka: მეძინება.
  - id: needs-35
    en: I'm cold.
    ka: მცივა.
    note: Without the first letter, ცივა, it describes the weather or the room.
  - id: needs-36
    en: I'm hot.
    ka: მცხელა.
  - id: needs-37
    en: I'm in a hurry.
    ka: მეჩქარება.
  - id: needs-45
    en: One more, please.
    ka: კიდევ ერთი, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: needs-38
    en: That's enough.
    ka: საკმარისია.
