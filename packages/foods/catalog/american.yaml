Meatloaf: {kind: dish, commonness: 3, serving: 150, units: {slice: 100, whole: 900}, aliases: [meat loaf], appearance: thick slices of baked ground meat with a red glaze,
  recipe: {Raw ground beef: 125, Breadcrumbs: 14, Raw egg: 14, Onion: 18, Ketchup: 14}, cookedWeight: 150, servedWith: [Mashed potatoes, Green beans]}
Meatballs: {kind: dish, commonness: 3, serving: 140, units: {meatball: 28}, aliases: [beef meatballs, 미트볼], appearance: browned round balls of meat,
  recipe: {Raw ground beef: 130, Breadcrumbs: 14, Raw egg: 14, Onion: 12, Vegetable oil: 3}, cookedWeight: 140}
Meatballs in tomato sauce: {kind: dish, commonness: 3, serving: 230, units: {meatball: 46}, aliases: [albondigas], appearance: meatballs covered in red sauce,
  recipe: {Meatballs: 130, Tomato sauce: 100}, cookedWeight: 230, servedWith: [Pasta]}
Macaroni and cheese: {kind: dish, commonness: 4, serving: 250, units: {cup: 220, bowl: 320}, aliases: [mac and cheese, macaroni cheese, mac n cheese], appearance: elbow pasta in creamy yellow-orange sauce,
  recipe: {Pasta: 130, White sauce: 85, Cheddar cheese: 38}, cookedWeight: 250}
Chili con carne: {kind: dish, commonness: 4, serving: 320, units: {bowl: 320, cup: 255}, aliases: [chili, chilli con carne, beef chili], appearance: thick red-brown ground beef and bean stew,
  recipe: {Raw ground beef: 100, Kidney beans: 80, Canned tomatoes: 130, Onion: 30, Bell pepper: 20, Vegetable oil: 3}, cookedWeight: 320, servedWith: [White rice, Cornbread]}
Vegetarian chili: {kind: dish, commonness: 2, serving: 320, units: {bowl: 320, cup: 255}, aliases: [bean chili, veggie chilli], appearance: thick red stew of beans and corn,
  recipe: {Kidney beans: 70, Black beans: 65, Canned tomatoes: 130, Corn: 25, Onion: 30, Bell pepper: 25, Vegetable oil: 6}, cookedWeight: 320, servedWith: [White rice]}
Beef stew: {kind: dish, commonness: 4, serving: 350, units: {bowl: 350, cup: 250}, aliases: [stew, beef casserole], appearance: 'beef chunks, potato and carrot in brown gravy',
  recipe: {Raw beef: 130, Raw potato: 85, Carrot: 45, Onion: 30, Beef stock: 110, Flour: 8, Vegetable oil: 8}, cookedWeight: 350, servedWith: [Bread roll]}
Chicken stew: {kind: dish, commonness: 3, serving: 350, units: {bowl: 350, cup: 250}, aliases: [chicken casserole], appearance: chicken pieces and vegetables in light gravy,
  recipe: {Raw chicken thigh: 140, Raw potato: 70, Carrot: 45, Onion: 30, Chicken stock: 110, Flour: 8, Vegetable oil: 7}, cookedWeight: 350, servedWith: [White rice]}
Pot roast: {kind: dish, commonness: 2, serving: 170, units: {slice: 57}, aliases: [braised beef], appearance: tender falling-apart brown beef,
  usda: 'Beef, pot roast', contains: [meat], servedWith: [Mashed potatoes, Cooked carrots]}
Salisbury steak: {kind: dish, commonness: 2, serving: 200, units: {patty: 200}, aliases: [hamburg steak, hambagu, 함박스테이크], appearance: oval beef patty under brown gravy,
  recipe: {Meatballs: 135, Gravy: 55, Cooked onions: 10}, cookedWeight: 200, servedWith: [Mashed potatoes]}
Chicken-fried steak: {kind: dish, commonness: 1, serving: 180, units: {steak: 180}, aliases: [country fried steak], appearance: flat breaded steak under white gravy,
  usda: 'Beef, steak, country fried', contains: [meat, dairy, egg, gluten], servedWith: [Mashed potatoes]}
Barbecue ribs: {kind: dish, commonness: 3, serving: 220, units: {rib: 40, half rack: 240}, aliases: [bbq ribs, baby back ribs, ribs], appearance: a rack of ribs in sticky dark red glaze,
  recipe: {Pork ribs: 185, Barbecue sauce: 35}, cookedWeight: 220, servedWith: [Coleslaw, French fries]}
Barbecue chicken: {kind: dish, commonness: 3, serving: 180, units: {piece: 110}, aliases: [bbq chicken], appearance: charred chicken in sticky red-brown sauce,
  recipe: {Chicken drumstick: 90, Chicken breast: 65, Barbecue sauce: 25}, cookedWeight: 180, servedWith: [Corn on the cob]}
Pulled pork: {kind: dish, commonness: 3, serving: 140, units: {cup: 240}, appearance: shredded pork in barbecue sauce,
  recipe: {Raw pork shoulder: 150, Barbecue sauce: 28}, cookedWeight: 140, servedWith: [Coleslaw]}
Chicken pot pie: {kind: dish, commonness: 2, serving: 280, units: {pie: 280, slice: 220}, aliases: [chicken pie, pot pie, chicken and mushroom pie, chicken and leek pie], appearance: golden pastry over creamy chicken and vegetables,
  recipe: {Shortcrust pastry: 70, Shredded chicken: 70, White sauce: 60, Mixed vegetables: 45, Chicken stock: 35}, cookedWeight: 280}
Chicken and dumplings: {kind: dish, commonness: 1, serving: 350, units: {bowl: 350}, appearance: soft white dumplings in creamy chicken broth,
  recipe: {Shredded chicken: 80, Flour: 45, Milk: 35, Butter: 10, Carrot: 25, Chicken stock: 160}, cookedWeight: 350}
Chicken in cream sauce: {kind: dish, commonness: 3, serving: 250, units: {plate: 250}, aliases: [creamy chicken, creamy mushroom chicken], appearance: chicken in pale creamy sauce with mushrooms,
  recipe: {Raw chicken breast: 165, Heavy cream: 45, Raw mushrooms: 55, Chicken stock: 35, Butter: 6}, cookedWeight: 250, servedWith: [White rice]}
Stuffed chicken breast: {kind: dish, commonness: 2, serving: 190, units: {piece: 190}, aliases: [chicken kiev, chicken cordon bleu], appearance: breaded rolled chicken with a molten filling,
  recipe: {Raw chicken breast: 150, Ham: 20, Swiss cheese: 20, Breadcrumbs: 18, Raw egg: 10, Vegetable oil: 10}, cookedWeight: 190}
Tuna casserole: {kind: dish, commonness: 2, serving: 300, units: {cup: 225, whole: 1800}, aliases: [tuna pasta bake, tuna noodle casserole], appearance: baked creamy pasta with tuna and a browned top,
  recipe: {Pasta: 140, Canned tuna: 55, White sauce: 75, Peas: 20, Cheddar cheese: 18}, cookedWeight: 300}
Green bean casserole: {kind: dish, commonness: 1, serving: 130, units: {cup: 230, whole: 780}, appearance: green beans in cream under fried onions,
  recipe: {Green beans: 80, Mushroom soup: 45, Onion rings: 12}, cookedWeight: 130}
Scalloped potatoes: {kind: dish, commonness: 2, serving: 180, units: {cup: 245, whole: 1080}, aliases: [potato gratin, dauphinoise potatoes], appearance: layered sliced potatoes in browned cream,
  recipe: {Raw potato: 145, Heavy cream: 30, Milk: 30, Cheddar cheese: 12}, cookedWeight: 180}
Stuffed peppers: {kind: dish, commonness: 2, serving: 250, units: {pepper: 250}, appearance: whole bell peppers filled with rice and meat,
  recipe: {Bell pepper: 120, Raw ground beef: 65, White rice: 50, Tomato sauce: 35, Cheddar cheese: 12}, cookedWeight: 250}
Stuffed mushrooms: {kind: dish, commonness: 1, serving: 100, units: {mushroom: 25}, appearance: mushroom caps with a browned filling,
  recipe: {Raw mushrooms: 95, Cream cheese: 22, Breadcrumbs: 14, Parmesan: 8, Olive oil: 5}, cookedWeight: 100}
Loaded baked potato: {kind: dish, commonness: 2, serving: 300, units: {potato: 300}, aliases: [jacket potato with cheese], appearance: 'split potato with cheese, sour cream and bacon',
  recipe: {Baked potato: 230, Cheddar cheese: 30, Sour cream: 30, Bacon: 10}, cookedWeight: 300}
Jambalaya: {kind: dish, commonness: 2, serving: 350, units: {plate: 350, cup: 230}, appearance: 'reddish rice with sausage, shrimp and peppers',
  recipe: {White rice: 180, Kielbasa: 40, Raw chicken thigh: 50, Raw shrimp: 35, Canned tomatoes: 45, Green pepper: 22, Vegetable oil: 5}, cookedWeight: 350}
Gumbo: {kind: dish, commonness: 2, serving: 350, units: {bowl: 350, cup: 245}, appearance: 'dark brown stew with sausage, shrimp and okra',
  recipe: {Chicken stock: 170, Raw chicken thigh: 55, Kielbasa: 35, Raw shrimp: 35, Okra: 35, Onion: 25, Flour: 12, Vegetable oil: 10}, cookedWeight: 350, servedWith: [White rice]}
Red beans and rice: {kind: dish, commonness: 2, serving: 380, units: {plate: 380}, appearance: creamy red beans with sausage over rice,
  recipe: {White rice: 170, Kidney beans: 140, Kielbasa: 40, Onion: 20, Vegetable oil: 4}, cookedWeight: 380}
Shrimp and grits: {kind: dish, commonness: 2, serving: 350, units: {bowl: 350}, appearance: shrimp and bacon on creamy grits,
  recipe: {Grits: 220, Shrimp: 90, Cheddar cheese: 20, Bacon: 12, Butter: 6}, cookedWeight: 350}
Crab cakes: {kind: dish, commonness: 2, serving: 120, units: {cake: 60}, appearance: round golden seared crab patties,
  recipe: {Crab: 85, Breadcrumbs: 14, Mayonnaise: 12, Raw egg: 12, Vegetable oil: 6}, cookedWeight: 120, servedWith: [Tartar sauce]}
Shrimp cocktail: {kind: dish, commonness: 2, serving: 140, units: {glass: 140}, aliases: [prawn cocktail], appearance: chilled shrimp around a glass of red sauce,
  recipe: {Shrimp: 90, Ketchup: 28, Lettuce: 18, Lemon juice: 4}, cookedWeight: 140}
Garlic shrimp: {kind: dish, commonness: 2, serving: 150, units: {shrimp: 14}, aliases: [shrimp scampi, garlic prawns, gambas al ajillo], appearance: shrimp in garlic butter with parsley,
  recipe: {Raw shrimp: 175, Butter: 10, Olive oil: 10, Garlic: 6}, cookedWeight: 150, servedWith: [Baguette]}
Seafood boil: {kind: dish, commonness: 1, serving: 450, units: {plate: 450}, aliases: [crab boil], appearance: 'a heap of shrimp, crab, corn and potatoes',
  recipe: {Shrimp: 110, Crab: 60, Corn: 80, Boiled potatoes: 125, Kielbasa: 55, Butter: 20}, cookedWeight: 450}
Spinach artichoke dip: {kind: dish, commonness: 1, serving: 60, units: {tbsp: 15}, aliases: [spinach dip], appearance: creamy baked dip with green flecks,
  usda: Spinach and artichoke dip, contains: [dairy, egg], servedWith: [Tortilla chips]}
Cheese board: {kind: dish, commonness: 2, serving: 140, units: {portion: 140}, aliases: [cheese plate, cheese platter], appearance: assorted cheese wedges with grapes and crackers,
  recipe: {Cheddar cheese: 30, Brie: 30, Blue cheese: 20, Grapes: 40, Crackers: 20}, cookedWeight: 140}
Charcuterie board: {kind: dish, commonness: 2, serving: 130, units: {portion: 130}, aliases: [antipasto, cold cuts], appearance: folded cured meats with cheese and olives on a board,
  recipe: {Salami: 35, Prosciutto: 30, Gouda: 30, Green olives: 20, Crackers: 15}, cookedWeight: 130}
Potato skins: {kind: dish, commonness: 1, serving: 150, units: {piece: 38}, appearance: crisp potato halves filled with cheese and bacon,
  recipe: {Baked potato: 115, Cheddar cheese: 24, Bacon: 9, Vegetable oil: 6}, cookedWeight: 150, servedWith: [Sour cream]}
