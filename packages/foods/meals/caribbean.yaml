Jerk chicken with rice and peas:
  kind: poultry
  slots: [dinner]
  foods: { Jerk chicken: 150, Rice and peas: 180, Callaloo: 100 }
  sides: { Fried plantain: 120, Pineapple: 165 }
Callaloo with rice and peas and plantain:
  kind: vegetable
  slots: [lunch, dinner]
  foods: { Callaloo: 170, Rice and peas: 240, Fried plantain: 100 }
  sides: { Avocado: 75, Mango: 165, Cashews: 28 }
Ropa vieja with rice and black beans:
  kind: meat
  slots: [dinner]
  foods: { Ropa vieja: 210, White rice: 140, Black beans: 80 }
  sides: { Tostones: 110, Avocado: 75 }
Ackee and saltfish with boiled plantain:
  kind: fish
  slots: [breakfast]
  foods: { Ackee and saltfish: 200, Boiled plantain: 120 }
  sides: { Johnny cakes: 110, Callaloo: 150 }
