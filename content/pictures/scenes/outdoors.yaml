museums:
  backdrop: vineyard
  people: [{ name: teacher, x: 180 }]
  objects:
    - { name: fortress, x: 690, y: 850, width: 570 }
churches:
  backdrop: church
  people: [priest, seller]
baths:
  backdrop: baths
  objects:
    - { name: towel, x: 100, y: 700, width: 150, shadow: no }
    - { name: noto-soap, x: 770, y: 885, width: 190 }
    - { name: noto-sponge, x: 250, y: 885, width: 180 }
photos:
  backdrop: park
  people: [{ name: traveller-senior, x: 140 }, { name: young-woman, x: 860 }]
  objects:
    - { name: camera-tripod, x: 510, y: 880, width: 300 }
shows:
  backdrop: theatre
  people: [{ name: groom, x: 500 }]
  objects:
    - { name: doli, x: 250, y: 860, width: 180 }
    - { name: panduri, x: 780, y: 860, width: 200 }
beach:
  backdrop: sea
  people: [{ name: girl, x: 730, y: 875 }]
  objects:
    - { name: sunbed, x: 330, y: 880, width: 480 }
    - { name: noto-ring-buoy, x: 880, y: 888, width: 130 }
hike-plan:
  backdrop: caucasus
  people: [{ name: traveller-puzzled, x: 800 }]
  objects:
    - { name: trail-map-board, x: 340, y: 865, width: 520 }
trail:
  backdrop: trail
  people: [hiker]
  objects:
    - { name: spring-water, x: 700, y: 870, width: 280 }
dogs:
  backdrop: trail
  people: [{ name: shepherd, x: 790 }]
  objects:
    - { name: sheepdog, x: 430, y: 880, width: 340 }
    - { name: noto-ram, x: 140, y: 830, width: 190, flip: yes }
camping:
  backdrop: camp
  objects:
    - { name: noto-tent, x: 360, y: 860, width: 520 }
    - { name: campfire, x: 770, y: 880, width: 200 }
weather:
  backdrop: caucasus
  people: [{ name: backpacker, x: 190, y: 885, scale: 0.68 }]
  objects:
    - { name: storm-cloud, x: 720, y: 640, width: 470, shadow: no }
    - { name: noto-umbrella, x: 290, y: 610, width: 350, rotate: -8, shadow: no, behind: yes }
riding:
  backdrop: caucasus
  objects:
    - { name: noto-horse, x: 560, y: 870, width: 420 }
    - { name: paraglider, x: 210, y: 480, width: 310, shadow: no }
skiing:
  backdrop: snow
  people: [{ name: hiker, x: 820 }]
  objects:
    - { name: ski-pair, x: 290, y: 880, width: 430 }
