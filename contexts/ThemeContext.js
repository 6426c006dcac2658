import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '../constants/theme';
import { readDeviceSetting, writeDeviceSetting } from '../services/deviceSettings';
import { useAdapters } from './AdaptersContext';

const ThemeContext = createContext({ colors: DARK_COLORS, isDark: true });

export const useTheme = () => use(ThemeContext);

/** `preference` is `system`, `dark` or `light`. */
export function ThemeProvider({ children }) {
  const { storage } = useAdapters();
  const systemScheme = useColorScheme();
  const [preference, setPreference] = useState(null);
  const isDark = (preference === 'system' ? systemScheme : preference) !== 'light';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;

  useEffect(() => {
    readDeviceSetting(storage, 'theme').then((stored) => setPreference(stored ?? 'system'));
  }, [storage]);

  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors]);

  const theme = useMemo(() => {
    function savePreference(nextPreference) {
      setPreference(nextPreference);
      writeDeviceSetting(storage, 'theme', nextPreference);
    }
    return { colors, isDark, preference, savePreference };
  }, [colors, isDark, preference, storage]);

  return preference && <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Builds a style sheet for each theme and returns a hook that selects the current one. */
export function createStylesHook(createStyles) {
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
