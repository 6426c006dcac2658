import { useEffect, useState } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { observeUser } from '../services/auth';

/** The signed-in user, null when signed out, and undefined until that is known. */
export function useUser() {
  const { firebase, storage, pushGateway } = useAdapters();
  const [user, setUser] = useState(undefined);

  useEffect(() => observeUser({ auth: firebase.auth, storage }, setUser), [firebase, storage]);

  // Here rather than in sign-out, because Firebase also ends a session when it revokes the token.
  useEffect(() => {
    if (user === null) pushGateway.clearAll();
  }, [user, pushGateway]);

  return user;
}
