import { createRoomsWithAssets } from '../../../test/support/createRoomsWithAssets';
import { rejectStatements } from '../../../test/support/rejectStatements';
import { seedDraft } from '../../../test/support/seedData';
import { discardDraft } from './discardDraft';

it.each([
  ['photo', 'jpg'],
  ['video', 'mp4'],
] as const)('leaves only the media file and the thumbnail of a %s', async (kind, extension) => {
  const { context, roomId } = await createRoomsWithAssets();

  const { id } = await seedDraft(context, roomId, { kind });

  expect(context.files.listUris()).toEqual([
    `file:///documents/media/${id}.${extension}`,
    `file:///documents/media/${id}_thumb.jpg`,
  ]);
});

it('limits a photo to 2,560 px and its thumbnail to 400 px', async () => {
  const { context, roomId } = await createRoomsWithAssets();

  await seedDraft(context, roomId);

  const longEdges = context.images.resizeImage.mock.calls.map(([, options]) => options.maxLongEdge);
  expect(longEdges).toEqual([2560, 400]);
});

describe.each(['photo', 'video'] as const)('a %s leaves no file', (kind) => {
  it('when resizing fails', async () => {
    const { context, roomId } = await createRoomsWithAssets();
    context.images.resizeImage.mockRejectedValue(new Error('Out of memory'));

    await expect(seedDraft(context, roomId, { kind })).rejects.toThrow('Out of memory');

    expect(context.files.listUris()).toEqual([]);
  });

  it('when moving the thumbnail fails', async () => {
    const { context, roomId } = await createRoomsWithAssets();
    const { moveFile } = context.files;
    jest
      .spyOn(context.files, 'moveFile')
      .mockImplementationOnce(moveFile)
      .mockRejectedValueOnce(new Error('No space left'));

    await expect(seedDraft(context, roomId, { kind })).rejects.toThrow('No space left');

    expect(context.files.listUris()).toEqual([]);
  });

  it('when inserting the row fails', async () => {
    const { context, roomId } = await createRoomsWithAssets();
    await rejectStatements(context, 'INSERT ON evidenceDrafts');

    await expect(seedDraft(context, roomId, { kind })).rejects.toThrow('disk is full');

    expect(context.files.listUris()).toEqual([]);
  });

  it('when its draft is discarded', async () => {
    const { context, roomId } = await createRoomsWithAssets();
    const draft = await seedDraft(context, roomId, { kind });

    await discardDraft(context, draft.id);

    expect(context.files.listUris()).toEqual([]);
  });
});
