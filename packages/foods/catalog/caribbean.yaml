Jerk chicken: {kind: dish, commonness: 3, serving: 200, units: {piece: 100}, appearance: blackened spice-crusted chicken pieces,
  recipe: {Roast chicken: 184, Scallion: 6, Soy sauce: 5, Brown sugar: 3, Curry powder: 2}, cookedWeight: 200, servedWith: [Rice and peas, Fried plantain]}
Rice and peas: {kind: dish, commonness: 2, serving: 230, units: {portion: 230, cup: 185}, appearance: brownish rice with red kidney beans,
  recipe: {Uncooked rice: 56, Kidney beans: 45, Coconut milk: 32}, cookedWeight: 230}
Curry goat: {kind: dish, commonness: 2, serving: 270, units: {bowl: 270}, appearance: bone-in goat in green-brown curry,
  recipe: {Goat meat: 135, Curry base: 75, Raw potato: 40, Vegetable oil: 3}, cookedWeight: 270, servedWith: [Rice and peas]}
Oxtail stew: {kind: dish, commonness: 2, serving: 290, units: {bowl: 290}, appearance: round oxtail pieces in dark gravy with butter beans,
  recipe: {Oxtail: 140, Butter beans: 42, Carrot: 25, Onion: 25, Gravy: 60}, cookedWeight: 290, servedWith: [Rice and peas]}
Brown stew chicken: {kind: dish, commonness: 2, serving: 270, units: {portion: 270}, aliases: [pollo guisado], appearance: chicken pieces in dark brown gravy,
  recipe: {Raw chicken with skin: 170, Bell pepper: 28, Carrot: 25, Onion: 28, Ketchup: 12, Brown sugar: 5, Soy sauce: 6, Vegetable oil: 6}, cookedWeight: 270, servedWith: [Rice and peas]}
Ackee and saltfish: {kind: dish, commonness: 1, serving: 220, units: {plate: 220}, appearance: soft yellow ackee with flaked fish and peppers,
  recipe: {Avocado: 100, Cod: 75, Tomato: 22, Onion: 20, Vegetable oil: 9}, cookedWeight: 220, servedWith: [Johnny cakes]}
Jamaican patty: {kind: dish, commonness: 2, serving: 140, units: {patty: 140}, aliases: [jamaican beef patty], appearance: flaky yellow half-moon pastry,
  recipe: {Shortcrust pastry: 60, Raw ground beef: 66, Onion: 14, Breadcrumbs: 6, Curry powder: 2}, cookedWeight: 140}
Doubles: {kind: dish, commonness: 1, serving: 170, units: {piece: 170}, appearance: two soft fried flatbreads with curried chickpeas,
  recipe: {Flour: 42, Vegetable oil: 10, Chana masala: 95}, cookedWeight: 170}
Chicken roti: {kind: dish, commonness: 1, serving: 400, units: {wrap: 400}, aliases: [curry roti], appearance: soft flatbread folded around curry,
  recipe: {Paratha: 130, Chicken curry: 195, Potato curry: 75}, cookedWeight: 400}
Callaloo: {kind: dish, commonness: 1, serving: 150, units: {portion: 150}, appearance: stewed chopped dark greens,
  recipe: {Spinach: 135, Okra: 20, Coconut milk: 26, Onion: 15}, cookedWeight: 150}
Johnny cakes: {kind: item, commonness: 1, serving: 110, units: {piece: 55}, aliases: [festival, fried bakes], appearance: round golden fried dough,
  recipe: {Flour: 66, Sugar: 5, Vegetable oil: 12}, cookedWeight: 110}
Ropa vieja: {kind: dish, commonness: 1, serving: 240, units: {portion: 240}, appearance: shredded beef with peppers in tomato sauce,
  recipe: {Raw beef: 180, Canned tomatoes: 70, Bell pepper: 42, Onion: 32, Olive oil: 8}, cookedWeight: 240, servedWith: [White rice, Black beans]}
Tostones: {kind: item, commonness: 2, serving: 110, units: {piece: 22}, aliases: [patacones], appearance: flat smashed golden plantain discs,
  recipe: {Boiled plantain: 135, Vegetable oil: 14}, cookedWeight: 110}
Mofongo: {kind: dish, commonness: 1, serving: 230, units: {portion: 230}, aliases: [mangu], appearance: a dome of mashed fried plantain,
  recipe: {Tostones: 175, Pork rinds: 14, Garlic: 6, Chicken stock: 35}, cookedWeight: 230}
Conch fritters: {kind: dish, commonness: 1, serving: 120, units: {piece: 24}, aliases: [saltfish fritters, accras], appearance: small round brown fritters,
  recipe: {Cod: 45, Flour: 36, Bell pepper: 12, Raw egg: 10, Vegetable oil: 15}, cookedWeight: 120}
Pelau: {kind: dish, commonness: 1, serving: 360, units: {plate: 360}, appearance: dark caramelised rice with chicken and peas,
  recipe: {Uncooked rice: 66, Raw chicken with skin: 105, Black-eyed peas: 42, Coconut milk: 30, Brown sugar: 8}, cookedWeight: 360}
