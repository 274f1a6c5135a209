title: Getting around with a disability
advice: Pavements are uneven, and most underpasses and metro stations have steps or escalators, so low-floor buses and taxis are usually easier. Ramps can be very steep, so ask for a photo of the entrance before you go.
search: [wheelchair, disabled, accessible, ramp, lift, elevator, step-free, deaf, blind, guide dog, service dog, mobility]
phrases:
  - id: access-01
    en: Can I get in with a wheelchair?
    ka: ეტლით შესვლა შეიძლება?
    note: ეტლი is also a pushchair. On the phone, say სავარძელ-ეტლი to make it clear.
  - id: access-02
    en: Is there a way without steps?
    ka: არის გზა კიბეების გარეშე?
  - id: access-03
    en: Please help me cross the street.
    ka: ქუჩაზე გადასვლაში დამეხმარეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: access-04
    en: I have a disability.
    ka: შეზღუდული შესაძლებლობა მაქვს.
    note: Signs for accessible facilities use the abbreviation შშმ. The older word ინვალიდი is still heard, but many find it offensive.
  - id: access-05
    en: I use a wheelchair.
    ka: ეტლით ვსარგებლობ.
  - id: access-06
    en: Do you have a ramp?
    ka: პანდუსი გაქვთ?
  - id: access-07
    en: The ramp is at the back entrance.
    ka: პანდუსი უკანა შესასვლელთან არის.
    speaker: them
  - id: access-08
    en: Will a wheelchair fit in the lift?
    ka: ეტლი ლიფტში შეეტევა?
  - id: access-09
    en: I'm afraid there are only stairs.
    ka: სამწუხაროდ, მხოლოდ კიბეა.
    speaker: them
  - id: access-10
    en: How many steps are there?
    ka: რამდენი საფეხურია?
  - id: access-11
    en: Do you have an accessible toilet?
    ka: ადაპტირებული ტუალეტი გაქვთ?
    note: ადაპტირებული, "adapted", is the usual word for accessible rooms, buses and buildings too.
  - id: access-12
    en: Put the ramp out, please.
    ka: პანდუსი გაშალეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: Bus ramps usually unfold by hand at the middle door, so signal to the driver.
  - id: access-13
    en: Does the wheelchair fold?
    ka: ეტლი იკეცება?
    speaker: them
  - id: access-14
    en: Do you need any help?
    ka: დახმარება ხომ არ გჭირდებათ?
    speaker: them
  - id: access-15
    en: Thank you, I can manage myself.
    ka: მადლობა, თვითონ შევძლებ.
  - id: access-16
    en: We'll carry you up.
    ka: ხელით აგიყვანთ.
    speaker: them
  - id: access-17
    en: Please don't touch the wheelchair.
    ka: გთხოვთ, ეტლს ნუ შეეხებით.
  - id: access-18
    en: I have difficulty walking.
    ka: სიარული მიჭირს.
  - id: access-19
    en: I'm deaf. Please write it down for me.
    ka: ყრუ ვარ. დამიწერეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: access-20
    en: I'm hard of hearing.
    ka: სმენა დაქვეითებული მაქვს.
    note: This is clearer than არ მესმის, which from a foreigner is taken as "I don't understand".
  - id: access-21
    en: I'm blind.
    ka: უსინათლო ვარ.
    note: უსინათლო, literally "without light", is the respectful word; ბრმა is blunt.
  - id: access-22
    en: I can't see well. Could you read it to me?
    ka: ცუდად ვხედავ. შეგიძლიათ წამიკითხოთ?
  - id: access-23
    en: May I hold on to you?
    ka: შეიძლება ხელი მოგკიდოთ?
  - id: access-24
    en: Careful, there's a step here.
    ka: ფრთხილად, აქ საფეხურია.
    speaker: them
  - id: access-25
    en: This is my guide dog.
    ka: ეს ჩემი გამყოლი ძაღლია.
  - id: access-26
    en: It's an assistance dog. I need it with me.
    ka: დამხმარე ძაღლია. თან უნდა მყავდეს.
