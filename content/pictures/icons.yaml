topics:
  basics: noto-waving-hand-medium-light-skin-tone
  numbers: noto-abacus
  arrival: noto-airplane
  city: noto-taxi
  journeys: marshrutka
  stay: noto-bellhop-bell
  food: khinkali
  supra: kantsi
  shopping: noto-basket
  outdoors: svan-tower
  health: noto-stethoscope
  living: noto-house
  friends: noto-hot-beverage
  family: noto-wrapped-gift
dictionary: {}
