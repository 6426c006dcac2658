import { useModal } from '../../contexts/ModalContext';
import { useChat } from '../../hooks/useChat';
import { useRelation } from '../../hooks/useFriendship';
import { usePersonMenuItems } from '../../hooks/usePersonMenuItems';
import { getDisplayName, useProfile } from '../../hooks/useProfile';
import { formatTypicalPace } from '../../utils/pace';
import { ProfileSheet } from '../profile/ProfileSheet';
import { ChatLayout } from './ChatLayout';

function getReadOnlyText(relation) {
  if (relation === 'friend') return null;
  return relation === 'blocked' ? 'You blocked this person.' : 'You can only message friends.';
}

export function DirectChat({ conversationId, partnerId, now }) {
  const { showModal } = useModal();
  const partner = useProfile(partnerId);
  const partnerName = getDisplayName(partner);
  const readOnlyText = getReadOnlyText(useRelation(partnerId));
  const personItems = usePersonMenuItems(partnerId, partnerName);
  const chat = useChat({ conversationId, hasAccess: true, now });

  const profileItem = {
    icon: 'person-outline',
    title: 'View profile',
    onPress: () => showModal(ProfileSheet, { userId: partnerId }),
  };

  return (
    <ChatLayout
      chat={chat}
      conversationId={conversationId}
      title={partnerName}
      subtitle={partner && (formatTypicalPace(partner) ?? partner.homeCity)}
      menuItems={partner ? [profileItem, ...personItems] : []}
      readOnlyText={readOnlyText}
      empty={{
        icon: 'chatbubble',
        title: 'No messages yet',
        message: readOnlyText ? null : 'Plan your next run together.',
      }}
    />
  );
}
