import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` instead of the navigator when Android's back button is pressed. */
export function useBackButton(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
