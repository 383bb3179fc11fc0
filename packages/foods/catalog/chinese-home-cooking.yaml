Soy-braised chicken: {kind: dish, commonness: 3, serving: 220, units: {portion: 220}, aliases: [黄焖鸡, 红烧鸡块], appearance: chopped chicken with mushrooms and peppers in brown sauce,
  recipe: {Raw chicken with skin: 160, Shiitake mushrooms: 30, Green pepper: 25, Soy sauce: 14, Vegetable oil: 6, Sugar: 4}, cookedWeight: 220, servedWith: [White rice]}
Big plate chicken: {kind: dish, commonness: 2, serving: 320, units: {portion: 320}, aliases: [dapanji, 大盘鸡], appearance: chicken and potato chunks with peppers in red sauce,
  recipe: {Raw chicken with skin: 150, Raw potato: 120, Green pepper: 40, Vegetable oil: 10, Soy sauce: 10}, cookedWeight: 320}
Chicken in chili oil: {kind: dish, commonness: 2, serving: 180, units: {portion: 180}, aliases: [mouthwatering chicken, 口水鸡], appearance: cold sliced chicken in red oil with sesame,
  recipe: {Shredded chicken: 130, Chili oil: 14, Soy sauce: 14, Cucumber: 15, Peanuts: 6}, cookedWeight: 180, servedWith: [White rice]}
Soy-glazed chicken wings: {kind: dish, commonness: 3, serving: 160, units: {wing: 32}, aliases: [cola chicken wings, 可乐鸡翅], appearance: glossy dark brown braised wings,
  recipe: {Chicken wings: 140, Soy sauce: 12, Sugar: 10}, cookedWeight: 160, servedWith: [White rice]}
Braised duck: {kind: dish, commonness: 2, serving: 180, units: {portion: 180}, aliases: [beer duck, 啤酒鸭], appearance: chopped dark duck pieces with chilies,
  recipe: {Roast duck: 130, Soy sauce: 12, Green pepper: 25, Ginger: 5}, cookedWeight: 180, servedWith: [White rice]}
Steamed pork ribs: {kind: dish, commonness: 2, serving: 130, units: {portion: 130, piece: 15}, aliases: [豉汁蒸排骨], appearance: small pale rib pieces with black beans,
  recipe: {Pork ribs: 95, Black bean paste: 6, Cornstarch: 5, Garlic: 4}, cookedWeight: 130, servedWith: [White rice]}
Steamed pork belly: {kind: dish, commonness: 2, serving: 180, units: {portion: 180, slice: 25}, aliases: [mei cai kou rou, 梅菜扣肉], appearance: dome of sliced pork belly over dark preserved greens,
  recipe: {Raw pork belly: 120, Pickled vegetables: 50, Soy sauce: 12, Sugar: 5}, cookedWeight: 180, servedWith: [White rice]}
Braised pork knuckle: {kind: dish, commonness: 2, serving: 200, units: {portion: 200}, aliases: [红烧猪蹄], appearance: glossy red-brown skin-on pork chunks,
  recipe: {Pork knuckle: 175, Soy sauce: 15, Sugar: 8}, cookedWeight: 200, servedWith: [White rice]}
Pork and chili stir-fry: {kind: dish, commonness: 3, serving: 200, units: {portion: 200}, aliases: [小炒肉, 辣椒炒肉], appearance: thin browned pork slices with green chilies,
  recipe: {Raw pork shoulder: 90, Raw pork belly: 30, Green pepper: 95, Soy sauce: 10, Vegetable oil: 8}, cookedWeight: 200, servedWith: [White rice]}
Moo shu pork: {kind: dish, commonness: 2, serving: 220, units: {portion: 220}, aliases: [木须肉], appearance: 'pork slices with egg, cucumber and black fungus',
  recipe: {Raw pork loin: 80, Raw egg: 55, Cucumber: 50, Mushrooms: 35, Vegetable oil: 12, Soy sauce: 8}, cookedWeight: 220, servedWith: [White rice]}
Sichuan boiled beef: {kind: dish, commonness: 2, serving: 300, units: {bowl: 300}, aliases: [水煮牛肉, 水煮肉片], appearance: meat slices under chili flakes in red oil,
  recipe: {Raw beef: 130, Napa cabbage: 80, Bean sprouts: 40, Chili oil: 24, Cornstarch: 6}, cookedWeight: 300, servedWith: [White rice]}
Spicy beef stir-fry: {kind: dish, commonness: 2, serving: 200, units: {portion: 200}, aliases: [hunan beef, 小炒黄牛肉], appearance: small beef slices with chopped chilies and cilantro,
  recipe: {Raw beef: 160, Chili pepper: 40, Celery: 25, Vegetable oil: 13, Soy sauce: 10}, cookedWeight: 200, servedWith: [White rice]}
Braised beef with potatoes: {kind: dish, commonness: 3, serving: 300, units: {portion: 300}, aliases: [土豆炖牛肉, 红烧牛肉], appearance: beef and potato chunks in brown sauce,
  recipe: {Raw marbled beef: 130, Raw potato: 120, Carrot: 35, Soy sauce: 14, Vegetable oil: 5}, cookedWeight: 300, servedWith: [White rice]}
Tomato beef stew: {kind: dish, commonness: 2, serving: 320, units: {bowl: 320}, aliases: [番茄牛腩], appearance: beef chunks in orange-red tomato broth,
  recipe: {Raw marbled beef: 130, Tomato: 160, Onion: 25, Vegetable oil: 6, Sugar: 3}, cookedWeight: 320, servedWith: [White rice]}
Sliced braised beef: {kind: dish, commonness: 2, serving: 100, units: {portion: 100, slice: 12}, aliases: [酱牛肉], appearance: cold thin slices of dark marbled beef shank,
  recipe: {Raw beef: 150, Soy sauce: 10, Sugar: 2}, cookedWeight: 100}
Braised fish: {kind: dish, commonness: 3, serving: 220, units: {portion: 220}, aliases: [红烧鱼], appearance: whole fish or fish pieces in brown sauce,
  recipe: {Raw white fish: 210, Soy sauce: 16, Vegetable oil: 13, Sugar: 6, Scallion: 8}, cookedWeight: 220, servedWith: [White rice]}
Fish with pickled greens: {kind: dish, commonness: 2, serving: 350, units: {bowl: 350}, aliases: [suan cai yu, 酸菜鱼], appearance: white fish slices in yellow broth with chilies,
  recipe: {Raw white fish: 160, Sauerkraut: 60, Fish stock: 120, Vegetable oil: 16, Cornstarch: 5}, cookedWeight: 350, servedWith: [White rice]}
Spicy crayfish: {kind: dish, commonness: 1, serving: 150, units: {portion: 150}, aliases: [麻辣小龙虾], appearance: heap of red crayfish with chilies,
  recipe: {Crayfish: 130, Chili oil: 12, Garlic: 8}, cookedWeight: 150}
Stir-fried clams: {kind: dish, commonness: 1, serving: 130, units: {portion: 130}, aliases: [炒蛤蜊], appearance: open clams with chilies and scallion,
  recipe: {Clams: 90, Vegetable oil: 7, Soy sauce: 8, Scallion: 10}, cookedWeight: 130}
Stir-fried cauliflower: {kind: dish, commonness: 2, serving: 200, units: {plate: 200}, aliases: [干锅花菜], appearance: long-stemmed florets with chilies and pork slices,
  recipe: {Cauliflower: 175, Raw pork belly: 18, Vegetable oil: 8, Soy sauce: 8}, cookedWeight: 200, servedWith: [White rice]}
Stir-fried mushrooms: {kind: dish, commonness: 2, serving: 160, units: {plate: 160}, aliases: [炒蘑菇], appearance: glossy brown mushroom slices with scallion,
  recipe: {Raw mushrooms: 210, Vegetable oil: 9, Oyster sauce: 10}, cookedWeight: 160, servedWith: [White rice]}
Stir-fried bean sprouts: {kind: dish, commonness: 2, serving: 160, units: {plate: 160}, aliases: [炒豆芽], appearance: pale sprouts with chives,
  recipe: {Bean sprouts: 170, Scallion: 12, Vegetable oil: 8}, cookedWeight: 160, servedWith: [White rice]}
Stir-fried zucchini: {kind: dish, commonness: 2, serving: 180, units: {plate: 180}, aliases: [炒西葫芦], appearance: soft pale green half-moon slices,
  recipe: {Zucchini: 200, Vegetable oil: 8, Garlic: 4}, cookedWeight: 180, servedWith: [White rice]}
Pork and celery stir-fry: {kind: dish, commonness: 2, serving: 200, units: {portion: 200}, aliases: [芹菜炒肉, 蒜苔炒肉], appearance: green stalk pieces with pork strips,
  recipe: {Celery: 135, Raw pork shoulder: 75, Vegetable oil: 10, Soy sauce: 8}, cookedWeight: 200, servedWith: [White rice]}
Lettuce with oyster sauce: {kind: dish, commonness: 2, serving: 160, units: {plate: 160}, aliases: [蚝油生菜], appearance: wilted lettuce under brown garlic sauce,
  recipe: {Romaine lettuce: 170, Oyster sauce: 14, Vegetable oil: 6, Garlic: 5}, cookedWeight: 160, servedWith: [White rice]}
Braised winter melon: {kind: dish, commonness: 1, serving: 200, units: {plate: 200}, aliases: [红烧冬瓜], appearance: translucent brown cubes,
  recipe: {Zucchini: 210, Soy sauce: 10, Vegetable oil: 7, Sugar: 3}, cookedWeight: 200, servedWith: [White rice]}
Glass noodles with minced pork: {kind: dish, commonness: 2, serving: 220, units: {portion: 220}, aliases: [蚂蚁上树], appearance: brown translucent noodles with minced meat,
  recipe: {Dry glass noodles: 55, Raw ground pork: 45, Vegetable oil: 9, Soy sauce: 10}, cookedWeight: 220}
Hot and sour noodles: {kind: dish, commonness: 2, serving: 450, units: {bowl: 450}, aliases: [酸辣粉, 螺蛳粉], appearance: noodles in red broth with peanuts and greens,
  recipe: {Dry glass noodles: 85, Chili oil: 13, Peanuts: 10, Bok choy: 30, Vinegar: 14, Chicken stock: 180}, cookedWeight: 450}
Scallion oil noodles: {kind: dish, commonness: 2, serving: 260, units: {bowl: 260}, aliases: [葱油拌面], appearance: thin brown noodles with dark fried scallion,
  recipe: {Wheat noodles: 220, Vegetable oil: 15, Scallion: 18, Soy sauce: 15, Sugar: 4}, cookedWeight: 260}
Stir-fried rice noodles: {kind: dish, commonness: 2, serving: 300, units: {plate: 300}, aliases: [炒米粉], appearance: thin noodles with egg and cabbage shreds,
  recipe: {Rice noodles: 205, Raw egg: 45, Cabbage: 50, Vegetable oil: 13, Soy sauce: 10}, cookedWeight: 300}
Clay pot rice: {kind: dish, commonness: 2, serving: 380, units: {pot: 380}, aliases: [煲仔饭], appearance: rice with sliced red sausage and greens in a clay pot,
  recipe: {White rice: 270, Salami: 55, Bok choy: 40, Soy sauce: 12, Vegetable oil: 5}, cookedWeight: 380}
Chinese meat pie: {kind: dish, commonness: 2, serving: 150, units: {piece: 75}, aliases: [xian bing, 馅饼], appearance: round pan-fried filled flatbread,
  recipe: {Flour: 55, Raw ground pork: 50, Scallion: 22, Vegetable oil: 8}, cookedWeight: 150}
Roujiamo: {kind: dish, commonness: 1, serving: 170, units: {bun: 170}, aliases: [肉夹馍], appearance: split flatbread filled with chopped pork,
  recipe: {Pita: 95, Raw pork shoulder: 70, Raw pork belly: 22, Soy sauce: 6}, cookedWeight: 170}
Century egg tofu: {kind: dish, commonness: 1, serving: 220, units: {plate: 220}, aliases: [皮蛋豆腐], appearance: white tofu with dark egg pieces in soy sauce,
  recipe: {Silken tofu: 160, Boiled egg: 48, Soy sauce: 10, Sesame oil: 4}, cookedWeight: 220}
Snow fungus soup: {kind: dish, commonness: 1, serving: 280, units: {bowl: 280}, aliases: [银耳汤], appearance: clear sweet soup with pale frills and red dates,
  recipe: {Raw mushrooms: 30, Dates: 12, Sugar: 18}, cookedWeight: 280}
