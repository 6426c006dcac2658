import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';

import { geocoder } from '../../adapters/geocoder';
import { location } from '../../adapters/location';
import { photoPicker } from '../../adapters/photoPicker';
import { DEV_EMULATORS } from '../connectToEmulators';
import { DateTimePicker } from './DateTimePicker';
import { createConnectivity } from './connectivity';
import { device } from './device';
import { MapView } from './map/MapView';
import { pushGateway } from './pushGateway';
import { calendar, links, shareSheet, system } from './systemStandIns';

export const emulators = device.emulators ?? { ...DEV_EMULATORS, host: window.location.hostname };

export const deviceAdapters = {
  DateTimePicker,
  MapView,
  calendar,
  connectivity: createConnectivity(emulators),
  geocoder,
  links,
  location,
  photoPicker,
  pushGateway,
  shareSheet,
  storage: AsyncStorage,
  system,
};
export const authPersistence = browserLocalPersistence;
export const hasSignInTools = device.hasDevOverlays;
