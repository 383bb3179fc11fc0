Bibimbap with soybean sprout soup:
  kind: grain
  slots: [lunch, dinner]
  foods: { Bibimbap: 430, Soybean sprout soup: 200, Kimchi: 40 }
  sides: { Korean dumplings: 108, Asian pear: 140 }
Tofu bibimbap with sesame spinach:
  kind: grain
  slots: [lunch, dinner]
  foods:
    {
      Tofu: 130,
      Multigrain rice: 200,
      Seasoned spinach: 55,
      Seasoned soybean sprouts: 55,
      Shiitake mushrooms: 50,
      Gochujang: 18,
      Sesame oil: 5,
    }
  sides: { Korean potato pancake: 170, Soy-braised lotus root: 50 }
Bulgogi lettuce wraps with rice:
  kind: meat
  slots: [lunch, dinner]
  foods: { Bulgogi: 180, Short-grain rice: 170, Lettuce: 50, Ssamjang: 15, Kimchi: 40 }
  sides: { Japchae: 120, Steamed egg: 150 }
Kimchi stew with rice and rolled omelette:
  kind: stew
  slots: [lunch, dinner]
  foods: { Kimchi stew: 350, Short-grain rice: 180, Rolled omelette: 70, Roasted seaweed: 5 }
  sides: { Pan-fried meat patties: 100, Soy-braised potatoes: 80 }
Soft tofu stew with multigrain rice:
  kind: stew
  slots: [lunch, dinner]
  foods: { Soft tofu stew: 380, Multigrain rice: 170, Spicy cucumber salad: 60 }
  sides: { Seafood scallion pancake: 150, Stir-fried anchovies: 25 }
Soybean paste stew with barley rice:
  kind: stew
  slots: [breakfast, lunch, dinner]
  foods: { Soybean paste stew: 330, Barley rice: 180, Seasoned spinach: 55, Young radish kimchi: 40 }
  sides: { Grilled mackerel: 100, Rolled omelette: 100 }
Grilled mackerel with rice and radish salad:
  kind: fish
  slots: [lunch, dinner]
  foods:
    { Grilled mackerel: 120, Short-grain rice: 180, Spicy radish salad: 55, Seasoned soybean sprouts: 55 }
  sides: { Soybean paste soup: 250, Pan-fried zucchini: 90, Braised tofu: 120 }
Spicy stir-fried chicken with rice and lettuce:
  kind: poultry
  slots: [lunch, dinner]
  foods: { Spicy stir-fried chicken: 270, Short-grain rice: 160, Lettuce: 40 }
  sides: { Steamed egg: 180, Corn cheese: 100 }
Spicy stir-fried pork with rice and lettuce wraps:
  kind: meat
  slots: [lunch, dinner]
  foods: { Spicy stir-fried pork: 190, Short-grain rice: 170, Lettuce: 50, Seasoned soybean sprouts: 55 }
  sides: { Steamed egg: 180, Kimchi pancake: 120 }
Ginseng chicken soup with radish kimchi:
  kind: soup
  slots: [lunch, dinner]
  foods: { Ginseng chicken soup: 650, Cubed radish kimchi: 50 }
  sides: { Asian pear: 140, Injeolmi: 90 }
Gimbap with fish cake soup:
  kind: grain
  slots: [lunch]
  foods: { Gimbap: 240, Fish cake soup: 280, Yellow pickled radish: 24 }
  sides: { Tteokbokki: 180, Boiled egg: 50 }
Seaweed soup with rice and steamed egg:
  kind: soup
  slots: [breakfast, lunch]
  foods: { Seaweed soup: 300, Short-grain rice: 150, Steamed egg: 130, Kimchi: 40 }
  sides: { Soy-braised beef: 60, Braised tofu: 120 }
Pumpkin porridge with chestnuts:
  kind: soup
  slots: [breakfast, snack]
  foods: { Pumpkin porridge: 320, Chestnuts: 30 }
  sides: { Soy milk: 243, Walnuts: 28 }
Warm tofu with stir-fried kimchi:
  kind: legume
  slots: [lunch, dinner]
  foods: { Tofu with stir-fried kimchi: 320, Roasted seaweed: 5 }
  sides: { Rolled omelette: 100, Multigrain rice: 210 }
Cold soy milk noodles with cucumber salad:
  kind: soup
  slots: [lunch]
  foods: { Cold soy milk noodles: 600, Spicy cucumber salad: 60 }
  sides: { Korean potato pancake: 170, Watermelon: 200 }
Roasted sweet potato with soy milk:
  kind: vegetable
  slots: [breakfast, snack]
  foods: { Sweet potato: 150, Soy milk: 200 }
  sides: { Boiled egg: 100, Walnuts: 28 }
