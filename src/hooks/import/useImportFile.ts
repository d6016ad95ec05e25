import { useTranslation } from 'react-i18next';

import { DEFAULT_ENCODING } from '../../domain/csv/decodeText';
import type { FormatChoice } from '../../domain/csv/readCsv';
import { type ImportFile, pickImportFile } from '../../services/import/pickImportFile';
import { readImportFile } from '../../services/import/readImportFile';
import { shareImportTemplate } from '../../services/import/shareImportTemplate';
import { updateImportOptions, useImportWizardStore } from '../../store/useImportWizardStore';
import { showSnackbar } from '../../store/useSnackbarStore';
import { useServiceContext } from '../useSession';
import { useSettings } from '../useSettings';
import { runImportTask } from './runImportTask';

/** The actions of the file step. They show their own errors and never reject. */
export function useImportFile() {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { delimiter } = useSettings();

  const showReadError = () => showSnackbar({ text: t('import.file.readFailed'), isError: true });

  async function readFile(getFile: () => Promise<ImportFile | null>, format: FormatChoice) {
    await runImportTask(
      { kind: 'reading', fraction: null },
      async (onProgress) => {
        const file = await getFile();
        return file && { file, ...(await readImportFile(context, { file, format, onProgress })) };
      },
      (result) => {
        if (result !== null) {
          const { mapping, ...source } = result;
          useImportWizardStore.setState({ source: { ...source, format } });
          updateImportOptions({ mapping, dateOrder: null, building: null });
        }
      },
    );
  }

  return {
    pickFile: () =>
      readFile(() => pickImportFile(context), { encoding: DEFAULT_ENCODING }).catch(showReadError),
    changeFormat: (file: ImportFile, format: FormatChoice) =>
      readFile(() => Promise.resolve(file), format).catch(showReadError),
    shareTemplate: () =>
      shareImportTemplate(context, delimiter).catch(() =>
        showSnackbar({ text: t('import.start.shareFailed'), isError: true }),
      ),
  };
}
