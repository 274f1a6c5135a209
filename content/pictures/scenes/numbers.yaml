count-small:
  backdrop: living-room
  people:
    - { name: boy, x: 200, y: 880, scale: 1 }
  objects:
    - { name: number-blocks, x: 630, y: 875, width: 480 }
count-large:
  backdrop: cafe
  people:
    - { name: teacher, x: 210 }
  objects:
    - { name: noto-abacus, x: 660, y: 870, width: 390 }
    - { name: bubble-twenties, x: 530, y: 360, width: 470, shadow: no }
ordinals:
  backdrop: theatre
  people:
    - { name: girl, x: 275, y: 672, shadow: no }
    - { name: boy, x: 725, y: 709, shadow: no }
  objects:
    - { name: winners-podium, x: 500, y: 840, width: 690 }
    - { name: noto-trophy, x: 500, y: 594, width: 240, shadow: no }
measures:
  backdrop: kitchen
  objects:
    - { name: market-scales, x: 500, y: 860, width: 400 }
    - { name: flour, x: 165, y: 870, width: 220 }
    - { name: jug, x: 835, y: 870, width: 180 }
clock:
  backdrop: bedroom
  objects:
    - { name: table, x: 500, y: 885, width: 420 }
    - { name: noto-alarm-clock, x: 500, y: 658, width: 340, shadow: no }
days:
  backdrop: office
  objects:
    - { name: week-planner, x: 430, y: 850, width: 700 }
    - { name: noto-hot-beverage, x: 885, y: 875, width: 160 }
dates:
  backdrop: supra
  objects:
    - { name: seasons-calendar, x: 290, y: 840, width: 460 }
    - { name: noto-tear-off-calendar, x: 750, y: 845, width: 250 }
prices:
  backdrop: market
  people:
    - { name: grandmother, x: 300 }
  objects:
    - { name: pumpkin, x: 690, y: 865, width: 360 }
    - { name: price-tag, x: 790, y: 860, width: 320, shadow: no }
    - { name: tetri, x: 200, y: 875, width: 170 }
paying:
  backdrop: shop
  people:
    - { name: young-man, x: 345 }
  objects:
    - { name: card-terminal, x: 780, y: 870, width: 360 }
    - { name: lari, x: 190, y: 875, width: 270 }
bargaining:
  backdrop: park
  people:
    - { name: driver, x: 150, y: 880, scale: 0.72 }
    - { name: traveller-woman, x: 860, y: 880, scale: 0.72 }
  objects:
    - { name: carpet, x: 505, y: 860, width: 290 }
    - { name: bubble-asking-price, x: 350, y: 420, width: 280, shadow: no }
    - { name: bubble-counter-offer, x: 660, y: 420, width: 280, shadow: no }
exchange:
  backdrop: desk
  people:
    - { name: office-worker, x: 250 }
  objects:
    - { name: exchange-board, x: 740, y: 860, width: 430 }
    - { name: lari, x: 370, y: 875, width: 220 }
    - { name: noto-dollar-banknote, x: 135, y: 870, width: 200 }
atm:
  backdrop: avenue
  people:
    - { name: traveller-woman, x: 190, y: 880 }
  objects:
    - { name: atm, x: 690, y: 870, width: 430 }
    - { name: wallet, x: 355, y: 562, width: 120, shadow: no }
