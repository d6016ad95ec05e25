import type { Transaction } from '../database/database';
import { markProjectChanged } from '../database/projects/projectRepository';
import type { Timestamp } from '../domain/entities';
import type { DatabaseContext } from './serviceContext';

/** Runs task in a transaction that also sets the last changed date of the building's project. */
export function writeToBuilding<Result>(
  { database, getNow }: DatabaseContext,
  buildingId: string,
  task: (transaction: Transaction, now: Timestamp) => Promise<Result>,
): Promise<Result> {
  return database.write(async (transaction) => {
    const now = getNow().toISOString();
    await markProjectChanged(transaction, buildingId, now);
    return task(transaction, now);
  });
}
