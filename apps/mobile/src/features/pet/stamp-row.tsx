import type { Stamp } from '@meal-logging/domain/pet';
import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, layout, maxTextScale, radius, spacing } from '../../ui/theme';
import { useIncrementAnimation } from './use-increment-animation';

const LANDING_DURATION_MS = 550;
const LANDING_KEYFRAMES = [0, 0.3, 0.7, 0.85, 1];

interface StampLabels {
  /** The accessible name. */
  description: string;
  /** Shown inside an empty circle. */
  placeholder?: string;
  /** Shown below the circle. */
  caption?: string;
}

function StampMark({
  isEarned,
  isCurrent,
  description,
  placeholder,
  caption,
}: StampLabels & { isEarned: boolean; isCurrent: boolean }): ReactNode {
  const styles = useStyles();
  const progress = useIncrementAnimation(Number(isEarned), LANDING_DURATION_MS);
  const opacity = progress.interpolate({ inputRange: LANDING_KEYFRAMES, outputRange: [0, 0, 1, 1, 1] });
  const scale = progress.interpolate({
    inputRange: LANDING_KEYFRAMES,
    outputRange: [1.9, 1.9, 0.88, 1.06, 1],
  });
  return (
    <View accessible role="img" aria-label={description} style={styles.cell}>
      <View style={styles.square}>
        {isEarned ? (
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              layout.center,
              styles.earned,
              { opacity, transform: [{ scale }] },
            ]}
          >
            <Icon source={Leaf} color="onPrimary" size={18} />
          </Animated.View>
        ) : (
          <View style={[StyleSheet.absoluteFill, layout.center, styles.empty, isCurrent && styles.current]}>
            <Text
              variant={isCurrent ? 'captionBold' : 'caption'}
              color={isCurrent ? 'primary' : 'textMuted'}
              maxScale={maxTextScale.graphic}
            >
              {placeholder}
            </Text>
          </View>
        )}
      </View>
      {caption !== undefined && (
        <Text variant="footnote" color="textMuted" align="center">
          {caption}
        </Text>
      )}
    </View>
  );
}

interface StampRowProps {
  stamps: readonly Stamp[];
  currentDayIndex?: number;
  getLabels: (stamp: Stamp) => StampLabels;
}

export function StampRow({ stamps, currentDayIndex, getLabels }: StampRowProps): ReactNode {
  return (
    <View style={useStyles().row}>
      {stamps.map((stamp) => (
        <StampMark
          key={stamp.dayIndex}
          {...getLabels(stamp)}
          isEarned={stamp.isEarned}
          isCurrent={stamp.dayIndex === currentDayIndex}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  cell: { flex: 1, maxWidth: 40, gap: spacing.xs },
  square: { width: '100%', aspectRatio: 1 },
  earned: { borderRadius: radius.pill, backgroundColor: colors.primary },
  empty: { borderRadius: radius.pill, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  current: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
