import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useModal } from '../../contexts/ModalContext';
import { joinDetails } from '../../utils/text';
import { BottomBar } from '../BottomBar';
import { MenuSheet } from '../MenuSheet';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';
import { Text } from '../Text';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

/** `readOnlyText` replaces the composer. `children` stay above the messages while the keyboard is closed. */
export function ChatLayout({
  chat,
  title,
  subtitle,
  menuItems,
  readOnlyText,
  children,
  ...listProps
}) {
  const insets = useSafeAreaInsets();
  const { showModal } = useModal();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const listRef = useRef(null);

  function openMenu() {
    const muteItem = {
      icon: chat.isMuted ? 'notifications-outline' : 'notifications-off-outline',
      title: chat.isMuted ? 'Unmute' : 'Mute',
      needsConnection: true,
      onPress: chat.toggleMute,
    };
    showModal(MenuSheet, { title, items: [muteItem, ...menuItems] });
  }

  function sendMessage(body) {
    chat.sendMessage(body);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  const header = (
    <StackHeader
      title={title}
      subtitle={joinDetails(subtitle, chat.isMuted && 'Muted')}
      iconButton={{ icon: 'ellipsis-horizontal', label: 'Chat menu', onPress: openMenu }}
    />
  );

  return (
    <Screen
      header={header}
      isAwaitingServer={!chat.isLive && !readOnlyText}
      offlineText="You’re offline. Messages send when you’re back."
    >
      {/* The keyboard covers the composer's bottom inset. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.body}
      >
        {children && !isKeyboardVisible && <View style={styles.pinned}>{children}</View>}
        <MessageList ref={listRef} chat={chat} {...listProps} />
        {readOnlyText ? (
          <BottomBar>
            <Text color="textMuted" style={styles.readOnlyText}>
              {readOnlyText}
            </Text>
          </BottomBar>
        ) : (
          <Composer conversationId={listProps.conversationId} onSend={sendMessage} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  pinned: { gap: 6, paddingHorizontal: 12, paddingVertical: 6 },
  readOnlyText: { paddingVertical: 8, textAlign: 'center' },
});
