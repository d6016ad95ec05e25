import { useCallback, useEffect, useState } from 'react';

import type { DeviceAdapters } from '../device/adapters';
import { type AppSession, startApp, type StartupResult } from '../services/app/startApp';
import { resetAllStores } from '../store/createResettableStore';

/**
 * result is null while the app starts or restarts. React may batch that null away, so use
 * restartCount as the key of everything that belongs to one session.
 */
export function useAppStartup(adapters: DeviceAdapters) {
  const [result, setResult] = useState<StartupResult | null>(null);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    void startApp(adapters).then(setResult);
  }, [adapters]);

  const restartApp = useCallback(
    async (previousSession?: AppSession) => {
      setResult(null);
      const nextResult = await startApp(adapters, previousSession);
      resetAllStores();
      setRestartCount((count) => count + 1);
      setResult(nextResult);
    },
    [adapters],
  );

  return { result, restartCount, restartApp };
}
