import { usePushSettings } from '../../hooks/usePushSettings';
import { Button } from '../Button';
import { ListRow } from '../ListRow';

/** Offers notifications to a runner who has not decided about them yet. */
export function ReminderPrompt() {
  const { permissionStatus, requestPermission } = usePushSettings();
  if (permissionStatus !== 'notRequested') return null;
  return (
    <ListRow
      icon="notifications-outline"
      title="Get notified"
      subtitle="A reminder, changes and messages"
      actions={<Button isCompact variant="secondary" label="Enable" onPress={requestPermission} />}
    />
  );
}
