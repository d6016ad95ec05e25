import { z } from 'zod';

import { LIMITS } from '../constants/limits';
import { CONDITIONS, type Condition, type PlainDate } from './entities';
import { getYear, isPlainDate } from './plainDate';

// The forms, the importer and restore share these schemas. Each accepts a stored value or the text
// of a form field, and reports a ValidationCode as its message.

export type ValidationCode =
  | 'nameRequired'
  | 'codeRequired'
  | 'projectNameTooLong'
  | 'buildingNameTooLong'
  | 'roomNameTooLong'
  | 'assetCodeTooLong'
  | 'assetNameTooLong'
  | 'yearBuiltInvalid'
  | 'floorCountInvalid'
  | 'installYearInvalid'
  | 'intervalInvalid'
  | 'conditionInvalid'
  | 'dateInvalid'
  | 'dateInFuture';

const MIN_MAINTENANCE_DATE: PlainDate = '1900-01-01';

function convertBlankToNull(value: unknown): unknown {
  return typeof value === 'string' && value.trim() === '' ? null : value;
}

function convertDigitsToNumber(value: unknown): unknown {
  return typeof value === 'string' && /^\s*\d+\s*$/.test(value) ? Number(value) : value;
}

function createRequiredTextSchema(
  maxLength: number,
  blankCode: ValidationCode,
  tooLongCode: ValidationCode,
) {
  return z.string().trim().min(1, blankCode).max(maxLength, tooLongCode);
}

function createOptionalIntegerSchema(min: number, max: number, code: ValidationCode) {
  return z.preprocess(
    (value) => convertBlankToNull(convertDigitsToNumber(value)),
    z.number({ message: code }).int(code).min(min, code).max(max, code).nullable(),
  );
}

function createOptionalPastDateSchema(today: PlainDate) {
  const isValidDate = (date: string) => isPlainDate(date) && date >= MIN_MAINTENANCE_DATE;
  return z
    .string()
    .refine(isValidDate, 'dateInvalid' satisfies ValidationCode)
    .refine((date) => date <= today, 'dateInFuture' satisfies ValidationCode)
    .nullable();
}

export const optionalTextSchema = z.preprocess(convertBlankToNull, z.string().trim().nullable());

const conditionSchema = z.custom<Condition>(
  (value) => CONDITIONS.some((condition) => condition === value),
  'conditionInvalid' satisfies ValidationCode,
);

export const projectSchema = z.object({
  name: createRequiredTextSchema(LIMITS.projectNameLength, 'nameRequired', 'projectNameTooLong'),
  client: optionalTextSchema,
  reference: optionalTextSchema,
  notes: optionalTextSchema,
});

export const roomSchema = z.object({
  name: createRequiredTextSchema(LIMITS.roomNameLength, 'nameRequired', 'roomNameTooLong'),
  floor: optionalTextSchema,
});

export function createBuildingSchema(today: PlainDate) {
  return z.object({
    name: createRequiredTextSchema(
      LIMITS.buildingNameLength,
      'nameRequired',
      'buildingNameTooLong',
    ),
    address: optionalTextSchema,
    yearBuilt: createOptionalIntegerSchema(LIMITS.minYearBuilt, getYear(today), 'yearBuiltInvalid'),
    floors: createOptionalIntegerSchema(1, LIMITS.maxFloorCount, 'floorCountInvalid'),
    notes: optionalTextSchema,
  });
}

export function createAssetSchema(today: PlainDate) {
  return z.object({
    code: createRequiredTextSchema(LIMITS.assetCodeLength, 'codeRequired', 'assetCodeTooLong'),
    name: createRequiredTextSchema(LIMITS.assetNameLength, 'nameRequired', 'assetNameTooLong'),
    type: optionalTextSchema,
    brand: optionalTextSchema,
    model: optionalTextSchema,
    serialNumber: optionalTextSchema,
    roomId: z.string().nullable(),
    installYear: createOptionalIntegerSchema(
      LIMITS.minInstallYear,
      getYear(today),
      'installYearInvalid',
    ),
    maintenanceIntervalMonths: createOptionalIntegerSchema(
      1,
      LIMITS.maxIntervalMonths,
      'intervalInvalid',
    ),
    lastMaintenanceDate: createOptionalPastDateSchema(today),
    condition: conditionSchema.nullable(),
    notes: optionalTextSchema,
  });
}
