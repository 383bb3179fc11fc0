Granola: {kind: item, commonness: 4, serving: 50, units: {cup: 112, tbsp: 7}, appearance: golden clusters of toasted oats and nuts,
  usda: 'Cereal, granola', contains: [honey, gluten], servedWith: [Plain yogurt, Mixed berries]}
