White rice: {kind: item, commonness: 5, serving: 180, units: {cup: 158, bowl: 200, tbsp: 12}, aliases: [rice, steamed rice, cooked rice, boiled rice, jasmine rice, plain rice, bap, 밥, 쌀밥, 공기밥, ご飯, 米饭], appearance: a mound or bowl of plain white grains,
  usda: 'Rice, white, long-grain, regular, enriched, cooked', contains: []}
Brown rice: {kind: item, commonness: 4, serving: 180, units: {cup: 195, bowl: 200}, aliases: [wholegrain rice, 현미밥], appearance: plain tan rice grains,
  usda: 'Rice, brown, long-grain, cooked', contains: []}
Basmati rice: {kind: item, commonness: 3, serving: 180, units: {cup: 158, bowl: 200}, appearance: long slender fluffy white grains,
  usda: 'Rice, white, long-grain, regular, enriched, cooked', contains: []}
Short-grain rice: {kind: item, commonness: 2, serving: 210, units: {bowl: 210, cup: 186}, aliases: [sushi rice], appearance: null,
  usda: 'Rice, white, short-grain, enriched, cooked', contains: []}
Sticky rice: {kind: item, commonness: 2, serving: 150, units: {cup: 174}, aliases: [glutinous rice, 찰밥], appearance: a dense clump of translucent white rice,
  recipe: {Uncooked glutinous rice: 68}, cookedWeight: 150}
Wild rice: {kind: item, commonness: 2, serving: 164, units: {cup: 164}, appearance: long black and brown grains,
  usda: 'Wild rice, cooked', contains: []}
Rice pilaf: {kind: item, commonness: 3, serving: 180, units: {cup: 180}, aliases: [pilaf, pilau rice, pulao, pilav, rice pilau], appearance: fluffy golden seasoned rice,
  recipe: {White rice: 160, Onion: 15, Butter: 6}, cookedWeight: 180}
Coconut rice: {kind: item, commonness: 2, serving: 180, units: {cup: 180}, appearance: glossy white rice,
  recipe: {Uncooked rice: 58, Coconut milk: 40}, cookedWeight: 180}
Yellow rice: {kind: item, commonness: 2, serving: 180, units: {cup: 165}, aliases: [saffron rice, turmeric rice], appearance: bright yellow rice,
  recipe: {White rice: 175, Vegetable oil: 4, Curry powder: 1}, cookedWeight: 180}
Quinoa: {kind: item, commonness: 4, serving: 140, units: {cup: 185}, appearance: tiny beige or red grains with curled tails,
  usda: 'Quinoa, cooked', contains: []}
Couscous: {kind: item, commonness: 3, serving: 157, units: {cup: 157}, appearance: fine fluffy pale yellow granules,
  usda: 'Couscous, cooked', contains: [gluten]}
Bulgur: {kind: item, commonness: 2, serving: 182, units: {cup: 182}, aliases: [bulgur wheat, cracked wheat], appearance: coarse tan cracked grains,
  usda: 'Bulgur, cooked', contains: [gluten]}
Barley: {kind: item, commonness: 2, serving: 157, units: {cup: 157}, aliases: [pearl barley], appearance: plump beige grains with a crease,
  usda: 'Barley, pearled, cooked', contains: [gluten]}
Farro: {kind: item, commonness: 2, serving: 140, units: {cup: 194}, aliases: [wheat berries, spelt], appearance: chewy plump brown grains,
  usda: 'Spelt, cooked', contains: [gluten]}
Buckwheat: {kind: item, commonness: 2, serving: 168, units: {cup: 168}, aliases: [kasha, grechka, гречка], appearance: small brown triangular grains,
  usda: 'Buckwheat groats, roasted, cooked', contains: []}
Millet: {kind: item, commonness: 1, serving: 174, units: {cup: 174}, appearance: tiny round yellow grains,
  usda: 'Millet, cooked', contains: []}
Polenta: {kind: item, commonness: 2, serving: 200, units: {cup: 240}, aliases: [cornmeal mush, mamaliga], appearance: soft smooth yellow cornmeal,
  recipe: {Cornmeal: 38, Butter: 5}, cookedWeight: 200}
Pasta: {kind: item, commonness: 5, serving: 180, units: {cup: 140, bowl: 250, plate: 250}, aliases: [plain pasta, cooked pasta, spaghetti, penne, macaroni, fusilli], appearance: plain pale yellow pasta without sauce,
  usda: 'Pasta, cooked, enriched, without added salt', contains: [gluten]}
Whole wheat pasta: {kind: item, commonness: 2, serving: 180, units: {cup: 140}, aliases: [wholemeal pasta], appearance: plain brown pasta,
  usda: 'Pasta, whole-wheat, cooked', contains: [gluten]}
Egg noodles: {kind: item, commonness: 3, serving: 160, units: {cup: 160, bowl: 240}, aliases: [noodles], appearance: plain wavy yellow noodles,
  usda: 'Noodles, egg, enriched, cooked', contains: [egg, gluten]}
Rice noodles: {kind: item, commonness: 3, serving: 176, units: {cup: 176}, aliases: [rice vermicelli], appearance: plain thin white noodles,
  usda: 'Rice noodles, cooked', contains: []}
White bread: {kind: item, commonness: 5, serving: 30, units: {slice: 30, whole: 600}, aliases: [bread, sliced bread, sandwich bread, 식빵, 빵], appearance: soft white square slices with a tan crust,
  usda: 'Bread, white, commercially prepared (includes soft bread crumbs)', contains: [gluten], servedWith: [Butter]}
Whole wheat bread: {kind: item, commonness: 4, serving: 34, units: {slice: 34, whole: 646}, aliases: [wholemeal bread, brown bread, wheat bread, whole grain bread], appearance: brown square bread slices,
  usda: 'Bread, whole-wheat, commercially prepared', contains: [gluten], servedWith: [Butter]}
Toast: {kind: item, commonness: 5, serving: 27, units: {slice: 27}, aliases: [white toast, toasted bread], appearance: golden-brown toasted bread slices,
  usda: 'Bread, white, commercially prepared, toasted', contains: [gluten], servedWith: [Butter, Jam]}
Whole wheat toast: {kind: item, commonness: 4, serving: 29, units: {slice: 29}, aliases: [wholemeal toast, brown toast, wheat toast], appearance: dark brown toasted grainy slices,
  usda: 'Bread, whole-wheat, commercially prepared, toasted', contains: [gluten], servedWith: [Butter]}
Buttered toast: {kind: item, commonness: 4, serving: 33, units: {slice: 33}, aliases: [toast with butter], appearance: golden toast with melted butter,
  recipe: {Toast: 27, Butter: 6}, cookedWeight: 33, servedWith: [Jam]}
Multigrain bread: {kind: item, commonness: 3, serving: 38, units: {slice: 38, whole: 646}, aliases: [seeded bread, granary bread], appearance: brown bread slices flecked with seeds,
  usda: 'Bread, multigrain', contains: [gluten]}
Sourdough bread: {kind: item, commonness: 4, serving: 50, units: {slice: 50, whole: 750}, aliases: [sourdough, sourdough toast], appearance: crusty oval slices with an open crumb,
  usda: 'Bread, sour dough', contains: [gluten], servedWith: [Butter]}
Rye bread: {kind: item, commonness: 3, serving: 32, units: {slice: 32, whole: 640}, aliases: [pumpernickel, dark bread], appearance: dense dark brown slices,
  usda: 'Bread, rye', contains: [gluten]}
Baguette: {kind: item, commonness: 4, serving: 60, units: {slice: 25, whole: 250}, aliases: [french bread, crusty bread], appearance: long crusty golden loaf or its oval slices,
  usda: 'Bread, french or vienna (includes sourdough)', contains: [gluten], servedWith: [Butter]}
Ciabatta: {kind: item, commonness: 2, serving: 85, units: {roll: 85, slice: 30}, aliases: [italian bread], appearance: flat floury loaf with large holes,
  usda: 'Bread, italian', contains: [gluten]}
Focaccia: {kind: item, commonness: 2, serving: 60, units: {piece: 60}, appearance: dimpled golden flatbread with herbs,
  usda: 'Focaccia, Italian, plain', contains: [gluten]}
Bread roll: {kind: item, commonness: 4, serving: 43, units: {roll: 43}, aliases: [dinner roll, roll, bun], appearance: small round golden roll,
  usda: 'Rolls, dinner, plain, commercially prepared (includes brown-and-serve)', contains: [dairy, gluten], servedWith: [Butter]}
Burger bun: {kind: item, commonness: 2, serving: 52, units: {bun: 52}, aliases: [hamburger bun, hot dog bun], appearance: null,
  usda: 'Rolls, hamburger or hotdog, plain', contains: [gluten]}
Brioche: {kind: item, commonness: 2, serving: 40, units: {slice: 40, whole: 440}, appearance: glossy golden bread with a soft yellow crumb,
  usda: Brioche, contains: [dairy, egg, gluten]}
Challah: {kind: item, commonness: 1, serving: 40, units: {slice: 40, whole: 600}, appearance: shiny braided loaf,
  usda: 'Bread, egg, Challah', contains: [egg, gluten]}
Gluten-free bread: {kind: item, commonness: 2, serving: 32, units: {slice: 32}, appearance: null,
  usda: 'Bread, gluten free', contains: [egg]}
Raisin bread: {kind: item, commonness: 2, serving: 30, units: {slice: 30}, aliases: [fruit loaf, teacake], appearance: bread slices dotted with raisins,
  usda: 'Bread, raisin, enriched', contains: [gluten]}
Pita: {kind: item, commonness: 4, serving: 60, units: {pita: 60, wedge: 10}, aliases: [pitta, pita bread, pitta bread, flatbread], appearance: 'round pale flatbread, whole or in triangles',
  usda: 'Bread, pita, white, enriched', contains: [gluten], servedWith: [Hummus]}
Flour tortilla: {kind: item, commonness: 3, serving: 45, units: {medium: 45, large: 70}, aliases: [tortilla, tortilla wrap], appearance: thin white round flatbread with brown spots,
  usda: 'Tortilla, flour', contains: [gluten]}
Corn tortilla: {kind: item, commonness: 3, serving: 52, units: {tortilla: 26}, appearance: small thin yellow round flatbread,
  usda: 'Tortillas, ready-to-bake or -fry, corn', contains: []}
Bagel: {kind: item, commonness: 4, serving: 100, units: {bagel: 100, half: 50}, aliases: [plain bagel, everything bagel], appearance: shiny ring-shaped roll,
  usda: Bagel, contains: [gluten], servedWith: [Cream cheese]}
English muffin: {kind: item, commonness: 3, serving: 57, units: {muffin: 57}, appearance: split round flat muffin with a craggy toasted inside,
  usda: 'Muffin, English', contains: [dairy, gluten], servedWith: [Butter]}
Crumpet: {kind: item, commonness: 2, serving: 55, units: {crumpet: 55}, appearance: thick round griddle cake full of holes,
  recipe: {Flour: 28, Sugar: 1}, cookedWeight: 55, servedWith: [Butter]}
Cornbread: {kind: item, commonness: 2, serving: 65, units: {piece: 65}, appearance: crumbly yellow square or wedge,
  usda: 'Cornbread, made from home recipe', contains: [dairy, egg, gluten]}
Buttermilk biscuit: {kind: item, commonness: 3, serving: 55, units: {biscuit: 55}, aliases: [american biscuit], appearance: tall flaky golden round,
  usda: 'Biscuit, NFS', contains: [dairy, gluten]}
Garlic bread: {kind: item, commonness: 3, serving: 60, units: {slice: 30}, appearance: toasted bread with butter and green herbs,
  recipe: {Baguette: 50, Butter: 10, Garlic: 2}, cookedWeight: 60}
Breadstick: {kind: item, commonness: 2, serving: 40, units: {stick: 40}, aliases: [breadsticks], appearance: long soft golden stick of bread,
  usda: 'Breadsticks, soft, NFS', contains: [dairy, gluten]}
Croutons: {kind: item, commonness: 2, serving: 14, units: {cup: 40}, appearance: small toasted bread cubes,
  usda: 'Croutons, seasoned', contains: [dairy, gluten]}
Stuffing: {kind: item, commonness: 2, serving: 100, units: {cup: 200}, aliases: [bread stuffing], appearance: moist browned bread cubes with herbs,
  usda: Bread stuffing, contains: [meat, dairy, gluten]}
