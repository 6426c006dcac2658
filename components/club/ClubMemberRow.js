import { useModal } from '../../contexts/ModalContext';
import { useSession } from '../../contexts/SessionContext';
import { PersonRow } from '../profile/PersonRow';
import { RequestRow } from '../profile/RequestRow';

/** With `canManage`, the member's profile sheet also offers the admin's actions. */
export function ClubMemberRow({ member: { clubId, userId, role, state }, canManage }) {
  const { callFunction, userId: viewerId } = useSession();
  const { showDialog } = useModal();
  const isAdmin = role === 'admin';

  if (state === 'requested') {
    const respondToRequest = (isApproved) =>
      callFunction('respondToClubRequest', { clubId, userId, isApproved });
    return <RequestRow userId={userId} onRespond={respondToRequest} />;
  }

  const confirmRemoval = () =>
    showDialog({
      title: 'Remove this member?',
      message: 'They keep their spots on runs, and can ask to join again.',
      actions: [
        {
          label: 'Remove from club',
          variant: 'destructive',
          needsConnection: true,
          onPress: () => callFunction('removeClubMember', { clubId, userId }),
        },
      ],
    });

  const adminItems = [
    {
      icon: 'shield-checkmark-outline',
      title: isAdmin ? 'Remove admin role' : 'Make admin',
      needsConnection: true,
      onPress: () =>
        callFunction('setClubRole', { clubId, userId, role: isAdmin ? 'member' : 'admin' }),
    },
    userId !== viewerId && {
      icon: 'exit-outline',
      title: 'Remove from club',
      onPress: confirmRemoval,
    },
  ];

  return (
    <PersonRow
      userId={userId}
      note={isAdmin && 'Admin'}
      profileItems={canManage ? adminItems : []}
    />
  );
}
