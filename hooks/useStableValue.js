import { useState } from 'react';
import isEqual from 'react-fast-compare';

/** Keeps the identity of `value` for as long as it stays deeply equal. */
export function useStableValue(value) {
  const [stableValue, setStableValue] = useState(value);
  if (isEqual(stableValue, value)) return stableValue;
  setStableValue(value);
  return value;
}
