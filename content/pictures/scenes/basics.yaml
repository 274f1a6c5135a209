greetings:
  backdrop: courtyard
  people:
    - { name: traveller-man, x: 240, y: 885 }
    - { name: young-woman, x: 760, y: 885 }
  objects:
    - { name: bubble-gamarjoba, x: 590, y: 362, width: 570, shadow: no }
goodbyes:
  backdrop: village
  people:
    - { name: seller, x: 140, y: 870 }
    - { name: boy, x: 345, y: 885 }
  objects:
    - { name: noto-automobile, x: 725, y: 875, width: 480, flip: yes }
    - { name: bubble-nakhvamdis, x: 450, y: 355, width: 520, shadow: no }
courtesy:
  backdrop: kitchen
  people:
    - { name: grandfather, x: 180 }
    - { name: hostess, x: 800 }
  objects:
    - { name: bubble-madloba, x: 465, y: 510, width: 390, shadow: no }
    - { name: noto-hot-beverage, x: 430, y: 870, width: 190 }
yes-no:
  backdrop: vineyard
  people:
    - { name: backpacker, x: 150, y: 885, scale: 0.72 }
    - { name: shepherd, x: 860, y: 885, scale: 0.72 }
  objects:
    - { name: bubble-ki, x: 355, y: 460, width: 270, shadow: no }
    - { name: bubble-ara, x: 645, y: 450, width: 270, shadow: no }
addressing:
  backdrop: restaurant
  people:
    - { name: young-woman, x: 200 }
    - { name: waiter, x: 730, flip: no }
  objects:
    - { name: bubble-attention, x: 520, y: 412, width: 270, shadow: no }
    - { name: menu, x: 490, y: 875, width: 170 }
introductions:
  backdrop: sea
  people:
    - { name: traveller-woman, x: 330, y: 885, scale: 0.8 }
    - { name: young-man, x: 670, y: 885, scale: 0.8 }
  objects:
    - { name: bubble-white, x: 150, y: 440, width: 250, flip: yes, shadow: no }
    - { name: id-card, x: 150, y: 360, width: 195, shadow: no }
    - { name: bubble-white, x: 850, y: 440, width: 250, shadow: no }
    - { name: georgian-flag, x: 850, y: 372, width: 165, shadow: no }
understanding:
  backdrop: market
  people:
    - { name: grandmother, x: 170 }
    - { name: traveller-puzzled, x: 790, flip: no }
  objects:
    - { name: bubble-letter-jumble, x: 475, y: 515, width: 430, shadow: no }
    - { name: sulguni, x: 500, y: 872, width: 240 }
questions:
  backdrop: living-room
  people:
    - { name: girl, x: 170, y: 880, scale: 0.9 }
    - { name: teacher, x: 850, y: 880 }
  objects:
    - { name: bubble-question-marks, x: 470, y: 520, width: 420, shadow: no }
needs:
  backdrop: trail
  people:
    - { name: hiker, x: 200, y: 885, scale: 0.82 }
  objects:
    - { name: bubble-food-and-water, x: 670, y: 590, width: 535, shadow: no }
toilets:
  backdrop: park
  people:
    - { name: traveller-senior, x: 150, y: 880, scale: 0.72 }
  objects:
    - { name: public-toilet, x: 655, y: 860, width: 600 }
signs:
  backdrop: tbilisi
  objects:
    - { name: door-with-signs, x: 500, y: 860, width: 630 }
    - { name: noto-cat, x: 840, y: 888, width: 150 }
queues:
  backdrop: bus-station
  people:
    - { name: grandfather, x: 660, y: 820, scale: 0.64, flip: no }
    - { name: pregnant-woman, x: 440, y: 850, scale: 0.66 }
    - { name: courier, x: 200, y: 885, scale: 0.68 }
  objects:
    - { name: bubble-white, x: 845, y: 425, width: 265, shadow: no }
    - { name: noto-hourglass-not-done, x: 845, y: 350, width: 120, shadow: no }
