Garden salad: {kind: dish, commonness: 5, serving: 130, units: {bowl: 130, cup: 70, plate: 200}, aliases: [salad, side salad, green salad, mixed salad, house salad, 샐러드], appearance: 'lettuce with tomato, cucumber and carrot',
  recipe: {Mixed greens: 55, Tomato: 30, Cucumber: 25, Carrot: 10, Vinaigrette: 10}, cookedWeight: 130}
