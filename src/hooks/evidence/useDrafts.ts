import { getAsset } from '../../database/assets/assetRepository';
import { findDraft, findOldestDraft } from '../../database/evidence/draftRepository';
import { getRoom } from '../../database/rooms/roomRepository';
import type { EvidenceDraft, Room } from '../../domain/entities';
import type { LinkedAsset } from '../../domain/evidenceDetails';
import { discardDraft } from '../../services/evidence/discardDraft';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useWriteAction } from '../useWriteAction';

/** What the camera was opened for. */
export interface CaptureTarget {
  room: Room;
  asset: LinkedAsset | null;
  interruptedDraft: EvidenceDraft | null;
}

export function useCaptureTarget(roomId: string, assetId?: string, draftId?: string) {
  return useDatabaseQuery<CaptureTarget>(
    ['captureTarget', roomId, assetId, draftId],
    async (reader) => ({
      room: await getRoom(reader, roomId),
      asset: assetId === undefined ? null : await getAsset(reader, assetId),
      interruptedDraft: draftId === undefined ? null : await findDraft(reader, draftId),
    }),
  );
}

export function useOldestDraft() {
  return useDatabaseQuery(['oldestDraft'], findOldestDraft);
}

export function useDiscardDraft() {
  return useWriteAction(discardDraft);
}
