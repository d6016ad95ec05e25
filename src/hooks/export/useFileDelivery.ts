import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OutgoingFile } from '../../device/documents';
import { showSnackbar } from '../../store/useSnackbarStore';
import { useServiceContext } from '../useSession';

export type Destination = 'shareSheet' | 'directory';

/** The share sheet does not report whether the user shared the file or cancelled. */
type DeliveryOutcome = 'shareSheetClosed' | 'saved' | 'cancelled' | 'failed';

export function useFileDelivery() {
  const { documents } = useServiceContext();
  const { t } = useTranslation();
  // Copying a large archive to a directory takes a while after the picker has closed.
  const [isSaving, setIsSaving] = useState(false);

  /** Hands the file to the user. It shows a failure, and never rejects. */
  async function deliverFile(
    file: OutgoingFile,
    destination: Destination,
  ): Promise<DeliveryOutcome> {
    const { name, uri, mimeType } = file;
    setIsSaving(destination === 'directory');
    try {
      if (destination === 'shareSheet') {
        await documents.shareFile({ name, uri, mimeType });
        return 'shareSheetClosed';
      }
      return (await documents.saveFileToDirectory({ name, uri, mimeType })) ? 'saved' : 'cancelled';
    } catch {
      const text = destination === 'shareSheet' ? t('export.shareFailed') : t('export.saveFailed');
      showSnackbar({ text, isError: true });
      return 'failed';
    } finally {
      setIsSaving(false);
    }
  }

  return { deliverFile, isSaving };
}
