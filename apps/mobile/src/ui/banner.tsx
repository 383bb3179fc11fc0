import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ErrorCode } from '../services/app-error';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { layout, radius, spacing, useColors, useIsLargeText } from './theme';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  message: string;
  tone?: 'primary' | 'attention';
  icon?: IconSource;
  /** Has a screen reader read the message when it appears. True by default for the `attention` tone. */
  isAlert?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  tone = 'primary',
  icon = Info,
  isAlert = tone === 'attention',
  action,
}: BannerProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Container`];
  const isLargeText = useIsLargeText();
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View role={isAlert ? 'alert' : undefined} style={[layout.spread, styles.banner, { backgroundColor }]}>
      <View style={[layout.row, styles.message]}>
        {!isLargeText && <Icon source={icon} color={tone} size={18} />}
        <Text color={tone} style={layout.fill}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={[layout.center, layout.shrink]}>
          <Text variant="label" color={tone} style={styles.action}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function ErrorBanner({
  code,
  action,
}: { code: ErrorCode | null } & Pick<BannerProps, 'action'>): ReactNode {
  const { t } = useTranslation();
  return code && <Banner tone="attention" message={t(`errors.${code}`)} action={action} />;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radius.field },
  message: { flexGrow: 1, flexBasis: 180, paddingVertical: 10 },
  action: { textDecorationLine: 'underline' },
});
