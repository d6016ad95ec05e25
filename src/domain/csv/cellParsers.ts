import type { ZodType } from 'zod';

import { cacheResults } from '../cacheResults';
import { ASSET_STATUSES, type PlainDate } from '../entities';
import { getYear } from '../plainDate';
import { createMatchKey } from '../textKeys';
import { createAssetSchema, roomSchema } from '../validation';
import type { ImportField } from './assetFields';
import type { ValueRejection } from './importPlan';
import { type DateOrder, parseDate } from './parseDate';
import {
  type ConditionLabels,
  isNoValueMarker,
  parseCondition,
  parseIntervalMonths,
  parseYear,
} from './parseNumbers';

export interface ParsingRules {
  today: PlainDate;
  conditionLabels: ConditionLabels;
}

/** value is null for a rejected cell, and for one that means "no value". */
interface ParsedCell {
  value: string | number | null;
  rejection: ValueRejection | null;
}

export type CellParser = (cell: string) => ParsedCell;

/** The fields whose value can be rejected while the rest of the row is imported. */
export const REJECTABLE_FIELDS = [
  'room',
  'installYear',
  'maintenanceIntervalMonths',
  'lastMaintenanceDate',
  'condition',
  'status',
] as const satisfies readonly ImportField[];

type RejectableField = (typeof REJECTABLE_FIELDS)[number];

function validateValue(
  schema: Pick<ZodType<ParsedCell['value']>, 'safeParse'>,
  value: string | number,
): ParsedCell {
  const result = schema.safeParse(value);
  return result.success
    ? { value: result.data, rejection: null }
    : { value: null, rejection: result.error.issues[0]?.message as ValueRejection };
}

function createTypedParser(
  schema: Parameters<typeof validateValue>[0],
  parseText: (cell: string) => string | number | null,
): CellParser {
  // Unreadable text goes to the schema as it is, which rejects it with the field's own code.
  return cacheResults((cell: string) =>
    isNoValueMarker(cell)
      ? { value: null, rejection: null }
      : validateValue(schema, parseText(cell) ?? cell),
  );
}

function parseStatus(cell: string): ParsedCell {
  const status = ASSET_STATUSES.find((candidate) => candidate === createMatchKey(cell)) ?? null;
  return { value: status, rejection: status === null ? 'statusInvalid' : null };
}

/** These columns repeat few distinct values, so each value is parsed and validated once. */
export function createCellParsers(
  { today, conditionLabels }: ParsingRules,
  dateOrder: DateOrder,
): Record<RejectableField, CellParser> {
  const { shape } = createAssetSchema(today);
  const currentYear = getYear(today);
  return {
    room: cacheResults((cell: string) => validateValue(roomSchema.shape.name, cell)),
    installYear: createTypedParser(shape.installYear, (cell) => parseYear(cell, currentYear)),
    maintenanceIntervalMonths: createTypedParser(
      shape.maintenanceIntervalMonths,
      parseIntervalMonths,
    ),
    lastMaintenanceDate: createTypedParser(shape.lastMaintenanceDate, (cell) =>
      parseDate(cell, dateOrder, currentYear),
    ),
    condition: createTypedParser(shape.condition, (cell) => parseCondition(cell, conditionLabels)),
    status: cacheResults(parseStatus),
  };
}
