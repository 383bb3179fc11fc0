import { formatLocalDate, type LocalDate } from '@meal-logging/domain';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { createRequiredContext } from '../../ui/required-context';
import { useToday } from '../session/use-today';

interface SelectedDate {
  /** The day that Home shows and that new meals are logged on. */
  selectedDate: LocalDate;
  selectDate: (localDate: LocalDate) => void;
}

const [Provider, useSelectedDate] = createRequiredContext<SelectedDate>('SelectedDateProvider');
export { useSelectedDate };

export function SelectedDateProvider({ children }: { children: ReactNode }): ReactNode {
  const today = useToday();
  // Null follows today across midnight.
  const [earlierDate, setEarlierDate] = useState<LocalDate | null>(null);
  const selectDate = useCallback(
    (localDate: LocalDate) => setEarlierDate(localDate === formatLocalDate(new Date()) ? null : localDate),
    [],
  );
  const selectedDate = earlierDate ?? today;
  const value = useMemo(() => ({ selectedDate, selectDate }), [selectedDate, selectDate]);
  return <Provider value={value}>{children}</Provider>;
}
