Shepherd's pie with peas and carrots:
  kind: meat
  slots: [dinner]
  foods: { Shepherd's pie: 350, Peas: 80, Cooked carrots: 80 }
  sides: { Apple crumble: 160 }
Irish stew with buttered cabbage:
  kind: stew
  slots: [dinner]
  foods: { Irish stew: 380, Cooked cabbage: 120, Butter: 6 }
  sides: { Whole wheat bread: 68, Cheddar cheese: 28 }
Beans on toast with a poached egg:
  kind: legume
  slots: [breakfast, lunch]
  foods: { Beans on toast: 265, Poached egg: 1 x 50 }
  sides: { Back bacon: 50, Mushrooms: 70, Orange juice: 250 }
Kippers with scrambled eggs and tomato:
  kind: fish
  slots: [breakfast]
  foods: { Kippers: 1 x 65, Scrambled eggs: 122, Grilled tomato: 80 }
  sides: { Buttered toast: 66, Orange juice: 250 }
Fish cakes with peas and watercress:
  kind: fish
  slots: [lunch, dinner]
  foods: { Fish cakes: 2 x 90, Peas: 100, Watercress: 30, Tartar sauce: 20 }
  sides: { Thick-cut chips: 150 }
