import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { openDraft } from '../drafts/draft-route';
import { useDraftStore } from '../drafts/draft-store-provider';
import { MealThumbnail } from '../meals/meal-thumbnail';
import { useToday } from '../session/use-today';

export const UnfinishedDrafts = observer(function UnfinishedDrafts(): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const drafts = useDraftStore().unfinishedDrafts;
  if (drafts.length === 0) return null;
  return (
    <Card isList title={t('home.unfinished.title')}>
      {drafts.map((draft) => {
        const { meal, isEdit } = draft.state;
        const status = meal.photos.length > 0 ? draft.state.status : 'review';
        return (
          <ListRow
            key={meal.id}
            leading={<MealThumbnail meal={meal} />}
            title={`${t(`meals.slots.${meal.slot}`)} · ${formatRelativeDate(meal.localDate, today)}`}
            subtitle={t(`home.unfinished.${isEdit ? 'edit' : status}`)}
            onPress={() => openDraft(draft)}
          />
        );
      })}
    </Card>
  );
});
