Falafel: {kind: dish, commonness: 3, serving: 120, units: {piece: 20}, appearance: brown fried balls with a green inside,
  recipe: {Chickpeas: 118, Onion: 14, Parsley: 8, Flour: 5, Vegetable oil: 17}, cookedWeight: 120, servedWith: [Hummus, Pita]}
Falafel wrap: {kind: dish, commonness: 3, serving: 280, units: {wrap: 280}, aliases: [falafel sandwich, falafel pita], appearance: flatbread stuffed with falafel and salad,
  recipe: {Pita: 80, Falafel: 95, Tomato: 35, Cucumber: 28, Lettuce: 22, Tahini: 20}, cookedWeight: 280}
Chicken shawarma: {kind: dish, commonness: 3, serving: 290, units: {wrap: 290}, aliases: [shawarma, shawarma wrap], appearance: toasted flatbread rolled around shaved chicken,
  recipe: {Pita: 85, Chicken thigh: 120, Aioli: 22, Tomato: 30, Pickles: 18, Lettuce: 15}, cookedWeight: 290, servedWith: [French fries]}
Doner meat: {kind: item, commonness: 2, serving: 150, units: {portion: 150}, aliases: [gyro meat, shawarma meat], appearance: thin shavings of browned spiced meat,
  recipe: {Raw ground lamb: 95, Raw ground beef: 80, Breadcrumbs: 6, Curry powder: 2}, cookedWeight: 150, servedWith: [Pita]}
Doner kebab: {kind: dish, commonness: 3, serving: 340, units: {kebab: 340}, aliases: [kebab, doner, durum, 케밥], appearance: bread pocket stuffed with shaved meat and salad,
  recipe: {Pita: 100, Doner meat: 130, Lettuce: 25, Tomato: 32, Red cabbage: 23, Tzatziki: 30}, cookedWeight: 340, servedWith: [French fries]}
Chicken kebab: {kind: dish, commonness: 3, serving: 180, units: {skewer: 90}, aliases: [chicken skewers, shish tawook, chicken souvlaki, joojeh kabab], appearance: grilled chicken cubes on skewers,
  recipe: {Raw chicken breast: 210, Plain yogurt: 20, Olive oil: 7, Lemon juice: 6}, cookedWeight: 180, servedWith: [White rice, Garden salad]}
Shish kebab: {kind: dish, commonness: 2, serving: 180, units: {skewer: 90}, aliases: [lamb kebab, beef skewers, shashlik], appearance: grilled meat cubes with peppers on skewers,
  recipe: {Raw lamb: 110, Raw beef: 85, Bell pepper: 22, Onion: 20, Olive oil: 3}, cookedWeight: 180, servedWith: [White rice, Garden salad]}
Kofta: {kind: dish, commonness: 3, serving: 160, units: {piece: 53}, aliases: [kofte, adana kebab, koobideh], appearance: long grilled minced meat kebabs,
  recipe: {Raw ground lamb: 90, Raw ground beef: 80, Onion: 24, Parsley: 5}, cookedWeight: 160, servedWith: [White rice, Pita]}
Kibbeh: {kind: dish, commonness: 1, serving: 130, units: {piece: 43}, appearance: pointed oval fried meat croquettes,
  recipe: {Raw ground beef: 72, Bulgur: 52, Onion: 15, Pine nuts: 4, Vegetable oil: 10}, cookedWeight: 130}
Tabbouleh: {kind: dish, commonness: 2, serving: 130, units: {cup: 160}, aliases: [tabouli], appearance: finely chopped parsley salad with tomato and bulgur,
  recipe: {Parsley: 32, Bulgur: 36, Tomato: 38, Onion: 7, Olive oil: 10, Lemon juice: 8}, cookedWeight: 130}
Fattoush: {kind: dish, commonness: 2, serving: 190, units: {bowl: 190}, appearance: chopped salad with crisp pita pieces,
  recipe: {Romaine lettuce: 50, Tomato: 50, Cucumber: 42, Radish: 12, Pita chips: 18, Olive oil: 10, Lemon juice: 8}, cookedWeight: 190}
Baba ganoush: {kind: item, commonness: 2, serving: 70, units: {tbsp: 15}, aliases: [mutabbal, eggplant dip], appearance: smoky beige eggplant dip with olive oil,
  recipe: {Raw eggplant: 75, Tahini: 9, Olive oil: 4, Lemon juice: 5}, cookedWeight: 70, servedWith: [Pita]}
Labneh: {kind: item, commonness: 1, serving: 50, units: {tbsp: 15}, appearance: thick white strained yogurt with olive oil,
  usda: Labneh, contains: [dairy], servedWith: [Pita]}
Muhammara: {kind: item, commonness: 1, serving: 50, units: {tbsp: 15}, appearance: coarse red pepper and walnut dip,
  recipe: {Roasted peppers: 28, Walnuts: 12, Breadcrumbs: 5, Olive oil: 5}, cookedWeight: 50, servedWith: [Pita]}
Stuffed grape leaves: {kind: dish, commonness: 2, serving: 120, units: {piece: 30}, aliases: [dolma, dolmades, stuffed vine leaves], appearance: small dark green glossy rolls,
  recipe: {White rice: 68, Grape leaves: 26, Onion: 14, Olive oil: 10, Lemon juice: 4}, cookedWeight: 120}
Shakshuka: {kind: dish, commonness: 2, serving: 300, units: {portion: 300}, aliases: [menemen, eggs in tomato sauce], appearance: eggs poached in red sauce in a skillet,
  recipe: {Raw egg: 100, Canned tomatoes: 160, Bell pepper: 45, Onion: 32, Olive oil: 10}, cookedWeight: 300, servedWith: [Pita]}
Ful medames: {kind: dish, commonness: 2, serving: 240, units: {bowl: 240}, aliases: [foul mudammas], appearance: mashed brown fava beans with oil and tomato,
  recipe: {Fava beans: 190, Tomato: 25, Olive oil: 12, Lemon juice: 9, Garlic: 3}, cookedWeight: 240, servedWith: [Pita]}
Koshari: {kind: dish, commonness: 1, serving: 400, units: {bowl: 400}, aliases: [koshary], appearance: 'rice, lentils and pasta with red sauce and fried onions',
  recipe: {White rice: 115, Pasta: 80, Lentils: 75, Chickpeas: 28, Tomato sauce: 70, Cooked onions: 24, Vegetable oil: 8}, cookedWeight: 400}
Mujaddara: {kind: dish, commonness: 1, serving: 280, units: {plate: 280}, aliases: [lentils and rice], appearance: brown lentils and rice under dark fried onions,
  recipe: {Lentils: 125, White rice: 110, Cooked onions: 36, Olive oil: 9}, cookedWeight: 280, servedWith: [Plain yogurt]}
Kabsa: {kind: dish, commonness: 2, serving: 420, units: {plate: 420}, aliases: [mandi, machboos, maqluba], appearance: spiced orange rice topped with roast chicken,
  recipe: {Basmati rice: 245, Roast chicken: 125, Curry base: 35, Raisins: 8, Almonds: 7}, cookedWeight: 420}
Mansaf: {kind: dish, commonness: 1, serving: 450, units: {plate: 450}, appearance: lamb on yellow rice with white yogurt sauce and almonds,
  recipe: {Yellow rice: 225, Roast lamb: 115, Plain yogurt: 100, Almonds: 10}, cookedWeight: 450}
Manakish: {kind: dish, commonness: 1, serving: 130, units: {piece: 130}, aliases: [zaatar bread, manoushe], appearance: round flatbread covered in dark green herbs,
  recipe: {Pizza base: 108, Olive oil: 14, Sesame seeds: 5, Parsley: 3}, cookedWeight: 130}
Lahmacun: {kind: dish, commonness: 2, serving: 150, units: {piece: 150}, aliases: [turkish pizza, sfiha], appearance: very thin flatbread with red minced meat,
  recipe: {Pizza base: 78, Raw ground lamb: 42, Tomato: 28, Onion: 14, Bell pepper: 12}, cookedWeight: 150, servedWith: [Lemon]}
Pide: {kind: dish, commonness: 1, serving: 280, units: {piece: 280}, appearance: boat-shaped flatbread with meat and cheese,
  recipe: {Pizza base: 155, Raw ground beef: 68, Mozzarella: 38, Tomato: 28, Butter: 6}, cookedWeight: 280}
Börek: {kind: dish, commonness: 2, serving: 140, units: {piece: 140}, aliases: [burek, gozleme], appearance: golden layered filo pastry with cheese,
  recipe: {Filo pastry: 58, Feta: 42, Raw egg: 14, Plain yogurt: 16, Vegetable oil: 13}, cookedWeight: 140}
Simit: {kind: item, commonness: 1, serving: 105, units: {piece: 105}, appearance: thin ring of bread crusted with sesame,
  recipe: {Pizza base: 92, Sesame seeds: 11, Golden syrup: 3}, cookedWeight: 105}
Ghormeh sabzi: {kind: dish, commonness: 1, serving: 280, units: {bowl: 280}, aliases: [persian herb stew], appearance: very dark green herb stew with beans and lamb,
  recipe: {Raw lamb: 80, Parsley: 70, Kidney beans: 42, Onion: 28, Vegetable oil: 12}, cookedWeight: 280, servedWith: [White rice]}
Fesenjan: {kind: dish, commonness: 1, serving: 250, units: {bowl: 250}, appearance: chicken in thick dark brown walnut sauce,
  recipe: {Raw chicken thigh: 130, Walnuts: 45, Pomegranate: 50, Onion: 28, Sugar: 10}, cookedWeight: 250, servedWith: [White rice]}
Tahdig: {kind: item, commonness: 1, serving: 180, units: {portion: 180}, aliases: [persian rice], appearance: saffron rice with a crisp golden crust,
  recipe: {Basmati rice: 180, Butter: 11}, cookedWeight: 180}
Baklava: {kind: dish, commonness: 3, serving: 70, units: {piece: 35}, appearance: glossy layered filo diamonds with pistachio,
  recipe: {Filo pastry: 20, Walnuts: 10, Pistachios: 7, Butter: 10, Sugar: 15, Honey: 6}, cookedWeight: 70}
Kunafa: {kind: dish, commonness: 1, serving: 130, units: {piece: 130}, aliases: [knafeh], appearance: orange shredded pastry over melted cheese,
  recipe: {Filo pastry: 36, Mozzarella: 42, Ghee: 14, Sugar: 27, Pistachios: 4}, cookedWeight: 130}
Halva: {kind: item, commonness: 1, serving: 35, units: {piece: 35}, aliases: [halwa], appearance: crumbly beige sesame block,
  recipe: {Tahini: 19, Sugar: 15}, cookedWeight: 35}
Turkish delight: {kind: item, commonness: 1, serving: 36, units: {piece: 12}, aliases: [lokum], appearance: pink jelly cubes dusted in sugar,
  recipe: {Sugar: 27, Cornstarch: 5}, cookedWeight: 36}
Ayran: {kind: drink, commonness: 1, serving: 250, units: {glass: 250}, aliases: [doogh, chaas], appearance: thin frothy white yogurt drink,
  recipe: {Plain yogurt: 145, Water: 104, Salt: 1}, cookedWeight: 250}
Turkish coffee: {kind: drink, commonness: 1, serving: 70, units: {cup: 70}, aliases: [arabic coffee], appearance: thick dark coffee in a tiny ornate cup,
  usda: 'Coffee, Turkish', contains: []}
