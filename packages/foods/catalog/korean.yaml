Kimchi: {kind: item, commonness: 5, serving: 50, units: {side dish: 50, cup: 150, piece: 10}, aliases: [김치, 배추김치, baechu kimchi, cabbage kimchi], appearance: red fermented napa cabbage pieces,
  recipe: {Napa cabbage: 100, Daikon: 10, Chili powder: 3.5, Fish sauce: 4, Garlic: 2, Scallion: 3, Sugar: 1, Rice flour: 0.5}, cookedWeight: 105, servedWith: [White rice]}
Cubed radish kimchi: {kind: item, commonness: 3, serving: 50, units: {side dish: 50, piece: 10}, aliases: [깍두기, kkakdugi, radish kimchi], appearance: white radish cubes coated in red chili,
  recipe: {Daikon: 100, Chili powder: 3, Fish sauce: 3, Garlic: 2, Sugar: 2}, cookedWeight: 100, servedWith: [White rice]}
Cucumber kimchi: {kind: item, commonness: 2, serving: 60, units: {side dish: 60}, aliases: [오이소박이, oi sobagi, 오이김치], appearance: split cucumber stuffed with red chili and chives,
  recipe: {Cucumber: 100, Scallion: 12, Chili powder: 3, Fish sauce: 4, Garlic: 2, Sugar: 2}, cookedWeight: 112}
Young radish kimchi: {kind: item, commonness: 2, serving: 50, units: {side dish: 50}, aliases: [열무김치, yeolmu kimchi, 총각김치, chonggak kimchi], appearance: leafy green radish stems in red brine,
  recipe: {Daikon: 45, Bok choy: 55, Chili powder: 3, Fish sauce: 3, Garlic: 2, Rice flour: 1, Sugar: 1}, cookedWeight: 105}
White kimchi: {kind: item, commonness: 1, serving: 60, units: {side dish: 60}, aliases: [백김치, baek kimchi], appearance: pale napa cabbage in clear brine,
  recipe: {Napa cabbage: 48, Daikon: 7, Asian pear: 4, Garlic: 1}, cookedWeight: 60}
Radish water kimchi: {kind: item, commonness: 1, serving: 150, units: {bowl: 150}, aliases: [동치미, dongchimi, 물김치], appearance: white radish slices in clear cold brine,
  recipe: {Daikon: 50, Asian pear: 8, Scallion: 3}, cookedWeight: 150}
Stir-fried kimchi: {kind: item, commonness: 2, serving: 60, units: {side dish: 60}, aliases: [볶음김치, 김치볶음, bokkeum kimchi], appearance: glossy soft orange-red kimchi,
  recipe: {Kimchi: 68, Vegetable oil: 3.5, Sugar: 1.5}, cookedWeight: 60}
Yellow pickled radish: {kind: item, commonness: 3, serving: 30, units: {side dish: 30, slice: 8}, aliases: [단무지, danmuji, takuan], appearance: bright yellow half-moon slices,
  recipe: {Daikon: 27, Sugar: 0.3, Vinegar: 2}, cookedWeight: 30}
Pickled radish cubes: {kind: item, commonness: 2, serving: 60, units: {side dish: 60}, aliases: [치킨무, chicken mu], appearance: white radish cubes in clear brine,
  recipe: {Daikon: 55, Sugar: 3, Vinegar: 4}, cookedWeight: 60}
Gochujang: {kind: item, commonness: 2, serving: 18, units: {tbsp: 18}, aliases: [고추장, korean chili paste], appearance: thick deep red chili paste,
  usda: Gochujang, contains: [gluten]}
Ssamjang: {kind: item, commonness: 2, serving: 18, units: {tbsp: 18}, aliases: [쌈장], appearance: thick brown-red dipping paste in a small dish,
  recipe: {Doenjang: 10, Gochujang: 5, Sesame oil: 1, Garlic: 1, Sugar: 1}, cookedWeight: 18}
Multigrain rice: {kind: item, commonness: 4, serving: 210, units: {bowl: 210, cup: 180}, aliases: [잡곡밥, japgokbap, purple rice, 흑미밥], appearance: purple-tinted rice with beans and grains,
  recipe: {Uncooked rice: 62, Barley: 25, Brown rice: 20, Black beans: 18}, cookedWeight: 210, servedWith: [Kimchi]}
Barley rice: {kind: item, commonness: 1, serving: 210, units: {bowl: 210}, aliases: [보리밥, boribap], appearance: rice mixed with plump barley grains,
  recipe: {Uncooked rice: 52, Barley: 85}, cookedWeight: 210, servedWith: [Kimchi]}
Bibimbap: {kind: dish, commonness: 5, serving: 450, units: {bowl: 450}, aliases: [비빔밥, korean mixed rice], appearance: 'rice topped with rows of vegetables, egg and red paste',
  recipe: {Short-grain rice: 220, Ground beef: 30, Fried egg: 46, Seasoned spinach: 35, Seasoned soybean sprouts: 35, Carrot: 20, Zucchini: 25, Shiitake mushrooms: 15, Gochujang: 20, Sesame oil: 5}, cookedWeight: 450, servedWith: [Kimchi]}
Stone pot bibimbap: {kind: dish, commonness: 3, serving: 460, units: {bowl: 460}, aliases: [돌솥비빔밥, dolsot bibimbap], appearance: bibimbap sizzling in a black stone bowl,
  recipe: {Bibimbap: 460, Sesame oil: 4}, cookedWeight: 460, servedWith: [Kimchi]}
Gimbap: {kind: dish, commonness: 5, serving: 240, units: {roll: 240, piece: 22}, aliases: [김밥, kimbap, korean seaweed rice roll], appearance: 'sliced seaweed rice rolls with yellow radish, egg and carrot',
  recipe: {Short-grain rice: 150, Dried seaweed: 3, Raw egg: 25, Ham: 15, Yellow pickled radish: 17, Carrot: 14, Spinach: 14, Sesame oil: 4}, cookedWeight: 240, servedWith: [Yellow pickled radish]}
Tuna gimbap: {kind: dish, commonness: 3, serving: 270, units: {roll: 270, piece: 25}, aliases: [참치김밥, chamchi gimbap], appearance: seaweed rice rolls with tuna mayonnaise filling,
  recipe: {Gimbap: 230, Tuna in oil: 30, Mayonnaise: 10}, cookedWeight: 270, servedWith: [Yellow pickled radish]}
Kimchi fried rice: {kind: dish, commonness: 4, serving: 370, units: {plate: 370, cup: 180}, aliases: [김치볶음밥, kimchi bokkeumbap], appearance: red-orange fried rice topped with a fried egg,
  recipe: {Short-grain rice: 220, Kimchi: 90, Ham: 20, Fried egg: 46, Vegetable oil: 9, Sesame oil: 3}, cookedWeight: 370}
Raw fish bibimbap: {kind: dish, commonness: 1, serving: 430, units: {bowl: 430}, aliases: [회덮밥, hoedeopbap], appearance: diced raw fish and lettuce on rice with red sauce,
  recipe: {Short-grain rice: 215, Raw tuna: 80, Lettuce: 45, Cucumber: 30, Carrot: 22, Gochujang: 26, Vinegar: 8, Sesame oil: 4}, cookedWeight: 430}
Scorched rice soup: {kind: dish, commonness: 1, serving: 350, units: {bowl: 350}, aliases: [누룽지, nurungji], appearance: browned rice crust in hot water,
  recipe: {Uncooked rice: 55}, cookedWeight: 350}
Abalone porridge: {kind: dish, commonness: 2, serving: 420, units: {bowl: 420}, aliases: [전복죽, jeonbokjuk], appearance: pale green rice porridge with sliced abalone,
  recipe: {Uncooked rice: 55, Raw abalone: 45, Sesame oil: 6, Carrot: 10}, cookedWeight: 420, servedWith: [Kimchi]}
Pumpkin porridge: {kind: dish, commonness: 2, serving: 350, units: {bowl: 350}, aliases: [호박죽, hobakjuk], appearance: smooth thick golden porridge,
  recipe: {Pumpkin: 200, Uncooked glutinous rice: 22, Sugar: 12}, cookedWeight: 350}
Red bean porridge: {kind: dish, commonness: 1, serving: 380, units: {bowl: 380}, aliases: [팥죽, patjuk], appearance: thick maroon porridge with white rice balls,
  recipe: {Adzuki beans: 130, Uncooked glutinous rice: 32, Sugar: 8}, cookedWeight: 380}
Kimchi stew: {kind: dish, commonness: 5, serving: 400, units: {bowl: 400}, aliases: [김치찌개, kimchi jjigae, kimchi soup], appearance: 'bubbling red stew with kimchi, tofu and pork',
  recipe: {Kimchi: 130, Raw pork shoulder: 50, Tofu: 65, Onion: 20, Scallion: 8, Chili powder: 3, Vegetable oil: 4, Fish stock: 130}, cookedWeight: 400, servedWith: [White rice, Rolled omelette]}
Soybean paste stew: {kind: dish, commonness: 5, serving: 350, units: {bowl: 350}, aliases: [된장찌개, doenjang jjigae], appearance: brown stew with tofu and zucchini in a black pot,
  recipe: {Doenjang: 32, Tofu: 75, Zucchini: 45, Raw potato: 35, Onion: 25, Raw mushrooms: 15, Fish stock: 150}, cookedWeight: 350, servedWith: [White rice, Kimchi]}
Soft tofu stew: {kind: dish, commonness: 4, serving: 400, units: {bowl: 400}, aliases: [순두부찌개, sundubu jjigae, sundubu], appearance: fiery red stew with silken tofu and an egg in a black pot,
  recipe: {Silken tofu: 180, Raw egg: 45, Clams: 15, Onion: 20, Chili powder: 5, Vegetable oil: 6, Fish stock: 140}, cookedWeight: 400, servedWith: [White rice, Kimchi]}
Army stew: {kind: dish, commonness: 3, serving: 500, units: {bowl: 500}, aliases: [부대찌개, budae jjigae], appearance: 'red stew with sausage, spam and instant noodles',
  recipe: {Spam: 45, Frankfurter: 40, Kimchi: 70, Tofu: 45, Dry instant noodles: 28, Baked beans: 18, Onion: 20, Gochujang: 10, Chicken stock: 220}, cookedWeight: 500, servedWith: [White rice]}
Fermented soybean stew: {kind: dish, commonness: 2, serving: 380, units: {bowl: 380}, aliases: [청국장, cheonggukjang, 청국장찌개], appearance: thick brown stew with whole soybeans and tofu,
  recipe: {Natto: 42, Tofu: 65, Kimchi: 45, Raw pork shoulder: 15, Onion: 20, Fish stock: 150}, cookedWeight: 380, servedWith: [White rice]}
Seaweed soup: {kind: dish, commonness: 4, serving: 350, units: {bowl: 350}, aliases: [미역국, miyeokguk], appearance: clear broth full of dark green seaweed,
  recipe: {Wakame: 50, Raw beef: 28, Sesame oil: 4, Soy sauce: 7, Garlic: 2}, cookedWeight: 350, servedWith: [White rice, Kimchi]}
Soybean sprout soup: {kind: dish, commonness: 3, serving: 320, units: {bowl: 320}, aliases: [콩나물국, kongnamulguk], appearance: clear broth with yellow-headed sprouts,
  recipe: {Bean sprouts: 50, Fish stock: 50, Scallion: 5, Garlic: 1}, cookedWeight: 320, servedWith: [White rice, Kimchi]}
Soybean paste soup: {kind: dish, commonness: 3, serving: 320, units: {bowl: 320}, aliases: [된장국, doenjangguk, 배추된장국], appearance: thin brown broth with wilted greens,
  recipe: {Doenjang: 20, Napa cabbage: 60, Fish stock: 160, Scallion: 6}, cookedWeight: 320, servedWith: [White rice, Kimchi]}
Beef and radish soup: {kind: dish, commonness: 3, serving: 350, units: {bowl: 350}, aliases: [소고기무국, 쇠고기무국, soegogi muguk, 뭇국], appearance: clear broth with square radish slices and beef,
  recipe: {Raw beef: 45, Daikon: 85, Sesame oil: 3, Soy sauce: 6, Scallion: 6}, cookedWeight: 350, servedWith: [White rice, Kimchi]}
Dried pollock soup: {kind: dish, commonness: 2, serving: 350, units: {bowl: 350}, aliases: [북엇국, 북어국, bugeoguk, 황태국], appearance: pale broth with shredded dried fish and egg,
  recipe: {Raw white fish: 65, Raw egg: 22, Daikon: 40, Sesame oil: 3, Scallion: 6}, cookedWeight: 350, servedWith: [White rice]}
Fish cake soup: {kind: dish, commonness: 3, serving: 380, units: {bowl: 380}, aliases: [어묵탕, 어묵국, eomukguk, odeng], appearance: folded fish cakes on skewers in clear broth,
  recipe: {Korean fish cake: 90, Daikon: 50, Fish stock: 200, Soy sauce: 6, Scallion: 6}, cookedWeight: 380}
Rice cake soup: {kind: dish, commonness: 3, serving: 550, units: {bowl: 550}, aliases: [떡국, tteokguk], appearance: white oval rice cakes in broth with egg strips,
  recipe: {Plain rice cake: 170, Raw beef: 30, Raw egg: 28, Beef stock: 310, Scallion: 6}, cookedWeight: 550, servedWith: [Kimchi]}
Dumpling soup: {kind: dish, commonness: 2, serving: 550, units: {bowl: 550}, aliases: [만둣국, 만두국, manduguk, 떡만둣국], appearance: plump dumplings in broth with egg and seaweed,
  recipe: {Korean dumplings: 170, Raw egg: 25, Beef stock: 345, Scallion: 6}, cookedWeight: 550, servedWith: [Kimchi]}
Spicy beef soup: {kind: dish, commonness: 3, serving: 600, units: {bowl: 600}, aliases: [육개장, yukgaejang], appearance: red oily broth with shredded beef and long scallions,
  recipe: {Raw beef: 65, Scallion: 45, Bean sprouts: 45, Raw egg: 18, Chili powder: 5, Vegetable oil: 5, Beef stock: 390}, cookedWeight: 600, servedWith: [White rice, Cubed radish kimchi]}
Short rib soup: {kind: dish, commonness: 3, serving: 600, units: {bowl: 600}, aliases: [갈비탕, galbitang], appearance: clear broth with large beef ribs and glass noodles,
  recipe: {Raw beef short ribs: 110, Daikon: 55, Dry glass noodles: 12, Raw egg: 15, Scallion: 10, Beef stock: 380}, cookedWeight: 600, servedWith: [White rice, Cubed radish kimchi]}
Ox bone soup: {kind: dish, commonness: 3, serving: 600, units: {bowl: 600}, aliases: [설렁탕, seolleongtang, 곰탕, gomtang], appearance: milky white broth with sliced beef and scallions,
  recipe: {Beef brisket: 45, Wheat noodles: 30, Beef stock: 510, Scallion: 15}, cookedWeight: 600, servedWith: [White rice, Cubed radish kimchi]}
Ginseng chicken soup: {kind: dish, commonness: 3, serving: 800, units: {bowl: 800}, aliases: [삼계탕, samgyetang], appearance: a whole small chicken in pale broth in a black pot,
  recipe: {Raw chicken with skin: 300, Uncooked glutinous rice: 35, Garlic: 10, Dates: 6, Scallion: 6}, cookedWeight: 800, servedWith: [Cubed radish kimchi]}
Pork bone stew: {kind: dish, commonness: 3, serving: 600, units: {bowl: 600}, aliases: [감자탕, gamjatang, 뼈해장국], appearance: large pork bones and greens in red broth,
  recipe: {Raw pork shoulder: 145, Raw potato: 90, Napa cabbage: 80, Doenjang: 14, Chili powder: 6, Sesame seeds: 7, Chicken stock: 260}, cookedWeight: 600, servedWith: [White rice, Cubed radish kimchi]}
Pork rice soup: {kind: dish, commonness: 2, serving: 700, units: {bowl: 700}, aliases: [돼지국밥, dwaeji gukbap], appearance: 'milky broth with sliced pork, rice and chives',
  recipe: {Raw pork shoulder: 125, Short-grain rice: 200, Chicken stock: 370, Scallion: 18, Lard: 4}, cookedWeight: 700, servedWith: [Cubed radish kimchi]}
Blood sausage soup: {kind: dish, commonness: 3, serving: 600, units: {bowl: 600}, aliases: [순대국, 순댓국, sundaeguk], appearance: cloudy broth with dark sausage slices in a black pot,
  recipe: {Korean blood sausage: 100, Raw pork shoulder: 80, Chicken stock: 400, Scallion: 14, Sesame seeds: 5}, cookedWeight: 600, servedWith: [White rice, Cubed radish kimchi]}
Hangover soup: {kind: dish, commonness: 2, serving: 550, units: {bowl: 550}, aliases: [해장국, haejangguk], appearance: dark red-brown soup with cabbage and beef,
  recipe: {Raw beef: 65, Napa cabbage: 90, Bean sprouts: 50, Doenjang: 15, Chili powder: 4, Vegetable oil: 4, Beef stock: 320}, cookedWeight: 550, servedWith: [White rice]}
Spicy fish stew: {kind: dish, commonness: 2, serving: 500, units: {bowl: 500}, aliases: [매운탕, maeuntang, 동태찌개], appearance: red broth with fish pieces and leafy herbs,
  recipe: {Raw white fish: 140, Daikon: 60, Tofu: 40, Bean sprouts: 30, Gochujang: 12, Chili powder: 5, Fish stock: 210}, cookedWeight: 500, servedWith: [White rice]}
Spicy seafood stew: {kind: dish, commonness: 2, serving: 500, units: {bowl: 500}, aliases: [해물탕, haemultang, 꽃게탕], appearance: 'red broth heaped with crab, shrimp and clams',
  recipe: {Crab: 45, Raw shrimp: 40, Raw squid: 45, Clams: 22, Daikon: 45, Bean sprouts: 40, Chili powder: 6, Fish stock: 240}, cookedWeight: 500, servedWith: [White rice]}
Bulgogi: {kind: dish, commonness: 5, serving: 200, units: {portion: 200, cup: 170}, aliases: [불고기, 소불고기, korean marinated beef, beef bulgogi], appearance: thin slices of brown marinated beef with onion and sesame,
  recipe: {Raw beef: 80, Raw marbled beef: 70, Onion: 40, Scallion: 10, Soy sauce: 17, Sugar: 9, Asian pear: 12, Sesame oil: 4}, cookedWeight: 200, servedWith: [White rice, Kimchi, Lettuce]}
Bulgogi hot pot: {kind: dish, commonness: 2, serving: 400, units: {bowl: 400}, aliases: [뚝배기불고기, 불고기전골, ttukbaegi bulgogi], appearance: beef and glass noodles in sweet brown broth,
  recipe: {Bulgogi: 160, Dry glass noodles: 18, Enoki mushrooms: 25, Beef stock: 170}, cookedWeight: 400, servedWith: [White rice, Kimchi]}
Spicy stir-fried pork: {kind: dish, commonness: 4, serving: 220, units: {portion: 220}, aliases: [제육볶음, jeyuk bokkeum, 돼지불고기, spicy pork bulgogi], appearance: thin pork slices in glossy red chili sauce,
  recipe: {Raw pork shoulder: 145, Onion: 45, Cabbage: 25, Gochujang: 22, Soy sauce: 7, Sugar: 6, Vegetable oil: 7}, cookedWeight: 220, servedWith: [White rice, Kimchi, Lettuce]}
Grilled pork belly: {kind: dish, commonness: 5, serving: 150, units: {portion: 150, piece: 12}, aliases: [삼겹살, samgyeopsal, 삼겹살구이, korean barbecue], appearance: thick strips of pork belly browned on a grill,
  recipe: {Pork belly: 150}, cookedWeight: 150, servedWith: [Lettuce, Ssamjang, Kimchi, White rice]}
Grilled short ribs: {kind: dish, commonness: 3, serving: 200, units: {portion: 200, piece: 50}, aliases: [갈비, galbi, kalbi, LA갈비, 소갈비구이], appearance: glazed cross-cut beef ribs with char,
  recipe: {Raw beef short ribs: 210, Soy sauce: 20, Sugar: 13, Asian pear: 15, Sesame oil: 4}, cookedWeight: 200, servedWith: [White rice, Lettuce, Kimchi]}
Grilled marinated pork ribs: {kind: dish, commonness: 3, serving: 200, units: {portion: 200}, aliases: [돼지갈비, dwaeji galbi, 돼지갈비구이], appearance: charred soy-glazed pork cut into pieces,
  recipe: {Raw pork shoulder: 195, Raw pork belly: 20, Soy sauce: 20, Sugar: 13, Sesame oil: 3}, cookedWeight: 200, servedWith: [Lettuce, Ssamjang]}
Korean braised short ribs: {kind: dish, commonness: 3, serving: 260, units: {portion: 260}, aliases: [갈비찜, galbijjim, 소갈비찜], appearance: dark glossy rib chunks with carrot and radish,
  recipe: {Raw beef short ribs: 175, Daikon: 40, Carrot: 28, Soy sauce: 22, Sugar: 12, Sesame oil: 3}, cookedWeight: 260, servedWith: [White rice, Kimchi]}
Grilled short rib patties: {kind: dish, commonness: 2, serving: 160, units: {patty: 80}, aliases: [떡갈비, tteokgalbi], appearance: glossy brown grilled meat patties,
  recipe: {Raw ground beef: 105, Raw ground pork: 45, Onion: 18, Soy sauce: 13, Sugar: 9}, cookedWeight: 160, servedWith: [White rice]}
Korean beef tartare: {kind: dish, commonness: 2, serving: 150, units: {portion: 150}, aliases: [육회, yukhoe], appearance: strips of raw beef with pear and an egg yolk,
  recipe: {Raw beef: 98, Asian pear: 25, Egg yolk: 14, Sesame oil: 5, Soy sauce: 4, Sugar: 4}, cookedWeight: 150}
Grilled beef intestines: {kind: dish, commonness: 2, serving: 160, units: {portion: 160}, aliases: [곱창, gopchang, 곱창구이, 막창], appearance: browned tubes of intestine on a griddle,
  recipe: {Tripe: 135, Beef tallow: 28, Onion: 25}, cookedWeight: 160}
Boiled pork wraps: {kind: dish, commonness: 3, serving: 180, units: {portion: 180, slice: 18}, aliases: [보쌈, bossam, 수육, suyuk], appearance: neat slices of boiled pork belly,
  recipe: {Raw pork shoulder: 130, Raw pork belly: 70, Doenjang: 5}, cookedWeight: 180, servedWith: [Kimchi, Napa cabbage, Ssamjang]}
Braised pig's trotters: {kind: dish, commonness: 3, serving: 200, units: {portion: 200, slice: 20}, aliases: [족발, jokbal], appearance: sliced pork with glossy brown gelatinous skin,
  usda: "Pork, pig's feet", contains: [meat, pork, gluten], servedWith: [Lettuce, Ssamjang]}
Korean blood sausage: {kind: dish, commonness: 3, serving: 180, units: {portion: 180, slice: 15}, aliases: [순대, soondae], appearance: dark sausage slices filled with glass noodles,
  recipe: {Dry glass noodles: 48, Black pudding: 30, Uncooked glutinous rice: 8, Onion: 12}, cookedWeight: 180, servedWith: [Tteokbokki]}
Spicy stir-fried chicken: {kind: dish, commonness: 3, serving: 320, units: {portion: 320}, aliases: [닭갈비, dakgalbi], appearance: 'chicken, cabbage and rice cakes in red sauce on a pan',
  recipe: {Raw chicken thigh: 170, Cabbage: 70, Sweet potato: 30, Plain rice cake: 30, Gochujang: 27, Vegetable oil: 9, Sugar: 6}, cookedWeight: 320, servedWith: [White rice, Lettuce]}
Spicy braised chicken: {kind: dish, commonness: 3, serving: 350, units: {portion: 350}, aliases: [닭볶음탕, dakbokkeumtang, 닭도리탕], appearance: bone-in chicken and potato in thick red broth,
  recipe: {Raw chicken with skin: 145, Raw potato: 80, Carrot: 25, Onion: 35, Gochujang: 20, Soy sauce: 10, Sugar: 6}, cookedWeight: 350, servedWith: [White rice]}
Soy-braised chicken with noodles: {kind: dish, commonness: 3, serving: 380, units: {portion: 380}, aliases: [찜닭, jjimdak, 안동찜닭], appearance: dark braised chicken with glass noodles and potato,
  recipe: {Raw chicken with skin: 145, Dry glass noodles: 28, Raw potato: 60, Carrot: 25, Onion: 30, Soy sauce: 26, Sugar: 13}, cookedWeight: 380, servedWith: [White rice]}
Korean fried chicken: {kind: dish, commonness: 4, serving: 220, units: {piece: 55, whole: 650}, aliases: [치킨, 후라이드치킨, 프라이드치킨, 닭튀김, chikin], appearance: a pile of small crunchy golden chicken pieces,
  recipe: {Raw chicken with skin: 200, Cornstarch: 16, Flour: 16, Vegetable oil: 14}, cookedWeight: 220, servedWith: [Pickled radish cubes, Beer]}
Sweet and spicy fried chicken: {kind: dish, commonness: 4, serving: 240, units: {piece: 60, whole: 780}, aliases: [양념치킨, yangnyeom chicken, 닭강정, dakgangjeong], appearance: fried chicken coated in sticky red glaze,
  recipe: {Korean fried chicken: 195, Golden syrup: 22, Gochujang: 10, Ketchup: 13}, cookedWeight: 240, servedWith: [Pickled radish cubes, Beer]}
Spicy chicken feet: {kind: dish, commonness: 1, serving: 150, units: {portion: 150}, aliases: [닭발, dakbal], appearance: chicken feet in fiery red sauce,
  recipe: {Chicken feet: 120, Gochujang: 20, Sugar: 6, Chili powder: 4}, cookedWeight: 150}
Spicy stir-fried squid: {kind: dish, commonness: 3, serving: 220, units: {portion: 220}, aliases: [오징어볶음, ojingeo bokkeum], appearance: curled squid and vegetables in red sauce,
  recipe: {Raw squid: 130, Onion: 40, Cabbage: 35, Gochujang: 20, Vegetable oil: 8, Sugar: 5}, cookedWeight: 220, servedWith: [White rice]}
Spicy stir-fried octopus: {kind: dish, commonness: 2, serving: 220, units: {portion: 220}, aliases: [낙지볶음, nakji bokkeum, 주꾸미볶음], appearance: small octopus tentacles in red sauce,
  recipe: {Octopus: 55, Onion: 55, Cabbage: 55, Gochujang: 18, Chili powder: 4, Vegetable oil: 6, Sugar: 4}, cookedWeight: 220, servedWith: [White rice]}
Grilled mackerel: {kind: dish, commonness: 3, serving: 130, units: {fillet: 130}, aliases: [고등어구이, godeungeo gui, saba shioyaki], appearance: split mackerel with blistered golden skin,
  recipe: {Mackerel: 129, Salt: 1}, cookedWeight: 130, servedWith: [White rice, Kimchi]}
Braised mackerel: {kind: dish, commonness: 2, serving: 230, units: {portion: 230}, aliases: [고등어조림, godeungeo jorim], appearance: mackerel and thick radish slices in red sauce,
  recipe: {Mackerel: 95, Daikon: 75, Onion: 20, Soy sauce: 14, Chili powder: 4, Sugar: 5}, cookedWeight: 230, servedWith: [White rice]}
Braised cutlassfish: {kind: dish, commonness: 2, serving: 230, units: {portion: 230}, aliases: [갈치조림, galchi jorim], appearance: flat silver fish pieces in red sauce with radish,
  recipe: {Trout: 90, Daikon: 75, Onion: 20, Soy sauce: 14, Chili powder: 4, Sugar: 5}, cookedWeight: 230, servedWith: [White rice]}
Spicy braised monkfish: {kind: dish, commonness: 1, serving: 350, units: {portion: 350}, aliases: [아귀찜, agujjim, 해물찜], appearance: a heap of bean sprouts and fish in thick red sauce,
  recipe: {Raw white fish: 175, Bean sprouts: 130, Chili powder: 10, Cornstarch: 9, Soy sauce: 12, Sesame oil: 5, Sugar: 5}, cookedWeight: 350, servedWith: [White rice]}
Soy-marinated crab: {kind: dish, commonness: 2, serving: 130, units: {crab: 130}, aliases: [간장게장, ganjang gejang, 게장], appearance: raw crab with orange roe in dark soy sauce,
  recipe: {Crab: 98, Soy sauce: 26, Sugar: 6}, cookedWeight: 130, servedWith: [White rice]}
Korean sliced raw fish: {kind: dish, commonness: 3, serving: 150, units: {portion: 150, slice: 10}, aliases: [회, hoe, 광어회, 생선회], appearance: thin translucent white fish slices fanned on a platter,
  recipe: {Raw white fish: 90, Raw tuna: 45, Raw salmon: 15}, cookedWeight: 150, servedWith: [Lettuce]}
Tteokbokki: {kind: dish, commonness: 5, serving: 280, units: {portion: 280, cup: 220}, aliases: [떡볶이, spicy rice cakes, ddeokbokki, topokki], appearance: cylindrical rice cakes in bright red sauce,
  recipe: {Plain rice cake: 145, Korean fish cake: 35, Gochujang: 24, Sugar: 10, Cabbage: 20, Scallion: 8}, cookedWeight: 280, servedWith: [Fish cake soup, Boiled egg]}
Rabokki: {kind: dish, commonness: 2, serving: 380, units: {portion: 380}, aliases: [라볶이], appearance: curly noodles and rice cakes in red sauce,
  recipe: {Tteokbokki: 190, Dry instant noodles: 52, Gochujang: 10, Cabbage: 20}, cookedWeight: 380}
Plain rice cake: {kind: item, commonness: 2, serving: 100, units: {piece: 50}, aliases: [가래떡, garaetteok, 떡, tteok], appearance: smooth white cylinders of rice cake,
  recipe: {Rice flour: 62}, cookedWeight: 100}
Half-moon rice cakes: {kind: item, commonness: 2, serving: 100, units: {piece: 20}, aliases: [송편, songpyeon, 꿀떡], appearance: 'small glossy white, green and pink rice cakes',
  recipe: {Rice flour: 48, Sesame seeds: 4, Sugar: 7}, cookedWeight: 100}
Injeolmi: {kind: item, commonness: 2, serving: 90, units: {piece: 15}, aliases: [인절미], appearance: rice cake blocks dusted with tan soybean powder,
  recipe: {Uncooked glutinous rice: 44, Soybeans: 14, Sugar: 5}, cookedWeight: 90}
Korean fish cake: {kind: item, commonness: 2, serving: 45, units: {sheet: 45}, aliases: [어묵, eomuk], appearance: thin tan sheets of fried fish paste,
  recipe: {Raw white fish: 28, Flour: 7, Cornstarch: 2, Vegetable oil: 1.7, Sugar: 1}, cookedWeight: 45}
Japchae: {kind: dish, commonness: 4, serving: 180, units: {portion: 180, cup: 160}, aliases: [잡채, korean glass noodles], appearance: glossy brown glass noodles with colourful vegetables,
  recipe: {Dry glass noodles: 38, Raw beef: 20, Spinach: 22, Carrot: 16, Onion: 20, Shiitake mushrooms: 12, Soy sauce: 12, Sugar: 5, Sesame oil: 8}, cookedWeight: 180, servedWith: [White rice]}
Cold buckwheat noodles: {kind: dish, commonness: 4, serving: 700, units: {bowl: 700}, aliases: [물냉면, 냉면, naengmyeon, mul naengmyeon], appearance: thin grey noodles in icy broth with half an egg,
  recipe: {Buckwheat flour: 45, Cornstarch: 35, Flour: 25, Beef stock: 350, Roast beef: 20, Boiled egg: 25, Cucumber: 25, Daikon: 25, Sugar: 9}, cookedWeight: 700}
Spicy cold buckwheat noodles: {kind: dish, commonness: 3, serving: 450, units: {bowl: 450}, aliases: [비빔냉면, bibim naengmyeon, 막국수, makguksu], appearance: 'thin dark noodles with red sauce, cucumber and egg',
  recipe: {Buckwheat flour: 45, Cornstarch: 35, Flour: 25, Gochujang: 32, Boiled egg: 25, Cucumber: 30, Daikon: 25, Sugar: 10, Sesame oil: 6}, cookedWeight: 450}
Spicy mixed noodles: {kind: dish, commonness: 3, serving: 420, units: {bowl: 420}, aliases: [비빔국수, bibim guksu, 쫄면, jjolmyeon], appearance: thin white noodles tossed in red sauce with cucumber,
  recipe: {Wheat noodles: 270, Gochujang: 30, Kimchi: 40, Cucumber: 32, Boiled egg: 25, Sugar: 9, Sesame oil: 6, Vinegar: 8}, cookedWeight: 420}
Banquet noodles: {kind: dish, commonness: 3, serving: 650, units: {bowl: 650}, aliases: [잔치국수, janchi guksu, 국수], appearance: thin white noodles in clear broth with vegetable strips,
  recipe: {Wheat noodles: 250, Fish stock: 335, Zucchini: 25, Raw egg: 22, Carrot: 10, Soy sauce: 8}, cookedWeight: 650, servedWith: [Kimchi]}
Knife-cut noodle soup: {kind: dish, commonness: 3, serving: 680, units: {bowl: 680}, aliases: [칼국수, kalguksu], appearance: thick flat noodles in cloudy broth with zucchini,
  recipe: {Flour: 105, Fish stock: 350, Clams: 22, Zucchini: 35, Raw potato: 30, Onion: 15}, cookedWeight: 680, servedWith: [Kimchi]}
Hand-torn noodle soup: {kind: dish, commonness: 2, serving: 620, units: {bowl: 620}, aliases: [수제비, sujebi], appearance: irregular dough flakes in broth with potato,
  recipe: {Flour: 92, Fish stock: 350, Raw potato: 55, Zucchini: 35}, cookedWeight: 620, servedWith: [Kimchi]}
Cold soy milk noodles: {kind: dish, commonness: 2, serving: 650, units: {bowl: 650}, aliases: [콩국수, kongguksu], appearance: noodles in thick creamy white broth with cucumber,
  recipe: {Wheat noodles: 250, Soybeans: 125, Cucumber: 25, Sesame seeds: 4}, cookedWeight: 650, servedWith: [Kimchi]}
Black bean noodles: {kind: dish, commonness: 4, serving: 650, units: {bowl: 650}, aliases: [짜장면, 자장면, jjajangmyeon, jajangmyeon], appearance: noodles under glossy black sauce,
  recipe: {Wheat noodles: 330, Black bean paste: 36, Raw pork shoulder: 40, Onion: 110, Cabbage: 45, Vegetable oil: 15, Sugar: 7, Cornstarch: 7}, cookedWeight: 650, servedWith: [Yellow pickled radish, Korean sweet and sour pork]}
Spicy seafood noodle soup: {kind: dish, commonness: 4, serving: 900, units: {bowl: 900}, aliases: [짬뽕, jjamppong], appearance: noodles in red broth with mussels and squid,
  recipe: {Wheat noodles: 280, Raw squid: 45, Mussels: 20, Raw pork shoulder: 20, Onion: 55, Cabbage: 55, Chili powder: 7, Vegetable oil: 9, Chicken stock: 420}, cookedWeight: 900, servedWith: [Yellow pickled radish]}
Korean instant noodles: {kind: dish, commonness: 5, serving: 550, units: {bowl: 550}, aliases: [라면, ramyeon, ramyun, shin ramyun], appearance: curly noodles in spicy red-orange broth,
  recipe: {Dry instant noodles: 115, Chili powder: 1, Scallion: 5, Fish stock: 10}, cookedWeight: 550, servedWith: [Kimchi]}
Korean sweet and sour pork: {kind: dish, commonness: 3, serving: 220, units: {portion: 220}, aliases: [탕수육, tangsuyuk], appearance: pale crisp pork strips with clear sweet sauce,
  recipe: {Raw pork loin: 100, Cornstarch: 32, Vegetable oil: 16, Sugar: 20, Vinegar: 12, Onion: 15, Carrot: 10}, cookedWeight: 220}
Korean dumplings: {kind: dish, commonness: 4, serving: 180, units: {dumpling: 30}, aliases: [만두, mandu, 고기만두, 찐만두], appearance: plump pleated steamed dumplings,
  recipe: {Dumpling wrapper: 58, Raw ground pork: 48, Tofu: 22, Napa cabbage: 25, Dry glass noodles: 5, Scallion: 10, Sesame oil: 2}, cookedWeight: 180, servedWith: [Yellow pickled radish]}
Kimchi dumplings: {kind: dish, commonness: 2, serving: 180, units: {dumpling: 30}, aliases: [김치만두, kimchi mandu], appearance: round dumplings with red filling showing through,
  recipe: {Dumpling wrapper: 58, Raw ground pork: 34, Kimchi: 48, Tofu: 22, Dry glass noodles: 5, Sesame oil: 2}, cookedWeight: 180}
Seafood scallion pancake: {kind: dish, commonness: 3, serving: 200, units: {whole: 400, piece: 35}, aliases: [해물파전, 파전, pajeon, haemul pajeon], appearance: large crisp pancake with long scallions and squid,
  recipe: {Flour: 45, Scallion: 50, Raw squid: 30, Raw shrimp: 18, Raw egg: 25, Vegetable oil: 13}, cookedWeight: 200, servedWith: [Makgeolli]}
Kimchi pancake: {kind: dish, commonness: 3, serving: 160, units: {whole: 260, piece: 30}, aliases: [김치전, kimchijeon, 김치부침개], appearance: flat orange-red pancake with crisp edges,
  recipe: {Flour: 38, Kimchi: 75, Onion: 10, Vegetable oil: 9}, cookedWeight: 160}
Korean potato pancake: {kind: dish, commonness: 1, serving: 170, units: {whole: 170}, aliases: [감자전, gamjajeon], appearance: pale chewy pancake with golden edges,
  recipe: {Raw potato: 195, Cornstarch: 4, Vegetable oil: 10}, cookedWeight: 170}
Mung bean pancake: {kind: dish, commonness: 2, serving: 170, units: {whole: 170}, aliases: [빈대떡, bindaetteok, 녹두전], appearance: thick coarse golden pancake,
  recipe: {Mung beans: 115, Raw ground pork: 22, Kimchi: 22, Bean sprouts: 18, Vegetable oil: 15}, cookedWeight: 170}
Pan-fried zucchini: {kind: dish, commonness: 2, serving: 90, units: {piece: 15}, aliases: [호박전, hobakjeon], appearance: zucchini rounds in yellow egg batter,
  recipe: {Zucchini: 68, Raw egg: 17, Flour: 7, Vegetable oil: 6}, cookedWeight: 90}
Pan-fried meat patties: {kind: dish, commonness: 2, serving: 100, units: {piece: 20}, aliases: [동그랑땡, donggeurangttaeng, 완자전], appearance: small round egg-coated patties,
  recipe: {Raw ground pork: 50, Tofu: 22, Raw egg: 18, Onion: 10, Flour: 6, Vegetable oil: 5}, cookedWeight: 100}
Pan-fried fish fillets: {kind: dish, commonness: 1, serving: 100, units: {piece: 25}, aliases: [동태전, 생선전, saengseonjeon], appearance: small fish slices in yellow egg batter,
  recipe: {Raw white fish: 80, Raw egg: 20, Flour: 8, Vegetable oil: 8}, cookedWeight: 100}
Rolled omelette: {kind: dish, commonness: 4, serving: 100, units: {slice: 20}, aliases: [계란말이, 달걀말이, gyeran mari], appearance: sliced rolled yellow omelette with vegetable specks,
  recipe: {Raw egg: 90, Carrot: 7, Scallion: 6, Vegetable oil: 5}, cookedWeight: 100, servedWith: [White rice]}
Steamed egg: {kind: dish, commonness: 3, serving: 180, units: {bowl: 180}, aliases: [계란찜, 달걀찜, gyeranjjim, chawanmushi], appearance: puffy yellow egg custard in a small pot,
  recipe: {Raw egg: 100, Fish stock: 78, Scallion: 4, Sesame oil: 1}, cookedWeight: 180, servedWith: [White rice]}
Braised tofu: {kind: dish, commonness: 3, serving: 120, units: {side dish: 120}, aliases: [두부조림, dubu jorim], appearance: tofu slabs in red soy sauce with scallions,
  recipe: {Tofu: 115, Soy sauce: 10, Vegetable oil: 6, Chili powder: 2, Sugar: 3}, cookedWeight: 120, servedWith: [White rice]}
Tofu with stir-fried kimchi: {kind: dish, commonness: 2, serving: 300, units: {plate: 300}, aliases: [두부김치, dubu kimchi], appearance: white tofu slices around stir-fried kimchi,
  recipe: {Tofu: 160, Stir-fried kimchi: 105, Raw pork shoulder: 45}, cookedWeight: 300}
Seasoned spinach: {kind: item, commonness: 3, serving: 55, units: {side dish: 55}, aliases: [시금치나물, sigeumchi namul, 나물, namul], appearance: a small mound of blanched spinach with sesame,
  recipe: {Spinach: 62, Sesame oil: 2, Soy sauce: 3, Sesame seeds: 1}, cookedWeight: 55, servedWith: [White rice]}
Seasoned soybean sprouts: {kind: item, commonness: 3, serving: 55, units: {side dish: 55}, aliases: [콩나물무침, kongnamul muchim, 숙주나물], appearance: a small dish of blanched yellow-headed sprouts,
  recipe: {Bean sprouts: 55, Sesame oil: 1.5, Scallion: 2, Sesame seeds: 0.5}, cookedWeight: 55, servedWith: [White rice]}
Seasoned bracken: {kind: item, commonness: 1, serving: 50, units: {side dish: 50}, aliases: [고사리나물, gosari namul], appearance: soft brown fern stems,
  recipe: {Fiddlehead ferns: 48, Sesame oil: 3, Soy sauce: 4}, cookedWeight: 50, servedWith: [White rice]}
Spicy radish salad: {kind: item, commonness: 2, serving: 55, units: {side dish: 55}, aliases: [무생채, musaengchae], appearance: red-tinted shredded radish,
  recipe: {Daikon: 52, Chili powder: 1.5, Sugar: 2.5, Vinegar: 3}, cookedWeight: 55, servedWith: [White rice]}
Spicy cucumber salad: {kind: item, commonness: 2, serving: 60, units: {side dish: 60}, aliases: [오이무침, oi muchim], appearance: cucumber slices in red chili dressing,
  recipe: {Cucumber: 50, Onion: 5, Chili powder: 1.5, Sugar: 2, Sesame oil: 1, Vinegar: 3}, cookedWeight: 60, servedWith: [White rice]}
Stir-fried anchovies: {kind: item, commonness: 3, serving: 25, units: {side dish: 25}, aliases: [멸치볶음, myeolchi bokkeum], appearance: tiny glazed dried fish,
  recipe: {Anchovies: 22, Golden syrup: 5, Vegetable oil: 1.5, Sesame seeds: 1}, cookedWeight: 25, servedWith: [White rice]}
Stir-fried fish cake: {kind: item, commonness: 3, serving: 65, units: {side dish: 65}, aliases: [어묵볶음, eomuk bokkeum], appearance: glossy tan fish cake strips with onion,
  recipe: {Korean fish cake: 48, Onion: 12, Soy sauce: 4, Vegetable oil: 2.5, Sugar: 2}, cookedWeight: 65, servedWith: [White rice]}
Spicy dried squid: {kind: item, commonness: 2, serving: 35, units: {side dish: 35}, aliases: [진미채, 오징어채볶음, jinmichae], appearance: sticky red shreds of dried squid,
  recipe: {Raw squid: 60, Gochujang: 7, Golden syrup: 6, Vegetable oil: 2}, cookedWeight: 35, servedWith: [White rice]}
Soy-braised beef: {kind: item, commonness: 2, serving: 60, units: {side dish: 60}, aliases: [장조림, jangjorim], appearance: shredded brown beef with quail eggs in soy sauce,
  recipe: {Raw beef: 38, Quail eggs: 14, Soy sauce: 10, Sugar: 3}, cookedWeight: 60, servedWith: [White rice]}
Soy-braised potatoes: {kind: item, commonness: 2, serving: 80, units: {side dish: 80}, aliases: [감자조림, gamja jorim], appearance: glossy brown potato cubes,
  recipe: {Raw potato: 72, Soy sauce: 7, Golden syrup: 6, Vegetable oil: 2}, cookedWeight: 80, servedWith: [White rice]}
Soy-braised black beans: {kind: item, commonness: 1, serving: 30, units: {side dish: 30}, aliases: [콩자반, kongjaban, 콩조림], appearance: shiny wrinkled black beans,
  recipe: {Soybeans: 27, Soy sauce: 4, Golden syrup: 6}, cookedWeight: 30, servedWith: [White rice]}
Soy-braised lotus root: {kind: item, commonness: 1, serving: 50, units: {side dish: 50}, aliases: [연근조림, yeongeun jorim], appearance: glossy brown slices with holes,
  recipe: {Lotus root: 52, Soy sauce: 6, Golden syrup: 14, Vegetable oil: 2}, cookedWeight: 50, servedWith: [White rice]}
Pickled perilla leaves: {kind: item, commonness: 2, serving: 20, units: {side dish: 20}, aliases: [깻잎장아찌, kkaennip jangajji, 깻잎], appearance: a stack of dark leaves in soy sauce,
  recipe: {Basil: 12, Soy sauce: 6, Sugar: 1.5, Chili powder: 0.5}, cookedWeight: 20, servedWith: [White rice]}
Acorn jelly salad: {kind: dish, commonness: 2, serving: 150, units: {plate: 150}, aliases: [도토리묵, dotorimuk, 도토리묵무침], appearance: smooth brown jelly slabs with soy dressing,
  recipe: {Cornstarch: 14, Cucumber: 18, Soy sauce: 8, Sesame oil: 2, Chili powder: 1}, cookedWeight: 150}
Roasted seaweed: {kind: item, commonness: 4, serving: 5, units: {pack: 5, sheet: 0.5}, aliases: [김, gim, seaweed snack, 김구이], appearance: thin dark green crisp rectangles,
  recipe: {Dried seaweed: 3.3, Sesame oil: 1.6, Salt: 0.1}, cookedWeight: 5, servedWith: [White rice]}
Fried seaweed rolls: {kind: dish, commonness: 1, serving: 90, units: {piece: 30}, aliases: [김말이, gimmari], appearance: battered seaweed rolls filled with glass noodles,
  recipe: {Dry glass noodles: 17, Dried seaweed: 2, Flour: 15, Vegetable oil: 11, Carrot: 5}, cookedWeight: 90, servedWith: [Tteokbokki]}
Korean corn dog: {kind: dish, commonness: 2, serving: 130, units: {corn dog: 130}, aliases: [감자핫도그, gamja hot dog, 핫도그], appearance: crumb-coated sugared corn dog on a stick,
  recipe: {Frankfurter: 35, Mozzarella: 18, Flour: 34, Breadcrumbs: 8, Vegetable oil: 11, Sugar: 6}, cookedWeight: 130}
Korean street toast: {kind: dish, commonness: 1, serving: 190, units: {sandwich: 190}, aliases: [길거리토스트, gilgeori toast], appearance: griddled sandwich with cabbage omelette and ketchup,
  recipe: {White bread: 62, Raw egg: 50, Cabbage: 35, Ham: 20, Ketchup: 12, Butter: 10, Sugar: 4}, cookedWeight: 190}
Corn cheese: {kind: dish, commonness: 1, serving: 140, units: {portion: 140}, aliases: [콘치즈], appearance: corn under melted cheese on a hot plate,
  recipe: {Corn: 95, Mozzarella: 28, Mayonnaise: 15, Sugar: 3}, cookedWeight: 140}
Hotteok: {kind: dish, commonness: 2, serving: 90, units: {piece: 90}, aliases: [호떡, korean sweet pancake], appearance: flat golden fried pancake with brown syrup inside,
  recipe: {Flour: 40, Brown sugar: 16, Vegetable oil: 7, Peanuts: 4}, cookedWeight: 90}
Fish-shaped pastry: {kind: dish, commonness: 2, serving: 110, units: {piece: 55}, aliases: [붕어빵, bungeoppang, taiyaki], appearance: golden fish-shaped waffle,
  recipe: {Flour: 34, Sweet red bean paste: 40, Sugar: 6, Milk: 18, Raw egg: 8, Vegetable oil: 2}, cookedWeight: 110}
Shaved ice dessert: {kind: dish, commonness: 2, serving: 380, units: {bowl: 380}, aliases: [빙수, 팥빙수, bingsu, patbingsu, kakigori], appearance: a mound of snowy shaved ice with toppings,
  recipe: {Milk: 200, Sweet red bean paste: 75, Condensed milk: 28, Injeolmi: 25}, cookedWeight: 380}
Honey cookie: {kind: item, commonness: 1, serving: 30, units: {piece: 30}, aliases: [약과, yakgwa], appearance: glossy brown flower-shaped cookie,
  recipe: {Flour: 14, Vegetable oil: 4.5, Honey: 4, Golden syrup: 6}, cookedWeight: 30}
Sweet rice drink: {kind: drink, commonness: 2, serving: 220, units: {cup: 220}, aliases: [식혜, sikhye], appearance: cloudy pale drink with floating rice grains,
  recipe: {Sugar: 20, Short-grain rice: 16, Barley: 5}, cookedWeight: 220}
Barley tea: {kind: drink, commonness: 2, serving: 240, units: {cup: 240}, aliases: [보리차, boricha], appearance: null,
  usda: 'Tea, hot, herbal', contains: [gluten]}
Citron tea: {kind: drink, commonness: 1, serving: 230, units: {cup: 230}, aliases: [유자차, yujacha], appearance: yellow tea with shreds of citrus peel,
  recipe: {Marmalade: 32, Water: 198}, cookedWeight: 230}
Instant coffee mix: {kind: drink, commonness: 2, serving: 110, units: {cup: 110}, aliases: [믹스커피, mix coffee, '3-in-1 coffee'], appearance: null,
  recipe: {Black coffee: 92, Sugar: 6, Coffee creamer: 12}, cookedWeight: 110}
Banana milk: {kind: drink, commonness: 2, serving: 245, units: {bottle: 245}, aliases: [바나나우유, banana uyu], appearance: pale yellow milk in a squat bottle,
  recipe: {Milk: 205, Sugar: 19, Banana: 4}, cookedWeight: 245}
Soju: {kind: drink, commonness: 4, serving: 355, units: {bottle: 355, shot: 49}, aliases: [소주], appearance: clear spirit in a green bottle with shot glasses,
  recipe: {Vodka: 145, Water: 209, Sugar: 1}, cookedWeight: 355}
Makgeolli: {kind: drink, commonness: 2, serving: 250, units: {bowl: 250, bottle: 750}, aliases: [막걸리, korean rice wine], appearance: milky white drink in a shallow bowl,
  recipe: {Sake: 88, Rice flour: 2, Flour: 1}, cookedWeight: 250}
Beef rice soup: {kind: dish, commonness: 2, serving: 700, units: {bowl: 700}, aliases: [국밥, gukbap, 소고기국밥], appearance: rice in red beef broth with radish in a black pot,
  recipe: {Short-grain rice: 190, Raw beef: 60, Daikon: 55, Bean sprouts: 40, Chili powder: 4, Sesame oil: 2, Beef stock: 350}, cookedWeight: 700, servedWith: [Cubed radish kimchi]}
Soy-braised burdock: {kind: item, commonness: 1, serving: 40, units: {side dish: 40}, aliases: [우엉조림, ueong jorim], appearance: glossy dark brown matchsticks,
  recipe: {Burdock root: 38, Soy sauce: 6, Golden syrup: 8, Vegetable oil: 1.5}, cookedWeight: 40, servedWith: [White rice]}
