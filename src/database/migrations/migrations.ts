import type { Transaction } from '../database';
import { createInitialSchema } from './createInitialSchema';

type Migration = (transaction: Transaction) => Promise<void>;

/** The migration at index N upgrades `PRAGMA user_version` N to N + 1. Released entries never change. */
export const MIGRATIONS: Migration[] = [createInitialSchema];
