import { yupResolver } from '@hookform/resolvers/yup';
import { recordSchemas, type RecordDataByType } from '@meal-logging/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-fields';
import { useAsyncAction } from '../../ui/use-async-action';
import { useUndoToast } from '../../ui/use-undo-toast';
import { FormSheet } from '../drafts/form-sheet';
import { useAccount } from '../session/session-context';

export type FavoriteMeal = RecordDataByType['favoriteMeal'];

const formSchema = recordSchemas.favoriteMeal.pick(['name']);

interface FavoriteSheetProps {
  favorite: FavoriteMeal;
  isNew?: boolean;
  onClose: () => void;
}

/** Names a new favorite meal, or renames or removes a stored one. */
export function FavoriteSheet({ favorite, isNew, onClose }: FavoriteSheetProps): ReactNode {
  const { t } = useTranslation();
  const { records } = useAccount().repositories;
  const showUndoToast = useUndoToast();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { name: favorite.name },
  });
  const submission = useAsyncAction(
    handleSubmit(({ name }) => records.put('favoriteMeal', { ...favorite, name }).then(onClose)),
  );
  const removal = useAsyncAction(async () => {
    await records.remove('favoriteMeal', favorite.id);
    onClose();
    showUndoToast(t('repeats.favorite.removed'), () => records.put('favoriteMeal', favorite));
  });

  return (
    <FormSheet
      title={t(isNew ? 'repeats.favorite.add' : 'repeats.favorite.edit')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.save')} onPress={submission.run} />
          {!isNew && (
            <Button label={t('repeats.favorite.remove')} variant="attention" onPress={removal.run} />
          )}
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('review.name')}
        hint={favorite.foods.map((food) => food.name).join(', ')}
        errorMessage={t('review.validation.name')}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => submission.run()}
      />
      <ErrorBanner code={submission.errorCode ?? removal.errorCode} />
    </FormSheet>
  );
}
