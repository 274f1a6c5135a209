title: Dishes on the menu
advice: Menus list cold dishes, hot dishes and baked things separately, and a table usually orders some of each. Sauces and side dishes seldom come with the meat, so ask for them by name.
search: [food, cuisine, traditional, barbecue, kebab, aubergine, eggplant, beans, soup, stew, sauce, ingredients]
phrases:
  - id: dishes-01
    en: What is this dish?
    ka: ეს რა კერძია?
  - id: dishes-02
    en: What is it made from?
    ka: რისგან მზადდება?
  - id: dishes-03
    en: I'd like to try a local dish.
    ka: ადგილობრივი კერძი მინდა გავსინჯო.
  - id: dishes-04
    en: Cold dishes
    ka: ცივი კერძები
    speaker: them
  - id: dishes-05
    en: Hot dishes
    ka: ცხელი კერძები
    speaker: them
  - id: dishes-06
    en: This is our speciality.
    ka: ეს ჩვენი საფირმო კერძია.
    speaker: them
  - id: dishes-07
    en: Aubergine with walnuts, please.
    ka: ნიგვზიანი ბადრიჯანი, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: dishes-08
    en: What is pkhali?
    ka: ფხალი რა არის?
  - id: dishes-09
    en: It's boiled vegetables with walnuts.
    ka: მოხარშული ბოსტნეულია ნიგვზით.
    speaker: them
  - id: dishes-10
    en: We'd like the spinach pkhali.
    ka: ისპანახის ფხალი გვინდა.
  - id: dishes-11
    en: One cucumber and tomato salad.
    ka: ერთი კიტრი-პომიდვრის სალათა.
    note: It often comes with a walnut dressing. For a plain one, add ნიგვზის გარეშე.
  - id: dishes-12
    en: Two skewers of mtsvadi.
    ka: ორი შამფური მწვადი.
    note: Chunks of meat grilled over embers, most often pork.
  - id: dishes-13
    en: One lobio in a clay pot.
    ka: ერთი ლობიო ქოთანში.
  - id: dishes-14
    en: Bring us cornbread and sulguni too.
    ka: მჭადი და სულგუნიც მოგვიტანეთ.
    senses: { და: da-and }
  - id: dishes-15
    en: Is the kharcho a soup or the Megrelian kind?
    ka: ხარჩო წვნიანია თუ მეგრული?
    senses: { თუ: tu-or }
    note: One is a beef and rice soup, the other meat in a thick walnut sauce. The soup may have walnuts too.
  - id: dishes-16
    en: What goes into chakapuli?
    ka: ჩაქაფულში რა შედის?
  - id: dishes-17
    en: Lamb, tarragon and sour plums.
    ka: ბატკნის ხორცი, ტარხუნა და ტყემალი.
    senses: { და: da-and }
    speaker: them
  - id: dishes-18
    en: What kind of dish is shkmeruli?
    ka: შქმერული როგორი კერძია?
  - id: dishes-19
    en: It's fried chicken in garlic sauce.
    ka: შემწვარი ქათამია ნივრის სოუსში.
    speaker: them
    note: The sauce is usually made with milk or cream.
  - id: dishes-20
    en: I'll have the ojakhuri.
    ka: მე ოჯახურს ავიღებ.
    note: Meat fried with potatoes and onions.
  - id: dishes-21
    en: Which sauce goes with this?
    ka: ამას რომელი სოუსი უხდება?
  - id: dishes-22
    en: Green tkemali, please.
    ka: მწვანე ტყემალი, თუ შეიძლება.
    senses: { თუ: tu-if }
    note: Sour plum sauce. The green is sharper than the red, წითელი.
  - id: dishes-23
    en: Could I have a little ajika?
    ka: ცოტა აჯიკა შეიძლება?
  - id: dishes-24
    en: Careful, the ajika is very spicy.
    ka: ფრთხილად, აჯიკა ძალიან ცხარეა.
    speaker: them
  - id: dishes-25
    en: Is satsivi eaten cold?
    ka: საცივი ცივი იჭმება?
    note: Turkey or chicken in walnut sauce, and it is meant to be cold.
