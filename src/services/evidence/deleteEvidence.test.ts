import { createRoomsWithAssets } from '../../../test/support/createRoomsWithAssets';
import { rejectStatements } from '../../../test/support/rejectStatements';
import { seedEvidence } from '../../../test/support/seedData';
import { deleteEvidence } from './deleteEvidence';

it('deletes the row, its links and both files', async () => {
  const { context, buildingId, roomId, pump, listEvidence } = await createRoomsWithAssets();
  const { id } = await seedEvidence(context, roomId, { assetIds: [pump.id] });

  await deleteEvidence(context, { buildingId, id });

  const links = await context.database.read((reader) =>
    reader.getAll('SELECT * FROM evidenceLinks'),
  );
  expect(await listEvidence()).toEqual([]);
  expect(links).toEqual([]);
  expect(context.files.listUris()).toEqual([]);
});

it('keeps the files when deleting the row fails', async () => {
  const { context, buildingId, roomId } = await createRoomsWithAssets();
  const { id } = await seedEvidence(context, roomId);
  await rejectStatements(context, 'DELETE ON evidence');

  await expect(deleteEvidence(context, { buildingId, id })).rejects.toThrow('disk is full');

  expect(context.files.listUris()).toHaveLength(2);
});
