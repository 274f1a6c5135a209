title: Vegetarian and vegan
advice: Ask for სამარხვო, the Orthodox fasting food made without meat, dairy or eggs, which is better understood than the word vegan. It may still contain fish or honey, so check.
search: [veggie, vegan, vegetarian, plant-based, meatless, meat-free, fasting, lent, samarkhvo, vegetables, stock, broth]
phrases:
  - id: vegetarian-01
    en: I don't eat meat.
    ka: ხორცს არ ვჭამ.
  - id: vegetarian-02
    en: Do you have any fasting dishes?
    ka: სამარხვო კერძები გაქვთ?
    note: Many places serve them all year, with more choice during Lent.
  - id: vegetarian-03
    en: Is there meat in this?
    ka: ამაში ხორცი არის?
  - id: vegetarian-04
    en: I'm vegetarian.
    ka: ვეგეტარიანელი ვარ.
  - id: vegetarian-05
    en: I'm vegan.
    ka: ვეგანი ვარ.
  - id: vegetarian-06
    en: Don't you eat chicken either?
    ka: ქათამსაც არ მიირთმევთ?
    speaker: them
  - id: vegetarian-07
    en: I eat neither chicken nor fish.
    ka: არც ქათამს ვჭამ, არც თევზს.
    note: Worth adding, since ხორცი is sometimes taken to mean only red meat.
  - id: vegetarian-08
    en: Do you eat cheese?
    ka: ყველს მიირთმევთ?
    speaker: them
  - id: vegetarian-09
    en: I do eat cheese and eggs.
    ka: ყველს და კვერცხს ვჭამ.
    senses: { და: da-and }
  - id: vegetarian-10
    en: I don't eat dairy products.
    ka: რძის პროდუქტებს არ ვჭამ.
  - id: vegetarian-11
    en: I eat neither eggs nor honey.
    ka: არც კვერცხს ვჭამ, არც თაფლს.
  - id: vegetarian-12
    en: Are you fasting?
    ka: მარხვაზე ხართ?
    speaker: them
  - id: vegetarian-13
    en: We have a separate fasting menu.
    ka: სამარხვო მენიუ ცალკე გვაქვს.
    speaker: them
  - id: vegetarian-14
    en: What do you have without meat?
    ka: უხორცო რა გაქვთ?
  - id: vegetarian-15
    en: Is the soup made with meat stock?
    ka: სუპი ხორცის ბულიონზეა?
  - id: vegetarian-16
    en: It's made with chicken stock.
    ka: ქათმის ბულიონზეა მომზადებული.
    speaker: them
  - id: vegetarian-17
    en: Is there ham in the beans?
    ka: ლობიოში ლორი არის?
    note: Bean dishes from Racha are often cooked with smoked ham.
  - id: vegetarian-18
    en: There's no fish in this, is there?
    ka: ამაში თევზი ხომ არ არის?
  - id: vegetarian-19
    en: Is it fried in oil or butter?
    ka: ზეთშია შემწვარი თუ კარაქში?
    senses: { თუ: tu-or }
  - id: vegetarian-20
    en: Is the dough free of dairy and eggs?
    ka: ცომი სამარხვოა?
    note: Literally, is the dough for fasting? Lobiani dough is often made with yoghurt or butter.
  - id: vegetarian-21
    en: Can I have it without cheese?
    ka: ყველის გარეშე შეიძლება?
  - id: vegetarian-22
    en: Don't add sour cream or mayonnaise.
    ka: არაჟანი და მაიონეზი არ დაუმატოთ.
    senses: { და: da-and }
  - id: vegetarian-23
    en: It's only vegetables.
    ka: მხოლოდ ბოსტნეულია.
    speaker: them
  - id: vegetarian-24
    en: I recommend the ajapsandali.
    ka: აჯაფსანდალს გირჩევთ.
    speaker: them
    note: A stew of aubergines, peppers and tomatoes.
  - id: vegetarian-25
    en: I'll have the fried mushrooms.
    ka: შემწვარ სოკოს ავიღებ.
