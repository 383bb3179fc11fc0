import { formatLocalDate, type LocalDate } from '@meal-logging/domain';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { createRequiredContext } from '../../ui/required-context';
import { useToday } from '../session/use-today';

const MAX_BACKGROUND_DURATION_MS = 30 * 60_000;

interface SelectedDate {
  /** The day that Home shows and that new meals are logged on. */
  selectedDate: LocalDate;
  selectDate: (localDate: LocalDate) => void;
}

const [Provider, useSelectedDate] = createRequiredContext<SelectedDate>('SelectedDateProvider');
export { useSelectedDate };

/** A phone keeps the app alive for days, so a selection expires at midnight and after time in the background. */
export function SelectedDateProvider({ children }: { children: ReactNode }): ReactNode {
  const today = useToday();
  const [selection, setSelection] = useState<{ localDate: LocalDate; selectedOn: LocalDate } | null>(null);
  const selectDate = useCallback(
    (localDate: LocalDate) => setSelection({ localDate, selectedOn: formatLocalDate(new Date()) }),
    [],
  );

  useEffect(() => {
    let changedAtMs = Date.now();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && Date.now() - changedAtMs > MAX_BACKGROUND_DURATION_MS) setSelection(null);
      changedAtMs = Date.now();
    });
    return () => subscription.remove();
  }, []);

  const selectedDate = selection?.selectedOn === today ? selection.localDate : today;
  const value = useMemo(() => ({ selectedDate, selectDate }), [selectedDate, selectDate]);
  return <Provider value={value}>{children}</Provider>;
}
