import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createThemedStyles, layout, radius, spacing } from './theme';

interface IllustratedMessageProps {
  title: string;
  message: string;
  /** The illustration. */
  children: ReactNode;
}

export function IllustratedMessage({ title, message, children }: IllustratedMessageProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[layout.center, styles.container]}>
      <View aria-hidden style={[layout.center, styles.backdrop]}>
        {children}
      </View>
      <Text variant="display" headingLevel={1} align="center" style={styles.text}>
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  backdrop: {
    width: 260,
    height: 260,
    marginBottom: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  text: { maxWidth: '100%' },
}));
