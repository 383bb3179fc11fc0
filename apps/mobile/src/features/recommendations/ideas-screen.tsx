import ChefHat from 'lucide-react-native/icons/chef-hat';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';
import { ScrollTarget } from '../../ui/scroll-area';
import { EmptyState } from '../../ui/status-views';
import { QuotaNote } from '../billing/quota-note';
import { IdeaList } from './idea-list';
import { isSuitableForDiet } from './idea-set';
import { IdeaSkeletons } from './idea-skeletons';
import { NextMealCard } from './next-meal-card';
import { useIdeaRequest } from './use-idea-request';
import { useIsOnline } from './use-is-online';
import { useSuggestion } from './use-suggestion';

export const IdeasScreen = memo(function IdeasScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isLoaded, ideaSet, suggestMeals, isPending, errorCode } = useSuggestion();
  const { request, selectSlot } = useIdeaRequest(ideaSet?.recentIdeaNames ?? []);
  const hasIdeas = ideaSet && request && isSuitableForDiet(ideaSet, request.dietTags);

  function renderIdeas(): ReactNode {
    if (isPending) return <IdeaSkeletons />;
    if (hasIdeas) return <IdeaList ideaSet={ideaSet} />;
    return (
      <EmptyState
        icon={ChefHat}
        title={t('recommendations.emptyTitle')}
        message={t('recommendations.emptyMessage')}
      />
    );
  }

  const footer = request && (
    <>
      <Button
        label={t('recommendations.suggest')}
        icon={Sparkles}
        isBusy={isPending}
        isDisabled={!isOnline}
        onPress={() => suggestMeals(request)}
      />
      <QuotaNote kind="recommendations" />
    </>
  );

  return (
    <Screen isTab footer={isLoaded && footer} header={<TabHeader title={t('recommendations.title')} />}>
      {isLoaded && request && (
        <>
          {!isOnline && (
            <Banner
              icon={WifiOff}
              message={t(hasIdeas ? 'recommendations.offlineWithIdeas' : 'recommendations.offline')}
            />
          )}
          {isOnline && errorCode && (
            <ScrollTarget>
              <ErrorBanner code={errorCode} />
            </ScrollTarget>
          )}
          <NextMealCard request={request} onSlotChange={selectSlot} />
          {renderIdeas()}
        </>
      )}
    </Screen>
  );
});
