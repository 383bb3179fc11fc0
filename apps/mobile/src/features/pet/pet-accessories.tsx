import type { AccessoryId } from '@meal-logging/domain/pet';
import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

const STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const PETAL_ANGLES = [0, 60, 120, 180, 240, 300];

function Daisy({ transform, color }: { transform: string; color: string }): ReactNode {
  return (
    <G transform={transform}>
      {PETAL_ANGLES.map((angle) => (
        <Ellipse key={angle} cy="-4.4" rx="2.7" ry="3.6" fill={color} transform={`rotate(${angle})`} />
      ))}
      <Circle r="2.8" fill="#E3B04B" />
    </G>
  );
}

/** In painting order, on the 120 x 120 canvas of PetFigure. */
const DRAWINGS: Record<AccessoryId, ReactNode> = {
  apron: (
    <>
      <Path d="M45 80.5q-14 0-25-3M75 80.5q14 0 25-3" {...STROKE} stroke="#3A7CA5" strokeWidth="2.2" />
      <Path d="M44 79h32q3 9 15 10.5l-2 13c-15 8-43 8-58 0l-2-13Q41 88 44 79Z" fill="#5B9BC4" />
      <Path d="M23.5 89.5q36.5 6 73 0" {...STROKE} stroke="#3A7CA5" strokeWidth="2.8" />
      <Path d="M52 96.5h16v2q0 6-8 6t-8-6Z" fill="#DCECF6" />
      <Circle cx="47.5" cy="82.5" r="1.6" fill="#F3D88E" />
      <Circle cx="72.5" cy="82.5" r="1.6" fill="#F3D88E" />
    </>
  ),
  scarf: (
    <>
      <Path
        d="M19.5 80q40.5 14 81 0l-2 9q-38.5 14-77 0Z"
        fill="#E3B04B"
        stroke="#E3B04B"
        strokeLinejoin="round"
      />
      <Path d="M76 91l10-2 3 17-10 2Z" fill="#C9932B" />
      <Path d="M77.9 101.5l10-2M78.5 105l10-2" stroke="#F8EBCF" strokeWidth="1.4" />
    </>
  ),
  bowTie: (
    <>
      <Path d="M60 86 47 79.5q-3-1-3 2v9q0 3 3 2ZM60 86l13-6.5q3-1 3 2v9q0 3-3 2Z" fill="#8668B3" />
      <Path
        d="M48 83.5h.1M49 89h.1M53 86h.1M72 83.5h.1M71 89h.1M67 86h.1"
        {...STROKE}
        stroke="#E9DFF7"
        strokeWidth="1.9"
      />
      <Rect x="56.5" y="82" width="7" height="8" rx="2.6" fill="#6A4F96" />
    </>
  ),
  glasses: (
    <G stroke="#7A5230" strokeWidth="2.4">
      <Circle cx="44.5" cy="63" r="10" fill="#FFFFFF" fillOpacity=".18" />
      <Circle cx="75.5" cy="63" r="10" fill="#FFFFFF" fillOpacity=".18" />
      <Path d="M54.5 61.5q5.5-4 11 0M34.5 61.5 22.5 58.5M85.5 61.5l12-3" {...STROKE} />
    </G>
  ),
  sunHat: (
    <G transform="rotate(-5 60 40)">
      <Ellipse cx="60" cy="43" rx="43" ry="8.5" fill="#D3A446" />
      <Ellipse cx="60" cy="41.5" rx="43" ry="8" fill="#EBC66F" />
      <Path d="M38 41c0-12 8-16 22-16s22 4 22 16q-22 7-44 0Z" fill="#F3D88E" />
      <Path d="M38.8 35q21.2 6.5 42.4 0l.8 6q-22 7-44 0Z" fill="#3A7CA5" />
      <Daisy transform="translate(76 39) scale(.7)" color="#FFFFFF" />
    </G>
  ),
  chefHat: (
    <G transform="rotate(-6 60 40)" stroke="#CFCDC2" strokeWidth="1.2" strokeLinejoin="round">
      <Path d="M42 35v-7c-15-3-11-23 4-19 4-10 24-10 28 0 15-4 19 16 4 19v7Z" fill="#FFFFFF" />
      <Path d="M51 28q-1-4-2.5-7M60 27v-8M69 28q1-4 2.5-7" {...STROKE} />
      <Path d="M40.5 33q19.5-4 39 0l1 10q-20.5-4-41 0Z" fill="#F7F5EE" />
      <Path d="M56 38.5c0-4 4-6 8.5-5.5-.5 4-4 6.5-8.5 5.5Z" fill="#4E9A6F" stroke="none" />
    </G>
  ),
  daisies: (
    <>
      <Path d="M29 48q31-16 62 0" {...STROKE} stroke="#4E9A6F" strokeWidth="3" />
      <Daisy transform="translate(30 47) scale(.8)" color="#F3D88E" />
      <Daisy transform="translate(90 47) scale(.8)" color="#F3D88E" />
      <Daisy transform="translate(44 41.5) rotate(30) scale(.9)" color="#B49BDD" />
      <Daisy transform="translate(76 41.5) rotate(30) scale(.9)" color="#B49BDD" />
      <Daisy transform="translate(60 40) scale(1.1)" color="#FFFFFF" />
    </>
  ),
  spoon: (
    <>
      <G transform="rotate(9 107 58)">
        <Rect x="105" y="36" width="4" height="36" rx="2" fill="#B9824A" />
        <Ellipse cx="107" cy="31" rx="7" ry="9.5" fill="#C9935A" />
        <Ellipse cx="107" cy="30.5" rx="4.3" ry="6.5" fill="#E0B583" />
      </G>
      <Circle cx="106.5" cy="58.5" r="5" fill="#8FC499" />
    </>
  ),
};

export function PetAccessories({ ids }: { ids: readonly string[] }): ReactNode {
  return Object.entries(DRAWINGS).map(([id, drawing]) => ids.includes(id) && <G key={id}>{drawing}</G>);
}
