catching-up:
  backdrop: cafe
  people: [{ name: young-woman, x: 220 }, { name: traveller-man, x: 690 }]
  objects:
    - { name: noto-hot-beverage, x: 320, y: 875, width: 230, flip: yes }
    - { name: noto-hot-beverage, x: 610, y: 875, width: 230 }
about-georgia:
  backdrop: caucasus
  people: [{ name: backpacker, x: 160 }, { name: shepherd, x: 850, flip: yes }]
  objects:
    - { name: round-bubble, x: 480, y: 510, width: 360, shadow: no }
    - { name: georgian-flag, x: 485, y: 455, width: 215, shadow: no }
    - { name: noto-red-heart, x: 530, y: 470, width: 125, shadow: no }
my-family:
  backdrop: kitchen
  people: [{ name: traveller-woman, x: 160, scale: 0.9 }, { name: grandfather, x: 840, scale: 0.9 }]
  objects: [{ name: family-photo, y: 870, width: 410 }]
jobs:
  backdrop: desk
  people: [office-worker]
  objects:
    - { name: noto-laptop, x: 220, width: 340 }
    - { name: noto-books, x: 820, width: 220 }
    - { name: noto-graduation-cap, x: 820, y: 725, width: 215, shadow: no }
interests:
  backdrop: park
  people: [{ name: driver, x: 150 }, { name: traveller-senior, x: 860 }]
  objects:
    - { name: table, x: 500, y: 870, width: 340 }
    - { name: backgammon, x: 500, y: 660, width: 270, shadow: no }
    - { name: noto-soccer-ball, x: 690, y: 890, width: 120 }
plans:
  backdrop: tbilisi
  people: [{ name: young-man, x: 170 }, { name: young-woman, x: 840 }]
  objects:
    - { name: round-bubble, x: 480, y: 510, width: 360, shadow: no }
    - { name: noto-spiral-calendar, x: 478, y: 405, width: 185, shadow: no }
    - { name: noto-alarm-clock, x: 548, y: 450, width: 125, shadow: no }
texting:
  backdrop: camp
  people: [{ name: hiker, x: 210, y: 880 }]
  objects: [{ name: phone-chat, x: 670, y: 875, width: 430 }]
slang:
  backdrop: bar
  people: [{ name: young-man, x: 320 }]
  objects:
    - { name: vaime-bubble, x: 670, y: 520, width: 560, shadow: no }
    - { name: khinkali, x: 520, y: 870, width: 180 }
feelings:
  backdrop: sea
  people:
    - { name: grandmother, x: 170, y: 890, scale: 0.85 }
    - { name: traveller-worried, x: 410, y: 890, scale: 0.85 }
  objects:
    - { name: round-bubble, x: 665, y: 450, width: 305, shadow: no, behind: yes }
    - { name: noto-mending-heart, x: 672, y: 405, width: 205, shadow: no }
disagreeing:
  backdrop: restaurant
  people: [{ name: driver, x: 170, scale: 0.85 }, { name: traveller-puzzled, x: 820, scale: 0.85, flip: no }]
  objects:
    - { name: round-bubble, x: 365, y: 430, width: 250, shadow: no }
    - { name: noto-thumbs-up, x: 371, y: 378, width: 145, shadow: no }
    - { name: round-bubble, x: 630, y: 470, width: 250, flip: yes, shadow: no }
    - { name: noto-thumbs-down, x: 624, y: 425, width: 145, shadow: no }
    - { name: noto-teapot, x: 500, y: 865, width: 230 }
learning:
  backdrop: living-room
  people: [teacher, traveller-man]
  objects:
    - { name: round-bubble, x: 480, y: 490, width: 345, shadow: no, behind: yes }
    - { name: georgian-letters, x: 488, y: 410, width: 215, shadow: no }
    - { name: table, x: 500, y: 885, width: 270 }
    - { name: noto-open-book, x: 500, y: 715, width: 200, shadow: no }
dating:
  backdrop: night-street
  people: [{ name: young-man, x: 270, y: 885 }, { name: traveller-woman, x: 750, y: 885 }]
  objects:
    - { name: noto-red-heart, x: 500, y: 400, width: 270, shadow: no }
    - { name: noto-bouquet, x: 480, y: 605, width: 170, flip: yes, shadow: no }
