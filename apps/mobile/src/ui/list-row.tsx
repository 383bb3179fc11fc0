import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { layout, spacing, useIsLargeText } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconSource;
  leading?: ReactNode;
  /** A figure or a badge at the end of the row. It moves below the text when the text is large. */
  value?: ReactNode;
  /** Defaults to a chevron when the row has `onPress` and no `value`. */
  trailing?: ReactNode;
  tone?: 'primary' | 'attention';
  onPress?: () => void;
  /** Further lines below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  tone,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const content = (
    <View style={[layout.row, styles.row]}>
      {icon && !isLargeText ? <Icon source={icon} color={tone ?? 'primary'} /> : leading}
      <View style={layout.fill}>
        <Text variant="label" color={tone}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
        {isLargeText && value && <View style={layout.wrap}>{value}</View>}
      </View>
      {!isLargeText && value}
      {trailing ?? (onPress && !value && <Icon source={ChevronRight} color="textMuted" />)}
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({ row: { gap: spacing.md, minHeight: 52, paddingVertical: spacing.sm } });
