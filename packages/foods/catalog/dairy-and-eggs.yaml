Boiled egg: {kind: item, commonness: 5, serving: 50, units: {egg: 50, large: 50, medium: 44, half: 25}, aliases: [egg, eggs, hard-boiled egg, soft-boiled egg, 삶은 달걀, 계란, 달걀], appearance: 'smooth white egg, whole or halved with a yellow yolk',
  usda: 'Egg, whole, cooked, hard-boiled', contains: [egg], servedWith: [Toast]}
Fried egg: {kind: item, commonness: 5, serving: 46, units: {egg: 46}, aliases: [sunny side up egg, over easy egg, 계란후라이, 달걀프라이], appearance: flat white egg with a round yellow yolk,
  usda: 'Egg, whole, cooked, fried', contains: [egg], servedWith: [Toast, Bacon]}
Poached egg: {kind: item, commonness: 3, serving: 50, units: {egg: 50}, appearance: soft white oval egg with a runny yolk,
  usda: 'Egg, whole, cooked, poached', contains: [egg], servedWith: [Toast]}
Scrambled eggs: {kind: item, commonness: 5, serving: 122, units: {egg: 61, cup: 220}, appearance: soft fluffy yellow curds,
  usda: 'Egg, whole, cooked, scrambled', contains: [dairy, egg], servedWith: [Toast, Bacon]}
Egg whites: {kind: item, commonness: 3, serving: 99, units: {egg white: 33, cup: 243}, aliases: [egg white omelette], appearance: plain white cooked egg pieces,
  usda: 'Egg, white, raw, fresh', contains: [egg]}
Quail eggs: {kind: item, commonness: 1, serving: 45, units: {egg: 9}, appearance: 'tiny eggs, peeled or with speckled shells',
  usda: 'Egg, quail, whole, fresh, raw', contains: [egg]}
Deviled eggs: {kind: item, commonness: 2, serving: 62, units: {half: 31}, aliases: [devilled eggs], appearance: egg halves piped with yellow filling and paprika,
  recipe: {Boiled egg: 50, Mayonnaise: 10, Mustard: 2}, cookedWeight: 62}
Milk: {kind: drink, commonness: 5, serving: 244, units: {cup: 244, glass: 250, splash: 30, tbsp: 15, ml: 1.03}, aliases: [whole milk, full fat milk, cows milk, 우유], appearance: a glass of opaque white milk,
  usda: 'Milk, whole, 3.25% milkfat, with added vitamin D', contains: [dairy]}
Semi-skimmed milk: {kind: drink, commonness: 4, serving: 244, units: {cup: 244, glass: 250, splash: 30, ml: 1.03}, aliases: ['2% milk', reduced fat milk], appearance: null,
  usda: 'Milk, reduced fat, fluid, 2% milkfat, with added vitamin A and vitamin D', contains: [dairy]}
Low-fat milk: {kind: drink, commonness: 3, serving: 244, units: {cup: 244, glass: 250, splash: 30, ml: 1.03}, aliases: ['1% milk'], appearance: null,
  usda: 'Milk, lowfat, fluid, 1% milkfat, with added vitamin A and vitamin D', contains: [dairy]}
Skim milk: {kind: drink, commonness: 3, serving: 245, units: {cup: 245, glass: 250, splash: 30, ml: 1.03}, aliases: [skimmed milk, nonfat milk, fat free milk], appearance: null,
  usda: 'Milk, nonfat, fluid, with added vitamin A and vitamin D (fat free or skim)', contains: [dairy]}
Oat milk: {kind: drink, commonness: 3, serving: 240, units: {cup: 240, glass: 250, splash: 30}, appearance: null,
  usda: Oat milk, contains: [gluten]}
Almond milk: {kind: drink, commonness: 3, serving: 240, units: {cup: 240, glass: 250, splash: 30}, appearance: null,
  usda: 'Almond milk, unsweetened', contains: []}
Soy milk: {kind: drink, commonness: 3, serving: 243, units: {cup: 243, glass: 250, splash: 30}, aliases: [soya milk, 두유], appearance: a glass or bowl of off-white soy milk,
  usda: 'Soy milk, sweetened', contains: []}
Buttermilk: {kind: drink, commonness: 1, serving: 245, units: {cup: 245}, appearance: null,
  usda: 'Milk, buttermilk, fluid, cultured, lowfat', contains: [dairy]}
Kefir: {kind: drink, commonness: 2, serving: 243, units: {cup: 243, glass: 250}, appearance: null,
  usda: Kefir, contains: [dairy]}
Condensed milk: {kind: item, commonness: 1, serving: 19, units: {tbsp: 19}, aliases: [sweetened condensed milk], appearance: null,
  usda: 'Milk, canned, condensed, sweetened', contains: [dairy]}
Evaporated milk: {kind: item, commonness: 1, serving: 16, units: {tbsp: 16}, appearance: null,
  usda: 'Milk, evaporated, whole', contains: [dairy]}
Plain yogurt: {kind: item, commonness: 5, serving: 150, units: {pot: 150, cup: 245, tbsp: 15}, aliases: [yogurt, yoghurt, natural yoghurt, curd, dahi, 요거트], appearance: smooth white yogurt in a bowl or pot,
  usda: 'Yogurt, plain, whole milk, 8 grams protein per 8 ounce', contains: [dairy], servedWith: [Granola, Mixed berries, Honey]}
Greek yogurt: {kind: item, commonness: 4, serving: 170, units: {pot: 170, cup: 245, tbsp: 15}, aliases: [greek yoghurt], appearance: thick white swirled yogurt,
  usda: 'Yogurt, Greek, plain, whole milk', contains: [dairy], servedWith: [Granola, Mixed berries, Honey]}
Nonfat Greek yogurt: {kind: item, commonness: 3, serving: 170, units: {pot: 170, cup: 245}, aliases: [fat free greek yogurt, '0% greek yogurt'], appearance: null,
  usda: 'Yogurt, Greek, plain, nonfat', contains: [dairy]}
Low-fat yogurt: {kind: item, commonness: 3, serving: 150, units: {pot: 150, cup: 245}, aliases: [low-fat yoghurt], appearance: null,
  usda: 'Yogurt, plain, low fat, 12 grams protein per 8 ounce', contains: [dairy]}
Fruit yogurt: {kind: item, commonness: 4, serving: 150, units: {pot: 150, cup: 245}, aliases: [strawberry yogurt, fruit yoghurt, flavored yogurt, blueberry yogurt, peach yogurt, raspberry yogurt, vanilla yogurt], appearance: pink creamy yogurt in a pot,
  usda: 'Yogurt, low fat milk, fruit', contains: [dairy]}
Skyr: {kind: item, commonness: 2, serving: 150, units: {pot: 150, cup: 245}, appearance: null,
  usda: Skyr, contains: [dairy]}
Soy yogurt: {kind: item, commonness: 1, serving: 150, units: {pot: 150}, aliases: [dairy-free yogurt], appearance: null,
  usda: 'Yogurt, soy', contains: []}
Cottage cheese: {kind: item, commonness: 3, serving: 113, units: {cup: 226, tbsp: 14}, aliases: [quark], appearance: lumpy white curds,
  usda: 'Cheese, cottage, creamed, large or small curd', contains: [dairy]}
Cheddar cheese: {kind: item, commonness: 5, serving: 28, units: {slice: 28, cube: 10, cup: 113}, aliases: [cheese, cheddar, grated cheese, shredded cheese, 치즈], appearance: 'firm yellow-orange slices, cubes or shreds',
  usda: 'Cheese, cheddar', contains: [dairy], servedWith: [Crackers]}
Mozzarella: {kind: item, commonness: 4, serving: 28, units: {slice: 28, ball: 125, cup: 112}, aliases: [mozzarella cheese, fresh mozzarella], appearance: soft white slices or balls,
  usda: 'Cheese, mozzarella, whole milk', contains: [dairy]}
Parmesan: {kind: item, commonness: 3, serving: 10, units: {tbsp: 5}, aliases: [parmesan cheese, parmigiano, pecorino], appearance: pale grated or shaved hard cheese,
  usda: 'Cheese, parmesan, hard', contains: [dairy]}
Feta: {kind: item, commonness: 3, serving: 30, units: {cube: 10, cup: 150}, aliases: [feta cheese], appearance: crumbly white cubes,
  usda: 'Cheese, feta', contains: [dairy]}
Swiss cheese: {kind: item, commonness: 3, serving: 28, units: {slice: 28}, aliases: [emmental], appearance: pale yellow slices with holes,
  usda: 'Cheese, swiss', contains: [dairy]}
Gouda: {kind: item, commonness: 2, serving: 28, units: {slice: 28}, appearance: smooth yellow cheese with a wax rind,
  usda: 'Cheese, gouda', contains: [dairy]}
Provolone: {kind: item, commonness: 2, serving: 28, units: {slice: 28}, appearance: null,
  usda: 'Cheese, provolone', contains: [dairy]}
Brie: {kind: item, commonness: 3, serving: 30, units: {wedge: 30}, appearance: soft creamy wedge with a white rind,
  usda: 'Cheese, brie', contains: [dairy], servedWith: [Crackers]}
Blue cheese: {kind: item, commonness: 2, serving: 28, units: {cup: 135}, aliases: [stilton, gorgonzola, roquefort], appearance: white cheese with blue-green veins,
  usda: 'Cheese, blue', contains: [dairy]}
Goat cheese: {kind: item, commonness: 2, serving: 28, units: {slice: 28}, aliases: [goats cheese, chevre], appearance: soft white rounds or crumbles,
  usda: 'Cheese, goat, soft type', contains: [dairy]}
American cheese: {kind: item, commonness: 3, serving: 21, units: {slice: 21}, aliases: [processed cheese, cheese slice], appearance: thin glossy orange square,
  usda: 'Cheese, American', contains: [dairy]}
String cheese: {kind: item, commonness: 3, serving: 28, units: {stick: 28}, aliases: [cheese stick], appearance: a smooth white cheese stick,
  usda: 'Cheese, Mozzarella, part skim', contains: [dairy]}
Cream cheese: {kind: item, commonness: 3, serving: 29, units: {tbsp: 14.5}, aliases: [soft cheese], appearance: thick smooth white spread,
  usda: 'Cheese, cream', contains: [dairy]}
Ricotta: {kind: item, commonness: 2, serving: 62, units: {cup: 246}, appearance: soft grainy white cheese,
  usda: 'Cheese, ricotta, whole milk', contains: [dairy]}
Halloumi: {kind: item, commonness: 2, serving: 60, units: {slice: 30}, aliases: [grilled halloumi], appearance: white cheese slabs with brown grill marks,
  usda: Halloumi, contains: [dairy]}
Burrata: {kind: item, commonness: 2, serving: 110, units: {ball: 110}, appearance: a soft white cheese ball with a creamy centre,
  usda: Burrata, contains: [dairy]}
Mascarpone: {kind: item, commonness: 1, serving: 15, units: {tbsp: 15}, appearance: null,
  usda: Mascarpone, contains: [dairy]}
Paneer: {kind: item, commonness: 2, serving: 60, units: {cube: 12}, appearance: firm white cheese cubes,
  usda: 'Cheese, fresh, queso fresco', contains: [dairy]}
Queso fresco: {kind: item, commonness: 1, serving: 30, units: {cup: 122}, aliases: [cotija], appearance: null,
  usda: Queso Fresco, contains: [dairy]}
Butter: {kind: item, commonness: 5, serving: 10, units: {tbsp: 14.2, tsp: 4.7, pat: 5, knob: 12}, aliases: [버터], appearance: a pale yellow pat or curl,
  usda: 'Butter, salted', contains: [dairy]}
Margarine: {kind: item, commonness: 2, serving: 10, units: {tbsp: 14, tsp: 4.7}, appearance: null,
  usda: 'Margarine, tub', contains: [dairy]}
Heavy cream: {kind: item, commonness: 3, serving: 15, units: {tbsp: 15, cup: 238}, aliases: [cream, double cream, whipping cream], appearance: null,
  usda: 'Cream, fluid, heavy whipping', contains: [dairy]}
Half and half: {kind: item, commonness: 3, serving: 30, units: {tbsp: 15}, aliases: [single cream], appearance: null,
  usda: 'Cream, fluid, half and half', contains: [dairy]}
Coffee creamer: {kind: item, commonness: 3, serving: 15, units: {tbsp: 15}, aliases: [creamer], appearance: null,
  usda: 'Coffee creamer, NFS', contains: [dairy]}
Sour cream: {kind: item, commonness: 3, serving: 30, units: {tbsp: 14}, aliases: [soured cream, smetana], appearance: a thick white dollop,
  usda: 'Cream, sour, cultured', contains: [dairy]}
Crème fraîche: {kind: item, commonness: 1, serving: 30, units: {tbsp: 15}, appearance: null,
  usda: Creme fraiche, contains: [dairy]}
Clotted cream: {kind: item, commonness: 1, serving: 30, units: {tbsp: 15}, appearance: null,
  usda: Clotted cream, contains: [dairy]}
Whipped cream: {kind: item, commonness: 3, serving: 15, units: {tbsp: 3, cup: 60}, aliases: [squirty cream], appearance: a fluffy white swirl,
  usda: 'Cream, whipped, cream topping, pressurized', contains: [dairy]}
Gruyère: {kind: item, commonness: 1, serving: 28, units: {slice: 28, cup: 108}, aliases: [comte], appearance: null,
  usda: 'Cheese, gruyere', contains: [dairy]}
Camembert: {kind: item, commonness: 2, serving: 30, units: {wedge: 30}, appearance: null,
  usda: 'Cheese, camembert', contains: [dairy]}
Edam: {kind: item, commonness: 1, serving: 28, units: {slice: 28}, appearance: null,
  usda: 'Cheese, edam', contains: [dairy]}
Milk powder: {kind: item, commonness: 1, serving: 8, units: {tbsp: 8, cup: 128}, aliases: [powdered milk, dried milk], appearance: null,
  usda: 'Milk, dry, whole, with added vitamin D', contains: [dairy]}
