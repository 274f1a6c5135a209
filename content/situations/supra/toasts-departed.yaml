title: The toast to the departed
advice: "This toast is quiet: stop eating, stand if others do, and clink glasses only if your host does. Answer with a blessing instead of the usual cheer; a toast to life follows."
search: [dead, deceased, memory, ancestors, remember, rest in peace, toast, memorial]
phrases:
  - id: toasts-departed-01
    en: May God rest their souls.
    ka: ღმერთმა აცხონოს მათი სულები.
    note: A safe reply to this toast, in place of გაუმარჯოს.
  - id: toasts-departed-02
    en: May their memory be bright.
    ka: ნათელი იყოს მათი ხსოვნა.
  - id: toasts-departed-03
    en: Should I stand up?
    ka: ფეხზე უნდა ავდგე?
  - id: toasts-departed-04
    en: Let us remember those who have died.
    ka: გარდაცვლილები გავიხსენოთ.
    speaker: them
  - id: toasts-departed-05
    en: Let this be in memory of our departed.
    ka: ეს ჩვენი მიცვალებულების შესანდობარი იყოს.
    speaker: them
    note: A toast to the dead is a შესანდობარი, a prayer that their sins be forgiven; სადღეგრძელო is a wish for long life.
  - id: toasts-departed-06
    en: Let us stand.
    ka: ფეხზე ავდგეთ.
    speaker: them
  - id: toasts-departed-07
    en: Do people clink glasses for this one?
    ka: ამ დროს ჭიქებს აჭახუნებენ?
  - id: toasts-departed-08
    en: What should I say at this point?
    ka: ამ დროს რა უნდა ვთქვა?
  - id: toasts-departed-09
    en: May they rest in light.
    ka: ნათელში იყვნენ.
    note: For one person, say ნათელში იყოს.
  - id: toasts-departed-10
    en: Let us honour our ancestors.
    ka: ჩვენს წინაპრებს პატივი მივაგოთ.
    speaker: them
  - id: toasts-departed-11
    en: Let us remember those who died in war.
    ka: ომში დაღუპულები გავიხსენოთ.
    speaker: them
  - id: toasts-departed-12
    en: Eternal memory to the heroes.
    ka: მარადიული ხსოვნა გმირებს.
  - id: toasts-departed-13
    en: Let us remember your departed too.
    ka: თქვენი მიცვალებულებიც მოვიხსენიოთ.
    speaker: them
  - id: toasts-departed-14
    en: I'd like to remember my father.
    ka: მინდა მამაჩემი გავიხსენო.
  - id: toasts-departed-15
    en: I drink this in memory of my grandmother.
    ka: ამას ბებიაჩემის მოსაგონრად ვსვამ.
  - id: toasts-departed-16
    en: What was their name?
    ka: რა ერქვა?
    speaker: them
  - id: toasts-departed-17
    en: Her name was Ana.
    ka: ანა ერქვა.
    note: The same verb serves for a man or a woman.
  - id: toasts-departed-18
    en: She was a very kind person.
    ka: ძალიან კეთილი ადამიანი იყო.
  - id: toasts-departed-19
    en: I often think of him.
    ka: ხშირად მახსენდება.
  - id: toasts-departed-20
    en: We will never forget them.
    ka: მათ არასდროს დავივიწყებთ.
  - id: toasts-departed-21
    en: Why do you pour wine on the bread?
    ka: პურზე ღვინოს რატომ ასხამთ?
    note: Some people tip a few drops on to a piece of bread as the share of the dead.
  - id: toasts-departed-22
    en: Thank you for remembering them.
    ka: მადლობა, რომ ისინი გაიხსენეთ.
  - id: toasts-departed-23
    en: And now, to life!
    ka: ახლა კი სიცოცხლეს გაუმარჯოს!
    senses: { კი: ki-even }
    speaker: them
  - id: toasts-departed-24
    en: To those they left behind!
    ka: მათ დანატოვარს გაუმარჯოს!
    note: This is to the living, so გაუმარჯოს is right again.
