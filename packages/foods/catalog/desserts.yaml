Vanilla ice cream: {kind: item, commonness: 4, serving: 132, units: {scoop: 66, cup: 132}, aliases: [ice cream, 아이스크림], appearance: round cream-white scoops,
  usda: 'Ice creams, vanilla', contains: [dairy, egg]}
Chocolate cake: {kind: dish, commonness: 4, serving: 110, units: {slice: 110, whole: 1320}, aliases: [cake, chocolate fudge cake, 케이크], appearance: dark layered cake with chocolate frosting,
  usda: 'Cake, chocolate, commercially prepared with chocolate frosting, in-store bakery', contains: [dairy, egg, gluten]}
Vanilla cake: {kind: dish, commonness: 3, serving: 100, units: {slice: 100, whole: 1200}, aliases: [birthday cake, layer cake], appearance: pale layered cake with white frosting,
  usda: 'Cake, yellow, commercially prepared, with vanilla frosting', contains: [dairy, egg, gluten]}
Sponge cake: {kind: dish, commonness: 2, serving: 70, units: {slice: 70, whole: 560}, aliases: [castella, chiffon cake], appearance: light airy yellow cake,
  usda: 'Cake, sponge', contains: [dairy, egg, gluten]}
Carrot cake: {kind: dish, commonness: 3, serving: 120, units: {slice: 120, whole: 1440}, appearance: brown spiced cake with white cream cheese frosting,
  usda: 'Cake or cupcake, carrot', contains: [dairy, egg, gluten]}
Red velvet cake: {kind: dish, commonness: 2, serving: 115, units: {slice: 115, whole: 1380}, appearance: deep red layers with white frosting,
  usda: 'Cake or cupcake, red velvet', contains: [dairy, egg, gluten]}
Black Forest cake: {kind: dish, commonness: 1, serving: 120, units: {slice: 120, whole: 1440}, appearance: chocolate cake with cream and cherries,
  usda: 'Cake or cupcake, Black Forest', contains: [dairy, egg, gluten]}
Strawberry shortcake: {kind: dish, commonness: 3, serving: 120, units: {slice: 120, whole: 960}, aliases: [strawberry cake, cream cake], appearance: white sponge with whipped cream and strawberries,
  recipe: {Sponge cake: 48, Heavy cream: 36, Strawberries: 30, Sugar: 6}, cookedWeight: 120}
Lemon cake: {kind: dish, commonness: 2, serving: 80, units: {slice: 80, whole: 800}, aliases: [lemon drizzle cake], appearance: yellow loaf slice with white glaze,
  usda: 'Cake or cupcake, lemon', contains: [dairy, egg, gluten]}
Pound cake: {kind: dish, commonness: 2, serving: 60, units: {slice: 60, whole: 600}, aliases: [madeira cake, marble cake], appearance: dense golden loaf slice,
  usda: 'Cake, pound', contains: [dairy, egg, gluten]}
Coffee cake: {kind: dish, commonness: 2, serving: 75, units: {slice: 75, whole: 750}, aliases: [crumb cake], appearance: cake with a cinnamon crumb top,
  usda: 'Coffee cake, crumb or quick-bread type', contains: [dairy, egg, gluten]}
Fruit cake: {kind: dish, commonness: 1, serving: 70, units: {slice: 70, whole: 840}, aliases: [christmas cake], appearance: dark cake packed with dried fruit,
  usda: 'Cake, fruit cake', contains: [dairy, egg, gluten]}
Swiss roll: {kind: dish, commonness: 2, serving: 60, units: {slice: 60}, aliases: [roll cake], appearance: spiral sponge slice with filling,
  usda: 'Cake, jelly roll', contains: [dairy, egg, gluten]}
Chocolate lava cake: {kind: dish, commonness: 2, serving: 100, units: {cake: 100}, aliases: [chocolate fondant, molten chocolate cake], appearance: small dark cake with a molten centre,
  recipe: {Dark chocolate: 28, Butter: 20, Raw egg: 34, Sugar: 16, Flour: 8}, cookedWeight: 100, servedWith: [Vanilla ice cream]}
Cupcake: {kind: dish, commonness: 3, serving: 70, units: {cupcake: 70}, aliases: [fairy cake], appearance: small cake in a paper case with swirled frosting,
  usda: 'Cake or cupcake, NFS', contains: [dairy, egg, gluten]}
Cheesecake: {kind: dish, commonness: 4, serving: 120, units: {slice: 120, whole: 1440}, aliases: [new york cheesecake, 치즈케이크], appearance: smooth cream-coloured wedge on a crumb base,
  recipe: {Cream cheese: 62, Sugar: 18, Raw egg: 17, Digestive biscuit: 16, Sour cream: 10, Butter: 4}, cookedWeight: 120}
Berry cheesecake: {kind: dish, commonness: 2, serving: 145, units: {slice: 145, whole: 1740}, aliases: [strawberry cheesecake], appearance: cheesecake with a red fruit topping,
  recipe: {Cheesecake: 115, Strawberries: 20, Jam: 10}, cookedWeight: 145}
Tiramisu: {kind: dish, commonness: 3, serving: 130, units: {piece: 130, whole: 780}, aliases: [티라미수], appearance: layers of cream and sponge dusted with cocoa,
  recipe: {Mascarpone: 50, Sponge cake: 26, Raw egg: 20, Sugar: 12, Espresso: 20, Cocoa powder: 2}, cookedWeight: 130}
Apple pie: {kind: dish, commonness: 3, serving: 135, units: {slice: 135, whole: 1080}, aliases: [pie, apple tart, tarte tatin], appearance: golden pastry wedge filled with apple,
  usda: 'Pie, apple', contains: [dairy, gluten], servedWith: [Vanilla ice cream]}
Cherry pie: {kind: dish, commonness: 2, serving: 135, units: {slice: 135, whole: 1080}, aliases: [berry pie, blueberry pie], appearance: lattice pie with dark red fruit,
  usda: 'Pie, cherry', contains: [dairy, gluten]}
Pumpkin pie: {kind: dish, commonness: 2, serving: 135, units: {slice: 135, whole: 1080}, aliases: [sweet potato pie], appearance: smooth orange-brown pie wedge,
  usda: 'Pie, pumpkin', contains: [dairy, egg, gluten], servedWith: [Whipped cream]}
Pecan pie: {kind: dish, commonness: 1, serving: 120, units: {slice: 120, whole: 960}, aliases: [treacle tart], appearance: glossy brown pie covered in pecans,
  usda: 'Pie, pecan', contains: [dairy, egg, gluten]}
Lemon meringue pie: {kind: dish, commonness: 2, serving: 120, units: {slice: 120, whole: 960}, aliases: [lemon tart], appearance: yellow filling under toasted meringue,
  usda: 'Pie, lemon meringue', contains: [dairy, egg, gluten]}
Key lime pie: {kind: dish, commonness: 1, serving: 120, units: {slice: 120, whole: 960}, appearance: pale green-yellow pie with cream,
  usda: 'Pie, key lime', contains: [dairy, egg, gluten]}
Banoffee pie: {kind: dish, commonness: 1, serving: 130, units: {slice: 130, whole: 1040}, aliases: [banana cream pie], appearance: banana and toffee under whipped cream,
  recipe: {Digestive biscuit: 28, Butter: 10, Caramel sauce: 35, Banana: 32, Heavy cream: 25}, cookedWeight: 130}
Fruit tart: {kind: dish, commonness: 2, serving: 110, units: {tart: 110, whole: 880}, aliases: [tart], appearance: pastry shell with custard and glazed fruit,
  recipe: {Shortcrust pastry: 36, Custard: 36, Mixed berries: 32, Sugar: 7}, cookedWeight: 110}
Apple crumble: {kind: dish, commonness: 2, serving: 160, units: {portion: 160, whole: 960}, aliases: [apple crisp, crumble, cobbler], appearance: baked fruit under golden crumbs,
  recipe: {Apple: 115, Flour: 22, Rolled oats: 6, Butter: 14, Sugar: 20}, cookedWeight: 160, servedWith: [Custard, Vanilla ice cream]}
Éclair: {kind: dish, commonness: 2, serving: 80, units: {eclair: 80}, aliases: [chocolate eclair], appearance: long choux pastry with chocolate icing,
  usda: 'Cream puff, eclair, custard or cream filled, iced', contains: [dairy, egg, gluten]}
Cream puff: {kind: dish, commonness: 2, serving: 80, units: {puff: 40}, aliases: [profiteroles, choux], appearance: round choux buns filled with cream,
  recipe: {Flour: 12, Butter: 9, Raw egg: 20, Heavy cream: 34, Sugar: 7}, cookedWeight: 80}
Cannoli: {kind: dish, commonness: 1, serving: 85, units: {piece: 85}, appearance: crisp pastry tube with white cream ends,
  recipe: {Flour: 16, Vegetable oil: 7, Ricotta: 44, Sugar: 13, Dark chocolate: 5}, cookedWeight: 85}
Custard tart: {kind: dish, commonness: 3, serving: 65, units: {tart: 65}, aliases: [egg tart, pastel de nata, 에그타르트], appearance: small flaky tart with glossy yellow custard,
  recipe: {Puff pastry: 20, Milk: 26, Egg yolk: 8, Sugar: 11}, cookedWeight: 65}
Crème brûlée: {kind: dish, commonness: 2, serving: 125, units: {ramekin: 125}, appearance: custard with a caramelised sugar crust,
  recipe: {Heavy cream: 85, Egg yolk: 20, Sugar: 19}, cookedWeight: 125}
Flan: {kind: dish, commonness: 2, serving: 130, units: {piece: 130}, aliases: [creme caramel, caramel pudding, purin], appearance: wobbly custard dome in caramel syrup,
  recipe: {Milk: 80, Raw egg: 30, Sugar: 24}, cookedWeight: 130}
Panna cotta: {kind: dish, commonness: 2, serving: 130, units: {pot: 130}, appearance: smooth white set cream with berry sauce,
  recipe: {Heavy cream: 68, Milk: 30, Sugar: 13, Gelatin: 1.5, Raspberries: 18}, cookedWeight: 130}
Chocolate mousse: {kind: dish, commonness: 2, serving: 90, units: {pot: 90}, aliases: [mousse], appearance: airy dark chocolate cream in a glass,
  recipe: {Dark chocolate: 19, Heavy cream: 22, Raw egg: 25, Egg whites: 17, Sugar: 7}, cookedWeight: 90}
Chocolate pudding: {kind: dish, commonness: 2, serving: 110, units: {pot: 110}, aliases: [pudding], appearance: smooth glossy brown pudding,
  usda: 'Pudding, chocolate, NFS', contains: [dairy]}
Custard: {kind: dish, commonness: 2, serving: 120, units: {cup: 245}, aliases: [vanilla pudding], appearance: smooth pale yellow cream,
  recipe: {Milk: 100, Egg yolk: 8, Sugar: 10, Cornstarch: 4}, cookedWeight: 120}
Rice pudding: {kind: dish, commonness: 2, serving: 180, units: {bowl: 180}, aliases: [arroz con leche], appearance: creamy white rice with cinnamon,
  recipe: {Milk: 165, Uncooked rice: 17, Sugar: 14}, cookedWeight: 180}
Bread pudding: {kind: dish, commonness: 2, serving: 160, units: {portion: 160, whole: 960}, aliases: [bread and butter pudding], appearance: baked custard-soaked bread with raisins,
  recipe: {White bread: 38, Milk: 78, Raw egg: 24, Sugar: 14, Butter: 8, Raisins: 9}, cookedWeight: 160}
Sticky toffee pudding: {kind: dish, commonness: 1, serving: 140, units: {portion: 140}, appearance: dark sponge in toffee sauce,
  recipe: {Dates: 22, Flour: 24, Brown sugar: 32, Butter: 18, Raw egg: 14, Heavy cream: 20}, cookedWeight: 140, servedWith: [Vanilla ice cream]}
Trifle: {kind: dish, commonness: 1, serving: 170, units: {portion: 170}, appearance: 'layers of sponge, fruit, custard and cream in glass',
  recipe: {Sponge cake: 30, Custard: 60, Gelatin dessert: 28, Strawberries: 25, Heavy cream: 27}, cookedWeight: 170}
Pavlova: {kind: dish, commonness: 1, serving: 110, units: {slice: 110, whole: 880}, aliases: [eton mess], appearance: white meringue with cream and berries,
  recipe: {Sugar: 30, Egg whites: 16, Heavy cream: 34, Mixed berries: 38}, cookedWeight: 110}
Gelatin dessert: {kind: dish, commonness: 2, serving: 120, units: {pot: 120}, aliases: [jello, fruit jelly], appearance: bright translucent wobbly dessert,
  usda: Gelatin dessert, contains: [meat, pork]}
Chocolate ice cream: {kind: item, commonness: 3, serving: 132, units: {scoop: 66, cup: 132}, appearance: round brown scoops,
  usda: 'Ice creams, chocolate', contains: [dairy, egg]}
Strawberry ice cream: {kind: item, commonness: 2, serving: 132, units: {scoop: 66, cup: 132}, appearance: round pink scoops,
  usda: 'Ice creams, strawberry', contains: [dairy, egg]}
Green tea ice cream: {kind: item, commonness: 1, serving: 132, units: {scoop: 66}, aliases: [matcha ice cream, pistachio ice cream], appearance: round pale green scoops,
  usda: 'Ice creams, vanilla', contains: [dairy, egg]}
Gelato: {kind: item, commonness: 2, serving: 130, units: {scoop: 75}, appearance: soft dense swirls in a small cup,
  usda: 'Gelato, vanilla', contains: [dairy, egg]}
Ice cream cone: {kind: item, commonness: 3, serving: 120, units: {cone: 120}, aliases: [soft serve], appearance: ice cream on a wafer cone,
  usda: 'Ice cream cone, NFS', contains: [dairy, egg, gluten]}
Ice cream bar: {kind: item, commonness: 2, serving: 80, units: {bar: 80}, aliases: [magnum, choc ice], appearance: chocolate-coated ice cream on a stick,
  usda: 'Ice cream bar, vanilla, chocolate coated', contains: [dairy]}
Ice cream sandwich: {kind: item, commonness: 1, serving: 70, units: {sandwich: 70}, appearance: ice cream between two dark wafers,
  usda: 'Ice cream sandwich, vanilla', contains: [dairy, gluten]}
Ice cream sundae: {kind: dish, commonness: 2, serving: 200, units: {sundae: 200}, aliases: [sundae, banana split], appearance: 'ice cream with sauce, whipped cream and a cherry',
  recipe: {Vanilla ice cream: 145, Chocolate sauce: 34, Whipped cream: 15, Peanuts: 6}, cookedWeight: 200}
Frozen yogurt: {kind: item, commonness: 2, serving: 175, units: {cup: 175}, aliases: [froyo], appearance: a tall white swirl with toppings in a cup,
  usda: 'Frozen yogurt, vanilla', contains: [dairy]}
Sorbet: {kind: item, commonness: 2, serving: 130, units: {scoop: 65}, appearance: bright icy fruit scoops,
  usda: Sorbet, contains: []}
Popsicle: {kind: item, commonness: 2, serving: 60, units: {popsicle: 60}, aliases: [ice lolly, ice pop], appearance: coloured ice on a stick,
  usda: Popsicle, contains: []}
Chocolate-covered strawberries: {kind: dish, commonness: 1, serving: 75, units: {strawberry: 25}, appearance: strawberries dipped in chocolate,
  recipe: {Strawberries: 54, Dark chocolate: 21}, cookedWeight: 75}
Meringue: {kind: item, commonness: 1, serving: 15, units: {piece: 15}, aliases: [meringues], appearance: crisp white swirled peaks,
  recipe: {Sugar: 13.5, Egg whites: 7}, cookedWeight: 15}
Cookies and cream ice cream: {kind: item, commonness: 2, serving: 132, units: {scoop: 66, cup: 132}, appearance: null,
  recipe: {Vanilla ice cream: 116, Sandwich cookie: 16}, cookedWeight: 132}
