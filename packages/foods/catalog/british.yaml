Fish and chips: {kind: dish, commonness: 3, serving: 400, units: {portion: 400}, appearance: a large battered fish fillet on thick chips,
  recipe: {Fried fish: 180, Thick-cut chips: 220}, cookedWeight: 400, servedWith: [Mushy peas, Tartar sauce]}
Shepherd's pie: {kind: dish, commonness: 3, serving: 350, units: {portion: 350, cup: 240, whole: 1750}, appearance: browned mashed potato over minced meat and peas,
  recipe: {Raw ground lamb: 85, Mashed potatoes: 175, Carrot: 30, Peas: 20, Onion: 25, Gravy: 45}, cookedWeight: 350, servedWith: [Peas]}
Cottage pie: {kind: dish, commonness: 2, serving: 350, units: {portion: 350, cup: 240}, appearance: null,
  recipe: {Raw ground beef: 100, Mashed potatoes: 175, Carrot: 30, Onion: 25, Gravy: 50}, cookedWeight: 350, servedWith: [Peas]}
Meat pie: {kind: dish, commonness: 2, serving: 220, units: {pie: 220}, aliases: [steak pie, steak and ale pie, steak and kidney pie], appearance: small round golden pie with dark meat filling,
  recipe: {Shortcrust pastry: 80, Raw beef: 105, Gravy: 55, Onion: 15}, cookedWeight: 220, servedWith: [Mashed potatoes]}
Sausage roll: {kind: dish, commonness: 3, serving: 100, units: {roll: 100, mini: 30}, appearance: flaky pastry log filled with sausage meat,
  recipe: {Puff pastry: 38, Raw ground pork: 50, Breadcrumbs: 7}, cookedWeight: 100}
Cornish pasty: {kind: dish, commonness: 2, serving: 230, units: {pasty: 230}, aliases: [pasty], appearance: crimped half-moon pastry,
  recipe: {Shortcrust pastry: 90, Raw beef: 55, Raw potato: 60, Rutabaga: 25, Onion: 18}, cookedWeight: 230}
Pork pie: {kind: dish, commonness: 1, serving: 140, units: {pie: 140}, appearance: small tall pie with solid pink filling,
  recipe: {Flour: 38, Lard: 18, Raw ground pork: 75, Gelatin: 1}, cookedWeight: 140}
Scotch egg: {kind: dish, commonness: 1, serving: 115, units: {egg: 115}, appearance: boiled egg inside breaded sausage meat,
  recipe: {Boiled egg: 50, Raw ground pork: 55, Breadcrumbs: 12, Vegetable oil: 5}, cookedWeight: 115}
Toad in the hole: {kind: dish, commonness: 1, serving: 240, units: {portion: 240}, appearance: sausages baked in puffed batter,
  recipe: {Sausage: 114, Yorkshire pudding: 126}, cookedWeight: 240, servedWith: [Gravy]}
Yorkshire pudding: {kind: item, commonness: 2, serving: 35, units: {pudding: 35}, aliases: [popover], appearance: puffed hollow golden cup,
  recipe: {Flour: 11, Raw egg: 12, Milk: 20, Vegetable oil: 2.5}, cookedWeight: 35, servedWith: [Roast beef]}
Cauliflower cheese: {kind: dish, commonness: 2, serving: 200, units: {cup: 220}, appearance: cauliflower baked in browned cheese sauce,
  recipe: {Cauliflower: 125, White sauce: 65, Cheddar cheese: 18}, cookedWeight: 200}
Irish stew: {kind: dish, commonness: 2, serving: 350, units: {bowl: 350, cup: 250}, aliases: [lamb stew, lancashire hotpot], appearance: 'lamb, potato and carrot in thin broth',
  recipe: {Raw lamb: 110, Raw potato: 115, Carrot: 45, Onion: 35, Beef stock: 100}, cookedWeight: 350}
Pigs in blankets: {kind: dish, commonness: 1, serving: 75, units: {piece: 25}, appearance: small sausages wrapped in bacon,
  recipe: {Sausage: 60, Bacon: 15}, cookedWeight: 75}
Bubble and squeak: {kind: dish, commonness: 1, serving: 180, units: {cup: 200}, aliases: [colcannon], appearance: fried mashed potato with green cabbage,
  recipe: {Boiled potatoes: 115, Cooked cabbage: 70, Vegetable oil: 12}, cookedWeight: 180}
Coronation chicken: {kind: dish, commonness: 1, serving: 120, units: {cup: 220}, appearance: chicken in creamy yellow curry mayonnaise,
  recipe: {Shredded chicken: 72, Mayonnaise: 34, Mango chutney: 8, Raisins: 5, Curry powder: 1}, cookedWeight: 120}
Victoria sponge: {kind: dish, commonness: 2, serving: 90, units: {slice: 90, whole: 900}, appearance: two golden sponge layers with jam and cream between,
  recipe: {Pound cake: 66, Jam: 14, Heavy cream: 10}, cookedWeight: 90, servedWith: [Tea with milk]}
