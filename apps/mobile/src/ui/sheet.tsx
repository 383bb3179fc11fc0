import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, type ButtonProps } from './button';
import { Text } from './text';
import { createThemedStyles, layout, radius, spacing } from './theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Keeps the height constant while the content changes, as search results do. */
  isFullHeight?: boolean;
  children?: ReactNode;
}

/** A modal bottom sheet. It is open while it is rendered. */
export function Sheet({ title, onClose, footer, isFullHeight, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => {
            // A browser would send the click that follows a touch to the screen below.
            event.preventDefault();
            onClose();
          }}
        />
        <View
          style={[
            layout.column,
            styles.sheet,
            isFullHeight && layout.fill,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          ]}
        >
          <View style={[layout.row, styles.section]}>
            <Text variant="title" headingLevel={2} style={layout.fill}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.section}>
            {children}
          </ScrollView>
          {footer && <View style={styles.section}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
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
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.background,
  },
  section: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
