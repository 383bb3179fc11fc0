import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

const FACE_COLOR = '#1F2A24';
const STROKE = { stroke: FACE_COLOR, strokeWidth: 2.6, strokeLinecap: 'round', fill: 'none' } as const;

/** Centered on the origin. */
const EYES = {
  open: (
    <>
      <Circle r="5" fill={FACE_COLOR} />
      <Circle cx="1.8" cy="-1.8" r="1.7" fill="#FFFFFF" />
    </>
  ),
  wide: (
    <>
      <Circle r="5.8" fill={FACE_COLOR} />
      <Circle cx="1.9" cy="-2.1" r="2.1" fill="#FFFFFF" />
      <Circle cx="-2" cy="2.2" r="1" fill="#FFFFFF" />
    </>
  ),
  smiling: <Path d="M-5 2q5-8 10 0" {...STROKE} />,
  closed: <Path d="M-5 0q5 4.5 10 0" {...STROKE} />,
};

const MOUTHS = {
  smile: <Path d="M54 71q6 7 12 0" {...STROKE} />,
  small: <Path d="M57 72.5q3 3 6 0" {...STROKE} />,
  round: <Ellipse cx="60" cy="73.5" rx="2.8" ry="3.2" fill={FACE_COLOR} />,
  open: (
    <>
      <Path d="M54 69.5h12q1.2 0 1 1.4c-1.3 10-12.7 10-14 0q-.2-1.4 1-1.4Z" fill={FACE_COLOR} />
      <Ellipse cx="60" cy="75.6" rx="3.2" ry="1.8" fill="#F3CFA0" />
    </>
  ),
};

const EXPRESSIONS = {
  content: { leftEye: EYES.open, rightEye: EYES.open, mouth: MOUTHS.smile, canBlink: true },
  curious: { leftEye: EYES.wide, rightEye: EYES.wide, mouth: MOUTHS.round, canBlink: true },
  excited: { leftEye: EYES.wide, rightEye: EYES.wide, mouth: MOUTHS.open, canBlink: true },
  laughing: { leftEye: EYES.smiling, rightEye: EYES.smiling, mouth: MOUTHS.open, canBlink: false },
  winking: { leftEye: EYES.open, rightEye: EYES.smiling, mouth: MOUTHS.smile, canBlink: false },
  sleepy: { leftEye: EYES.closed, rightEye: EYES.closed, mouth: MOUTHS.small, canBlink: false },
};

export type PetExpression = keyof typeof EXPRESSIONS;

export function PetFace({
  expression,
  isBlinking,
}: {
  expression: PetExpression;
  isBlinking: boolean;
}): ReactNode {
  const { leftEye, rightEye, mouth, canBlink } = EXPRESSIONS[expression];
  const areEyesClosed = isBlinking && canBlink;
  return (
    <>
      <Ellipse cx="35" cy="73" rx="6" ry="4" fill="#F3CFA0" />
      <Ellipse cx="85" cy="73" rx="6" ry="4" fill="#F3CFA0" />
      <G transform="translate(45 64)">{areEyesClosed ? EYES.closed : leftEye}</G>
      <G transform="translate(75 64)">{areEyesClosed ? EYES.closed : rightEye}</G>
      {mouth}
      {expression === 'sleepy' && (
        <Path
          d="M17 33h6l-6 7h6M6 18h8l-8 9h8"
          {...STROKE}
          stroke="#4E9A6F"
          strokeWidth={2}
          strokeLinejoin="round"
        />
      )}
    </>
  );
}
