import type { Reader } from '../database';

const ROWS_PER_PAGE = 1000;

/**
 * Selects resultColumns for every asset of the building, sorted naturally by code. Each page is a
 * separate native call, so that converting the rows never blocks the JavaScript thread for long.
 */
export async function selectAssetsInPages<Row, Item>(
  reader: Reader,
  buildingId: string,
  resultColumns: readonly string[],
  parseRow: (row: Row) => Item,
): Promise<Item[]> {
  const sql = `SELECT ${resultColumns.join(', ')} FROM assets
    WHERE buildingId = ? ORDER BY sortKey LIMIT ? OFFSET ?`;
  const items: Item[] = [];
  let rows: Row[];
  do {
    rows = await reader.getAll<Row>(sql, [buildingId, ROWS_PER_PAGE, items.length]);
    items.push(...rows.map(parseRow));
  } while (rows.length === ROWS_PER_PAGE);
  return items;
}
