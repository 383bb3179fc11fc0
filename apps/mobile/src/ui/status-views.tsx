import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { createThemedStyles, layout, radius, spacing, useColors, useIsLargeText } from './theme';
import { useAnnouncement } from './use-announcement';
import { useDocumentTitle } from './use-document-title';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message: string;
  action?: ButtonProps;
  headingLevel?: 1 | 2;
}

export function EmptyState({ icon, title, message, action, headingLevel = 2 }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  useDocumentTitle(headingLevel === 1 ? title : null);
  return (
    <View style={[layout.center, styles.container, isLargeText && styles.fullWidth]}>
      <View style={[layout.center, styles.iconCircle]}>
        <Icon source={icon} color="primary" size={32} />
      </View>
      <Text variant="title" headingLevel={headingLevel} align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function LoadingState({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <View style={[layout.center, useStyles().container]}>
      <ActivityIndicator
        aria-label={message ?? t('common.loading')}
        color={useColors().primary}
        size="large"
      />
      {message !== undefined && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, gap: spacing.md, padding: spacing.xl },
  fullWidth: { paddingHorizontal: 0 },
  iconCircle: { width: 72, height: 72, borderRadius: radius.pill, backgroundColor: colors.primaryContainer },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xxl, maxWidth: '100%' },
}));
