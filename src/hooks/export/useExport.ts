import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportScope } from '../../domain/exportScope';
import type { ExportDelimiter } from '../../domain/settings';
import { exportAssets } from '../../services/export/exportAssets';
import {
  createHandoverPackage,
  type PackageInput,
} from '../../services/handover/createHandoverPackage';
import { createReport, type HandoverFile } from '../../services/handover/createReport';
import type { TaskOptions } from '../../services/progressTracker';
import type { ServiceContext } from '../../services/serviceContext';
import { showSnackbar } from '../../store/useSnackbarStore';
import { useLanguage } from '../useFormatters';
import { useServiceContext } from '../useSession';
import { useCancellableTask } from './useCancellableTask';
import { type Destination, useFileDelivery } from './useFileDelivery';
import { useTaskErrorSnackbar } from './useTaskErrorSnackbar';

export type ExportFormat = 'csv' | 'report' | 'package';

interface ExportRequest {
  format: ExportFormat;
  scope: ExportScope;
  delimiter: ExportDelimiter;
}

/** A generated file that lacks media, and waits for the user to send it anyway. */
interface IncompleteExport {
  missingFileCount: number;
  confirm: () => Promise<void>;
  dismiss: () => void;
}

const GENERATORS: Record<
  ExportFormat,
  (context: ServiceContext, input: PackageInput, options: TaskOptions) => Promise<HandoverFile>
> = {
  csv: async (context, input) => ({ ...(await exportAssets(context, input)), missingFileCount: 0 }),
  report: createReport,
  package: createHandoverPackage,
};

export function useExport({ format, scope, delimiter }: ExportRequest) {
  const context = useServiceContext();
  const language = useLanguage();
  const { t } = useTranslation();
  const { runningTask, runDiscardableTask } = useCancellableTask();
  const { deliverFile, isSaving } = useFileDelivery();
  const showTaskError = useTaskErrorSnackbar();
  const [incompleteExport, setIncompleteExport] = useState<IncompleteExport | null>(null);
  // Both buttons share this guard, which also outlives the progress screen that replaces them.
  const isBusyRef = useRef(false);
  // A package can take minutes, so saving it after sharing it does not generate it again.
  const lastFileRef = useRef<{ requestKey: string; file: HandoverFile } | null>(null);

  // The data can change while another screen has focus.
  useFocusEffect(
    useCallback(() => {
      lastFileRef.current = null;
    }, []),
  );

  async function getFile(): Promise<HandoverFile> {
    const input = { scope, delimiter, language };
    const requestKey = JSON.stringify([format, input]);
    if (lastFileRef.current?.requestKey !== requestKey) {
      lastFileRef.current = null;
      const file = await runDiscardableTask((options) =>
        GENERATORS[format](context, input, options),
      );
      lastFileRef.current = { requestKey, file };
    }
    return lastFileRef.current.file;
  }

  async function sendFile(file: HandoverFile, destination: Destination) {
    setIncompleteExport(null);
    const outcome = await deliverFile(file, destination);
    if (outcome === 'saved') {
      showSnackbar({ text: t('export.saved', { name: file.name }) });
    } else if (outcome === 'failed') {
      lastFileRef.current = null;
    }
  }

  async function exportTo(destination: Destination): Promise<void> {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    try {
      const file = await getFile();
      if (file.missingFileCount === 0) {
        await sendFile(file, destination);
      } else {
        setIncompleteExport({
          missingFileCount: file.missingFileCount,
          confirm: () => sendFile(file, destination),
          dismiss: () => setIncompleteExport(null),
        });
      }
    } catch (error) {
      showTaskError(error, t('export.failed'));
    } finally {
      isBusyRef.current = false;
    }
  }

  return { exportTo, runningTask, isSaving, incompleteExport };
}
