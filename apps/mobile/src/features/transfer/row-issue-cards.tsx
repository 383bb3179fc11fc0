import { MAX_FOOD_COUNT, MAX_FOOD_NAME_LENGTH } from '@meal-logging/domain';
import type { ImportPlan, RowIssue } from '@meal-logging/domain/transfer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { Card, Divider } from '../../ui/card';
import { ListRow } from '../../ui/list-row';

const INITIAL_COUNT = 4;
const PAGE_SIZE = 50;

function RowIssueCard({ kind, issues }: { kind: 'skipped' | 'adjusted'; issues: RowIssue[] }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  if (issues.length === 0) return null;
  const title = t(`transfer.issues.${kind}`, { count: issues.length, amount: formatNumber(issues.length) });
  return (
    <Card isList title={title}>
      <View role="list" aria-label={title}>
        {issues.slice(0, visibleCount).map(({ lineNumber, label, reason, value }, index) => (
          <View key={`${lineNumber}:${reason}`} role="listitem">
            {index > 0 && <Divider />}
            <ListRow
              title={t(label ? 'transfer.issues.labeledLine' : 'transfer.issues.line', { lineNumber, label })}
              subtitle={t(`transfer.issues.reasons.${reason}`, {
                value,
                maxLength: MAX_FOOD_NAME_LENGTH,
                maxCount: MAX_FOOD_COUNT,
              })}
            />
          </View>
        ))}
      </View>
      {issues.length > visibleCount && (
        <Button
          variant="plain"
          label={t('transfer.issues.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

export function RowIssueCards({ plan }: { plan: ImportPlan }): ReactNode {
  return (
    <>
      <RowIssueCard kind="skipped" issues={plan.skippedRows} />
      <RowIssueCard kind="adjusted" issues={plan.adjustedRows} />
    </>
  );
}
