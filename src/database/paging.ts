export interface PageRange {
  offset: number;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  /** The number of items on all pages; 0 when the requested range contains no item. */
  totalCount: number;
}

/** The rows of a paged statement, each of which carries the total count. */
export type PageRow<Item> = Item & { totalCount: number };

export function createPage<Item>(rows: PageRow<Item>[]): Page<Item> {
  return {
    items: rows.map(({ totalCount, ...item }) => item as Item),
    totalCount: rows[0]?.totalCount ?? 0,
  };
}
