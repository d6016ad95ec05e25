import type { ExportDelimiter } from '../settings';
import { scaleSteps, type Steps, visitInSteps } from '../steps';
import { addImportedSuffix, ASSET_FIELDS, EXPORT_FIELDS, type ExportedAsset } from './assetFields';
import { formatCsvLine, writeCsv } from './writeCsv';

interface AssetsCsvInput {
  assets: ExportedAsset[];
  /** The headers of the imported files, oldest first. The extra columns follow their order. */
  importedHeaders: string[];
  delimiter: ExportDelimiter;
}

/** An asset stores no blank extras, so the assets alone do not determine the column order. */
function sortExtraHeaders(extraHeaders: Set<string>, importedHeaders: string[]): string[] {
  const knownHeaders = importedHeaders
    .flatMap((header) => [header, addImportedSuffix(header)])
    .filter((header) => extraHeaders.has(header));
  return [...new Set([...knownHeaders, ...extraHeaders])];
}

export function* writeAssetsCsv({
  assets,
  importedHeaders,
  delimiter,
}: AssetsCsvInput): Steps<string> {
  const usedHeaders = new Set<string>();
  const collectHeaders = (asset: ExportedAsset) =>
    asset.extra.forEach((column) => usedHeaders.add(column[0]));
  yield* scaleSteps(visitInSteps(assets, collectHeaders), 0, 0.1);

  const extraHeaders = sortExtraHeaders(usedHeaders, importedHeaders);
  const fields = assets.some((asset) => asset.floor !== null) ? ASSET_FIELDS : EXPORT_FIELDS;
  const lines = [writeCsv([[...fields.map(({ header }) => header), ...extraHeaders]], delimiter)];

  const appendLine = (asset: ExportedAsset) => {
    const extraValues = new Map(asset.extra);
    const fieldCells = fields.map(({ field }) => asset[field]);
    const extraCells = extraHeaders.map((header) => extraValues.get(header) ?? null);
    lines.push(formatCsvLine(fieldCells.concat(extraCells), delimiter));
  };
  yield* scaleSteps(visitInSteps(assets, appendLine), 0.1, 1);
  return lines.join('');
}
