import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import type { Reader, Transaction } from '../database';

export async function getSettings(reader: Reader): Promise<Settings> {
  const rows = await reader.getAll<{ name: string; jsonValue: string }>('SELECT * FROM settings');
  const storedEntries = rows.map((row): [string, unknown] => [row.name, JSON.parse(row.jsonValue)]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(storedEntries) };
}

export async function updateSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await transaction.run('INSERT OR REPLACE INTO settings (name, jsonValue) VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
}
