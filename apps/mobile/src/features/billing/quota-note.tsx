import type { QuotaKind } from '@meal-logging/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/text';
import { useFreshBillingContext } from './billing-context';
import { getRemainingCount } from './quota-status';

/** At this scale the note still fits one line of a 320-point window. */
const MAX_SINGLE_LINE_SCALE = 1.2;

/** Renders nothing for a subscriber, or while the counter is unknown. */
export function QuotaNote({ kind }: { kind: QuotaKind }): ReactNode {
  const { t } = useTranslation();
  const { status, now } = useFreshBillingContext();
  const remainingCount = getRemainingCount(status, kind, now);
  if (!status || remainingCount === null) return null;
  return (
    <Text variant="caption" color="textMuted" align="center" maxScale={MAX_SINGLE_LINE_SCALE}>
      {t(`billing.remaining.${kind}`, { remainingCount, count: status.usage.dailyLimit })}
    </Text>
  );
}
