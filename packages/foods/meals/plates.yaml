Salmon with roast potatoes and asparagus:
  kind: fish
  slots: [dinner]
  foods: { Salmon: 140, Roast potatoes: 170, Asparagus: 110, Lemon: 8 }
  sides: { Garden salad: 130, Greek yogurt: 170, Sourdough bread: 50 }
Salmon with quinoa and roasted broccoli:
  kind: fish
  slots: [lunch, dinner]
  foods: { Salmon: 140, Quinoa: 150, Roasted broccoli: 120 }
  sides: { Avocado: 75, Edamame: 80, Mango: 165 }
Pesto salmon with zucchini noodles:
  kind: fish
  slots: [lunch, dinner]
  foods: { Salmon: 150, Zucchini noodles: 200, Pesto: 20, Cherry tomatoes: 85 }
  sides: { Arugula salad: 100, Almonds: 28 }
Lemon cod with new potatoes and green beans:
  kind: fish
  slots: [lunch, dinner]
  foods: { Cod: 170, Boiled potatoes: 180, Green beans: 110, Olive oil: 8, Lemon: 8 }
  sides: { Beet salad: 200, Baguette: 60 }
Baked cod with ratatouille:
  kind: fish
  slots: [lunch, dinner]
  foods: { Cod: 140, Ratatouille: 200 }
  sides: { Couscous: 157, Black olives: 30 }
Sea bass with fennel and wild rice:
  kind: fish
  slots: [dinner]
  foods: { Sea bass: 150, Wild rice: 165, Fennel: 90, Olive oil: 10 }
  sides: { Spinach salad: 150, Pear: 178 }
Trout with almonds and green beans:
  kind: fish
  slots: [dinner]
  foods: { Trout: 160, Green beans: 130, Almonds: 15, Butter: 8 }
  sides: { Boiled potatoes: 170, Garden salad: 130 }
Seared tuna with avocado salad:
  kind: fish
  slots: [lunch, dinner]
  foods: { Tuna steak: 160, Avocado salad: 220, Sesame seeds: 5 }
  sides: { Brown rice: 180, Edamame: 80 }
Garlic shrimp with cauliflower rice:
  kind: shellfish
  slots: [lunch, dinner]
  foods: { Garlic shrimp: 160, Cauliflower rice: 180, Broccolini: 85 }
  sides: { Avocado salad: 220, Baguette: 60 }
Scallops with peas and creamy polenta:
  kind: shellfish
  slots: [dinner]
  foods: { Scallops: 150, Polenta: 220, Peas: 80, Butter: 8 }
  sides: { Arugula salad: 100, Focaccia: 60 }
Grilled chicken with sweet potato and broccoli:
  kind: poultry
  slots: [lunch, dinner]
  foods: { Chicken breast: 150, Sweet potato: 200, Roasted broccoli: 120 }
  sides: { Avocado: 75, Quinoa: 140, Apple: 182 }
Roast chicken with potatoes and carrots:
  kind: poultry
  slots: [dinner]
  foods: { Roast chicken: 150, Roast potatoes: 160, Roasted carrots: 100, Peas: 60 }
  sides: { Garden salad: 130, Apple crumble: 160 }
Chicken thighs with roasted cauliflower and tahini:
  kind: poultry
  slots: [lunch, dinner]
  foods: { Chicken thigh: 150, Roasted cauliflower: 180, Tahini: 15, Pomegranate: 30 }
  sides: { Greek salad: 200, Pistachios: 28 }
Lemon chicken with asparagus and tomatoes:
  kind: poultry
  slots: [lunch, dinner]
  foods: { Chicken breast: 130, Asparagus: 130, Cherry tomatoes: 100, Lemon: 8 }
  sides: { Brown rice: 180, Avocado: 75 }
Steak with chimichurri and roasted vegetables:
  kind: meat
  slots: [dinner]
  foods: { Flank steak: 160, Chimichurri: 20, Roasted vegetables: 200 }
  sides: { Potato wedges: 150, Avocado: 75 }
Filet mignon with mushrooms and creamed spinach:
  kind: meat
  slots: [dinner]
  foods: { Filet mignon: 160, Mushrooms: 100, Creamed spinach: 140 }
  sides: { Baked potato: 173, Caesar salad: 150 }
Pork tenderloin with apple sauce and Brussels sprouts:
  kind: meat
  slots: [dinner]
  foods: { Pork tenderloin: 160, Mashed sweet potato: 170, Brussels sprouts: 110, Applesauce: 60 }
  sides: { Waldorf salad: 150, Bread roll: 43 }
Pork chop with cabbage and mustard:
  kind: meat
  slots: [dinner]
  foods: { Pork chop: 1 x 145, Cooked cabbage: 150, Butter: 8, Mustard: 10 }
  sides: { Mashed potatoes: 210, Applesauce: 122 }
Lamb chops with Greek salad:
  kind: meat
  slots: [dinner]
  foods: { Lamb chops: 2 x 70, Greek salad: 220 }
  sides: { Roast potatoes: 150, Tzatziki: 45 }
Roast turkey with wild rice and squash:
  kind: poultry
  slots: [lunch, dinner]
  foods: { Roast turkey: 150, Wild rice: 165, Butternut squash: 150, Cranberry sauce: 25 }
  sides: { Kale salad: 150, Pecans: 28 }
Tempeh bowl with brown rice and tahini:
  kind: legume
  slots: [lunch, dinner]
  foods: { Tempeh: 120, Brown rice: 180, Roasted broccoli: 100, Red cabbage: 50, Tahini: 20 }
  sides: { Avocado: 75, Edamame: 80, Cashews: 28 }
Crispy tofu with cauliflower rice and greens:
  kind: legume
  slots: [lunch, dinner]
  foods: { Fried tofu: 130, Cauliflower rice: 150, Garlic greens: 130 }
  sides: { Edamame: 80, Avocado: 75, Peanuts: 28 }
Grilled tempeh with zucchini and chimichurri:
  kind: legume
  slots: [lunch, dinner]
  foods: { Tempeh: 160, Grilled zucchini: 150, Roasted peppers: 80, Chimichurri: 15 }
  sides: { Avocado salad: 220, Almonds: 28 }
Stuffed sweet potato with black beans and guacamole:
  kind: vegetable
  slots: [lunch, dinner]
  foods: { Sweet potato: 250, Black beans: 140, Guacamole: 70, Corn: 60, Salsa: 36 }
  sides: { Tortilla chips: 40, Pumpkin seeds: 20, Mango: 165 }
Roasted vegetables with chickpeas, quinoa and hummus:
  kind: vegetable
  slots: [lunch, dinner]
  foods: { Roasted vegetables: 180, Chickpeas: 120, Quinoa: 140, Hummus: 50 }
  sides: { Stuffed grape leaves: 120, Dates: 48, Almonds: 28 }
Warm lentils with squash and walnuts:
  kind: legume
  slots: [lunch, dinner]
  foods: { Lentils: 200, Butternut squash: 160, Walnuts: 20, Arugula: 25, Vinaigrette: 20 }
  sides: { Sourdough bread: 50, Pear: 178, Hummus: 60 }
Halloumi with roasted vegetables and couscous:
  kind: vegetable
  slots: [lunch, dinner]
  foods: { Halloumi: 80, Roasted vegetables: 180, Couscous: 150 }
  sides: { Hummus: 60, Pita: 60 }
Baked potato with tuna and corn:
  kind: fish
  slots: [lunch]
  foods: { Baked potato: 230, Tuna salad: 110, Corn: 50, Mixed greens: 50 }
  sides: { Coleslaw: 100, Apple: 182 }
Steamed tofu with bok choy and shiitake:
  kind: legume
  slots: [lunch, dinner]
  foods: { Tofu: 200, Bok choy: 130, Shiitake mushrooms: 70, Sesame oil: 5, Ginger: 5 }
  sides: { Brown rice: 180, Edamame: 80 }
Seitan and broccoli stir-fry with rice:
  kind: vegetable
  slots: [lunch, dinner]
  foods: { Seitan: 150, Broccoli: 150, Bell pepper: 75, Teriyaki sauce: 25, Sesame oil: 5, Brown rice: 110 }
  sides: { Edamame: 80, Cashews: 28 }
Seared seitan with mushrooms and green beans:
  kind: vegetable
  slots: [lunch, dinner]
  foods: { Seitan: 170, Mushrooms: 100, Green beans: 120, Chimichurri: 15 }
  sides: { Roast potatoes: 150, Avocado salad: 220 }
Tofu and edamame bowl with quinoa:
  kind: legume
  slots: [lunch, dinner]
  foods: { Tofu: 220, Edamame: 110, Quinoa: 90, Spinach: 40, Sesame seeds: 5 }
  sides: { Avocado: 75, Soy milk: 243 }
Cottage cheese and egg salad bowl:
  kind: salad
  slots: [breakfast, lunch]
  foods: { Cottage cheese: 200, Boiled egg: 2 x 50, Cucumber: 100, Cherry tomatoes: 100, Pumpkin seeds: 10 }
  sides: { Rye bread: 64, Avocado: 75 }
Egg white omelette with lentils and feta:
  kind: egg
  slots: [lunch, dinner]
  foods: { Egg whites: 200, Lentils: 120, Feta: 30, Cooked spinach: 90 }
  sides: { Sourdough bread: 50, Greek salad: 200 }
