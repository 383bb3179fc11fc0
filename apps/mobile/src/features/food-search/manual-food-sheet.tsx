import { yupResolver } from '@hookform/resolvers/yup';
import { foodEstimateSchema, MACRO_KEYS, type FoodPortion } from '@meal-logging/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { FormNumberField, FormTextField } from '../../ui/form-fields';
import { Sheet } from '../../ui/sheet';
import { layout } from '../../ui/theme';
import { useAsyncAction } from '../../ui/use-async-action';

const formSchema = foodEstimateSchema.omit(['units']);

interface ManualFoodSheetProps {
  initialName: string;
  onSubmit: (portion: FoodPortion & { grams: number }) => void;
  onClose: () => void;
}

export function ManualFoodSheet({ initialName, onSubmit, onClose }: ManualFoodSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { name: initialName, grams: 100, carbsG: 0, proteinG: 0, fatG: 0 },
  });
  const submit = useAsyncAction(handleSubmit((portion) => onSubmit(portion)));
  return (
    <Sheet
      title={t('foodSearch.enterByHand')}
      onClose={onClose}
      footer={<Button label={t('common.add')} onPress={submit.run} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('review.name')}
        errorMessage={t('review.validation.name')}
      />
      <View style={layout.fieldRow}>
        <FormNumberField
          control={control}
          name="grams"
          label={t('review.weight')}
          suffix={t('nutrition.gram')}
          errorMessage={t('review.validation.grams')}
          style={layout.fill}
        />
        <FormNumberField
          control={control}
          name="kcal"
          label={t('nutrition.calories')}
          suffix={t('nutrition.kcal')}
          errorMessage={t('review.validation.kcal')}
          style={layout.fill}
        />
      </View>
      <View style={layout.fieldRow}>
        {MACRO_KEYS.map((macroKey) => (
          <FormNumberField
            key={macroKey}
            control={control}
            name={macroKey}
            label={t(`nutrition.macros.${macroKey}`)}
            suffix={t('nutrition.gram')}
            errorMessage={t('review.validation.macro')}
            style={layout.fill}
          />
        ))}
      </View>
    </Sheet>
  );
}
