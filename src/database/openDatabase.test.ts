import { createInMemorySqlite } from '../../dev/stand-ins/inMemorySqlite';
import { MIGRATIONS } from './migrations/migrations';
import { NewerSchemaError, openDatabase } from './openDatabase';

it('migrates a new database to the latest schema version', async () => {
  const { database } = await openDatabase(createInMemorySqlite());

  expect(await database.read((reader) => reader.getAll('PRAGMA user_version'))).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

it('reports an existing database as not new', async () => {
  const sqlite = createInMemorySqlite();
  await openDatabase(sqlite);

  expect((await openDatabase(sqlite)).isNew).toBe(false);
});

it('enforces foreign keys', async () => {
  const { database } = await openDatabase(createInMemorySqlite());

  await expect(
    database.write((transaction) => transaction.run("INSERT INTO evidenceLinks VALUES ('a', 'b')")),
  ).rejects.toThrow('FOREIGN KEY');
});

it('refuses a database of a newer version', async () => {
  const sqlite = createInMemorySqlite();
  const connection = await sqlite.openConnection();
  await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(openDatabase(sqlite)).rejects.toThrow(NewerSchemaError);
});
