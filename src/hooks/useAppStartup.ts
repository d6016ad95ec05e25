import { useCallback, useEffect, useState } from 'react';

import type { DeviceAdapters } from '../device/adapters';
import { type AppSession, startApp, type StartupResult } from '../services/app/startApp';
import { resetAllStores } from '../store/createResettableStore';

/** result is null while the app starts or restarts. */
export function useAppStartup(adapters: DeviceAdapters) {
  const [result, setResult] = useState<StartupResult | null>(null);

  useEffect(() => {
    void startApp(adapters).then(setResult);
  }, [adapters]);

  const restartApp = useCallback(
    async (previousSession?: AppSession) => {
      setResult(null);
      const nextResult = await startApp(adapters, previousSession);
      resetAllStores();
      setResult(nextResult);
    },
    [adapters],
  );

  return { result, restartApp };
}
