import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ source: Source, color = 'text', size = 20 }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Source color={useColors()[color]} size={size} />
    </View>
  );
});
