Vanilla ice cream: {kind: item, commonness: 4, serving: 132, units: {scoop: 66, cup: 132}, aliases: [ice cream, 아이스크림], appearance: round cream-white scoops,
  usda: 'Ice creams, vanilla', contains: [dairy, egg]}
