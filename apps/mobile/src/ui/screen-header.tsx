import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { Text } from './text';
import { layout, MIN_TOUCH_SIZE } from './theme';
import { useDocumentTitle } from './use-document-title';

/** A screen opened by a link has no previous screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenHeaderProps {
  /** A component that passes an element also calls `useDocumentTitle`. */
  title: ReactNode;
  leading?: 'back' | 'close' | 'cancel';
  onLeadingPress?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = 'back',
  onLeadingPress = navigateBack,
  trailing,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  useDocumentTitle(typeof title === 'string' ? title : null);
  return (
    <View style={layout.row}>
      <IconButton
        icon={leading === 'back' ? ArrowLeft : X}
        label={t(`common.${leading}`)}
        onPress={onLeadingPress}
      />
      <View style={[layout.fill, layout.center]}>
        {typeof title === 'string' ? (
          <Text variant="title" headingLevel={1} align="center">
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

/** The large left-aligned title of a tab. */
export function TabHeader({ title, trailing }: { title: string; trailing?: ReactNode }): ReactNode {
  useDocumentTitle(title);
  return (
    <View style={layout.row}>
      <Text variant="display" headingLevel={1} style={layout.fill}>
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({ trailing: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE } });
