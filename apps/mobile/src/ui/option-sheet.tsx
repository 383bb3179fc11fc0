import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Card } from './card';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import { Touchable } from './touchable';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly { value: Value; title: string; subtitle?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A list of choices that closes when one is made. */
export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  function selectOption(value: Value): void {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Card isList role="radiogroup" aria-label={title}>
        {options.map(({ value, ...rowProps }, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => selectOption(value)}
          >
            <ListRow
              {...rowProps}
              trailing={value === selectedValue && <Icon source={Check} color="primary" />}
            />
          </Touchable>
        ))}
      </Card>
    </Sheet>
  );
}
