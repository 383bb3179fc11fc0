Curry base: {kind: item, commonness: 1, serving: 100, units: {cup: 240}, aliases: [onion tomato masala], appearance: null,
  recipe: {Onion: 60, Canned tomatoes: 60, Vegetable oil: 9, Garlic: 4, Ginger: 3, Curry powder: 4}, cookedWeight: 100}
Chicken curry: {kind: dish, commonness: 5, serving: 280, units: {bowl: 280, cup: 240}, aliases: [curry, murgh curry, 치킨 카레], appearance: chicken pieces in orange-brown spiced gravy,
  recipe: {Raw chicken thigh: 165, Curry base: 110, Plain yogurt: 20}, cookedWeight: 280, servedWith: [White rice, Naan]}
Butter chicken: {kind: dish, commonness: 4, serving: 280, units: {bowl: 280, cup: 240}, aliases: [murgh makhani], appearance: chicken in smooth creamy orange sauce,
  recipe: {Raw chicken thigh: 155, Curry base: 65, Canned tomatoes: 45, Heavy cream: 35, Butter: 11}, cookedWeight: 280, servedWith: [Naan, White rice]}
Chicken tikka masala: {kind: dish, commonness: 4, serving: 290, units: {bowl: 290, cup: 240}, aliases: [tikka masala], appearance: charred chicken chunks in red-orange creamy sauce,
  recipe: {Chicken tikka: 125, Curry base: 100, Heavy cream: 28, Canned tomatoes: 30}, cookedWeight: 290, servedWith: [White rice, Naan]}
Chicken korma: {kind: dish, commonness: 3, serving: 280, units: {bowl: 280, cup: 240}, aliases: [korma], appearance: chicken in pale yellow creamy sauce,
  recipe: {Raw chicken breast: 150, Onion: 50, Heavy cream: 30, Plain yogurt: 35, Cashews: 15, Ghee: 9, Curry powder: 3}, cookedWeight: 280, servedWith: [White rice, Naan]}
Chicken jalfrezi: {kind: dish, commonness: 2, serving: 290, units: {bowl: 290}, aliases: [chicken karahi, chicken balti, kadai chicken], appearance: chicken with peppers in thick tomato masala,
  recipe: {Raw chicken breast: 155, Curry base: 110, Green pepper: 50, Vegetable oil: 3}, cookedWeight: 290, servedWith: [White rice, Naan]}
Vindaloo: {kind: dish, commonness: 2, serving: 280, units: {bowl: 280}, aliases: [chicken vindaloo, madras curry], appearance: meat in fiery dark red sauce,
  recipe: {Raw chicken thigh: 170, Curry base: 115, Vinegar: 12, Chili powder: 4, Vegetable oil: 5}, cookedWeight: 280, servedWith: [White rice]}
Lamb curry: {kind: dish, commonness: 3, serving: 280, units: {bowl: 280, cup: 240}, aliases: [rogan josh, mutton curry, lamb rogan josh], appearance: lamb chunks in deep red-brown gravy,
  recipe: {Raw lamb: 145, Curry base: 100, Plain yogurt: 28}, cookedWeight: 280, servedWith: [White rice, Naan]}
Beef curry: {kind: dish, commonness: 2, serving: 280, units: {bowl: 280, cup: 240}, aliases: [nihari], appearance: beef chunks in dark brown spiced gravy,
  recipe: {Raw beef: 170, Curry base: 115, Ghee: 4}, cookedWeight: 280, servedWith: [White rice, Naan]}
Keema: {kind: dish, commonness: 2, serving: 230, units: {bowl: 230}, aliases: [keema matar, minced meat curry], appearance: spiced minced meat with peas,
  recipe: {Raw ground lamb: 115, Curry base: 75, Peas: 35}, cookedWeight: 230, servedWith: [Roti]}
Fish curry: {kind: dish, commonness: 3, serving: 280, units: {bowl: 280, cup: 240}, appearance: fish pieces in thin orange-red gravy,
  recipe: {Raw white fish: 145, Curry base: 85, Coconut milk: 45, Tamarind: 4}, cookedWeight: 280, servedWith: [White rice]}
Prawn curry: {kind: dish, commonness: 2, serving: 270, units: {bowl: 270}, aliases: [shrimp curry], appearance: prawns in orange coconut gravy,
  recipe: {Raw shrimp: 145, Curry base: 85, Coconut milk: 50}, cookedWeight: 270, servedWith: [White rice]}
Egg curry: {kind: dish, commonness: 2, serving: 260, units: {bowl: 260}, aliases: [anda curry], appearance: whole boiled eggs in red gravy,
  recipe: {Boiled egg: 100, Curry base: 110}, cookedWeight: 260, servedWith: [White rice, Roti]}
Vegetable curry: {kind: dish, commonness: 3, serving: 260, units: {bowl: 260, cup: 240}, aliases: [mixed vegetable curry, sabzi], appearance: mixed vegetables in yellow-orange gravy,
  recipe: {Raw potato: 50, Cauliflower: 50, Carrot: 30, Peas: 25, Curry base: 90}, cookedWeight: 260, servedWith: [White rice, Roti]}
Dal: {kind: dish, commonness: 5, serving: 220, units: {bowl: 220, cup: 240}, aliases: [dhal, daal, dal tadka, lentil curry, dal fry], appearance: soupy yellow lentils with a spiced oil topping,
  recipe: {Dry red lentils: 46, Curry base: 35, Ghee: 4}, cookedWeight: 220, servedWith: [White rice, Roti]}
Dal makhani: {kind: dish, commonness: 3, serving: 230, units: {bowl: 230}, appearance: dark brown creamy lentils with a swirl of cream,
  recipe: {Lentils: 105, Kidney beans: 22, Curry base: 45, Heavy cream: 17, Butter: 8}, cookedWeight: 230, servedWith: [Naan, White rice]}
Chana masala: {kind: dish, commonness: 4, serving: 240, units: {bowl: 240, cup: 240}, aliases: [chole, chickpea curry], appearance: chickpeas in thick brown-red gravy,
  recipe: {Chickpeas: 130, Curry base: 80}, cookedWeight: 240, servedWith: [White rice, Bhatura]}
Rajma: {kind: dish, commonness: 3, serving: 240, units: {bowl: 240}, aliases: [kidney bean curry], appearance: kidney beans in red gravy,
  recipe: {Kidney beans: 125, Curry base: 75}, cookedWeight: 240, servedWith: [White rice]}
Palak paneer: {kind: dish, commonness: 3, serving: 230, units: {bowl: 230}, aliases: [saag paneer], appearance: white cheese cubes in smooth green spinach sauce,
  recipe: {Spinach: 150, Paneer: 55, Curry base: 40, Heavy cream: 8}, cookedWeight: 230, servedWith: [Naan, Roti]}
Paneer butter masala: {kind: dish, commonness: 3, serving: 240, units: {bowl: 240}, aliases: [paneer curry, paneer tikka masala, shahi paneer], appearance: white cheese cubes in creamy orange sauce,
  recipe: {Paneer: 90, Curry base: 85, Heavy cream: 24, Butter: 8, Cashews: 7}, cookedWeight: 240, servedWith: [Naan]}
Kadai paneer: {kind: dish, commonness: 2, serving: 230, units: {bowl: 230}, appearance: paneer with peppers in thick red masala,
  recipe: {Paneer: 90, Curry base: 85, Green pepper: 50}, cookedWeight: 230, servedWith: [Naan]}
Matar paneer: {kind: dish, commonness: 2, serving: 240, units: {bowl: 240}, appearance: paneer and green peas in orange gravy,
  recipe: {Paneer: 65, Peas: 58, Curry base: 85}, cookedWeight: 240, servedWith: [Roti]}
Paneer tikka: {kind: dish, commonness: 2, serving: 170, units: {piece: 28}, appearance: charred orange paneer cubes with peppers,
  recipe: {Paneer: 115, Plain yogurt: 22, Bell pepper: 25, Onion: 18, Vegetable oil: 5, Curry powder: 3}, cookedWeight: 170, servedWith: [Mint chutney]}
Malai kofta: {kind: dish, commonness: 1, serving: 240, units: {bowl: 240}, appearance: fried dumplings in rich creamy gravy,
  recipe: {Paneer: 42, Boiled potatoes: 52, Cornstarch: 7, Vegetable oil: 10, Curry base: 70, Heavy cream: 26, Cashews: 9}, cookedWeight: 240, servedWith: [Naan]}
Aloo gobi: {kind: dish, commonness: 3, serving: 200, units: {bowl: 200}, appearance: dry yellow potato and cauliflower,
  recipe: {Raw potato: 85, Cauliflower: 90, Curry base: 38, Vegetable oil: 5}, cookedWeight: 200, servedWith: [Roti]}
Potato curry: {kind: dish, commonness: 3, serving: 200, units: {bowl: 200}, aliases: [aloo sabzi, bombay potatoes, aloo matar, dum aloo], appearance: yellow spiced potato chunks,
  recipe: {Raw potato: 150, Curry base: 50, Vegetable oil: 4}, cookedWeight: 200, servedWith: [Puri, Roti]}
Saag: {kind: dish, commonness: 2, serving: 200, units: {bowl: 200}, aliases: [saag aloo, spinach curry], appearance: dark green spiced puréed greens,
  recipe: {Spinach: 170, Raw potato: 45, Curry base: 38, Ghee: 5}, cookedWeight: 200, servedWith: [Roti]}
Bhindi masala: {kind: dish, commonness: 2, serving: 170, units: {bowl: 170}, aliases: [okra curry], appearance: fried okra pieces with onion and spices,
  recipe: {Okra: 135, Curry base: 45, Vegetable oil: 6}, cookedWeight: 170, servedWith: [Roti]}
Baingan bharta: {kind: dish, commonness: 2, serving: 200, units: {bowl: 200}, aliases: [eggplant curry], appearance: mashed smoky eggplant with tomato,
  recipe: {Raw eggplant: 190, Curry base: 65, Vegetable oil: 3}, cookedWeight: 200, servedWith: [Roti]}
Kadhi: {kind: dish, commonness: 1, serving: 240, units: {bowl: 240}, appearance: yellow yogurt gravy with fritters,
  recipe: {Plain yogurt: 100, Chickpea flour: 13, Pakora: 35, Ghee: 4, Curry powder: 2}, cookedWeight: 240, servedWith: [White rice]}
Sambar: {kind: dish, commonness: 3, serving: 200, units: {bowl: 200}, aliases: [sambhar], appearance: thin orange-brown lentil stew with vegetables,
  recipe: {Dry red lentils: 18, Carrot: 20, Raw eggplant: 20, Curry base: 20, Tamarind: 4}, cookedWeight: 200, servedWith: [Idli, Dosa, White rice]}
Rasam: {kind: dish, commonness: 1, serving: 180, units: {bowl: 180}, appearance: thin red peppery broth,
  recipe: {Tomato: 55, Dry red lentils: 6, Tamarind: 5, Vegetable oil: 3, Curry powder: 2}, cookedWeight: 180, servedWith: [White rice]}
Tandoori chicken: {kind: dish, commonness: 3, serving: 200, units: {piece: 100}, appearance: bright red charred chicken legs,
  recipe: {Raw chicken thigh: 175, Raw chicken with skin: 65, Plain yogurt: 30, Vegetable oil: 5, Curry powder: 5}, cookedWeight: 200, servedWith: [Naan, Mint chutney]}
Chicken tikka: {kind: dish, commonness: 3, serving: 160, units: {piece: 27}, appearance: charred orange boneless chicken chunks,
  recipe: {Raw chicken breast: 185, Plain yogurt: 26, Vegetable oil: 5, Curry powder: 4}, cookedWeight: 160, servedWith: [Mint chutney, Naan]}
Seekh kebab: {kind: dish, commonness: 2, serving: 140, units: {skewer: 70}, appearance: long spiced minced meat kebabs,
  recipe: {Raw ground lamb: 80, Raw ground beef: 70, Onion: 18, Curry powder: 3}, cookedWeight: 140, servedWith: [Mint chutney, Naan]}
Chilli chicken: {kind: dish, commonness: 2, serving: 210, units: {portion: 210}, aliases: [chicken 65, chicken manchurian], appearance: deep red fried chicken bites with chilies,
  recipe: {Raw chicken thigh: 165, Cornstarch: 16, Vegetable oil: 17, Green pepper: 28, Onion: 24, Soy sauce: 10}, cookedWeight: 210}
Gobi Manchurian: {kind: dish, commonness: 1, serving: 200, units: {portion: 200}, appearance: fried cauliflower in dark sticky sauce,
  recipe: {Cauliflower: 130, Flour: 16, Cornstarch: 12, Vegetable oil: 17, Ketchup: 16, Soy sauce: 10}, cookedWeight: 200}
Chicken biryani: {kind: dish, commonness: 4, serving: 380, units: {plate: 380, cup: 190}, aliases: [biryani], appearance: layered orange and white long-grain rice with chicken,
  recipe: {Basmati rice: 235, Raw chicken thigh: 115, Curry base: 38, Plain yogurt: 18, Ghee: 9}, cookedWeight: 380, servedWith: [Raita]}
Lamb biryani: {kind: dish, commonness: 3, serving: 380, units: {plate: 380, cup: 190}, aliases: [mutton biryani], appearance: spiced long-grain rice with dark meat and fried onions,
  recipe: {Basmati rice: 235, Raw lamb: 105, Curry base: 38, Plain yogurt: 18, Ghee: 8}, cookedWeight: 380, servedWith: [Raita]}
Vegetable biryani: {kind: dish, commonness: 3, serving: 340, units: {plate: 340, cup: 180}, aliases: [vegetable pulao], appearance: spiced yellow rice with peas and carrots,
  recipe: {Basmati rice: 205, Mixed vegetables: 92, Curry base: 36, Ghee: 7}, cookedWeight: 340, servedWith: [Raita]}
Jeera rice: {kind: dish, commonness: 2, serving: 180, units: {cup: 160}, aliases: [cumin rice], appearance: white long-grain rice with cumin seeds,
  recipe: {Basmati rice: 173, Ghee: 6, Curry powder: 1}, cookedWeight: 180, servedWith: [Dal]}
Lemon rice: {kind: dish, commonness: 1, serving: 220, units: {plate: 220}, appearance: bright yellow rice with peanuts and curry leaves,
  recipe: {White rice: 195, Peanuts: 10, Vegetable oil: 8, Lemon juice: 7}, cookedWeight: 220}
Curd rice: {kind: dish, commonness: 2, serving: 260, units: {bowl: 260}, appearance: creamy white rice with mustard seeds,
  recipe: {White rice: 140, Plain yogurt: 116, Vegetable oil: 4}, cookedWeight: 260}
Khichdi: {kind: dish, commonness: 2, serving: 280, units: {bowl: 280}, aliases: [khichri, pongal], appearance: soft yellow rice and lentil mash,
  recipe: {Uncooked rice: 42, Dry red lentils: 26, Ghee: 8, Curry powder: 1}, cookedWeight: 280, servedWith: [Plain yogurt]}
Naan: {kind: item, commonness: 4, serving: 100, units: {naan: 100}, aliases: [naan bread, garlic naan, butter naan], appearance: teardrop flatbread with charred blisters,
  usda: 'Bread, naan', contains: [dairy, gluten]}
Roti: {kind: item, commonness: 5, serving: 80, units: {roti: 40, piece: 40}, aliases: [chapati, chapatti, phulka], appearance: thin round brown-spotted flatbread,
  recipe: {Whole wheat flour: 56, Vegetable oil: 4}, cookedWeight: 80, servedWith: [Dal]}
Paratha: {kind: item, commonness: 3, serving: 80, units: {paratha: 80}, aliases: [parotta, roti canai, roti prata], appearance: flaky layered golden flatbread,
  recipe: {Whole wheat flour: 48, Ghee: 11}, cookedWeight: 80, servedWith: [Plain yogurt]}
Aloo paratha: {kind: dish, commonness: 3, serving: 130, units: {paratha: 130}, aliases: [stuffed paratha], appearance: thick stuffed flatbread with brown spots and butter,
  recipe: {Whole wheat flour: 44, Boiled potatoes: 55, Ghee: 9, Curry powder: 1}, cookedWeight: 130, servedWith: [Plain yogurt]}
Puri: {kind: item, commonness: 2, serving: 75, units: {puri: 25}, aliases: [poori], appearance: small puffed golden fried breads,
  recipe: {Whole wheat flour: 46, Vegetable oil: 16}, cookedWeight: 75, servedWith: [Potato curry]}
Bhatura: {kind: item, commonness: 2, serving: 80, units: {piece: 80}, aliases: [bhature], appearance: large puffed pale fried bread,
  recipe: {Flour: 47, Plain yogurt: 10, Vegetable oil: 12}, cookedWeight: 80, servedWith: [Chana masala]}
Papadum: {kind: item, commonness: 2, serving: 12, units: {piece: 12}, aliases: [papad, poppadom], appearance: thin crisp blistered disc,
  usda: 'Papad, grilled or broiled', contains: [], servedWith: [Mango chutney]}
Dosa: {kind: dish, commonness: 3, serving: 100, units: {dosa: 100}, aliases: [plain dosa], appearance: large thin crisp golden rolled crêpe,
  recipe: {Uncooked rice: 32, Dry red lentils: 11, Vegetable oil: 5}, cookedWeight: 100, servedWith: [Sambar, Coconut chutney]}
Masala dosa: {kind: dish, commonness: 3, serving: 210, units: {dosa: 210}, appearance: crisp folded crêpe with yellow potato filling,
  recipe: {Dosa: 100, Potato curry: 110}, cookedWeight: 210, servedWith: [Sambar, Coconut chutney]}
Idli: {kind: dish, commonness: 3, serving: 120, units: {idli: 40}, appearance: soft white round steamed cakes,
  recipe: {Uncooked rice: 32, Dry red lentils: 12}, cookedWeight: 120, servedWith: [Sambar, Coconut chutney]}
Medu vada: {kind: dish, commonness: 2, serving: 100, units: {vada: 50}, aliases: [vada], appearance: golden fried savoury rings,
  recipe: {Dry red lentils: 44, Vegetable oil: 14, Onion: 8}, cookedWeight: 100, servedWith: [Sambar, Coconut chutney]}
Uttapam: {kind: dish, commonness: 1, serving: 150, units: {piece: 150}, appearance: thick pancake topped with onion and tomato,
  recipe: {Uncooked rice: 38, Dry red lentils: 13, Onion: 22, Tomato: 20, Vegetable oil: 6}, cookedWeight: 150, servedWith: [Sambar]}
Appam: {kind: dish, commonness: 1, serving: 100, units: {piece: 50}, aliases: [hoppers], appearance: lacy white bowl-shaped pancake,
  recipe: {Uncooked rice: 34, Coconut milk: 22, Sugar: 2}, cookedWeight: 100}
Upma: {kind: dish, commonness: 2, serving: 200, units: {bowl: 200}, appearance: soft pale semolina with mustard seeds,
  recipe: {Semolina: 40, Onion: 20, Mixed vegetables: 20, Vegetable oil: 7}, cookedWeight: 200, servedWith: [Coconut chutney]}
Poha: {kind: dish, commonness: 2, serving: 180, units: {plate: 180}, appearance: fluffy yellow flattened rice with peanuts,
  recipe: {Uncooked rice: 48, Onion: 25, Raw potato: 25, Peanuts: 8, Vegetable oil: 7}, cookedWeight: 180}
Dhokla: {kind: dish, commonness: 2, serving: 120, units: {piece: 30}, aliases: [khaman], appearance: spongy yellow squares with mustard seeds,
  recipe: {Chickpea flour: 38, Plain yogurt: 15, Sugar: 6, Vegetable oil: 5}, cookedWeight: 120, servedWith: [Mint chutney]}
Samosa: {kind: dish, commonness: 4, serving: 130, units: {samosa: 65}, aliases: [vegetable samosa], appearance: golden fried triangular pastries,
  recipe: {Flour: 34, Boiled potatoes: 62, Peas: 13, Vegetable oil: 21, Curry powder: 2}, cookedWeight: 130, servedWith: [Mint chutney]}
Pakora: {kind: dish, commonness: 3, serving: 100, units: {piece: 25}, aliases: [onion bhaji, bhaji, pakoda], appearance: craggy golden-brown vegetable fritters,
  recipe: {Chickpea flour: 34, Onion: 55, Vegetable oil: 17, Curry powder: 1}, cookedWeight: 100, servedWith: [Mint chutney]}
Aloo tikki: {kind: dish, commonness: 1, serving: 120, units: {piece: 60}, appearance: round crisp potato patties,
  recipe: {Boiled potatoes: 108, Peas: 10, Cornstarch: 6, Vegetable oil: 10}, cookedWeight: 120, servedWith: [Mint chutney]}
Pani puri: {kind: dish, commonness: 2, serving: 150, units: {piece: 25}, aliases: [golgappa, puchka], appearance: small hollow crisp balls with green water,
  recipe: {Semolina: 22, Vegetable oil: 8, Boiled potatoes: 35, Chickpeas: 18, Tamarind: 6}, cookedWeight: 150}
Chaat: {kind: dish, commonness: 2, serving: 180, units: {plate: 180}, aliases: [bhel puri, papdi chaat], appearance: 'crisp snacks topped with yogurt, chutneys and sev',
  recipe: {Boiled potatoes: 48, Chickpeas: 30, Plain yogurt: 45, Bombay mix: 25, Flour: 10, Onion: 14, Tamarind: 8}, cookedWeight: 180}
Pav bhaji: {kind: dish, commonness: 2, serving: 320, units: {plate: 320}, appearance: red vegetable mash with buttered rolls,
  recipe: {Bread roll: 86, Boiled potatoes: 85, Mixed vegetables: 50, Curry base: 65, Butter: 16}, cookedWeight: 320}
Vada pav: {kind: dish, commonness: 2, serving: 135, units: {piece: 135}, appearance: fried potato ball in a small soft roll,
  recipe: {Bread roll: 45, Boiled potatoes: 60, Chickpea flour: 12, Vegetable oil: 9, Mint chutney: 8}, cookedWeight: 135}
Kathi roll: {kind: dish, commonness: 2, serving: 210, units: {roll: 210}, aliases: [frankie, kati roll], appearance: flatbread rolled around spiced chicken and onion,
  recipe: {Paratha: 80, Chicken tikka: 72, Raw egg: 30, Onion: 22, Mint chutney: 10}, cookedWeight: 210}
Momos: {kind: dish, commonness: 3, serving: 210, units: {momo: 30}, aliases: [momo], appearance: round pleated steamed dumplings with red chutney,
  recipe: {Flour: 58, Raw ground chicken: 82, Onion: 28, Cabbage: 22, Vegetable oil: 5}, cookedWeight: 210}
Raita: {kind: item, commonness: 3, serving: 90, units: {bowl: 90, tbsp: 15}, appearance: white yogurt with cucumber and spices,
  recipe: {Plain yogurt: 68, Cucumber: 18, Onion: 4}, cookedWeight: 90}
Mint chutney: {kind: item, commonness: 2, serving: 30, units: {tbsp: 15}, aliases: [green chutney], appearance: thin bright green sauce,
  recipe: {Cilantro: 15, Plain yogurt: 10, Lemon juice: 3, Chili pepper: 2}, cookedWeight: 30}
Coconut chutney: {kind: item, commonness: 2, serving: 45, units: {tbsp: 15}, appearance: thick white chutney with mustard seeds,
  recipe: {Coconut: 20, Chickpea flour: 3, Vegetable oil: 1.5}, cookedWeight: 45}
Indian pickle: {kind: item, commonness: 2, serving: 15, units: {tbsp: 15}, aliases: [achar, lime pickle], appearance: oily red chunks of pickle,
  recipe: {Lime: 10, Vegetable oil: 2.5, Curry powder: 1, Salt: 1}, cookedWeight: 15}
Bombay mix: {kind: item, commonness: 2, serving: 30, units: {handful: 30}, aliases: [namkeen, sev, bhujia], appearance: crisp yellow noodles with nuts and lentils,
  recipe: {Chickpea flour: 17, Peanuts: 5, Vegetable oil: 7.5}, cookedWeight: 30}
Gulab jamun: {kind: dish, commonness: 3, serving: 90, units: {piece: 45}, appearance: dark golden balls in syrup,
  recipe: {Condensed milk: 24, Flour: 12, Ghee: 10, Sugar: 26}, cookedWeight: 90}
Jalebi: {kind: dish, commonness: 2, serving: 60, units: {piece: 20}, appearance: shiny orange fried spirals,
  recipe: {Flour: 16, Ghee: 8, Sugar: 28}, cookedWeight: 60}
Kheer: {kind: dish, commonness: 2, serving: 160, units: {bowl: 160}, aliases: [payasam], appearance: creamy rice pudding with pistachios,
  recipe: {Milk: 190, Uncooked rice: 11, Sugar: 16, Pistachios: 4}, cookedWeight: 160}
Ladoo: {kind: item, commonness: 2, serving: 40, units: {piece: 40}, aliases: [laddu], appearance: round golden-yellow sweet balls,
  recipe: {Chickpea flour: 16, Sugar: 14, Ghee: 9}, cookedWeight: 40}
Barfi: {kind: item, commonness: 2, serving: 30, units: {piece: 30}, aliases: [burfi, kaju katli], appearance: pale diamond or square milk sweets,
  recipe: {Condensed milk: 19, Cashews: 8, Ghee: 2}, cookedWeight: 30}
Carrot halwa: {kind: dish, commonness: 1, serving: 120, units: {bowl: 120}, aliases: [gajar halwa], appearance: glossy orange grated carrot pudding,
  recipe: {Carrot: 105, Milk: 90, Sugar: 20, Ghee: 9, Cashews: 4}, cookedWeight: 120}
Rasgulla: {kind: dish, commonness: 1, serving: 100, units: {piece: 50}, aliases: [rasmalai], appearance: spongy white balls in syrup or milk,
  recipe: {Ricotta: 40, Sugar: 30}, cookedWeight: 100}
Kulfi: {kind: dish, commonness: 1, serving: 80, units: {piece: 80}, appearance: dense cone-shaped ice cream on a stick,
  recipe: {Evaporated milk: 55, Sugar: 12, Heavy cream: 10, Pistachios: 4}, cookedWeight: 80}
Masala chai: {kind: drink, commonness: 4, serving: 180, units: {cup: 180}, aliases: [chai, chai latte], appearance: milky brown tea in a small glass or cup,
  recipe: {Black tea: 85, Milk: 86, Sugar: 9}, cookedWeight: 180}
Mango lassi: {kind: drink, commonness: 2, serving: 280, units: {glass: 280}, appearance: thick yellow-orange yogurt drink,
  recipe: {Plain yogurt: 140, Mango: 85, Milk: 40, Sugar: 15}, cookedWeight: 280}
Lassi: {kind: drink, commonness: 2, serving: 270, units: {glass: 270}, aliases: [sweet lassi], appearance: frothy white yogurt drink,
  recipe: {Plain yogurt: 190, Sugar: 20, Water: 60}, cookedWeight: 270}
