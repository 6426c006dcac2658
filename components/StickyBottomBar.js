import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from './BottomBar';

/** A bottom bar that moves up with the keyboard, which then covers its bottom inset. */
export function StickyBottomBar(barProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <BottomBar {...barProps} />
    </KeyboardStickyView>
  );
}
