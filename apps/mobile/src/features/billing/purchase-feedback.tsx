import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../ui/banner';
import { ScrollTarget } from '../../ui/scroll-area';
import type { PurchaseActions } from './use-purchase-actions';

export function PurchaseFeedback({
  actions: { outcome, errorCode },
}: {
  actions: PurchaseActions;
}): ReactNode {
  const { t } = useTranslation();
  if (!outcome && !errorCode) return null;
  return (
    <ScrollTarget>
      {outcome ? (
        <Banner isAlert message={t(`billing.outcomes.${outcome}`)} />
      ) : (
        <ErrorBanner code={errorCode} />
      )}
    </ScrollTarget>
  );
}
