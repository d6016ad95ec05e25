import { openDatabaseAsync } from 'expo-sqlite';

import { createMemoryFileStore } from '../../../test/fakes/memoryFileStore';
import { createExpoSqlite } from './expoSqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it('binds parameters as one array', async () => {
  const database = { runAsync: jest.fn(), getAllAsync: jest.fn(async () => [{ id: 'a' }]) };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as never);
  const connection = await createExpoSqlite(createMemoryFileStore()).openConnection();

  await connection.run('DELETE FROM assets WHERE id = ?', ['b']);

  expect(database.runAsync).toHaveBeenCalledWith('DELETE FROM assets WHERE id = ?', ['b']);
  expect(await connection.getAll('SELECT id FROM assets')).toEqual([{ id: 'a' }]);
});

it('deletes the database with its sidecar files, and nothing else', async () => {
  const files = createMemoryFileStore();
  for (const suffix of ['', '-wal', '-shm', '-journal']) {
    await files.writeFile(files.getDocumentUri(`SQLite/walkdown.db${suffix}`), 'pages');
  }
  await files.writeFile(files.getDocumentUri('media/1.jpg'), 'photo');

  await createExpoSqlite(files).deleteDatabase();

  expect(files.listUris()).toEqual([files.getDocumentUri('media/1.jpg')]);
});
