import type { Meal } from '@meal-logging/domain';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { createThemedStyles, layout, radius } from '../../ui/theme';
import { PhotoImage } from './photo-image';

/** Without `meal`, shows the outline of an empty slot. */
export function MealThumbnail({ meal }: { meal?: Meal }): ReactNode {
  const styles = useStyles();
  const photo = meal?.photos[0];
  if (photo) return <PhotoImage mealId={meal.id} photoId={photo.id} style={styles.thumbnail} />;
  return (
    <View style={[layout.center, styles.thumbnail, meal ? styles.withoutPhoto : styles.empty]}>
      <Icon source={meal ? Utensils : Plus} color={meal ? 'primary' : 'textMuted'} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: { width: 56, height: 56, borderRadius: radius.field },
  withoutPhoto: { backgroundColor: colors.primaryContainer },
  empty: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
}));
