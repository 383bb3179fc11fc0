import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './button';
import { Text } from './text';
import { layout, maxTextScale } from './theme';

interface PeriodStepperProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  hasNext: boolean;
  onStep: (step: -1 | 1) => void;
}

export function PeriodStepper({
  title,
  previousLabel,
  nextLabel,
  hasNext,
  onStep,
}: PeriodStepperProps): ReactNode {
  return (
    <View style={layout.row}>
      <IconButton variant="muted" icon={ChevronLeft} label={previousLabel} onPress={() => onStep(-1)} />
      <Text variant="label" align="center" maxScale={maxTextScale.bar} aria-live="polite" style={layout.fill}>
        {title}
      </Text>
      <IconButton
        variant="muted"
        icon={ChevronRight}
        label={nextLabel}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
