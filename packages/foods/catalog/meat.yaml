Chicken breast: {kind: item, commonness: 5, serving: 140, units: {breast: 172, slice: 25, cup: 140}, aliases: [chicken, grilled chicken, grilled chicken breast, cooked chicken, 닭가슴살], appearance: 'white chicken meat with grill marks, whole or sliced',
  usda: 'Chicken, broilers or fryers, breast, meat only, cooked, roasted', contains: [meat], servedWith: [White rice, Broccoli, Garden salad]}
Chicken thigh: {kind: item, commonness: 4, serving: 110, units: {thigh: 110}, aliases: [grilled chicken thigh], appearance: browned juicy piece of dark chicken meat,
  usda: 'Chicken, broilers or fryers, thigh, meat and skin, cooked, roasted', contains: [meat], servedWith: [White rice, Garden salad]}
Chicken drumstick: {kind: item, commonness: 4, serving: 150, units: {drumstick: 75}, aliases: [chicken leg, drumstick], appearance: roasted chicken leg on the bone,
  usda: 'Chicken, broilers or fryers, drumstick, meat and skin, cooked, roasted', contains: [meat]}
Roast chicken: {kind: item, commonness: 4, serving: 150, units: {quarter: 170, whole: 700, slice: 30}, aliases: [rotisserie chicken, roasted chicken, baked chicken], appearance: chicken with golden-brown roasted skin,
  usda: 'Chicken, broilers or fryers, meat and skin, cooked, roasted', contains: [meat], servedWith: [Roast potatoes, Gravy, Garden salad]}
Shredded chicken: {kind: item, commonness: 3, serving: 100, units: {cup: 140}, aliases: [pulled chicken, poached chicken, boiled chicken], appearance: pale shreds of chicken,
  usda: 'Chicken, broilers or fryers, meat only, stewed', contains: [meat]}
Chicken wings: {kind: item, commonness: 4, serving: 160, units: {wing: 32}, aliases: [wings], appearance: small browned wing pieces,
  usda: 'Chicken, broilers or fryers, wing, meat and skin, cooked, roasted', contains: [meat]}
Roast turkey: {kind: item, commonness: 3, serving: 110, units: {slice: 35}, aliases: [turkey, turkey breast], appearance: thick pale slices of carved turkey,
  usda: 'Turkey, breast, from whole bird, meat only, roasted', contains: [meat], servedWith: [Mashed potatoes, Gravy, Stuffing]}
Deli turkey: {kind: item, commonness: 3, serving: 56, units: {slice: 19}, aliases: [sliced turkey, turkey slices], appearance: thin folded pale slices,
  usda: 'Turkey, prepackaged or deli, luncheon meat', contains: [meat]}
Ground turkey: {kind: item, commonness: 2, serving: 100, units: {cup: 130}, aliases: [turkey mince], appearance: pale cooked meat crumbles,
  usda: 'Ground turkey, cooked', contains: [meat]}
Turkey bacon: {kind: item, commonness: 2, serving: 24, units: {slice: 8}, appearance: flat even reddish strips,
  usda: 'Turkey bacon, cooked', contains: [meat]}
Roast duck: {kind: item, commonness: 2, serving: 130, units: {slice: 20}, aliases: [duck, duck breast], appearance: sliced dark meat with crisp brown skin,
  usda: 'Duck, domesticated, meat and skin, cooked, roasted', contains: [meat]}
Steak: {kind: item, commonness: 4, serving: 200, units: {steak: 200, slice: 25}, aliases: [beef, beef steak, sirloin steak, grilled steak, rump steak, 스테이크, 소고기], appearance: 'seared brown slab of beef, pink when sliced',
  usda: 'Beef, steak, sirloin, lean and fat eaten', contains: [meat], servedWith: [French fries, Mashed potatoes, Garden salad]}
Ribeye steak: {kind: item, commonness: 3, serving: 250, units: {steak: 250}, aliases: [ribeye, prime rib], appearance: thick marbled seared steak,
  usda: 'Beef, steak, ribeye, lean and fat eaten', contains: [meat], servedWith: [French fries, Asparagus]}
Filet mignon: {kind: item, commonness: 2, serving: 160, units: {steak: 160}, aliases: [fillet steak, beef tenderloin], appearance: small thick round seared steak,
  usda: 'Beef, steak, tenderloin', contains: [meat], servedWith: [Mashed potatoes, Asparagus]}
Flank steak: {kind: item, commonness: 2, serving: 140, units: {slice: 20}, aliases: [skirt steak], appearance: thin slices of grilled beef with a coarse grain,
  usda: 'Beef, steak, flank', contains: [meat]}
Roast beef: {kind: item, commonness: 3, serving: 110, units: {slice: 35}, aliases: [meat], appearance: thin pink-centred slices of beef,
  usda: 'Beef, roast', contains: [meat], servedWith: [Roast potatoes, Gravy]}
Beef brisket: {kind: item, commonness: 2, serving: 140, units: {slice: 45}, aliases: [brisket], appearance: sliced smoked beef with a dark crust,
  usda: 'Beef, brisket', contains: [meat]}
Ground beef: {kind: item, commonness: 4, serving: 100, units: {cup: 130}, aliases: [minced beef, beef mince, mince], appearance: brown cooked meat crumbles,
  usda: 'Beef, ground', contains: [meat]}
Beef patty: {kind: item, commonness: 3, serving: 85, units: {patty: 85}, aliases: [burger patty, hamburger patty], appearance: round browned patty without a bun,
  usda: 'Beef, ground, patty', contains: [meat]}
Braised short ribs: {kind: item, commonness: 2, serving: 150, units: {rib: 75}, aliases: [short ribs, beef ribs], appearance: dark glossy beef on a thick bone,
  usda: 'Beef, shortribs', contains: [meat]}
Corned beef: {kind: item, commonness: 2, serving: 85, units: {slice: 28}, aliases: [salt beef], appearance: deep pink slices of cured beef,
  usda: 'Beef, corned', contains: [meat]}
Pastrami: {kind: item, commonness: 2, serving: 56, units: {slice: 28}, appearance: thin red slices with a peppered edge,
  usda: 'Pastrami, NFS', contains: [meat]}
Beef jerky: {kind: item, commonness: 2, serving: 28, units: {piece: 10}, aliases: [jerky, biltong], appearance: dark dry strips of meat,
  usda: 'Snacks, beef jerky, chopped and formed', contains: [meat, gluten]}
Liver: {kind: item, commonness: 1, serving: 85, units: {slice: 85}, aliases: [beef liver], appearance: dark brown smooth slices,
  usda: 'Liver, beef', contains: [meat]}
Chicken liver: {kind: item, commonness: 1, serving: 85, units: {piece: 25}, appearance: small dark brown lobes,
  usda: 'Liver, chicken', contains: [meat]}
Tripe: {kind: item, commonness: 1, serving: 85, units: {cup: 140}, appearance: null,
  usda: Tripe, contains: [meat]}
Oxtail: {kind: item, commonness: 1, serving: 100, units: {piece: 50}, appearance: null,
  usda: 'Beef, oxtails', contains: [meat]}
Pork chop: {kind: item, commonness: 4, serving: 145, units: {chop: 145}, aliases: [pork, grilled pork, 돼지고기], appearance: browned pale pork steak with a rim of fat,
  usda: 'Pork, chop, lean and fat eaten', contains: [meat, pork], servedWith: [Mashed potatoes, Green beans]}
Roast pork: {kind: item, commonness: 3, serving: 120, units: {slice: 40}, aliases: [pork loin, pork roast], appearance: pale slices of pork with a browned edge,
  usda: 'Pork, roast', contains: [meat, pork], servedWith: [Roast potatoes, Gravy]}
Pork tenderloin: {kind: item, commonness: 2, serving: 120, units: {slice: 30}, aliases: [pork fillet], appearance: small round lean pork medallions,
  usda: 'Pork, tenderloin', contains: [meat, pork]}
Pork belly: {kind: item, commonness: 3, serving: 100, units: {slice: 25}, aliases: [crispy pork belly, siu yuk], appearance: layered fat and meat with crisp golden skin,
  usda: 'Pork, belly', contains: [meat, pork]}
Pork ribs: {kind: item, commonness: 2, serving: 140, units: {rib: 35}, aliases: [spare ribs], appearance: browned pork on the bone without sauce,
  usda: 'Pork, ribs', contains: [meat, pork]}
Bacon: {kind: item, commonness: 5, serving: 24, units: {slice: 8, rasher: 8}, aliases: [streaky bacon, bacon rashers, 베이컨], appearance: crisp wavy red-brown strips,
  usda: 'Pork bacon, smoked or cured, cooked', contains: [meat, pork], servedWith: [Fried egg, Toast]}
Back bacon: {kind: item, commonness: 3, serving: 50, units: {rasher: 25, slice: 25}, aliases: [canadian bacon], appearance: wide pink rashers of lean bacon,
  usda: 'Canadian bacon, cooked', contains: [meat, pork], servedWith: [Fried egg]}
Ham: {kind: item, commonness: 4, serving: 56, units: {slice: 28}, aliases: [sliced ham, deli ham, 햄, lunch meat, deli meat], appearance: thin pink slices,
  usda: 'Ham, prepackaged or deli, luncheon meat', contains: [meat, pork]}
Baked ham: {kind: item, commonness: 2, serving: 120, units: {slice: 60}, aliases: [gammon, ham steak], appearance: thick pink slices with a glazed edge,
  usda: 'Pork, cured, ham, boneless, regular (approximately 11% fat), roasted', contains: [meat, pork]}
Prosciutto: {kind: item, commonness: 2, serving: 30, units: {slice: 15}, aliases: [parma ham, serrano ham, jamon], appearance: paper-thin folds of dark pink ham,
  usda: 'Ham, prosciutto', contains: [meat, pork]}
Salami: {kind: item, commonness: 3, serving: 30, units: {slice: 10}, appearance: round red slices speckled with fat,
  usda: 'Salami, NFS', contains: [meat, pork]}
Pepperoni: {kind: item, commonness: 2, serving: 28, units: {slice: 2}, appearance: small round orange-red slices,
  usda: 'Pepperoni, NFS', contains: [meat, pork]}
Chorizo: {kind: item, commonness: 2, serving: 50, units: {slice: 5, link: 60}, appearance: deep red oily sausage slices,
  usda: Chorizo, contains: [meat, pork]}
Mortadella: {kind: item, commonness: 1, serving: 45, units: {slice: 15}, appearance: large smooth pink slices,
  usda: Mortadella, contains: [meat, pork]}
Sausage: {kind: item, commonness: 4, serving: 114, units: {sausage: 57}, aliases: [pork sausage, bangers, 소시지], appearance: browned plump links,
  usda: Pork sausage, contains: [meat, pork, gluten], servedWith: [Fried egg, Mashed potatoes]}
Breakfast sausage: {kind: item, commonness: 3, serving: 50, units: {link: 25, patty: 38}, aliases: [sausage patty, sausage links, chipolata], appearance: small browned links or round patties,
  usda: Pork sausage, contains: [meat, pork], servedWith: [Scrambled eggs]}
Chicken sausage: {kind: item, commonness: 2, serving: 75, units: {sausage: 75}, aliases: [turkey sausage], appearance: 'pale browned sausage, whole or sliced',
  usda: Turkey or chicken sausage, contains: [meat]}
Italian sausage: {kind: item, commonness: 2, serving: 83, units: {sausage: 83}, appearance: thick curved browned sausage,
  usda: Italian sausage, contains: [meat, pork]}
Bratwurst: {kind: item, commonness: 2, serving: 85, units: {sausage: 85}, aliases: [brat], appearance: thick pale grilled sausage,
  usda: Bratwurst, contains: [meat, pork], servedWith: [Sauerkraut, Mustard]}
Kielbasa: {kind: item, commonness: 2, serving: 85, units: {slice: 10}, aliases: [polish sausage, smoked sausage], appearance: reddish smoked sausage ring or slices,
  usda: Polish sausage, contains: [meat, pork]}
Frankfurter: {kind: item, commonness: 2, serving: 50, units: {sausage: 50}, aliases: [wiener, hot dog sausage], appearance: smooth thin reddish sausage without a bun,
  usda: 'Hot dog, meat and poultry', contains: [meat, pork]}
Black pudding: {kind: item, commonness: 1, serving: 60, units: {slice: 30}, aliases: [blood sausage, morcilla], appearance: thick black round slices,
  usda: Blood sausage, contains: [meat, pork, gluten]}
Spam: {kind: item, commonness: 2, serving: 56, units: {slice: 28}, aliases: [luncheon meat, 스팸], appearance: browned pink rectangular slices,
  usda: Spam, contains: [meat, pork]}
Pâté: {kind: item, commonness: 1, serving: 30, units: {tbsp: 13}, aliases: [liver pate], appearance: smooth pink-brown spread or slice,
  usda: 'Pate, liver, not specified, canned', contains: [meat, pork, dairy]}
Lamb chops: {kind: item, commonness: 3, serving: 140, units: {chop: 70}, aliases: [lamb cutlets, rack of lamb], appearance: seared small chops on long bones,
  usda: 'Lamb, chop', contains: [meat], servedWith: [Roast potatoes]}
Roast lamb: {kind: item, commonness: 2, serving: 120, units: {slice: 35}, aliases: [lamb, leg of lamb, mutton], appearance: carved pink-brown lamb slices,
  usda: 'Lamb, domestic, leg, whole (shank and sirloin), separable lean and fat, trimmed to 1/4" fat, choice, cooked, roasted', contains: [meat], servedWith: [Roast potatoes, Gravy]}
Goat meat: {kind: item, commonness: 1, serving: 100, units: {piece: 35}, aliases: [goat], appearance: null,
  usda: 'Game meat, goat, cooked, roasted', contains: [meat]}
Veal: {kind: item, commonness: 1, serving: 130, units: {chop: 130}, aliases: [veal chop], appearance: null,
  usda: 'Veal, chop', contains: [meat]}
Venison: {kind: item, commonness: 1, serving: 130, units: {steak: 130}, appearance: dark red lean seared slices,
  usda: 'Venison, steak', contains: [meat]}
Rabbit: {kind: item, commonness: 1, serving: 120, units: {piece: 60}, appearance: null,
  usda: Rabbit, contains: [meat]}
Bologna: {kind: item, commonness: 2, serving: 56, units: {slice: 28}, aliases: [baloney], appearance: null,
  usda: Bologna, contains: [meat, pork]}
T-bone steak: {kind: item, commonness: 2, serving: 300, units: {steak: 300}, aliases: [porterhouse steak], appearance: large seared steak with a T-shaped bone,
  usda: 'Beef, steak, T-bone, lean and fat eaten', contains: [meat], servedWith: [French fries]}
Half chicken: {kind: item, commonness: 2, serving: 350, units: {portion: 350}, aliases: [half a chicken], appearance: null,
  recipe: {Roast chicken: 350}, cookedWeight: 350}
Quarter chicken: {kind: item, commonness: 2, serving: 175, units: {portion: 175}, aliases: [quarter of a chicken], appearance: null,
  recipe: {Roast chicken: 175}, cookedWeight: 175}
