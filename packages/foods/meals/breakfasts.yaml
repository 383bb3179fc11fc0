Oatmeal with banana and walnuts:
  kind: grain
  slots: [breakfast]
  foods: { Oatmeal: 270, Banana: 2 x 59, Walnuts: 15 }
  sides: { Greek yogurt: 170, Latte: 350 }
Blueberry almond porridge:
  kind: grain
  slots: [breakfast]
  foods: { Oatmeal with water: 280, Blueberries: 75, Almond butter: 20, Maple syrup: 10 }
  sides: { Soy milk: 243, Banana: 118 }
Overnight oats with raspberries:
  kind: grain
  slots: [breakfast]
  foods: { Overnight oats: 280, Raspberries: 60, Almonds: 10 }
  sides: { Boiled egg: 100, Cappuccino: 240 }
Greek yogurt with granola and berries:
  kind: dairy
  slots: [breakfast]
  foods: { Greek yogurt: 200, Granola: 40, Mixed berries: 100, Honey: 10 }
  sides: { Peanut butter toast: 50, Orange juice: 250 }
Skyr with peach and pistachios:
  kind: dairy
  slots: [breakfast, snack]
  foods: { Skyr: 200, Peach: 2 x 75, Pistachios: 15 }
  sides: { Granola: 50, Latte: 350 }
Muesli with apple and yogurt:
  kind: grain
  slots: [breakfast]
  foods: { Muesli: 60, Plain yogurt: 150, Apple: 1 x 91 }
  sides: { Boiled egg: 100, Flat white: 180 }
Avocado toast with poached eggs:
  kind: egg
  slots: [breakfast, lunch]
  foods: { Avocado toast: 1 x 120, Poached egg: 2 x 50, Cherry tomatoes: 85 }
  sides: { Yogurt parfait: 250, Orange juice: 250 }
Scrambled eggs with smoked salmon on rye:
  kind: egg
  slots: [breakfast]
  foods: { Scrambled eggs: 122, Smoked salmon: 56, Rye bread: 2 x 32, Arugula: 20 }
  sides: { Avocado: 75, Latte: 350, Fruit salad: 170 }
Vegetable omelette with whole wheat toast:
  kind: egg
  slots: [breakfast, lunch]
  foods: { Vegetable omelette: 200, Whole wheat toast: 2 x 29, Grilled tomato: 80 }
  sides: { Home fries: 150, Orange juice: 250 }
Cheese omelette with spinach and mushrooms:
  kind: egg
  slots: [breakfast, lunch]
  foods: { Cheese omelette: 160, Cooked spinach: 90, Mushrooms: 70 }
  sides: { Avocado: 75, Almonds: 28 }
Bacon and eggs with avocado:
  kind: egg
  slots: [breakfast]
  foods: { Fried egg: 2 x 46, Back bacon: 50, Avocado: 75, Grilled tomato: 80 }
  sides: { Hash browns: 110, Buttered toast: 66 }
Egg white scramble with spinach and feta:
  kind: egg
  slots: [breakfast]
  foods: { Egg whites: 165, Spinach: 45, Feta: 25, Cherry tomatoes: 85 }
  sides: { Whole wheat toast: 58, Avocado: 75 }
Soft-boiled eggs with asparagus and toast:
  kind: egg
  slots: [breakfast]
  foods: { Boiled egg: 2 x 50, Asparagus: 90, Buttered toast: 1 x 33 }
  sides: { Greek yogurt: 170, Orange: 131 }
Blueberry pancakes with yogurt and maple syrup:
  kind: grain
  slots: [breakfast]
  foods: { Blueberry pancakes: 3 x 55, Nonfat Greek yogurt: 100, Maple syrup: 20 }
  sides: { Scrambled eggs: 122, Latte: 350 }
French toast with strawberries:
  kind: grain
  slots: [breakfast]
  foods: { French toast: 2 x 65, Strawberries: 120, Maple syrup: 20 }
  sides: { Greek yogurt: 170, Bacon: 24, Cappuccino: 240 }
Smoked salmon bagel with cucumber:
  kind: sandwich
  slots: [breakfast, lunch]
  foods: { Smoked salmon bagel: 2 x 100, Cucumber: 80 }
  sides: { Fruit salad: 170, Latte: 350, Boiled egg: 100 }
Cottage cheese with pineapple and walnuts:
  kind: dairy
  slots: [breakfast, snack]
  foods: { Cottage cheese: 170, Pineapple: 110, Walnuts: 12 }
  sides: { Whole wheat toast: 58, Boiled egg: 100 }
Peanut butter and banana toast:
  kind: sandwich
  slots: [breakfast, snack]
  foods: { Peanut butter toast: 2 x 50, Banana: 2 x 59 }
  sides: { Soy milk: 243, Mixed nuts: 30 }
Frittata with a tomato and arugula salad:
  kind: egg
  slots: [breakfast, lunch]
  foods: { Frittata: 200, Cherry tomatoes: 85, Arugula: 30, Vinaigrette: 10 }
  sides: { Sourdough bread: 100, Avocado: 75 }
Tofu scramble with home fries and avocado:
  kind: legume
  slots: [breakfast, lunch]
  foods: { Tofu scramble: 220, Home fries: 150, Avocado: 75, Salsa: 36 }
  sides: { Orange juice: 250, Mixed nuts: 30, Banana: 118 }
Tofu scramble with mushrooms and spinach:
  kind: legume
  slots: [breakfast]
  foods: { Tofu scramble: 180, Mushrooms: 70, Spinach: 45 }
  sides: { Avocado: 75, Almonds: 28 }
Soy yogurt with mango and chia:
  kind: fruit
  slots: [breakfast, snack]
  foods: { Soy yogurt: 170, Mango: 110, Chia seeds: 10 }
  sides: { Cashews: 28, Banana: 118 }
Warm quinoa porridge with pear and pecans:
  kind: grain
  slots: [breakfast]
  foods: { Quinoa: 185, Soy milk: 150, Pear: 1 x 89, Pecans: 20, Maple syrup: 15 }
  sides: { Almond butter: 32, Banana: 118, Orange juice: 250 }
Buckwheat porridge with banana and peanut butter:
  kind: grain
  slots: [breakfast]
  foods: { Buckwheat: 200, Soy milk: 150, Banana: 2 x 59, Peanut butter: 32 }
  sides: { Trail mix: 40, Orange juice: 250 }
Millet porridge with apricots and almonds:
  kind: grain
  slots: [breakfast]
  foods: { Millet porridge: 320, Dried apricots: 25, Almonds: 12 }
  sides: { Soy yogurt: 150, Banana: 118 }
Açaí smoothie bowl with almond butter:
  kind: fruit
  slots: [breakfast]
  foods: { Açaí puree: 150, Banana: 2 x 59, Mixed berries: 100, Almond butter: 24, Desiccated coconut: 10 }
  sides: { Soy yogurt: 150, Trail mix: 40 }
Sweet potato hash with tempeh and peppers:
  kind: vegetable
  slots: [breakfast, lunch]
  foods: { Sweet potato: 200, Tempeh: 110, Roasted peppers: 80, Cooked onions: 45, Olive oil: 8 }
  sides: { Avocado: 75, Orange juice: 250, Almonds: 28 }
Baked beans with hash browns and mushrooms:
  kind: legume
  slots: [breakfast]
  foods: { Baked beans: 200, Hash browns: 2 x 55, Mushrooms: 70, Grilled tomato: 80 }
  sides: { Tofu scramble: 150, Avocado: 75, Orange juice: 250 }
Fruit salad with soy yogurt and pumpkin seeds:
  kind: fruit
  slots: [breakfast, snack]
  foods: { Fruit salad: 200, Soy yogurt: 100, Pumpkin seeds: 10 }
  sides: { Walnuts: 28 }
Green smoothie with almonds:
  kind: fruit
  slots: [breakfast, snack]
  foods: { Green smoothie: 350, Almonds: 15 }
  sides: { Peanut butter toast: 50, Banana: 118 }
Coconut chia bowl with raspberries:
  kind: nut
  slots: [breakfast]
  foods: { Chia seeds: 36, Coconut milk: 80, Almond milk: 120, Raspberries: 60 }
  sides: { Walnuts: 28, Soy yogurt: 150 }
Seared tempeh with avocado and tomatoes:
  kind: legume
  slots: [breakfast]
  foods: { Tempeh: 130, Avocado: 75, Grilled tomato: 80, Cooked spinach: 90 }
  sides: { Hash browns: 110, Walnuts: 28 }
Waffle with berries and scrambled eggs:
  kind: grain
  slots: [breakfast]
  foods: { Waffle: 1 x 90, Mixed berries: 100, Scrambled eggs: 122, Maple syrup: 15 }
  sides: { Turkey bacon: 24, Latte: 350 }
Breakfast burrito with salsa:
  kind: sandwich
  slots: [breakfast]
  foods: { Breakfast burrito: 2 x 130, Salsa: 36 }
  sides: { Fruit salad: 170, Iced latte: 350, Guacamole: 60 }
Bran flakes with milk and strawberries:
  kind: grain
  slots: [breakfast]
  foods: { Bran flakes: 45, Semi-skimmed milk: 200, Strawberries: 120 }
  sides: { Boiled egg: 100, Banana: 118 }
Baked sweet potato with almond butter and blueberries:
  kind: vegetable
  slots: [breakfast]
  foods: { Sweet potato: 230, Almond butter: 32, Blueberries: 75, Soy yogurt: 75 }
  sides: { Pecans: 28, Soy milk: 243 }
