import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { layout } from '../../ui/theme';
import { usePetStore } from './pet-provider';
import { StampRow } from './stamp-row';

export const StampBoard = observer(function StampBoard(): ReactNode {
  const { t } = useTranslation();
  const { firstWeek, progress } = usePetStore();
  if (!firstWeek) return null;
  return (
    <Card>
      <View style={layout.spread}>
        <Text variant="label" headingLevel={2}>
          {t('pet.stamps.title')}
        </Text>
        <Text variant="caption" color="textMuted">
          {progress.firstLogDate === null
            ? t('pet.stamps.notStarted')
            : t('pet.stamps.currentDay', {
                dayIndex: firstWeek.currentDayIndex,
                dayCount: firstWeek.stamps.length,
              })}
        </Text>
      </View>
      <StampRow
        {...firstWeek}
        getLabels={({ dayIndex, isEarned }) => ({
          description: t(isEarned ? 'pet.stamps.earned' : 'pet.stamps.empty', { dayIndex }),
          placeholder: String(dayIndex),
        })}
      />
    </Card>
  );
});
