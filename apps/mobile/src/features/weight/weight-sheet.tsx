import { yupResolver } from '@hookform/resolvers/yup';
import { recordSchemas } from '@meal-logging/domain';
import type { WeightEntry } from '@meal-logging/domain/weight';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DateRow } from '../../ui/date-row';
import { ListRow } from '../../ui/list-row';
import { useAsyncAction } from '../../ui/use-async-action';
import { useUndoToast } from '../../ui/use-undo-toast';
import { FormSheet } from '../drafts/form-sheet';
import { WeightField } from '../goals/weight-field';
import { useAccount } from '../session/session-context';
import { useRecord } from '../session/use-local-query';
import { useToday } from '../session/use-today';
import { useWeightUnit } from './use-weight-unit';

interface WeightSheetProps {
  /** The entry to correct. Without one, the sheet adds an entry. */
  entry?: WeightEntry;
  onSaved?: (entry: WeightEntry) => void;
  onClose: () => void;
}

export function WeightSheet({ entry, onSaved, onClose }: WeightSheetProps): ReactNode {
  const { t } = useTranslation();
  const { records } = useAccount().repositories;
  const { unitSystem, formatWeight } = useWeightUnit();
  const showUndoToast = useUndoToast();
  const today = useToday();
  const { control, handleSubmit, setValue, formState } = useForm<WeightEntry>({
    resolver: yupResolver(recordSchemas.weight),
    defaultValues: { localDate: entry?.localDate ?? today, weightKg: entry?.weightKg },
  });
  const localDate = useWatch({ control, name: 'localDate' });
  const storedEntry = useRecord('weight', localDate);

  const save = useAsyncAction(
    handleSubmit(async (values) => {
      // The date is the record's id. The new record is written first, so an interruption loses no entry.
      await records.put('weight', values);
      if (entry && entry.localDate !== values.localDate) await records.remove('weight', entry.localDate);
      onSaved?.(values);
      onClose();
    }),
  );

  const remove = useAsyncAction(async (deletedEntry: WeightEntry) => {
    await records.remove('weight', deletedEntry.localDate);
    onClose();
    showUndoToast(t('weight.deleted'), () => records.put('weight', deletedEntry));
  });

  return (
    <FormSheet
      isDirty={Boolean(formState.dirtyFields.weightKg)}
      title={t(entry ? 'weight.edit' : 'weight.add')}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner code={save.errorCode ?? remove.errorCode} />
          <Button label={t('common.save')} isBusy={save.isPending} onPress={save.run} />
        </>
      }
    >
      <WeightField
        control={control}
        name="weightKg"
        unitSystem={unitSystem}
        autoFocus={!entry}
        onSubmitEditing={() => save.run()}
      />
      {storedEntry && localDate !== entry?.localDate && !save.isPending && (
        <Banner message={t('weight.replacesEntry', { weight: formatWeight(storedEntry.weightKg) })} />
      )}
      <Card isList>
        <DateRow value={localDate} today={today} onChange={(date) => setValue('localDate', date)} />
        {entry && (
          <ListRow
            icon={Trash}
            tone="attention"
            title={t('weight.delete')}
            trailing={false}
            onPress={() => remove.run(entry)}
          />
        )}
      </Card>
    </FormSheet>
  );
}
