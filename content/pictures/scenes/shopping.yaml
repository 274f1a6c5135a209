market:
  backdrop: market
  people: [seller]
  objects: [{ name: market-scales, width: 220 }, noto-watermelon]
cheese-meat:
  backdrop: market
  people: [shepherd]
  objects:
    - { name: sulguni, x: 495, y: 888, width: 370 }
    - { name: mince, x: 160, y: 885, width: 250 }
    - { name: trout, x: 835, y: 875, width: 280, rotate: 30 }
spices:
  backdrop: market
  objects:
    - { name: spice-sacks, x: 440, y: 880, width: 660 }
    - { name: noto-honey-pot, x: 875, y: 882, width: 160 }
supermarket:
  backdrop: shop
  people: [young-woman]
  objects:
    - { name: carrier-bag, x: 220, y: 880, width: 280 }
    - { name: matsoni, x: 730, y: 878, width: 120 }
toiletries:
  backdrop: shop
  objects:
    - { name: shampoo, x: 540, y: 865, width: 340 }
    - { name: noto-roll-of-paper, x: 210, y: 878, width: 210 }
    - { name: noto-soap, x: 760, y: 882, width: 210 }
clothes:
  backdrop: avenue
  people: [{ name: young-man, x: 140, y: 880 }]
  objects:
    - { name: clothes-rail, x: 650, y: 885, width: 620 }
souvenirs:
  backdrop: park
  people: [{ name: grandfather, x: 850 }]
  objects:
    - { name: carpet, x: 210, y: 850, width: 290 }
    - { name: tablecloth, x: 520, y: 885, width: 340 }
    - { name: jug, x: 460, y: 645, width: 120, shadow: no }
    - { name: svan-cap, x: 590, y: 650, width: 125, shadow: no }
books:
  backdrop: office
  people: [teacher]
  objects:
    - { name: noto-books, x: 200, y: 882, width: 310 }
    - { name: noto-printer, x: 790, y: 882, width: 260 }
flowers:
  backdrop: cafe
  objects:
    - { name: flower-bucket, x: 400, y: 872, width: 440 }
    - { name: noto-birthday-cake, x: 720, y: 882, width: 250 }
repairs:
  backdrop: desk
  people: [{ name: repairman, x: 640 }]
  objects:
    - { name: cracked-phone, x: 230, y: 880, width: 240 }
    - { name: noto-screwdriver, x: 560, y: 860, width: 260, rotate: -45 }
returns:
  backdrop: shop
  people: [{ name: traveller-woman, x: 250 }]
  objects:
    - { name: exchange-bubble, x: 720, y: 665, width: 410, shadow: no }
    - { name: noto-shopping-bags, x: 470, y: 882, width: 220 }
    - { name: noto-receipt, x: 680, y: 882, width: 130 }
