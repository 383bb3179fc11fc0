Fried rice: {kind: dish, commonness: 5, serving: 300, units: {plate: 300, cup: 165}, aliases: [egg fried rice, 볶음밥, 炒饭, chahan], appearance: 'golden rice tossed with egg, peas and scallions',
  recipe: {White rice: 225, Raw egg: 45, Mixed vegetables: 22, Vegetable oil: 13, Soy sauce: 8, Scallion: 5}, cookedWeight: 300}
Chicken fried rice: {kind: dish, commonness: 3, serving: 350, units: {plate: 350, cup: 170}, appearance: fried rice with pieces of chicken,
  recipe: {Fried rice: 290, Chicken breast: 60}, cookedWeight: 350}
Shrimp fried rice: {kind: dish, commonness: 3, serving: 350, units: {plate: 350, cup: 170}, aliases: [prawn fried rice, 새우볶음밥], appearance: fried rice with pink shrimp,
  recipe: {Fried rice: 295, Shrimp: 55}, cookedWeight: 350}
Pork fried rice: {kind: dish, commonness: 2, serving: 350, units: {plate: 350, cup: 170}, aliases: [yangzhou fried rice, special fried rice], appearance: fried rice with diced red pork,
  recipe: {Fried rice: 295, Char siu: 55}, cookedWeight: 350}
Chow mein: {kind: dish, commonness: 4, serving: 340, units: {plate: 340, cup: 170}, aliases: [lo mein, stir-fried noodles, fried noodles, chicken chow mein, 炒面], appearance: brown stir-fried noodles with vegetables and chicken,
  recipe: {Egg noodles: 200, Raw chicken thigh: 60, Cabbage: 40, Bean sprouts: 28, Carrot: 16, Soy sauce: 15, Vegetable oil: 15}, cookedWeight: 340}
Vegetable chow mein: {kind: dish, commonness: 2, serving: 320, units: {plate: 320, cup: 170}, aliases: [vegetable lo mein, hakka noodles], appearance: 'stir-fried noodles with cabbage, carrot and peppers',
  recipe: {Egg noodles: 205, Cabbage: 50, Bell pepper: 25, Carrot: 25, Soy sauce: 15, Vegetable oil: 14}, cookedWeight: 320}
Beef chow fun: {kind: dish, commonness: 2, serving: 380, units: {plate: 380}, aliases: [ho fun, 干炒牛河], appearance: wide flat brown rice noodles with beef and sprouts,
  recipe: {Rice noodles: 240, Raw beef: 85, Bean sprouts: 45, Soy sauce: 18, Vegetable oil: 21, Scallion: 10}, cookedWeight: 380}
Singapore noodles: {kind: dish, commonness: 2, serving: 340, units: {plate: 340}, appearance: thin yellow curried noodles with shrimp,
  recipe: {Rice noodles: 200, Raw shrimp: 40, Char siu: 28, Raw egg: 28, Bell pepper: 25, Onion: 22, Vegetable oil: 15, Curry powder: 3}, cookedWeight: 340}
Dan dan noodles: {kind: dish, commonness: 2, serving: 330, units: {bowl: 330}, aliases: [担担面], appearance: noodles in red chili oil with minced pork and peanuts,
  recipe: {Wheat noodles: 210, Raw ground pork: 52, Tahini: 15, Chili oil: 14, Soy sauce: 14, Bok choy: 25, Peanuts: 7}, cookedWeight: 330}
Zhajiang noodles: {kind: dish, commonness: 2, serving: 400, units: {bowl: 400}, aliases: [zhajiangmian, 炸酱面], appearance: noodles with dark meat sauce and cucumber strips,
  recipe: {Wheat noodles: 260, Raw ground pork: 60, Black bean paste: 28, Cucumber: 50, Vegetable oil: 9}, cookedWeight: 400}
Sesame noodles: {kind: dish, commonness: 2, serving: 300, units: {bowl: 300}, aliases: [cold noodles, liangpi, 凉面], appearance: cold noodles in tan sauce with cucumber,
  recipe: {Wheat noodles: 220, Tahini: 20, Cucumber: 38, Soy sauce: 13, Chili oil: 6, Sugar: 3}, cookedWeight: 300}
Beef noodle soup: {kind: dish, commonness: 3, serving: 680, units: {bowl: 680}, aliases: [lanzhou noodles, 牛肉面], appearance: noodles and beef chunks in dark broth with greens,
  recipe: {Wheat noodles: 240, Raw beef: 110, Beef stock: 310, Bok choy: 38, Soy sauce: 14, Chili oil: 8}, cookedWeight: 680}
Wonton soup: {kind: dish, commonness: 3, serving: 380, units: {bowl: 380}, aliases: [wontons, 馄饨], appearance: silky wrinkled dumplings in clear broth,
  recipe: {Dumpling wrapper: 42, Raw ground pork: 42, Raw shrimp: 20, Chicken stock: 255, Scallion: 5}, cookedWeight: 380}
Wonton noodle soup: {kind: dish, commonness: 2, serving: 580, units: {bowl: 580}, aliases: [noodle soup], appearance: thin yellow noodles and wontons in clear broth,
  recipe: {Wonton soup: 380, Egg noodles: 170, Bok choy: 30}, cookedWeight: 580}
Hot and sour soup: {kind: dish, commonness: 2, serving: 280, units: {bowl: 280}, aliases: [酸辣汤], appearance: thick brown soup with tofu strips and egg ribbons,
  recipe: {Chicken stock: 185, Tofu: 32, Raw egg: 18, Raw pork shoulder: 14, Bamboo shoots: 12, Shiitake mushrooms: 10, Cornstarch: 6, Soy sauce: 6, Vinegar: 8}, cookedWeight: 280}
Egg drop soup: {kind: dish, commonness: 2, serving: 260, units: {bowl: 260}, aliases: [egg soup, 蛋花汤, 계란국], appearance: yellow broth with wispy egg ribbons,
  recipe: {Chicken stock: 220, Raw egg: 32, Cornstarch: 5, Scallion: 3}, cookedWeight: 260}
Pork rib soup: {kind: dish, commonness: 2, serving: 400, units: {bowl: 400}, aliases: [bak kut teh, 排骨汤], appearance: clear broth with pork ribs and radish or lotus root,
  recipe: {Pork ribs: 70, Daikon: 70, Chicken stock: 255, Garlic: 5}, cookedWeight: 400, servedWith: [White rice]}
Congee: {kind: dish, commonness: 3, serving: 350, units: {bowl: 350}, aliases: [rice porridge, jook, 죽, 粥], appearance: plain white soupy rice,
  recipe: {Uncooked rice: 42}, cookedWeight: 350, servedWith: [Youtiao]}
Chicken congee: {kind: dish, commonness: 2, serving: 400, units: {bowl: 400}, aliases: [pork congee, 닭죽, arroz caldo, bubur ayam], appearance: rice porridge with shredded meat and scallions,
  recipe: {Uncooked rice: 36, Shredded chicken: 35, Chicken stock: 200, Scallion: 5, Sesame oil: 1}, cookedWeight: 400}
Millet porridge: {kind: dish, commonness: 1, serving: 320, units: {bowl: 320}, aliases: [小米粥], appearance: thin yellow grain porridge,
  recipe: {Millet: 115}, cookedWeight: 320}
Dumplings: {kind: dish, commonness: 4, serving: 200, units: {dumpling: 25}, aliases: [jiaozi, steamed dumplings, boiled dumplings, pork dumplings, 饺子, 물만두], appearance: pale pleated crescent dumplings,
  recipe: {Flour: 52, Raw ground pork: 68, Napa cabbage: 50, Scallion: 7, Soy sauce: 5, Sesame oil: 3}, cookedWeight: 200}
Vegetable dumplings: {kind: dish, commonness: 2, serving: 200, units: {dumpling: 25}, appearance: dumplings with green filling showing through,
  recipe: {Flour: 52, Napa cabbage: 65, Tofu: 30, Shiitake mushrooms: 18, Carrot: 12, Soy sauce: 5, Sesame oil: 6}, cookedWeight: 200}
Soup dumplings: {kind: dish, commonness: 3, serving: 180, units: {dumpling: 30}, aliases: [xiaolongbao, 小笼包], appearance: round twisted-top dumplings in a bamboo steamer,
  recipe: {Flour: 44, Raw ground pork: 78, Chicken stock: 35, Gelatin: 2, Soy sauce: 4}, cookedWeight: 180}
Har gow: {kind: dish, commonness: 2, serving: 112, units: {dumpling: 28}, aliases: [shrimp dumplings, dim sum, 虾饺], appearance: translucent dumplings with pink shrimp inside,
  recipe: {Cornstarch: 16, Flour: 8, Raw shrimp: 58, Lard: 5, Bamboo shoots: 8}, cookedWeight: 112}
Siu mai: {kind: dish, commonness: 2, serving: 112, units: {dumpling: 28}, aliases: [shumai, 烧卖], appearance: open-topped yellow-wrapped pork dumplings,
  recipe: {Dumpling wrapper: 22, Raw ground pork: 60, Raw shrimp: 26, Shiitake mushrooms: 6}, cookedWeight: 112}
Steamed pork bun: {kind: dish, commonness: 3, serving: 100, units: {bun: 100}, aliases: [baozi, bao, char siu bao, nikuman, 包子, 호빵], appearance: fluffy white round bun with a pleated top,
  recipe: {Flour: 38, Raw ground pork: 30, Cabbage: 10, Sugar: 4, Soy sauce: 3, Vegetable oil: 1}, cookedWeight: 100}
Mantou: {kind: item, commonness: 2, serving: 80, units: {bun: 80}, aliases: [steamed bun, 馒头], appearance: plain smooth white steamed bread,
  recipe: {Flour: 48, Sugar: 3}, cookedWeight: 80}
Pork belly bao: {kind: dish, commonness: 1, serving: 120, units: {bun: 120}, aliases: [gua bao], appearance: folded white bun holding a slab of pork,
  recipe: {Mantou: 55, Red-braised pork belly: 48, Cucumber: 12, Hoisin sauce: 5}, cookedWeight: 120}
Spring rolls: {kind: dish, commonness: 4, serving: 120, units: {roll: 40}, aliases: [egg roll, fried spring rolls, lumpia, cha gio, 春卷], appearance: crisp golden fried cylinders,
  recipe: {Dumpling wrapper: 40, Cabbage: 42, Raw ground pork: 22, Carrot: 14, Vegetable oil: 13}, cookedWeight: 120, servedWith: [Sweet chili sauce]}
Vegetable spring rolls: {kind: dish, commonness: 2, serving: 120, units: {roll: 40}, appearance: null,
  recipe: {Flour: 30, Cabbage: 52, Carrot: 20, Bean sprouts: 16, Vegetable oil: 13, Soy sauce: 3}, cookedWeight: 120}
Fried wontons: {kind: dish, commonness: 1, serving: 100, units: {piece: 20}, aliases: [crab rangoon], appearance: crisp golden folded parcels,
  recipe: {Dumpling wrapper: 40, Cream cheese: 32, Crab sticks: 18, Vegetable oil: 12}, cookedWeight: 100}
Scallion pancake: {kind: dish, commonness: 2, serving: 120, units: {pancake: 120}, aliases: [葱油饼], appearance: flaky round flatbread with green flecks,
  recipe: {Flour: 64, Vegetable oil: 14, Scallion: 14}, cookedWeight: 120}
Jianbing: {kind: dish, commonness: 1, serving: 220, units: {piece: 220}, aliases: [chinese crepe, 煎饼], appearance: folded egg crêpe with a crisp cracker inside,
  recipe: {Flour: 58, Raw egg: 50, Vegetable oil: 11, Hoisin sauce: 14, Scallion: 8, Lettuce: 15}, cookedWeight: 220}
Youtiao: {kind: item, commonness: 2, serving: 65, units: {stick: 65}, aliases: [fried dough stick, 油条], appearance: long puffy golden fried dough,
  recipe: {Flour: 40, Vegetable oil: 13}, cookedWeight: 65, servedWith: [Soy milk]}
Turnip cake: {kind: dish, commonness: 1, serving: 150, units: {slice: 50}, aliases: [lo bak go, 萝卜糕], appearance: pan-fried white rectangular slices,
  recipe: {Daikon: 90, Rice flour: 30, Salami: 9, Vegetable oil: 7}, cookedWeight: 150}
Zongzi: {kind: dish, commonness: 1, serving: 180, units: {piece: 180}, aliases: [sticky rice dumpling, lo mai gai, 粽子], appearance: sticky rice parcel wrapped in leaves,
  recipe: {Uncooked glutinous rice: 66, Raw pork belly: 26, Shiitake mushrooms: 10, Soy sauce: 7}, cookedWeight: 180}
Tea egg: {kind: item, commonness: 2, serving: 50, units: {egg: 50}, aliases: [soy egg, 茶叶蛋], appearance: brown marbled boiled egg,
  recipe: {Boiled egg: 49, Soy sauce: 1}, cookedWeight: 50}
Kung pao chicken: {kind: dish, commonness: 3, serving: 250, units: {portion: 250, cup: 165}, aliases: [宫保鸡丁], appearance: diced chicken with peanuts and dried red chilies,
  recipe: {Raw chicken thigh: 130, Peanuts: 16, Bell pepper: 45, Celery: 35, Scallion: 15, Soy sauce: 13, Sugar: 5, Vegetable oil: 9, Cornstarch: 4}, cookedWeight: 250, servedWith: [White rice]}
General Tso's chicken: {kind: dish, commonness: 3, serving: 250, units: {portion: 250, cup: 150}, aliases: [sesame chicken, 깐풍기], appearance: battered chicken chunks in dark sticky glaze,
  recipe: {Raw chicken thigh: 175, Cornstarch: 28, Vegetable oil: 25, Sugar: 24, Soy sauce: 16, Raw egg: 12}, cookedWeight: 250, servedWith: [White rice, Broccoli]}
Orange chicken: {kind: dish, commonness: 3, serving: 240, units: {portion: 240, cup: 150}, appearance: battered chicken in shiny orange glaze,
  recipe: {Raw chicken thigh: 160, Cornstarch: 28, Vegetable oil: 22, Sugar: 24, Orange juice: 28, Soy sauce: 9, Raw egg: 12}, cookedWeight: 240, servedWith: [White rice]}
Sweet and sour pork: {kind: dish, commonness: 3, serving: 260, units: {portion: 260, cup: 200}, aliases: [咕噜肉, 糖醋里脊], appearance: battered pork with pineapple and peppers in red sauce,
  recipe: {Raw pork shoulder: 120, Cornstarch: 20, Vegetable oil: 19, Pineapple: 35, Bell pepper: 32, Ketchup: 22, Sugar: 18, Raw egg: 10, Soy sauce: 4}, cookedWeight: 260, servedWith: [White rice]}
Sweet and sour chicken: {kind: dish, commonness: 3, serving: 260, units: {portion: 260, cup: 200}, appearance: battered chicken with peppers in bright red sauce,
  recipe: {Raw chicken breast: 125, Cornstarch: 20, Vegetable oil: 19, Pineapple: 35, Bell pepper: 32, Ketchup: 22, Sugar: 18, Raw egg: 10, Soy sauce: 4}, cookedWeight: 260, servedWith: [White rice]}
Cashew chicken: {kind: dish, commonness: 2, serving: 260, units: {portion: 260}, appearance: stir-fried chicken with cashews and peppers,
  recipe: {Raw chicken breast: 150, Cashews: 28, Bell pepper: 45, Onion: 32, Oyster sauce: 16, Vegetable oil: 12, Cornstarch: 4}, cookedWeight: 260, servedWith: [White rice]}
Chicken stir-fry: {kind: dish, commonness: 4, serving: 300, units: {portion: 300, cup: 170}, aliases: [stir-fry, chicken and vegetables], appearance: sliced chicken with glossy mixed vegetables,
  recipe: {Raw chicken breast: 145, Raw broccoli: 60, Bell pepper: 50, Carrot: 30, Onion: 25, Soy sauce: 16, Vegetable oil: 11, Cornstarch: 4}, cookedWeight: 300, servedWith: [White rice]}
Beef stir-fry: {kind: dish, commonness: 3, serving: 280, units: {portion: 280, cup: 170}, aliases: [pepper steak, beef in black bean sauce], appearance: strips of beef with peppers and onion in brown sauce,
  recipe: {Raw beef: 150, Green pepper: 70, Onion: 55, Soy sauce: 16, Vegetable oil: 13, Cornstarch: 5}, cookedWeight: 280, servedWith: [White rice]}
Beef and broccoli: {kind: dish, commonness: 3, serving: 280, units: {portion: 280, cup: 190}, appearance: sliced beef and broccoli in brown sauce,
  recipe: {Raw beef: 135, Raw broccoli: 125, Oyster sauce: 18, Soy sauce: 8, Vegetable oil: 13, Cornstarch: 5}, cookedWeight: 280, servedWith: [White rice]}
Mongolian beef: {kind: dish, commonness: 2, serving: 220, units: {portion: 220}, aliases: [crispy chilli beef], appearance: dark glazed beef slices with scallions,
  recipe: {Raw beef: 180, Scallion: 35, Cornstarch: 13, Brown sugar: 17, Soy sauce: 20, Vegetable oil: 17}, cookedWeight: 220, servedWith: [White rice]}
Shrimp stir-fry: {kind: dish, commonness: 2, serving: 270, units: {portion: 270}, aliases: [prawn stir-fry], appearance: pink shrimp with snow peas and vegetables,
  recipe: {Raw shrimp: 150, Snap peas: 60, Bell pepper: 50, Soy sauce: 12, Vegetable oil: 11, Cornstarch: 4}, cookedWeight: 270, servedWith: [White rice]}
Tofu stir-fry: {kind: dish, commonness: 3, serving: 290, units: {portion: 290}, aliases: [home-style tofu], appearance: golden tofu cubes with glossy vegetables,
  recipe: {Fried tofu: 85, Stir-fried vegetables: 195, Soy sauce: 7, Cornstarch: 3}, cookedWeight: 290, servedWith: [White rice]}
Pork stir-fry: {kind: dish, commonness: 3, serving: 240, units: {portion: 240}, aliases: [shredded pork with peppers, 青椒肉丝], appearance: thin pork strips with green pepper strips,
  recipe: {Raw pork loin: 130, Green pepper: 100, Soy sauce: 12, Vegetable oil: 13, Cornstarch: 4}, cookedWeight: 240, servedWith: [White rice]}
Yuxiang shredded pork: {kind: dish, commonness: 2, serving: 240, units: {portion: 240}, aliases: [pork in garlic sauce, 鱼香肉丝], appearance: 'red-brown shreds of pork, carrot and black fungus',
  recipe: {Raw pork loin: 125, Bamboo shoots: 40, Carrot: 32, Shiitake mushrooms: 22, Black bean paste: 12, Sugar: 9, Vegetable oil: 16}, cookedWeight: 240, servedWith: [White rice]}
Twice-cooked pork: {kind: dish, commonness: 2, serving: 210, units: {portion: 210}, aliases: [回锅肉], appearance: curled pork belly slices with leeks in red oil,
  recipe: {Raw pork belly: 70, Raw pork shoulder: 55, Leek: 55, Green pepper: 35, Black bean paste: 15, Vegetable oil: 5}, cookedWeight: 210, servedWith: [White rice]}
Red-braised pork belly: {kind: dish, commonness: 3, serving: 160, units: {portion: 160, piece: 27}, aliases: [hong shao rou, braised pork belly, 红烧肉], appearance: glossy red-brown cubes of layered pork,
  recipe: {Raw pork belly: 110, Raw pork shoulder: 50, Soy sauce: 15, Sugar: 12}, cookedWeight: 160, servedWith: [White rice]}
Char siu: {kind: dish, commonness: 3, serving: 130, units: {portion: 130, slice: 16}, aliases: [chinese barbecue pork, 叉烧], appearance: sliced pork with red glazed edges,
  recipe: {Raw pork shoulder: 165, Hoisin sauce: 12, Honey: 10, Soy sauce: 6}, cookedWeight: 130, servedWith: [White rice]}
Sweet and sour ribs: {kind: dish, commonness: 2, serving: 170, units: {portion: 170}, aliases: [糖醋排骨], appearance: small rib pieces in dark sticky glaze with sesame,
  recipe: {Pork ribs: 135, Sugar: 17, Soy sauce: 10, Vinegar: 10, Vegetable oil: 4}, cookedWeight: 170, servedWith: [White rice]}
Lion's head meatballs: {kind: dish, commonness: 1, serving: 150, units: {meatball: 150}, aliases: [狮子头], appearance: very large braised meatballs with greens,
  recipe: {Raw ground pork: 105, Napa cabbage: 35, Raw egg: 10, Cornstarch: 6, Soy sauce: 8}, cookedWeight: 150, servedWith: [White rice]}
Braised pork rice: {kind: dish, commonness: 2, serving: 340, units: {bowl: 340}, aliases: [lu rou fan, 卤肉饭], appearance: dark minced pork over rice with a soy egg,
  recipe: {White rice: 210, Red-braised pork belly: 80, Tea egg: 50}, cookedWeight: 340}
Peking duck: {kind: dish, commonness: 2, serving: 220, units: {portion: 220}, aliases: [crispy duck, 北京烤鸭], appearance: lacquered duck slices with thin pancakes and cucumber,
  recipe: {Roast duck: 115, Flour tortilla: 52, Hoisin sauce: 20, Cucumber: 23, Scallion: 10}, cookedWeight: 220}
White cut chicken: {kind: dish, commonness: 2, serving: 170, units: {portion: 170}, aliases: [soy sauce chicken, 白切鸡], appearance: chopped poached chicken with smooth yellow skin,
  recipe: {Raw chicken with skin: 170, Scallion: 6, Ginger: 4, Soy sauce: 6}, cookedWeight: 170, servedWith: [White rice]}
Chicken feet: {kind: item, commonness: 1, serving: 90, units: {portion: 90}, appearance: braised reddish chicken feet,
  usda: Chicken feet, contains: [meat]}
Sichuan chili chicken: {kind: dish, commonness: 1, serving: 190, units: {portion: 190}, aliases: [laziji, 辣子鸡], appearance: small fried chicken bits buried in dried chilies,
  recipe: {Raw chicken with skin: 180, Vegetable oil: 16, Cornstarch: 8, Chili powder: 7, Soy sauce: 7}, cookedWeight: 190, servedWith: [White rice]}
Cumin lamb: {kind: dish, commonness: 2, serving: 140, units: {skewer: 28}, aliases: [lamb skewers, 羊肉串, 양꼬치], appearance: small spice-crusted lamb pieces on thin skewers,
  recipe: {Raw lamb: 180, Curry powder: 4, Vegetable oil: 3}, cookedWeight: 140}
Mapo tofu: {kind: dish, commonness: 3, serving: 270, units: {portion: 270}, aliases: [麻婆豆腐, 마파두부], appearance: soft tofu cubes in red oily sauce with minced meat,
  recipe: {Silken tofu: 195, Raw ground pork: 38, Black bean paste: 15, Vegetable oil: 11, Cornstarch: 4, Scallion: 6}, cookedWeight: 270, servedWith: [White rice]}
Tomato and egg stir-fry: {kind: dish, commonness: 3, serving: 240, units: {portion: 240}, aliases: [tomato scrambled eggs, 番茄炒蛋], appearance: soft yellow egg curds with red tomato wedges,
  recipe: {Raw egg: 100, Tomato: 150, Vegetable oil: 12, Sugar: 4}, cookedWeight: 240, servedWith: [White rice]}
Garlic greens: {kind: dish, commonness: 3, serving: 160, units: {plate: 160}, aliases: [stir-fried greens, stir-fried bok choy, gai lan, morning glory, 炒青菜], appearance: glossy stir-fried leafy greens with garlic,
  recipe: {Bok choy: 100, Spinach: 65, Vegetable oil: 8, Garlic: 5}, cookedWeight: 160, servedWith: [White rice]}
Stir-fried cabbage: {kind: dish, commonness: 2, serving: 170, units: {plate: 170}, aliases: [手撕包菜], appearance: glossy torn cabbage with dried chilies,
  recipe: {Cabbage: 185, Vegetable oil: 9, Soy sauce: 6}, cookedWeight: 170, servedWith: [White rice]}
Dry-fried green beans: {kind: dish, commonness: 2, serving: 160, units: {plate: 160}, aliases: [干煸四季豆], appearance: blistered wrinkled green beans with minced pork,
  recipe: {Green beans: 160, Raw ground pork: 20, Vegetable oil: 12, Soy sauce: 6}, cookedWeight: 160, servedWith: [White rice]}
Garlic eggplant: {kind: dish, commonness: 2, serving: 220, units: {plate: 220}, aliases: [braised eggplant, di san xian, 鱼香茄子], appearance: soft purple eggplant in glossy brown sauce,
  recipe: {Raw eggplant: 215, Vegetable oil: 20, Soy sauce: 11, Sugar: 7, Garlic: 7}, cookedWeight: 220, servedWith: [White rice]}
Shredded potato stir-fry: {kind: dish, commonness: 2, serving: 180, units: {plate: 180}, aliases: [土豆丝, 감자채볶음], appearance: pale fine potato matchsticks with chili,
  recipe: {Raw potato: 170, Green pepper: 14, Vegetable oil: 10, Vinegar: 6}, cookedWeight: 180, servedWith: [White rice]}
Smashed cucumber: {kind: dish, commonness: 2, serving: 150, units: {plate: 150}, aliases: [拍黄瓜], appearance: cracked cucumber chunks with garlic and chili,
  recipe: {Cucumber: 132, Garlic: 4, Soy sauce: 6, Vinegar: 5, Sesame oil: 3}, cookedWeight: 150}
Wood ear salad: {kind: dish, commonness: 1, serving: 110, units: {plate: 110}, aliases: [black fungus salad, 凉拌木耳], appearance: ruffled black mushrooms with chili and cilantro,
  recipe: {Shiitake mushrooms: 45, Raw mushrooms: 48, Soy sauce: 7, Vinegar: 6, Sesame oil: 4}, cookedWeight: 110}
Steamed fish: {kind: dish, commonness: 3, serving: 200, units: {portion: 200}, aliases: [清蒸鱼], appearance: whole fish in soy sauce under shredded scallion,
  recipe: {Sea bass: 170, Soy sauce: 14, Scallion: 8, Ginger: 3, Vegetable oil: 6}, cookedWeight: 200, servedWith: [White rice]}
Sichuan boiled fish: {kind: dish, commonness: 2, serving: 380, units: {bowl: 380}, aliases: [shuizhu yu, 水煮鱼], appearance: white fish slices in a bowl of red chili oil,
  recipe: {Raw white fish: 180, Bean sprouts: 70, Vegetable oil: 28, Black bean paste: 14, Chicken stock: 90, Cornstarch: 6}, cookedWeight: 380, servedWith: [White rice]}
Salt and pepper squid: {kind: dish, commonness: 1, serving: 160, units: {portion: 160}, appearance: pale fried squid with chili and scallion,
  recipe: {Raw squid: 160, Cornstarch: 20, Vegetable oil: 16, Chili pepper: 5}, cookedWeight: 160}
Hot pot: {kind: dish, commonness: 3, serving: 550, units: {portion: 550}, aliases: [火锅, 훠궈], appearance: a simmering pot of broth with sliced meat and vegetables,
  recipe: {Raw marbled beef: 100, Raw lamb: 45, Napa cabbage: 90, Tofu: 60, Enoki mushrooms: 35, Korean fish cake: 40, Chicken stock: 165, Chili oil: 18}, cookedWeight: 550}
Malatang: {kind: dish, commonness: 2, serving: 720, units: {bowl: 720}, aliases: [麻辣烫, 마라탕], appearance: 'red numbing broth with noodles, greens and fish balls',
  recipe: {Dry glass noodles: 40, Raw marbled beef: 45, Korean fish cake: 40, Bok choy: 80, Fried tofu: 22, Enoki mushrooms: 35, Chicken stock: 360, Chili oil: 18, Tahini: 8}, cookedWeight: 720}
Egg foo young: {kind: dish, commonness: 1, serving: 170, units: {patty: 170}, appearance: thick browned omelette with gravy,
  recipe: {Raw egg: 85, Bean sprouts: 35, Onion: 14, Vegetable oil: 11, Gravy: 35}, cookedWeight: 170, servedWith: [White rice]}
Mooncake: {kind: item, commonness: 1, serving: 90, units: {whole: 180}, aliases: [月饼], appearance: round golden pastry with an embossed pattern,
  recipe: {Flour: 19, Sweet red bean paste: 48, Egg yolk: 10, Golden syrup: 11, Vegetable oil: 10}, cookedWeight: 90}
Sesame balls: {kind: item, commonness: 1, serving: 80, units: {ball: 40}, aliases: [jian dui], appearance: round fried balls coated in sesame seeds,
  recipe: {Uncooked glutinous rice: 28, Sweet red bean paste: 20, Sugar: 7, Sesame seeds: 6, Vegetable oil: 8}, cookedWeight: 80}
Tangyuan: {kind: dish, commonness: 1, serving: 200, units: {bowl: 200, ball: 33}, aliases: [glutinous rice balls, 汤圆], appearance: smooth white balls in clear syrup,
  recipe: {Uncooked glutinous rice: 46, Sesame seeds: 14, Sugar: 17, Lard: 5}, cookedWeight: 200}
Pineapple bun: {kind: item, commonness: 2, serving: 85, units: {bun: 85}, aliases: [melon pan, 소보로빵], appearance: round bun with a crackled golden top,
  recipe: {Brioche: 58, Flour: 11, Sugar: 10, Butter: 6}, cookedWeight: 85}
Red bean bun: {kind: item, commonness: 2, serving: 90, units: {bun: 90}, aliases: [anpan, 단팥빵], appearance: glossy round bun with dark bean filling,
  recipe: {Bread roll: 50, Sweet red bean paste: 38, Raw egg: 2}, cookedWeight: 90}
Tofu pudding: {kind: dish, commonness: 1, serving: 250, units: {bowl: 250}, aliases: [douhua, taho, 豆花], appearance: soft white tofu sheets in syrup,
  recipe: {Silken tofu: 200, Brown sugar: 20}, cookedWeight: 250}
Fortune cookie: {kind: item, commonness: 1, serving: 8, units: {cookie: 8}, appearance: folded crisp tan cookie,
  usda: 'Cookie, fortune', contains: [egg, gluten]}
Lemon chicken: {kind: dish, commonness: 1, serving: 230, units: {portion: 230}, appearance: sliced battered chicken in glossy yellow sauce,
  recipe: {Raw chicken breast: 160, Cornstarch: 20, Vegetable oil: 14, Sugar: 16, Lemon juice: 22, Raw egg: 10, Soy sauce: 4}, cookedWeight: 230, servedWith: [White rice]}
