import type { RefObject } from 'react';
import type { View } from 'react-native';

/** The native navigation stack moves a screen reader's focus itself. */
export function useScreenFocus(_screenRef: RefObject<View | null>): void {}
