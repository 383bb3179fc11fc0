import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, type ButtonProps } from './button';
import { ModalLayer } from './modal-layer';
import { ScrollArea, ScrollControllerContext } from './scroll-area';
import { MaxTextScaleContext, Text } from './text';
import { createThemedStyles, layout, maxTextScale, radius, spacing } from './theme';
import { ToastProvider } from './toast';
import { useReducedMotion } from './use-reduced-motion';

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Keeps the height constant while the content changes, as search results do. */
  isFullHeight?: boolean;
  children?: ReactNode;
}

const ENTRANCE_DURATION_MS = 200;
const ENTRANCE_DISTANCE = 320;

/** Runs from 0 to 1 on mount, unless motion is reduced. */
function useEntranceProgress(): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: ENTRANCE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);
  return progress;
}

function SheetContent({ title, onClose, footer, isFullHeight, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [ENTRANCE_DISTANCE, 0] });
  const paddingBottom = Math.max(insets.bottom, spacing.lg);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.lg - paddingBottom}
      onAccessibilityEscape={onClose}
      style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.scrim, { opacity: progress }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => {
          // A browser would send the click that follows a touch to the screen below.
          event.preventDefault();
          onClose();
        }}
      />
      <Animated.View
        style={[
          layout.column,
          styles.sheet,
          isFullHeight && layout.fill,
          { paddingBottom, transform: [{ translateY }] },
        ]}
      >
        <MaxTextScaleContext value={maxTextScale.bar}>
          <View style={[layout.row, styles.section]}>
            <Text variant="title" headingLevel={2} style={layout.fill}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollArea contentContainerStyle={styles.section}>{children}</ScrollArea>
          {footer && <View style={[styles.section, styles.footer]}>{footer}</View>}
        </MaxTextScaleContext>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A modal bottom sheet. It is open while it is rendered and no other screen covers its own. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    useIsFocused() && (
      <ModalLayer label={props.title} onRequestClose={props.onClose}>
        <ScrollControllerContext value={null}>
          {/* A toast of the screen below would be hidden by the sheet. */}
          <ToastProvider>
            <SheetContent {...props} />
          </ToastProvider>
        </ScrollControllerContext>
      </ModalLayer>
    )
  );
}

interface ConfirmDialogProps extends Pick<SheetProps, 'title' | 'onClose' | 'children'> {
  message: string;
  actions: ButtonProps[];
  cancelLabel?: string;
}

export function ConfirmDialog({
  message,
  actions,
  cancelLabel,
  children,
  ...sheetProps
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const cancelAction: ButtonProps = {
    label: cancelLabel ?? t('common.cancel'),
    variant: 'plain',
    onPress: sheetProps.onClose,
  };
  return (
    <Sheet
      {...sheetProps}
      footer={[...actions, cancelAction].map((action) => (
        <Button key={action.label} {...action} />
      ))}
    >
      <Text color="textMuted">{message}</Text>
      {children}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.track,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.background,
  },
  section: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm },
}));
