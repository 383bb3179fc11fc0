Chicken noodle soup: {kind: dish, commonness: 4, serving: 350, units: {bowl: 350, cup: 245}, appearance: 'clear golden broth with noodles, chicken and carrot',
  recipe: {Chicken stock: 220, Egg noodles: 55, Shredded chicken: 38, Carrot: 20, Celery: 15, Vegetable oil: 2}, cookedWeight: 350, servedWith: [Bread roll]}
Chicken soup: {kind: dish, commonness: 3, serving: 350, units: {bowl: 350, cup: 245}, aliases: [chicken and vegetable soup, caldo de pollo], appearance: clear broth with chicken and vegetables,
  recipe: {Chicken stock: 215, Shredded chicken: 55, Raw potato: 35, Carrot: 25, Onion: 18, Vegetable oil: 2}, cookedWeight: 350, servedWith: [Bread roll]}
Vegetable soup: {kind: dish, commonness: 4, serving: 350, units: {bowl: 350, cup: 245}, aliases: [soup, veggie soup], appearance: broth full of diced mixed vegetables,
  recipe: {Mixed vegetables: 90, Raw potato: 45, Canned tomatoes: 50, Onion: 20, Olive oil: 4}, cookedWeight: 350, servedWith: [Bread roll]}
Tomato soup: {kind: dish, commonness: 4, serving: 300, units: {bowl: 300, cup: 248}, aliases: [cream of tomato soup, tomato bisque], appearance: smooth orange-red soup,
  recipe: {Canned tomatoes: 190, Onion: 25, Heavy cream: 16, Butter: 4, Sugar: 4}, cookedWeight: 300, servedWith: [Grilled cheese sandwich]}
Minestrone: {kind: dish, commonness: 3, serving: 350, units: {bowl: 350, cup: 245}, aliases: [minestrone soup], appearance: 'tomato broth with beans, pasta and vegetables',
  recipe: {Canned tomatoes: 80, White beans: 40, Pasta: 40, Carrot: 25, Zucchini: 25, Onion: 20, Olive oil: 5}, cookedWeight: 350, servedWith: [Bread roll]}
Lentil soup: {kind: dish, commonness: 3, serving: 350, units: {bowl: 350, cup: 248}, aliases: [mercimek corbasi], appearance: thick brown or orange lentil soup,
  recipe: {Dry red lentils: 48, Carrot: 35, Onion: 30, Canned tomatoes: 30, Olive oil: 6}, cookedWeight: 350, servedWith: [Bread roll]}
Split pea soup: {kind: dish, commonness: 2, serving: 350, units: {bowl: 350, cup: 250}, aliases: [pea soup, pea and ham soup], appearance: thick green soup with bits of ham,
  recipe: {Split peas: 150, Ham: 25, Carrot: 25, Onion: 20, Vegetable oil: 3}, cookedWeight: 350}
Pumpkin soup: {kind: dish, commonness: 3, serving: 300, units: {bowl: 300, cup: 245}, aliases: [butternut squash soup, squash soup], appearance: smooth bright orange soup with a cream swirl,
  recipe: {Butternut squash: 180, Onion: 25, Heavy cream: 20, Butter: 5, Chicken stock: 70}, cookedWeight: 300, servedWith: [Bread roll]}
Carrot soup: {kind: dish, commonness: 2, serving: 300, units: {bowl: 300, cup: 245}, aliases: [carrot and coriander soup], appearance: smooth deep orange soup with herbs,
  recipe: {Carrot: 135, Raw potato: 25, Onion: 25, Olive oil: 6}, cookedWeight: 300}
Mushroom soup: {kind: dish, commonness: 3, serving: 300, units: {bowl: 300, cup: 248}, aliases: [cream of mushroom soup], appearance: creamy grey-beige soup with mushroom slices,
  recipe: {Raw mushrooms: 90, Milk: 60, Heavy cream: 18, Butter: 6, Flour: 8, Onion: 15}, cookedWeight: 300}
Broccoli cheese soup: {kind: dish, commonness: 2, serving: 300, units: {bowl: 300, cup: 245}, aliases: [broccoli soup, broccoli cheddar soup], appearance: creamy yellow soup with green flecks,
  recipe: {Broccoli: 80, Milk: 90, Cheddar cheese: 25, Butter: 6, Flour: 8, Chicken stock: 95}, cookedWeight: 300}
Potato soup: {kind: dish, commonness: 2, serving: 300, units: {bowl: 300, cup: 245}, aliases: [leek and potato soup, potato leek soup], appearance: thick pale creamy soup with chives,
  recipe: {Raw potato: 105, Leek: 45, Milk: 50, Butter: 8, Chicken stock: 100}, cookedWeight: 300}
Cream of chicken soup: {kind: dish, commonness: 2, serving: 300, units: {bowl: 300, cup: 248}, appearance: smooth ivory soup with bits of chicken,
  recipe: {Chicken stock: 190, Shredded chicken: 28, Milk: 55, Heavy cream: 12, Butter: 6, Flour: 10}, cookedWeight: 300}
French onion soup: {kind: dish, commonness: 2, serving: 350, units: {bowl: 350}, aliases: [onion soup], appearance: brown soup in a crock under melted cheese,
  recipe: {Onion: 130, Beef stock: 220, Baguette: 25, Swiss cheese: 28, Butter: 7}, cookedWeight: 350}
Clam chowder: {kind: dish, commonness: 2, serving: 320, units: {bowl: 320, cup: 248}, aliases: [chowder, seafood chowder], appearance: thick white soup with clams and potato,
  recipe: {Clams: 35, Raw potato: 70, Milk: 110, Heavy cream: 25, Bacon: 6, Flour: 9, Onion: 20}, cookedWeight: 320, servedWith: [Crackers]}
Corn chowder: {kind: dish, commonness: 2, serving: 300, units: {bowl: 300, cup: 248}, aliases: [corn soup], appearance: creamy yellow soup with corn kernels,
  recipe: {Corn: 80, Raw potato: 45, Milk: 110, Heavy cream: 15, Butter: 4}, cookedWeight: 300}
Lobster bisque: {kind: dish, commonness: 1, serving: 280, units: {bowl: 280, cup: 248}, aliases: [bisque], appearance: smooth coral-coloured cream soup,
  recipe: {Lobster: 40, Fish stock: 170, Heavy cream: 40, Butter: 7, Flour: 8, Tomato paste: 8}, cookedWeight: 280}
Bean soup: {kind: dish, commonness: 2, serving: 350, units: {bowl: 350, cup: 250}, aliases: [black bean soup, white bean soup], appearance: thick soup full of beans,
  recipe: {White beans: 145, Canned tomatoes: 40, Onion: 25, Carrot: 20, Olive oil: 5}, cookedWeight: 350}
Beef and barley soup: {kind: dish, commonness: 2, serving: 350, units: {bowl: 350, cup: 245}, aliases: [beef soup, scotch broth], appearance: 'brown broth with beef, barley and carrots',
  recipe: {Raw beef: 60, Barley: 60, Carrot: 30, Onion: 20, Beef stock: 200, Vegetable oil: 3}, cookedWeight: 350}
Cabbage soup: {kind: dish, commonness: 1, serving: 350, units: {bowl: 350, cup: 245}, aliases: [shchi], appearance: light broth with shredded cabbage,
  recipe: {Cabbage: 100, Raw potato: 40, Carrot: 25, Onion: 20, Canned tomatoes: 25, Vegetable oil: 4}, cookedWeight: 350}
