import { getWallTime } from '@meal-logging/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, layout, radius, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { Draft } from '../drafts/draft';
import { useToday } from '../session/use-today';
import { MealTimeSheet } from './meal-time-sheet';

/** The title of Review. */
export const MealTimeButton = observer(function MealTimeButton({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatRelativeDate } = useFormatter();
  const styles = useStyles();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const { meal } = draft;
  const labelParts = [
    t(`meals.slots.${meal.slot}`),
    ...(meal.localDate === today ? [] : [formatRelativeDate(meal.localDate, today)]),
    formatTime(getWallTime(meal).time),
  ];
  return (
    <>
      <View role="heading" aria-level={1} style={styles.heading}>
        <Touchable
          accessibilityHint={t('review.time.title')}
          onPress={() => setIsOpen(true)}
          style={[layout.row, styles.button]}
        >
          <Text variant="captionBold" color="primary" align="center" style={layout.shrink}>
            {labelParts.join(' · ')}
          </Text>
          <Icon source={ChevronDown} color="primary" size={16} />
        </Touchable>
      </View>
      {isOpen && <MealTimeSheet draft={draft} onClose={() => setIsOpen(false)} />}
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  heading: { maxWidth: '100%' },
  button: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
