import { createMatchKey } from '../textKeys';
import { addImportedSuffix, ASSET_FIELDS } from './assetFields';
import { createHeaderKey } from './headerKeys';

export interface CsvColumn {
  /** The position in a row's cells. */
  index: number;
  /** Not blank, and distinct within the file. */
  header: string;
  /** The key of the header as the file spells it. */
  headerKey: string;
  /** The header under which the column is kept when it is not mapped to a field. */
  extraHeader: string;
  /** The first value; null for a column without values. */
  sample: string | null;
}

const EXPORT_HEADERS = new Set<string>(ASSET_FIELDS.map(({ header }) => header));

/** Returns a function that numbers a name it has returned before: `Note`, `Note (2)`. */
function createNameAllocator(): (name: string) => string {
  const usedNames = new Set<string>();
  return (name) => {
    let distinctName = name;
    for (let suffixNumber = 2; usedNames.has(distinctName); suffixNumber++) {
      distinctName = `${name} (${suffixNumber})`;
    }
    usedNames.add(distinctName);
    return distinctName;
  };
}

/** Describes the columns at indexes. Generated names are exported, so they are not translated. */
export function createColumns(
  indexes: number[],
  headerCells: string[],
  samples: string[],
): CsvColumn[] {
  const allocateName = createNameAllocator();
  // The file's own headers are allocated first, so that a suffixed name never displaces one.
  const namedColumns = indexes.map((index) => ({
    index,
    header: allocateName(headerCells[index] || `Column ${index + 1}`),
  }));
  return namedColumns.map(({ index, header }) => {
    const isExportHeader = EXPORT_HEADERS.has(createMatchKey(header));
    return {
      index,
      header,
      headerKey: createHeaderKey(headerCells[index] ?? ''),
      extraHeader: isExportHeader ? allocateName(addImportedSuffix(header)) : header,
      sample: samples[index] || null,
    };
  });
}
