import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import isEqual from 'react-fast-compare';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, RADII } from '../../constants/layout';
import { useViewer } from '../../contexts/ViewerContext';
import { useLiveData } from '../../hooks/useLiveData';
import { getDisplayName, useProfile } from '../../hooks/useProfile';
import { getRunSource } from '../../services/runs';
import { formatPreview, getPartnerId } from '../../utils/chat';
import { formatActivityTime } from '../../utils/dates';
import { formatRunDay } from '../../utils/runText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { ProfileAvatar } from '../profile/ProfileAvatar';
import { RunCover } from '../run/RunCover';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const THUMBNAIL_SIZE = 50;

export const ConversationRow = memo(function ConversationRow({ conversation, now }) {
  const { id, runId, latestMessage, unreadCount, isMuted } = conversation;
  const navigation = useNavigation();
  const { userId, blockedUserIds } = useViewer();
  const partnerId = getPartnerId(id, userId);
  const { data: run } = useLiveData(runId && getRunSource(runId));
  const partner = useProfile(partnerId);
  const sender = useProfile(runId && latestMessage?.senderId);

  const title = runId ? (run?.title ?? '…') : getDisplayName(partner);
  const preview = formatPreview({
    latestMessage,
    userId,
    senderName: sender?.displayName,
    isSenderBlocked: blockedUserIds.includes(latestMessage?.senderId),
  });
  const timeText = latestMessage
    ? formatActivityTime(latestMessage.sentAt, now)
    : run && formatRunDay(run, now, 'EEE');
  const spokenParts = [
    title,
    unreadCount > 0 && `${unreadCount} unread`,
    isMuted && 'muted',
    preview,
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Chat', { conversationId: id })}
      style={styles.row}
    >
      {run ? (
        <RunCover isSquare run={run} height={THUMBNAIL_SIZE} style={styles.thumbnail} />
      ) : (
        <ProfileAvatar userId={partnerId} size={THUMBNAIL_SIZE} isSquare={Boolean(runId)} />
      )}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.mainText}>
            {title}
          </Text>
          <Text
            variant="secondary"
            color="textMuted"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {timeText}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant="secondary"
            color={unreadCount > 0 ? 'textPrimary' : 'textMuted'}
            numberOfLines={1}
            style={styles.mainText}
          >
            {preview}
          </Text>
          {isMuted && <Icon name="notifications-off" size={14} color="textMuted" />}
          <Badge count={unreadCount} isMuted={isMuted} />
        </View>
      </View>
    </Touchable>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  thumbnail: { borderRadius: RADII.button },
  lines: { flex: 1, gap: 3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  mainText: { flex: 1 },
});
