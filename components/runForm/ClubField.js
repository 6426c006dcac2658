import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useAdministeredClubs } from '../../hooks/useClubs';
import { Chip } from '../Chip';
import { FieldFrame } from '../form/FieldFrame';

const NO_CLUB = { id: null, name: 'No club' };

export function ClubField({ onLayout }) {
  const clubs = useAdministeredClubs();
  const { field, fieldState } = useController({ name: 'clubId' });
  if (clubs.length === 0 && !field.value) return null;

  return (
    <FieldFrame label="Club" errorText={fieldState.error?.message} onLayout={onLayout}>
      <View role="radiogroup" aria-label="Club" style={styles.options}>
        {[NO_CLUB, ...clubs].map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={field.value === id}
            onPress={() => field.onChange(id)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
