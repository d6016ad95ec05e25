import { openDatabase } from '../../src/database/openDatabase';
import type { Asset } from '../../src/domain/entities';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { seedAssets, seedBuilding, seedProject } from './seedData';

/** Returns a ServiceContext on fakes and an empty, migrated database. */
export async function createTestContext(adapters = createFakeAdapters()) {
  const { database } = await openDatabase(adapters.sqlite);
  return { ...adapters, database };
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** Returns a test context with one project, one building and the given assets. */
export async function createTestBuilding({ assets = [] }: { assets?: Partial<Asset>[] } = {}) {
  const context = await createTestContext();
  const projectId = await seedProject(context);
  const buildingId = await seedBuilding(context, projectId);
  return { context, projectId, buildingId, assets: await seedAssets(context, buildingId, assets) };
}
