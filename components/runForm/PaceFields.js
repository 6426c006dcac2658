import { get, useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from 'kiezrun-functions/domain/limits';

import { getNextPaceGroup } from '../../utils/runForm';
import { Button } from '../Button';
import { FieldFrame } from '../form/FieldFrame';
import { TextField } from '../form/TextField';
import { IconButton } from '../IconButton';

function NumberField(fieldProps) {
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      isErrorHidden
      frameStyle={styles.field}
      style={styles.input}
      {...fieldProps}
    />
  );
}

function PaceRangeFields({ pathPrefix = '', label }) {
  return (
    <>
      <NumberField
        name={`${pathPrefix}paceFromSec`}
        dependentName={`${pathPrefix}paceToSec`}
        label={`${label} from`}
        unit="/km"
      />
      <NumberField
        name={`${pathPrefix}paceToSec`}
        label="to"
        accessibilityLabel={`${label} to`}
        unit="/km"
      />
    </>
  );
}

/** Narrow fields side by side, with the errors of `names` below them. */
function FieldRow({ names, hint, children }) {
  const { errors } = useFormState();
  const errorTexts = new Set(names.map((name) => get(errors, name)?.message).filter(Boolean));
  return (
    <FieldFrame errorText={[...errorTexts].join('\n')} hint={hint}>
      <View style={styles.row}>{children}</View>
    </FieldFrame>
  );
}

export function PaceFields({ onLayout }) {
  const { getValues, setValue, clearErrors } = useFormContext();
  const { errors } = useFormState();
  const { fields: groups, replace } = useFieldArray({ name: 'paceGroups' });
  const hasGroups = groups.length > 0;

  function replaceGroups(nextGroups) {
    replace(nextGroups);
    clearErrors(['paceGroups', 'paceFromSec', 'paceToSec']);
  }

  function addGroup() {
    const { paceFromSec, paceToSec, paceGroups } = getValues();
    const currentGroups = hasGroups ? paceGroups : [{ paceFromSec, paceToSec }];
    replaceGroups([...currentGroups, getNextPaceGroup(currentGroups.at(-1))]);
  }

  function removeGroup(groupIndex) {
    const remainingGroups = getValues('paceGroups').filter((_, index) => index !== groupIndex);
    if (remainingGroups.length >= LIMITS.paceGroups.min) {
      replaceGroups(remainingGroups);
      return;
    }
    // A single group is the run's own pace range.
    setValue('paceFromSec', remainingGroups[0].paceFromSec, { shouldDirty: true });
    setValue('paceToSec', remainingGroups[0].paceToSec, { shouldDirty: true });
    replaceGroups([]);
  }

  return (
    <FieldFrame errorText={errors.paceGroups?.message} style={styles.section} onLayout={onLayout}>
      <FieldRow names={['distanceKm', 'paceFromSec', 'paceToSec']}>
        <NumberField name="distanceKm" label="Distance" unit="km" />
        {!hasGroups && <PaceRangeFields label="Pace" />}
      </FieldRow>
      {groups.map((group, groupIndex) => {
        const pathPrefix = `paceGroups.${groupIndex}.`;
        return (
          <FieldRow key={group.id} names={[`${pathPrefix}paceFromSec`, `${pathPrefix}paceToSec`]}>
            <PaceRangeFields pathPrefix={pathPrefix} label={`Group ${groupIndex + 1}`} />
            <IconButton
              icon="trash-outline"
              label={`Remove group ${groupIndex + 1}`}
              size={20}
              color="textMuted"
              onPress={() => removeGroup(groupIndex)}
            />
          </FieldRow>
        );
      })}
      {groups.length < LIMITS.paceGroups.max && (
        <Button
          isCompact
          variant="link"
          icon="add"
          label="Add a pace group"
          onPress={addGroup}
          style={styles.addButton}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  field: { flex: 1 },
  input: { paddingHorizontal: 11, gap: 2 },
  addButton: { alignSelf: 'flex-start', marginVertical: -8 },
});
