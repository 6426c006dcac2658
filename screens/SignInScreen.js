import { StatusBar } from 'expo-status-bar';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DEFAULT_CITY_ID } from 'kiezrun-functions/domain/cities';

import { BrandMark } from '../components/art/BrandMark';
import { Skyline } from '../components/art/Skyline';
import { SignInForm } from '../components/signIn/SignInForm';
import { Text } from '../components/Text';
import { createStylesHook, useTheme } from '../contexts/ThemeContext';

const CONTENT_HEIGHT = 560;
const MIN_COVER_HEIGHT = 150;
// Keeps the submit button below the focused field above the keyboard too.
const KEYBOARD_CLEARANCE = 130;

/** `signInLink` is the sign-in link that opened the app, if one did. */
export function SignInScreen({ signInLink }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <Skyline
          skyName="dawn"
          seed="sign-in"
          cityId={DEFAULT_CITY_ID}
          height={Math.max(height - CONTENT_HEIGHT - insets.bottom, MIN_COVER_HEIGHT)}
          groundColor={colors.background}
        />
        <View style={[styles.content, { paddingBottom: insets.bottom + 12 }]}>
          <BrandMark size={44} textVariant="display" />
          <Text color="textMuted" style={styles.tagline}>
            Find people who run when, where and as fast as you do.
          </Text>
          <SignInForm key={signInLink} signInLink={signInLink} />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: 10, paddingTop: 12, paddingHorizontal: 24 },
  tagline: { marginBottom: 8, fontSize: 16, lineHeight: 23 },
}));
