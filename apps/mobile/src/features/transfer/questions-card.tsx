import type { ImportAnswers, ImportQuestions } from '@meal-logging/domain/transfer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';
import { Card } from '../../ui/card';
import { SegmentedControl } from '../../ui/segmented-control';

interface QuestionsCardProps {
  questions: ImportQuestions;
  answers: ImportAnswers;
  onAnswer: (changes: Partial<ImportAnswers>) => void;
}

/** No option is preselected, because a wrong guess would put every meal on the wrong day. */
export function QuestionsCard({
  questions: { dateOrder, decimalSeparator },
  answers,
  onAnswer,
}: QuestionsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatInput } = useFormatter();
  if (!dateOrder && !decimalSeparator) return null;
  return (
    <Card title={t('transfer.questions.title')}>
      {dateOrder && (
        <SegmentedControl
          label={t('transfer.questions.dateOrder', { text: dateOrder.text })}
          hint={t('transfer.questions.hint')}
          options={['monthFirst', 'dayFirst'] as const}
          getOptionLabel={(option) => formatDate(dateOrder.readings[option], 'monthDayYear')}
          value={answers.dateOrder}
          onChange={(option) => onAnswer({ dateOrder: option })}
        />
      )}
      {decimalSeparator && (
        <SegmentedControl
          label={t('transfer.questions.decimalSeparator', { text: decimalSeparator.text })}
          hint={t('transfer.questions.hint')}
          options={['.', ','] as const}
          getOptionLabel={(option) => formatInput(decimalSeparator.readings[option], 2)}
          value={answers.decimalSeparator}
          onChange={(option) => onAnswer({ decimalSeparator: option })}
        />
      )}
    </Card>
  );
}
