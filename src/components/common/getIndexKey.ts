/** A keyExtractor for stateless rows: new search results update them instead of mounting others. */
export function getIndexKey(_item: unknown, index: number): string {
  return String(index);
}
