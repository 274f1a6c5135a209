title: Describing symptoms
advice: Name the part of the body and add მტკივა, or simply point. Give your temperature in Celsius, and call 112 for chest pain or trouble breathing.
search: [pain, ache, ill, sick, fever, cough, diarrhoea, diarrhea, vomiting, rash, dizzy, food poisoning]
patterns:
  - id: symptoms-hurts
    en: My ___ hurts.
    ka: "___ მტკივა."
phrases:
  - id: symptoms-01
    en: I feel ill.
    ka: ცუდად ვარ.
  - id: symptoms-02
    en: It hurts here.
    ka: აქ მტკივა.
  - id: symptoms-03
    en: I have a fever.
    ka: სიცხე მაქვს.
    note: სიცხე is also the word for hot weather.
  - id: symptoms-04
    en: Where does it hurt?
    ka: სად გტკივათ?
    speaker: them
  - id: symptoms-05
    en: My head hurts.
    ka: თავი მტკივა.
    pattern: symptoms-hurts
  - id: symptoms-06
    en: My stomach hurts.
    ka: მუცელი მტკივა.
    pattern: symptoms-hurts
  - id: symptoms-07
    en: My throat hurts.
    ka: ყელი მტკივა.
    pattern: symptoms-hurts
  - id: symptoms-08
    en: My ear hurts.
    ka: ყური მტკივა.
    pattern: symptoms-hurts
  - id: symptoms-09
    en: My lower back hurts.
    ka: წელი მტკივა.
    senses: { წელი: tseli-waist }
    pattern: symptoms-hurts
  - id: symptoms-10
    en: My knee hurts.
    ka: მუხლი მტკივა.
    pattern: symptoms-hurts
  - id: symptoms-11
    en: Is the pain severe?
    ka: ძლიერი ტკივილია?
    speaker: them
  - id: symptoms-12
    en: It hurts a lot.
    ka: ძალიან მტკივა.
  - id: symptoms-13
    en: It hurts from time to time.
    ka: დროდადრო მტკივა.
  - id: symptoms-14
    en: When did your symptoms start?
    ka: სიმპტომები როდის დაგეწყოთ?
    speaker: them
  - id: symptoms-15
    en: It started last night.
    ka: წუხელ დამეწყო.
  - id: symptoms-16
    en: I've been like this for three days.
    ka: სამი დღეა, ასე ვარ.
  - id: symptoms-17
    en: Have you taken your temperature?
    ka: სიცხე გაიზომეთ?
    speaker: them
  - id: symptoms-18
    en: I have a temperature of thirty-nine.
    ka: ოცდაცხრამეტი მაქვს სიცხე.
  - id: symptoms-19
    en: I have the shivers.
    ka: მამცივნებს.
  - id: symptoms-20
    en: Do you have a cough?
    ka: გახველებთ?
    speaker: them
  - id: symptoms-21
    en: I have a cough.
    ka: მახველებს.
  - id: symptoms-34
    en: I have a cold.
    ka: გაციებული ვარ.
  - id: symptoms-22
    en: I have a runny nose.
    ka: სურდო მაქვს.
  - id: symptoms-23
    en: I'm having trouble breathing.
    ka: სუნთქვა მიჭირს.
  - id: symptoms-24
    en: I feel nauseous.
    ka: გული მერევა.
    note: Literally "my heart is stirred up", but it is about the stomach. It can also mean that you are vomiting.
  - id: symptoms-25
    en: I've been vomiting (throwing up).
    ka: ღებინება მაქვს.
  - id: symptoms-26
    en: I have diarrhoea.
    ka: ფაღარათი მაქვს.
    note: A more delicate way to put it is კუჭი მაქვს აშლილი, "my stomach is upset".
  - id: symptoms-27
    en: I'm constipated.
    ka: ყაბზობა მაქვს.
  - id: symptoms-28
    en: What did you eat yesterday?
    ka: გუშინ რა ჭამეთ?
    speaker: them
  - id: symptoms-29
    en: I think I have food poisoning.
    ka: მგონი, საჭმლით მოვიწამლე.
  - id: symptoms-30
    en: I have a rash.
    ka: გამონაყარი მაქვს.
  - id: symptoms-31
    en: It itches.
    ka: მექავება.
  - id: symptoms-32
    en: I feel dizzy.
    ka: თავბრუ მეხვევა.
  - id: symptoms-33
    en: I feel very weak.
    ka: ძალიან სუსტად ვარ.
  - id: symptoms-35
    en: I have a hangover.
    ka: ნაბახუსევზე ვარ.
