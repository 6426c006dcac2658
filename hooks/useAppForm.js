import { set, useForm } from 'react-hook-form';

import { getErrorText, getRefusalReason } from '../utils/errorText';

/**
 * A form that validates on blur and on submit. `validate(values)` returns `{ output }` or
 * `{ errorTexts }`. `refusalFields` maps a server refusal reason to the field that shows it.
 */
export function useAppForm({ defaultValues, validate, refusalFields = {}, onInvalid }) {
  const form = useForm({
    defaultValues,
    mode: 'onBlur',
    shouldFocusError: !onInvalid,
    resolver(values) {
      const { output = {}, errorTexts = {} } = validate(values);
      const errors = {};
      for (const [path, message] of Object.entries(errorTexts)) set(errors, path, { message });
      return { values: output, errors };
    },
  });

  function showError(error) {
    const fieldName = refusalFields[getRefusalReason(error)];
    form.setError(fieldName ?? 'root.submit', { message: getErrorText(error) });
    if (fieldName) onInvalid?.([fieldName]);
  }

  /** Validates, then calls `save(output)`. On failure, the form shows why and keeps its values. */
  function submit(save) {
    return form.handleSubmit(
      (output) => Promise.resolve(save(output)).catch(showError),
      (errors) => onInvalid?.(Object.keys(errors)),
    )();
  }

  return { ...form, submit, showError };
}
