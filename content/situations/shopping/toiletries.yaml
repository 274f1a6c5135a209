title: Toiletries and household goods
advice: Large pharmacies often have a better choice of toiletries than supermarkets. Buy tampons and sun cream in a city, as village shops may not stock them.
search: [soap, shampoo, sunscreen, sanitary towels, period, tampons, detergent, batteries, light bulb, drugstore, hardware, bug spray]
patterns:
  - id: toiletries-where-to-buy
    en: Where can I buy ___?
    ka: ___ სად ვიყიდო?
phrases:
  - id: toiletries-01
    en: Do you have toilet paper?
    ka: ტუალეტის ქაღალდი გაქვთ?
  - id: toiletries-02
    en: I need sanitary pads.
    ka: ჰიგიენური საფენები მჭირდება.
    note: Keep the word ჰიგიენური, as საფენები alone can also mean nappies.
  - id: toiletries-03
    en: I'd like some sun cream.
    ka: მზისგან დამცავი კრემი მინდა.
  - id: toiletries-04
    en: Do you have a higher factor?
    ka: უფრო მაღალი დაცვით გაქვთ?
  - id: toiletries-05
    en: Do you have tampons too?
    ka: ტამპონებიც გაქვთ?
  - id: toiletries-06
    en: Try asking at the pharmacy.
    ka: აფთიაქში იკითხეთ.
    speaker: them
  - id: toiletries-07
    en: I'd like a bar of soap.
    ka: ერთი ცალი საპონი მინდა.
  - id: toiletries-08
    en: I'd like a toothbrush and toothpaste.
    ka: კბილის ჯაგრისი და პასტა მინდა.
    senses: { და: da-and }
  - id: toiletries-09
    en: Which brand would you like?
    ka: რომელი ფირმის გნებავთ?
    speaker: them
  - id: toiletries-10
    en: Is this shampoo or conditioner?
    ka: ეს შამპუნია თუ კონდიციონერი?
    senses: { თუ: tu-or }
  - id: toiletries-11
    en: I have sensitive skin.
    ka: მგრძნობიარე კანი მაქვს.
  - id: toiletries-12
    en: Do you have an unscented one?
    ka: უსუნო გაქვთ?
  - id: toiletries-13
    en: This is the only one we have left.
    ka: მხოლოდ ეს დაგვრჩა.
    speaker: them
  - id: toiletries-14
    en: Some wet wipes, please.
    ka: სველი ხელსახოცები მომეცით.
    note: In everyday speech you will also hear სველი სალფეთქი.
  - id: toiletries-15
    en: Do you have anything for mosquitoes?
    ka: კოღოს საწინააღმდეგო გაქვთ რამე?
  - id: toiletries-16
    en: I'm looking for washing powder.
    ka: სარეცხ ფხვნილს ვეძებ.
  - id: toiletries-17
    en: For hand washing or for a machine?
    ka: ხელით სარეცხი თუ მანქანის?
    senses: { თუ: tu-or }
    speaker: them
  - id: toiletries-18
    en: Which one is the washing-up liquid?
    ka: ჭურჭლის სარეცხი სითხე რომელია?
    note: It is often labelled ჭურჭლის ჟელე, "dish gel".
  - id: toiletries-19
    en: I need bin bags.
    ka: ნაგვის პარკები მჭირდება.
  - id: toiletries-20
    en: Do you have batteries like this?
    ka: ასეთი ელემენტები გაქვთ?
    note: A small battery is ელემენტი. Bring the old one to show the size.
  - id: toiletries-21
    en: How many do you need?
    ka: რამდენი ცალი გჭირდებათ?
    speaker: them
  - id: toiletries-22
    en: I need a bulb like this one.
    ka: ასეთი ნათურა მჭირდება.
  - id: toiletries-23
    en: Warm light or cool?
    ka: თბილი ნათება თუ ცივი?
    senses: { თუ: tu-or }
    speaker: them
  - id: toiletries-24
    en: A lighter or some matches, please.
    ka: სანთებელა ან ასანთი მომეცით.
  - id: toiletries-25
    en: Where can I buy deodorant?
    ka: დეოდორანტი სად ვიყიდო?
    pattern: toiletries-where-to-buy
  - id: toiletries-26
    en: Where can I buy a razor?
    ka: საპარსი სად ვიყიდო?
    pattern: toiletries-where-to-buy
  - id: toiletries-27
    en: Where can I buy a comb?
    ka: სავარცხელი სად ვიყიდო?
    pattern: toiletries-where-to-buy
  - id: toiletries-28
    en: Where can I buy scissors?
    ka: მაკრატელი სად ვიყიდო?
    pattern: toiletries-where-to-buy
  - id: toiletries-29
    en: Where can I buy an umbrella?
    ka: ქოლგა სად ვიყიდო?
    pattern: toiletries-where-to-buy
  - id: toiletries-30
    en: Where can I buy a towel?
    ka: პირსახოცი სად ვიყიდო?
    pattern: toiletries-where-to-buy
