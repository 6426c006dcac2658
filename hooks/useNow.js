import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 60 * 1000;

/** The current time in epoch milliseconds, updated each minute and on return to the app. */
export function useNow() {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setInterval(updateNow, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return now;
}
