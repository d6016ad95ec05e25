import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useLeaveGuard } from './useLeaveGuard';
import type { WriteOutcome } from './useWriteAction';

/**
 * Connects a screen's form to its write action. submitForm validates and saves, then calls onSaved,
 * which navigates away. Until then, leaving a changed form asks first.
 */
export function useFormSubmit<Values extends FieldValues, Result>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values) => Promise<WriteOutcome<Result>>,
  onSaved: (result: Result, values: Values) => void,
) {
  const guard = useLeaveGuard(form.formState.isDirty, form.formState.isSubmitting);
  const submitForm = form.handleSubmit(async (values) => {
    const outcome = await saveValues(values);
    if (outcome.isOk) {
      guard.allowLeave();
      onSaved(outcome.result, values);
    }
  });
  return { guard, submitForm };
}
