import type { TestContext } from './createTestContext';

/** Makes SQLite reject every later statement of the given kind, such as `INSERT ON evidence`. */
export function rejectStatements({ database }: TestContext, triggerEvent: string) {
  return database.write((transaction) =>
    transaction.execute(
      `CREATE TRIGGER "${triggerEvent}" BEFORE ${triggerEvent}
      BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
    ),
  );
}
