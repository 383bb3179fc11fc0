import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createRequiredContext } from './required-context';
import { Text } from './text';
import { createThemedStyles, layout, maxTextScale, radius, spacing } from './theme';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const TOAST_DURATION_MS = 6000;
/** Clears the tab bar and a screen's footer. */
const TOAST_BOTTOM_OFFSET = 92;

const [ShowToastProvider, useShowToast] = createRequiredContext<(toast: Toast) => void>('ToastProvider');
export { useShowToast };

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + TOAST_BOTTOM_OFFSET;
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ShowToastProvider value={setToast}>
      {children}
      <View role="status" style={[styles.anchor, { bottom }]}>
        {toast && (
          <View style={[layout.column, layout.row, styles.toast]}>
            <Text color="background" maxScale={maxTextScale.bar} style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable onPress={runAction} style={layout.center}>
                <Text variant="heading" color="primaryContainer" maxScale={maxTextScale.bar}>
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </View>
        )}
      </View>
    </ShowToastProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  toast: { paddingHorizontal: spacing.lg, borderRadius: radius.field, backgroundColor: colors.text },
  message: { flex: 1, paddingVertical: spacing.md },
}));
