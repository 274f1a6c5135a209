title: Hitchhiking
advice: Lifts are easy to find, but some cars that stop are unofficial taxis, so settle the question of money before you get in. Travel by daylight and send someone the number plate.
search: [hitchhike, hitch, lift, ride, thumb, autostop, drop off, free ride, junction]
patterns:
  - id: hitching-drop-me-at
    en: Drop me at the ___.
    ka: "___ ჩამომსვით."
phrases:
  - id: hitching-01
    en: Which way are you heading?
    ka: საით მიდიხართ?
  - id: hitching-02
    en: Could you give us a lift?
    ka: ხომ ვერ გაგვიყოლებთ?
    note: This verb means taking someone along where you are going anyway, so it doesn't sound like hiring a taxi.
  - id: hitching-03
    en: Do I need to pay anything?
    ka: რამე უნდა გადავიხადო?
  - id: hitching-04
    en: Could you give me a lift to Gori?
    ka: გორამდე ხომ ვერ გამიყოლებთ?
  - id: hitching-05
    en: I'm hitchhiking.
    ka: ავტოსტოპით ვმოგზაურობ.
  - id: hitching-06
    en: How do I get to the main road?
    ka: მთავარ გზაზე როგორ გავიდე?
    note: People often call the main road between towns ტრასა.
  - id: hitching-07
    en: Do cars come this way often?
    ka: აქ მანქანები ხშირად დადის?
  - id: hitching-08
    en: How far are you going?
    ka: სადამდე მიდიხართ?
    speaker: them
  - id: hitching-09
    en: We're heading towards Kutaisi.
    ka: ქუთაისისკენ მივდივართ.
  - id: hitching-10
    en: I'm only going as far as Khashuri.
    ka: მხოლოდ ხაშურამდე მივდივარ.
    speaker: them
  - id: hitching-11
    en: That suits us too.
    ka: ეგეც გვაწყობს.
  - id: hitching-12
    en: I'm going the other way.
    ka: სხვა მხარეს მივდივარ.
    speaker: them
  - id: hitching-13
    en: Will you take us for free?
    ka: უფასოდ წაგვიყვანთ?
  - id: hitching-14
    en: Get in, it's on my way.
    ka: დაჯექით, მაინც იქით მივდივარ.
    speaker: them
  - id: hitching-15
    en: Thanks, I'll wait for another car.
    ka: მადლობა, სხვა მანქანას დაველოდები.
  - id: hitching-16
    en: Will our rucksacks fit?
    ka: ზურგჩანთები ჩაეტევა?
  - id: hitching-17
    en: I'll sit in the back.
    ka: უკან დავჯდები.
  - id: hitching-18
    en: Have you been standing here long?
    ka: დიდი ხანია აქ დგახართ?
    speaker: them
  - id: hitching-19
    en: My friends are expecting me.
    ka: მეგობრები მელოდებიან.
  - id: hitching-20
    en: I turn off here.
    ka: მე აქ ვუხვევ.
    speaker: them
  - id: hitching-21
    en: Drop me at the turning.
    ka: გადასახვევთან ჩამომსვით.
    pattern: hitching-drop-me-at
  - id: hitching-22
    en: Drop me at the bridge.
    ka: ხიდთან ჩამომსვით.
    pattern: hitching-drop-me-at
  - id: hitching-23
    en: Drop me at the crossroads.
    ka: გზაჯვარედინზე ჩამომსვით.
    pattern: hitching-drop-me-at
  - id: hitching-24
    en: Drop me at the market.
    ka: ბაზართან ჩამომსვით.
    pattern: hitching-drop-me-at
  - id: hitching-25
    en: Drop me at the metro.
    ka: მეტროსთან ჩამომსვით.
    pattern: hitching-drop-me-at
  - id: hitching-26
    en: Stop, I want to get out here.
    ka: გააჩერეთ, აქ მინდა ჩასვლა.
  - id: hitching-27
    en: Let me give you something for petrol.
    ka: ბენზინის ფულს მოგცემთ.
  - id: hitching-28
    en: Money? Don't be silly!
    ka: რა ფული, რას ამბობთ!
    speaker: them
    note: Offer once more, then thank the driver. Pressing money on someone who sees you as a guest can offend.
  - id: hitching-29
    en: Thanks for the lift.
    ka: მადლობა, რომ მომიყვანეთ.
