import { sumNutrients, type FoodItem } from '@meal-logging/domain';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftState } from '../../database/draft-repository';
import { Banner, ErrorBanner } from '../../ui/banner';
import { MacroLine } from '../../ui/nutrients';
import { TotalFooter } from '../../ui/total-footer';
import type { Draft } from '../drafts/draft';
import { findDraftProblem, type DraftProblem } from '../drafts/validate-draft';
import { EditConflictBanner } from './edit-conflict-banner';

interface ReviewFooterProps {
  draft: Draft;
  /** True while a photo is being added. */
  isBusy: boolean;
  onInvalidFood: (food: FoodItem) => void;
}

export const ReviewFooter = observer(function ReviewFooter({
  draft,
  isBusy,
  onInvalidFood,
}: ReviewFooterProps): ReactNode {
  const { t } = useTranslation();
  // The message stays until the next change of the draft.
  const [rejection, setRejection] = useState<{ state: DraftState; problem: DraftProblem } | null>(null);
  const total = sumNutrients(draft.meal.foods);

  function saveMeal(): void {
    const now = new Date();
    const problem = findDraftProblem(draft.state, now);
    if (!problem) return void draft.save(now);
    setRejection({ state: draft.state, problem });
    if (problem.food) onInvalidFood(problem.food);
  }

  return (
    <>
      {rejection?.state === draft.state && (
        <Banner tone="attention" message={t(`review.validation.${rejection.problem.code}`)} />
      )}
      {draft.state.isEdit && <EditConflictBanner draft={draft} />}
      <ErrorBanner code={draft.storageErrorCode} />
      <TotalFooter kcal={total.kcal} action={{ label: t('common.save'), isBusy, onPress: saveMeal }}>
        <MacroLine nutrients={total} />
      </TotalFooter>
    </>
  );
});
