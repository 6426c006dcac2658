import * as Location from 'expo-location';

export const location = {
  /** Asks for permission and reads the position once. Resolves to null if refused or unavailable. */
  async readPosition() {
    try {
      const { granted } = await Location.requestForegroundPermissionsAsync();
      if (!granted) return null;
      const { coords } = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      });
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      // Both calls reject when location services are switched off.
      return null;
    }
  },
};
