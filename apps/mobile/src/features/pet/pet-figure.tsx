import type { AccessoryId } from '@meal-logging/domain/pet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { PetAccessories } from './pet-accessories';
import { PetFace, type PetExpression } from './pet-face';

export interface PetFigureProps {
  size: number;
  expression?: PetExpression;
  accessories?: readonly AccessoryId[];
  isBlinking?: boolean;
}

export function PetFigure({
  size,
  expression = 'content',
  accessories = [],
  isBlinking = false,
}: PetFigureProps): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Ellipse cx="60" cy="112" rx="32" ry="4.5" fill="#1F2A24" opacity=".09" />
        {!accessories.includes('chefHat') && (
          <>
            <Path d="M60 34V20" stroke="#377D5B" strokeWidth="3.5" strokeLinecap="round" />
            <Path d="M60 23C58 11 47 6 38 9c1 11 11 17 22 14Z" fill="#56A578" />
            <Path d="M60 21C63 8 76 4 85 8c-2 12-14 17-25 13Z" fill="#377D5B" />
          </>
        )}
        <Ellipse cx="45" cy="107" rx="10" ry="6" fill="#7FB58A" />
        <Ellipse cx="75" cy="107" rx="10" ry="6" fill="#7FB58A" />
        <Ellipse
          cx="19"
          cy="80"
          rx="6"
          ry="10"
          fill="#8FC499"
          transform={expression === 'laughing' ? 'translate(-2 -16) rotate(-35 19 80)' : 'rotate(20 19 80)'}
        />
        <Ellipse cx="103" cy="64" rx="6" ry="11" fill="#8FC499" transform="rotate(35 103 64)" />
        <Path d="M60 31c25 0 41 21 41 44 0 21-17 32-41 32S19 96 19 75c0-23 16-44 41-44Z" fill="#A9D6AE" />
        <Ellipse cx="60" cy="92" rx="22" ry="13" fill="#DDF0D9" />
        <PetFace expression={expression} isBlinking={isBlinking} />
        <PetAccessories ids={accessories} />
      </Svg>
    </View>
  );
}
