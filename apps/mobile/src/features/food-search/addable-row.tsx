import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { IconButton } from '../../ui/button';
import { Icon, type IconSource } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { createThemedStyles, layout, MIN_TOUCH_SIZE, radius, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface AddableRowProps {
  title: string;
  detail: string;
  /** Null disables the row. */
  kcal: number | null;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  secondaryAction?: { icon: IconSource; label: string; onPress: () => void };
  onPress: () => void;
}

/** A food or meal that one tap adds. */
export function AddableRow({
  title,
  detail,
  kcal,
  isChecked,
  secondaryAction,
  onPress,
}: AddableRowProps): ReactNode {
  const { formatKcal } = useFormatter();
  const styles = useStyles();
  const kcalText = kcal !== null && (
    <Text variant="captionBold" color="primary">
      {formatKcal(kcal)}
    </Text>
  );
  return (
    <View style={styles.row}>
      <Touchable
        role={isChecked === undefined ? 'button' : 'checkbox'}
        aria-checked={isChecked}
        disabled={kcal === null}
        onPress={onPress}
      >
        <ListRow
          title={title}
          subtitle={
            kcalText ? (
              <>
                {detail} · {kcalText}
              </>
            ) : (
              detail
            )
          }
          trailing={
            <View
              style={[
                layout.center,
                styles.circle,
                isChecked && styles.checked,
                secondaryAction && styles.indented,
              ]}
            >
              <Icon source={isChecked ? Check : Plus} color={isChecked ? 'onPrimary' : 'primary'} />
            </View>
          }
        />
      </Touchable>
      {/* Drawn over the row, because a control must not contain another. */}
      {secondaryAction && <IconButton {...secondaryAction} variant="muted" style={styles.secondaryAction} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { justifyContent: 'center' },
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  checked: { backgroundColor: colors.primary },
  indented: { marginLeft: MIN_TOUCH_SIZE },
  secondaryAction: { position: 'absolute', right: MIN_TOUCH_SIZE + spacing.xs },
}));
