Beef tacos: {kind: dish, commonness: 4, serving: 200, units: {taco: 100}, aliases: [tacos, ground beef taco, 타코], appearance: 'folded shells with ground beef, lettuce and cheese',
  recipe: {Taco shell: 32, Ground beef: 82, Cheddar cheese: 24, Lettuce: 28, Salsa: 34}, cookedWeight: 200, servedWith: [Salsa, Guacamole]}
Taco shell: {kind: item, commonness: 1, serving: 13, units: {shell: 13}, aliases: [tostada shell], appearance: null,
  usda: 'Taco shell, corn', contains: []}
Chicken tacos: {kind: dish, commonness: 3, serving: 210, units: {taco: 105}, appearance: soft tortillas with chicken and salsa,
  recipe: {Corn tortilla: 56, Chicken thigh: 90, Pico de gallo: 40, Avocado: 24}, cookedWeight: 210, servedWith: [Lime, Salsa]}
Carne asada tacos: {kind: dish, commonness: 3, serving: 240, units: {taco: 80}, aliases: [street tacos, steak tacos], appearance: 'small corn tortillas with chopped beef, onion and cilantro',
  recipe: {Corn tortilla: 78, Flank steak: 112, Onion: 24, Cilantro: 4, Salsa verde: 18, Vegetable oil: 4}, cookedWeight: 240, servedWith: [Lime]}
Tacos al pastor: {kind: dish, commonness: 3, serving: 250, units: {taco: 83}, aliases: [pork tacos, carnitas tacos], appearance: small tortillas with red pork and pineapple,
  recipe: {Corn tortilla: 78, Carnitas: 115, Pineapple: 28, Onion: 22, Cilantro: 4, Vegetable oil: 3}, cookedWeight: 250, servedWith: [Lime]}
Fish tacos: {kind: dish, commonness: 3, serving: 240, units: {taco: 120}, appearance: 'tortillas with fried fish, cabbage and white sauce',
  recipe: {Corn tortilla: 56, Fried fish: 108, Cabbage: 36, Pico de gallo: 22, Sour cream: 18}, cookedWeight: 240, servedWith: [Lime]}
Shrimp tacos: {kind: dish, commonness: 2, serving: 220, units: {taco: 110}, appearance: 'tortillas with shrimp, slaw and avocado',
  recipe: {Corn tortilla: 56, Grilled shrimp: 88, Red cabbage: 34, Avocado: 26, Sour cream: 16}, cookedWeight: 220, servedWith: [Lime]}
Birria tacos: {kind: dish, commonness: 2, serving: 260, units: {taco: 87}, aliases: [quesabirria], appearance: red-stained crisp tacos with a cup of broth,
  recipe: {Corn tortilla: 78, Pot roast: 105, Mozzarella: 45, Onion: 16, Vegetable oil: 9, Beef stock: 15}, cookedWeight: 260}
Burrito: {kind: dish, commonness: 4, serving: 400, units: {burrito: 400, half: 200}, aliases: [beef burrito, 부리토], appearance: 'large rolled flour tortilla stuffed with rice, beans and meat',
  recipe: {Flour tortilla: 100, Ground beef: 85, White rice: 85, Pinto beans: 62, Cheddar cheese: 28, Salsa: 40}, cookedWeight: 400, servedWith: [Tortilla chips, Salsa]}
Chicken burrito: {kind: dish, commonness: 3, serving: 400, units: {burrito: 400, half: 200}, appearance: 'thick wrap cut to show chicken, rice and beans',
  recipe: {Flour tortilla: 100, Chicken breast: 85, White rice: 80, Black beans: 55, Cheddar cheese: 25, Salsa: 35, Sour cream: 20}, cookedWeight: 400, servedWith: [Tortilla chips]}
Bean burrito: {kind: dish, commonness: 3, serving: 240, units: {burrito: 240}, aliases: [bean and cheese burrito, veggie burrito], appearance: rolled tortilla filled with beans and cheese,
  recipe: {Flour tortilla: 72, Pinto beans: 115, Cheddar cheese: 27, Salsa: 23, Vegetable oil: 3}, cookedWeight: 240}
Burrito bowl: {kind: dish, commonness: 3, serving: 470, units: {bowl: 470}, appearance: 'bowl of rice, black beans, chicken, corn and guacamole',
  recipe: {White rice: 135, Chicken breast: 100, Black beans: 80, Corn: 32, Pico de gallo: 45, Guacamole: 38, Cheddar cheese: 20, Romaine lettuce: 20}, cookedWeight: 470}
Chimichanga: {kind: dish, commonness: 1, serving: 300, units: {piece: 300}, appearance: deep-fried golden burrito,
  recipe: {Flour tortilla: 90, Shredded chicken: 90, Refried beans: 60, Cheddar cheese: 28, Salsa: 25, Vegetable oil: 13}, cookedWeight: 300, servedWith: [Sour cream]}
Cheese quesadilla: {kind: dish, commonness: 3, serving: 140, units: {quesadilla: 140, wedge: 35}, aliases: [quesadilla], appearance: toasted tortilla wedges with melted cheese,
  recipe: {Flour tortilla: 72, Cheddar cheese: 35, Mozzarella: 32, Vegetable oil: 3}, cookedWeight: 140, servedWith: [Salsa, Sour cream]}
Chicken quesadilla: {kind: dish, commonness: 3, serving: 210, units: {quesadilla: 210, wedge: 52}, appearance: toasted tortilla wedges with chicken and cheese,
  recipe: {Cheese quesadilla: 138, Chicken breast: 72}, cookedWeight: 210, servedWith: [Salsa, Guacamole]}
Enchiladas: {kind: dish, commonness: 3, serving: 300, units: {enchilada: 150}, aliases: [chicken enchiladas], appearance: rolled tortillas baked under red sauce and cheese,
  recipe: {Corn tortilla: 62, Shredded chicken: 85, Salsa: 110, Cheddar cheese: 42, Vegetable oil: 7}, cookedWeight: 300, servedWith: [Mexican rice, Refried beans]}
Chicken fajitas: {kind: dish, commonness: 3, serving: 330, units: {portion: 330, fajita: 165}, aliases: [fajitas], appearance: 'strips of chicken, peppers and onion on a skillet',
  recipe: {Chicken breast: 115, Bell pepper: 80, Onion: 55, Flour tortilla: 90, Vegetable oil: 9}, cookedWeight: 330, servedWith: [Guacamole, Sour cream]}
Steak fajitas: {kind: dish, commonness: 2, serving: 330, units: {portion: 330, fajita: 165}, aliases: [beef fajitas], appearance: 'strips of beef, peppers and onion on a skillet',
  recipe: {Flank steak: 115, Bell pepper: 80, Onion: 55, Flour tortilla: 90, Vegetable oil: 9}, cookedWeight: 330, servedWith: [Guacamole]}
Nachos: {kind: dish, commonness: 3, serving: 250, units: {plate: 250}, aliases: [loaded nachos], appearance: tortilla chips under melted cheese and jalapeños,
  recipe: {Tortilla chips: 85, Cheddar cheese: 52, Pinto beans: 42, Salsa: 36, Sour cream: 25, Jalapeño: 10}, cookedWeight: 250, servedWith: [Guacamole]}
Tostada: {kind: dish, commonness: 2, serving: 140, units: {tostada: 140}, appearance: 'flat crisp tortilla piled with beans, lettuce and cheese',
  recipe: {Taco shell: 16, Refried beans: 42, Shredded chicken: 36, Lettuce: 18, Queso fresco: 12, Salsa: 16}, cookedWeight: 140}
Taquitos: {kind: dish, commonness: 2, serving: 150, units: {piece: 50}, aliases: [flautas], appearance: thin crisp rolled fried tortillas,
  recipe: {Corn tortilla: 72, Shredded chicken: 70, Cheddar cheese: 12, Vegetable oil: 12}, cookedWeight: 150, servedWith: [Guacamole]}
Tamales: {kind: dish, commonness: 2, serving: 220, units: {tamale: 110}, aliases: [tamal], appearance: steamed corn dough in husks,
  recipe: {Masa harina: 54, Lard: 13, Carnitas: 42, Salsa: 30, Chicken stock: 85}, cookedWeight: 220}
Sopes: {kind: dish, commonness: 1, serving: 130, units: {piece: 130}, aliases: [gorditas], appearance: thick corn cakes topped with beans and crumbled cheese,
  recipe: {Masa harina: 32, Refried beans: 32, Carnitas: 22, Queso fresco: 11, Lettuce: 10, Vegetable oil: 6}, cookedWeight: 130}
Chilaquiles: {kind: dish, commonness: 2, serving: 290, units: {plate: 290}, appearance: tortilla chips soaked in salsa with cream and cheese,
  recipe: {Tortilla chips: 72, Salsa verde: 125, Fried egg: 46, Queso fresco: 24, Sour cream: 23}, cookedWeight: 290, servedWith: [Refried beans]}
Huevos rancheros: {kind: dish, commonness: 2, serving: 330, units: {plate: 330}, appearance: fried eggs on tortillas with red salsa and beans,
  recipe: {Fried egg: 92, Corn tortilla: 52, Salsa: 115, Pinto beans: 60, Queso fresco: 10, Vegetable oil: 3}, cookedWeight: 330}
Chiles rellenos: {kind: dish, commonness: 1, serving: 200, units: {piece: 200}, appearance: battered stuffed green chili in red sauce,
  recipe: {Green pepper: 75, Mozzarella: 45, Raw egg: 32, Flour: 6, Vegetable oil: 14, Salsa: 45}, cookedWeight: 200, servedWith: [Mexican rice]}
Chicken mole: {kind: dish, commonness: 1, serving: 260, units: {portion: 260}, aliases: [mole poblano], appearance: chicken under very dark sauce with sesame seeds,
  recipe: {Shredded chicken: 135, Canned tomatoes: 40, Almonds: 11, Dark chocolate: 9, Raisins: 7, Paprika: 7, Vegetable oil: 8, Chicken stock: 55, Breadcrumbs: 4}, cookedWeight: 260, servedWith: [Mexican rice]}
Carnitas: {kind: dish, commonness: 2, serving: 130, units: {cup: 135}, aliases: [pernil], appearance: browned shreds of slow-cooked pork,
  usda: 'Pork, carnitas', contains: [meat, pork], servedWith: [Corn tortilla]}
Carne asada: {kind: dish, commonness: 2, serving: 180, units: {portion: 180}, aliases: [churrasco, picanha, asado], appearance: charred sliced grilled beef,
  recipe: {Flank steak: 90, Steak: 86, Vegetable oil: 4}, cookedWeight: 180, servedWith: [White rice, Black beans]}
Pozole: {kind: dish, commonness: 2, serving: 450, units: {bowl: 450}, aliases: [posole], appearance: 'red broth with hominy, pork and radish',
  recipe: {Raw pork shoulder: 85, Hominy: 110, Chicken stock: 215, Cabbage: 26, Radish: 12, Paprika: 5}, cookedWeight: 450, servedWith: [Lime]}
Tortilla soup: {kind: dish, commonness: 2, serving: 360, units: {bowl: 360}, appearance: red broth with tortilla strips and avocado,
  recipe: {Chicken stock: 180, Shredded chicken: 48, Canned tomatoes: 62, Tortilla chips: 22, Avocado: 22, Queso fresco: 12, Onion: 14, Vegetable oil: 2}, cookedWeight: 360}
Menudo: {kind: dish, commonness: 1, serving: 420, units: {bowl: 420}, aliases: [mondongo, tripe soup], appearance: red broth with pieces of tripe,
  recipe: {Tripe: 125, Hominy: 60, Beef stock: 220, Onion: 12, Paprika: 4}, cookedWeight: 420}
Taco salad: {kind: dish, commonness: 2, serving: 370, units: {bowl: 370}, appearance: 'lettuce, beef and cheese in a fried tortilla bowl',
  recipe: {Lettuce: 105, Ground beef: 80, Tortilla chips: 36, Kidney beans: 42, Cheddar cheese: 26, Salsa: 55, Sour cream: 26}, cookedWeight: 370}
Mexican rice: {kind: dish, commonness: 3, serving: 160, units: {cup: 170}, aliases: [spanish rice, arroz rojo], appearance: orange-red fluffy rice,
  recipe: {Uncooked rice: 48, Canned tomatoes: 32, Onion: 12, Vegetable oil: 6, Chicken stock: 70}, cookedWeight: 160, servedWith: [Refried beans]}
Elote: {kind: dish, commonness: 2, serving: 135, units: {ear: 135}, aliases: [mexican street corn], appearance: corn on the cob coated in white cheese and chili,
  recipe: {Corn: 105, Mayonnaise: 14, Queso fresco: 15, Chili powder: 1}, cookedWeight: 135}
Rice and beans: {kind: dish, commonness: 3, serving: 280, units: {plate: 280, cup: 185}, aliases: [gallo pinto, moros y cristianos, arroz con gandules], appearance: rice mixed with dark beans,
  recipe: {White rice: 165, Black beans: 95, Onion: 14, Vegetable oil: 7}, cookedWeight: 280, servedWith: [Fried plantain]}
Arroz con pollo: {kind: dish, commonness: 2, serving: 380, units: {plate: 380}, appearance: 'yellow rice with chicken, peas and peppers',
  recipe: {Uncooked rice: 68, Raw chicken with skin: 120, Peas: 20, Bell pepper: 25, Canned tomatoes: 30, Vegetable oil: 8}, cookedWeight: 380}
Empanadas: {kind: dish, commonness: 3, serving: 180, units: {empanada: 90}, aliases: [beef empanada, saltena, pastel], appearance: golden half-moon pastries with crimped edges,
  recipe: {Flour: 58, Butter: 19, Raw ground beef: 70, Onion: 28, Raw egg: 12}, cookedWeight: 180}
Arepa: {kind: item, commonness: 2, serving: 110, units: {arepa: 110}, appearance: thick round griddled corn cake,
  recipe: {Masa harina: 52, Vegetable oil: 4}, cookedWeight: 110}
Stuffed arepa: {kind: dish, commonness: 1, serving: 220, units: {arepa: 220}, aliases: [reina pepiada], appearance: split corn cake stuffed with chicken and avocado,
  recipe: {Arepa: 110, Shredded chicken: 62, Avocado: 38, Mayonnaise: 10}, cookedWeight: 220}
Pupusas: {kind: dish, commonness: 2, serving: 220, units: {pupusa: 110}, appearance: thick griddled corn cakes with slaw,
  recipe: {Masa harina: 76, Mozzarella: 45, Refried beans: 48, Vegetable oil: 6}, cookedWeight: 220, servedWith: [Cabbage]}
Ceviche: {kind: dish, commonness: 2, serving: 220, units: {portion: 220}, appearance: cubes of white fish with red onion and lime,
  recipe: {Raw white fish: 145, Onion: 32, Lemon juice: 34, Chili pepper: 5, Cilantro: 4}, cookedWeight: 220, servedWith: [Sweet potato, Corn]}
Lomo saltado: {kind: dish, commonness: 1, serving: 340, units: {plate: 340}, appearance: 'stir-fried beef, tomato and onion with fries',
  recipe: {Raw beef: 150, French fries: 90, Onion: 58, Tomato: 58, Soy sauce: 13, Vegetable oil: 11}, cookedWeight: 340, servedWith: [White rice]}
Ají de gallina: {kind: dish, commonness: 1, serving: 270, units: {portion: 270}, appearance: shredded chicken in creamy yellow sauce,
  recipe: {Shredded chicken: 110, Evaporated milk: 48, White bread: 22, Onion: 32, Walnuts: 8, Vegetable oil: 8, Chicken stock: 50}, cookedWeight: 270, servedWith: [White rice]}
Feijoada: {kind: dish, commonness: 2, serving: 330, units: {bowl: 330}, appearance: black bean stew with sausage and pork,
  recipe: {Black beans: 175, Raw pork shoulder: 58, Kielbasa: 42, Bacon: 9, Onion: 20}, cookedWeight: 330, servedWith: [White rice, Collard greens]}
Moqueca: {kind: dish, commonness: 1, serving: 340, units: {bowl: 340}, appearance: fish and peppers in orange coconut broth,
  recipe: {Raw white fish: 160, Coconut milk: 72, Tomato: 52, Bell pepper: 38, Onion: 28, Palm oil: 8}, cookedWeight: 340, servedWith: [White rice]}
Pão de queijo: {kind: item, commonness: 2, serving: 75, units: {piece: 25}, aliases: [cheese bread, pandebono], appearance: small round pale golden cheese puffs,
  recipe: {Tapioca starch: 32, Parmesan: 15, Milk: 18, Raw egg: 11, Vegetable oil: 8}, cookedWeight: 75}
Coxinha: {kind: dish, commonness: 1, serving: 90, units: {piece: 90}, appearance: teardrop-shaped breaded croquette,
  recipe: {Flour: 24, Shredded chicken: 28, Cream cheese: 7, Breadcrumbs: 7, Vegetable oil: 8, Raw egg: 4}, cookedWeight: 90}
Farofa: {kind: item, commonness: 1, serving: 40, units: {tbsp: 10}, appearance: sandy golden toasted cassava flour,
  recipe: {Tapioca starch: 30, Butter: 6, Onion: 7}, cookedWeight: 40}
Choripán: {kind: dish, commonness: 1, serving: 200, units: {sandwich: 200}, appearance: grilled split sausage in crusty bread with green sauce,
  recipe: {Baguette: 85, Italian sausage: 98, Chimichurri: 17}, cookedWeight: 200}
Picadillo: {kind: dish, commonness: 1, serving: 220, units: {portion: 220}, appearance: ground beef with diced potato and olives,
  recipe: {Raw ground beef: 130, Canned tomatoes: 55, Raw potato: 38, Onion: 25, Green olives: 10, Vegetable oil: 3}, cookedWeight: 220, servedWith: [White rice]}
Sancocho: {kind: dish, commonness: 2, serving: 500, units: {bowl: 500}, aliases: [caldo de res, ajiaco, cazuela], appearance: 'broth with large pieces of meat, corn and root vegetables',
  recipe: {Raw chicken with skin: 90, Cassava: 55, Boiled plantain: 45, Raw potato: 50, Corn: 35, Chicken stock: 230}, cookedWeight: 500, servedWith: [White rice, Avocado]}
Yuca fries: {kind: item, commonness: 1, serving: 140, units: {portion: 140}, aliases: [fried cassava], appearance: thick pale golden fried cassava sticks,
  recipe: {Cassava: 140, Vegetable oil: 11}, cookedWeight: 140}
Pork rinds: {kind: item, commonness: 1, serving: 28, units: {bag: 28}, aliases: [chicharrones, pork scratchings], appearance: puffy curled golden crisps,
  usda: Pork skin rinds, contains: [meat, pork]}
Churros: {kind: dish, commonness: 3, serving: 90, units: {churro: 30}, aliases: [츄러스], appearance: ridged fried sticks coated in cinnamon sugar,
  recipe: {Flour: 36, Butter: 6, Vegetable oil: 16, Sugar: 13}, cookedWeight: 90, servedWith: [Hot chocolate]}
Tres leches cake: {kind: dish, commonness: 1, serving: 130, units: {slice: 130}, appearance: milk-soaked white cake with cream on top,
  recipe: {Sponge cake: 55, Condensed milk: 26, Evaporated milk: 27, Heavy cream: 22}, cookedWeight: 130}
Concha: {kind: item, commonness: 2, serving: 75, units: {piece: 75}, aliases: [pan dulce], appearance: round sweet bun with a shell-patterned sugar top,
  usda: 'Pan Dulce, with sugar topping', contains: [dairy, egg, gluten]}
Alfajor: {kind: item, commonness: 1, serving: 50, units: {piece: 50}, appearance: two pale cookies with caramel between,
  recipe: {Shortbread: 30, Caramel sauce: 18, Desiccated coconut: 1, Egg yolk: 1}, cookedWeight: 50}
Brigadeiro: {kind: item, commonness: 1, serving: 40, units: {piece: 20}, appearance: chocolate balls covered in sprinkles,
  recipe: {Condensed milk: 38, Cocoa powder: 2, Butter: 2, Milk chocolate: 5}, cookedWeight: 40}
Horchata: {kind: drink, commonness: 2, serving: 330, units: {glass: 330}, appearance: milky white iced drink with cinnamon,
  usda: 'Horchata, made with milk', contains: [dairy]}
Agua fresca: {kind: drink, commonness: 1, serving: 330, units: {glass: 330}, aliases: [hibiscus drink, agua de jamaica, sorrel drink, zobo], appearance: deep red iced drink,
  recipe: {Herbal tea: 305, Sugar: 25}, cookedWeight: 330}
