import { Portal } from '@gorhom/portal';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useOverlayRegistration } from '../contexts/OverlayContext';
import { useBackButton } from '../hooks/useBackButton';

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
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
