title: The opening toasts
advice: The order of toasts varies by region and household, so follow the tamada. Raising your glass and repeating the subject with გაუმარჯოს is always enough.
search: [cheers, gaumarjos, toast, peace, georgia, drink, glass, supra]
patterns:
  - id: toasts-first-heres-to
    en: Here's to ___!
    ka: ___ გაუმარჯოს!
phrases:
  - id: toasts-first-01
    en: Cheers!
    ka: გაუმარჯოს!
    note: Literally a wish for victory. What you drink to usually comes first and ends in -ს.
  - id: toasts-first-02
    en: To Georgia!
    ka: საქართველოს გაუმარჯოს!
  - id: toasts-first-03
    en: To our meeting!
    ka: ჩვენს შეხვედრას გაუმარჯოს!
  - id: toasts-first-04
    en: Friends, your attention for a moment!
    ka: მეგობრებო, ერთი წუთით ყურადღება!
    speaker: them
  - id: toasts-first-05
    en: The first toast is to peace.
    ka: პირველი მშვიდობის სადღეგრძელოა.
    speaker: them
  - id: toasts-first-06
    en: To peace!
    ka: მშვიდობას გაუმარჯოს!
    note: In Guria this is traditionally the very first toast.
  - id: toasts-first-07
    en: May God grant us peace.
    ka: ღმერთმა მშვიდობა მოგვცეს.
    speaker: them
  - id: toasts-first-08
    en: Amen!
    ka: ამინ!
    note: The reply to any toast worded as a blessing.
  - id: toasts-first-09
    en: May there be no war anywhere.
    ka: ომი არსად ყოფილიყოს.
  - id: toasts-first-10
    en: With this glass, here's to our homeland!
    ka: ამ ჭიქით ჩვენს სამშობლოს გაუმარჯოს!
    speaker: them
  - id: toasts-first-11
    en: God bless Georgia!
    ka: ღმერთმა დალოცოს საქართველო!
  - id: toasts-first-12
    en: To your homeland too!
    ka: თქვენს სამშობლოსაც გაუმარჯოს!
    speaker: them
  - id: toasts-first-13
    en: To the friendship between our countries!
    ka: ჩვენი ქვეყნების მეგობრობას გაუმარჯოს!
  - id: toasts-first-14
    en: To the Georgian people!
    ka: ქართველ ხალხს გაუმარჯოს!
  - id: toasts-first-15
    en: To freedom!
    ka: თავისუფლებას გაუმარჯოს!
  - id: toasts-first-16
    en: Here's to Tbilisi!
    ka: თბილისს გაუმარჯოს!
    pattern: toasts-first-heres-to
  - id: toasts-first-17
    en: Here's to Kakheti!
    ka: კახეთს გაუმარჯოს!
    pattern: toasts-first-heres-to
    note: A toast to your host's home region always goes down well.
  - id: toasts-first-18
    en: Here's to Imereti!
    ka: იმერეთს გაუმარჯოს!
    pattern: toasts-first-heres-to
  - id: toasts-first-19
    en: Here's to Samegrelo!
    ka: სამეგრელოს გაუმარჯოს!
    pattern: toasts-first-heres-to
  - id: toasts-first-20
    en: Here's to Adjara!
    ka: აჭარას გაუმარჯოს!
    pattern: toasts-first-heres-to
  - id: toasts-first-21
    en: Here's to Svaneti!
    ka: სვანეთს გაუმარჯოს!
    pattern: toasts-first-heres-to
  - id: toasts-first-22
    en: To our guests!
    ka: ჩვენს სტუმრებს გაუმარჯოს!
    speaker: them
  - id: toasts-first-23
    en: To getting to know each other!
    ka: ჩვენს გაცნობას გაუმარჯოს!
  - id: toasts-first-24
    en: Here's to today!
    ka: დღევანდელ დღეს გაუმარჯოს!
    senses: { დღეს: dghe }
  - id: toasts-first-25
    en: May we always meet on happy occasions!
    ka: სულ ლხინში შევხვედროდეთ ერთმანეთს!
    speaker: them
  - id: toasts-first-26
    en: Here's to us!
    ka: გაგვიმარჯოს!
  - id: toasts-first-27
    en: I join in the toast.
    ka: სადღეგრძელოს ვუერთდები.
  - id: toasts-first-28
    en: Let's clink glasses!
    ka: მივაჭახუნოთ!
  - id: toasts-first-29
    en: Well said!
    ka: კარგად ბრძანეთ!
    register: polite
