import type { PlanPeriod } from '@meal-logging/domain/billing';
import type { TFunction } from 'i18next';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Plan } from '../../services/billing/billing';
import { Badge } from '../../ui/badge';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Icon } from '../../ui/icon';
import { LoadingState } from '../../ui/status-views';
import { Text } from '../../ui/text';
import { createThemedStyles, layout, radius, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { PlanOffer } from './use-plan-offer';

interface PlanPickerProps {
  offer: PlanOffer;
  selectedPlan: Plan | undefined;
  onSelect: (period: PlanPeriod) => void;
}

export function formatPrice({ period, displayPrice }: Plan, t: TFunction): string {
  return t(`billing.paywall.prices.${period}`, { price: displayPrice });
}

/** Rounds down, so the badge never overstates the saving. */
function calculateSavingPercent({ period, price }: Plan, plans: Plan[]): number {
  const monthlyPrice = plans.find((plan) => plan.period === 'monthly')?.price;
  if (period !== 'yearly' || !price || !monthlyPrice) return 0;
  return Math.floor(100 * (1 - price / (12 * monthlyPrice)));
}

function UnavailableOffer({ hasDeviceStore, plans, errorCode, reloadOffer }: PlanOffer): ReactNode {
  const { t } = useTranslation();
  if (hasDeviceStore && !errorCode) {
    return plans ? <Banner message={t('billing.paywall.noPlans')} /> : <LoadingState />;
  }
  const retryAction = { label: t('common.retry'), onPress: reloadOffer };
  return (
    <>
      {!hasDeviceStore && <Banner icon={Smartphone} message={t('billing.paywall.phoneOnly')} />}
      <ErrorBanner code={errorCode} action={errorCode === 'store_not_configured' ? undefined : retryAction} />
    </>
  );
}

export function PlanPicker({ offer, selectedPlan, onSelect }: PlanPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { plans } = offer;
  if (!plans || !selectedPlan) return <UnavailableOffer {...offer} />;

  return (
    <>
      <View role="radiogroup" aria-label={t('billing.paywall.plans')} style={layout.stack}>
        {plans.map((plan) => {
          const isSelected = plan === selectedPlan;
          const percent = calculateSavingPercent(plan, plans);
          return (
            <Touchable
              key={plan.period}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(plan.period)}
              style={[layout.row, styles.plan, isSelected && styles.selectedPlan]}
            >
              <Icon
                source={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'primary' : 'textMuted'}
                size={24}
              />
              <View style={layout.fill}>
                <View style={layout.spread}>
                  <View style={[layout.wrap, layout.shrink]}>
                    <Text variant="heading">{t(`billing.paywall.periods.${plan.period}`)}</Text>
                    {percent > 0 && <Badge label={t('billing.paywall.saving', { percent })} />}
                  </View>
                  <Text variant="label" style={layout.shrink}>
                    {formatPrice(plan, t)}
                  </Text>
                </View>
                {plan.description !== '' && (
                  <Text variant="caption" color="textMuted">
                    {plan.description}
                  </Text>
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
      <Text variant="caption" color="textMuted" align="center">
        {t('billing.paywall.renewalTerms', { price: formatPrice(selectedPlan, t) })}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plan: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selectedPlan: { borderColor: colors.primary },
}));
