Apple slices with peanut butter:
  kind: fruit
  slots: [snack]
  foods: { Apple: 2 x 91, Peanut butter: 20 }
  sides: { Soy milk: 243, Raisins: 30 }
Hummus with crunchy vegetables:
  kind: vegetable
  slots: [snack]
  foods: { Hummus: 60, Crudités: 150 }
  sides: { Pita: 60, Green olives: 30 }
Edamame with sea salt and a mandarin:
  kind: legume
  slots: [snack]
  foods: { Edamame: 100, Mandarin: 1 x 80 }
  sides: { Cashews: 28 }
Greek yogurt with honey and walnuts:
  kind: dairy
  slots: [snack]
  foods: { Greek yogurt: 150, Honey: 10, Walnuts: 12 }
  sides: { Banana: 118, Granola: 50 }
Yogurt with blueberries:
  kind: dairy
  slots: [snack]
  foods: { Nonfat Greek yogurt: 150, Blueberries: 60 }
  sides: { Almonds: 28 }
Cottage cheese with cherry tomatoes:
  kind: dairy
  slots: [snack]
  foods: { Cottage cheese: 120, Cherry tomatoes: 85 }
  sides: { Crispbread: 20, Avocado: 75 }
Boiled eggs with radishes and cucumber:
  kind: egg
  slots: [snack]
  foods: { Boiled egg: 2 x 50, Radish: 45, Cucumber: 80 }
  sides: { Rye bread: 32, Gouda: 28 }
Rice cakes with smashed avocado:
  kind: grain
  slots: [breakfast, snack]
  foods: { Puffed rice cakes: 2 x 9, Avocado: 60, Cherry tomatoes: 50 }
  sides: { Pumpkin seeds: 20, Orange: 131 }
Banana with almond butter:
  kind: fruit
  slots: [snack]
  foods: { Banana: 2 x 59, Almond butter: 16 }
  sides: { Soy milk: 243, Dates: 48 }
Cheddar with crackers and grapes:
  kind: dairy
  slots: [snack]
  foods: { Cheddar cheese: 28, Crackers: 20, Grapes: 80 }
  sides: { Walnuts: 28, Apple: 182 }
Trail mix with an orange:
  kind: nut
  slots: [snack]
  foods: { Trail mix: 40, Orange: 1 x 131 }
  sides: { Soy yogurt: 150 }
Dates stuffed with walnuts:
  kind: nut
  slots: [snack]
  foods: { Dates: 2 x 24, Walnuts: 14 }
  sides: { Soy milk: 243 }
Dark chocolate with strawberries:
  kind: fruit
  slots: [snack]
  foods: { Dark chocolate: 20, Strawberries: 120 }
  sides: { Hazelnuts: 28, Cappuccino: 240 }
Guacamole with tortilla chips:
  kind: vegetable
  slots: [snack]
  foods: { Guacamole: 80, Tortilla chips: 30, Pico de gallo: 45 }
  sides: { Black beans: 100, Agua fresca: 330 }
Pear with blue cheese:
  kind: fruit
  slots: [snack]
  foods: { Pear: 2 x 89, Blue cheese: 25 }
  sides: { Walnuts: 28, Crispbread: 20 }
Melon with prosciutto:
  kind: fruit
  slots: [snack]
  foods: { Cantaloupe: 160, Prosciutto: 2 x 15 }
  sides: { Mozzarella: 56, Breadstick: 40 }
Smoked salmon on crispbread:
  kind: fish
  slots: [snack]
  foods: { Smoked salmon: 50, Crispbread: 2 x 10, Cream cheese: 20, Cucumber: 40 }
  sides: { Boiled egg: 50, Avocado: 75 }
Turkey and cheese roll-ups:
  kind: poultry
  slots: [snack]
  foods: { Deli turkey: 2 x 28, Swiss cheese: 28, Bell pepper: 75 }
  sides: { Crackers: 20, Apple: 182 }
Protein shake with a banana:
  kind: dairy
  slots: [breakfast, snack]
  foods: { Protein shake: 330, Banana: 2 x 59 }
  sides: { Peanut butter toast: 50, Almonds: 28 }
Pistachios with dried apricots:
  kind: nut
  slots: [snack]
  foods: { Pistachios: 25, Dried apricots: 30 }
  sides: { Soy yogurt: 150 }
Crispy paprika chickpeas:
  kind: legume
  slots: [snack]
  foods: { Chickpeas: 100, Olive oil: 4, Paprika: 2 }
  sides: { Mandarin: 80, Almonds: 28 }
Watermelon with feta:
  kind: fruit
  slots: [snack]
  foods: { Watermelon: 250, Feta: 25 }
  sides: { Pistachios: 28 }
Celery with peanut butter and raisins:
  kind: nut
  slots: [snack]
  foods: { Celery: 80, Peanut butter: 20, Raisins: 12 }
  sides: { Apple: 182 }
Tuna on cucumber rounds:
  kind: fish
  slots: [snack]
  foods: { Canned tuna: 85, Cucumber: 120, Light mayonnaise: 15 }
  sides: { Crackers: 20, Avocado: 75 }
Mango with lime and coconut:
  kind: fruit
  slots: [snack]
  foods: { Mango: 165, Lime: 8, Desiccated coconut: 6 }
  sides: { Cashews: 28 }
Almonds with raspberries:
  kind: nut
  slots: [snack]
  foods: { Almonds: 22, Raspberries: 60 }
  sides: { Soy yogurt: 150 }
Ricotta toast with figs and honey:
  kind: sandwich
  slots: [breakfast, snack]
  foods: { Ricotta: 60, Sourdough bread: 1 x 50, Fig: 2 x 50, Honey: 7 }
  sides: { Pistachios: 28, Cappuccino: 240 }
Popcorn with apple slices:
  kind: grain
  slots: [snack]
  foods: { Popcorn: 25, Apple: 2 x 91 }
  sides: { String cheese: 28, Peanuts: 28 }
Olives with almonds and cherry tomatoes:
  kind: nut
  slots: [snack]
  foods: { Green olives: 40, Almonds: 15, Cherry tomatoes: 85 }
  sides: { Hummus: 60 }
Chia pudding with kiwi:
  kind: dairy
  slots: [breakfast, snack]
  foods: { Chia pudding: 170, Kiwi: 1 x 69 }
  sides: { Granola: 50, Flat white: 180 }
Banana smoothie with cashews:
  kind: fruit
  slots: [snack]
  foods: { Banana smoothie: 300, Cashews: 20 }
  sides: { Energy balls: 50, Granola bar: 35 }
Sweet potato wedges with tahini:
  kind: vegetable
  slots: [snack]
  foods: { Sweet potato: 150, Tahini: 15, Lemon juice: 5 }
  sides: { Chickpeas: 100 }
Tomato and mozzarella skewers:
  kind: dairy
  slots: [snack]
  foods: { Mozzarella: 45, Cherry tomatoes: 100, Basil: 3 }
  sides: { Focaccia: 60, Black olives: 30 }
Grapes with pumpkin seeds:
  kind: fruit
  slots: [snack]
  foods: { Grapes: 100, Pumpkin seeds: 12 }
  sides: { Brazil nuts: 20 }
