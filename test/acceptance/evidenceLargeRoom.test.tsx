import { screen } from '@testing-library/react-native';

import { createTestBuilding } from '../support/createTestContext';
import { interceptOperations } from '../support/interceptOperations';
import { renderDashboard } from '../support/renderApp';
import { seedAssets, seedEvidence, seedRoom } from '../support/seedData';
import { pressButton, pressText } from '../support/userActions';

const LARGE_ROOM = { assetCount: 500, photoCount: 300 };

/** Opens a room in which each photo is linked, and returns a counter of the reads since then. */
async function renderRoomOfSize({ assetCount, photoCount }: typeof LARGE_ROOM) {
  const { context, buildingId } = await createTestBuilding();
  const roomId = await seedRoom(context, buildingId, 'Plant room');
  const assets = await seedAssets(context, buildingId, Array(assetCount).fill({ roomId }));
  for (const asset of assets.slice(0, photoCount)) {
    await seedEvidence(context, roomId, { assetIds: [asset.id] });
  }
  const { adapters, recordOperationNames } = interceptOperations(context);
  await renderDashboard(adapters);
  await pressText('Rooms');
  await screen.findByText(`${assetCount} assets`);

  const operationNames = recordOperationNames();
  await pressText('Plant room');
  await screen.findByText(`Evidence · ${photoCount}`);
  await screen.findByText('A-1');
  return () => operationNames.filter((name) => name.startsWith('getAll')).length;
}

async function openGallery() {
  await pressButton('See all');
  await screen.findByText(/^Plant room · \d+$/);
}

it('mounts only the visible rows', async () => {
  await renderRoomOfSize(LARGE_ROOM);

  expect(screen.getAllByText(/^A-\d+$/).length).toBeLessThan(30);
});

it('mounts one row of thumbnails', async () => {
  await renderRoomOfSize(LARGE_ROOM);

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
    const getReadCount = await renderRoomOfSize(size);
    await openGallery();
    screen.unmount();
    return getReadCount();
  }

  const expectedCount = await countStatements({ assetCount: 250, photoCount: 150 });

  expect(await countStatements(LARGE_ROOM)).toBe(expectedCount);
  expect(expectedCount).toBeLessThanOrEqual(10);
});
