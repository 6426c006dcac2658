import { DirectChat } from '../components/chat/DirectChat';
import { RunChat } from '../components/chat/RunChat';
import { useViewer } from '../contexts/ViewerContext';
import { useNow } from '../hooks/useNow';
import { getPartnerId } from '../utils/chat';

export function ChatScreen({ route }) {
  const { conversationId } = route.params;
  const now = useNow();
  const partnerId = getPartnerId(conversationId, useViewer().userId);
  return partnerId ? (
    <DirectChat conversationId={conversationId} partnerId={partnerId} now={now} />
  ) : (
    <RunChat runId={conversationId} now={now} />
  );
}
