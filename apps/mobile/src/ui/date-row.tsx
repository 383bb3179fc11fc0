import type { LocalDate } from '@meal-logging/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useFormatter } from '../i18n/use-formatter';
import { Calendar } from './calendar';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { ScrollTarget } from './scroll-area';
import { Touchable } from './touchable';

interface DateRowProps {
  value: LocalDate;
  today: LocalDate;
  onChange: (localDate: LocalDate) => void;
}

/** A row that expands into a calendar of the days up to `today`. */
export function DateRow({ value, today, onChange }: DateRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);

  function toggleCalendar(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  function selectDate(localDate: LocalDate): void {
    onChange(localDate);
    setIsExpanded(false);
  }

  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={toggleCalendar}>
        <ListRow
          icon={CalendarDays}
          title={t('common.date')}
          subtitle={formatRelativeDate(value, today)}
          trailing={<Icon source={ChevronDown} color="textMuted" />}
        />
      </Touchable>
      {isExpanded && (
        <ScrollTarget>
          <Calendar value={value} maxDate={today} onChange={selectDate} />
        </ScrollTarget>
      )}
    </>
  );
}
