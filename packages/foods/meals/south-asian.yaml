Chana masala with basmati rice:
  kind: stew
  slots: [lunch, dinner]
  foods: { Chana masala: 260, Basmati rice: 180, Tomato and cucumber salad: 100 }
  sides: { Pakora: 100, Papadum: 12, Mango: 165 }
Rajma with rice and cucumber salad:
  kind: legume
  slots: [lunch, dinner]
  foods: { Rajma: 280, Basmati rice: 190, Cucumber salad: 100 }
  sides: { Aloo tikki: 120, Bhindi masala: 170, Papadum: 12 }
Dal with roti and aloo gobi:
  kind: legume
  slots: [lunch, dinner]
  foods: { Dal: 220, Roti: 2 x 40, Aloo gobi: 150 }
  sides: { Jeera rice: 150, Raita: 90 }
Vegetable curry with chickpeas and lemon rice:
  kind: stew
  slots: [lunch, dinner]
  foods: { Vegetable curry: 250, Chickpeas: 70, Lemon rice: 170 }
  sides: { Pakora: 100, Papadum: 12, Mango chutney: 20 }
Palak paneer with roti:
  kind: vegetable
  slots: [lunch, dinner]
  foods: { Palak paneer: 250, Roti: 2 x 40, Tomato and cucumber salad: 100 }
  sides: { Dal: 180, Mango lassi: 280 }
Chicken tikka masala with basmati rice:
  kind: poultry
  slots: [dinner]
  foods: { Chicken tikka masala: 260, Basmati rice: 160, Cucumber salad: 80 }
  sides: { Naan: 100, Raita: 90 }
Tandoori chicken with saag and raita:
  kind: poultry
  slots: [lunch, dinner]
  foods: { Tandoori chicken: 180, Saag: 150, Raita: 80 }
  sides: { Naan: 100, Dal: 150 }
Fish curry with rice and okra:
  kind: fish
  slots: [lunch, dinner]
  foods: { Fish curry: 260, Basmati rice: 150, Bhindi masala: 110 }
  sides: { Dal: 180, Papadum: 12, Mango: 165 }
Paneer tikka with mint chutney and salad:
  kind: dairy
  slots: [lunch, dinner]
  foods: { Paneer tikka: 170, Mint chutney: 30, Tomato and cucumber salad: 150 }
  sides: { Roti: 80, Dal: 180 }
Masala dosa with sambar and coconut chutney:
  kind: grain
  slots: [breakfast, lunch]
  foods: { Masala dosa: 1 x 210, Sambar: 180, Coconut chutney: 45 }
  sides: { Medu vada: 100, Banana: 118, Cashews: 28 }
Idli with sambar:
  kind: grain
  slots: [breakfast, snack]
  foods: { Idli: 3 x 40, Sambar: 180 }
  sides: { Coconut chutney: 45, Medu vada: 100 }
Poha with peanuts and papaya:
  kind: grain
  slots: [breakfast]
  foods: { Poha: 230, Peanuts: 15, Papaya: 120 }
  sides: { Medu vada: 100, Coconut chutney: 45, Banana: 118 }
Aloo paratha with yogurt and pickle:
  kind: grain
  slots: [breakfast]
  foods: { Aloo paratha: 1 x 130, Plain yogurt: 150, Indian pickle: 15 }
  sides: { Masala chai: 180, Omelette: 130, Mango: 165 }
Uttapam with coconut chutney:
  kind: grain
  slots: [breakfast]
  foods: { Uttapam: 2 x 150, Coconut chutney: 45 }
  sides: { Sambar: 200, Banana: 118, Cashews: 28 }
