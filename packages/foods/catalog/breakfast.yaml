Granola: {kind: item, commonness: 4, serving: 50, units: {cup: 112, tbsp: 7}, appearance: golden clusters of toasted oats and nuts,
  usda: 'Cereal, granola', contains: [honey, gluten], servedWith: [Plain yogurt, Mixed berries]}
Oatmeal: {kind: dish, commonness: 5, serving: 270, units: {bowl: 270, cup: 240}, aliases: [porridge, oat porridge, 오트밀], appearance: a bowl of thick creamy cooked oats,
  recipe: {Rolled oats: 40, Semi-skimmed milk: 150, Water: 100}, cookedWeight: 270, servedWith: [Banana, Mixed berries, Honey]}
Oatmeal with water: {kind: dish, commonness: 3, serving: 260, units: {bowl: 260, cup: 234}, aliases: [porridge with water, plain oatmeal], appearance: null,
  recipe: {Rolled oats: 45, Water: 235}, cookedWeight: 260}
Oatmeal with fruit: {kind: dish, commonness: 3, serving: 360, units: {bowl: 360}, aliases: [porridge with fruit], appearance: creamy oats topped with banana and berries,
  recipe: {Oatmeal: 270, Banana: 50, Blueberries: 33, Honey: 7}, cookedWeight: 360}
Overnight oats: {kind: dish, commonness: 3, serving: 280, units: {jar: 280, cup: 240}, aliases: [bircher muesli], appearance: cold soaked oats with fruit in a jar,
  recipe: {Rolled oats: 45, Semi-skimmed milk: 120, Plain yogurt: 55, Chia seeds: 8, Mixed berries: 45, Honey: 7}, cookedWeight: 280}
Chia pudding: {kind: dish, commonness: 2, serving: 200, units: {jar: 200, cup: 240}, appearance: speckled grey pudding topped with fruit,
  recipe: {Chia seeds: 28, Semi-skimmed milk: 135, Maple syrup: 7, Mixed berries: 30}, cookedWeight: 200}
Muesli: {kind: item, commonness: 3, serving: 50, units: {cup: 85}, appearance: loose oat flakes with raisins and nuts,
  recipe: {Rolled oats: 34, Raisins: 10, Almonds: 4, Sunflower seeds: 2}, cookedWeight: 50, servedWith: [Milk]}
Cereal with milk: {kind: dish, commonness: 4, serving: 220, units: {bowl: 220}, aliases: [bowl of cereal, cereal and milk], appearance: breakfast cereal floating in a bowl of milk,
  recipe: {Breakfast cereal: 40, Semi-skimmed milk: 180}, cookedWeight: 220, servedWith: [Banana]}
Breakfast cereal: {kind: item, commonness: 4, serving: 40, units: {bowl: 40, cup: 32}, aliases: [cereal, dry cereal, 시리얼], appearance: dry crisp cereal pieces,
  usda: 'Cereal, ready-to-eat, NFS', contains: [gluten], servedWith: [Milk]}
Corn flakes: {kind: item, commonness: 3, serving: 35, units: {bowl: 35, cup: 28}, aliases: [cornflakes], appearance: thin golden flakes,
  usda: 'Cereal, corn flakes, plain', contains: [gluten], servedWith: [Milk]}
Bran flakes: {kind: item, commonness: 2, serving: 40, units: {bowl: 40, cup: 40}, appearance: rough brown flakes,
  usda: 'Cereal, bran flakes, plain', contains: [gluten], servedWith: [Milk]}
Oat hoops: {kind: item, commonness: 3, serving: 35, units: {bowl: 35, cup: 28}, aliases: [cheerios], appearance: small tan cereal rings,
  usda: "Cereal, O's, plain", contains: [gluten], servedWith: [Milk]}
Wheat biscuits: {kind: item, commonness: 2, serving: 38, units: {biscuit: 19}, aliases: [weetabix, shredded wheat], appearance: oblong pressed wheat biscuits,
  usda: 'Cereal, shredded wheat, plain', contains: [gluten], servedWith: [Milk]}
Yogurt parfait: {kind: dish, commonness: 4, serving: 250, units: {bowl: 250, cup: 220}, aliases: [yogurt with granola, yogurt bowl, granola bowl, parfait], appearance: yogurt topped with granola and berries,
  recipe: {Plain yogurt: 160, Granola: 30, Mixed berries: 55, Honey: 5}, cookedWeight: 250}
Açaí bowl: {kind: dish, commonness: 2, serving: 350, units: {bowl: 350}, aliases: [smoothie bowl], appearance: thick purple smoothie with rows of fruit and granola,
  recipe: {Açaí puree: 100, Banana: 120, Mixed berries: 60, Granola: 30, Apple juice: 40}, cookedWeight: 350}
Omelette: {kind: dish, commonness: 4, serving: 130, units: {omelette: 130}, aliases: [omelet, plain omelette, 오믈렛], appearance: folded yellow egg half-moon,
  recipe: {Raw egg: 130, Butter: 8}, cookedWeight: 130, servedWith: [Toast]}
Cheese omelette: {kind: dish, commonness: 3, serving: 160, units: {omelette: 160}, aliases: [cheese omelet], appearance: folded omelette with melted cheese,
  recipe: {Omelette: 130, Cheddar cheese: 30}, cookedWeight: 160, servedWith: [Toast]}
Vegetable omelette: {kind: dish, commonness: 3, serving: 200, units: {omelette: 200}, aliases: [veggie omelet, mushroom omelette], appearance: 'omelette with peppers, mushrooms and spinach',
  recipe: {Omelette: 130, Bell pepper: 30, Raw mushrooms: 30, Spinach: 15, Onion: 10, Vegetable oil: 3}, cookedWeight: 200, servedWith: [Toast]}
Ham and cheese omelette: {kind: dish, commonness: 2, serving: 190, units: {omelette: 190}, aliases: [denver omelet], appearance: omelette with diced ham and cheese,
  recipe: {Omelette: 130, Ham: 35, Cheddar cheese: 25}, cookedWeight: 190, servedWith: [Toast]}
Frittata: {kind: dish, commonness: 2, serving: 150, units: {slice: 150, whole: 600}, aliases: [egg bake], appearance: thick baked egg wedge with vegetables,
  recipe: {Raw egg: 90, Boiled potatoes: 25, Spinach: 20, Bell pepper: 15, Cheddar cheese: 12, Olive oil: 4}, cookedWeight: 150, servedWith: [Garden salad]}
Eggs Benedict: {kind: dish, commonness: 3, serving: 270, units: {plate: 270, half: 135}, aliases: [eggs royale, eggs florentine], appearance: poached eggs on muffins under yellow hollandaise,
  recipe: {English muffin: 57, Poached egg: 100, Back bacon: 50, Hollandaise sauce: 63}, cookedWeight: 270, servedWith: [Home fries]}
Tofu scramble: {kind: dish, commonness: 2, serving: 200, units: {cup: 200}, aliases: [scrambled tofu], appearance: crumbled yellow tofu with vegetables,
  recipe: {Tofu: 170, Bell pepper: 25, Spinach: 15, Vegetable oil: 7, Curry powder: 1}, cookedWeight: 200, servedWith: [Toast]}
Pancakes: {kind: dish, commonness: 4, serving: 150, units: {pancake: 50, stack: 150}, aliases: [hotcakes, buttermilk pancakes, 팬케이크], appearance: a stack of round fluffy golden pancakes,
  usda: 'Pancakes, plain, prepared from recipe', contains: [dairy, egg, gluten], servedWith: [Maple syrup, Butter, Mixed berries]}
Blueberry pancakes: {kind: dish, commonness: 2, serving: 165, units: {pancake: 55}, appearance: fluffy pancakes dotted with blueberries,
  recipe: {Pancakes: 140, Blueberries: 25}, cookedWeight: 165, servedWith: [Maple syrup]}
Waffle: {kind: dish, commonness: 4, serving: 90, units: {waffle: 90}, aliases: [belgian waffle, 와플], appearance: golden grid-patterned cake,
  usda: 'Waffles, plain, prepared from recipe', contains: [dairy, egg, gluten], servedWith: [Maple syrup, Mixed berries, Whipped cream]}
French toast: {kind: dish, commonness: 3, serving: 130, units: {slice: 65}, aliases: [eggy bread], appearance: thick golden egg-fried bread with powdered sugar,
  recipe: {White bread: 64, Raw egg: 40, Milk: 35, Butter: 7, Sugar: 3}, cookedWeight: 130, servedWith: [Maple syrup, Mixed berries]}
Crêpe: {kind: dish, commonness: 3, serving: 100, units: {crepe: 50}, aliases: [thin pancake, english pancake, blini], appearance: thin folded or rolled pancake,
  recipe: {Flour: 28, Milk: 62, Raw egg: 24, Butter: 6}, cookedWeight: 100, servedWith: [Strawberries]}
Chocolate crêpe: {kind: dish, commonness: 2, serving: 150, units: {crepe: 150}, aliases: [nutella crepe, sweet crepe], appearance: folded crêpe with chocolate drizzle and fruit,
  recipe: {Crêpe: 80, Chocolate hazelnut spread: 30, Banana: 40}, cookedWeight: 150}
Hash browns: {kind: item, commonness: 3, serving: 110, units: {patty: 55, cup: 156}, aliases: [hash brown, rosti], appearance: crisp golden shredded potato patty,
  usda: 'Potato, hash brown, NFS', contains: [], servedWith: [Fried egg]}
Avocado toast: {kind: dish, commonness: 4, serving: 120, units: {slice: 120}, aliases: [avo toast, smashed avocado], appearance: toast spread with green avocado,
  recipe: {Sourdough bread: 50, Avocado: 66, Olive oil: 2, Lemon juice: 2}, cookedWeight: 120, servedWith: [Poached egg]}
Peanut butter toast: {kind: dish, commonness: 3, serving: 50, units: {slice: 50}, appearance: toast with thick tan spread,
  recipe: {Whole wheat toast: 29, Peanut butter: 21}, cookedWeight: 50, servedWith: [Banana]}
Toast with jam: {kind: dish, commonness: 3, serving: 47, units: {slice: 47}, aliases: [jam toast, bread and jam], appearance: toast spread with red jam,
  recipe: {Toast: 27, Butter: 5, Jam: 15}, cookedWeight: 47}
Beans on toast: {kind: dish, commonness: 2, serving: 265, units: {plate: 265}, appearance: toast covered in baked beans,
  recipe: {Toast: 54, Baked beans: 203, Butter: 8}, cookedWeight: 265}
Cheese on toast: {kind: dish, commonness: 2, serving: 65, units: {slice: 65}, aliases: [welsh rarebit, cheese toast], appearance: open toast with bubbling browned cheese,
  recipe: {Toast: 30, Cheddar cheese: 35}, cookedWeight: 65}
Bagel with cream cheese: {kind: dish, commonness: 3, serving: 135, units: {bagel: 135}, aliases: [cream cheese bagel], appearance: split bagel with white spread,
  recipe: {Bagel: 100, Cream cheese: 35}, cookedWeight: 135}
Smoked salmon bagel: {kind: dish, commonness: 2, serving: 200, units: {bagel: 200}, aliases: [lox bagel, bagel and lox], appearance: 'bagel with orange salmon, cream cheese and capers',
  recipe: {Bagel: 100, Cream cheese: 35, Smoked salmon: 55, Onion: 10}, cookedWeight: 200}
Breakfast sandwich: {kind: dish, commonness: 4, serving: 145, units: {sandwich: 145}, aliases: [egg sandwich, egg mcmuffin, bacon egg and cheese], appearance: 'muffin or roll filled with egg, cheese and bacon',
  recipe: {English muffin: 57, Fried egg: 46, American cheese: 20, Back bacon: 22}, cookedWeight: 145, servedWith: [Hash browns]}
Breakfast burrito: {kind: dish, commonness: 3, serving: 260, units: {burrito: 260}, aliases: [egg wrap], appearance: 'wrap filled with scrambled egg, potato and sausage',
  recipe: {Flour tortilla: 70, Scrambled eggs: 90, Home fries: 45, Breakfast sausage: 30, Cheddar cheese: 25}, cookedWeight: 260, servedWith: [Salsa]}
Biscuits and gravy: {kind: dish, commonness: 2, serving: 250, units: {plate: 250}, appearance: split biscuits under white sausage gravy,
  recipe: {Buttermilk biscuit: 110, White sauce: 110, Breakfast sausage: 30}, cookedWeight: 250}
Grits: {kind: dish, commonness: 2, serving: 240, units: {cup: 240}, appearance: a bowl of creamy white ground corn,
  recipe: {Cornmeal: 36, Butter: 5, Water: 199}, cookedWeight: 240}
Corned beef hash: {kind: dish, commonness: 1, serving: 220, units: {cup: 220}, appearance: fried diced potato with pink beef,
  recipe: {Corned beef: 80, Boiled potatoes: 125, Onion: 20, Vegetable oil: 6}, cookedWeight: 220, servedWith: [Fried egg]}
Semolina porridge: {kind: dish, commonness: 1, serving: 250, units: {bowl: 250}, aliases: [cream of wheat, farina], appearance: smooth white porridge,
  recipe: {Semolina: 28, Semi-skimmed milk: 200, Sugar: 6}, cookedWeight: 250}
Full English breakfast: {kind: dish, commonness: 2, serving: 520, units: {plate: 520}, aliases: [fry-up, english breakfast, cooked breakfast], appearance: null,
  recipe: {Fried egg: 92, Sausage: 114, Back bacon: 50, Baked beans: 120, Grilled tomato: 55, Mushrooms: 35, Toast: 54}, cookedWeight: 520}
