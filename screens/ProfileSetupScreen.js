import { StyleSheet, View } from 'react-native';

import { InfoPage } from '../components/account/InfoPage';
import { Button } from '../components/Button';
import { FormLayout } from '../components/form/FormLayout';
import { Header } from '../components/Header';
import { ProfileFields } from '../components/profile/ProfileFields';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useModal } from '../contexts/ModalContext';
import { useSession } from '../contexts/SessionContext';
import { useAppForm } from '../hooks/useAppForm';
import { useSignOut } from '../hooks/useSignOut';
import { saveProfile } from '../services/profiles';
import { getProfileValues, validateProfileValues } from '../utils/profileForm';

/** `suggestedName` is the name of the user's Google account, if they have one. */
export function ProfileSetupScreen({ suggestedName }) {
  const { db, userId } = useSession();
  const { showModal } = useModal();
  const signOut = useSignOut();
  const form = useAppForm({
    defaultValues: getProfileValues({ displayName: suggestedName }),
    validate: validateProfileValues,
  });
  const signOutButton = <Button isCompact variant="plain" label="Sign out" onPress={signOut} />;
  const openPage = (pageName) => showModal(InfoPage, { pageName });

  return (
    <Screen header={<Header isLarge title="Your profile" trailing={signOutButton} />}>
      <FormLayout
        form={form}
        submitLabel="Start running"
        onSubmit={() => form.submit((fields) => saveProfile(db, userId, fields))}
      >
        <Text color="textBody">This is what other runners see. You can change it any time.</Text>
        <ProfileFields />
        <View>
          <Text variant="secondary" color="textMuted">
            By continuing you agree to the community rules.
          </Text>
          <View style={styles.links}>
            <Button
              isCompact
              variant="link"
              label="Community rules"
              onPress={() => openPage('rules')}
            />
            <Button
              isCompact
              variant="link"
              label="Privacy notice"
              onPress={() => openPage('privacy')}
            />
          </View>
        </View>
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, marginLeft: -4 },
});
