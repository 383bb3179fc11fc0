import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollArea } from './scroll-area';
import { MaxTextScaleContext } from './text';
import { createThemedStyles, layout, maxTextScale, spacing } from './theme';
import { useScreenFocus } from './use-screen-focus';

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
  const screenRef = useRef<View>(null);
  useScreenFocus(screenRef);
  const paddingBottom = spacing.xl + (isTab || footer ? 0 : insets.bottom);
  // On a tab, the padding clears the add button, which rises above the tab bar.
  const footerPadding = isTab ? spacing.lg : Math.max(insets.bottom, spacing.md);
  return (
    <View ref={screenRef} role="main" style={styles.screen}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset.
        keyboardVerticalOffset={footer ? spacing.md - footerPadding : 0}
        style={[layout.fill, { paddingTop: insets.top }]}
      >
        <MaxTextScaleContext value={maxTextScale.bar}>
          {header && <View style={[layout.column, styles.header]}>{header}</View>}
          <ScrollArea
            scrollEnabled={isScrollEnabled}
            contentContainerStyle={[layout.column, styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollArea>
          {footer && (
            <View style={[styles.footer, { paddingBottom: footerPadding }]}>
              <View style={[layout.column, styles.footerContent]}>{footer}</View>
            </View>
          )}
        </MaxTextScaleContext>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    backgroundColor: colors.background,
    // Makes a browser's scrollbars and focus rings follow the theme.
    ...Platform.select<object>({ web: { colorScheme: 'light dark' } }),
  },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
