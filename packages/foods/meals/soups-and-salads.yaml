Lentil soup with sourdough:
  kind: soup
  slots: [lunch, dinner]
  foods: { Lentil soup: 380, Sourdough bread: 1 x 50 }
  sides: { Avocado salad: 220, Hummus: 60, Apple: 182 }
Tomato soup with a grilled cheese sandwich:
  kind: soup
  slots: [lunch, dinner]
  foods: { Tomato soup: 280, Grilled cheese sandwich: 2 x 60 }
  sides: { Garden salad: 130, Apple: 182 }
Chicken noodle soup with crackers:
  kind: soup
  slots: [lunch, dinner]
  foods: { Chicken noodle soup: 400, Saltine crackers: 15 }
  sides: { Turkey sandwich: 190, Orange: 131 }
Chicken soup with a cucumber salad:
  kind: soup
  slots: [lunch, dinner]
  foods: { Chicken soup: 380, Cucumber salad: 120 }
  sides: { Bread roll: 43, Avocado: 75 }
Vegetable soup with white beans:
  kind: soup
  slots: [lunch, dinner]
  foods: { Vegetable soup: 350, White beans: 60 }
  sides: { Sourdough bread: 50, Avocado salad: 220 }
Carrot soup with toasted pumpkin seeds:
  kind: soup
  slots: [lunch, dinner]
  foods: { Carrot soup: 350, Pumpkin seeds: 12 }
  sides: { Chickpea salad: 200, Rye bread: 64 }
Cabbage soup with butter beans:
  kind: soup
  slots: [lunch, dinner]
  foods: { Cabbage soup: 380, Butter beans: 90 }
  sides: { Baked potato: 173, Walnuts: 28 }
Pumpkin soup with goat cheese toast:
  kind: soup
  slots: [lunch, dinner]
  foods: { Pumpkin soup: 330, Whole wheat toast: 2 x 29, Goat cheese: 30 }
  sides: { Spinach salad: 150, Pear: 178 }
Beef and barley soup with rye bread:
  kind: soup
  slots: [lunch, dinner]
  foods: { Beef and barley soup: 420, Rye bread: 2 x 32 }
  sides: { Beet salad: 200, Cheddar cheese: 28 }
Bean soup with avocado and corn tortillas:
  kind: soup
  slots: [lunch, dinner]
  foods: { Bean soup: 350, Avocado: 60, Corn tortilla: 2 x 26 }
  sides: { Fried plantain: 120, Pumpkin seeds: 20 }
Chicken Caesar salad with cherry tomatoes:
  kind: salad
  slots: [lunch, dinner]
  foods: { Chicken Caesar salad: 300, Cherry tomatoes: 85 }
  sides: { Garlic bread: 60, Fruit salad: 170 }
Cobb salad with fresh berries:
  kind: salad
  slots: [lunch, dinner]
  foods: { Cobb salad: 360, Mixed berries: 100 }
  sides: { Cornbread: 65, Pecans: 28 }
Grilled chicken salad with avocado:
  kind: salad
  slots: [lunch, dinner]
  foods: { Grilled chicken salad: 320, Avocado: 60 }
  sides: { Sourdough bread: 100, Greek yogurt: 170 }
Shrimp salad with mango:
  kind: shellfish
  slots: [lunch, dinner]
  foods: { Shrimp salad: 250, Mango: 80 }
  sides: { Quinoa: 140, Cashews: 28 }
Quinoa salad with chickpeas and avocado:
  kind: salad
  slots: [lunch]
  foods: { Quinoa salad: 240, Chickpeas: 100, Avocado: 60 }
  sides: { Hummus: 60, Almonds: 28, Orange: 131 }
Lentil salad with beets and walnuts:
  kind: salad
  slots: [lunch]
  foods: { Lentil salad: 240, Beets: 100, Walnuts: 20, Arugula: 20 }
  sides: { Goat cheese: 28, Baguette: 60, Pear: 178 }
Kale salad with salmon:
  kind: salad
  slots: [lunch, dinner]
  foods: { Salmon: 120, Kale salad: 160 }
  sides: { Sweet potato: 130, Quinoa: 140 }
Chickpea salad with crisp romaine:
  kind: salad
  slots: [lunch, dinner]
  foods: { Chickpea salad: 190, Romaine lettuce: 70 }
  sides: { Hummus: 60, Pita: 60 }
Tuna and white bean salad:
  kind: salad
  slots: [lunch]
  foods: { Canned tuna: 100, White beans: 130, Cherry tomatoes: 100, Arugula: 30, Olive oil: 10 }
  sides: { Ciabatta: 85, Peach: 150 }
Edamame and avocado salad with sesame:
  kind: salad
  slots: [lunch, dinner]
  foods: { Edamame: 140, Avocado: 70, Cucumber: 100, Red cabbage: 50, Sesame oil: 5 }
  sides: { Fried tofu: 90, Brown rice: 180 }
Turkey sandwich with baby carrots and an apple:
  kind: sandwich
  slots: [lunch]
  foods: { Turkey sandwich: 2 x 95, Baby carrots: 85, Apple: 2 x 91 }
  sides: { Tomato soup: 300, Almonds: 28 }
Tuna melt with a garden salad:
  kind: sandwich
  slots: [lunch]
  foods: { Tuna melt: 2 x 98, Garden salad: 130 }
  sides: { Grapes: 120, Potato chips: 30 }
Veggie wrap with edamame:
  kind: sandwich
  slots: [lunch]
  foods: { Veggie wrap: 2 x 115, Edamame: 80 }
  sides: { Sweet potato fries: 120, Orange: 131 }
Chicken wrap with fruit salad:
  kind: sandwich
  slots: [lunch]
  foods: { Chicken wrap: 2 x 120, Fruit salad: 170 }
  sides: { Sweet potato fries: 120, Skyr: 150 }
Egg salad sandwich with watercress:
  kind: sandwich
  slots: [lunch]
  foods: { Egg salad sandwich: 2 x 80, Watercress: 30, Cherry tomatoes: 85 }
  sides: { Carrot soup: 300, Pear: 178 }
