import { convertKgToPounds, type Goal } from '@meal-logging/domain';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';
import { useGoal } from '../goals/use-goal';
import { useToday } from '../session/use-today';

interface WeightUnit extends Pick<Goal, 'unitSystem'> {
  convertFromKg: (weightKg: number) => number;
  formatWeight: (weightKg: number) => string;
}

/** Every weight, past ones too, is shown in the unit of today's goal. */
export function useWeightUnit(): WeightUnit {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { unitSystem } = useGoal(useToday());
  const isMetric = unitSystem === 'metric';
  const unit = t(isMetric ? 'goals.units.kg' : 'goals.units.lb');
  const convertFromKg = (weightKg: number): number => (isMetric ? weightKg : convertKgToPounds(weightKg));
  return {
    unitSystem,
    convertFromKg,
    formatWeight: (weightKg) => t('weight.value', { amount: formatNumber(convertFromKg(weightKg), 1), unit }),
  };
}
