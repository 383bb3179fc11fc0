import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PetMessage } from './pet-message';

const DAYS_PER_WEEK = 7;

interface PetReportCommentProps {
  period: 'day' | 'week' | 'month';
  loggedDayCount: number;
}

export function PetReportComment({ period, loggedDayCount }: PetReportCommentProps): ReactNode {
  const { t } = useTranslation();
  if (period === 'week' && loggedDayCount === DAYS_PER_WEEK) {
    return <PetMessage line={t('pet.reportComments.fullWeek')} expression="laughing" />;
  }
  return (
    <PetMessage line={t(`pet.reportComments.${period}`, { count: loggedDayCount })} expression="content" />
  );
}
