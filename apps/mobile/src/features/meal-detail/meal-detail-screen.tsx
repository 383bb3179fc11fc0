import { getWallTime, sumNutrients, type Meal } from '@meal-logging/domain';
import { useLocalSearchParams } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import Utensils from 'lucide-react-native/icons/utensils';
import { Fragment, memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';
import { ErrorBanner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { Card, Divider } from '../../ui/card';
import { MacroLine } from '../../ui/nutrients';
import { Screen } from '../../ui/screen';
import { navigateBack, ScreenHeader } from '../../ui/screen-header';
import { ConfirmDialog } from '../../ui/sheet';
import { EmptyState, LoadingState } from '../../ui/status-views';
import { Text } from '../../ui/text';
import { TotalFooter } from '../../ui/total-footer';
import { Touchable } from '../../ui/touchable';
import { useAsyncAction } from '../../ui/use-async-action';
import { useDocumentTitle } from '../../ui/use-document-title';
import { MealBackupStatus } from '../backup/meal-backup-status';
import { openDraft } from '../drafts/draft-route';
import { useDraftStore } from '../drafts/draft-store-provider';
import { FoodSummary } from '../meals/food-summary';
import { MarkedPhotos } from '../meals/marked-photos';
import { useFoodSelection } from '../meals/use-food-selection';
import { MealRepeatActions } from '../repeats/meal-repeat-actions';
import { useAccount } from '../session/session-context';
import { useRecord } from '../session/use-local-query';
import { useToday } from '../session/use-today';

const MealDetail = memo(function MealDetail({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatter();
  const today = useToday();
  const { meals } = useAccount().repositories;
  const draftStore = useDraftStore();
  const selection = useFoodSelection(meal);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const total = sumNutrients(meal.foods);
  useDocumentTitle(t(`meals.slots.${meal.slot}`));
  const deletion = useAsyncAction(async () => {
    await draftStore.findDraft(meal.id)?.discard();
    await meals.remove(meal.id);
    navigateBack();
  });

  const title = (
    <>
      <Text variant="title" headingLevel={1}>
        {t(`meals.slots.${meal.slot}`)}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {formatRelativeDate(meal.localDate, today)} · {formatTime(getWallTime(meal).time)}
      </Text>
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          trailing={
            <IconButton
              icon={Trash}
              label={t('meals.detail.delete')}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          }
        />
      }
      footer={
        <TotalFooter
          kcal={total.kcal}
          action={{
            label: t('common.edit'),
            icon: PencilLine,
            onPress: () => openDraft(draftStore.editMeal(meal)),
          }}
        >
          <MacroLine nutrients={total} />
        </TotalFooter>
      }
    >
      <MarkedPhotos meal={meal} selection={selection} />
      <MealBackupStatus meal={meal} />
      <Card isList>
        {meal.foods.map((food, index) => {
          const isSelected = food.id === selection.selectedFoodId;
          return (
            <Fragment key={food.id}>
              {index > 0 && <Divider />}
              <Touchable onPress={() => selection.selectFood(isSelected ? undefined : food)}>
                <FoodSummary food={food} number={index + 1} isSelected={isSelected} />
              </Touchable>
            </Fragment>
          );
        })}
      </Card>
      <MealRepeatActions meal={meal} />
      {isConfirmingDeletion && (
        <ConfirmDialog
          title={t('meals.detail.deleteTitle')}
          message={t('meals.detail.deleteMessage')}
          actions={[
            {
              label: t('common.delete'),
              variant: 'attention',
              isBusy: deletion.isPending,
              onPress: deletion.run,
            },
          ]}
          onClose={() => setIsConfirmingDeletion(false)}
        >
          <ErrorBanner code={deletion.errorCode} />
        </ConfirmDialog>
      )}
    </Screen>
  );
});

export function MealDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const meal = useRecord('meal', useLocalSearchParams<{ mealId: string }>().mealId);
  if (meal) return <MealDetail meal={meal} />;
  return (
    <Screen header={<ScreenHeader title={null} />}>
      {meal === null ? (
        <EmptyState
          headingLevel={1}
          icon={Utensils}
          title={t('meals.detail.missingTitle')}
          message={t('meals.detail.missingMessage')}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
