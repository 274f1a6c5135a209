title: Feelings and support
advice: Many feelings are verbs in Georgian, and several involve გული, the heart. Friends tend to show concern by turning up and feeding you, so say plainly if you would rather be alone.
search: [happy, sad, worried, homesick, lonely, tired, angry, comfort, emotions, mood]
phrases:
  - id: feelings-01
    en: What's wrong?
    ka: რა გჭირს?
    register: familiar
    note: Say it softly; in a sharp voice it means "what's the matter with you?"
  - id: feelings-02
    en: Don't worry.
    ka: ნუ ნერვიულობ.
    register: familiar
  - id: feelings-03
    en: I'm here for you.
    ka: შენ გვერდით ვარ.
    register: familiar
    note: Literally "I am at your side".
  - id: feelings-04
    en: I'm happy.
    ka: ბედნიერი ვარ.
    note: For deep happiness. Being glad about something is მიხარია.
  - id: feelings-05
    en: I'm in a good mood today.
    ka: დღეს კარგ ხასიათზე ვარ.
    senses: { დღეს: dghes }
  - id: feelings-06
    en: That's made me so glad!
    ka: როგორ გამიხარდა!
  - id: feelings-07
    en: Has something happened?
    ka: რამე მოხდა?
    speaker: them
  - id: feelings-08
    en: I'm feeling sad.
    ka: მოწყენილი ვარ.
    note: Can also mean bored.
  - id: feelings-09
    en: I'm really worried.
    ka: ძალიან ვნერვიულობ.
  - id: feelings-10
    en: I'm a bit scared.
    ka: ცოტა მეშინია.
  - id: feelings-11
    en: I'm homesick.
    ka: სახლი მენატრება.
  - id: feelings-12
    en: I feel lonely.
    ka: თავს მარტოდ ვგრძნობ.
  - id: feelings-13
    en: I'm angry.
    ka: გაბრაზებული ვარ.
  - id: feelings-14
    en: I've had a hard day.
    ka: მძიმე დღე მქონდა.
  - id: feelings-15
    en: I'm worn out.
    ka: ძალიან დავიღალე.
  - id: feelings-16
    en: Do you want to talk?
    ka: გინდა, ვილაპარაკოთ?
    speaker: them
    register: familiar
  - id: feelings-17
    en: Just listen to me.
    ka: უბრალოდ მომისმინე.
    register: familiar
  - id: feelings-18
    en: I want to be alone.
    ka: მარტო ყოფნა მინდა.
  - id: feelings-19
    en: How can I help you?
    ka: რით დაგეხმარო?
    speaker: them
    register: familiar
  - id: feelings-20
    en: I'm so sorry to hear that.
    ka: გული დამწყდა.
    note: Literally "my heart snapped". To someone who has been bereaved, say ვიზიარებ first.
  - id: feelings-21
    en: I understand how you feel.
    ka: მესმის შენი.
    register: familiar
  - id: feelings-22
    en: Don't take it to heart.
    ka: გულთან ახლოს ნუ მიიტან.
    speaker: them
    register: familiar
  - id: feelings-23
    en: Everything will be all right.
    ka: ყველაფერი კარგად იქნება.
    speaker: them
  - id: feelings-24
    en: Come here, let me hug you.
    ka: მოდი, ჩაგეხუტო.
    register: familiar
  - id: feelings-25
    en: That's a weight off my mind.
    ka: გულზე მომეშვა.
