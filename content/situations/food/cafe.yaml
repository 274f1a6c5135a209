title: At a café
advice: Turkish-style coffee is boiled with the sugar already in it, so say how sweet you want it when you order. Let the grounds settle before you drink.
search: [cafe, coffee, coffee shop, tea, milk, sugar, cake, dessert, ice cream, laptop, decaf, breakfast]
phrases:
  - id: cafe-01
    en: One coffee, please.
    ka: ერთი ყავა, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: cafe-02
    en: Black tea with lemon, please.
    ka: შავი ჩაი ლიმონით, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: cafe-03
    en: No sugar, please.
    ka: უშაქროდ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: cafe-25
    en: Is there a café nearby?
    ka: ახლოს კაფე არის?
  - id: cafe-04
    en: What kind of coffee would you like?
    ka: როგორი ყავა გნებავთ?
    speaker: them
  - id: cafe-05
    en: I'd like a Turkish coffee.
    ka: თურქული ყავა მინდა.
    note: Also called ნალექიანი, coffee with grounds. ხსნადი means instant.
  - id: cafe-06
    en: How much sugar would you like?
    ka: შაქარი რამდენი გნებავთ?
    speaker: them
  - id: cafe-07
    en: Medium sweet.
    ka: საშუალო შაქრით.
  - id: cafe-08
    en: An americano with milk.
    ka: ერთი ამერიკანო რძით.
  - id: cafe-09
    en: Do you have plant milk?
    ka: მცენარეული რძე გაქვთ?
  - id: cafe-10
    en: Do you have decaf?
    ka: უკოფეინო ყავა გაქვთ?
  - id: cafe-11
    en: I'd like an iced coffee.
    ka: ცივი ყავა მინდა.
    note: It often comes sweetened, with a scoop of ice cream in it.
  - id: cafe-12
    en: Large or small?
    ka: დიდი თუ პატარა?
    senses: { თუ: tu-or }
    speaker: them
  - id: cafe-13
    en: Do you have green tea?
    ka: მწვანე ჩაი გაქვთ?
  - id: cafe-14
    en: Bring me the milk separately, please.
    ka: რძე ცალკე მომიტანეთ.
  - id: cafe-15
    en: Put it in a takeaway cup, please.
    ka: ერთჯერად ჭიქაში ჩამისხით.
  - id: cafe-16
    en: Would you like a dessert?
    ka: დესერტი ხომ არ გნებავთ?
    speaker: them
  - id: cafe-17
    en: What cakes do you have?
    ka: რა ნამცხვრები გაქვთ?
    note: ნამცხვარი is any cake or sweet pastry; ტორტი is a large layered cake.
  - id: cafe-18
    en: One slice of this cake.
    ka: ამ ტორტის ერთი ნაჭერი.
  - id: cafe-19
    en: Two scoops of ice cream.
    ka: ორი ბურთულა ნაყინი.
  - id: cafe-20
    en: Chocolate or vanilla?
    ka: შოკოლადის თუ ვანილის?
    senses: { თუ: tu-or }
    speaker: them
  - id: cafe-21
    en: May I work here on my laptop?
    ka: შეიძლება აქ ლეპტოპით ვიმუშაო?
  - id: cafe-22
    en: Stay as long as you like.
    ka: სანამ გნებავთ, დარჩით.
    speaker: them
  - id: cafe-23
    en: Please order at the counter.
    ka: სალაროსთან შეუკვეთეთ.
    speaker: them
  - id: cafe-24
    en: Your coffee is ready.
    ka: თქვენი ყავა მზად არის.
    speaker: them
