title: Pregnancy and sexual health
advice: Carry your maternity notes, and call 112 for bleeding, severe pain or sudden labour. Tampons and contraceptives can be hard to find in villages, so buy them in town.
search: [pregnant, gynaecologist, gynecologist, period, tampons, contraception, condoms, morning-after pill, sti, labour, labor, birth]
phrases:
  - id: pregnancy-01
    en: I'm pregnant.
    ka: ორსულად ვარ.
  - id: pregnancy-02
    en: I need a gynaecologist.
    ka: გინეკოლოგი მჭირდება.
  - id: pregnancy-03
    en: I've gone into labour!
    ka: მშობიარობა დამეწყო!
  - id: pregnancy-04
    en: I'd like a pregnancy test.
    ka: ორსულობის ტესტი მინდა.
  - id: pregnancy-05
    en: Could you be pregnant?
    ka: ორსულად ხომ არ ხართ?
    speaker: them
    note: The question is phrased in the negative, so answer with a whole sentence.
  - id: pregnancy-06
    en: I'm not pregnant.
    ka: ორსულად არ ვარ.
  - id: pregnancy-07
    en: How many weeks pregnant are you?
    ka: რამდენი კვირის ორსული ხართ?
    speaker: them
  - id: pregnancy-08
    en: I'm twenty weeks pregnant.
    ka: ოცი კვირის ორსული ვარ.
  - id: pregnancy-09
    en: Is this safe during pregnancy?
    ka: ეს ორსულობის დროს შეიძლება?
  - id: pregnancy-10
    en: I'm breastfeeding.
    ka: ბავშვს ძუძუთი ვკვებავ.
  - id: pregnancy-11
    en: When was your last period?
    ka: ბოლო მენსტრუაცია როდის გქონდათ?
    speaker: them
  - id: pregnancy-12
    en: My period is late.
    ka: მენსტრუაცია დამიგვიანდა.
    note: In conversation a period is often called ციკლი, "cycle".
  - id: pregnancy-13
    en: I have painful periods.
    ka: მტკივნეული მენსტრუაცია მაქვს.
  - id: pregnancy-14
    en: Do you have sanitary pads or tampons?
    ka: ჰიგიენური საფენები ან ტამპონები გაქვთ?
  - id: pregnancy-15
    en: Condoms, please.
    ka: პრეზერვატივები, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: pregnancy-16
    en: Do you use contraception?
    ka: კონტრაცეფციას იყენებთ?
    speaker: them
    note: You may also hear თავს იცავთ, "do you protect yourself?"
  - id: pregnancy-17
    en: I'm on the pill.
    ka: ჩასახვის საწინააღმდეგო აბებს ვსვამ.
  - id: pregnancy-18
    en: I need emergency contraception.
    ka: გადაუდებელი კონტრაცეფცია მჭირდება.
  - id: pregnancy-19
    en: I'd like a consultation about an abortion.
    ka: აბორტის შესახებ კონსულტაცია მინდა.
  - id: pregnancy-20
    en: I'd like a test for sexually transmitted infections.
    ka: სქესობრივად გადამდებ ინფექციებზე ანალიზი მინდა.
  - id: pregnancy-21
    en: Is the HIV test confidential?
    ka: აივ ტესტი კონფიდენციალურია?
    note: HIV is აივ, said as one word.
  - id: pregnancy-22
    en: I'm pregnant and I'm bleeding.
    ka: ორსულად ვარ და სისხლდენა მაქვს.
    senses: { და: da-and }
  - id: pregnancy-23
    en: I can't feel the baby moving.
    ka: ბავშვის მოძრაობას ვერ ვგრძნობ.
    note: Go to a maternity hospital or call 112 straight away. Don't wait until the next day.
  - id: pregnancy-24
    en: We'll do an ultrasound scan.
    ka: ექოსკოპიას გაგიკეთებთ.
    speaker: them
  - id: pregnancy-25
    en: My waters have broken.
    ka: წყლები დავღვარე.
  - id: pregnancy-26
    en: How often are your contractions?
    ka: რა სიხშირით გაქვთ შეკუმშვები?
    speaker: them
    note: Contractions are also called ტკივილები, "pains".
  - id: pregnancy-27
    en: Take me to the maternity hospital.
    ka: სამშობიაროში წამიყვანეთ.
