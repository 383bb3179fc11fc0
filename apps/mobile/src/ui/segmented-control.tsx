import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Field, type FieldProps } from './field';
import { Text } from './text';
import { createThemedStyles, layout, radius, spacing } from './theme';
import { Touchable } from './touchable';

export interface SegmentedControlProps<Option> extends FieldProps {
  options: readonly Option[];
  getOptionLabel: (option: Option) => string;
  value: Option | undefined;
  onChange: (option: Option) => void;
  /** Tabs switch the content below them; the default is a radio group. */
  isTabList?: boolean;
}

export function SegmentedControl<Option extends string | number>({
  options,
  getOptionLabel,
  value,
  onChange,
  isTabList,
  ...fieldProps
}: SegmentedControlProps<Option>): ReactNode {
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={fieldProps.label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option === value;
          return (
            <Touchable
              key={option}
              {...(isTabList
                ? { role: 'tab', 'aria-selected': isSelected }
                : { role: 'radio', 'aria-checked': isSelected })}
              onPress={() => onChange(option)}
              style={[layout.center, styles.segment, isSelected && styles.selected]}
            >
              <Text variant="captionBold" color={isSelected ? 'primary' : 'textMuted'} align="center">
                {getOptionLabel(option)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.field,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    minHeight: 48,
    paddingHorizontal: spacing.xs,
    borderWidth: 3,
    borderColor: colors.track,
    borderRadius: radius.field,
  },
  selected: { backgroundColor: colors.trackThumb },
}));
