Niçoise salad with a baguette:
  kind: salad
  slots: [lunch, dinner]
  foods: { Niçoise salad: 380, Baguette: 50 }
  sides: { Brie: 30, Grapes: 120 }
Ratatouille with white beans and potatoes:
  kind: stew
  slots: [lunch, dinner]
  foods: { Ratatouille: 280, White beans: 140, Roast potatoes: 130 }
  sides: { Black olives: 30, Baguette: 60, Walnuts: 28 }
Beef bourguignon with mashed potatoes:
  kind: stew
  slots: [dinner]
  foods: { Beef bourguignon: 290, Mashed potatoes: 170, Green beans: 85 }
  sides: { Baguette: 60, Chocolate mousse: 90 }
Vegetable quiche with a green salad:
  kind: egg
  slots: [lunch]
  foods: { Vegetable quiche: 160, Mixed greens: 60, Vinaigrette: 12 }
  sides: { Carrot soup: 300, Pear: 178 }
Paella with roasted peppers:
  kind: shellfish
  slots: [dinner]
  foods: { Paella: 360, Roasted peppers: 80 }
  sides: { Gazpacho: 200, Flan: 130 }
Spanish omelette with gazpacho:
  kind: egg
  slots: [lunch, dinner]
  foods: { Spanish omelette: 170, Gazpacho: 250 }
  sides: { Baguette: 60, Green olives: 30, Almonds: 28 }
Pork souvlaki with tzatziki and pita:
  kind: meat
  slots: [lunch, dinner]
  foods: { Souvlaki: 2 x 80, Tzatziki: 50, Pita: 1 x 60, Tomato and cucumber salad: 130 }
  sides: { Roast potatoes: 150, Feta: 30 }
Goulash with egg noodles and cucumber salad:
  kind: stew
  slots: [dinner]
  foods: { Goulash: 330, Egg noodles: 150, Cucumber salad: 100 }
  sides: { Sour cream: 30, Apple strudel: 110 }
Borscht with rye bread:
  kind: soup
  slots: [lunch, dinner]
  foods: { Borscht: 380, Rye bread: 1 x 32 }
  sides: { Pierogi: 220, Boiled egg: 50 }
Steamed mussels with baguette and salad:
  kind: shellfish
  slots: [dinner]
  foods: { Mussels: 170, Baguette: 60, Garden salad: 130 }
  sides: { French fries: 117, Aioli: 15 }
Syrniki with sour cream and berries:
  kind: dairy
  slots: [breakfast]
  foods: { Syrniki: 3 x 50, Sour cream: 25, Mixed berries: 100 }
  sides: { Latte: 350, Banana: 118 }
