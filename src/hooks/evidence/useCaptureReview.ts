import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EvidenceDraft } from '../../domain/entities';
import type { EvidenceDetails, TemporaryCapture } from '../../domain/evidenceDetails';
import { createDraft } from '../../services/evidence/createDraft';
import { saveDraftAsEvidence } from '../../services/evidence/saveEvidence';
import { deleteTemporaryFiles } from '../../services/evidence/temporaryFiles';
import { showSnackbar } from '../../store/useSnackbarStore';
import { useServiceContext } from '../useSession';
import { useWriteAction } from '../useWriteAction';
import { type CaptureTarget, useDiscardDraft } from './useDrafts';

export type PendingCapture = TemporaryCapture | EvidenceDraft;

function isDraft(capture: PendingCapture): capture is EvidenceDraft {
  return 'id' in capture;
}

/**
 * Takes a capture from a temporary file through a draft to evidence. keepCapture and saveCapture
 * resolve to false after a failure, which has discarded the capture and told the user.
 */
export function useCaptureReview({ room, asset }: CaptureTarget, initialCapture: PendingCapture) {
  const { t } = useTranslation();
  const { files, playHapticFeedback } = useServiceContext();
  const storeDraft = useWriteAction(createDraft);
  const saveDraft = useWriteAction(saveDraftAsEvidence);
  const discardDraft = useDiscardDraft();
  const [capture, setCapture] = useState(initialCapture);
  const [isBusy, setIsBusy] = useState(false);
  const { kind } = capture;

  async function runWhileBusy<Result>(task: Promise<Result>): Promise<Result> {
    setIsBusy(true);
    const result = await task;
    setIsBusy(false);
    return result;
  }

  function reportFailure(): false {
    showSnackbar({ text: t(`evidence.saveFailed.${kind}`), isError: true });
    return false;
  }

  async function keepCapture(): Promise<boolean> {
    if (isDraft(capture)) {
      return true;
    }
    const input = { roomId: room.id, assetId: asset?.id ?? null, capture };
    const outcome = await runWhileBusy(storeDraft(input));
    if (!outcome.isOk) {
      return reportFailure();
    }
    setCapture(outcome.result);
    return true;
  }

  async function saveCapture(details: EvidenceDetails): Promise<boolean> {
    if (!isDraft(capture)) {
      throw new Error('saveCapture requires a draft: call keepCapture first');
    }
    const input = { buildingId: room.buildingId, id: capture.id, details };
    if (!(await runWhileBusy(saveDraft(input))).isOk) {
      return reportFailure();
    }
    playHapticFeedback();
    showSnackbar({ text: t(`evidence.saved.${kind}`) });
    return true;
  }

  async function discardCapture(): Promise<void> {
    await runWhileBusy<unknown>(
      isDraft(capture) ? discardDraft(capture.id) : deleteTemporaryFiles(files, [capture.uri]),
    );
  }

  return {
    kind,
    uri: isDraft(capture) ? files.getDocumentUri(capture.filePath) : capture.uri,
    thumbnailUri: isDraft(capture) ? files.getDocumentUri(capture.thumbPath) : undefined,
    isKept: isDraft(capture),
    isBusy,
    keepCapture,
    saveCapture,
    discardCapture,
  };
}
