import { IMPORT_FIELDS } from '../../domain/csv/assetFields';
import { writeCsv } from '../../domain/csv/writeCsv';
import type { ExportDelimiter } from '../../domain/settings';
import { writeCsvFile } from '../export/writeCsvFile';
import type { ServiceContext } from '../serviceContext';

const TEMPLATE_HEADERS = IMPORT_FIELDS.filter(({ field }) => field !== 'status').map(
  ({ header }) => header,
);

/** The template has no example row, since a forgotten one would be imported as an asset. */
export async function shareImportTemplate(
  context: Pick<ServiceContext, 'documents' | 'files'>,
  delimiter: ExportDelimiter,
): Promise<void> {
  const text = writeCsv([TEMPLATE_HEADERS], delimiter);
  await context.documents.shareFile(
    await writeCsvFile(context, { fileName: 'assets_template.csv', text }),
  );
}
