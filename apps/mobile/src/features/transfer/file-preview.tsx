import { MACRO_KEYS } from '@meal-logging/domain';
import type { ImportAnswers } from '@meal-logging/domain/transfer';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { ColumnsCard } from './columns-card';
import { QuestionsCard } from './questions-card';
import { RowIssueCards } from './row-issue-cards';
import { SummaryCard } from './summary-card';
import type { OpenedFile, OptionalGroup } from './use-import';

interface FilePreviewProps {
  file: OpenedFile;
  onChooseFile: () => void;
  onAnswer: (changes: Partial<ImportAnswers>) => void;
  onGroupsChange: (includedGroups: OptionalGroup[]) => void;
}

function PreviewBanner({ file: { questions, answers, plan } }: { file: OpenedFile }): ReactNode {
  const { t } = useTranslation();
  if (plan?.mealCount === 0)
    return <Banner tone="attention" message={t('transfer.summary.nothingReadable')} />;
  if (plan && plan.duplicateCount === plan.mealCount)
    return <Banner message={t('transfer.summary.nothingNew')} />;
  const missingFields = plan
    ? MACRO_KEYS.filter((key) => answers.columns[key] === undefined)
    : questions.missingFields;
  if (missingFields.length === 0) return null;
  const fields = missingFields.map((field) => t(`transfer.columns.fields.${field}`)).join(', ');
  return (
    <Banner
      tone="attention"
      message={t(`transfer.questions.${plan ? 'missingMacros' : 'missingFields'}`, { fields })}
    />
  );
}

export function FilePreview({ file, onChooseFile, onAnswer, onGroupsChange }: FilePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { table, answers, questions, plan } = file;
  return (
    <>
      <Card isList>
        <ListRow
          icon={FileSpreadsheet}
          title={t(`transfer.sources.${table.source}`)}
          subtitle={file.name}
          trailing={
            <IconButton
              variant="secondary"
              icon={FolderOpen}
              label={t('transfer.import.changeFile')}
              onPress={onChooseFile}
            />
          }
        />
      </Card>
      <PreviewBanner file={file} />
      <QuestionsCard questions={questions} answers={answers} onAnswer={onAnswer} />
      {plan && (
        <>
          <SummaryCard
            plan={plan}
            includedGroups={file.includedGroups ?? []}
            onGroupsChange={onGroupsChange}
          />
          <RowIssueCards plan={plan} />
        </>
      )}
      <ColumnsCard
        table={table}
        columns={answers.columns}
        missingFields={questions.missingFields}
        onChange={(columns) => onAnswer({ columns })}
      />
    </>
  );
}
