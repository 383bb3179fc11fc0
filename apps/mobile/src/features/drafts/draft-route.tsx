import { router, useFocusEffect, useLocalSearchParams, type Href } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useCallback, useState, type ComponentType, type ReactNode } from 'react';
import { navigateBack } from '../../ui/screen-header';
import { useSelectedDate } from '../meals/selected-date';
import type { Draft } from './draft';
import { useDraftStore } from './draft-store-provider';

type DraftPathname = '/capture' | '/review';

function getPathname(draft: Draft): DraftPathname {
  return draft.state.status === 'review' ? '/review' : '/capture';
}

function getHref(draft: Draft): Href {
  return { pathname: getPathname(draft), params: { mealId: draft.meal.id } };
}

export function openDraft(draft: Draft): void {
  router.navigate(getHref(draft));
}

interface DraftRouteProps {
  pathname: DraftPathname;
  Content: ComponentType<{ draft: Draft }>;
}

/** Navigation follows the draft's state, so screens only change the draft. */
const DraftNavigation = observer(function DraftNavigation({
  mealId,
  pathname,
  Content,
}: DraftRouteProps & { mealId?: string }): ReactNode {
  const draftStore = useDraftStore();
  const { selectDate } = useSelectedDate();
  // Kept after the draft closes, so that the screen stays rendered during its exit transition.
  const [draft] = useState(() => draftStore.findDraft(mealId));
  const outcome = draft?.outcome;
  const isOtherScreenDue = draft !== undefined && getPathname(draft) !== pathname;

  useFocusEffect(
    useCallback(() => {
      // Home is already below this screen, so a redirect would mount a second one.
      if (!draft) router.dismissTo('/');
      else if (outcome === 'saved') {
        selectDate(draft.meal.localDate);
        router.dismissTo('/');
      } else if (outcome === 'discarded') navigateBack();
      else if (isOtherScreenDue) router.replace(getHref(draft));
    }, [draft, outcome, isOtherScreenDue, selectDate]),
  );

  return draft && <Content draft={draft} />;
});

export function DraftRoute(props: DraftRouteProps): ReactNode {
  const { mealId } = useLocalSearchParams<{ mealId?: string }>();
  return <DraftNavigation key={mealId} mealId={mealId} {...props} />;
}
