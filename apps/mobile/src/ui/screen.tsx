import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollArea } from './scroll-area';
import { createThemedStyles, layout, spacing } from './theme';

interface ScreenProps {
  header?: ReactNode;
  /** Holds the primary action. It stays above the keyboard. */
  footer?: ReactNode;
  /** The tab bar then provides the bottom inset. */
  isTab?: boolean;
  isScrollEnabled?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, isTab, isScrollEnabled, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.xl + (isTab || footer ? 0 : insets.bottom);
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {header && <View style={[layout.column, styles.header]}>{header}</View>}
      <ScrollArea
        scrollEnabled={isScrollEnabled}
        contentContainerStyle={[layout.column, styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollArea>
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
          <View style={[layout.column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingTop: spacing.md, backgroundColor: colors.surface },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
