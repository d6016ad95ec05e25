import { createTestBuilding } from './createTestContext';
import { seedAssets, seedEvidence, seedRoom } from './seedData';

/** A building whose `Plant room` holds the open assets P-1 and P-2, and a photo linked to P-1. */
export async function createSurveyedRoom() {
  const { context, projectId, buildingId } = await createTestBuilding();
  const roomId = await seedRoom(context, buildingId, 'Plant room', '-1');
  const assets = await seedAssets(context, buildingId, [
    { code: 'P-1', name: 'Booster pump', roomId },
    { code: 'P-2', name: 'Sump pump', roomId },
  ]);
  const evidence = await seedEvidence(context, roomId, { assetIds: [assets[0].id] });
  return { context, projectId, buildingId, roomId, assets, evidence };
}
