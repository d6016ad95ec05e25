import { useQuery } from '@tanstack/react-query';

import { getSettings, updateSettings } from '../database/settings/settingsRepository';
import type { Settings } from '../domain/settings';
import type { DatabaseContext } from '../services/serviceContext';
import { useSession } from './useSession';
import { useWriteAction } from './useWriteAction';

export function useSettings(): Settings {
  const { context, initialSettings } = useSession();
  return useQuery({
    queryKey: ['settings'],
    queryFn: () => context.database.read(getSettings),
    initialData: initialSettings,
  }).data;
}

function saveSettings({ database }: DatabaseContext, changes: Partial<Settings>) {
  return database.write((transaction) => updateSettings(transaction, changes));
}

export function useSaveSettings() {
  return useWriteAction(saveSettings);
}
