import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { RADII } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useChat } from '../../hooks/useChat';
import { useRun } from '../../hooks/useRun';
import { formatAddress, formatDistance, formatRunStart, hasRunEnded } from '../../utils/runText';
import { joinDetails } from '../../utils/text';
import { PlaceholderScreen } from '../PlaceholderScreen';
import { Announcement } from '../run/Announcement';
import { RunCover } from '../run/RunCover';
import { RunStrip } from '../run/RunStrip';
import { ChatLayout } from './ChatLayout';

const MEMBERS_ONLY_TEXT = 'Only runners who are going can use this chat.';

export function RunChat({ runId, now }) {
  const navigation = useNavigation();
  const runView = useRun(runId);
  const { run, meetingPoint, isGoing, isHost, isLoading } = runView;
  // Offline, a past run's participation is unknown. Its messages are cached only if it was `going`.
  const hasAccess = isGoing || (isLoading && Boolean(run) && hasRunEnded(run, now));
  const chat = useChat({ conversationId: runId, hasAccess, now });
  const announcement = useAnnouncement(isGoing && runId);

  if (!(run && isGoing) && chat.rows.length === 0) {
    const unavailable = { title: 'This chat isn’t available', message: MEMBERS_ONLY_TEXT };
    return <PlaceholderScreen state={runView} unavailable={unavailable} />;
  }

  const menuItems = [
    run && {
      icon: 'people-outline',
      title: 'Who is going',
      onPress: () => navigation.navigate('Attendees', { runId }),
    },
    isHost &&
      run?.status === 'scheduled' && {
        icon: 'megaphone-outline',
        title: 'Pin an announcement',
        onPress: () => navigation.navigate('Announcement', { runId }),
      },
  ];

  return (
    <ChatLayout
      chat={chat}
      conversationId={runId}
      isGroupChat
      hostId={run?.hostId}
      title={run?.title ?? 'Run chat'}
      subtitle={run && (run.status === 'cancelled' ? 'Cancelled' : `${run.goingCount} going`)}
      menuItems={menuItems}
      readOnlyText={!hasAccess && MEMBERS_ONLY_TEXT}
      empty={{ icon: 'chatbubble', title: 'No messages yet', message: 'Say hello to the group.' }}
    >
      {run && (
        <RunStrip
          runId={runId}
          label="Run details"
          leading={<RunCover isSquare run={run} height={40} style={styles.thumbnail} />}
          title={formatRunStart(run, now)}
          subtitle={joinDetails(
            meetingPoint ? formatAddress(run, meetingPoint) : run.areaName,
            formatDistance(run.distanceKm),
          )}
        />
      )}
      <Announcement message={announcement} lineCount={2} />
    </ChatLayout>
  );
}

const styles = StyleSheet.create({ thumbnail: { borderRadius: RADII.tile } });
