Tortilla chips: {kind: item, commonness: 4, serving: 28, units: {handful: 28, chip: 2.5, bag: 50}, aliases: [corn chips, doritos], appearance: yellow triangular chips,
  usda: 'Tortilla chips, plain', contains: [], servedWith: [Salsa, Guacamole]}
Potato chips: {kind: item, commonness: 4, serving: 30, units: {bag: 30, handful: 20, chip: 1.8}, aliases: [crisps, chips, potato crisps, salt and vinegar crisps, salt and vinegar chips, cheese and onion crisps, sour cream and onion chips], appearance: thin curled golden crisps,
  usda: 'Potato chips, plain', contains: []}
Crackers: {kind: item, commonness: 4, serving: 20, units: {cracker: 4}, aliases: [cracker, ritz crackers], appearance: small crisp golden squares or rounds,
  usda: 'Crackers, NFS', contains: [gluten], servedWith: [Cheddar cheese]}
Milk chocolate: {kind: item, commonness: 5, serving: 44, units: {bar: 44, square: 6, piece: 6}, aliases: [chocolate, chocolate bar, 초콜릿], appearance: light brown chocolate squares,
  usda: 'Candies, milk chocolate', contains: [dairy]}
Dark chocolate: {kind: item, commonness: 4, serving: 25, units: {square: 10, bar: 100}, appearance: very dark chocolate squares,
  usda: 'Chocolate, dark, 70-85% cacao solids', contains: [dairy]}
Chocolate chips: {kind: item, commonness: 2, serving: 14, units: {tbsp: 14, cup: 170}, appearance: null,
  usda: Chocolate chips, contains: [dairy]}
White chocolate: {kind: item, commonness: 2, serving: 25, units: {square: 6, bar: 100}, appearance: ivory chocolate squares,
  usda: White chocolate candy, contains: [dairy]}
Chocolate truffles: {kind: item, commonness: 2, serving: 24, units: {piece: 12}, aliases: [chocolates, pralines], appearance: small round filled chocolates,
  recipe: {Dark chocolate: 16, Heavy cream: 7, Butter: 1}, cookedWeight: 24}
Candy bar: {kind: item, commonness: 3, serving: 52, units: {bar: 52, mini: 17}, appearance: chocolate bar with caramel and nuts inside,
  usda: 'Candies, MARS SNACKFOOD US, SNICKERS Bar', contains: [dairy, egg]}
Chocolate wafer bar: {kind: item, commonness: 2, serving: 42, units: {bar: 42, finger: 10.5}, aliases: [kit kat], appearance: chocolate-coated wafer fingers,
  usda: 'Candies, KIT KAT Wafer Bar', contains: [dairy, gluten]}
Candy-coated chocolates: {kind: item, commonness: 2, serving: 48, units: {bag: 48, handful: 25}, aliases: ['m&ms', smarties], appearance: small bright button-shaped sweets,
  usda: 'Chocolate candy, candy shell', contains: [dairy]}
Gummy candy: {kind: item, commonness: 3, serving: 35, units: {handful: 35, piece: 3}, aliases: [gummy bears, gummies, sweets, candy, haribo], appearance: small translucent colourful chews,
  usda: 'Candy, gummy', contains: [meat, pork]}
Hard candy: {kind: item, commonness: 2, serving: 6, units: {piece: 6}, aliases: [boiled sweets, lollipop, mints], appearance: shiny coloured hard sweets,
  usda: 'Candy, hard', contains: []}
Marshmallows: {kind: item, commonness: 2, serving: 28, units: {piece: 7}, appearance: soft white cylinders,
  usda: 'Candy, marshmallow', contains: [meat, pork]}
Fudge: {kind: item, commonness: 1, serving: 34, units: {piece: 17}, aliases: [toffee, caramels], appearance: soft brown cubes,
  usda: 'Chocolate candy, fudge', contains: [dairy]}
Licorice: {kind: item, commonness: 1, serving: 35, units: {piece: 10}, aliases: [liquorice], appearance: black or red twists,
  usda: 'Candy, licorice', contains: [gluten]}
Popcorn: {kind: item, commonness: 4, serving: 35, units: {cup: 10, bag: 85}, aliases: [팝콘], appearance: fluffy white popped kernels,
  usda: 'Popcorn, NFS', contains: [dairy]}
Caramel popcorn: {kind: item, commonness: 2, serving: 40, units: {cup: 35}, aliases: [sweet popcorn, kettle corn], appearance: glossy golden coated popcorn,
  usda: 'Popcorn, caramel coated', contains: [dairy]}
Pretzels: {kind: item, commonness: 3, serving: 28, units: {handful: 28, pretzel: 2}, aliases: [pretzel sticks], appearance: small hard brown twists,
  usda: 'Pretzels, hard, NFS', contains: [gluten]}
Cheese puffs: {kind: item, commonness: 2, serving: 30, units: {bag: 30}, aliases: [cheetos, wotsits], appearance: bright orange puffed curls,
  usda: Cheese flavored corn snacks, contains: [dairy]}
Cheese crackers: {kind: item, commonness: 2, serving: 30, units: {handful: 30}, aliases: [goldfish crackers, cheez-its], appearance: tiny orange crackers,
  usda: 'Crackers, cheese', contains: [dairy, gluten]}
Saltine crackers: {kind: item, commonness: 2, serving: 15, units: {cracker: 3}, aliases: [saltines, cream crackers, water crackers], appearance: pale square crackers with pinholes,
  usda: 'Crackers, saltine', contains: [gluten]}
Graham crackers: {kind: item, commonness: 2, serving: 28, units: {sheet: 14}, appearance: tan perforated rectangles,
  usda: Graham crackers, contains: [honey, gluten]}
Crispbread: {kind: item, commonness: 2, serving: 20, units: {slice: 10}, aliases: [ryvita], appearance: dry dimpled brown rectangles,
  usda: 'Crackers, crispbread, rye', contains: [gluten]}
Puffed rice cakes: {kind: item, commonness: 3, serving: 18, units: {cake: 9}, aliases: [rice cakes], appearance: round white discs of puffed rice,
  usda: Rice cake, contains: []}
Rice crackers: {kind: item, commonness: 2, serving: 28, units: {cracker: 7}, aliases: [senbei], appearance: glossy soy-glazed crackers,
  usda: 'Crackers, rice', contains: [gluten]}
Prawn crackers: {kind: item, commonness: 2, serving: 20, units: {cracker: 3}, aliases: [shrimp chips, krupuk], appearance: puffy white curled crisps,
  usda: Shrimp chips, contains: [fish]}
Pita chips: {kind: item, commonness: 1, serving: 28, units: {handful: 28}, appearance: thick toasted bread chips,
  usda: Pita chips, contains: [gluten], servedWith: [Hummus]}
Vegetable chips: {kind: item, commonness: 1, serving: 28, units: {handful: 28}, aliases: [veggie crisps], appearance: thin purple and orange crisps,
  usda: Vegetable chips, contains: []}
Banana chips: {kind: item, commonness: 2, serving: 28, units: {handful: 28}, aliases: [plantain chips], appearance: hard yellow dried rounds,
  usda: Banana chips, contains: []}
Trail mix: {kind: item, commonness: 3, serving: 40, units: {handful: 40, cup: 150}, appearance: 'nuts, raisins and seeds mixed',
  usda: Trail mix with nuts and fruit, contains: []}
Granola bar: {kind: item, commonness: 4, serving: 35, units: {bar: 35}, aliases: [cereal bar, muesli bar], appearance: rectangular bar of pressed oats,
  usda: 'Cereal or Granola bar, NFS', contains: [dairy, honey, gluten]}
Protein bar: {kind: item, commonness: 4, serving: 60, units: {bar: 60}, aliases: [energy bar], appearance: dense chocolate-coated bar in a wrapper,
  usda: 'Formulated Bar, SOUTH BEACH protein bar', contains: [dairy, gluten]}
Energy balls: {kind: item, commonness: 2, serving: 50, units: {ball: 25}, aliases: [protein balls, bliss balls], appearance: small rolled balls of dates and oats,
  recipe: {Dates: 22, Rolled oats: 11, Peanut butter: 12, Almonds: 5}, cookedWeight: 50}
Rice crispy treat: {kind: item, commonness: 1, serving: 30, units: {bar: 30}, appearance: square of puffed rice and marshmallow,
  recipe: {Breakfast cereal: 11, Marshmallows: 16, Butter: 3}, cookedWeight: 30}
Jelly beans: {kind: item, commonness: 1, serving: 30, units: {handful: 30, piece: 1.1}, aliases: [skittles], appearance: small glossy multicoloured beans,
  usda: 'Candies, jellybeans', contains: []}
Fruit snacks: {kind: item, commonness: 2, serving: 23, units: {pouch: 23}, aliases: [fruit leather], appearance: null,
  usda: 'Candy, fruit snacks', contains: [meat, pork]}
Chewing gum: {kind: item, commonness: 1, serving: 2, units: {piece: 2}, aliases: [gum], appearance: null,
  usda: 'Chewing gum, sugar free', contains: []}
Snickers: {kind: item, commonness: 2, serving: 52, units: {bar: 52, mini: 17}, aliases: [snickers bar], appearance: null,
  usda: 'Candies, MARS SNACKFOOD US, SNICKERS Bar', contains: [dairy, egg]}
Mars bar: {kind: item, commonness: 2, serving: 51, units: {bar: 51, mini: 17}, aliases: [milky way], appearance: null,
  usda: 'Candies, MARS SNACKFOOD US, MILKY WAY Bar', contains: [dairy, egg, gluten]}
Twix: {kind: item, commonness: 2, serving: 50, units: {bar: 50, finger: 25}, appearance: null,
  usda: 'Candies, MARS SNACKFOOD US, TWIX Caramel Cookie Bars', contains: [dairy, gluten]}
