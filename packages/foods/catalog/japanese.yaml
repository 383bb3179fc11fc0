Sushi: {kind: dish, commonness: 5, serving: 280, units: {piece: 35}, aliases: [sushi platter, nigiri, assorted sushi, 초밥, 寿司], appearance: small blocks of rice topped with assorted raw fish,
  recipe: {Vinegared rice: 176, Raw salmon: 39, Raw tuna: 39, Shrimp: 13, Raw white fish: 13}, cookedWeight: 280, servedWith: [Miso soup, Pickled ginger, Soy sauce]}
Vinegared rice: {kind: item, commonness: 1, serving: 180, units: {cup: 180}, appearance: null,
  recipe: {Short-grain rice: 168, Vinegar: 9, Sugar: 5}, cookedWeight: 180}
Salmon nigiri: {kind: dish, commonness: 3, serving: 140, units: {piece: 35}, aliases: [salmon sushi, 연어초밥], appearance: rice blocks topped with orange salmon,
  recipe: {Vinegared rice: 84, Raw salmon: 56}, cookedWeight: 140, servedWith: [Pickled ginger, Soy sauce]}
Tuna nigiri: {kind: dish, commonness: 2, serving: 140, units: {piece: 35}, aliases: [tuna sushi], appearance: rice blocks topped with red tuna,
  recipe: {Vinegared rice: 84, Raw tuna: 56}, cookedWeight: 140, servedWith: [Pickled ginger, Soy sauce]}
Sushi roll: {kind: dish, commonness: 4, serving: 180, units: {roll: 180, piece: 23}, aliases: [maki, salmon roll, maki roll], appearance: sliced seaweed-wrapped rice rolls with fish,
  recipe: {Vinegared rice: 120, Raw salmon: 38, Avocado: 19, Dried seaweed: 3}, cookedWeight: 180, servedWith: [Pickled ginger, Soy sauce]}
California roll: {kind: dish, commonness: 3, serving: 200, units: {roll: 200, piece: 25}, appearance: 'inside-out rolls with crab, avocado and sesame',
  recipe: {Vinegared rice: 120, Crab sticks: 32, Avocado: 24, Cucumber: 14, Mayonnaise: 6, Dried seaweed: 2, Sesame seeds: 2}, cookedWeight: 200, servedWith: [Pickled ginger, Soy sauce]}
Spicy tuna roll: {kind: dish, commonness: 2, serving: 190, units: {roll: 190, piece: 24}, appearance: sushi rolls with minced red tuna and orange sauce,
  recipe: {Vinegared rice: 120, Raw tuna: 52, Mayonnaise: 11, Sriracha: 4, Dried seaweed: 3}, cookedWeight: 190}
Cucumber roll: {kind: dish, commonness: 2, serving: 120, units: {roll: 120, piece: 20}, aliases: [vegetable sushi, avocado roll, kappa maki], appearance: thin seaweed rolls with a green centre,
  recipe: {Vinegared rice: 85, Cucumber: 20, Avocado: 13, Dried seaweed: 2}, cookedWeight: 120}
Tempura roll: {kind: dish, commonness: 2, serving: 240, units: {roll: 240, piece: 30}, aliases: [dragon roll], appearance: 'large rolls with fried shrimp, avocado and sauce',
  recipe: {Vinegared rice: 135, Shrimp tempura: 55, Avocado: 28, Mayonnaise: 10, Teriyaki sauce: 9, Dried seaweed: 3}, cookedWeight: 240}
Inari sushi: {kind: dish, commonness: 2, serving: 150, units: {piece: 50}, aliases: [유부초밥, inarizushi], appearance: rice in golden-brown tofu pouches,
  recipe: {Vinegared rice: 112, Fried tofu: 26, Sugar: 6, Soy sauce: 6}, cookedWeight: 150}
Chirashi: {kind: dish, commonness: 2, serving: 370, units: {bowl: 370}, aliases: [kaisendon, sashimi bowl], appearance: assorted raw fish arranged over a bowl of rice,
  recipe: {Vinegared rice: 230, Raw salmon: 45, Raw tuna: 45, Shrimp: 20, Fish roe: 10, Cucumber: 20}, cookedWeight: 370, servedWith: [Miso soup]}
Sashimi: {kind: dish, commonness: 3, serving: 140, units: {slice: 14}, aliases: [刺身, assorted sashimi], appearance: 'thick slices of raw red, orange and white fish',
  recipe: {Raw salmon: 50, Raw tuna: 50, Raw white fish: 40}, cookedWeight: 140, servedWith: [Soy sauce, Wasabi]}
Salmon sashimi: {kind: dish, commonness: 3, serving: 112, units: {slice: 14}, aliases: [연어회], appearance: raw orange slices with white stripes,
  recipe: {Raw salmon: 112}, cookedWeight: 112, servedWith: [Soy sauce, Wasabi]}
Onigiri: {kind: dish, commonness: 3, serving: 110, units: {piece: 110}, aliases: [rice ball, おにぎり, 삼각김밥, 주먹밥], appearance: a triangle of white rice with a seaweed band,
  recipe: {Short-grain rice: 99, Salmon: 10, Dried seaweed: 1}, cookedWeight: 110, servedWith: [Miso soup]}
Miso soup: {kind: dish, commonness: 4, serving: 200, units: {bowl: 200}, aliases: [味噌汁, 미소국], appearance: cloudy tan broth with tofu and seaweed in a small bowl,
  recipe: {Fish stock: 155, Miso paste: 13, Silken tofu: 25, Wakame: 5, Scallion: 2}, cookedWeight: 200, servedWith: [White rice]}
Pork miso soup: {kind: dish, commonness: 1, serving: 280, units: {bowl: 280}, aliases: [tonjiru, butajiru], appearance: miso broth full of pork and root vegetables,
  recipe: {Fish stock: 170, Miso paste: 15, Raw pork belly: 18, Daikon: 35, Carrot: 20, Raw potato: 25}, cookedWeight: 280, servedWith: [White rice]}
Clear soup: {kind: dish, commonness: 2, serving: 180, units: {bowl: 180}, aliases: [osuimono, consomme], appearance: clear pale broth with a few garnishes,
  recipe: {Fish stock: 165, Soy sauce: 4, Raw mushrooms: 8, Scallion: 3}, cookedWeight: 180}
Ramen: {kind: dish, commonness: 4, serving: 650, units: {bowl: 650}, aliases: [shoyu ramen, ラーメン, 라멘], appearance: 'noodles in brown broth with pork slices, egg and nori',
  recipe: {Egg noodles: 230, Chicken stock: 320, Chashu: 35, Boiled egg: 25, Bamboo shoots: 15, Soy sauce: 18, Lard: 5, Scallion: 5}, cookedWeight: 650, servedWith: [Gyoza]}
Tonkotsu ramen: {kind: dish, commonness: 3, serving: 680, units: {bowl: 680}, appearance: noodles in creamy white broth with pork and egg,
  recipe: {Egg noodles: 220, Chicken stock: 330, Chashu: 50, Boiled egg: 50, Lard: 18, Soy sauce: 10, Scallion: 6}, cookedWeight: 680, servedWith: [Gyoza]}
Miso ramen: {kind: dish, commonness: 2, serving: 700, units: {bowl: 700}, appearance: noodles in opaque orange broth with corn and sprouts,
  recipe: {Egg noodles: 230, Chicken stock: 320, Miso paste: 32, Raw ground pork: 40, Bean sprouts: 50, Corn: 22, Lard: 9}, cookedWeight: 700}
Tsukemen: {kind: dish, commonness: 1, serving: 540, units: {portion: 540}, aliases: [dipping noodles], appearance: thick cold noodles beside a bowl of dark dipping broth,
  recipe: {Egg noodles: 320, Fish stock: 130, Chashu: 40, Boiled egg: 25, Soy sauce: 18, Lard: 9}, cookedWeight: 540}
Chashu: {kind: item, commonness: 1, serving: 60, units: {slice: 20}, aliases: [kakuni], appearance: null,
  recipe: {Raw pork belly: 30, Raw pork shoulder: 38, Soy sauce: 5, Sugar: 3}, cookedWeight: 60}
Udon: {kind: dish, commonness: 3, serving: 600, units: {bowl: 600}, aliases: [udon noodle soup, kitsune udon, うどん, 우동], appearance: thick white noodles in clear amber broth,
  recipe: {Wheat noodles: 240, Fish stock: 305, Soy sauce: 18, Mirin: 12, Fried tofu: 12, Crab sticks: 8, Scallion: 5}, cookedWeight: 600}
Tempura udon: {kind: dish, commonness: 2, serving: 650, units: {bowl: 650}, aliases: [tempura soba], appearance: thick noodles in broth topped with battered shrimp,
  recipe: {Udon: 585, Shrimp tempura: 65}, cookedWeight: 650}
Curry udon: {kind: dish, commonness: 1, serving: 600, units: {bowl: 600}, appearance: thick noodles in brown curry broth,
  recipe: {Wheat noodles: 240, Japanese curry sauce: 180, Fish stock: 180}, cookedWeight: 600}
Yaki udon: {kind: dish, commonness: 1, serving: 370, units: {plate: 370}, aliases: [stir-fried udon], appearance: thick stir-fried noodles with cabbage and pork,
  recipe: {Wheat noodles: 235, Raw pork shoulder: 45, Cabbage: 60, Carrot: 18, Soy sauce: 17, Vegetable oil: 10}, cookedWeight: 370}
Soba: {kind: dish, commonness: 3, serving: 330, units: {portion: 330}, aliases: [zaru soba, soba noodles, そば, 메밀국수], appearance: grey-brown noodles on a bamboo tray or in broth,
  recipe: {Buckwheat noodles: 250, Fish stock: 52, Soy sauce: 15, Mirin: 12, Dried seaweed: 1}, cookedWeight: 330, servedWith: [Tempura]}
Yakisoba: {kind: dish, commonness: 3, serving: 330, units: {plate: 330}, appearance: brown fried noodles with cabbage and red ginger,
  recipe: {Egg noodles: 195, Raw pork shoulder: 45, Cabbage: 65, Carrot: 15, Brown sauce: 26, Vegetable oil: 11}, cookedWeight: 330}
Japanese curry sauce: {kind: item, commonness: 1, serving: 240, units: {cup: 240}, appearance: null,
  recipe: {Raw beef: 45, Raw potato: 45, Carrot: 28, Onion: 45, Flour: 10, Butter: 10, Curry powder: 3, Sugar: 3}, cookedWeight: 240}
Japanese curry rice: {kind: dish, commonness: 4, serving: 480, units: {plate: 480}, aliases: [japanese curry, curry rice, カレーライス, 카레라이스, 카레], appearance: thick brown curry with potato and carrot beside white rice,
  recipe: {Short-grain rice: 235, Japanese curry sauce: 245}, cookedWeight: 480}
Katsu curry: {kind: dish, commonness: 3, serving: 560, units: {plate: 560}, aliases: [chicken katsu curry], appearance: sliced breaded cutlet on rice with brown curry,
  recipe: {Short-grain rice: 230, Japanese curry sauce: 200, Tonkatsu: 130}, cookedWeight: 560}
Tonkatsu: {kind: dish, commonness: 4, serving: 160, units: {cutlet: 160}, aliases: [pork cutlet, katsu, 돈가스, 돈까스, donkatsu], appearance: sliced panko-crusted pork cutlet,
  recipe: {Raw pork loin: 130, Breadcrumbs: 20, Flour: 6, Raw egg: 12, Vegetable oil: 15}, cookedWeight: 160, servedWith: [Cabbage, White rice, Miso soup]}
Chicken katsu: {kind: dish, commonness: 2, serving: 170, units: {cutlet: 170}, aliases: [치킨가스], appearance: sliced panko-crusted chicken cutlet,
  recipe: {Raw chicken thigh: 150, Breadcrumbs: 20, Flour: 6, Raw egg: 12, Vegetable oil: 16}, cookedWeight: 170, servedWith: [Cabbage, White rice]}
Katsudon: {kind: dish, commonness: 2, serving: 480, units: {bowl: 480}, aliases: [pork cutlet bowl], appearance: breaded cutlet simmered with egg over rice,
  recipe: {Short-grain rice: 240, Tonkatsu: 115, Raw egg: 50, Onion: 35, Soy sauce: 15, Mirin: 14, Fish stock: 20}, cookedWeight: 480, servedWith: [Miso soup]}
Gyudon: {kind: dish, commonness: 3, serving: 400, units: {bowl: 400}, aliases: [beef bowl, 牛丼, 규동], appearance: thin simmered beef and onion over rice,
  recipe: {Short-grain rice: 245, Raw marbled beef: 85, Onion: 50, Soy sauce: 16, Mirin: 14, Sugar: 4, Fish stock: 10}, cookedWeight: 400, servedWith: [Miso soup]}
Oyakodon: {kind: dish, commonness: 2, serving: 460, units: {bowl: 460}, aliases: [chicken and egg bowl], appearance: chicken in soft yellow egg over rice,
  recipe: {Short-grain rice: 240, Raw chicken thigh: 85, Raw egg: 75, Onion: 35, Soy sauce: 15, Mirin: 14, Fish stock: 20}, cookedWeight: 460, servedWith: [Miso soup]}
Tendon: {kind: dish, commonness: 1, serving: 400, units: {bowl: 400}, aliases: [tempura bowl], appearance: glazed tempura piled on a bowl of rice,
  recipe: {Short-grain rice: 240, Tempura: 135, Soy sauce: 12, Mirin: 13}, cookedWeight: 400, servedWith: [Miso soup]}
Unadon: {kind: dish, commonness: 2, serving: 370, units: {bowl: 370}, aliases: [unagi, eel rice bowl, 장어덮밥], appearance: glossy brown grilled eel fillets over rice,
  recipe: {Short-grain rice: 240, Eel: 105, Soy sauce: 12, Mirin: 13}, cookedWeight: 370}
Omurice: {kind: dish, commonness: 2, serving: 380, units: {plate: 380}, aliases: [omelette rice, 오므라이스], appearance: smooth omelette wrapped over rice with ketchup,
  recipe: {Short-grain rice: 190, Raw egg: 100, Raw chicken thigh: 35, Onion: 22, Ketchup: 35, Butter: 13}, cookedWeight: 380}
Takikomi gohan: {kind: dish, commonness: 1, serving: 200, units: {bowl: 200}, aliases: [japanese mixed rice], appearance: light brown rice with bits of carrot and mushroom,
  recipe: {Short-grain rice: 160, Raw chicken thigh: 16, Carrot: 9, Shiitake mushrooms: 9, Soy sauce: 6, Fish stock: 5}, cookedWeight: 200}
Tempura: {kind: dish, commonness: 3, serving: 150, units: {piece: 30}, aliases: [天ぷら, 튀김, assorted tempura], appearance: shrimp and vegetables in pale lacy batter,
  recipe: {Shrimp tempura: 70, Vegetable tempura: 80}, cookedWeight: 150, servedWith: [White rice]}
Shrimp tempura: {kind: dish, commonness: 3, serving: 100, units: {piece: 25}, aliases: [prawn tempura, 새우튀김], appearance: long straight shrimp in pale crisp batter,
  recipe: {Raw shrimp: 72, Flour: 16, Raw egg: 6, Vegetable oil: 13}, cookedWeight: 100}
Vegetable tempura: {kind: dish, commonness: 2, serving: 120, units: {piece: 30}, aliases: [kakiage, 야채튀김], appearance: vegetable slices in pale crisp batter,
  recipe: {Sweet potato: 35, Raw eggplant: 25, Onion: 25, Flour: 20, Raw egg: 6, Vegetable oil: 16}, cookedWeight: 120}
Karaage: {kind: dish, commonness: 3, serving: 150, units: {piece: 30}, aliases: [japanese fried chicken, 唐揚げ], appearance: bite-size craggy brown fried chicken,
  recipe: {Raw chicken thigh: 100, Raw chicken with skin: 65, Cornstarch: 15, Soy sauce: 9, Vegetable oil: 11}, cookedWeight: 150, servedWith: [White rice, Cabbage, Lemon]}
Korokke: {kind: dish, commonness: 2, serving: 140, units: {piece: 70}, aliases: [japanese croquette, 고로케], appearance: flat oval panko-crusted patties,
  recipe: {Boiled potatoes: 85, Raw ground beef: 18, Onion: 14, Breadcrumbs: 15, Raw egg: 8, Vegetable oil: 15}, cookedWeight: 140, servedWith: [Cabbage]}
Chicken teriyaki: {kind: dish, commonness: 3, serving: 170, units: {portion: 170}, aliases: [teriyaki chicken], appearance: sliced chicken in shiny brown glaze,
  recipe: {Chicken thigh: 140, Teriyaki sauce: 24, Sugar: 6}, cookedWeight: 170, servedWith: [White rice, Broccoli]}
Salmon teriyaki: {kind: dish, commonness: 2, serving: 155, units: {fillet: 155}, aliases: [teriyaki salmon, miso salmon], appearance: salmon fillet in shiny brown glaze,
  recipe: {Salmon: 132, Teriyaki sauce: 19, Sugar: 4}, cookedWeight: 155, servedWith: [White rice]}
Yakitori: {kind: dish, commonness: 3, serving: 135, units: {skewer: 45}, aliases: [닭꼬치], appearance: small glazed chicken pieces on bamboo skewers,
  recipe: {Chicken thigh: 105, Scallion: 14, Soy sauce: 8, Mirin: 8}, cookedWeight: 135}
Ginger pork: {kind: dish, commonness: 2, serving: 170, units: {portion: 170}, aliases: [shogayaki], appearance: thin pork slices in ginger soy glaze,
  recipe: {Raw pork loin: 140, Onion: 35, Soy sauce: 13, Mirin: 12, Ginger: 5, Vegetable oil: 5}, cookedWeight: 170, servedWith: [Cabbage, White rice, Miso soup]}
Yakiniku: {kind: dish, commonness: 2, serving: 150, units: {portion: 150, slice: 15}, aliases: [grilled beef slices, 소고기구이], appearance: thin marbled beef slices on a grill,
  recipe: {Raw marbled beef: 185, Soy sauce: 10, Sugar: 4}, cookedWeight: 150, servedWith: [White rice]}
Sukiyaki: {kind: dish, commonness: 1, serving: 400, units: {bowl: 400}, appearance: 'beef, tofu and greens simmering in dark broth',
  recipe: {Raw marbled beef: 110, Tofu: 65, Napa cabbage: 70, Konjac noodles: 40, Shiitake mushrooms: 22, Soy sauce: 26, Sugar: 14, Fish stock: 60}, cookedWeight: 400, servedWith: [White rice]}
Shabu-shabu: {kind: dish, commonness: 2, serving: 420, units: {portion: 420}, aliases: [샤브샤브], appearance: paper-thin beef and vegetables around a pot of broth,
  recipe: {Raw marbled beef: 120, Napa cabbage: 100, Tofu: 50, Enoki mushrooms: 35, Fish stock: 120}, cookedWeight: 420}
Nikujaga: {kind: dish, commonness: 1, serving: 260, units: {bowl: 260}, aliases: [japanese meat and potato stew], appearance: 'simmered potato, carrot and thin beef',
  recipe: {Raw potato: 115, Raw marbled beef: 48, Onion: 42, Carrot: 25, Soy sauce: 14, Sugar: 8, Fish stock: 20}, cookedWeight: 260, servedWith: [White rice]}
Oden: {kind: dish, commonness: 1, serving: 400, units: {bowl: 400}, appearance: 'daikon, egg and fish cakes in clear broth',
  recipe: {Daikon: 90, Boiled egg: 50, Korean fish cake: 80, Konjac noodles: 40, Fish stock: 132, Soy sauce: 8}, cookedWeight: 400}
Simmered fish: {kind: dish, commonness: 1, serving: 140, units: {fillet: 140}, aliases: [nizakana, saba misoni], appearance: fish fillet simmered in brown sauce,
  recipe: {Mackerel: 50, Cod: 55, Soy sauce: 12, Mirin: 12, Sugar: 4}, cookedWeight: 140, servedWith: [White rice]}
Simmered vegetables: {kind: dish, commonness: 1, serving: 150, units: {bowl: 150}, aliases: [nimono, chikuzenni], appearance: 'soy-simmered lotus root, carrot and mushroom chunks',
  recipe: {Lotus root: 35, Carrot: 35, Taro: 30, Shiitake mushrooms: 18, Raw chicken thigh: 25, Soy sauce: 9, Mirin: 8, Fish stock: 10}, cookedWeight: 150, servedWith: [White rice]}
Gyoza: {kind: dish, commonness: 4, serving: 144, units: {dumpling: 24}, aliases: [potstickers, pan-fried dumplings, fried dumplings, 餃子, 군만두], appearance: a row of crescent dumplings with browned bottoms,
  recipe: {Dumpling wrapper: 44, Raw ground pork: 52, Cabbage: 45, Scallion: 6, Vegetable oil: 6, Soy sauce: 3}, cookedWeight: 144, servedWith: [White rice]}
Okonomiyaki: {kind: dish, commonness: 2, serving: 300, units: {pancake: 300}, appearance: 'thick pancake with brown sauce, mayonnaise and bonito flakes',
  recipe: {Cabbage: 115, Flour: 48, Raw egg: 50, Raw pork belly: 28, Fish stock: 45, Brown sauce: 24, Mayonnaise: 13, Vegetable oil: 5}, cookedWeight: 300}
Takoyaki: {kind: dish, commonness: 2, serving: 180, units: {ball: 30}, aliases: [octopus balls], appearance: round batter balls with sauce and bonito flakes,
  recipe: {Flour: 36, Raw egg: 25, Octopus: 22, Fish stock: 85, Brown sauce: 14, Mayonnaise: 9, Vegetable oil: 6}, cookedWeight: 180}
Tamagoyaki: {kind: dish, commonness: 2, serving: 90, units: {slice: 22}, aliases: [japanese omelette], appearance: neat blocks of layered yellow omelette,
  recipe: {Raw egg: 78, Sugar: 5, Fish stock: 10, Soy sauce: 2, Vegetable oil: 3}, cookedWeight: 90}
Cold tofu: {kind: dish, commonness: 2, serving: 160, units: {block: 160}, aliases: [hiyayakko], appearance: a white tofu block topped with scallion and ginger,
  recipe: {Silken tofu: 148, Soy sauce: 7, Scallion: 3, Fish stock: 2}, cookedWeight: 160}
Agedashi tofu: {kind: dish, commonness: 1, serving: 180, units: {bowl: 180}, appearance: lightly fried tofu cubes in broth,
  recipe: {Silken tofu: 135, Cornstarch: 10, Vegetable oil: 10, Fish stock: 25, Soy sauce: 8}, cookedWeight: 180}
Natto: {kind: item, commonness: 2, serving: 45, units: {pack: 45}, aliases: [낫토], appearance: sticky stringy brown soybeans,
  usda: Natto, contains: [], servedWith: [White rice]}
Seaweed salad: {kind: dish, commonness: 2, serving: 70, units: {side dish: 70}, aliases: [wakame salad], appearance: glossy bright green seaweed strands with sesame,
  recipe: {Wakame: 56, Sesame oil: 3, Sugar: 4, Soy sauce: 4, Vinegar: 2, Sesame seeds: 1}, cookedWeight: 70}
Kinpira: {kind: dish, commonness: 1, serving: 60, units: {side dish: 60}, appearance: brown matchsticks of burdock and carrot,
  recipe: {Burdock root: 38, Carrot: 16, Soy sauce: 5, Sugar: 3, Sesame oil: 2.5}, cookedWeight: 60}
Japanese pickles: {kind: item, commonness: 2, serving: 30, units: {side dish: 30}, aliases: [tsukemono], appearance: a tiny dish of assorted pickled vegetables,
  recipe: {Cucumber: 15, Daikon: 15, Sugar: 1}, cookedWeight: 30, servedWith: [White rice]}
Mochi: {kind: item, commonness: 2, serving: 50, units: {piece: 50}, aliases: [daifuku, 찹쌀떡], appearance: soft round powdery rice cakes,
  recipe: {Uncooked glutinous rice: 15, Sweet red bean paste: 20, Sugar: 5}, cookedWeight: 50}
Dango: {kind: item, commonness: 1, serving: 60, units: {skewer: 60}, appearance: rice balls on a skewer,
  recipe: {Rice flour: 26, Sugar: 7, Soy sauce: 3}, cookedWeight: 60}
Dorayaki: {kind: item, commonness: 1, serving: 80, units: {piece: 80}, appearance: two small brown pancakes with red bean filling,
  recipe: {Flour: 18, Raw egg: 16, Sugar: 12, Honey: 3, Sweet red bean paste: 34}, cookedWeight: 80}
Sake: {kind: drink, commonness: 2, serving: 175, units: {cup: 175}, aliases: [rice wine, 사케], appearance: clear drink in a small ceramic cup with a flask,
  usda: 'Wine, rice', contains: []}
Instant noodles: {kind: dish, commonness: 4, serving: 450, units: {bowl: 450, pack: 450, pot: 340}, aliases: [instant ramen, cup noodles, pot noodle, maggi, 컵라면], appearance: 'curly yellow noodles in broth, in a bowl or paper cup',
  recipe: {Dry instant noodles: 85}, cookedWeight: 450}
