import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { DrawerHeader } from '../components/DrawerHeader';
import { EmptyState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { SwitchRow } from '../components/SwitchRow';
import { Text } from '../components/Text';
import { useAdapters } from '../contexts/AdaptersContext';
import { useIsOffline } from '../contexts/ConnectivityContext';
import { useAction } from '../hooks/useAction';
import { usePushSettings } from '../hooks/usePushSettings';
import { useScrollContentStyle } from '../hooks/useScrollContentStyle';

const CATEGORIES = {
  runs: {
    icon: 'calendar-outline',
    title: 'Runs',
    subtitle: 'Requests, invitations, changes and a reminder 2 hours before',
  },
  messages: { icon: 'chatbubble-outline', title: 'Messages', subtitle: 'Run chats and friends' },
  friends: { icon: 'people-outline', title: 'Friend requests', subtitle: 'New and accepted ones' },
};

function CategorySwitch({ category, pushSettings }) {
  const isOffline = useIsOffline();
  const [saveValue] = useAction((value) => pushSettings.saveSettings({ [category]: value }));
  return (
    <SwitchRow
      {...CATEGORIES[category]}
      value={pushSettings.settings[category]}
      isDisabled={isOffline || !pushSettings.isLive}
      onChange={saveValue}
    />
  );
}

export function NotificationsScreen() {
  const { system } = useAdapters();
  const contentStyle = useScrollContentStyle();
  const pushSettings = usePushSettings();
  const { permissionStatus, requestPermission, isLive } = pushSettings;

  return (
    <Screen header={<DrawerHeader title="Notifications" />} isAwaitingServer={!isLive}>
      <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
        {permissionStatus === 'notRequested' && (
          <Card style={styles.permission}>
            <EmptyState
              isCompact
              icon="notifications"
              title="Notifications are off"
              message="Turn them on for reminders, changes and messages."
              action={{ label: 'Enable', onPress: requestPermission }}
            />
          </Card>
        )}
        {permissionStatus === 'denied' && (
          <Card style={styles.permission}>
            <Text role="heading" variant="section">
              Allowed in system settings
            </Text>
            <Text color="textBody">
              Your phone blocks Kiezrun’s notifications. The switches below apply once you allow
              them there.
            </Text>
            <Button
              icon="open-outline"
              label="Open system settings"
              onPress={() => system.openSettings()}
            />
          </Card>
        )}
        {permissionStatus === 'granted' && (
          <Notice icon="checkmark-circle" text="Notifications are on." />
        )}
        <Card style={styles.categories}>
          {Object.keys(CATEGORIES).map((category) => (
            <CategorySwitch key={category} category={category} pushSettings={pushSettings} />
          ))}
        </Card>
        <Text variant="secondary" color="textMuted">
          Reminders arrive even when Kiezrun is closed. Everything else arrives while it’s running,
          or the next time you open it.
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingTop: 8 },
  permission: { gap: 10, padding: 14 },
  categories: { gap: 4, paddingHorizontal: 12, paddingVertical: 6 },
});
