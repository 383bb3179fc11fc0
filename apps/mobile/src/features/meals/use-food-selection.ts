import type { FoodItem, Meal, MealPhoto } from '@meal-logging/domain';
import { useState } from 'react';

export interface FoodSelection {
  selectedFoodId: string | undefined;
  visiblePhoto: MealPhoto | undefined;
  /** Also shows the photo that the food is marked on. */
  selectFood: (food: FoodItem | undefined) => void;
  showPhoto: (photoId: string) => void;
}

/** Links the markers on the photos with the rows of the food list. */
export function useFoodSelection(meal: Meal, initialFood?: FoodItem): FoodSelection {
  const [selectedFoodId, setSelectedFoodId] = useState(initialFood?.id);
  const [photoId, setPhotoId] = useState(initialFood?.photoId);
  return {
    selectedFoodId,
    visiblePhoto: meal.photos.find((photo) => photo.id === photoId) ?? meal.photos[0],
    selectFood(food) {
      setSelectedFoodId(food?.id);
      if (food?.photoId) setPhotoId(food.photoId);
    },
    showPhoto: setPhotoId,
  };
}
