booking:
  backdrop: tbilisi
  people: [backpacker]
  objects:
    - { name: vacancy-sign, x: 670, y: 868, width: 480, shadow: no }
hotel:
  backdrop: desk
  people: [clerk]
  objects:
    - { name: noto-old-key, width: 210, rotate: 42 }
    - { name: noto-bellhop-bell, width: 200 }
late-arrival:
  backdrop: night-street
  people: [{ name: traveller-worried, x: 150, y: 880 }]
  objects:
    - { name: gate, x: 510, y: 820, width: 470, behind: yes }
    - { name: noto-luggage, x: 830, y: 885, width: 160, rotate: -30 }
room-requests:
  backdrop: bedroom
  people: [{ name: traveller-woman, x: 790, y: 885 }]
  objects:
    - { name: round-bubble, x: 330, y: 560, width: 410, flip: yes, shadow: no }
    - { name: towel, x: 322, y: 490, width: 275, shadow: no }
    - { name: heater, x: 200, y: 885, width: 250 }
    - { name: blanket, x: 490, y: 885, width: 240 }
room-problems:
  backdrop: bedroom
  people: [{ name: patient, x: 250, y: 880 }]
  objects:
    - { name: cold-shower-bubble, x: 630, y: 545, width: 400, shadow: no }
    - { name: noto-cockroach, x: 620, y: 890, width: 130, shadow: no }
guesthouse:
  backdrop: village
  people: [traveller-man, grandmother]
  objects:
    - { name: noto-luggage, x: 370, y: 880, width: 150, rotate: -30 }
guesthouse-meals:
  backdrop: kitchen
  people: [hostess]
  objects:
    - { name: noto-teapot, width: 270 }
    - { name: matsoni, width: 150 }
    - { name: mchadi, y: 885, width: 260 }
laundry:
  backdrop: courtyard
  objects:
    - { name: washing-machine, x: 500, y: 875, width: 330 }
    - { name: noto-basket, x: 190, y: 878, width: 200 }
    - { name: iron, x: 810, y: 878, width: 200 }
checkout:
  backdrop: desk
  people: [{ name: office-worker, x: 230 }, { name: traveller-man, x: 780 }]
  objects:
    - { name: card-terminal, x: 520, y: 882, width: 205 }
    - { name: noto-old-key, x: 200, y: 860, width: 210, rotate: 42 }
    - { name: wallet, x: 810, y: 875, width: 170 }
