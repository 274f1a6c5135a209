in-laws:
  backdrop: living-room
  people:
    - { name: young-man, x: 140, scale: 0.78 }
    - { name: hostess, x: 625, scale: 0.76 }
    - { name: grandfather, x: 850, scale: 0.78, flip: no }
  objects: [{ name: noto-bouquet, x: 340, y: 575, width: 170, flip: yes, shadow: no }]
relatives:
  backdrop: trail
  objects: [{ name: family-tree, x: 500, y: 880, width: 575 }]
endearments:
  backdrop: courtyard
  people: [{ name: grandmother, x: 270, y: 885, scale: 0.85 }, { name: girl, x: 560, y: 885, scale: 0.85, flip: no }]
  objects:
    - { name: round-bubble, x: 540, y: 475, width: 325, shadow: no }
    - { name: noto-sparkling-heart, x: 548, y: 422, width: 220, shadow: no }
helping:
  backdrop: kitchen
  people: [seller, traveller-woman]
  objects: [flour, khinkali, saucepan]
village:
  backdrop: village
  people: [{ name: grandfather, x: 160 }]
  objects:
    - { name: noto-cow, x: 740, y: 875, width: 400 }
    - { name: noto-rooster, x: 420, y: 885, width: 160, flip: yes }
boundaries:
  backdrop: bedroom
  people: [{ name: young-woman, x: 160, scale: 0.78 }, { name: boy, x: 500, y: 885, scale: 0.78 }, { name: grandmother, x: 850, scale: 0.78 }]
  objects:
    - { name: no-sweets-bubble, x: 500, y: 460, width: 310, shadow: no }
    - { name: noto-shortcake, x: 680, y: 535, width: 120, shadow: no }
birthdays:
  backdrop: restaurant
  people: [{ name: traveller-man, x: 170, scale: 0.9 }, { name: tamada, x: 840, scale: 0.9 }]
  objects:
    - { name: noto-birthday-cake, width: 320 }
    - { name: noto-wrapped-gift, width: 180 }
weddings:
  backdrop: vineyard
  people: [{ name: groom, x: 360, y: 885, scale: 0.92 }, { name: bride, x: 640, y: 885, scale: 0.92 }]
births:
  backdrop: church
  people: [priest, young-woman]
  objects: [{ name: pram, y: 880, width: 330 }]
new-year:
  backdrop: snow
  objects:
    - { name: chichilaki, x: 330, y: 875, width: 380 }
    - { name: noto-wrapped-gift, x: 630, y: 880, width: 170 }
easter:
  backdrop: supra
  objects:
    - { name: red-eggs, x: 330, y: 865, width: 420 }
    - { name: paska, x: 740, y: 865, width: 330 }
condolences:
  backdrop: memorial
  people: [{ name: mourner, x: 365, scale: 0.92 }, { name: mourner-man, x: 640, scale: 0.92 }]
  objects: [{ name: noto-candle, x: 500, y: 865, width: 85 }]
