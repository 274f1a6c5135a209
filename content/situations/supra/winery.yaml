title: Tasting wine and chacha
advice: Ring ahead for family cellars, and ask whether the tasting includes food. Pours are generous and homemade chacha can be far stronger than vodka, so arrange a driver.
search: [wine, tasting, cellar, marani, qvevri, saperavi, amber, orange wine, chacha, brandy, vineyard]
patterns:
  - id: winery-let-me-taste
    en: Let me taste the ___.
    ka: ___ გამასინჯეთ.
phrases:
  - id: winery-01
    en: We'd like a wine tasting.
    ka: ღვინის დეგუსტაცია გვინდა.
  - id: winery-02
    en: Is this qvevri wine?
    ka: ეს ქვევრის ღვინოა?
    note: A qvevri is a clay vessel buried in the ground, in which wine ferments and matures.
  - id: winery-03
    en: Is it dry or semi-sweet?
    ka: მშრალია თუ ნახევრად ტკბილი?
    senses: { თუ: tu-or, ტკბილი: tkbili }
  - id: winery-04
    en: Will you show us the wine cellar?
    ka: მარანს გვაჩვენებთ?
  - id: winery-05
    en: This qvevri holds two tonnes.
    ka: ეს ქვევრი ორ ტონას იტევს.
    speaker: them
  - id: winery-06
    en: How much is the tasting?
    ka: დეგუსტაცია რა ღირს?
  - id: winery-07
    en: You'll taste four kinds of wine.
    ka: ოთხი სახეობის ღვინოს გასინჯავთ.
    speaker: them
  - id: winery-08
    en: Let's start with the white.
    ka: თეთრით დავიწყოთ.
    speaker: them
  - id: winery-09
    en: Do you have an amber wine?
    ka: ქარვისფერი ღვინო გაქვთ?
    note: White grapes fermented on their skins, sold abroad as orange wine. Villagers often just call it white.
  - id: winery-10
    en: Let me taste the Saperavi.
    ka: საფერავი გამასინჯეთ.
    pattern: winery-let-me-taste
    note: A deep red, usually dry. Red wine is often called შავი, "black".
  - id: winery-11
    en: Let me taste the Rkatsiteli.
    ka: რქაწითელი გამასინჯეთ.
    pattern: winery-let-me-taste
    note: A white grape, although its name ends in the word for red.
  - id: winery-12
    en: Let me taste the Kisi.
    ka: ქისი გამასინჯეთ.
    pattern: winery-let-me-taste
  - id: winery-13
    en: Let me taste the Tsolikouri.
    ka: ცოლიკოური გამასინჯეთ.
    pattern: winery-let-me-taste
  - id: winery-14
    en: Let me taste the Kindzmarauli.
    ka: ქინძმარაული გამასინჯეთ.
    pattern: winery-let-me-taste
  - id: winery-15
    en: Let me taste the Khvanchkara.
    ka: ხვანჭკარა გამასინჯეთ.
    pattern: winery-let-me-taste
  - id: winery-16
    en: Which grape variety is it?
    ka: რომელი ჯიშის ყურძენია?
  - id: winery-17
    en: What vintage is it?
    ka: რომელი წლის მოსავალია?
  - id: winery-18
    en: We leave it on the skins for six months.
    ka: ექვს თვეს ჭაჭაზე ვაჩერებთ.
    speaker: them
    note: ჭაჭა is both the skins and pips and the spirit distilled from them.
  - id: winery-19
    en: It's natural, we don't add anything.
    ka: ნატურალურია, არაფერს ვუმატებთ.
    speaker: them
  - id: winery-20
    en: It has a lovely aroma.
    ka: სასიამოვნო არომატი აქვს.
  - id: winery-21
    en: It's a little too tannic for me.
    ka: ჩემთვის ცოტა მწკლარტეა.
  - id: winery-22
    en: Where can I pour the rest?
    ka: დანარჩენი სად გადავღვარო?
  - id: winery-23
    en: Do you distil the chacha yourselves?
    ka: ჭაჭას თვითონ ხდით?
  - id: winery-24
    en: How strong is it?
    ka: რამდენი გრადუსია?
  - id: winery-25
    en: Careful, it's sixty per cent alcohol.
    ka: ფრთხილად, სამოცი გრადუსია.
    speaker: them
  - id: winery-26
    en: That's really strong!
    ka: ძალიან მაგარი სასმელია!
  - id: winery-27
    en: Which did you like best?
    ka: რომელი უფრო მოგეწონათ?
    speaker: them
  - id: winery-28
    en: I'll take a bottle with me.
    ka: ერთ ბოთლს წავიღებ.
  - id: winery-29
    en: How long will it keep?
    ka: რამდენ ხანს შეინახება?
  - id: winery-30
    en: Wrap the bottle well for me, I'm flying.
    ka: ბოთლი კარგად შემიფუთეთ, მივფრინავ.
