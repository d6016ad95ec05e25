import { useEffect } from 'react';

import { useServiceContext } from './useSession';

/** Suspends the automatic screen lock while mounted: locking stops a recording or a long task. */
export function useKeepScreenOn(): void {
  const { keepScreenOn } = useServiceContext();
  useEffect(() => keepScreenOn(), [keepScreenOn]);
}
