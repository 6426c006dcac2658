import { ScrollView, StyleSheet } from 'react-native';

import { InfoPage } from '../components/account/InfoPage';
import { Button } from '../components/Button';
import { DrawerHeader } from '../components/DrawerHeader';
import { ListRow } from '../components/ListRow';
import { MenuItems } from '../components/MenuSheet';
import { ProfileSummary } from '../components/profile/ProfileSummary';
import { Screen } from '../components/Screen';
import { SectionTitle } from '../components/SectionTitle';
import { SegmentedControl } from '../components/SegmentedControl';
import { SwitchRow } from '../components/SwitchRow';
import { Text } from '../components/Text';
import { INFO_PAGES } from '../constants/infoPages';
import { useAdapters } from '../contexts/AdaptersContext';
import { useIsOffline } from '../contexts/ConnectivityContext';
import { useModal } from '../contexts/ModalContext';
import { useSession } from '../contexts/SessionContext';
import { useTheme } from '../contexts/ThemeContext';
import { useViewer } from '../contexts/ViewerContext';
import { useAccountActions } from '../hooks/useAccountActions';
import { useAction } from '../hooks/useAction';
import { useScrollContentStyle } from '../hooks/useScrollContentStyle';
import { useSignOut } from '../hooks/useSignOut';
import { saveIsSearchable } from '../services/profiles';

const THEME_LABELS = { system: 'System', dark: 'Dark', light: 'Light' };
const PAGE_ICONS = {
  rules: 'heart-outline',
  privacy: 'lock-closed-outline',
  credits: 'map-outline',
};

function SearchSwitch() {
  const { db, userId } = useSession();
  const { profile } = useViewer();
  const isOffline = useIsOffline();
  const [saveValue] = useAction((isSearchable) => saveIsSearchable(db, userId, isSearchable));
  return (
    <SwitchRow
      icon="search-outline"
      title="Show me in search"
      subtitle="Runners can find you by name"
      value={profile.isSearchable ?? true}
      isDisabled={isOffline}
      onChange={saveValue}
    />
  );
}

function AboutRows() {
  const { appInfo, system } = useAdapters();
  const { showModal } = useModal();
  return (
    <>
      {Object.entries(PAGE_ICONS).map(([pageName, icon]) => (
        <ListRow
          key={pageName}
          icon={icon}
          title={INFO_PAGES[pageName].title}
          onPress={() => showModal(InfoPage, { pageName })}
        />
      ))}
      {appInfo.supportEmail && (
        <ListRow
          icon="mail-outline"
          title="Contact support"
          subtitle={appInfo.supportEmail}
          onPress={() => system.openUrl(`mailto:${appInfo.supportEmail}`)}
        />
      )}
    </>
  );
}

export function AccountScreen({ navigation }) {
  const { appInfo } = useAdapters();
  const { profile, blockedUserIds } = useViewer();
  const { preference, savePreference } = useTheme();
  const contentStyle = useScrollContentStyle();
  const { exportData, confirmDeletion } = useAccountActions();
  const signOut = useSignOut();

  return (
    <Screen header={<DrawerHeader title="Account" />}>
      <ScrollView contentContainerStyle={contentStyle}>
        <ProfileSummary profile={profile} />
        <Button
          variant="secondary"
          icon="create-outline"
          label="Edit profile"
          onPress={() => navigation.navigate('EditProfile')}
          style={styles.editButton}
        />
        <SectionTitle>Theme</SectionTitle>
        <SegmentedControl
          label="Theme"
          options={THEME_LABELS}
          value={preference}
          onChange={savePreference}
        />
        <SectionTitle>Privacy</SectionTitle>
        <SearchSwitch />
        <ListRow
          icon="ban-outline"
          title="Blocked users"
          subtitle={blockedUserIds.length > 0 ? `${blockedUserIds.length} blocked` : 'Nobody'}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <MenuItems
          items={[
            {
              icon: 'download-outline',
              title: 'Export my data',
              subtitle: 'As a JSON file',
              needsConnection: true,
              onPress: exportData,
            },
          ]}
        />
        <SectionTitle>About</SectionTitle>
        <AboutRows />
        <SectionTitle>Leave</SectionTitle>
        <MenuItems
          items={[
            { icon: 'log-out-outline', title: 'Sign out', onPress: signOut },
            {
              icon: 'trash-outline',
              title: 'Delete account',
              isDestructive: true,
              onPress: confirmDeletion,
            },
          ]}
        />
        <Text variant="secondary" color="textMuted" style={styles.version}>
          {`Kiezrun ${appInfo.version}`}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  editButton: { marginTop: 10 },
  version: { marginTop: 16, textAlign: 'center' },
});
