import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { pickImportFile } from './pickImportFile';

it('returns null when the user cancels', async () => {
  expect(await pickImportFile(createFakeAdapters())).toBeNull();
});

it.each(['list.xlsx', 'list.XLS', 'list.ods'])('refuses %s', async (name) => {
  const adapters = createFakeAdapters();
  adapters.documents.queuePick(name, 'code;name');

  expect(await pickImportFile(adapters)).toEqual({ name, refusal: { reason: 'spreadsheet' } });
});

it('refuses a file above 5,242,880 bytes without reading it', async () => {
  const adapters = createFakeAdapters();
  const readBytes = jest.spyOn(adapters.files, 'readBytes');
  adapters.documents.queuePick('list.csv', new Uint8Array(5_242_881));

  expect(await pickImportFile(adapters)).toMatchObject({ refusal: { reason: 'tooLarge' } });
  expect(readBytes).not.toHaveBeenCalled();
});

it('reads a file of exactly 5,242,880 bytes', async () => {
  const adapters = createFakeAdapters();
  adapters.documents.queuePick('list.csv', new Uint8Array(5_242_880));

  expect(Object.keys((await pickImportFile(adapters)) ?? {})).toEqual(['name', 'bytes']);
});

it('deletes the temporary copy, also when reading fails', async () => {
  const adapters = createFakeAdapters();
  jest.spyOn(adapters.files, 'readBytes').mockRejectedValue(new Error('Read failed'));
  adapters.documents.queuePick('list.csv', 'code;name');

  await expect(pickImportFile(adapters)).rejects.toThrow('Read failed');
  expect(adapters.files.listUris()).toEqual([]);
});
