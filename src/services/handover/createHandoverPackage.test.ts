import { createSurveyedProject } from '../../../test/support/createSurveyedProject';
import { createTestBuilding } from '../../../test/support/createTestContext';
import { seedAssets, seedBuilding, seedEvidence, seedRoom } from '../../../test/support/seedData';
import { unzipBytes, ZIP_SIGNATURES } from '../../../test/support/zipArchives';
import { InsufficientSpaceError } from '../../domain/archive/archiveErrors';
import { createHandoverPackage } from './createHandoverPackage';

function createPackage({ context, projectId }) {
  const scope = { kind: 'project', projectId } as const;
  return createHandoverPackage(context, { scope, language: 'en', delimiter: ';' });
}

async function getPackageContents(project) {
  return unzipBytes(await project.context.files.readBytes((await createPackage(project)).uri));
}

/** Packages one photo for each location, and returns the media paths. */
async function listPackagedMediaPaths(
  locations: { building?: string; room?: string; floor?: string; code?: string }[],
) {
  const project = await createTestBuilding();
  const { context, projectId } = project;
  for (const { building, room = 'Roof', floor, code } of locations) {
    const buildingId = building
      ? await seedBuilding(context, projectId, building)
      : project.buildingId;
    const assets = await seedAssets(context, buildingId, code ? [{ code }] : []);
    const roomId = await seedRoom(context, buildingId, room, floor);
    await seedEvidence(context, roomId, { assetIds: assets.map(({ id }) => id) });
  }
  return Object.keys(await getPackageContents(project)).slice(3);
}

it('holds the report, both lists and the saved media', async () => {
  expect(Object.keys(await getPackageContents(await createSurveyedProject()))).toEqual([
    'report.pdf',
    'assets_Harbour campus_20250601-0930.csv',
    'evidence.csv',
    'Main building/Café/B-1_defect_1.jpg',
    'Main building/Café/unlinked_overview_1.mp4',
  ]);
});

it('stores the original media bytes', async () => {
  const contents = await getPackageContents(await createSurveyedProject());

  expect(contents['Main building/Café/B-1_defect_1.jpg']).toEqual(ZIP_SIGNATURES);
});

it('describes each file in evidence.csv', async () => {
  const project = await createSurveyedProject();

  const lines = (await getPackageContents(project))['evidence.csv'].toString().split('\r\n');

  expect(lines.slice(0, 2)).toEqual([
    '\ufefffile;building;floor;room;kind;category;caption;captured_at;asset_codes',
    `Main building/Café/B-1_defect_1.jpg;Main building;-1;Café;photo;defect;Seal;${project.photo.capturedAt};B-1 | P-1`,
  ]);
});

it('numbers files whose names would differ only in case or in a replaced character', async () => {
  const project = await createTestBuilding({ assets: [{ code: 'a/1' }, { code: 'A:1' }] });
  const roomId = await seedRoom(project.context, project.buildingId, 'Roof');
  for (const asset of project.assets) {
    await seedEvidence(project.context, roomId, { assetIds: [asset.id] });
  }

  expect(Object.keys(await getPackageContents(project)).slice(3)).toEqual([
    'Main building/Roof/a-1_overview_1.jpg',
    'Main building/Roof/A-1_overview_2.jpg',
  ]);
});

it('makes every segment valid on Windows', async () => {
  expect(
    await listPackagedMediaPaths([{ building: '../CON', room: 'aux', code: 'P<1>?' }]),
  ).toEqual(['-CON/_aux/P-1--_overview_1.jpg']);
});

it('adds the floor to a room name that occurs twice', async () => {
  expect(await listPackagedMediaPaths([{ floor: '1' }, { floor: '2' }])).toEqual([
    'Main building/Roof - 1/unlinked_overview_1.jpg',
    'Main building/Roof - 2/unlinked_overview_1.jpg',
  ]);
});

it('separates long building names that start alike', async () => {
  const prefix = 'x'.repeat(40);

  expect(
    await listPackagedMediaPaths([{ building: `${prefix}a` }, { building: `${prefix}b` }]),
  ).toEqual([
    `${prefix}/Roof/unlinked_overview_1.jpg`,
    `${prefix} (2)/Roof/unlinked_overview_1.jpg`,
  ]);
});

it('does not name a directory after a file in the root', async () => {
  expect(await listPackagedMediaPaths([{ building: 'Report.pdf' }])).toEqual([
    'Report.pdf (2)/Roof/unlinked_overview_1.jpg',
  ]);
});

describe('when a media file is missing', () => {
  async function createIncompleteProject() {
    const project = await createSurveyedProject();
    const { files } = project.context;
    await files.deleteFile(files.getDocumentUri(project.photo.filePath));
    return project;
  }

  it('counts it', async () => {
    expect((await createPackage(await createIncompleteProject())).missingFileCount).toBe(1);
  });

  it('lists it in evidence.csv without a file', async () => {
    const contents = await getPackageContents(await createIncompleteProject());

    expect(contents['evidence.csv'].toString()).toContain('\r\n;Main building;-1;Café;photo;');
  });
});

it('refuses before printing when the free space is too small', async () => {
  const project = await createSurveyedProject();
  project.context.files.getFreeByteCount = async () => 1000;

  await expect(createPackage(project)).rejects.toThrow(InsufficientSpaceError);
  expect(project.context.documents.printToPdf).not.toHaveBeenCalled();
});
