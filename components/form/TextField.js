import { useController, useFormContext } from 'react-hook-form';

import { FieldFrame } from './FieldFrame';
import { Input } from './Input';

const COUNTER_THRESHOLD = 0.8;

/**
 * An input bound to the form field `name`. `lengthLimit` shows a counter near the limit without
 * truncating pasted text. `isErrorHidden` leaves the error text to the surrounding frame.
 * `dependentName` is a field that is validated along with this one.
 */
export function TextField({
  name,
  label,
  accessibilityLabel = label,
  hint,
  lengthLimit,
  dependentName,
  isErrorHidden = false,
  frameStyle,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name, rules: { deps: dependentName } });
  const { clearErrors } = useFormContext();
  const isNearLimit = value.length >= lengthLimit * COUNTER_THRESHOLD;

  return (
    <FieldFrame
      label={label}
      errorText={isErrorHidden ? null : error?.message}
      hint={isNearLimit ? `${value.length} / ${lengthLimit}` : hint}
      style={frameStyle}
    >
      <Input
        ref={ref}
        label={accessibilityLabel}
        value={value}
        onChangeText={(text) => {
          clearErrors(name);
          onChange(text);
        }}
        // Passing through an empty field is not a mistake yet.
        onBlur={value ? onBlur : undefined}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
    </FieldFrame>
  );
}
