import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import {
  getJoinOptions,
  isMeetingPointHidden,
  isRunFull,
} from 'kiezrun-functions/domain/participation';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useModal } from '../../contexts/ModalContext';
import { useSession } from '../../contexts/SessionContext';
import { isRunEditable } from '../../utils/runText';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { Text } from '../Text';

const FULL_BUTTON = { label: 'Full', isDisabled: true };

function useRunButtons({ run, paceSec }) {
  const navigation = useNavigation();
  const { system } = useAdapters();
  const { callFunction } = useSession();
  const { showDialog } = useModal();
  const runId = run.id;

  async function joinWith(callableName, input) {
    await callFunction(callableName, { runId, ...input });
    system.playHaptic();
  }

  async function joinWaitlist() {
    await joinWith('joinWaitlist');
    if (paceSec) await callFunction('setParticipationPace', { runId, paceSec });
  }

  const leaveRun = () => callFunction('leaveRun', { runId });
  const confirmLeave = () =>
    showDialog({
      title: 'Leave this run?',
      message: isMeetingPointHidden(run.visibility)
        ? 'You lose your spot, the chat and the exact meeting point.'
        : 'You lose your spot and the chat.',
      actions: [
        { label: 'Leave run', variant: 'destructive', needsConnection: true, onPress: leaveRun },
      ],
      cancelLabel: 'Stay',
    });

  const createCallButton = (label, variant, onPress) => {
    return { label, variant, needsConnection: true, onPress };
  };
  const createLinkButton = (label, icon, routeName, params) => {
    return {
      label,
      icon,
      variant: 'secondary',
      onPress: () => navigation.navigate(routeName, params),
    };
  };

  return {
    join: createCallButton('Join', 'primary', () => joinWith('joinRun', { paceSec })),
    request: createCallButton('Request', 'primary', () => joinWith('joinRun', { paceSec })),
    joinWaitlist: createCallButton('Join waitlist', 'primary', joinWaitlist),
    accept: createCallButton('Accept', 'primary', () =>
      joinWith('respondToInvitation', { isAccepted: true }),
    ),
    turnDown: createCallButton('Turn down', 'secondary', () =>
      callFunction('respondToInvitation', { runId, isAccepted: false }),
    ),
    withdraw: createCallButton('Withdraw', 'plain', leaveRun),
    leave: createCallButton('Leave', 'secondary', confirmLeave),
    edit: createLinkButton('Edit', 'create-outline', 'EditRun', { runId }),
    invite: createLinkButton('Invite', 'person-add-outline', 'InviteFriends', { runId }),
    chat: {
      label: 'Chat',
      icon: 'chatbubble',
      onPress: () => navigation.navigate('Chat', { conversationId: runId }, { pop: true }),
    },
  };
}

/** Returns `{ buttons, note }` for the viewer's state. */
function selectActions({ run, participation, state, isHost, isHostFriend }, buttons, now) {
  const options = getJoinOptions({ run, state, isHost, isHostFriend, now });
  const createPendingButton = (label) => {
    return { label, icon: 'time-outline', variant: 'pending', isDisabled: true };
  };

  if (isHost && isRunEditable(run, now))
    return { buttons: [buttons.edit, buttons.invite, buttons.chat] };
  if (state === 'going') return { buttons: [options.canLeave && buttons.leave, buttons.chat] };
  if (!isRunEditable(run, now))
    return { buttons: [{ label: 'Already started', isDisabled: true }] };
  if (state === 'requested') return { buttons: [createPendingButton('Pending'), buttons.withdraw] };
  if (state === 'waitlisted') {
    return {
      buttons: [
        createPendingButton(`Waitlist #${participation.waitlistPosition}`),
        buttons.withdraw,
      ],
      note: 'When a spot frees up, the first in line gets it.',
    };
  }
  if (state === 'declined' || state === 'removed') {
    return { buttons: [], note: 'This run didn’t work out this time. There are plenty more.' };
  }

  const waitlistButton = options.canJoinWaitlist && buttons.joinWaitlist;
  if (options.canRespondToInvitation) {
    return {
      buttons: [buttons.turnDown, isRunFull(run) ? FULL_BUTTON : buttons.accept, waitlistButton],
      note: 'You’re invited to this run.',
    };
  }
  const requestButton = options.canRequest && buttons.request;
  if (isRunFull(run)) return { buttons: [FULL_BUTTON, waitlistButton, requestButton] };
  return { buttons: [options.canJoin && buttons.join, requestButton] };
}

/** `runView` comes from `useRun`. `paceSec` is the pace group chosen before joining, if any. */
export function RunActionBar({ runView, paceSec, now }) {
  const allButtons = useRunButtons({ run: runView.run, paceSec });
  const { buttons, note } = selectActions(runView, allButtons, now);
  return (
    <BottomBar>
      {note && (
        <Text variant="secondary" color="textBody" style={styles.note}>
          {note}
        </Text>
      )}
      <View style={styles.buttons}>
        {buttons.filter(Boolean).map((button) => (
          <Button
            key={button.label}
            {...button}
            style={['secondary', 'plain'].includes(button.variant) ? styles.minor : styles.major}
          />
        ))}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  minor: { flexGrow: 1, paddingHorizontal: 10 },
  major: { flexGrow: 5, paddingHorizontal: 10 },
});
