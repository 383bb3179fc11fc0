import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import type { Draft } from '../drafts/draft';
import { useRecord } from '../session/use-local-query';

/**
 * Watches the saved meal behind an edit, which sync can change or delete at any time. A draft keeps the
 * `updatedAt` of the version that it was copied from, so a different value means another version.
 */
export const EditConflictBanner = observer(function EditConflictBanner({
  draft,
}: {
  draft: Draft;
}): ReactNode {
  const { t } = useTranslation();
  const savedMeal = useRecord('meal', draft.meal.id);
  const changedMeal = savedMeal && savedMeal.updatedAt !== draft.meal.updatedAt ? savedMeal : null;
  const { hasUnsavedWork, isClosing } = draft;

  useEffect(() => {
    if (changedMeal && !hasUnsavedWork) draft.restartEdit(changedMeal);
  }, [draft, changedMeal, hasUnsavedWork]);

  if (isClosing) return null;
  if (savedMeal === null) return <Banner tone="attention" message={t('review.conflict.deleted')} />;
  if (!changedMeal || !hasUnsavedWork) return null;
  return (
    <Banner
      tone="attention"
      message={t('review.conflict.changed')}
      action={{ label: t('review.conflict.useOtherVersion'), onPress: () => draft.restartEdit(changedMeal) }}
    />
  );
});
