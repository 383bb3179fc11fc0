import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';

export function OverTargetBadge({ isToday }: { isToday: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge label={t(isToday ? 'home.overToday' : 'home.overThatDay')} color="textMuted" background="track" />
  );
}
