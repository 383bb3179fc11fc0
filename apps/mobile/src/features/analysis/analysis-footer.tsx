import { MAX_NOTE_LENGTH } from '@meal-logging/domain';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { layout, spacing, useColors } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { QuotaNote } from '../billing/quota-note';
import type { Draft } from '../drafts/draft';
import { useAccount } from '../session/session-context';
import { useAnalysis } from './use-analysis';

interface AnalysisFooterProps {
  draft: Draft;
  /** True while a photo is being added. */
  isDisabled: boolean;
}

export const AnalysisFooter = observer(function AnalysisFooter({
  draft,
  isDisabled,
}: AnalysisFooterProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { token, sync } = useAccount();
  const { startAnalysis, cancelAnalysis, enterManually, isCheckingQuota } = useAnalysis(draft);
  const { status, note, analysisErrorCode } = draft.state;
  const canAnalyze = !isDisabled && draft.meal.photos.length > 0 && note.length <= MAX_NOTE_LENGTH;
  const startButtonProps = { isDisabled: !canAnalyze, isBusy: isCheckingQuota, onPress: startAnalysis };
  // Sync is what clears a token that the server rejects.
  useEffect(() => {
    if (analysisErrorCode === 'unauthorized') void sync.syncNow();
  }, [analysisErrorCode, sync]);
  useAnnouncement(status === 'analyzing' ? t('analysis.progress') : undefined);

  if (status === 'analyzing') {
    return (
      <View style={layout.row}>
        <ActivityIndicator aria-label={t('analysis.progress')} color={colors.primary} />
        <Text variant="label" aria-hidden style={layout.fill}>
          {t('analysis.progress')}
        </Text>
        <Button label={t('common.cancel')} variant="secondary" onPress={cancelAnalysis} />
      </View>
    );
  }
  if (status === 'failed') {
    return (
      <View style={[layout.wrap, styles.actions]}>
        <Button
          label={t('analysis.enterManually')}
          variant="secondary"
          onPress={enterManually}
          style={styles.action}
        />
        {token === null ? (
          <Button
            label={t('auth.signIn')}
            onPress={() => router.navigate('/sign-in')}
            style={styles.action}
          />
        ) : (
          <Button label={t('common.retry')} {...startButtonProps} style={styles.action} />
        )}
      </View>
    );
  }
  return (
    <>
      <Button label={t('analysis.analyze')} icon={Sparkles} {...startButtonProps} />
      <QuotaNote kind="analyses" />
    </>
  );
});

const styles = StyleSheet.create({
  actions: { rowGap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
