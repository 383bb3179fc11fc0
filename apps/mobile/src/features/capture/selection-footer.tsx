import { sumNutrients } from '@meal-logging/domain';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { layout } from '../../ui/theme';
import type { Draft } from '../drafts/draft';
import { summarizeFoodNames } from '../meals/summarize-food-names';
import { saveOrReviewDraft } from './save-or-review-draft';

interface SelectionFooterProps {
  draft: Draft;
  /** True while a photo is being added. */
  isBusy: boolean;
}

/** Usual foods come with their portions, so they can be saved without a visit to Review. */
export const SelectionFooter = observer(function SelectionFooter({
  draft,
  isBusy,
}: SelectionFooterProps): ReactNode {
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const { foods } = draft.meal;
  return (
    <>
      <ErrorBanner code={draft.storageErrorCode} />
      <View style={layout.row}>
        <Text variant="caption" color="textMuted" numberOfLines={2} style={layout.fill}>
          {summarizeFoodNames(foods, t)}
        </Text>
        <Text variant="title" color="primary" testID="total-kcal">
          {formatKcal(sumNutrients(foods).kcal)}
        </Text>
      </View>
      <View style={layout.row}>
        <Button
          label={t('review.title')}
          variant="secondary"
          onPress={() => draft.addFoods([])}
          style={layout.fill}
        />
        <Button
          label={t('common.save')}
          isBusy={isBusy}
          onPress={() => saveOrReviewDraft(draft)}
          style={layout.fill}
        />
      </View>
    </>
  );
});
