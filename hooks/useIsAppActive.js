import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const getIsAppActive = () => !['background', 'inactive'].includes(AppState.currentState);

export const useIsAppActive = () => useSyncExternalStore(subscribeToAppState, getIsAppActive);
