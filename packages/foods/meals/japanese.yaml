Salmon teriyaki with rice and broccoli:
  kind: fish
  slots: [lunch, dinner]
  foods: { Salmon teriyaki: 155, Short-grain rice: 180, Broccoli: 100 }
  sides: { Miso soup: 200, Edamame: 80, Tamagoyaki: 90 }
Chicken teriyaki with rice and snap peas:
  kind: poultry
  slots: [lunch, dinner]
  foods: { Chicken teriyaki: 160, Short-grain rice: 180, Snap peas: 90 }
  sides: { Gyoza: 96, Miso soup: 200, Seaweed salad: 70 }
Salmon nigiri with miso soup and edamame:
  kind: fish
  slots: [lunch, dinner]
  foods: { Salmon nigiri: 6 x 35, Miso soup: 200, Edamame: 80 }
  sides: { Agedashi tofu: 180, Seaweed salad: 70 }
Sashimi with seaweed salad:
  kind: fish
  slots: [lunch, dinner]
  foods: { Sashimi: 150, Seaweed salad: 70, Daikon: 40 }
  sides: { Short-grain rice: 210, Miso soup: 200, Edamame: 80 }
Oyakodon with Japanese pickles:
  kind: egg
  slots: [lunch, dinner]
  foods: { Oyakodon: 440, Japanese pickles: 30 }
  sides: { Miso soup: 200, Cold tofu: 160, Kinpira: 60 }
Chilled soba with vegetable tempura:
  kind: grain
  slots: [lunch, dinner]
  foods: { Soba: 320, Vegetable tempura: 100 }
  sides: { Tamagoyaki: 90, Inari sushi: 100 }
Poke bowl with edamame:
  kind: fish
  slots: [lunch, dinner]
  foods: { Poke bowl: 400, Edamame: 50 }
  sides: { Miso soup: 200, Mango: 165, Mochi: 50 }
Grilled salmon breakfast with rice and miso soup:
  kind: fish
  slots: [breakfast]
  foods: { Salmon: 80, Short-grain rice: 150, Miso soup: 200, Japanese pickles: 30 }
  sides: { Tamagoyaki: 90, Natto: 45 }
Natto rice with avocado:
  kind: legume
  slots: [breakfast]
  foods: { Natto: 1 x 45, Short-grain rice: 180, Avocado: 60, Scallion: 5 }
  sides: { Miso soup: 200, Edamame: 80, Persimmon: 168 }
Onigiri with edamame:
  kind: grain
  slots: [snack]
  foods: { Onigiri: 1 x 110, Edamame: 50 }
  sides: { Miso soup: 200, Tamagoyaki: 90 }
