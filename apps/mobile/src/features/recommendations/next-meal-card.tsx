import { MEAL_SLOTS, type MealSlot } from '@meal-logging/domain';
import { calculateMealBudget, type RecommendationRequest } from '@meal-logging/domain/recommendations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { layout, spacing } from '../../ui/theme';

interface NextMealCardProps {
  request: RecommendationRequest;
  onSlotChange: (slot: MealSlot) => void;
}

/** Shows what the ideas will be sized for, before a suggestion is spent on it. */
export function NextMealCard({ request, onSlotChange }: NextMealCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const budget = calculateMealBudget(request);
  const remainingKcal = Math.round(request.remainingNutrients.kcal);
  return (
    <Card>
      <View style={layout.spread}>
        <Text variant="title" color="primary" style={layout.shrink}>
          {budget.isLight
            ? t('recommendations.lightBudget')
            : t('recommendations.budget', { kcal: formatKcal(Math.floor(budget.kcal / 10) * 10) })}
        </Text>
        <Text variant="caption" color="textMuted" style={layout.shrink}>
          {remainingKcal > 0
            ? t('recommendations.remaining', { kcal: formatKcal(remainingKcal) })
            : t('recommendations.targetMet')}
        </Text>
      </View>
      <SegmentedControl
        label={t('recommendations.slotLabel')}
        isLabelHidden
        options={MEAL_SLOTS}
        getOptionLabel={(slot) => t(`meals.slots.${slot}`)}
        value={request.slot}
        onChange={onSlotChange}
      />
      {request.dietTags.length > 0 && (
        <View style={[layout.wrap, styles.dietTags]}>
          {request.dietTags.map((dietTag) => (
            <Badge key={dietTag} label={t(`goals.dietTags.${dietTag}`)} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ dietTags: { rowGap: spacing.xs } });
