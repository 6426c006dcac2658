import { useModal } from '../../contexts/ModalContext';
import { useSession } from '../../contexts/SessionContext';
import { Button } from '../Button';
import { PersonRow } from '../profile/PersonRow';
import { JoinRequestRow } from './JoinRequestsCard';

function getNote({ role, waitlistPosition }) {
  if (role === 'host') return 'Host';
  return waitlistPosition && `#${waitlistPosition}`;
}

/** With `canManage`, the host can answer a request or remove the person. */
export function AttendeeRow({ run, participation, canManage }) {
  const { callFunction } = useSession();
  const { showDialog } = useModal();
  const { userId, role, state } = participation;

  if (canManage && state === 'requested') return <JoinRequestRow run={run} userId={userId} />;

  const confirmRemoval = (name) =>
    showDialog({
      title: `Remove ${name}?`,
      message: 'They lose their spot and the chat, and can only come back if you invite them.',
      actions: [
        {
          label: 'Remove from run',
          variant: 'destructive',
          needsConnection: true,
          onPress: () => callFunction('removeAttendee', { runId: run.id, userId }),
        },
      ],
    });
  const renderRemoveButton = (name) => (
    <Button
      isCompact
      variant="plain"
      label="Remove"
      accessibilityLabel={`Remove ${name}`}
      onPress={() => confirmRemoval(name)}
    />
  );

  return (
    <PersonRow
      userId={userId}
      note={getNote(participation)}
      renderActions={canManage && role !== 'host' ? renderRemoveButton : undefined}
    />
  );
}
