import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Badge } from '../../ui/badge';
import { Text } from '../../ui/text';
import { layout, spacing } from '../../ui/theme';

interface KcalHeadlineProps {
  label: string;
  kcal: number;
  badgeLabel: string;
}

export function KcalHeadline({ label, kcal, badgeLabel }: KcalHeadlineProps): ReactNode {
  const { formatKcal } = useFormatter();
  return (
    <View style={layout.spread}>
      <View accessible style={layout.shrink}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="display" color="primary" testID="report-kcal">
          {formatKcal(kcal)}
        </Text>
      </View>
      <Badge label={badgeLabel} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { paddingHorizontal: spacing.md, paddingVertical: 6 } });
