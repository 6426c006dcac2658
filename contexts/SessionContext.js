import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { openSession } from '../services/session';
import { useAdapters } from './AdaptersContext';

const SessionContext = createContext(null);

/** Returns the result of `openSession` for the signed-in user. */
export const useSession = () => use(SessionContext);

// React Query runs the one-off requests: searches, counts and permission checks.
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: { queries: { gcTime: 0, retry: 1, refetchOnWindowFocus: false } },
  });

/** Mount it with `key={userId}`, so that no state passes from one user to the next. */
export function SessionProvider({ userId, children }) {
  const { firebase, storage } = useAdapters();
  const [session, setSession] = useState(null);
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    openSession({ firebase, storage, userId }).then(setSession);
  }, [firebase, storage, userId]);

  useEffect(() => {
    session?.outbox.start();
    return session?.outbox.stop;
  }, [session]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  if (!session) return null;
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
