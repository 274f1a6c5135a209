title: Road accident
advice: Get clear of the traffic and call 112, then ring the hire company or your insurer. Photograph the scene, and ask the patrol police before moving the cars.
search: [car crash, collision, wreck, traffic, insurance, witness, injured, hit and run, patrol, emergency]
phrases:
  - id: crash-01
    en: There's been a car accident.
    ka: ავარია მოხდა.
  - id: crash-02
    en: Is anyone hurt?
    ka: ვინმე დაშავდა?
  - id: crash-03
    en: Don't move the injured person!
    ka: დაშავებული არ გაანძრიოთ!
    note: Move them only if they are in immediate danger or aren't breathing normally, or if 112 tells you to.
  - id: crash-04
    en: Two people are hurt.
    ka: ორი ადამიანი დაშავდა.
  - id: crash-05
    en: The driver can't get out of the car.
    ka: მძღოლი მანქანიდან ვერ გადმოდის.
  - id: crash-06
    en: I've been hit by a car.
    ka: მანქანა დამეჯახა.
  - id: crash-07
    en: Switch off the engine!
    ka: ძრავა გამორთეთ!
  - id: crash-08
    en: Petrol is leaking!
    ka: ბენზინი იღვრება!
  - id: crash-09
    en: Are you all right?
    ka: ხომ კარგად ხართ?
    speaker: them
  - id: crash-10
    en: Nobody is hurt.
    ka: არავინ დაშავებულა.
  - id: crash-11
    en: Let's leave the cars where they are.
    ka: მანქანები ადგილზე დავტოვოთ.
  - id: crash-12
    en: Let's settle it between ourselves.
    ka: ერთმანეთში მოვრიგდეთ.
    speaker: them
    note: An offer to leave the police out of it. Ask your insurer or hire company before you agree.
  - id: crash-13
    en: Let's wait for the police.
    ka: პატრულს დაველოდოთ.
    note: პატრული is the everyday name of the patrol police, who attend road accidents.
  - id: crash-14
    en: Do you have insurance?
    ka: დაზღვევა გაქვთ?
  - id: crash-15
    en: Write down your name and number for me.
    ka: თქვენი სახელი და ნომერი დამიწერეთ.
    senses: { და: da-and }
  - id: crash-16
    en: I'll photograph the number plate.
    ka: მანქანის ნომერს სურათს გადავუღებ.
  - id: crash-17
    en: Who was driving?
    ka: საჭესთან ვინ იჯდა?
    speaker: them
    note: Literally "who was sitting at the wheel?"
  - id: crash-18
    en: How did the crash happen?
    ka: როგორ მოხდა ავარია?
    speaker: them
  - id: crash-19
    en: I was hit from behind.
    ka: უკნიდან დამეჯახნენ.
  - id: crash-20
    en: It isn't my fault.
    ka: ჩემი ბრალი არ არის.
  - id: crash-21
    en: The other driver fled.
    ka: მეორე მძღოლი გაიქცა.
  - id: crash-22
    en: Is there a witness?
    ka: მოწმე არის?
  - id: crash-23
    en: I saw everything.
    ka: ყველაფერი დავინახე.
    speaker: them
  - id: crash-24
    en: Blow into this.
    ka: აქ ჩაბერეთ.
    speaker: them
    note: The officer is giving you a breath test.
  - id: crash-25
    en: Move the car to the side.
    ka: მანქანა გვერდზე გადააყენეთ.
    speaker: them
  - id: crash-26
    en: I need a copy of the report.
    ka: ოქმის ასლი მჭირდება.
