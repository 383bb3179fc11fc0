import { RECOMMENDATION_COUNT } from '@meal-logging/domain/recommendations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { createThemedStyles, layout, radius, spacing } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { PICTURE_SIZE } from './idea-picture';

/** Has the outline of an IdeaList, so that little moves when the ideas arrive. */
export function IdeaSkeletons(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(t('recommendations.progress'));
  return (
    <>
      <Text role="status" variant="captionBold" color="textMuted" style={styles.status}>
        {t('recommendations.progress')}
      </Text>
      {Array.from({ length: RECOMMENDATION_COUNT }, (_, index) => (
        <Card key={index} aria-hidden style={styles.card}>
          <View style={[layout.row, layout.stack]}>
            <View style={[styles.shape, styles.picture]} />
            <View style={[layout.fill, layout.stack]}>
              <View style={[styles.shape, { width: '85%' }]} />
              <View style={[styles.shape, { width: '55%' }]} />
            </View>
          </View>
          <View style={styles.shape} />
        </Card>
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  status: { paddingLeft: spacing.xs, paddingVertical: 2 },
  card: { minHeight: 130, justifyContent: 'space-around' },
  shape: { height: spacing.md, borderRadius: radius.pill, backgroundColor: colors.track },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
}));
