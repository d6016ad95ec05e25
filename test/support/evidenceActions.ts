import { screen } from '@testing-library/react-native';

import {
  getEvidenceWithLinks,
  listEvidenceMedia,
} from '../../src/database/evidence/evidenceQueries';
import { createDraft } from '../../src/services/evidence/createDraft';
import { createTestBuilding, type TestContext } from './createTestContext';
import { seedAssets, seedRoom } from './seedData';
import { pressButton } from './userActions';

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

/** Writes a capture to the camera's cache directory and keeps it as a draft. */
export async function seedDraft(
  context: TestContext,
  roomId: string,
  { kind = 'photo', assetId = null }: { kind?: 'photo' | 'video'; assetId?: string | null } = {},
) {
  const uri = context.files.getCacheUri(`Camera/${context.createId()}`);
  await context.files.writeFile(uri, 'capture');
  const durationSec = kind === 'video' ? 12 : null;
  const capture = { kind, uri, durationSec, capturedAt: context.getNow().toISOString() };
  return createDraft(context, { roomId, assetId, capture });
}

/** Makes SQLite reject every later statement of the given kind, such as `INSERT ON evidence`. */
export function rejectStatements({ database }: TestContext, triggerEvent: string) {
  return database.write((transaction) =>
    transaction.execute(
      `CREATE TRIGGER "${triggerEvent}" BEFORE ${triggerEvent}
      BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
    ),
  );
}

/** Presses the shutter once the camera is ready. */
export async function pressShutter(name = 'Take photo') {
  await screen.findByRole('button', { name, disabled: false });
  await pressButton(name);
}

export async function takeAndKeepPhoto() {
  await pressShutter();
  await pressButton('Keep');
  await screen.findByText('Save evidence');
}
