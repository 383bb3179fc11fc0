import { getWallTime } from '@meal-logging/domain';
import type { Recommendation } from '@meal-logging/domain/recommendations';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { MacroLine } from '../../ui/nutrients';
import { Text } from '../../ui/text';
import { layout, radius, spacing, useIsLargeText } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useToday } from '../session/use-today';
import { IdeaPicture } from './idea-picture';
import type { IdeaSet } from './idea-set';
import { IdeaSheet } from './idea-sheet';

interface IdeaCardProps {
  idea: Recommendation;
  isReasonShown: boolean;
  onPress: () => void;
}

function IdeaCard({ idea, isReasonShown, onPress }: IdeaCardProps): ReactNode {
  const { formatKcal } = useFormatter();
  const isLargeText = useIsLargeText();
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Card style={styles.card}>
        <View style={[layout.row, styles.summary]}>
          {!isLargeText && <IdeaPicture idea={idea} />}
          <View style={layout.fill}>
            <Text variant="label">{idea.name}</Text>
            <View style={layout.wrap}>
              <Text variant="captionBold" color="primary">
                {formatKcal(idea.kcal)}
              </Text>
              <View style={layout.shrink}>
                <MacroLine nutrients={idea} />
              </View>
            </View>
          </View>
          <Icon source={ChevronRight} color="textMuted" />
        </View>
        {isReasonShown && (
          <Text variant="caption" color="textMuted">
            {idea.reason}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}

export function IdeaList({ ideaSet }: { ideaSet: IdeaSet }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatter();
  const today = useToday();
  const [selectedIdea, setSelectedIdea] = useState<Recommendation | null>(null);
  const { date, time } = getWallTime(ideaSet.suggestedAt);
  // A reason says what is "left today", which is untrue on a later day.
  const isReasonShown = date === today;
  return (
    <>
      <View style={[layout.spread, styles.heading]}>
        <Text variant="captionBold" color="textMuted" headingLevel={2} style={layout.shrink}>
          {t('recommendations.setTitle', {
            slot: t(`meals.slots.${ideaSet.slot}`),
            time: date === today ? formatTime(time) : formatRelativeDate(date, today),
          })}
        </Text>
        <Badge label={t('meals.estimatedValues')} />
      </View>
      {ideaSet.recommendations.map((idea) => (
        <IdeaCard
          key={idea.name}
          idea={idea}
          isReasonShown={isReasonShown}
          onPress={() => setSelectedIdea(idea)}
        />
      ))}
      {selectedIdea && (
        <IdeaSheet idea={selectedIdea} isReasonShown={isReasonShown} onClose={() => setSelectedIdea(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: spacing.xs, rowGap: spacing.xs },
  target: { borderRadius: radius.card },
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  summary: { gap: spacing.md },
});
