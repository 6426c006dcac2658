import { ActivityIndicator, FlatList, ScrollView, StyleSheet } from 'react-native';

import { Button } from '../Button';
import { Placeholder } from '../Placeholder';
import { MessageRow } from './MessageRow';

// Keeps the scroll position when a message arrives, unless the user is at the newest ones.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

/** `chat` comes from `useChat`. The list is inverted, so older pages never move the visible rows. */
export function MessageList({ ref, chat, empty, ...rowProps }) {
  if (chat.rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>
        <Placeholder isCompact state={chat} empty={empty} />
      </ScrollView>
    );
  }

  const olderPageStatus = chat.error ? (
    <Button isCompact variant="link" label="Couldn’t load more. Retry" onPress={chat.retry} />
  ) : (
    chat.hasMore && (
      <ActivityIndicator accessibilityLabel="Loading earlier messages" style={styles.spinner} />
    )
  );

  return (
    <FlatList
      ref={ref}
      inverted
      data={chat.rows}
      renderItem={({ item }) => <MessageRow row={item} {...rowProps} />}
      initialNumToRender={20}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={chat.loadMore}
      onEndReachedThreshold={0.3}
      ListFooterComponent={olderPageStatus || null}
      contentContainerStyle={styles.messages}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, justifyContent: 'center', padding: 12 },
  messages: { padding: 12 },
  spinner: { padding: 12 },
});
