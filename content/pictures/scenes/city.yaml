ask-way:
  backdrop: sea
  people:
    - { name: traveller-puzzled, x: 190, y: 880, flip: yes }
    - { name: grandmother, x: 800, y: 880 }
  objects:
    - { name: bubble-street-map, x: 480, y: 530, width: 410, shadow: no }
hear-way:
  backdrop: park
  people:
    - { name: teacher, x: 170, y: 880 }
  objects:
    - { name: bubble-turn-arrows, x: 420, y: 470, width: 345, shadow: no }
    - { name: signpost, x: 720, y: 880, width: 340 }
taxi:
  backdrop: tbilisi
  objects: [noto-taxi, { name: noto-luggage, rotate: -30 }]
taxi-app:
  backdrop: courtyard
  objects:
    - { name: taxi-app-phone, x: 270, y: 880, width: 340 }
    - { name: noto-oncoming-automobile, x: 720, y: 875, width: 340 }
taxi-ride:
  backdrop: avenue
  people:
    - { name: traveller-woman, x: 390, y: 860, scale: 0.7, shadow: no }
    - { name: driver, x: 610, y: 860, scale: 0.7, shadow: no }
  objects:
    - { name: taxi-front, x: 500, y: 880, width: 660 }
    - { name: taxi-interior, x: 500, y: 572, width: 505, behind: yes, shadow: no }
taxi-trouble:
  backdrop: night-street
  people:
    - { name: traveller-worried, x: 170, y: 880 }
  objects:
    - { name: noto-taxi, x: 670, y: 875, width: 500 }
    - { name: bubble-white, x: 780, y: 477, width: 320, shadow: no }
    - { name: lari, x: 780, y: 372, width: 240, shadow: no }
travel-card:
  backdrop: desk
  people:
    - { name: young-woman, x: 790 }
  objects:
    - { name: travel-card, x: 310, y: 860, width: 500 }
    - { name: tetri, x: 700, y: 878, width: 150 }
metro:
  backdrop: metro
  people:
    - { name: young-man, x: 150, y: 885, scale: 0.72 }
  objects:
    - { name: noto-backpack, x: 330, y: 888, width: 140 }
city-bus:
  backdrop: avenue
  people:
    - { name: grandfather, x: 860, y: 865, scale: 0.5 }
  objects:
    - { name: noto-bus, x: 360, y: 880, width: 640, flip: yes }
cable-car:
  backdrop: tbilisi
  objects:
    - { name: cable-car-cabin, x: 500, y: 610, width: 1000, shadow: no }
access:
  backdrop: park
  objects:
    - { name: noto-manual-wheelchair, x: 300, y: 875, width: 420, flip: yes }
    - { name: noto-guide-dog, x: 750, y: 880, width: 320 }
