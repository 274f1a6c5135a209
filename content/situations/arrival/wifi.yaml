title: Wi-Fi, signal and charging
advice: Most cafés and guesthouses share their Wi-Fi and will let you charge a phone; sockets take plugs with two round pins. Signal fades between mountain villages, so download maps beforehand.
search: [wifi, internet, password, reception, coverage, socket, outlet, plug, charger, battery, adapter, hotspot]
patterns:
  - id: wifi-lend-me
    en: Could you lend me ___?
    ka: ___ ხომ ვერ მათხოვებთ?
phrases:
  - id: wifi-01
    en: What's the Wi-Fi password?
    ka: ვაიფაის პაროლი რა არის?
  - id: wifi-02
    en: Where can I charge my phone?
    ka: ტელეფონი სად შეიძლება დავტენო?
  - id: wifi-03
    en: Where can I get a signal?
    ka: ტელეფონი სად იჭერს?
    note: Literally "where does the phone catch?"
  - id: wifi-04
    en: Do you have Wi-Fi?
    ka: ვაიფაი გაქვთ?
  - id: wifi-05
    en: What's the network called?
    ka: ქსელს რა ჰქვია?
  - id: wifi-06
    en: The password is written on the wall.
    ka: პაროლი კედელზე წერია.
    speaker: them
  - id: wifi-07
    en: It doesn't need a password.
    ka: პაროლი არ სჭირდება.
    speaker: them
  - id: wifi-08
    en: All one word, in lower case.
    ka: ერთად, პატარა ასოებით.
    speaker: them
  - id: wifi-09
    en: The numbers one to eight.
    ka: ერთიდან რვამდე.
    speaker: them
    note: A common way to give the password 12345678.
  - id: wifi-10
    en: Could you type in the password?
    ka: შეგიძლიათ პაროლი ჩაწეროთ?
  - id: wifi-11
    en: The password is wrong.
    ka: პაროლი არასწორია.
  - id: wifi-31
    en: The Wi-Fi isn't working.
    ka: ვაიფაი არ მუშაობს.
  - id: wifi-12
    en: I can't connect to the network.
    ka: ქსელს ვერ ვუკავშირდები.
  - id: wifi-13
    en: Could you share your internet with me?
    ka: ინტერნეტს ხომ ვერ გამიზიარებთ?
    note: ხომ ვერ makes a request gentle, like "you couldn't, could you?"
  - id: wifi-14
    en: There's no signal here.
    ka: აქ არ იჭერს.
    speaker: them
  - id: wifi-15
    en: The signal is better higher up.
    ka: ზემოთ უკეთ იჭერს.
    speaker: them
  - id: wifi-16
    en: My battery is running low.
    ka: ტელეფონი მიჯდება.
    note: A phone that is running out of charge "sits down".
  - id: wifi-17
    en: My phone has died.
    ka: ტელეფონი დამიჯდა.
  - id: wifi-18
    en: Is there a socket here?
    ka: აქ როზეტი არის?
  - id: wifi-19
    en: Plug it in here.
    ka: აქ შეაერთეთ.
    speaker: them
  - id: wifi-20
    en: What kind of charger do you need?
    ka: როგორი დამტენი გჭირდებათ?
    speaker: them
  - id: wifi-21
    en: I need an iPhone charger.
    ka: აიფონის დამტენი მჭირდება.
  - id: wifi-22
    en: It isn't charging.
    ka: არ იტენება.
  - id: wifi-23
    en: I'll leave it for half an hour.
    ka: ნახევარი საათით დავტოვებ.
  - id: wifi-24
    en: Can I use your phone for a call?
    ka: შეიძლება თქვენი ტელეფონით დავრეკო?
  - id: wifi-25
    en: I'll give it straight back.
    ka: ახლავე დაგიბრუნებთ.
  - id: wifi-26
    en: Could you lend me a charger?
    ka: დამტენს ხომ ვერ მათხოვებთ?
    pattern: wifi-lend-me
  - id: wifi-27
    en: Could you lend me a cable?
    ka: კაბელს ხომ ვერ მათხოვებთ?
    pattern: wifi-lend-me
  - id: wifi-28
    en: Could you lend me an adapter?
    ka: ადაპტერს ხომ ვერ მათხოვებთ?
    pattern: wifi-lend-me
  - id: wifi-29
    en: Could you lend me a phone?
    ka: ტელეფონს ხომ ვერ მათხოვებთ?
    pattern: wifi-lend-me
  - id: wifi-30
    en: Could you lend me an extension lead?
    ka: დამაგრძელებელს ხომ ვერ მათხოვებთ?
    pattern: wifi-lend-me
