title: Asking the way
advice: People know landmarks better than house numbers, and many streets still go by their old names, so ask for the nearest metro station or square. The entrance to a building is often round the back, in the courtyard.
search: [directions, lost, map, address, street, where, far, downtown, centre, center, walk]
patterns:
  - id: ask-way-how-do-i-get-to
    en: How do I get to the ___?
    ka: ___ როგორ მივიდე?
phrases:
  - id: ask-way-01
    en: Where is this address?
    ka: ეს მისამართი სად არის?
  - id: ask-way-02
    en: Could you show me on the map?
    ka: შეგიძლიათ რუკაზე მაჩვენოთ?
  - id: ask-way-03
    en: Is it far from here?
    ka: აქედან შორს არის?
  - id: ask-way-04
    en: Excuse me, are you from round here?
    ka: უკაცრავად, აქაური ხართ?
  - id: ask-way-05
    en: I'm lost.
    ka: გზა ამებნა.
    note: Literally "the road got muddled for me". It asks for directions without sounding like an emergency.
  - id: ask-way-31
    en: Where am I?
    ka: სად ვარ?
  - id: ask-way-06
    en: What are you looking for?
    ka: რას ეძებთ?
    speaker: them
  - id: ask-way-07
    en: I'm looking for Rustaveli Avenue.
    ka: რუსთაველის გამზირს ვეძებ.
    note: In addresses, გამზირი is an avenue, ქუჩა a street, შესახვევი a lane and ჩიხი a dead end. Several may share one name.
  - id: ask-way-08
    en: Which way is the Old Town?
    ka: ძველი ქალაქი საით არის?
  - id: ask-way-32
    en: Where is the tourist information centre?
    ka: ტურისტული საინფორმაციო ცენტრი სად არის?
  - id: ask-way-33
    en: What's the address?
    ka: რა მისამართია?
  - id: ask-way-09
    en: Can I walk there?
    ka: ფეხით მისვლა შეიძლება?
  - id: ask-way-10
    en: How many minutes away is it?
    ka: რამდენი წუთის სავალია?
  - id: ask-way-11
    en: Is there a shortcut?
    ka: მოკლე გზა არის?
  - id: ask-way-12
    en: Am I going the right way?
    ka: სწორად მივდივარ?
  - id: ask-way-13
    en: Where do I cross the street?
    ka: ქუჩაზე სად გადავიდე?
    note: Big avenues often have no crossing at street level. Look for steps down to an underpass.
  - id: ask-way-14
    en: Which street is this?
    ka: ეს რომელი ქუჩაა?
  - id: ask-way-15
    en: Which number do you want?
    ka: რომელი ნომერი გინდათ?
    speaker: them
  - id: ask-way-16
    en: Where is number twelve?
    ka: თორმეტი ნომერი სად არის?
  - id: ask-way-17
    en: Is it this building?
    ka: ეს შენობაა?
  - id: ask-way-18
    en: Which side is the entrance on?
    ka: შესასვლელი რომელი მხრიდან არის?
  - id: ask-way-34
    en: Where is the exit?
    ka: გასასვლელი სად არის?
  - id: ask-way-19
    en: The map says it's here.
    ka: რუკა აქ მიჩვენებს.
  - id: ask-way-20
    en: Do you have the exact address?
    ka: ზუსტი მისამართი გაქვთ?
    speaker: them
  - id: ask-way-21
    en: What did this street use to be called?
    ka: ამ ქუჩას ადრე რა ერქვა?
  - id: ask-way-22
    en: I'm not from round here either.
    ka: არც მე ვარ აქაური.
    speaker: them
  - id: ask-way-23
    en: Ask in the shop.
    ka: მაღაზიაში იკითხეთ.
    speaker: them
  - id: ask-way-24
    en: Come with me, I'll show you.
    ka: წამობრძანდით, გაჩვენებთ.
    speaker: them
    note: People often walk a stranger all the way there. Thanks are enough; offering money may offend.
  - id: ask-way-25
    en: How do I get to the metro?
    ka: მეტრომდე როგორ მივიდე?
    pattern: ask-way-how-do-i-get-to
  - id: ask-way-26
    en: How do I get to the centre?
    ka: ცენტრამდე როგორ მივიდე?
    pattern: ask-way-how-do-i-get-to
  - id: ask-way-27
    en: How do I get to the station?
    ka: სადგურამდე როგორ მივიდე?
    pattern: ask-way-how-do-i-get-to
  - id: ask-way-28
    en: How do I get to the market?
    ka: ბაზრამდე როგორ მივიდე?
    pattern: ask-way-how-do-i-get-to
  - id: ask-way-29
    en: How do I get to the museum?
    ka: მუზეუმამდე როგორ მივიდე?
    pattern: ask-way-how-do-i-get-to
  - id: ask-way-30
    en: How do I get to the bridge?
    ka: ხიდამდე როგორ მივიდე?
    pattern: ask-way-how-do-i-get-to
