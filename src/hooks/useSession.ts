import { createContext, useContext } from 'react';

import type { AppSession } from '../services/app/startApp';
import type { ServiceContext } from '../services/serviceContext';

interface SessionValue extends AppSession {
  /** Closes the database, drops all in-memory state and starts again. */
  restartApp: () => Promise<void>;
}

export const SessionContext = createContext<SessionValue | null>(null);

export function useSession(): SessionValue {
  const session = useContext(SessionContext);
  if (session === null) {
    throw new Error('useSession requires a SessionProvider ancestor');
  }
  return session;
}

export function useServiceContext(): ServiceContext {
  return useSession().context;
}
