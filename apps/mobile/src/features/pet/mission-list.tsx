import type { Mission } from '@meal-logging/domain/pet';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { layout, spacing } from '../../ui/theme';

export function MissionList({ missions }: { missions: readonly Mission[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('pet.missions.title')}>
      {missions.map(({ kind, target, progress, state, rewardXp }) => {
        const title = t(`pet.missions.${kind}`, { target });
        return (
          <View key={kind} role="group" aria-label={title} style={styles.mission}>
            <View style={layout.spread}>
              <Text variant="label" style={layout.shrink}>
                {title}
              </Text>
              {state === 'completed' ? (
                <Badge icon={Check} label={t('pet.missions.completed')} />
              ) : (
                <Text variant="caption" color="textMuted">
                  {t('pet.missions.progress', { progress, target, rewardXp })}
                </Text>
              )}
            </View>
            <ProgressBar progress={progress / target} />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ mission: { gap: spacing.sm } });
