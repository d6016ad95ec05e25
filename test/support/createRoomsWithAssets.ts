import {
  getEvidenceWithLinks,
  listEvidenceMedia,
} from '../../src/database/evidence/evidenceQueries';
import { createTestBuilding } from './createTestContext';
import { seedAssets, seedRoom } from './seedData';

/** A building without evidence: `Plant room` holds P-1 and P-2, and `Roof` holds F-1. */
export async function createRoomsWithAssets() {
  const { context, buildingId } = await createTestBuilding();
  const roomId = await seedRoom(context, buildingId, 'Plant room');
  const roofId = await seedRoom(context, buildingId, 'Roof');
  const [pump, sumpPump, fan] = await seedAssets(context, buildingId, [
    { code: 'P-1', name: 'Booster pump', roomId },
    { code: 'P-2', name: 'Sump pump', roomId },
    { code: 'F-1', name: 'Extract fan', roomId: roofId },
  ]);

  /** Returns the building's evidence with its linked assets, newest first. */
  const listEvidence = () =>
    context.database.read(async (reader) => {
      const mediaList = await listEvidenceMedia(reader, { buildingId });
      return Promise.all(mediaList.map(({ id }) => getEvidenceWithLinks(reader, id)));
    });

  return { context, buildingId, roomId, roofId, pump, sumpPump, fan, listEvidence };
}
