- id: albat
  ka: ალბათ
  en: probably
  usage: Can be a whole answer. It is surer than შეიძლება, maybe.
- id: an
  ka: ან
  en: or
  usage: Use it when either will do. A question that asks someone to choose takes თუ instead.
- id: ar
  ka: არ
  en: not
  usage: Goes straight before the verb and says that you do not or will not. For cannot, use ვერ, except in არ შემიძლია (I can't).
- id: arts
  ka: არც
  en: neither, nor
  usage: Goes before the word it denies, and is doubled for "neither … nor". არც მე is "me neither".
- id: aseve
  ka: ასევე
  en: likewise; also
  usage: თქვენც ასევე returns any good wish, like "the same to you".
- id: autsileblad
  ka: აუცილებლად
  en: definitely, without fail
  usage: On its own it is a warm yes to an invitation. With a command it means "be sure to".
- id: aghar
  ka: აღარ
  en: no longer, not any more
  usage: Takes the place of არ before the verb. აღარ მინდა (I don't want any more) is useful at a Georgian table.
- id: gamo
  ka: გამო
  en: because of
  usage: "Comes after its noun, which ends in -ის: ქარის გამო (because of the wind)."
- id: gareshe
  ka: გარეშე
  en: without
  usage: "Comes after its noun, which takes -ის: შაქრის გარეშე, without sugar."
- id: da-and
  ka: და
  en: and
  usage: The word before it sometimes gains an extra -ა, as in ბებიებსა და ბაბუებს. In prices it separates lari from tetri.
- id: ertad
  ka: ერთად
  en: together
  usage: 'Literally "as one". After a word ending in -თან it means "together with": ჩვენთან ერთად.'
- id: ver
  ka: ვერ
  en: can't, couldn't
  usage: Shows that you are unable, so ვერ მოვალ is "I can't come" while არ მოვალ is "I won't". After ხომ it makes a polite request, like "could you".
- id: veghar
  ka: ვეღარ
  en: can no longer
  usage: The "any more" form of ვერ. It says that you are unable to go on, where აღარ says only that you won't or don't.
- id: tan
  ka: თან
  en: along, with me or you
  usage: The verb shows who has the thing, so თან მაქვს is "I have it with me". Joined to a noun, -თან means at or next to.
- id: tu-if
  ka: თუ
  en: if
  usage: For conditions that may really happen, while imaginary ones take რომ. თუ შეიძლება, "if it's possible", is the everyday please.
- id: tu-or
  ka: თუ
  en: or (in questions)
  usage: Asks someone to choose between two things. In a statement, "or" is usually ან.
- id: ise
  ka: ისე
  en: so, that way
  usage: The far partner of ასე, this way. Alone it means "for no reason", and ისე რა is "so-so".
- id: ki-even
  ka: კი
  en: even; and, as for
  usage: After a word ending in -ც it means "even". After other words it marks a turn, as in ახლა კი, and now.
- id: kidev
  ka: კიდევ
  en: more, again, still
  usage: კიდევ ერთი is one more and კიდევ ერთხელ once more. After ჯერ it means "still".
- id: magram
  ka: მაგრამ
  en: but
  usage: Takes a comma before it in writing. კი, მაგრამ (yes, but) is a common way to open an objection.
- id: maints
  ka: მაინც
  en: anyway; at least
  usage: Straight after an amount it means "at least", as in ერთი მაინც. Otherwise it is usually "anyway" or "all the same".
- id: maintsdamaints
  ka: მაინცდამაინც
  en: particularly, of all things
  usage: მაინც doubled around და. With არ it softens a negative to "not especially".
- id: martla
  ka: მართლა
  en: really
  usage: Related to მართალი, true. On its own, მართლა? shows surprise just as "really?" does.
- id: mkholod
  ka: მხოლოდ
  en: only
  usage: Stands directly before the word it limits. In speech მარტო often takes its place.
- id: nu
  ka: ნუ
  en: don't; let's not
  usage: Put it before the ordinary present or future of a verb. ნერვიულობ is "you worry" and ნუ ნერვიულობ "don't worry".
- id: nughar
  ka: ნუღარ
  en: don't any more
  usage: The form of ნუ (don't) for stopping something already under way. In statements, "no longer" is აღარ.
- id: piradad
  ka: პირადად
  en: in person, personally
  usage: Also introduces your own view, as in მე პირადად (I personally).
- id: rogorts
  ka: როგორც
  en: as, like
  usage: Often paired with ისე, in that way. როგორც გინდათ is "as you like".
- id: rom
  ka: რომ
  en: that; when; if; so that
  usage: It usually opens its clause when it means "that" and sits just before the verb when it means "when" or "if". In speech it often shrinks to რო.
- id: rotsa
  ka: როცა
  en: when
  usage: Joins two clauses and never asks a question; for that, use როდის. Its longer, more bookish form is როდესაც.
- id: sadats
  ka: სადაც
  en: where; wherever
  usage: Joins clauses rather than asking a question. It is often answered by იქ (there) in the other half of the sentence.
- id: saertod
  ka: საერთოდ
  en: at all; in general
  usage: Before არ or ვერ it means "not at all". Without a negative it means "generally".
- id: sanam
  ka: სანამ
  en: while, as long as
  usage: With არ it means until, as in სანამ არ მოვალ (until I come).
- id: ubralod
  ka: უბრალოდ
  en: just, simply
  usage: From უბრალო (plain). For "just" meaning "only" use მხოლოდ, and for "just now" ახლახან.
- id: shemdeg
  ka: შემდეგ
  en: after
  usage: 'Follows its noun, which ends in -ის: ჭამის შემდეგ (after eating). On its own it means "then".'
- id: shesadzloa
  ka: შესაძლოა
  en: possibly; maybe
  usage: A little more formal than შეიძლება, and less sure than ალბათ (probably).
- id: shesakheb
  ka: შესახებ
  en: about; concerning
  usage: Follows a noun in its "of" form, as in ამის შესახებ (about this). In speech the ending -ზე often does the same job.
- id: dziritadad
  ka: ძირითადად
  en: mostly; mainly
  usage: The adverb of ძირითადი (main, basic), which is why ად comes twice at the end.
- id: khom
  ka: ხომ
  en: isn't it; by any chance
  usage: Alone it expects the answer yes. ხომ არ softens a question, and ხომ ვერ makes a polite request.
