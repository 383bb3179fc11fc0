Apple: {kind: item, commonness: 5, serving: 182, units: {medium: 182, small: 149, large: 223, slice: 20, cup: 125}, aliases: [apples, red apple, green apple, apple slices, 사과], appearance: 'round red or green fruit, whole or in pale wedges',
  usda: 'Apples, raw, with skin', contains: []}
Banana: {kind: item, commonness: 5, serving: 118, units: {medium: 118, small: 101, large: 136, slice: 6, cup: 150}, aliases: [바나나], appearance: 'curved yellow fruit, whole or in cream-coloured rounds',
  usda: 'Bananas, raw', contains: []}
Orange: {kind: item, commonness: 5, serving: 131, units: {medium: 131, large: 184, wedge: 22, cup: 180}, aliases: [orange slices, navel orange], appearance: 'round citrus fruit, whole or in juicy orange wedges',
  usda: 'Oranges, raw, all commercial varieties', contains: []}
Mandarin: {kind: item, commonness: 4, serving: 80, units: {medium: 80, segment: 8}, aliases: [clementine, tangerine, satsuma, mandarin orange, 귤], appearance: small orange citrus fruit with loose peel and segments,
  usda: 'Tangerines, (mandarin oranges), raw', contains: []}
Grapes: {kind: item, commonness: 5, serving: 120, units: {cup: 151, grape: 5, handful: 80, bunch: 250}, aliases: [red grapes, green grapes, 포도], appearance: small round green or purple fruit on a stem,
  usda: 'Grapes, red or green (European type, such as Thompson seedless), raw', contains: []}
Strawberries: {kind: item, commonness: 5, serving: 120, units: {cup: 152, strawberry: 12, handful: 80}, aliases: [strawberry, 딸기], appearance: red heart-shaped berries with tiny seeds,
  usda: 'Strawberries, raw', contains: []}
Blueberries: {kind: item, commonness: 4, serving: 75, units: {cup: 148, handful: 50, berry: 1.4}, aliases: [blueberry], appearance: small round dark blue berries,
  usda: 'Blueberries, raw', contains: []}
Raspberries: {kind: item, commonness: 4, serving: 62, units: {cup: 123, handful: 50, berry: 3}, aliases: [raspberry], appearance: small bumpy pink-red berries,
  usda: 'Raspberries, raw', contains: []}
Blackberries: {kind: item, commonness: 3, serving: 72, units: {cup: 144, handful: 50, berry: 5}, aliases: [blackberry], appearance: glossy black bumpy berries,
  usda: 'Blackberries, raw', contains: []}
Mixed berries: {kind: item, commonness: 3, serving: 100, units: {cup: 145, handful: 60}, aliases: [berries], appearance: 'strawberries, blueberries and raspberries together',
  recipe: {Strawberries: 40, Blueberries: 30, Raspberries: 20, Blackberries: 10}, cookedWeight: 100}
Watermelon: {kind: item, commonness: 4, serving: 280, units: {slice: 280, cup: 152, piece: 25, whole: 4500}, aliases: [수박], appearance: red juicy wedges or cubes with green rind,
  usda: 'Watermelon, raw', contains: []}
Cantaloupe: {kind: item, commonness: 4, serving: 160, units: {cup: 160, wedge: 69, piece: 18, whole: 552}, aliases: [melon, rockmelon], appearance: orange melon in cubes or wedges,
  usda: 'Melons, cantaloupe, raw', contains: []}
Honeydew melon: {kind: item, commonness: 3, serving: 170, units: {cup: 170, wedge: 125, piece: 18, whole: 1000}, aliases: [honeydew], appearance: pale green melon in cubes or wedges,
  usda: 'Melons, honeydew, raw', contains: []}
Pineapple: {kind: item, commonness: 4, serving: 165, units: {cup: 165, slice: 84, piece: 15, whole: 905}, aliases: [pineapple chunks], appearance: fibrous yellow chunks or rings,
  usda: 'Pineapple, raw, all varieties', contains: []}
Mango: {kind: item, commonness: 4, serving: 165, units: {cup: 165, whole: 250, slice: 25}, appearance: smooth orange-yellow slices or cubes,
  usda: 'Mangos, raw', contains: []}
Papaya: {kind: item, commonness: 2, serving: 145, units: {cup: 145, slice: 80}, aliases: [pawpaw], appearance: orange-red flesh with round black seeds,
  usda: 'Papayas, raw', contains: []}
Kiwi: {kind: item, commonness: 4, serving: 69, units: {medium: 69, slice: 12}, aliases: [kiwi fruit, kiwifruit], appearance: green slices with a ring of black seeds,
  usda: 'Kiwifruit, green, raw', contains: []}
Pear: {kind: item, commonness: 4, serving: 178, units: {medium: 178, slice: 22}, appearance: green or yellow bell-shaped fruit,
  usda: 'Pears, raw', contains: []}
Asian pear: {kind: item, commonness: 2, serving: 140, units: {whole: 275, slice: 35}, aliases: [korean pear, nashi, 배], appearance: large round tan fruit with crisp white flesh,
  usda: 'Pears, asian, raw', contains: []}
Peach: {kind: item, commonness: 4, serving: 150, units: {medium: 150, slice: 18}, aliases: [복숭아], appearance: 'fuzzy pink-orange fruit, whole or in yellow wedges',
  usda: 'Peaches, yellow, raw', contains: []}
Nectarine: {kind: item, commonness: 3, serving: 142, units: {medium: 142}, appearance: smooth red and yellow stone fruit,
  usda: 'Nectarines, raw', contains: []}
Plum: {kind: item, commonness: 3, serving: 66, units: {medium: 66}, appearance: small round purple-red stone fruit,
  usda: 'Plums, raw', contains: []}
Apricot: {kind: item, commonness: 2, serving: 70, units: {medium: 35}, appearance: small velvety orange stone fruit,
  usda: 'Apricots, raw', contains: []}
Cherries: {kind: item, commonness: 3, serving: 100, units: {cup: 138, cherry: 8}, aliases: [cherry], appearance: glossy dark red fruit with stems,
  usda: 'Cherries, sweet, raw', contains: []}
Grapefruit: {kind: item, commonness: 3, serving: 123, units: {half: 123, whole: 246}, appearance: large citrus half with pink segments,
  usda: 'Grapefruit, raw, pink and red, all areas', contains: []}
Pomelo: {kind: item, commonness: 1, serving: 190, units: {cup: 190, segment: 50}, appearance: very large pale citrus segments,
  usda: 'Pummelo, raw', contains: []}
Lemon: {kind: item, commonness: 3, serving: 8, units: {wedge: 8, whole: 58, slice: 7}, aliases: [lemon wedge], appearance: yellow citrus wedge or slice,
  usda: 'Lemons, raw, without peel', contains: []}
Lime: {kind: item, commonness: 3, serving: 8, units: {wedge: 8, whole: 67}, aliases: [lime wedge], appearance: small green citrus wedge,
  usda: 'Limes, raw', contains: []}
Pomegranate: {kind: item, commonness: 2, serving: 87, units: {cup: 174, whole: 160, tbsp: 11}, aliases: [pomegranate seeds], appearance: glossy ruby-red seeds,
  usda: 'Pomegranates, raw', contains: []}
Fig: {kind: item, commonness: 2, serving: 100, units: {medium: 50}, aliases: [fresh figs], appearance: purple teardrop fruit with a red seedy centre,
  usda: 'Figs, raw', contains: []}
Persimmon: {kind: item, commonness: 2, serving: 168, units: {medium: 168}, aliases: [sharon fruit, kaki, 감], appearance: glossy orange fruit with a leafy cap,
  usda: 'Persimmons, japanese, raw', contains: []}
Lychee: {kind: item, commonness: 2, serving: 96, units: {piece: 9.6}, aliases: [litchi], appearance: rough pink shells and translucent white fruit,
  usda: 'Litchis, raw', contains: []}
Longan: {kind: item, commonness: 1, serving: 64, units: {piece: 3.2}, appearance: small tan balls with translucent flesh,
  usda: 'Longans, raw', contains: []}
Dragon fruit: {kind: item, commonness: 2, serving: 150, units: {whole: 300, cup: 180}, aliases: [pitaya], appearance: white or magenta flesh with black specks and pink skin,
  usda: Dragon fruit, contains: []}
Passion fruit: {kind: item, commonness: 2, serving: 36, units: {whole: 18}, appearance: purple shell with yellow seedy pulp,
  usda: 'Passion-fruit, (granadilla), purple, raw', contains: []}
Guava: {kind: item, commonness: 2, serving: 110, units: {medium: 55}, appearance: green fruit with pink or white flesh,
  usda: 'Guavas, common, raw', contains: []}
Jackfruit: {kind: item, commonness: 1, serving: 165, units: {cup: 165, piece: 25}, appearance: waxy yellow fruit pods,
  usda: 'Jackfruit, raw', contains: []}
Durian: {kind: item, commonness: 1, serving: 120, units: {piece: 40}, appearance: creamy yellow lobes in a spiky husk,
  usda: 'Durian, raw or frozen', contains: []}
Star fruit: {kind: item, commonness: 1, serving: 91, units: {medium: 91}, aliases: [carambola], appearance: yellow star-shaped slices,
  usda: 'Carambola, (starfruit), raw', contains: []}
Kumquat: {kind: item, commonness: 1, serving: 57, units: {piece: 19}, appearance: tiny oval orange citrus fruit,
  usda: 'Kumquats, raw', contains: []}
Avocado: {kind: item, commonness: 4, serving: 75, units: {half: 75, whole: 150, slice: 15, cup: 150}, aliases: [avo, sliced avocado], appearance: creamy green slices or halves,
  usda: 'Avocados, raw, all commercial varieties', contains: []}
Coconut: {kind: item, commonness: 2, serving: 45, units: {piece: 45, cup: 80}, aliases: [fresh coconut], appearance: white flesh with a brown shell,
  usda: 'Nuts, coconut meat, raw', contains: []}
Dates: {kind: item, commonness: 3, serving: 48, units: {date: 24}, aliases: [date, medjool dates], appearance: wrinkled sticky brown dried fruit,
  usda: 'Dates, medjool', contains: []}
Raisins: {kind: item, commonness: 3, serving: 30, units: {handful: 30, tbsp: 9, cup: 145, box: 43}, aliases: [sultanas], appearance: small wrinkled dark dried grapes,
  usda: 'Raisins, seedless', contains: []}
Dried apricots: {kind: item, commonness: 2, serving: 35, units: {piece: 7, cup: 130}, appearance: flat wrinkled orange dried fruit,
  usda: 'Apricots, dried, sulfured, uncooked', contains: []}
Prunes: {kind: item, commonness: 2, serving: 38, units: {prune: 9.5}, aliases: [dried plums], appearance: wrinkled black dried plums,
  usda: 'Plums, dried (prunes), uncooked', contains: []}
Dried cranberries: {kind: item, commonness: 2, serving: 30, units: {tbsp: 10, cup: 160}, aliases: [craisins], appearance: small wrinkled dark red berries,
  usda: 'Cranberries, dried, sweetened', contains: []}
Dried mango: {kind: item, commonness: 2, serving: 40, units: {piece: 10}, appearance: flat leathery orange strips,
  usda: 'Mango, dried', contains: []}
Dried figs: {kind: item, commonness: 1, serving: 40, units: {piece: 20}, appearance: flattened tan dried figs,
  usda: 'Figs, dried, uncooked', contains: []}
Applesauce: {kind: item, commonness: 3, serving: 122, units: {cup: 244, tbsp: 15, pot: 110}, aliases: [apple sauce, apple puree], appearance: smooth pale yellow puree,
  usda: 'Applesauce, regular', contains: []}
Fruit salad: {kind: dish, commonness: 4, serving: 170, units: {cup: 170, bowl: 250}, aliases: [mixed fruit, fruit, fruit cup, fruit bowl], appearance: 'colourful mix of cut melon, berries and grapes',
  recipe: {Cantaloupe: 35, Pineapple: 30, Grapes: 35, Strawberries: 25, Apple: 25, Banana: 20}, cookedWeight: 170}
Canned peaches: {kind: item, commonness: 2, serving: 125, units: {cup: 250}, aliases: [tinned peaches], appearance: glossy yellow peach slices in syrup,
  usda: 'Peach, canned, NFS', contains: []}
Fried plantain: {kind: item, commonness: 3, serving: 120, units: {slice: 20, cup: 170}, aliases: [plantain, maduros, dodo, platanos], appearance: caramelised golden-brown oval slices,
  usda: 'Plantain, cooked with oil', contains: [], servedWith: [White rice, Black beans]}
Boiled plantain: {kind: item, commonness: 1, serving: 150, units: {cup: 154}, appearance: plain pale yellow plantain pieces,
  usda: 'Plantains, cooked', contains: []}
Green olives: {kind: item, commonness: 3, serving: 30, units: {olive: 4, cup: 135}, aliases: [olives], appearance: small oval green olives,
  usda: 'Olives, pickled, canned or bottled, green', contains: []}
Black olives: {kind: item, commonness: 3, serving: 30, units: {olive: 4, cup: 135}, aliases: [kalamata olives], appearance: small glossy black or purple olives,
  usda: 'Olives, ripe, canned (small-extra large)', contains: []}
