import { z } from 'zod';

import { LIMITS } from '../constants/limits';
import { CONDITIONS, type Condition, type PlainDate } from './entities';
import { getYear } from './plainDate';

// The forms, the importer and restore share these schemas. Each reports a ValidationCode as its
// message.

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

const SINCE_1900_PATTERN = /^(19|[2-9])/;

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
  return z.number({ message: code }).int(code).min(min, code).max(max, code).nullable();
}

function acceptIntegerText(schema: ReturnType<typeof createOptionalIntegerSchema>) {
  return z.preprocess((value) => convertBlankToNull(convertDigitsToNumber(value)), schema);
}

const storedTextSchema = z.string().trim().nullable();

export const optionalTextSchema = z.preprocess(convertBlankToNull, storedTextSchema);

const maintenanceDateSchema = z
  .string()
  .date('dateInvalid' satisfies ValidationCode)
  .regex(SINCE_1900_PATTERN, 'dateInvalid' satisfies ValidationCode)
  .nullable();

/** The integers from 1 to CONDITIONS.length are exactly the conditions. */
const conditionSchema = createOptionalIntegerSchema(
  1,
  CONDITIONS.length,
  'conditionInvalid',
) as z.ZodType<Condition | null>;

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
    yearBuilt: acceptIntegerText(
      createOptionalIntegerSchema(LIMITS.minYearBuilt, getYear(today), 'yearBuiltInvalid'),
    ),
    floors: acceptIntegerText(
      createOptionalIntegerSchema(1, LIMITS.maxFloorCount, 'floorCountInvalid'),
    ),
    notes: optionalTextSchema,
  });
}

/**
 * The rules for an asset's stored values. A restore applies them to thousands of rows, so they have
 * no refine or preprocess step: each allocates several times as much as a built-in check.
 */
export function createStoredAssetSchema(today: PlainDate) {
  return z.object({
    code: createRequiredTextSchema(LIMITS.assetCodeLength, 'codeRequired', 'assetCodeTooLong'),
    name: createRequiredTextSchema(LIMITS.assetNameLength, 'nameRequired', 'assetNameTooLong'),
    type: storedTextSchema,
    brand: storedTextSchema,
    model: storedTextSchema,
    serialNumber: storedTextSchema,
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
    lastMaintenanceDate: maintenanceDateSchema,
    condition: conditionSchema,
    notes: storedTextSchema,
  });
}

/** Also converts the text of form fields, and refuses a maintenance date after today. */
export function createAssetSchema(today: PlainDate) {
  const schema = createStoredAssetSchema(today);
  return schema.extend({
    type: optionalTextSchema,
    brand: optionalTextSchema,
    model: optionalTextSchema,
    serialNumber: optionalTextSchema,
    installYear: acceptIntegerText(schema.shape.installYear),
    maintenanceIntervalMonths: acceptIntegerText(schema.shape.maintenanceIntervalMonths),
    lastMaintenanceDate: maintenanceDateSchema.refine(
      (date) => date === null || date <= today,
      'dateInFuture' satisfies ValidationCode,
    ),
    notes: optionalTextSchema,
  });
}
