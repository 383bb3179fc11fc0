Beef and broccoli with steamed rice:
  kind: meat
  slots: [lunch, dinner]
  foods: { Beef and broccoli: 280, White rice: 170 }
  sides: { Egg drop soup: 200, Vegetable spring rolls: 120 }
Kung pao chicken with rice and bok choy:
  kind: poultry
  slots: [lunch, dinner]
  foods: { Kung pao chicken: 230, White rice: 160, Bok choy: 110 }
  sides: { Vegetable dumplings: 100, Smashed cucumber: 150, Lychee: 96 }
Mapo tofu with rice and garlic greens:
  kind: legume
  slots: [lunch, dinner]
  foods: { Mapo tofu: 240, White rice: 160, Garlic greens: 110 }
  sides: { Dumplings: 100, Smashed cucumber: 150 }
Tofu and vegetable stir-fry with brown rice:
  kind: legume
  slots: [lunch, dinner]
  foods: { Tofu stir-fry: 280, Brown rice: 160 }
  sides: { Vegetable spring rolls: 120, Cashews: 28 }
Tomato and egg stir-fry with rice:
  kind: egg
  slots: [lunch, dinner]
  foods: { Tomato and egg stir-fry: 240, White rice: 160, Smashed cucumber: 100 }
  sides: { Scallion pancake: 120 }
Ginger steamed fish with rice and greens:
  kind: fish
  slots: [dinner]
  foods: { Steamed fish: 200, White rice: 150, Garlic greens: 130 }
  sides: { Garlic eggplant: 180, Mandarin: 80 }
Shrimp stir-fry with smashed cucumber:
  kind: shellfish
  slots: [lunch, dinner]
  foods: { Shrimp stir-fry: 270, Smashed cucumber: 120 }
  sides: { White rice: 180, Cashews: 28 }
Wonton soup with bok choy:
  kind: soup
  slots: [lunch, dinner]
  foods: { Wonton soup: 380, Bok choy: 100 }
  sides: { Sesame noodles: 200, Tea egg: 50 }
Chicken congee with a tea egg:
  kind: soup
  slots: [breakfast]
  foods: { Chicken congee: 380, Tea egg: 1 x 50, Scallion: 5 }
  sides: { Youtiao: 65, Soy milk: 243 }
Congee with tofu, shiitake and peanuts:
  kind: soup
  slots: [breakfast]
  foods: { Congee: 330, Tofu: 80, Shiitake mushrooms: 45, Peanuts: 10 }
  sides: { Soy milk: 243, Sweet potato: 130 }
Vegetable dumplings with smashed cucumber:
  kind: vegetable
  slots: [lunch, snack]
  foods: { Vegetable dumplings: 7 x 25, Smashed cucumber: 130 }
  sides: { Edamame: 80, Sesame noodles: 200 }
