Chicken tacos with black beans and salsa:
  kind: poultry
  slots: [lunch, dinner]
  foods: { Chicken tacos: 2 x 105, Black beans: 100, Pico de gallo: 45 }
  sides: { Guacamole: 60, Elote: 135 }
Fish tacos with guacamole:
  kind: fish
  slots: [lunch, dinner]
  foods: { Fish tacos: 2 x 120, Guacamole: 60, Radish: 30 }
  sides: { Black beans: 100, Elote: 135 }
Black bean burrito bowl with guacamole:
  kind: legume
  slots: [lunch, dinner]
  foods:
    { Black beans: 160, Brown rice: 180, Guacamole: 70, Corn: 60, Roasted peppers: 60, Pico de gallo: 45 }
  sides: { Tortilla chips: 40, Fried plantain: 120 }
Chicken fajitas with guacamole:
  kind: poultry
  slots: [dinner]
  foods: { Chicken fajitas: 310, Guacamole: 50 }
  sides: { Mexican rice: 160, Pinto beans: 100 }
Carne asada with avocado and grilled peppers:
  kind: meat
  slots: [dinner]
  foods: { Carne asada: 150, Avocado: 70, Roasted peppers: 100, Salsa verde: 30 }
  sides: { Corn tortilla: 52, Pinto beans: 100 }
Ceviche with sweet potato and corn:
  kind: fish
  slots: [lunch, dinner]
  foods: { Ceviche: 230, Sweet potato: 90, Corn: 50 }
  sides: { Avocado: 75, Tostones: 110 }
Huevos rancheros with avocado:
  kind: egg
  slots: [breakfast, lunch]
  foods: { Huevos rancheros: 320, Avocado: 50 }
  sides: { Home fries: 150, Orange juice: 250 }
Rice and beans with plantain and avocado:
  kind: legume
  slots: [breakfast, lunch, dinner]
  foods: { Rice and beans: 260, Fried plantain: 100, Avocado: 60, Pico de gallo: 45 }
  sides: { Corn tortilla: 52, Mango: 165, Pumpkin seeds: 20 }
Arepas with black beans and avocado:
  kind: sandwich
  slots: [breakfast, lunch]
  foods: { Arepa: 1 x 110, Black beans: 110, Avocado: 70, Pico de gallo: 45 }
  sides: { Fried plantain: 120, Orange juice: 250, Cashews: 28 }
Moqueca with rice:
  kind: stew
  slots: [dinner]
  foods: { Moqueca: 330, White rice: 160 }
  sides: { Farofa: 40, Fried plantain: 120 }
