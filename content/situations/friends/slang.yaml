title: Slang and exclamations
advice: Exclamations such as ვაიმე suit any company. Keep the rest for friends of your own age, and away from officials, elders and new in-laws.
search: [slang, informal, cool, wow, mate, bro, dude, vaime, shemomechama, expressions]
phrases:
  - id: slang-01
    en: Oh my!
    ka: ვაიმე!
    note: For fright, pity or delight. Anyone may say it.
  - id: slang-02
    en: That's awesome!
    ka: მაგარია!
    register: familiar
    note: Literally "it's hard" or "it's strong".
  - id: slang-03
    en: You bet!
    ka: აბა რა!
    register: familiar
  - id: slang-04
    en: Wow, that's so good!
    ka: აუფ, რა კარგია!
    register: familiar
  - id: slang-05
    en: Yo!
    ka: ბარო!
    register: familiar
    note: A street greeting among young men. Never say it to an elder.
  - id: slang-06
    en: How are you, bro?
    ka: როგორ ხარ, ძმაო?
    register: familiar
    note: Mostly said by one man to another.
  - id: slang-07
    en: OK.
    ka: კაი.
    register: familiar
  - id: slang-08
    en: Oh, come on!
    ka: კაი, რა!
    register: familiar
    note: Protest, pleading or disbelief, depending on the tone.
  - id: slang-09
    en: I ate it all without meaning to.
    ka: შემომეჭამა.
    note: Safe in any company, and a compliment to the cook.
  - id: slang-10
    en: He's my best mate.
    ka: ჩემი ძმაკაცია.
    register: familiar
    note: A man's close male friend.
  - id: slang-11
    en: She's my bestie.
    ka: ჩემი დაქალია.
    register: familiar
    note: A woman's close female friend.
  - id: slang-12
    en: You're a legend!
    ka: მაგარი ხარ!
    register: familiar
  - id: slang-13
    en: That rocks!
    ka: ასწორებს!
    register: familiar
    note: Literally "it straightens". Its opposite is ტეხავს, "it breaks".
  - id: slang-14
    en: We had a blast.
    ka: მაგრად გავერთეთ.
    register: familiar
  - id: slang-15
    en: Are you kidding me?
    ka: მეღადავები?
    register: familiar
    note: For close friends only. The neutral word is ხუმრობ.
  - id: slang-16
    en: You don't say!
    ka: რას ამბობ!
    register: familiar
  - id: slang-17
    en: That's insane!
    ka: სიგიჟეა!
    register: familiar
  - id: slang-18
    en: What a drag!
    ka: ტეხავს!
    register: familiar
  - id: slang-19
    en: I can't be bothered.
    ka: მეზარება.
  - id: slang-20
    en: I don't give a damn.
    ka: მკიდია.
    register: familiar
    note: Coarse. Worth recognising, but risky to say.
  - id: slang-21
    en: Oh, give it a rest!
    ka: დაანებე რა თავი!
    register: familiar
  - id: slang-22
    en: Come on, let's go!
    ka: წამო, წავედით!
    register: familiar
  - id: slang-23
    en: Go for it!
    ka: მიდი, მიდი!
    register: familiar
  - id: slang-24
    en: Bless you, my dear!
    ka: შენ გენაცვალე!
    speaker: them
    register: familiar
    note: Literally an offer to take your place in trouble. Elders say it freely to the young.
  - id: slang-25
    en: Well done, you!
    ka: ყოჩაღ, შენ!
    speaker: them
    register: familiar
  - id: slang-26
    en: See you, then!
    ka: აბა, ჰე!
    register: familiar
