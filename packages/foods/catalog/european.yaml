Quiche: {kind: dish, commonness: 3, serving: 150, units: {slice: 150, whole: 900}, aliases: [quiche lorraine], appearance: wedge of baked egg custard in pastry,
  recipe: {Shortcrust pastry: 40, Raw egg: 42, Heavy cream: 25, Milk: 28, Bacon: 12, Swiss cheese: 16}, cookedWeight: 150, servedWith: [Garden salad]}
Vegetable quiche: {kind: dish, commonness: 2, serving: 150, units: {slice: 150, whole: 900}, aliases: [spinach quiche], appearance: egg tart wedge with green vegetables,
  recipe: {Shortcrust pastry: 38, Raw egg: 40, Heavy cream: 18, Milk: 28, Spinach: 30, Cheddar cheese: 14}, cookedWeight: 150, servedWith: [Garden salad]}
Croque monsieur: {kind: dish, commonness: 2, serving: 200, units: {sandwich: 200}, aliases: [croque madame], appearance: ham sandwich baked under browned cheese,
  recipe: {White bread: 66, Ham: 45, Swiss cheese: 45, White sauce: 42, Butter: 7}, cookedWeight: 200, servedWith: [Garden salad]}
Savory crêpe: {kind: dish, commonness: 2, serving: 200, units: {crepe: 200}, aliases: [galette, savoury crepe], appearance: square-folded brown crêpe with ham and egg,
  recipe: {Crêpe: 85, Ham: 40, Swiss cheese: 30, Raw egg: 50}, cookedWeight: 200, servedWith: [Garden salad]}
Ratatouille: {kind: dish, commonness: 2, serving: 220, units: {cup: 215}, appearance: 'stewed eggplant, zucchini, peppers and tomato',
  recipe: {Raw eggplant: 70, Zucchini: 60, Bell pepper: 40, Tomato: 75, Onion: 25, Olive oil: 11}, cookedWeight: 220}
Beef bourguignon: {kind: dish, commonness: 2, serving: 320, units: {plate: 320}, aliases: [boeuf bourguignon, beef burgundy], appearance: beef in dark wine sauce with mushrooms,
  recipe: {Raw beef: 180, Red wine: 45, Raw mushrooms: 45, Carrot: 35, Onion: 35, Bacon: 12, Flour: 7, Vegetable oil: 8, Beef stock: 60}, cookedWeight: 320, servedWith: [Mashed potatoes]}
Coq au vin: {kind: dish, commonness: 1, serving: 320, units: {plate: 320}, appearance: chicken legs in dark red wine sauce,
  recipe: {Raw chicken with skin: 175, Red wine: 45, Raw mushrooms: 45, Onion: 35, Bacon: 12, Flour: 6, Chicken stock: 60}, cookedWeight: 320}
Duck confit: {kind: dish, commonness: 1, serving: 150, units: {leg: 150}, aliases: [confit de canard], appearance: crisp-skinned duck leg,
  recipe: {Roast duck: 150}, cookedWeight: 150, servedWith: [Roast potatoes]}
Steak tartare: {kind: dish, commonness: 1, serving: 170, units: {portion: 170}, aliases: [beef tartare], appearance: round mound of raw chopped beef with a yolk,
  recipe: {Raw beef: 130, Egg yolk: 17, Onion: 12, Olive oil: 6, Mustard: 5}, cookedWeight: 170, servedWith: [French fries]}
Bouillabaisse: {kind: dish, commonness: 2, serving: 400, units: {bowl: 400}, aliases: [fish stew, cioppino], appearance: fish and shellfish in orange-red broth,
  recipe: {Raw white fish: 110, Mussels: 30, Raw shrimp: 40, Canned tomatoes: 70, Fish stock: 160, Olive oil: 10}, cookedWeight: 400, servedWith: [Baguette]}
Escargots: {kind: dish, commonness: 1, serving: 60, units: {snail: 10}, aliases: [snails], appearance: snail shells with green garlic butter,
  usda: Escargot, contains: [fish, dairy], servedWith: [Baguette]}
Foie gras: {kind: dish, commonness: 1, serving: 50, units: {slice: 50}, appearance: smooth beige or seared slab of liver,
  usda: 'Pate de foie gras, canned (goose liver pate), smoked', contains: [meat], servedWith: [Toast]}
Cheese fondue: {kind: dish, commonness: 1, serving: 200, units: {portion: 200}, aliases: [fondue, raclette], appearance: a pot of melted cheese,
  recipe: {Swiss cheese: 130, White wine: 70, Cornstarch: 4}, cookedWeight: 200, servedWith: [Baguette]}
Paella: {kind: dish, commonness: 3, serving: 380, units: {plate: 380, cup: 220}, aliases: [seafood paella, 빠에야], appearance: yellow rice with shrimp and mussels in a wide pan,
  recipe: {Uncooked rice: 80, Raw chicken thigh: 55, Raw shrimp: 50, Mussels: 25, Peas: 18, Bell pepper: 22, Olive oil: 15, Fish stock: 150}, cookedWeight: 380}
Spanish omelette: {kind: dish, commonness: 2, serving: 150, units: {slice: 150, whole: 900}, aliases: [tortilla espanola, tortilla de patatas], appearance: thick round potato omelette,
  recipe: {Raw potato: 90, Raw egg: 60, Onion: 22, Olive oil: 9}, cookedWeight: 150}
Patatas bravas: {kind: dish, commonness: 2, serving: 200, units: {plate: 200}, appearance: fried potato cubes with red sauce and aioli,
  recipe: {Home fries: 160, Tomato sauce: 27, Aioli: 13}, cookedWeight: 200}
Gazpacho: {kind: dish, commonness: 1, serving: 280, units: {bowl: 280, cup: 244}, aliases: [salmorejo], appearance: cold smooth red soup with diced garnish,
  recipe: {Tomato: 185, Cucumber: 40, Bell pepper: 28, Olive oil: 10, White bread: 10, Vinegar: 6}, cookedWeight: 280}
Croquettes: {kind: dish, commonness: 2, serving: 120, units: {croquette: 30}, aliases: [croquetas, bitterballen], appearance: small breaded fried ovals,
  recipe: {White sauce: 75, Ham: 16, Breadcrumbs: 16, Raw egg: 8, Vegetable oil: 11}, cookedWeight: 120}
Schnitzel: {kind: dish, commonness: 3, serving: 180, units: {schnitzel: 180}, aliases: [pork schnitzel, wiener schnitzel, milanesa], appearance: large flat golden breaded cutlet,
  recipe: {Pork tenderloin: 125, Breadcrumbs: 22, Flour: 8, Raw egg: 15, Vegetable oil: 14}, cookedWeight: 180, servedWith: [French fries, Potato salad, Lemon]}
Chicken schnitzel: {kind: dish, commonness: 3, serving: 170, units: {cutlet: 170}, aliases: [breaded chicken, chicken cutlet], appearance: flat golden breaded chicken breast,
  recipe: {Raw chicken breast: 150, Breadcrumbs: 22, Flour: 7, Raw egg: 14, Vegetable oil: 13}, cookedWeight: 170, servedWith: [French fries, Garden salad]}
Currywurst: {kind: dish, commonness: 1, serving: 200, units: {portion: 200}, appearance: sliced sausage under red curry sauce,
  recipe: {Bratwurst: 135, Ketchup: 63, Curry powder: 2}, cookedWeight: 200, servedWith: [French fries]}
Pork knuckle: {kind: dish, commonness: 1, serving: 320, units: {knuckle: 320}, aliases: [schweinshaxe, ham hock], appearance: huge roasted pork joint with crackling,
  usda: 'Pork, ham hocks', contains: [meat, pork], servedWith: [Sauerkraut]}
Spätzle: {kind: dish, commonness: 1, serving: 280, units: {plate: 280}, aliases: [kasespatzle, spaetzle], appearance: small irregular egg noodles with cheese and onions,
  recipe: {Egg noodles: 205, Swiss cheese: 42, Cooked onions: 25, Butter: 8}, cookedWeight: 280}
Potato dumplings: {kind: dish, commonness: 1, serving: 180, units: {dumpling: 90}, aliases: [knodel, klosse], appearance: large smooth pale dumplings,
  recipe: {Boiled potatoes: 145, Flour: 22, Raw egg: 14}, cookedWeight: 180, servedWith: [Gravy]}
Soft pretzel: {kind: item, commonness: 2, serving: 100, units: {pretzel: 100}, aliases: [brezel], appearance: large glossy brown knot with coarse salt,
  usda: 'Pretzels, soft, NFS', contains: [dairy, gluten]}
Goulash: {kind: dish, commonness: 2, serving: 350, units: {bowl: 350}, aliases: [beef goulash, gulyas], appearance: beef chunks in deep red paprika sauce,
  recipe: {Raw beef: 130, Onion: 65, Bell pepper: 35, Raw potato: 50, Canned tomatoes: 45, Paprika: 5, Vegetable oil: 7}, cookedWeight: 350, servedWith: [Bread roll]}
Chicken paprikash: {kind: dish, commonness: 1, serving: 300, units: {plate: 300}, appearance: chicken in creamy orange paprika sauce,
  recipe: {Raw chicken thigh: 185, Onion: 45, Sour cream: 42, Canned tomatoes: 40, Paprika: 5, Vegetable oil: 8, Flour: 5}, cookedWeight: 300, servedWith: [Egg noodles]}
Beef stroganoff: {kind: dish, commonness: 3, serving: 280, units: {cup: 250}, aliases: [stroganoff], appearance: beef strips and mushrooms in creamy tan sauce,
  recipe: {Raw beef: 145, Raw mushrooms: 60, Sour cream: 55, Onion: 30, Butter: 11, Flour: 6, Beef stock: 50}, cookedWeight: 280, servedWith: [Egg noodles, White rice]}
Borscht: {kind: dish, commonness: 2, serving: 350, units: {bowl: 350, cup: 245}, aliases: [beet soup, borsch, борщ], appearance: deep red beet soup with a dollop of sour cream,
  recipe: {Beets: 65, Cabbage: 40, Raw potato: 40, Carrot: 18, Raw beef: 28, Beef stock: 160, Sour cream: 14, Vegetable oil: 3}, cookedWeight: 350, servedWith: [Rye bread]}
Pierogi: {kind: dish, commonness: 2, serving: 220, units: {piece: 37}, aliases: [vareniki, вареники], appearance: half-moon dumplings with fried onions,
  recipe: {Flour: 65, Boiled potatoes: 75, Cottage cheese: 25, Raw egg: 10, Cooked onions: 15, Butter: 10}, cookedWeight: 220, servedWith: [Sour cream]}
Pelmeni: {kind: dish, commonness: 2, serving: 220, units: {piece: 12}, aliases: [пельмени], appearance: small round boiled meat dumplings,
  recipe: {Flour: 68, Raw ground pork: 48, Raw ground beef: 42, Raw egg: 12, Onion: 16}, cookedWeight: 220, servedWith: [Sour cream]}
Cabbage rolls: {kind: dish, commonness: 2, serving: 260, units: {roll: 130}, aliases: [stuffed cabbage, golabki, sarma, голубцы], appearance: cabbage parcels in tomato sauce,
  recipe: {Cabbage: 105, Raw ground beef: 75, White rice: 45, Tomato sauce: 60, Onion: 15}, cookedWeight: 260, servedWith: [Sour cream]}
Potato pancakes: {kind: dish, commonness: 2, serving: 150, units: {pancake: 50}, aliases: [latkes, draniki], appearance: crisp lacy fried potato rounds,
  recipe: {Raw potato: 165, Raw egg: 22, Flour: 12, Onion: 18, Vegetable oil: 17}, cookedWeight: 150, servedWith: [Sour cream, Applesauce]}
Olivier salad: {kind: dish, commonness: 2, serving: 180, units: {cup: 200}, aliases: [russian salad, оливье], appearance: 'finely diced potato, peas and ham in mayonnaise',
  recipe: {Boiled potatoes: 58, Ham: 28, Boiled egg: 25, Peas: 18, Cooked carrots: 15, Pickles: 12, Mayonnaise: 24}, cookedWeight: 180}
Syrniki: {kind: dish, commonness: 1, serving: 150, units: {piece: 50}, aliases: [cottage cheese pancakes, сырники], appearance: small thick golden curd pancakes,
  recipe: {Ricotta: 115, Flour: 20, Raw egg: 16, Sugar: 10, Vegetable oil: 7}, cookedWeight: 150, servedWith: [Sour cream]}
Meat patties: {kind: dish, commonness: 2, serving: 160, units: {patty: 80}, aliases: [kotleti, frikadeller, rissoles, котлеты], appearance: oval pan-fried meat patties,
  recipe: {Raw ground pork: 70, Raw ground beef: 70, White bread: 20, Raw egg: 12, Onion: 18, Vegetable oil: 6}, cookedWeight: 160, servedWith: [Mashed potatoes]}
Swedish meatballs: {kind: dish, commonness: 2, serving: 200, units: {meatball: 25}, aliases: [kottbullar], appearance: small meatballs in creamy brown gravy,
  recipe: {Meatballs: 130, Gravy: 50, Heavy cream: 20}, cookedWeight: 200, servedWith: [Mashed potatoes]}
Moussaka: {kind: dish, commonness: 2, serving: 320, units: {piece: 320, whole: 1920}, appearance: layered eggplant and meat under browned béchamel,
  recipe: {Raw eggplant: 130, Raw ground lamb: 75, White sauce: 80, Canned tomatoes: 55, Olive oil: 11, Parmesan: 8, Raw egg: 10}, cookedWeight: 320, servedWith: [Greek salad]}
Souvlaki: {kind: dish, commonness: 2, serving: 160, units: {skewer: 80}, aliases: [pork skewers], appearance: grilled cubes of pork on wooden skewers,
  recipe: {Raw pork shoulder: 200, Olive oil: 5, Lemon juice: 6}, cookedWeight: 160, servedWith: [Pita, Tzatziki]}
Gyro: {kind: dish, commonness: 3, serving: 300, units: {wrap: 300}, aliases: [gyros], appearance: 'pita wrapped around shaved meat, tomato and tzatziki',
  recipe: {Pita: 85, Doner meat: 110, Tzatziki: 45, Tomato: 40, Onion: 20}, cookedWeight: 300, servedWith: [French fries]}
Spanakopita: {kind: dish, commonness: 2, serving: 130, units: {piece: 130}, aliases: [spinach pie], appearance: flaky filo with spinach and feta filling,
  recipe: {Filo pastry: 35, Spinach: 80, Feta: 28, Raw egg: 12, Olive oil: 11}, cookedWeight: 130}
Khachapuri: {kind: dish, commonness: 1, serving: 320, units: {piece: 320}, appearance: boat-shaped bread with cheese and an egg,
  recipe: {Pizza base: 160, Mozzarella: 75, Feta: 35, Raw egg: 50, Butter: 10}, cookedWeight: 320}
Plov: {kind: dish, commonness: 2, serving: 350, units: {plate: 350}, aliases: [uzbek pilaf, kabuli pulao, плов], appearance: oily rice with lamb and carrot strips,
  recipe: {Uncooked rice: 78, Raw lamb: 90, Carrot: 60, Onion: 28, Vegetable oil: 17}, cookedWeight: 350}
Ćevapi: {kind: dish, commonness: 1, serving: 170, units: {piece: 24}, aliases: [cevapcici], appearance: small skinless grilled sausages,
  recipe: {Raw ground beef: 145, Raw ground lamb: 65, Onion: 10}, cookedWeight: 170, servedWith: [Pita, Onion]}
Cheese soufflé: {kind: dish, commonness: 1, serving: 130, units: {ramekin: 130}, aliases: [souffle], appearance: golden puffed top rising from a ramekin,
  recipe: {White sauce: 60, Raw egg: 55, Swiss cheese: 24}, cookedWeight: 130, servedWith: [Garden salad]}
Tuna tartare: {kind: dish, commonness: 1, serving: 150, units: {portion: 150}, aliases: [salmon tartare], appearance: a round stack of diced raw fish and avocado,
  recipe: {Raw tuna: 100, Avocado: 38, Soy sauce: 7, Sesame oil: 5}, cookedWeight: 150}
Steak frites: {kind: dish, commonness: 2, serving: 350, units: {plate: 350}, aliases: [steak and chips], appearance: null,
  recipe: {Steak: 200, French fries: 150}, cookedWeight: 350, servedWith: [Garden salad]}
