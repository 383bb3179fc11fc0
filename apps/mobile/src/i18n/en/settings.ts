export const settings = {
  title: 'Settings',
  diary: 'Diary',
  goalsSummary: '{{kcal}} a day',
  disclaimer: 'About the estimates',
  credits: {
    title: 'Data credits',
    usda: 'Nutrient values: U.S. Department of Agriculture, FoodData Central (CC0). Dish recipes are model-written from those values.',
    model: 'Built-in food recognition: SigLIP 2 by Google (Apache 2.0).',
    openFoodFacts: 'Barcode products: Open Food Facts (Open Database License).',
  },
} as const;
