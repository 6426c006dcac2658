import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../../constants/layout';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { StickyBottomBar } from '../StickyBottomBar';

/** Scrolling fields above a submit bar that follows the keyboard. `form` comes from `useAppForm`. */
export function FormLayout({ form, submitLabel, onSubmit, scrollRef, children }) {
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  const submitErrorText = form.formState.errors.root?.submit?.message;

  return (
    <FormProvider {...form}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={barHeight - insets.bottom + 40}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        {children}
      </KeyboardAwareScrollView>
      <StickyBottomBar onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}>
        <Notice tone="error" text={submitErrorText} />
        <Button
          label={submitErrorText ? 'Retry' : submitLabel}
          needsConnection
          onPress={onSubmit}
        />
      </StickyBottomBar>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 14, paddingTop: 8, paddingBottom: 24, paddingHorizontal: SCREEN_MARGIN },
});
