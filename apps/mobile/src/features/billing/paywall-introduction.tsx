import { createMealTime, getWallTime, type QuotaKind } from '@meal-logging/domain';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Banner } from '../../ui/banner';
import { Text } from '../../ui/text';
import { layout } from '../../ui/theme';
import { PetFigure } from '../pet/pet-figure';
import { useBillingContext } from './billing-context';
import { getRemainingCount } from './quota-status';

/** In a shorter window, the pet would push the plans out of view. */
const MIN_HEIGHT_WITH_PET = 720;

function ResetTimeBanner({ kind }: { kind: QuotaKind }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { status, now } = useBillingContext();
  if (!status?.usage.dailyLimit || getRemainingCount(status, kind, now) !== 0) return null;
  // After a change of time zone, the reset is not at the device's midnight.
  const time = formatTime(getWallTime(createMealTime(new Date(status.usage.resetAt))).time);
  return <Banner icon={Clock} message={t(`billing.paywall.exhausted.${kind}`, { time })} />;
}

export function PaywallIntroduction({ kind }: { kind: QuotaKind }): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <>
      <ResetTimeBanner kind={kind} />
      <View style={[layout.center, layout.tightStack]}>
        {height >= MIN_HEIGHT_WITH_PET && <PetFigure size={104} />}
        <Text variant="display" headingLevel={2} align="center">
          {t('billing.paywall.headline')}
        </Text>
        <Text color="textMuted" align="center">
          {t('billing.paywall.benefit')}
        </Text>
      </View>
    </>
  );
}
