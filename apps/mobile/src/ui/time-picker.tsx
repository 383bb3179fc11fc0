import {
  convertToClockTime,
  convertToTwelveHourTime,
  type ClockTime,
  type TwelveHourTime,
} from '@meal-logging/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from './field';
import { SegmentedControl } from './segmented-control';
import { Text } from './text';
import { TextField } from './text-field';
import { layout, spacing, useIsLargeText } from './theme';

const PERIODS = ['AM', 'PM'] as const;

interface TimeText {
  hour: string;
  minute: string;
  period: TwelveHourTime['period'];
}

function formatTimeText(clockTime: ClockTime): TimeText {
  const { hour, minute, period } = convertToTwelveHourTime(clockTime);
  return { hour: String(hour), minute: String(minute).padStart(2, '0'), period };
}

/** An hour of 0 or 13-23 is read as 24-hour time, whatever the period. */
function parseTimeText(text: TimeText): ClockTime | null {
  if (!/^([01]?\d|2[0-3])$/.test(text.hour) || !/^[0-5]?\d$/.test(text.minute)) return null;
  const hour = Number(text.hour);
  const period = hour === 0 ? 'AM' : hour > 12 ? 'PM' : text.period;
  return convertToClockTime({ hour, minute: Number(text.minute), period });
}

interface TimePickerProps {
  label: string;
  initialTime: ClockTime;
  /** Receives null while the typed time is invalid. */
  onChange: (clockTime: ClockTime | null) => void;
  error?: string;
}

/** Shows AM/PM whatever the device's clock setting, which the system pickers of iOS and browsers cannot do. */
export function TimePicker({ label, initialTime, onChange, error }: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [text, setText] = useState(() => formatTimeText(initialTime));
  const clockTime = parseTimeText(text);
  const normalizedText = clockTime ? formatTimeText(clockTime) : text;

  function changeText(nextText: TimeText): void {
    setText(nextText);
    onChange(parseTimeText(nextText));
  }

  function renderPart(part: 'hour' | 'minute'): ReactNode {
    return (
      <TextField
        label={t(`common.${part}`)}
        isLabelHidden
        inputMode="numeric"
        maxLength={2}
        selectTextOnFocus
        value={text[part]}
        onChangeText={(value) => changeText({ ...text, [part]: value })}
        onBlur={() => setText(normalizedText)}
        style={layout.fill}
      />
    );
  }

  return (
    <Field label={label} error={clockTime ? error : t('common.invalidTime')}>
      <View role="group" aria-label={label} style={[layout.wrap, styles.parts]}>
        {renderPart('hour')}
        <Text variant="title" aria-hidden>
          :
        </Text>
        {renderPart('minute')}
        <SegmentedControl
          label={t('common.period')}
          isLabelHidden
          options={PERIODS}
          getOptionLabel={(period) => t(`common.periods.${period}`)}
          value={normalizedText.period}
          onChange={(period) => changeText({ ...normalizedText, period })}
          style={isLargeText ? styles.wrappedPeriod : styles.period}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  parts: { rowGap: spacing.sm },
  period: { flex: 2 },
  wrappedPeriod: { width: '100%' },
});
