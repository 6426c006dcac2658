import { useFriendActions, useRelation } from '../../hooks/useFriendship';
import { useLiveData } from '../../hooks/useLiveData';
import { usePersonMenuItems } from '../../hooks/usePersonMenuItems';
import { getProfileSource } from '../../services/profiles';
import { Button } from '../Button';
import { ConnectionBanner } from '../ConnectionBanner';
import { MenuItems } from '../MenuSheet';
import { Placeholder } from '../Placeholder';
import { Sheet } from '../Sheet';
import { ProfileSummary } from './ProfileSummary';

function FriendshipButton({ userId, onClose }) {
  const relation = useRelation(userId);
  const { sendRequest, respondToRequest, removeFriend, openChat } = useFriendActions(userId);

  function closeAndOpenChat() {
    onClose();
    openChat();
  }

  const buttonProps = {
    none: { icon: 'person-add-outline', label: 'Add friend', onPress: sendRequest },
    incoming: { label: 'Accept friend request', onPress: () => respondToRequest(true) },
    outgoing: { variant: 'secondary', label: 'Withdraw friend request', onPress: removeFriend },
    friend: { icon: 'chatbubble', label: 'Message', onPress: closeAndOpenChat },
  }[relation];
  return buttonProps && <Button needsConnection={relation !== 'friend'} {...buttonProps} />;
}

/** `extraItems` are `MenuItems` of the opening screen, such as a host's or an admin's actions. */
export function ProfileSheet({ userId, extraItems = [], onClose }) {
  const profileState = useLiveData(getProfileSource(userId));
  const profile = profileState.data;
  const menuItems = usePersonMenuItems(userId, profile?.displayName);

  return (
    <Sheet label="Profile" onClose={onClose}>
      {profile ? (
        <>
          <ProfileSummary profile={profile} />
          <ConnectionBanner isInline />
          <FriendshipButton userId={userId} onClose={onClose} />
          <MenuItems items={[...extraItems, ...menuItems]} onSelect={onClose} />
        </>
      ) : (
        <Placeholder
          isCompact
          state={profileState}
          empty={{ icon: 'person', title: 'This runner is no longer on Kiezrun.' }}
        />
      )}
    </Sheet>
  );
}
