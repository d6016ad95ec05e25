import { updateSettings } from '../../database/settings/settingsRepository';
import type { DatabaseContext } from '../serviceContext';

/** Call it only when a backup is known to be stored outside the app, whose cache is temporary. */
export function markBackupStored({ database, getNow }: DatabaseContext): Promise<void> {
  return database.write((transaction) =>
    updateSettings(transaction, { lastBackupAt: getNow().toISOString() }),
  );
}
