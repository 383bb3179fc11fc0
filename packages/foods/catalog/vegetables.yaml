Broccoli: {kind: item, commonness: 5, serving: 90, units: {cup: 156, floret: 12}, aliases: [steamed broccoli, cooked broccoli, 브로콜리], appearance: bright green cooked florets,
  usda: 'Broccoli, cooked, boiled, drained, without salt', contains: []}
Raw broccoli: {kind: item, commonness: 2, serving: 91, units: {cup: 91, floret: 11}, appearance: dry dull green raw florets,
  usda: 'Broccoli, raw', contains: []}
Roasted broccoli: {kind: item, commonness: 3, serving: 100, units: {cup: 140}, appearance: green florets with charred edges,
  recipe: {Raw broccoli: 125, Olive oil: 5}, cookedWeight: 100}
Broccolini: {kind: item, commonness: 2, serving: 85, units: {stalk: 17}, aliases: [tenderstem broccoli, broccoli rabe], appearance: long thin green stalks with small florets,
  usda: 'Broccoli raab, cooked', contains: []}
Cauliflower: {kind: item, commonness: 4, serving: 90, units: {cup: 124, floret: 18}, aliases: [steamed cauliflower], appearance: white florets,
  usda: 'Cauliflower, cooked, boiled, drained, without salt', contains: []}
Roasted cauliflower: {kind: item, commonness: 3, serving: 100, units: {cup: 125}, appearance: white florets with browned edges,
  recipe: {Cauliflower: 130, Olive oil: 5}, cookedWeight: 100}
Cauliflower rice: {kind: item, commonness: 2, serving: 120, units: {cup: 120}, aliases: [riced cauliflower], appearance: fine white cauliflower grains,
  recipe: {Cauliflower: 125, Olive oil: 3}, cookedWeight: 120}
Carrot: {kind: item, commonness: 5, serving: 61, units: {medium: 61, cup: 122, stick: 8}, aliases: [raw carrot, carrot sticks, shredded carrot, 당근], appearance: 'crisp orange sticks, rounds or shreds',
  usda: 'Carrots, raw', contains: []}
Baby carrots: {kind: item, commonness: 4, serving: 85, units: {piece: 10, cup: 130}, appearance: small smooth rounded orange carrots,
  usda: 'Carrots, baby, raw', contains: []}
Cooked carrots: {kind: item, commonness: 4, serving: 78, units: {cup: 156}, aliases: [boiled carrots, steamed carrots], appearance: soft orange carrot rounds,
  usda: 'Carrots, cooked, boiled, drained, without salt', contains: []}
Roasted carrots: {kind: item, commonness: 3, serving: 100, units: {cup: 150}, aliases: [glazed carrots], appearance: browned glossy lengths of carrot,
  recipe: {Carrot: 130, Olive oil: 5}, cookedWeight: 100}
Cucumber: {kind: item, commonness: 5, serving: 80, units: {cup: 104, slice: 7, whole: 300}, aliases: [cucumber slices, 오이], appearance: pale green rounds with dark green skin,
  usda: 'Cucumber, with peel, raw', contains: []}
Tomato: {kind: item, commonness: 5, serving: 123, units: {medium: 123, slice: 20, wedge: 31, cup: 180}, aliases: [tomatoes, sliced tomato, 토마토], appearance: red juicy slices or wedges,
  usda: 'Tomatoes, red, ripe, raw, year round average', contains: []}
Cherry tomatoes: {kind: item, commonness: 4, serving: 85, units: {tomato: 17, cup: 149}, aliases: [grape tomatoes, 방울토마토], appearance: small round red tomatoes,
  usda: 'Tomatoes, red, ripe, raw, year round average', contains: []}
Grilled tomato: {kind: item, commonness: 2, serving: 80, units: {half: 55}, aliases: [roasted tomatoes], appearance: soft blistered tomato halves,
  recipe: {Tomato: 100, Olive oil: 2}, cookedWeight: 80}
Lettuce: {kind: item, commonness: 4, serving: 40, units: {cup: 55, leaf: 10}, aliases: [iceberg lettuce, lettuce leaves, 상추], appearance: crisp pale green leaves,
  usda: 'Lettuce, iceberg (includes crisphead types), raw', contains: []}
Romaine lettuce: {kind: item, commonness: 3, serving: 47, units: {cup: 47, leaf: 10}, aliases: [romaine, cos lettuce], appearance: 'long ribbed green leaves, chopped',
  usda: 'Lettuce, cos or romaine, raw', contains: []}
Mixed greens: {kind: item, commonness: 5, serving: 50, units: {cup: 35, bowl: 80, handful: 20}, aliases: [salad greens, salad leaves, spring mix, mixed leaves, mesclun, green salad], appearance: loose green and purple salad leaves,
  usda: 'Mixed salad greens, raw', contains: []}
Spinach: {kind: item, commonness: 4, serving: 30, units: {cup: 30, handful: 20}, aliases: [raw spinach, baby spinach], appearance: flat dark green raw leaves,
  usda: 'Spinach, raw', contains: []}
Cooked spinach: {kind: item, commonness: 3, serving: 90, units: {cup: 180}, aliases: [sauteed spinach, wilted spinach], appearance: wilted dark green leaves,
  usda: 'Spinach, fresh, cooked with oil', contains: []}
Arugula: {kind: item, commonness: 3, serving: 20, units: {cup: 20, handful: 15}, aliases: [rocket], appearance: narrow jagged green leaves,
  usda: 'Arugula, raw', contains: []}
Kale: {kind: item, commonness: 3, serving: 40, units: {cup: 25}, aliases: [raw kale], appearance: curly dark green leaves,
  usda: 'Kale, raw', contains: []}
Cooked kale: {kind: item, commonness: 2, serving: 80, units: {cup: 130}, aliases: [sauteed kale], appearance: wilted curly dark greens,
  usda: 'Kale, fresh, cooked, fat added', contains: []}
Collard greens: {kind: item, commonness: 2, serving: 95, units: {cup: 190}, aliases: [collards, spring greens], appearance: dark olive-green stewed leaves,
  usda: 'Collards, fresh, cooked with oil', contains: []}
Swiss chard: {kind: item, commonness: 2, serving: 88, units: {cup: 175}, aliases: [chard, silverbeet], appearance: wilted greens with red stems,
  usda: 'Chard, cooked', contains: []}
Watercress: {kind: item, commonness: 1, serving: 34, units: {cup: 34}, appearance: small round green leaves on thin stems,
  usda: 'Watercress, raw', contains: []}
Bok choy: {kind: item, commonness: 3, serving: 85, units: {cup: 170}, aliases: [pak choi, 청경채], appearance: cooked pale stalks with dark green leaves,
  usda: 'Cabbage, chinese (pak-choi), cooked, boiled, drained, without salt', contains: []}
Cabbage: {kind: item, commonness: 4, serving: 50, units: {cup: 70}, aliases: [shredded cabbage, raw cabbage, 양배추], appearance: finely shredded pale green cabbage,
  usda: 'Cabbage, raw', contains: []}
Cooked cabbage: {kind: item, commonness: 3, serving: 75, units: {cup: 150}, aliases: [boiled cabbage], appearance: soft translucent pale green leaves,
  usda: 'Cabbage, cooked, boiled, drained, without salt', contains: []}
Red cabbage: {kind: item, commonness: 2, serving: 50, units: {cup: 70}, aliases: [purple cabbage], appearance: shredded purple cabbage,
  usda: 'Cabbage, red, raw', contains: []}
Napa cabbage: {kind: item, commonness: 2, serving: 76, units: {cup: 76, leaf: 30}, aliases: [chinese cabbage, chinese leaf, 배추], appearance: crinkled pale yellow-green leaves with white ribs,
  usda: 'Cabbage, chinese (pe-tsai), raw', contains: []}
Brussels sprouts: {kind: item, commonness: 3, serving: 90, units: {cup: 156, sprout: 18}, aliases: [sprouts, brussel sprouts, roasted brussels sprouts], appearance: 'small round green cabbages, often halved and browned',
  usda: 'Brussels sprouts, fresh, cooked, fat added', contains: []}
Green beans: {kind: item, commonness: 4, serving: 85, units: {cup: 125}, aliases: [string beans, french beans, runner beans], appearance: long thin green pods,
  usda: 'Beans, snap, green, cooked, boiled, drained, without salt', contains: []}
Peas: {kind: item, commonness: 4, serving: 80, units: {cup: 160, tbsp: 10}, aliases: [green peas, garden peas], appearance: small round bright green peas,
  usda: 'Peas, green, frozen, cooked, boiled, drained, without salt', contains: []}
Snap peas: {kind: item, commonness: 3, serving: 65, units: {cup: 63, pod: 3.4}, aliases: [snow peas, mangetout, sugar snap peas], appearance: flat or plump bright green pods,
  usda: 'Peas, edible-podded, raw', contains: []}
Corn: {kind: item, commonness: 4, serving: 80, units: {cup: 149, tbsp: 10}, aliases: [sweetcorn, sweet corn, corn kernels, 옥수수], appearance: loose yellow kernels,
  usda: 'Corn, sweet, yellow, cooked, boiled, drained, without salt', contains: []}
Corn on the cob: {kind: item, commonness: 4, serving: 103, units: {ear: 103}, aliases: [grilled corn], appearance: a yellow ear of corn,
  usda: 'Corn, sweet, yellow, cooked, boiled, drained, without salt', contains: []}
Asparagus: {kind: item, commonness: 4, serving: 90, units: {spear: 15, cup: 180}, aliases: [grilled asparagus], appearance: long green spears with pointed tips,
  usda: 'Asparagus, cooked, boiled, drained', contains: []}
Bell pepper: {kind: item, commonness: 4, serving: 75, units: {medium: 119, cup: 92, strip: 6}, aliases: [red pepper, sweet pepper, capsicum, peppers, yellow pepper, 파프리카], appearance: crisp red or yellow strips,
  usda: 'Peppers, sweet, red, raw', contains: []}
Green pepper: {kind: item, commonness: 3, serving: 60, units: {medium: 119, cup: 92}, aliases: [green bell pepper], appearance: crisp green pepper strips or rings,
  usda: 'Peppers, sweet, green, raw', contains: []}
Roasted peppers: {kind: item, commonness: 2, serving: 80, units: {cup: 140}, aliases: [grilled peppers, sauteed peppers], appearance: soft glossy red and yellow strips with char,
  recipe: {Bell pepper: 105, Olive oil: 3}, cookedWeight: 80}
Chili pepper: {kind: item, commonness: 2, serving: 10, units: {pepper: 15}, aliases: [chilli, chilli pepper, red chili, 고추], appearance: small pointed red or green peppers,
  usda: 'Peppers, hot chili, red, raw', contains: []}
Jalapeño: {kind: item, commonness: 2, serving: 14, units: {pepper: 14, slice: 2}, aliases: [jalapenos], appearance: small green pepper rings,
  usda: 'Peppers, jalapeno, raw', contains: []}
Onion: {kind: item, commonness: 4, serving: 30, units: {medium: 110, slice: 14, cup: 160}, aliases: [raw onion, red onion, 양파], appearance: raw white or purple rings or dice,
  usda: 'Onions, raw', contains: []}
Cooked onions: {kind: item, commonness: 3, serving: 45, units: {cup: 200, tbsp: 13}, aliases: [fried onions, caramelized onions, grilled onions], appearance: soft golden-brown onion strands,
  usda: 'Onions, cooked, fat added', contains: []}
Scallion: {kind: item, commonness: 2, serving: 10, units: {stalk: 15, tbsp: 6}, aliases: [spring onion, green onion, 파], appearance: thin green onion stalks or rings,
  usda: 'Onions, spring or scallions (includes tops and bulb), raw', contains: []}
Leek: {kind: item, commonness: 1, serving: 89, units: {medium: 89, cup: 89}, aliases: [leeks], appearance: pale green and white rings,
  usda: 'Leeks, (bulb and lower leaf-portion), raw', contains: []}
Garlic: {kind: item, commonness: 2, serving: 3, units: {clove: 3, tsp: 2.8}, aliases: [마늘], appearance: small ivory cloves,
  usda: 'Garlic, raw', contains: []}
Celery: {kind: item, commonness: 3, serving: 40, units: {stalk: 40, cup: 101}, aliases: [celery sticks], appearance: ribbed pale green sticks,
  usda: 'Celery, raw', contains: []}
Radish: {kind: item, commonness: 2, serving: 45, units: {radish: 4.5, cup: 116}, aliases: [radishes], appearance: small red roots or white slices with red edges,
  usda: 'Radishes, raw', contains: []}
Daikon: {kind: item, commonness: 2, serving: 60, units: {cup: 116}, aliases: [white radish, mooli, korean radish, 무], appearance: white radish in shreds or thick rounds,
  usda: 'Radishes, oriental, raw', contains: []}
Beets: {kind: item, commonness: 3, serving: 85, units: {cup: 170, beet: 50}, aliases: [beetroot, roasted beets], appearance: deep purple-red cubes or slices,
  usda: 'Beets, cooked, boiled, drained', contains: []}
Turnip: {kind: item, commonness: 1, serving: 78, units: {cup: 156}, appearance: soft white root cubes,
  usda: 'Turnips, cooked, boiled, drained, without salt', contains: []}
Rutabaga: {kind: item, commonness: 1, serving: 85, units: {cup: 170}, aliases: [swede, neeps], appearance: 'yellow-orange root, cubed or mashed',
  usda: 'Rutabagas, cooked, boiled, drained, without salt', contains: []}
Parsnips: {kind: item, commonness: 2, serving: 80, units: {cup: 156}, aliases: [roast parsnips], appearance: long golden roasted root wedges,
  usda: 'Parsnips, cooked', contains: []}
Zucchini: {kind: item, commonness: 3, serving: 90, units: {cup: 180, medium: 196}, aliases: [courgette, summer squash, 애호박], appearance: soft pale rounds with green skin,
  usda: 'Squash, summer, zucchini, includes skin, cooked, boiled, drained, without salt', contains: []}
Grilled zucchini: {kind: item, commonness: 3, serving: 100, units: {cup: 160}, aliases: [roasted zucchini, grilled courgette], appearance: green and yellow squash slices with browned marks,
  recipe: {Zucchini: 125, Olive oil: 4}, cookedWeight: 100}
Zucchini noodles: {kind: item, commonness: 1, serving: 130, units: {cup: 130}, aliases: [zoodles, courgetti], appearance: spiral green and white strands,
  recipe: {Zucchini: 135, Olive oil: 3}, cookedWeight: 130}
Eggplant: {kind: item, commonness: 3, serving: 90, units: {cup: 99, slice: 30}, aliases: [aubergine, grilled eggplant, brinjal], appearance: soft browned slices with purple skin,
  usda: 'Eggplant, cooked, fat added', contains: []}
Butternut squash: {kind: item, commonness: 3, serving: 100, units: {cup: 205}, aliases: [squash, roasted squash, winter squash], appearance: soft orange roasted cubes,
  usda: 'Squash, winter, butternut, cooked, baked, without salt', contains: []}
Pumpkin: {kind: item, commonness: 2, serving: 100, units: {cup: 205, wedge: 50}, aliases: [kabocha, 단호박], appearance: orange wedges with dark green skin,
  usda: 'Squash, winter, all varieties, cooked, baked, without salt', contains: []}
Mushrooms: {kind: item, commonness: 4, serving: 70, units: {cup: 156, mushroom: 14}, aliases: [sauteed mushrooms, cooked mushrooms, fried mushrooms, 버섯], appearance: glossy brown cooked mushroom slices,
  usda: 'Mushrooms, fresh, cooked with oil', contains: []}
Raw mushrooms: {kind: item, commonness: 2, serving: 70, units: {cup: 70, mushroom: 18}, aliases: [button mushrooms], appearance: white raw mushroom caps or slices,
  usda: 'Mushrooms, white, raw', contains: []}
Shiitake mushrooms: {kind: item, commonness: 2, serving: 55, units: {mushroom: 18, cup: 145}, aliases: [shiitake, 표고버섯], appearance: dark brown cooked mushroom caps,
  usda: 'Mushrooms, shiitake, cooked, without salt', contains: []}
Enoki mushrooms: {kind: item, commonness: 1, serving: 65, units: {cup: 65}, aliases: [enoki, 팽이버섯], appearance: bundles of long thin white mushrooms,
  usda: 'Mushrooms, enoki, raw', contains: []}
Artichoke: {kind: item, commonness: 2, serving: 120, units: {medium: 120, heart: 28}, aliases: [artichoke hearts], appearance: layered olive-green hearts or globes,
  usda: 'Artichokes, (globe or french), cooked, boiled, drained, without salt', contains: []}
Okra: {kind: item, commonness: 2, serving: 80, units: {cup: 160, pod: 11}, aliases: [ladies fingers], appearance: ridged green pods or star-shaped slices,
  usda: 'Okra, cooked, boiled, drained, without salt', contains: []}
Fennel: {kind: item, commonness: 1, serving: 87, units: {cup: 87}, appearance: thin white-green bulb slices,
  usda: 'Fennel, bulb, raw', contains: []}
Bean sprouts: {kind: item, commonness: 2, serving: 50, units: {cup: 104}, aliases: [soybean sprouts, 콩나물, beansprouts, mung bean sprouts, 숙주], appearance: thin white crunchy sprouts,
  usda: 'Mung beans, mature seeds, sprouted, raw', contains: []}
Alfalfa sprouts: {kind: item, commonness: 1, serving: 15, units: {cup: 33}, aliases: [microgreens, cress], appearance: a tangle of tiny green sprouts,
  usda: 'Alfalfa seeds, sprouted, raw', contains: []}
Bamboo shoots: {kind: item, commonness: 1, serving: 40, units: {cup: 131}, appearance: flat pale yellow strips,
  usda: 'Bamboo shoots, canned, drained solids', contains: []}
Lotus root: {kind: item, commonness: 1, serving: 60, units: {slice: 9}, aliases: [연근], appearance: pale round slices with holes,
  usda: 'Lotus root, cooked, boiled, drained, without salt', contains: []}
Jicama: {kind: item, commonness: 1, serving: 120, units: {cup: 120}, appearance: crisp white sticks,
  usda: 'Yambean (jicama), raw', contains: []}
Mixed vegetables: {kind: item, commonness: 4, serving: 90, units: {cup: 182}, aliases: [vegetables, veggies, steamed vegetables, mixed veg, veg], appearance: 'diced carrots, peas, corn and green beans',
  usda: 'Vegetables, mixed, frozen, cooked, boiled, drained, without salt', contains: []}
Roasted vegetables: {kind: item, commonness: 4, serving: 150, units: {cup: 160}, aliases: [grilled vegetables, roast veg], appearance: 'browned chunks of peppers, zucchini, carrot and onion',
  recipe: {Zucchini: 60, Bell pepper: 50, Onion: 35, Carrot: 45, Olive oil: 7}, cookedWeight: 150}
Stir-fried vegetables: {kind: dish, commonness: 4, serving: 180, units: {cup: 150}, aliases: [vegetable stir-fry, sauteed vegetables, veggie stir fry], appearance: 'glossy mixed broccoli, peppers, cabbage and carrots',
  recipe: {Raw broccoli: 50, Cabbage: 50, Bell pepper: 35, Carrot: 30, Snap peas: 25, Vegetable oil: 6, Soy sauce: 8}, cookedWeight: 180, servedWith: [White rice]}
Crudités: {kind: item, commonness: 2, serving: 120, units: {cup: 120}, aliases: [veggie sticks, raw vegetables, vegetable platter], appearance: 'raw carrot, celery, cucumber and pepper sticks',
  recipe: {Carrot: 40, Celery: 25, Cucumber: 30, Bell pepper: 25}, cookedWeight: 120, servedWith: [Hummus]}
Boiled potatoes: {kind: item, commonness: 5, serving: 170, units: {medium: 136, small: 60, cup: 156}, aliases: [potato, potatoes, new potatoes, baby potatoes, 감자], appearance: 'smooth pale yellow potatoes, whole or in chunks',
  usda: 'Potatoes, boiled, cooked in skin, flesh, without salt', contains: []}
Baked potato: {kind: item, commonness: 4, serving: 173, units: {medium: 173, large: 299}, aliases: [jacket potato], appearance: whole brown-skinned potato split open,
  usda: 'Potatoes, baked, flesh and skin, without salt', contains: [], servedWith: [Butter, Sour cream]}
Roast potatoes: {kind: item, commonness: 4, serving: 150, units: {piece: 40, cup: 160}, aliases: [roasted potatoes, roasties], appearance: golden crisp potato chunks,
  recipe: {Raw potato: 200, Olive oil: 8}, cookedWeight: 150}
Mashed potatoes: {kind: item, commonness: 4, serving: 210, units: {cup: 210, scoop: 100}, aliases: [mash, mashed potato], appearance: smooth creamy white mound,
  recipe: {Boiled potatoes: 170, Milk: 30, Butter: 10}, cookedWeight: 210, servedWith: [Gravy]}
Potato wedges: {kind: item, commonness: 3, serving: 150, units: {wedge: 25}, aliases: [wedges], appearance: thick seasoned skin-on potato wedges,
  recipe: {Raw potato: 225, Vegetable oil: 10}, cookedWeight: 150}
Home fries: {kind: item, commonness: 3, serving: 150, units: {cup: 160}, aliases: [fried potatoes, breakfast potatoes, sauteed potatoes, bratkartoffeln], appearance: browned pan-fried potato cubes,
  recipe: {Raw potato: 185, Onion: 15, Vegetable oil: 12}, cookedWeight: 150}
Sweet potato: {kind: item, commonness: 4, serving: 130, units: {medium: 130, cup: 200}, aliases: [고구마, 군고구마, baked sweet potato, roasted sweet potato, kumara], appearance: 'soft orange flesh with reddish skin, whole or cubed',
  usda: 'Sweet potato, cooked, baked in skin, flesh, without salt', contains: []}
Mashed sweet potato: {kind: item, commonness: 2, serving: 150, units: {cup: 250}, aliases: [sweet potato mash], appearance: smooth orange mound,
  recipe: {Sweet potato: 130, Milk: 15, Butter: 5}, cookedWeight: 150}
Yam: {kind: item, commonness: 2, serving: 150, units: {cup: 136, slice: 75}, aliases: [boiled yam], appearance: thick white starchy slices,
  usda: 'Yam, cooked, boiled, drained, or baked, without salt', contains: []}
Cassava: {kind: item, commonness: 2, serving: 150, units: {cup: 160}, aliases: [yuca, manioc], appearance: white fibrous starchy chunks,
  usda: 'Cassava, cooked', contains: []}
Taro: {kind: item, commonness: 1, serving: 132, units: {cup: 132}, appearance: pale purple-flecked starchy chunks,
  usda: 'Taro, cooked, without salt', contains: []}
Pickles: {kind: item, commonness: 3, serving: 35, units: {spear: 35, slice: 7, whole: 65}, aliases: [pickle, gherkin, dill pickle], appearance: bumpy olive-green pickled cucumber,
  usda: 'Pickles, cucumber, dill or kosher dill', contains: []}
Sauerkraut: {kind: item, commonness: 2, serving: 70, units: {cup: 142}, appearance: pale shredded fermented cabbage,
  usda: 'Sauerkraut, canned, solids and liquids', contains: []}
Pickled vegetables: {kind: item, commonness: 2, serving: 40, units: {cup: 150}, aliases: [pickled onions], appearance: brightly coloured pickled vegetable pieces,
  usda: 'Vegetables, pickled', contains: []}
Sun-dried tomatoes: {kind: item, commonness: 1, serving: 20, units: {piece: 3}, appearance: wrinkled dark red tomato pieces in oil,
  usda: 'Tomatoes, sun-dried, packed in oil, drained', contains: []}
Creamed spinach: {kind: item, commonness: 2, serving: 120, units: {cup: 200}, appearance: dark green spinach in white cream,
  recipe: {Spinach: 140, White sauce: 40, Heavy cream: 10}, cookedWeight: 120}
Mushy peas: {kind: item, commonness: 2, serving: 100, units: {cup: 220}, appearance: thick bright green pea mash,
  recipe: {Peas: 96, Butter: 2}, cookedWeight: 100, servedWith: [French fries]}
