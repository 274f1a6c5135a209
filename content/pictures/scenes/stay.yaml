hotel:
  backdrop: desk
  people: [clerk]
  objects:
    - { name: noto-old-key, width: 210, rotate: 42 }
    - { name: noto-bellhop-bell, width: 200 }
