import { formatLocalDate } from '@meal-logging/domain';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Leaf from 'lucide-react-native/icons/leaf';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useColors } from '../../ui/theme';
import { useFreshBillingContext } from './billing-context';
import { PurchaseFeedback } from './purchase-feedback';
import { hasPremium } from './quota-status';
import { useBillingStatus } from './use-billing-status';
import { usePurchaseActions } from './use-purchase-actions';

function StatusRows(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { status, now } = useFreshBillingContext();
  const premiumExpiresAt = status?.entitlement.premiumExpiresAt;

  if (premiumExpiresAt && hasPremium(status, now)) {
    const date = formatDate(formatLocalDate(new Date(premiumExpiresAt)), 'monthDayYear');
    return (
      <ListRow
        icon={BadgeCheck}
        title={t('billing.premium')}
        subtitle={t('billing.settings.activeUntil', { date })}
      />
    );
  }
  return (
    <>
      <ListRow
        icon={Leaf}
        title={t('billing.settings.free')}
        subtitle={
          status ? t('billing.settings.freeLimit', { dailyLimit: status.usage.dailyLimit }) : undefined
        }
      />
      <ListRow
        icon={Sparkles}
        title={t('billing.settings.seePlans')}
        onPress={() => router.navigate('/paywall')}
      />
    </>
  );
}

export function SubscriptionSection(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const actions = usePurchaseActions();
  const managementUrl = useBillingStatus().data?.managementUrl;
  return (
    <>
      <Card isList title={t('billing.settings.title')}>
        <StatusRows />
        {managementUrl ? (
          <ListRow
            icon={ExternalLink}
            title={t('billing.settings.manage')}
            onPress={() => void Linking.openURL(managementUrl).catch(console.warn)}
          />
        ) : null}
        <ListRow
          icon={RotateCcw}
          title={t('billing.restore')}
          trailing={actions.pendingOperation && <ActivityIndicator aria-hidden color={colors.primary} />}
          onPress={actions.startRestore}
        />
      </Card>
      <PurchaseFeedback actions={actions} />
    </>
  );
}
