import { MAX_NOTE_LENGTH } from '@meal-logging/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ErrorCode } from '../../services/app-error';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { layout, spacing, useColors } from '../../ui/theme';
import { QuotaNote } from '../billing/quota-note';
import type { Draft } from '../drafts/draft';
import { useAnalysis } from './use-analysis';

interface AnalysisFooterProps {
  draft: Draft;
  /** True while a photo is being added. */
  isDisabled: boolean;
}

/** The footer is fixed, so a message that grew with large text would cover the photos on a small phone. */
const MAX_MESSAGE_HEIGHT_RATIO = 0.16;

function FailureMessage({ code }: { code: ErrorCode }): ReactNode {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * MAX_MESSAGE_HEIGHT_RATIO;
  return (
    <ScrollView tabIndex={0} persistentScrollbar style={{ maxHeight }}>
      <Text role="alert" variant="captionBold" color="attention" align="center">
        {t(`errors.${code}`)}
      </Text>
    </ScrollView>
  );
}

export const AnalysisFooter = observer(function AnalysisFooter({
  draft,
  isDisabled,
}: AnalysisFooterProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { startAnalysis, cancelAnalysis, enterManually, isCheckingQuota } = useAnalysis(draft);
  const { status, note, analysisErrorCode } = draft.state;
  const canAnalyze = !isDisabled && draft.meal.photos.length > 0 && note.length <= MAX_NOTE_LENGTH;
  const startButtonProps = { isDisabled: !canAnalyze, isBusy: isCheckingQuota, onPress: startAnalysis };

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
      <>
        <FailureMessage code={analysisErrorCode ?? 'unexpected'} />
        <View style={[layout.wrap, styles.actions]}>
          <Button
            label={t('analysis.enterManually')}
            variant="secondary"
            onPress={enterManually}
            style={styles.action}
          />
          <Button label={t('common.retry')} {...startButtonProps} style={styles.action} />
        </View>
      </>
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
