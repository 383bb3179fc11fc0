import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { layout, spacing } from '../../ui/theme';
import { useShowToast } from '../../ui/toast';
import type { WeightTrend } from './load-weight-trend';
import { TrendSummary } from './trend-summary';
import { WeightSheet } from './weight-sheet';

interface WeightCardProps {
  trend: WeightTrend;
  /** False when `trend` ends before today. A new entry would not appear in it, so a toast confirms the save. */
  isCurrent: boolean;
}

export function WeightCard({ trend, isCurrent }: WeightCardProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card isList>
      <View style={layout.spread}>
        <Text variant="label" headingLevel={2}>
          {t('weight.title')}
        </Text>
        <Chip icon={Plus} label={t('weight.add')} onPress={() => setIsSheetOpen(true)} />
      </View>
      <View style={[layout.stack, styles.summary]}>
        <TrendSummary trend={trend} />
      </View>
      <Divider />
      <ListRow title={t('weight.log')} onPress={() => router.navigate('/weight')} />
      {isSheetOpen && (
        <WeightSheet
          onSaved={isCurrent ? undefined : () => showToast({ message: t('weight.saved') })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: spacing.md } });
