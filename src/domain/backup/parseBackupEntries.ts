import { utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

import { ArchiveError } from '../archive/archiveErrors';
import {
  type Asset,
  ASSET_SOURCES,
  ASSET_STATUSES,
  EVIDENCE_CATEGORIES,
  EVIDENCE_KINDS,
  IMPORT_MODES,
  type PlainDate,
  PROTECTED_FIELDS,
} from '../entities';
import {
  createBuildingSchema,
  createStoredAssetSchema,
  projectSchema,
  roomSchema,
} from '../validation';
import { BACKUP_FORMAT_VERSION, type BackupManifest, type BuildingBackup } from './backupFormat';

/** Disables the "not in the future" rules: the clocks of two phones need not agree. */
const LATEST_DATE: PlainDate = '9999-12-31';

/** An id becomes part of a file name, so it cannot contain a dot or a slash. */
const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const timestampSchema = z.string().datetime();
const countSchema = z.number().int().nonnegative();
const recordShape = { id: idSchema, createdAt: timestampSchema, updatedAt: timestampSchema };

const captureSchema = z.object({
  id: idSchema,
  roomId: idSchema,
  kind: z.enum(EVIDENCE_KINDS),
  filePath: z.string(),
  thumbPath: z.string(),
  durationSec: z.number().nonnegative().nullable(),
  capturedAt: timestampSchema,
});

const assetSchema = createStoredAssetSchema(LATEST_DATE).extend({
  ...recordShape,
  buildingId: idSchema,
  status: z.enum(ASSET_STATUSES),
  statusConfirmedAt: timestampSchema.nullable(),
  source: z.enum(ASSET_SOURCES),
  extra: z.array(z.tuple([z.string(), z.string()])),
  manualFields: z.array(z.enum(PROTECTED_FIELDS)),
});

const importRunSchema = z.object({
  id: idSchema,
  buildingId: idSchema,
  fileName: z.string(),
  mode: z.enum(IMPORT_MODES),
  added: countSchema,
  updated: countSchema,
  skipped: countSchema,
  at: timestampSchema,
  headers: z.array(z.string()),
  mappedFields: z.array(z.string().nullable()),
});

const buildingEntrySchema = z.object({
  building: createBuildingSchema(LATEST_DATE).extend({ ...recordShape, projectId: idSchema }),
  rooms: z.array(roomSchema.extend({ id: idSchema, buildingId: idSchema, sortOrder: countSchema })),
  assets: z.array(z.unknown()),
  evidence: z.array(
    captureSchema.extend({ category: z.enum(EVIDENCE_CATEGORIES), caption: z.string().nullable() }),
  ),
  links: z.array(z.object({ evidenceId: idSchema, assetId: idSchema })),
  drafts: z.array(captureSchema.extend({ assetId: idSchema.nullable() })),
  importRuns: z.array(importRunSchema),
  missingPaths: z.array(z.string()),
});

const versionSchema = z.object({ formatVersion: z.number().int().positive() });

const manifestSchema = versionSchema.extend({
  appVersion: z.string(),
  createdAt: timestampSchema,
  projects: z.array(projectSchema.extend(recordShape)).min(1),
  buildingIds: z.array(idSchema),
});

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(utf8toString(bytes));
  } catch (error) {
    throw new ArchiveError('corrupt', `An entry is not JSON: ${String(error)}`);
  }
}

function parseValue<Schema extends z.ZodTypeAny>(schema: Schema, value: unknown): z.output<Schema> {
  const result: z.SafeParseReturnType<unknown, z.output<Schema>> = schema.safeParse(value);
  if (!result.success) {
    throw new ArchiveError('corrupt', `A record is invalid: ${result.error.message}`);
  }
  return result.data;
}

export function parseManifest(bytes: Uint8Array): BackupManifest {
  const value = parseJson(bytes);
  const { formatVersion } = parseValue(versionSchema, value);
  if (formatVersion > BACKUP_FORMAT_VERSION) {
    throw new ArchiveError(
      'newerVersion',
      `formatVersion ${formatVersion} exceeds supported version ${BACKUP_FORMAT_VERSION}`,
    );
  }
  return parseValue(manifestSchema, value);
}

/** Leaves the assets to parseAsset, so that the caller can yield between thousands of them. */
export function parseBuildingEntry(
  bytes: Uint8Array,
): Omit<BuildingBackup, 'assets'> & { assets: unknown[] } {
  return parseValue(buildingEntrySchema, parseJson(bytes));
}

/** Updates value in place, because keeping zod's copies would double the memory of the building. */
export function parseAsset(value: unknown): Asset {
  const asset = parseValue(assetSchema, value);
  return Object.assign(value as object, asset);
}
