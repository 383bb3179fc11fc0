Tortilla chips: {kind: item, commonness: 4, serving: 28, units: {handful: 28, chip: 2.5, bag: 50}, aliases: [corn chips, doritos], appearance: yellow triangular chips,
  usda: 'Tortilla chips, plain', contains: [], servedWith: [Salsa, Guacamole]}
Potato chips: {kind: item, commonness: 4, serving: 30, units: {bag: 30, handful: 20, chip: 1.8}, aliases: [crisps, chips, potato crisps], appearance: thin curled golden crisps,
  usda: 'Potato chips, plain', contains: []}
Crackers: {kind: item, commonness: 4, serving: 20, units: {cracker: 4}, aliases: [cracker, ritz crackers], appearance: small crisp golden squares or rounds,
  usda: 'Crackers, NFS', contains: [gluten], servedWith: [Cheddar cheese]}
