import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { layout, spacing } from '../../ui/theme';
import type { ImportActivity } from './use-import';

export function ImportProgress({
  activity,
  percent,
}: {
  activity: ImportActivity;
  percent: number;
}): ReactNode {
  const { t } = useTranslation();
  const title = t(`transfer.import.${activity}`);
  return (
    <View style={[layout.stack, styles.container]}>
      <Text variant="title" headingLevel={2} align="center">
        {title}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={layout.stack}
      >
        <Text variant="display" color="primary" align="center">
          {t('transfer.import.percent', { percent })}
        </Text>
        <ProgressBar progress={percent / 100} />
      </View>
      {activity === 'saving' && (
        <Text color="textMuted" align="center">
          {t('transfer.import.savingHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
