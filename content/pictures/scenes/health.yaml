help:
  backdrop: courtyard
  people: [{ name: traveller-worried, x: 190, y: 880 }]
  objects:
    - { name: call-112-bubble, x: 530, y: 480, width: 335, shadow: no }
    - { name: noto-fire-engine, x: 700, y: 875, width: 450 }
collapse:
  backdrop: restaurant
  people: [{ name: patient, x: 340, flip: yes }]
  objects:
    - { name: heartbeat-bubble, x: 650, y: 550, width: 400, shadow: no }
    - { name: adrenaline-pen, x: 560, y: 850, width: 480, rotate: 55 }
rescue:
  backdrop: trail
  people: [{ name: rescuer, x: 760 }]
  objects:
    - { name: noto-helicopter, x: 280, y: 500, width: 450, rotate: -8, flip: yes, shadow: no }
    - { name: blanket, x: 280, y: 865, width: 190 }
    - { name: noto-backpack, x: 480, y: 865, width: 170 }
crash:
  backdrop: road
  objects:
    - { name: noto-collision, x: 520, y: 730, width: 190, shadow: no }
    - { name: noto-automobile, x: 320, y: 805, width: 400, flip: yes }
    - { name: noto-sport-utility-vehicle, x: 720, y: 805, width: 400 }
    - { name: warning-triangle, x: 100, y: 893, width: 140 }
police:
  backdrop: avenue
  people: [{ name: traveller-worried, x: 140, y: 885 }, { name: police-officer, x: 860, y: 885 }]
  objects:
    - { name: noto-police-car, x: 505, y: 835, width: 460, behind: yes }
    - { name: round-bubble, x: 400, y: 440, width: 290, shadow: no }
    - { name: wallet, x: 410, y: 368, width: 185, shadow: no }
harassment:
  backdrop: night-street
  people: [{ name: traveller-worried, x: 310, y: 885, scale: 0.85, flip: yes }]
  objects: [{ name: stop-hand-bubble, x: 610, y: 530, width: 385, shadow: no }]
pharmacy:
  backdrop: pharmacy
  people: [pharmacist]
  objects: [syrup, tablets]
doctor:
  backdrop: clinic
  people: [{ name: doctor, x: 270, y: 885, scale: 0.92 }, { name: patient, x: 730, y: 885, scale: 0.92, flip: no }]
symptoms:
  backdrop: bedroom
  people: [{ name: patient, x: 290, y: 885, scale: 0.88, flip: yes }]
  objects:
    - { name: round-bubble, x: 570, y: 500, width: 350, shadow: no }
    - { name: noto-thermometer, x: 578, y: 440, width: 200, rotate: 40, shadow: no }
injuries:
  backdrop: caucasus
  people: [{ name: traveller-worried, x: 200, flip: yes }]
  objects:
    - { name: round-bubble, x: 465, y: 500, width: 350, shadow: no }
    - { name: ankle, x: 473, y: 471, width: 290, shadow: no }
    - { name: bandage-roll, x: 520, y: 875, width: 260 }
    - { name: noto-backpack, x: 810, y: 875, width: 220 }
history:
  backdrop: kitchen
  people: [grandfather]
  objects: [prescription, inhaler, { name: tablets, width: 160 }]
hospital:
  backdrop: tbilisi
  objects:
    - { name: noto-hospital, x: 660, y: 790, width: 620, shadow: no }
    - { name: noto-ambulance, x: 260, y: 885, width: 400, flip: yes }
dentist:
  backdrop: desk
  people: [{ name: doctor, x: 470, flip: yes }]
  objects:
    - { name: tooth-bubble, x: 770, y: 530, width: 385, shadow: no }
    - { name: noto-glasses, x: 300, y: 860, width: 400 }
pregnancy:
  backdrop: clinic
  people: [{ name: pregnant-woman, x: 330, y: 890, scale: 0.95 }]
  objects:
    - { name: round-bubble, x: 620, y: 500, width: 350, shadow: no }
    - { name: pram, x: 632, y: 438, width: 220, shadow: no }
