import { addLocalDays } from '@meal-logging/domain';
import { STAMP_DAY_COUNT } from '@meal-logging/domain/pet';
import { buildReport } from '@meal-logging/domain/reports';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useServices } from '../../services/services-provider';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { LoadingState } from '../../ui/status-views';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { useAsyncAction } from '../../ui/use-async-action';
import { useLoggedDayRepository } from '../pet/use-logged-day-repository';
import { useLocalQuery, useRecords } from '../session/use-local-query';
import { useToday } from '../session/use-today';
import { capturePng } from './capture-png';
import { ShareCard } from './share-card';

export function ShareScreen(): ReactNode {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const repository = useLoggedDayRepository();
  const today = useToday();
  const cardRef = useRef<View>(null);
  // Never stored: the user opts in for each card.
  const [isNutritionIncluded, setIsNutritionIncluded] = useState(false);
  const range = { startDate: addLocalDays(today, 1 - STAMP_DAY_COUNT), endDate: today };
  const loggedDayCount = useLocalQuery({ name: 'loggedDayCount', topics: ['meal'] }, () =>
    repository.countDays(),
  );
  const meals = useRecords('meal', range);
  const goals = useRecords('goal');
  const average = meals && goals && buildReport({ ...range, meals, goals, today }).average;
  const isLoading = loggedDayCount === undefined;

  const shareCard = useAsyncAction(async () => {
    if (!cardRef.current) return;
    await fileSharing.share({
      name: `mossy-${today}.png`,
      mimeType: 'image/png',
      bytes: await capturePng(cardRef.current),
    });
  });

  return (
    <Screen
      header={<ScreenHeader title={t('share.title')} leading="close" />}
      footer={
        <>
          <ErrorBanner code={shareCard.errorCode} />
          <Button
            icon={Share}
            label={t('share.action')}
            isDisabled={isLoading}
            isBusy={shareCard.isPending}
            onPress={shareCard.run}
          />
        </>
      }
    >
      {isLoading ? (
        <LoadingState />
      ) : (
        <ShareCard
          viewRef={cardRef}
          loggedDayCount={loggedDayCount}
          range={range}
          averageNutrients={isNutritionIncluded ? average?.nutrients : undefined}
        />
      )}
      {average && (
        <Card isList>
          <SwitchRow
            title={t('share.includeNutrition')}
            subtitle={t('share.includeNutritionHint')}
            isOn={isNutritionIncluded}
            onChange={setIsNutritionIncluded}
          />
        </Card>
      )}
      <Text variant="caption" color="textMuted" align="center">
        {t('share.privacy')}
      </Text>
    </Screen>
  );
}
