import { useRef, type KeyboardEvent, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from './theme';

const ARROW_KEY_DIRECTIONS: Partial<Record<string, Direction>> = {
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowLeft: 'left',
  ArrowRight: 'right',
};

export type Direction = 'up' | 'down' | 'left' | 'right';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  onArrowKey?: (direction: Direction) => void;
  style?: StyleProp<ViewStyle>;
}

/** Does nothing unless `option` is in a radio group or a tab list. */
function focusAdjacentOption(option: Element, direction: Direction): void {
  const group = option.closest('[role=radiogroup], [role=tablist]');
  const options = Array.from(group?.querySelectorAll<HTMLElement>('[tabindex="0"]') ?? []);
  const step = direction === 'down' || direction === 'right' ? 1 : -1;
  options.at((options.findIndex((element) => element === option) + step) % options.length)?.focus();
}

/** The base of every control: a thumb-sized target that shows its pressed and disabled states. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  onArrowKey,
  ...props
}: TouchableProps): ReactNode {
  const lastClickCount = useRef(0);

  /** A browser changes screens at once, so the second tap of a double tap can land on another control. */
  function handlePress(event?: GestureResponderEvent): void {
    const clickCount = (event?.nativeEvent as { detail?: number } | undefined)?.detail ?? 0;
    if (clickCount > 1 && lastClickCount.current !== clickCount - 1) return;
    lastClickCount.current = clickCount;
    onPress();
  }

  function handleKeyDown(event: KeyboardEvent): void {
    // react-native-web handles the space key only for the `button` role.
    if (role === 'button' || props.disabled || event.altKey || event.metaKey) return;
    const direction = role === 'radio' || role === 'tab' ? ARROW_KEY_DIRECTIONS[event.key] : undefined;
    if (event.key !== ' ' && !direction) return;
    event.preventDefault();
    if (!direction) onPress();
    else if (onArrowKey) onArrowKey(direction);
    else focusAdjacentOption(event.currentTarget, direction);
  }

  return (
    <Pressable
      role={role}
      {...(Platform.OS === 'web' && { onKeyDown: handleKeyDown })}
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, borderRadius: spacing.sm, outlineOffset: 2 },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
