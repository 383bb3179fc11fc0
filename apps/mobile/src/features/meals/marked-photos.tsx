import type { FoodItem, Meal } from '@meal-logging/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '../../ui/badge';
import { createThemedStyles, layout, radius, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PhotoImage } from './photo-image';
import { PhotoMarker, type MarkerDragHandlers, type MarkerPosition } from './photo-marker';
import type { FoodSelection } from './use-food-selection';

/** Leaves room for the selected food's controls below a portrait photo. */
const MAX_WINDOW_HEIGHT_SHARE = 0.38;

interface MarkedPhotosProps {
  meal: Meal;
  selection: FoodSelection;
  onMoveMarker?: (food: FoodItem, position: MarkerPosition) => void;
  onMarkerTouchChange?: MarkerDragHandlers['onTouchChange'];
}

/** The frame has the photo's own aspect ratio, so a marker's fractions are exact. */
export function MarkedPhotos({
  meal,
  selection,
  onMoveMarker,
  onMarkerTouchChange,
}: MarkedPhotosProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE;
  const [photoSize, setPhotoSize] = useState({ width: 1, height: 1 });
  const photo = selection.visiblePhoto;
  const estimateBadge = meal.foods.some((food) => food.source === 'ai') && (
    <Badge
      icon={Sparkles}
      label={t('meals.estimatedValues')}
      background="surface"
      style={photo ? styles.overlaidBadge : styles.badge}
    />
  );
  if (!photo) return estimateBadge;

  const aspectRatio = photo.width / photo.height;
  return (
    <>
      <View
        testID="marked-photo"
        onLayout={({ nativeEvent }) => setPhotoSize(nativeEvent.layout)}
        style={[styles.frame, { aspectRatio, maxWidth: maxHeight * aspectRatio }]}
      >
        <PhotoImage
          mealId={meal.id}
          photoId={photo.id}
          label={t('meals.photo', { number: meal.photos.indexOf(photo) + 1 })}
          style={[StyleSheet.absoluteFill, styles.photo]}
        />
        {estimateBadge}
        {meal.foods.map((food, index) => {
          const { markerX, markerY } = food;
          if (food.photoId !== photo.id || markerX === null || markerY === null) return null;
          return (
            <PhotoMarker
              key={food.id}
              number={index + 1}
              label={t('meals.marker', { number: index + 1, name: food.name })}
              position={{ markerX, markerY }}
              photoSize={photoSize}
              isSelected={food.id === selection.selectedFoodId}
              onPress={() => selection.selectFood(food)}
              onMove={onMoveMarker && ((position) => onMoveMarker(food, position))}
              onTouchChange={onMarkerTouchChange}
            />
          );
        })}
      </View>
      {meal.photos.length > 1 && (
        <View role="tablist" style={[layout.row, layout.center]}>
          {meal.photos.map(({ id }, index) => (
            <Touchable
              key={id}
              role="tab"
              aria-label={t('meals.photo', { number: index + 1 })}
              aria-selected={id === photo.id}
              onPress={() => selection.showPhoto(id)}
              style={[styles.thumbnailFrame, id === photo.id && styles.visibleThumbnailFrame]}
            >
              <PhotoImage mealId={meal.id} photoId={id} style={styles.thumbnail} />
            </Touchable>
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { width: '100%', alignSelf: 'center' },
  photo: { borderRadius: radius.card },
  badge: { alignSelf: 'flex-start' },
  overlaidBadge: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  thumbnailFrame: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.field },
  visibleThumbnailFrame: { borderColor: colors.primary },
  thumbnail: { width: 44, height: 44, borderRadius: 10 },
}));
