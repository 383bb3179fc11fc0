Jollof rice: {kind: dish, commonness: 3, serving: 300, units: {plate: 300, cup: 180}, aliases: [jollof], appearance: orange-red spiced rice,
  recipe: {Uncooked rice: 84, Canned tomatoes: 65, Bell pepper: 25, Onion: 25, Tomato paste: 10, Vegetable oil: 14, Chicken stock: 80}, cookedWeight: 300, servedWith: [Fried plantain, Roast chicken]}
Waakye: {kind: dish, commonness: 1, serving: 300, units: {plate: 300}, appearance: reddish-brown rice and beans,
  recipe: {White rice: 195, Black-eyed peas: 102, Vegetable oil: 3}, cookedWeight: 300, servedWith: [Boiled egg]}
Thieboudienne: {kind: dish, commonness: 1, serving: 450, units: {plate: 450}, aliases: [ceebu jen], appearance: red rice with fish and large vegetable pieces,
  recipe: {Jollof rice: 260, White fish: 95, Cooked cabbage: 35, Cooked carrots: 30, Cassava: 30}, cookedWeight: 450}
Fufu: {kind: item, commonness: 3, serving: 250, units: {ball: 250}, aliases: [pounded yam, eba, amala], appearance: a smooth pale dough-like ball,
  recipe: {Cassava: 110, Yam: 110}, cookedWeight: 250, servedWith: [Egusi soup]}
Ugali: {kind: item, commonness: 3, serving: 250, units: {portion: 250}, aliases: [sadza, pap, nshima, posho, banku], appearance: a firm white mound of maize meal,
  recipe: {Cornmeal: 78}, cookedWeight: 250, servedWith: [Sukuma wiki]}
Egusi soup: {kind: dish, commonness: 2, serving: 260, units: {bowl: 260}, appearance: thick yellow curdled stew with greens and meat,
  recipe: {Pumpkin seeds: 40, Raw beef: 65, Spinach: 48, Palm oil: 17, Canned tomatoes: 32, Onion: 18, Anchovies: 5}, cookedWeight: 260, servedWith: [Fufu]}
Okra soup: {kind: dish, commonness: 1, serving: 280, units: {bowl: 280}, aliases: [ogbono soup], appearance: viscous green soup with fish and meat,
  recipe: {Okra: 110, Raw beef: 48, Mackerel: 28, Palm oil: 13, Spinach: 24}, cookedWeight: 280, servedWith: [Fufu]}
Groundnut stew: {kind: dish, commonness: 2, serving: 320, units: {bowl: 320}, aliases: [peanut stew, maafe, groundnut soup], appearance: chicken in thick orange-brown peanut sauce,
  recipe: {Raw chicken thigh: 115, Peanut butter: 36, Canned tomatoes: 65, Sweet potato: 42, Onion: 28, Vegetable oil: 5}, cookedWeight: 320, servedWith: [White rice]}
Pepper soup: {kind: dish, commonness: 1, serving: 350, units: {bowl: 350}, aliases: [light soup], appearance: thin dark spicy broth with goat meat,
  recipe: {Goat meat: 100, Beef stock: 225, Onion: 18, Chili pepper: 7}, cookedWeight: 350}
Nigerian stew: {kind: dish, commonness: 2, serving: 240, units: {bowl: 240}, aliases: [obe ata, red stew], appearance: chicken in oily bright red pepper sauce,
  recipe: {Raw chicken with skin: 115, Canned tomatoes: 90, Bell pepper: 48, Onion: 26, Vegetable oil: 16}, cookedWeight: 240, servedWith: [White rice]}
Efo riro: {kind: dish, commonness: 1, serving: 220, units: {bowl: 220}, aliases: [kontomire stew, ndole], appearance: dark leafy greens stewed in red oil,
  recipe: {Spinach: 140, Raw beef: 52, Bell pepper: 38, Palm oil: 16, Anchovies: 6}, cookedWeight: 220, servedWith: [Fufu]}
Suya: {kind: dish, commonness: 2, serving: 130, units: {skewer: 65}, appearance: thin spice-crusted beef skewers with raw onion,
  recipe: {Raw beef: 170, Peanuts: 12, Vegetable oil: 6, Chili powder: 3}, cookedWeight: 130, servedWith: [Onion]}
Moi moi: {kind: dish, commonness: 1, serving: 160, units: {piece: 160}, aliases: [moin moin], appearance: smooth orange steamed bean pudding,
  recipe: {Black-eyed peas: 115, Bell pepper: 22, Onion: 12, Vegetable oil: 9, Raw egg: 12}, cookedWeight: 160}
Akara: {kind: dish, commonness: 1, serving: 120, units: {piece: 30}, aliases: [bean fritters, acaraje], appearance: round golden-orange bean fritters,
  recipe: {Black-eyed peas: 120, Onion: 14, Vegetable oil: 17}, cookedWeight: 120}
Red red: {kind: dish, commonness: 1, serving: 250, units: {bowl: 250}, aliases: [ewa agoyin, stewed beans], appearance: black-eyed peas stewed in red palm oil,
  recipe: {Black-eyed peas: 175, Canned tomatoes: 45, Onion: 20, Palm oil: 15}, cookedWeight: 250, servedWith: [Fried plantain]}
Puff-puff: {kind: dish, commonness: 2, serving: 100, units: {piece: 25}, aliases: [mandazi, bofrot, vetkoek, lokma], appearance: round golden fried dough balls,
  recipe: {Flour: 48, Sugar: 13, Vegetable oil: 13}, cookedWeight: 100}
Sukuma wiki: {kind: dish, commonness: 2, serving: 130, units: {portion: 130}, aliases: [gomen], appearance: finely shredded sautéed dark greens,
  recipe: {Kale: 105, Tomato: 26, Onion: 16, Vegetable oil: 7}, cookedWeight: 130, servedWith: [Ugali]}
Nyama choma: {kind: dish, commonness: 1, serving: 180, units: {portion: 180}, aliases: [grilled goat], appearance: charred chunks of roast goat,
  recipe: {Goat meat: 175, Vegetable oil: 5}, cookedWeight: 180, servedWith: [Ugali, Tomato and cucumber salad]}
Githeri: {kind: dish, commonness: 1, serving: 290, units: {bowl: 290}, aliases: [samp and beans], appearance: stewed maize kernels and beans,
  recipe: {Corn: 125, Kidney beans: 115, Curry base: 40}, cookedWeight: 290}
Matoke: {kind: dish, commonness: 1, serving: 280, units: {bowl: 280}, appearance: yellow stewed green bananas,
  recipe: {Boiled plantain: 215, Curry base: 50}, cookedWeight: 280}
Injera: {kind: item, commonness: 2, serving: 160, units: {piece: 160}, appearance: large spongy grey flatbread full of holes,
  usda: 'Injera, Ethiopian bread', contains: [gluten], servedWith: [Doro wat, Misir wat]}
Doro wat: {kind: dish, commonness: 1, serving: 280, units: {bowl: 280}, appearance: dark red chicken stew with a whole egg,
  recipe: {Raw chicken thigh: 120, Onion: 110, Boiled egg: 50, Ghee: 17, Paprika: 8}, cookedWeight: 280, servedWith: [Injera]}
Misir wat: {kind: dish, commonness: 1, serving: 200, units: {bowl: 200}, aliases: [ethiopian lentils], appearance: thick deep red lentil stew,
  recipe: {Dry red lentils: 48, Onion: 42, Vegetable oil: 11, Paprika: 5}, cookedWeight: 200, servedWith: [Injera]}
Shiro: {kind: dish, commonness: 1, serving: 220, units: {bowl: 220}, aliases: [shiro wat], appearance: smooth orange chickpea stew,
  recipe: {Chickpea flour: 40, Onion: 35, Tomato: 28, Vegetable oil: 13, Paprika: 3}, cookedWeight: 220, servedWith: [Injera]}
Tibs: {kind: dish, commonness: 1, serving: 210, units: {portion: 210}, appearance: sautéed beef cubes with onion and green chili,
  recipe: {Raw beef: 190, Onion: 48, Jalapeño: 14, Ghee: 13}, cookedWeight: 210, servedWith: [Injera]}
Chicken tagine: {kind: dish, commonness: 2, serving: 320, units: {portion: 320}, aliases: [tagine], appearance: chicken with olives and lemon in a clay dish,
  recipe: {Raw chicken with skin: 165, Onion: 65, Carrot: 42, Green olives: 22, Olive oil: 8, Curry powder: 3}, cookedWeight: 320, servedWith: [Couscous]}
Lamb tagine: {kind: dish, commonness: 1, serving: 300, units: {portion: 300}, appearance: lamb with prunes and almonds in a clay dish,
  recipe: {Raw lamb: 155, Onion: 60, Prunes: 30, Almonds: 9, Olive oil: 6, Honey: 6}, cookedWeight: 300, servedWith: [Couscous]}
Vegetable couscous: {kind: dish, commonness: 2, serving: 400, units: {plate: 400}, aliases: [moroccan couscous], appearance: a mound of couscous topped with large stewed vegetables,
  recipe: {Couscous: 190, Cooked carrots: 50, Zucchini: 50, Pumpkin: 48, Chickpeas: 40, Olive oil: 11}, cookedWeight: 400}
Harira: {kind: dish, commonness: 1, serving: 330, units: {bowl: 330}, appearance: thick tomato soup with lentils and chickpeas,
  recipe: {Lentils: 50, Chickpeas: 40, Canned tomatoes: 85, Raw lamb: 24, Onion: 22, Flour: 7, Olive oil: 4}, cookedWeight: 330, servedWith: [Dates]}
Bobotie: {kind: dish, commonness: 1, serving: 250, units: {portion: 250}, appearance: curried minced meat baked under yellow custard,
  recipe: {Raw ground beef: 140, Raw egg: 36, Milk: 50, White bread: 16, Onion: 32, Raisins: 11, Curry powder: 3}, cookedWeight: 250, servedWith: [Yellow rice]}
Boerewors: {kind: dish, commonness: 1, serving: 140, units: {portion: 140}, aliases: [merguez], appearance: a long coiled grilled sausage,
  recipe: {Raw ground beef: 115, Raw ground pork: 58, Curry powder: 2}, cookedWeight: 140, servedWith: [Ugali]}
Bunny chow: {kind: dish, commonness: 1, serving: 420, units: {quarter: 420}, appearance: hollowed bread loaf filled with curry,
  recipe: {White bread: 165, Chicken curry: 255}, cookedWeight: 420}
Chakalaka: {kind: dish, commonness: 1, serving: 140, units: {portion: 140}, appearance: 'spicy relish of beans, carrot and peppers',
  recipe: {Baked beans: 55, Carrot: 35, Bell pepper: 25, Curry base: 30}, cookedWeight: 140}
Moroccan mint tea: {kind: drink, commonness: 1, serving: 150, units: {glass: 150}, appearance: amber tea with mint leaves in a small glass,
  recipe: {Green tea: 140, Sugar: 10}, cookedWeight: 150}
