import { MAX_IMPORT_MEGABYTES } from '@meal-logging/domain/transfer';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button, type ButtonProps } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/status-views';
import { useSelectedDate } from '../meals/selected-date';
import { useToday } from '../session/use-today';
import { FilePreview } from './file-preview';
import { ImportIntro } from './import-intro';
import { ImportProgress } from './import-progress';
import { RowIssueCards } from './row-issue-cards';
import { useImport } from './use-import';

export function ImportFlow({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const today = useToday();
  const { selectDate } = useSelectedDate();
  const { file, writes, activity, percent, fileErrorCode, errorCode, ...actions } = useImport();

  /** `step` is the key, so that each step starts scrolled to the top. */
  function renderStep(step: string, action: ButtonProps, content: ReactNode): ReactNode {
    const footer = (
      <>
        <ErrorBanner code={errorCode} />
        {fileErrorCode && (
          <Banner
            tone="attention"
            message={t(`transfer.fileErrors.${fileErrorCode}`, { limit: MAX_IMPORT_MEGABYTES })}
          />
        )}
        <Button {...action} />
      </>
    );
    return (
      <Screen key={step} header={header} footer={footer}>
        {content}
      </Screen>
    );
  }

  function viewDiary(): void {
    selectDate(file?.plan?.dates.filter((date) => date <= today).pop() ?? today);
    router.dismissTo('/');
  }

  // A small file is read again before it reports progress, and its preview stays in place meanwhile.
  if (activity && (activity === 'saving' || !file || percent > 0)) {
    return renderStep(
      'progress',
      { label: t('transfer.import.stop'), variant: 'secondary', onPress: actions.cancelTask },
      <ImportProgress activity={activity} percent={percent} />,
    );
  }

  if (!file) {
    return renderStep(
      'intro',
      { label: t('transfer.import.chooseFile'), icon: FolderOpen, onPress: actions.chooseFile },
      <ImportIntro />,
    );
  }

  if (file.result && file.plan) {
    const { importedCount, isStopped } = file.result;
    return renderStep(
      'result',
      { label: t('transfer.result.viewDiary'), onPress: viewDiary },
      <>
        <EmptyState
          icon={Check}
          title={t('transfer.result.title', { count: importedCount, amount: formatNumber(importedCount) })}
          message={t(isStopped ? 'transfer.result.stoppedMessage' : 'transfer.result.message')}
        />
        <RowIssueCards plan={file.plan} />
      </>,
    );
  }

  const importLabel = file.plan
    ? t('transfer.import.actionWithCount', { count: writes.length, amount: formatNumber(writes.length) })
    : t('transfer.import.action');
  return renderStep(
    'preview',
    file.plan && writes.length === 0
      ? { label: t('transfer.import.chooseAnotherFile'), variant: 'secondary', onPress: actions.chooseFile }
      : { label: importLabel, isDisabled: !file.plan, onPress: actions.saveMeals },
    <FilePreview
      file={file}
      onChooseFile={actions.chooseFile}
      onAnswer={actions.changeAnswers}
      onGroupsChange={actions.setIncludedGroups}
    />,
  );
}
