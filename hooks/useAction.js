import { useRef, useState } from 'react';

import { useShowToast } from '../contexts/ToastContext';
import { getErrorText } from '../utils/errorText';

/**
 * Returns `[runAction, isPending]`. While an asynchronous `action` is pending, further calls are
 * ignored. A rejection is shown as a toast.
 */
export function useAction(action) {
  const showToast = useShowToast();
  const [isPending, setIsPending] = useState(false);
  // State alone would admit a second tap that arrives before the next render.
  const isPendingRef = useRef(false);

  async function runAction(...actionArguments) {
    if (isPendingRef.current) return;
    const result = action(...actionArguments);
    if (!result?.then) return;

    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } catch (error) {
      showToast({ text: getErrorText(error), isError: true });
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
