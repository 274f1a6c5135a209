title: Life-threatening illness
free: yes
advice: Call 112 at once and follow the dispatcher's instructions with the phone on speaker. In anaphylaxis, use the adrenaline pen straight away and call even if the person improves.
search: [anaphylaxis, epipen, epinephrine, heart attack, stroke, seizure, unconscious, choking, cpr, breathing, faint, emergency]
phrases:
  - id: collapse-01
    en: I can't breathe!
    ka: ვერ ვსუნთქავ!
    note: This is about yourself. For someone else, say ვერ სუნთქავს.
  - id: collapse-02
    en: It's anaphylaxis, call an ambulance!
    ka: ანაფილაქსიაა, სასწრაფოს გამოუძახეთ!
  - id: collapse-03
    en: He or she isn't breathing!
    ka: არ სუნთქავს!
    note: Georgian has no separate "he" and "she", so this fits anyone but yourself.
  - id: collapse-04
    en: I'm having a severe allergic reaction.
    ka: მძიმე ალერგიული რეაქცია დამეწყო.
    note: Literally, it "has started for me". For someone else, say დაეწყო in place of დამეწყო.
  - id: collapse-05
    en: My throat is swelling up.
    ka: ყელი მისივდება.
    note: For someone else, say ყელი უსივდება.
  - id: collapse-06
    en: My adrenaline pen is in my bag.
    ka: ადრენალინის შპრიცი ჩანთაში მაქვს.
    note: Literally "adrenaline syringe". A bystander may not know brand names, so point to it as well.
  - id: collapse-07
    en: Inject the adrenaline into my thigh!
    ka: ადრენალინი ბარძაყში გამიკეთეთ!
    note: Point to the outer thigh. გამიკეთეთ means "inject me"; for someone else, say გაუკეთეთ.
  - id: collapse-08
    en: I have chest pain.
    ka: გულმკერდი მტკივა.
  - id: collapse-09
    en: I think it's a heart attack.
    ka: მგონი, ინფარქტია.
  - id: collapse-10
    en: I think it's a stroke.
    ka: მგონი, ინსულტია.
    note: ინსულტი is a stroke and has nothing to do with insults.
  - id: collapse-11
    en: His or her face has drooped.
    ka: სახე მოეღრიცა.
  - id: collapse-12
    en: He or she can't speak.
    ka: ვერ ლაპარაკობს.
  - id: collapse-13
    en: He or she is having a seizure.
    ka: კრუნჩხვა აქვს.
  - id: collapse-14
    en: Don't put anything in their mouth!
    ka: პირში არაფერი ჩაუდოთ!
  - id: collapse-15
    en: He or she has lost consciousness.
    ka: გონება დაკარგა.
    note: You will also hear გული წაუვიდა, literally "their heart went", which means fainting.
  - id: collapse-16
    en: He or she is choking on food!
    ka: ლუკმა გადასცდა, იხრჩობა!
  - id: collapse-17
    en: Is there a doctor here?
    ka: აქ ექიმი არის?
  - id: collapse-18
    en: Is he or she conscious?
    ka: გონზეა?
    speaker: them
  - id: collapse-19
    en: Is he or she breathing?
    ka: სუნთქავს?
    speaker: them
    note: If the person is unresponsive and only gasping, answer ნორმალურად არ სუნთქავს, "not breathing normally", and start chest compressions.
  - id: collapse-20
    en: Yes, but with difficulty.
    ka: კი, მაგრამ უჭირს.
    senses: { კი: ki-yes }
  - id: collapse-21
    en: When did it start?
    ka: როდის დაეწყო?
    speaker: them
  - id: collapse-22
    en: Ten minutes ago.
    ka: ათი წუთის წინ.
  - id: collapse-23
    en: Turn them onto their side.
    ka: გვერდზე გადააბრუნეთ.
    speaker: them
  - id: collapse-24
    en: Lay them on their back.
    ka: ზურგზე დააწვინეთ.
    speaker: them
  - id: collapse-25
    en: Start chest compressions!
    ka: გულის მასაჟი დაიწყეთ!
    speaker: them
    note: Literally "heart massage". It means pushing hard and fast on the centre of the chest.
  - id: collapse-26
    en: Bring a defibrillator!
    ka: დეფიბრილატორი მოიტანეთ!
