import { useNavigation } from '@react-navigation/native';

import { useModal } from '../contexts/ModalContext';
import { useSession } from '../contexts/SessionContext';

export function useConfirmLeaveClub({ id: clubId, name }) {
  const { callFunction } = useSession();
  const { showDialog } = useModal();
  const onPress = () => callFunction('leaveClub', { clubId });
  return () =>
    showDialog({
      title: `Leave ${name}?`,
      message: 'You keep your spots on its runs, and can ask to join again.',
      actions: [{ label: 'Leave club', variant: 'destructive', needsConnection: true, onPress }],
      cancelLabel: 'Stay',
    });
}

/** The `MenuItems` of a club's page. */
export function useClubMenuItems(club, isAdmin) {
  const navigation = useNavigation();
  const { callFunction } = useSession();
  const { showDialog } = useModal();
  const confirmLeave = useConfirmLeaveClub(club);
  const clubId = club.id;

  async function deleteClub() {
    await callFunction('deleteClub', { clubId });
    navigation.goBack();
  }

  const confirmDeletion = () =>
    showDialog({
      title: `Delete ${club.name}?`,
      message: 'Its page and member list go for good. Its runs stay, without the club’s name.',
      actions: [
        {
          label: 'Delete club',
          variant: 'destructive',
          needsConnection: true,
          onPress: deleteClub,
        },
      ],
    });

  if (!isAdmin) {
    const openReport = () =>
      navigation.navigate('Report', { targetType: 'club', targetId: clubId });
    return [
      { icon: 'flag-outline', title: 'Report club', isDestructive: true, onPress: openReport },
    ];
  }
  return [
    { icon: 'exit-outline', title: 'Leave club', onPress: confirmLeave },
    { icon: 'trash-outline', title: 'Delete club', isDestructive: true, onPress: confirmDeletion },
  ];
}
