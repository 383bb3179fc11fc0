import { MAX_PHOTO_COUNT, type FoodItem } from '@meal-logging/domain';
import Clock from 'lucide-react-native/icons/clock';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Zap from 'lucide-react-native/icons/zap';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, ErrorBanner } from '../../ui/banner';
import { ScrollTarget } from '../../ui/scroll-area';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { NoteField } from '../analysis/note-field';
import { BarcodeSheet } from '../barcode/barcode-sheet';
import type { Draft } from '../drafts/draft';
import { removeDraftPhoto } from '../drafts/draft-photos';
import { PHOTO_SOURCE_ICONS, PhotoPickingNotices } from '../drafts/photo-picking-notices';
import type { PhotoPicking } from '../drafts/use-photo-picking';
import { QuickAddSheet } from '../food-search/quick-add-sheet';
import { useAccount } from '../session/session-context';
import { PhotoSlots } from './photo-slots';
import { saveOrReviewDraft } from './save-or-review-draft';
import { SourceTile } from './source-tile';

interface CaptureSourcesProps {
  draft: Draft;
  picking: PhotoPicking;
}

/** The part of Capture above the search box: photos, barcode and quick add. */
export const CaptureSources = observer(function CaptureSources({
  draft,
  picking,
}: CaptureSourcesProps): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'barcode' | 'quickAdd' | null>(null);
  const { meal, status, analysisErrorCode } = draft.state;
  const isSignInRenewed = useAccount().token !== null && analysisErrorCode === 'unauthorized';
  const hasMaxPhotos = meal.photos.length === MAX_PHOTO_COUNT;
  const isAnalyzing = status === 'analyzing';
  const isBusy = isAnalyzing || picking.isPending;
  const slotSource = isAnalyzing ? undefined : picking.allowedSources.at(-1);
  const openScanner = (): void => setOpenSheet('barcode');
  const closeSheet = (): void => setOpenSheet(null);

  function saveWithFood(food: FoodItem): void {
    closeSheet();
    draft.updateMeal({ foods: [...draft.meal.foods, food] });
    saveOrReviewDraft(draft);
  }

  return (
    <>
      {status === 'failed' && !isSignInRenewed ? (
        <ScrollTarget>
          <ErrorBanner
            code={analysisErrorCode ?? 'unexpected'}
            action={
              analysisErrorCode === 'no_food_found'
                ? { label: t('capture.scanInstead'), onPress: openScanner }
                : undefined
            }
          />
        </ScrollTarget>
      ) : (
        <Banner icon={Clock} message={t('capture.afterEating')} />
      )}
      <PhotoSlots
        meal={meal}
        isAdding={picking.isPending}
        onAdd={slotSource && (() => picking.run(slotSource))}
        onRemove={isAnalyzing ? undefined : (photoId) => removeDraftPhoto(draft, photoId)}
      />
      {hasMaxPhotos && (
        <Text variant="caption" color="textMuted" align="center">
          {t('capture.photoLimit')}
        </Text>
      )}
      <View style={styles.tiles}>
        {picking.allowedSources.map((source) => (
          <SourceTile
            key={source}
            icon={PHOTO_SOURCE_ICONS[source]}
            label={t(`capture.${source}`)}
            isDisabled={isAnalyzing || hasMaxPhotos}
            onPress={() => picking.run(source)}
          />
        ))}
        <SourceTile
          icon={ScanBarcode}
          label={t('capture.barcode')}
          isDisabled={isBusy}
          onPress={openScanner}
        />
        <SourceTile
          icon={Zap}
          label={t('quickAdd.title')}
          isDisabled={isBusy}
          onPress={() => setOpenSheet('quickAdd')}
        />
      </View>
      <PhotoPickingNotices picking={picking} />
      {meal.photos.length > 0 && <NoteField draft={draft} />}
      {status !== 'review' && openSheet === 'barcode' && (
        <BarcodeSheet onAdd={(food) => draft.addFoodAndRequestAmount(food)} onClose={closeSheet} />
      )}
      {status !== 'review' && openSheet === 'quickAdd' && (
        <QuickAddSheet onAdd={(food) => draft.addFoods([food])} onSave={saveWithFood} onClose={closeSheet} />
      )}
    </>
  );
});

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
