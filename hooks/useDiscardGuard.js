import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useModal } from '../contexts/ModalContext';
import { useCloseScreen } from './useCloseScreen';

/**
 * Asks before the screen closes with unsaved changes. With `onDiscard`, the changes are a stored
 * draft, and the user may also leave and keep it. Returns `closeForm(nextRoute)`, which is
 * `closeScreen` without the question.
 */
export function useDiscardGuard(hasChanges, onDiscard) {
  const navigation = useNavigation();
  const { showDialog } = useModal();
  const closeScreen = useCloseScreen();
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

  return (nextRoute) => {
    isLiftedRef.current = true;
    closeScreen(nextRoute);
  };
}
