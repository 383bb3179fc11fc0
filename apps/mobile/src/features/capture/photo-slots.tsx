import { MAX_PHOTO_COUNT, type Meal } from '@meal-logging/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { createThemedStyles, layout, radius, spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PhotoImage } from '../meals/photo-image';

interface PhotoSlotsProps {
  meal: Meal;
  isAdding: boolean;
  /** Omitted while the photos cannot be changed. */
  onAdd?: () => void;
  onRemove?: (photoId: string) => void;
}

export function PhotoSlots({ meal, isAdding, onAdd, onRemove }: PhotoSlotsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();

  function renderContent(index: number): ReactNode {
    const photo = meal.photos[index];
    if (photo) {
      return (
        <>
          <PhotoImage
            mealId={meal.id}
            photoId={photo.id}
            label={t('meals.photo', { number: index + 1 })}
            style={[StyleSheet.absoluteFill, styles.photo]}
          />
          {onRemove && (
            <Touchable
              key={photo.id}
              aria-label={t('capture.removePhoto', { number: index + 1 })}
              onPress={() => onRemove(photo.id)}
              style={[layout.center, styles.removeTarget]}
            >
              <View style={styles.removeCircle}>
                <Icon source={X} size={16} />
              </View>
            </Touchable>
          )}
        </>
      );
    }
    if (index > meal.photos.length) return null;
    if (isAdding)
      return (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} style={layout.fill} />
      );
    return (
      onAdd && (
        <Touchable aria-label={t('capture.addPhoto')} onPress={onAdd} style={[layout.fill, layout.center]}>
          <Icon source={Plus} color="textMuted" size={24} />
        </Touchable>
      )
    );
  }

  return (
    <View style={layout.row}>
      {Array.from({ length: MAX_PHOTO_COUNT }, (_, index) => (
        <View key={index} style={[styles.slot, index >= meal.photos.length && styles.emptySlot]}>
          {renderContent(index)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slot: { flex: 1, aspectRatio: 1, borderRadius: radius.tile, borderWidth: 1, borderColor: 'transparent' },
  emptySlot: { borderStyle: 'dashed', borderColor: colors.outline },
  photo: { borderRadius: radius.tile },
  removeTarget: { alignSelf: 'flex-end' },
  removeCircle: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.surface },
}));
