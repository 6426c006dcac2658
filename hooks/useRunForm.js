import { useRef } from 'react';

import { validateRunValues } from '../utils/runForm';
import { useAppForm } from './useAppForm';

const REFUSAL_FIELDS = {
  start_in_past: 'localDate',
  start_too_far: 'localDate',
  repeat_until_out_of_range: 'repeatUntilDate',
  capacity_below_going: 'capacity',
  not_admin: 'clubId',
  club_not_found: 'clubId',
};

/** The run form, which scrolls to its first error. `trackFields(...names)` returns an `onLayout`. */
export function useRunForm(defaultValues) {
  const scrollRef = useRef(null);
  const offsetsRef = useRef({});

  function scrollToFirstError(fieldNames) {
    const offsets = fieldNames.map((fieldName) => offsetsRef.current[fieldName] ?? Infinity);
    scrollRef.current?.scrollTo({ y: Math.max(Math.min(...offsets) - 12, 0) });
  }

  function trackFields(...fieldNames) {
    return ({ nativeEvent }) => {
      for (const fieldName of fieldNames) offsetsRef.current[fieldName] = nativeEvent.layout.y;
    };
  }

  const form = useAppForm({
    defaultValues,
    validate: validateRunValues,
    refusalFields: REFUSAL_FIELDS,
    onInvalid: scrollToFirstError,
  });
  return { form, scrollRef, trackFields };
}
