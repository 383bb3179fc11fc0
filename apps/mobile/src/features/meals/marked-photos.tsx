import type { FoodItem, Meal } from '@meal-logging/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { Badge } from '../../ui/badge';
import { MaxTextScaleContext } from '../../ui/text';
import { createThemedStyles, layout, maxTextScale, radius, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PhotoImage } from './photo-image';
import { clampFraction, PhotoMarker, type MarkerDragHandlers, type MarkerPosition } from './photo-marker';
import type { FoodSelection } from './use-food-selection';

/** Leaves room for the selected food's controls below a portrait photo. */
const MAX_WINDOW_HEIGHT_SHARE = 0.38;
/** A touch that moves further is an attempt to scroll. */
const MAX_TAP_DISTANCE = 10;

interface MarkedPhotosProps {
  meal: Meal;
  selection: FoodSelection;
  /** Called after a drag, and after a tap on the photo for the selected food. */
  onMoveMarker?: (food: FoodItem, position: MarkerPosition & { photoId: string }) => void;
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
  const touchStart = useRef({ pageX: 0, pageY: 0 });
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
  const photoId = photo.id;
  const markableFood = onMoveMarker && meal.foods.find(({ id }) => id === selection.selectedFoodId);

  function placeMarker(food: FoodItem, { nativeEvent }: GestureResponderEvent): void {
    const { pageX, pageY } = touchStart.current;
    if (Math.hypot(nativeEvent.pageX - pageX, nativeEvent.pageY - pageY) > MAX_TAP_DISTANCE) return;
    onMoveMarker?.(food, {
      photoId,
      markerX: clampFraction(nativeEvent.locationX / photoSize.width),
      markerY: clampFraction(nativeEvent.locationY / photoSize.height),
    });
  }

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
        <MaxTextScaleContext value={maxTextScale.graphic}>
          {estimateBadge}
          {markableFood?.photoId === null && (
            <Badge
              icon={MapPin}
              label={t('review.tapToMark')}
              background="surface"
              style={styles.markerHint}
            />
          )}
        </MaxTextScaleContext>
        {markableFood && (
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
              touchStart.current = { pageX, pageY };
            }}
            onResponderRelease={(event) => placeMarker(markableFood, event)}
          />
        )}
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
              onMove={onMoveMarker && ((position) => onMoveMarker(food, { ...position, photoId }))}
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
  markerHint: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
  thumbnailFrame: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.field },
  visibleThumbnailFrame: { borderColor: colors.primary },
  thumbnail: { width: 44, height: 44, borderRadius: 10 },
}));
