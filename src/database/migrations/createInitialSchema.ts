import type { Transaction } from '../database';

const SCHEMA = `
CREATE TABLE projects (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  client TEXT,
  reference TEXT,
  notes TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
);

CREATE TABLE buildings (
  id TEXT PRIMARY KEY NOT NULL,
  projectId TEXT NOT NULL REFERENCES projects (id),
  name TEXT NOT NULL,
  address TEXT,
  yearBuilt INTEGER,
  floors INTEGER,
  notes TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  sortKey TEXT NOT NULL
);
CREATE INDEX buildingsByProject ON buildings (projectId, sortKey);

CREATE TABLE rooms (
  id TEXT PRIMARY KEY NOT NULL,
  buildingId TEXT NOT NULL REFERENCES buildings (id),
  name TEXT NOT NULL,
  floor TEXT,
  sortOrder INTEGER NOT NULL,
  matchKey TEXT NOT NULL,
  sortKey TEXT NOT NULL
);
CREATE UNIQUE INDEX roomsByMatchKey ON rooms (buildingId, matchKey);
CREATE INDEX roomsBySortKey ON rooms (buildingId, sortKey);

CREATE TABLE assets (
  id TEXT PRIMARY KEY NOT NULL,
  buildingId TEXT NOT NULL REFERENCES buildings (id),
  roomId TEXT REFERENCES rooms (id),
  status TEXT NOT NULL CHECK (status IN ('open', 'found', 'not_found', 'not_applicable')),
  statusConfirmedAt TEXT CHECK ((statusConfirmedAt IS NULL) = (status = 'open')),
  code TEXT NOT NULL,
  name TEXT NOT NULL,
  type TEXT,
  codeKey TEXT NOT NULL,
  sortKey TEXT NOT NULL,
  searchKey TEXT NOT NULL,
  typeKey TEXT,
  nextDueDate TEXT,
  brand TEXT,
  model TEXT,
  serialNumber TEXT,
  installYear INTEGER,
  maintenanceIntervalMonths INTEGER,
  lastMaintenanceDate TEXT,
  condition INTEGER CHECK (condition BETWEEN 1 AND 5),
  source TEXT NOT NULL CHECK (source IN ('import', 'manual')),
  manualFields TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  notes TEXT,
  extra TEXT NOT NULL
);
CREATE UNIQUE INDEX assetsByCodeKey ON assets (buildingId, codeKey);
-- Covers every filter of the asset list, so that only the rows of one page are read from the table.
CREATE INDEX assetsBySortKey ON assets (buildingId, sortKey, status, roomId, typeKey, searchKey);
CREATE INDEX assetsByDueDate ON assets (buildingId, nextDueDate, sortKey, status);
CREATE INDEX assetsByStatus ON assets (buildingId, status);
CREATE INDEX assetsByRoom ON assets (roomId, status, buildingId);
CREATE INDEX assetsByConfirmation ON assets (buildingId, statusConfirmedAt)
  WHERE statusConfirmedAt IS NOT NULL;

-- No cascade from rooms: the code that deletes these rows must also delete their files.
CREATE TABLE evidence (
  id TEXT PRIMARY KEY NOT NULL,
  roomId TEXT NOT NULL REFERENCES rooms (id),
  kind TEXT NOT NULL CHECK (kind IN ('photo', 'video')),
  filePath TEXT NOT NULL,
  thumbPath TEXT NOT NULL,
  durationSec REAL,
  category TEXT NOT NULL,
  caption TEXT,
  capturedAt TEXT NOT NULL
);
CREATE INDEX evidenceByRoom ON evidence (roomId, capturedAt);

CREATE TABLE evidenceDrafts (
  id TEXT PRIMARY KEY NOT NULL,
  roomId TEXT NOT NULL REFERENCES rooms (id),
  assetId TEXT REFERENCES assets (id) ON DELETE SET NULL,
  kind TEXT NOT NULL CHECK (kind IN ('photo', 'video')),
  filePath TEXT NOT NULL,
  thumbPath TEXT NOT NULL,
  durationSec REAL,
  capturedAt TEXT NOT NULL
);

CREATE TABLE evidenceLinks (
  evidenceId TEXT NOT NULL REFERENCES evidence (id) ON DELETE CASCADE,
  assetId TEXT NOT NULL REFERENCES assets (id) ON DELETE CASCADE,
  PRIMARY KEY (evidenceId, assetId)
) WITHOUT ROWID;
CREATE INDEX evidenceLinksByAsset ON evidenceLinks (assetId);

CREATE TABLE importRuns (
  id TEXT PRIMARY KEY NOT NULL,
  buildingId TEXT NOT NULL REFERENCES buildings (id) ON DELETE CASCADE,
  fileName TEXT NOT NULL,
  mode TEXT NOT NULL CHECK (mode IN ('add_only', 'upsert')),
  added INTEGER NOT NULL,
  updated INTEGER NOT NULL,
  skipped INTEGER NOT NULL,
  at TEXT NOT NULL,
  headers TEXT NOT NULL,
  mappedFields TEXT NOT NULL
);
CREATE INDEX importRunsByBuilding ON importRuns (buildingId, at);

CREATE TABLE settings (
  name TEXT PRIMARY KEY NOT NULL,
  jsonValue TEXT NOT NULL
);
`;

export function createInitialSchema(transaction: Transaction): Promise<void> {
  return transaction.execute(SCHEMA);
}
