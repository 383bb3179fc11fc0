Bolognese sauce: {kind: item, commonness: 2, serving: 180, units: {cup: 250}, aliases: [meat sauce, ragu], appearance: null,
  recipe: {Raw ground beef: 80, Canned tomatoes: 110, Onion: 20, Carrot: 15, Olive oil: 4}, cookedWeight: 180}
Spaghetti bolognese: {kind: dish, commonness: 5, serving: 400, units: {plate: 400, cup: 250}, aliases: [spag bol, pasta bolognese, spaghetti with meat sauce, tagliatelle al ragu], appearance: long pasta with red-brown meat sauce,
  recipe: {Pasta: 215, Bolognese sauce: 178, Parmesan: 7}, cookedWeight: 400, servedWith: [Garlic bread, Garden salad]}
Pasta with tomato sauce: {kind: dish, commonness: 4, serving: 350, units: {plate: 350, cup: 245}, aliases: [spaghetti marinara, pasta pomodoro, tomato pasta, 토마토 파스타], appearance: pasta coated in plain red sauce with basil,
  recipe: {Pasta: 210, Tomato sauce: 128, Olive oil: 6, Parmesan: 6}, cookedWeight: 350, servedWith: [Garden salad]}
Spaghetti and meatballs: {kind: dish, commonness: 3, serving: 430, units: {plate: 430, cup: 250}, appearance: spaghetti in red sauce topped with meatballs,
  recipe: {Pasta: 200, Meatballs: 105, Tomato sauce: 119, Parmesan: 6}, cookedWeight: 430, servedWith: [Garlic bread]}
Spaghetti carbonara: {kind: dish, commonness: 4, serving: 330, units: {plate: 330, cup: 220}, aliases: [carbonara, pasta carbonara, 까르보나라], appearance: creamy pale yellow spaghetti with bacon and pepper,
  recipe: {Pasta: 225, Bacon: 30, Raw egg: 50, Parmesan: 22, Olive oil: 4}, cookedWeight: 330}
Fettuccine Alfredo: {kind: dish, commonness: 3, serving: 320, units: {plate: 320, cup: 230}, aliases: [alfredo pasta, creamy pasta, pasta with cream sauce], appearance: flat noodles in white cream sauce,
  recipe: {Pasta: 215, Heavy cream: 55, Butter: 12, Parmesan: 22}, cookedWeight: 320}
Chicken Alfredo: {kind: dish, commonness: 3, serving: 400, units: {plate: 400, cup: 230}, appearance: creamy white pasta with sliced chicken,
  recipe: {Fettuccine Alfredo: 305, Chicken breast: 95}, cookedWeight: 400}
Pesto pasta: {kind: dish, commonness: 3, serving: 280, units: {plate: 280, cup: 200}, aliases: [pasta with pesto], appearance: pasta coated in green sauce,
  recipe: {Pasta: 232, Pesto: 40, Parmesan: 8}, cookedWeight: 280}
Penne arrabbiata: {kind: dish, commonness: 2, serving: 340, units: {plate: 340, cup: 230}, aliases: [arrabbiata], appearance: pasta tubes in spicy red sauce,
  recipe: {Pasta: 215, Canned tomatoes: 135, Olive oil: 12, Garlic: 4, Chili pepper: 3}, cookedWeight: 340}
Penne alla vodka: {kind: dish, commonness: 2, serving: 350, units: {plate: 350, cup: 240}, aliases: [rose pasta], appearance: pasta tubes in creamy orange-pink sauce,
  recipe: {Pasta: 210, Tomato sauce: 95, Heavy cream: 37, Parmesan: 8}, cookedWeight: 350}
Spaghetti aglio e olio: {kind: dish, commonness: 2, serving: 260, units: {plate: 260}, aliases: [garlic pasta, aglio e olio], appearance: glossy plain spaghetti with garlic and parsley,
  recipe: {Pasta: 228, Olive oil: 22, Garlic: 8, Parsley: 2}, cookedWeight: 260}
Cacio e pepe: {kind: dish, commonness: 2, serving: 280, units: {plate: 280}, aliases: [buttered pasta], appearance: pale cheesy spaghetti with black pepper,
  recipe: {Pasta: 225, Parmesan: 35, Butter: 10, Black pepper: 1}, cookedWeight: 280}
Seafood pasta: {kind: dish, commonness: 3, serving: 380, units: {plate: 380}, aliases: [shrimp pasta, prawn linguine, frutti di mare], appearance: long pasta with shrimp and mussels,
  recipe: {Pasta: 210, Shrimp: 60, Mussels: 25, Canned tomatoes: 75, Olive oil: 13}, cookedWeight: 380}
Spaghetti with clams: {kind: dish, commonness: 2, serving: 320, units: {plate: 320}, aliases: [vongole, spaghetti alle vongole], appearance: spaghetti with open clam shells,
  recipe: {Pasta: 220, Clams: 60, Olive oil: 16, White wine: 20, Garlic: 4}, cookedWeight: 320}
Pasta primavera: {kind: dish, commonness: 2, serving: 360, units: {plate: 360}, aliases: [vegetable pasta], appearance: pasta tossed with colourful vegetables,
  recipe: {Pasta: 200, Broccoli: 45, Zucchini: 45, Cherry tomatoes: 48, Olive oil: 13, Parmesan: 9}, cookedWeight: 360}
Mushroom pasta: {kind: dish, commonness: 2, serving: 340, units: {plate: 340}, appearance: ribbon pasta with mushrooms in cream,
  recipe: {Pasta: 210, Mushrooms: 80, Heavy cream: 40, Parmesan: 10}, cookedWeight: 340}
Lasagna: {kind: dish, commonness: 4, serving: 320, units: {piece: 320, whole: 1920}, aliases: [lasagne, beef lasagna, 라자냐], appearance: 'a square of layered pasta, meat sauce and browned cheese',
  recipe: {Pasta: 90, Bolognese sauce: 140, White sauce: 70, Mozzarella: 30, Parmesan: 7}, cookedWeight: 320, servedWith: [Garden salad, Garlic bread]}
Vegetable lasagna: {kind: dish, commonness: 2, serving: 320, units: {piece: 320, whole: 1920}, aliases: [vegetable lasagne, spinach lasagna], appearance: 'layered pasta with spinach, vegetables and cheese',
  recipe: {Pasta: 90, Roasted vegetables: 80, Tomato sauce: 70, White sauce: 65, Mozzarella: 30}, cookedWeight: 320, servedWith: [Garden salad]}
Baked ziti: {kind: dish, commonness: 2, serving: 320, units: {cup: 230, whole: 1920}, aliases: [pasta bake], appearance: pasta tubes baked under melted cheese,
  recipe: {Pasta: 160, Tomato sauce: 105, Ricotta: 30, Mozzarella: 38}, cookedWeight: 320}
Ravioli: {kind: dish, commonness: 3, serving: 280, units: {plate: 280, piece: 22}, appearance: square filled pasta pillows in sauce,
  recipe: {Pasta: 125, Ricotta: 60, Raw egg: 8, Parmesan: 10, Tomato sauce: 75, Olive oil: 4}, cookedWeight: 280}
Tortellini: {kind: dish, commonness: 2, serving: 250, units: {plate: 250, cup: 160}, appearance: small ring-shaped filled pasta,
  usda: 'Tortellini, cheese-filled, no sauce', contains: [dairy, egg, gluten]}
Cannelloni: {kind: dish, commonness: 1, serving: 300, units: {piece: 100}, aliases: [manicotti, stuffed shells], appearance: large filled pasta tubes baked in sauce,
  recipe: {Pasta: 90, Ricotta: 80, Spinach: 40, Tomato sauce: 85, Mozzarella: 25}, cookedWeight: 300}
Gnocchi: {kind: dish, commonness: 3, serving: 280, units: {plate: 280, cup: 190}, aliases: [potato gnocchi], appearance: small ridged potato dumplings in sauce,
  recipe: {Boiled potatoes: 145, Flour: 48, Raw egg: 14, Tomato sauce: 55, Butter: 9, Parmesan: 8}, cookedWeight: 280}
Risotto: {kind: dish, commonness: 3, serving: 320, units: {plate: 320, cup: 230}, aliases: [리조또], appearance: creamy spread of short-grain rice,
  recipe: {Uncooked rice: 75, Chicken stock: 230, Butter: 14, Parmesan: 16, Onion: 20}, cookedWeight: 320}
Mushroom risotto: {kind: dish, commonness: 3, serving: 350, units: {plate: 350, cup: 230}, appearance: creamy beige rice with mushrooms,
  recipe: {Risotto: 290, Mushrooms: 60}, cookedWeight: 350}
Seafood risotto: {kind: dish, commonness: 1, serving: 370, units: {plate: 370}, appearance: creamy rice with shrimp and mussels,
  recipe: {Risotto: 285, Shrimp: 55, Mussels: 30}, cookedWeight: 370}
Arancini: {kind: dish, commonness: 1, serving: 150, units: {ball: 75}, aliases: [rice balls], appearance: round breaded fried rice balls,
  recipe: {Risotto: 110, Mozzarella: 16, Breadcrumbs: 15, Raw egg: 6, Vegetable oil: 10}, cookedWeight: 150}
Chicken parmesan: {kind: dish, commonness: 3, serving: 250, units: {piece: 250}, aliases: [chicken parmigiana, chicken parm], appearance: breaded cutlet under red sauce and melted cheese,
  recipe: {Chicken schnitzel: 160, Tomato sauce: 55, Mozzarella: 35}, cookedWeight: 250, servedWith: [Pasta]}
Eggplant parmesan: {kind: dish, commonness: 2, serving: 260, units: {piece: 260}, aliases: [aubergine parmigiana, melanzane], appearance: 'baked layers of eggplant, red sauce and cheese',
  recipe: {Raw eggplant: 170, Tomato sauce: 80, Mozzarella: 35, Breadcrumbs: 15, Olive oil: 15, Parmesan: 8}, cookedWeight: 260}
Chicken piccata: {kind: dish, commonness: 2, serving: 190, units: {plate: 190}, appearance: thin chicken cutlets in lemon and caper sauce,
  recipe: {Raw chicken breast: 180, Flour: 9, Butter: 11, Olive oil: 6, Lemon juice: 15, Chicken stock: 25}, cookedWeight: 190}
Chicken cacciatore: {kind: dish, commonness: 1, serving: 300, units: {plate: 300}, appearance: chicken braised in tomato with peppers,
  recipe: {Raw chicken with skin: 160, Canned tomatoes: 120, Bell pepper: 35, Onion: 25, Olive oil: 6}, cookedWeight: 300}
Osso buco: {kind: dish, commonness: 1, serving: 300, units: {shank: 300}, aliases: [lamb shank], appearance: braised shank on the bone in thick sauce,
  recipe: {Veal: 170, Canned tomatoes: 70, Carrot: 30, Onion: 25, Olive oil: 9, Flour: 5}, cookedWeight: 300}
Bruschetta: {kind: dish, commonness: 3, serving: 110, units: {piece: 55}, appearance: toasted bread topped with diced tomato and basil,
  recipe: {Baguette: 46, Tomato: 56, Olive oil: 7, Basil: 1}, cookedWeight: 110}
Beef carpaccio: {kind: dish, commonness: 1, serving: 120, units: {plate: 120}, aliases: [carpaccio], appearance: paper-thin raw beef with arugula and parmesan,
  recipe: {Raw beef: 80, Arugula: 16, Parmesan: 12, Olive oil: 12}, cookedWeight: 120}
