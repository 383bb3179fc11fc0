import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

export function PetFigure({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Ellipse cx="60" cy="112" rx="32" ry="4.5" fill="#1F2A24" opacity=".09" />
        <Path d="M60 34V20" stroke="#2F6B4F" strokeWidth="3.5" strokeLinecap="round" />
        <Path d="M60 23C58 11 47 6 38 9c1 11 11 17 22 14Z" fill="#4E9A6F" />
        <Path d="M60 21C63 8 76 4 85 8c-2 12-14 17-25 13Z" fill="#2F6B4F" />
        <Ellipse cx="45" cy="107" rx="10" ry="6" fill="#7FB58A" />
        <Ellipse cx="75" cy="107" rx="10" ry="6" fill="#7FB58A" />
        <Ellipse cx="19" cy="80" rx="6" ry="10" fill="#8FC499" transform="rotate(20 19 80)" />
        <Ellipse cx="103" cy="64" rx="6" ry="11" fill="#8FC499" transform="rotate(35 103 64)" />
        <Path d="M60 31c25 0 41 21 41 44 0 21-17 32-41 32S19 96 19 75c0-23 16-44 41-44Z" fill="#A9D6AE" />
        <Ellipse cx="60" cy="92" rx="22" ry="13" fill="#DDF0D9" />
        <Circle cx="45" cy="64" r="5" fill="#1F2A24" />
        <Circle cx="75" cy="64" r="5" fill="#1F2A24" />
        <Circle cx="46.8" cy="62.2" r="1.7" fill="#fff" />
        <Circle cx="76.8" cy="62.2" r="1.7" fill="#fff" />
        <Ellipse cx="35" cy="73" rx="6" ry="4" fill="#F3CFA0" />
        <Ellipse cx="85" cy="73" rx="6" ry="4" fill="#F3CFA0" />
        <Path d="M54 71q6 7 12 0" stroke="#1F2A24" strokeWidth="2.6" fill="none" strokeLinecap="round" />
      </Svg>
    </View>
  );
}
