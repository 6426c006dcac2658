import { useFriendActions, useRelation } from '../../hooks/useFriendship';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { PersonRow } from './PersonRow';
import { RequestRow } from './RequestRow';

/** A person with the action that fits their relation to the viewer. */
export function FriendRow({ userId, knownProfile }) {
  const relation = useRelation(userId);
  const { sendRequest, respondToRequest, removeFriend, openChat } = useFriendActions(userId);
  const personProps = { userId, knownProfile };

  if (relation === 'incoming') {
    return <RequestRow {...personProps} acceptLabel="Accept" onRespond={respondToRequest} />;
  }

  if (relation === 'friend') {
    const chatIcon = <Icon name="chatbubble-outline" color="accentText" />;
    return <PersonRow {...personProps} accessory={chatIcon} onPress={openChat} />;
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
