import type { FoodItem } from '@meal-logging/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../services/services-provider';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { layout } from '../../ui/theme';
import { useAsyncAction } from '../../ui/use-async-action';
import { FormSheet } from '../drafts/form-sheet';
import { useAccount } from '../session/session-context';
import { saveCustomFood } from './custom-foods';
import { createManualFood, KcalField, MacroFields, NameField, useFoodForm } from './food-form';

type FoodHandler = (food: FoodItem) => void;

interface QuickAddSheetProps {
  onAdd: FoodHandler;
  /** Offers to save the meal at once, as the primary action. */
  onSave?: FoodHandler;
  onClose: () => void;
}

/** Logs calories without a weight. */
export function QuickAddSheet({ onAdd, onSave, onClose }: QuickAddSheetProps): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { records } = useAccount().repositories;
  const defaultName = t('quickAdd.title');
  const { control, handleSubmit, formState } = useFoodForm({ name: defaultName, grams: null });
  const submission = useAsyncAction((handleFood: FoodHandler) =>
    handleSubmit(async (values) => {
      if (values.name !== defaultName) {
        await saveCustomFood(records, { ...values, id: createId(), units: [], barcode: null });
      }
      handleFood(createManualFood(createId(), values));
    })(),
  );
  const fieldProps = { control, onSubmitEditing: (): void => submission.run(onSave ?? onAdd) };

  return (
    <FormSheet
      title={t('quickAdd.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <View style={layout.row}>
          <Button
            label={t(onSave ? 'review.title' : 'common.add')}
            variant={onSave ? 'secondary' : 'primary'}
            onPress={() => submission.run(onAdd)}
            style={layout.fill}
          />
          {onSave && (
            <Button label={t('common.save')} onPress={() => submission.run(onSave)} style={layout.fill} />
          )}
        </View>
      }
    >
      <KcalField {...fieldProps} autoFocus />
      <MacroFields {...fieldProps} />
      <NameField {...fieldProps} selectTextOnFocus hint={t('quickAdd.nameHint')} />
      <ErrorBanner code={submission.errorCode} />
    </FormSheet>
  );
}
