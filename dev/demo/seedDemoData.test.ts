import { listAssets } from '../../src/database/assets/assetRepository';
import { getBuildingSummary } from '../../src/database/buildings/buildingRepository';
import { formatPlainDate } from '../../src/domain/plainDate';
import { createAssetSchema } from '../../src/domain/validation';
import { createTestContext } from '../../test/support/createTestContext';
import { type DemoVariant, seedDemoData } from './seedDemoData';

async function seedContext(variant: DemoVariant) {
  const context = await createTestContext();
  const renderJpeg = async (svg: string) => Buffer.from(svg);
  return { context, ...(await seedDemoData(context, { variant, renderJpeg })) };
}

it.each(['realistic', 'long'] as const)(
  'seeds %s assets that the form accepts',
  async (variant) => {
    const { context, buildingId } = await seedContext(variant);
    const schema = createAssetSchema(formatPlainDate(context.getNow()));

    const assets = await context.database.read((reader) => listAssets(reader, buildingId));

    expect(assets.flatMap((asset) => schema.safeParse(asset).error?.issues ?? [])).toEqual([]);
  },
);

it('seeds a main building of more than 400 assets', async () => {
  const { context, buildingId } = await seedContext('realistic');

  const assets = await context.database.read((reader) => listAssets(reader, buildingId));

  expect(assets.length).toBeGreaterThan(400);
});

it('writes a media file and a thumbnail for each evidence row', async () => {
  const { context, buildingId } = await seedContext('long');

  const summary = await context.database.read((reader) => getBuildingSummary(reader, buildingId));

  expect(context.files.listUris()).toHaveLength(2 * summary.evidenceCount);
});
