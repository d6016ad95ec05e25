import type { Database } from '../database/database';
import type { DeviceAdapters } from '../device/adapters';

/** The first parameter of every service. */
export interface ServiceContext extends DeviceAdapters {
  database: Database;
}

/** The context of a service that uses only the database. */
export type DatabaseContext = Pick<ServiceContext, 'database' | 'getNow' | 'createId'>;

/** The context of a service that uses the database and the app's files. */
export type StorageContext = DatabaseContext & Pick<ServiceContext, 'files'>;
