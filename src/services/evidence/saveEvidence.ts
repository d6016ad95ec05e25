import { deleteDraftRow } from '../../database/evidence/draftRepository';
import {
  replaceEvidenceLinks,
  updateEvidenceRow,
} from '../../database/evidence/evidenceRepository';
import { insertEvidence } from '../../database/evidence/evidenceTable';
import { updateSettings } from '../../database/settings/settingsRepository';
import { requireRecord } from '../../domain/errors';
import type { EvidenceDetails } from '../../domain/evidenceDetails';
import { optionalTextSchema } from '../../domain/validation';
import type { DatabaseContext, StorageContext } from '../serviceContext';
import { writeToBuilding } from '../writeToBuilding';
import { discardDraft } from './discardDraft';

interface SaveEvidenceInput {
  buildingId: string;
  /** The id of the draft or the evidence. */
  id: string;
  details: EvidenceDetails;
}

function parseDetails({ category, caption, assets }: EvidenceDetails) {
  return {
    category,
    caption: optionalTextSchema.parse(caption),
    assetIds: assets.map((asset) => asset.id),
  };
}

/** Turns the draft into evidence with the same id and files. A failure discards the draft. */
export async function saveDraftAsEvidence(
  context: StorageContext,
  { buildingId, id, details }: SaveEvidenceInput,
): Promise<void> {
  const { category, caption, assetIds } = parseDetails(details);
  try {
    await writeToBuilding(context, buildingId, async (transaction) => {
      const draft = requireRecord(await deleteDraftRow(transaction, id), 'EvidenceDraft', id);
      await insertEvidence(transaction, [{ ...draft, category, caption }]);
      await replaceEvidenceLinks(transaction, id, assetIds);
      await updateSettings(transaction, { lastEvidenceCategory: category });
    });
  } catch (error) {
    // If this write fails too, the draft stays intact and the home screen offers it again.
    await discardDraft(context, id).catch(() => undefined);
    throw error;
  }
}

export function updateEvidence(
  context: DatabaseContext,
  { buildingId, id, details }: SaveEvidenceInput,
): Promise<void> {
  const { category, caption, assetIds } = parseDetails(details);
  return writeToBuilding(context, buildingId, async (transaction) => {
    await updateEvidenceRow(transaction, { id, category, caption });
    await replaceEvidenceLinks(transaction, id, assetIds);
  });
}
