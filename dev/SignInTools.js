import { onAuthStateChanged, signInWithEmailAndPassword } from 'firebase/auth';
import { useEffect, useState } from 'react';
import { Linking, Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { DARK_COLORS } from '../constants/theme';
import { fetchSignInEmails } from './emulatorSettings.mjs';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins.mjs';

function ToolButton({ label, onPress }) {
  return (
    <Pressable role="button" onPress={onPress} style={styles.button}>
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

function ToolMenu({ adapters, emulators }) {
  const [isOpen, setIsOpen] = useState(false);
  const [notice, setNotice] = useState(null);

  function signIn(email) {
    signInWithEmailAndPassword(adapters.firebase.auth, email, TEST_PASSWORD).catch((error) =>
      setNotice(`${error.code}. The test logins exist only in seeded data.`),
    );
  }

  async function openLatestSignInLink() {
    const [latestEmail] = await fetchSignInEmails(emulators);
    if (!latestEmail) return setNotice('No sign-in link has been sent yet.');
    const [, query] = latestEmail.oobLink.split('?');
    return Linking.openURL(adapters.links.createUrl(`?${query}`), '_self');
  }

  return (
    <View style={styles.menu}>
      <ToolButton
        label={isOpen ? 'Hide test logins' : 'Test logins'}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <>
          {TEST_LOGINS.map(({ email, label }) => (
            <ToolButton key={email} label={label} onPress={() => signIn(email)} />
          ))}
          <ToolButton label="Open the latest emailed link" onPress={openLatestSignInLink} />
          {notice && <Text style={styles.notice}>{notice}</Text>}
        </>
      )}
    </View>
  );
}

/** A menu over the signed-out app, with the test logins and the emailed sign-in link. */
export function SignInTools({ adapters, emulators }) {
  const { auth } = adapters.firebase;
  const [isSignedOut, setIsSignedOut] = useState(false);
  useEffect(() => onAuthStateChanged(auth, (user) => setIsSignedOut(!user)), [auth]);
  return isSignedOut && <ToolMenu adapters={adapters} emulators={emulators} />;
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 8,
    right: 8,
    maxWidth: 240,
    borderRadius: 22,
    backgroundColor: `${DARK_COLORS.background}D9`,
  },
  button: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 16 },
  label: { color: DARK_COLORS.textPrimary, fontSize: 13, fontWeight: '600' },
  notice: { color: DARK_COLORS.warning, fontSize: 13, padding: 16, paddingTop: 0 },
});
