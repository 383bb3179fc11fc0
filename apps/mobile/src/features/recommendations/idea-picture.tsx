import { MACRO_KEYS } from '@meal-logging/domain';
import {
  calculateEnergyShares,
  type MealKind,
  type Recommendation,
} from '@meal-logging/domain/recommendations';
import Apple from 'lucide-react-native/icons/apple';
import Bean from 'lucide-react-native/icons/bean';
import Beef from 'lucide-react-native/icons/beef';
import Carrot from 'lucide-react-native/icons/carrot';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Drumstick from 'lucide-react-native/icons/drumstick';
import EggFried from 'lucide-react-native/icons/egg-fried';
import Fish from 'lucide-react-native/icons/fish';
import Milk from 'lucide-react-native/icons/milk';
import Nut from 'lucide-react-native/icons/nut';
import Pizza from 'lucide-react-native/icons/pizza';
import Salad from 'lucide-react-native/icons/salad';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Shrimp from 'lucide-react-native/icons/shrimp';
import Soup from 'lucide-react-native/icons/soup';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon, type IconSource } from '../../ui/icon';
import { MACRO_COLORS } from '../../ui/nutrients';
import { layout, useColors } from '../../ui/theme';

export const PICTURE_SIZE = 60;

const KIND_ICONS: Record<MealKind, IconSource> = {
  soup: Soup,
  stew: CookingPot,
  salad: Salad,
  sandwich: Sandwich,
  pizza: Pizza,
  fish: Fish,
  shellfish: Shrimp,
  poultry: Drumstick,
  meat: Beef,
  egg: EggFried,
  dairy: Milk,
  legume: Bean,
  grain: Wheat,
  vegetable: Carrot,
  fruit: Apple,
  nut: Nut,
};
const CENTER = { cx: PICTURE_SIZE / 2, cy: PICTURE_SIZE / 2 };
const RIM_WIDTH = 4;
const RIM_RADIUS = (PICTURE_SIZE - RIM_WIDTH) / 2;
const RIM_LENGTH = 2 * Math.PI * RIM_RADIUS;
const ARC_GAP = RIM_WIDTH * 2;

/** A plate whose rim is divided by the macros' shares of the energy. Decorative: the text beside it has the numbers. */
export function IdeaPicture({ idea }: { idea: Recommendation }): ReactNode {
  const colors = useColors();
  const shares = calculateEnergyShares(idea);
  return (
    <View aria-hidden style={[layout.center, styles.picture]}>
      <Svg width={PICTURE_SIZE} height={PICTURE_SIZE} style={styles.plate}>
        <Circle {...CENTER} r={RIM_RADIUS - RIM_WIDTH - 1} fill={colors.primaryContainer} />
        {MACRO_KEYS.map((macroKey, index) => {
          const startShare = MACRO_KEYS.slice(0, index).reduce((total, key) => total + shares[key], 0);
          const arcLength = shares[macroKey] * RIM_LENGTH - ARC_GAP;
          return (
            arcLength > 0 && (
              <Circle
                key={macroKey}
                {...CENTER}
                r={RIM_RADIUS}
                fill="none"
                stroke={colors[MACRO_COLORS[macroKey]]}
                strokeWidth={RIM_WIDTH}
                strokeLinecap="round"
                strokeDasharray={[arcLength, RIM_LENGTH - arcLength]}
                strokeDashoffset={(1 - startShare) * RIM_LENGTH - ARC_GAP / 2}
              />
            )
          );
        })}
      </Svg>
      <Icon source={KIND_ICONS[idea.kind]} color="primary" size={26} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
  plate: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
