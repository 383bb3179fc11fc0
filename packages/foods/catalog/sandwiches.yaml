Ham sandwich: {kind: dish, commonness: 4, serving: 140, units: {sandwich: 140, half: 70}, aliases: [sandwich, 샌드위치], appearance: sliced bread with pink ham and lettuce,
  recipe: {White bread: 66, Ham: 56, Butter: 8, Lettuce: 10}, cookedWeight: 140, servedWith: [Potato chips]}
Ham and cheese sandwich: {kind: dish, commonness: 4, serving: 155, units: {sandwich: 155, half: 78}, appearance: sliced bread with ham and yellow cheese,
  recipe: {White bread: 66, Ham: 56, Cheddar cheese: 26, Butter: 7}, cookedWeight: 155, servedWith: [Potato chips]}
Turkey sandwich: {kind: dish, commonness: 4, serving: 190, units: {sandwich: 190, half: 95}, appearance: 'brown bread with sliced turkey, lettuce and tomato',
  recipe: {Whole wheat bread: 68, Deli turkey: 70, Tomato: 28, Lettuce: 12, Mayonnaise: 12}, cookedWeight: 190, servedWith: [Potato chips]}
Chicken salad sandwich: {kind: dish, commonness: 3, serving: 180, units: {sandwich: 180, half: 90}, aliases: [chicken mayo sandwich], appearance: sliced bread with creamy chopped chicken,
  recipe: {White bread: 66, Chicken salad: 102, Lettuce: 12}, cookedWeight: 180}
Grilled chicken sandwich: {kind: dish, commonness: 4, serving: 215, units: {sandwich: 215}, aliases: [chicken sandwich], appearance: grilled chicken breast in a bun with lettuce and tomato,
  recipe: {Burger bun: 65, Chicken breast: 100, Tomato: 25, Lettuce: 13, Mayonnaise: 12}, cookedWeight: 215, servedWith: [French fries]}
Tuna sandwich: {kind: dish, commonness: 4, serving: 170, units: {sandwich: 170, half: 85}, aliases: [tuna salad sandwich, tuna mayo sandwich], appearance: sliced bread with creamy tuna filling,
  recipe: {White bread: 66, Tuna salad: 104}, cookedWeight: 170}
Tuna melt: {kind: dish, commonness: 2, serving: 195, units: {sandwich: 195}, appearance: toasted sandwich with tuna and melted cheese,
  recipe: {White bread: 66, Tuna salad: 100, Cheddar cheese: 28, Butter: 6}, cookedWeight: 195}
Egg salad sandwich: {kind: dish, commonness: 3, serving: 160, units: {sandwich: 160, half: 80}, aliases: [egg mayo sandwich, egg and cress sandwich], appearance: soft white bread with yellow egg filling,
  recipe: {White bread: 66, Egg salad: 94}, cookedWeight: 160}
Cheese sandwich: {kind: dish, commonness: 3, serving: 120, units: {sandwich: 120, half: 60}, appearance: untoasted bread with slices of cheese,
  recipe: {White bread: 66, Cheddar cheese: 45, Butter: 9}, cookedWeight: 120}
Grilled cheese sandwich: {kind: dish, commonness: 4, serving: 120, units: {sandwich: 120, half: 60}, aliases: [grilled cheese, cheese toastie, toastie], appearance: golden toasted sandwich oozing melted cheese,
  recipe: {White bread: 66, Cheddar cheese: 48, Butter: 11}, cookedWeight: 120, servedWith: [Tomato soup]}
BLT sandwich: {kind: dish, commonness: 3, serving: 160, units: {sandwich: 160, half: 80}, aliases: [blt, bacon lettuce and tomato sandwich], appearance: 'toast with bacon, lettuce and tomato',
  recipe: {Toast: 58, Bacon: 30, Tomato: 42, Lettuce: 15, Mayonnaise: 15}, cookedWeight: 160, servedWith: [French fries]}
Club sandwich: {kind: dish, commonness: 3, serving: 280, units: {sandwich: 280, quarter: 70}, appearance: triple-decker toasted triangles held with picks,
  recipe: {Toast: 81, Deli turkey: 85, Bacon: 24, Tomato: 45, Lettuce: 22, Mayonnaise: 23}, cookedWeight: 280, servedWith: [French fries]}
Peanut butter and jelly sandwich: {kind: dish, commonness: 4, serving: 115, units: {sandwich: 115, half: 58}, aliases: ['pb&j', pbj, peanut butter and jam sandwich], appearance: soft bread with peanut butter and purple jelly,
  recipe: {White bread: 60, Peanut butter: 32, Jam: 23}, cookedWeight: 115}
Peanut butter sandwich: {kind: dish, commonness: 3, serving: 92, units: {sandwich: 92, half: 46}, appearance: null,
  recipe: {White bread: 60, Peanut butter: 32}, cookedWeight: 92}
Roast beef sandwich: {kind: dish, commonness: 2, serving: 190, units: {sandwich: 190}, aliases: [french dip], appearance: roll piled with thin slices of beef,
  recipe: {Baguette: 80, Roast beef: 90, Mayonnaise: 10, Lettuce: 10}, cookedWeight: 190}
Reuben sandwich: {kind: dish, commonness: 2, serving: 270, units: {sandwich: 270}, aliases: [reuben, pastrami sandwich], appearance: grilled rye stacked with pink beef and sauerkraut,
  recipe: {Rye bread: 64, Corned beef: 105, Sauerkraut: 45, Swiss cheese: 28, Thousand Island dressing: 22, Butter: 6}, cookedWeight: 270, servedWith: [Pickles]}
Philly cheesesteak: {kind: dish, commonness: 2, serving: 300, units: {sandwich: 300}, aliases: [cheesesteak, steak sandwich], appearance: 'long roll with chopped beef, onions and melted cheese',
  recipe: {Baguette: 95, Steak: 120, Provolone: 42, Cooked onions: 43}, cookedWeight: 300, servedWith: [French fries]}
Pulled pork sandwich: {kind: dish, commonness: 3, serving: 210, units: {sandwich: 210}, appearance: bun piled with saucy shredded pork,
  recipe: {Burger bun: 65, Pulled pork: 145}, cookedWeight: 210, servedWith: [Coleslaw, French fries]}
Submarine sandwich: {kind: dish, commonness: 3, serving: 240, units: {sub: 240, footlong: 480}, aliases: [sub, hoagie, italian sub, sub sandwich], appearance: 'long roll with cold cuts, cheese and lettuce',
  recipe: {Baguette: 85, Ham: 40, Salami: 30, Provolone: 22, Tomato: 32, Lettuce: 21, Vinaigrette: 10}, cookedWeight: 240, servedWith: [Potato chips]}
Meatball sub: {kind: dish, commonness: 2, serving: 290, units: {sub: 290}, aliases: [meatball sandwich], appearance: long roll with meatballs in red sauce,
  recipe: {Baguette: 85, Meatballs: 115, Tomato sauce: 62, Mozzarella: 28}, cookedWeight: 290}
Baguette sandwich: {kind: dish, commonness: 3, serving: 210, units: {sandwich: 210}, aliases: [jambon beurre, filled baguette, bocadillo], appearance: crusty baguette filled with ham and cheese,
  recipe: {Baguette: 115, Ham: 60, Swiss cheese: 23, Butter: 12}, cookedWeight: 210}
Panini: {kind: dish, commonness: 3, serving: 210, units: {panini: 210}, aliases: [toasted panini], appearance: pressed sandwich with grill stripes,
  recipe: {Ciabatta: 95, Mozzarella: 45, Ham: 35, Tomato: 30, Pesto: 10}, cookedWeight: 210}
Vegetable sandwich: {kind: dish, commonness: 2, serving: 200, units: {sandwich: 200}, aliases: [veggie sandwich, salad sandwich], appearance: 'grainy bread with avocado, cucumber and tomato',
  recipe: {Multigrain bread: 76, Avocado: 35, Hummus: 25, Cucumber: 26, Tomato: 28, Lettuce: 10}, cookedWeight: 200}
Bacon sandwich: {kind: dish, commonness: 2, serving: 140, units: {sandwich: 140}, aliases: [bacon butty, bacon roll], appearance: white bread or roll with rashers of bacon,
  recipe: {White bread: 70, Back bacon: 40, Bacon: 16, Butter: 7, Ketchup: 7}, cookedWeight: 140}
Cuban sandwich: {kind: dish, commonness: 1, serving: 260, units: {sandwich: 260}, aliases: [cubano], appearance: 'flat pressed roll with pork, ham and pickles',
  recipe: {Baguette: 95, Roast pork: 65, Ham: 45, Swiss cheese: 30, Pickles: 18, Butter: 7}, cookedWeight: 260}
Lobster roll: {kind: dish, commonness: 1, serving: 180, units: {roll: 180}, appearance: split bun filled with red and white lobster,
  recipe: {Burger bun: 55, Lobster: 100, Mayonnaise: 18, Butter: 7}, cookedWeight: 180, servedWith: [French fries]}
Sloppy joe: {kind: dish, commonness: 1, serving: 190, units: {sandwich: 190}, appearance: bun with loose ground beef in red sauce,
  recipe: {Burger bun: 55, Ground beef: 80, Tomato sauce: 35, Ketchup: 20}, cookedWeight: 190}
Chicken wrap: {kind: dish, commonness: 4, serving: 240, units: {wrap: 240, half: 120}, aliases: [wrap, chicken caesar wrap], appearance: rolled tortilla cut to show chicken and lettuce,
  recipe: {Flour tortilla: 70, Chicken breast: 90, Romaine lettuce: 30, Tomato: 25, Caesar dressing: 25}, cookedWeight: 240}
Veggie wrap: {kind: dish, commonness: 2, serving: 230, units: {wrap: 230, half: 115}, aliases: [vegetable wrap, hummus wrap], appearance: rolled tortilla cut to show colourful vegetables,
  recipe: {Flour tortilla: 70, Hummus: 45, Bell pepper: 35, Carrot: 25, Avocado: 35, Spinach: 20}, cookedWeight: 230}
Open sandwich: {kind: dish, commonness: 2, serving: 110, units: {piece: 110}, aliases: [smorrebrod, tartine], appearance: a slice of dark bread with arranged toppings,
  recipe: {Rye bread: 40, Smoked salmon: 30, Boiled egg: 20, Cucumber: 14, Butter: 6}, cookedWeight: 110}
Turkey and cheese sandwich: {kind: dish, commonness: 3, serving: 213, units: {sandwich: 213, half: 107}, appearance: null,
  recipe: {Turkey sandwich: 190, Swiss cheese: 23}, cookedWeight: 213}
