import { clampValue } from '@meal-logging/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from './text';
import { createThemedStyles, layout, radius, spacing, useIsLargeText } from './theme';

interface IllustratedMessageProps {
  title: string;
  message: string;
  /** The illustration. */
  children: ReactNode;
}

const BACKDROP_SIZE = 260;
/** The height that the text and the buttons need beside the illustration. */
const RESERVED_HEIGHT = 400;

export function IllustratedMessage({ title, message, children }: IllustratedMessageProps): ReactNode {
  const styles = useStyles();
  const scale = clampValue((useWindowDimensions().height - RESERVED_HEIGHT) / BACKDROP_SIZE, 0.5, 1);
  return (
    <View style={[layout.center, styles.container, useIsLargeText() && styles.topAligned]}>
      <View aria-hidden style={[layout.center, { height: (BACKDROP_SIZE + spacing.xl) * scale }]}>
        <View style={[layout.center, styles.backdrop, { transform: [{ scale }] }]}>{children}</View>
      </View>
      <Text variant="display" headingLevel={1} align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  // In a pager, the tallest page would push the others down.
  topAligned: { justifyContent: 'flex-start' },
  backdrop: {
    width: BACKDROP_SIZE,
    height: BACKDROP_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
