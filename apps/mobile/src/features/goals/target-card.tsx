import { calculateTargetNutrients, MACRO_KEYS, MACRO_SPLIT_KEYS, sumMacroSplit } from '@meal-logging/domain';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { FieldRow } from '../../ui/field';
import { FormNumberField } from '../../ui/form-fields';
import { NumberField } from '../../ui/number-field';
import { layout } from '../../ui/theme';
import { suggestKcalTarget } from './goal-form-model';
import type { GoalCardProps } from './profile-card';

interface TargetCardProps extends GoalCardProps {
  onTargetCustomChange: (isTargetCustom: boolean) => void;
}

export function TargetCard({
  control,
  values,
  currentYear,
  onTargetCustomChange,
}: TargetCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatKcal, formatNumber } = useFormatter();
  const {
    field: { ref, onChange },
    fieldState: { error },
  } = useController({ control, name: 'kcalTarget' });
  const suggestedTarget = suggestKcalTarget(values, currentYear);
  const isSuggested = suggestedTarget === values.kcalTarget;
  const targetNutrients = calculateTargetNutrients(values);
  const splitTotal = sumMacroSplit(values);

  return (
    <Card title={t('goals.dailyTarget')}>
      <NumberField
        ref={ref}
        label={t('goals.kcalTarget')}
        suffix={t('nutrition.kcal')}
        hint={t('goals.kcalTargetHint')}
        error={error && !isSuggested ? t('goals.validation.kcalTarget') : undefined}
        inputMode="numeric"
        value={values.kcalTarget}
        onChangeValue={(kcalTarget) => {
          onTargetCustomChange(true);
          onChange(kcalTarget);
        }}
      />
      {suggestedTarget !== null && !isSuggested && (
        <View style={layout.wrap}>
          <Chip
            icon={RotateCcw}
            label={t('goals.useSuggestedTarget', { kcal: formatKcal(suggestedTarget) })}
            onPress={() => onTargetCustomChange(false)}
          />
        </View>
      )}
      <FieldRow>
        {MACRO_KEYS.map((macroKey) => (
          <FormNumberField
            key={macroKey}
            control={control}
            name={MACRO_SPLIT_KEYS[macroKey]}
            label={t(`nutrition.macros.${macroKey}`)}
            suffix={t('goals.units.percent')}
            hint={
              targetNutrients[macroKey] >= 0
                ? t('nutrition.gramsValue', { grams: formatNumber(targetNutrients[macroKey]) })
                : undefined
            }
            errorMessage={t('goals.validation.percentage')}
            inputMode="numeric"
          />
        ))}
      </FieldRow>
      {splitTotal >= 0 && splitTotal !== 100 && (
        <Banner
          tone="attention"
          message={t('goals.validation.macroSplit', { total: formatNumber(splitTotal, 1) })}
        />
      )}
    </Card>
  );
}
