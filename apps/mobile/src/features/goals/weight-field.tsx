import { convertKgToPounds, convertPoundsToKg, type Goal } from '@meal-logging/domain';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormFieldProps } from '../../ui/form-fields';
import { NumberField } from '../../ui/number-field';
import type { TextFieldProps } from '../../ui/text-field';

type WeightFieldProps<Values extends FieldValues> = Omit<FormFieldProps<Values>, 'errorMessage'> &
  Pick<Goal, 'unitSystem'> &
  Pick<TextFieldProps, 'autoFocus' | 'onSubmitEditing'>;

/** The form value is in kilograms in both unit systems. */
export function WeightField<Values extends FieldValues>({
  control,
  name,
  unitSystem,
  ...props
}: WeightFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value = NaN, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const isMetric = unitSystem === 'metric';
  return (
    <NumberField
      {...props}
      ref={ref}
      label={t('goals.weight')}
      suffix={t(isMetric ? 'goals.units.kg' : 'goals.units.lb')}
      value={isMetric ? value : convertKgToPounds(value)}
      onChangeValue={(weight) => onChange(isMetric ? weight : convertPoundsToKg(weight))}
      error={error && t(`goals.validation.weight.${unitSystem}`)}
    />
  );
}
