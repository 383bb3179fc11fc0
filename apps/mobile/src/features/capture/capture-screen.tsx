import { createFoodItem, MAX_PHOTO_COUNT } from '@meal-logging/domain';
import Clock from 'lucide-react-native/icons/clock';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../services/services-provider';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { layout } from '../../ui/theme';
import { AnalysisFooter } from '../analysis/analysis-footer';
import { NoteField } from '../analysis/note-field';
import type { Draft } from '../drafts/draft';
import { removeDraftPhoto } from '../drafts/draft-photos';
import { DraftRoute } from '../drafts/draft-route';
import { LeaveConfirmation } from '../drafts/leave-confirmation';
import { PHOTO_SOURCE_ICONS, PhotoPickingNotices } from '../drafts/photo-picking-notices';
import { usePhotoPicking } from '../drafts/use-photo-picking';
import { FoodSearch } from '../food-search/food-search';
import { PhotoSlots } from './photo-slots';
import { SourceTile } from './source-tile';

const Capture = observer(function Capture({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const picking = usePhotoPicking(draft);
  const photoCount = draft.meal.photos.length;
  const isAnalyzing = draft.state.status === 'analyzing';
  const slotSource = isAnalyzing ? undefined : picking.allowedSources.at(-1);

  return (
    <Screen
      header={<ScreenHeader title={t('capture.title')} leading="close" />}
      footer={
        <>
          <ErrorBanner code={draft.storageErrorCode} />
          <AnalysisFooter draft={draft} isDisabled={picking.isPending} />
        </>
      }
    >
      <Banner icon={Clock} message={t('capture.afterEating')} />
      <PhotoSlots
        meal={draft.meal}
        isAdding={picking.isPending}
        onAdd={slotSource && (() => picking.run(slotSource))}
        onRemove={isAnalyzing ? undefined : (photoId) => removeDraftPhoto(draft, photoId)}
      />
      {photoCount === MAX_PHOTO_COUNT && (
        <Text variant="caption" color="textMuted" align="center">
          {t('capture.photoLimit')}
        </Text>
      )}
      <View style={layout.row}>
        {picking.allowedSources.map((source) => (
          <SourceTile
            key={source}
            icon={PHOTO_SOURCE_ICONS[source]}
            label={t(`capture.${source}`)}
            isDisabled={isAnalyzing || photoCount === MAX_PHOTO_COUNT}
            onPress={() => picking.run(source)}
          />
        ))}
      </View>
      <PhotoPickingNotices picking={picking} />
      {photoCount > 0 && <NoteField draft={draft} />}
      {!isAnalyzing && (
        <FoodSearch
          onSelect={(estimate, source) => draft.addFoods([createFoodItem(createId(), estimate, source)])}
        />
      )}
      <LeaveConfirmation draft={draft} />
    </Screen>
  );
});

export function CaptureScreen(): ReactNode {
  return <DraftRoute pathname="/capture" Content={Capture} />;
}
