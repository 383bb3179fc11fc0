import { yupResolver } from '@hookform/resolvers/yup';
import { recordSchemas } from '@meal-logging/domain';
import type { WeightEntry } from '@meal-logging/domain/weight';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { getErrorCode } from '../../services/app-error';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Calendar } from '../../ui/calendar';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useShowToast } from '../../ui/toast';
import { useAsyncAction } from '../../ui/use-async-action';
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
  const { formatRelativeDate } = useFormatter();
  const { records } = useAccount().repositories;
  const { unitSystem, formatWeight } = useWeightUnit();
  const showToast = useShowToast();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { control, handleSubmit, setValue } = useForm<WeightEntry>({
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

  function restoreEntry(deletedEntry: WeightEntry): void {
    records
      .put('weight', deletedEntry)
      .catch((error: unknown) => showToast({ message: t(`errors.${getErrorCode(error)}`) }));
  }

  const remove = useAsyncAction(async (deletedEntry: WeightEntry) => {
    await records.remove('weight', deletedEntry.localDate);
    onClose();
    showToast({
      message: t('weight.deleted'),
      action: { label: t('common.undo'), onPress: () => restoreEntry(deletedEntry) },
    });
  });

  return (
    <Sheet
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
        <ListRow
          icon={CalendarDays}
          title={t('weight.date')}
          subtitle={formatRelativeDate(localDate, today)}
          onPress={() => {
            Keyboard.dismiss();
            setIsCalendarOpen(!isCalendarOpen);
          }}
        />
        {isCalendarOpen && (
          <Calendar
            value={localDate}
            maxDate={today}
            onChange={(selectedDate) => {
              setValue('localDate', selectedDate);
              setIsCalendarOpen(false);
            }}
          />
        )}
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
    </Sheet>
  );
}
