table:
  backdrop: tbilisi
  people: [{ name: waiter, x: 160 }]
  objects:
    - { name: table-for-two, x: 635, y: 880, width: 640 }
ordering:
  backdrop: restaurant
  people: [{ name: traveller-senior, x: 190 }, { name: waiter, x: 830 }]
  objects:
    - { name: menu, x: 480, y: 885, width: 230 }
cafe:
  backdrop: cafe
  objects:
    - { name: noto-hot-beverage, x: 420, y: 870, width: 380 }
    - { name: noto-shortcake, x: 740, y: 880, width: 210 }
khinkali:
  backdrop: restaurant
  objects:
    - { name: khinkali-platter, x: 470, y: 890, width: 680 }
    - { name: black-pepper, x: 890, y: 885, width: 160 }
bakery:
  backdrop: bakery
  people: [baker]
  objects:
    - { name: khachapuri, x: 240, y: 885, width: 370 }
    - { name: khachapuri-imeruli, x: 740, y: 888, width: 250 }
dishes:
  backdrop: supra
  objects:
    - { name: chakapuli, y: 860, width: 390 }
    - { name: pkhali, x: 165, y: 885, width: 260 }
    - { name: aubergine-rolls, x: 835, y: 885, width: 260 }
soft-drinks:
  backdrop: cafe
  objects:
    - { name: lemonade, x: 520, y: 870, width: 380 }
    - { name: mineral-water, x: 185, y: 882, width: 240 }
    - { name: compote, x: 850, y: 885, width: 190 }
nut-allergy:
  backdrop: restaurant
  people: [{ name: traveller-worried, x: 230 }]
  objects:
    - { name: no-nuts-bubble, x: 700, y: 620, width: 470, shadow: no }
    - { name: satsivi, x: 560, y: 885, width: 260 }
other-allergies:
  backdrop: bakery
  people: [{ name: patient, x: 330 }]
  objects:
    - { name: no-allergens-bubble, x: 755, y: 660, width: 440, shadow: no }
    - { name: adrenaline-pen, x: 500, y: 845, width: 320, rotate: 58 }
vegetarian:
  backdrop: cafe
  people: [{ name: young-woman, x: 350 }]
  objects:
    - { name: ajapsandali, x: 560, y: 885, width: 260 }
    - { name: round-bubble, x: 778, y: 555, width: 400, shadow: no }
    - { name: spinach, x: 788, y: 505, width: 255, shadow: no }
    - { name: noto-tomato, x: 310, y: 880, width: 130 }
preferences:
  backdrop: kitchen
  people: [{ name: traveller-senior, x: 200 }]
  objects:
    - { name: no-pork-bubble, x: 680, y: 595, width: 450, shadow: no }
    - { name: shkmeruli, x: 600, y: 885, width: 280 }
meal-problems:
  backdrop: restaurant
  people: [{ name: traveller-puzzled, x: 470 }]
  objects:
    - { name: noto-hourglass-not-done, x: 800, y: 880, width: 230 }
    - { name: plate, x: 470, y: 890, width: 230 }
    - { name: fork, x: 280, y: 885, width: 100, shadow: no }
bill:
  backdrop: restaurant
  objects:
    - { name: restaurant-bill, y: 870, width: 340 }
    - { name: lari, x: 175, y: 880, width: 250 }
    - { name: tetri, x: 800, y: 880, width: 160 }
bar:
  backdrop: bar
  people: [young-man]
  objects:
    - { name: noto-beer-mug, x: 220, width: 270 }
    - { name: noto-tropical-drink, x: 830, width: 170 }
