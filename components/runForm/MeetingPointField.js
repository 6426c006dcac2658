import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, RADII } from '../../constants/layout';
import { ARTWORK_COLORS } from '../../constants/theme';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useModal } from '../../contexts/ModalContext';
import { createStylesHook } from '../../contexts/ThemeContext';
import { useViewer } from '../../contexts/ViewerContext';
import { REGION_SPANS } from '../../utils/mapRegions';
import { Card } from '../Card';
import { FieldFrame } from '../form/FieldFrame';
import { TextField } from '../form/TextField';
import { Icon } from '../Icon';
import { MapPreview } from '../map/MapPreview';
import { MeetingPointPicker } from '../map/MeetingPointPicker';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function MeetingPointField({ onLayout }) {
  const styles = useStyles();
  const { geocoder } = useAdapters();
  const { showModal } = useModal();
  const { homeCity } = useViewer();
  const { setValue, getValues, clearErrors } = useFormContext();
  const { errors } = useFormState();
  const [lat, lng] = useWatch({ name: ['meetLat', 'meetLng'] });
  const hasPin = lat !== null;
  const center = hasPin ? { lat, lng } : { lat: homeCity.lat, lng: homeCity.lng };
  const errorText = (errors.meetLat ?? errors.meetAddress)?.message;

  const getAddress = (point) => geocoder.reverseGeocode(point).catch(() => '');

  async function movePin(point) {
    const address = getValues('meetAddress').trim();
    const isTypedByHost = address !== '' && !(hasPin && address === (await getAddress(center)));
    if (!isTypedByHost) setValue('meetAddress', await getAddress(point), { shouldDirty: true });
    setValue('meetLat', point.lat, { shouldDirty: true });
    setValue('meetLng', point.lng, { shouldDirty: true });
    clearErrors(['meetLat', 'meetLng']);
  }

  function openPicker() {
    const initialSpan = hasPin ? REGION_SPANS.street : REGION_SPANS.district;
    showModal(MeetingPointPicker, { initialPoint: center, initialSpan, onChange: movePin });
  }

  return (
    <FieldFrame label="Meeting point" errorText={errorText} onLayout={onLayout}>
      <Card style={[styles.card, errorText && styles.invalid]}>
        <Touchable
          aria-label={hasPin ? 'Change the meeting point' : 'Choose the meeting point'}
          onPress={openPicker}
        >
          <MapPreview center={center} marker={hasPin ? 'pin' : undefined} />
          <View style={styles.prompt}>
            <Icon name="search" size={14} style={styles.promptText} />
            <Text
              variant="secondaryStrong"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.promptText}
            >
              {hasPin ? 'Change' : 'Search or pick a place'}
            </Text>
          </View>
        </Touchable>
        <TextField
          name="meetAddress"
          accessibilityLabel="Address"
          placeholder="Address or landmark"
          isErrorHidden
          style={styles.address}
        />
      </Card>
    </FieldFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: RADII.field },
  invalid: { borderColor: colors.error },
  prompt: {
    position: 'absolute',
    top: 10,
    left: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.tile,
    backgroundColor: ARTWORK_COLORS.chip,
  },
  promptText: { color: ARTWORK_COLORS.text },
  address: { borderRadius: 0, borderWidth: 0, borderTopWidth: 1 },
}));
