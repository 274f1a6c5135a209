title: Yes, no and maybe
advice: 'There are three words for yes: formal დიახ, everyday კი and casual ჰო. Before a verb, არ means you don''t or won''t, ვერ means you can''t, and ნუ tells someone not to.'
search: ["yes", "no", maybe, ok, okay, agree, refuse, sure, don't know, can't]
phrases:
  - id: yes-no-01
    en: Yes.
    ka: კი.
    senses: { კი: ki-yes }
  - id: yes-no-02
    en: No.
    ka: არა.
  - id: yes-no-03
    en: All right.
    ka: კარგი.
  - id: yes-no-04
    en: Yes, indeed.
    ka: დიახ.
    register: polite
    note: The yes for officials, elders and anyone you have just met.
  - id: yes-no-05
    en: Yeah.
    ka: ჰო.
    register: familiar
    note: Often pronounced ხო. It sounds offhand to an older stranger.
  - id: yes-no-06
    en: No, thank you.
    ka: არა, გმადლობთ.
  - id: yes-no-07
    en: Of course.
    ka: რა თქმა უნდა.
  - id: yes-no-08
    en: Definitely.
    ka: აუცილებლად.
  - id: yes-no-09
    en: That's right.
    ka: სწორია.
  - id: yes-no-10
    en: Exactly.
    ka: ზუსტად.
  - id: yes-no-11
    en: Do you agree?
    ka: თანახმა ხართ?
    speaker: them
  - id: yes-no-12
    en: I agree.
    ka: თანახმა ვარ.
  - id: yes-no-29
    en: Me too.
    ka: მეც.
  - id: yes-no-13
    en: Maybe.
    ka: შესაძლოა.
    note: You will also hear შეიძლება, which in answer to a request means "you may".
  - id: yes-no-14
    en: Probably.
    ka: ალბათ.
  - id: yes-no-15
    en: I think so.
    ka: მგონი, კი.
    senses: { კი: ki-yes }
  - id: yes-no-16
    en: I don't think so.
    ka: არა მგონია.
  - id: yes-no-17
    en: I don't know.
    ka: არ ვიცი.
  - id: yes-no-18
    en: Are you sure?
    ka: დარწმუნებული ხართ?
    speaker: them
  - id: yes-no-19
    en: I'm not sure.
    ka: დარწმუნებული არ ვარ.
  - id: yes-no-20
    en: Not yet.
    ka: ჯერ არა.
  - id: yes-no-21
    en: Will you come?
    ka: მოხვალთ?
    speaker: them
  - id: yes-no-22
    en: I can't come.
    ka: ვერ მოვალ.
    note: ვერ says that something prevents you, which makes it the gentler refusal.
  - id: yes-no-23
    en: I won't come.
    ka: არ მოვალ.
    note: არ says that it is your own choice.
  - id: yes-no-24
    en: I can't.
    ka: არ შემიძლია.
  - id: yes-no-25
    en: Don't do that.
    ka: მაგას ნუ აკეთებთ.
  - id: yes-no-26
    en: Unfortunately not.
    ka: სამწუხაროდ, არა.
    speaker: them
  - id: yes-no-27
    en: It's not allowed.
    ka: არ შეიძლება.
    speaker: them
  - id: yes-no-28
    en: Absolutely not.
    ka: არავითარ შემთხვევაში.
