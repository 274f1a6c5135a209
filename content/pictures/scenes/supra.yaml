feast:
  backdrop: supra
  objects: [khachapuri, khinkali, kantsi]
winery:
  backdrop: vineyard
  objects: [qvevri-stand, noto-grapes, noto-wine-glass]
