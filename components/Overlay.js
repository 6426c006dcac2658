import { Portal } from '@gorhom/portal';
import { useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useOverlayRegistration } from '../contexts/OverlayContext';
import { useBackButton } from '../hooks/useBackButton';

const ENTER_ANIMATION = FadeIn.duration(140);

/**
 * A modal layer above the navigator. It is a portal rather than a native modal, because iOS refuses
 * to present a dialog, picker or share sheet while another modal is being dismissed.
 */
export function Overlay({ label, onClose, children }) {
  useOverlayRegistration();
  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <Animated.View
        entering={ENTER_ANIMATION}
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}
