import { useState } from 'react';

import { LIMITS } from 'kiezrun-functions/domain/limits';

import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { FriendPicker } from '../components/profile/FriendPicker';
import { PersonRow } from '../components/profile/PersonRow';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { StickyBottomBar } from '../components/StickyBottomBar';
import { Text } from '../components/Text';
import { useSession } from '../contexts/SessionContext';
import { useShowToast } from '../contexts/ToastContext';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { useLiveDataList } from '../hooks/useLiveData';
import { useRun } from '../hooks/useRun';
import { getRunParticipationsSource } from '../services/participations';
import { formatCount } from '../utils/text';

const STATE_LABELS = {
  going: 'Going',
  invited: 'Invited',
  requested: 'Requested',
  waitlisted: 'On the waitlist',
};

export function InviteFriendsScreen({ route }) {
  const { runId } = route.params;
  const { callFunction } = useSession();
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const { run } = useRun(runId);
  const [selectedIds, setSelectedIds] = useState([]);
  const participations = useLiveDataList(
    Object.keys(STATE_LABELS).map((state) => getRunParticipationsSource(runId, state)),
  ).states.flatMap(({ data }) => data ?? []);
  const isOverLimit = selectedIds.length > LIMITS.inviteesPerCall.max;

  async function sendInvitations() {
    await callFunction('inviteFriends', { runId, userIds: selectedIds });
    showToast({ text: `${formatCount(selectedIds.length, 'friend')} invited.` });
    closeScreen();
  }

  function renderFriend({ id }) {
    const stateLabel = STATE_LABELS[participations.find(({ userId }) => userId === id)?.state];
    if (stateLabel) {
      const accessory = (
        <Text variant="secondaryStrong" color="textMuted">
          {stateLabel}
        </Text>
      );
      return <PersonRow userId={id} accessory={accessory} />;
    }

    const isSelected = selectedIds.includes(id);
    const otherIds = selectedIds.filter((selectedId) => selectedId !== id);
    return (
      <PersonRow
        userId={id}
        role="checkbox"
        aria-checked={isSelected}
        accessory={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={28}
            color={isSelected ? 'accentText' : 'textMuted'}
          />
        }
        onPress={() => setSelectedIds(isSelected ? otherIds : [...otherIds, id])}
      />
    );
  }

  function getSubmitLabel() {
    if (isOverLimit) return `Pick ${LIMITS.inviteesPerCall.max} at a time`;
    return selectedIds.length > 0
      ? `Invite ${formatCount(selectedIds.length, 'friend')}`
      : 'Invite';
  }

  return (
    <Screen header={<StackHeader title="Invite friends" subtitle={run?.title} />}>
      <FriendPicker renderFriend={renderFriend} />
      <StickyBottomBar>
        <Button
          needsConnection
          label={getSubmitLabel()}
          isDisabled={selectedIds.length === 0 || isOverLimit}
          onPress={sendInvitations}
        />
      </StickyBottomBar>
    </Screen>
  );
}
