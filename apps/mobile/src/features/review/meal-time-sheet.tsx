import {
  canCountTowardYesterday,
  changeWallTime,
  getWallTime,
  inferMealSlot,
  MEAL_SLOTS,
  type ClockTime,
  type MealSlot,
} from '@meal-logging/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DateRow } from '../../ui/date-row';
import { SegmentedControl } from '../../ui/segmented-control';
import { TimePicker } from '../../ui/time-picker';
import type { Draft } from '../drafts/draft';
import { FormSheet } from '../drafts/form-sheet';
import { useToday } from '../session/use-today';

export function MealTimeSheet({ draft, onClose }: { draft: Draft; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { meal, isSlotChosen } = draft.state;
  const wallTime = getWallTime(meal);
  const [date, setDate] = useState(wallTime.date);
  const [time, setTime] = useState<ClockTime | null>(wallTime.time);
  const [chosenSlot, setChosenSlot] = useState<MealSlot | null>(isSlotChosen ? meal.slot : null);
  const [futureEatenAt, setFutureEatenAt] = useState<string | null>(null);
  const mealTime = time === null ? null : changeWallTime(meal, date, time);
  const slot = chosenSlot ?? inferMealSlot(time ?? wallTime.time);
  const isTimeChanged = date !== wallTime.date || time !== wallTime.time;

  function applyChanges(): void {
    if (!mealTime) return;
    if (new Date(mealTime.eatenAt) > new Date()) return setFutureEatenAt(mealTime.eatenAt);
    // Correcting the time within the same night keeps "Count toward yesterday".
    const { localDate } = date === wallTime.date && canCountTowardYesterday(mealTime) ? meal : mealTime;
    void draft.update({
      meal: { ...draft.meal, ...(isTimeChanged && { ...mealTime, localDate }), slot },
      isSlotChosen: chosenSlot !== null,
      isTimeChosen: draft.state.isTimeChosen || isTimeChanged,
    });
    onClose();
  }

  return (
    <FormSheet
      isDirty={isTimeChanged || (chosenSlot !== null && chosenSlot !== meal.slot)}
      subject="changes"
      title={t('review.time.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} isDisabled={!mealTime} onPress={applyChanges} />}
    >
      <SegmentedControl
        label={t('review.time.slot')}
        options={MEAL_SLOTS}
        getOptionLabel={(option) => t(`meals.slots.${option}`)}
        value={slot}
        onChange={setChosenSlot}
      />
      <TimePicker
        label={t('review.time.time')}
        initialTime={wallTime.time}
        onChange={setTime}
        error={mealTime?.eatenAt === futureEatenAt ? t('review.validation.futureTime') : undefined}
      />
      <Card isList>
        <DateRow value={date} today={today} onChange={setDate} />
      </Card>
    </FormSheet>
  );
}
