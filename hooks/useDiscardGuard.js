import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useModal } from '../contexts/ModalContext';

/**
 * Asks before the screen closes with unsaved changes. With `onDiscard`, the changes are a stored
 * draft, and the user may also leave and keep it. Returns a function that lifts the guard.
 */
export function useDiscardGuard(hasChanges, onDiscard) {
  const navigation = useNavigation();
  const { showDialog } = useModal();
  const isLiftedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isLiftedRef.current) {
      leaveScreen();
      return;
    }

    function discardChanges() {
      onDiscard?.();
      leaveScreen();
    }
    showDialog({
      title: 'Discard your changes?',
      actions: [
        ...(onDiscard ? [{ label: 'Save draft', variant: 'secondary', onPress: leaveScreen }] : []),
        { label: 'Discard', variant: 'destructive', onPress: discardChanges },
      ],
      cancelLabel: 'Keep editing',
    });
  });

  return () => {
    isLiftedRef.current = true;
  };
}
