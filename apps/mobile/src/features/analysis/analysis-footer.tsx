import { MAX_NOTE_LENGTH } from '@meal-logging/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { layout, useColors } from '../../ui/theme';
import type { Draft } from '../drafts/draft';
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
  const { startAnalysis, cancelAnalysis } = useAnalysis(draft);
  const { status, note, analysisErrorCode } = draft.state;
  const canAnalyze = !isDisabled && draft.meal.photos.length > 0 && note.length <= MAX_NOTE_LENGTH;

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
        <ErrorBanner code={analysisErrorCode} />
        <View style={layout.row}>
          <Button
            label={t('analysis.enterManually')}
            variant="secondary"
            onPress={() => draft.addFoods([])}
            style={layout.fill}
          />
          <Button
            label={t('common.retry')}
            isDisabled={!canAnalyze}
            onPress={startAnalysis}
            style={layout.fill}
          />
        </View>
      </>
    );
  }
  return (
    <Button label={t('analysis.analyze')} icon={Sparkles} isDisabled={!canAnalyze} onPress={startAnalysis} />
  );
});
