Falafel plate with hummus and tabbouleh:
  kind: legume
  slots: [lunch, dinner]
  foods: { Falafel: 6 x 20, Hummus: 50, Tabbouleh: 130 }
  sides: { Pita: 60, Baba ganoush: 70, Pickled vegetables: 40 }
Chicken kebab with bulgur and tomato salad:
  kind: poultry
  slots: [lunch, dinner]
  foods: { Chicken kebab: 180, Bulgur: 180, Tomato and cucumber salad: 140 }
  sides: { Hummus: 60, Pita: 60, Ayran: 250 }
Kofta with baba ganoush and salad:
  kind: meat
  slots: [dinner]
  foods: { Kofta: 150, Baba ganoush: 80, Tomato and cucumber salad: 150 }
  sides: { Rice pilaf: 180, Labneh: 50 }
Mujaddara with tomato salad and tahini:
  kind: legume
  slots: [lunch, dinner]
  foods: { Mujaddara: 300, Tomato and cucumber salad: 140, Tahini: 15 }
  sides: { Hummus: 60, Stuffed grape leaves: 120, Dates: 48 }
Shakshuka with feta and pita:
  kind: egg
  slots: [breakfast, lunch, dinner]
  foods: { Shakshuka: 300, Feta: 20, Pita: 2 x 30 }
  sides: { Hummus: 60, Avocado: 75, Orange juice: 250 }
Ful medames with tomato salad and tahini:
  kind: legume
  slots: [breakfast, lunch]
  foods: { Ful medames: 260, Tomato and cucumber salad: 120, Tahini: 15 }
  sides: { Pita: 60, Hummus: 60, Dates: 48 }
Labneh with cucumber, olives and pita:
  kind: dairy
  slots: [breakfast, snack]
  foods: { Labneh: 70, Pita: 2 x 30, Cucumber: 100, Black olives: 20 }
  sides: { Boiled egg: 100, Dates: 48 }
Stuffed grape leaves with cherry tomatoes:
  kind: vegetable
  slots: [snack]
  foods: { Stuffed grape leaves: 4 x 30, Cherry tomatoes: 85 }
  sides: { Hummus: 60, Dates: 48 }
Chicken shawarma with fattoush:
  kind: sandwich
  slots: [lunch, dinner]
  foods: { Chicken shawarma: 2 x 145, Fattoush: 110 }
  sides: { Lentil soup: 250, Hummus: 60 }
