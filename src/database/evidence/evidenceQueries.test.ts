import { createRoomsWithAssets } from '../../../test/support/createRoomsWithAssets';
import { seedBuilding, seedEvidence, seedProject, seedRoom } from '../../../test/support/seedData';
import type { EvidenceFilter } from '../../domain/evidenceFilter';
import { getEvidencePage } from './evidenceQueries';

async function createEvidenceInTwoBuildings() {
  const survey = await createRoomsWithAssets();
  const { context, buildingId, roomId, roofId, pump } = survey;
  const otherBuildingId = await seedBuilding(context, await seedProject(context, 'Other project'));
  await seedEvidence(context, await seedRoom(context, otherBuildingId, 'Hall'));
  await seedEvidence(context, roomId, { caption: 'linked', assetIds: [pump.id] });
  await seedEvidence(context, roomId, { caption: 'unlinked' });
  await seedEvidence(context, roofId, { caption: 'roof', assetIds: [pump.id] });

  async function readPage(criteria: Partial<EvidenceFilter>, range = { offset: 0, limit: 10 }) {
    const { items, totalCount } = await context.database.read((reader) =>
      getEvidencePage(reader, { buildingId, ...criteria }, range),
    );
    return { captions: items.map((evidence) => evidence.caption), totalCount };
  }
  return { ...survey, readPage };
}

it("lists only the building's evidence, newest first", async () => {
  const { readPage } = await createEvidenceInTwoBuildings();

  expect((await readPage({})).captions).toEqual(['roof', 'unlinked', 'linked']);
});

it('filters by room', async () => {
  const { roomId, readPage } = await createEvidenceInTwoBuildings();

  expect((await readPage({ roomId })).captions).toEqual(['unlinked', 'linked']);
});

it('filters by asset across rooms', async () => {
  const { pump, readPage } = await createEvidenceInTwoBuildings();

  expect((await readPage({ assetId: pump.id })).captions).toEqual(['roof', 'linked']);
});

it('filters evidence without a link', async () => {
  const { readPage } = await createEvidenceInTwoBuildings();

  expect((await readPage({ isUnlinkedOnly: true })).captions).toEqual(['unlinked']);
});

it('returns the total count with a page', async () => {
  const { readPage } = await createEvidenceInTwoBuildings();

  const page = await readPage({}, { offset: 1, limit: 1 });

  expect(page).toEqual({ captions: ['unlinked'], totalCount: 3 });
});
