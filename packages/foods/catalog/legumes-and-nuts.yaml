Tofu: {kind: item, commonness: 4, serving: 120, units: {block: 350, slice: 40, cup: 250}, aliases: [firm tofu, bean curd, 두부], appearance: plain white blocks or cubes,
  usda: 'Tofu, firm, prepared with calcium sulfate and magnesium chloride (nigari)', contains: []}
Silken tofu: {kind: item, commonness: 2, serving: 120, units: {block: 300}, aliases: [soft tofu, 순두부], appearance: null,
  usda: 'Tofu, soft, prepared with calcium sulfate and magnesium chloride (nigari)', contains: []}
Fried tofu: {kind: item, commonness: 3, serving: 90, units: {piece: 15}, aliases: [crispy tofu, tofu puffs, 유부], appearance: golden-brown tofu cubes,
  usda: 'Tofu, fried', contains: []}
Tempeh: {kind: item, commonness: 2, serving: 85, units: {slice: 20}, appearance: browned slabs of pressed soybeans,
  usda: 'Tempeh, cooked', contains: []}
Seitan: {kind: item, commonness: 1, serving: 85, units: {slice: 28}, appearance: brown chewy meat-like strips,
  usda: Seitan, contains: [gluten]}
Edamame: {kind: item, commonness: 3, serving: 80, units: {cup: 155}, appearance: bright green fuzzy pods or beans,
  usda: 'Edamame, frozen, prepared', contains: []}
Chickpeas: {kind: item, commonness: 4, serving: 100, units: {cup: 164, can: 240}, aliases: [garbanzo beans, chick peas], appearance: round beige beans,
  usda: 'Chickpeas (garbanzo beans, bengal gram), mature seeds, cooked, boiled, without salt', contains: []}
Black beans: {kind: item, commonness: 4, serving: 100, units: {cup: 172, can: 240}, appearance: small glossy black beans,
  usda: 'Beans, black, mature seeds, cooked, boiled, without salt', contains: [], servedWith: [White rice]}
Kidney beans: {kind: item, commonness: 3, serving: 100, units: {cup: 177, can: 240}, aliases: [red beans], appearance: large dark red beans,
  usda: 'Beans, kidney, all types, mature seeds, cooked, boiled, without salt', contains: []}
Pinto beans: {kind: item, commonness: 3, serving: 100, units: {cup: 171, can: 240}, aliases: [beans, frijoles], appearance: soft pinkish-brown beans,
  usda: 'Beans, pinto, mature seeds, cooked, boiled, without salt', contains: [], servedWith: [White rice]}
White beans: {kind: item, commonness: 2, serving: 100, units: {cup: 179, can: 240}, aliases: [cannellini beans, navy beans, haricot beans], appearance: small creamy white beans,
  usda: 'Beans, white, mature seeds, cooked, boiled, without salt', contains: []}
Butter beans: {kind: item, commonness: 2, serving: 100, units: {cup: 188}, aliases: [lima beans], appearance: large flat pale beans,
  usda: 'Lima beans, large, mature seeds, cooked, boiled, without salt', contains: []}
Fava beans: {kind: item, commonness: 1, serving: 100, units: {cup: 170}, aliases: [broad beans], appearance: large flat green or brown beans,
  usda: 'Broadbeans (fava beans), mature seeds, cooked, boiled, without salt', contains: []}
Black-eyed peas: {kind: item, commonness: 2, serving: 100, units: {cup: 171}, aliases: [black-eyed beans, cowpeas], appearance: cream beans with a black spot,
  usda: 'Cowpeas, common (blackeyes, crowder, southern), mature seeds, cooked, boiled, without salt', contains: []}
Lentils: {kind: item, commonness: 3, serving: 120, units: {cup: 198}, aliases: [cooked lentils], appearance: small flat brown or green discs,
  usda: 'Lentils, mature seeds, cooked, boiled, without salt', contains: []}
Split peas: {kind: item, commonness: 1, serving: 100, units: {cup: 196}, appearance: null,
  usda: 'Peas, split, mature seeds, cooked, boiled, without salt', contains: []}
Mung beans: {kind: item, commonness: 1, serving: 100, units: {cup: 202}, appearance: null,
  usda: 'Mung beans, mature seeds, cooked, boiled, without salt', contains: []}
Adzuki beans: {kind: item, commonness: 1, serving: 100, units: {cup: 230}, aliases: [팥], appearance: null,
  usda: 'Beans, adzuki, mature seeds, cooked, boiled, without salt', contains: []}
Soybeans: {kind: item, commonness: 1, serving: 86, units: {cup: 172}, appearance: null,
  usda: 'Soybeans, mature cooked, boiled, without salt', contains: []}
Baked beans: {kind: item, commonness: 4, serving: 130, units: {cup: 254, can: 415}, appearance: small beans in orange-brown sauce,
  usda: 'Beans, baked, canned, plain or vegetarian', contains: [], servedWith: [Toast]}
Refried beans: {kind: item, commonness: 3, serving: 120, units: {cup: 238}, appearance: smooth brown bean mash,
  usda: Refried beans, contains: [meat, pork]}
Almonds: {kind: item, commonness: 4, serving: 28, units: {handful: 28, almond: 1.2, cup: 143}, appearance: oval brown-skinned nuts,
  usda: 'Nuts, almonds', contains: []}
Walnuts: {kind: item, commonness: 3, serving: 28, units: {handful: 28, half: 2, cup: 100}, appearance: wrinkled tan nut halves,
  usda: 'Nuts, walnuts, english', contains: []}
Cashews: {kind: item, commonness: 3, serving: 28, units: {handful: 28, cashew: 1.6, cup: 137}, aliases: [cashew nuts], appearance: curved pale nuts,
  usda: 'Nuts, cashew nuts, dry roasted, without salt added', contains: []}
Peanuts: {kind: item, commonness: 4, serving: 28, units: {handful: 28, peanut: 1, cup: 146}, aliases: [groundnuts, 땅콩], appearance: small tan oval nuts,
  usda: 'Peanuts, all types, dry-roasted, with salt', contains: []}
Pistachios: {kind: item, commonness: 3, serving: 28, units: {handful: 28, pistachio: 0.6, cup: 123}, appearance: green nuts in split beige shells,
  usda: 'Nuts, pistachio nuts, dry roasted, without salt added', contains: []}
Pecans: {kind: item, commonness: 2, serving: 28, units: {handful: 28, half: 1.5, cup: 99}, appearance: ridged dark brown nut halves,
  usda: 'Nuts, pecans', contains: []}
Hazelnuts: {kind: item, commonness: 2, serving: 28, units: {handful: 28, hazelnut: 1.4}, appearance: small round brown nuts,
  usda: 'Nuts, hazelnuts or filberts', contains: []}
Macadamia nuts: {kind: item, commonness: 1, serving: 28, units: {handful: 28, nut: 2.5}, aliases: [macadamias], appearance: round cream-coloured nuts,
  usda: 'Nuts, macadamia nuts, raw', contains: []}
Brazil nuts: {kind: item, commonness: 1, serving: 20, units: {nut: 5}, appearance: large long cream and brown nuts,
  usda: 'Nuts, brazilnuts, dried, unblanched', contains: []}
Pine nuts: {kind: item, commonness: 1, serving: 9, units: {tbsp: 9}, appearance: null,
  usda: 'Nuts, pine nuts, dried', contains: []}
Mixed nuts: {kind: item, commonness: 4, serving: 30, units: {handful: 30, cup: 140}, aliases: [nuts], appearance: 'assorted almonds, cashews and walnuts',
  usda: 'Mixed nuts, NFS', contains: []}
Chestnuts: {kind: item, commonness: 1, serving: 60, units: {chestnut: 9}, aliases: [roasted chestnuts, 군밤], appearance: glossy brown split shells with yellow flesh,
  usda: 'Nuts, chestnuts, european, roasted', contains: []}
Sunflower seeds: {kind: item, commonness: 2, serving: 20, units: {tbsp: 9}, appearance: small grey-beige kernels,
  usda: 'Seeds, sunflower seed kernels, dried', contains: []}
Pumpkin seeds: {kind: item, commonness: 2, serving: 20, units: {tbsp: 9}, aliases: [pepitas, seeds], appearance: flat green seeds,
  usda: 'Seeds, pumpkin and squash seed kernels, dried', contains: []}
Chia seeds: {kind: item, commonness: 2, serving: 12, units: {tbsp: 12}, appearance: null,
  usda: 'Seeds, chia seeds, dried', contains: []}
Flaxseed: {kind: item, commonness: 2, serving: 8, units: {tbsp: 8}, aliases: [linseed, flax seeds], appearance: null,
  usda: 'Seeds, flaxseed', contains: []}
Sesame seeds: {kind: item, commonness: 1, serving: 3, units: {tsp: 3, tbsp: 9}, appearance: null,
  usda: 'Seeds, sesame seeds, whole, dried', contains: []}
Peanut butter: {kind: item, commonness: 4, serving: 32, units: {tbsp: 16, tsp: 5.3}, aliases: [pb], appearance: thick tan spread,
  usda: 'Peanut butter, smooth style, with salt', contains: [], servedWith: [Toast, Banana]}
Almond butter: {kind: item, commonness: 2, serving: 32, units: {tbsp: 16}, aliases: [nut butter], appearance: null,
  usda: 'Nuts, almond butter, plain, without salt added', contains: []}
Vegetarian sausage: {kind: item, commonness: 2, serving: 100, units: {sausage: 50}, aliases: [vegan sausage, veggie sausage], appearance: null,
  usda: 'Sausage, meatless', contains: [gluten]}
