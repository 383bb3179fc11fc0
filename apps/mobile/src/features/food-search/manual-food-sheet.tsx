import type { FoodItem, FoodPortion } from '@meal-logging/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-provider';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FieldRow } from '../../ui/field';
import { FormNumberField } from '../../ui/form-fields';
import { Text } from '../../ui/text';
import { useAsyncAction } from '../../ui/use-async-action';
import { FormSheet } from '../drafts/form-sheet';
import { useAccount } from '../session/session-context';
import { saveCustomFood } from './custom-foods';
import { createManualFood, KcalField, MacroFields, NameField, useFoodForm } from './food-form';

/** Most nutrition labels give their values for this weight. */
const DEFAULT_GRAMS = 100;

interface ManualFoodSheetProps {
  initialValues?: Partial<FoodPortion>;
  barcode?: string;
  onAdd: (food: FoodItem) => void;
  onClose: () => void;
}

/** Also stores the entry as one of the user's own foods. */
export function ManualFoodSheet({ initialValues, barcode, onAdd, onClose }: ManualFoodSheetProps): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { records } = useAccount().repositories;
  const { control, handleSubmit, formState } = useFoodForm({
    ...initialValues,
    grams: initialValues?.grams ?? DEFAULT_GRAMS,
  });
  const submission = useAsyncAction(
    handleSubmit(async (values) => {
      await saveCustomFood(records, { ...values, id: createId(), units: [], barcode: barcode ?? null });
      onAdd(createManualFood(createId(), values));
    }),
  );
  const fieldProps = { control, onSubmitEditing: (): void => submission.run() };
  const hasName = Boolean(initialValues?.name);

  return (
    <FormSheet
      title={t('foodSearch.enterByHand')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.add')} onPress={submission.run} />}
    >
      <NameField {...fieldProps} autoFocus={!hasName} />
      <FieldRow>
        <FormNumberField
          {...fieldProps}
          name="grams"
          label={t('review.weight')}
          suffix={t('nutrition.gram')}
          errorMessage={t('review.validation.grams')}
        />
        <KcalField {...fieldProps} autoFocus={hasName} />
      </FieldRow>
      <MacroFields {...fieldProps} />
      <Text variant="caption" color="textMuted">
        {t(barcode ? 'foodSearch.customFood.barcodeHint' : 'foodSearch.customFood.hint')}
      </Text>
      <ErrorBanner code={submission.errorCode} />
    </FormSheet>
  );
}
