import { deleteEvidenceRow } from '../../database/evidence/evidenceRepository';
import type { StorageContext } from '../serviceContext';
import { writeToBuilding } from '../writeToBuilding';
import { deleteMediaFiles } from './deleteMediaFiles';

export async function deleteEvidence(
  context: StorageContext,
  { buildingId, id }: { buildingId: string; id: string },
): Promise<void> {
  const mediaPaths = await writeToBuilding(context, buildingId, (transaction) =>
    deleteEvidenceRow(transaction, id),
  );
  await deleteMediaFiles(context.files, mediaPaths);
}
