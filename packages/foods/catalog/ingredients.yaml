Flour: {kind: item, commonness: 2, serving: 30, units: {cup: 125, tbsp: 8}, aliases: [all-purpose flour, plain flour, wheat flour, 밀가루], appearance: null,
  usda: 'Wheat flour, white, all-purpose, enriched, bleached', contains: [gluten]}
Whole wheat flour: {kind: item, commonness: 1, serving: 30, units: {cup: 120}, aliases: [wholemeal flour, atta], appearance: null,
  usda: 'Wheat flour, whole-grain', contains: [gluten]}
Rice flour: {kind: item, commonness: 1, serving: 30, units: {cup: 158}, appearance: null,
  usda: 'Rice flour, white, unenriched', contains: []}
Uncooked glutinous rice: {kind: item, commonness: 1, serving: 45, units: {cup: 185}, aliases: [glutinous rice flour], appearance: null,
  usda: 'Rice, white, glutinous, unenriched, uncooked', contains: []}
Chickpea flour: {kind: item, commonness: 1, serving: 30, units: {cup: 92}, aliases: [besan, gram flour], appearance: null,
  usda: Chickpea flour (besan), contains: []}
Buckwheat flour: {kind: item, commonness: 1, serving: 30, units: {cup: 120}, appearance: null,
  usda: 'Buckwheat flour, whole-groat', contains: []}
Cornmeal: {kind: item, commonness: 1, serving: 30, units: {cup: 157}, aliases: [maize meal], appearance: null,
  usda: 'Cornmeal, degermed, enriched, yellow', contains: []}
Masa harina: {kind: item, commonness: 1, serving: 30, units: {cup: 114}, aliases: [masa], appearance: null,
  usda: 'Corn flour, masa, enriched, white', contains: []}
Semolina: {kind: item, commonness: 1, serving: 30, units: {cup: 167}, aliases: [rava, sooji], appearance: null,
  usda: 'Semolina, enriched', contains: [gluten]}
Cornstarch: {kind: item, commonness: 1, serving: 8, units: {tbsp: 8}, aliases: [cornflour, starch], appearance: null,
  usda: Cornstarch, contains: []}
Tapioca starch: {kind: item, commonness: 1, serving: 30, units: {cup: 152}, aliases: [tapioca pearls, sago], appearance: null,
  usda: 'Tapioca, pearl, dry', contains: []}
Breadcrumbs: {kind: item, commonness: 1, serving: 27, units: {cup: 108, tbsp: 7}, aliases: [panko], appearance: null,
  usda: 'Bread crumbs, dry, grated, plain', contains: [gluten]}
Uncooked rice: {kind: item, commonness: 1, serving: 45, units: {cup: 185}, aliases: [raw rice, dry rice], appearance: null,
  usda: 'Rice, white, long-grain, regular, raw, enriched', contains: []}
Uncooked pasta: {kind: item, commonness: 1, serving: 75, units: {cup: 100}, aliases: [dry pasta], appearance: null,
  usda: 'Pasta, dry, enriched', contains: [gluten]}
Rolled oats: {kind: item, commonness: 3, serving: 40, units: {cup: 81, tbsp: 5}, aliases: [oats, dry oats, porridge oats], appearance: null,
  usda: 'Cereals, oats, regular and quick, not fortified, dry', contains: [gluten]}
Dry glass noodles: {kind: item, commonness: 1, serving: 40, units: {cup: 140}, aliases: [cellophane noodles, glass noodles, dangmyeon, 당면], appearance: null,
  usda: 'Noodles, chinese, cellophane or long rice (mung beans), dehydrated', contains: []}
Wheat noodles: {kind: item, commonness: 1, serving: 176, units: {cup: 176}, aliases: [somyeon, 소면], appearance: null,
  usda: 'Noodles, japanese, somen, cooked', contains: [gluten]}
Buckwheat noodles: {kind: item, commonness: 1, serving: 170, units: {cup: 114}, appearance: null,
  usda: 'Noodles, japanese, soba, cooked', contains: [gluten]}
Dry instant noodles: {kind: item, commonness: 1, serving: 85, units: {pack: 85}, appearance: null,
  usda: 'Soup, ramen noodle, any flavor, dry', contains: [meat, gluten]}
Rice paper: {kind: item, commonness: 1, serving: 9, units: {sheet: 9}, appearance: null,
  usda: Rice paper, contains: []}
Dumpling wrapper: {kind: item, commonness: 1, serving: 8, units: {wrapper: 8}, aliases: [wonton wrapper], appearance: null,
  usda: Wonton wrappers (includes egg roll wrappers), contains: [egg, gluten]}
Puff pastry: {kind: item, commonness: 1, serving: 50, units: {sheet: 245}, appearance: null,
  usda: 'Puff pastry, frozen, ready-to-bake, baked', contains: [dairy, gluten]}
Shortcrust pastry: {kind: item, commonness: 1, serving: 40, units: {crust: 180}, aliases: [pie crust], appearance: null,
  usda: 'Pie crust, standard-type, prepared from recipe, baked', contains: [dairy, gluten]}
Filo pastry: {kind: item, commonness: 1, serving: 19, units: {sheet: 19}, aliases: [phyllo], appearance: null,
  usda: Phyllo dough, contains: [gluten]}
Pizza base: {kind: item, commonness: 1, serving: 100, units: {base: 330}, aliases: [pizza crust, pizza dough], appearance: null,
  recipe: {Flour: 66, Olive oil: 3, Sugar: 1}, cookedWeight: 100}
Sugar: {kind: item, commonness: 4, serving: 4.2, units: {tsp: 4.2, tbsp: 12.5, cup: 200, cube: 4}, aliases: [white sugar, granulated sugar, 설탕], appearance: null,
  usda: 'Sugars, granulated', contains: []}
Brown sugar: {kind: item, commonness: 2, serving: 4.6, units: {tsp: 4.6, tbsp: 13.8, cup: 220}, aliases: [palm sugar, jaggery], appearance: null,
  usda: 'Sugars, brown', contains: []}
Golden syrup: {kind: item, commonness: 1, serving: 21, units: {tbsp: 21}, aliases: [corn syrup, rice syrup, 물엿], appearance: null,
  usda: 'Syrups, corn, light', contains: []}
Salt: {kind: item, commonness: 2, serving: 1, units: {tsp: 6, pinch: 0.4}, appearance: null,
  usda: 'Salt, table', contains: []}
Black pepper: {kind: item, commonness: 1, serving: 1, units: {tsp: 2.3}, appearance: null,
  usda: 'Spices, pepper, black', contains: []}
Curry powder: {kind: item, commonness: 1, serving: 2, units: {tsp: 2}, aliases: [garam masala, mixed spices], appearance: null,
  usda: 'Spices, curry powder', contains: []}
Chili powder: {kind: item, commonness: 1, serving: 1.8, units: {tsp: 1.8}, aliases: [gochugaru, chilli flakes, cayenne, 고춧가루], appearance: null,
  usda: 'Spices, pepper, red or cayenne', contains: []}
Paprika: {kind: item, commonness: 1, serving: 2.3, units: {tsp: 2.3}, appearance: null,
  usda: 'Spices, paprika', contains: []}
Cinnamon: {kind: item, commonness: 1, serving: 2.6, units: {tsp: 2.6}, appearance: null,
  usda: 'Spices, cinnamon, ground', contains: []}
Ginger: {kind: item, commonness: 1, serving: 5, units: {tsp: 2}, appearance: null,
  usda: 'Ginger root, raw', contains: []}
Parsley: {kind: item, commonness: 1, serving: 4, units: {tbsp: 4, cup: 60}, aliases: [fresh herbs, herbs], appearance: null,
  usda: 'Parsley, fresh', contains: []}
Cilantro: {kind: item, commonness: 1, serving: 4, units: {cup: 16}, aliases: [coriander], appearance: null,
  usda: 'Coriander (cilantro) leaves, raw', contains: []}
Basil: {kind: item, commonness: 1, serving: 3, units: {leaf: 0.5}, appearance: null,
  usda: 'Basil, fresh', contains: []}
Cocoa powder: {kind: item, commonness: 1, serving: 5.4, units: {tbsp: 5.4}, appearance: null,
  usda: 'Cocoa, dry powder, unsweetened', contains: []}
Gelatin: {kind: item, commonness: 1, serving: 7, units: {envelope: 7}, aliases: [gelatine], appearance: null,
  usda: 'Gelatins, dry powder, unsweetened', contains: [meat, pork]}
Vegetable oil: {kind: item, commonness: 3, serving: 14, units: {tbsp: 14, tsp: 4.5}, aliases: [oil, cooking oil, canola oil, sunflower oil, rapeseed oil], appearance: null,
  usda: 'Oil, canola', contains: []}
Olive oil: {kind: item, commonness: 4, serving: 13.5, units: {tbsp: 13.5, tsp: 4.5, drizzle: 5}, aliases: [extra virgin olive oil, evoo], appearance: null,
  usda: 'Oil, olive, salad or cooking', contains: []}
Sesame oil: {kind: item, commonness: 2, serving: 4.5, units: {tsp: 4.5, tbsp: 13.6}, aliases: [참기름], appearance: null,
  usda: 'Oil, sesame, salad or cooking', contains: []}
Coconut oil: {kind: item, commonness: 2, serving: 13.6, units: {tbsp: 13.6, tsp: 4.5}, appearance: null,
  usda: 'Oil, coconut', contains: []}
Palm oil: {kind: item, commonness: 1, serving: 13.6, units: {tbsp: 13.6}, appearance: null,
  usda: 'Oil, palm', contains: []}
Ghee: {kind: item, commonness: 2, serving: 4.3, units: {tsp: 4.3, tbsp: 12.8}, aliases: [clarified butter], appearance: null,
  usda: 'Butter oil, anhydrous', contains: [dairy]}
Lard: {kind: item, commonness: 1, serving: 12.8, units: {tbsp: 12.8}, appearance: null,
  usda: Lard, contains: [meat, pork]}
Vinegar: {kind: item, commonness: 1, serving: 15, units: {tbsp: 15}, aliases: [rice vinegar, apple cider vinegar], appearance: null,
  usda: 'Vinegar, cider', contains: []}
Balsamic vinegar: {kind: item, commonness: 2, serving: 16, units: {tbsp: 16}, aliases: [balsamic], appearance: null,
  usda: 'Vinegar, balsamic', contains: []}
Lemon juice: {kind: item, commonness: 2, serving: 15, units: {tbsp: 15}, aliases: [lime juice], appearance: null,
  usda: 'Lemon juice, raw', contains: []}
Tamarind: {kind: item, commonness: 1, serving: 10, units: {tbsp: 8}, appearance: null,
  usda: 'Tamarinds, raw', contains: []}
Mirin: {kind: item, commonness: 1, serving: 17, units: {tbsp: 17}, appearance: null,
  usda: Mirin, contains: []}
Fish sauce: {kind: item, commonness: 1, serving: 18, units: {tbsp: 18}, aliases: [nam pla, 액젓], appearance: null,
  usda: 'Sauce, fish, ready-to-serve', contains: [fish]}
Oyster sauce: {kind: item, commonness: 1, serving: 18, units: {tbsp: 18}, appearance: null,
  usda: 'Sauce, oyster, ready-to-serve', contains: [fish, gluten]}
Miso paste: {kind: item, commonness: 1, serving: 17, units: {tbsp: 17}, aliases: [miso], appearance: null,
  usda: Miso, contains: [gluten]}
Doenjang: {kind: item, commonness: 1, serving: 17, units: {tbsp: 17}, aliases: [korean soybean paste, 된장], appearance: null,
  usda: Doenjang, contains: [gluten]}
Black bean paste: {kind: item, commonness: 1, serving: 17, units: {tbsp: 17}, aliases: [chunjang, doubanjiang, 춘장], appearance: null,
  usda: Black bean paste, contains: [gluten]}
Thai curry paste: {kind: item, commonness: 1, serving: 16, units: {tbsp: 16}, aliases: [curry paste], appearance: null,
  usda: Curry paste, contains: [fish]}
Tomato paste: {kind: item, commonness: 1, serving: 16, units: {tbsp: 16}, aliases: [tomato puree], appearance: null,
  usda: 'Tomato products, canned, paste, without salt added', contains: []}
Canned tomatoes: {kind: item, commonness: 2, serving: 120, units: {cup: 240, can: 400}, aliases: [tinned tomatoes, chopped tomatoes, passata], appearance: null,
  usda: 'Tomatoes, crushed, canned', contains: []}
Coconut milk: {kind: item, commonness: 2, serving: 60, units: {cup: 226, can: 400}, aliases: [canned coconut milk], appearance: null,
  usda: 'Nuts, coconut milk, canned (liquid expressed from grated meat and water)', contains: []}
Desiccated coconut: {kind: item, commonness: 1, serving: 15, units: {tbsp: 5}, aliases: [shredded coconut], appearance: null,
  usda: 'Nuts, coconut meat, dried (desiccated), not sweetened', contains: []}
Chicken stock: {kind: item, commonness: 2, serving: 240, units: {cup: 240}, aliases: [chicken broth, stock, broth, bone broth], appearance: null,
  usda: 'Soup, chicken broth, ready-to-serve', contains: [meat]}
Beef stock: {kind: item, commonness: 1, serving: 240, units: {cup: 240}, aliases: [beef broth], appearance: null,
  usda: 'Soup, beef broth or bouillon canned, ready-to-serve', contains: [meat]}
Fish stock: {kind: item, commonness: 1, serving: 233, units: {cup: 233}, aliases: [dashi, anchovy stock, 멸치육수], appearance: null,
  usda: 'Soup, stock, fish, home-prepared', contains: [fish]}
Raw egg: {kind: item, commonness: 2, serving: 50, units: {large: 50, medium: 44}, appearance: null,
  usda: 'Egg, whole, raw, fresh', contains: [egg]}
Egg yolk: {kind: item, commonness: 1, serving: 17, units: {yolk: 17}, appearance: null,
  usda: 'Egg, yolk, raw, fresh', contains: [egg]}
Raw chicken breast: {kind: item, commonness: 2, serving: 120, units: {breast: 200}, appearance: null,
  usda: 'Chicken, broiler or fryers, breast, skinless, boneless, meat only, raw', contains: [meat]}
Raw chicken thigh: {kind: item, commonness: 1, serving: 110, units: {thigh: 110}, appearance: null,
  usda: 'Chicken, broilers or fryers, dark meat, thigh, meat only, raw', contains: [meat]}
Raw chicken with skin: {kind: item, commonness: 1, serving: 120, units: {piece: 120}, appearance: null,
  usda: 'Chicken, broilers or fryers, meat and skin, raw', contains: [meat]}
Raw ground chicken: {kind: item, commonness: 1, serving: 112, units: {cup: 225}, aliases: [chicken mince], appearance: null,
  usda: 'Chicken, ground, raw', contains: [meat]}
Raw ground beef: {kind: item, commonness: 2, serving: 112, units: {cup: 225}, aliases: [raw beef mince], appearance: null,
  usda: 'Beef, ground, 85% lean meat / 15% fat, raw', contains: [meat]}
Raw beef: {kind: item, commonness: 1, serving: 112, units: {piece: 30}, appearance: null,
  usda: 'Beef, chuck for stew, separable lean and fat, all grades, raw', contains: [meat]}
Raw marbled beef: {kind: item, commonness: 1, serving: 112, units: {slice: 20}, appearance: null,
  usda: 'Beef, rib eye steak, boneless, lip off, separable lean and fat, trimmed to 0" fat, all grades, raw', contains: [meat]}
Raw beef short ribs: {kind: item, commonness: 1, serving: 112, units: {piece: 60}, appearance: null,
  usda: 'Beef, chuck, short ribs, boneless, separable lean and fat, trimmed to 0" fat, all grades, raw', contains: [meat]}
Raw pork shoulder: {kind: item, commonness: 1, serving: 112, units: {piece: 30}, appearance: null,
  usda: 'Pork, fresh, shoulder, (Boston butt), blade (steaks), separable lean and fat, raw', contains: [meat, pork]}
Raw pork loin: {kind: item, commonness: 1, serving: 112, units: {chop: 150}, appearance: null,
  usda: 'Pork, fresh, loin, whole, separable lean and fat, raw', contains: [meat, pork]}
Raw pork belly: {kind: item, commonness: 1, serving: 100, units: {slice: 35}, appearance: null,
  usda: 'Pork, fresh, belly, raw', contains: [meat, pork]}
Raw ground pork: {kind: item, commonness: 1, serving: 112, units: {cup: 225}, aliases: [pork mince], appearance: null,
  usda: 'Pork, fresh, ground, raw', contains: [meat, pork]}
Raw lamb: {kind: item, commonness: 1, serving: 112, units: {piece: 30}, appearance: null,
  usda: 'Lamb, domestic, leg, whole (shank and sirloin), separable lean and fat, trimmed to 1/4" fat, choice, raw', contains: [meat]}
Raw ground lamb: {kind: item, commonness: 1, serving: 112, units: {cup: 225}, aliases: [lamb mince], appearance: null,
  usda: 'Lamb, ground, raw', contains: [meat]}
Raw white fish: {kind: item, commonness: 1, serving: 150, units: {fillet: 150}, appearance: null,
  usda: 'Fish, cod, Atlantic, raw', contains: [fish]}
Raw salmon: {kind: item, commonness: 1, serving: 150, units: {fillet: 150}, appearance: null,
  usda: 'Fish, salmon, Atlantic, farmed, raw', contains: [fish]}
Raw tuna: {kind: item, commonness: 1, serving: 140, units: {steak: 140}, appearance: null,
  usda: 'Fish, tuna, fresh, yellowfin, raw', contains: [fish]}
Raw shrimp: {kind: item, commonness: 1, serving: 100, units: {shrimp: 12}, aliases: [raw prawns], appearance: null,
  usda: 'Crustaceans, shrimp, mixed species, raw (may have been previously frozen)', contains: [fish]}
Raw squid: {kind: item, commonness: 1, serving: 100, units: {whole: 200}, appearance: null,
  usda: 'Mollusks, squid, mixed species, raw', contains: [fish]}
Raw potato: {kind: item, commonness: 1, serving: 170, units: {medium: 170}, appearance: null,
  usda: 'Potatoes, flesh and skin, raw', contains: []}
Raw eggplant: {kind: item, commonness: 1, serving: 82, units: {cup: 82, whole: 450}, appearance: null,
  usda: 'Eggplant, raw', contains: []}
Wakame: {kind: item, commonness: 1, serving: 20, units: {tbsp: 5}, aliases: [miyeok, 미역], appearance: null,
  usda: 'Seaweed, wakame, raw', contains: []}
Dried seaweed: {kind: item, commonness: 1, serving: 2.5, units: {sheet: 2.5}, aliases: [nori], appearance: null,
  usda: 'Seaweed, dried', contains: []}
Sweet red bean paste: {kind: item, commonness: 1, serving: 20, units: {tbsp: 20}, aliases: [red bean paste, anko], appearance: null,
  usda: 'Bean paste, sweetened', contains: []}
Dry red lentils: {kind: item, commonness: 1, serving: 50, units: {cup: 192}, appearance: null,
  usda: 'Lentils, pink or red, raw', contains: []}
Protein powder: {kind: item, commonness: 3, serving: 30, units: {scoop: 30}, aliases: [whey protein, whey], appearance: null,
  usda: 'Nutritional powder mix, whey based, NFS', contains: [dairy]}
Sweetener: {kind: item, commonness: 1, serving: 1, units: {packet: 1}, aliases: [stevia, sucralose], appearance: null,
  usda: 'Sugar substitute, stevia, powder', contains: []}
Açaí puree: {kind: item, commonness: 1, serving: 100, units: {pack: 100}, appearance: null,
  usda: Acai puree, contains: []}
Konjac noodles: {kind: item, commonness: 1, serving: 110, units: {pack: 200}, aliases: [shirataki], appearance: null,
  usda: Konjac noodles, contains: []}
Raw abalone: {kind: item, commonness: 1, serving: 45, units: {piece: 45}, appearance: null,
  usda: 'Mollusks, abalone, mixed species, raw', contains: [fish]}
Burdock root: {kind: item, commonness: 1, serving: 60, units: {cup: 125}, aliases: [우엉], appearance: null,
  usda: 'Burdock root, cooked, boiled, drained, without salt', contains: []}
Fiddlehead ferns: {kind: item, commonness: 1, serving: 50, units: {cup: 120}, aliases: [고사리], appearance: null,
  usda: 'Fiddlehead ferns, raw', contains: []}
Grape leaves: {kind: item, commonness: 1, serving: 20, units: {leaf: 4}, aliases: [vine leaves], appearance: null,
  usda: 'Grape leaves, canned', contains: []}
Hominy: {kind: item, commonness: 1, serving: 165, units: {cup: 165}, appearance: null,
  usda: 'Hominy, canned, white', contains: []}
Beef tallow: {kind: item, commonness: 1, serving: 12.8, units: {tbsp: 12.8}, aliases: [dripping], appearance: null,
  usda: 'Fat, beef tallow', contains: [meat]}
