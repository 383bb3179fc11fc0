import type { ReactNode } from 'react';

export function PetReportComment(_props: {
  period: 'day' | 'week' | 'month';
  loggedDayCount: number;
}): ReactNode {
  return null;
}
