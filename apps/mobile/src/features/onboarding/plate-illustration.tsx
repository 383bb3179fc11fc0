import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { MarkerNumber } from '../meals/marker-number';

const MARKER_POSITIONS = [
  { left: 112, top: 22 },
  { left: 26, top: 84 },
  { left: 138, top: 140 },
];

export function PlateIllustration(): ReactNode {
  return (
    <View>
      <Svg width={200} height={200} viewBox="0 0 100 100">
        <Circle cx="50" cy="50" r="49" fill="#FFFFFF" />
        <Circle cx="50" cy="50" r="39" fill="#F2EFE4" />
        <Path d="M44 26c6-9 22-9 27 0 8 4 7 17-2 20-6 6-18 5-22-2-7-4-8-12-3-18Z" fill="#FFFFFF" />
        <Circle cx="58" cy="35" r="7" fill="#E3B04B" />
        <Path d="M22 50c-3-9 5-13 11-10 7-2 13 5 9 11l1 19c-7 3-14 3-21 1Z" fill="#C9932B" />
        <Path d="M25 51c-2-6 3-10 8-7 5-2 9 3 6 7l1 17c-5 2-10 2-15 0Z" fill="#F3CFA0" />
        <Ellipse cx="60" cy="66" rx="7" ry="12" fill="#4E9A6F" transform="rotate(35 60 66)" />
        <Ellipse cx="70" cy="66" rx="6" ry="11" fill="#8FC499" transform="rotate(-20 70 66)" />
        <Ellipse cx="58" cy="77" rx="10" ry="5" fill="#2F6B4F" />
      </Svg>
      {MARKER_POSITIONS.map((position, index) => (
        <View key={index} style={[styles.marker, position]}>
          <MarkerNumber number={index + 1} isSelected isOnPhoto />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ marker: { position: 'absolute' } });
