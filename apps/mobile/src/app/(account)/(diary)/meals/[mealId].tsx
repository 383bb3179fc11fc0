export { MealDetailScreen as default } from '../../../../features/meal-detail/meal-detail-screen';
