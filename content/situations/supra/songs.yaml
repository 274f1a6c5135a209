title: Songs and dancing
advice: Table songs are usually in three parts and often answer a toast, so listen as you would to the tamada. Humming the low drone is the easiest way to join in.
search: [sing, music, dance, folk, polyphony, mravalzhamieri, steps, panduri, choir]
phrases:
  - id: songs-01
    en: Please sing us something.
    ka: რამე გვიმღერეთ, თუ შეიძლება.
    senses: { თუ: tu-if }
  - id: songs-02
    en: What is this song about?
    ka: რაზეა ეს სიმღერა?
  - id: songs-03
    en: Teach me this dance.
    ka: ეს ცეკვა მასწავლეთ.
  - id: songs-04
    en: Will you sing Mravalzhamieri?
    ka: მრავალჟამიერს იმღერებთ?
    note: The great feast song, a wish for "many years". Regions have their own versions.
  - id: songs-05
    en: Which region is this song from?
    ka: რომელი კუთხის სიმღერაა?
    note: კუთხე, literally "corner", is the everyday word for a region of Georgia.
  - id: songs-06
    en: It's an old Gurian song.
    ka: ძველი გურული სიმღერაა.
    speaker: them
  - id: songs-07
    en: It's about love.
    ka: სიყვარულზეა.
    speaker: them
  - id: songs-08
    en: We sing in three parts.
    ka: სამ ხმაში ვმღერით.
    speaker: them
  - id: songs-09
    en: Sing along with us!
    ka: აგვყევით!
    speaker: them
  - id: songs-10
    en: I don't know the words.
    ka: სიტყვები არ ვიცი.
  - id: songs-11
    en: I'll sing the bass for you.
    ka: ბანს გეტყვით.
    note: In Georgian you "say" the bass part.
  - id: songs-12
    en: What is this instrument called?
    ka: ამ საკრავს რა ჰქვია?
  - id: songs-13
    en: This is a panduri.
    ka: ეს ფანდურია.
    speaker: them
    note: A three-stringed lute from eastern Georgia.
  - id: songs-14
    en: What a voice you have!
    ka: რა ხმა გაქვთ!
  - id: songs-15
    en: Sing it once more!
    ka: კიდევ ერთხელ იმღერეთ!
  - id: songs-16
    en: May I record the song?
    ka: შეიძლება სიმღერა ჩავწერო?
  - id: songs-17
    en: Now you sing for us!
    ka: ახლა თქვენ გვიმღერეთ!
    speaker: them
  - id: songs-18
    en: I'll sing you a song from my country.
    ka: ჩემი ქვეყნის სიმღერას გიმღერებთ.
  - id: songs-19
    en: I can't sing, I'd rather listen.
    ka: ვერ ვმღერი, მოსმენა მირჩევნია.
  - id: songs-20
    en: Come on, let's dance!
    ka: მოდით, ვიცეკვოთ!
    speaker: them
  - id: songs-21
    en: I don't know Georgian dancing.
    ka: ქართული ცეკვა არ ვიცი.
  - id: songs-22
    en: Show me the steps slowly.
    ka: ილეთები ნელა მაჩვენეთ.
  - id: songs-23
    en: Spread your arms like this.
    ka: ხელები ასე გაშალეთ.
    speaker: them
  - id: songs-24
    en: Am I getting it?
    ka: გამომდის?
  - id: songs-25
    en: You dance beautifully!
    ka: ძალიან ლამაზად ცეკვავთ!
  - id: songs-26
    en: Everybody clap!
    ka: ტაში!
