import { screen } from '@testing-library/react-native';

import type { SqliteAdapter } from '../../src/device/sqlite';
import { createTestBuilding } from '../support/createTestContext';
import { renderDashboard } from '../support/renderApp';
import { seedAssets, seedEvidence, seedRoom } from '../support/seedData';
import { pressButton, pressText } from '../support/userActions';

const LARGE_ROOM = { assetCount: 500, photoCount: 300 };

function recordReads(sqlite: SqliteAdapter, statements: string[]): SqliteAdapter {
  return {
    ...sqlite,
    async openConnection() {
      const connection = await sqlite.openConnection();
      return {
        ...connection,
        getAll(sql, parameters) {
          statements.push(sql);
          return connection.getAll(sql, parameters);
        },
      };
    },
  };
}

/** Opens a room in which each photo is linked, and returns the reads since its row was tapped. */
async function renderRoomOfSize({ assetCount, photoCount }: typeof LARGE_ROOM) {
  const { context, buildingId } = await createTestBuilding();
  const roomId = await seedRoom(context, buildingId, 'Plant room');
  const assets = await seedAssets(context, buildingId, Array(assetCount).fill({ roomId }));
  for (const asset of assets.slice(0, photoCount)) {
    await seedEvidence(context, roomId, { assetIds: [asset.id] });
  }
  const statements: string[] = [];
  await renderDashboard({ ...context, sqlite: recordReads(context.sqlite, statements) });
  await pressText('Rooms');
  await screen.findByText(`${assetCount} assets`);

  statements.length = 0;
  await pressText('Plant room');
  await screen.findByText(`Evidence · ${photoCount}`);
  await screen.findByText('A-1');
  return statements;
}

async function openGallery() {
  await pressButton('See all');
  await screen.findByText(/^Plant room · \d+$/);
}

it('mounts only the visible rows and one row of thumbnails', async () => {
  await renderRoomOfSize(LARGE_ROOM);

  expect(screen.getAllByText(/^A-\d+$/).length).toBeLessThan(30);
  // At the font scale of the Jest presets, which is 2, a row has three thumbnails.
  expect(screen.getAllByTestId('local-image')).toHaveLength(3);
});

it('mounts only the visible thumbnails in the gallery', async () => {
  await renderRoomOfSize(LARGE_ROOM);

  await openGallery();

  expect((await screen.findAllByTestId('local-image')).length).toBeLessThan(70);
});

it('reads a room and its gallery in as many statements as one of half the size', async () => {
  async function countStatements(size: typeof LARGE_ROOM) {
    const statements = await renderRoomOfSize(size);
    await openGallery();
    screen.unmount();
    return statements.length;
  }

  const expectedCount = await countStatements({ assetCount: 250, photoCount: 150 });

  expect(await countStatements(LARGE_ROOM)).toBe(expectedCount);
  expect(expectedCount).toBeLessThanOrEqual(10);
});
