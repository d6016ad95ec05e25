import type { TFunction } from 'i18next';

import { LIMITS } from '../constants/limits';
import type { Condition, PlainDate, RoomDetails } from '../domain/entities';
import { DomainError } from '../domain/errors';
import { getYear } from '../domain/plainDate';
import type { ValidationCode } from '../domain/validation';

/** `2 Good` */
export function formatCondition(t: TFunction, condition: Condition): string {
  return `${condition} ${t(`condition.score${condition}`)}`;
}

/** Prefixes a bare number (`Floor 2`) and keeps a name (`Basement`) as typed. */
export function formatFloor(t: TFunction, floor: string): string {
  return /^[-−]?\d+$/.test(floor) ? t('common.floorNumber', { floor }) : floor;
}

/** `Riser · Floor 2` */
export function formatRoom(t: TFunction, { name, floor }: RoomDetails): string {
  return floor === null ? name : `${name} · ${formatFloor(t, floor)}`;
}

export function formatValidationError(
  t: TFunction,
  code: ValidationCode,
  today: PlainDate,
): string {
  return t(`validation.${code}`, { ...LIMITS, currentYear: getYear(today) });
}

/** Returns the message for a write that failed with error. */
export function formatWriteError(t: TFunction, error: unknown): string {
  return error instanceof DomainError ? t(`errors.${error.code}`) : t('errors.saveFailed');
}
