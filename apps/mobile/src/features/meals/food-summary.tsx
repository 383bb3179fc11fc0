import type { FoodItem } from '@meal-logging/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../ui/badge';
import { ListRow } from '../../ui/list-row';
import { KcalFigure, MacroLine } from '../../ui/nutrients';
import { layout } from '../../ui/theme';
import { MarkerNumber } from './marker-number';
import { usePortionLabel } from './use-portion-label';

/** Below this, the name is more likely wrong than right. */
const DOUBTFUL_CONFIDENCE = 0.5;

interface FoodSummaryProps {
  food: FoodItem;
  number: number;
  isSelected: boolean;
}

export const FoodSummary = memo(function FoodSummary({
  food,
  number,
  isSelected,
}: FoodSummaryProps): ReactNode {
  const { t } = useTranslation();
  const formatPortion = usePortionLabel();
  return (
    <ListRow
      leading={<MarkerNumber number={number} isSelected={isSelected} />}
      title={food.name.trim() || t('meals.unnamedFood')}
      value={<KcalFigure kcal={food.kcal} />}
    >
      <MacroLine prefix={formatPortion(food)} nutrients={food} />
      <View style={layout.wrap}>
        {food.isLearned && <Badge label={t('meals.learned')} />}
        {(food.confidence ?? 1) < DOUBTFUL_CONFIDENCE && (
          <Badge label={t('meals.notSure')} color="textMuted" background="track" />
        )}
        {food.kcalOverride !== null && <Badge label={t('meals.edited')} />}
      </View>
    </ListRow>
  );
});
