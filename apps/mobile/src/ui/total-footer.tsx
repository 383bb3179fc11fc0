import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../i18n/use-formatter';
import { Button, type ButtonProps } from './button';
import { Text } from './text';
import { layout } from './theme';

interface TotalFooterProps {
  /** NaN hides the total. */
  kcal: number;
  action: ButtonProps;
  children: ReactNode;
}

/** A kcal total with a detail line, beside the screen's primary action. */
export function TotalFooter({ kcal, action, children }: TotalFooterProps): ReactNode {
  const { formatKcal } = useFormatter();
  return (
    <View style={layout.row}>
      {!Number.isNaN(kcal) && (
        <View style={styles.total}>
          <Text variant="title" color="primary" testID="total-kcal">
            {formatKcal(kcal)}
          </Text>
          {children}
        </View>
      )}
      <Button {...action} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, flexShrink: 1 },
  action: { flexGrow: 1, minWidth: 112 },
});
