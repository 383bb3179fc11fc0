import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './text';
import { createThemedStyles, radius, spacing } from './theme';

interface CardProps extends ViewProps {
  title?: string;
  /** For rows that bring their own vertical padding. */
  isList?: boolean;
}

export function Card({ title, isList, style, children, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, isList && styles.list, style]}>
      {title !== undefined && (
        <Text variant="captionBold" color="textMuted" headingLevel={2} style={isList && styles.listTitle}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.surface },
  list: { gap: 0, paddingVertical: spacing.sm },
  listTitle: { paddingTop: spacing.sm },
  divider: { height: 1, backgroundColor: colors.track },
}));
