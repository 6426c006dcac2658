import { getConversationSource } from '../services/conversations';
import { getAnnouncementSource } from '../services/messages';
import { useLiveData } from './useLiveData';

/** The pinned message of a run's conversation, or null. Pass a falsy `runId` for a non-member. */
export function useAnnouncement(runId) {
  const { data: conversation } = useLiveData(runId && getConversationSource(runId));
  const pinnedMessageId = conversation?.pinnedMessageId;
  const { data: message } = useLiveData(pinnedMessageId && getAnnouncementSource(conversation));
  // The cache holds one announcement a run, which may be the previous one.
  return message && message.id === pinnedMessageId ? message : null;
}
