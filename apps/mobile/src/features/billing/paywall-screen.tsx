import type { PlanPeriod } from '@meal-logging/domain/billing';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { navigateBack, ScreenHeader } from '../../ui/screen-header';
import { layout } from '../../ui/theme';
import { useShowToast } from '../../ui/toast';
import { useStartMeal } from '../drafts/use-start-meal';
import { useBillingContext, type BlockedAction } from './billing-context';
import { PaywallIntroduction } from './paywall-introduction';
import { formatPrice, PlanPicker } from './plan-picker';
import { PurchaseFeedback } from './purchase-feedback';
import { hasPremium } from './quota-status';
import { useBillingStatus } from './use-billing-status';
import { usePlanOffer } from './use-plan-offer';
import { usePurchaseActions } from './use-purchase-actions';

/** Closes the Paywall and resumes the action once the account is premium, by whatever means. */
function useBlockedAction(): BlockedAction | null {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { status, now, blockedAction, setBlockedAction } = useBillingContext();
  // A later visit from Settings must not resume the action.
  useEffect(() => () => setBlockedAction(null), [setBlockedAction]);

  const isResumeDue = useIsFocused() && hasPremium(status, now);
  const resumeAction = useEffectEvent(() => {
    navigateBack();
    showToast({ message: t('billing.outcomes.active') });
    blockedAction?.resume();
  });
  useEffect(() => {
    if (isResumeDue) resumeAction();
  }, [isResumeDue]);
  return blockedAction;
}

function PolicyLink({ name }: { name: 'termsUrl' | 'privacyUrl' }): ReactNode {
  const { t } = useTranslation();
  const url = useBillingStatus().data?.[name];
  if (!url) return null;
  return (
    <Button
      label={t(`billing.paywall.${name}`)}
      variant="muted"
      onPress={() => void Linking.openURL(url).catch(console.warn)}
    />
  );
}

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const startMeal = useStartMeal();
  const blockedAction = useBlockedAction();
  const offer = usePlanOffer();
  const actions = usePurchaseActions();
  const [period, setPeriod] = useState<PlanPeriod>('monthly');
  const selectedPlan = offer.plans?.find((plan) => plan.period === period) ?? offer.plans?.[0];
  const hasMealInProgress = blockedAction?.enterManually !== undefined;
  // Google Play would sell the other plan as a second subscription.
  const isPaymentUnderway = actions.outcome === 'pending' || actions.outcome === 'unconfirmed';

  function enterManually(): void {
    navigateBack();
    (blockedAction?.enterManually ?? startMeal)();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('billing.premium')} leading="close" />}
      footer={
        <>
          {selectedPlan && (
            <Button
              label={t('billing.paywall.subscribe', { price: formatPrice(selectedPlan, t) })}
              isBusy={actions.pendingOperation === 'purchase'}
              isDisabled={isPaymentUnderway}
              onPress={() => actions.startPurchase(selectedPlan)}
            />
          )}
          <Button
            label={t(hasMealInProgress ? 'billing.paywall.typeThisMeal' : 'billing.paywall.typeAMeal')}
            variant={selectedPlan ? 'secondary' : 'primary'}
            onPress={enterManually}
          />
        </>
      }
    >
      <PaywallIntroduction kind={blockedAction?.kind ?? 'analyses'} />
      <PlanPicker offer={offer} selectedPlan={selectedPlan} onSelect={setPeriod} />
      <Button
        label={t('billing.restore')}
        variant="plain"
        isBusy={actions.pendingOperation === 'restore'}
        onPress={actions.startRestore}
      />
      <PurchaseFeedback actions={actions} />
      <View style={[layout.wrap, layout.center]}>
        <PolicyLink name="termsUrl" />
        <PolicyLink name="privacyUrl" />
      </View>
    </Screen>
  );
}
