Ketchup: {kind: item, commonness: 4, serving: 17, units: {tbsp: 17, packet: 9}, aliases: [tomato ketchup, catsup], appearance: a dollop of smooth red sauce,
  usda: Catsup, contains: []}
Mayonnaise: {kind: item, commonness: 4, serving: 14, units: {tbsp: 14, tsp: 4.6}, aliases: [mayo], appearance: a dollop of thick off-white sauce,
  usda: 'Salad dressing, mayonnaise, regular', contains: [egg]}
Light mayonnaise: {kind: item, commonness: 2, serving: 15, units: {tbsp: 15}, aliases: [light mayo], appearance: null,
  usda: 'Mayonnaise, light', contains: [egg]}
Aioli: {kind: item, commonness: 2, serving: 15, units: {tbsp: 15}, aliases: [garlic mayo, garlic sauce], appearance: pale creamy dip in a small pot,
  recipe: {Mayonnaise: 13, Garlic: 1, Lemon juice: 1}, cookedWeight: 15}
Mustard: {kind: item, commonness: 3, serving: 5, units: {tsp: 5, tbsp: 15}, aliases: [dijon mustard], appearance: a dollop of yellow sauce,
  usda: 'Mustard, prepared, yellow', contains: []}
Soy sauce: {kind: item, commonness: 3, serving: 16, units: {tbsp: 16, tsp: 5.3}, aliases: [soya sauce, 간장], appearance: thin dark brown sauce in a small dish,
  usda: Soy sauce made from soy and wheat (shoyu), contains: [gluten]}
Hot sauce: {kind: item, commonness: 3, serving: 5, units: {tsp: 5}, aliases: [tabasco, chilli sauce], appearance: null,
  usda: 'Sauce, ready-to-serve, pepper or hot', contains: []}
Sriracha: {kind: item, commonness: 2, serving: 6.5, units: {tsp: 6.5}, appearance: null,
  usda: 'Sauce, hot chile, sriracha', contains: []}
Sweet chili sauce: {kind: item, commonness: 2, serving: 19, units: {tbsp: 19}, aliases: [sweet chilli sauce], appearance: clear orange-red sauce with chili flecks,
  usda: Sweet chili sauce, contains: []}
Chili oil: {kind: item, commonness: 2, serving: 5, units: {tsp: 5}, aliases: [chili crisp, chilli oil], appearance: null,
  usda: Chili crisp, contains: []}
Barbecue sauce: {kind: item, commonness: 3, serving: 34, units: {tbsp: 17}, aliases: [bbq sauce], appearance: thick dark red-brown sauce,
  usda: 'Sauce, barbecue', contains: []}
Brown sauce: {kind: item, commonness: 2, serving: 17, units: {tbsp: 17}, aliases: [steak sauce, tonkatsu sauce], appearance: null,
  usda: Steak sauce, contains: [gluten]}
Worcestershire sauce: {kind: item, commonness: 1, serving: 6, units: {tsp: 6}, appearance: null,
  usda: 'Sauce, worcestershire', contains: [fish, gluten]}
Teriyaki sauce: {kind: item, commonness: 2, serving: 18, units: {tbsp: 18}, appearance: null,
  usda: 'Sauce, teriyaki, ready-to-serve', contains: [gluten]}
Hoisin sauce: {kind: item, commonness: 1, serving: 16, units: {tbsp: 16}, appearance: null,
  usda: 'Sauce, hoisin, ready-to-serve', contains: [gluten]}
Sweet and sour sauce: {kind: item, commonness: 1, serving: 17, units: {tbsp: 17}, appearance: null,
  usda: Sweet and sour sauce, contains: [gluten]}
Peanut sauce: {kind: item, commonness: 2, serving: 32, units: {tbsp: 16}, aliases: [satay sauce], appearance: thick tan dipping sauce,
  recipe: {Peanut butter: 12, Coconut milk: 10, Soy sauce: 3, Sugar: 3}, cookedWeight: 32}
Tartar sauce: {kind: item, commonness: 2, serving: 28, units: {tbsp: 14}, aliases: [tartare sauce], appearance: white sauce with green flecks,
  usda: Tartar sauce, contains: [egg]}
Gravy: {kind: item, commonness: 3, serving: 60, units: {tbsp: 15, cup: 240}, aliases: [brown gravy], appearance: smooth brown sauce,
  usda: 'Gravy, beef', contains: [meat, gluten]}
Tomato sauce: {kind: item, commonness: 3, serving: 125, units: {cup: 250}, aliases: [marinara sauce, marinara, pasta sauce], appearance: thick red sauce,
  usda: 'Sauce, pasta, spaghetti/marinara, ready-to-serve', contains: []}
White sauce: {kind: item, commonness: 1, serving: 60, units: {cup: 250}, aliases: [bechamel], appearance: null,
  usda: 'Sauce, homemade, white, medium', contains: [dairy, gluten]}
Cheese sauce: {kind: item, commonness: 2, serving: 60, units: {tbsp: 15}, aliases: [queso, nacho cheese, cheese dip], appearance: smooth molten yellow sauce,
  usda: Cheese sauce, contains: [dairy, gluten]}
Hollandaise sauce: {kind: item, commonness: 1, serving: 30, units: {tbsp: 15}, aliases: [bearnaise], appearance: null,
  usda: Hollandaise sauce, contains: [dairy, egg]}
Pesto: {kind: item, commonness: 3, serving: 16, units: {tbsp: 16}, appearance: oily bright green paste,
  usda: Pesto sauce, contains: [dairy]}
Chimichurri: {kind: item, commonness: 1, serving: 15, units: {tbsp: 15}, appearance: chopped green herbs in oil,
  recipe: {Olive oil: 7, Parsley: 5, Vinegar: 2, Garlic: 1}, cookedWeight: 15}
Salsa: {kind: item, commonness: 3, serving: 36, units: {tbsp: 18}, aliases: [tomato salsa], appearance: chunky red dip,
  usda: 'Sauce, salsa, ready-to-serve', contains: [], servedWith: [Tortilla chips]}
Salsa verde: {kind: item, commonness: 2, serving: 30, units: {tbsp: 15}, aliases: [green salsa], appearance: thin green dip with seeds,
  usda: 'Salsa verde or salsa, green', contains: []}
Pico de gallo: {kind: item, commonness: 2, serving: 45, units: {tbsp: 15}, appearance: 'diced tomato, onion and cilantro',
  recipe: {Tomato: 32, Onion: 9, Cilantro: 1, Lemon juice: 3}, cookedWeight: 45}
Guacamole: {kind: item, commonness: 3, serving: 60, units: {tbsp: 15}, aliases: [guac], appearance: chunky green avocado dip,
  recipe: {Avocado: 48, Tomato: 6, Onion: 4, Lemon juice: 2}, cookedWeight: 60, servedWith: [Tortilla chips]}
Hummus: {kind: item, commonness: 4, serving: 60, units: {tbsp: 15}, aliases: [houmous, hommus], appearance: smooth beige dip swirled with olive oil,
  recipe: {Chickpeas: 36, Tahini: 8, Olive oil: 5, Lemon juice: 5, Garlic: 1}, cookedWeight: 60, servedWith: [Pita, Carrot]}
Tahini: {kind: item, commonness: 2, serving: 15, units: {tbsp: 15}, appearance: null,
  usda: 'Seeds, sesame butter, tahini, from roasted and toasted kernels (most common type)', contains: []}
Tzatziki: {kind: item, commonness: 2, serving: 45, units: {tbsp: 15}, aliases: [cacik], appearance: white yogurt dip with cucumber,
  recipe: {Greek yogurt: 33, Cucumber: 10, Olive oil: 1.5, Garlic: 0.5}, cookedWeight: 45, servedWith: [Pita]}
Ranch dressing: {kind: item, commonness: 3, serving: 30, units: {tbsp: 15}, aliases: [ranch], appearance: creamy white dressing with herb flecks,
  usda: Ranch dressing, contains: [dairy, egg]}
Caesar dressing: {kind: item, commonness: 2, serving: 30, units: {tbsp: 15}, appearance: null,
  usda: Caesar dressing, contains: [fish, dairy, egg]}
Vinaigrette: {kind: item, commonness: 3, serving: 15, units: {tbsp: 15}, aliases: [salad dressing, dressing, balsamic vinaigrette, french dressing], appearance: null,
  recipe: {Olive oil: 7, Balsamic vinegar: 5, Mustard: 1}, cookedWeight: 15}
Italian dressing: {kind: item, commonness: 2, serving: 30, units: {tbsp: 15}, appearance: null,
  usda: 'Italian dressing, made with vinegar and oil', contains: []}
Blue cheese dressing: {kind: item, commonness: 2, serving: 30, units: {tbsp: 15}, appearance: null,
  usda: Blue or roquefort cheese dressing, contains: [dairy, egg]}
Thousand Island dressing: {kind: item, commonness: 2, serving: 30, units: {tbsp: 15}, aliases: [1000 island, burger sauce, marie rose sauce], appearance: null,
  usda: Thousand Island dressing, contains: [egg]}
Honey mustard: {kind: item, commonness: 2, serving: 30, units: {tbsp: 15}, appearance: null,
  usda: Honey mustard dressing, contains: [egg, honey]}
Sesame dressing: {kind: item, commonness: 2, serving: 15, units: {tbsp: 15}, appearance: null,
  usda: Sesame dressing, contains: [gluten]}
Honey: {kind: item, commonness: 4, serving: 21, units: {tbsp: 21, tsp: 7, drizzle: 10}, aliases: [꿀], appearance: clear golden syrup,
  usda: Honey, contains: [honey]}
Maple syrup: {kind: item, commonness: 3, serving: 40, units: {tbsp: 20}, aliases: [syrup, pancake syrup], appearance: amber syrup in a small jug,
  usda: 'Syrups, maple', contains: []}
Jam: {kind: item, commonness: 4, serving: 20, units: {tbsp: 20, tsp: 7}, aliases: [strawberry jam, jelly, preserves], appearance: glossy red fruit spread,
  usda: Jams and preserves, contains: [], servedWith: [Toast]}
Marmalade: {kind: item, commonness: 2, serving: 20, units: {tbsp: 20}, appearance: orange jelly with shreds of peel,
  usda: 'Marmalade, orange', contains: [], servedWith: [Toast]}
Chocolate hazelnut spread: {kind: item, commonness: 3, serving: 37, units: {tbsp: 18.5}, aliases: [nutella, chocolate spread], appearance: glossy dark brown spread,
  usda: Chocolate-flavored hazelnut spread, contains: [dairy], servedWith: [Toast]}
Yeast extract: {kind: item, commonness: 1, serving: 6, units: {tsp: 6}, aliases: [marmite, vegemite], appearance: null,
  usda: Yeast extract spread, contains: [gluten]}
Cranberry sauce: {kind: item, commonness: 2, serving: 35, units: {tbsp: 17}, appearance: glossy deep red berry sauce,
  usda: Cranberry sauce, contains: []}
Mango chutney: {kind: item, commonness: 2, serving: 20, units: {tbsp: 20}, aliases: [chutney], appearance: sticky orange relish,
  usda: Chutney, contains: []}
Relish: {kind: item, commonness: 1, serving: 15, units: {tbsp: 15}, aliases: [pickle relish], appearance: null,
  usda: 'Relish, pickle', contains: []}
Wasabi: {kind: item, commonness: 1, serving: 5, units: {tsp: 5}, appearance: a small mound of green paste,
  usda: Wasabi paste, contains: []}
Pickled ginger: {kind: item, commonness: 2, serving: 10, units: {tbsp: 10}, aliases: [gari, beni shoga], appearance: thin pink or red ginger slivers,
  usda: 'Ginger root, pickled', contains: []}
Chocolate sauce: {kind: item, commonness: 2, serving: 19, units: {tbsp: 19}, aliases: [chocolate syrup], appearance: null,
  usda: Chocolate syrup, contains: []}
Caramel sauce: {kind: item, commonness: 1, serving: 19, units: {tbsp: 19}, aliases: [dulce de leche], appearance: null,
  usda: Dulce de leche, contains: [dairy]}
