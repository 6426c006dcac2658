import AsyncStorage from '@react-native-async-storage/async-storage';

import { DateTimePicker } from './DateTimePicker';
import { calendar } from './calendar';
import { connectivity } from './connectivity';
import { geocoder } from './geocoder';
import { location } from './location';
import { MapView } from './map/MapView';
import { photoPicker } from './photoPicker';
import { pushGateway } from './pushGateway';
import { shareSheet } from './shareSheet';
import { system } from './system';

/** The adapters that need no project settings. The entry point adds the others. */
export const phoneAdapters = {
  DateTimePicker,
  MapView,
  calendar,
  connectivity,
  geocoder,
  location,
  photoPicker,
  pushGateway,
  shareSheet,
  storage: AsyncStorage,
  system,
};
