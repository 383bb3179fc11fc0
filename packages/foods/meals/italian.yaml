Spaghetti bolognese with arugula salad:
  kind: grain
  slots: [lunch, dinner]
  foods: { Spaghetti bolognese: 360, Arugula salad: 80 }
  sides: { Garlic bread: 60, Peach: 150 }
Penne arrabbiata with broccolini:
  kind: grain
  slots: [lunch, dinner]
  foods: { Penne arrabbiata: 340, Broccolini: 110 }
  sides: { Bruschetta: 110, White beans: 100 }
Pesto pasta with chicken and tomatoes:
  kind: grain
  slots: [lunch, dinner]
  foods: { Pesto pasta: 200, Chicken breast: 100, Cherry tomatoes: 100 }
  sides: { Arugula salad: 100, Focaccia: 60 }
Seafood pasta with a green salad:
  kind: shellfish
  slots: [dinner]
  foods: { Seafood pasta: 360, Mixed greens: 50, Vinaigrette: 10 }
  sides: { Bruschetta: 110, Sorbet: 130 }
Mushroom risotto with asparagus:
  kind: grain
  slots: [dinner]
  foods: { Mushroom risotto: 350, Asparagus: 100, Parmesan: 10 }
  sides: { Caprese salad: 200, Pear: 178 }
Vegetable lasagna with a garden salad:
  kind: vegetable
  slots: [lunch, dinner]
  foods: { Vegetable lasagna: 330, Garden salad: 130 }
  sides: { Garlic bread: 60, Gelato: 100 }
Chicken cacciatore with polenta:
  kind: poultry
  slots: [dinner]
  foods: { Chicken cacciatore: 280, Polenta: 180, Grilled zucchini: 100 }
  sides: { Focaccia: 60, Arugula salad: 100 }
Margherita pizza with arugula:
  kind: pizza
  slots: [lunch, dinner]
  foods: { Margherita pizza: 240, Arugula: 30, Cherry tomatoes: 60 }
  sides: { Minestrone: 250, Sorbet: 130 }
Minestrone with parmesan:
  kind: soup
  slots: [lunch, dinner]
  foods: { Minestrone: 380, Parmesan: 10 }
  sides: { Ciabatta: 85, Caprese salad: 200 }
Caprese salad with prosciutto:
  kind: salad
  slots: [lunch]
  foods: { Caprese salad: 220, Prosciutto: 3 x 15, Arugula: 20 }
  sides: { Ciabatta: 85, Cantaloupe: 160 }
Eggplant parmesan with a green salad:
  kind: vegetable
  slots: [dinner]
  foods: { Eggplant parmesan: 280, Mixed greens: 60, Vinaigrette: 10 }
  sides: { Pasta with tomato sauce: 200, Grapes: 120 }
