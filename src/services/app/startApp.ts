import { NewerSchemaError, openDatabase } from '../../database/openDatabase';
import { getSettings } from '../../database/settings/settingsRepository';
import type { DeviceAdapters } from '../../device/adapters';
import type { Settings } from '../../domain/settings';
import type { ServiceContext } from '../serviceContext';
import { finishPendingErase } from './eraseAllData';

export interface AppSession {
  context: ServiceContext;
  initialSettings: Settings;
  startedAt: Date;
  isNewDatabase: boolean;
}

type StartupFailure = 'openFailed' | 'newerSchema' | 'eraseFailed';

export type StartupResult =
  | { state: 'ready'; session: AppSession }
  | { state: 'failed'; failure: StartupFailure; error: unknown };

async function openSession(adapters: DeviceAdapters): Promise<AppSession> {
  const startedAt = adapters.getNow();
  const { database, isNew } = await openDatabase(adapters.sqlite);
  try {
    const initialSettings = await database.read(getSettings);
    return { context: { ...adapters, database }, initialSettings, startedAt, isNewDatabase: isNew };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Closes previousSession, finishes a pending erase and opens the database. It never rejects. */
export async function startApp(
  adapters: DeviceAdapters,
  previousSession?: AppSession,
): Promise<StartupResult> {
  try {
    await previousSession?.context.database.close();
    await finishPendingErase(adapters);
  } catch (error) {
    return { state: 'failed', failure: 'eraseFailed', error };
  }

  try {
    return { state: 'ready', session: await openSession(adapters) };
  } catch (error) {
    const failure = error instanceof NewerSchemaError ? 'newerSchema' : 'openFailed';
    return { state: 'failed', failure, error };
  }
}
