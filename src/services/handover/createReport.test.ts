import { createTestBuilding } from '../../../test/support/createTestContext';
import { seedAssets, seedBuilding, seedEvidence, seedRoom } from '../../../test/support/seedData';
import { CancelledError } from '../../domain/archive/archiveErrors';
import { MAX_CONTENT_LENGTH, MAX_PHOTOS_LENGTH } from '../../domain/report/reportBudget';
import { saveProject } from '../projects/saveProject';
import { createReport } from './createReport';

/** The fake printer stores the HTML as the PDF. */
async function createReportHtml({ context, buildingId }, input = {}) {
  const scope = { kind: 'building', buildingId };
  const { uri } = await createReport(context, { scope, language: 'en', ...input });
  return Buffer.from(await context.files.readBytes(uri)).toString();
}

/** Returns the HTML from a heading to the next heading of that level, or the section's end. */
function getPart(html: string, heading: string) {
  const part = html.slice(html.indexOf(heading) + heading.length);
  return part.slice(0, part.search(new RegExp(`${heading.slice(0, 4)}|</section>`)));
}

function listCodes(html: string) {
  return [...html.matchAll(/<td class="code">(.*?)</g)].map((match) => match[1]);
}

it('leaves only the report in the cache, named after the building and the time', async () => {
  const building = await createTestBuilding();
  const { context, buildingId } = building;
  await seedEvidence(context, await seedRoom(context, buildingId, 'Roof'));

  await createReportHtml(building);

  expect(context.files.listUris('file:///cache')).toEqual([
    context.files.getCacheUri('exports/report_Main building_20250601-0930.pdf'),
  ]);
});

it.each([
  ['Not found', ['MISSING']],
  ['Added on site', ['NEW']],
  ['Condition 4 or 5', ['WORST', 'POOR']],
  ['Overdue maintenance (indicative)', ['OLDEST', 'LATE']],
])('lists the findings under %s', async (title, expectedCodes) => {
  const building = await createTestBuilding({
    assets: [
      { code: 'MISSING', status: 'not_found' },
      { code: 'NEW', source: 'manual' },
      { code: 'FAIR', condition: 3 },
      { code: 'POOR', condition: 4 },
      { code: 'WORST', condition: 5 },
      { code: 'TODAY', lastMaintenanceDate: '2024-06-01', maintenanceIntervalMonths: 12 },
      { code: 'LATE', lastMaintenanceDate: '2024-05-31', maintenanceIntervalMonths: 12 },
      { code: 'OLDEST', lastMaintenanceDate: '2020-01-15', maintenanceIntervalMonths: 12 },
    ],
  });

  const html = await createReportHtml(building);

  expect(listCodes(getPart(html, `<h3>${title}`))).toEqual(expectedCodes);
});

it('orders the register by floor and room, with the assets without a room last', async () => {
  const building = await createTestBuilding();
  const { context, buildingId } = building;
  await seedAssets(context, buildingId, [
    { code: 'A' },
    { code: 'B', roomId: await seedRoom(context, buildingId, 'Attic', '2') },
    { code: 'C', roomId: await seedRoom(context, buildingId, 'Store', '-1') },
    { code: 'D', roomId: await seedRoom(context, buildingId, 'Cellar', '-1') },
  ]);

  const html = await createReportHtml(building);

  expect(listCodes(getPart(html, '<h2>Asset register'))).toEqual(['D', 'C', 'B', 'A']);
});

it('covers every building of a project', async () => {
  const building = await createTestBuilding({ assets: [{ code: 'MAIN' }] });
  const { context, projectId } = building;
  await seedAssets(context, await seedBuilding(context, projectId, 'Annex'), [{ code: 'ANNEX' }]);

  const html = await createReportHtml(building, { scope: { kind: 'project', projectId } });

  expect(listCodes(getPart(html, '<h2>Asset register'))).toEqual(['ANNEX', 'MAIN']);
});

it('is written in the given language', async () => {
  const html = await createReportHtml(await createTestBuilding(), { language: 'nl' });

  expect(html).toContain('<h2>Bevindingen</h2>');
});

it("escapes the user's text wherever it appears", async () => {
  const text = '<img src="https://example.invalid/a">';
  const { context, projectId } = await createTestBuilding();
  const details = { name: text, client: text, reference: text, notes: text };
  await saveProject(context, { projectId, details });
  const buildingId = await seedBuilding(context, projectId, text);
  const roomId = await seedRoom(context, buildingId, text, text);
  const textFields = { code: text, name: text, type: text, brand: text, serialNumber: text };
  const [asset] = await seedAssets(context, buildingId, [
    { ...textFields, notes: text, roomId, status: 'not_found' },
  ]);
  await seedEvidence(context, roomId, { caption: text, assetIds: [asset.id] });

  const html = await createReportHtml(
    { context, buildingId },
    { scope: { kind: 'project', projectId } },
  );

  expect(html).toContain('&#60;img src=&#34;https://example.invalid/a&#34;&#62;');
  expect(html).not.toMatch(/(src|href)="(?!data:)|url\(/);
});

describe('when the photos exceed the image budget', () => {
  async function createOverBudgetHtml() {
    const building = await createTestBuilding();
    const { context, buildingId } = building;
    const roomId = await seedRoom(context, buildingId, 'Roof');
    for (const category of ['overview', 'nameplate', 'defect'] as const) {
      await seedEvidence(context, roomId, { category, caption: `Caption ${category}` });
    }
    const imageBase64 = 'A'.repeat(MAX_PHOTOS_LENGTH * 0.6);
    context.files.readBase64 = async () => imageBase64;
    return (await createReportHtml(building)).replaceAll(imageBase64, '');
  }

  it('keeps the defect photo', async () => {
    expect((await createOverBudgetHtml()).match(/Caption \w+/g)).toEqual(['Caption defect']);
  });

  it('says how many are only in the package', async () => {
    expect(await createOverBudgetHtml()).toContain(
      '2 more photos and videos are only in the handover package.',
    );
  });
});

describe('when the report would be too long to print', () => {
  it('leaves out a photo that does not fit beside the tables', async () => {
    const notes = 'n'.repeat(MAX_CONTENT_LENGTH - MAX_PHOTOS_LENGTH / 2);
    const building = await createTestBuilding({ assets: [{ code: 'P-1', notes }] });
    const { context, buildingId } = building;
    await seedEvidence(context, await seedRoom(context, buildingId, 'Roof'));
    context.files.readBase64 = async () => 'A'.repeat(MAX_PHOTOS_LENGTH / 2);

    const html = (await createReportHtml(building)).replace(notes, '');

    expect(html).toContain('1 more photo or video is only in the handover package.');
  });

  it("counts a photo's caption towards the budget", async () => {
    const building = await createTestBuilding();
    const { context, buildingId } = building;
    const caption = 'c'.repeat(MAX_PHOTOS_LENGTH);
    await seedEvidence(context, await seedRoom(context, buildingId, 'Roof'), { caption });

    expect(await createReportHtml(building)).toContain('1 more photo or video is only in');
  });

  it('keeps the findings and replaces the register with a notice', async () => {
    const notes = 'n'.repeat(MAX_CONTENT_LENGTH * 0.6);
    const building = await createTestBuilding({
      assets: [{ code: 'P-1', notes, status: 'not_found' }],
    });

    const html = (await createReportHtml(building)).replace(notes, '');

    expect(listCodes(getPart(html, '<h3>Not found'))).toEqual(['P-1']);
    expect(getPart(html, '<h2>Asset register')).toContain('This list is too long for one report.');
  });
});

it('writes non-ASCII text as character references, so that its length is its size', async () => {
  const building = await createTestBuilding({ assets: [{ code: 'P-1', name: 'Café 🔧' }] });

  const html = await createReportHtml(building, { language: 'nl' });

  expect(html).toContain('Caf&#233; &#128295;');
  expect(Buffer.byteLength(html)).toBe(html.length);
});

it('says that a photo cannot be decoded instead of failing', async () => {
  const building = await createTestBuilding();
  const { context, buildingId } = building;
  await seedEvidence(context, await seedRoom(context, buildingId, 'Roof'));
  context.images.resizeImage.mockRejectedValue(new Error('Invalid JPEG'));

  expect(await createReportHtml(building)).toContain('1 photo or video is not shown');
});

it('leaves no file when it is cancelled during printing', async () => {
  const { context, buildingId } = await createTestBuilding();
  const controller = new AbortController();
  const printToPdf = (html: string) => {
    controller.abort();
    return context.documents.printToPdf(html);
  };

  await expect(
    createReport(
      { ...context, documents: { printToPdf } },
      { scope: { kind: 'building', buildingId }, language: 'en' },
      { signal: controller.signal },
    ),
  ).rejects.toThrow(CancelledError);
  expect(context.files.listUris('file:///cache')).toEqual([]);
});
