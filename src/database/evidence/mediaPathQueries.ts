import type { Reader } from '../database';
import { JSON_LIST } from '../sqlFragments';

/** Returns those of relativePaths that no evidence or draft refers to. */
export async function listUnreferencedPaths(
  reader: Reader,
  relativePaths: string[],
): Promise<string[]> {
  const rows = await reader.getAll<{ value: string }>(
    `SELECT value FROM ${JSON_LIST}
    EXCEPT SELECT filePath FROM evidence EXCEPT SELECT thumbPath FROM evidence
    EXCEPT SELECT filePath FROM evidenceDrafts EXCEPT SELECT thumbPath FROM evidenceDrafts`,
    [JSON.stringify(relativePaths)],
  );
  return rows.map((row) => row.value);
}
