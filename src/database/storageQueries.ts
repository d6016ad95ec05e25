import type { Reader } from './database';

export async function getDatabaseByteCount(reader: Reader): Promise<number> {
  const [row] = await reader.getAll<{ byteCount: number }>(
    'SELECT page_count * page_size AS byteCount FROM pragma_page_count(), pragma_page_size()',
  );
  return row?.byteCount ?? 0;
}
