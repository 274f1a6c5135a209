title: Taking photos
advice: Ask before you photograph people, above all clergy and anyone at prayer. Keep cameras and drones away from checkpoints and border posts.
search: [photo, picture, camera, selfie, video, film, drone, flash, photograph, tripod]
phrases:
  - id: photos-01
    en: Can I take photos here?
    ka: აქ გადაღება შეიძლება?
    note: გადაღება covers both photographs and filming.
  - id: photos-02
    en: May I take your photo?
    ka: შეიძლება სურათი გადაგიღოთ?
  - id: photos-03
    en: Could you take a photo of us?
    ka: სურათს ხომ ვერ გადაგვიღებთ?
    note: ხომ ვერ makes a request polite; it does not expect a refusal.
  - id: photos-04
    en: Take a photo of me, please.
    ka: სურათი გადამიღეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: photos-05
    en: Shall I take one of you?
    ka: გინდათ, გადაგიღოთ?
    speaker: them
  - id: photos-06
    en: Where do I press?
    ka: სად დავაჭირო?
    speaker: them
  - id: photos-07
    en: Press this button.
    ka: ამ ღილაკს დააჭირეთ.
  - id: photos-08
    en: Get the mountains in too, please.
    ka: მთებიც გამოჩნდეს, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: photos-09
    en: Stand closer together.
    ka: უფრო ახლოს დადექით.
    speaker: them
  - id: photos-10
    en: Smile!
    ka: გაიღიმეთ!
    speaker: them
  - id: photos-11
    en: Take one more of us.
    ka: კიდევ ერთი გადაგვიღეთ.
  - id: photos-12
    en: Have a look. Do you like it?
    ka: ნახეთ, მოგწონთ?
    speaker: them
  - id: photos-13
    en: It came out really well.
    ka: ძალიან კარგი გამოვიდა.
  - id: photos-14
    en: Let's take one together.
    ka: მოდით, ერთად გადავიღოთ.
  - id: photos-15
    en: Don't photograph me.
    ka: ნუ მიღებთ.
    speaker: them
  - id: photos-16
    en: Sorry, I'll delete it right away.
    ka: ბოდიში, ახლავე წავშლი.
  - id: photos-17
    en: I'll send you the photo.
    ka: სურათს გამოგიგზავნით.
  - id: photos-18
    en: Send it to me too.
    ka: მეც გამომიგზავნეთ.
    note: The მ after გამო- means "to me". Compare the გ, "to you", in გამოგიგზავნით.
  - id: photos-19
    en: Turn off the flash.
    ka: ბლიცი გამორთეთ.
    speaker: them
    note: Attendants may also call the flash განათება, "lighting".
  - id: photos-20
    en: No photography
    ka: გადაღება აკრძალულია
    speaker: them
  - id: photos-21
    en: May I shoot a video?
    ka: შეიძლება ვიდეო გადავიღო?
  - id: photos-22
    en: May I set up a tripod?
    ka: შეიძლება შტატივი დავდგა?
  - id: photos-23
    en: Can I fly a drone here?
    ka: აქ დრონის გაშვება შეიძლება?
  - id: photos-24
    en: Do I need permission to film?
    ka: გადასაღებად ნებართვა მჭირდება?
  - id: photos-25
    en: Where is the best view from?
    ka: საუკეთესო ხედი საიდან არის?
