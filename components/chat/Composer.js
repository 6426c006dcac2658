import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from 'kiezrun-functions/domain/limits';

import { useSession } from '../../contexts/SessionContext';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { Input } from '../form/Input';
import { Text } from '../Text';

const MAX_LENGTH = LIMITS.message.max;
const COUNTER_START_LENGTH = 900;

/** The unsent text is stored, so it survives leaving the chat. */
export function Composer({ conversationId, onSend }) {
  const { localStore } = useSession();
  const draftKey = `messageDrafts/${conversationId}`;
  const [text, setText] = useState(() => localStore.read(draftKey) ?? '');
  const body = text.trim();
  const isTooLong = body.length > MAX_LENGTH;

  function changeText(nextText) {
    setText(nextText);
    if (nextText) localStore.write(draftKey, nextText);
    else localStore.remove(draftKey);
  }

  function sendMessage() {
    onSend(body);
    changeText('');
  }

  return (
    <BottomBar>
      {body.length >= COUNTER_START_LENGTH && (
        <Text aria-live="polite" variant="secondary" color={isTooLong ? 'error' : 'textMuted'}>
          {`${body.length} / ${MAX_LENGTH}${isTooLong ? ' · Too long to send' : ''}`}
        </Text>
      )}
      <View style={styles.row}>
        <Input
          label="Message"
          placeholder="Message"
          value={text}
          onChangeText={changeText}
          multiline
          numberOfLines={text ? undefined : 1}
          isInvalid={isTooLong}
          style={styles.box}
          inputStyle={styles.input}
        />
        <Button
          isCompact
          icon="arrow-up"
          accessibilityLabel="Send"
          isDisabled={!body || isTooLong}
          onPress={sendMessage}
          style={styles.sendButton}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  box: { flex: 1, borderRadius: 24, paddingHorizontal: 16 },
  input: { minHeight: 46, maxHeight: 130 },
  sendButton: { width: 48, height: 48 },
});
