import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DAY_MS, DAYS_PER_WEEK } from 'kiezrun-functions/domain/recurrence';

import { ConversationRow } from '../components/chat/ConversationRow';
import { DrawerHeader } from '../components/DrawerHeader';
import { List } from '../components/List';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { SCREEN_MARGIN } from '../constants/layout';
import { useOwnRuns } from '../contexts/OwnRunsContext';
import { useConversations } from '../hooks/useConversations';
import { useNow } from '../hooks/useNow';
import { isRunUpcoming } from '../utils/runText';

const KIND_LABELS = { all: 'All', run: 'Runs', direct: 'Friends' };

/** The chats of this week's runs that have no message yet, and so are missing from the query. */
function getUnstartedConversations(ownRuns, conversations, now) {
  return ownRuns
    .filter(
      ({ run, participation }) =>
        participation.state === 'going' &&
        isRunUpcoming(run, now) &&
        run.startsAt < now + DAYS_PER_WEEK * DAY_MS &&
        !conversations.some(({ id }) => id === run.id),
    )
    .map(({ run }) => ({ id: run.id, kind: 'run', runId: run.id, latestMessage: null }));
}

export function MessagesScreen({ navigation }) {
  const now = useNow();
  const ownRuns = useOwnRuns();
  const conversations = useConversations();
  const [kind, setKind] = useState('all');

  const isComplete = !conversations.isLoading && !conversations.hasMore;
  const rows = [
    ...conversations.data,
    ...(isComplete ? getUnstartedConversations(ownRuns.data, conversations.data, now) : []),
  ].filter((conversation) => kind === 'all' || conversation.kind === kind);

  const startMessage = () => navigation.navigate('NewMessage');
  const noRunChats = {
    icon: 'chatbubbles',
    title: 'No chats yet',
    message: 'Every run you join has its own group chat.',
    action: { label: 'Find a run', onPress: () => navigation.navigate('Feed') },
  };
  const noDirectChats = {
    icon: 'chatbubbles',
    title: 'No messages with friends yet',
    action: { label: 'Message a friend', onPress: startMessage },
  };
  const newMessageButton = { icon: 'create-outline', label: 'New message', onPress: startMessage };

  return (
    <Screen
      header={<DrawerHeader title="Messages" iconButton={newMessageButton} />}
      isAwaitingServer={!conversations.isLive}
      offlineText="You’re offline. Messages send when you’re back."
    >
      <SegmentedControl
        label="Chats"
        options={KIND_LABELS}
        value={kind}
        onChange={setKind}
        style={styles.kinds}
      />
      <List
        hasTabBar
        state={conversations}
        data={rows}
        renderItem={({ item }) => <ConversationRow conversation={item} now={now} />}
        empty={kind === 'direct' ? noDirectChats : noRunChats}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ kinds: { marginHorizontal: SCREEN_MARGIN, marginVertical: 4 } });
