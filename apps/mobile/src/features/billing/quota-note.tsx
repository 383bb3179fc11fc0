import type { QuotaKind } from '@meal-logging/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/text';
import { useFreshBillingContext } from './billing-context';
import { getRemainingCount } from './quota-status';

/** Renders nothing for a subscriber, or while the counter is unknown. */
export function QuotaNote({ kind }: { kind: QuotaKind }): ReactNode {
  const { t } = useTranslation();
  const { status, now } = useFreshBillingContext();
  const remainingCount = getRemainingCount(status, kind, now);
  if (!status || remainingCount === null) return null;
  return (
    <Text variant="caption" color="textMuted" align="center">
      {t(`billing.remaining.${kind}`, { remainingCount, count: status.usage.dailyLimit })}
    </Text>
  );
}
