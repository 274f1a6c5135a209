market:
  backdrop: market
  people: [seller]
  objects: [{ name: noto-cheese-wedge, width: 220 }, noto-watermelon]
