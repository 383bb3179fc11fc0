import { MACRO_KEYS } from '@meal-logging/domain';
import type { Recommendation } from '@meal-logging/domain/recommendations';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Banner } from '../../ui/banner';
import { Card, Divider } from '../../ui/card';
import { MacroDot } from '../../ui/nutrients';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { layout, spacing } from '../../ui/theme';
import { usePortionLabel } from '../meals/use-portion-label';
import { IdeaPicture } from './idea-picture';

interface IdeaSheetProps {
  idea: Recommendation;
  isReasonShown: boolean;
  onClose: () => void;
}

export function IdeaSheet({ idea, isReasonShown, onClose }: IdeaSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatKcal, formatNumber } = useFormatter();
  const formatPortion = usePortionLabel();
  return (
    <Sheet title={idea.name} onClose={onClose}>
      <Card>
        <View style={[layout.row, styles.summary]}>
          <IdeaPicture idea={idea} />
          <View style={layout.fill}>
            <Text variant="display" color="primary">
              {formatKcal(idea.kcal)}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('recommendations.nutrition')}
            </Text>
          </View>
        </View>
        <View style={layout.wrap}>
          {MACRO_KEYS.map((macroKey) => (
            <View key={macroKey} accessible style={styles.macro}>
              <View style={[layout.row, layout.tightStack]}>
                <MacroDot macroKey={macroKey} />
                <Text variant="caption" color="textMuted">
                  {t(`nutrition.macros.${macroKey}`)}
                </Text>
              </View>
              <Text variant="title">
                {t('nutrition.gramsValue', { grams: formatNumber(idea[macroKey]) })}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      {isReasonShown && <Banner icon={Lightbulb} message={idea.reason} />}

      <Card title={t('recommendations.ingredients')}>
        {idea.ingredients.map((ingredient, index) => (
          <Fragment key={ingredient.name}>
            {index > 0 && <Divider />}
            <View accessible style={layout.spread}>
              <Text variant="label" style={layout.shrink}>
                {ingredient.name}
              </Text>
              <Text color="textMuted" style={layout.shrink}>
                {formatPortion(ingredient)}
              </Text>
            </View>
          </Fragment>
        ))}
      </Card>
      <Text variant="caption" color="textMuted" align="center">
        {t('recommendations.dietNote')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md }, macro: { flexGrow: 1 } });
