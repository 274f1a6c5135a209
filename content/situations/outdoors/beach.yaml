title: The Black Sea and lakes
advice: Batumi's beaches are pebbly and shelve quickly, while Ureki has sand and shallow water. Swim near a lifeguard, and stay out when a red flag is flying.
search: [beach, sea, swim, lake, sunbed, lounger, umbrella, parasol, boat, lifeguard, batumi, seaside]
phrases:
  - id: beach-01
    en: Is it safe to swim here?
    ka: აქ ბანაობა უსაფრთხოა?
    note: ბანაობა is going in for a dip; ცურვა is swimming as a skill or a sport.
  - id: beach-02
    en: How much is a sunbed?
    ka: შეზლონგი რა ღირს?
  - id: beach-03
    en: Where is the changing room?
    ka: გასახდელი სად არის?
  - id: beach-04
    en: How do I get down to the beach?
    ka: პლაჟზე როგორ ჩავიდე?
  - id: beach-05
    en: Is the beach sand or pebbles?
    ka: სანაპიროზე ქვიშაა თუ ქვები?
    senses: { თუ: tu-or }
  - id: beach-06
    en: Two sunbeds and an umbrella, please.
    ka: ორი შეზლონგი და ქოლგა, თუ შეიძლება.
    senses: { და: da-and, თუ: tu-if }
  - id: beach-07
    en: Do you want it for the whole day?
    ka: მთელი დღით გინდათ?
    speaker: them
  - id: beach-08
    en: We'd like a spot in the shade.
    ka: ადგილი ჩრდილში გვინდა.
  - id: beach-09
    en: This sunbed is taken.
    ka: ეს შეზლონგი დაკავებულია.
    speaker: them
  - id: beach-10
    en: Is there a shower on the beach?
    ka: პლაჟზე შხაპი არის?
  - id: beach-11
    en: Could you keep an eye on my things?
    ka: ჩემს ნივთებს ხომ ვერ მიხედავთ?
  - id: beach-12
    en: Is the sea warm?
    ka: ზღვა თბილია?
  - id: beach-13
    en: Are the waves big today?
    ka: დღეს დიდი ტალღებია?
    senses: { დღეს: dghes }
  - id: beach-14
    en: The sea is rough. Don't go in.
    ka: ზღვა ღელავს, არ შეხვიდეთ.
    speaker: them
    note: ღელავს is also said of a person who is worried.
  - id: beach-15
    en: There's a strong current here.
    ka: აქ ძლიერი დინებაა.
    speaker: them
  - id: beach-16
    en: No swimming
    ka: ბანაობა აკრძალულია
    speaker: them
  - id: beach-17
    en: Is there a lifeguard here?
    ka: აქ მაშველი არის?
  - id: beach-18
    en: Is the lake deep?
    ka: ტბა ღრმაა?
  - id: beach-19
    en: I can't swim.
    ka: ცურვა არ ვიცი.
    note: "Literally \"I don't know swimming\": a skill is known in Georgian."
  - id: beach-20
    en: Don't swim far out!
    ka: შორს ნუ გაცურავთ!
    speaker: them
  - id: beach-21
    en: Get out of the water!
    ka: წყლიდან ამოდით!
    speaker: them
  - id: beach-22
    en: Someone is drowning!
    ka: ვიღაც იხრჩობა!
  - id: beach-23
    en: Are there jellyfish in the water?
    ka: წყალში მედუზები არიან?
  - id: beach-24
    en: We'd like a boat trip.
    ka: კატერით გასეირნება გვინდა.
    note: კატერი is a motor boat. A rowing boat is ნავი.
  - id: beach-25
    en: The trip lasts half an hour.
    ka: გასეირნება ნახევარ საათს გრძელდება.
    speaker: them
