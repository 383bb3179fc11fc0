import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { usePendingPhotoRecovery } from '../drafts/use-pending-photo-recovery';
import { useStackOptions } from './use-stack-options';

/** The screens and background work of an account that has goals. */
export function DiaryLayout(): ReactNode {
  usePendingPhotoRecovery();
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
