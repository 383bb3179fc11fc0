Chili con carne with rice and sour cream:
  kind: stew
  slots: [lunch, dinner]
  foods: { Chili con carne: 300, White rice: 140, Sour cream: 25 }
  sides: { Cornbread: 65, Guacamole: 60 }
Three-bean chili with brown rice and avocado:
  kind: stew
  slots: [lunch, dinner]
  foods: { Vegetarian chili: 320, Brown rice: 150, Avocado: 60 }
  sides: { Tortilla chips: 40, Corn on the cob: 103, Pumpkin seeds: 20 }
Turkey burger with sweet potato fries:
  kind: sandwich
  slots: [lunch, dinner]
  foods: { Turkey burger: 1 x 205, Sweet potato fries: 100, Pickles: 35 }
  sides: { Coleslaw: 100, Corn on the cob: 103 }
Veggie burger with a garden salad:
  kind: sandwich
  slots: [lunch, dinner]
  foods: { Veggie burger: 1 x 195, Garden salad: 150 }
  sides: { Potato wedges: 150, Guacamole: 60 }
Barbecue chicken with corn and coleslaw:
  kind: poultry
  slots: [dinner]
  foods: { Barbecue chicken: 180, Corn on the cob: 1 x 103, Coleslaw: 100 }
  sides: { Baked beans: 130, Cornbread: 65 }
Meatloaf with mashed potatoes and green beans:
  kind: meat
  slots: [dinner]
  foods: { Meatloaf: 150, Mashed potatoes: 190, Green beans: 110 }
  sides: { Roasted carrots: 100, Bread roll: 43 }
Jambalaya with collard greens:
  kind: grain
  slots: [dinner]
  foods: { Jambalaya: 350, Collard greens: 100 }
  sides: { Cornbread: 65, Peach: 150 }
Stuffed peppers with a garden salad:
  kind: vegetable
  slots: [lunch, dinner]
  foods: { Stuffed peppers: 2 x 125, Garden salad: 130 }
  sides: { Garlic bread: 60, Greek yogurt: 170 }
Crab cakes with corn salad:
  kind: shellfish
  slots: [lunch, dinner]
  foods: { Crab cakes: 2 x 60, Corn salad: 140, Mixed greens: 50 }
  sides: { Potato wedges: 150, Watermelon: 280 }
