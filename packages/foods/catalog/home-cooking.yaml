Chicken and rice casserole: {kind: dish, commonness: 2, serving: 320, units: {portion: 320, cup: 220, whole: 1920}, aliases: [one-pot chicken and rice], appearance: chicken pieces baked into seasoned rice,
  recipe: {White rice: 180, Chicken thigh: 90, Mixed vegetables: 40, Butter: 8}, cookedWeight: 320}
Honey garlic chicken: {kind: dish, commonness: 2, serving: 180, units: {portion: 180}, aliases: [glazed chicken], appearance: sticky brown glazed chicken pieces,
  recipe: {Chicken thigh: 155, Honey: 16, Soy sauce: 10, Garlic: 4}, cookedWeight: 180, servedWith: [White rice]}
Bean stew: {kind: dish, commonness: 3, serving: 320, units: {bowl: 320, cup: 250}, aliases: [cassoulet, fabada], appearance: beans in thick red-brown sauce,
  recipe: {White beans: 190, Canned tomatoes: 70, Chorizo: 22, Onion: 25, Olive oil: 5}, cookedWeight: 320}
Vegetable stew: {kind: dish, commonness: 3, serving: 320, units: {bowl: 320, cup: 245}, appearance: chunky mixed vegetables in tomato broth,
  recipe: {Raw potato: 90, Carrot: 55, Zucchini: 60, Canned tomatoes: 100, Onion: 30, Olive oil: 8}, cookedWeight: 320}
Fish soup: {kind: dish, commonness: 2, serving: 350, units: {bowl: 350, cup: 245}, aliases: [鱼汤], appearance: fish pieces in pale broth with herbs,
  recipe: {Raw white fish: 100, Raw potato: 50, Carrot: 20, Fish stock: 190, Butter: 5}, cookedWeight: 350}
Meatball soup: {kind: dish, commonness: 2, serving: 350, units: {bowl: 350, cup: 245}, aliases: [丸子汤], appearance: small meatballs in clear broth,
  recipe: {Meatballs: 85, Carrot: 30, Raw potato: 40, Chicken stock: 200}, cookedWeight: 350}
Potato and meat casserole: {kind: dish, commonness: 2, serving: 300, units: {portion: 300, whole: 1800}, aliases: [hotdish], appearance: layers of potato and minced meat under browned cheese,
  recipe: {Boiled potatoes: 160, Ground beef: 70, White sauce: 50, Cheddar cheese: 22}, cookedWeight: 300}
Ground beef skillet: {kind: dish, commonness: 2, serving: 280, units: {portion: 280, cup: 220}, aliases: [savoury mince], appearance: crumbled beef with diced vegetables,
  recipe: {Ground beef: 130, Bell pepper: 55, Onion: 40, Canned tomatoes: 75, Olive oil: 4}, cookedWeight: 280, servedWith: [White rice]}
Sausage and peppers: {kind: dish, commonness: 2, serving: 260, units: {portion: 260}, appearance: browned sausage with pepper and onion strips,
  recipe: {Italian sausage: 130, Bell pepper: 100, Onion: 55, Olive oil: 5}, cookedWeight: 260}
Sausage pasta: {kind: dish, commonness: 2, serving: 350, units: {plate: 350, cup: 230}, appearance: short pasta with sausage pieces in sauce,
  recipe: {Pasta: 200, Italian sausage: 60, Tomato sauce: 85, Parmesan: 6}, cookedWeight: 350}
Tuna pasta: {kind: dish, commonness: 2, serving: 340, units: {plate: 340, cup: 220}, appearance: short pasta with flakes of tuna,
  recipe: {Pasta: 205, Canned tuna: 60, Tomato sauce: 70, Olive oil: 7}, cookedWeight: 340}
Chicken pasta: {kind: dish, commonness: 3, serving: 350, units: {plate: 350, cup: 220}, appearance: short pasta with chicken pieces and vegetables,
  recipe: {Pasta: 195, Chicken breast: 75, Tomato sauce: 55, Heavy cream: 18, Parmesan: 7}, cookedWeight: 350}
Baked fish with vegetables: {kind: dish, commonness: 2, serving: 300, units: {portion: 300}, appearance: fish fillets with lemon and tomatoes in a baking dish,
  recipe: {White fish: 160, Roasted vegetables: 135, Olive oil: 5}, cookedWeight: 300}
Vegetable fritters: {kind: dish, commonness: 2, serving: 150, units: {piece: 50}, aliases: [zucchini fritters], appearance: flat golden patties flecked with green,
  recipe: {Zucchini: 140, Flour: 25, Raw egg: 28, Vegetable oil: 12}, cookedWeight: 150}
Stuffed eggplant: {kind: dish, commonness: 2, serving: 260, units: {half: 260}, aliases: [karniyarik], appearance: halved eggplant filled with minced meat,
  recipe: {Raw eggplant: 200, Ground beef: 55, Tomato sauce: 50, Olive oil: 12}, cookedWeight: 260}
Stuffed zucchini: {kind: dish, commonness: 1, serving: 240, units: {half: 120}, aliases: [zucchini boats], appearance: halved zucchini with filling and melted cheese,
  recipe: {Zucchini: 170, Ground beef: 50, Tomato sauce: 30, Mozzarella: 20}, cookedWeight: 240}
Apple cake: {kind: dish, commonness: 2, serving: 100, units: {slice: 100, whole: 1000}, aliases: [sharlotka], appearance: golden cake with apple slices,
  recipe: {Apple: 42, Flour: 24, Sugar: 19, Raw egg: 17, Butter: 11}, cookedWeight: 100}
Egg muffins: {kind: dish, commonness: 1, serving: 120, units: {muffin: 60}, aliases: [egg bites], appearance: small round baked eggs with vegetables,
  recipe: {Raw egg: 90, Bell pepper: 22, Spinach: 8, Cheddar cheese: 14}, cookedWeight: 120}
