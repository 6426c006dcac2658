import { useController, useWatch } from 'react-hook-form';

import { LIMITS } from 'kiezrun-functions/domain/limits';
import { addLocalDays, countOccurrences } from 'kiezrun-functions/domain/recurrence';

import { useNow } from '../../hooks/useNow';
import { formatLocalDate, getPhoneDate } from '../../utils/dates';
import { getDefaultUntilDate } from '../../utils/runForm';
import { formatCount } from '../../utils/text';
import { DateTimeBox } from '../form/DateTimeBox';
import { FieldFrame } from '../form/FieldFrame';
import { SwitchRow } from '../SwitchRow';

/** An existing series (`isSeries`) has no switch: it ends through its end date. */
export function RepeatFields({ isSeries, onLayout }) {
  const todayDate = getPhoneDate(useNow());
  const localDate = useWatch({ name: 'localDate' });
  const { field, fieldState } = useController({ name: 'repeatUntilDate' });
  const untilDate = field.value;
  const preview =
    untilDate &&
    `Until ${formatLocalDate(untilDate, 'd MMM')} · ${formatCount(countOccurrences(localDate, untilDate), 'run')}`;

  return (
    <FieldFrame
      errorText={fieldState.error?.message}
      hint={isSeries ? 'Dates after the end date are cancelled.' : null}
      onLayout={onLayout}
    >
      {!isSeries && (
        <SwitchRow
          title="Repeat every week"
          subtitle={preview ?? `Every ${formatLocalDate(localDate, 'EEEE')}`}
          value={Boolean(untilDate)}
          onChange={(isOn) => field.onChange(isOn ? getDefaultUntilDate(localDate) : null)}
        />
      )}
      {untilDate && (
        <DateTimeBox
          mode="date"
          label="Repeat until"
          value={untilDate}
          minimumValue={localDate}
          maximumValue={addLocalDays(todayDate, LIMITS.repeatDaysAhead.max - 1)}
          isInvalid={fieldState.invalid}
          onChange={field.onChange}
        />
      )}
    </FieldFrame>
  );
}
