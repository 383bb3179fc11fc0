export * from './energy-shares.ts';
export * from './meal-budget.ts';
export * from './next-meal.ts';
export * from './recommendation-api.ts';
export * from './recommendation-request.ts';
