invited:
  backdrop: living-room
  people: [{ name: traveller-woman, x: 190 }, hostess]
  objects:
    - { name: noto-wrapped-gift, x: 385, y: 545, width: 200, shadow: no }
feast:
  backdrop: supra
  objects: [khachapuri, khinkali, kantsi]
tamada:
  backdrop: supra
  people: [{ name: tamada, x: 480, y: 740, scale: 1.3 }]
  objects:
    - { name: jug, x: 180, width: 210 }
    - { name: wine-bowl, width: 200 }
toasts-first:
  backdrop: caucasus
  people: [{ name: tamada, x: 190 }]
  objects:
    - { name: tablecloth, x: 640, y: 885, width: 330 }
    - { name: georgian-flag, x: 700, y: 630, width: 330, shadow: no }
    - { name: wine-bowl, x: 660, y: 665, width: 110, shadow: no }
    - { name: noto-dove, x: 330, y: 315, width: 165, flip: yes, shadow: no }
toasts-family:
  backdrop: kitchen
  people: [{ name: grandfather, x: 200, scale: 1 }, { name: girl, y: 590, scale: 1 }, { name: grandmother, x: 820, scale: 1 }]
  objects:
    - { name: khachapuri-imeruli, y: 888, width: 210 }
    - { name: jug, y: 885, width: 160 }
    - { name: wine-bowl, width: 190 }
toasts-friends:
  backdrop: restaurant
  people: [{ name: young-man, x: 215 }, { name: traveller-woman, x: 785 }]
  objects:
    - { name: wine-bowl, x: 425, y: 600, width: 155, shadow: no }
    - { name: wine-bowl, x: 575, y: 600, width: 155, shadow: no }
    - { name: noto-red-heart, x: 500, y: 465, width: 190, shadow: no }
    - { name: aubergine-rolls, x: 500, y: 885, width: 240 }
toasts-departed:
  backdrop: memorial
  people: [mourner-man]
  objects:
    - { name: wine-bowl, x: 230, width: 270 }
    - { name: shoti, x: 760, y: 865, width: 330, rotate: 45 }
toasts-guest:
  backdrop: restaurant
  people: [{ name: backpacker, x: 400, y: 740, scale: 1.15 }]
  objects:
    - { name: kantsi, x: 575, y: 625, width: 240, shadow: no, behind: yes }
    - { name: pkhali, x: 210, y: 885, width: 220 }
    - { name: jug, x: 800, y: 880, width: 180 }
declining:
  backdrop: kitchen
  people: [{ name: pregnant-woman, x: 250, y: 690 }]
  objects:
    - { name: no-wine-bubble, x: 640, y: 600, width: 460, shadow: no }
    - { name: drinking-glass, x: 480, y: 880, width: 125 }
songs:
  backdrop: courtyard
  people: [{ name: driver, x: 160 }, young-woman]
  objects:
    - { name: panduri, x: 450, y: 875, width: 230 }
    - { name: doli, x: 600, y: 882, width: 170 }
    - { name: round-bubble, x: 420, y: 420, width: 270, shadow: no }
    - { name: noto-musical-note, x: 420, y: 360, width: 150, shadow: no }
leaving-feast:
  backdrop: night-street
  people: [{ name: grandmother, x: 125 }, { name: traveller-man, x: 860, y: 890 }]
  objects:
    - { name: noto-taxi, x: 530, y: 860, width: 470, flip: yes, behind: yes }
winery:
  backdrop: vineyard
  objects: [qvevri-stand, noto-grapes, noto-wine-glass]
rtveli:
  backdrop: vineyard
  people: [{ name: grandfather, x: 150 }, { name: boy, x: 880 }]
  objects:
    - { name: wine-press, x: 545, y: 870, width: 460 }
