import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII } from '../constants/layout';
import { useIsOffline } from '../contexts/ConnectivityContext';
import { getErrorText } from '../utils/errorText';
import { Backdrop } from './Backdrop';
import { BulletList } from './BulletList';
import { Button } from './Button';
import { Card } from './Card';
import { Notice } from './Notice';
import { Overlay } from './Overlay';
import { Text } from './Text';

/**
 * `actions` are `Button` props. The dialog closes when an action succeeds, and shows the error when
 * it fails.
 */
export function Dialog({ title, message, details, actions, cancelLabel = 'Cancel', onClose }) {
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const [isBusy, setIsBusy] = useState(false);
  const [errorText, setErrorText] = useState(null);
  const isConnectionMissing = isOffline && actions.some((action) => action.needsConnection);

  async function runDialogAction(action) {
    if (isBusy) return;
    setIsBusy(true);
    setErrorText(null);
    try {
      await action.onPress();
      onClose();
    } catch (error) {
      setErrorText(getErrorText(error));
      setIsBusy(false);
    }
  }

  function closeUnlessBusy() {
    if (!isBusy) onClose();
  }

  return (
    <Overlay label={title} onClose={closeUnlessBusy}>
      <Backdrop onPress={closeUnlessBusy} />
      <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Card style={styles.card}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {message && <Text color="textBody">{message}</Text>}
            {details && <BulletList items={details} />}
          </ScrollView>
          <View style={styles.actions}>
            {isConnectionMissing && <Notice tone="warning" text="This needs a connection." />}
            <Notice tone="error" text={errorText} />
            {actions.map((action) => (
              <Button key={action.label} {...action} onPress={() => runDialogAction(action)} />
            ))}
            <Button label={cancelLabel} variant="plain" isDisabled={isBusy} onPress={onClose} />
          </View>
        </Card>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', padding: 20, pointerEvents: 'box-none' },
  card: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    borderRadius: RADII.sheet,
  },
  content: { gap: 10, padding: 20, paddingBottom: 8 },
  actions: { gap: 8, paddingHorizontal: 20, paddingVertical: 10 },
});
