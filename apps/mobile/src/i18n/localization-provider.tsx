import { useCalendars, useLocales } from 'expo-localization';
import { useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from './create-i18n';
import { createFormatter } from './formatter';
import { FormatterProvider } from './use-formatter';

export function LocalizationProvider({ children }: { children: ReactNode }): ReactNode {
  const [i18n] = useState(createI18n);
  const [locale] = useLocales();
  const { languageTag } = locale;
  const decimalSeparator = locale.decimalSeparator === ',' ? ',' : '.';
  // A browser does not expose the clock setting, only the convention of its language.
  const uses24HourClock =
    useCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12;
  const formatter = useMemo(
    () => createFormatter({ languageTag, decimalSeparator, uses24HourClock }, i18n.t),
    [languageTag, decimalSeparator, uses24HourClock, i18n],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FormatterProvider value={formatter}>{children}</FormatterProvider>
    </I18nextProvider>
  );
}
