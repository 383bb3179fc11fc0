import type { ComponentProps, ReactNode } from 'react';
import { Screen } from './screen';
import { EmptyState } from './status-views';

/** A screen that holds only a message and its action. */
export function MessageScreen(props: Omit<ComponentProps<typeof EmptyState>, 'headingLevel'>): ReactNode {
  return (
    <Screen>
      <EmptyState {...props} headingLevel={1} />
    </Screen>
  );
}
