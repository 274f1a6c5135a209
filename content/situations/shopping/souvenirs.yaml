title: Crafts and the Dry Bridge
advice: Tbilisi's Dry Bridge flea market is fullest on dry weekends, and copies lie beside the real antiques. Before buying an old carpet, icon or painting, check whether it needs papers to leave the country.
search: [souvenir, gift, flea market, antique, handmade, enamel, felt, rug, carpet, jewellery, jewelry, browsing]
phrases:
  - id: souvenirs-01
    en: I'm just looking.
    ka: უბრალოდ ვათვალიერებ.
  - id: souvenirs-02
    en: Is it handmade?
    ka: ხელნაკეთია?
  - id: souvenirs-03
    en: Wrap it well for me, please.
    ka: კარგად შემიფუთეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: souvenirs-04
    en: How do I get to the Dry Bridge?
    ka: მშრალ ხიდთან როგორ მივიდე?
  - id: souvenirs-05
    en: Come and have a look.
    ka: მობრძანდით, დაათვალიერეთ.
    speaker: them
  - id: souvenirs-06
    en: I'd like something Georgian as a present.
    ka: საჩუქრად რამე ქართული მინდა.
  - id: souvenirs-07
    en: May I pick it up?
    ka: შეიძლება ხელში ავიღო?
  - id: souvenirs-08
    en: Do you have enamel jewellery?
    ka: მინანქრის სამკაულები გაქვთ?
    note: Georgian cloisonné enamel is sold in English under its local name, minankari.
  - id: souvenirs-09
    en: Is this ring silver?
    ka: ეს ბეჭედი ვერცხლისაა?
    senses: { ბეჭედი: bechedi-ring }
  - id: souvenirs-10
    en: It's silver. Here's the hallmark.
    ka: ვერცხლია, აი, სინჯი.
    speaker: them
  - id: souvenirs-11
    en: Show me that felt scarf, please.
    ka: ის თექის შარფი მაჩვენეთ.
  - id: souvenirs-12
    en: I'm looking for a traditional blue tablecloth.
    ka: ლურჯ სუფრას ვეძებ.
    note: These are printed with white deer, birds and dancers. სუფრა means both the cloth and the feast.
  - id: souvenirs-13
    en: Where was this carpet woven?
    ka: ეს ხალიჩა სად არის მოქსოვილი?
  - id: souvenirs-14
    en: It's a Tushetian rug, pure wool.
    ka: თუშური ფარდაგია, სუფთა შალის.
    speaker: them
    note: ფარდაგი is a flat-woven kilim; ხალიჩა has a pile.
  - id: souvenirs-15
    en: Can you drink from this horn?
    ka: ამ ყანწით დალევა შეიძლება?
  - id: souvenirs-16
    en: Who painted this?
    ka: ეს ვინ დახატა?
  - id: souvenirs-17
    en: It's my own work.
    ka: ჩემი ნამუშევარია.
    speaker: them
  - id: souvenirs-18
    en: How old is it?
    ka: რამდენი ხნისაა?
  - id: souvenirs-19
    en: It's from Soviet times.
    ka: საბჭოთა დროინდელია.
    speaker: them
  - id: souvenirs-20
    en: Is it an original or a copy?
    ka: ორიგინალია თუ ასლი?
    senses: { თუ: tu-or }
  - id: souvenirs-21
    en: Does it need a permit to go abroad?
    ka: საზღვარგარეთ გატანას ნებართვა სჭირდება?
    note: Don't rely on the seller's word alone for anything old or valuable.
  - id: souvenirs-25
    en: I'll take it.
    ka: ამას ავიღებ.
  - id: souvenirs-22
    en: Shall I gift-wrap it for you?
    ka: სასაჩუქრედ შეგიფუთოთ?
    speaker: them
  - id: souvenirs-23
    en: It won't break on the way, will it?
    ka: გზაში ხომ არ გატყდება?
  - id: souvenirs-24
    en: Careful, it's made of clay.
    ka: ფრთხილად, თიხისაა.
    speaker: them
