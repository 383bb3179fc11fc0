import { addLocalDays } from '@meal-logging/domain';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Button, IconButton } from '../../ui/button';
import { Calendar } from '../../ui/calendar';
import { Icon } from '../../ui/icon';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { layout, useIsLargeText } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useDocumentTitle } from '../../ui/use-document-title';
import { useSelectedDate } from '../meals/selected-date';
import { useRecords } from '../session/use-local-query';
import { useToday } from '../session/use-today';

export function DayHeader(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate } = useFormatter();
  const today = useToday();
  const { selectedDate, selectDate } = useSelectedDate();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  // After westward travel, the latest meal can be dated tomorrow.
  const tomorrow = addLocalDays(today, 1);
  const maxDate = useRecords('meal', { startDate: tomorrow, endDate: tomorrow })?.length ? tomorrow : today;
  const isTitleRelative = selectedDate === today || selectedDate === addLocalDays(today, -1);
  const isLargeText = useIsLargeText();
  useDocumentTitle(t('shell.tabs.index'));

  function chooseDate(localDate: string): void {
    selectDate(localDate);
    setIsCalendarOpen(false);
  }

  return (
    <View style={layout.spread}>
      <View role="heading" aria-level={1} style={layout.shrink}>
        <Touchable accessibilityHint={t('home.chooseDay')} onPress={() => setIsCalendarOpen(true)}>
          <Text variant="caption" color="textMuted">
            {formatDate(selectedDate, isTitleRelative ? 'weekdayMonthDay' : 'weekday')}
          </Text>
          <View style={layout.row}>
            <Text variant="display" style={layout.shrink}>
              {formatRelativeDate(selectedDate, today)}
            </Text>
            <Icon source={ChevronDown} />
          </View>
        </Touchable>
      </View>
      <View style={styles.actions}>
        {/* With large text the arrows would need a second row, and the calendar reaches the same days. */}
        {!isLargeText && (
          <>
            <IconButton
              variant="muted"
              icon={ChevronLeft}
              label={t('home.previousDay')}
              onPress={() => selectDate(addLocalDays(selectedDate, -1))}
            />
            <IconButton
              variant="muted"
              icon={ChevronRight}
              label={t('home.nextDay')}
              isDisabled={selectedDate >= maxDate}
              onPress={() => selectDate(addLocalDays(selectedDate, 1))}
            />
          </>
        )}
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      </View>
      {isCalendarOpen && (
        <Sheet
          title={t('home.chooseDay')}
          onClose={() => setIsCalendarOpen(false)}
          footer={
            <Button label={t('home.goToToday')} variant="secondary" onPress={() => chooseDate(today)} />
          }
        >
          <Calendar value={selectedDate} maxDate={maxDate} onChange={chooseDate} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', marginLeft: 'auto' } });
