Pad Thai with papaya salad:
  kind: grain
  slots: [lunch, dinner]
  foods: { Pad Thai: 310, Papaya salad: 120 }
  sides: { Summer rolls: 160, Mango: 165 }
Thai green curry with jasmine rice:
  kind: stew
  slots: [lunch, dinner]
  foods: { Thai green curry: 290, White rice: 170 }
  sides: { Chicken satay: 105, Pineapple: 165 }
Beef pho with bean sprouts and herbs:
  kind: soup
  slots: [breakfast, lunch, dinner]
  foods: { Pho: 650, Bean sprouts: 50, Basil: 3 }
  sides: { Summer rolls: 160, Vietnamese iced coffee: 200 }
Tom yum with extra shrimp:
  kind: soup
  slots: [lunch, dinner]
  foods: { Tom yum: 380, Shrimp: 85 }
  sides: { White rice: 180, Thai fish cakes: 120 }
Thai beef salad with peanuts:
  kind: salad
  slots: [lunch, dinner]
  foods: { Thai beef salad: 280, Peanuts: 15 }
  sides: { Sticky rice: 150, Mango: 165 }
Larb lettuce cups with sticky rice:
  kind: poultry
  slots: [lunch, dinner]
  foods: { Larb: 200, Lettuce: 60, Cucumber: 80, Sticky rice: 120 }
  sides: { Papaya salad: 190, Chicken satay: 105 }
Chicken satay with coconut rice and cucumber:
  kind: poultry
  slots: [lunch, dinner]
  foods: { Chicken satay: 4 x 35, Coconut rice: 150, Cucumber salad: 120, Peanut sauce: 20 }
  sides: { Vegetable spring rolls: 120, Pineapple: 165 }
Gado-gado with tempeh:
  kind: salad
  slots: [lunch, dinner]
  foods: { Gado-gado: 300, Tempeh: 50 }
  sides: { White rice: 180, Papaya: 145 }
Rice noodle bowl with crispy tofu and peanuts:
  kind: grain
  slots: [lunch, dinner]
  foods: { Fried tofu: 100, Rice noodles: 200, Cucumber: 60, Carrot: 50, Peanuts: 18, Sweet chili sauce: 25 }
  sides: { Mango sticky rice: 180, Edamame: 80 }
Summer rolls with peanut sauce:
  kind: shellfish
  slots: [lunch, snack]
  foods: { Summer rolls: 2 x 80, Peanut sauce: 20 }
  sides: { Mango: 165, Chicken satay: 105 }
