import type { ReactElement } from 'react';

import type { Query } from '@/api';
import { DetailSkeleton } from '@/ui/Skeleton';

import { QueryFallback } from './QueryView';
import { StackScrollScreen } from './StackScreen';
import { UnavailableScreen } from './UnavailableScreen';

interface QueryScreenProps<Data> {
  query: Query<Data>;
  skeleton?: ReactElement;
  modal?: boolean;
  unavailableTitle?: string;
  unavailableMessage?: string;
  /** Follows the explanation of the unavailable state. */
  unavailableContent?: ReactElement;
  /** Returns the whole screen, including its frame. */
  children(data: Data): ReactElement;
}

/** Renders a full screen for every state of `query`. */
export function QueryScreen<Data>({
  query,
  skeleton = <DetailSkeleton />,
  modal,
  unavailableTitle,
  unavailableMessage,
  unavailableContent,
  children,
}: QueryScreenProps<Data>): ReactElement {
  if (query.data !== undefined) return children(query.data);
  if (query.error?.isUnavailable) {
    return (
      <UnavailableScreen modal={modal} title={unavailableTitle} message={unavailableMessage}>
        {unavailableContent}
      </UnavailableScreen>
    );
  }
  return (
    <StackScrollScreen modal={modal}>
      <QueryFallback query={query} skeleton={skeleton} />
    </StackScrollScreen>
  );
}
