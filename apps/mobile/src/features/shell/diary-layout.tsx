import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { BillingProvider } from '../billing/billing-provider';
import { usePendingPhotoRecovery } from '../drafts/use-pending-photo-recovery';
import { useFoodIndexPreload } from '../food-search/use-food-index';
import { PetProvider } from '../pet/pet-provider';
import { useNotifications } from '../reminders/use-notifications';
import { useStackOptions } from './use-stack-options';

/** A component of its own, so that the state of these hooks does not render the navigator. */
function BackgroundTasks(): null {
  usePendingPhotoRecovery();
  useNotifications();
  useFoodIndexPreload();
  return null;
}

/** The screens and background work of an account that has goals. */
export function DiaryLayout(): ReactNode {
  return (
    <BillingProvider>
      <PetProvider>
        <Stack screenOptions={useStackOptions()}>
          <Stack.Screen name="(tabs)" />
        </Stack>
        <BackgroundTasks />
      </PetProvider>
    </BillingProvider>
  );
}
