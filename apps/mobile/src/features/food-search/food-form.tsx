import { yupResolver } from '@hookform/resolvers/yup';
import {
  createFoodItem,
  foodEstimateSchema,
  getFoodAmount,
  gramsSchema,
  MACRO_KEYS,
  setFoodAmount,
  type FoodItem,
  type FoodPortion,
} from '@meal-logging/domain';
import type { ReactNode } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { FieldRow } from '../../ui/field';
import { FormNumberField, FormTextField } from '../../ui/form-fields';
import type { TextFieldProps } from '../../ui/text-field';

/** An empty weight field gives NaN, so only a form without that field submits null grams. */
const formSchema = foodEstimateSchema
  .omit(['units', 'grams'])
  .shape({ grams: gramsSchema.nullable().defined() });
type FoodFormValues = InferType<typeof formSchema>;

interface FoodFieldProps extends Omit<TextFieldProps, 'label' | 'value'> {
  control: Control<FoodFormValues>;
}

export function useFoodForm(initialValues: Partial<FoodPortion>): UseFormReturn<FoodFormValues> {
  return useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { name: '', kcal: NaN, carbsG: 0, proteinG: 0, fatG: 0, ...initialValues },
  });
}

/** The amount counts as set by the user, so it stays when the food is replaced. */
export function createManualFood(id: string, values: FoodFormValues): FoodItem {
  const food = createFoodItem(id, values, 'manual');
  return setFoodAmount(food, getFoodAmount(food));
}

export function NameField(props: FoodFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      name="name"
      label={t('review.name')}
      errorMessage={t('review.validation.name')}
    />
  );
}

export function KcalField(props: FoodFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormNumberField
      {...props}
      name="kcal"
      label={t('nutrition.calories')}
      suffix={t('nutrition.kcal')}
      errorMessage={t('review.validation.kcal')}
    />
  );
}

export function MacroFields(props: FoodFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldRow>
      {MACRO_KEYS.map((macroKey) => (
        <FormNumberField
          key={macroKey}
          {...props}
          name={macroKey}
          label={t(`nutrition.macros.${macroKey}`)}
          suffix={t('nutrition.gram')}
          errorMessage={t('review.validation.macro')}
        />
      ))}
    </FieldRow>
  );
}
