taxi:
  backdrop: tbilisi
  objects: [noto-taxi, { name: noto-luggage, rotate: -30 }]
