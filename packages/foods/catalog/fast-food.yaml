French fries: {kind: item, commonness: 5, serving: 117, units: {medium: 117, small: 75, large: 155, fry: 4}, aliases: [fries, hot chips, 감자튀김], appearance: thin golden fried potato sticks,
  usda: 'Potato, french fries, fast food', contains: [], servedWith: [Ketchup]}
