import { findHouseholdMeasure, type FoodPortion } from '@meal-logging/domain';
import { useTranslation } from 'react-i18next';
import { pluralizeUnit } from '../../i18n/pluralize-unit';
import { useFormatter } from '../../i18n/use-formatter';

const QUARTER_GLYPHS = ['', '¼', '½', '¾'];

type Portion = Pick<FoodPortion, 'grams' | 'units'> & { servings?: number };

/** Returns a function that formats `122 g`, `1½ slices (158 g)` or `2 servings`. */
export function usePortionLabel(): (portion: Portion) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return ({ servings = 1, ...portion }) => {
    if (portion.grams === null)
      return t('nutrition.servingsValue', { count: servings, amount: formatNumber(servings, 2) });
    const grams = formatNumber(portion.grams, portion.grams < 10 ? 1 : 0);
    const measure = findHouseholdMeasure(portion);
    if (!measure) return t('nutrition.gramsValue', { grams });
    const { count, unit } = measure;
    const amount = `${Math.floor(count) || ''}${QUARTER_GLYPHS[(count * 4) % 4]}`;
    return t('nutrition.householdMeasure', {
      amount,
      unit: count > 1 ? pluralizeUnit(unit.name) : unit.name,
      grams,
    });
  };
}
