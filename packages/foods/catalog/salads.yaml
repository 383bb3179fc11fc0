Garden salad: {kind: dish, commonness: 5, serving: 130, units: {bowl: 130, cup: 70, plate: 200}, aliases: [salad, side salad, mixed salad, house salad, 샐러드], appearance: 'lettuce with tomato, cucumber and carrot',
  recipe: {Mixed greens: 55, Tomato: 30, Cucumber: 25, Carrot: 10, Vinaigrette: 10}, cookedWeight: 130}
Caesar salad: {kind: dish, commonness: 4, serving: 190, units: {bowl: 190, cup: 80}, appearance: 'romaine with croutons, parmesan and creamy dressing',
  recipe: {Romaine lettuce: 130, Caesar dressing: 30, Croutons: 18, Parmesan: 12}, cookedWeight: 190}
Chicken Caesar salad: {kind: dish, commonness: 4, serving: 290, units: {bowl: 290, cup: 100}, appearance: romaine and croutons topped with sliced grilled chicken,
  recipe: {Caesar salad: 190, Chicken breast: 100}, cookedWeight: 290}
Greek salad: {kind: dish, commonness: 4, serving: 250, units: {bowl: 250, cup: 130}, aliases: [horiatiki], appearance: 'tomato, cucumber, olives and feta',
  recipe: {Tomato: 90, Cucumber: 75, Feta: 38, Onion: 17, Black olives: 18, Olive oil: 12}, cookedWeight: 250, servedWith: [Pita]}
Caprese salad: {kind: dish, commonness: 3, serving: 200, units: {plate: 200}, aliases: [tomato and mozzarella, caprese], appearance: slices of tomato and mozzarella with basil,
  recipe: {Tomato: 115, Mozzarella: 75, Olive oil: 8, Basil: 2}, cookedWeight: 200}
Cobb salad: {kind: dish, commonness: 2, serving: 380, units: {bowl: 380}, aliases: [chef salad], appearance: 'lettuce with rows of chicken, egg, bacon and avocado',
  recipe: {Romaine lettuce: 105, Chicken breast: 75, Boiled egg: 50, Avocado: 45, Tomato: 45, Bacon: 15, Blue cheese: 20, Vinaigrette: 25}, cookedWeight: 380}
Grilled chicken salad: {kind: dish, commonness: 4, serving: 320, units: {bowl: 320}, aliases: [salad with chicken], appearance: mixed leaves topped with sliced grilled chicken,
  recipe: {Mixed greens: 80, Chicken breast: 110, Cherry tomatoes: 55, Cucumber: 50, Vinaigrette: 25}, cookedWeight: 320}
Chicken salad: {kind: dish, commonness: 3, serving: 120, units: {cup: 220}, aliases: [chicken mayo], appearance: chopped chicken and celery in mayonnaise,
  recipe: {Shredded chicken: 76, Mayonnaise: 24, Celery: 20}, cookedWeight: 120}
Tuna salad: {kind: dish, commonness: 3, serving: 120, units: {cup: 220}, aliases: [tuna mayo], appearance: flaked tuna mixed with mayonnaise,
  recipe: {Canned tuna: 80, Mayonnaise: 22, Celery: 12, Onion: 6}, cookedWeight: 120}
Egg salad: {kind: dish, commonness: 2, serving: 110, units: {cup: 222}, aliases: [egg mayo, egg mayonnaise], appearance: chopped yellow egg in mayonnaise,
  recipe: {Boiled egg: 88, Mayonnaise: 20, Mustard: 2}, cookedWeight: 110}
Niçoise salad: {kind: dish, commonness: 2, serving: 380, units: {bowl: 380}, aliases: [salade nicoise], appearance: 'tuna, egg, green beans, potatoes and olives on lettuce',
  recipe: {Canned tuna: 70, Boiled egg: 50, Boiled potatoes: 75, Green beans: 50, Tomato: 50, Lettuce: 40, Black olives: 17, Vinaigrette: 28}, cookedWeight: 380}
Potato salad: {kind: dish, commonness: 3, serving: 150, units: {cup: 250}, aliases: [감자샐러드], appearance: potato chunks in creamy dressing,
  recipe: {Boiled potatoes: 112, Mayonnaise: 22, Celery: 8, Onion: 6, Mustard: 2}, cookedWeight: 150}
Coleslaw: {kind: dish, commonness: 4, serving: 100, units: {cup: 190}, aliases: [slaw], appearance: shredded cabbage and carrot in creamy dressing,
  recipe: {Cabbage: 60, Carrot: 15, Mayonnaise: 18, Sugar: 4, Vinegar: 3}, cookedWeight: 100}
Pasta salad: {kind: dish, commonness: 3, serving: 200, units: {cup: 180}, appearance: cold pasta spirals with vegetables and olives,
  recipe: {Pasta: 120, Cherry tomatoes: 25, Bell pepper: 15, Black olives: 10, Feta: 12, Vinaigrette: 18}, cookedWeight: 200}
Macaroni salad: {kind: dish, commonness: 2, serving: 150, units: {cup: 200}, appearance: elbow pasta in creamy white dressing,
  recipe: {Pasta: 105, Mayonnaise: 25, Celery: 10, Carrot: 10}, cookedWeight: 150}
Quinoa salad: {kind: dish, commonness: 3, serving: 220, units: {cup: 170}, appearance: quinoa with diced vegetables and herbs,
  recipe: {Quinoa: 125, Cucumber: 30, Tomato: 30, Chickpeas: 20, Olive oil: 9, Lemon juice: 6}, cookedWeight: 220}
Couscous salad: {kind: dish, commonness: 2, serving: 200, units: {cup: 160}, appearance: couscous with diced peppers and herbs,
  recipe: {Couscous: 135, Bell pepper: 25, Cucumber: 22, Raisins: 6, Olive oil: 8, Parsley: 4}, cookedWeight: 200}
Chickpea salad: {kind: dish, commonness: 2, serving: 200, units: {cup: 170}, appearance: 'chickpeas with cucumber, tomato and onion',
  recipe: {Chickpeas: 110, Cucumber: 35, Tomato: 35, Onion: 10, Olive oil: 10}, cookedWeight: 200}
Lentil salad: {kind: dish, commonness: 2, serving: 200, units: {cup: 190}, appearance: dark lentils with diced vegetables,
  recipe: {Lentils: 140, Carrot: 18, Bell pepper: 15, Onion: 10, Vinaigrette: 17}, cookedWeight: 200}
Bean salad: {kind: dish, commonness: 2, serving: 150, units: {cup: 170}, aliases: [three bean salad], appearance: 'mixed red, white and green beans in dressing',
  recipe: {Kidney beans: 45, Chickpeas: 35, Green beans: 45, Onion: 10, Vinaigrette: 15}, cookedWeight: 150}
Kale salad: {kind: dish, commonness: 2, serving: 150, units: {bowl: 150, cup: 70}, appearance: chopped curly kale with nuts and dried fruit,
  recipe: {Kale: 95, Dried cranberries: 14, Almonds: 12, Parmesan: 8, Vinaigrette: 21}, cookedWeight: 150}
Spinach salad: {kind: dish, commonness: 2, serving: 150, units: {bowl: 150, cup: 55}, appearance: 'spinach leaves with berries, nuts and cheese',
  recipe: {Spinach: 70, Strawberries: 35, Feta: 15, Walnuts: 12, Vinaigrette: 18}, cookedWeight: 150}
Arugula salad: {kind: dish, commonness: 2, serving: 100, units: {bowl: 100}, aliases: [rocket salad], appearance: arugula with shaved parmesan,
  recipe: {Arugula: 50, Cherry tomatoes: 28, Parmesan: 10, Vinaigrette: 12}, cookedWeight: 100}
Beet salad: {kind: dish, commonness: 2, serving: 200, units: {plate: 200}, aliases: [beetroot salad], appearance: purple beet chunks with goat cheese and greens,
  recipe: {Beets: 125, Arugula: 25, Goat cheese: 25, Walnuts: 10, Vinaigrette: 15}, cookedWeight: 200}
Cucumber salad: {kind: dish, commonness: 2, serving: 120, units: {cup: 140}, appearance: thin cucumber slices with dill and onion,
  recipe: {Cucumber: 100, Onion: 8, Vinegar: 7, Sugar: 3, Vegetable oil: 2}, cookedWeight: 120}
Tomato and cucumber salad: {kind: dish, commonness: 3, serving: 150, units: {cup: 160}, aliases: [tomato salad, shirazi salad, israeli salad, kachumber, shepherd salad], appearance: 'diced tomato, cucumber and onion',
  recipe: {Tomato: 72, Cucumber: 55, Onion: 12, Olive oil: 6, Lemon juice: 5}, cookedWeight: 150}
Carrot salad: {kind: dish, commonness: 1, serving: 100, units: {cup: 130}, appearance: grated carrot with raisins,
  recipe: {Carrot: 80, Raisins: 8, Vinaigrette: 12}, cookedWeight: 100}
Broccoli salad: {kind: dish, commonness: 1, serving: 130, units: {cup: 130}, appearance: raw broccoli with bacon in creamy dressing,
  recipe: {Raw broccoli: 85, Mayonnaise: 20, Raisins: 10, Bacon: 7, Onion: 8}, cookedWeight: 130}
Waldorf salad: {kind: dish, commonness: 1, serving: 150, units: {cup: 140}, appearance: 'apple, celery and walnuts in creamy dressing',
  recipe: {Apple: 70, Celery: 25, Grapes: 20, Walnuts: 14, Mayonnaise: 21}, cookedWeight: 150}
Corn salad: {kind: dish, commonness: 2, serving: 150, units: {cup: 165}, aliases: [esquites], appearance: corn kernels with peppers and cheese,
  recipe: {Corn: 110, Bell pepper: 18, Mayonnaise: 10, Queso fresco: 12}, cookedWeight: 150}
Avocado salad: {kind: dish, commonness: 2, serving: 220, units: {bowl: 220}, appearance: avocado chunks with tomato and leaves,
  recipe: {Avocado: 80, Tomato: 60, Mixed greens: 40, Cucumber: 28, Vinaigrette: 12}, cookedWeight: 220}
Shrimp salad: {kind: dish, commonness: 2, serving: 260, units: {bowl: 260}, aliases: [prawn salad, seafood salad], appearance: pink shrimp on salad leaves,
  recipe: {Shrimp: 90, Mixed greens: 65, Avocado: 40, Tomato: 45, Vinaigrette: 20}, cookedWeight: 260}
Grain bowl: {kind: dish, commonness: 3, serving: 420, units: {bowl: 420}, aliases: [buddha bowl, veggie bowl, quinoa bowl], appearance: 'bowl with sections of grains, chickpeas, avocado and vegetables',
  recipe: {Quinoa: 130, Chickpeas: 75, Sweet potato: 85, Avocado: 45, Kale: 35, Red cabbage: 35, Tahini: 15}, cookedWeight: 420}
Poke bowl: {kind: dish, commonness: 3, serving: 430, units: {bowl: 430}, aliases: [poke], appearance: cubes of raw fish with avocado and edamame over rice,
  recipe: {Short-grain rice: 190, Raw tuna: 55, Raw salmon: 50, Avocado: 40, Edamame: 35, Cucumber: 38, Soy sauce: 16, Sesame oil: 6}, cookedWeight: 430}
