Croissant: {kind: item, commonness: 4, serving: 60, units: {croissant: 60, mini: 28}, aliases: [크루아상], appearance: flaky golden crescent,
  usda: 'Croissants, butter', contains: [dairy, egg, gluten], servedWith: [Black coffee, Jam]}
Pain au chocolat: {kind: item, commonness: 3, serving: 70, units: {pastry: 70}, aliases: [chocolate croissant], appearance: flaky rectangular pastry with chocolate ends,
  usda: 'Croissant, chocolate', contains: [dairy, egg, gluten], servedWith: [Black coffee]}
Almond croissant: {kind: item, commonness: 2, serving: 95, units: {croissant: 95}, appearance: croissant with flaked almonds and powdered sugar,
  recipe: {Croissant: 60, Almonds: 16, Sugar: 11, Butter: 5, Raw egg: 4}, cookedWeight: 95}
Ham and cheese croissant: {kind: dish, commonness: 2, serving: 130, units: {croissant: 130}, aliases: [croissant sandwich], appearance: split croissant with ham and cheese,
  recipe: {Croissant: 65, Ham: 40, Swiss cheese: 25}, cookedWeight: 130}
Danish pastry: {kind: item, commonness: 3, serving: 85, units: {pastry: 85}, aliases: [danish, pastry, pain aux raisins], appearance: glazed flaky pastry with a fruit or custard centre,
  usda: 'Danish pastry, with fruit', contains: [dairy, egg, gluten]}
Cinnamon roll: {kind: item, commonness: 3, serving: 95, units: {roll: 95}, aliases: [cinnamon bun, cinnamon swirl], appearance: spiral bun with white icing,
  recipe: {Brioche: 62, Brown sugar: 12, Sugar: 11, Butter: 5, Cinnamon: 1}, cookedWeight: 95}
Blueberry muffin: {kind: item, commonness: 4, serving: 110, units: {muffin: 110, mini: 25}, aliases: [muffin, 머핀], appearance: domed golden muffin with berries in a paper case,
  usda: 'Muffin, fruit', contains: [dairy, egg, gluten]}
Chocolate muffin: {kind: item, commonness: 3, serving: 110, units: {muffin: 110, mini: 25}, aliases: [chocolate chip muffin], appearance: dark domed muffin with chocolate chips,
  usda: 'Muffin, chocolate', contains: [dairy, egg, gluten]}
Bran muffin: {kind: item, commonness: 1, serving: 110, units: {muffin: 110}, appearance: coarse brown muffin,
  usda: 'Muffin, oat bran', contains: [dairy, egg, gluten]}
Scone: {kind: item, commonness: 3, serving: 70, units: {scone: 70}, aliases: [fruit scone], appearance: crumbly golden round or wedge,
  usda: Scone, contains: [dairy, egg, gluten], servedWith: [Jam]}
Banana bread: {kind: item, commonness: 3, serving: 65, units: {slice: 65, whole: 650}, aliases: [banana loaf], appearance: moist brown speckled loaf slices,
  recipe: {Banana: 28, Flour: 18, Sugar: 11, Butter: 7, Raw egg: 8}, cookedWeight: 65}
Glazed doughnut: {kind: item, commonness: 4, serving: 60, units: {doughnut: 60}, aliases: [doughnut, donut, glazed donut, 도넛], appearance: ring doughnut with a shiny glaze or sprinkles,
  usda: 'Doughnut, yeast type', contains: [dairy, egg, gluten], servedWith: [Black coffee]}
Chocolate doughnut: {kind: item, commonness: 2, serving: 65, units: {doughnut: 65}, aliases: [chocolate donut], appearance: ring doughnut with chocolate icing,
  usda: 'Doughnut, yeast type, with chocolate icing', contains: [dairy, egg, gluten]}
Jam doughnut: {kind: item, commonness: 2, serving: 80, units: {doughnut: 80}, aliases: [jelly donut, filled doughnut, berliner], appearance: round sugared doughnut without a hole,
  usda: 'Doughnut, jelly', contains: [dairy, egg, gluten]}
Beignets: {kind: item, commonness: 1, serving: 90, units: {beignet: 30}, appearance: square fritters buried in powdered sugar,
  usda: Beignet, contains: [dairy, egg, gluten]}
Hot cross bun: {kind: item, commonness: 1, serving: 70, units: {bun: 70}, appearance: glazed fruit bun with a white cross,
  recipe: {Raisin bread: 62, Sugar: 4, Butter: 3, Raw egg: 2}, cookedWeight: 70}
Apple turnover: {kind: item, commonness: 1, serving: 90, units: {turnover: 90}, aliases: [turnover], appearance: triangular puff pastry,
  usda: 'Turnover, fruit', contains: [dairy, gluten]}
Apple strudel: {kind: item, commonness: 1, serving: 110, units: {slice: 110}, aliases: [strudel], appearance: rolled flaky pastry with apple filling,
  usda: 'Strudel, apple', contains: [dairy, egg, gluten]}
Toaster pastry: {kind: item, commonness: 2, serving: 50, units: {pastry: 50}, aliases: [pop-tart], appearance: flat iced rectangle with sprinkles,
  usda: Breakfast tart, contains: [meat, gluten]}
Chocolate chip cookie: {kind: item, commonness: 5, serving: 30, units: {cookie: 30, small: 12, large: 70}, aliases: [cookie, cookies, 쿠키], appearance: round golden cookie with dark chips,
  usda: 'Cookie, chocolate chip', contains: [dairy, egg, gluten], servedWith: [Milk]}
Oatmeal cookie: {kind: item, commonness: 2, serving: 28, units: {cookie: 28}, aliases: [oatmeal raisin cookie, oat biscuit], appearance: rough oat cookie with raisins,
  usda: 'Cookie, oatmeal, with raisins', contains: [dairy, egg, gluten]}
Sugar cookie: {kind: item, commonness: 2, serving: 22, units: {cookie: 22}, aliases: [butter cookie], appearance: 'pale cookie, plain or decorated with icing',
  usda: 'Cookie, butter or sugar', contains: [dairy, egg, gluten]}
Peanut butter cookie: {kind: item, commonness: 1, serving: 28, units: {cookie: 28}, appearance: tan cookie with a fork crosshatch,
  usda: 'Cookie, peanut butter', contains: [dairy, egg, gluten]}
Sandwich cookie: {kind: item, commonness: 3, serving: 34, units: {cookie: 11.3}, aliases: [oreo, bourbon biscuit], appearance: two dark wafers with white cream between,
  usda: 'Cookie, chocolate sandwich', contains: [gluten]}
Shortbread: {kind: item, commonness: 2, serving: 30, units: {piece: 15}, appearance: pale thick pricked fingers,
  usda: 'Cookie, shortbread', contains: [dairy, gluten]}
Digestive biscuit: {kind: item, commonness: 3, serving: 30, units: {biscuit: 15}, aliases: [biscuit, digestive, tea biscuit, marie biscuit], appearance: plain flat round biscuit with pinholes,
  recipe: {Flour: 13, Whole wheat flour: 6, Sugar: 5, Butter: 7.5}, cookedWeight: 30, servedWith: [Tea with milk]}
Chocolate biscuit: {kind: item, commonness: 2, serving: 34, units: {biscuit: 17}, aliases: [chocolate digestive], appearance: round biscuit coated in chocolate,
  recipe: {Digestive biscuit: 24, Milk chocolate: 10}, cookedWeight: 34}
Gingerbread cookie: {kind: item, commonness: 1, serving: 20, units: {cookie: 20}, aliases: [gingersnap, ginger biscuit], appearance: 'brown spiced cookie, often a figure',
  usda: 'Cookie, gingersnaps', contains: [dairy, egg, gluten]}
Biscotti: {kind: item, commonness: 1, serving: 25, units: {piece: 25}, aliases: [cantucci], appearance: long dry almond biscuit,
  usda: 'Cookie, biscotti', contains: [dairy, egg, gluten]}
Wafer cookie: {kind: item, commonness: 2, serving: 27, units: {wafer: 9}, aliases: [wafer], appearance: layered crisp wafer fingers,
  usda: 'Cookie, sugar wafer', contains: [dairy, gluten]}
Macaron: {kind: item, commonness: 3, serving: 36, units: {macaron: 18}, aliases: [macarons, 마카롱], appearance: smooth pastel sandwich biscuits,
  recipe: {Almonds: 9, Sugar: 17, Egg whites: 6, Butter: 4}, cookedWeight: 36}
Madeleine: {kind: item, commonness: 1, serving: 25, units: {madeleine: 25}, aliases: [financier], appearance: small shell-shaped sponge,
  recipe: {Flour: 7, Butter: 6, Sugar: 6, Raw egg: 8}, cookedWeight: 25}
Brownie: {kind: item, commonness: 4, serving: 60, units: {brownie: 60}, aliases: [chocolate brownie, 브라우니], appearance: dense dark chocolate square,
  usda: 'Cookie, brownie, without icing', contains: [dairy, egg, gluten]}
Flapjack: {kind: item, commonness: 2, serving: 65, units: {bar: 65}, aliases: [oat bar], appearance: golden sticky oat slab,
  recipe: {Rolled oats: 29, Butter: 16, Golden syrup: 13, Brown sugar: 10}, cookedWeight: 65}
Lemon bar: {kind: item, commonness: 1, serving: 50, units: {bar: 50}, appearance: yellow square dusted with sugar,
  usda: 'Cookie, lemon bar', contains: [dairy, egg, gluten]}
Panettone: {kind: item, commonness: 1, serving: 80, units: {slice: 80}, aliases: [stollen], appearance: tall fluffy bread with dried fruit,
  usda: Pannetone, contains: [dairy, egg, gluten]}
Mince pie: {kind: item, commonness: 1, serving: 58, units: {pie: 58}, appearance: small sugared pastry with a star lid,
  recipe: {Shortcrust pastry: 28, Raisins: 16, Apple: 7, Sugar: 7}, cookedWeight: 58}
