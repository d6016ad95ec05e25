import { createInMemorySqlite } from '../../dev/stand-ins/inMemorySqlite';
import { createDatabase } from './database';

async function createTestDatabase() {
  const connection = await createInMemorySqlite().openConnection();
  await connection.execute('CREATE TABLE items (name TEXT)');
  return createDatabase(connection);
}

const insertItem = (transaction, name) => transaction.run('INSERT INTO items VALUES (?)', [name]);
const listItems = (reader) => reader.getAll('SELECT name FROM items');

async function insertThenFail(transaction) {
  await insertItem(transaction, 'rolled back');
  throw new Error('Injected failure');
}

it('rolls back a transaction whose task rejects', async () => {
  const database = await createTestDatabase();

  await expect(database.write(insertThenFail)).rejects.toThrow('Injected failure');

  expect(await database.read(listItems)).toEqual([]);
});

it('keeps an overlapping write out of a failing transaction', async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([
    database.write(insertThenFail),
    database.write((transaction) => insertItem(transaction, 'committed')),
  ]);

  expect(await database.read(listItems)).toEqual([{ name: 'committed' }]);
});

it('hides uncommitted rows from an overlapping read', async () => {
  const database = await createTestDatabase();

  const [, readResult] = await Promise.allSettled([
    database.write(insertThenFail),
    database.read(listItems),
  ]);

  expect(readResult).toEqual({ status: 'fulfilled', value: [] });
});

it('finishes queued tasks before it closes', async () => {
  const database = await createTestDatabase();

  const [items] = await Promise.all([database.read(listItems), database.close()]);

  expect(items).toEqual([]);
});

it('rejects tasks after close', async () => {
  const database = await createTestDatabase();
  await database.close();

  await expect(database.read(listItems)).rejects.toThrow('closed');
});
