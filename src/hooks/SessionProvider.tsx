import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useState } from 'react';

import { removeUnusedFiles } from '../services/app/removeUnusedFiles';
import type { AppSession } from '../services/app/startApp';
import { SessionContext } from './useSession';

interface SessionProviderProps {
  session: AppSession;
  onRestart: (session: AppSession) => Promise<void>;
  children: ReactNode;
}

// The default, a timeout, delays the result of every query by up to a frame.
notifyManager.setScheduler(queueMicrotask);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Only a write makes data stale. A closed screen keeps none, so no form opens on old values.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
}

export function SessionProvider({ session, onRestart, children }: SessionProviderProps) {
  const [queryClient] = useState(createQueryClient);
  const value = useMemo(
    () => ({ ...session, restartApp: () => onRestart(session) }),
    [session, onRestart],
  );

  useEffect(() => {
    // The next launch repeats the clean-up, so a failure needs no action from the user.
    removeUnusedFiles(session).catch((error: unknown) => {
      console.warn('removeUnusedFiles failed', error);
    });
  }, [session]);

  return (
    <SessionContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
