import { memo } from 'react';
import isEqual from 'react-fast-compare';
import { View } from 'react-native';

import { RADII } from '../../constants/layout';
import { useModal } from '../../contexts/ModalContext';
import { useSession } from '../../contexts/SessionContext';
import { createStylesHook } from '../../contexts/ThemeContext';
import { getDisplayName, useProfile } from '../../hooks/useProfile';
import { formatClockTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { ProfileAvatar } from '../profile/ProfileAvatar';
import { ProfileSheet } from '../profile/ProfileSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MessageMenu } from './MessageMenu';

const AVATAR_SIZE = 32;

function Bubble({ row, conversationId, senderName }) {
  const styles = useStyles();
  const { showModal } = useModal();
  const openMenu = () => showModal(MessageMenu, { row, conversationId });
  const isUnsent = row.status !== 'delivered';

  return (
    <View style={[styles.bubbleLine, row.isOwn && styles.ownBubbleLine]}>
      <Touchable
        aria-label={`${senderName}: ${row.body}`}
        accessibilityHint="Opens the message menu"
        hitSlop={4}
        onPress={openMenu}
        onLongPress={openMenu}
        style={[styles.bubble, row.isOwn && styles.ownBubble, isUnsent && styles.unsentBubble]}
      >
        <Text color={row.isOwn ? 'textOnAccent' : 'textPrimary'}>{row.body}</Text>
      </Touchable>
      {row.status !== 'failed' && (
        <View style={styles.status}>
          {isUnsent && <Icon name="time-outline" size={12} color="textMuted" />}
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {isUnsent ? 'Pending' : formatClockTime(row.sentAt)}
          </Text>
        </View>
      )}
    </View>
  );
}

function FailedActions({ row: { id: clientId, body }, conversationId }) {
  const styles = useStyles();
  const { outbox } = useSession();
  return (
    <View style={styles.failedActions}>
      <Icon name="alert-circle" size={16} color="error" />
      <Text variant="secondaryStrong" color="error">
        Not sent
      </Text>
      <Button
        isCompact
        variant="link"
        label="Retry"
        onPress={() => outbox.enqueue({ clientId, conversationId, body })}
      />
      <Button isCompact variant="plain" label="Delete" onPress={() => outbox.remove(clientId)} />
    </View>
  );
}

function OtherMessage({ row, conversationId, isGroupChat, hostId }) {
  const styles = useStyles();
  const { showModal } = useModal();
  const senderName = getDisplayName(useProfile(row.senderId));
  const bubble = <Bubble row={row} conversationId={conversationId} senderName={senderName} />;
  if (!isGroupChat) return bubble;

  return (
    <View style={styles.otherMessage}>
      <View style={styles.avatarColumn}>
        {row.isFirstInGroup && (
          <Touchable
            aria-label={`Profile of ${senderName}`}
            hitSlop={6}
            onPress={() => showModal(ProfileSheet, { userId: row.senderId })}
          >
            <ProfileAvatar userId={row.senderId} size={AVATAR_SIZE} />
          </Touchable>
        )}
      </View>
      <View style={styles.bubbleColumn}>
        {row.isFirstInGroup && (
          <Text variant="secondary" color="textMuted" numberOfLines={1} style={styles.sender}>
            {joinDetails(senderName, row.senderId === hostId && 'Host')}
          </Text>
        )}
        {bubble}
      </View>
    </View>
  );
}

function MessageContent(props) {
  const styles = useStyles();
  const { row } = props;
  if (row.kind === 'system') {
    return (
      <Text variant="secondary" color="textMuted" style={styles.systemText}>
        {row.body}
      </Text>
    );
  }
  if (!row.isOwn) return <OtherMessage {...props} />;
  return (
    <>
      <Bubble {...props} senderName="You" />
      {row.status === 'failed' && <FailedActions {...props} />}
    </>
  );
}

/** Renders a row of `buildChatRows`. Compared by value, so a new message renders only its own row. */
export const MessageRow = memo(function MessageRow(props) {
  const styles = useStyles();
  const { dayLabel, isFirstInGroup } = props.row;
  return (
    <View style={isFirstInGroup ? styles.firstInGroup : styles.continued}>
      {dayLabel && (
        <View style={styles.dayLabel}>
          <Text variant="caption" color="textMuted">
            {dayLabel}
          </Text>
        </View>
      )}
      <MessageContent {...props} />
    </View>
  );
}, isEqual);

const useStyles = createStylesHook((colors) => ({
  firstInGroup: { paddingTop: 10 },
  continued: { paddingTop: 3 },
  dayLabel: {
    alignSelf: 'center',
    marginBottom: 10,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.capsule,
    backgroundColor: colors.surfaceCard,
  },
  systemText: { paddingHorizontal: 24, paddingVertical: 4, textAlign: 'center' },
  otherMessage: { flexDirection: 'row', gap: 8 },
  avatarColumn: { width: AVATAR_SIZE },
  bubbleColumn: { flex: 1 },
  sender: { marginBottom: 2, fontSize: 12 },
  bubbleLine: { flexDirection: 'row', alignItems: 'flex-end', gap: 7 },
  ownBubbleLine: { flexDirection: 'row-reverse' },
  bubble: {
    flexShrink: 1,
    maxWidth: '80%',
    paddingHorizontal: 13,
    paddingVertical: 8,
    borderRadius: 18,
    borderTopLeftRadius: 6,
    backgroundColor: colors.surfaceControl,
  },
  ownBubble: {
    borderTopLeftRadius: 18,
    borderBottomRightRadius: 6,
    backgroundColor: colors.accent,
  },
  unsentBubble: { backgroundColor: colors.accentPending },
  status: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  failedActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
}));
