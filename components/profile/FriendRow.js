import { useModal } from '../../contexts/ModalContext';
import { useFriendActions, useRelation } from '../../hooks/useFriendship';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { PersonRow } from './PersonRow';
import { ProfileSheet } from './ProfileSheet';
import { RequestRow } from './RequestRow';

/** A person with the action that fits their relation to the viewer. */
export function FriendRow({ userId, knownProfile }) {
  const { showModal } = useModal();
  const relation = useRelation(userId);
  const { sendRequest, respondToRequest, removeFriend, openChat } = useFriendActions(userId);
  const personProps = { userId, knownProfile };

  if (relation === 'incoming') {
    return <RequestRow {...personProps} acceptLabel="Accept" onRespond={respondToRequest} />;
  }

  if (relation === 'friend') {
    const renderProfileButton = (name) => (
      <IconButton
        icon="ellipsis-horizontal"
        label={`Profile of ${name}`}
        color="textMuted"
        onPress={() => showModal(ProfileSheet, { userId })}
      />
    );
    return <PersonRow {...personProps} onPress={openChat} renderActions={renderProfileButton} />;
  }

  const buttonProps =
    relation === 'outgoing'
      ? { label: 'Withdraw', variant: 'secondary', onPress: removeFriend }
      : { label: 'Add', icon: 'person-add-outline', onPress: sendRequest };
  const renderButton = (name) => (
    <Button
      isCompact
      needsConnection
      accessibilityLabel={`${buttonProps.label} ${name}`}
      {...buttonProps}
    />
  );
  return <PersonRow {...personProps} renderActions={renderButton} />;
}
