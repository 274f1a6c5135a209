title: Place names on the windscreen
advice: The card in the windscreen is often only in Georgian and may name both ends of the route. Learn the first three letters of your town, and check the direction with the driver.
search: [town, city, region, destination, sign, windshield, tbilisi, batumi, kazbegi, svaneti, kakheti]
patterns:
  - id: destinations-coming-from
    en: I'm coming from ___.
    ka: "___ მოვდივარ."
phrases:
  - id: destinations-01
    en: Tbilisi
    ka: თბილისი
  - id: destinations-02
    en: Batumi
    ka: ბათუმი
  - id: destinations-03
    en: Kazbegi
    ka: ყაზბეგი
    note: The town's official name is Stepantsminda, but drivers mostly say Kazbegi.
  - id: destinations-04
    en: Stepantsminda
    ka: სტეფანწმინდა
    note: This is the name for Kazbegi on road signs and maps.
  - id: destinations-05
    en: Kutaisi
    ka: ქუთაისი
  - id: destinations-06
    en: Mtskheta
    ka: მცხეთა
    note: It has only two syllables. Run the first three consonants together.
  - id: destinations-07
    en: Gudauri
    ka: გუდაური
  - id: destinations-08
    en: Gori
    ka: გორი
  - id: destinations-09
    en: Borjomi
    ka: ბორჯომი
    senses: { ბორჯომი: borjomi }
  - id: destinations-10
    en: Bakuriani
    ka: ბაკურიანი
  - id: destinations-11
    en: Akhaltsikhe
    ka: ახალციხე
    note: Change here for Vardzia. ახალქალაქი begins the same way but is another town.
  - id: destinations-12
    en: Vardzia
    ka: ვარძია
  - id: destinations-13
    en: Telavi
    ka: თელავი
  - id: destinations-14
    en: Sighnaghi
    ka: სიღნაღი
  - id: destinations-15
    en: Lagodekhi
    ka: ლაგოდეხი
  - id: destinations-16
    en: Zugdidi
    ka: ზუგდიდი
  - id: destinations-17
    en: Mestia
    ka: მესტია
  - id: destinations-18
    en: Kobuleti
    ka: ქობულეთი
  - id: destinations-19
    en: Ambrolauri
    ka: ამბროლაური
  - id: destinations-20
    en: What does the card in the windscreen say?
    ka: წინ რა აწერია?
    note: Literally "What is written on it at the front?"
  - id: destinations-21
    en: Are you going to Tbilisi?
    ka: თბილისში მიდიხართ?
    note: For "to" or "in" a town, drop a final -ი and add -ში. Other final vowels stay.
  - id: destinations-22
    en: No, I'm going to Rustavi.
    ka: არა, რუსთავში მივდივარ.
    speaker: them
  - id: destinations-23
    en: Anyone for Batumi?
    ka: ბათუმში ვინ მოდის?
    speaker: them
  - id: destinations-24
    en: I'm going to Kakheti.
    ka: კახეთში მივდივარ.
  - id: destinations-25
    en: We're going to Svaneti.
    ka: სვანეთში მივდივართ.
  - id: destinations-26
    en: How do I get to Racha?
    ka: რაჭაში როგორ ჩავიდე?
  - id: destinations-27
    en: We're going from Adjara to Samegrelo.
    ka: აჭარიდან სამეგრელოში მივდივართ.
  - id: destinations-28
    en: I'm coming from Tbilisi.
    ka: თბილისიდან მოვდივარ.
    pattern: destinations-coming-from
  - id: destinations-29
    en: I'm coming from Batumi.
    ka: ბათუმიდან მოვდივარ.
    pattern: destinations-coming-from
  - id: destinations-30
    en: I'm coming from Kutaisi.
    ka: ქუთაისიდან მოვდივარ.
    pattern: destinations-coming-from
  - id: destinations-31
    en: I'm coming from Mestia.
    ka: მესტიიდან მოვდივარ.
    pattern: destinations-coming-from
    note: A final -ა drops before -იდან, which here leaves a double ი.
  - id: destinations-32
    en: I'm coming from Kakheti.
    ka: კახეთიდან მოვდივარ.
    pattern: destinations-coming-from
  - id: destinations-33
    en: I'm coming from Tusheti.
    ka: თუშეთიდან მოვდივარ.
    pattern: destinations-coming-from
