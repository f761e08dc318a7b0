import type { ComponentProps, ReactElement } from 'react';
import type { Screen } from '@/components/ui';

/** What each tab of Assign creators is given. Each draws the screen itself, so that its list is the one scroll view. */
export interface AssignTabProps {
  frame: Pick<ComponentProps<typeof Screen>, 'title' | 'back' | 'narrow'>;
  tabs: ReactElement;
}
