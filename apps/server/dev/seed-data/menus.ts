import type { MealSlot } from '@meal-logging/domain';

/** The meals of the generated diary, as catalog names. A day of typical servings has about 1,800 kcal. */
export const MENUS: Record<MealSlot, string[][]> = {
  breakfast: [
    ['Oatmeal', 'Banana', 'Coffee with milk'],
    ['Oatmeal', 'Blueberries', 'Latte'],
    ['Scrambled eggs', 'Whole wheat toast', 'Orange juice'],
    ['Greek yogurt', 'Granola', 'Strawberries'],
    ['Avocado toast', 'Boiled egg', 'Cappuccino'],
    ['Omelette', 'Sourdough bread', 'Black coffee'],
    ['Pancakes', 'Raspberries', 'Tea with milk'],
    ['Croissant', 'Latte'],
  ],
  lunch: [
    ['Bibimbap', 'Kimchi'],
    ['Chicken Caesar salad', 'Bread roll'],
    ['Turkey sandwich', 'Tomato soup', 'Apple'],
    ['Chicken wrap', 'Grapes'],
    ['Sushi', 'Miso soup', 'Mandarin'],
    ['Kimchi stew', 'White rice', 'Roasted seaweed'],
    ['Greek salad', 'Pita', 'Hummus'],
    ['Tuna sandwich', 'Vegetable soup'],
    ['Dal', 'Brown rice', 'Plain yogurt'],
    ['Pad Thai'],
  ],
  snack: [
    ['Apple', 'Almonds'],
    ['Banana'],
    ['Dark chocolate', 'Green tea'],
    ['Fruit yogurt'],
    ['Hummus', 'Baby carrots'],
    ['Chocolate chip cookie', 'Iced latte'],
  ],
  dinner: [
    ['Salmon', 'Brown rice', 'Roasted vegetables'],
    ['Spaghetti bolognese', 'Garden salad'],
    ['Chicken stir-fry', 'White rice', 'Pineapple'],
    ['Bulgogi', 'Multigrain rice', 'Kimchi'],
    ['Roast chicken', 'Roast potatoes', 'Green beans', 'White wine'],
    ['Chicken tikka masala', 'Naan'],
    ['Margherita pizza', 'Garden salad', 'Beer'],
    ['Chili con carne', 'White rice', 'Avocado'],
    ['Steak', 'Baked potato', 'Asparagus'],
    ['Beef tacos', 'Black beans', 'Corn'],
    ['Ramen', 'Gyoza'],
  ],
};
