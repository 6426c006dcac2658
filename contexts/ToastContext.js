import { createContext, use, useEffect, useState } from 'react';

const TOAST_DURATION_MS = 4500;

const ToastContext = createContext(null);
const ShowToastContext = createContext(null);

export const useCurrentToast = () => use(ToastContext);

/** Returns `showToast({ text, isError })`. */
export const useShowToast = () => use(ShowToastContext);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}
