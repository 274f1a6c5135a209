marshrutka-find:
  backdrop: caucasus
  objects: [marshrutka, noto-backpack]
marshrutka-ride:
  backdrop: vineyard
  people:
    - { name: grandfather, x: 460, y: 840, scale: 0.56, shadow: no }
    - { name: pregnant-woman, x: 638, y: 840, scale: 0.56, shadow: no }
    - { name: courier, x: 816, y: 840, scale: 0.56, shadow: no }
  objects:
    - { name: marshrutka-side, x: 500, y: 880, width: 860 }
    - { name: marshrutka-interior, x: 638, y: 604, width: 530, behind: yes, shadow: no }
destinations:
  backdrop: bus-station
  objects:
    - { name: marshrutka-front, x: 400, y: 880, width: 580 }
train-tickets:
  backdrop: desk
  people:
    - { name: clerk, x: 220 }
  objects:
    - { name: train-ticket, x: 680, y: 860, width: 540 }
train-ride:
  backdrop: railway
  people:
    - { name: young-woman, x: 200, y: 885, scale: 0.68 }
  objects:
    - { name: noto-luggage, x: 540, y: 888, width: 130, rotate: -30 }
driver:
  backdrop: church
  people:
    - { name: driver, x: 140, y: 885, scale: 0.66 }
    - { name: traveller-senior, x: 880, y: 885, scale: 0.66 }
  objects:
    - { name: noto-minibus, x: 510, y: 865, width: 480, behind: yes }
car-hire:
  backdrop: tbilisi
  people:
    - { name: office-worker, x: 150, y: 880 }
  objects:
    - { name: noto-sport-utility-vehicle, x: 690, y: 875, width: 520 }
    - { name: car-key, x: 335, y: 745, width: 75, shadow: no }
fuel:
  backdrop: road
  objects:
    - { name: noto-fuel-pump, x: 240, y: 870, width: 380 }
    - { name: noto-automobile, x: 710, y: 880, width: 470, flip: yes }
breakdown:
  backdrop: caucasus
  people:
    - { name: repairman, x: 140, y: 880 }
  objects:
    - { name: tow-truck, x: 700, y: 860, width: 520 }
    - { name: tyre, x: 345, y: 888, width: 180 }
roads:
  backdrop: snow
  objects:
    - { name: noto-construction, x: 430, y: 875, width: 420 }
    - { name: noto-rock, x: 800, y: 860, width: 250 }
    - { name: warning-triangle, x: 120, y: 885, width: 160 }
hitching:
  backdrop: road
  people:
    - { name: backpacker, x: 265, y: 885, scale: 0.9, flip: yes }
  objects:
    - { name: noto-pickup-truck, x: 720, y: 860, width: 440 }
checkpoints:
  backdrop: trail
  people:
    - { name: police-officer, x: 155, y: 880 }
  objects:
    - { name: noto-police-car, x: 790, y: 850, width: 370 }
    - { name: barrier, x: 440, y: 885, width: 330 }
