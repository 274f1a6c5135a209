title: Camping
advice: Long grass near a village is usually someone's hay, so ask before you pitch, and keep away from stone shrines. Buy gas canisters in the city, because mountain shops often have none.
search: [camp, tent, campsite, campground, pitch, fire, gas, stove, hut, shelter, bear, wolf]
phrases:
  - id: camping-01
    en: May we pitch a tent here?
    ka: შეიძლება აქ კარავი გავშალოთ?
    note: A tent is "spread out" in Georgian, with the same verb as laying a feast.
  - id: camping-02
    en: Can we light a fire?
    ka: ცეცხლის დანთება შეიძლება?
  - id: camping-03
    en: Do you have a small gas canister?
    ka: გაზის პატარა ბალონი გაქვთ?
    note: Without პატარა you may be offered a big kitchen cylinder. Show your stove to get the right fitting.
  - id: camping-04
    en: Is there a campsite nearby?
    ka: ახლოს საბანაკე ადგილი არის?
  - id: camping-05
    en: Whose land is this?
    ka: ეს ვისი მიწაა?
  - id: camping-06
    en: Private property
    ka: კერძო საკუთრება
    speaker: them
  - id: camping-07
    en: How many tents have you got?
    ka: რამდენი კარავი გაქვთ?
    speaker: them
  - id: camping-08
    en: We'll leave in the morning.
    ka: დილით წავალთ.
  - id: camping-09
    en: Not here, it's a hay meadow.
    ka: აქ არა, სათიბია.
    speaker: them
  - id: camping-10
    en: Pitch it in my yard.
    ka: ჩემს ეზოში გაშალეთ.
    speaker: them
  - id: camping-11
    en: This is a sacred place.
    ka: ეს წმინდა ადგილია.
    speaker: them
    note: In Tusheti and Khevsureti, the ground round a shrine may be closed to visitors, especially women.
  - id: camping-12
    en: How much is a pitch for a tent?
    ka: კარვის ადგილი რა ღირს?
  - id: camping-13
    en: Where can we fill up with water?
    ka: წყალი სად ავავსოთ?
  - id: camping-14
    en: Where can we get firewood?
    ka: შეშა სად ვიშოვოთ?
  - id: camping-15
    en: No fires
    ka: ცეცხლის დანთება აკრძალულია
    speaker: them
  - id: camping-16
    en: Put the fire out properly.
    ka: ცეცხლი კარგად ჩააქრეთ.
    speaker: them
  - id: camping-17
    en: Do you have any matches?
    ka: ასანთი ხომ არ გაქვთ?
  - id: camping-18
    en: Are there bears or wolves here?
    ka: აქ დათვები ან მგლები არიან?
  - id: camping-19
    en: Don't leave food in the tent.
    ka: კარავში საჭმელი არ დატოვოთ.
    speaker: them
  - id: camping-20
    en: Is the hut open?
    ka: ქოხი ღიაა?
    note: In national parks a hikers' hut is signed თავშესაფარი, "shelter".
  - id: camping-21
    en: Can we spend the night in the hut?
    ka: ქოხში ღამის გათევა შეიძლება?
  - id: camping-22
    en: Our tent has got wet.
    ka: კარავი დაგვისველდა.
  - id: camping-23
    en: I need a sleeping bag.
    ka: საძილე ტომარა მჭირდება.
  - id: camping-24
    en: We'll take our rubbish with us.
    ka: ნაგავს თან წავიღებთ.
