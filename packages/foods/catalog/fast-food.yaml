French fries: {kind: item, commonness: 5, serving: 117, units: {medium: 117, small: 75, large: 155, fry: 4}, aliases: [fries, hot chips, 감자튀김], appearance: thin golden fried potato sticks,
  usda: 'Potato, french fries, fast food', contains: [], servedWith: [Ketchup]}
Hamburger: {kind: dish, commonness: 5, serving: 200, units: {burger: 200, small: 110}, aliases: [burger, beef burger, 햄버거], appearance: beef patty in a bun with lettuce and tomato,
  recipe: {Burger bun: 65, Beef patty: 88, Tomato: 20, Lettuce: 10, Ketchup: 12, Onion: 5}, cookedWeight: 200, servedWith: [French fries, Cola]}
Cheeseburger: {kind: dish, commonness: 5, serving: 220, units: {burger: 220, small: 120}, aliases: [치즈버거], appearance: beef patty with melted cheese in a bun,
  recipe: {Hamburger: 199, American cheese: 21}, cookedWeight: 220, servedWith: [French fries, Cola]}
Double cheeseburger: {kind: dish, commonness: 3, serving: 240, units: {burger: 240}, aliases: [double burger], appearance: tall burger with two patties and cheese,
  recipe: {Burger bun: 72, Beef patty: 100, American cheese: 28, Thousand Island dressing: 18, Lettuce: 14, Pickles: 8}, cookedWeight: 240, servedWith: [French fries, Cola]}
Bacon cheeseburger: {kind: dish, commonness: 3, serving: 245, units: {burger: 245}, aliases: [bacon burger], appearance: cheeseburger with strips of bacon,
  recipe: {Cheeseburger: 220, Bacon: 17, Mayonnaise: 8}, cookedWeight: 245, servedWith: [French fries]}
Chicken burger: {kind: dish, commonness: 4, serving: 210, units: {burger: 210}, aliases: [fried chicken sandwich, crispy chicken sandwich], appearance: crispy breaded chicken fillet in a bun,
  recipe: {Burger bun: 65, Chicken tenders: 112, Mayonnaise: 16, Lettuce: 17}, cookedWeight: 210, servedWith: [French fries]}
Fish burger: {kind: dish, commonness: 2, serving: 160, units: {burger: 160}, aliases: [fish sandwich, filet-o-fish], appearance: breaded fish with tartar sauce in a bun,
  recipe: {Burger bun: 55, Fish fingers: 75, Tartar sauce: 18, American cheese: 12}, cookedWeight: 160, servedWith: [French fries]}
Turkey burger: {kind: dish, commonness: 2, serving: 205, units: {burger: 205}, appearance: pale patty in a bun with salad,
  recipe: {Burger bun: 65, Ground turkey: 95, Tomato: 22, Lettuce: 12, Mayonnaise: 11}, cookedWeight: 205, servedWith: [French fries]}
Veggie burger: {kind: dish, commonness: 3, serving: 195, units: {burger: 195}, aliases: [bean burger, vegan burger], appearance: vegetable or bean patty in a bun,
  recipe: {Burger bun: 65, Veggie patty: 85, Tomato: 22, Lettuce: 11, Ketchup: 12}, cookedWeight: 195, servedWith: [French fries]}
Veggie patty: {kind: item, commonness: 1, serving: 70, units: {patty: 70}, aliases: [veggie burger patty], appearance: null,
  usda: 'Veggie burger patty, no bun', contains: [egg, gluten]}
Sliders: {kind: dish, commonness: 2, serving: 170, units: {slider: 85}, aliases: [mini burgers], appearance: several tiny burgers,
  recipe: {Bread roll: 64, Beef patty: 76, American cheese: 20, Pickles: 10}, cookedWeight: 170}
Hot dog: {kind: dish, commonness: 4, serving: 115, units: {hot dog: 115}, aliases: [hotdog], appearance: sausage in a long bun with mustard and ketchup,
  recipe: {Burger bun: 45, Frankfurter: 55, Ketchup: 10, Mustard: 5}, cookedWeight: 115, servedWith: [French fries]}
Chili dog: {kind: dish, commonness: 1, serving: 180, units: {hot dog: 180}, appearance: hot dog covered in chili and cheese,
  recipe: {Burger bun: 45, Frankfurter: 55, Chili con carne: 66, Cheddar cheese: 14}, cookedWeight: 180}
Corn dog: {kind: dish, commonness: 2, serving: 80, units: {corn dog: 80}, appearance: golden battered sausage on a stick,
  usda: Corn dog, contains: [meat, pork, dairy, egg, gluten]}
Cheese pizza: {kind: dish, commonness: 5, serving: 214, units: {slice: 107, whole: 856}, aliases: [pizza, 피자], appearance: flat crust with tomato sauce and melted cheese,
  recipe: {Pizza base: 114, Mozzarella: 62, Tomato sauce: 45, Olive oil: 2}, cookedWeight: 214, servedWith: [Cola]}
Pepperoni pizza: {kind: dish, commonness: 5, serving: 222, units: {slice: 111, whole: 888}, appearance: pizza topped with round red pepperoni,
  recipe: {Cheese pizza: 202, Pepperoni: 20}, cookedWeight: 222, servedWith: [Cola]}
Margherita pizza: {kind: dish, commonness: 4, serving: 240, units: {slice: 60, whole: 360}, aliases: [pizza margherita, neapolitan pizza], appearance: blistered pizza with patches of mozzarella and basil,
  recipe: {Pizza base: 128, Mozzarella: 58, Canned tomatoes: 62, Olive oil: 6, Basil: 2}, cookedWeight: 240}
Vegetable pizza: {kind: dish, commonness: 3, serving: 250, units: {slice: 125, whole: 1000}, aliases: [veggie pizza, vegetarian pizza], appearance: 'pizza with peppers, onions and olives',
  recipe: {Cheese pizza: 204, Green pepper: 18, Raw mushrooms: 16, Onion: 12, Black olives: 8}, cookedWeight: 250}
Mushroom pizza: {kind: dish, commonness: 2, serving: 230, units: {slice: 115, whole: 920}, aliases: [pizza funghi], appearance: pizza topped with sliced mushrooms,
  recipe: {Cheese pizza: 200, Mushrooms: 30}, cookedWeight: 230}
Meat pizza: {kind: dish, commonness: 3, serving: 260, units: {slice: 130, whole: 1040}, aliases: [sausage pizza, meat lovers pizza, supreme pizza], appearance: 'pizza loaded with sausage, ham and pepperoni',
  recipe: {Cheese pizza: 204, Italian sausage: 28, Pepperoni: 13, Ham: 15}, cookedWeight: 260}
Hawaiian pizza: {kind: dish, commonness: 3, serving: 250, units: {slice: 125, whole: 1000}, aliases: [ham and pineapple pizza], appearance: pizza with ham and pineapple chunks,
  recipe: {Cheese pizza: 198, Ham: 24, Pineapple: 28}, cookedWeight: 250}
Chicken pizza: {kind: dish, commonness: 2, serving: 250, units: {slice: 125, whole: 1000}, aliases: [bbq chicken pizza], appearance: 'pizza with chicken, red onion and barbecue sauce',
  recipe: {Cheese pizza: 195, Chicken breast: 35, Barbecue sauce: 12, Onion: 8}, cookedWeight: 250}
Prosciutto pizza: {kind: dish, commonness: 2, serving: 260, units: {slice: 68, whole: 408}, appearance: thin pizza with cured ham and arugula,
  recipe: {Margherita pizza: 225, Prosciutto: 25, Arugula: 10}, cookedWeight: 260}
Deep dish pizza: {kind: dish, commonness: 1, serving: 220, units: {slice: 220, whole: 1320}, aliases: [chicago pizza], appearance: tall pie-like pizza with sauce on top,
  recipe: {Pizza base: 80, Mozzarella: 62, Canned tomatoes: 55, Italian sausage: 22, Vegetable oil: 7}, cookedWeight: 220}
Calzone: {kind: dish, commonness: 2, serving: 330, units: {calzone: 330}, aliases: [stromboli], appearance: folded half-moon pizza pocket,
  recipe: {Pizza base: 160, Mozzarella: 65, Ricotta: 35, Ham: 35, Tomato sauce: 40}, cookedWeight: 330}
Fried chicken: {kind: dish, commonness: 4, serving: 220, units: {piece: 110, drumstick: 75}, aliases: [southern fried chicken, kfc, crispy chicken], appearance: chicken pieces in a craggy golden crust,
  usda: 'Chicken, broilers or fryers, meat and skin, cooked, fried, batter', contains: [meat, dairy, egg, gluten], servedWith: [French fries, Coleslaw]}
Chicken nuggets: {kind: dish, commonness: 4, serving: 96, units: {nugget: 16, piece: 16}, aliases: [nuggets, mcnuggets, popcorn chicken], appearance: small golden breaded bites,
  usda: 'Chicken nuggets, NFS', contains: [meat, egg, gluten], servedWith: [French fries, Ketchup]}
Chicken tenders: {kind: dish, commonness: 3, serving: 140, units: {strip: 47, piece: 47}, aliases: [chicken strips, chicken fingers, chicken goujons], appearance: long golden breaded strips,
  usda: 'Chicken tenders or strips, NFS', contains: [meat, egg, gluten], servedWith: [French fries]}
Buffalo wings: {kind: dish, commonness: 3, serving: 200, units: {wing: 34}, aliases: [hot wings], appearance: wings coated in glossy orange sauce,
  recipe: {Chicken wings: 172, Hot sauce: 17, Butter: 11}, cookedWeight: 200, servedWith: [Celery, Ranch dressing]}
Sweet potato fries: {kind: item, commonness: 3, serving: 120, units: {fry: 6}, appearance: orange fried sticks,
  usda: 'Sweet potato fries, NFS', contains: []}
Thick-cut chips: {kind: item, commonness: 3, serving: 200, units: {portion: 200, chip: 12}, aliases: [chip shop chips, steak fries, oven chips], appearance: thick pale golden fried potato batons,
  recipe: {Raw potato: 330, Vegetable oil: 17}, cookedWeight: 200, servedWith: [Ketchup]}
Loaded fries: {kind: dish, commonness: 2, serving: 250, units: {plate: 250}, aliases: [cheese fries, cheesy chips], appearance: fries covered in melted cheese and bacon,
  recipe: {French fries: 175, Cheese sauce: 62, Bacon: 13}, cookedWeight: 250}
Poutine: {kind: dish, commonness: 2, serving: 380, units: {plate: 380}, appearance: fries with cheese curds and brown gravy,
  recipe: {French fries: 200, Mozzarella: 70, Gravy: 110}, cookedWeight: 380}
Tater tots: {kind: item, commonness: 2, serving: 100, units: {piece: 9}, aliases: [potato croquettes], appearance: small crisp potato cylinders,
  usda: 'Potato tots, NFS', contains: []}
Onion rings: {kind: item, commonness: 3, serving: 110, units: {ring: 16}, appearance: large golden battered rings,
  usda: Fried onion rings, contains: [dairy, egg, gluten]}
Mozzarella sticks: {kind: item, commonness: 2, serving: 120, units: {stick: 30}, appearance: breaded sticks of melted cheese,
  usda: 'Mozzarella sticks, breaded, baked, or fried', contains: [dairy, egg, gluten], servedWith: [Tomato sauce]}
Big Mac: {kind: dish, commonness: 3, serving: 219, units: {burger: 219}, appearance: null,
  usda: "McDONALD'S, BIG MAC", contains: [meat, dairy, egg, gluten], servedWith: [French fries, Cola]}
Quarter Pounder: {kind: dish, commonness: 2, serving: 199, units: {burger: 199}, aliases: [quarter pounder with cheese], appearance: null,
  usda: "McDONALD'S, QUARTER POUNDER with Cheese", contains: [meat, dairy, gluten], servedWith: [French fries, Cola]}
