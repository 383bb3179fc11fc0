import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { createThemedStyles, layout, radius, spacing, useColors } from './theme';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message: string;
  action?: ButtonProps;
  headingLevel?: 1 | 2;
}

export function EmptyState({ icon, title, message, action, headingLevel = 2 }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[layout.center, styles.container]}>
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
  iconCircle: { width: 72, height: 72, borderRadius: radius.pill, backgroundColor: colors.primaryContainer },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xxl, maxWidth: '100%' },
}));
