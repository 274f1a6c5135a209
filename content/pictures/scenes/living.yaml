flat-view:
  backdrop: living-room
  people: [{ name: office-worker, x: 170 }, { name: young-man, x: 850 }]
  objects:
    - { name: round-bubble, x: 450, y: 490, width: 340, shadow: no }
    - { name: noto-key, x: 458, y: 420, width: 200, shadow: no }
lease:
  backdrop: restaurant
  people: [{ name: driver, x: 195, scale: 0.95 }, { name: traveller-woman, x: 830, scale: 0.95 }]
  objects:
    - { name: contract, x: 520, width: 290 }
    - { name: lari, x: 190 }
    - { name: noto-key, x: 810, width: 210, rotate: 45 }
utilities:
  backdrop: desk
  objects:
    - { name: meter, x: 500, y: 640, width: 280, shadow: no }
    - { name: noto-candle, x: 200, y: 865, width: 115 }
    - { name: noto-receipt, x: 800, y: 860, width: 200 }
    - { name: lari, x: 660, y: 880, width: 190 }
home-repairs:
  backdrop: kitchen
  people: [repairman]
  objects: [noto-toolbox]
home-internet:
  backdrop: bedroom
  people: [{ name: traveller-woman, x: 170, y: 880 }]
  objects:
    - { name: round-bubble, x: 490, y: 510, width: 365, shadow: no }
    - { name: router, x: 498, y: 420, width: 250, shadow: no }
    - { name: table, x: 500, y: 890, width: 260 }
    - { name: noto-laptop, x: 500, y: 730, width: 180, shadow: no }
neighbours:
  backdrop: courtyard
  people: [{ name: seller, x: 200 }, { name: traveller-man, x: 820 }]
  objects: [{ name: noto-cat, x: 440, y: 875, width: 160 }]
courier:
  backdrop: night-street
  people: [{ name: courier, x: 790, y: 880, scale: 0.85 }]
  objects: [{ name: noto-motor-scooter, x: 370, y: 875, width: 480, flip: yes }]
parcels:
  backdrop: avenue
  objects:
    - { name: noto-postbox, x: 250, y: 860, width: 290 }
    - { name: noto-package, x: 640, y: 885, width: 340 }
bank:
  backdrop: tbilisi
  people: [{ name: traveller-senior, x: 150, y: 885, scale: 0.7 }]
  objects:
    - { name: bank-building, x: 660, y: 800, width: 630, shadow: no }
service-hall:
  backdrop: office
  people: [office-worker]
  objects: [{ name: id-card, x: 215, width: 330 }, { name: stamp-seal, x: 740 }]
work:
  backdrop: cafe
  people: [young-man]
  objects:
    - { name: noto-briefcase, x: 205, width: 320 }
    - { name: noto-abacus, x: 830, width: 270 }
    - { name: lari, x: 530, width: 200 }
kindergarten:
  backdrop: courtyard
  people: [{ name: teacher, x: 150, scale: 0.78 }, { name: girl, x: 690, scale: 0.8 }, { name: boy, x: 890, scale: 0.8 }]
  objects: [{ name: georgian-letters, x: 430, y: 880, width: 300 }]
children:
  backdrop: park
  people: [{ name: boy, x: 480, y: 880 }]
  objects:
    - { name: noto-playground-slide, x: 770, y: 850, width: 390, flip: yes, behind: yes }
    - { name: pram, x: 200, y: 875, width: 290 }
vet:
  backdrop: clinic
  people: [{ name: pharmacist, x: 180 }]
  objects:
    - { name: sheepdog, x: 540, y: 885, width: 340 }
    - { name: noto-cat, x: 790, y: 600, width: 160, shadow: no }
hair-gym:
  backdrop: desk
  people: [{ name: young-woman, x: 450 }]
  objects:
    - { name: noto-scissors, x: 665, y: 520, width: 210, rotate: 200, shadow: no, behind: yes }
    - { name: noto-barber-pole, x: 150, y: 870, width: 170 }
    - { name: hair-dryer, x: 800, y: 872, width: 250 }
