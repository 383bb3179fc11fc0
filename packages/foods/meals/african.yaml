Chicken tagine with couscous:
  kind: stew
  slots: [dinner]
  foods: { Chicken tagine: 280, Couscous: 150 }
  sides: { Carrot salad: 100, Dates: 48, Almonds: 28 }
Vegetable couscous with almonds:
  kind: grain
  slots: [lunch, dinner]
  foods: { Vegetable couscous: 400, Almonds: 15 }
  sides: { Hummus: 60, Carrot salad: 100, Dates: 48 }
Jollof rice with grilled chicken:
  kind: grain
  slots: [lunch, dinner]
  foods: { Jollof rice: 240, Chicken breast: 120, Tomato and cucumber salad: 100 }
  sides: { Fried plantain: 120, Coleslaw: 100 }
Red red with fried plantain:
  kind: legume
  slots: [lunch, dinner]
  foods: { Red red: 270, Fried plantain: 130 }
  sides: { White rice: 180, Avocado: 75, Peanuts: 28 }
Misir wat with injera and greens:
  kind: legume
  slots: [lunch, dinner]
  foods: { Misir wat: 220, Injera: 160, Collard greens: 100 }
  sides: { Shiro: 180, Avocado: 75 }
Akara with tomato salad and papaya:
  kind: legume
  slots: [breakfast]
  foods: { Akara: 5 x 30, Tomato and cucumber salad: 120, Papaya: 145 }
  sides: { Fried plantain: 120, Soy milk: 243, Peanuts: 28 }
