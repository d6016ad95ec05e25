import { getSettings } from '../../../src/database/settings/settingsRepository';
import { createFakeAdapters } from '../../fakes/createFakeAdapters';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import { getStoredData } from '../../support/getStoredData';
import {
  seedAssets,
  seedBuilding,
  seedEvidence,
  seedProject,
  seedRoom,
} from '../../support/seedData';

/** With these ids, two runs of a use case store equal rows. */
function createSequentialIdGenerator() {
  let idCount = 0;
  return () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
}

/** One building: P-1, P-2 and a photo of P-1 in `Plant room`; F-1 and its video on `Roof`. */
export async function seedSurvey() {
  const context = await createTestContext({
    ...createFakeAdapters(),
    createId: createSequentialIdGenerator(),
  });
  const projectId = await seedProject(context);
  const buildingId = await seedBuilding(context, projectId);
  const roomId = await seedRoom(context, buildingId, 'Plant room');
  const roofId = await seedRoom(context, buildingId, 'Roof');
  const [boosterPump, sumpPump, fan] = await seedAssets(context, buildingId, [
    { code: 'P-1', name: 'Booster pump', roomId },
    { code: 'P-2', name: 'Sump pump', roomId },
    { code: 'F-1', name: 'Fan', roomId: roofId, status: 'not_found' },
  ]);
  const photo = await seedEvidence(context, roomId, {
    caption: 'Seal',
    assetIds: [boosterPump.id],
  });
  const video = await seedEvidence(context, roofId, {
    kind: 'video',
    durationSec: 5,
    assetIds: [fan.id],
  });
  context.setNow(new Date(2025, 5, 2));
  return {
    context,
    projectId,
    buildingId,
    roomId,
    roofId,
    boosterPump,
    sumpPump,
    fan,
    photo,
    video,
  };
}

export type SeededSurvey = Awaited<ReturnType<typeof seedSurvey>>;

/** Returns every row, the settings and every file in the documents directory. */
export async function getSnapshot(context: TestContext) {
  return { ...(await getStoredData(context)), settings: await context.database.read(getSettings) };
}

export type Snapshot = Awaited<ReturnType<typeof getSnapshot>>;

/** Returns the URIs of the files that lack a row, and of the missing files of rows. */
export function listMediaMismatches({ rows, media }: Snapshot): string[] {
  const referencedUris = [...rows.evidence, ...rows.evidenceDrafts]
    .flatMap(({ filePath, thumbPath }) => [filePath, thumbPath])
    .map((relativePath) => `file:///documents/${relativePath}`);
  return [
    ...Object.keys(media).filter((uri) => !referencedUris.includes(uri)),
    ...referencedUris.filter((uri) => !(uri in media)),
  ];
}
