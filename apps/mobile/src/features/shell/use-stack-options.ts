import type { NativeStackNavigationOptions } from 'expo-router';
import { useColors } from '../../ui/theme';

export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, contentStyle: { backgroundColor: useColors().background } };
}
