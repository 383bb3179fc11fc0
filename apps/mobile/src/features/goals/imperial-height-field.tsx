import { convertCmToFeetAndInches, convertFeetAndInchesToCm, type Goal } from '@meal-logging/domain';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '../../ui/field';
import { NumberField } from '../../ui/number-field';
import { layout } from '../../ui/theme';

export function ImperialHeightField({ control }: { control: Control<Goal> }): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value = NaN, onChange },
    fieldState: { error },
  } = useController({ control, name: 'heightCm' });
  const [{ feet, inches }, setHeight] = useState(() => convertCmToFeetAndInches(value));

  function changeHeight(nextFeet: number, nextInches: number): void {
    setHeight({ feet: nextFeet, inches: nextInches });
    onChange(convertFeetAndInchesToCm(nextFeet || 0, nextInches || 0));
  }

  return (
    <Field label={t('goals.height')} error={error && t('goals.validation.height.imperial')}>
      <View style={layout.row}>
        <NumberField
          ref={ref}
          label={t('goals.feet')}
          isLabelHidden
          suffix={t('goals.units.ft')}
          value={feet}
          onChangeValue={(nextFeet) => changeHeight(nextFeet, inches)}
          style={layout.fill}
        />
        <NumberField
          label={t('goals.inches')}
          isLabelHidden
          suffix={t('goals.units.in')}
          value={inches}
          onChangeValue={(nextInches) => changeHeight(feet, nextInches)}
          style={layout.fill}
        />
      </View>
    </Field>
  );
}
