import { useCallback, useEffect, useState } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { isSignInLink } from '../services/auth';
import { getRouteForLink } from '../utils/routes';

/** Holds the latest link or notification tap until the app can open it, which may be after sign-in. */
export function useIncomingLinks(isSignedIn) {
  const { firebase, links, pushGateway } = useAdapters();
  const [signInLink, setSignInLink] = useState(null);
  const [pendingRoute, setPendingRoute] = useState(null);

  // A used link must not start another sign-in after the next sign-out.
  if (isSignedIn && signInLink) setSignInLink(null);

  useEffect(
    () =>
      links.subscribe((url) => {
        if (isSignInLink(firebase.auth, url)) setSignInLink(url);
        else setPendingRoute(getRouteForLink(url));
      }),
    [firebase, links],
  );

  useEffect(
    () => pushGateway.subscribeToTaps((path) => setPendingRoute(getRouteForLink(path))),
    [pushGateway],
  );

  const onRouteOpened = useCallback(() => setPendingRoute(null), []);
  return { signInLink, pendingRoute, onRouteOpened };
}
