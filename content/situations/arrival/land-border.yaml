title: Crossing a land border
advice: At Sarpi, for Turkey, and Sadakhlo, for Armenia, passengers usually walk through the checks while the vehicle crosses separately. Photograph your bus's number plate before you get off.
search: [frontier, crossing, checkpoint, sarpi, sadakhlo, turkey, armenia, car, vehicle, overland]
phrases:
  - id: land-border-01
    en: Where will the bus wait for us?
    ka: ავტობუსი სად დაგველოდება?
  - id: land-border-02
    en: I'm crossing the border on foot.
    ka: საზღვარზე ფეხით გადავდივარ.
  - id: land-border-03
    en: Don't leave without me!
    ka: უჩემოდ არ წახვიდეთ!
  - id: land-border-04
    en: Is the Sarpi crossing open?
    ka: სარფის საბაჟო ღიაა?
    note: People call the whole crossing საბაჟო, "customs".
  - id: land-border-05
    en: Is there a long queue at Sadakhlo?
    ka: სადახლოში დიდი რიგია?
  - id: land-border-06
    en: How long does it take to cross?
    ka: გადასვლას რამდენი ხანი სჭირდება?
  - id: land-border-07
    en: State border
    ka: სახელმწიფო საზღვარი
    speaker: them
  - id: land-border-08
    en: Have your passports ready.
    ka: პასპორტები მოამზადეთ.
    speaker: them
  - id: land-border-09
    en: Passengers must cross on foot.
    ka: მგზავრები ფეხით უნდა გადავიდნენ.
    speaker: them
  - id: land-border-10
    en: Should I take my luggage with me?
    ka: ბარგი თან წავიღო?
  - id: land-border-11
    en: I'll wait for you on the other side.
    ka: მეორე მხარეს დაგელოდებით.
    speaker: them
  - id: land-border-12
    en: Which lane should I get in?
    ka: რომელ ზოლში ჩავდგე?
  - id: land-border-13
    en: I'm coming from Turkey.
    ka: თურქეთიდან მოვდივარ.
  - id: land-border-14
    en: I'm going to Armenia.
    ka: სომხეთში მივდივარ.
    note: The Georgian name for Armenia, სომხეთი, sounds nothing like the English.
  - id: land-border-15
    en: Show me the vehicle registration.
    ka: ტექპასპორტი მაჩვენეთ.
    speaker: them
    note: ტექპასპორტი is the car's registration document, not your passport.
  - id: land-border-16
    en: Here are the car's papers.
    ka: აი, მანქანის საბუთები.
  - id: land-border-17
    en: Whose car is it?
    ka: მანქანა ვისია?
    speaker: them
  - id: land-border-18
    en: The car is in my name.
    ka: მანქანა ჩემს სახელზეა.
  - id: land-border-19
    en: It's a hire car.
    ka: მანქანა ნაქირავებია.
  - id: land-border-20
    en: I have the owner's written authorisation.
    ka: მფლობელის მინდობილობა მაქვს.
  - id: land-border-21
    en: Open the boot.
    ka: საბარგული გახსენით.
    speaker: them
  - id: land-border-22
    en: Where can I buy car insurance?
    ka: მანქანის დაზღვევა სად ვიყიდო?
  - id: land-border-23
    en: There is no stamp in my passport.
    ka: პასპორტში ბეჭედი არ მაქვს.
    senses: { ბეჭედი: bechedi-stamp }
    note: ბეჭედი is both an official stamp and a ring.
  - id: land-border-24
    en: My friend hasn't come through yet.
    ka: ჩემი მეგობარი ჯერ არ გამოსულა.
  - id: land-border-25
    en: I can't see my bus.
    ka: ჩემს ავტობუსს ვერ ვხედავ.
