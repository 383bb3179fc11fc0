import { MAX_PHOTO_COUNT, type MealPhoto } from '@meal-logging/domain';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../ui/chip';
import { Field } from '../../ui/field';
import { layout } from '../../ui/theme';
import type { Draft } from '../drafts/draft';
import { removeDraftPhoto } from '../drafts/draft-photos';
import { PHOTO_SOURCE_ICONS, PhotoPickingNotices } from '../drafts/photo-picking-notices';
import type { PhotoPicking } from '../drafts/use-photo-picking';

interface PhotoActionsProps {
  draft: Draft;
  picking: PhotoPicking;
  visiblePhoto: MealPhoto | undefined;
}

export const PhotoActions = observer(function PhotoActions({
  draft,
  picking,
  visiblePhoto,
}: PhotoActionsProps): ReactNode {
  const { t } = useTranslation();
  const sources = draft.meal.photos.length < MAX_PHOTO_COUNT ? picking.allowedSources : [];
  const { isEdit, analyzedPhotoIds } = draft.state;
  const canAnalyze = !isEdit && draft.meal.photos.some(({ id }) => !analyzedPhotoIds.includes(id));
  return (
    <Field label={t('review.photos')}>
      <View style={layout.wrap}>
        {sources.map((source) => (
          <Chip
            key={source}
            icon={PHOTO_SOURCE_ICONS[source]}
            label={t(`capture.${source}`)}
            onPress={() => picking.run(source)}
          />
        ))}
        {visiblePhoto && (
          <Chip
            icon={ImageMinus}
            label={t('review.removePhoto')}
            onPress={() => removeDraftPhoto(draft, visiblePhoto.id)}
          />
        )}
        {canAnalyze && (
          <Chip
            icon={Sparkles}
            label={t('review.analyzePhotos')}
            onPress={() => void draft.update({ status: 'draft', analysisErrorCode: null })}
          />
        )}
      </View>
      <PhotoPickingNotices picking={picking} />
    </Field>
  );
});
