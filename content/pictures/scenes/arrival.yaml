passport:
  backdrop: airport-desk
  people: [border-officer]
  objects:
    - { name: passport, x: 190, y: 870, width: 270 }
    - { name: stamp-seal, x: 770, y: 875, width: 220 }
customs:
  backdrop: office
  people:
    - { name: border-officer, x: 200 }
  objects:
    - { name: open-suitcase, x: 700, y: 870, width: 530 }
luggage:
  backdrop: airport
  people:
    - { name: traveller-man, x: 160, y: 880 }
  objects:
    - { name: noto-luggage, x: 520, y: 880, width: 290, rotate: -30 }
    - { name: noto-backpack, x: 810, y: 885, width: 230 }
night-arrival:
  backdrop: night-street
  people:
    - { name: driver, x: 820, y: 880 }
  objects:
    - { name: night-airliner, x: 215, y: 290, width: 340, rotate: -10, flip: yes, shadow: no }
    - { name: noto-minibus, x: 270, y: 875, width: 440 }
    - { name: noto-luggage, x: 590, y: 885, width: 140, rotate: -30 }
flights:
  backdrop: airport-desk
  people:
    - { name: office-worker, x: 780 }
  objects:
    - { name: boarding-pass, x: 285, y: 865, width: 490 }
land-border:
  backdrop: border
  people:
    - { name: border-officer, x: 840, y: 880, scale: 0.72 }
  objects:
    - { name: noto-sport-utility-vehicle, x: 290, y: 885, width: 450, flip: yes }
sim:
  backdrop: shop
  people:
    - { name: clerk, x: 560 }
  objects:
    - { name: sim-card, x: 220, y: 870, width: 310 }
    - { name: noto-mobile-phone, x: 830, y: 875, width: 170 }
top-up:
  backdrop: courtyard
  people:
    - { name: young-man, x: 780, y: 880 }
  objects:
    - { name: pay-box, x: 330, y: 875, width: 340 }
    - { name: noto-mobile-phone, x: 615, y: 565, width: 80, shadow: no }
wifi:
  backdrop: cafe
  objects:
    - { name: router, x: 500, y: 850, width: 450 }
    - { name: charger, x: 150, y: 875, width: 190 }
    - { name: noto-hot-beverage, x: 855, y: 875, width: 180 }
calls:
  backdrop: living-room
  people:
    - { name: traveller-woman, x: 210, y: 885, scale: 0.85 }
  objects:
    - { name: bubble-white, x: 640, y: 540, width: 380, shadow: no }
    - { name: noto-telephone, x: 640, y: 425, width: 260, shadow: no }
    - { name: noto-mobile-phone, x: 390, y: 542, width: 85, shadow: no }
