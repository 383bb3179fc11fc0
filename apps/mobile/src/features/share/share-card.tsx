import type { DateRange, Nutrients } from '@meal-logging/domain';
import { listStamps } from '@meal-logging/domain/pet';
import { observer } from 'mobx-react-lite';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Badge } from '../../ui/badge';
import { Card, Divider } from '../../ui/card';
import { MacroLine } from '../../ui/nutrients';
import { MaxTextScaleContext, Text } from '../../ui/text';
import { createThemedStyles, layout, maxTextScale, radius, spacing } from '../../ui/theme';
import { PetFigure } from '../pet/pet-figure';
import { usePetStore } from '../pet/pet-provider';
import { PetScenery } from '../pet/pet-scenery';
import { StampRow } from '../pet/stamp-row';

interface ShareCardProps {
  viewRef: Ref<View>;
  loggedDayCount: number;
  /** The seven days that are shown one by one. */
  range: DateRange;
  /** Undefined unless the user has opted in. */
  averageNutrients?: Nutrients;
}

export const ShareCard = observer(function ShareCard({
  viewRef,
  loggedDayCount,
  range,
  averageNutrients,
}: ShareCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatKcal, formatNumber } = useFormatter();
  const styles = useStyles();
  const { accessories, level, progress } = usePetStore();

  const details = (
    <Card style={styles.details}>
      <View style={layout.spread}>
        <Text variant="label">
          {t('share.card.period', {
            startDate: formatDate(range.startDate, 'monthDay'),
            endDate: formatDate(range.endDate, 'monthDay'),
          })}
        </Text>
        <Badge label={t('pet.level', { level })} />
      </View>
      <StampRow
        stamps={listStamps(range.startDate, progress.loggedDays)}
        getLabels={({ date, isEarned }) => ({
          description: t(isEarned ? 'share.card.logged' : 'share.card.notLogged', {
            date: formatDate(date, 'weekday'),
          }),
          caption: formatDate(date, 'weekdayInitial'),
        })}
      />
      {averageNutrients && (
        <>
          <Divider />
          <View style={layout.spread}>
            <View>
              <Text variant="captionBold">{t('share.card.average')}</Text>
              <MacroLine nutrients={averageNutrients} />
            </View>
            <Text variant="title" color="primary">
              {formatKcal(averageNutrients.kcal)}
            </Text>
          </View>
        </>
      )}
    </Card>
  );

  return (
    <View role="group" aria-label={t('share.card.label')} style={styles.frame}>
      {/* The captured view has square corners, because many apps draw transparent pixels in black. */}
      <View ref={viewRef} collapsable={false} style={styles.card}>
        <MaxTextScaleContext value={maxTextScale.graphic}>
          <Text variant="hero" color="primary" align="center">
            {t('share.card.dayCount', { count: loggedDayCount, dayCount: formatNumber(loggedDayCount) })}
          </Text>
          <Text variant="heading" align="center" style={styles.caption}>
            {t('share.card.caption', { count: loggedDayCount })}
          </Text>
          <PetScenery footer={details}>
            <PetFigure size={190} expression="excited" accessories={accessories} />
          </PetScenery>
        </MaxTextScaleContext>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  frame: { width: '100%', maxWidth: 360, alignSelf: 'center', borderRadius: radius.card, overflow: 'hidden' },
  card: { paddingTop: spacing.lg, backgroundColor: colors.primaryContainer },
  caption: { marginTop: -spacing.xs, marginBottom: spacing.sm },
  details: { borderRadius: radius.field, padding: spacing.md, gap: spacing.sm },
}));
