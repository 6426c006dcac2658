import { useNavigation } from '@react-navigation/native';

import { useModal } from '../contexts/ModalContext';
import { useSession } from '../contexts/SessionContext';
import { useShowToast } from '../contexts/ToastContext';
import { useFriendActions, useRelation } from './useFriendship';

const BLOCK_EFFECTS = [
  'They aren’t told.',
  'You stop being friends, and leave each other’s upcoming runs.',
  'They can’t find you, invite you or join your runs.',
  'You no longer see their runs or messages.',
  'Your open runs stay public, so they can still see those.',
];

/** The `MenuItems` to unfriend, block, unblock and report `userId`. */
export function usePersonMenuItems(userId, name) {
  const navigation = useNavigation();
  const { callFunction } = useSession();
  const { showDialog } = useModal();
  const showToast = useShowToast();
  const relation = useRelation(userId);
  const { removeFriend } = useFriendActions(userId);
  const actionProps = { variant: 'destructive', needsConnection: true };

  async function blockUser() {
    await callFunction('createBlock', { userId });
    showToast({ text: `${name} is blocked.` });
  }

  async function unblockUser() {
    await callFunction('deleteBlock', { userId });
    showToast({ text: `${name} is unblocked.` });
  }

  const confirmRemoval = () =>
    showDialog({
      title: `Remove ${name}?`,
      message: 'They aren’t told. Your chat stays readable, but neither of you can write in it.',
      actions: [{ ...actionProps, label: 'Remove friend', onPress: removeFriend }],
    });

  const confirmBlock = () =>
    showDialog({
      title: `Block ${name}?`,
      details: BLOCK_EFFECTS,
      actions: [{ ...actionProps, label: 'Block', onPress: blockUser }],
    });

  if (relation === 'self') return [];
  return [
    relation === 'friend' && {
      icon: 'person-remove-outline',
      title: 'Remove friend',
      onPress: confirmRemoval,
    },
    relation === 'blocked'
      ? { icon: 'ban-outline', title: 'Unblock', needsConnection: true, onPress: unblockUser }
      : { icon: 'ban-outline', title: 'Block', isDestructive: true, onPress: confirmBlock },
    {
      icon: 'flag-outline',
      title: 'Report',
      isDestructive: true,
      onPress: () => navigation.navigate('Report', { targetType: 'user', targetId: userId }),
    },
  ];
}
