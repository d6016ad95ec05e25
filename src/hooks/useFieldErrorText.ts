import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ValidationCode } from '../domain/validation';
import { formatValidationError } from '../i18n/labels';
import { useToday } from './useToday';

/** The type of a field error whose message is already translated. */
export const TRANSLATED_ERROR_TYPE = 'translated';

export function useFieldErrorText(error: FieldError | undefined): string | undefined {
  const { t } = useTranslation();
  const today = useToday();
  if (error === undefined || error.type === TRANSLATED_ERROR_TYPE) {
    return error?.message;
  }
  return formatValidationError(t, error.message as ValidationCode, today);
}
