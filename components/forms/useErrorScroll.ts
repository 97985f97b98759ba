import { useEffect, useState } from 'react';

import { scrollToFirstError } from '@/ui/Field/ErrorScrollArea';

/**
 * Returns a function that scrolls to the first error once the errors just set have rendered. Call it
 * after `handleSubmit` resolves: its `onInvalid` callback runs before the form publishes its errors.
 */
export function useErrorScroll(): () => void {
  const [requestCount, setRequestCount] = useState(0);
  useEffect(() => {
    if (requestCount > 0) scrollToFirstError();
  }, [requestCount]);
  return () => setRequestCount((count) => count + 1);
}
