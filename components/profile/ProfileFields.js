import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from 'kiezrun-functions/domain/limits';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useSession } from '../../contexts/SessionContext';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { CityField } from '../form/CityField';
import { FieldFrame } from '../form/FieldFrame';
import { TextField } from '../form/TextField';

function PhotoField() {
  const { photoPicker } = useAdapters();
  const { userId } = useSession();
  const displayName = useWatch({ name: 'displayName' });
  const { field, fieldState } = useController({ name: 'photoUrl' });

  async function pickPhoto() {
    const photoUrl = await photoPicker.pickPhoto();
    if (photoUrl) field.onChange(photoUrl);
  }

  return (
    <FieldFrame errorText={fieldState.error?.message}>
      <View style={styles.photoRow}>
        <Avatar id={userId} name={displayName.trim()} photoUrl={field.value} size={84} />
        <Button
          isCompact
          variant="secondary"
          icon="image-outline"
          label={field.value ? 'Change' : 'Add a photo'}
          accessibilityLabel={field.value ? 'Change photo' : 'Add a photo'}
          onPress={pickPhoto}
        />
        {field.value && (
          <Button
            isCompact
            variant="plain"
            label="Remove"
            accessibilityLabel="Remove photo"
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

export function ProfileFields() {
  return (
    <>
      <PhotoField />
      <TextField
        name="displayName"
        label="Display name"
        placeholder="How runners will know you"
        lengthLimit={LIMITS.displayName.max}
        autoComplete="name"
        autoCapitalize="words"
      />
      <CityField name="homeCityId" label="Home city" />
      <TextField
        name="paceMinSecPerKm"
        label="Typical pace (optional)"
        placeholder="5:45"
        unit="/km"
        hint="Type 545 for 5:45. Runs that suit you get a “Your pace” mark."
        inputMode="decimal"
      />
    </>
  );
}

const styles = StyleSheet.create({
  photoRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 14 },
});
