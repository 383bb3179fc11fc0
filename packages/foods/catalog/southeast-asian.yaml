Pad Thai: {kind: dish, commonness: 4, serving: 350, units: {plate: 350, cup: 200}, aliases: [팟타이], appearance: 'orange-brown rice noodles with shrimp, peanuts and lime',
  recipe: {Rice noodles: 185, Raw shrimp: 45, Raw egg: 45, Tofu: 22, Bean sprouts: 35, Peanuts: 12, Vegetable oil: 17, Brown sugar: 13, Fish sauce: 12, Tamarind: 5}, cookedWeight: 350, servedWith: [Lime]}
Pad see ew: {kind: dish, commonness: 2, serving: 360, units: {plate: 360}, aliases: [drunken noodles, pad kee mao], appearance: wide dark noodles with egg and Chinese broccoli,
  recipe: {Rice noodles: 205, Raw chicken thigh: 70, Raw egg: 40, Broccolini: 45, Soy sauce: 15, Oyster sauce: 8, Vegetable oil: 18, Sugar: 6}, cookedWeight: 360}
Thai green curry: {kind: dish, commonness: 3, serving: 300, units: {bowl: 300, cup: 240}, aliases: [green curry], appearance: pale green coconut curry with chicken and basil,
  recipe: {Raw chicken thigh: 105, Coconut milk: 110, Raw eggplant: 42, Thai curry paste: 16, Fish sauce: 8, Sugar: 4, Basil: 3}, cookedWeight: 300, servedWith: [White rice]}
Thai red curry: {kind: dish, commonness: 3, serving: 300, units: {bowl: 300, cup: 240}, aliases: [red curry, panang curry, thai curry], appearance: orange-red coconut curry with chicken,
  recipe: {Raw chicken thigh: 110, Coconut milk: 110, Bell pepper: 28, Bamboo shoots: 22, Thai curry paste: 17, Fish sauce: 8, Sugar: 5}, cookedWeight: 300, servedWith: [White rice]}
Massaman curry: {kind: dish, commonness: 2, serving: 320, units: {bowl: 320}, aliases: [yellow curry], appearance: rich brown-yellow curry with potato and peanuts,
  recipe: {Raw beef: 105, Coconut milk: 105, Raw potato: 62, Onion: 22, Peanuts: 11, Thai curry paste: 17, Sugar: 7}, cookedWeight: 320, servedWith: [White rice]}
Tom yum: {kind: dish, commonness: 3, serving: 350, units: {bowl: 350}, aliases: [tom yum soup, 똠얌꿍], appearance: 'orange-red broth with shrimp, mushrooms and lemongrass',
  recipe: {Chicken stock: 210, Raw shrimp: 70, Raw mushrooms: 35, Tomato: 22, Thai curry paste: 9, Fish sauce: 8, Lemon juice: 8, Chili oil: 3}, cookedWeight: 350, servedWith: [White rice]}
Tom kha gai: {kind: dish, commonness: 2, serving: 330, units: {bowl: 330}, aliases: [coconut chicken soup], appearance: white coconut soup with chicken and red oil drops,
  recipe: {Coconut milk: 100, Chicken stock: 125, Raw chicken thigh: 68, Raw mushrooms: 32, Fish sauce: 8, Lemon juice: 7}, cookedWeight: 330, servedWith: [White rice]}
Thai basil chicken: {kind: dish, commonness: 3, serving: 190, units: {portion: 190}, aliases: [pad kra pao, pad krapow], appearance: minced meat stir-fried with basil and chilies,
  recipe: {Raw ground chicken: 165, Green beans: 22, Vegetable oil: 11, Oyster sauce: 11, Fish sauce: 6, Basil: 6, Sugar: 3}, cookedWeight: 190, servedWith: [White rice, Fried egg]}
Papaya salad: {kind: dish, commonness: 2, serving: 190, units: {plate: 190}, aliases: [som tam], appearance: shredded green papaya with tomato and peanuts,
  recipe: {Papaya: 115, Tomato: 28, Green beans: 14, Peanuts: 10, Brown sugar: 9, Fish sauce: 9, Lemon juice: 9}, cookedWeight: 190, servedWith: [Sticky rice]}
Larb: {kind: dish, commonness: 1, serving: 180, units: {plate: 180}, aliases: [laab], appearance: minced meat salad with mint and red onion,
  recipe: {Raw ground chicken: 150, Onion: 24, Lemon juice: 14, Fish sauce: 10, Uncooked rice: 6, Parsley: 6}, cookedWeight: 180, servedWith: [Sticky rice]}
Thai beef salad: {kind: dish, commonness: 1, serving: 250, units: {plate: 250}, appearance: 'sliced beef with herbs, cucumber and red onion',
  recipe: {Flank steak: 95, Cucumber: 50, Tomato: 40, Mixed greens: 25, Onion: 15, Fish sauce: 10, Lemon juice: 11, Sugar: 4}, cookedWeight: 250}
Pineapple fried rice: {kind: dish, commonness: 2, serving: 350, units: {plate: 350}, aliases: [thai fried rice, khao pad], appearance: yellow fried rice with pineapple and cashews,
  recipe: {Fried rice: 255, Pineapple: 48, Shrimp: 32, Cashews: 11, Fish sauce: 4}, cookedWeight: 350}
Khao soi: {kind: dish, commonness: 1, serving: 500, units: {bowl: 500}, appearance: yellow curry noodle soup topped with crisp noodles,
  recipe: {Egg noodles: 165, Raw chicken thigh: 95, Coconut milk: 115, Chicken stock: 115, Thai curry paste: 18, Vegetable oil: 7}, cookedWeight: 500}
Mango sticky rice: {kind: dish, commonness: 2, serving: 250, units: {plate: 250}, appearance: sliced mango beside white rice with coconut cream,
  recipe: {Sticky rice: 108, Mango: 95, Coconut milk: 35, Sugar: 12}, cookedWeight: 250}
Chicken satay: {kind: dish, commonness: 3, serving: 140, units: {skewer: 28}, aliases: [satay, sate], appearance: small yellow grilled skewers with peanut sauce,
  recipe: {Raw chicken thigh: 175, Coconut milk: 14, Brown sugar: 7, Soy sauce: 6, Vegetable oil: 5, Curry powder: 2}, cookedWeight: 140, servedWith: [Peanut sauce, Cucumber]}
Thai fish cakes: {kind: dish, commonness: 1, serving: 120, units: {piece: 30}, aliases: [tod mun], appearance: small flat red-brown fried patties,
  recipe: {Raw white fish: 100, Thai curry paste: 11, Raw egg: 12, Green beans: 11, Cornstarch: 6, Vegetable oil: 10}, cookedWeight: 120, servedWith: [Sweet chili sauce]}
Thai iced tea: {kind: drink, commonness: 2, serving: 330, units: {glass: 330}, aliases: [thai tea, teh tarik], appearance: bright orange milky tea over ice,
  recipe: {Black tea: 250, Condensed milk: 35, Evaporated milk: 32, Sugar: 13}, cookedWeight: 330}
Pho: {kind: dish, commonness: 4, serving: 700, units: {bowl: 700}, aliases: [beef pho, pho bo, vietnamese noodle soup, 쌀국수], appearance: flat white noodles and thin beef in clear broth with herbs,
  recipe: {Rice noodles: 215, Raw beef: 90, Beef stock: 345, Bean sprouts: 32, Onion: 14, Fish sauce: 9, Sugar: 3, Basil: 3}, cookedWeight: 700, servedWith: [Lime, Bean sprouts]}
Chicken pho: {kind: dish, commonness: 2, serving: 680, units: {bowl: 680}, aliases: [pho ga], appearance: white noodles and shredded chicken in clear broth,
  recipe: {Rice noodles: 215, Shredded chicken: 75, Chicken stock: 345, Bean sprouts: 28, Fish sauce: 9, Scallion: 8}, cookedWeight: 680, servedWith: [Lime]}
Bun bo Hue: {kind: dish, commonness: 2, serving: 700, units: {bowl: 700}, aliases: [spicy vietnamese beef noodle soup], appearance: round noodles in red broth with beef and pork sausage,
  recipe: {Rice noodles: 215, Raw beef: 70, Mortadella: 32, Beef stock: 345, Chili oil: 8, Fish sauce: 10, Cabbage: 25}, cookedWeight: 700}
Bun rieu: {kind: dish, commonness: 1, serving: 650, units: {bowl: 650}, aliases: [crab noodle soup], appearance: 'noodle soup with tomato, tofu and crab paste',
  recipe: {Rice noodles: 200, Crab: 35, Raw ground pork: 25, Raw egg: 20, Fried tofu: 28, Tomato: 55, Chicken stock: 290}, cookedWeight: 650}
Hu tieu: {kind: dish, commonness: 1, serving: 640, units: {bowl: 640}, aliases: [pork noodle soup, kuy teav, boat noodles], appearance: 'clear noodle soup with pork, shrimp and chives',
  recipe: {Rice noodles: 200, Raw pork shoulder: 65, Shrimp: 25, Chicken stock: 325, Bean sprouts: 28, Lard: 4}, cookedWeight: 640}
Bun cha: {kind: dish, commonness: 2, serving: 450, units: {portion: 450}, appearance: grilled pork patties in dipping broth with white noodles,
  recipe: {Rice noodles: 190, Raw ground pork: 85, Raw pork belly: 28, Lettuce: 35, Nuoc cham: 100, Carrot: 18}, cookedWeight: 450}
Vermicelli bowl: {kind: dish, commonness: 2, serving: 420, units: {bowl: 420}, aliases: [bun thit nuong, vietnamese noodle salad], appearance: 'white noodles with grilled pork, herbs and peanuts',
  recipe: {Rice noodles: 190, Lemongrass pork: 90, Lettuce: 35, Cucumber: 28, Carrot: 22, Peanuts: 10, Nuoc cham: 45}, cookedWeight: 420}
Lemongrass pork: {kind: dish, commonness: 2, serving: 140, units: {portion: 140}, aliases: [vietnamese pork chop, moo ping], appearance: thin caramelised grilled pork,
  recipe: {Raw pork shoulder: 170, Fish sauce: 9, Sugar: 9, Vegetable oil: 3}, cookedWeight: 140, servedWith: [White rice]}
Broken rice: {kind: dish, commonness: 2, serving: 400, units: {plate: 400}, aliases: [com tam], appearance: broken rice with a grilled pork chop and egg,
  recipe: {White rice: 205, Lemongrass pork: 105, Fried egg: 46, Cucumber: 24, Nuoc cham: 20}, cookedWeight: 400}
Banh mi: {kind: dish, commonness: 3, serving: 230, units: {sandwich: 230}, aliases: [vietnamese sandwich, 반미], appearance: 'baguette with pork, pickled carrot and cilantro',
  recipe: {Baguette: 90, Lemongrass pork: 62, Pâté: 15, Carrot: 22, Cucumber: 26, Mayonnaise: 11, Cilantro: 4}, cookedWeight: 230}
Summer rolls: {kind: dish, commonness: 3, serving: 160, units: {roll: 80}, aliases: [fresh spring rolls, goi cuon, rice paper rolls, 월남쌈], appearance: translucent rolls showing shrimp and herbs,
  recipe: {Rice paper: 18, Rice noodles: 44, Shrimp: 38, Lettuce: 24, Carrot: 16, Parsley: 4}, cookedWeight: 160, servedWith: [Peanut sauce]}
Banh xeo: {kind: dish, commonness: 1, serving: 230, units: {piece: 230}, aliases: [vietnamese crepe], appearance: large crisp yellow folded crêpe with sprouts,
  recipe: {Rice flour: 42, Coconut milk: 32, Raw shrimp: 35, Raw pork shoulder: 30, Bean sprouts: 55, Vegetable oil: 13}, cookedWeight: 230, servedWith: [Lettuce]}
Steamed rice rolls: {kind: dish, commonness: 2, serving: 220, units: {plate: 220}, aliases: [banh cuon, cheung fun, 肠粉], appearance: soft glossy white rolled rice sheets,
  recipe: {Rice flour: 48, Raw ground pork: 36, Shiitake mushrooms: 10, Vegetable oil: 6, Soy sauce: 8, Fish sauce: 4}, cookedWeight: 220}
Caramelized pork and eggs: {kind: dish, commonness: 1, serving: 230, units: {bowl: 230}, aliases: [thit kho], appearance: pork chunks and whole eggs in amber broth,
  recipe: {Raw pork shoulder: 75, Raw pork belly: 45, Boiled egg: 50, Coconut water: 60, Fish sauce: 11, Sugar: 8}, cookedWeight: 230, servedWith: [White rice]}
Nuoc cham: {kind: item, commonness: 1, serving: 30, units: {tbsp: 15}, aliases: [vietnamese dipping sauce], appearance: clear amber sauce with chili flecks,
  recipe: {Fish sauce: 5, Sugar: 4, Lemon juice: 4, Water: 17}, cookedWeight: 30}
Vietnamese iced coffee: {kind: drink, commonness: 2, serving: 200, units: {glass: 200}, aliases: [ca phe sua da], appearance: dark coffee over a layer of condensed milk with ice,
  recipe: {Black coffee: 165, Condensed milk: 35}, cookedWeight: 200}
Nasi goreng: {kind: dish, commonness: 3, serving: 360, units: {plate: 360}, aliases: [indonesian fried rice, 나시고렝], appearance: dark brown fried rice topped with a fried egg,
  recipe: {White rice: 225, Raw chicken thigh: 55, Fried egg: 46, Onion: 20, Soy sauce: 12, Brown sugar: 6, Sambal: 8, Vegetable oil: 12}, cookedWeight: 360, servedWith: [Prawn crackers, Cucumber]}
Mie goreng: {kind: dish, commonness: 2, serving: 340, units: {plate: 340}, aliases: [mee goreng], appearance: dark fried yellow noodles with egg and greens,
  recipe: {Egg noodles: 200, Raw chicken thigh: 45, Raw egg: 40, Cabbage: 42, Soy sauce: 14, Brown sugar: 7, Sambal: 6, Vegetable oil: 15}, cookedWeight: 340}
Beef rendang: {kind: dish, commonness: 2, serving: 180, units: {portion: 180}, aliases: [rendang], appearance: dark dry-braised beef in thick spice paste,
  recipe: {Raw beef: 185, Coconut milk: 75, Desiccated coconut: 7, Thai curry paste: 18, Onion: 20}, cookedWeight: 180, servedWith: [White rice]}
Nasi lemak: {kind: dish, commonness: 2, serving: 330, units: {plate: 330}, appearance: 'coconut rice with sambal, anchovies, peanuts and egg',
  recipe: {Coconut rice: 195, Boiled egg: 50, Sambal: 32, Anchovies: 13, Peanuts: 15, Cucumber: 25}, cookedWeight: 330}
Laksa: {kind: dish, commonness: 2, serving: 600, units: {bowl: 600}, aliases: [curry laksa, curry mee], appearance: noodles in orange coconut broth with shrimp and tofu puffs,
  recipe: {Rice noodles: 190, Coconut milk: 115, Chicken stock: 175, Raw shrimp: 50, Fried tofu: 24, Bean sprouts: 28, Thai curry paste: 22, Vegetable oil: 5}, cookedWeight: 600}
Char kway teow: {kind: dish, commonness: 2, serving: 360, units: {plate: 360}, appearance: dark smoky flat noodles with shrimp and sausage,
  recipe: {Rice noodles: 215, Raw shrimp: 40, Salami: 18, Raw egg: 45, Bean sprouts: 38, Soy sauce: 17, Lard: 22}, cookedWeight: 360}
Hainanese chicken rice: {kind: dish, commonness: 3, serving: 370, units: {plate: 370}, aliases: [chicken rice, khao man gai], appearance: sliced poached chicken with a dome of rice and cucumber,
  recipe: {White rice: 205, Raw chicken with skin: 125, Vegetable oil: 8, Cucumber: 26, Soy sauce: 8}, cookedWeight: 370}
Gado-gado: {kind: dish, commonness: 1, serving: 330, units: {plate: 330}, appearance: 'vegetables, egg and tofu under peanut sauce',
  recipe: {Cooked cabbage: 50, Green beans: 40, Bean sprouts: 35, Boiled potatoes: 50, Boiled egg: 50, Fried tofu: 35, Peanut sauce: 70}, cookedWeight: 330, servedWith: [Prawn crackers]}
Soto ayam: {kind: dish, commonness: 1, serving: 450, units: {bowl: 450}, aliases: [indonesian chicken soup], appearance: yellow broth with shredded chicken and egg,
  recipe: {Chicken stock: 265, Shredded chicken: 60, Rice noodles: 65, Boiled egg: 25, Bean sprouts: 28, Vegetable oil: 6, Curry powder: 2}, cookedWeight: 450, servedWith: [White rice]}
Bakso: {kind: dish, commonness: 1, serving: 480, units: {bowl: 480}, aliases: [meatball noodle soup, fish ball soup], appearance: smooth grey meatballs and noodles in clear broth,
  recipe: {Raw beef: 85, Tapioca starch: 16, Egg noodles: 95, Beef stock: 270, Bok choy: 20}, cookedWeight: 480}
Sambal: {kind: item, commonness: 2, serving: 16, units: {tbsp: 16}, appearance: coarse red chili paste,
  recipe: {Chili pepper: 10, Onion: 4, Vegetable oil: 2, Sugar: 1.5, Fish sauce: 1}, cookedWeight: 16}
Chicken adobo: {kind: dish, commonness: 3, serving: 210, units: {portion: 210}, aliases: [adobo], appearance: chicken braised in dark soy and vinegar,
  recipe: {Raw chicken with skin: 190, Soy sauce: 20, Vinegar: 20, Garlic: 7, Vegetable oil: 4}, cookedWeight: 210, servedWith: [White rice]}
Sinigang: {kind: dish, commonness: 2, serving: 420, units: {bowl: 420}, aliases: [canh chua, sour soup], appearance: 'sour clear broth with pork, tomato and greens',
  recipe: {Raw pork shoulder: 95, Daikon: 40, Tomato: 38, Spinach: 28, Green beans: 22, Tamarind: 9, Fish sauce: 7}, cookedWeight: 420, servedWith: [White rice]}
Pancit: {kind: dish, commonness: 2, serving: 280, units: {plate: 280}, aliases: [pancit bihon, pancit canton], appearance: 'thin noodles with cabbage, carrot and chicken',
  recipe: {Rice noodles: 170, Raw chicken thigh: 48, Cabbage: 38, Carrot: 20, Soy sauce: 12, Vegetable oil: 10}, cookedWeight: 280}
Sisig: {kind: dish, commonness: 1, serving: 180, units: {plate: 180}, appearance: chopped crisp pork on a sizzling plate,
  recipe: {Pork belly: 75, Roast pork: 50, Onion: 28, Raw egg: 22, Mayonnaise: 8, Soy sauce: 4}, cookedWeight: 180, servedWith: [White rice]}
Lechon: {kind: dish, commonness: 1, serving: 150, units: {portion: 150}, aliases: [roast suckling pig, lechon kawali], appearance: chopped roast pork with glassy red-brown skin,
  recipe: {Pork belly: 80, Roast pork: 70}, cookedWeight: 150, servedWith: [White rice]}
Kare-kare: {kind: dish, commonness: 1, serving: 350, units: {bowl: 350}, appearance: meat and vegetables in thick orange peanut sauce,
  recipe: {Oxtail: 95, Peanut butter: 30, Raw eggplant: 45, Green beans: 32, Bok choy: 32, Beef stock: 115}, cookedWeight: 350, servedWith: [White rice]}
Halo-halo: {kind: dish, commonness: 1, serving: 330, units: {glass: 330}, aliases: [cendol, che], appearance: 'layers of colourful jellies, beans and shaved ice',
  recipe: {Evaporated milk: 65, Sweet red bean paste: 35, Jackfruit: 25, Vanilla ice cream: 40, Tapioca starch: 10, Sugar: 14}, cookedWeight: 330}
