title: On the phone
advice: Drivers, hosts and couriers tend to ring rather than write, often without saying who they are. If you cannot follow, ask for a message or pass the phone to someone nearby.
search: [call, telephone, ring, answer, wrong number, text, message, sms, whatsapp, mobile, cell]
phrases:
  - id: calls-01
    en: Hello?
    ka: გისმენთ.
    note: Literally "I'm listening to you", the usual way to answer. ალო is common too.
  - id: calls-02
    en: I can't hear you well.
    ka: კარგად არ ისმის.
    note: Literally "it can't be heard well". არ მესმის can also mean that you don't understand.
  - id: calls-03
    en: Please text me.
    ka: მომწერეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
    register: polite
  - id: calls-04
    en: Text me.
    ka: მომწერე.
    register: familiar
  - id: calls-26
    en: Call me, please.
    ka: დამირეკეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: calls-27
    en: What's your phone number?
    ka: თქვენი ტელეფონის ნომერი რა არის?
  - id: calls-05
    en: Who is calling, please?
    ka: რომელი ბრძანდებით?
    register: polite
  - id: calls-06
    en: Hello, it's Ana.
    ka: ალო, ანა ვარ.
  - id: calls-07
    en: I had a call from this number.
    ka: ამ ნომრიდან დამირეკეს.
  - id: calls-08
    en: Who would you like to speak to?
    ka: ვინ გნებავთ?
    speaker: them
  - id: calls-09
    en: May I speak to Giorgi?
    ka: შეიძლება გიორგის დაველაპარაკო?
  - id: calls-10
    en: Please stay on the line.
    ka: გთხოვთ, დარჩეთ ხაზზე.
    speaker: them
  - id: calls-11
    en: He isn't here at the moment.
    ka: ახლა აქ არ არის.
    speaker: them
  - id: calls-12
    en: Can I take a message?
    ka: რა გადავცე?
    speaker: them
    note: Literally "what shall I pass on?"
  - id: calls-13
    en: Ask him to call me.
    ka: უთხარით, დამირეკოს.
    note: The same words serve for a woman.
  - id: calls-14
    en: You've got the wrong number.
    ka: სხვაგან მოხვდით.
    note: Literally "you've ended up somewhere else".
  - id: calls-15
    en: Sorry, I've got the wrong number.
    ka: ბოდიში, ნომერი შემეშალა.
  - id: calls-16
    en: Hello, can you hear me?
    ka: ალო, გესმით ჩემი?
    speaker: them
  - id: calls-17
    en: I can hear you now.
    ka: ახლა მესმის.
  - id: calls-18
    en: We got cut off.
    ka: გაითიშა.
  - id: calls-19
    en: I find it hard to talk on the phone.
    ka: ტელეფონით ლაპარაკი მიჭირს.
  - id: calls-20
    en: I'll pass you to a Georgian speaker.
    ka: ახლავე ქართველს დაგალაპარაკებთ.
  - id: calls-21
    en: Are you on WhatsApp?
    ka: ვოთსაპი გაქვთ?
  - id: calls-22
    en: I can't talk now.
    ka: ახლა ვერ ვლაპარაკობ.
  - id: calls-23
    en: I'll call you back.
    ka: გადმოგირეკავთ.
  - id: calls-24
    en: Call back later.
    ka: მოგვიანებით დარეკეთ.
    speaker: them
  - id: calls-25
    en: The phone is switched off or out of range.
    ka: ტელეფონი გამორთულია ან გასულია მომსახურების ზონიდან.
    speaker: them
