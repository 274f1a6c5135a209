marshrutka-find:
  backdrop: caucasus
  objects: [marshrutka, noto-backpack]
