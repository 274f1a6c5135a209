title: Asking for things in the room
advice: Small hotels often keep the kettle, hair dryer and spare heater downstairs, so ask even if you can't see one. Mountain nights are cold in summer too, so get an extra blanket before your hosts go to bed.
search: [towel, blanket, pillow, heater, kettle, hair dryer, housekeeping, cleaning, wake-up call, toilet paper, sheets, room service]
patterns:
  - id: room-requests-bring-me
    en: Could you bring me ___?
    ka: შეგიძლიათ ___ მომიტანოთ?
phrases:
  - id: room-requests-01
    en: One more towel, please.
    ka: კიდევ ერთი პირსახოცი, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: room-requests-02
    en: Do you have an extra blanket?
    ka: ზედმეტი საბანი ხომ არ გაქვთ?
    note: საბანი is a thick quilt or duvet. A light blanket is პლედი.
  - id: room-requests-03
    en: Do you have a hair dryer?
    ka: თმის საშრობი გაქვთ?
    note: Many people simply call it ფენი.
  - id: room-requests-04
    en: Do you need anything?
    ka: რამე ხომ არ გჭირდებათ?
    speaker: them
  - id: room-requests-05
    en: I need a heater.
    ka: გამათბობელი მჭირდება.
  - id: room-requests-06
    en: Do you have a kettle?
    ka: ჩაიდანი ხომ არ გაქვთ?
  - id: room-requests-07
    en: The toilet paper has run out.
    ka: ტუალეტის ქაღალდი გათავდა.
  - id: room-requests-08
    en: Could you bring me a pillow?
    ka: შეგიძლიათ ბალიში მომიტანოთ?
    pattern: room-requests-bring-me
  - id: room-requests-09
    en: Could you bring me some soap?
    ka: შეგიძლიათ საპონი მომიტანოთ?
    pattern: room-requests-bring-me
  - id: room-requests-10
    en: Could you bring me some shampoo?
    ka: შეგიძლიათ შამპუნი მომიტანოთ?
    pattern: room-requests-bring-me
  - id: room-requests-11
    en: Could you bring me a sheet?
    ka: შეგიძლიათ ზეწარი მომიტანოთ?
    pattern: room-requests-bring-me
  - id: room-requests-12
    en: Could you bring me a hanger?
    ka: შეგიძლიათ საკიდი მომიტანოთ?
    pattern: room-requests-bring-me
  - id: room-requests-13
    en: Could you bring me a fan?
    ka: შეგიძლიათ ვენტილატორი მომიტანოთ?
    pattern: room-requests-bring-me
  - id: room-requests-14
    en: Which room are you in?
    ka: რომელ ნომერში ხართ?
    speaker: them
  - id: room-requests-15
    en: I'll bring it up right away.
    ka: ახლავე ამოგიტანთ.
    speaker: them
  - id: room-requests-16
    en: It's in the wardrobe, on the top shelf.
    ka: კარადაშია, ზედა თაროზე.
    speaker: them
  - id: room-requests-17
    en: How do I turn on the heating?
    ka: გათბობა როგორ ჩავრთო?
  - id: room-requests-18
    en: Where is the remote for the air conditioning?
    ka: კონდიციონერის პულტი სად არის?
  - id: room-requests-19
    en: Is the water in the room free?
    ka: ნომერში წყალი უფასოა?
  - id: room-requests-20
    en: Please clean the room.
    ka: ოთახი დაალაგეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: room-requests-21
    en: When shall we clean the room?
    ka: ოთახი როდის დავალაგოთ?
    speaker: them
  - id: room-requests-22
    en: Please come back later.
    ka: მოგვიანებით მოდით, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: room-requests-23
    en: There's no need to clean today.
    ka: დღეს დალაგება საჭირო არ არის.
    senses: { დღეს: dghes }
  - id: room-requests-24
    en: Please change the bed linen.
    ka: თეთრეული გამოცვალეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: თეთრეული comes from თეთრი, "white", but means linen of any colour.
  - id: room-requests-25
    en: Could you wake me in the morning?
    ka: შეგიძლიათ დილით გამაღვიძოთ?
  - id: room-requests-26
    en: What time shall we wake you?
    ka: რომელ საათზე გაგაღვიძოთ?
    speaker: them
  - id: room-requests-27
    en: Wake me at half past seven.
    ka: რვის ნახევარზე გამაღვიძეთ.
    note: Literally "at half of eight". Georgian names the coming hour.
  - id: room-requests-28
    en: Could you bring breakfast to my room?
    ka: საუზმეს ოთახში ხომ ვერ მომიტანთ?
  - id: room-requests-29
    en: Do not disturb
    ka: არ შემაწუხოთ
    speaker: them
