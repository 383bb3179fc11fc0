Water: {kind: drink, commonness: 5, serving: 250, units: {glass: 250, cup: 237, bottle: 500}, aliases: [tap water, still water, bottled water, 물], appearance: a glass or bottle of clear water,
  usda: 'Water, tap', contains: []}
Sparkling water: {kind: drink, commonness: 3, serving: 250, units: {glass: 250, can: 355}, aliases: [soda water, seltzer, club soda, fizzy water], appearance: clear water with bubbles,
  usda: 'Water, carbonated, plain', contains: []}
Black coffee: {kind: drink, commonness: 5, serving: 240, units: {cup: 240, mug: 300}, aliases: [coffee, americano, filter coffee, drip coffee, decaf, 커피, 아메리카노], appearance: a cup of dark black coffee,
  usda: 'Coffee, brewed', contains: []}
Coffee with milk: {kind: drink, commonness: 5, serving: 240, units: {cup: 240, mug: 300}, aliases: [white coffee, cafe au lait, coffee with cream], appearance: a mug of light brown coffee,
  recipe: {Black coffee: 205, Milk: 35}, cookedWeight: 240}
Espresso: {kind: drink, commonness: 4, serving: 30, units: {shot: 30, double: 60}, appearance: a tiny cup of coffee with golden crema,
  usda: 'Coffee, espresso', contains: []}
Latte: {kind: drink, commonness: 5, serving: 350, units: {medium: 350, small: 240, large: 470, cup: 240}, aliases: [caffe latte, cafe latte, 라떼, 카페라떼], appearance: milky coffee with latte art,
  recipe: {Espresso: 60, Semi-skimmed milk: 290}, cookedWeight: 350}
Cappuccino: {kind: drink, commonness: 4, serving: 240, units: {cup: 240, medium: 300, large: 400}, appearance: coffee topped with thick milk foam,
  usda: 'Coffee, Cappuccino', contains: [dairy]}
Flat white: {kind: drink, commonness: 3, serving: 180, units: {cup: 180}, aliases: [cortado], appearance: small milky coffee with thin foam,
  recipe: {Espresso: 50, Milk: 130}, cookedWeight: 180}
Macchiato: {kind: drink, commonness: 2, serving: 60, units: {cup: 60}, appearance: espresso with a spot of foam,
  usda: 'Coffee, macchiato', contains: [dairy]}
Oat milk latte: {kind: drink, commonness: 3, serving: 350, units: {medium: 350, small: 240, large: 470}, aliases: [oat latte], appearance: null,
  recipe: {Espresso: 60, Oat milk: 290}, cookedWeight: 350}
Mocha: {kind: drink, commonness: 3, serving: 350, units: {medium: 350, cup: 240}, aliases: [caffe mocha], appearance: chocolate coffee with cream on top,
  usda: 'Coffee, Cafe Mocha', contains: [dairy]}
Flavored latte: {kind: drink, commonness: 3, serving: 350, units: {medium: 350, large: 470}, aliases: [vanilla latte, caramel latte, caramel macchiato, pumpkin spice latte], appearance: null,
  usda: 'Coffee, Latte, flavored', contains: [dairy]}
Iced coffee: {kind: drink, commonness: 4, serving: 350, units: {glass: 350, large: 470}, aliases: [cold brew, iced americano, 아이스 아메리카노], appearance: dark coffee over ice in a clear cup,
  usda: 'Iced Coffee, brewed', contains: []}
Iced latte: {kind: drink, commonness: 4, serving: 350, units: {glass: 350, large: 470}, appearance: milky coffee over ice in a clear cup,
  usda: 'Coffee, Iced Latte', contains: [dairy]}
Frappé: {kind: drink, commonness: 2, serving: 400, units: {medium: 400}, aliases: [frappuccino, blended coffee], appearance: blended icy coffee with whipped cream,
  usda: 'Frozen coffee drink, with whipped cream', contains: [dairy]}
Black tea: {kind: drink, commonness: 5, serving: 240, units: {cup: 240, mug: 300}, aliases: [tea, english breakfast tea, earl grey, 홍차], appearance: a cup of clear amber tea,
  usda: 'Tea, hot, leaf, black', contains: []}
Tea with milk: {kind: drink, commonness: 4, serving: 280, units: {mug: 280, cup: 240}, aliases: [milk tea, white tea with milk, cuppa], appearance: a mug of milky tan tea,
  recipe: {Black tea: 250, Semi-skimmed milk: 30}, cookedWeight: 280}
Green tea: {kind: drink, commonness: 4, serving: 240, units: {cup: 240}, aliases: [녹차, oolong tea, jasmine tea], appearance: a cup of clear pale green tea,
  usda: 'Tea, hot, leaf, green', contains: []}
Herbal tea: {kind: drink, commonness: 3, serving: 240, units: {cup: 240, mug: 300}, aliases: [chamomile tea, peppermint tea, rooibos, mint tea], appearance: a cup of pale golden tea with herbs,
  usda: 'Tea, hot, herbal', contains: []}
Iced tea: {kind: drink, commonness: 3, serving: 350, units: {glass: 350, bottle: 500}, aliases: [sweet tea], appearance: amber tea over ice with lemon,
  usda: 'Tea, iced, bottled, black', contains: []}
Matcha latte: {kind: drink, commonness: 3, serving: 300, units: {cup: 300}, aliases: [matcha, green tea latte], appearance: creamy bright green drink,
  recipe: {Semi-skimmed milk: 240, Green tea: 50, Sugar: 10}, cookedWeight: 300}
Bubble tea: {kind: drink, commonness: 3, serving: 480, units: {cup: 480}, aliases: [boba, boba tea, pearl milk tea, 버블티], appearance: milky tea with black pearls and a wide straw,
  recipe: {Black tea: 260, Milk: 110, Tapioca starch: 32, Brown sugar: 32}, cookedWeight: 480}
Hot chocolate: {kind: drink, commonness: 3, serving: 250, units: {mug: 250}, aliases: [hot cocoa, cocoa], appearance: a mug of creamy brown chocolate drink,
  recipe: {Semi-skimmed milk: 228, Cocoa powder: 6, Sugar: 16}, cookedWeight: 250}
Chocolate milk: {kind: drink, commonness: 3, serving: 250, units: {cup: 250}, appearance: a glass of light brown milk,
  usda: 'Chocolate milk, NFS', contains: [dairy]}
Milkshake: {kind: drink, commonness: 3, serving: 350, units: {glass: 350}, aliases: [shake, vanilla milkshake, chocolate milkshake, strawberry milkshake], appearance: thick creamy drink in a tall glass with a straw,
  recipe: {Vanilla ice cream: 170, Milk: 165, Golden syrup: 15}, cookedWeight: 350}
Orange juice: {kind: drink, commonness: 5, serving: 250, units: {glass: 250, cup: 248}, aliases: [oj, juice, 오렌지 주스], appearance: a glass of bright orange juice,
  usda: 'Orange juice, raw', contains: []}
Apple juice: {kind: drink, commonness: 4, serving: 250, units: {glass: 250, cup: 248, box: 200}, appearance: a glass of clear golden juice,
  usda: 'Apple juice, canned or bottled, unsweetened, without added ascorbic acid', contains: []}
Grape juice: {kind: drink, commonness: 2, serving: 250, units: {glass: 250}, appearance: a glass of dark purple juice,
  usda: 'Grape juice, 100%', contains: []}
Cranberry juice: {kind: drink, commonness: 2, serving: 250, units: {glass: 250}, appearance: a glass of clear red juice,
  usda: 'Cranberry juice blend, 100% juice', contains: []}
Pineapple juice: {kind: drink, commonness: 2, serving: 250, units: {glass: 250}, appearance: a glass of cloudy yellow juice,
  usda: 'Pineapple juice, 100%', contains: []}
Grapefruit juice: {kind: drink, commonness: 1, serving: 250, units: {glass: 250}, appearance: a glass of pink juice,
  usda: 'Grapefruit juice, 100%, freshly squeezed', contains: []}
Mango juice: {kind: drink, commonness: 2, serving: 250, units: {glass: 250}, aliases: [mango nectar], appearance: a glass of thick yellow-orange juice,
  usda: Mango nectar, contains: []}
Tomato juice: {kind: drink, commonness: 2, serving: 243, units: {glass: 243}, aliases: [vegetable juice], appearance: a glass of thick red juice,
  usda: 'Tomato juice, 100%', contains: []}
Carrot juice: {kind: drink, commonness: 1, serving: 240, units: {glass: 240}, appearance: a glass of deep orange juice,
  usda: 'Carrot juice, 100%', contains: []}
Coconut water: {kind: drink, commonness: 2, serving: 240, units: {cup: 240}, appearance: cloudy clear drink or a green coconut with a straw,
  usda: 'Coconut water, unsweetened', contains: []}
Lemonade: {kind: drink, commonness: 3, serving: 300, units: {glass: 300}, appearance: pale yellow drink with ice and lemon,
  usda: 'Lemonade, fruit juice drink', contains: []}
Fruit punch: {kind: drink, commonness: 2, serving: 250, units: {glass: 250}, aliases: [fruit drink, cordial, orange squash], appearance: a glass of bright red drink,
  usda: 'Beverages, Fruit punch drink, with added nutrients, canned', contains: []}
Fruit smoothie: {kind: drink, commonness: 4, serving: 350, units: {glass: 350, cup: 240}, aliases: [smoothie, berry smoothie, strawberry smoothie], appearance: thick pink or purple blended drink,
  recipe: {Banana: 80, Mixed berries: 100, Plain yogurt: 80, Apple juice: 90}, cookedWeight: 350}
Banana smoothie: {kind: drink, commonness: 2, serving: 350, units: {glass: 350}, appearance: thick pale yellow blended drink,
  recipe: {Banana: 118, Milk: 222, Honey: 10}, cookedWeight: 350}
Green smoothie: {kind: drink, commonness: 3, serving: 350, units: {glass: 350}, aliases: [green juice], appearance: thick bright green drink,
  recipe: {Spinach: 40, Banana: 90, Mango: 60, Apple juice: 100}, cookedWeight: 350}
Protein shake: {kind: drink, commonness: 4, serving: 330, units: {shaker: 330, glass: 330, scoop: 330}, aliases: [protein smoothie, whey shake], appearance: creamy drink in a shaker bottle,
  recipe: {Protein powder: 30, Semi-skimmed milk: 200, Water: 100}, cookedWeight: 330}
Cola: {kind: drink, commonness: 4, serving: 368, units: {can: 368, glass: 260, bottle: 520}, aliases: [coke, coca-cola, pepsi, soda, soft drink, pop, 콜라], appearance: dark brown fizzy drink with ice,
  usda: 'Soft drink, cola', contains: []}
Diet cola: {kind: drink, commonness: 4, serving: 355, units: {can: 355, glass: 250, bottle: 500}, aliases: [diet coke, coke zero, pepsi max, 제로콜라], appearance: null,
  usda: 'Soft drink, cola, diet', contains: []}
Lemon-lime soda: {kind: drink, commonness: 3, serving: 368, units: {can: 368, glass: 260, bottle: 520}, aliases: [sprite, '7up', 사이다], appearance: null,
  usda: 'Beverages, carbonated, SPRITE, lemon-lime, without caffeine', contains: []}
Orange soda: {kind: drink, commonness: 2, serving: 372, units: {can: 372, glass: 260}, aliases: [fanta], appearance: bright orange fizzy drink,
  usda: 'Beverages, carbonated, orange', contains: []}
Ginger ale: {kind: drink, commonness: 2, serving: 366, units: {can: 366}, aliases: [ginger beer], appearance: null,
  usda: 'Soft drink, ginger ale', contains: []}
Root beer: {kind: drink, commonness: 1, serving: 370, units: {can: 370}, appearance: null,
  usda: 'Soft drink, root beer', contains: []}
Tonic water: {kind: drink, commonness: 1, serving: 200, units: {glass: 200}, appearance: null,
  usda: 'Water, tonic', contains: []}
Energy drink: {kind: drink, commonness: 3, serving: 258, units: {can: 258}, aliases: [red bull, monster], appearance: a tall slim drink can,
  usda: Energy Drink, contains: []}
Sports drink: {kind: drink, commonness: 2, serving: 520, units: {bottle: 520}, aliases: [gatorade, powerade], appearance: a bottle of brightly coloured drink,
  usda: 'Sports drink, NFS', contains: []}
Kombucha: {kind: drink, commonness: 2, serving: 350, units: {bottle: 350}, appearance: null,
  usda: 'Tea, kombucha', contains: []}
Beer: {kind: drink, commonness: 4, serving: 356, units: {bottle: 356, can: 356, pint: 500, glass: 330}, aliases: [lager, 맥주], appearance: golden drink with a white foam head,
  usda: 'Alcoholic beverage, beer, regular, all', contains: [gluten]}
Light beer: {kind: drink, commonness: 3, serving: 354, units: {can: 354, bottle: 354, pint: 500}, appearance: null,
  usda: 'Alcoholic beverage, beer, light', contains: [gluten]}
Craft beer: {kind: drink, commonness: 3, serving: 356, units: {can: 356, pint: 500}, aliases: [ipa, ale, pale ale], appearance: null,
  usda: 'Beer, higher alcohol', contains: [gluten]}
Stout: {kind: drink, commonness: 2, serving: 500, units: {pint: 500, can: 440}, aliases: [guinness, porter, dark beer], appearance: black beer with a creamy head,
  usda: 'Alcoholic beverage, beer, regular, all', contains: [gluten]}
Alcohol-free beer: {kind: drink, commonness: 1, serving: 356, units: {bottle: 356}, aliases: [non-alcoholic beer], appearance: null,
  usda: 'Beer, nonalcoholic', contains: [gluten]}
Cider: {kind: drink, commonness: 2, serving: 355, units: {bottle: 355, pint: 500}, aliases: [hard cider], appearance: null,
  usda: Hard cider, contains: []}
Red wine: {kind: drink, commonness: 4, serving: 150, units: {glass: 150, bottle: 750}, aliases: [wine, 와인], appearance: dark red wine in a stemmed glass,
  usda: 'Alcoholic beverage, wine, table, red', contains: []}
White wine: {kind: drink, commonness: 4, serving: 150, units: {glass: 150, bottle: 750}, appearance: pale yellow wine in a stemmed glass,
  usda: 'Alcoholic beverage, wine, table, white', contains: []}
Rosé wine: {kind: drink, commonness: 2, serving: 150, units: {glass: 150, bottle: 750}, aliases: [rose], appearance: pink wine in a stemmed glass,
  usda: 'Wine, rose', contains: []}
Sparkling wine: {kind: drink, commonness: 3, serving: 125, units: {glass: 125, bottle: 750}, aliases: [champagne, prosecco, cava], appearance: pale bubbly wine in a flute,
  usda: 'Wine, sparkling', contains: []}
Whiskey: {kind: drink, commonness: 3, serving: 42, units: {shot: 42, glass: 56, ml: 0.94}, aliases: [whisky, bourbon, scotch], appearance: amber spirit in a short tumbler,
  usda: Whiskey, contains: []}
Vodka: {kind: drink, commonness: 2, serving: 42, units: {shot: 42, ml: 0.94}, appearance: null,
  usda: Vodka, contains: []}
Gin: {kind: drink, commonness: 2, serving: 42, units: {shot: 42, ml: 0.94}, appearance: null,
  usda: Gin, contains: []}
Rum: {kind: drink, commonness: 2, serving: 42, units: {shot: 42, ml: 0.94}, appearance: null,
  usda: Rum, contains: []}
Tequila: {kind: drink, commonness: 2, serving: 42, units: {shot: 42, ml: 0.94}, appearance: null,
  usda: Tequila, contains: []}
Brandy: {kind: drink, commonness: 1, serving: 42, units: {shot: 42, ml: 0.94}, aliases: [cognac], appearance: null,
  usda: Brandy, contains: []}
Gin and tonic: {kind: drink, commonness: 2, serving: 210, units: {glass: 210}, aliases: ['g&t'], appearance: clear fizzy drink with ice and lime,
  usda: Gin and tonic, contains: []}
Margarita: {kind: drink, commonness: 2, serving: 170, units: {glass: 170}, aliases: [cocktail], appearance: pale green cocktail with a salted rim,
  usda: Margarita, contains: []}
Mojito: {kind: drink, commonness: 2, serving: 240, units: {glass: 240}, appearance: clear cocktail with mint leaves and lime,
  usda: Mojito, contains: []}
Martini: {kind: drink, commonness: 1, serving: 90, units: {glass: 90}, appearance: clear cocktail with an olive in a conical glass,
  usda: Martini, contains: []}
Old fashioned: {kind: drink, commonness: 1, serving: 90, units: {glass: 90}, aliases: [negroni], appearance: amber cocktail with a large ice cube and orange peel,
  usda: Old fashioned, contains: []}
Piña colada: {kind: drink, commonness: 1, serving: 240, units: {glass: 240}, appearance: creamy white cocktail with pineapple,
  usda: Pina Colada, contains: []}
Bloody Mary: {kind: drink, commonness: 1, serving: 240, units: {glass: 240}, appearance: red cocktail with a celery stalk,
  usda: Bloody Mary, contains: [fish]}
Mimosa: {kind: drink, commonness: 1, serving: 150, units: {glass: 150}, aliases: [bucks fizz], appearance: orange drink in a flute,
  usda: Mimosa, contains: []}
Sangria: {kind: drink, commonness: 2, serving: 230, units: {glass: 230}, appearance: red wine with chopped fruit,
  usda: 'Sangria, red', contains: []}
Spritz: {kind: drink, commonness: 2, serving: 200, units: {glass: 200}, aliases: [aperol spritz], appearance: bright orange fizzy drink with ice in a wine glass,
  recipe: {Sparkling wine: 100, Vodka: 15, Sugar: 14, Sparkling water: 71}, cookedWeight: 200}
Rum and cola: {kind: drink, commonness: 2, serving: 225, units: {glass: 225}, aliases: [rum and coke, whiskey and coke], appearance: null,
  usda: Rum and cola, contains: []}
Vodka soda: {kind: drink, commonness: 2, serving: 225, units: {glass: 225}, aliases: [highball], appearance: null,
  usda: Vodka and soda, contains: []}
Hard seltzer: {kind: drink, commonness: 2, serving: 355, units: {can: 355}, appearance: null,
  usda: Hard seltzer, contains: []}
Cream liqueur: {kind: drink, commonness: 1, serving: 50, units: {glass: 50}, aliases: [irish cream, baileys], appearance: beige creamy drink over ice in a short glass,
  usda: 'Liqueur, cream', contains: [dairy]}
Double espresso: {kind: drink, commonness: 3, serving: 60, units: {cup: 60}, aliases: [doppio], appearance: null,
  usda: 'Coffee, espresso', contains: []}
Diet soda: {kind: drink, commonness: 3, serving: 355, units: {can: 355, glass: 250, bottle: 500}, aliases: [sprite zero, diet lemonade, diet 7up, fanta zero], appearance: null,
  usda: 'Soft drink, NFS, diet', contains: []}
Sugar-free energy drink: {kind: drink, commonness: 2, serving: 250, units: {can: 250}, aliases: [sugar free red bull, monster zero], appearance: null,
  usda: 'Energy drink, sugar free', contains: []}
